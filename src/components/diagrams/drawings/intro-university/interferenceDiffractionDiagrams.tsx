import {
  addVectors,
  AngleArc,
  Animate,
  Arrow,
  asinDegrees,
  Axes,
  Circle,
  cosDegrees,
  createPlot,
  createRange,
  Dimension,
  Dots,
  getDistance,
  getLoopOpacity,
  getPingPong,
  Group,
  Label,
  Line,
  Lines,
  movePoint,
  type Plot,
  PlotArea,
  PlotCurve,
  PlotPoint,
  type Point,
  Polygon,
  Polyline,
  Ray,
  Rect,
  RightAngle,
  sampleArc,
  samplePoints,
  type Scenes,
  sinDegrees,
} from '@/components/diagrams/kit';

import { getAiryIntensity } from '../shared/getAiryIntensity';
import { getFresnelIntensity } from '../shared/getFresnelIntensity';
import { getSincSquared } from '../shared/getSincSquared';

const AXIS_Y = 135;
const BARRIER_TOP = 24;
const BARRIER_BOTTOM = 246;
/** The first zero of the Bessel function J1. */
const AIRY_RADIUS = 3.832;

/** `slits` holds the y of each opening's center, from top to bottom. */
function Barrier({ x, slits, width = 10 }: { x: number; slits: number[]; width?: number }) {
  const tops = [BARRIER_TOP, ...slits.map((y) => y + width / 2)];
  const bottoms = [...slits.map((y) => y - width / 2), BARRIER_BOTTOM];
  return tops.map((top, index) => (
    <Rect
      key={index}
      from={[x - 6, top]}
      to={[x, bottoms[index]]}
      fill="muted"
      cornerRadius={1.5}
    />
  ));
}

/** Intensity drawn sideways from a screen at `x`; `getWidth` takes the distance from the axis. */
function IntensityProfile({ x, getWidth }: { x: number; getWidth: (offset: number) => number }) {
  const points = samplePoints(
    (offset) => [x + getWidth(offset), AXIS_Y + offset],
    [-100, 100],
    151,
  );
  return (
    <>
      <Line from={[x, 35]} to={[x, 235]} strokeWidth={1.5} />
      <Polygon points={[[x, 35], ...points, [x, 235]]} tint="yellow" />
      <Polyline points={points} color="yellow" strokeWidth={2.5} />
    </>
  );
}

function IntensityGraph(props: { plot: Plot; getY: (x: number) => number; sampleCount?: number }) {
  return (
    <>
      <PlotArea {...props} color="yellow" />
      <PlotCurve {...props} color="yellow" strokeWidth={2.5} />
    </>
  );
}

/** The part of a wavefront that lies right of `center`, within the height of the barrier. */
function sampleWavefront(center: Point, radius: number) {
  const getLimit = (height: number) => asinDegrees(Math.min(1, height / radius));
  return sampleArc(center, radius, [
    -getLimit(BARRIER_BOTTOM - center[1]),
    getLimit(center[1] - BARRIER_TOP),
  ]);
}

export const interferenceDiffractionDiagrams: Scenes = {
  'two-slits': {
    description:
      'Circular waves spread from two slits and overlap. On a screen beyond them, the intensity rises and falls in a row of fringes.',
    animation: { duration: 1.2, staticPhase: 0.5 },
    draw: () => {
      const [wavelength, slitOffset, screenDistance] = [18, 36, 220];
      const slits = [AXIS_Y - slitOffset, AXIS_Y + slitOffset];
      const getPathDifference = (offset: number) =>
        Math.hypot(screenDistance, offset + slitOffset) -
        Math.hypot(screenDistance, offset - slitOffset);
      return (
        <>
          <Animate>
            {(phase) => (
              <>
                <Lines
                  lines={[0, 1].map((index) =>
                    [60, 210].map((y): Point => [20 + wavelength * (index + phase), y]),
                  )}
                  color="yellow"
                />
                {(['teal', 'coral'] as const).map((color, slitIndex) => (
                  <Lines
                    key={color}
                    lines={createRange(0, 11, 12).map((index) =>
                      sampleWavefront([56, slits[slitIndex]], wavelength * (index + phase)),
                    )}
                    color={color}
                    strokeWidth={2}
                    opacity={0.8}
                  />
                ))}
              </>
            )}
          </Animate>
          <Barrier x={56} slits={slits} />
          <Label at={[32, 40]} text="$E_1$" color="teal" />
          <Label at={[32, 230]} text="$E_2$" color="coral" />
          <Label at={[312, 22]} text="$I$" color="yellow" />
          <IntensityProfile
            x={56 + screenDistance}
            getWidth={(offset) =>
              54 * Math.cos((Math.PI * getPathDifference(offset)) / wavelength) ** 2
            }
          />
        </>
      );
    },
  },

  'path-difference': {
    description:
      'Parallel rays leave two slits a distance d apart at an angle theta. A right triangle shows that the lower ray travels an extra d sine theta.',
    draw: () => {
      const angle = 24;
      const upper: Point = [84, 110];
      const lower: Point = [84, 222];
      const foot = movePoint(lower, getDistance(upper, lower) * sinDegrees(angle), angle);
      return (
        <>
          <Barrier x={84} slits={[upper[1], lower[1]]} />
          <Dimension from={lower} to={upper} offset={26} color="blue" label="$d$" />
          <Line from={lower} to={[326, lower[1]]} dash="dotted" />
          <AngleArc at={lower} angles={[0, angle]} radius={110} color="link" label="$\theta$" />
          <AngleArc
            at={upper}
            angles={[-90, angle - 90]}
            radius={50}
            color="link"
            label="$\theta$"
          />
          <Line from={upper} to={foot} dash="dashed" color="muted" />
          <RightAngle at={foot} angle={angle + 90} />
          <Ray points={[upper, movePoint(upper, 214, angle)]} arrowsAt={[0.7]} strokeWidth={2.5} />
          <Ray points={[foot, movePoint(foot, 214, angle)]} arrowsAt={[0.7]} strokeWidth={2.5} />
          <Line from={lower} to={foot} color="coral" strokeWidth={6} />
          <Label at={[120, 240]} text="$d\sin\theta$" color="coral" />
          <Label at={[250, 94]} text="To a distant screen" />
        </>
      );
    },
  },

  phasors: {
    description:
      'Two equal phasors are joined tip to tail. As the angle between them grows, their sum shrinks to zero and grows again, and a point traces the cosine squared curve of intensity.',
    animation: { duration: 7, staticPhase: 0.2 },
    draw: () => {
      const plot = createPlot({ x: [0, 720], y: [0, 4.01], left: 56, top: 170, bottom: 232 });
      const getIntensity = (angle: number) => 4 * cosDegrees(angle / 2) ** 2;
      const joint: Point = [190, 86];
      const tail = addVectors(joint, [-68, 0]);
      return (
        <>
          <Circle at={joint} radius={68} dash="dotted" strokeWidth={1.5} />
          <Axes
            plot={plot}
            xTicks={[
              [180, '$\\pi$'],
              [360, '$2\\pi$'],
              [540, '$3\\pi$'],
              [720, '$4\\pi$'],
            ]}
            yTicks={[[4, '$4I_1$']]}
          />
          <IntensityGraph plot={plot} getY={getIntensity} />
          <Label at={[56, 60]} text="Slit 1" color="teal" />
          <Label at={[56, 84]} text="Slit 2" color="coral" />
          <Label at={[56, 108]} text="Sum" color="yellow" />
          <Line from={joint} to={[258, 86]} dash="dashed" strokeWidth={1.2} />
          <Label at={[262, 86]} text="Phase $\phi$" side="right" color="link" />
          <Animate>
            {(phase) => (
              <>
                <Group opacity={getLoopOpacity(phase)}>
                  <AngleArc at={joint} angles={[0, 360 * phase]} radius={20} color="link" />
                  <PlotPoint
                    plot={plot}
                    x={360 * phase}
                    y={getIntensity(360 * phase)}
                    color="link"
                  />
                </Group>
                <Arrow from={tail} to={movePoint(joint, 68, 360 * phase)} color="yellow" />
                <Arrow from={tail} to={joint} color="teal" />
                <Arrow from={joint} length={68} angle={360 * phase} color="coral" />
              </>
            )}
          </Animate>
        </>
      );
    },
  },

  example: {
    description:
      'A laser lights two slits a quarter of a millimeter apart. On a screen 2 meters away, the bright fringes are 5.1 millimeters apart.',
    draw: () => (
      <>
        <Rect from={[18, 122]} to={[52, 148]} fill="brand" />
        <Rect from={[52, 124]} to={[74, 146]} fill="yellow" opacity={0.6} cornerRadius={0} />
        <Lines
          lines={createRange(-2, 2, 5).map((order) => [
            [80, AXIS_Y],
            [236, AXIS_Y + 40 * order],
          ])}
          color="yellow"
          strokeWidth={1.5}
          opacity={0.6}
        />
        <Barrier x={80} slits={[129, 141]} width={5} />
        <IntensityProfile
          x={236}
          getWidth={(offset) => 30 * Math.cos((Math.PI * offset) / 40) ** 2}
        />
        <Dimension from={[274, 95]} to={[274, 135]} color="coral" label="5.1 mm" />
        <Dots
          points={[
            [77, 129],
            [77, 141],
          ]}
          color="blue"
          radius={2.5}
        />
        <Label at={[84, 44]} text="$d$ = 0.25 mm" side="right" color="blue" />
        <Dimension from={[84, 244]} to={[236, 244]} color="teal" label="$L$ = 2.0 m" />
        <Label at={[292, 250]} text="Not to scale" size={12} />
      </>
    ),
  },

  'single-slit': {
    description:
      'As a single slit narrows, the bright central band on the screen spreads wider, and its faint side bands move outward.',
    animation: { duration: 6, staticPhase: 0.2 },
    draw: () => (
      <>
        <Lines
          lines={[20, 32].map((x) => [
            [x, 70],
            [x, 200],
          ])}
          color="yellow"
        />
        <Label at={[50, AXIS_Y]} text="$a$" color="coral" />
        <Animate>
          {(phase) => {
            const width = 56 - 36 * getPingPong(phase);
            const firstMinimum = 1600 / width;
            return (
              <>
                <Polygon
                  points={[
                    [70, AXIS_Y - width / 2],
                    [236, AXIS_Y - firstMinimum],
                    [236, AXIS_Y + firstMinimum],
                    [70, AXIS_Y + width / 2],
                  ]}
                  tint="yellow"
                  opacity={0.7}
                />
                <Barrier x={70} slits={[AXIS_Y]} width={width} />
                <Dots
                  points={createRange(-0.4, 0.4, 7).map((fraction) => [
                    67,
                    AXIS_Y + width * fraction,
                  ])}
                  color="coral"
                  radius={2.2}
                />
                <IntensityProfile
                  x={236}
                  getWidth={(offset) => 94 * getSincSquared((Math.PI * offset) / firstMinimum)}
                />
                <Dots
                  points={[-1, 1].map((side) => [236, AXIS_Y + side * firstMinimum])}
                  radius={4.5}
                />
                <Label
                  at={[230, AXIS_Y - firstMinimum - 12]}
                  text="First dark fringe"
                  side="left"
                  color="link"
                />
              </>
            );
          }}
        </Animate>
      </>
    ),
  },

  mistake: {
    description:
      'Narrow two-slit fringes lie under a broad single-slit envelope. With the spacing four times the width, the fourth bright fringe lands on the first dark fringe of the envelope and is missing.',
    draw: () => {
      const plot = createPlot({
        x: [-7, 7],
        y: [0, 1.01],
        left: 20,
        right: 330,
        top: 34,
        bottom: 216,
      });
      // The ratio of the slit spacing to the slit width.
      const missingOrder = 4;
      const getEnvelope = (order: number) => getSincSquared((Math.PI * order) / missingOrder);
      return (
        <>
          <IntensityGraph
            plot={plot}
            getY={(order) => getEnvelope(order) * Math.cos(Math.PI * order) ** 2}
            sampleCount={281}
          />
          <PlotCurve plot={plot} getY={getEnvelope} color="coral" dash="dashed" strokeWidth={2} />
          {[0, 1, 2, 3, 4, 5].map((order) => (
            <Label
              key={order}
              at={plot.toCanvas(order, 0)}
              text={String(order)}
              side="below"
              gap={10}
              color="blue"
            />
          ))}
          <Label at={[160, 231]} text="Two-slit order" side="left" color="blue" />
          <Label at={[74, 70]} text="One-slit" color="coral" />
          <Label at={[74, 88]} text="envelope" color="coral" />
          <Label at={[280, 50]} text="$d = 4a$" color="foreground" />
          <Arrow
            from={plot.toCanvas(missingOrder, 0.34)}
            to={plot.toCanvas(missingOrder, 0.04)}
            color="link"
            strokeWidth={2}
            label="Missing"
            labelAt={0}
            labelSide="above"
          />
        </>
      );
    },
  },

  resolution: {
    description:
      'The diffraction patterns of two stars overlap. The peak of each lies on the first dark ring of the other, and their sum shows only a shallow dip.',
    draw: () => {
      const plot = createPlot({
        x: [-9, 9],
        y: [0, 1.1],
        left: 20,
        right: 330,
        top: 50,
        bottom: 236,
      });
      const centers = [-AIRY_RADIUS / 2, AIRY_RADIUS / 2];
      return (
        <>
          <IntensityGraph
            plot={plot}
            getY={(x) => getAiryIntensity(x - centers[0]) + getAiryIntensity(x - centers[1])}
          />
          {(['teal', 'coral'] as const).map((color, index) => (
            <Group key={color}>
              <PlotCurve
                plot={plot}
                getY={(x) => getAiryIntensity(x - centers[index])}
                color={color}
                dash="dashed"
                strokeWidth={2}
              />
              <Label
                at={plot.toCanvas(3 * centers[index], 0.45)}
                text={`Star ${index + 1}`}
                color={color}
              />
            </Group>
          ))}
          <Lines
            lines={centers.map((x) => [plot.toCanvas(x, 0), plot.toCanvas(x, 1.1)])}
            dash="dotted"
            strokeWidth={1.5}
          />
          <Dimension
            from={plot.toCanvas(centers[0], 1.1)}
            to={plot.toCanvas(centers[1], 1.1)}
            color="link"
            label="$\theta$"
          />
        </>
      );
    },
  },

  'near-field': {
    description:
      'The intensity behind a slit at three distances. Close up it is a rippled strip as wide as the slit, and far away it is a smooth, spreading peak.',
    draw: () => (
      <>
        <Rect from={[16, 105]} to={[334, 165]} tint="coral" opacity={0.4} cornerRadius={0} />
        <Barrier x={44} slits={[AXIS_Y]} width={60} />
        <Dimension from={[41, 163]} to={[41, 107]} color="coral" label="$a$" />
        {[
          { x: 66, fresnelNumber: 16, caption: 'Near' },
          { x: 162, fresnelNumber: 4, caption: 'Farther' },
          { x: 258, fresnelNumber: 0.9, caption: 'Far' },
        ].map(({ x, fresnelNumber, caption }) => (
          <Group key={caption}>
            <IntensityProfile
              x={x}
              getWidth={(offset) => 48 * getFresnelIntensity(offset / 60, fresnelNumber)}
            />
            <Label at={[x + 8, 250]} text={caption} color="teal" />
          </Group>
        ))}
      </>
    ),
  },
};
