import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from '@/domain/text/formatCount';
import { formatShortDate } from '@/domain/text/formatShortDate';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';

import { countMissingAttempts, type AttemptCounts } from './accuracy';
import type { AccuracyPoint } from './listAccuracyPoints';

export const NOT_ENOUGH_DATA = 'Not enough data';

export function describeMissingAttempts(counts: AttemptCounts): string {
  return `${formatCount(countMissingAttempts(counts), 'more answer')} needed`;
}

/** `points` must not be empty. */
export function describeAccuracyTrend(points: readonly AccuracyPoint[], today: string): string {
  const [first] = points;
  const last = points[points.length - 1];
  if (first === last) {
    return `${first.accuracyPct}% over ${first.attemptCount} answers. Practice on more days to see a trend.`;
  }
  const since = `since ${preventLineBreaks(formatShortDate(parseISO(first.startDate), today))}`;
  if (points.every((point) => point.accuracyPct === first.accuracyPct)) {
    return `Steady at ${first.accuracyPct}% ${since}`;
  }
  if (last.accuracyPct === first.accuracyPct) {
    return `Back at ${last.accuracyPct}%, where you began`;
  }
  const direction = last.accuracyPct > first.accuracyPct ? 'Up' : 'Down';
  return `${direction} from ${first.accuracyPct}% to ${last.accuracyPct}% ${since}`;
}

export function describeMonthActivity(
  days: readonly { date: string; attemptCount: number }[],
  month: Date,
): string {
  const monthPrefix = format(month, 'yyyy-MM');
  const monthName = format(month, 'MMMM');
  const monthDays = days.filter((day) => day.date.startsWith(monthPrefix));
  if (monthDays.length === 0) return `No answers in ${monthName}`;
  const attemptCount = monthDays.reduce((sum, day) => sum + day.attemptCount, 0);
  return `${formatCount(attemptCount, 'answer')} on ${formatCount(monthDays.length, 'day')} in ${monthName}`;
}
