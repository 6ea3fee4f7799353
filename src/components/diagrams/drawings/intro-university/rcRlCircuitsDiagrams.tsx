import {
  Animate,
  Arrow,
  Axes,
  Bars,
  Battery,
  Bulb,
  Capacitor,
  Charge,
  Coil,
  createGrid,
  createPlot,
  createWireField,
  Dimension,
  Dot,
  Flow,
  getOscillation,
  getPingPong,
  getProgress,
  Group,
  Inductor,
  Label,
  Line,
  Lines,
  Path,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polyline,
  Rect,
  Resistor,
  scaleVector,
  type Scenes,
  Switch,
  traceFieldLine,
  Wire,
} from '@/components/diagrams/kit';

import { createRectangularLoop } from '../shared/createRectangularLoop';
import { TIME_CONSTANT_TICKS } from '../shared/timeConstantTicks';

/** `time` is in time constants. */
const getRise = (time: number) => 1 - Math.exp(-time);

/** The integral of getRise from 0 to `time`. */
const integrateRise = (time: number) => time - getRise(time);

/**
 * The field lines of two rows of opposite currents, traced both ways from the middle of the coil.
 */
function traceCoilField(): Point[][] {
  const field = createWireField(
    createGrid([120, 88], [230, 148], 12, 2).map((at) => ({
      at,
      strength: at[1] < 118 ? 1 : -1,
    })),
  );
  const bounds = { left: 20, top: 18, right: 330, bottom: 204 };
  return [-20, -13, -5, 5, 13, 20].flatMap((offset) =>
    [1, -1].map((sign) =>
      traceFieldLine((point) => scaleVector(field(point), sign), [175, 118 + offset], bounds),
    ),
  );
}

export const rcRlCircuitsDiagrams: Scenes = {
  discharge: {
    description:
      'A charged capacitor drains through a lamp. The field between its plates fades, the current slows and the lamp dims, quickly at first and then slowly.',
    animation: { duration: 6, staticPhase: 0.05 },
    draw: () => (
      <>
        <Path d="M90 102V40H270M90 168V230H270" strokeWidth={2.5} />
        <Path d="M46 104H134M46 166H134" color="blue" strokeWidth={6} />
        <Label at={[152, 135]} text="$V$" color="blue" />
        <Label at={[28, 135]} text="$C$" color="foreground" />
        <Label at={[312, 135]} text="$R$" color="foreground" />
        <Animate>
          {(phase) => {
            const voltage = Math.exp(-3 * phase);
            return (
              <>
                <Group opacity={voltage}>
                  {[54, 72, 108, 126].map((x) => (
                    <Group key={x}>
                      <Charge at={[x, 91]} sign="+" radius={7} />
                      <Arrow from={[x, 112]} to={[x, 159]} color="link" strokeWidth={1.5} />
                      <Charge at={[x, 179]} sign="-" radius={7} />
                    </Group>
                  ))}
                </Group>
                <Bulb from={[270, 40]} to={[270, 230]} brightness={voltage ** 2} />
                <Flow
                  points={[
                    [90, 98],
                    [90, 40],
                    [270, 40],
                    [270, 230],
                    [90, 230],
                    [90, 172],
                  ]}
                  gaps={[[270, 135]]}
                  shift={8 * (1 - voltage)}
                />
                <Arrow from={[146, 62]} length={84 * voltage} angle={0} color="teal" label="$I$" />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  charging: {
    description:
      'A battery charges a capacitor through a resistor. A bar of fixed height shows the emf passing from the resistor’s share to the capacitor’s as the current dies away.',
    animation: { duration: 6, staticPhase: 0.22 },
    draw: () => (
      <>
        <Battery from={[54, 226]} to={[54, 60]} label="$\mathcal{E}$" />
        <Resistor from={[54, 60]} to={[210, 60]} color="coral" label="$R$" />
        <Capacitor from={[210, 60]} to={[210, 226]} color="blue" label="$C$" labelSide="left" />
        <Wire
          points={[
            [54, 226],
            [210, 226],
          ]}
        />
        <Label at={[276, 40]} text="Total $\mathcal{E}$" color="foreground" />
        <Animate>
          {(phase) => {
            const voltage = getRise(4 * phase);
            const splitY = 225 - 164 * voltage;
            return (
              <>
                <Flow
                  points={createRectangularLoop([54, 60], [210, 226])}
                  gaps={[
                    [54, 143],
                    [132, 60],
                    [210, 143],
                  ]}
                  shift={7 * voltage}
                />
                <Rect from={[258, 60]} to={[294, splitY]} fill="coral" />
                <Rect from={[258, splitY]} to={[294, 226]} fill="blue" />
                <Label at={[296, (60 + splitY) / 2]} side="right" text="$IR$" color="coral" />
                <Label at={[296, (226 + splitY) / 2]} side="right" text="$V$" color="blue" />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  'time-constant': {
    description:
      'The capacitor voltage curves up toward the emf. Its starting tangent meets the emf after one time constant, when the curve itself has reached 63 percent.',
    draw: () => {
      const plot = createPlot({ x: [0, 4], y: [0, 1.05] });
      return (
        <>
          <PlotArea plot={plot} getY={getRise} color="blue" />
          <Axes
            plot={plot}
            xLabel="Time"
            yLabel="Capacitor voltage"
            xTicks={TIME_CONSTANT_TICKS}
            yTicks={[[1, '$\\mathcal{E}$']]}
          />
          <PlotCurve plot={plot} getY={() => 1} color="muted" dash="dotted" strokeWidth={1.5} />
          <Polyline
            points={[plot.origin, plot.toCanvas(1, 1), plot.toCanvas(1, 0)]}
            color="yellow"
            dash="dashed"
          />
          <PlotCurve plot={plot} getY={getRise} color="blue" />
          <PlotPoint plot={plot} x={1} y={getRise(1)} label="63%" labelSide="below-right" />
        </>
      );
    },
  },

  example: {
    description:
      'A capacitor voltage climbs toward 9 volts. It crosses the 6 volt trigger after 5.2 seconds, with a gap of 3 volts left, and a bell rings.',
    animation: { duration: 7, staticPhase: 0.9 },
    draw: () => {
      // In seconds and volts.
      const timeConstant = 4.7;
      const [emf, triggerVoltage] = [9, 6];
      const triggerTime = timeConstant * Math.log(emf / (emf - triggerVoltage));
      const plot = createPlot({ x: [0, 8], y: [0, emf] });
      const getVoltage = (time: number) => emf * getRise(time / timeConstant);
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Time (s)"
            yLabel="Voltage (V)"
            xTicks={[0, 5.2]}
            yTicks={[triggerVoltage, emf]}
            hasGrid
          />
          <PlotCurve plot={plot} getY={getVoltage} color="blue" />
          <PlotPoint plot={plot} x={triggerTime} y={triggerVoltage} hasGuides />
          <Animate>
            {(phase) => {
              const time = Math.min(7 * phase, triggerTime);
              const at = plot.toCanvas(time, getVoltage(time));
              const isRinging = time === triggerTime;
              return (
                <>
                  <Dimension
                    from={at}
                    to={plot.toCanvas(time, emf)}
                    color="coral"
                    label={isRinging ? '3 V to go' : ''}
                  />
                  <Dot at={at} radius={6} color="yellow" />
                  <Group
                    at={[272, 142]}
                    angle={isRinging ? 14 * getOscillation(phase, 9) : 0}
                    opacity={isRinging ? 1 : 0.3}
                  >
                    <Path d="M-22 36Q-14 28 -14 16A14 14 0 0 1 14 16Q14 28 22 36Z" fill="yellow" />
                    <Dot at={[0, 42]} radius={4.5} color="yellow" />
                  </Group>
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'Bars show the voltage left on a draining capacitor after each time constant: 100, 37, 14, 5, 1.8 and 0.67 percent.',
    draw: () => (
      <>
        <Label at={[326, 50]} side="left" text="Voltage still left" color="foreground" size={14} />
        <Bars
          from={[25, 50]}
          to={[325, 226]}
          maximum={1}
          bars={['0', '\\tau', '2\\tau', '3\\tau', '4\\tau', '5\\tau'].map((tex, time) => ({
            value: Math.exp(-time),
            color: 'blue',
            label: `$${tex}$`,
            valueLabel: `${Number((100 * Math.exp(-time)).toPrecision(2))}%`,
          }))}
        />
      </>
    ),
  },

  inductor: {
    description:
      'The current in a coil grows and shrinks, and its magnetic field with it. The induced emf points against the current while it grows and along it while it shrinks.',
    animation: { duration: 7, staticPhase: 0.33 },
    draw: () => {
      const lines = traceCoilField();
      return (
        <>
          <Animate>
            {(phase) => (
              <Lines lines={lines} color="link" strokeWidth={1.4} opacity={getPingPong(phase)} />
            )}
          </Animate>
          <Path d="M20 118H115M235 118H330" color="teal" strokeWidth={3} />
          <Coil
            from={[115, 118]}
            to={[235, 118]}
            radius={30}
            turnCount={7}
            color="teal"
            strokeWidth={3}
          />
          <Label at={[20, 222]} side="right" text="Current" color="teal" />
          <Label at={[20, 246]} side="right" text="Induced emf" color="yellow" />
          <Line from={[210, 212]} to={[210, 254]} strokeWidth={1} />
          <Animate>
            {(phase) => (
              <>
                <Arrow from={[210, 222]} length={110 * getPingPong(phase)} angle={0} color="teal" />
                <Arrow
                  from={[210, 246]}
                  to={[210 - 76 * getOscillation(phase), 246]}
                  color="yellow"
                />
              </>
            )}
          </Animate>
        </>
      );
    },
  },

  'current-growth': {
    description:
      'A switch connects two equal lamps to a battery. The one on a plain wire lights at once. The one in series with a coil brightens gradually to the same level.',
    animation: { duration: 6, staticPhase: 0.3 },
    draw: () => (
      <>
        <Battery from={[42, 232]} to={[42, 54]} label="$\mathcal{E}$" labelSide="right" />
        <Inductor from={[160, 54]} to={[296, 54]} color="link" label="$L$" />
        <Wire
          points={[
            [42, 232],
            [296, 232],
          ]}
        />
        <Label at={[156, 192]} side="left" text="At once" color="yellow" />
        <Label at={[292, 192]} side="left" text="Gradually" color="yellow" />
        <Animate>
          {(phase) => {
            const time = 5 * getProgress(phase, 0.15, 1);
            const isClosed = time > 0;
            return (
              <>
                <Switch from={[42, 54]} to={[160, 54]} isClosed={isClosed} />
                <Bulb from={[160, 54]} to={[160, 232]} brightness={isClosed ? 1 : 0} />
                <Bulb from={[296, 54]} to={[296, 232]} brightness={getRise(time) ** 2} />
                <Group opacity={isClosed ? 1 : 0}>
                  <Flow
                    points={createRectangularLoop([160, 232], [42, 54]).slice(0, 4)}
                    gaps={[
                      [42, 143],
                      [101, 54],
                    ]}
                    shift={2 * (time + integrateRise(time))}
                  />
                  <Flow
                    points={[
                      [160, 54],
                      [160, 232],
                    ]}
                    gaps={[[160, 143]]}
                    shift={2 * time}
                  />
                  <Flow
                    points={createRectangularLoop([160, 54], [296, 232]).slice(0, 4)}
                    gaps={[
                      [228, 54],
                      [296, 143],
                    ]}
                    shift={2 * integrateRise(time)}
                  />
                </Group>
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  limits: {
    description:
      'A coil has a small stray capacitance across it. When its switch opens, the voltage leaps far beyond the supply level and rings in a decaying oscillation.',
    draw: () => {
      const plot = createPlot({ x: [0, 10], y: [-1, 0.9], left: 32, bottom: 246 });
      // In the plot's arbitrary units.
      const [supplyVoltage, spikeVoltage] = [0.12, -1.1];
      const [openingTime, decayRate, angularFrequency] = [2.4, 0.45, 4.5];
      function getVoltage(time: number): number {
        const elapsed = Math.max(time - openingTime, 0);
        const angle = angularFrequency * elapsed;
        return (
          Math.exp(-decayRate * elapsed) *
          (supplyVoltage * Math.cos(angle) + spikeVoltage * Math.sin(angle))
        );
      }
      return (
        <>
          <Axes plot={plot} xLabel="$t$" yLabel="Coil voltage" />
          <PlotCurve
            plot={plot}
            getY={getVoltage}
            sampleCount={251}
            color="yellow"
            strokeWidth={2.5}
          />
          <Label
            at={plot.toCanvas(openingTime / 2, supplyVoltage)}
            side="above"
            text="Supply"
            color="yellow"
          />
          <Label at={plot.toCanvas(3, -0.92)} side="right" text="Spike as the switch opens" />
          <Inductor from={[220, 36]} to={[316, 36]} color="link" />
          <Capacitor from={[220, 70]} to={[316, 70]} color="blue" label="Stray" labelSide="below" />
          <Path d="M220 36V70M316 36V70M206 53H220M316 53H330" strokeWidth={2.5} />
        </>
      );
    },
  },
};
