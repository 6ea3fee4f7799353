import { SearchIndex, type SearchFields } from './SearchIndex';

/** Returns a function that lists the matching `items`, best first. Its first call builds the index. */
export function createSearchIndex<Item>(items: readonly Item[], fields: SearchFields<Item>) {
  let index: SearchIndex<Item> | undefined;

  return (query: string): Item[] => {
    if (!index) {
      index = new SearchIndex(fields);
      for (const item of items) index.addItem(item);
    }
    return index.findItems(query);
  };
}
