import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatShortDate } from './formatShortDate';

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

/** Formats epoch milliseconds as "Today, 4:02 PM" or "Mar 1, 4:02 PM". `today` is a date key. */
export function formatTimestamp(timestamp: number, today: string): string {
  const day =
    RELATIVE_DAY_NAMES[differenceInCalendarDays(parseISO(today), timestamp)] ??
    formatShortDate(timestamp, today);
  return `${day}, ${format(timestamp, 'h:mm a')}`;
}
