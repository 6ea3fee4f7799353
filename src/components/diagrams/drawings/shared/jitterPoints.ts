import { addVectors, type Point, scaleVector, scatterPoints } from '@/components/diagrams/kit';

/** Displaces each point by a fixed pseudorandom offset of at most `maxOffset` on each axis. */
export function jitterPoints(points: readonly Point[], maxOffset: Point): Point[] {
  const offsets = scatterPoints(scaleVector(maxOffset, -1), maxOffset, points.length);
  return points.map((point, index) => addVectors(point, offsets[index]));
}
