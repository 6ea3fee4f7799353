import { memoizeRecent } from '@/domain/common/memoizeRecent';
import { formatOutline } from '@/domain/geometry/outline';

import { type FlattenedMath, flattenMathSvg } from './flattenMathSvg';
import { convertTexToSvg } from './mathJax';

export const UNITS_PER_EM = 1000;
const CACHE_CAPACITY = 300;
const WIDTH_CACHE_CAPACITY = 1000;
/** Holds a formula's candidate lines from their measurement until the chosen ones are drawn. */
const SVG_CACHE_CAPACITY = 40;

/** Lengths are in UNITS_PER_EM. The origin is the left end of the baseline, and y grows downward. */
export type TypesetMath = Omit<FlattenedMath, 'layers'> & {
  layers: (FlattenedMath['layers'][number] & { pathData: string })[];
  width: number;
  ascent: number;
  depth: number;
};

const convertTex = memoizeRecent(SVG_CACHE_CAPACITY, (tex) => {
  const svg = convertTexToSvg(tex);
  const viewBox: string = svg.attributes.viewBox ?? '0 0 0 0';
  const [, top, width, height] = viewBox.split(' ').map(Number);
  return { svg, width, ascent: -top, depth: height + top };
});

/** Typesets `tex` in display style. Invalid TeX or a missing glyph sets `error`. */
export const typesetTex = memoizeRecent(CACHE_CAPACITY, (tex): TypesetMath => {
  const { svg, ...metrics } = convertTex(tex);
  const { layers, highlights, error } = flattenMathSvg(svg);
  return {
    layers: layers.map((layer) => ({ ...layer, pathData: formatOutline(layer.outline) })),
    highlights,
    error,
    ...metrics,
  };
});

/** Returns the width of `tex` in em, without building its paths. */
export const measureTex = memoizeRecent(
  WIDTH_CACHE_CAPACITY,
  (tex) => convertTex(tex).width / UNITS_PER_EM,
);
