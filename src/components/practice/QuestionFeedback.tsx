import { View } from 'react-native';

import { WorkedSteps } from '@/components/solver/WorkedSteps';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { findTopic } from '@/content/topicCatalog';
import { buildQuestionSolution } from '@/domain/practice/solution/buildQuestionSolution';
import type { Question } from '@/domain/practice/question';
import type { QuestionProgress } from '@/domain/practice/sessions/practiceSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { HintNotice } from './HintNotice';
import { ResultNotice } from './ResultNotice';

type QuestionFeedbackProps = {
  question: Question;
  /** Has at least one attempt. */
  progress: QuestionProgress;
  isSolutionRequested: boolean;
  onRequestSolution: () => void;
};

export function QuestionFeedback({
  question,
  progress,
  isSolutionRequested,
  onRequestSolution,
}: QuestionFeedbackProps) {
  const navigation = useAppNavigation();
  if (progress.status === 'hinted') {
    return <HintNotice question={question} attempt={progress.attempts[0]} />;
  }

  const topic = findTopic(question.topicId);
  const isSolutionShown = progress.status === 'revealed' || isSolutionRequested;
  return (
    <View className="gap-block">
      <ResultNotice question={question} progress={progress} />
      {question.type === 'numeric' &&
        (isSolutionShown ? (
          <View className="gap-3">
            <SectionHeader title="Worked solution" />
            <WorkedSteps steps={buildQuestionSolution(question)} />
          </View>
        ) : (
          <Button
            variant="secondary"
            icon="list"
            label="Show solution"
            onPress={onRequestSolution}
          />
        ))}
      {isSolutionShown && topic && (
        <ListRow
          variant="outlined"
          icon="book-outline"
          title="Review the lesson"
          subtitle={topic.title}
          onPress={() => navigation.navigate('Lesson', { lessonId: topic.lessonIds[0] })}
        />
      )}
    </View>
  );
}
