import { clampNumber } from '@/domain/common/clampNumber';
import { memoizeRecent } from '@/domain/common/memoizeRecent';
import { type Box, expandBox, getCorners } from '@/domain/geometry/box';
import { type Matrix, removeTranslation, transformPoint } from '@/domain/geometry/matrix';
import { transformOutline } from '@/domain/geometry/outline';
import {
  addVectors,
  movePoint,
  normalizeVector,
  type Point,
  scaleVector,
} from '@/domain/geometry/vectors';
import { parseRichText } from '@/domain/text/parseRichText';
import type { TextRun } from '@/domain/text/splitByFont';
import { splitInlineTex } from '@/domain/text/splitInlineTex';
import { typesetTex, UNITS_PER_EM } from '@/domain/text/typesetTex';

import { createRoundedOutline } from './createRoundedOutline';
import type { Mark, Placement } from './mark';
import type { LabelProps, Side, SideName } from './nodes';

const TEX_FONT_SIZE = 18;
const WORD_FONT_SIZE = 13;
const CACHE_CAPACITY = 100;
const DEFAULT_GAP = 7;
const GLYPH_STROKE_WIDTH = 0.35;
const BACKDROP_PADDING = 4;
// Poppins Medium, in em. The mean width only sizes a backdrop.
const CAP_HEIGHT = 0.7;
const MEAN_CHARACTER_WIDTH = 0.6;

const SIDE_ANGLES: Record<Exclude<SideName, 'center'>, number> = {
  right: 0,
  'above-right': 45,
  above: 90,
  'above-left': 135,
  left: 180,
  'below-left': 225,
  below: 270,
  'below-right': 315,
};

/** `alignment` runs from -1 to 1 per axis: at 1 the label lies right of, or below, the origin. */
type Anchor = Placement & { alignment: Point };
type LabelLayout = { marks: Mark[]; box: Box };

/** `cacheKey` is the font size, a space and the TeX. */
const scaleGlyphs = memoizeRecent(CACHE_CAPACITY, (cacheKey) => {
  const scale = parseFloat(cacheKey) / UNITS_PER_EM;
  const tex = cacheKey.slice(cacheKey.indexOf(' ') + 1);
  return typesetTex(tex).layers.map(({ color, outline }) => ({
    color,
    outline: transformOutline(outline, [scale, 0, 0, scale, 0, 0]),
  }));
});

function getDirection(side: Side, matrix: Matrix): Point {
  if (side === 'center') return [0, 0];
  if (typeof side === 'string') return movePoint([0, 0], 1, SIDE_ANGLES[side]);
  return normalizeVector(transformPoint(movePoint([0, 0], 1, side), removeTranslation(matrix)));
}

function alignBox([x, y]: Point, alignment: Point, width: number, height: number): Box {
  const left = x + ((alignment[0] - 1) * width) / 2;
  const top = y + ((alignment[1] - 1) * height) / 2;
  return { left, top, right: left + width, bottom: top + height };
}

function layoutGlyphs(
  tex: string,
  { color = 'foreground', size = TEX_FONT_SIZE }: LabelProps,
  { alignment, ...placement }: Anchor,
): LabelLayout {
  const { width, ascent, depth } = typesetTex(tex);
  const scale = size / UNITS_PER_EM;
  const box = alignBox(placement.origin, alignment, width * scale, (ascent + depth) * scale);
  const marks = scaleGlyphs(`${size} ${tex}`).map(({ color: termColor, outline }): Mark => {
    const fill = termColor ?? color;
    const style = { fill, stroke: fill, strokeWidth: GLYPH_STROKE_WIDTH, tex };
    return {
      ...placement,
      kind: 'path',
      origin: [box.left, box.top + ascent * scale],
      outline,
      style,
    };
  });
  return { marks, box };
}

function layoutWords(
  runs: TextRun[],
  { color = 'muted', size = WORD_FONT_SIZE }: LabelProps,
  { alignment, ...placement }: Anchor,
): LabelLayout {
  const column = Math.round(alignment[0]);
  const characterCount = runs.reduce((count, run) => count + run.text.length, 0);
  const box = alignBox(
    placement.origin,
    [column, alignment[1]],
    characterCount * MEAN_CHARACTER_WIDTH * size,
    CAP_HEIGHT * size,
  );
  const textAnchor = (['end', 'middle', 'start'] as const)[column + 1];
  const style = { runs, fill: color, fontSize: size, textAnchor };
  return {
    marks: [{ ...placement, kind: 'text', origin: [placement.origin[0], box.bottom], style }],
    box,
  };
}

/** Words are set in Poppins. A label that is all TeX, or that needs MathJax anywhere, is typeset. */
const parseLabel = memoizeRecent(CACHE_CAPACITY, (text): { runs: TextRun[] } | { tex: string } => {
  const segments = splitInlineTex(text);
  if (segments.some((segment) => !segment.isTex)) {
    const runs = parseRichText(text);
    if (runs.every((run) => run.kind === 'text')) return { runs };
  }
  const tex = segments.map(({ isTex, source }) => (isTex ? source : `\\text{${source}}`)).join('');
  return { tex: `\\textstyle ${tex}` };
});

function layoutContent(props: LabelProps, anchor: Anchor): LabelLayout {
  const content = parseLabel(props.text);
  return 'runs' in content
    ? layoutWords(content.runs, props, anchor)
    : layoutGlyphs(content.tex, props, anchor);
}

/** `matrix` is the transform of the enclosing groups; `placement.origin` is already transformed. */
export function layoutLabel(props: LabelProps, placement: Placement, matrix: Matrix): Mark[] {
  const { text, side = 'center', gap = DEFAULT_GAP, backdrop } = props;
  if (text === '') return [];
  const direction = getDirection(side, matrix);
  const [alignmentX, alignmentY] = direction.map((value) => clampNumber(value * Math.SQRT2, -1, 1));
  const origin = addVectors(placement.origin, scaleVector(direction, gap));
  const { marks, box } = layoutContent(props, {
    ...placement,
    origin,
    alignment: [alignmentX, alignmentY],
  });
  if (!backdrop) return marks;
  const outline = createRoundedOutline(
    getCorners(expandBox(box, BACKDROP_PADDING)),
    1.5 * BACKDROP_PADDING,
  );
  return [
    { ...placement, kind: 'path', origin: [0, 0], outline, style: { fill: backdrop } },
    ...marks,
  ];
}
