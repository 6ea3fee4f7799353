/** The binomial coefficient. */
export const countCombinations = (total: number, chosen: number): number =>
  chosen === 0 ? 1 : (countCombinations(total - 1, chosen - 1) * total) / chosen;
