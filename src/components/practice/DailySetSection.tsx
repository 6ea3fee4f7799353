import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/GradientCard';
import { STAGE_LABELS } from '@/domain/catalog/stages';
import { isQuestionCorrect, isQuestionFinished } from '@/domain/practice/sessions/practiceSession';
import type { DailySetState } from '@/domain/records/dailySet';
import { formatCount } from '@/domain/text/formatCount';
import { formatDay } from '@/domain/text/formatDay';
import { preventLineBreaks } from '@/domain/text/preventLineBreaks';
import { useDailySet } from '@/hooks/practice/useDailySet';
import { useSessionProgress } from '@/hooks/practice/useSessionProgress';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useToday';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

import { ScoreHeader } from './ScoreHeader';
import { WeekStrip } from './WeekStrip';

const ACTIONS: Record<DailySetState, { label: string; spokenLabel: string }> = {
  notStarted: { label: 'Start', spokenLabel: 'Start today’s set' },
  inProgress: { label: 'Continue', spokenLabel: 'Continue today’s set' },
  done: { label: 'See results', spokenLabel: 'See results of today’s set' },
};

export function DailySetSection() {
  const navigation = useAppNavigation();
  const today = useToday();
  const isLargeText = useTotalTextScale() > 1;
  const dailySet = useDailySet(today);
  const progress = useSessionProgress(dailySet);
  const finishedCount = progress.filter(isQuestionFinished).length;
  const details =
    dailySet.state === 'done'
      ? [`Done, ${progress.filter(isQuestionCorrect).length} correct`, 'More tomorrow']
      : [formatCount(progress.length, 'question'), STAGE_LABELS[dailySet.stage]];

  return (
    <>
      <GradientCard className="gap-4">
        <ScoreHeader
          caption={formatDay(today, today)}
          title="Today’s set"
          detail={details.map(preventLineBreaks).join(isLargeText ? '\n' : ' · ')}
          count={finishedCount}
          totalCount={progress.length}
          countLabel="questions finished"
        />
        <Button
          {...ACTIONS[dailySet.state]}
          variant="inverse"
          onPress={() => navigation.navigate('PracticeSession', { mode: 'daily' })}
        />
      </GradientCard>
      <WeekStrip today={today} todayProgress={finishedCount / Math.max(1, progress.length)} />
    </>
  );
}
