import MiniSearch from 'minisearch';

import { tokenizeSearchText } from './tokenizeSearchText';

const MAX_QUERY_LENGTH = 100;
const EXACT_TITLE_BOOST = 10;

type SearchField<Item> = { getText: (item: Item) => string; boost?: number };

/** Two edits cover a swapped pair of letters. A symbol must match as typed. */
function getMaxEditDistance(term: string): number {
  if (term.length < 4) return 0;
  return term.length === 4 ? 1 : 2;
}

/** Other plurals are within the edit distance of their singular; "batteries" is not. */
const getSingular = (term: string) => term.replace(/(\w{3})ies$/, '$1y');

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
    },
  });
  index.addAll([...items.keys()]);
  return index;
}

/**
 * Returns a function that lists the items matching every term of a query, best first.
 * The first field is the item's title. The index is built on the first call.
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
      // Nearly every item has a word that starts with a given letter, so one letter is no prefix.
      const results = index.search(`${term} ${getSingular(term)}`, {
        fuzzy: editDistance,
        prefix: term.length > 1,
      });
      return results.length === 0 && editDistance < getMaxEditDistance(term)
        ? findMatches(term, editDistance + 1)
        : new Map(results.map(({ id, score }) => [id, score]));
    };

    const terms = tokenizeSearchText(query.slice(0, MAX_QUERY_LENGTH));
    // A last single letter after a word is the start of another word that is still being typed.
    const hasUnfinishedWord = terms.at(-1)?.length === 1 && terms.some((term) => term.length > 2);
    const scoresByTerm = (hasUnfinishedWord ? terms.slice(0, -1) : terms).map((term) =>
      findMatches(term),
    );
    const [titleField] = Object.values(fields);
    const typedTitles = [query.trim().toLowerCase(), terms.join(' ')];
    return [...(scoresByTerm[0]?.keys() ?? [])]
      .filter((itemIndex) => scoresByTerm.every((scores) => scores.has(itemIndex)))
      .map((itemIndex) => {
        const item = items[itemIndex];
        const score = scoresByTerm.reduce((sum, scores) => sum + (scores.get(itemIndex) ?? 0), 0);
        const isExactTitle = typedTitles.includes(titleField.getText(item).toLowerCase());
        return { item, score: isExactTitle ? score * EXACT_TITLE_BOOST : score };
      })
      .sort((first, second) => second.score - first.score)
      .map(({ item }) => item);
  };
}
