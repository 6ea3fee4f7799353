import { normalizeSearchText } from './normalizeSearchText';

const SUBSCRIPTS = /[₀-₉ₐ-ₜᵢ-ᵥ]|_[a-z0-9]+/gi;
const OPERATORS = /[^a-z0-9α-ω=]+/g;
const LETTERS = /[a-zα-ω]/g;

type EquationKeys = { text: string; letters: string; rightSide: string };

/** Drops case, operators and subscripts, so "E₀ = mc²" and "e=m*c^2" have the same keys. */
function getEquationKeys(equation: string): EquationKeys {
  const text = normalizeSearchText(equation.replace(SUBSCRIPTS, ''))
    .replace(/\b0\.5/g, '1/2')
    .replace(OPERATORS, '');
  return {
    text,
    letters: [...new Set(text.match(LETTERS))].sort().join(''),
    rightSide: text.slice(text.indexOf('=') + 1),
  };
}

/** In ranking order: the same equation, a rearrangement, the start of one, the same right side. */
const MATCHERS: ((keys: EquationKeys, query: EquationKeys) => boolean)[] = [
  (keys, query) => keys.text === query.text,
  (keys, query) => keys.letters === query.letters && query.text.includes('='),
  (keys, query) => keys.text.startsWith(query.text),
  (keys, query) => keys.rightSide === query.rightSide,
];

/**
 * Returns a function that lists the items whose equation matches a typed equation or right side,
 * best first. `getEquation` is first called by the first search.
 */
export function createEquationSearch<Item>(
  items: readonly Item[],
  getEquation: (item: Item) => string,
) {
  let cachedKeys: EquationKeys[] | undefined;

  return (query: string): Item[] => {
    const queryKeys = getEquationKeys(query);
    if (queryKeys.letters === '') return [];
    const itemKeys = (cachedKeys ??= items.map((item) => getEquationKeys(getEquation(item))));
    const matches = MATCHERS.flatMap((isMatch) =>
      items.filter((_, index) => isMatch(itemKeys[index], queryKeys)),
    );
    return [...new Set(matches)];
  };
}
