import { addFixedLabel, createText, getLineHeight } from '../canvas/labels';
import { reserveSquare, type Point, type Scene } from '../canvas/scene';
import { LEGEND_INSET } from './vectorLegend';

export const SWATCH_HALF_WIDTH = 7;

/** The center of the swatch that precedes the caption. */
export function getCaptionSwatch(scene: Scene): Point {
  'worklet';
  return { x: LEGEND_INSET + SWATCH_HALF_WIDTH, y: scene.height - 10 - getLineHeight(scene) / 2 };
}

/** Adds `text` in the bottom left corner. */
export function addCaption(scene: Scene, text: string): void {
  'worklet';
  const swatch = getCaptionSwatch(scene);
  addFixedLabel(scene, createText(text), { x: swatch.x + SWATCH_HALF_WIDTH + 5, y: swatch.y }, 0);
  reserveSquare(scene, swatch, SWATCH_HALF_WIDTH);
}
