import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** Formats `date` as "Mar 1", with the year if it differs from that of the date key `today`. */
export function formatShortDate(date: Date | number, today: string): string {
  return format(date, isSameYear(date, parseISO(today)) ? 'MMM d' : 'MMM d, yyyy');
}
