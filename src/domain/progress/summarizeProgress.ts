import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { Attempt } from '@/domain/records/attempt';
import { formatDateKey } from '@/domain/records/formatDateKey';

import { calculateAccuracyPct, countAttempts, type AttemptCounts } from './accuracy';
import { groupAttempts } from './groupAttempts';
import { listAccuracyPoints, type AccuracyPoint } from './listAccuracyPoints';
import type { PracticeDay } from './listPracticeDays';
import { listTopicProgress, type TopicProgress } from './listTopicProgress';

/** Periods end today, so that a week is never nearly empty on a Monday. */
const PERIOD_DAY_COUNTS = { week: 7, month: 30 } as const;

export type ProgressPeriod = keyof typeof PERIOD_DAY_COUNTS | 'allTime';

type MisconceptionCount = { misconceptionId: string; attemptCount: number };

export type ProgressSummary = AttemptCounts & {
  accuracyPct: number | null;
  accuracyPoints: AccuracyPoint[];
  topics: TopicProgress[];
  /** Most frequent first. */
  misconceptions: MisconceptionCount[];
};

function countMisconceptions(attempts: readonly Attempt[]): MisconceptionCount[] {
  return groupAttempts(attempts, (attempt) => attempt.misconceptionId)
    .map(([misconceptionId, group]) => ({ misconceptionId, attemptCount: group.length }))
    .sort((first, second) => second.attemptCount - first.attemptCount);
}

function filterDays(days: readonly PracticeDay[], period: ProgressPeriod, today: string) {
  if (period === 'allTime') return days;
  const startDate = formatDateKey(addDays(parseISO(today), 1 - PERIOD_DAY_COUNTS[period]));
  return days.filter((day) => day.date >= startDate);
}

export function summarizeProgress(
  days: readonly PracticeDay[],
  period: ProgressPeriod,
  today: string,
): ProgressSummary {
  const periodDays = filterDays(days, period, today);
  const attempts = periodDays.flatMap((day) => day.attempts);
  const counts = countAttempts(attempts);
  return {
    ...counts,
    accuracyPct: calculateAccuracyPct(counts),
    accuracyPoints: listAccuracyPoints(periodDays),
    topics: listTopicProgress(attempts),
    misconceptions: countMisconceptions(attempts),
  };
}
