import { createPolylineOutline, type Outline } from '@/domain/geometry/outline';
import { getDistance, interpolatePoint, type Point } from '@/domain/geometry/vectors';

/** The control point offset, per unit radius, at which a cubic curve best fits a quarter circle. */
const CIRCLE_CONTROL_RATIO = 0.5523;

/** A closed polygon whose corners are rounded over `radius`, or half an edge if that is shorter. */
export function createRoundedOutline(points: readonly Point[], radius: number): Outline {
  if (radius === 0) return createPolylineOutline(points, true);
  const coordinates = points.flatMap((corner, index) => {
    const [start, end] = [points.length - 1, 1].map((indexOffset) => {
      const neighbor = points[(index + indexOffset) % points.length];
      return interpolatePoint(
        corner,
        neighbor,
        Math.min(radius / getDistance(corner, neighbor), 0.5),
      );
    });
    return [
      ...start,
      ...interpolatePoint(start, corner, CIRCLE_CONTROL_RATIO),
      ...interpolatePoint(end, corner, CIRCLE_CONTROL_RATIO),
      ...end,
    ];
  });
  return { commands: `MC${'LC'.repeat(points.length - 1)}Z`, coordinates };
}
