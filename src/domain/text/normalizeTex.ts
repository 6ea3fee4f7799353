import { SUBSCRIPT_DIGITS, SUPERSCRIPT_CHARACTERS } from './scriptCharacters';

const TEX_BY_CHARACTER: Record<string, string> = {
  '\u00b5': '{\\mu}',
  '\u2126': '{\\Omega}',
  '\u00c5': '{\\mathring{\\mathrm{A}}}',
  '\u212b': '{\\mathring{\\mathrm{A}}}',
  ħ: '{\\hbar}',
  '☉': '{\\odot}',
  '½': '{\\tfrac12}',
  '¼': '{\\tfrac14}',
  '¾': '{\\tfrac34}',
};

const MISSING_GLYPHS = new RegExp(
  `[${SUPERSCRIPT_CHARACTERS}]+|[${SUBSCRIPT_DIGITS}]+|[${Object.keys(TEX_BY_CHARACTER).join('')}]`,
  'g',
);

function convertToTex(characters: string): string {
  if (SUPERSCRIPT_CHARACTERS.includes(characters[0])) return `^{${characters.normalize('NFKC')}}`;
  if (SUBSCRIPT_DIGITS.includes(characters[0])) return `_{${characters.normalize('NFKC')}}`;
  return TEX_BY_CHARACTER[characters];
}

/** Rewrites the characters that MathJax's font lacks as TeX commands, also inside `\text{}`. */
export function normalizeTex(tex: string): string {
  return tex
    .replace(/\\text\{[^{}]*\}/g, (text) =>
      text.replace(MISSING_GLYPHS, (characters) => `}${convertToTex(characters)}\\text{`),
    )
    .replace(MISSING_GLYPHS, convertToTex);
}
