import { usePreventRemove } from '@react-navigation/native';

import { EmptySession } from '@/components/practice/EmptySession';
import { QuestionPage } from '@/components/practice/QuestionPage';
import { SessionSummary } from '@/components/practice/SessionSummary';
import { StepBar, type StepStatus } from '@/components/ui/StepBar';
import { findTopic } from '@/content/topicCatalog';
import {
  isQuestionCorrect,
  isQuestionFinished,
  type QuestionProgress,
} from '@/domain/practice/sessions/practiceSession';
import { usePracticeSession } from '@/hooks/practice/usePracticeSession';
import type { PracticeSessionParams, ScreenProps } from '@/navigation/routes';

function getSessionTitle(params: PracticeSessionParams): string {
  if (params.mode === 'topic') return findTopic(params.topicId)?.title ?? 'Practice';
  return params.mode === 'daily' ? 'Daily set' : 'Review mistakes';
}

function getStepStatus(progress: QuestionProgress, isCurrent: boolean): StepStatus {
  if (isQuestionFinished(progress)) return isQuestionCorrect(progress) ? 'correct' : 'wrong';
  return isCurrent ? 'active' : 'pending';
}

export function PracticeSessionScreen({ route, navigation }: ScreenProps<'PracticeSession'>) {
  const { params } = route;
  const {
    seed,
    progress,
    questionIndex,
    isQuestionReopened,
    recordGrade,
    reopenQuestion,
    showNextQuestion,
  } = usePracticeSession(params);
  // The close button and the system's Back return from a reopened question to the summary.
  usePreventRemove(isQuestionReopened, showNextQuestion);

  if (progress.length === 0) {
    return <EmptySession title={getSessionTitle(params)} isReview={params.mode === 'mistakes'} />;
  }
  if (questionIndex >= progress.length) {
    return (
      <SessionSummary
        sessionTitle={getSessionTitle(params)}
        params={params}
        seed={seed}
        progress={progress}
        onSelectQuestion={reopenQuestion}
      />
    );
  }

  const header = (
    <StepBar
      statuses={progress.map((question, index) => getStepStatus(question, index === questionIndex))}
      currentIndex={questionIndex}
      itemName="Question"
      closeLabel={isQuestionReopened ? 'Close question' : 'Close practice'}
      onClose={() => navigation.goBack()}
    />
  );
  return (
    <QuestionPage
      key={seed + progress[questionIndex].questionId}
      seed={seed}
      progress={progress[questionIndex]}
      header={header}
      nextAction={{
        label: progress.every(isQuestionFinished) ? 'See summary' : 'Next question',
        onPress: showNextQuestion,
      }}
      onGraded={recordGrade}
    />
  );
}
