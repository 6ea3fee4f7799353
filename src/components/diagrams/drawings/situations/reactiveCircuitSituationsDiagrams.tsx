import {
  AcSource,
  Axes,
  Battery,
  Capacitor,
  type ColorToken,
  createPlot,
  Dimension,
  getCosineOscillation,
  getOscillation,
  Inductor,
  Label,
  Line,
  PlotArea,
  PlotCurve,
  PlotPoint,
  Resistor,
  type Scenes,
  Switch,
  Wire,
} from '@/components/diagrams/kit';

import { CurrentMarker } from '../shared/CurrentMarker';
import { WirePair } from '../shared/WirePair';

const [LEFT, TOP, RIGHT, BOTTOM] = [96, 42, 262, 122];

type TransientGraphProps = {
  symbol: string;
  limitSymbol: string;
  color: ColorToken;
  isRising?: boolean;
};

/** An exponential decay from, or rise to, `limitSymbol`. The x axis is in time constants. */
function TransientGraph({ symbol, limitSymbol, color, isRising = false }: TransientGraphProps) {
  const plot = createPlot({ x: [0, 4], y: [0, 1], left: 62, right: 290, top: 160, bottom: 234 });
  const getY = (time: number) => (isRising ? 1 - Math.exp(-time) : Math.exp(-time));
  return (
    <>
      <PlotArea plot={plot} getY={getY} color={color} />
      <Axes plot={plot} xTicks={[[1, '$\\tau$']]} yTicks={[[1, limitSymbol]]} />
      {isRising && (
        <PlotCurve plot={plot} getY={() => 1} color="outline" dash="dashed" strokeWidth={1} />
      )}
      <PlotCurve plot={plot} getY={getY} color={color} />
      <PlotPoint plot={plot} x={1} y={getY(1)} color={color} />
      <Line
        from={plot.toCanvas(1, 0)}
        to={plot.toCanvas(1, getY(1))}
        color={color}
        dash="dotted"
        strokeWidth={1.5}
      />
      <Label
        at={plot.toCanvas(2, getY(2))}
        side={isRising ? 'below' : 'above'}
        gap={10}
        text={symbol}
        color={color}
      />
      <Label at={[318, 234]} text="$t$" />
    </>
  );
}

/** The wires through which a part on the left side discharges, clockwise. */
function DischargeLoop() {
  return (
    <>
      <WirePair from={[LEFT, TOP]} to={[RIGHT, BOTTOM]} />
      <CurrentMarker at={[179, TOP]} />
    </>
  );
}

/** The upper plate is positive. */
function ChargedCapacitor({ x }: { x: number }) {
  return (
    <>
      <Capacitor from={[x, TOP]} to={[x, BOTTOM]} color="blue" label="$C$" />
      <Label at={[x + 12, 66]} text="$+$" color="coral" size={15} />
      <Label at={[x + 12, 98]} text="$-$" color="blue" size={15} />
    </>
  );
}

export const reactiveCircuitSituationsDiagrams: Scenes = {
  'charging-capacitor': {
    description:
      'A battery drives a current I through a resistor R into a capacitor C. A graph shows the capacitor voltage V rising toward the E M F with time constant tau.',
    draw: () => (
      <>
        <Battery from={[LEFT, BOTTOM]} to={[LEFT, TOP]} color="yellow" label="$\mathcal{E}$" />
        <Resistor from={[LEFT, TOP]} to={[RIGHT, TOP]} color="link" label="$R$" labelGap={5} />
        <ChargedCapacitor x={RIGHT} />
        <Switch from={[LEFT, BOTTOM]} to={[RIGHT, BOTTOM]} isClosed />
        <CurrentMarker at={[232, TOP]} />
        <TransientGraph symbol="$V$" limitSymbol="$\mathcal{E}$" color="blue" isRising />
      </>
    ),
  },

  'discharging-capacitor': {
    description:
      'A capacitor C drives a current I from its positive plate through a resistor R. A graph shows its voltage V decaying from V sub 0 with time constant tau.',
    draw: () => (
      <>
        <DischargeLoop />
        <Resistor from={[RIGHT, TOP]} to={[RIGHT, BOTTOM]} color="link" label="$R$" />
        <ChargedCapacitor x={LEFT} />
        <TransientGraph symbol="$V$" limitSymbol="$V_0$" color="blue" />
      </>
    ),
  },

  'decaying-inductor-current': {
    description:
      'A coil of inductance L keeps a current I flowing through a resistor R. A graph shows the current decaying from I sub 0 with time constant tau.',
    draw: () => (
      <>
        <DischargeLoop />
        <Resistor from={[RIGHT, TOP]} to={[RIGHT, BOTTOM]} color="link" label="$R$" />
        <Inductor from={[LEFT, BOTTOM]} to={[LEFT, TOP]} color="coral" label="$L$" />
        <TransientGraph symbol="$I$" limitSymbol="$I_0$" color="teal" />
      </>
    ),
  },

  'series-rlc': {
    description:
      'An alternating source of frequency f drives one current through a resistor R, an inductor L and a capacitor C in series. The voltages across them are V sub R, V sub L and V sub C.',
    draw: () => (
      <>
        <Resistor
          from={[34, 84]}
          to={[128, 84]}
          color="link"
          label="$R$"
          labelSide="below"
          labelGap={14}
        />
        <Inductor
          from={[128, 84]}
          to={[222, 84]}
          color="coral"
          label="$L$"
          labelSide="below"
          labelGap={13}
        />
        <Capacitor from={[222, 84]} to={[316, 84]} color="blue" label="$C$" labelSide="below" />
        {['R', 'L', 'C'].map((symbol, index) => (
          <Dimension
            key={symbol}
            from={[46 + 94 * index, 54]}
            to={[116 + 94 * index, 54]}
            label={`$V_${symbol}$`}
          />
        ))}
        {[34, 316].map((x) => (
          <Wire
            key={x}
            points={[
              [x, 84],
              [x, 202],
            ]}
          />
        ))}
        <AcSource
          from={[34, 202]}
          to={[316, 202]}
          color="yellow"
          label="$V_\mathrm{rms},\ f$"
          labelSide="below"
        />
        <CurrentMarker at={[80, 202]} angle={180} label="$I_\mathrm{rms}$" />
      </>
    ),
  },

  'lc-oscillator': {
    description:
      'A charged capacitor C drives a current I through a coil L. Over one period T, a graph shows the charge Q as a cosine and the current as a sine, which peaks when the charge is zero.',
    draw: () => {
      const plot = createPlot({
        x: [0, 1.1],
        y: [-1, 1],
        left: 62,
        right: 290,
        top: 162,
        bottom: 246,
      });
      return (
        <>
          <DischargeLoop />
          <ChargedCapacitor x={LEFT} />
          <Inductor from={[RIGHT, TOP]} to={[RIGHT, BOTTOM]} color="coral" label="$L$" />
          <Axes plot={plot} yTicks={[[1, '$Q_0$']]} />
          <PlotCurve plot={plot} range={[0, 1]} getY={getCosineOscillation} color="blue" />
          <PlotCurve plot={plot} range={[0, 1]} getY={getOscillation} color="teal" />
          <Label at={plot.toCanvas(1, 1)} side="right" text="$Q$" color="blue" />
          <Label at={plot.toCanvas(0.36, 0.8)} side="above-right" text="$I$" color="teal" />
          <Label at={plot.toCanvas(1, 0)} side="below-right" text="$T$" />
          <Label at={[318, 204]} text="$t$" />
        </>
      );
    },
  },
};
