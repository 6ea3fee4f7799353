import { View } from 'react-native';

import { ChartHeader } from '@/components/charts/ChartHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { findMisconception } from '@/content/questionCatalog';
import { formatCount } from '@/domain/text/formatCount';

import { MisconceptionRow } from './MisconceptionRow';
import type { ProgressChartProps } from './progressChartProps';

const TITLE = 'Frequent mistakes';
const MAX_ROW_COUNT = 5;

export function MisconceptionChart({ summary }: ProgressChartProps) {
  const rows = summary.misconceptions
    .flatMap(({ misconceptionId, attemptCount }) => {
      const misconception = findMisconception(misconceptionId);
      return misconception ? [{ misconception, attemptCount }] : [];
    })
    .slice(0, MAX_ROW_COUNT);

  if (rows.length === 0) {
    return (
      <>
        <ChartHeader title={TITLE} summary="None in this period" />
        <EmptyState
          icon="bulb-outline"
          title="No pattern yet"
          message="Keep practicing. Wrong answers with a known cause are counted here."
        />
      </>
    );
  }

  const explainedCount = rows.reduce((sum, row) => sum + row.attemptCount, 0);
  const wrongCount = summary.attemptCount - summary.correctCount;
  return (
    <>
      <ChartHeader
        title={TITLE}
        summary={`The cause of ${explainedCount} of your ${formatCount(wrongCount, 'wrong answer')}`}
      />
      <View role="group" aria-label="Mistakes chart">
        {rows.map((row) => (
          <MisconceptionRow
            key={row.misconception.id}
            {...row}
            maxAttemptCount={rows[0].attemptCount}
          />
        ))}
      </View>
    </>
  );
}
