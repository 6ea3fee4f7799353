import {
  Animate,
  Arrow,
  Axes,
  Ball,
  Car,
  createPlot,
  Dimension,
  Dot,
  getEasedProgress,
  getLoopOpacity,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  Person,
  type Plot,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Rect,
  type Scenes,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

import { getFallWithDrag } from '../shared/getFallWithDrag';

/** In m/s². */
const CAR_ACCELERATION = 3;
const CAR_DECELERATION = 6;
/** In seconds. The braking scene runs in real time. */
const BRAKING_SCENE_DURATION = 5.5;
/** A skydiver's, in m/s. */
const TERMINAL_SPEED = 55;

/** The graphed motion, in plot units. */
const INITIAL_VELOCITY = 2;
const DURATION = 4;
const getVelocity = (time: number) => INITIAL_VELOCITY + time;
const FINAL_VELOCITY = getVelocity(DURATION);

const createVelocityPlot = () => createPlot({ x: [0, 4.4], y: [0, 6.2], left: 44, bottom: 212 });

function VelocityGraph({ plot }: { plot: Plot }) {
  return (
    <>
      <Axes
        plot={plot}
        xLabel="Time"
        yLabel="Velocity"
        xTicks={[[DURATION, '$t$']]}
        yTicks={[
          [INITIAL_VELOCITY, '$u$'],
          [FINAL_VELOCITY, '$v$'],
        ]}
      />
      <PlotCurve
        plot={plot}
        getY={getVelocity}
        range={[0, DURATION]}
        color="teal"
        sampleCount={2}
      />
    </>
  );
}

/** A car that brakes from `speed`, in m/s. Distances are measured at its front bumper. */
function BrakingLane({ roadY, speed }: { roadY: number; speed: number }) {
  const lengthPerMeter = 4.9;
  const stopTime = speed / CAR_DECELERATION;
  const getDisplacement = (time: number) => speed * time - (CAR_DECELERATION * time ** 2) / 2;
  const getBumper = (time: number): Point => [88 + lengthPerMeter * getDisplacement(time), roadY];
  return (
    <>
      <Label
        at={[18, roadY - 64]}
        text={`Braking from ${speed} m/s`}
        side="right"
        gap={0}
        color="teal"
      />
      <Ground from={[16, roadY]} to={[334, roadY]} />
      <Dimension
        from={getBumper(0)}
        to={getBumper(stopTime)}
        offset={-16}
        color="link"
        label={`${getDisplacement(stopTime)} m`}
      />
      <Car at={movePoint(getBumper(0), -36, 0)} opacity={0.2} />
      <Animate>
        {(phase) => {
          const time = Math.min(BRAKING_SCENE_DURATION * phase, stopTime);
          return (
            <Group at={getBumper(time)} opacity={getLoopOpacity(phase)}>
              <Car at={[-36, 0]} />
              <Arrow
                from={[-40, -43]}
                length={4 * (speed - CAR_DECELERATION * time)}
                angle={0}
                color="teal"
              />
            </Group>
          );
        }}
      </Animate>
    </>
  );
}

export const constantAccelerationDiagrams: Scenes = {
  snapshots: {
    description:
      'Four snapshots, one second apart, of a car pulling away. Its velocity arrow grows by equal steps, while the distance it covers each second keeps growing.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => (
      <>
        {[0, 1, 2, 3].map((snapshotTime) => (
          <Group key={snapshotTime} at={[80, 58 + 60 * snapshotTime]}>
            <Line from={[-30, 0]} to={[254, 0]} />
            <Label at={[-62, -10]} text={`${snapshotTime} s`} side="right" gap={0} />
            <Animate>
              {(phase) => {
                const time = Math.min(3 * getProgress(phase, 0.08, 0.68), snapshotTime);
                const x = 17.5 * time ** 2;
                return (
                  <Group opacity={getLoopOpacity(phase)}>
                    <Line from={[0, 0]} to={[x, 0]} color="link" strokeWidth={4} />
                    <Car at={[x, -1]} scale={0.75} />
                    <Arrow from={[x + 31, -11]} length={21 * time} angle={0} color="teal" />
                    <Label
                      at={[x + 33, -29]}
                      text={`${CAR_ACCELERATION * snapshotTime} m/s`}
                      side="right"
                      gap={0}
                      color="teal"
                      opacity={time === snapshotTime ? 1 : 0}
                    />
                  </Group>
                );
              }}
            </Animate>
          </Group>
        ))}
      </>
    ),
  },

  slope: {
    description:
      'A graph of velocity against time is a straight line from u up to v. A staircase under it rises by the same amount, a, in every second.',
    draw: () => {
      const plot = createVelocityPlot();
      return (
        <>
          <Label at={plot.toCanvas(0.5, INITIAL_VELOCITY)} text="1 s" side="below" />
          {[1, 2, 3, 4].map((time) => {
            const corner = plot.toCanvas(time, getVelocity(time - 1));
            return (
              <Group key={time}>
                <Line
                  from={plot.toCanvas(time - 1, getVelocity(time - 1))}
                  to={corner}
                  dash="dotted"
                />
                <Arrow
                  from={corner}
                  to={plot.toCanvas(time, getVelocity(time))}
                  color="yellow"
                  strokeWidth={2.5}
                  label="$+a$"
                  labelAt={0.35}
                  labelSide="right"
                />
              </Group>
            );
          })}
          <VelocityGraph plot={plot} />
        </>
      );
    },
  },

  area: {
    description:
      'The area under the velocity line fills in as time passes. It is a rectangle, u times t, topped by a triangle, one half a t squared.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => {
      const plot = createVelocityPlot();
      return (
        <>
          <Animate>
            {(phase) => {
              const time = DURATION * getProgress(phase, 0, 0.6);
              const corner = plot.toCanvas(time, INITIAL_VELOCITY);
              const apex = plot.toCanvas(time, getVelocity(time));
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Rect
                    from={plot.origin}
                    to={corner}
                    cornerRadius={0}
                    tint="blue"
                    color="blue"
                    strokeWidth={1.5}
                  />
                  <Polygon
                    points={[plot.toCanvas(0, INITIAL_VELOCITY), corner, apex]}
                    tint="yellow"
                    color="yellow"
                    strokeWidth={1.5}
                  />
                  <Group opacity={getProgress(phase, 0.55, 0.65)}>
                    <Label at={plot.toCanvas(2, 1)} text="$ut$" color="blue" />
                    <Label at={plot.toCanvas(2.9, 3.2)} text="$\tfrac12 at^2$" color="yellow" />
                    <Dimension
                      from={corner}
                      to={apex}
                      offset={-10}
                      color="yellow"
                      label="$at$"
                      labelSide="right"
                    />
                  </Group>
                </Group>
              );
            }}
          </Animate>
          <VelocityGraph plot={plot} />
        </>
      );
    },
  },

  average: {
    description:
      'The corner of the area that lies above the average velocity swings around to fill the gap below it, which turns the area into a rectangle.',
    animation: { duration: 5, staticPhase: 0.85 },
    draw: () => {
      const plot = createVelocityPlot();
      const average = getVelocity(DURATION / 2);
      const midpoint = plot.toCanvas(DURATION / 2, average);
      const triangle = [
        midpoint,
        plot.toCanvas(DURATION, average),
        plot.toCanvas(DURATION, FINAL_VELOCITY),
      ];
      return (
        <>
          <PlotArea
            plot={plot}
            getY={(time) => Math.min(getVelocity(time), average)}
            range={[0, DURATION]}
            sampleCount={3}
          />
          <Polygon points={triangle} dash="dotted" strokeWidth={1.5} />
          <Animate>
            {(phase) => (
              <Group
                pivot={midpoint}
                angle={-180 * getEasedProgress(phase, 0.15, 0.65)}
                opacity={getLoopOpacity(phase)}
              >
                <Polygon points={triangle} tint="link" color="link" />
              </Group>
            )}
          </Animate>
          <VelocityGraph plot={plot} />
          <Label at={plot.toCanvas(1, average)} text="Average" side="above" color="link" />
          <Label at={plot.toCanvas(1.3, 5.8)} text="Shaded area = $s$" color="foreground" />
          <Dot at={midpoint} color="link" radius={5} />
        </>
      );
    },
  },

  braking: {
    description:
      'Two cars brake equally hard. The one that starts at 24 meters per second needs 48 meters to stop, and the one at half that speed needs only 12.',
    animation: { duration: BRAKING_SCENE_DURATION, staticPhase: 0.8 },
    draw: () => (
      <>
        <BrakingLane roadY={92} speed={24} />
        <BrakingLane roadY={218} speed={12} />
      </>
    ),
  },

  toss: {
    description:
      'A ball rises and falls beside its velocity graph. The line passes through zero at the top without changing slope, and the acceleration arrow never changes.',
    animation: { duration: 4.5, staticPhase: 0.5 },
    draw: () => {
      const plot = createPlot({ x: [0, 1], y: [-1, 1], left: 150, bottom: 236 });
      const getUpwardVelocity = (time: number) => 1 - 2 * time;
      const getHeightFraction = (time: number) => 4 * time * (1 - time);
      return (
        <>
          <Line from={[66, 44]} to={[66, 200]} dash="dotted" strokeWidth={1.5} />
          <Ground from={[18, 246]} to={[116, 246]} />
          <Person at={[44, 246]} armAngle={-15} stride={0.3} />
          <Axes plot={plot} xLabel="Time" yLabel="Velocity" yTicks={[0]} />
          <PlotCurve plot={plot} getY={getUpwardVelocity} color="teal" sampleCount={2} />
          <Label
            at={plot.toCanvas(0.5, 0)}
            text="At the top"
            side="above-right"
            gap={12}
            color="foreground"
          />
          <Animate>
            {(phase) => {
              const y = 196 - 152 * getHeightFraction(phase);
              return (
                <Group opacity={getLoopOpacity(phase)}>
                  <Arrow
                    from={[66, y]}
                    length={48 * getUpwardVelocity(phase)}
                    angle={90}
                    color="teal"
                  />
                  <Arrow
                    from={[88, y]}
                    length={42}
                    angle={-90}
                    color="yellow"
                    label="$a$"
                    labelAt={0.5}
                  />
                  <Ball at={[66, y]} radius={10} color="brand" />
                  <PlotPoint plot={plot} x={phase} y={getUpwardVelocity(phase)} color="teal" />
                </Group>
              );
            }}
          </Animate>
        </>
      );
    },
  },

  limits: {
    description:
      'A skydiver’s real speed follows the straight line of constant acceleration for about two seconds, then bends away and levels off near 55 meters per second.',
    draw: () => {
      const plot = createPlot({ x: [0, 14], y: [0, 90], bottom: 212 });
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Time (s)"
            yLabel="Speed (m/s)"
            xTicks={[2, 6, 10, 14]}
            yTicks={[20, TERMINAL_SPEED, 80]}
          />
          <Line
            from={plot.toCanvas(0, TERMINAL_SPEED)}
            to={plot.toCanvas(14, TERMINAL_SPEED)}
            dash="dotted"
            strokeWidth={1.5}
          />
          <PlotCurve
            plot={plot}
            getY={(time) => getFallWithDrag(time, TERMINAL_SPEED).speed}
            color="teal"
          />
          <PlotCurve
            plot={plot}
            getY={(time) => SURFACE_GRAVITY.earth * time}
            color="yellow"
            dash="dashed"
            strokeWidth={2}
          />
          <Label at={plot.toCanvas(8.8, 80)} text="No air" side="right" color="yellow" />
          <Label at={plot.toCanvas(10.6, 39)} text="Real skydiver" color="teal" />
          <Person at={[212, 178]} angle={-84} armAngle={60} stride={0.8} />
        </>
      );
    },
  },
};
