import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { KpiRow } from '@/components/ui/KpiRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { NOT_ENOUGH_DATA } from '@/domain/progress/describeProgress';
import type { ProgressSummary } from '@/domain/progress/summarizeProgress';
import { useStreak } from '@/hooks/progress/useStreak';

export function ProgressKpis({ summary }: { summary: ProgressSummary }) {
  const streak = useStreak();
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
      <ProgressRing progress={(accuracyPct ?? 0) / 100} size={48} color="teal">
        {accuracyPct === null ? (
          <Icon name="hourglass-outline" size={18} color="muted" />
        ) : (
          <Icon name="checkmark" color="teal" />
        )}
      </ProgressRing>
    </View>
  );
}
