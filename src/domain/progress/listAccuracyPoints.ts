import { MIN_ATTEMPTS_FOR_ACCURACY, calculateAccuracyPct, type AttemptCounts } from './accuracy';

const MAX_ACCURACY_POINTS = 12;

type DateRangeCounts = AttemptCounts & { startDate: string; endDate: string };
export type AccuracyPoint = DateRangeCounts & { accuracyPct: number };

/**
 * Pools consecutive `days` (oldest first) into at most MAX_ACCURACY_POINTS points of similar weight,
 * each with at least MIN_ATTEMPTS_FOR_ACCURACY attempts. A smaller remainder joins the last point.
 */
export function listAccuracyPoints(
  days: readonly (AttemptCounts & { date: string })[],
): AccuracyPoint[] {
  let remainingCount = days.reduce((sum, day) => sum + day.attemptCount, 0);
  const targetCount = Math.max(MIN_ATTEMPTS_FOR_ACCURACY, remainingCount / MAX_ACCURACY_POINTS);
  const ranges: DateRangeCounts[] = [];

  for (const { date, attemptCount, correctCount } of days) {
    const range = ranges.at(-1);
    if (range && (range.attemptCount < targetCount || remainingCount < MIN_ATTEMPTS_FOR_ACCURACY)) {
      range.endDate = date;
      range.attemptCount += attemptCount;
      range.correctCount += correctCount;
    } else {
      ranges.push({ startDate: date, endDate: date, attemptCount, correctCount });
    }
    remainingCount -= attemptCount;
  }

  return ranges.flatMap((range) => {
    const accuracyPct = calculateAccuracyPct(range);
    return accuracyPct === null ? [] : [{ ...range, accuracyPct }];
  });
}
