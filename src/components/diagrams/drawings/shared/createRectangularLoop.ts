import type { Point } from '@/components/diagrams/kit';

/** A closed polyline that leaves `start` horizontally and passes through the `opposite` corner. */
export const createRectangularLoop = (start: Point, opposite: Point): Point[] => [
  start,
  [opposite[0], start[1]],
  opposite,
  [start[0], opposite[1]],
  start,
];
