import {
  addVectors,
  Animate,
  Axes,
  Bars,
  Circle,
  type ColorToken,
  createPlot,
  createRange,
  createRing,
  Dimension,
  Dot,
  Dots,
  Flow,
  getLoopOpacity,
  getMidpoint,
  getStageIndex,
  getTriangleWave,
  Ground,
  Group,
  Label,
  Line,
  Lines,
  Path,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Ray,
  Rect,
  scaleVector,
  scatterPoints,
  type Scenes,
  Span,
} from '@/components/diagrams/kit';

import { countCombinations } from '../shared/countCombinations';
import { GasCylinder } from '../shared/GasCylinder';

/** The power plant's reservoir temperatures, in K. */
const HOT_TEMPERATURE = 800;
const COLD_TEMPERATURE = 300;
const CARNOT_EFFICIENCY = 1 - COLD_TEMPERATURE / HOT_TEMPERATURE;
/** In MW. */
const HEAT_INPUT = 1000;

const MOLECULE_COUNT = 20;

/** The drawn cycle's cold temperature, relative to its hot one. */
const TEMPERATURE_RATIO = 0.62;
/** V T^1.5 is constant on an adiabat of a monatomic gas. */
const ADIABATIC_VOLUME_RATIO = TEMPERATURE_RATIO ** -1.5;
/** The state at the start of each stroke, relative to the first. */
const CARNOT_STROKES = [
  { volume: 1, temperature: 1, color: 'coral' },
  { volume: 2, temperature: 1, color: 'link' },
  { volume: 2 * ADIABATIC_VOLUME_RATIO, temperature: TEMPERATURE_RATIO, color: 'blue' },
  { volume: ADIABATIC_VOLUME_RATIO, temperature: TEMPERATURE_RATIO, color: 'link' },
] as const;

/** Isotherms and adiabats are power laws, so geometric interpolation follows them exactly. */
function getCarnotState(strokeIndex: number, fraction: number) {
  const start = CARNOT_STROKES[strokeIndex];
  const end = CARNOT_STROKES[(strokeIndex + 1) % CARNOT_STROKES.length];
  const volume = start.volume * (end.volume / start.volume) ** fraction;
  const temperature = start.temperature * (end.temperature / start.temperature) ** fraction;
  return { volume, pressure: temperature / volume };
}

/** Power of an engine limited only by heat conduction to its reservoirs, in arbitrary units. */
const getOutputPower = (efficiency: number) =>
  efficiency * (HOT_TEMPERATURE - COLD_TEMPERATURE / (1 - efficiency));

type EnergyFlowProps = { from: Point; to: Point; width: number; color: ColorToken };

/** `width` is proportional to the energy transferred. */
function EnergyFlow({ from, to, width, color }: EnergyFlowProps) {
  const halfWidth = width / 2;
  const laneCount = Math.round(width / 18);
  return (
    <Span from={from} to={to}>
      {(length) => (
        <>
          <Polygon
            points={[
              [0, -halfWidth],
              [length - 16, -halfWidth],
              [length - 16, -halfWidth - 7],
              [length, 0],
              [length - 16, halfWidth + 7],
              [length - 16, halfWidth],
              [0, halfWidth],
            ]}
            tint={color}
            color={color}
            strokeWidth={1.5}
          />
          <Animate>
            {(phase) =>
              Array.from({ length: laneCount }, (_, index) => {
                const y = 18 * (index - (laneCount - 1) / 2);
                return (
                  <Flow
                    key={index}
                    points={[
                      [4, y],
                      [length - 16, y],
                    ]}
                    spacing={15}
                    shift={4 * phase}
                    radius={2.5}
                    color={color}
                  />
                );
              })
            }
          </Animate>
        </>
      )}
    </Span>
  );
}

type LabeledRectProps = { from: Point; to: Point; label: string; color: ColorToken };

function LabeledRect({ from, to, label, color }: LabeledRectProps) {
  return (
    <>
      <Rect from={from} to={to} fill={color} cornerRadius={10} />
      <Label at={getMidpoint(from, to)} text={label} color="canvas" size={14} />
    </>
  );
}

type HeatEngineProps = { hotLabel: string; coldLabel: string; isReversed?: boolean };

function HeatEngine({ hotLabel, coldLabel, isReversed = false }: HeatEngineProps) {
  const orientFlow = (from: Point, to: Point) =>
    isReversed ? { from: to, to: from } : { from, to };
  return (
    <>
      <EnergyFlow {...orientFlow([140, 50], [140, 103])} width={54} color="coral" />
      <EnergyFlow {...orientFlow([140, 167], [140, 220])} width={36} color="blue" />
      <EnergyFlow {...orientFlow([173, 135], [296, 135])} width={18} color="teal" />
      <LabeledRect from={[40, 18]} to={[240, 49]} label={hotLabel} color="coral" />
      <LabeledRect from={[40, 221]} to={[240, 252]} label={coldLabel} color="blue" />
      <Circle at={[140, 135]} radius={31} fill="brand" />
      <Circle at={[140, 135]} radius={21} color="onBrand" />
      <Animate>
        {(phase) => (
          <Lines
            lines={createRing([140, 135], 21, 5, (isReversed ? 360 : -360) * phase).map(
              (tip): Point[] => [[140, 135], tip],
            )}
            color="onBrand"
          />
        )}
      </Animate>
      <Label at={[100, 76]} text="$Q_h$" side="left" color="coral" />
      <Label at={[108, 192]} text="$Q_c$" side="left" color="blue" />
      <Label at={[298, 135]} text="$W$" side="right" color="teal" />
    </>
  );
}

function PowerStation() {
  return (
    <>
      <Dots
        points={[
          [268, 42],
          [286, 36],
          [302, 30],
        ]}
        radius={15}
        color="muted"
        opacity={0.3}
      />
      <Ray
        points={[
          [104, 92],
          [150, 92],
        ]}
        color="coral"
        strokeWidth={3}
      />
      <Ray
        points={[
          [198, 92],
          [248, 92],
        ]}
        color="blue"
        strokeWidth={3}
      />
      <Path d="M30 132V72H40L43 26H57L60 72H104V132Z" fill="coral" />
      <Path d="M150 80L198 64V120L182 115V132H166V109L150 104Z" fill="brand" />
      <Path d="M232 132Q254 86 248 54H296Q290 86 312 132Z" fill="blue" />
      <Ground from={[20, 133]} to={[330, 133]} />
      <Label at={[67, 108]} text={`${HOT_TEMPERATURE} K`} color="canvas" size={14} />
      <Label at={[272, 108]} text={`${COLD_TEMPERATURE} K`} color="canvas" size={14} />
    </>
  );
}

export const enginesEntropyDiagrams: Scenes = {
  engine: {
    description:
      'A wide stream of heat flows from a hot source into an engine. It splits into a narrow stream of work and a stream of waste heat that goes to the cold surroundings.',
    animation: { duration: 3, staticPhase: 0.1 },
    draw: () => <HeatEngine hotLabel="Hot source" coldLabel="Cold surroundings" />,
  },

  'heat-flow': {
    description:
      '1000 joules flow from a block at 500 kelvins to one at 250 kelvins. Bars show entropy changes of minus 2 and plus 4 joules per kelvin, for a total of plus 2.',
    animation: { duration: 3, staticPhase: 0.1 },
    draw: () => (
      <>
        <EnergyFlow from={[112, 58]} to={[237, 58]} width={18} color="yellow" />
        <LabeledRect from={[28, 24]} to={[112, 88]} label="500 K" color="coral" />
        <LabeledRect from={[238, 24]} to={[322, 88]} label="250 K" color="blue" />
        <Label at={[168, 34]} text="1000 J" color="yellow" />
        <Bars
          from={[18, 124]}
          to={[332, 196]}
          maximum={4}
          bars={[
            { value: -2, color: 'coral', label: 'Hot side', valueLabel: '−2 J/K' },
            { value: 2, color: 'link', label: 'Total', valueLabel: '+2 J/K' },
            { value: 4, color: 'blue', label: 'Cold side', valueLabel: '+4 J/K' },
          ]}
        />
      </>
    ),
  },

  microstates: {
    description:
      'Twenty molecules start in the left half of a box and spread out. On a bell-shaped chart of the number of arrangements, a marker moves from the far edge to the peak and hovers near it.',
    animation: { duration: 9, staticPhase: 0.85 },
    draw: () => {
      const plot = createPlot({
        x: [0, MOLECULE_COUNT],
        y: [0, countCombinations(MOLECULE_COUNT, MOLECULE_COUNT / 2)],
        left: 40,
        top: 128,
        bottom: 214,
      });
      const createBar = (count: number) => [
        plot.toCanvas(count, 0),
        plot.toCanvas(count, countCombinations(MOLECULE_COUNT, count)),
      ];
      // getTriangleWave folds these x offsets into the left half of the box.
      const offsets = scatterPoints([0.27, 0], [0.73, 1], MOLECULE_COUNT, 2);
      const velocities = scatterPoints([-2.6, -4], [2.6, 4], MOLECULE_COUNT, 7);
      return (
        <>
          <Rect from={[40, 20]} to={[310, 108]} fill="canvas" color="outline" />
          <Line from={[175, 22]} to={[175, 106]} dash="dashed" strokeWidth={1.2} />
          <Lines
            lines={Array.from({ length: MOLECULE_COUNT + 1 }, (_, count) => createBar(count))}
            color="link"
            strokeWidth={8}
            opacity={0.5}
          />
          {[0, 10, 20].map((count) => (
            <Label
              key={count}
              at={plot.toCanvas(count, 0)}
              text={String(count)}
              side="below"
              gap={10}
              size={12}
            />
          ))}
          <Label at={[175, 250]} text="Molecules on the left" />
          <Label at={[76, 146]} text="Arrangements" color="yellow" />
          <Animate>
            {(phase) => {
              const molecules = offsets.map((offset, index): Point => {
                const [x, y] = addVectors(offset, scaleVector(velocities[index], phase)).map(
                  getTriangleWave,
                );
                return [45 + 260 * x, 25 + 78 * y];
              });
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Dots points={molecules} radius={4} />
                  <Polyline
                    points={createBar(molecules.filter(([x]) => x < 175).length)}
                    color="yellow"
                    strokeWidth={8}
                  />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'temperature-entropy': {
    description:
      'On a graph of temperature against entropy, the heat taken in is a tall rectangle. The part below the cold temperature must be discarded, and only the part above it is work.',
    draw: () => {
      const plot = createPlot({ x: [0, 5], y: [0, 820], bottom: 220 });
      return (
        <>
          <Rect
            from={plot.toCanvas(0.8, COLD_TEMPERATURE)}
            to={plot.toCanvas(4, 0)}
            tint="blue"
            color="blue"
            cornerRadius={0}
          />
          <Rect
            from={plot.toCanvas(0.8, HOT_TEMPERATURE)}
            to={plot.toCanvas(4, COLD_TEMPERATURE)}
            tint="teal"
            color="teal"
            cornerRadius={0}
          />
          <Lines
            lines={[COLD_TEMPERATURE, HOT_TEMPERATURE].map((temperature) => [
              plot.toCanvas(0, temperature),
              plot.toCanvas(0.8, temperature),
            ])}
            dash="dashed"
            strokeWidth={1.2}
          />
          <Axes
            plot={plot}
            xLabel="Entropy"
            yLabel="Temperature"
            yTicks={[0, [COLD_TEMPERATURE, '$T_c$'], [HOT_TEMPERATURE, '$T_h$']]}
          />
          <Label at={plot.toCanvas(2.4, 550)} text="$W$" color="teal" />
          <Label at={plot.toCanvas(2.4, 150)} text="$Q_c = T_c\,\Delta S$" color="foreground" />
          <Dimension
            from={plot.toCanvas(4.3, HOT_TEMPERATURE)}
            to={plot.toCanvas(4.3, 0)}
            color="coral"
            label="$Q_h$"
            labelSide="right"
          />
          <Dimension
            from={plot.toCanvas(0.8, 0)}
            to={plot.toCanvas(4, 0)}
            offset={-11}
            label="$\Delta S$"
          />
        </>
      );
    },
  },

  'carnot-cycle': {
    description:
      'A point runs clockwise around a Carnot cycle on a graph of pressure against volume, along a hot isotherm, an adiabat, a cold isotherm and another adiabat, while a piston follows it.',
    animation: { duration: 8, staticPhase: 0.15 },
    draw: () => {
      const plot = createPlot({ x: [0.7, 4.2], y: [0.05, 1.02], left: 36, top: 50, bottom: 232 });
      const strokes = CARNOT_STROKES.map((_, strokeIndex) =>
        createRange(0, 1, 25).map((fraction) => {
          const { volume, pressure } = getCarnotState(strokeIndex, fraction);
          return plot.toCanvas(volume, pressure);
        }),
      );
      return (
        <>
          <Axes plot={plot} xLabel="Volume" yLabel="Pressure" />
          <Polygon points={strokes.flat()} tint="teal" />
          {strokes.map((points, index) => (
            <Ray key={index} points={points} color={CARNOT_STROKES[index].color} strokeWidth={3} />
          ))}
          <Label at={[116, 100]} text="$T_h$" color="coral" />
          <Label at={[170, 216]} text="$T_c$" color="blue" />
          <Label at={[242, 176]} text="Insulated" color="link" />
          <Animate>
            {(phase) => {
              const strokeIndex = getStageIndex(phase, strokes.length);
              const fraction = strokes.length * phase - strokeIndex;
              const { volume, pressure } = getCarnotState(strokeIndex, fraction);
              return (
                <>
                  <GasCylinder
                    at={[176, 78]}
                    length={148}
                    radius={32}
                    gasLength={31 * volume}
                    color={CARNOT_STROKES[strokeIndex].color}
                    phase={2 * phase}
                  />
                  <Dot at={plot.toCanvas(volume, pressure)} radius={6} color="yellow" />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  example: {
    description:
      'A power plant has a boiler at 800 kelvins and a cooling tower at 300. Of 1000 megawatts of heat, bars show at most 625 becoming work, and 400 in a real plant.',
    draw: () => (
      <>
        <PowerStation />
        <Label at={[76, 162]} text="Work" side="right" color="teal" />
        <Label at={[333, 162]} text="Waste heat" side="left" color="blue" />
        {[
          { name: 'Limit', efficiency: CARNOT_EFFICIENCY },
          { name: 'Real', efficiency: 0.4 },
        ].map(({ name, efficiency }, index) => (
          <Group key={name} at={[82, 176 + 40 * index]}>
            <Label at={[-6, 16]} text={name} side="left" color="foreground" />
            <LabeledRect
              from={[0, 0]}
              to={[244 * efficiency - 1, 32]}
              label={`${HEAT_INPUT * efficiency} MW`}
              color="teal"
            />
            <LabeledRect
              from={[244 * efficiency + 1, 0]}
              to={[244, 32]}
              label={`${HEAT_INPUT * (1 - efficiency)} MW`}
              color="blue"
            />
          </Group>
        ))}
      </>
    ),
  },

  refrigerator: {
    description:
      'The engine runs backward. Work flows in, heat is drawn up out of cold food, and the two together flow into the warm kitchen.',
    animation: { duration: 3, staticPhase: 0.1 },
    draw: () => (
      <HeatEngine hotLabel="Kitchen: entropy rises" coldLabel="Food: entropy falls" isReversed />
    ),
  },

  'finite-power': {
    description:
      'Power against efficiency forms an arch. It peaks at 39 percent and falls to zero at the Carnot efficiency of 62.5 percent.',
    draw: () => {
      const plot = createPlot({ x: [0, 0.78], y: [0, 140], left: 36 });
      const peakEfficiency = 1 - Math.sqrt(COLD_TEMPERATURE / HOT_TEMPERATURE);
      return (
        <>
          <PlotArea plot={plot} getY={getOutputPower} range={[0, CARNOT_EFFICIENCY]} color="teal" />
          <Axes
            plot={plot}
            xLabel="Efficiency"
            yLabel="Power delivered"
            xTicks={[0, [0.2, '20%'], [0.4, '40%'], [0.6, '60%']]}
          />
          <PlotCurve
            plot={plot}
            getY={getOutputPower}
            range={[0, CARNOT_EFFICIENCY]}
            color="teal"
          />
          <Line
            from={plot.toCanvas(peakEfficiency, 0)}
            to={plot.toCanvas(peakEfficiency, getOutputPower(peakEfficiency))}
            color="yellow"
            dash="dashed"
            strokeWidth={1.2}
          />
          <PlotPoint
            plot={plot}
            x={peakEfficiency}
            y={getOutputPower(peakEfficiency)}
            label="Most power at 39%"
          />
          <PlotPoint
            plot={plot}
            x={CARNOT_EFFICIENCY}
            y={0}
            color="link"
            label="Carnot"
            labelSide="above-right"
          />
        </>
      );
    },
  },
};
