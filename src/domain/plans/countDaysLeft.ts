import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

/** Both parameters are local date keys. The result is negative after `testDate`. */
export function countDaysLeft(testDate: string, today: string): number {
  return differenceInCalendarDays(parseISO(testDate), parseISO(today));
}
