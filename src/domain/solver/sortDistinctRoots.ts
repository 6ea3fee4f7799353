const RELATIVE_DUPLICATE_TOLERANCE = 1e-9;

function compareValues(first: number, second: number): number {
  return Number(first < 0) - Number(second < 0) || Math.abs(first) - Math.abs(second);
}

/** Drops repeated roots, and puts non-negative roots first, each group by magnitude. */
export function sortDistinctRoots<Item extends { siValue: number }>(roots: Item[]): Item[] {
  if (roots.length === 1) return roots;
  const isFirstOccurrence = ({ siValue }: Item, index: number) =>
    roots
      .slice(0, index)
      .every(
        (other) =>
          Math.abs(other.siValue - siValue) > RELATIVE_DUPLICATE_TOLERANCE * Math.abs(siValue),
      );
  return roots
    .filter(isFirstOccurrence)
    .sort((first, second) => compareValues(first.siValue, second.siValue));
}
