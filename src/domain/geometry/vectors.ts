/** Canvas coordinates: x grows rightward and y downward. */
export type Point = readonly [x: number, y: number];

// Angles are in degrees and grow counterclockwise as seen on screen: 0 is right, 90 is up.
export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;
export const toDegrees = (radians: number) => (radians * 180) / Math.PI;

export const addVectors = (a: Point, b: Point): Point => [a[0] + b[0], a[1] + b[1]];
export const subtractVectors = (a: Point, b: Point): Point => [a[0] - b[0], a[1] - b[1]];
export const scaleVector = ([x, y]: Point, factor: number): Point => [x * factor, y * factor];

export const getLength = ([x, y]: Point) => Math.hypot(x, y);
export const getDistance = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);
export const getAngle = (from: Point, to: Point) =>
  toDegrees(Math.atan2(from[1] - to[1], to[0] - from[0]));

/** The zero vector stays zero. */
export const normalizeVector = (vector: Point) => scaleVector(vector, 1 / (getLength(vector) || 1));

export function movePoint([x, y]: Point, distance: number, angle: number): Point {
  return [x + distance * Math.cos(toRadians(angle)), y - distance * Math.sin(toRadians(angle))];
}

export function rotatePoint(point: Point, angle: number, pivot: Point = [0, 0]): Point {
  return movePoint(pivot, getDistance(pivot, point), getAngle(pivot, point) + angle);
}

export const interpolateNumber = (from: number, to: number, fraction: number) =>
  from + (to - from) * fraction;

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [interpolateNumber(from[0], to[0], fraction), interpolateNumber(from[1], to[1], fraction)];
}

export const getMidpoint = (from: Point, to: Point) => interpolatePoint(from, to, 0.5);

/** The intersection of the line through `a` and `b` with the line through `c` and `d`. */
export function intersectLines(a: Point, b: Point, c: Point, d: Point): Point {
  const [firstX, firstY] = subtractVectors(b, a);
  const [secondX, secondY] = subtractVectors(d, c);
  const [offsetX, offsetY] = subtractVectors(c, a);
  const fraction = (offsetX * secondY - offsetY * secondX) / (firstX * secondY - firstY * secondX);
  return interpolatePoint(a, b, fraction);
}
