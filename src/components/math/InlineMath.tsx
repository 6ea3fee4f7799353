import { useWindowDimensions, View } from 'react-native';

import { splitAtRelations } from '@/domain/text/splitTex';
import { typesetTex, UNITS_PER_EM } from '@/domain/text/typesetTex';
import type { ColorToken } from '@/theme/colors';

import { GLYPH_PADDING } from './mathStyle';
import { MathSvg } from './MathSvg';
import { useScaledFontSize } from './useScaledFontSize';

/** An inline view cannot wrap, so one that exceeds this fraction of the window is scaled down. */
const MAX_WINDOW_FRACTION = 0.68;

type InlineMathProps = { tex: string; fontSize: number; color: ColorToken };

/** Typeset math inside a Text. The line can wrap before each relation. */
export function InlineMath({ tex, fontSize, color }: InlineMathProps) {
  const scaledFontSize = useScaledFontSize(fontSize);
  const maxWidth = useWindowDimensions().width * MAX_WINDOW_FRACTION;

  return splitAtRelations(tex).map((part, index) => {
    // The empty group keeps the space before a leading relation.
    const math = typesetTex(`\\textstyle ${index > 0 ? '{}' : ''}${part}`);
    const scale = Math.min(scaledFontSize / UNITS_PER_EM, maxWidth / math.width);
    const inset = -GLYPH_PADDING * scale;
    // An inline view rests on the baseline. It is as tall as the ascent, and the depth overflows.
    return (
      <View key={index} style={{ width: math.width * scale, height: math.ascent * scale }}>
        <View style={{ position: 'absolute', left: inset, top: inset }}>
          <MathSvg math={math} fontSize={scale * UNITS_PER_EM} color={color} />
        </View>
      </View>
    );
  });
}
