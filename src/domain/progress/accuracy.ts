import type { Attempt } from '@/domain/records/attempt';

import { calculatePercent } from './calculatePercent';

/** No accuracy figure rests on fewer attempts: per topic, overall, or as a point of the chart. */
export const MIN_ATTEMPTS_FOR_ACCURACY = 10;

export type AttemptCounts = { attemptCount: number; correctCount: number };

export function countAttempts(attempts: readonly Attempt[]): AttemptCounts {
  return {
    attemptCount: attempts.length,
    correctCount: attempts.filter((attempt) => attempt.correct).length,
  };
}

/** Returns the whole percentage of correct attempts, or null below MIN_ATTEMPTS_FOR_ACCURACY. */
export function calculateAccuracyPct({ attemptCount, correctCount }: AttemptCounts): number | null {
  if (attemptCount < MIN_ATTEMPTS_FOR_ACCURACY) return null;
  return calculatePercent(correctCount, attemptCount);
}

export function countMissingAttempts({ attemptCount }: AttemptCounts): number {
  return Math.max(0, MIN_ATTEMPTS_FOR_ACCURACY - attemptCount);
}
