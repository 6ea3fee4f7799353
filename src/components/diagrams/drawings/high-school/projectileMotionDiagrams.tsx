import {
  addVectors,
  AngleArc,
  Animate,
  Arrow,
  Ball,
  cosDegrees,
  createRange,
  CrossMark,
  Curve,
  Dimension,
  Dot,
  Dots,
  getLength,
  getLoopOpacity,
  getProgress,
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
  scaleVector,
  type Scenes,
  sinDegrees,
  tanDegrees,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

const GRAVITY = SURFACE_GRAVITY.earth;
/** In m/s. */
const BASEBALL_TERMINAL_SPEED = 38;
/** In seconds. */
const TIME_STEP = 0.02;

/** A parabola that returns to the height of `start` after `range`, at `fraction` = 1 of the flight time. */
function createTrajectory(start: Point, range: number, angle: number) {
  return (fraction: number): Point => [
    start[0] + range * fraction,
    start[1] - range * tanDegrees(angle) * fraction * (1 - fraction),
  ];
}

/** Positions in meters of a baseball under quadratic drag, until it lands. */
function simulateDragFlight(speed: number, angle: number): Point[] {
  const positions: Point[] = [];
  let position: Point = [0, 0];
  let velocity: Point = [speed * cosDegrees(angle), speed * sinDegrees(angle)];
  while (position[1] >= 0) {
    positions.push(position);
    const drag = scaleVector(
      velocity,
      (-GRAVITY * getLength(velocity)) / BASEBALL_TERMINAL_SPEED ** 2,
    );
    velocity = addVectors(velocity, scaleVector([drag[0], drag[1] - GRAVITY], TIME_STEP));
    position = addVectors(position, scaleVector(velocity, TIME_STEP));
  }
  return positions;
}

function LevelGround({ y }: { y: number }) {
  return <Ground from={[16, y]} to={[334, y]} />;
}

function Projectile({ at, opacity }: { at: Point; opacity?: number }) {
  return <Ball at={at} radius={8} color="link" opacity={opacity} />;
}

export const projectileMotionDiagrams: Scenes = {
  'two-balls': {
    description:
      'One ball drops from a table as another is launched sideways from it. They stay level with each other all the way down and land together.',
    animation: { duration: 3.5, staticPhase: 0.66 },
    draw: () => {
      const getDroppedPosition = (time: number): Point => [96, 42 + 190 * time ** 2];
      const getLaunchedPosition = (time: number) =>
        movePoint(getDroppedPosition(time), 216 * time, 0);
      const times = createRange(0, 1, 6);
      return (
        <>
          <LevelGround y={240} />
          <Rect from={[18, 50]} to={[86, 60]} fill="muted" />
          <Path d="M28 62V238M70 62V238" strokeWidth={5} />
          <Lines
            lines={times.map((time) => [getDroppedPosition(time), getLaunchedPosition(time)])}
            color="coral"
            dash="dotted"
            strokeWidth={1.5}
          />
          <Curve getPoint={getLaunchedPosition} strokeWidth={1.5} opacity={0.6} />
          <Dots points={times.map(getDroppedPosition)} radius={6} color="coral" opacity={0.35} />
          <Dots points={times.map(getLaunchedPosition)} radius={6} opacity={0.35} />
          <Arrow from={[108, 28]} length={60} angle={0} color="teal" label="$v_0$" />
          <Animate>
            {(phase) => {
              const time = getProgress(phase, 0.1, 0.8);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Ball at={getDroppedPosition(time)} radius={8} color="coral" />
                  <Projectile at={getLaunchedPosition(time)} />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  launch: {
    description:
      'A ball leaves the ground at the angle theta. Its launch velocity splits into a horizontal component and a vertical one, and its path curves away below the launch direction.',
    draw: () => {
      const start: Point = [70, 212];
      const angle = 52;
      const tip = movePoint(start, 200, angle);
      return (
        <>
          <Curve
            getPoint={createTrajectory(start, 440, angle)}
            range={[0, 0.59]}
            dash="dashed"
            strokeWidth={2}
          />
          <Polyline
            points={[[start[0], tip[1]], tip, [tip[0], start[1]]]}
            dash="dotted"
            strokeWidth={1.5}
          />
          <AngleArc at={start} angles={[0, angle]} radius={46} label="$\theta$" />
          <Arrow
            from={start}
            to={[tip[0], start[1]]}
            color="blue"
            label="$v_x$"
            labelAt={0.55}
            labelSide="below"
            labelGap={12}
          />
          <Arrow
            from={start}
            to={[start[0], tip[1]]}
            color="coral"
            label="$v_{0y}$"
            labelAt={0.55}
          />
          <Arrow from={start} to={tip} color="teal" label="$v_0$" />
          <Projectile at={start} />
        </>
      );
    },
  },

  shadows: {
    description:
      'A ball flies along a parabola. Its shadow on the ground moves in equal steps, while its shadow on a wall slows, stops and falls back.',
    animation: { duration: 4.5, staticPhase: 0.2 },
    draw: () => {
      const getPosition = createTrajectory([56, 192], 240, 68);
      const positions = createRange(0, 1, 11).map(getPosition);
      const projectOnGround = ([x]: Point): Point => [x, 240];
      const projectOnWall = ([, y]: Point): Point => [28, y];
      return (
        <>
          <Polyline
            points={[
              [28, 26],
              [28, 240],
              [332, 240],
            ]}
            strokeWidth={1.5}
          />
          <Curve getPoint={getPosition} strokeWidth={1.5} opacity={0.5} />
          <Dots points={positions} opacity={0.6} />
          <Dots points={positions.map(projectOnGround)} color="blue" />
          <Dots points={positions.map(projectOnWall)} color="coral" />
          <Animate>
            {(phase) => {
              const at = getPosition(phase);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Line
                    from={at}
                    to={projectOnGround(at)}
                    color="blue"
                    dash="dashed"
                    strokeWidth={1.5}
                  />
                  <Line
                    from={at}
                    to={projectOnWall(at)}
                    color="coral"
                    dash="dashed"
                    strokeWidth={1.5}
                  />
                  <Ball at={projectOnGround(at)} radius={11} color="blue" label="$x$" />
                  <Ball at={projectOnWall(at)} radius={11} color="coral" label="$y$" />
                  <Projectile at={at} />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  velocities: {
    description:
      'Five snapshots along the arc. The horizontal velocity is the same in each, while the vertical velocity shrinks to zero at the top and then grows downward.',
    draw: () => {
      const angle = 64;
      const horizontalLength = 34;
      const getPosition = createTrajectory([30, 180], 264, angle);
      return (
        <>
          <Line from={getPosition(0)} to={getPosition(1)} dash="dotted" strokeWidth={1.5} />
          <Curve getPoint={getPosition} strokeWidth={1.5} opacity={0.6} />
          {[0, 0.22, 0.5, 0.78, 1].map((fraction) => (
            <Group key={fraction} at={getPosition(fraction)}>
              <Arrow from={[0, 0]} length={horizontalLength} angle={0} color="blue" />
              <Arrow
                from={[0, 0]}
                length={horizontalLength * tanDegrees(angle) * (1 - 2 * fraction)}
                angle={90}
                color="coral"
              />
              <Projectile at={[0, 0]} />
            </Group>
          ))}
          <Label at={getPosition(0.5)} text="$v_y = 0$" side="above" gap={13} color="coral" />
          <Dimension from={[30, 206]} to={[162, 206]} label="Rising" labelSide="below" />
          <Dimension from={[162, 206]} to={[294, 206]} label="Falling" labelSide="below" />
        </>
      );
    },
  },

  angles: {
    description:
      'Three balls leave at the same speed. The one at 45 degrees lands farthest. Those at 20 and 70 degrees land on the same nearer spot, the steep one much later.',
    animation: { duration: 4.5, staticPhase: 0.42 },
    draw: () => {
      const start: Point = [24, 204];
      const launches = [
        { angle: 20, color: 'blue' },
        { angle: 45, color: 'yellow' },
        { angle: 70, color: 'coral' },
      ] as const;
      return (
        <>
          <LevelGround y={start[1]} />
          <Dimension
            from={start}
            to={movePoint(start, 300, 0)}
            offset={-20}
            color="yellow"
            label="Greatest range"
          />
          {launches.map(({ angle, color }) => {
            const getPosition = createTrajectory(start, 300 * sinDegrees(2 * angle), angle);
            return (
              <Group key={angle}>
                <Curve getPoint={getPosition} color={color} />
                <Label
                  at={getPosition(angle === 45 ? 0.66 : 0.5)}
                  text={`${angle}°`}
                  side="above"
                  gap={12}
                  color={color}
                />
                <Animate>
                  {(phase) => (
                    <Ball
                      at={getPosition(getProgress(phase, 0, 0.9 * sinDegrees(angle)))}
                      radius={7}
                      color={color}
                      opacity={getLoopOpacity(phase)}
                    />
                  )}
                </Animate>
              </Group>
            );
          })}
        </>
      );
    },
  },

  example: {
    description:
      'A ball kicked at 18 meters per second and 55 degrees advances 10.3 meters in each of three seconds and lands 31 meters away.',
    animation: { duration: 4, staticPhase: 0.425 },
    draw: () => {
      const start: Point = [32, 184];
      const getPosition = createTrajectory(start, 288, 55);
      return (
        <>
          <LevelGround y={start[1]} />
          <AngleArc at={start} angles={[0, 55]} radius={32} label="55°" />
          <Curve getPoint={getPosition} dash="dashed" strokeWidth={2} />
          <Arrow
            from={start}
            length={166}
            angle={55}
            color="teal"
            label="18 m/s"
            labelSide="above"
          />
          {[1, 2, 3].map((time) => {
            const at = getPosition(time / 3);
            return (
              <Group key={time}>
                <Line from={at} to={[at[0], start[1]]} dash="dotted" strokeWidth={1.5} />
                <Dot at={at} color="link" />
                <Label at={at} text={`${time} s`} side="above" gap={time === 3 ? 24 : 14} />
                <Dimension
                  from={[at[0] - 96, 208]}
                  to={[at[0], 208]}
                  color="blue"
                  label="10.3 m"
                  labelSide="below"
                />
              </Group>
            );
          })}
          <Animate>
            {(phase) => (
              <Projectile
                at={getPosition(getProgress(phase, 0.05, 0.8))}
                opacity={getLoopOpacity(phase)}
              />
            )}
          </Animate>
        </>
      );
    },
  },

  cliff: {
    description:
      'A ball thrown from a cliff passes its launch height at the distance the range formula gives, then keeps moving forward as it falls to the ground below.',
    draw: () => {
      const start: Point = [72, 92];
      const getPosition = createTrajectory(start, 164, 50);
      const landing = getPosition(1.5);
      return (
        <>
          <Rect
            from={[16, start[1]]}
            to={[start[0], landing[1]]}
            fill="canvas"
            color="outline"
            cornerRadius={2}
          />
          <LevelGround y={landing[1]} />
          <Person at={[52, start[1]]} scale={0.8} stride={1} />
          <Dimension
            from={start}
            to={getPosition(1)}
            color="coral"
            label="Range formula"
            labelSide="below"
          />
          <Curve getPoint={getPosition} range={[0, 1.5]} />
          <Dot at={getPosition(1)} color="coral" radius={5} />
          <CrossMark at={movePoint(getPosition(1), 26, 25)} />
          <Dimension
            from={[start[0], 224]}
            to={[landing[0], 224]}
            color="blue"
            label="Real range"
          />
          <Projectile at={landing} />
        </>
      );
    },
  },

  drag: {
    description:
      'A hard-hit baseball would follow a parabola 161 meters long without air. In air it peaks lower, comes down more steeply and lands after 88 meters.',
    draw: () => {
      const speed = 40;
      const angle = 50;
      const lengthPerMeter = 1.86;
      const start: Point = [24, 160];
      const idealRange = (speed ** 2 * sinDegrees(2 * angle)) / GRAVITY;
      const positions = simulateDragFlight(speed, angle);
      const realRange = positions[positions.length - 1][0];
      const toCanvas = ([x, y]: Point) => addVectors(start, scaleVector([x, -y], lengthPerMeter));
      return (
        <>
          <Label
            at={[175, 36]}
            text={`A baseball hit at ${speed} m/s`}
            color="foreground"
            size={14}
          />
          <Polygon points={positions.map(toCanvas)} tint="teal" opacity={0.6} />
          <LevelGround y={start[1]} />
          <Curve
            getPoint={createTrajectory(start, idealRange * lengthPerMeter, angle)}
            dash="dashed"
            strokeWidth={2}
          />
          <Polyline points={positions.map(toCanvas)} color="teal" strokeWidth={3} />
          <Dimension
            from={start}
            to={toCanvas([realRange, 0])}
            offset={-22}
            color="teal"
            label={`In air: ${Math.round(realRange)} m`}
          />
          <Dimension
            from={start}
            to={toCanvas([idealRange, 0])}
            offset={-62}
            color="link"
            label={`Without air: ${Math.round(idealRange)} m`}
          />
        </>
      );
    },
  },
};
