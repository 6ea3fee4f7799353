import {
  getAngle,
  getDistance,
  interpolateNumber,
  interpolatePoint,
  movePoint,
  type Point,
} from './vectors';

export type Interval = readonly [start: number, end: number];

const DEFAULT_SAMPLE_COUNT = 81;
const ARC_SAMPLES_PER_QUADRANT = 12;

/** Returns `count` evenly spaced values, including `start` and `end`. */
export function createRange(start: number, end: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    interpolateNumber(start, end, index / Math.max(count - 1, 1)),
  );
}

export function samplePoints(
  getPoint: (parameter: number) => Point,
  [start, end]: Interval = [0, 1],
  sampleCount = DEFAULT_SAMPLE_COUNT,
): Point[] {
  return createRange(start, end, sampleCount).map((parameter) => getPoint(parameter));
}

export function sampleArc(center: Point, radius: number, angles: Interval): Point[] {
  const quadrantCount = Math.floor(Math.abs(angles[1] - angles[0]) / 90) + 1;
  return samplePoints(
    (angle) => movePoint(center, radius, angle),
    angles,
    quadrantCount * ARC_SAMPLES_PER_QUADRANT + 1,
  );
}

export function getPolylineLength(points: readonly Point[]): number {
  return points
    .slice(1)
    .reduce((length, point, index) => length + getDistance(points[index], point), 0);
}

/** The position and the direction at `fraction` of the length of a polyline of two or more points. */
export function getPoseAlong(
  points: readonly Point[],
  fraction: number,
): { at: Point; angle: number } {
  let remainingLength = fraction * getPolylineLength(points);
  let index = 0;
  while (
    index < points.length - 2 &&
    remainingLength > getDistance(points[index], points[index + 1])
  ) {
    remainingLength -= getDistance(points[index], points[index + 1]);
    index++;
  }
  const [from, to] = [points[index], points[index + 1]];
  return {
    at: interpolatePoint(from, to, remainingLength / (getDistance(from, to) || 1)),
    angle: getAngle(from, to),
  };
}
