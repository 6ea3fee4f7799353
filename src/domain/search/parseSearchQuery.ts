import { tokenizeSearchText } from './tokenizeSearchText';

const MAX_QUERY_LENGTH = 100;

/** From a learner's wording to that of the content, applied in order. */
const REWRITE_RULES: [RegExp, string][] = [
  // Matched as phrases, because "I" alone is the symbol for current and "work" is a quantity.
  [/\b(?:do|can|am) (?:i|you|we)\b|\bwork out\b/g, ''],
  [/^(how do(?:es)? .+) work\W*$/, '$1'],
  [/\bhow (?:fast|quickly)\b/g, 'speed'],
  [/\bhow far\b/g, 'distance'],
  [/\bhow long\b/g, 'time'],
  [/\bhow (?:high|tall)\b/g, 'height'],
  [/\bhow deep\b/g, 'depth'],
  [/\bhow heavy\b/g, 'weight'],
  [/\bhow (?:hot|cold)\b/g, 'temperature'],
  [/\bequations of motion\b/g, 'suvat'],
  [/\b1st\b/g, 'first'],
  [/\b2nd\b/g, 'second'],
  [/\b3rd\b/g, 'third'],
  [/(=.*) x /g, '$1 '],
  // A value in a word problem, whose unit would otherwise match a symbol.
  [/ \d[\d.]* ?[a-z]{1,2}(?:\/\S+|\b)/g, ''],
  // British spellings.
  [/(cent|met|lit|fib|diopt)re(s?)\b/g, '$1er$2'],
  [/\b(col|vap)our/g, '$1or'],
  [/([a-z]{3})is(ation|ed|er|ing)\b/g, '$1iz$2'],
];

/** Returns the words of `query` to look up, in order. */
export function parseSearchQuery(query: string): string[] {
  const words = tokenizeSearchText(
    REWRITE_RULES.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      query.slice(0, MAX_QUERY_LENGTH).toLowerCase().replace(/\s+/g, ' ').trim(),
    ),
  );
  // A last single letter after a word is the start of another word that is still being typed.
  const hasUnfinishedWord = words.at(-1)?.length === 1 && words.some((word) => word.length > 2);
  return hasUnfinishedWord ? words.slice(0, -1) : words;
}
