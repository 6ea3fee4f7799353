import type { Box } from '@/domain/geometry/box';
import { appendUnit, formatExactNumber, type LabUnit } from '@/domain/labs/formatLabQuantity';

import { addFixedLabel, createText, getLineHeight, measureRuns } from './labels';
import { addPolyline, EDGE_INSET, type Scene } from './scene';

const TICK_MANTISSAS = [1, 2, 5, 10];
const EXTENT_MANTISSAS = [1, 1.3, 1.7, 2.2, 2.8, 3.6, 4.6, 6, 7.7, 10];
const TICK_LABEL_GAP = 10;

interface Tick {
  /** Canvas coordinate along the tick's axis. */
  position: number;
  text: string;
}

function roundUpToSeries(value: number, mantissas: number[]): number {
  'worklet';
  const decade = 10 ** Math.floor(Math.log10(value));
  return decade * (mantissas.find((mantissa) => mantissa * decade >= value * (1 - 1e-9)) ?? 10);
}

export function roundUpTickInterval(minInterval: number): number {
  'worklet';
  return roundUpToSeries(minInterval, TICK_MANTISSAS);
}

/** Zooms in steps, so that between steps a slider visibly resizes the drawing, not the axes. */
export function roundUpExtent(extent: number): number {
  'worklet';
  return roundUpToSeries(extent, EXTENT_MANTISSAS);
}

/** Returns a tick at each multiple of `interval` from `min` to `max`. */
export function createTicks(
  { min, max, interval, unit }: { min: number; max: number; interval: number; unit: LabUnit },
  getPosition: (value: number) => number,
): Tick[] {
  'worklet';
  const ticks: Tick[] = [];
  for (let index = Math.ceil(min / interval - 1e-9); index <= max / interval + 1e-9; index += 1) {
    const value = index * interval;
    ticks.push({ position: getPosition(value), text: appendUnit(formatExactNumber(value), unit) });
  }
  return ticks;
}

/** The width that the labels of a vertical axis need, from the canvas edge to the axis. */
export function measureAxisGutter(scene: Scene, tickTexts: string[]): number {
  'worklet';
  const widths = tickTexts.map((text) => measureRuns(scene, createText(text).runs));
  return EDGE_INSET + Math.max(0, ...widths) + TICK_LABEL_GAP;
}

export function addGridLines(scene: Scene, xTicks: Tick[], yTicks: Tick[], bounds: Box): void {
  'worklet';
  const style = { color: 'divider', strokeWidth: 1 } as const;
  for (const { position: x } of xTicks) {
    addPolyline(
      scene,
      [
        { x, y: bounds.top },
        { x, y: bounds.bottom },
      ],
      style,
    );
  }
  for (const { position: y } of yTicks) {
    addPolyline(
      scene,
      [
        { x: bounds.left, y },
        { x: bounds.right, y },
      ],
      style,
    );
  }
}

/** Labels `xTicks` below `corner` and `yTicks` to its left. */
export function addTickLabels(
  scene: Scene,
  xTicks: Tick[],
  yTicks: Tick[],
  corner: { x: number; y: number },
): void {
  'worklet';
  const y = corner.y + TICK_LABEL_GAP + getLineHeight(scene) / 2;
  for (const { position, text } of xTicks)
    addFixedLabel(scene, createText(text), { x: position, y }, 0.5);
  for (const { position, text } of yTicks) {
    addFixedLabel(scene, createText(text), { x: corner.x - TICK_LABEL_GAP, y: position }, 1);
  }
}
