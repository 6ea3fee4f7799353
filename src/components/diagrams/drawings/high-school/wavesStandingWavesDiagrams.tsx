import {
  Animate,
  Arrow,
  Bars,
  CheckMark,
  type ColorToken,
  createGrid,
  createRange,
  CrossMark,
  Curve,
  Dimension,
  Dot,
  Dots,
  getCosineOscillation,
  getOscillation,
  getTriangleWave,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  Polygon,
  Polyline,
  Rect,
  samplePoints,
  type Scenes,
  Wave,
} from '@/components/diagrams/kit';

import { getGaussian } from '../shared/getGaussian';

const LEFT = 35;
const RIGHT = 315;
const LENGTH = RIGHT - LEFT;
const FRETS_PER_OCTAVE = 12;
/** In Hz. */
const FUNDAMENTAL_FREQUENCY = 110;
/** The distance of the pluck from the nearer end, as a fraction of the length. */
const PLUCK_FRACTION = 1 / 8;

type ModeProps = {
  left?: number;
  right?: number;
  y: number;
  amplitude: number;
  loopCount: number;
  startAngle?: number;
  color?: ColorToken;
};

/**
 * The relative displacement at `fraction` of the length. `startAngle` is in radians: 0 puts a node
 * at the left end, and pi/2 an antinode.
 */
const getModeShape = (fraction: number, loopCount: number, startAngle: number) =>
  Math.sin(startAngle + Math.PI * loopCount * fraction);

function sampleMode({
  left = LEFT,
  right = RIGHT,
  y,
  amplitude,
  loopCount,
  startAngle = 0,
}: ModeProps) {
  return samplePoints(
    (fraction) => [
      left + (right - left) * fraction,
      y - amplitude * getModeShape(fraction, loopCount, startAngle),
    ],
    [0, 1],
    61,
  );
}

function Envelope({ color = 'link', ...mode }: ModeProps) {
  const edges = [sampleMode(mode), sampleMode({ ...mode, amplitude: -mode.amplitude }).reverse()];
  return (
    <>
      <Polygon points={edges.flat()} tint={color} />
      <Lines lines={edges} color={color} strokeWidth={1.2} opacity={0.7} />
    </>
  );
}

function Supports({ y, left = LEFT }: { y: number; left?: number }) {
  return [left - 4, RIGHT + 4].map((x) => (
    <Rect key={x} from={[x - 4, y - 18]} to={[x + 4, y + 18]} fill="muted" />
  ));
}

function Nodes({ y, loopCount }: { y: number; loopCount: number }) {
  const points = createGrid([LEFT, y], [RIGHT, y], loopCount + 1, 1);
  return <Dots points={points} radius={5} color="foreground" />;
}

function VibratingString({ cycleCount, ...mode }: ModeProps & { cycleCount: number }) {
  return (
    <>
      <Envelope {...mode} />
      <Animate>
        {(phase) => (
          <Polyline
            points={sampleMode({
              ...mode,
              amplitude: mode.amplitude * getCosineOscillation(phase, cycleCount),
            })}
            color="link"
            strokeWidth={3}
          />
        )}
      </Animate>
    </>
  );
}

/** A Gaussian pulse plus its inverted images in both fixed ends; `distance` runs up to 2 * LENGTH. */
function getPulseHeight(x: number, distance: number) {
  const getProfile = (center: number) => 62 * getGaussian(x - center, 22 / Math.SQRT2);
  return (
    getProfile(distance) -
    getProfile(-distance) -
    getProfile(2 * LENGTH - distance) +
    getProfile(distance - 2 * LENGTH)
  );
}

const PIPES = [
  {
    caption: 'Both ends open: half a wave',
    y: 88,
    loopCount: 1,
    startAngle: Math.PI / 2,
    color: 'teal',
    walls: 'M35 -34H315M35 34H315',
  },
  {
    caption: 'One end closed: a quarter wave',
    y: 208,
    loopCount: 0.5,
    startAngle: 0,
    color: 'coral',
    walls: 'M315 -34H35V34H315',
  },
] as const;

function Pipe({ caption, y, walls, loopCount, startAngle, color }: (typeof PIPES)[number]) {
  const restPositions = createGrid([LEFT + 7, -21], [RIGHT - 7, 21], 19, 4);
  const getParticles = (phase: number) =>
    restPositions.map((position) => {
      const amplitude = 16 * getModeShape((position[0] - LEFT) / LENGTH, loopCount, startAngle);
      return movePoint(position, amplitude * getOscillation(phase, 2 * loopCount), 0);
    });
  return (
    <Group at={[0, y]}>
      <Label at={[175, -52]} text={caption} color={color} />
      <Envelope y={0} amplitude={29} loopCount={loopCount} startAngle={startAngle} color={color} />
      <Path d={walls} color="muted" strokeWidth={4} />
      <Animate>
        {(phase) => <Dots points={getParticles(phase)} radius={2.2} color={color} />}
      </Animate>
    </Group>
  );
}

export const wavesStandingWavesDiagrams: Scenes = {
  pulse: {
    description:
      'A pulse runs along a stretched string, turns upside down at the fixed end and runs back at the same speed.',
    animation: { duration: 5, staticPhase: 0.22 },
    draw: () => (
      <>
        <Line from={[LEFT, 135]} to={[RIGHT, 135]} dash="dotted" opacity={0.5} />
        <Arrow
          from={[95, 228]}
          to={[LEFT - 8, 228]}
          color="blue"
          label="$F_T$"
          labelAt={0.4}
          labelSide="above"
        />
        <Arrow from={[255, 228]} to={[RIGHT + 8, 228]} color="blue" label="$F_T$" labelAt={0.4} />
        <Label at={[175, 228]} text="Pulled tight" color="blue" />
        <Animate>
          {(phase) => (
            <>
              <Curve
                getPoint={(x) => [LEFT + x, 135 - getPulseHeight(x, 2 * LENGTH * phase)]}
                range={[0, LENGTH]}
                strokeWidth={3.5}
              />
              <Group
                at={[RIGHT - LENGTH * getTriangleWave(phase), 52]}
                opacity={Math.min(1, 3 * Math.abs(getOscillation(phase)))}
                scale={[phase < 0.5 ? 1 : -1, 1]}
              >
                <Arrow from={[-24, 0]} to={[24, 0]} color="teal" />
                <Label at={[0, -16]} text="$v$" color="teal" />
              </Group>
            </>
          )}
        </Animate>
        <Supports y={135} />
      </>
    ),
  },

  superposition: {
    description:
      'Two equal waves travel in opposite directions. Below them, their sum swings in place between nodes that never move.',
    animation: { duration: 4, staticPhase: 0.1 },
    draw: () => (
      <>
        <Lines
          lines={createRange(LEFT, RIGHT, 5).map((x) => [
            [x, 48],
            [x, 226],
          ])}
          dash="dotted"
          strokeWidth={1.2}
          opacity={0.6}
        />
        <Arrow from={[LEFT, 30]} length={56} angle={0} color="teal" />
        <Arrow from={[RIGHT, 30]} length={56} angle={180} color="coral" />
        <Animate>
          {(phase) => (
            <>
              <Wave
                from={[LEFT, 76]}
                to={[RIGHT, 76]}
                amplitude={24}
                wavelength={LENGTH / 2}
                shift={phase}
                color="teal"
              />
              <Wave
                from={[LEFT, 76]}
                to={[RIGHT, 76]}
                amplitude={24}
                wavelength={LENGTH / 2}
                shift={-phase}
                color="coral"
              />
            </>
          )}
        </Animate>
        <VibratingString y={176} amplitude={48} loopCount={4} cycleCount={1} />
        <Nodes y={176} loopCount={4} />
        <Label at={[105, 242]} text="Node" color="foreground" />
        <Label at={[210, 242]} text="Antinode" color="link" />
      </>
    ),
  },

  harmonics: {
    description:
      'The same string vibrates in one, two and three loops. The more loops it has, the faster it vibrates.',
    animation: { duration: 3.6, staticPhase: 0 },
    draw: () => (
      <>
        {[1, 2, 3].map((loopCount) => (
          <Group key={loopCount} at={[0, 68 * loopCount - 20]}>
            <Label at={[42, 0]} text={`$n = ${loopCount}$`} color="yellow" />
            <VibratingString
              left={88}
              y={0}
              amplitude={25}
              loopCount={loopCount}
              cycleCount={loopCount}
            />
            <Supports y={0} left={88} />
          </Group>
        ))}
        <Dimension from={[88, 228]} to={[RIGHT, 228]} color="blue" label="$L$" labelSide="below" />
      </>
    ),
  },

  fret: {
    description:
      'An open guitar string vibrates over its whole length. Pressed at the twelfth fret, half of it vibrates, twice as often.',
    animation: { duration: 2, staticPhase: 0 },
    draw: () => (
      <>
        {[1, 2].map((frequencyRatio) => {
          const left = RIGHT - LENGTH / frequencyRatio;
          const isOpen = frequencyRatio === 1;
          const fretPositions = createRange(1, 14, 14).map(
            (fret) => RIGHT - LENGTH * 2 ** (-fret / FRETS_PER_OCTAVE),
          );
          return (
            <Group key={frequencyRatio} at={[0, 122 * frequencyRatio - 50]}>
              <Rect from={[LEFT, -14]} to={[200, 14]} fill="canvas" />
              <Lines
                lines={fretPositions.map((x) => [
                  [x, -13],
                  [x, 13],
                ])}
                strokeWidth={1.2}
              />
              <Line from={[LEFT, 0]} to={[left, 0]} color="link" strokeWidth={3} />
              <VibratingString
                left={left}
                y={0}
                amplitude={24}
                loopCount={1}
                cycleCount={frequencyRatio}
              />
              <Supports y={0} />
              {!isOpen && <Dot at={[left - 4, 0]} radius={8} color="coral" />}
              <Label
                at={[LEFT - 8, -38]}
                text={isOpen ? 'Open string' : 'Finger at the middle'}
                side="right"
                gap={0}
              />
              <Label
                at={[RIGHT + 8, -38]}
                text={isOpen ? '$f_1$' : '$2f_1$'}
                side="left"
                gap={0}
                color="yellow"
              />
              <Dimension
                from={[left, 35]}
                to={[RIGHT, 35]}
                color="blue"
                label={isOpen ? '$L$' : '$L/2$'}
                labelSide="below"
              />
            </Group>
          );
        })}
      </>
    ),
  },

  example: {
    description:
      'A string 0.65 meters long is plucked near one end. Bars show a strong vibration at 110 hertz and weaker ones at 220, 330 and 440 hertz.',
    draw: () => (
      <>
        <Polyline
          points={[
            [LEFT, 52],
            [RIGHT - LENGTH * PLUCK_FRACTION, 26],
            [RIGHT, 52],
          ]}
          color="link"
          strokeWidth={3}
        />
        <Path
          at={[RIGHT - LENGTH * PLUCK_FRACTION, 29]}
          d="M0 0Q-13 17 -7 21Q0 25 7 21Q13 17 0 0Z"
          fill="coral"
        />
        <Supports y={52} />
        <Dimension from={[LEFT, 82]} to={[RIGHT, 82]} color="blue" label="0.65 m" />
        <Label at={[RIGHT, 128]} text="Amplitude of each harmonic" side="left" gap={0} />
        {/* Fourier amplitudes of the triangular shape at the release. */}
        <Bars
          from={[LEFT, 116]}
          to={[RIGHT, 228]}
          maximum={Math.sin(Math.PI * PLUCK_FRACTION)}
          bars={[1, 2, 3, 4].map((harmonic) => ({
            value: Math.sin(harmonic * Math.PI * PLUCK_FRACTION) / harmonic ** 2,
            color: harmonic === 1 ? 'yellow' : 'link',
            label: `${FUNDAMENTAL_FREQUENCY * harmonic} Hz`,
          }))}
        />
      </>
    ),
  },

  mistake: {
    description:
      'A string frozen in three loops. One loop is only half a wavelength; an upward loop and a downward loop together make a whole one.',
    draw: () => (
      <>
        <Envelope y={135} amplitude={50} loopCount={3} />
        <Polyline
          points={sampleMode({ y: 135, amplitude: 50, loopCount: 3 })}
          color="link"
          strokeWidth={3}
        />
        <Polyline
          points={sampleMode({
            right: LEFT + (2 * LENGTH) / 3,
            y: 135,
            amplitude: 50,
            loopCount: 2,
          })}
          color="teal"
          strokeWidth={4}
        />
        <Supports y={135} />
        <Nodes y={135} loopCount={3} />
        <Dimension from={[LEFT, 66]} to={[LEFT + LENGTH / 3, 66]} color="coral" />
        <CrossMark at={[46, 42]} />
        <Label at={[58, 42]} text="Not a wavelength" side="right" color="coral" />
        <Dimension from={[LEFT, 204]} to={[LEFT + (2 * LENGTH) / 3, 204]} color="teal" />
        <CheckMark at={[46, 228]} />
        <Label at={[58, 228]} text="One wavelength $\lambda$" side="right" color="teal" />
      </>
    ),
  },

  pipes: {
    description:
      'Air particles slosh along two pipes, and shading shows how far they move. The open pipe has a node in the middle. The closed pipe has a node at its closed end and vibrates half as often.',
    animation: { duration: 2.4, staticPhase: 0.1 },
    draw: () => PIPES.map((pipe) => <Pipe key={pipe.caption} {...pipe} />),
  },

  'end-correction': {
    description:
      'The quarter wave in a wide pipe, closed at one end, reaches its antinode a little beyond the opening.',
    draw: () => (
      <>
        <Rect from={[LEFT, 70]} to={[260, 190]} fill="canvas" />
        <Envelope right={296} y={130} amplitude={52} loopCount={0.5} color="coral" />
        <Path d="M260 70H35V190H260" color="muted" strokeWidth={4} />
        <Line from={[296, 58]} to={[296, 204]} color="yellow" dash="dashed" strokeWidth={1.5} />
        <Label at={[296, 44]} text="Antinode" color="yellow" />
        <Label at={[40, 44]} text="Node" />
        <Dimension from={[260, 130]} to={[260, 70]} color="foreground" label="$r$" />
        <Dimension from={[LEFT, 216]} to={[260, 216]} color="blue" label="$L$" labelSide="below" />
        <Dimension
          from={[260, 216]}
          to={[296, 216]}
          color="yellow"
          label="$0.6r$"
          labelSide="below"
        />
      </>
    ),
  },
};
