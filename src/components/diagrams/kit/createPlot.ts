import { clampNumber } from '@/domain/common/clampNumber';
import type { Box } from '@/domain/geometry/box';
import type { Interval } from '@/domain/geometry/polyline';
import { interpolateNumber, type Point } from '@/domain/geometry/vectors';

export type Plot = {
  x: Interval;
  y: Interval;
  box: Box;
  /** The canvas point where the axes cross: data (0, 0), or the nearest point inside the ranges. */
  origin: Point;
  toCanvas: (x: number, y: number) => Point;
};

/** Fills the canvas and leaves room for ticks and axis labels. */
const DEFAULT_BOX: Box = { left: 52, top: 54, right: 310, bottom: 216 };

/** `x` and `y` are ascending data ranges; the edges are canvas coordinates. */
export function createPlot({ x, y, ...edges }: { x: Interval; y: Interval } & Partial<Box>): Plot {
  const box = { ...DEFAULT_BOX, ...edges };
  const toCanvas = (dataX: number, dataY: number): Point => [
    interpolateNumber(box.left, box.right, (dataX - x[0]) / (x[1] - x[0])),
    interpolateNumber(box.bottom, box.top, (dataY - y[0]) / (y[1] - y[0])),
  ];
  return { x, y, box, origin: toCanvas(clampNumber(0, ...x), clampNumber(0, ...y)), toCanvas };
}
