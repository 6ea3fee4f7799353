export const FONT_FAMILIES = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
  math: 'STIXTwoText_400Regular',
  mathItalic: 'STIXTwoText_400Regular_Italic',
} as const;

export type FontName = keyof typeof FONT_FAMILIES;

/** Sizes are in points, before LARGE_TEXT_SCALE and the system font scale. */
export const TYPE_SCALE = {
  title: { fontSize: 28, lineHeight: 36, font: 'bold' },
  subtitle: { fontSize: 22, lineHeight: 30, font: 'bold' },
  heading: { fontSize: 18, lineHeight: 26, font: 'semibold' },
  body: { fontSize: 15, lineHeight: 22, font: 'regular' },
  caption: { fontSize: 13, lineHeight: 18, font: 'regular' },
  footnote: { fontSize: 12, lineHeight: 17, font: 'medium' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; font: FontName }>;

export type TextVariant = keyof typeof TYPE_SCALE;

export const LARGE_TEXT_SCALE = 1.25;
