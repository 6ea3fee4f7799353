import {
  addVectors,
  type ColorToken,
  type Interval,
  PathArrow,
  type Point,
  sampleArc,
} from '@/components/diagrams/kit';

type SpinArrowProps = { at: Point; radius: number; angles: Interval; color?: ColorToken };

/** The ratio of the projected circle's minor axis to its major axis. */
const ASPECT_RATIO = 0.34;

/** An arc around a vertical axis, seen from slightly above. The head is at the second of `angles`. */
export function SpinArrow({ at, radius, angles, color = 'teal' }: SpinArrowProps) {
  const points = sampleArc([0, 0], radius, angles).map(([x, y]) =>
    addVectors(at, [x, ASPECT_RATIO * y]),
  );
  return <PathArrow points={points} color={color} strokeWidth={2.5} />;
}
