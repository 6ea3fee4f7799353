import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { STIXTwoText_400Regular_Italic } from '@expo-google-fonts/stix-two-text/400Regular_Italic';
import { useFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useScaledFontSize } from '@/components/math/useScaledFontSize';

import { CANVAS_FONT_SIZES, MAX_CANVAS_TEXT_SCALE } from './measureFonts';
import type { PaintResources } from './paintScene';

/** Returns null until the bundled fonts have loaded. */
export function useCanvasFonts(): PaintResources['fonts'] | null {
  const scale = Math.min(useScaledFontSize(1), MAX_CANVAS_TEXT_SCALE);
  const text = useFont(Poppins_400Regular, CANVAS_FONT_SIZES.text * scale);
  const symbol = useFont(STIXTwoText_400Regular_Italic, CANVAS_FONT_SIZES.symbol * scale);
  const subscript = useFont(STIXTwoText_400Regular_Italic, CANVAS_FONT_SIZES.subscript * scale);
  return useMemo(() => {
    if (!text || !symbol || !subscript) return null;
    // Hinted advances round to whole points, which spaces small text unevenly.
    for (const font of [text, symbol, subscript]) font.setLinearMetrics(true);
    return { text, symbol, subscript };
  }, [text, symbol, subscript]);
}
