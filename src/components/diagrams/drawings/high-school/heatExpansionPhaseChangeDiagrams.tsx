import {
  Animate,
  Axes,
  Block,
  Callout,
  Circle,
  type ColorToken,
  Container,
  createGrid,
  createPlot,
  createRange,
  createRing,
  Dimension,
  Dot,
  Dots,
  Flame,
  getLoopOpacity,
  getPingPong,
  getProgress,
  Group,
  interpolatePoint,
  Label,
  Line,
  Lines,
  Path,
  type Plot,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Rect,
  type Scenes,
  Sun,
  Thermometer,
} from '@/components/diagrams/kit';

import { jitterPoints } from '../shared/jitterPoints';
import { vibratePoints } from '../shared/vibratePoints';

/** The heat added, in kJ, and the temperature, in °C. */
type ThermalState = readonly [heat: number, temperature: number];

/** For 1 kg, from ice to steam. */
const WATER_STATES: ThermalState[] = [
  [0, -40],
  [84, 0],
  [418, 0],
  [837, 100],
  [3097, 100],
  [3177, 140],
];

/** For 0.5 kg, from snow to water. */
const SNOW_STATES: ThermalState[] = [
  [0, -20],
  [21, 0],
  [188, 0],
  [230, 20],
];

/** In °C. */
const MAX_DENSITY_TEMPERATURE = 3.98;

const CRYSTALS = [
  { name: 'Cold', x: 82, halfWidth: 48, amplitude: 1.5, color: 'blue' },
  { name: 'Hot', x: 248, halfWidth: 66, amplitude: 6, color: 'coral' },
] as const;

/** The canvas segments between successive `states`: blue for a phase change, coral for warming. */
function getHeatingSegments(plot: Plot, states: ThermalState[]) {
  return states.slice(1).map(([heat, temperature], index) => {
    const [startHeat, startTemperature] = states[index];
    const color: ColorToken = temperature === startTemperature ? 'blue' : 'coral';
    return {
      from: plot.toCanvas(startHeat, startTemperature),
      to: plot.toCanvas(heat, temperature),
      color,
    };
  });
}

function HeatingCurve({ plot, states }: { plot: Plot; states: ThermalState[] }) {
  return getHeatingSegments(plot, states).map((segment, index) => (
    <Line key={index} {...segment} strokeWidth={3.5} />
  ));
}

/** Staggered rows of five that fill from the bottom right, with random offsets. */
function createLiquidSites(count: number): Point[] {
  const sites = Array.from({ length: count }, (_, index): Point => {
    const row = Math.floor(index / 5);
    const column = index % 5;
    return [240 - 19 * column - 8 * (row % 2), 196 - 17 * row];
  });
  return jitterPoints(sites, [3, 3]);
}

/** Moves the origin of `plot` to its bottom left corner, so the x axis clears the 0 °C plateau. */
const moveOriginToCorner = (plot: Plot): Plot => ({
  ...plot,
  origin: [plot.box.left, plot.box.bottom],
});

/** A cubic fit to the volume above the minimum, in mL per 1000 kg of water, from 0 to 10 °C. */
const getExcessVolume = (temperature: number) =>
  7.96 * (temperature - MAX_DENSITY_TEMPERATURE) ** 2 -
  0.08 * (temperature - MAX_DENSITY_TEMPERATURE) ** 3;

export const heatExpansionPhaseChangeDiagrams: Scenes = {
  bridge: {
    description:
      'A truss bridge is pinned at one end and rests on a roller at the other. As a thermometer rises, the span lengthens and the gap at its free end narrows.',
    animation: { duration: 6, staticPhase: 0.42 },
    draw: () => (
      <>
        <Path
          d="M18 150H36V172H62V250H18ZM332 150H312V172H256V250H332Z"
          fill="canvas"
          color="outline"
        />
        <Rect from={[63, 226]} to={[255, 250]} tint="blue" cornerRadius={0} />
        <Polygon
          points={[
            [48, 160],
            [56, 172],
            [40, 172],
          ]}
          fill="muted"
        />
        <Label at={[159, 198]} text="Growth exaggerated" size={12} />
        <Dimension from={[38, 94]} to={[280, 94]} color="link" label="$L_0$" />
        <Animate>
          {(phase) => {
            const temperatureFraction = getPingPong(phase);
            const endX = 281 + 26 * temperatureFraction;
            const joints = createRange(42, endX - 4, 11).map((x, index): Point => [
              x,
              index % 2 ? 110 : 150,
            ]);
            return (
              <>
                <Sun at={[232, 42]} radius={15} opacity={0.15 + 0.85 * temperatureFraction} />
                <Thermometer at={[68, 68]} height={52} level={temperatureFraction} />
                <Lines lines={[joints, [joints[1], joints[9]]]} color="link" strokeWidth={3} />
                <Rect from={[38, 149]} to={[endX, 160]} fill="brand" cornerRadius={2} />
                <Dot at={[268 + 13 * temperatureFraction, 166]} radius={5.5} color="muted" />
                <Dimension from={[280, 94]} to={[endX, 94]} color="yellow" label="$\Delta L$" />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  vibration: {
    description:
      'Two crystals have the same number of atoms. In the hot one, the atoms vibrate more widely and sit farther apart than in the cold one.',
    animation: { duration: 4, staticPhase: 0.2 },
    draw: () => (
      <>
        {CRYSTALS.map(({ name, x, halfWidth, amplitude, color }) => (
          <Group key={name} at={[x, 122]}>
            <Animate>
              {(phase) => {
                const atoms = vibratePoints(
                  createGrid([-halfWidth, -halfWidth], [halfWidth, halfWidth], 4, 4),
                  amplitude,
                  phase,
                );
                const bonds = [0, 1, 2, 3].flatMap((lineIndex) => [
                  atoms.slice(4 * lineIndex, 4 * lineIndex + 4),
                  atoms.filter((_, index) => index % 4 === lineIndex),
                ]);
                return (
                  <>
                    <Lines lines={bonds} />
                    <Dots points={atoms} radius={9} color={color} />
                  </>
                );
              }}
            </Animate>
            <Label at={[0, 110]} text={name} color={color} size={14} />
          </Group>
        ))}
      </>
    ),
  },

  ring: {
    description:
      'A ring of atoms expands over a flame. Its inner edge moves outward from a dashed circle that marks the cold hole.',
    animation: { duration: 5, staticPhase: 0.5 },
    draw: () => (
      <Group at={[175, 116]}>
        <Animate>
          {(phase) => {
            const scale = 1 + 0.28 * getPingPong(phase);
            return (
              <>
                <Circle at={[0, 0]} radius={77 * scale} fill="brand" />
                <Circle at={[0, 0]} radius={46 * scale} fill="panel" />
                <Circle at={[0, 0]} radius={46 * scale} tint="yellow" color="yellow" />
                <Dots
                  points={[
                    ...createRing([0, 0], 55 * scale, 24),
                    ...createRing([0, 0], 68 * scale, 24, 7.5),
                  ]}
                  radius={4.5}
                  color="onBrand"
                />
                <Flame at={[0, 140]} scale={0.3 + getPingPong(phase)} />
              </>
            );
          }}
        </Animate>
        <Circle at={[0, 0]} radius={46} fill="panel" color="blue" dash="dashed" />
        <Label at={[0, -10]} text="$A_0$" color="blue" />
        <Label at={[0, 14]} text="Cold hole" color="blue" />
        <Callout from={[112, -52]} to={[46, -22]} label="$\Delta A$" color="yellow" />
      </Group>
    ),
  },

  melting: {
    description:
      'Over a flame, molecules leave an orderly ice crystal one by one and join a jumbled liquid. The thermometer stays at zero degrees Celsius throughout.',
    animation: { duration: 8, staticPhase: 0.32 },
    draw: () => {
      const crystal = createGrid([46, 88], [134, 198], 5, 6);
      const liquid = createLiquidSites(crystal.length);
      return (
        <>
          <Container from={[28, 40]} to={[256, 212]} level={0} />
          {[104, 142, 180].map((x) => (
            <Flame key={x} at={[x, 252]} scale={1.1} />
          ))}
          <Thermometer at={[298, 196]} height={156} level={0.25} />
          <Label at={[298, 228]} text="0 °C" color="foreground" />
          <Label at={[90, 66]} text="Ice" color="link" size={14} />
          <Label at={[198, 66]} text="Water" color="blue" size={14} />
          <Animate>
            {(phase) => {
              const meltedCount = 5 + 20 * phase;
              const molecules = vibratePoints(
                crystal.map((site, index) =>
                  interpolatePoint(site, liquid[index], getProgress(meltedCount, index, index + 1)),
                ),
                2,
                phase,
              );
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Dots
                    points={molecules}
                    radius={8}
                    color="link"
                    isVisible={(_, index) => index >= meltedCount}
                  />
                  <Dots
                    points={molecules}
                    radius={8}
                    color="blue"
                    isVisible={(_, index) => index < meltedCount}
                  />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  'heating-curve': {
    description:
      'Temperature against heat added for a kilogram of water: a short flat stretch for melting at zero degrees, a steep rise, and a far longer flat stretch for boiling at 100 degrees.',
    draw: () => {
      const plot = moveOriginToCorner(createPlot({ x: [0, 3200], y: [-40, 140] }));
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Heat added (kJ)"
            yLabel="Temperature (°C)"
            xTicks={[1000, 2000, 3000]}
            yTicks={[-40, 0, 100]}
          />
          <HeatingCurve plot={plot} states={WATER_STATES} />
          <Label
            at={plot.toCanvas(130, -16)}
            text="Melting: 334 kJ"
            side="right"
            gap={2}
            color="blue"
          />
          <Label at={plot.toCanvas(680, 48)} text="Warming: 419 kJ" side="right" color="coral" />
          <Label at={plot.toCanvas(1950, 102)} text="Boiling: 2260 kJ" side="above" color="blue" />
        </>
      );
    },
  },

  example: {
    description:
      'The snow warms to zero degrees with 21 kilojoules, melts with 167, and warms to 20 degrees with 42. A pot of ice and water sits above the long flat stretch.',
    draw: () => {
      const plot = moveOriginToCorner(createPlot({ x: [0, 230], y: [-20, 20] }));
      return (
        <>
          {getHeatingSegments(plot, SNOW_STATES).map(({ from, to, color }, index) => (
            <Polygon
              key={index}
              points={[from, to, [to[0], plot.box.bottom], [from[0], plot.box.bottom]]}
              tint={color}
            />
          ))}
          <Axes
            plot={plot}
            xLabel="Heat added (kJ)"
            yLabel="Temperature (°C)"
            xTicks={[21, 188, 230]}
            yTicks={[-20, 0, 20]}
          />
          <HeatingCurve plot={plot} states={SNOW_STATES} />
          <Label at={plot.toCanvas(105, -10)} text="Melting: 167 kJ" color="foreground" />
          {[-12, 8, 24].map((angle, index) => (
            <Block
              key={angle}
              at={[144 + 26 * index, 94]}
              width={18}
              height={18}
              angle={angle}
              fill="link"
            />
          ))}
          <Container from={[126, 72]} to={[214, 122]} level={0.68} />
        </>
      );
    },
  },

  'cold-water': {
    description:
      'The volume of water against temperature is a valley. It falls from zero to 4 degrees Celsius, where water is densest, and rises after that.',
    draw: () => {
      const plot = moveOriginToCorner(createPlot({ x: [0, 10], y: [-70, 280], left: 56 }));
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Temperature (°C)"
            yLabel="Extra volume of 1000 kg (mL)"
            xTicks={[0, 2, 4, 6, 8, 10]}
            yTicks={[0, 100, 200]}
          />
          <PlotCurve plot={plot} getY={getExcessVolume} range={[0, 4]} color="blue" />
          <PlotCurve plot={plot} getY={getExcessVolume} range={[4, 10]} color="coral" />
          <PlotPoint plot={plot} x={4} y={0} label="Densest" labelSide="below" />
          <Label at={plot.toCanvas(1.7, 135)} text="Shrinks" color="blue" />
          <Label at={plot.toCanvas(7.4, 200)} text="Expands" color="coral" />
        </>
      );
    },
  },
};
