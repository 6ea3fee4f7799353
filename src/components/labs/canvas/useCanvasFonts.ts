import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { STIXTwoText_400Regular_Italic } from '@expo-google-fonts/stix-two-text/400Regular_Italic';
import { useFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { useTotalTextScale } from '@/hooks/useTotalTextScale';

import { CANVAS_FONT_SIZES, MAX_CANVAS_TEXT_SCALE, measureFonts } from './measureFonts';

/** Each call reads the font files again, so a screen's canvases share one result. */
export function useCanvasFonts() {
  const scale = Math.min(useTotalTextScale(), MAX_CANVAS_TEXT_SCALE);
  const text = useFont(Poppins_400Regular, CANVAS_FONT_SIZES.text * scale);
  const symbol = useFont(STIXTwoText_400Regular_Italic, CANVAS_FONT_SIZES.symbol * scale);
  const subscript = useFont(STIXTwoText_400Regular_Italic, CANVAS_FONT_SIZES.subscript * scale);
  return useMemo(() => {
    const fonts = text && symbol && subscript && { text, symbol, subscript };
    // Hinted advances round to whole points, which spaces small text unevenly.
    for (const font of [text, symbol, subscript]) font?.setLinearMetrics(true);
    return { fonts, fontMetrics: measureFonts(fonts, scale) };
  }, [text, symbol, subscript, scale]);
}

export type CanvasFonts = ReturnType<typeof useCanvasFonts>;
