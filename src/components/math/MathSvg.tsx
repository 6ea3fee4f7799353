import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { type TypesetMath, UNITS_PER_EM } from '@/domain/text/typesetTex';
import type { ColorToken } from '@/theme/colors';

import {
  GLYPH_PADDING,
  GLYPH_STROKE_WIDTH,
  HIGHLIGHT_OPACITY,
  HIGHLIGHT_RADIUS,
} from './mathStyle';

type MathSvgProps = { math: TypesetMath; fontSize: number; color: ColorToken };

export function MathSvg({ math, fontSize, color }: MathSvgProps) {
  const { colors } = useTheme();
  const width = math.width + 2 * GLYPH_PADDING;
  const height = math.ascent + math.depth + 2 * GLYPH_PADDING;
  return (
    <Svg
      width={(width * fontSize) / UNITS_PER_EM}
      height={(height * fontSize) / UNITS_PER_EM}
      viewBox={`${-GLYPH_PADDING} ${-math.ascent - GLYPH_PADDING} ${width} ${height}`}
    >
      {math.highlights.map(({ box, color: highlightColor }, index) => (
        <Rect
          key={index}
          x={box.left}
          y={box.top}
          width={box.right - box.left}
          height={box.bottom - box.top}
          rx={HIGHLIGHT_RADIUS}
          fill={colors[highlightColor]}
          fillOpacity={HIGHLIGHT_OPACITY}
        />
      ))}
      {math.layers.map((layer, index) => (
        <Path
          key={index}
          d={layer.pathData}
          fill={colors[layer.color ?? color]}
          stroke={colors[layer.color ?? color]}
          strokeWidth={GLYPH_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
