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
        <ChartHeader title={TITLE} summary={`Shown from ${MIN_ATTEMPTS_FOR_ACCURACY} answers`} />
        <EmptyState
          icon="trending-up"
          title={NOT_ENOUGH_DATA}
          message={describeMissingAttempts(summary)}
        />
      </>
    );
  }

  const dateLabels = points.map((point) => formatShortDate(parseISO(point.startDate), today));
  const spokenPoints = points.map(
    (point, index) => `${point.accuracyPct}% from ${dateLabels[index]}`,
  );
  return (
    <>
      <ChartHeader title={TITLE} summary={describeAccuracyTrend(points, today)} />
      <PercentLineChart
        label={`Accuracy chart: ${spokenPoints.join('; ')}`}
        points={points.map((point) => ({
          x: parseISO(point.startDate).getTime(),
          percent: point.accuracyPct,
        }))}
        xLabels={[...new Set([dateLabels[0], dateLabels[dateLabels.length - 1]])]}
      />
    </>
  );
}
