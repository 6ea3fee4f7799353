/** `body` is the font of the surrounding text; the other two are STIX Two Text. */
export type TextRun = { kind: 'text'; text: string; font: 'body' | 'math' | 'mathItalic' };
type TexRun = { kind: 'tex'; tex: string };
export type RichTextRun = TextRun | TexRun;

// Greek, combining accents, scripts, letterlike symbols, fractions, primes and narrow spaces.
// Poppins has ¹²³, µ and π, but they are set in STIX to match the rest of their sets.
const MATH_FONT_CHARACTERS = '\\u0300-\\u030cµ¹²³ħΑ-ΡΣ-Ωα-ωϑϕϵ⁰⁴-₎ℂ-℡Ω-ℯ⅓-⅞′″\\u2009\\u2011\\u202f';
// Arrows, operators and astronomical symbols, which neither font has, except for those listed.
const TEX_CHARACTER = '(?![−∕∙√∞≈≠≤≥∂∆∏∑∫])[←-⋿☉⟂⟨⟩]';
const NON_BODY_PATTERN = new RegExp(`([${MATH_FONT_CHARACTERS}]+)|(${TEX_CHARACTER})`, 'g');

/** Splits plain `text` so that each run is drawn by a font that has its characters. */
export function splitByFont(text: string): RichTextRun[] {
  const runs: RichTextRun[] = [];
  let startIndex = 0;
  for (const { 0: match, 1: mathText, index } of text.matchAll(NON_BODY_PATTERN)) {
    runs.push({ kind: 'text', text: text.slice(startIndex, index), font: 'body' });
    runs.push(
      mathText ? { kind: 'text', text: mathText, font: 'math' } : { kind: 'tex', tex: match },
    );
    startIndex = index + match.length;
  }
  runs.push({ kind: 'text', text: text.slice(startIndex), font: 'body' });
  return runs.filter((run) => run.kind === 'tex' || run.text !== '');
}
