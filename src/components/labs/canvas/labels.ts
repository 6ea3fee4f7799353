import { type Box, doBoxesOverlap } from '@/domain/geometry/box';
import type { ColorToken } from '@/theme/colors';

import { EDGE_INSET, type Point, type Scene, type TextRun } from './scene';

/** Candidate directions as turns from the preferred one, in radians. */
const CANDIDATE_TURNS = [0, 1, -1, 2, -2, 3, -3, 4].map((octant) => (octant * Math.PI) / 4);
const CANDIDATE_GAPS = [6, 16];
const SIDE_MARGIN = 3;
/** As a fraction of the font size; used until the fonts have loaded. */
const ESTIMATED_GLYPH_WIDTH = 0.55;

export interface LabelContent {
  runs: TextRun[];
  color: ColorToken;
}

export function createText(text: string, color: ColorToken = 'muted'): LabelContent {
  'worklet';
  return { runs: [{ text, font: 'text' }], color };
}

export function measureRuns({ fontMetrics }: Scene, runs: TextRun[]): number {
  'worklet';
  let width = 0;
  for (const { text, font } of runs) {
    const { size, glyphWidths } = fontMetrics[font];
    for (let index = 0; index < text.length; index += 1) {
      width += glyphWidths[text[index]] ?? size * ESTIMATED_GLYPH_WIDTH;
    }
  }
  return width;
}

export function getLineHeight({ fontMetrics }: Scene): number {
  'worklet';
  return fontMetrics.text.size * 1.3;
}

/** Returns the box of `width` around `center`, shifted as needed to lie inside the canvas. */
function fitBox(scene: Scene, center: Point, width: number): Box {
  'worklet';
  const height = getLineHeight(scene);
  const left = Math.min(
    Math.max(center.x - width / 2, EDGE_INSET),
    scene.width - EDGE_INSET - width,
  );
  const top = Math.min(
    Math.max(center.y - height / 2, EDGE_INSET),
    scene.height - EDGE_INSET - height,
  );
  return { left, top, right: left + width, bottom: top + height };
}

function addLabelIfClear(scene: Scene, { runs, color }: LabelContent, box: Box): boolean {
  'worklet';
  if (scene.occupiedBoxes.some((occupiedBox) => doBoxesOverlap(occupiedBox, box))) return false;
  scene.labels.push({ runs, color, box });
  scene.occupiedBoxes.push({
    ...box,
    left: box.left - SIDE_MARGIN,
    right: box.right + SIDE_MARGIN,
  });
  return true;
}

/**
 * Adds a label at a fixed position, unless that position is occupied. `alignment` is the fraction
 * of the label's width that lies left of `anchor`.
 */
export function addFixedLabel(
  scene: Scene,
  content: LabelContent,
  anchor: Point,
  alignment: number,
): void {
  'worklet';
  const width = measureRuns(scene, content.runs);
  const center = { x: anchor.x + (0.5 - alignment) * width, y: anchor.y };
  addLabelIfClear(scene, content, fitBox(scene, center, width));
}

/** Adds a label beside `anchor`, in the clear direction nearest to `preferredAngle`, if any. */
export function addFloatingLabel(
  scene: Scene,
  content: LabelContent,
  anchor: Point,
  preferredAngle: number,
): void {
  'worklet';
  const width = measureRuns(scene, content.runs);
  for (const gap of CANDIDATE_GAPS) {
    for (const turn of CANDIDATE_TURNS) {
      const cosine = Math.cos(preferredAngle + turn);
      const sine = Math.sin(preferredAngle + turn);
      // Projects the direction onto a square, so that a diagonal label clears the anchor too.
      const stretch = 1 / Math.max(Math.abs(cosine), Math.abs(sine));
      const center = {
        x: anchor.x + cosine * stretch * (gap + width / 2),
        y: anchor.y - sine * stretch * (gap + getLineHeight(scene) / 2),
      };
      if (addLabelIfClear(scene, content, fitBox(scene, center, width))) return;
    }
  }
}
