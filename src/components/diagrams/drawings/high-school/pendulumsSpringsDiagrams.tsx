import {
  AngleArc,
  Animate,
  Arc,
  Arrow,
  Ball,
  Block,
  Circle,
  type ColorToken,
  createPlot,
  createRing,
  Dimension,
  Dot,
  Dots,
  Flame,
  getCosineOscillation,
  getLoopOpacity,
  getMidpoint,
  getOscillation,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  Path,
  PlotCurve,
  type Point,
  Rect,
  type Scenes,
  Sector,
  sinDegrees,
  Spring,
} from '@/components/diagrams/kit';

import { integrateSwing } from '../shared/integrateSwing';

const CEILING_Y = 26;
/** In seconds. The clocks run in real time. */
const CLOCK_SCENE_DURATION = 2;

const TRACED_SPRINGS = [
  { x: 40, amplitude: 2, color: 'yellow' },
  { x: 84, amplitude: 1, color: 'link' },
] as const;

/** `angle` is in degrees from the vertical, positive to the right. */
const getBobCenter = (pivot: Point, length: number, angle: number) =>
  movePoint(pivot, length, angle - 90);

function Ceiling() {
  return <Ground from={[326, CEILING_Y]} to={[24, CEILING_Y]} />;
}

type PendulumProps = {
  pivot: Point;
  length: number;
  angle: number;
  color: ColorToken;
  radius?: number;
  label?: string;
};

function Pendulum({ pivot, length, angle, radius = 14, ...bob }: PendulumProps) {
  const at = getBobCenter(pivot, length, angle);
  return (
    <>
      <Line from={pivot} to={getBobCenter(pivot, length - radius, angle)} color="muted" />
      <Dot at={pivot} color="muted" />
      <Ball at={at} radius={radius} {...bob} />
    </>
  );
}

/** A pendulum in small-angle motion over its dotted arc. `angle` is the amplitude. */
function SwingingPendulum({ cycleCount, ...pendulum }: PendulumProps & { cycleCount?: number }) {
  const { pivot, length, angle, color } = pendulum;
  return (
    <>
      <Arc
        at={pivot}
        radius={length}
        angles={[-90 - angle, -90 + angle]}
        color={color}
        dash="dotted"
      />
      <Sector
        at={pivot}
        radius={length}
        angles={[-90 - angle, -90 + angle]}
        tint={color}
        opacity={0.5}
      />
      <Animate>
        {(phase) => (
          <Pendulum {...pendulum} angle={angle * getCosineOscillation(phase, cycleCount)} />
        )}
      </Animate>
    </>
  );
}

function Fireplace() {
  return (
    <>
      <Path
        d="M206 153H306V252H286V212Q286 184 256 184Q226 184 226 212V252H206Z"
        tint="muted"
        color="outline"
      />
      <Rect from={[194, 145]} to={[318, 154]} fill="muted" />
      <Flame at={[256, 251]} scale={1.5} />
    </>
  );
}

type PendulumClockProps = { pivot: Point; period: number; lengthLabel: string };

/** `period` is in seconds. */
function PendulumClock({ pivot, period, lengthLabel }: PendulumClockProps) {
  const length = 36 * period ** 2;
  const halfWidth = 20 + 13 * period;
  return (
    <Group at={pivot}>
      <Rect
        from={[-halfWidth, -66]}
        to={[halfWidth, length + 24]}
        cornerRadius={18}
        fill="canvas"
        color="link"
      />
      <Circle at={[0, -34]} radius={23} fill="brand" />
      <Dots points={createRing([0, -34], 18, 12)} radius={1} color="onBrand" />
      <Path d="M-8 -40L0 -34L11 -43" color="onBrand" />
      <SwingingPendulum
        pivot={[0, 0]}
        length={length}
        angle={10}
        color="yellow"
        radius={4 + 4 * period}
        cycleCount={CLOCK_SCENE_DURATION / period}
      />
      <Dimension
        from={[0, 0]}
        to={[0, length]}
        offset={halfWidth + 10}
        color="yellow"
        label={lengthLabel}
      />
      <Label at={[halfWidth + 2, -34]} text={`$T$ = ${period} s`} side="right" color="teal" />
    </Group>
  );
}

export const pendulumsSpringsDiagrams: Scenes = {
  'two-swings': {
    description:
      'Two pendulums of equal length swing side by side. One swings more than twice as wide as the other, yet they turn around at the same moments.',
    animation: { duration: 2.8, staticPhase: 0 },
    draw: () => (
      <>
        <Ceiling />
        <SwingingPendulum pivot={[88, CEILING_Y]} length={180} angle={7} color="link" />
        <SwingingPendulum pivot={[238, CEILING_Y]} length={180} angle={17} color="yellow" />
        <Label at={[88, 242]} text="Small swing" color="link" />
        <Label at={[238, 242]} text="Wider swing" color="yellow" />
      </>
    ),
  },

  'restoring-force': {
    description:
      'A block oscillates on a spring. The force always points back to the middle and is largest at the ends, while the velocity is largest in the middle.',
    animation: { duration: 4.5, staticPhase: 0.89 },
    draw: () => {
      const restX = 196;
      return (
        <>
          <Ground from={[26, 70]} to={[26, 190]} />
          <Ground from={[26, 190]} to={[334, 190]} />
          <Line from={[restX, 190]} to={[restX, 230]} dash="dotted" />
          <Label at={[restX, 244]} text="Equilibrium" />
          <Animate>
            {(phase) => {
              const displacement = getCosineOscillation(phase);
              const velocity = -getOscillation(phase);
              const x = restX + 92 * displacement;
              return (
                <>
                  <Spring from={[26, 161]} to={[x - 32, 161]} turnCount={8} radius={14} />
                  <Block at={[x, 161]} width={64} height={56} label="$m$" />
                  <Arrow
                    from={[x, 112]}
                    length={-92 * displacement}
                    angle={0}
                    color="blue"
                    label="$F$"
                    labelAt={0.5}
                    labelSide="above"
                    labelGap={10}
                  />
                  <Arrow
                    from={[x, 58]}
                    length={76 * velocity}
                    angle={0}
                    color="teal"
                    label="$v$"
                    labelAt={0.5}
                    labelSide="above"
                    labelGap={10}
                  />
                  <Arrow from={[restX, 212]} to={[x, 212]} color="yellow" label="$x$" />
                </>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  traces: {
    description:
      'Two identical springs bounce with different amplitudes and trace out cosine curves. One curve is twice as tall, but their peaks line up, one period apart.',
    animation: { duration: 6, staticPhase: 0.75 },
    draw: () => {
      const plot = createPlot({
        x: [0, 1],
        y: [-2, 2],
        left: 118,
        right: 300,
        top: 88,
        bottom: 224,
      });
      return (
        <>
          <Ground from={[106, CEILING_Y]} to={[20, CEILING_Y]} />
          <Line from={plot.origin} to={plot.toCanvas(1, 0)} strokeWidth={1.5} />
          <Label at={[326, 246]} text="Time" side="left" gap={0} />
          <Dimension
            from={plot.toCanvas(0, 2)}
            to={plot.toCanvas(0.5, 2)}
            offset={18}
            color="teal"
            label="Period $T$"
          />
          <Dimension
            from={plot.toCanvas(1, 0)}
            to={plot.toCanvas(1, 2)}
            offset={-10}
            color="yellow"
            label="$A$"
          />
          {TRACED_SPRINGS.map(({ x, amplitude, color }) => {
            const getHeight = (phase: number) => amplitude * getCosineOscillation(phase, 2);
            return (
              <Group key={color}>
                <PlotCurve plot={plot} getY={getHeight} color={color} strokeWidth={2.5} />
                <Animate>
                  {(phase) => {
                    const marker = plot.toCanvas(phase, getHeight(phase));
                    const center: Point = [x, marker[1]];
                    return (
                      <>
                        <Group opacity={getLoopOpacity(phase)}>
                          <Line
                            from={center}
                            to={marker}
                            color={color}
                            dash="dotted"
                            strokeWidth={1.5}
                          />
                          <Dot at={marker} radius={5.5} color={color} />
                        </Group>
                        <Spring from={[x, CEILING_Y]} to={movePoint(center, 14, 90)} />
                        <Block at={center} width={30} height={28} fill={color} />
                      </>
                    );
                  }}
                </Animate>
              </Group>
            );
          })}
        </>
      );
    },
  },

  'three-springs': {
    description:
      'Three blocks oscillate on springs. Compared with the middle one, four times the mass takes twice as long per cycle, and a spring four times as stiff takes half as long.',
    animation: { duration: 4.4, staticPhase: 0.125 },
    draw: () => (
      <>
        <Ground from={[26, 20]} to={[26, 246]} />
        {[
          { floorY: 92, mass: 4, stiffness: 1, period: '$2T$' },
          { floorY: 169, mass: 1, stiffness: 1, period: '$T$' },
          { floorY: 246, mass: 1, stiffness: 4, period: '$T/2$' },
        ].map(({ floorY, mass, stiffness, period }) => {
          const size = 34 * Math.sqrt(mass);
          const cycleCount = 2 * Math.sqrt(stiffness / mass);
          return (
            <Group key={floorY} at={[26, floorY]}>
              <Line from={[0, 0]} to={[306, 0]} />
              <Label at={[50, -42]} text={stiffness === 1 ? '$k$' : '$4k$'} color="blue" />
              <Label at={[286, -20]} text={period} color="teal" />
              <Animate>
                {(phase) => {
                  const x = 144 + 42 * getCosineOscillation(phase, cycleCount);
                  return (
                    <>
                      <Spring
                        from={[0, -18]}
                        to={[x, -18]}
                        turnCount={6}
                        radius={10}
                        color="blue"
                        strokeWidth={2 * Math.sqrt(stiffness)}
                      />
                      <Block
                        at={[x + size / 2, -1 - size / 2]}
                        width={size}
                        height={size}
                        fill="link"
                        label={mass === 1 ? '$m$' : '$4m$'}
                      />
                    </>
                  );
                }}
              </Animate>
            </Group>
          );
        })}
      </>
    ),
  },

  'pendulum-force': {
    description:
      'A pendulum of length L is pulled a distance x along its arc. Part of its weight, m g sine theta, points back along the arc toward the lowest point.',
    draw: () => {
      const pivot: Point = [140, CEILING_Y];
      const length = 164;
      const angle = 34;
      const weightLength = 88;
      const bob = getBobCenter(pivot, length, angle);
      const weightTip = movePoint(bob, weightLength, -90);
      const restoringTip = movePoint(bob, weightLength * sinDegrees(angle), 180 + angle);
      return (
        <>
          <Ceiling />
          <Line from={pivot} to={getBobCenter(pivot, length, 0)} dash="dotted" />
          <AngleArc at={pivot} angles={[-90, angle - 90]} radius={50} label="$\theta$" />
          <Arc at={pivot} radius={length} angles={[-90, angle - 90]} color="yellow" />
          <Label at={getBobCenter(pivot, length - 14, angle / 2.4)} text="$x$" color="yellow" />
          <Label at={getMidpoint(pivot, bob)} text="$L$" side={angle} />
          <Line from={restoringTip} to={weightTip} dash="dotted" strokeWidth={1.5} />
          <Arrow from={bob} to={weightTip} color="coral" label="$mg$" labelAt={0.65} />
          <Arrow
            from={bob}
            to={restoringTip}
            color="blue"
            label="$mg\sin\theta$"
            labelSide="below-left"
            labelGap={14}
          />
          <Pendulum pivot={pivot} length={length} angle={angle} color="link" />
        </>
      );
    },
  },

  clock: {
    description:
      'A tall clock with a pendulum 0.99 meters long has a period of 2 seconds. Beside it, a small clock with a quarter of that length has a period of 1 second.',
    animation: { duration: CLOCK_SCENE_DURATION, staticPhase: 0 },
    draw: () => (
      <>
        <Fireplace />
        <Line from={[18, 252]} to={[332, 252]} />
        <PendulumClock pivot={[72, 84]} period={2} lengthLabel="0.99 m" />
        <PendulumClock pivot={[234, 84]} period={1} lengthLabel="0.25 m" />
      </>
    ),
  },

  'two-masses': {
    description:
      'A bob and one with eight times its mass swing on strings of the same length. They stay exactly in step.',
    animation: { duration: 2.8, staticPhase: 0.5 },
    draw: () => (
      <>
        <Ceiling />
        <SwingingPendulum
          pivot={[92, CEILING_Y]}
          length={166}
          angle={15}
          color="link"
          radius={15}
          label="$m$"
        />
        <SwingingPendulum
          pivot={[252, CEILING_Y]}
          length={166}
          angle={15}
          color="coral"
          radius={30}
          label="$8m$"
        />
        <Label at={[175, 244]} text="Same length, same period" color="foreground" />
      </>
    ),
  },

  'wide-swing': {
    description:
      'A pendulum is released from 80 degrees beside a faint one that follows the small-angle formula. The real pendulum falls farther behind on every swing.',
    animation: { duration: 7, staticPhase: 0.65 },
    draw: () => {
      const pivot: Point = [175, 56];
      const length = 144;
      const amplitude = 80;
      const cycleCount = 2;
      return (
        <>
          <Ground from={[215, pivot[1]]} to={[135, pivot[1]]} />
          <Arc
            at={pivot}
            radius={length}
            angles={[-90 - amplitude, -90 + amplitude]}
            dash="dotted"
          />
          <Label at={[175, 28]} text={`Released from ${amplitude}°`} color="foreground" size={14} />
          <Label at={[96, 240]} text="The formula" color="link" />
          <Label at={[244, 240]} text="A real pendulum" color="yellow" />
          <Animate>
            {(phase) => (
              <Group opacity={getLoopOpacity(phase)}>
                <Group opacity={0.6}>
                  <Pendulum
                    pivot={pivot}
                    length={length}
                    angle={amplitude * getCosineOscillation(phase, cycleCount)}
                    color="link"
                  />
                </Group>
                <Pendulum
                  pivot={pivot}
                  length={length}
                  angle={integrateSwing(amplitude, cycleCount * phase)}
                  color="yellow"
                />
              </Group>
            )}
          </Animate>
        </>
      );
    },
  },
};
