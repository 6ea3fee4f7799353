import MiniSearch from 'minisearch';

import { tokenizeSearchText } from './tokenizeSearchText';

const MAX_QUERY_LENGTH = 100;

type SearchField<Item> = { getText: (item: Item) => string; boost?: number };

/** Two edits cover a swapped pair of letters. A symbol or an equation must match as typed. */
function getMaxEditDistance(term: string): number {
  if (term.length < 4 || term.includes('=')) return 0;
  return term.length === 4 ? 1 : 2;
}

function buildIndex<Item>(items: readonly Item[], fields: Record<string, SearchField<Item>>) {
  const index = new MiniSearch<number>({
    fields: Object.keys(fields),
    extractField: (itemIndex, name) =>
      name === 'id' ? itemIndex : fields[name].getText(items[itemIndex]),
    tokenize: tokenizeSearchText,
    searchOptions: {
      boost: Object.fromEntries(
        Object.entries(fields).map(([name, { boost = 1 }]) => [name, boost]),
      ),
      prefix: true,
    },
  });
  index.addAll([...items.keys()]);
  return index;
}

/**
 * Returns a function that lists the items matching every term of a query, best first.
 * The index is built on the first call.
 */
export function createSearchIndex<Item>(
  items: readonly Item[],
  fields: Record<string, SearchField<Item>>,
) {
  let cachedIndex: MiniSearch<number> | undefined;

  return (query: string): Item[] => {
    const index = (cachedIndex ??= buildIndex(items, fields));

    // Each term uses the fewest edits that give a match, so "lens" does not also find "lenz".
    const findMatches = (term: string, editDistance = 0): Map<number, number> => {
      const results = index.search(term, { fuzzy: editDistance });
      return results.length === 0 && editDistance < getMaxEditDistance(term)
        ? findMatches(term, editDistance + 1)
        : new Map(results.map(({ id, score }) => [id, score]));
    };

    const scoresByTerm = tokenizeSearchText(query.slice(0, MAX_QUERY_LENGTH)).map((term) =>
      findMatches(term),
    );
    return [...(scoresByTerm[0]?.keys() ?? [])]
      .filter((itemIndex) => scoresByTerm.every((scores) => scores.has(itemIndex)))
      .map((itemIndex) => ({
        itemIndex,
        score: scoresByTerm.reduce((sum, scores) => sum + (scores.get(itemIndex) ?? 0), 0),
      }))
      .sort((first, second) => second.score - first.score)
      .map(({ itemIndex }) => items[itemIndex]);
  };
}
