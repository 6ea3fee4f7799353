import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { ChoiceQuestion } from '@/domain/practice/question';
import {
  isQuestionFinished,
  type QuestionProgress,
} from '@/domain/practice/sessions/practiceSession';
import { speakRichText } from '@/domain/text/speakTex';

import { AnswerRow, type AnswerState } from './AnswerRow';

type ChoiceListProps = {
  question: ChoiceQuestion;
  progress: QuestionProgress;
  value: string | null;
  onChange: (choice: string) => void;
};

export function ChoiceList({ question, progress, value, onChange }: ChoiceListProps) {
  /** Returns null for a choice that can still be selected. */
  function getGradedState(choice: string): AnswerState | null {
    const isSubmitted = progress.attempts.some((attempt) => attempt.answerGiven === choice);
    if (isSubmitted && choice !== question.answer) return 'wrong';
    if (!isQuestionFinished(progress)) return null;
    return choice === question.answer ? 'correct' : 'inactive';
  }

  return (
    <View role="radiogroup" aria-label="Choices" className="gap-2.5">
      {question.choices.map((choice) => {
        const gradedState = getGradedState(choice);
        if (gradedState) return <AnswerRow key={choice} text={choice} state={gradedState} />;
        return (
          <Touchable
            key={choice}
            role="radio"
            label={speakRichText(choice)}
            aria-checked={choice === value}
            onPress={() => onChange(choice)}
          >
            <AnswerRow text={choice} state={choice === value ? 'selected' : 'unselected'} />
          </Touchable>
        );
      })}
    </View>
  );
}
