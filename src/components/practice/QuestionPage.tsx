import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View, type TextInput } from 'react-native';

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
import { useFeedbackScroll } from '@/hooks/practice/useFeedbackScroll';
import { useIsQuantityFieldFocused } from '@/hooks/quantity/useQuantityKeyboard';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

import { ChoiceList } from './ChoiceList';
import { NumericAnswer } from './NumericAnswer';
import { QuestionFeedback } from './QuestionFeedback';
import { QuestionPrompt } from './QuestionPrompt';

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
  const [isSolutionRequested, setIsSolutionRequested] = useState(false);
  const form = useAnswerForm(question, attempts, submitGrade);
  const inputRef = useRef<TextInput>(null);
  const isInputFocused = useIsQuantityFieldFocused();
  // A press that follows an edit is no double tap, however soon it comes.
  const runUnlessDoubleTap = useDoubleTapGuard(attempts.length, { isDisabled: form.isEdited });
  const { scrollRef, requestFeedbackScroll, handleAnswerLayout, handleFeedbackLayout } =
    useFeedbackScroll(form.error !== null);

  function submitGrade(grade: Grade) {
    requestFeedbackScroll();
    onGraded(question, grade);
  }

  function showSolution() {
    requestFeedbackScroll();
    setIsSolutionRequested(true);
  }

  const isFinished = isQuestionFinished(progress);
  const isInputShown = question.type === 'numeric' && !isFinished;
  // The count includes choices below the visible area.
  const submitLabel =
    question.type === 'choice' && !form.hasAnswer
      ? `Pick one of ${question.choices.length - attempts.length}`
      : 'Check answer';
  const action = isFinished
    ? nextAction
    : { label: submitLabel, disabled: !form.hasAnswer, onPress: form.submitAnswer };
  const footer = (
    <>
      <QuantityToolbar />
      {isInputShown && !form.hasAnswer && !isInputFocused ? (
        // On a small screen the empty field can be below the visible area.
        <Button
          label="Enter answer"
          onPress={() => runUnlessDoubleTap(() => inputRef.current?.focus())}
        />
      ) : (
        <Button {...action} onPress={() => runUnlessDoubleTap(action.onPress)} />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      <QuestionPrompt question={question} />
      <View onLayout={handleAnswerLayout}>
        {question.type === 'choice' ? (
          <ChoiceList
            question={question}
            progress={progress}
            value={form.choice}
            onChange={form.selectChoice}
          />
        ) : (
          <NumericAnswer
            ref={inputRef}
            question={question}
            progress={progress}
            value={form.input}
            error={form.error}
            onChange={form.changeInput}
            onSubmit={() => runUnlessDoubleTap(form.submitAnswer)}
          />
        )}
      </View>
      {attempts.length > 0 && (
        <View key={attempts.length} onLayout={handleFeedbackLayout}>
          <QuestionFeedback
            question={question}
            progress={progress}
            isSolutionRequested={isSolutionRequested}
            onRequestSolution={showSolution}
          />
        </View>
      )}
      {isInputShown && (
        <Button
          variant="link"
          label={attempts.length === 0 ? 'I don’t know' : 'Give up and see the solution'}
          className="max-w-full self-start"
          onPress={() => runUnlessDoubleTap(() => submitGrade(BLANK_GRADE))}
        />
      )}
    </Screen>
  );
}
