import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { DailySet } from '@/domain/records/dailySet';
import { formatDateKey } from '@/domain/records/formatDateKey';

/**
 * Counts consecutive days with a finished set, back from `today` ('yyyy-MM-dd'), or from yesterday
 * while today is unfinished. Days after `today` count too: flying west moves the local date back.
 */
export function calculateStreak(
  dailySets: readonly Pick<DailySet, 'date' | 'state'>[],
  today: string,
): number {
  const doneDates = new Set(dailySets.filter((set) => set.state === 'done').map((set) => set.date));
  const todayDate = parseISO(today);
  const isDone = (dayOffset: number) => doneDates.has(formatDateKey(addDays(todayDate, dayOffset)));

  const countConsecutiveDays = (direction: 1 | -1) => {
    let dayCount = 0;
    while (isDone(direction * (dayCount + 1))) dayCount += 1;
    return dayCount;
  };
  return countConsecutiveDays(-1) + Number(isDone(0)) + countConsecutiveDays(1);
}
