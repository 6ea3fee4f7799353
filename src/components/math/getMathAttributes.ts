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
  const scale = fontSize / UNITS_PER_EM;
  // The native Svg truncates its size to whole points, which would shrink the glyphs to fit.
  const width = Math.ceil((math.width + 2 * GLYPH_PADDING) * scale);
  const height = Math.ceil((math.ascent + math.depth + 2 * GLYPH_PADDING) * scale);
  const left = (math.width - width / scale) / 2;
  const top = math.depth + GLYPH_PADDING - height / scale;
  return {
    svg: { width, height, viewBox: `${left} ${top} ${width / scale} ${height / scale}` },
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
