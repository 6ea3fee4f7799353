import { useState } from 'react';

import { ProgressChartCard } from '@/components/progress/ProgressChartCard';
import { ProgressKpis } from '@/components/progress/ProgressKpis';
import { TopicAccuracyCard } from '@/components/progress/TopicAccuracyCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ProgressPeriod } from '@/domain/progress/summarizeProgress';
import { useProgress } from '@/hooks/progress/useProgress';
import type { ScreenProps } from '@/navigation/routes';

const PERIOD_OPTIONS: { value: ProgressPeriod; label: string }[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'allTime', label: 'All time' },
];

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>) {
  const [period, setPeriod] = useState<ProgressPeriod>('allTime');
  const progress = useProgress(period);

  return (
    <Screen header={<ScreenHeader title="Progress" />}>
      {progress.days.length === 0 ? (
        <EmptyState
          icon="stats-chart"
          title="No answers yet"
          message="Answer five questions to start your streak and see where you are strong."
          action={{
            label: 'Start today’s set',
            onPress: () => navigation.navigate('PracticeSession', { mode: 'daily' }),
          }}
        />
      ) : (
        <>
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
          <ProgressKpis summary={progress.summary} />
          <ProgressChartCard {...progress} />
          <TopicAccuracyCard topics={progress.summary.topics} />
        </>
      )}
    </Screen>
  );
}
