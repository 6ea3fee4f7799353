import { createRange, getPolylineLength, getPoseAlong } from '@/domain/geometry/polyline';
import { getDistance, interpolateNumber, movePoint, type Point } from '@/domain/geometry/vectors';
import { createMulberry32 } from '@/domain/practice/random/createMulberry32';

import { Dots, type DotStyle, type Segment } from './shapes';
import { getTriangleWave, wrapPhase } from './timing';

/** The points of a grid between the opposite corners `from` and `to`, row by row. */
export function createGrid(from: Point, to: Point, columnCount: number, rowCount: number): Point[] {
  return createRange(from[1], to[1], rowCount).flatMap((y) =>
    createRange(from[0], to[0], columnCount).map((x): Point => [x, y]),
  );
}

/** `count` points evenly spaced on a circle. */
export function createRing(center: Point, radius: number, count: number, startAngle = 0): Point[] {
  return Array.from({ length: count }, (_, index) =>
    movePoint(center, radius, startAngle + (360 * index) / count),
  );
}

/** Pseudorandom points between the opposite corners `from` and `to`, fixed by `seed`. */
export function scatterPoints(from: Point, to: Point, count: number, seed = 1): Point[] {
  const random = createMulberry32(seed);
  return Array.from({ length: count }, () => [
    interpolateNumber(from[0], to[0], random()),
    interpolateNumber(from[1], to[1], random()),
  ]);
}

type ParticlesProps = Segment &
  DotStyle & {
    count: number;
    seed?: number;
    phase?: number;
    /** An integer factor on every velocity. */
    speed?: number;
  };

/** Gas particles that bounce between the top left corner `from` and the bottom right corner `to`. */
export function Particles({
  from,
  to,
  count,
  seed = 1,
  phase = 0,
  speed = 1,
  radius = 3,
  ...style
}: ParticlesProps) {
  const random = createMulberry32(seed);
  function getCoordinate(axis: 0 | 1): number {
    // A whole number of round trips per cycle makes the loop seamless.
    const tripCount = speed * (random() < 0.6 ? 1 : 2);
    const fraction = getTriangleWave(random() + tripCount * phase);
    return interpolateNumber(from[axis] + radius, to[axis] - radius, fraction);
  }
  const points = Array.from({ length: count }, (): Point => [getCoordinate(0), getCoordinate(1)]);
  return <Dots points={points} radius={radius} {...style} />;
}

type FlowProps = DotStyle & {
  points: readonly Point[];
  /** The distance moved, in spacings. An integer multiple of the phase loops seamlessly. */
  shift?: number;
  spacing?: number;
  /** The centers of symbols on the line, over which no dot is drawn. */
  gaps?: readonly Point[];
};

const GAP_RADIUS = 22;

/** Evenly spaced dots along a polyline: charge in a wire, or fluid on a streamline. */
export function Flow({ points, shift = 0, spacing = 26, gaps = [], ...style }: FlowProps) {
  const count = Math.round(getPolylineLength(points) / spacing);
  const dots = Array.from(
    { length: count },
    (_, index) => getPoseAlong(points, wrapPhase((index + shift) / count)).at,
  );
  const isVisible = (dot: Point) => gaps.every((gap) => getDistance(gap, dot) > GAP_RADIUS);
  return <Dots points={dots} isVisible={isVisible} color="teal" radius={3.5} {...style} />;
}
