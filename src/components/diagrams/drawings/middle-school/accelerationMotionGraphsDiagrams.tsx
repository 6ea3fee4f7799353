import {
  Animate,
  Arrow,
  Axes,
  Ball,
  Car,
  createPlot,
  Dimension,
  Dot,
  Dots,
  getLoopOpacity,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  Person,
  type Plot,
  PlotCurve,
  PlotPoint,
  Polygon,
  Rect,
  type Scenes,
  sinDegrees,
  Star,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

import { getFallWithDrag } from '../shared/getFallWithDrag';

/** The terminal speed of a table tennis ball, in m/s. */
const TERMINAL_SPEED = 9;
/** The car of the worked example, in m/s and m/s². */
const INITIAL_VELOCITY = 4;
const ACCELERATION = 2;

/** In seconds. These two scenes play in real time. */
const DRIVE_DURATION = 4.2;
const WALK_DURATION = 8;

const FLAT_GRAPHS = [
  { left: 30, yLabel: 'Position', caption: 'Parked', color: 'link' },
  { left: 198, yLabel: 'Velocity', caption: 'Steady speed', color: 'teal' },
] as const;

const getCarVelocity = (time: number) => INITIAL_VELOCITY + ACCELERATION * time;
const createVelocityPlot = () => createPlot({ x: [0, 7.4], y: [0, 17] });

/** Meters after `time` seconds: a walk at 1 m/s, a stop, then a run at 4 m/s. */
const getWalkerPosition = (time: number) =>
  4 * getProgress(time, 0, 4) + 8 * getProgress(time, 6, 8);

function VelocityGraph({ plot }: { plot: Plot }) {
  return (
    <>
      <Axes
        plot={plot}
        xLabel="Time (s)"
        yLabel="Velocity (m/s)"
        xTicks={[2, 4, 6]}
        yTicks={[4, 8, 12, 16]}
      />
      <PlotCurve plot={plot} getY={getCarVelocity} range={[0, 6]} color="teal" />
    </>
  );
}

function TrafficLight() {
  return (
    <>
      <Line from={[104, 96]} to={[104, 196]} strokeWidth={4} />
      <Rect from={[88, 22]} to={[120, 102]} cornerRadius={10} fill="canvas" color="outline" />
      <Dots
        points={[
          [104, 39],
          [104, 62],
        ]}
        radius={9}
        color="outline"
        opacity={0.4}
      />
      <Star at={[104, 85]} radius={9} color="teal" />
    </>
  );
}

export const accelerationMotionGraphsDiagrams: Scenes = {
  'green-light': {
    description:
      'A car pulls away from a green light. Its velocity arrow grows, and the marks that it passes each second lie farther and farther apart.',
    animation: { duration: DRIVE_DURATION, staticPhase: 0.82 },
    draw: () => {
      const getX = (time: number) => 56 + 13 * time ** 2;
      return (
        <>
          <TrafficLight />
          <Rect from={[16, 196]} to={[334, 210]} cornerRadius={7} fill="canvas" />
          {[0, 1, 2, 3, 4].map((time) => (
            <Group key={time} at={[getX(time), 203]}>
              <Dot at={[0, 0]} color="link" />
              <Label at={[0, 20]} text={`${time}`} color="link" />
            </Group>
          ))}
          <Label at={[175, 248]} text="Seconds since the light changed" color="muted" />
          <Animate>
            {(phase) => (
              <Group at={[getX(DRIVE_DURATION * phase), 196]} opacity={getLoopOpacity(phase)}>
                <Car at={[0, 0]} />
                <Arrow from={[-34, -48]} length={84 * phase} angle={0} color="teal" />
              </Group>
            )}
          </Animate>
        </>
      );
    },
  },

  'each-second': {
    description:
      'A car is shown at four moments, one second apart. Its velocity arrow grows from 4 to 10 meters per second, by an equal piece each time.',
    draw: () => (
      <>
        {[0, 1, 2, 3].map((time) => {
          const tipX = 122 + 16 * getCarVelocity(time);
          return (
            <Group key={time} at={[0, 44 + 60 * time]}>
              <Label at={[30, 0]} text={`${time} s`} color="muted" />
              <Car at={[84, 14]} scale={0.85} />
              <Arrow
                from={[122, 0]}
                to={[tipX, 0]}
                color="teal"
                label={`${getCarVelocity(time)} m/s`}
              />
              {time > 0 && (
                <Dimension from={[tipX - 32, -14]} to={[tipX, -14]} color="yellow" label="+2" />
              )}
            </Group>
          );
        })}
      </>
    ),
  },

  'position-graph': {
    description:
      'A position graph rises gently while a person walks, is flat while she waits and rises steeply while she runs. A dot follows her along it.',
    animation: { duration: WALK_DURATION, staticPhase: 0.86 },
    draw: () => {
      const plot = createPlot({ x: [0, 8], y: [0, 12], bottom: 172 });
      return (
        <>
          <Axes plot={plot} xLabel="Time" yLabel="Position" />
          <PlotCurve plot={plot} getY={getWalkerPosition} />
          <Label at={plot.toCanvas(1.7, 4)} text="Walk" color="link" />
          <Label at={plot.toCanvas(5, 5.6)} text="Wait" color="link" />
          <Label at={plot.toCanvas(6.5, 10)} text="Run" color="link" />
          <Ground from={[36, 250]} to={[326, 250]} />
          <Animate>
            {(phase) => {
              const time = WALK_DURATION * phase;
              const position = getWalkerPosition(time);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <PlotPoint plot={plot} x={time} y={position} color="teal" />
                  <Person
                    at={[52 + 21.5 * position, 249]}
                    scale={0.75}
                    color="teal"
                    stride={sinDegrees(135 * position)}
                  />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  slope: {
    description:
      'A velocity graph climbs in a straight line from 4 to 16 meters per second. A triangle shows a rise of 12 meters per second over 6 seconds.',
    draw: () => {
      const plot = createVelocityPlot();
      return (
        <>
          <VelocityGraph plot={plot} />
          <Arrow
            from={plot.toCanvas(0, 4)}
            to={plot.toCanvas(6, 4)}
            color="link"
            dash="dashed"
            label="6 s"
            labelAt={0.6}
          />
          <Arrow
            from={plot.toCanvas(6, 4)}
            to={plot.toCanvas(6, 15.4)}
            color="yellow"
            label="+12 m/s"
            labelAt={0.5}
            labelSide="right"
          />
          <PlotPoint
            plot={plot}
            x={0}
            y={4}
            color="teal"
            label="$u$"
            labelSide={65}
            labelGap={18}
          />
          <PlotPoint plot={plot} x={6} y={16} color="teal" label="$v$" />
        </>
      );
    },
  },

  area: {
    description:
      'The area under the same velocity graph is split into a rectangle worth 24 meters and a triangle worth 36 meters.',
    draw: () => {
      const plot = createVelocityPlot();
      return (
        <>
          <Rect
            from={plot.toCanvas(0, 4)}
            to={plot.toCanvas(6, 0)}
            cornerRadius={0}
            tint="blue"
            color="blue"
          />
          <Polygon
            points={[plot.toCanvas(0, 4), plot.toCanvas(6, 4), plot.toCanvas(6, 16)]}
            tint="link"
            color="link"
          />
          <VelocityGraph plot={plot} />
          <Label at={plot.toCanvas(3, 2)} text="4 × 6 = 24 m" color="foreground" />
          <Label at={plot.toCanvas(3.9, 6)} text="½ × 12 × 6 = 36 m" color="foreground" />
        </>
      );
    },
  },

  mistake: {
    description:
      'Two graphs show the same flat line. Below the position graph a car is parked. Below the velocity graph a car drives at a steady speed.',
    animation: { duration: 3, staticPhase: 0.6 },
    draw: () => (
      <>
        {FLAT_GRAPHS.map(({ left, yLabel, caption, color }) => {
          const plot = createPlot({ x: [0, 1], y: [0, 1], left, right: left + 114, bottom: 130 });
          return (
            <Group key={left}>
              <Axes plot={plot} xLabel="Time" yLabel={yLabel} />
              <PlotCurve plot={plot} getY={() => 0.65} color={color} />
              <Ground from={[left - 10, 222]} to={[left + 134, 222]} />
              <Label at={[left + 62, 245]} text={caption} color={color} />
            </Group>
          );
        })}
        <Car at={[92, 222]} scale={0.8} />
        <Animate>
          {(phase) => (
            <Group at={[218 + 84 * phase, 222]} opacity={getLoopOpacity(phase)}>
              <Car at={[0, 0]} scale={0.8} />
              <Arrow from={[-20, -38]} length={42} angle={0} color="teal" />
            </Group>
          )}
        </Animate>
      </>
    ),
  },

  limits: {
    description:
      'A stone and a table tennis ball are dropped together. The velocity graph of the stone is straight. That of the ball levels off, and it falls behind.',
    animation: { duration: 4, staticPhase: 0.88 },
    draw: () => {
      const plot = createPlot({ x: [0, 2], y: [0, 20], left: 132 });
      const getStoneSpeed = (time: number) => SURFACE_GRAVITY.earth * time;
      const getBallSpeed = (time: number) => getFallWithDrag(time, TERMINAL_SPEED).speed;
      return (
        <>
          <Rect from={[16, 20]} to={[88, 252]} cornerRadius={12} fill="canvas" />
          <Axes
            plot={plot}
            xLabel="Time (s)"
            yLabel="Speed (m/s)"
            xTicks={[1, 2]}
            yTicks={[10, 20]}
          />
          <PlotCurve plot={plot} getY={getStoneSpeed} color="yellow" />
          <PlotCurve plot={plot} getY={getBallSpeed} />
          <Label at={plot.toCanvas(1.1, 16)} text="Stone" color="yellow" />
          <Label at={plot.toCanvas(1.5, 5)} text="Light ball" color="link" />
          <Animate>
            {(phase) => {
              const time = 2 * phase;
              const stoneDrop = (SURFACE_GRAVITY.earth * time ** 2) / 2;
              const ballDrop = getFallWithDrag(time, TERMINAL_SPEED).distance;
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Ball at={[37, 38 + 10 * stoneDrop]} radius={10} />
                  <Ball at={[67, 38 + 10 * ballDrop]} radius={10} color="link" />
                  <PlotPoint plot={plot} x={time} y={getStoneSpeed(time)} />
                  <PlotPoint plot={plot} x={time} y={getBallSpeed(time)} color="link" />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },
};
