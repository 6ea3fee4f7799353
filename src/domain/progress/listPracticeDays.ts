import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';

import type { Attempt } from '@/domain/records/attempt';
import { formatDateKey } from '@/domain/records/formatDateKey';

import { countAttempts, type AttemptCounts } from './accuracy';
import { groupAttempts } from './groupAttempts';

export type PracticeDay = AttemptCounts & { date: string; attempts: Attempt[] };

/** Groups attempts by local calendar date, oldest first. */
export function listPracticeDays(attempts: readonly Attempt[]): PracticeDay[] {
  // Consecutive attempts mostly share a day, and formatting a date costs far more than comparing it.
  let cachedDay = { date: '', startTime: Infinity, endTime: -Infinity };
  const getLocalDate = (attempt: Attempt) => {
    const time = Date.parse(attempt.createdAt);
    if (time < cachedDay.startTime || time > cachedDay.endTime) {
      cachedDay = {
        date: formatDateKey(new Date(time)),
        startTime: startOfDay(time).getTime(),
        endTime: endOfDay(time).getTime(),
      };
    }
    return cachedDay.date;
  };

  return groupAttempts(attempts, getLocalDate)
    .map(([date, dayAttempts]) => ({ date, attempts: dayAttempts, ...countAttempts(dayAttempts) }))
    .sort((first, second) => (first.date < second.date ? -1 : 1));
}
