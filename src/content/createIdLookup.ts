/** Returns a function that finds an item by id. The index is built on the first call. */
export function createIdLookup<Item extends { id: string }>(items: readonly Item[]) {
  let itemsById: Map<string, Item> | undefined;
  return (id: string): Item | undefined => {
    itemsById ??= new Map(items.map((item) => [item.id, item]));
    return itemsById.get(id);
  };
}
