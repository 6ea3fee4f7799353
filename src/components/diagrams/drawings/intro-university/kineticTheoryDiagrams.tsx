import {
  Animate,
  Arrow,
  Axes,
  Ball,
  createGrid,
  createPlot,
  createRange,
  CurvedArrow,
  Dimension,
  Dot,
  Dots,
  getAngle,
  getLoopOpacity,
  getMidpoint,
  getPoseAlong,
  getTriangleWave,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Particles,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Rect,
  scatterPoints,
  type Scenes,
  Thermometer,
} from '@/components/diagrams/kit';

import { DoubleArrow } from '../shared/DoubleArrow';
import { getHydrogenHeatCapacity } from '../shared/getHydrogenHeatCapacity';

/** Nitrogen at 220 K, in m/s. */
const MOST_PROBABLE_SPEED = 361;
const RMS_SPEED = 443;
const MARKED_SPEEDS = [
  { speed: MOST_PROBABLE_SPEED, name: 'Most probable', color: 'teal', side: 'above' },
  { speed: RMS_SPEED, name: 'rms', color: 'yellow', side: 'right' },
] as const;

const ARGON_TO_HELIUM_MASS_RATIO = 10;

const WALK_PATH: Point[] = [
  [140, 140],
  [94, 84],
  [168, 42],
  [150, 98],
  [48, 132],
  [104, 168],
  [70, 228],
  [172, 196],
  [158, 238],
  [292, 208],
  [222, 176],
  [308, 126],
  [262, 44],
  [206, 86],
  [272, 98],
  [218, 134],
];

/** The Maxwell speed distribution, normalized to a peak of 1. */
function getSpeedDensity(speed: number): number {
  const energy = (speed / MOST_PROBABLE_SPEED) ** 2;
  return energy * Math.exp(1 - energy);
}

function GasBox({ from, to }: { from: Point; to: Point }) {
  return <Rect from={from} to={to} fill="canvas" color="outline" />;
}

function DiatomicMolecule({ at, angle }: { at: Point; angle: number }) {
  const atoms = [-9, 9].map((distance) => movePoint(at, distance, angle));
  return (
    <>
      <Polyline points={atoms} color="muted" strokeWidth={3} />
      <Dots points={atoms} radius={5.5} color="teal" />
    </>
  );
}

export const kineticTheoryDiagrams: Scenes = {
  impacts: {
    description:
      'Molecules strike the right wall of a box. A chart below records each hit as a spike of force, and a level line shows the steady average of those spikes.',
    animation: { duration: 6, staticPhase: 0.6 },
    draw: () => {
      const molecules = scatterPoints([0, 0], [1, 1], 18, 3).map(([offsetX, offsetY], index) => ({
        offsetX,
        offsetY,
        tripCount: 1 + (index % 3),
      }));
      // A molecule strikes the wall once per round trip, with an impulse proportional to its speed.
      const spikes = molecules.flatMap(({ offsetX, tripCount }) =>
        Array.from({ length: tripCount }, (_, tripIndex): Point[] => {
          const x = 30 + (228 * (tripIndex + 1 - offsetX)) / tripCount;
          return [
            [x, 236],
            [x, 236 - 17 * tripCount],
          ];
        }),
      );
      return (
        <>
          <GasBox from={[30, 22]} to={[258, 146]} />
          <Line from={[259, 22]} to={[259, 146]} color="blue" strokeWidth={5} />
          <Arrow
            from={[264, 84]}
            length={56}
            angle={0}
            color="yellow"
            label="$\langle F\rangle$"
            labelAt={0.5}
          />
          <Lines lines={spikes} color="blue" strokeWidth={1.5} />
          <Arrow from={[30, 237]} to={[274, 237]} color="outline" strokeWidth={1.5} />
          <Line from={[30, 226]} to={[262, 226]} color="yellow" strokeWidth={2.5} />
          <Label at={[262, 218]} text="Average" side="right" color="yellow" />
          <Label at={[274, 240]} text="Time" side="right" />
          <Label at={[23, 170]} text="Force on the wall" side="right" />
          <Animate>
            {(phase) => (
              <>
                <Dots
                  radius={4}
                  points={molecules.map(({ offsetX, offsetY, tripCount }, index) => [
                    35 + 218 * getTriangleWave(offsetX + tripCount * phase),
                    27 + 114 * getTriangleWave(offsetY + (2 + (index % 2)) * phase),
                  ])}
                />
                <Dot at={[30 + 228 * phase, 237]} />
              </>
            )}
          </Animate>
        </>
      );
    },
  },

  'single-molecule': {
    description:
      'One molecule bounces around a box of length L. Its horizontal velocity reverses at the end walls and is unchanged by the top and bottom.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => {
      const getPosition = (phase: number): Point => [
        62 + 208 * getTriangleWave(phase),
        42 + 156 * getTriangleWave(phase + 0.25),
      ];
      return (
        <>
          <GasBox from={[50, 30]} to={[282, 210]} />
          <Line from={[283, 30]} to={[283, 210]} color="blue" strokeWidth={5} />
          <Polyline
            points={createRange(0, 1, 5).map(getPosition)}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Arrow
            from={[288, 74]}
            length={40}
            angle={0}
            color="yellow"
            label="$\langle F\rangle$"
            labelAt={0.55}
          />
          <Dimension from={[50, 226]} to={[282, 226]} label="$L$" labelSide="below" />
          <Animate>
            {(phase) => (
              <>
                <Arrow
                  from={getPosition(phase)}
                  length={50}
                  angle={phase < 0.5 ? 180 : 0}
                  color="teal"
                />
                <Ball at={getPosition(phase)} radius={11} color="link" />
              </>
            )}
          </Animate>
          <Label at={[166, 120]} text="$+v_x \to -v_x$" color="teal" />
        </>
      );
    },
  },

  components: {
    description:
      'A velocity runs along the diagonal of a cube. Its x, y and z components lie along three equal edges.',
    draw: () => {
      const projectPoint = (x: number, y: number, z: number): Point => [
        56 + 160 * x + 78 * y,
        232 - 42 * y - 160 * z,
      ];
      const edges = createGrid([0, 0], [1, 1], 2, 2).flatMap(([u, v]) => [
        [projectPoint(0, u, v), projectPoint(1, u, v)],
        [projectPoint(u, 0, v), projectPoint(u, 1, v)],
        [projectPoint(u, v, 0), projectPoint(u, v, 1)],
      ]);
      const [origin, xTip, yTip, zTip] = [
        projectPoint(0, 0, 0),
        projectPoint(1, 0, 0),
        projectPoint(1, 1, 0),
        projectPoint(1, 1, 1),
      ];
      return (
        <>
          <Polygon points={[origin, xTip, yTip, projectPoint(0, 1, 0)]} tint="link" />
          <Lines lines={edges} strokeWidth={1.2} opacity={0.6} />
          <Arrow
            from={origin}
            to={xTip}
            color="teal"
            label="$v_x$"
            labelAt={0.5}
            labelSide="below"
          />
          <Arrow
            from={xTip}
            to={yTip}
            color="blue"
            label="$v_y$"
            labelAt={0.5}
            labelSide="below-right"
          />
          <Arrow
            from={yTip}
            to={zTip}
            color="coral"
            label="$v_z$"
            labelAt={0.5}
            labelSide="right"
          />
          <Arrow from={origin} to={zTip} color="yellow" label="$v$" labelAt={0.52} />
          <Ball at={origin} radius={11} color="link" />
        </>
      );
    },
  },

  temperature: {
    description:
      'Two boxes hold the same gas. At four times the absolute temperature, the molecules move twice as fast.',
    animation: { duration: 6, staticPhase: 0.2 },
    draw: () => (
      <>
        {[
          { y: 22, speed: 1, temperatureLabel: '$T$', speedLabel: '$v_\\text{rms}$' },
          { y: 144, speed: 2, temperatureLabel: '$4T$', speedLabel: '$2v_\\text{rms}$' },
        ].map(({ y, speed, temperatureLabel, speedLabel }) => (
          <Group key={speed} at={[0, y]}>
            <GasBox from={[104, 0]} to={[246, 104]} />
            <Animate>
              {(phase) => (
                <Particles
                  from={[106, 2]}
                  to={[244, 102]}
                  count={18}
                  speed={speed}
                  phase={phase}
                  radius={4}
                />
              )}
            </Animate>
            <Thermometer at={[72, 92]} height={92} level={speed ** 2 / 4} />
            <Label at={[60, 52]} text={temperatureLabel} side="left" color="coral" />
            <Arrow from={[260, 62]} length={34 * speed} angle={0} color="teal" />
            <Label at={[253, 40]} text={speedLabel} side="right" color="teal" />
          </Group>
        ))}
      </>
    ),
  },

  example: {
    description:
      'The distribution of speeds in nitrogen at 220 kelvins peaks at 361 meters per second and has a long tail. The rms speed, 443 meters per second, lies to the right of the peak.',
    draw: () => {
      const plot = createPlot({ x: [0, 1250], y: [0, 1.2], left: 36 });
      return (
        <>
          <PlotArea plot={plot} getY={getSpeedDensity} />
          <Axes
            plot={plot}
            xLabel="Speed (m/s)"
            yLabel="Share of molecules"
            xTicks={[0, 400, 800, 1200]}
          />
          <PlotCurve plot={plot} getY={getSpeedDensity} />
          {MARKED_SPEEDS.map(({ speed, name, color, side }) => (
            <Group key={name}>
              <Line
                from={plot.toCanvas(speed, 0)}
                to={plot.toCanvas(speed, getSpeedDensity(speed))}
                color={color}
                dash="dashed"
              />
              <PlotPoint
                plot={plot}
                x={speed}
                y={getSpeedDensity(speed)}
                color={color}
                label={`${name}: ${speed}`}
                labelSide={side}
              />
            </Group>
          ))}
        </>
      );
    },
  },

  mixture: {
    description:
      'In one box, small helium atoms dart about three times as fast as large argon atoms at the same temperature.',
    animation: { duration: 10, staticPhase: 0.2 },
    draw: () => (
      <>
        <GasBox from={[24, 22]} to={[326, 194]} />
        <Animate>
          {(phase) => (
            <>
              <Particles from={[26, 24]} to={[324, 192]} count={10} phase={phase} radius={8} />
              <Particles
                from={[26, 24]}
                to={[324, 192]}
                count={16}
                seed={5}
                speed={3}
                phase={phase}
                radius={4}
                color="teal"
              />
            </>
          )}
        </Animate>
        <Label at={[84, 216]} text="Helium" side="left" color="teal" />
        <Arrow from={[88, 216]} length={152} angle={0} color="teal" label="1370 m/s" />
        <Label at={[84, 242]} text="Argon" side="left" color="link" />
        <Arrow
          from={[88, 242]}
          length={152 / Math.sqrt(ARGON_TO_HELIUM_MASS_RATIO)}
          angle={0}
          color="link"
          label="430 m/s"
        />
      </>
    ),
  },

  'random-walk': {
    description:
      'A molecule zigzags from one collision to the next. After a long, tangled path, a straight arrow shows that it has ended up close to where it began.',
    animation: { duration: 8, staticPhase: 0.92 },
    draw: () => {
      const neighbors = scatterPoints([22, 22], [328, 248], 46, 6);
      // Each collision partner lies opposite the change in velocity.
      const partners = WALK_PATH.slice(1, -1).map((vertex, index) => {
        const [before, after] = [WALK_PATH[index], WALK_PATH[index + 2]].map((point) =>
          movePoint(vertex, 1, getAngle(vertex, point)),
        );
        return movePoint(vertex, 9, getAngle(getMidpoint(before, after), vertex));
      });
      return (
        <>
          <Dots points={neighbors} radius={6} opacity={0.18} />
          <Dots points={partners} radius={6} />
          <Polyline points={WALK_PATH} color="teal" strokeWidth={1.8} />
          <Arrow
            from={WALK_PATH[0]}
            to={WALK_PATH[WALK_PATH.length - 1]}
            color="yellow"
            strokeWidth={3.5}
            label="Net travel"
            labelAt={0.5}
            labelSide="below"
            labelGap={11}
          />
          <Label at={[232, 240]} text="$\lambda$" color="teal" backdrop="panel" />
          <Animate>
            {(phase) => (
              <Dot
                at={getPoseAlong(WALK_PATH, phase).at}
                radius={6}
                color="teal"
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  'heat-capacity': {
    description:
      'The heat capacity of hydrogen climbs with temperature in two steps: from three halves R for travel alone, to five halves R with rotation, and toward seven halves R with vibration.',
    draw: () => {
      const plot = createPlot({ x: [1.2, 3.6], y: [0, 3.8], left: 54 });
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Temperature (K)"
            yLabel="$C_V/R$"
            xTicks={[30, 300, 3000].map(
              (temperature) => [Math.log10(temperature), String(temperature)] as const,
            )}
            yTicks={[
              [1.5, '3/2'],
              [2.5, '5/2'],
              [3.5, '7/2'],
            ]}
          />
          <PlotCurve plot={plot} getY={() => 3.5} color="muted" dash="dashed" strokeWidth={1.2} />
          <Label at={plot.toCanvas(2.6, 3.5)} text="Classical prediction" side="above" />
          <PlotCurve plot={plot} getY={(exponent) => getHydrogenHeatCapacity(10 ** exponent)} />
          <DiatomicMolecule at={[84, 176]} angle={40} />
          <Arrow from={[100, 176]} length={22} angle={0} color="yellow" strokeWidth={2} />
          <Label at={[96, 202]} text="Travels" />
          <DiatomicMolecule at={[196, 152]} angle={30} />
          <CurvedArrow
            at={[196, 152]}
            radius={23}
            angles={[-30, 170]}
            color="yellow"
            strokeWidth={2}
          />
          <Label at={[196, 182]} text="Also spins" />
          <DiatomicMolecule at={[288, 126]} angle={0} />
          <DoubleArrow at={[288, 126]} gap={18} length={16} color="yellow" />
          <Label at={[288, 150]} text="Also vibrates" />
        </>
      );
    },
  },
};
