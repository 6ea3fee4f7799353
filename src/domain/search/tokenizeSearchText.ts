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

const APOSTROPHES_AND_ACCENTS = /['’\u0300-\u036f]/g;
const WORD_SEPARATORS = /[^\p{L}\p{N}]+/u;
const EQUATION_PUNCTUATION = /[^\p{L}\p{N}=]+/gu;

/**
 * Splits text into lowercase terms. Text with an equals sign is one term without its operators,
 * so "E = mc²" and "e=m*c^2" are the same term.
 */
export function tokenizeSearchText(text: string): string[] {
  const normalizedText = text.normalize('NFKD').toLowerCase().replace(APOSTROPHES_AND_ACCENTS, '');
  if (normalizedText.includes('=')) return [normalizedText.replace(EQUATION_PUNCTUATION, '')];

  const words = normalizedText.split(WORD_SEPARATORS).filter(Boolean);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  // On its own, "for" or "the" is the start of "force" or "thermal".
  return keywords.length > 0 ? keywords : words;
}
