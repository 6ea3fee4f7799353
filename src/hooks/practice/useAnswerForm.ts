import { useState } from 'react';

import {
  gradeChoiceAnswer,
  gradeNumericAnswer,
  type Grade,
} from '@/domain/practice/grading/gradeAnswer';
import { restoreAnswerInput } from '@/domain/practice/grading/restoreAnswerInput';
import type { NumericQuestion, Question } from '@/domain/practice/question';
import type { Attempt } from '@/domain/records/attempt';
import type { QuantityInput } from '@/domain/units/parseQuantity';
import type { QuantityError } from '@/domain/units/quantityError';
import { DIMENSIONLESS_UNIT_ID } from '@/domain/units/unit';

function createInitialInput(question: Question, attempts: Attempt[]): QuantityInput {
  if (question.type === 'choice') return { text: '', unitId: DIMENSIONLESS_UNIT_ID };
  return restoreAnswerInput(question, attempts.at(-1)?.answerGiven);
}

/** Holds the unsubmitted answer. `onGraded` is not called for text that does not parse. */
export function useAnswerForm(
  question: Question,
  attempts: Attempt[],
  onGraded: (grade: Grade) => void,
) {
  const [input, setInput] = useState(() => createInitialInput(question, attempts));
  const [error, setError] = useState<QuantityError | null>(null);
  const [choice, setChoice] = useState<string | null>(null);
  const [attemptCountAtEdit, setAttemptCountAtEdit] = useState<number | null>(null);

  function changeInput(nextInput: QuantityInput) {
    setInput(nextInput);
    setError(null);
    setAttemptCountAtEdit(attempts.length);
  }

  function selectChoice(nextChoice: string) {
    setChoice(nextChoice);
    setAttemptCountAtEdit(attempts.length);
  }

  function submitQuantity(numericQuestion: NumericQuestion) {
    const result = gradeNumericAnswer(numericQuestion, input);
    if (result.ok) onGraded(result.grade);
    else setError(result.error);
  }

  function submitAnswer() {
    if (question.type === 'numeric') {
      submitQuantity(question);
    } else if (choice !== null) {
      onGraded(gradeChoiceAnswer(question, choice));
      setChoice(null);
    }
  }

  return {
    input,
    error,
    choice,
    hasAnswer: input.text.trim() !== '' || choice !== null,
    /** Whether the answer has changed since the last attempt. */
    isEdited: attemptCountAtEdit === attempts.length,
    changeInput,
    selectChoice,
    submitAnswer,
  };
}
