import type { SkFont } from '@shopify/react-native-skia';

import type { FontMetrics, FontRole } from './scene';

const LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Skia has no font fallback, so each role's font must contain all of these characters. */
export const CANVAS_CHARACTERS: Record<FontRole, string> = {
  text: `${LETTERS}0123456789 .,:-−/°²`,
  symbol: `${LETTERS}θ`,
  subscript: 'xy',
};

/** In points, at the default text size. */
export const CANVAS_FONT_SIZES: Record<FontRole, number> = {
  text: 11.5,
  symbol: 16,
  subscript: 11.5,
};

/** Larger labels would leave no room for the drawing; every value is also shown as text. */
export const MAX_CANVAS_TEXT_SCALE = 1.25;

/** While `fonts` is null, the metrics have sizes but no glyph widths. */
export function measureFonts(fonts: Record<FontRole, SkFont> | null, scale: number): FontMetrics {
  const measureFont = (role: FontRole) => {
    const characters = CANVAS_CHARACTERS[role];
    const widths = fonts?.[role].getGlyphWidths(fonts[role].getGlyphIDs(characters)) ?? [];
    const entries = Array.from(widths, (width, index) => [characters[index], width] as const);
    return { size: CANVAS_FONT_SIZES[role] * scale, glyphWidths: Object.fromEntries(entries) };
  };
  return {
    text: measureFont('text'),
    symbol: measureFont('symbol'),
    subscript: measureFont('subscript'),
  };
}
