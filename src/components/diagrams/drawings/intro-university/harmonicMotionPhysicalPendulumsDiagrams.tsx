import {
  AngleArc,
  Animate,
  Arrow,
  Axes,
  Ball,
  CheckMark,
  createPlot,
  createRange,
  CrossMark,
  Curve,
  CurvedArrow,
  Dimension,
  Dot,
  Dots,
  getCosineOscillation,
  getLoopOpacity,
  getMidpoint,
  Ground,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  Path,
  PlotArea,
  PlotCurve,
  type Point,
  Polyline,
  Rect,
  type Scenes,
  Sector,
  sinDegrees,
  toRadians,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

import { integrateSwing } from '../shared/integrateSwing';

/** The drawn length of the one-meter stick. */
const STICK_LENGTH = 190;
/** The length, in meters, of the simple pendulum that has the stick's period. */
const EQUIVALENT_LENGTH = 2 / 3;
/** Two periods of the stick, in real time. */
const COMPARISON_ANIMATION = { duration: 3.28, staticPhase: 0.5 };

/** The period, in seconds, of a simple pendulum whose `length` is in meters. */
const getSimplePeriod = (length: number) => 2 * Math.PI * Math.sqrt(length / SURFACE_GRAVITY.earth);

/** The period of the stick on a pivot `distance` meters from its center, where I/m is 1/12 m². */
const getStickPeriod = (distance: number) => getSimplePeriod((1 / 12 + distance ** 2) / distance);

type StickProps = { at: Point; angle: number; length?: number };

/** Hangs from `at`; `angle` is measured from straight down. */
function Stick({ at, angle, length = STICK_LENGTH }: StickProps) {
  return (
    <Group at={at} angle={angle}>
      <Rect from={[-8, -5]} to={[8, length]} fill="brand" />
      <Lines
        lines={createRange(0.1 * length, 0.9 * length, 9).map((y): Point[] => [
          [-7, y],
          [-2, y],
        ])}
        color="onBrand"
        strokeWidth={1}
      />
      <Dot at={[0, 0]} radius={3} color="onBrand" />
    </Group>
  );
}

/** The stick beside a simple pendulum `stringLength` meters long, over two periods of the stick. */
function PendulumComparison({ stringLength, label }: { stringLength: number; label: string }) {
  const amplitude = 15;
  const bobCycleCount = 2 * Math.sqrt(EQUIVALENT_LENGTH / stringLength);
  return (
    <>
      <Ground from={[320, 28]} to={[30, 28]} />
      <Label at={[100, 252]} text="Meter stick" color="link" />
      <Label at={[250, 252]} text={label} color="teal" />
      <Path d="M100 34V232M250 34V232" dash="dotted" strokeWidth={1.2} />
      <Animate>
        {(phase) => {
          const bobAngle = amplitude * getCosineOscillation(phase, bobCycleCount);
          const bob = movePoint([250, 34], STICK_LENGTH * stringLength, bobAngle - 90);
          return (
            <Group opacity={getLoopOpacity(phase)}>
              <Stick at={[100, 34]} angle={amplitude * getCosineOscillation(phase, 2)} />
              <Polyline points={[[250, 28], [250, 34], bob]} color="muted" />
              <Ball at={bob} color="teal" />
            </Group>
          );
        }}
      </Animate>
    </>
  );
}

export const harmonicMotionPhysicalPendulumsDiagrams: Scenes = {
  race: {
    description:
      'A meter stick and a ball on a one-meter string are released together. The stick swings back and forth more quickly.',
    animation: COMPARISON_ANIMATION,
    draw: () => <PendulumComparison stringLength={1} label="1 m of string" />,
  },

  torque: {
    description:
      'A stick hangs at an angle theta. Its weight acts at its center, a distance d from the pivot, and has the horizontal lever arm d sine theta.',
    draw: () => {
      const pivot: Point = [110, 54];
      const center = movePoint(pivot, 120, -52);
      return (
        <>
          <Line from={pivot} to={[110, 246]} dash="dashed" strokeWidth={1.5} />
          <AngleArc at={pivot} angles={[-90, -52]} radius={62} label="$\theta$" />
          <Stick at={pivot} angle={38} length={240} />
          <Line from={center} to={[center[0], 40]} dash="dotted" strokeWidth={1.5} />
          <Dimension from={[110, 40]} to={[center[0], 40]} color="teal" label="$d\sin\theta$" />
          <Line from={pivot} to={center} color="onBrand" />
          <Label at={getMidpoint(pivot, center)} text="$d$" side={38} gap={14} />
          <Arrow from={center} length={78} angle={-90} color="coral" label="$mg$" />
          <CurvedArrow at={pivot} radius={196} angles={[-26, -46]} color="link" label="$\tau$" />
          <Dot at={center} radius={5} color="onBrand" />
        </>
      );
    },
  },

  'small-angle': {
    description:
      'The graph of sine theta and the straight line theta lie on top of each other at small angles, and part beyond about half a radian.',
    draw: () => {
      const plot = createPlot({ x: [0, 1.6], y: [0, 1.5] });
      return (
        <>
          <PlotArea plot={plot} getY={() => 1.5} range={[0, toRadians(14)]} color="link" />
          <Axes
            plot={plot}
            xLabel="Angle (rad)"
            yLabel="Restoring torque ÷ $mgd$"
            xTicks={[0.5, 1, 1.5]}
            yTicks={[0.5, 1]}
          />
          <PlotCurve plot={plot} getY={Math.sin} color="teal" />
          <PlotCurve
            plot={plot}
            getY={(angle) => angle}
            color="yellow"
            dash="dashed"
            strokeWidth={2}
          />
          <Label at={plot.toCanvas(1.2, 1.36)} text="$\theta$" color="yellow" />
          <Label at={plot.toCanvas(1.35, 0.8)} text="$\sin\theta$" color="teal" />
          <Label at={plot.toCanvas(0.25, 1.3)} text="Within 1%" side="right" color="link" />
          <Label at={plot.toCanvas(0.25, 1.12)} text="up to 14°" side="right" color="link" />
        </>
      );
    },
  },

  cosine: {
    description:
      'A swinging stick draws on a strip of paper that moves steadily downward. The trace is a cosine wave, and one period T is marked from crest to crest.',
    animation: { duration: 2.5, staticPhase: 0 },
    draw: () => {
      const getSwingAngle = (time: number) => 22 * getCosineOscillation(time);
      const getTipX = (time: number) => 160 + 110 * sinDegrees(getSwingAngle(time));
      return (
        <>
          <Rect from={[90, 116]} to={[230, 256]} cornerRadius={8} fill="canvas" />
          <Arrow
            from={[70, 150]}
            to={[70, 226]}
            color="muted"
            strokeWidth={2}
            label="Paper"
            labelAt={0.5}
            labelSide="left"
          />
          <Dimension from={[246, 124]} to={[246, 208]} color="teal" label="$T$" />
          <Path d="M204 124H242M204 208H242" dash="dotted" color="teal" strokeWidth={1.2} />
          <Animate>
            {(phase) => (
              <>
                <Curve
                  getPoint={(age) => [getTipX(phase - age), 124 + 84 * age]}
                  range={[0, 1.52]}
                  color="yellow"
                  sampleCount={49}
                />
                <Stick at={[160, 22]} angle={getSwingAngle(phase)} length={112} />
              </>
            )}
          </Animate>
        </>
      );
    },
  },

  'parallel-axis': {
    description:
      'Three positions of a swinging stick. Its center travels along an arc of radius d, and the stick also turns about that center.',
    draw: () => {
      const pivot: Point = [172, 34];
      const center = movePoint(pivot, 108, -48);
      return (
        <>
          {[-42, 0].map((angle) => (
            <Group key={angle} opacity={0.3}>
              <Stick at={pivot} angle={angle} length={216} />
            </Group>
          ))}
          <Stick at={pivot} angle={42} length={216} />
          <CurvedArrow at={pivot} radius={108} angles={[-132, -52]} color="teal" />
          <Dimension from={pivot} to={center} offset={18} color="teal" label="$d$" />
          <CurvedArrow at={center} radius={38} angles={[-110, 20]} color="yellow" />
          <Label at={[284, 128]} text="Turns" side="right" color="yellow" />
          <Label at={[86, 100]} text="Travels" side="left" color="teal" />
          <Dots
            points={[-132, -90, -48].map((angle) => movePoint(pivot, 108, angle))}
            radius={5}
            color="teal"
          />
        </>
      );
    },
  },

  example: {
    description:
      'The meter stick swings in perfect step with a ball on a string two thirds of a meter long.',
    animation: COMPARISON_ANIMATION,
    draw: () => <PendulumComparison stringLength={EQUIVALENT_LENGTH} label="0.67 m of string" />,
  },

  mistake: {
    description:
      'Period against the distance from pivot to center. A point mass’s period falls to zero, but the stick’s passes a minimum of 1.5 seconds and then climbs without limit.',
    draw: () => {
      const plot = createPlot({ x: [0, 0.5], y: [0, 4] });
      return (
        <>
          <Axes
            plot={plot}
            xLabel="Pivot to center $d$ (m)"
            yLabel="Period (s)"
            xTicks={[0.1, 0.3, 0.5]}
            yTicks={[1, 2, 3]}
          />
          <PlotCurve plot={plot} getY={getStickPeriod} range={[0.01, 0.5]} />
          <PlotCurve
            plot={plot}
            getY={getSimplePeriod}
            color="coral"
            dash="dashed"
            strokeWidth={2}
          />
          <CheckMark at={[130, 104]} />
          <Label at={[140, 104]} text="Real meter stick" side="right" color="link" />
          <CrossMark at={[184, 196]} />
          <Label at={[194, 196]} text="All mass at center" side="right" color="coral" />
        </>
      );
    },
  },

  limits: {
    description:
      'A stick released from the horizontal swings beside the prediction of the harmonic model. The real stick falls further and further behind.',
    animation: { duration: 5, staticPhase: 0.4 },
    draw: () => (
      <>
        <Sector at={[175, 72]} radius={152} angles={[180, 360]} fill="canvas" />
        <Label at={[175, 34]} text="Released from 90°" color="foreground" />
        <Label at={[100, 248]} text="Real swing" color="link" />
        <Label at={[246, 248]} text="Harmonic model" color="yellow" />
        <Animate>
          {(phase) => (
            <Group opacity={getLoopOpacity(phase)}>
              <Group at={[175, 72]} angle={90 * getCosineOscillation(phase, 2)}>
                <Rect
                  from={[-8, -5]}
                  to={[8, 146]}
                  color="yellow"
                  tint="yellow"
                  dash="dashed"
                  strokeWidth={1.5}
                />
              </Group>
              <Stick at={[175, 72]} angle={integrateSwing(90, 2 * phase)} length={146} />
            </Group>
          )}
        </Animate>
      </>
    ),
  },
};
