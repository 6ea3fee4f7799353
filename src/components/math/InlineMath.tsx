import { useWindowDimensions, View } from 'react-native';

import { typesetInlineTex } from '@/domain/text/typesetInlineTex';
import { UNITS_PER_EM } from '@/domain/text/typesetTex';
import type { ColorToken } from '@/theme/colors';
import { type TextVariant, TYPE_SCALE } from '@/theme/typography';

import { getBaselineOffset, getMinInlineViewScale } from './inlineViewMetrics';
import { GLYPH_PADDING, TEX_SIZE_RATIO } from './mathStyle';
import { MathSvg } from './MathSvg';
import { useScaledFontSize } from './useScaledFontSize';

/** An inline view cannot wrap, so one that exceeds this fraction of the window is scaled down. */
const MAX_WINDOW_FRACTION = 0.68;

type InlineMathProps = { tex: string; variant: TextVariant; color: ColorToken };

/** Typeset math inside a Text of `variant`. Only a long equation can wrap. */
export function InlineMath({ tex, variant, color }: InlineMathProps) {
  const fontSize = useScaledFontSize(TYPE_SCALE[variant].fontSize);
  const lineHeight = useScaledFontSize(TYPE_SCALE[variant].lineHeight);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const baselineOffset = getBaselineOffset(fontSize, lineHeight);

  return typesetInlineTex(tex).map((math, index) => {
    const scale = Math.min(
      (fontSize * TEX_SIZE_RATIO) / UNITS_PER_EM,
      (windowWidth * MAX_WINDOW_FRACTION) / math.width,
    );
    const viewScale = scale / getMinInlineViewScale(fontScale);
    const bottom = baselineOffset - (math.depth + GLYPH_PADDING) * scale;
    // The inline view is as tall as the ascent, and the depth overflows it.
    return (
      <View
        key={index}
        style={{
          width: math.width * viewScale,
          height: math.ascent * viewScale,
          alignItems: 'center',
        }}
      >
        <View style={{ position: 'absolute', bottom }}>
          <MathSvg math={math} fontSize={scale * UNITS_PER_EM} color={color} />
        </View>
      </View>
    );
  });
}
