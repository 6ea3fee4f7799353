import {
  Animate,
  Arc,
  Arrow,
  Ball,
  Circle,
  clampNumber,
  createGrid,
  Dimension,
  Dot,
  Dots,
  getLoopOpacity,
  getOscillation,
  getProgress,
  getTriangleWave,
  Ground,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  Person,
  type Point,
  Polygon,
  Polyline,
  Rect,
  sampleArc,
  samplePoints,
  scatterPoints,
  type Scenes,
  Wave,
} from '@/components/diagrams/kit';

import { DoubleArrow } from '../shared/DoubleArrow';
import { jitterPoints } from '../shared/jitterPoints';

/** In seconds. The ropes play in real time. */
const ROPE_LOOP_DURATION = 2;

/** Speeds of sound in m/s. */
const MATERIALS = [
  {
    name: 'Air',
    speed: 340,
    color: 'link',
    getParticles: () => scatterPoints([8, 7], [298, 27], 22),
  },
  {
    name: 'Water',
    speed: 1500,
    color: 'blue',
    getParticles: () => jitterPoints(createGrid([8, 8], [298, 26], 32, 3), [2, 2]),
  },
  {
    name: 'Steel',
    speed: 5900,
    color: 'teal',
    getParticles: () => createGrid([8, 8], [298, 26], 34, 3),
  },
] as const;

/** In deep water each surface particle circles its rest position `x`. */
const getSurfacePoint = (x: number, phase: number) =>
  movePoint([x, 140], 15, 360 * ((x - 175) / 150 - phase));

/** `at` is the center of the cone. */
function Speaker({ at, displacement = 0 }: { at: Point; displacement?: number }) {
  return (
    <Group at={at}>
      <Polygon
        points={[
          [-20, -14],
          [displacement, -42],
          [displacement, 42],
          [-20, 14],
        ]}
        fill="link"
        cornerRadius={3}
      />
      <Rect from={[-36, -20]} to={[-17, 20]} fill="brand" />
    </Group>
  );
}

/** Reaches the cliff at phase 0.5 and returns. */
function EchoPulse({ phase }: { phase: number }) {
  // A smooth step from 1 to -1 mirrors the pulse. Its zero lies off the keyframe at phase 0.5.
  const direction = Math.tanh(40 * (0.501 - phase));
  return (
    <Group
      at={[284 - 218 * getTriangleWave(phase), 156]}
      scale={[direction, 1]}
      opacity={getLoopOpacity(phase)}
    >
      {[24, 34, 44].map((radius) => (
        <Arc
          key={radius}
          at={[-44, 0]}
          radius={radius}
          angles={[-40, 40]}
          color="blue"
          strokeWidth={3}
          opacity={radius / 44}
        />
      ))}
    </Group>
  );
}

export const wavesSoundDiagrams: Scenes = {
  'floating-ball': {
    description:
      'Waves travel to the right across a lake, while a floating ball only bobs in a small circle.',
    animation: { duration: 2.6, staticPhase: 0.75 },
    draw: () => (
      <>
        <Arrow
          from={[105, 60]}
          to={[245, 60]}
          color="teal"
          label="The wave moves on"
          labelAt={0.5}
          labelGap={12}
        />
        <Animate>
          {(phase) => {
            const surface = samplePoints(
              (x): Point => {
                const point = getSurfacePoint(x, phase);
                return [clampNumber(point[0], 20, 330), point[1]];
              },
              [5, 345],
            );
            return (
              <>
                <Ball at={movePoint(getSurfacePoint(175, phase), 12, 90)} radius={17} />
                <Polygon points={[...surface, [330, 246], [20, 246]]} tint="blue" />
                <Polyline points={surface} color="blue" strokeWidth={3} />
              </>
            );
          }}
        </Animate>
        {/* These strips hide the surface points that are clamped to each edge. */}
        {[16, 328].map((x) => (
          <Rect key={x} from={[x, 115]} to={[x + 6, 250]} fill="panel" cornerRadius={0} />
        ))}
        <Line from={[175, 168]} to={[175, 200]} color="yellow" dash="dotted" />
        <Label at={[175, 216]} text="The ball stays here" color="foreground" />
      </>
    ),
  },

  wavelength: {
    description:
      'A frozen wave. The wavelength runs from one crest to the next, and the amplitude from the middle line up to a crest.',
    draw: () => (
      <>
        <Line from={[20, 145]} to={[330, 145]} dash="dashed" strokeWidth={1.5} />
        <Wave
          from={[25, 145]}
          to={[325, 145]}
          amplitude={62}
          wavelength={150}
          color="blue"
          strokeWidth={3.5}
        />
        <Dimension
          from={[62.5, 83]}
          to={[212.5, 83]}
          offset={22}
          color="coral"
          label="Wavelength $\lambda$"
        />
        <Dimension from={[62.5, 83]} to={[62.5, 145]} color="yellow" />
        <Label at={[75, 128]} text="$A$" color="yellow" />
        <Dots
          points={[
            [212.5, 83],
            [137.5, 207],
          ]}
          radius={5}
          color="foreground"
        />
        <Label at={[226, 80]} text="Crest" side="right" color="foreground" />
        <Label at={[137.5, 213]} text="Trough" side="below" color="foreground" />
      </>
    ),
  },

  frequency: {
    description:
      'Waves move along two ropes at the same speed. The bead on the lower rope goes up and down twice as often, and its waves are half as long.',
    animation: { duration: ROPE_LOOP_DURATION, staticPhase: 0.1 },
    draw: () => (
      <>
        {[1, 2].map((cycleCount) => (
          <Group key={cycleCount} at={[25, 120 * cycleCount - 32]}>
            <Label
              at={[0, -52]}
              text={`$f$ = ${cycleCount / ROPE_LOOP_DURATION} Hz`}
              side="right"
              gap={0}
              color="yellow"
              size={15}
            />
            <Label
              at={[300, -52]}
              text={`$T$ = ${ROPE_LOOP_DURATION / cycleCount} s`}
              side="left"
              gap={0}
              size={15}
            />
            <Line from={[200, -32]} to={[200, 32]} dash="dotted" color="yellow" />
            <Animate>
              {(phase) => (
                <>
                  <Wave
                    from={[0, 0]}
                    to={[300, 0]}
                    amplitude={28}
                    wavelength={200 / cycleCount}
                    shift={cycleCount * phase}
                    strokeWidth={3.5}
                  />
                  <Dot
                    at={[200, 28 * getOscillation(phase, cycleCount)]}
                    radius={7}
                    color="yellow"
                  />
                </>
              )}
            </Animate>
          </Group>
        ))}
      </>
    ),
  },

  speed: {
    description:
      'Three snapshots of a wave, half a period apart. After one whole period a marked crest has moved one wavelength to the right.',
    draw: () => (
      <>
        {['Start', 'Half a period', 'One period'].map((caption, index) => (
          <Group key={caption} at={[120, 82 + 68 * index]}>
            <Label at={[-100, 0]} text={caption} side="right" gap={0} />
            <Wave
              from={[0, 0]}
              to={[210, 0]}
              amplitude={20}
              wavelength={130}
              shift={index / 2}
              color="blue"
              strokeWidth={3}
            />
            <Arrow from={[32.5 + 65 * index, -20]} length={38} angle={0} color="teal" />
            <Dot at={[32.5 + 65 * index, -20]} radius={6} color="teal" />
          </Group>
        ))}
        <Lines
          lines={[152.5, 282.5].map((x) => [
            [x, 48],
            [x, 244],
          ])}
          dash="dotted"
          strokeWidth={1.5}
        />
        <Dimension from={[152.5, 42]} to={[282.5, 42]} color="coral" label="$\lambda$" />
      </>
    ),
  },

  sound: {
    description:
      'A vibrating speaker sends crowded bands through a cloud of air particles. One marked particle only rocks back and forth.',
    animation: { duration: 2, staticPhase: 0 },
    draw: () => {
      const restPoints = jitterPoints(createGrid([74, 84], [322, 196], 27, 8), [1.5, 4]);
      const getDisplacement = (x: number, phase: number) =>
        11 * getOscillation((x - 70) / 100 - phase);
      return (
        <>
          <Animate>
            {(phase) => (
              <>
                <Speaker at={[54, 140]} displacement={getDisplacement(66, phase)} />
                <Dots
                  points={restPoints.map(([x, y]) => [x + getDisplacement(x, phase), y])}
                  radius={2.3}
                  color="blue"
                />
                <Dot at={[170 + getDisplacement(170, phase), 140]} radius={6} color="yellow" />
                <Group at={[120 + 100 * phase, 62]} opacity={1 - getProgress(phase, 11 / 12, 1)}>
                  <Dimension from={[0, 0]} to={[100, 0]} color="coral" label="$\lambda$" />
                </Group>
              </>
            )}
          </Animate>
          <DoubleArrow at={[170, 218]} length={22} color="yellow" />
          <Label at={[175, 241]} text="Each particle rocks to and fro" color="yellow" />
        </>
      );
    },
  },

  example: {
    description:
      'Curved fronts of sound spread from a speaker, two meters apart. A person drawn to the same scale is a little shorter than one wavelength.',
    draw: () => (
      <>
        <Ground from={[18, 226]} to={[332, 226]} />
        <Line from={[30, 150]} to={[30, 226]} strokeWidth={4} />
        <Speaker at={[56, 140]} />
        <Label at={[46, 78]} text="170 Hz" color="yellow" size={14} />
        <Lines
          lines={[
            { radius: 88, halfAngle: 37 },
            { radius: 176, halfAngle: 20 },
            { radius: 264, halfAngle: 14 },
          ].map(({ radius, halfAngle }) => sampleArc([30, 140], radius, [-halfAngle, halfAngle]))}
          color="blue"
          strokeWidth={5}
        />
        <Person at={[246, 226]} facing="left" scale={1.15} />
        <Dimension from={[118, 140]} to={[206, 140]} color="coral" label="2.0 m" />
        <Dimension from={[206, 140]} to={[294, 140]} color="coral" label="2.0 m" />
        <Arrow from={[150, 52]} to={[270, 52]} color="teal" label="340 m/s" labelAt={0.5} />
      </>
    ),
  },

  echo: {
    description:
      'The sound of a clap travels from a person to a cliff, bounces, and travels the same distance back.',
    animation: { duration: 4, staticPhase: 0.68 },
    draw: () => (
      <>
        <Path
          d="M284 210L288 168L283 130L289 92L285 58L302 38L332 32V210Z"
          fill="canvas"
          color="outline"
        />
        <Path d="M300 80L318 74M298 128L322 134M304 176L320 170" color="outline" />
        <Ground from={[18, 210]} to={[332, 210]} />
        <Person at={[42, 210]} armAngle={15} scale={1.2} />
        <Arrow from={[66, 62]} to={[276, 62]} color="teal" label="There" labelAt={0.5} />
        <Arrow
          from={[276, 100]}
          to={[66, 100]}
          color="teal"
          label="And back"
          labelAt={0.5}
          labelSide="above"
        />
        <Dimension from={[66, 232]} to={[284, 232]} color="coral" label="$d$" labelSide="below" />
        <Animate>{(phase) => <EchoPulse phase={phase} />}</Animate>
      </>
    ),
  },

  materials: {
    description:
      'Sound races through three strips of particles. It crosses the steel before it is far along the water, and has barely started in the air. A fourth, empty strip carries no sound.',
    animation: { duration: 3.5, staticPhase: 0.9 },
    draw: () => (
      <>
        {MATERIALS.map(({ name, speed, color, getParticles }, index) => (
          <Group key={name} at={[22, 36 + 61 * index]}>
            <Label
              at={[0, -12]}
              text={`${name}: ${speed} m/s`}
              side="right"
              gap={0}
              color={color}
            />
            <Rect from={[0, 0]} to={[306, 34]} fill="canvas" cornerRadius={7} />
            <Dots points={getParticles()} color={color} radius={2.6} opacity={0.5} />
            <Animate>
              {(phase) => (
                <Group at={[12 + 0.048 * speed * phase, 17]} opacity={getLoopOpacity(phase)}>
                  <Circle at={[0, 0]} radius={15} tint={color} />
                  <Arc
                    at={[-16, 0]}
                    radius={22}
                    angles={[-38, 38]}
                    color="foreground"
                    strokeWidth={4}
                  />
                </Group>
              )}
            </Animate>
          </Group>
        ))}
        <Label at={[22, 207]} text="Empty space: no sound" side="right" gap={0} />
        <Rect from={[22, 219]} to={[328, 253]} fill="canvas" cornerRadius={7} />
      </>
    ),
  },
};
