import { KpiRow } from '@/components/ui/KpiRow';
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
    <KpiRow
      items={[
        { label: 'Day streak', value: String(streak) },
        { label: 'Answers', value: String(attemptCount) },
        { label: 'Accuracy', ...accuracy },
      ]}
    />
  );
}
