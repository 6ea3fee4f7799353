import {
  type ColorToken,
  cosDegrees,
  Ellipse,
  type Interval,
  type Point,
  Polygon,
  samplePoints,
  sinDegrees,
  Span,
} from '@/components/diagrams/kit';

type CylinderProps = { from: Point; to: Point; radius: number; color: ColorToken };

/** The ratio of an end face's minor axis to its major axis. */
const END_ASPECT_RATIO = 0.3;

/** A translucent cylinder along the axis `from`-`to`, with the end face at `from` visible. */
export function Cylinder({ from, to, radius, color }: CylinderProps) {
  const endRadius = END_ASPECT_RATIO * radius;
  const sampleEnd = (x: number, angles: Interval) =>
    samplePoints(
      (angle) => [x + endRadius * cosDegrees(angle), radius * sinDegrees(angle)],
      angles,
      21,
    );
  return (
    <Span from={from} to={to}>
      {(length) => (
        <>
          <Polygon
            points={[...sampleEnd(0, [90, -90]), ...sampleEnd(length, [-90, 90])]}
            tint={color}
            color={color}
          />
          <Ellipse at={[0, 0]} radiusX={endRadius} radiusY={radius} tint={color} color={color} />
        </>
      )}
    </Span>
  );
}
