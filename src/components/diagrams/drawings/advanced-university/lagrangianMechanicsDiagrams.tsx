import {
  AngleArc,
  Animate,
  Arc,
  Arrow,
  Axes,
  Ball,
  Bars,
  Circle,
  cosDegrees,
  createPlot,
  Curve,
  Dot,
  Dots,
  Ellipse,
  getCosineOscillation,
  getLoopOpacity,
  getOscillation,
  getProgress,
  Ground,
  Group,
  Label,
  Line,
  movePoint,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Ray,
  sampleArc,
  samplePoints,
  type Scenes,
  sinDegrees,
  toDegrees,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

import { SpinArrow } from '../shared/SpinArrow';

const ROD_LENGTH = 170;
/** In degrees. At this amplitude a sine matches the exact swing to within 1%. */
const SWING_AMPLITUDE = 42;

const getSwingAngle = (phase: number) => SWING_AMPLITUDE * getOscillation(phase);
const getBobCenter = (angle: number, length = ROD_LENGTH) => movePoint([0, 0], length, angle - 90);

/** Hides a label while the gap that holds it closes. `openFraction` runs from -1 to 1. */
const getLabelOpacity = (openFraction: number) => getProgress(Math.abs(openFraction), 0.52, 0.62);

/** The pivot is at the origin. */
function Pendulum({ angle, length = ROD_LENGTH }: { angle: number; length?: number }) {
  return (
    <>
      <Ground from={[44, 0]} to={[-44, 0]} />
      <Arc
        at={[0, 0]}
        radius={length}
        angles={[-90 - SWING_AMPLITUDE, -90 + SWING_AMPLITUDE]}
        dash="dotted"
      />
      <Line from={[0, 0]} to={[0, length]} dash="dashed" strokeWidth={1.2} />
      <AngleArc at={[0, 0]} angles={[-90, angle - 90]} radius={56} />
      <Label
        at={getBobCenter(angle / 2, 70)}
        text="$\theta$"
        color="yellow"
        opacity={getLabelOpacity(angle / SWING_AMPLITUDE)}
      />
      <Line from={[0, 0]} to={getBobCenter(angle, length)} color="muted" strokeWidth={3} />
      <Dot at={[0, 0]} color="muted" />
      <Ball at={getBobCenter(angle, length)} radius={15} color="brand" />
    </>
  );
}

/** The height of a thrown ball, as a fraction of its peak, for `time` from 0 to 1. */
const getTrueHeight = (time: number) => 4 * time * (1 - time);

/** The hoop of the worked example, in m and rad/s. */
const HOOP_RADIUS = 0.25;
const HOOP_ANGULAR_SPEED = 8;

export const lagrangianMechanicsDiagrams: Scenes = {
  coordinate: {
    description:
      'A pendulum swings along an arc. Its horizontal position x and vertical position y both change, but the single angle theta fixes them.',
    animation: { duration: 3.5, staticPhase: 0.22 },
    draw: () => (
      <Group at={[175, 44]}>
        <Animate>
          {(phase) => {
            const angle = getSwingAngle(phase);
            const length = 192;
            const [x, y] = getBobCenter(angle, length);
            return (
              <>
                <Line from={[0, y]} to={[x, y]} color="link" />
                <Pendulum angle={angle} length={length} />
                <Line from={[0, 0]} to={[0, y]} color="link" />
                <Group opacity={getLabelOpacity(angle / SWING_AMPLITUDE)}>
                  <Label at={[x / 2, y]} text="$x$" side="above" color="link" />
                  <Label at={[0, 0.7 * y]} text="$y$" side="left" color="link" />
                </Group>
              </>
            );
          }}
        </Animate>
      </Group>
    ),
  },

  energies: {
    description:
      'Beside a swinging pendulum, bars show its kinetic energy T, its potential energy V and their difference L, which is negative near the ends of the swing.',
    animation: { duration: 5, staticPhase: 0.18 },
    draw: () => (
      <Animate>
        {(phase) => {
          const angle = getSwingAngle(phase);
          const potential = (1 - cosDegrees(angle)) / (1 - cosDegrees(SWING_AMPLITUDE));
          return (
            <>
              <Group at={[122, 56]}>
                <Pendulum angle={angle} length={140} />
              </Group>
              <Bars
                from={[234, 46]}
                to={[336, 142]}
                maximum={1}
                bars={[
                  { value: 1 - potential, color: 'teal', label: '$T$' },
                  { value: potential, color: 'blue', label: '$V$' },
                  { value: 1 - 2 * potential, color: 'link', label: '$L$' },
                ]}
              />
            </>
          );
        }}
      </Animate>
    ),
  },

  action: {
    description:
      'A trial graph of height against time swells above and sinks below the true parabola of a thrown ball. A second graph shows that its action is lowest when the two coincide.',
    animation: { duration: 6, staticPhase: 0.2 },
    draw: () => {
      const pathPlot = createPlot({ x: [0, 1], y: [0, 1.6], left: 30, right: 180, bottom: 226 });
      const actionPlot = createPlot({ x: [0, 2.4], y: [0, 2], left: 220, right: 320, bottom: 226 });
      const truePeak = 1.2;
      // In uniform gravity the action is exactly quadratic in the size of the variation.
      const getAction = (peak: number) => 0.5 + (peak - truePeak) ** 2;
      return (
        <>
          <Axes plot={pathPlot} xLabel="Time" yLabel="Height" />
          <Axes plot={actionPlot} xLabel="Peak height" yLabel="Action $S$" />
          <PlotCurve plot={pathPlot} getY={getTrueHeight} color="teal" />
          <PlotCurve plot={actionPlot} getY={getAction} range={[0.1, 2.35]} />
          <PlotPoint
            plot={actionPlot}
            x={truePeak}
            y={getAction(truePeak)}
            color="teal"
            label="True path"
            labelSide="below"
          />
          <Animate>
            {(phase) => {
              const variation = getOscillation(phase);
              return (
                <>
                  <PlotCurve
                    plot={pathPlot}
                    getY={(time) =>
                      getTrueHeight(time) + 0.55 * variation * Math.sin(Math.PI * time) ** 2
                    }
                    color="coral"
                    dash="dashed"
                    strokeWidth={2.5}
                    sampleCount={41}
                  />
                  <PlotPoint
                    plot={actionPlot}
                    x={truePeak + variation}
                    y={getAction(truePeak + variation)}
                    color="coral"
                  />
                </>
              );
            }}
          </Animate>
          <Dots
            points={[0, 1].map((time) => pathPlot.toCanvas(time, 0))}
            radius={5}
            color="foreground"
          />
        </>
      );
    },
  },

  variation: {
    description:
      'A true path and a slightly different path join the same two end points. Arrows mark the gap eta between them, which is zero at both ends.',
    draw: () => {
      const plot = createPlot({ x: [0.85, 2.05], y: [0, 1.2], left: 34, bottom: 222 });
      const getPath = (time: number) => 0.25 + 0.8 * Math.sin(1.8 * (time - 1));
      const getTrial = (time: number) => getPath(time) + 0.3 * getOscillation(time);
      return (
        <>
          <PlotArea
            plot={plot}
            getY={getTrial}
            getBaseY={getPath}
            range={[1, 2]}
            color="coral"
            opacity={0.6}
          />
          <Axes
            plot={plot}
            yLabel="Coordinate $q$"
            xTicks={[
              [1, '$t_1$'],
              [2, '$t_2$'],
            ]}
          />
          <PlotCurve
            plot={plot}
            getY={getTrial}
            range={[1, 2]}
            color="coral"
            dash="dashed"
            strokeWidth={2}
          />
          {[1.13, 1.25, 1.37, 1.63, 1.75, 1.87].map((time) => (
            <Arrow
              key={time}
              from={plot.toCanvas(time, getPath(time))}
              to={plot.toCanvas(time, getTrial(time))}
              color="coral"
              strokeWidth={1.5}
            />
          ))}
          <PlotCurve plot={plot} getY={getPath} range={[1, 2]} color="teal" />
          <Label at={plot.toCanvas(1.76, 0.58)} text="$q + \eta$" color="coral" />
          <Label at={plot.toCanvas(1.66, 1.13)} text="$q(t)$" color="teal" />
          <PlotPoint
            plot={plot}
            x={1}
            y={getPath(1)}
            color="foreground"
            label="Fixed"
            labelSide="below"
          />
          <PlotPoint plot={plot} x={2} y={getPath(2)} color="foreground" label="Fixed" />
        </>
      );
    },
  },

  'equation-of-motion': {
    description:
      'The weight of a displaced pendulum bob has a component m g sine theta along the arc. Only that component appears in the equation of motion.',
    draw: () => {
      const angle = 40;
      const bob = getBobCenter(angle);
      const weightTip = movePoint(bob, 88, -90);
      const tangentTip = movePoint(bob, 88 * sinDegrees(angle), angle + 180);
      return (
        <Group at={[160, 32]}>
          <Line from={weightTip} to={tangentTip} dash="dotted" strokeWidth={1.5} />
          <Arrow
            from={bob}
            to={weightTip}
            color="muted"
            dash="dashed"
            label="$mg$"
            labelAt={0.7}
            labelSide="right"
          />
          <Arrow
            from={bob}
            to={tangentTip}
            color="coral"
            label="$mg\sin\theta$"
            labelSide="below-left"
            labelGap={12}
          />
          <Pendulum angle={angle} />
          <Label at={getBobCenter(angle, 90)} text="$\ell$" side="above-right" />
        </Group>
      );
    },
  },

  hoop: {
    description:
      'A hoop spins about its vertical diameter. A bead on it rides partway up one side, at a fixed angle theta from the bottom, and travels in a horizontal circle.',
    animation: { duration: 4, staticPhase: 0 },
    draw: () => {
      const radius = 96;
      const angle = toDegrees(
        Math.acos(SURFACE_GRAVITY.earth / (HOOP_ANGULAR_SPEED ** 2 * HOOP_RADIUS)),
      );
      const [orbitRadius, depth] = getBobCenter(angle, radius);
      const depthScale = 0.18;
      return (
        <Group at={[175, 148]}>
          <Line from={[0, -132]} to={[0, 108]} dash="dashed" strokeWidth={1.5} />
          <SpinArrow at={[0, -120]} radius={28} angles={[110, 345]} />
          <Label at={[34, -118]} text="$\omega$" side="right" color="teal" />
          <Ellipse
            at={[0, depth]}
            radiusX={orbitRadius}
            radiusY={depthScale * orbitRadius}
            color="teal"
            dash="dotted"
          />
          <Animate>
            {(phase) => {
              const projectPoint = ([x, y]: Point): Point => [
                x * getCosineOscillation(phase),
                y - depthScale * x * getOscillation(phase),
              ];
              const bead = projectPoint([orbitRadius, depth]);
              return (
                <>
                  <Polygon
                    points={[[0, 0], ...sampleArc([0, 0], 22, [-90, angle - 90]).map(projectPoint)]}
                    tint="yellow"
                    color="yellow"
                  />
                  <Polyline
                    points={sampleArc([0, 0], radius, [0, 360]).map(projectPoint)}
                    color="link"
                    strokeWidth={4}
                  />
                  <Line from={[0, 0]} to={bead} color="muted" strokeWidth={1.5} />
                  <Group opacity={getLabelOpacity(getCosineOscillation(phase) ** 2)}>
                    <Label at={projectPoint([15, 33])} text="$\theta$" color="yellow" />
                    <Label at={projectPoint([52, 18])} text="$R$" color="muted" />
                  </Group>
                  <Ball at={bead} radius={10} />
                </>
              );
            }}
          </Animate>
        </Group>
      );
    },
  },

  mistake: {
    description:
      'Seen from above, a string pulls a circling puck toward a hole in a table. The puck spirals inward and turns faster as its radius shrinks.',
    animation: { duration: 7, staticPhase: 0.1 },
    draw: () => {
      const getRadius = (time: number) => 100 * (1 - 0.65 * time);
      // The integral of an angular velocity proportional to 1/r², in degrees.
      const getPolarAngle = (time: number) => (32000 * time) / getRadius(time);
      // Angular momentum is conserved, so the speed is proportional to 1/r.
      const getSpeed = (time: number) => 3400 / getRadius(time);
      const getPosition = (time: number) => movePoint([0, 0], getRadius(time), getPolarAngle(time));
      return (
        <Group at={[175, 135]}>
          <Circle at={[0, 0]} radius={120} fill="canvas" color="outline" strokeWidth={1.5} />
          <Curve
            getPoint={getPosition}
            sampleCount={241}
            color="outline"
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dot at={[0, 0]} radius={5} color="muted" />
          <Label at={[-156, -108]} text="$r$ falls" side="right" gap={0} color="yellow" />
          <Label at={[158, -108]} text="Speed rises" side="left" gap={0} color="teal" />
          <Animate>
            {(phase) => (
              <Group opacity={getLoopOpacity(phase)}>
                <Line from={[0, 0]} to={getPosition(phase)} color="yellow" />
                <Arrow
                  from={getPosition(phase)}
                  length={getSpeed(phase)}
                  angle={getPolarAngle(phase) + 90}
                  color="teal"
                />
                <Ball at={getPosition(phase)} radius={10} color="brand" />
              </Group>
            )}
          </Animate>
        </Group>
      );
    },
  },

  limits: {
    description:
      'A graph of angular velocity against angle. An ideal pendulum circles a closed loop forever, while a pendulum with drag spirals in toward rest.',
    draw: () => {
      const plot = createPlot({ x: [-1.1, 1.1], y: [-1.05, 1.05], left: 30, top: 56, bottom: 250 });
      const decayRate = 0.11;
      const getState = (time: number) => {
        const amplitude = Math.exp(-decayRate * time);
        return plot.toCanvas(
          amplitude * (Math.cos(time) + decayRate * Math.sin(time)),
          -amplitude * Math.sin(time),
        );
      };
      return (
        <>
          <Axes plot={plot} xLabel="$\theta$" yLabel="$\dot\theta$" />
          <Curve
            getPoint={(time) => plot.toCanvas(Math.cos(time), Math.sin(time))}
            range={[0, 2 * Math.PI]}
            dash="dashed"
          />
          <Ray
            points={samplePoints(getState, [0, 26], 241)}
            color="coral"
            arrowsAt={[0.1, 0.32, 0.62]}
            strokeWidth={2.5}
          />
          <Label at={[62, 66]} text="No drag" color="link" />
          <Label at={[216, 86]} text="Drag" color="coral" />
        </>
      );
    },
  },
};
