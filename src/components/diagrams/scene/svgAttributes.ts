import { STIX_SIZE_RATIO } from '@/components/math/mathStyle';
import type { TextRun } from '@/domain/text/splitByFont';
import { type Palette, PALETTES } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';

import type { Mark, PathStyle, TextStyle } from './mark';

const TINT_OPACITY = 0.2;

const LUMINOUS_EDGE_WIDTH = 1;

/** The opacity of the fill of `mark`, relative to that of its stroke. */
export const getRelativeFillOpacity = (mark: Mark) =>
  mark.kind === 'path' && mark.style.isTinted ? TINT_OPACITY : 1;

/**
 * The `opacity` attribute would cost a canvas-sized offscreen layer on each frame: for every element
 * on iOS, and for every text on Android.
 */
export function getOpacityAttributes(opacity: number, relativeFillOpacity: number) {
  'worklet';
  return { fillOpacity: opacity * relativeFillOpacity, strokeOpacity: opacity };
}

export function getPathAttributes(
  { stroke, strokeWidth = 0, dash, fill, isTinted }: PathStyle,
  colors: Palette,
) {
  const dashArrays = { dashed: [4, 3 + strokeWidth], dotted: [0.1, 3 + strokeWidth] };
  // The light theme's yellow is a brown that suits text but not a sun or a bulb. A yellow area stays
  // bright in both themes, and its edge carries the contrast.
  const isLuminous = fill === 'yellow' && (isTinted || stroke !== fill);
  const edge = stroke ?? (isLuminous && !isTinted ? fill : undefined);
  const fillColors = isLuminous ? PALETTES.dark : colors;
  return {
    fill: fill ? fillColors[fill] : 'none',
    stroke: edge ? colors[edge] : 'none',
    strokeWidth: stroke ? strokeWidth : LUMINOUS_EDGE_WIDTH,
    strokeDasharray: dash && dashArrays[dash].join(' '),
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
}

export function getTextAttributes({ fill, textAnchor }: TextStyle, colors: Palette) {
  return { fill: colors[fill], textAnchor };
}

export function getRunAttributes({ font }: TextRun, { fontSize }: TextStyle) {
  return font === 'body'
    ? { fontFamily: FONT_FAMILIES.medium, fontSize }
    : { fontFamily: FONT_FAMILIES[font], fontSize: fontSize * STIX_SIZE_RATIO };
}
