import type { Weights } from './TermIndex';

/** An item that misses a word must reach this fraction of the best score. */
const MIN_PARTIAL_SCORE = 0.5;

type Total = { itemIndex: number; scoreSum: number; wordCount: number };

const getScore = ({ scoreSum, wordCount }: Total) => scoreSum * wordCount;

/** Returns the indices of the matching items, best first. */
export function rankItems(scoresByWord: Weights[], allowsPartialMatches: boolean): number[] {
  const totals = new Map<number, Total>();
  for (const scores of scoresByWord) {
    scores.forEach((score, itemIndex) => {
      const total = totals.get(itemIndex) ?? { itemIndex, scoreSum: 0, wordCount: 0 };
      total.scoreSum += score;
      total.wordCount += 1;
      totals.set(itemIndex, total);
    });
  }
  const matches = [...totals.values()].sort(
    (first, second) => getScore(second) - getScore(first) || first.itemIndex - second.itemIndex,
  );
  return matches
    .filter(
      (match) =>
        match.wordCount === scoresByWord.length ||
        (allowsPartialMatches && getScore(match) >= getScore(matches[0]) * MIN_PARTIAL_SCORE),
    )
    .map(({ itemIndex }) => itemIndex);
}
