import { normalizeSearchText } from './normalizeSearchText';

const STOP_WORDS = new Set(
  [
    'a an and the of in on for to is are with from',
    'what how why does',
    'formula formulas equation equations calculate calculating find finding solve solving',
  ].flatMap((words) => words.split(' ')),
);

const ORDINALS = new Map([
  ['1st', 'first'],
  ['2nd', 'second'],
  ['3rd', 'third'],
]);

/** Matched as a phrase, because "I" alone is the symbol for current and "work" is a quantity. */
const QUESTION_PHRASES = /\b(?:do|can) (?:i|you)\b|\bwork out\b/g;
const WORD_SEPARATORS = /[^a-z0-9α-ω]+/;

/** Splits text into distinct lowercase terms, without stop words. */
export function tokenizeSearchText(text: string): string[] {
  const words = normalizeSearchText(text)
    .replace(QUESTION_PHRASES, '')
    .split(WORD_SEPARATORS)
    .filter(Boolean)
    .map((word) => ORDINALS.get(word) ?? word);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  // On its own, "for" or "the" is the start of "force" or "thermal".
  return [...new Set(keywords.length > 0 ? keywords : words)];
}
