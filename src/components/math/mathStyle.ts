// Lengths are in thousandths of an em.

/** Thickens the hairlines of the TeX font to match the weight of Poppins. */
export const GLYPH_STROKE_WIDTH = 16;
/** Keeps the glyph stroke and italic overhangs inside the SVG. */
export const GLYPH_PADDING = 50;
export const HIGHLIGHT_RADIUS = 280;
export const HIGHLIGHT_OPACITY = 0.14;

/** In points, before large text and the system font scale. */
export const DEFAULT_MATH_FONT_SIZE = 22;
/** The size below which a line scrolls instead of shrinking, in the same unit. */
export const MIN_MATH_FONT_SIZE = 12;

// Both math fonts have a smaller x-height than Poppins.
export const STIX_SIZE_RATIO = 1.16;
export const TEX_SIZE_RATIO = 1.12;
