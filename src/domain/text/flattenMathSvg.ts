import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element';

import { clampNumber } from '@/domain/common/clampNumber';
import { memoizeRecent } from '@/domain/common/memoizeRecent';
import { type Box, getBoundingBox, getCorners } from '@/domain/geometry/box';
import {
  IDENTITY_MATRIX,
  type Matrix,
  multiplyMatrices,
  transformPoint,
} from '@/domain/geometry/matrix';
import {
  createPolylineOutline,
  joinOutlines,
  type Outline,
  parseOutline,
  transformOutline,
} from '@/domain/geometry/outline';
import { type ColorToken, PALETTES } from '@/theme/colors';

export type FlattenedMath = {
  /** One outline per color. A null color stands for the color of the surrounding text. */
  layers: { color: ColorToken | null; outline: Outline }[];
  highlights: { color: ColorToken; box: Box }[];
  error: string | null;
};

type InheritedState = { matrix: Matrix; color: ColorToken | null; clipBox?: Box };

const GLYPH_CACHE_CAPACITY = 400;
const parseGlyph = memoizeRecent(GLYPH_CACHE_CAPACITY, parseOutline);

const isColorToken = (name: string): name is ColorToken => name in PALETTES.dark;

/** MathJax emits only translate() and scale(). */
function applyTransform(matrix: Matrix, transform = ''): Matrix {
  let result = matrix;
  for (const [, name, values] of transform.matchAll(/(translate|scale)\(([^)]*)\)/g)) {
    const [x, y] = values.split(/[ ,]+/).map(Number);
    result = multiplyMatrices(
      result,
      name === 'scale' ? [x, 0, 0, y ?? x, 0, 0] : [1, 0, 0, 1, x, y ?? 0],
    );
  }
  return result;
}

function getElementBox({ attributes }: LiteElement, matrix: Matrix): Box {
  const left = Number(attributes.x ?? 0);
  const top = Number(attributes.y ?? 0);
  return getBoundingBox([
    transformPoint([left, top], matrix),
    transformPoint([left + Number(attributes.width), top + Number(attributes.height)], matrix),
  ]);
}

/** Only the straight extenders of stretched glyphs are clipped, so clamping their points is exact. */
function clipOutline({ commands, coordinates }: Outline, box: Box): Outline {
  return {
    commands,
    coordinates: coordinates.map((value, index) =>
      index % 2 === 0
        ? clampNumber(value, box.left, box.right)
        : clampNumber(value, box.top, box.bottom),
    ),
  };
}

/** Merges MathJax's nested groups into one outline per color, which is one native view to draw. */
export function flattenMathSvg(root: LiteElement): FlattenedMath {
  const outlinesByColor = new Map<ColorToken | null, Outline[]>();
  const highlights: FlattenedMath['highlights'] = [];
  let error: string | null = null;

  function addOutline(outline: Outline, { color, clipBox }: InheritedState) {
    const outlines = outlinesByColor.get(color) ?? [];
    outlines.push(clipBox ? clipOutline(outline, clipBox) : outline);
    outlinesByColor.set(color, outlines);
  }

  function visitChildren(element: LiteElement, state: InheritedState) {
    for (const child of element.children) {
      if ('attributes' in child) visitElement(child, state);
      else error ??= `No glyph for "${child.value}"`;
    }
  }

  function visitElement(element: LiteElement, inherited: InheritedState) {
    const { kind, attributes } = element;
    const state = { ...inherited, matrix: applyTransform(inherited.matrix, attributes.transform) };
    error ??= attributes['data-mjx-error'] ?? null;
    if (kind === 'line' || attributes.fill === 'none' || attributes['data-frame']) {
      error ??= 'Frames and table rules are not supported';
      return;
    }
    if (attributes.fill && attributes.fill !== 'currentColor') {
      if (isColorToken(attributes.fill)) state.color = attributes.fill;
      else error ??= `Unknown color token "${attributes.fill}"`;
    }

    if (kind === 'path') {
      addOutline(transformOutline(parseGlyph(attributes.d), state.matrix), state);
    } else if (kind === 'rect') {
      const box = getElementBox(element, state.matrix);
      if (attributes['data-bgcolor'] && state.color) highlights.push({ color: state.color, box });
      else addOutline(createPolylineOutline(getCorners(box), true), state);
    } else if (kind === 'svg') {
      const [viewX, viewY] = (attributes.viewBox ?? '0 0').split(' ').map(Number);
      const offset: Matrix = [1, 0, 0, 1, (attributes.x ?? 0) - viewX, (attributes.y ?? 0) - viewY];
      state.clipBox = getElementBox(element, state.matrix);
      state.matrix = multiplyMatrices(state.matrix, offset);
    }
    visitChildren(element, state);
  }

  visitChildren(root, { matrix: IDENTITY_MATRIX, color: null });
  const layers = Array.from(outlinesByColor, ([color, outlines]) => ({
    color,
    outline: joinOutlines(outlines),
  }));
  return { layers, highlights, error };
}
