import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/GradientCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import {
  isQuestionCorrect,
  type QuestionProgress,
} from '@/domain/practice/sessions/practiceSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import type { PracticeSessionParams } from '@/navigation/routes';

import { NextSessionButton } from './NextSessionButton';
import { ScoreHeader } from './ScoreHeader';
import { StreakBadge } from './StreakBadge';
import { SummaryRow } from './SummaryRow';

type SessionSummaryProps = {
  sessionTitle: string;
  params: PracticeSessionParams;
  seed: string;
  progress: QuestionProgress[];
  onSelectQuestion: (index: number) => void;
};

function describeOutcome(progress: QuestionProgress[]): string {
  const missedCount = progress.filter(({ status }) => status === 'revealed').length;
  if (missedCount === progress.length) return 'A tough one. Try again.';
  const hintedCount = progress.filter(({ status }) => status === 'correctAfterHint').length;
  const remarks = [
    ...(hintedCount > 0 ? [`${hintedCount} with a hint`] : []),
    ...(missedCount > 0 ? [`${missedCount} missed`] : []),
  ];
  return remarks.join(' · ') || 'No hints needed';
}

export function SessionSummary({
  sessionTitle,
  params,
  seed,
  progress,
  onSelectQuestion,
}: SessionSummaryProps) {
  const navigation = useAppNavigation();
  const runUnlessDoubleTap = useDoubleTapGuard();
  const correctCount = progress.filter(isQuestionCorrect).length;
  useAnnouncement(`Set complete. ${correctCount} of ${progress.length} correct.`);

  function openProgress() {
    navigation.goBack();
    navigation.navigate('MeTab', { screen: 'Progress', initial: false, pop: true });
  }

  const footer = (
    <View className="flex-row gap-3">
      <Button
        label="Done"
        variant="secondary"
        className="min-w-28"
        onPress={() => runUnlessDoubleTap(() => navigation.goBack())}
      />
      <Button
        label="See progress"
        className="flex-1"
        onPress={() => runUnlessDoubleTap(openProgress)}
      />
    </View>
  );

  return (
    <Screen header={<ScreenHeader title="Summary" />} footer={footer}>
      <GradientCard>
        <ScoreHeader
          caption={sessionTitle}
          title={`${correctCount} of ${progress.length} correct`}
          detail={describeOutcome(progress)}
          count={correctCount}
          totalCount={progress.length}
          countLabel="correct"
        />
      </GradientCard>
      <NextSessionButton params={params} />
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-1">
          <SectionHeader title="Your answers" />
          {params.mode === 'daily' && <StreakBadge />}
        </View>
        {progress.map((questionProgress, index) => (
          <SummaryRow
            key={questionProgress.questionId}
            seed={seed}
            progress={questionProgress}
            onPress={() => onSelectQuestion(index)}
          />
        ))}
      </View>
    </Screen>
  );
}
