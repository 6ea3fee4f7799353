import { GREEK_LETTERS } from '@/domain/text/greekLetters';

import { normalizeSearchText } from './normalizeSearchText';

const SUBSCRIPTS = /[₀-₉ₐ-ₜᵢ-ᵥ]|_[a-z0-9]+/gi;
const DELTAS = /delta_?|[Δ∆]/gi;
const GREEK_BY_NAME = new Map(GREEK_LETTERS.map(({ name, character }) => [name, character]));
const GREEK_NAMES = new RegExp([...GREEK_BY_NAME.keys()].join('|'), 'g');

/** Applied in order to lowercase text. */
const NOTATION_RULES: [RegExp, string][] = [
  [/\b0\.5/g, '1/2'],
  [/squared/g, '2'],
  [/[÷⁄]/g, '/'],
  [/([\w)]) x (?=[\w(])/g, '$1'],
  // A phone's keyboard offers the Latin letters that resemble these.
  [/ω/g, 'w'],
  [/ρ/g, 'p'],
  [/μ/g, 'u'],
  [/sqrt|abs|[^a-z0-9α-ω=/]/g, ''],
  // School abbreviations for kinetic and potential energy.
  [/^(?:ke|[ge]?pe|ek|ep)=/, 'e='],
];

function getEquationKeys(equation: string) {
  const text = NOTATION_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeSearchText(equation.replace(DELTAS, '').replace(SUBSCRIPTS, '')).replace(
      GREEK_NAMES,
      (name) => GREEK_BY_NAME.get(name) ?? name,
    ),
  );
  const letters = text.replace(/[\d/]/g, '');
  return {
    text,
    letters,
    sortedSides: text.replace(/[^=]+/g, (side) => [...side].sort().join('')),
    letterSet: [...new Set(letters)].sort().join(''),
    rightSide: text.slice(text.indexOf('=') + 1),
  };
}

type EquationKeys = ReturnType<typeof getEquationKeys>;

/** In ranking order. */
const MATCHERS: ((keys: EquationKeys, query: EquationKeys) => boolean)[] = [
  (keys, query) => keys.text === query.text,
  // Another order of the factors or terms.
  (keys, query) => keys.sortedSides === query.sortedSides,
  // Subscripts typed as digits, or a missing coefficient.
  (keys, query) => keys.letters === query.letters,
  // A rearrangement.
  (keys, query) => keys.letterSet === query.letterSet,
  (keys, query) => keys.text.startsWith(query.text),
  (keys, query) => keys.rightSide === query.rightSide,
];

/** Finds items by a typed equation or by its right side. */
export class EquationIndex<Item> {
  private readonly entries: { item: Item; keys: EquationKeys }[] = [];

  addItem(item: Item, equations: string[]): void {
    for (const equation of equations) this.entries.push({ item, keys: getEquationKeys(equation) });
  }

  /** Lists the matching items, best first. */
  findItems(query: string): Item[] {
    const queryKeys = getEquationKeys(query);
    if (/^=*$/.test(queryKeys.letters)) return [];
    const matches = MATCHERS.flatMap((isMatch) =>
      this.entries.filter(({ keys }) => isMatch(keys, queryKeys)),
    );
    return [...new Set(matches.map(({ item }) => item))];
  }
}
