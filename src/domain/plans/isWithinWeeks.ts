import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** Whether `date` is between the Monday of `minDate` and the Sunday of `maxDate`, inclusive. */
export function isWithinWeeks(date: string, minDate: string, maxDate: string): boolean {
  const day = parseISO(date);
  return day >= startOfISOWeek(parseISO(minDate)) && day <= endOfISOWeek(parseISO(maxDate));
}
