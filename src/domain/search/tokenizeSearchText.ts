const STOP_WORDS = new Set([
  'a',
  'an',
  'and',
  'the',
  'of',
  'in',
  'on',
  'for',
  'to',
  'is',
  'with',
  'from',
  'what',
  'how',
  'formula',
  'formulas',
  'equation',
  'equations',
]);

const ORDINALS = new Map([
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
]);

const APOSTROPHES_AND_ACCENTS = /['’\u0300-\u036f]/g;
const SUBSCRIPTS = /[₀-₉ₐ-ₜᵢ-ᵥ]|_[a-z0-9]+/gi;
const WORD_SEPARATORS = /[^a-z0-9α-ω]+/;
const EQUATION_PUNCTUATION = /[^a-z0-9α-ω=]+/g;

const normalizeText = (text: string) =>
  text.normalize('NFKD').toLowerCase().replace(APOSTROPHES_AND_ACCENTS, '');

/**
 * Splits text into lowercase terms. Text with an equals sign is one term without its operators
 * and subscripts, so "E₀ = mc²" and "e=m*c^2" are the same term.
 */
export function tokenizeSearchText(text: string): string[] {
  if (text.includes('='))
    return [normalizeText(text.replace(SUBSCRIPTS, '')).replace(EQUATION_PUNCTUATION, '')];

  const words = normalizeText(text)
    .split(WORD_SEPARATORS)
    .filter(Boolean)
    .map((word) => ORDINALS.get(word) ?? word);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  // On its own, "for" or "the" is the start of "force" or "thermal".
  return [...new Set(keywords.length > 0 ? keywords : words)];
}
