import type { Ref } from 'react';
import { View, type TextInput } from 'react-native';

import { QuantityField } from '@/components/quantity/QuantityField';
import { Text } from '@/components/ui/Text';
import type { NumericQuestion } from '@/domain/practice/question';
import {
  isQuestionCorrect,
  isQuestionFinished,
  type QuestionProgress,
} from '@/domain/practice/sessions/practiceSession';
import type { QuantityInput } from '@/domain/units/parseQuantity';
import type { QuantityError } from '@/domain/units/quantityError';

import { AnswerRow } from './AnswerRow';

const LABEL = 'Your answer';

type NumericAnswerProps = {
  ref: Ref<TextInput>;
  question: NumericQuestion;
  progress: QuestionProgress;
  value: QuantityInput;
  error: QuantityError | null;
  onChange: (value: QuantityInput) => void;
  onSubmit: () => void;
};

export function NumericAnswer({ question, progress, ...fieldProps }: NumericAnswerProps) {
  // Giving up adds a blank attempt, which must not hide the answer before it.
  const lastAnswer = progress.attempts.filter((attempt) => attempt.answerGiven).at(-1)?.answerGiven;
  return (
    <View className="gap-1.5">
      <Text variant="caption" color="muted" aria-hidden>
        {LABEL}
      </Text>
      {isQuestionFinished(progress) ? (
        <AnswerRow
          text={lastAnswer ?? 'No answer'}
          state={isQuestionCorrect(progress) ? 'correct' : 'wrong'}
        />
      ) : (
        <QuantityField
          variable={question.variable}
          label={LABEL}
          hasWarning={progress.status === 'hinted'}
          {...fieldProps}
        />
      )}
    </View>
  );
}
