import { STIX_SIZE_RATIO } from '@/components/math/mathStyle';
import type { TextRun } from '@/domain/text/splitByFont';
import type { Palette } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';

import type { PathStyle, TextStyle } from './mark';

const TINT_OPACITY = 0.2;

export function getPathAttributes(
  { stroke, strokeWidth = 0, dash, fill, isTinted }: PathStyle,
  colors: Palette,
) {
  const dashArrays = { dashed: [4, 3 + strokeWidth], dotted: [0.1, 3 + strokeWidth] };
  return {
    fill: fill ? colors[fill] : 'none',
    fillOpacity: isTinted ? TINT_OPACITY : 1,
    stroke: stroke ? colors[stroke] : 'none',
    strokeWidth,
    strokeDasharray: dash && dashArrays[dash],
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
