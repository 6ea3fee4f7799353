import { View } from 'react-native';

import { KpiRow } from '@/components/ui/KpiRow';
import { NOT_ENOUGH_DATA } from '@/domain/progress/describeProgress';
import type { ProgressSummary } from '@/domain/progress/summarizeProgress';
import { useStreak } from '@/hooks/progress/useStreak';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

import { AccuracyRing } from './AccuracyRing';

export function ProgressKpis({ summary }: { summary: ProgressSummary }) {
  const streak = useStreak();
  const isLargeText = useTotalTextScale() > 1;
  const { attemptCount, accuracyPct } = summary;
  const accuracy =
    accuracyPct === null
      ? { value: '–', spokenValue: NOT_ENOUGH_DATA }
      : { value: `${accuracyPct}%` };

  return (
    <View className="flex-row items-center gap-2 pr-1">
      <View className="flex-1">
        <KpiRow
          items={[
            { label: 'Day streak', value: String(streak) },
            { label: 'Answers', value: String(attemptCount) },
            { label: 'Accuracy', ...accuracy },
          ]}
        />
      </View>
      {/* The ring repeats the figures, which need its width in large text. */}
      {!isLargeText && <AccuracyRing summary={summary} />}
    </View>
  );
}
