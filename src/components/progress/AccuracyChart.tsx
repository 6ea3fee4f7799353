import { parseISO } from 'date-fns/parseISO';

import { ChartHeader } from '@/components/charts/ChartHeader';
import { PercentLineChart } from '@/components/charts/PercentLineChart';
import { EmptyState } from '@/components/ui/EmptyState';
import { MIN_ATTEMPTS_FOR_ACCURACY } from '@/domain/progress/accuracy';
import {
  describeAccuracyTrend,
  describeMissingAttempts,
  NOT_ENOUGH_DATA,
} from '@/domain/progress/describeProgress';
import { formatShortDate } from '@/domain/text/formatShortDate';

import type { ProgressChartProps } from './progressChartProps';

const TITLE = 'Accuracy over time';

export function AccuracyChart({ summary, today }: ProgressChartProps) {
  const points = summary.accuracyPoints;
  if (points.length === 0) {
    return (
      <>
        <ChartHeader title={TITLE} summary={`Appears after ${MIN_ATTEMPTS_FOR_ACCURACY} answers`} />
        <EmptyState
          icon="trending-up"
          title={NOT_ENOUGH_DATA}
          message={describeMissingAttempts(summary)}
        />
      </>
    );
  }

  const formatDate = (date: string) => formatShortDate(parseISO(date), today);
  const spokenPoints = points.map(
    ({ accuracyPct, startDate }) => `${accuracyPct}% from ${formatDate(startDate)}`,
  );
  const axisDates = new Set([points[0].startDate, points[points.length - 1].endDate]);
  return (
    <>
      <ChartHeader title={TITLE} summary={describeAccuracyTrend(points, today)} />
      <PercentLineChart
        label={`Accuracy chart: ${spokenPoints.join('; ')}`}
        points={points.map(({ startDate, endDate, accuracyPct }) => ({
          x: (parseISO(startDate).getTime() + parseISO(endDate).getTime()) / 2,
          percent: accuracyPct,
        }))}
        xLabels={[...axisDates].map(formatDate)}
      />
    </>
  );
}
