import { formatOutline } from '@/domain/geometry/outline';

import { type FlattenedMath, flattenMathSvg } from './flattenMathSvg';
import { convertTexToSvg } from './mathJax';
import { memoizeRecent } from './memoizeRecent';

export const UNITS_PER_EM = 1000;
const CACHE_CAPACITY = 300;

/** Lengths are in UNITS_PER_EM. The origin is the left end of the baseline, and y grows downward. */
export type TypesetMath = Omit<FlattenedMath, 'layers'> & {
  layers: (FlattenedMath['layers'][number] & { pathData: string })[];
  width: number;
  ascent: number;
  depth: number;
};

/** Typesets `tex` in display style. Invalid TeX or a missing glyph sets `error`. */
export const typesetTex = memoizeRecent(CACHE_CAPACITY, (tex): TypesetMath => {
  const svg = convertTexToSvg(tex);
  const viewBox: string = svg.attributes.viewBox ?? '0 0 0 0';
  const [, top, width, height] = viewBox.split(' ').map(Number);
  const { layers, highlights, error } = flattenMathSvg(svg);
  return {
    layers: layers.map((layer) => ({ ...layer, pathData: formatOutline(layer.outline) })),
    highlights,
    error,
    width,
    ascent: -top,
    depth: height + top,
  };
});

/** Returns the width of `tex` in em. */
export const measureTex = (tex: string) => typesetTex(tex).width / UNITS_PER_EM;
