import { View } from 'react-native';

import { QuantityField } from '@/components/quantity/QuantityField';
import { Text } from '@/components/ui/Text';
import type { NumericQuestion } from '@/domain/practice/question';
import {
  isQuestionFinished,
  type QuestionProgress,
} from '@/domain/practice/sessions/practiceSession';
import type { QuantityInput } from '@/domain/units/parseQuantity';
import type { QuantityError } from '@/domain/units/quantityError';

import { AnswerRow } from './AnswerRow';

const LABEL = 'Your answer';

type NumericAnswerProps = {
  question: NumericQuestion;
  progress: QuestionProgress;
  value: QuantityInput;
  error: QuantityError | null;
  onChange: (value: QuantityInput) => void;
  onSubmit: () => void;
};

export function NumericAnswer({ question, progress, ...fieldProps }: NumericAnswerProps) {
  const finalAttempt = isQuestionFinished(progress) ? progress.attempts.at(-1) : undefined;
  return (
    <View className="gap-1.5">
      <Text variant="caption" color="muted" aria-hidden>
        {LABEL}
      </Text>
      {finalAttempt ? (
        <AnswerRow
          text={finalAttempt.answerGiven || 'No answer'}
          state={finalAttempt.correct ? 'correct' : 'wrong'}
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
