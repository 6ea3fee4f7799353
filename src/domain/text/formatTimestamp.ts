import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

/** Formats epoch milliseconds as "Today, 4:02 PM" or "Mar 1, 4:02 PM". `today` is a date key. */
export function formatTimestamp(timestamp: number, today: string): string {
  const todayDate = parseISO(today);
  const day =
    RELATIVE_DAY_NAMES[differenceInCalendarDays(todayDate, timestamp)] ??
    format(timestamp, isSameYear(timestamp, todayDate) ? 'MMM d' : 'MMM d, yyyy');
  return `${day}, ${format(timestamp, 'h:mm a')}`;
}
