import { formatLabQuantity } from '@/domain/labs/formatLabQuantity';
import { VECTOR_STYLES } from '@/domain/labs/vectorStyles';

import { addFixedLabel, getLineHeight, measureRuns, type LabelContent } from '../canvas/labels';
import type { Scene, TextRun } from '../canvas/scene';
import type { SceneFrame } from './labScene';
import { getVisibleVectors } from './vectorArrows';

export const LEGEND_INSET = 16;
const LEGEND_TOP = 10;
const ENTRY_GAP = 10;
const ROW_GAP = 2;

/** `slotWidth` fits every value of the run, so that an entry does not move as its value changes. */
function createEntries(
  scene: Scene,
  frame: SceneFrame,
): { content: LabelContent; slotWidth: number }[] {
  'worklet';
  return getVisibleVectors(frame).map(({ id, x, y }) => {
    const { symbol, quantity, unit, color } = VECTOR_STYLES[id];
    const peak = frame.peakMagnitudes[quantity];
    const createRuns = (text: string): TextRun[] => [
      { text: symbol, font: 'symbol' },
      { text: `  ${text}`, font: 'text' },
    ];
    const widestText = formatLabQuantity(peak / 10, unit).replace(/\d/g, '4');
    return {
      content: { runs: createRuns(formatLabQuantity(Math.hypot(x, y), unit, peak)), color },
      slotWidth: measureRuns(scene, createRuns(widestText)),
    };
  });
}

/** Lists the magnitudes in rows along the top edge, and returns the y coordinate below them. */
export function addLegendRows(scene: Scene, frame: SceneFrame): number {
  'worklet';
  const lineHeight = getLineHeight(scene);
  let left = Infinity;
  let bottom = LEGEND_TOP - ROW_GAP;
  for (const { content, slotWidth } of createEntries(scene, frame)) {
    if (left + slotWidth > scene.width - LEGEND_INSET) {
      left = LEGEND_INSET;
      bottom += lineHeight + ROW_GAP;
    }
    addFixedLabel(scene, content, { x: left, y: bottom - lineHeight / 2 }, 0);
    left += slotWidth + ENTRY_GAP;
  }
  return bottom;
}

/** Lists the magnitudes in the two top corners, and returns the y coordinate below them. */
export function addLegendCorners(scene: Scene, frame: SceneFrame): number {
  'worklet';
  const entries = createEntries(scene, frame);
  const rowCount = Math.ceil(entries.length / 2);
  const rowHeight = getLineHeight(scene) + ROW_GAP;
  const rightWidth = Math.max(0, ...entries.slice(rowCount).map(({ slotWidth }) => slotWidth));
  entries.forEach(({ content }, index) => {
    const x = index < rowCount ? LEGEND_INSET : scene.width - LEGEND_INSET - rightWidth;
    addFixedLabel(scene, content, { x, y: LEGEND_TOP + ((index % rowCount) + 0.5) * rowHeight }, 0);
  });
  return LEGEND_TOP + rowCount * rowHeight;
}

/** Lists the magnitudes down the right edge, and returns the x coordinate left of them. */
export function addLegendColumn(scene: Scene, frame: SceneFrame): number {
  'worklet';
  const entries = createEntries(scene, frame);
  const left =
    scene.width - LEGEND_INSET - Math.max(0, ...entries.map(({ slotWidth }) => slotWidth));
  entries.forEach(({ content }, index) => {
    const y = LEGEND_TOP + (index + 0.5) * (getLineHeight(scene) + ROW_GAP);
    addFixedLabel(scene, content, { x: left, y }, 0);
  });
  return left;
}
