import type { Point } from './vectors';

export type Box = { left: number; top: number; right: number; bottom: number };

export const isInsideBox = ([x, y]: Point, box: Box) =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;

export function doBoxesOverlap(a: Box, b: Box): boolean {
  'worklet';
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

/** A negative `margin` shrinks the box. */
export const expandBox = (box: Box, margin: number): Box => ({
  left: box.left - margin,
  top: box.top - margin,
  right: box.right + margin,
  bottom: box.bottom + margin,
});

/** Clockwise on screen, from the top left. */
export const getCorners = ({ left, top, right, bottom }: Box): Point[] => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

export function getBoundingBox(points: readonly Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    if (x < box.left) box.left = x;
    if (x > box.right) box.right = x;
    if (y < box.top) box.top = y;
    if (y > box.bottom) box.bottom = y;
  }
  return box;
}
