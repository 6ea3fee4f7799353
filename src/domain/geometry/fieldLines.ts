import { type Box, isInsideBox } from './box';
import {
  addVectors,
  getDistance,
  getLength,
  normalizeVector,
  type Point,
  scaleVector,
  subtractVectors,
} from './vectors';

export type VectorField = (point: Point) => Point;
type FieldSource = { at: Point; strength: number };

const STEP_LENGTH = 3;
const MAX_STEP_COUNT = 400;

function superposeFields(sources: readonly FieldSource[], getUnitField: VectorField): VectorField {
  return (point) =>
    sources.reduce<Point>(
      (sum, { at, strength }) =>
        addVectors(sum, scaleVector(getUnitField(subtractVectors(point, at)), strength)),
      [0, 0],
    );
}

/** The inverse-square field of point sources. It points away from a positive `strength`. */
export const createChargeField = (sources: readonly FieldSource[]) =>
  superposeFields(sources, (offset) => scaleVector(offset, getLength(offset) ** -3));

/** The field of straight wires through the page. A positive `strength` flows out of the page. */
export const createWireField = (sources: readonly FieldSource[]) =>
  superposeFields(sources, ([x, y]) => scaleVector([y, -x], 1 / (x * x + y * y)));

/** Follows `field` by the midpoint method until it leaves `bounds`, closes or reaches a sink. */
export function traceFieldLine(field: VectorField, start: Point, bounds: Box): Point[] {
  const points = [start];
  while (points.length < MAX_STEP_COUNT) {
    const point = points[points.length - 1];
    const direction = normalizeVector(field(point));
    const midDirection = normalizeVector(
      field(addVectors(point, scaleVector(direction, STEP_LENGTH / 2))),
    );
    const nextPoint = addVectors(point, scaleVector(midDirection, STEP_LENGTH));
    const hasReversed =
      points.length > 1 && getDistance(points[points.length - 2], nextPoint) < STEP_LENGTH;
    if (hasReversed || !isInsideBox(nextPoint, bounds)) break;
    const hasClosed = points.length > 3 && getDistance(start, nextPoint) < STEP_LENGTH;
    if (hasClosed) return [...points, start];
    points.push(nextPoint);
  }
  return points;
}
