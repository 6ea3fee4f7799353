import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** Formats a date key as "Tuesday, January 19", with the year if it differs from that of `today`. */
export function formatDay(date: string, today: string): string {
  const day = parseISO(date);
  return format(day, isSameYear(day, parseISO(today)) ? 'EEEE, MMMM d' : 'EEEE, MMMM d, yyyy');
}
