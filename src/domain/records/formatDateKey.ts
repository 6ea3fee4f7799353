import { formatISO } from 'date-fns/formatISO';

/** Returns the local calendar date of `date` as 'yyyy-MM-dd'. */
export function formatDateKey(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
