import parseSvgPath from 'svgpath';

import type { Matrix } from './matrix';
import type { Point } from './vectors';

/** An SVG path as numbers: absolute M, L, Q, C and Z commands, and their x, y pairs in order. */
export type Outline = { commands: string; coordinates: number[] };

export const POINT_COUNTS: Record<string, number> = { M: 1, L: 1, Q: 2, C: 3, Z: 0 };

export function parseOutline(pathData: string): Outline {
  const outline: Outline = { commands: '', coordinates: [] };
  parseSvgPath(pathData)
    .abs()
    .unarc()
    .unshort()
    .iterate(([command, ...values], _index, currentX, currentY) => {
      outline.commands += command === 'H' || command === 'V' ? 'L' : command;
      if (command === 'V') outline.coordinates.push(currentX);
      outline.coordinates.push(...values);
      if (command === 'H') outline.coordinates.push(currentY);
    });
  return outline;
}

export function createPolylineOutline(points: readonly Point[], isClosed = false): Outline {
  if (points.length === 0) return { commands: '', coordinates: [] };
  const coordinates: number[] = [];
  for (const point of points) coordinates.push(point[0], point[1]);
  return { commands: `M${'L'.repeat(points.length - 1)}${isClosed ? 'Z' : ''}`, coordinates };
}

export function joinOutlines(outlines: Outline[]): Outline {
  const coordinates: number[] = [];
  return {
    commands: outlines.map((outline) => outline.commands).join(''),
    coordinates: coordinates.concat(...outlines.map((outline) => outline.coordinates)),
  };
}

export function transformOutline(outline: Outline, [a, b, c, d, e, f]: Matrix): Outline {
  if (a === 1 && b === 0 && c === 0 && d === 1 && e === 0 && f === 0) return outline;
  const coordinates: number[] = [];
  for (let index = 0; index < outline.coordinates.length; index += 2) {
    const x = outline.coordinates[index];
    const y = outline.coordinates[index + 1];
    coordinates.push(a * x + c * y + e, b * x + d * y + f);
  }
  return { commands: outline.commands, coordinates };
}

/** Returns SVG path data, rounded to two decimals. */
export function formatOutline({
  commands,
  coordinates,
}: {
  commands: string;
  coordinates: ArrayLike<number>;
}): string {
  'worklet';
  let pathData = '';
  let coordinateIndex = 0;
  for (const command of commands) {
    pathData += command;
    const endIndex = coordinateIndex + 2 * POINT_COUNTS[command];
    for (; coordinateIndex < endIndex; coordinateIndex++) {
      pathData += `${Math.round(coordinates[coordinateIndex] * 100) / 100} `;
    }
  }
  return pathData;
}
