/** The digits 0 to 9, then plus and minus. */
export const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';

export const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';
