const RELATIVE_DUPLICATE_TOLERANCE = 1e-9;

/** Orders non-negative roots before negative ones, each group by magnitude. */
export function compareRoots(first: number, second: number): number {
  return Number(first < 0) - Number(second < 0) || Math.abs(first) - Math.abs(second);
}

export function isSameRoot(first: number, second: number): boolean {
  return Math.abs(second - first) <= RELATIVE_DUPLICATE_TOLERANCE * Math.abs(first);
}

export function dropRepeatedRoots<Item extends { siValue: number }>(roots: Item[]): Item[] {
  const findFirstIndex = (siValue: number) =>
    roots.findIndex((other) => isSameRoot(siValue, other.siValue));
  return roots.filter(({ siValue }, index) => findFirstIndex(siValue) === index);
}

export function sortDistinctRoots<Item extends { siValue: number }>(roots: Item[]): Item[] {
  if (roots.length === 1) return roots;
  return dropRepeatedRoots(roots).sort((first, second) =>
    compareRoots(first.siValue, second.siValue),
  );
}
