import { useMemo, useRef, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { QuantityToolbar } from '@/components/quantity/QuantityToolbar';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { generateCatalogQuestion } from '@/content/generateCatalogQuestion';
import { BLANK_GRADE, type Grade } from '@/domain/practice/grading/gradeAnswer';
import type { Question } from '@/domain/practice/question';
import {
  isQuestionFinished,
  type QuestionProgress,
} from '@/domain/practice/sessions/practiceSession';
import { useAnswerForm } from '@/hooks/practice/useAnswerForm';
import { useScreenScroll } from '@/hooks/useScreenScroll';

import { ChoiceList } from './ChoiceList';
import { NumericAnswer } from './NumericAnswer';
import { QuestionFeedback } from './QuestionFeedback';
import { QuestionPrompt } from './QuestionPrompt';

/** Points kept visible above new feedback, enough for the answer that it refers to. */
const FEEDBACK_TOP_MARGIN = 110;

type QuestionPageProps = {
  seed: string;
  progress: QuestionProgress;
  header: ReactNode;
  /** Replaces "Check answer" once the question is finished. */
  nextAction: { label: string; onPress: () => void };
  onGraded: (question: Question, grade: Grade) => void;
};

export function QuestionPage({ seed, progress, header, nextAction, onGraded }: QuestionPageProps) {
  const { questionId, attempts } = progress;
  const question = useMemo(() => generateCatalogQuestion(questionId, seed), [questionId, seed]);
  const { scrollRef, scrollToOffset } = useScreenScroll();
  // Set from a submission until its feedback is laid out.
  const keyboardDismissal = useRef<Promise<void> | null>(null);
  const form = useAnswerForm(question, attempts, submitGrade);

  function submitGrade(grade: Grade) {
    keyboardDismissal.current = KeyboardController.dismiss();
    onGraded(question, grade);
  }

  function scrollIntoView(top: number) {
    scrollToOffset(Math.max(0, top - FEEDBACK_TOP_MARGIN));
  }

  // The scroll view restores its offset on every frame of a closing keyboard, so this waits for it.
  function scrollToNewFeedback({ nativeEvent: { layout } }: LayoutChangeEvent) {
    void keyboardDismissal.current?.then(() => scrollIntoView(layout.y));
    keyboardDismissal.current = null;
  }

  const action = isQuestionFinished(progress)
    ? nextAction
    : { label: 'Check answer', disabled: !form.canSubmit, onPress: form.submitAnswer };
  const footer = (
    <>
      <QuantityToolbar />
      <Button {...action} />
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <QuestionPrompt question={question} />
      {question.type === 'choice' ? (
        <ChoiceList
          question={question}
          progress={progress}
          value={form.choice}
          onChange={form.selectChoice}
        />
      ) : (
        <View onLayout={(event) => form.error && scrollIntoView(event.nativeEvent.layout.y)}>
          <NumericAnswer
            question={question}
            progress={progress}
            value={form.input}
            error={form.error}
            onChange={form.changeInput}
            onSubmit={form.submitAnswer}
          />
        </View>
      )}
      {attempts.length > 0 && (
        <View key={attempts.length} onLayout={scrollToNewFeedback}>
          <QuestionFeedback question={question} progress={progress} />
        </View>
      )}
      {question.type === 'numeric' && !isQuestionFinished(progress) && (
        <Button
          variant="link"
          label={attempts.length === 0 ? 'I don’t know' : 'Give up and see the solution'}
          className="self-start"
          onPress={() => submitGrade(BLANK_GRADE)}
        />
      )}
    </Screen>
  );
}
