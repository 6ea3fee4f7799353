import { type TypesetMath, UNITS_PER_EM } from '@/domain/text/typesetTex';
import type { ColorToken, Palette } from '@/theme/colors';

import {
  GLYPH_PADDING,
  GLYPH_STROKE_WIDTH,
  HIGHLIGHT_OPACITY,
  HIGHLIGHT_RADIUS,
} from './mathStyle';

/** The attributes of the SVG elements that draw `math`. `rects` lie under `paths`. */
export function getMathAttributes(
  math: TypesetMath,
  fontSize: number,
  color: ColorToken,
  colors: Palette,
) {
  const width = math.width + 2 * GLYPH_PADDING;
  const height = math.ascent + math.depth + 2 * GLYPH_PADDING;
  return {
    svg: {
      width: (width * fontSize) / UNITS_PER_EM,
      height: (height * fontSize) / UNITS_PER_EM,
      viewBox: `${-GLYPH_PADDING} ${-math.ascent - GLYPH_PADDING} ${width} ${height}`,
    },
    rects: math.highlights.map(({ box, color: highlightColor }) => ({
      x: box.left,
      y: box.top,
      width: box.right - box.left,
      height: box.bottom - box.top,
      rx: HIGHLIGHT_RADIUS,
      fill: colors[highlightColor],
      fillOpacity: HIGHLIGHT_OPACITY,
    })),
    paths: math.layers.map((layer) => ({
      d: layer.pathData,
      fill: colors[layer.color ?? color],
      stroke: colors[layer.color ?? color],
      strokeWidth: GLYPH_STROKE_WIDTH,
      strokeLinejoin: 'round' as const,
    })),
  };
}
