/** Applied in order. Each leaves at least three letters, so "gas", "ring" and "ice" stay whole. */
const SUFFIX_RULES: [RegExp, string][] = [
  [/(...)ies$/, '$1y'],
  [/(...)s$/, '$1'],
  [/(..[^e])(?:ing|ed)$/, '$1'],
  [/(...)e$/, '$1'],
  [/(...)s$/, '$1'],
  [/(..(.))\2$/, '$1'],
];

/** Maps the inflected forms of a lowercase word to one key: "slide", "slides" and "sliding". */
export function stemWord(word: string): string {
  return SUFFIX_RULES.reduce((stem, [suffix, ending]) => stem.replace(suffix, ending), word);
}
