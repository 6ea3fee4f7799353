import {
  Animate,
  Arrow,
  Ball,
  Block,
  Circle,
  createGrid,
  Dots,
  getLoopOpacity,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  Path,
  Person,
  type Point,
  Polygon,
  Rect,
  sampleArc,
  samplePoints,
  type Scenes,
  toDegrees,
} from '@/components/diagrams/kit';

import { StackedBar } from '../shared/StackedBar';

/** The weight of a 2 kg box, in newtons. */
const BOX_WEIGHT = 19.6;

const RAMP_BOTTOM: Point = [175, 176];
/**
 * The ramp is a cycloid of this rolling radius, on which the arc length oscillates harmonically.
 */
const CYCLOID_RADIUS = 48;
/** The release point, as a fraction of the arc from the bottom to a cusp. */
const RELEASE_ARC = 0.86;

const MECHANICAL_STORES = [
  { kind: 'potential', label: 'Potential', color: 'blue' },
  { kind: 'kinetic', label: 'Kinetic', color: 'teal' },
] as const;
const THERMAL_STORE = { kind: 'thermal', label: 'Thermal', color: 'coral' } as const;

/** `arc` is the signed distance from the bottom, as a fraction of the arc to a cusp. */
function getRampPose(arc: number) {
  const slope = Math.asin(arc);
  const at: Point = [
    RAMP_BOTTOM[0] + CYCLOID_RADIUS * (2 * slope + Math.sin(2 * slope)),
    RAMP_BOTTOM[1] - 2 * CYCLOID_RADIUS * arc ** 2,
  ];
  return { at, angle: toDegrees(slope) };
}

/**
 * The displacement and the energies of a damped oscillator, as fractions of their values at
 * release. `angle` is in radians of oscillation, and `damping` is the decay rate of the amplitude
 * per radian.
 */
function getSkaterState(angle: number, damping: number) {
  const amplitude = Math.exp(-damping * angle);
  const displacement = amplitude * (Math.cos(angle) + damping * Math.sin(angle));
  const potential = displacement ** 2;
  const kinetic = (1 + damping ** 2) * (amplitude * Math.sin(angle)) ** 2;
  return { displacement, energies: { potential, kinetic, thermal: 1 - potential - kinetic } };
}

function Skater(pose: { at: Point; angle: number }) {
  return (
    <Group {...pose}>
      <Dots
        points={[
          [-11, -5],
          [11, -5],
        ]}
        color="foreground"
      />
      <Line from={[-18, -10]} to={[18, -10]} color="yellow" strokeWidth={4} />
      <Person at={[0, -12]} stride={0.8} />
    </Group>
  );
}

function SkateRamp({ cycleCount, damping }: { cycleCount: number; damping: number }) {
  const surface = samplePoints((arc) => getRampPose(arc).at, [-0.93, 0.93]);
  const deckY = surface[0][1];
  const hasFriction = damping > 0;
  const stores = hasFriction ? [...MECHANICAL_STORES, THERMAL_STORE] : MECHANICAL_STORES;
  return (
    <>
      <Polygon
        points={[[16, deckY], ...surface, [334, deckY], [334, 188], [16, 188]]}
        fill="canvas"
        color="outline"
      />
      <Line
        from={getRampPose(-RELEASE_ARC).at}
        to={getRampPose(RELEASE_ARC).at}
        color="blue"
        dash="dotted"
        strokeWidth={1.5}
      />
      <Label
        at={[175, 34]}
        text={hasFriction ? 'With friction' : 'Without friction'}
        color="muted"
        size={15}
      />
      {stores.map(({ label, color }, index) => (
        <Label
          key={label}
          at={[62 + (226 * index) / (stores.length - 1), 246]}
          text={label}
          color={color}
        />
      ))}
      <Animate>
        {(phase) => {
          const { displacement, energies } = getSkaterState(
            2 * Math.PI * cycleCount * phase,
            damping,
          );
          return (
            <Group opacity={hasFriction ? getLoopOpacity(phase) : 1}>
              <Skater {...getRampPose(-RELEASE_ARC * displacement)} />
              <StackedBar
                from={[30, 206]}
                to={[320, 230]}
                shares={stores.map(({ kind, color }) => ({ fraction: energies[kind], color }))}
              />
            </Group>
          );
        }}
      </Animate>
    </>
  );
}

type EnergySplitProps = {
  at: Point;
  inputWidth: number;
  usefulWidth: number;
  length: number;
  wasteLabel: string;
};

/** One Sankey stage. `at` is its top left corner, and band widths are proportional to energy. */
function EnergySplit({ at, inputWidth, usefulWidth, length, wasteLabel }: EnergySplitProps) {
  const wasteWidth = inputWidth - usefulWidth;
  const innerRadius = 14;
  const bend: Point = [0, inputWidth + innerRadius];
  const tip: Point = [innerRadius + wasteWidth / 2, bend[1] + 36];
  const wasteOutline: Point[] = [
    ...sampleArc(bend, innerRadius + wasteWidth, [90, 0]),
    [innerRadius + wasteWidth, bend[1] + 18],
    tip,
    [innerRadius, bend[1] + 18],
    ...sampleArc(bend, innerRadius, [0, 90]),
  ];
  return (
    <Group at={at}>
      <Polygon points={wasteOutline} fill="coral" />
      <Polygon
        points={[
          [0, 0],
          [length, 0],
          [length + 20, usefulWidth / 2],
          [length, usefulWidth],
          [0, usefulWidth],
        ]}
        fill="teal"
      />
      <Label at={tip} text={wasteLabel} side="below" color="coral" />
    </Group>
  );
}

export const energyEfficiencyDiagrams: Scenes = {
  'skate-ramp': {
    description:
      'A skater rolls back and forth on a curved ramp. A bar of fixed length is all potential energy at the top and all kinetic energy at the bottom.',
    animation: { duration: 5, staticPhase: 0.11 },
    draw: () => <SkateRamp cycleCount={1} damping={0} />,
  },

  potential: {
    description:
      'Equal 2 kilogram boxes sit on shelves 1, 2 and 3 meters high. Their energy bars grow in step with height: 19.6, 39.2 and 58.8 joules.',
    draw: () => (
      <>
        <Ground from={[16, 244]} to={[334, 244]} />
        <Path d="M62 244V40M142 244V40" strokeWidth={4} />
        {[1, 2, 3].map((height) => (
          <Group key={height} at={[0, 244 - 62 * height]}>
            <Line from={[62, 2]} to={[142, 2]} strokeWidth={4} />
            <Block at={[102, -17]} height={34} label="2 kg" />
            <Label at={[58, 1]} text={`${height} m`} side="left" color="yellow" />
            <Rect from={[156, -28]} to={[156 + 44 * height, -6]} fill="blue" />
            <Label
              at={[156 + 44 * height, -17]}
              text={`${(BOX_WEIGHT * height).toFixed(1)} J`}
              side="right"
              color="blue"
            />
          </Group>
        ))}
      </>
    ),
  },

  kinetic: {
    description:
      'A 2 kilogram ball moves at 1, 2 and 3 meters per second. Its kinetic energy is drawn as squares of 1, 4 and 9 tiles.',
    draw: () => (
      <>
        {[
          { speed: 1, x: 30 },
          { speed: 2, x: 112 },
          { speed: 3, x: 226 },
        ].map(({ speed, x }) => (
          <Group key={speed} at={[x, 0]}>
            <Arrow from={[30, 70]} length={23 * speed} angle={0} color="link" />
            <Ball at={[14, 70]} radius={16} />
            <Label at={[-6, 36]} text={`${speed} m/s`} side="right" color="link" size={15} />
            {createGrid([0, 0], [speed - 1, speed - 1], speed, speed).map(
              ([columnIndex, rowIndex], index) => (
                <Block
                  key={index}
                  at={[16 + 34 * columnIndex, 202 - 34 * rowIndex]}
                  width={31}
                  height={31}
                  fill="teal"
                />
              ),
            )}
            <Label at={[17 * speed, 238]} text={`${speed ** 2} J`} color="teal" size={15} />
          </Group>
        ))}
      </>
    ),
  },

  drop: {
    description:
      'A ball falls 5 meters. Bars at each meter show its 98 joules changing from potential to kinetic energy, with the same total all the way down.',
    animation: { duration: 2.5, staticPhase: 0.68 },
    draw: () => {
      // Heights are in meters.
      const releaseHeight = 5;
      const getY = (height: number) => 230 - 38 * height;
      return (
        <>
          <Ground from={[16, 244]} to={[116, 244]} />
          {[0, 1, 2, 3, 4, 5].map((height) => (
            <Group key={height} at={[0, getY(height)]}>
              <Label at={[36, 0]} text={`${height} m`} color="muted" />
              <Circle at={[86, 0]} radius={13} tint="yellow" />
              <StackedBar
                from={[126, -12]}
                to={[326, 12]}
                shares={[
                  { fraction: height / releaseHeight, color: 'blue' },
                  { fraction: 1 - height / releaseHeight, color: 'teal' },
                ]}
              />
            </Group>
          ))}
          <Label at={[226, getY(releaseHeight)]} text="98 J potential" color="canvas" />
          <Label at={[226, getY(0)]} text="98 J kinetic" color="canvas" />
          <Animate>
            {(phase) => (
              <Ball
                at={[86, getY(releaseHeight * (1 - getProgress(phase, 0.1, 0.85) ** 2))]}
                radius={13}
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  mistake: {
    description:
      'With friction, the skater climbs less high on each pass. Thermal energy takes over more and more of the bar, whose total length never changes.',
    animation: { duration: 10, staticPhase: 0.2 },
    draw: () => <SkateRamp cycleCount={2} damping={0.1} />,
  },

  efficiency: {
    description:
      'A band of 200 joules enters a motor and splits. A wide band of 150 useful joules goes on, and a narrow band of 50 wasted joules bends away.',
    draw: () => (
      <>
        <EnergySplit
          at={[126, 40]}
          inputWidth={128}
          usefulWidth={96}
          length={184}
          wasteLabel="50 J warms the motor"
        />
        <Rect from={[20, 40]} to={[127, 168]} cornerRadius={0} fill="link" />
        <Label at={[73, 104]} text="200 J in" color="canvas" size={15} />
        <Label at={[222, 88]} text="150 J lifts the load" color="canvas" size={15} />
      </>
    ),
  },

  limits: {
    description:
      'Of 500 joules in fuel, 300 are lost in the power plant and wires, and 50 more in the motor. Only 150 joules lift the load.',
    draw: () => (
      <>
        <EnergySplit
          at={[84, 46]}
          inputWidth={130}
          usefulWidth={52}
          length={134}
          wasteLabel="Plant and wires: 300 J"
        />
        <EnergySplit
          at={[218, 46]}
          inputWidth={52}
          usefulWidth={39}
          length={92}
          wasteLabel="Motor: 50 J"
        />
        <Line from={[218, 46]} to={[218, 98]} color="panel" />
        <Rect from={[20, 46]} to={[85, 176]} cornerRadius={0} fill="link" />
        {[
          { x: 52, y: 111, name: 'Fuel', energy: 500 },
          { x: 152, y: 72, name: 'Electricity', energy: 200 },
          { x: 268, y: 66, name: 'Lifting', energy: 150 },
        ].map(({ x, y, name, energy }) => (
          <Group key={name}>
            <Label at={[x, 30]} text={name} color="muted" />
            <Label at={[x, y]} text={`${energy} J`} color="canvas" size={15} />
          </Group>
        ))}
      </>
    ),
  },
};
