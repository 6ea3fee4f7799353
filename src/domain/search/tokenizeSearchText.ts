import { normalizeSearchText } from './normalizeSearchText';

const STOP_WORDS = new Set(
  [
    'a an and or not too the its it this that my me you we something thing things',
    'of in on at by for to with from into off about between',
    'is are am be do does did can will go goes get take takes need',
    'what whats how why when where which who much many',
    'formula formulas formulae equation equations physics',
    'calculate calculating find finding solve solving explain define',
    'equals times divided plus minus',
  ].flatMap((words) => words.split(' ')),
);

const WORD_SEPARATORS = /[^a-z0-9α-ω]+/;

/** Splits `text` into lowercase words, without stop words. */
export function tokenizeSearchText(text: string): string[] {
  const words = normalizeSearchText(text).split(WORD_SEPARATORS).filter(Boolean);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  // On its own, "for" or "the" is the start of "force" or "thermal".
  return keywords.length > 0 ? keywords : words;
}
