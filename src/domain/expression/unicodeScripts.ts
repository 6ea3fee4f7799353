import { SUBSCRIPT_DIGITS, SUPERSCRIPT_CHARACTERS } from '@/domain/text/scriptCharacters';

/** Returns a converter that gives null when Unicode has no glyph for one of the characters. */
function createConverter(sources: string, glyphs: string) {
  return (text: string): string | null => {
    const indexes = Array.from(text, (character) => sources.indexOf(character));
    return indexes.includes(-1) ? null : indexes.map((index) => glyphs[index]).join('');
  };
}

export const convertToSubscript = createConverter(
  '0123456789aehijklmnoprstuvx½∞⊥∥',
  `${SUBSCRIPT_DIGITS}ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ½∞⊥∥`,
);

export const convertToSuperscript = createConverter(
  '0123456789+−nγ',
  `${SUPERSCRIPT_CHARACTERS}ⁿᵞ`,
);
