import { useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import {
  gradeChoiceAnswer,
  gradeNumericAnswer,
  type Grade,
} from '@/domain/practice/grading/gradeAnswer';
import type { NumericQuestion, Question } from '@/domain/practice/question';
import type { Attempt } from '@/domain/records/attempt';
import { moveUnitToPicker } from '@/domain/units/editQuantityInput';
import type { QuantityInput } from '@/domain/units/parseQuantity';
import type { QuantityError } from '@/domain/units/quantityError';
import { DIMENSIONLESS_UNIT_ID } from '@/domain/units/unit';

/** An unchanged answer submitted again this soon is a double tap, not the second attempt. */
const DOUBLE_TAP_INTERVAL_MS = 700;

function createInitialInput(question: Question, attempts: Attempt[]): QuantityInput {
  if (question.type === 'choice') return { text: '', unitId: DIMENSIONLESS_UNIT_ID };
  const text = attempts.at(-1)?.answerGiven ?? '';
  return moveUnitToPicker({ text, unitId: question.unitId }, question.variable);
}

/** Holds the unsubmitted answer. `onGraded` is not called for text that does not parse. */
export function useAnswerForm(
  question: Question,
  attempts: Attempt[],
  onGraded: (grade: Grade) => void,
) {
  const { clock } = useServices();
  const lastSubmitTimeMs = useRef(-Infinity);
  const [input, setInput] = useState(() => createInitialInput(question, attempts));
  const [error, setError] = useState<QuantityError | null>(null);
  const [choice, setChoice] = useState<string | null>(null);

  function changeInput(nextInput: QuantityInput) {
    setInput(nextInput);
    setError(null);
    lastSubmitTimeMs.current = -Infinity;
  }

  function submitQuantity(numericQuestion: NumericQuestion) {
    const timeMs = clock.now().getTime();
    if (Math.abs(timeMs - lastSubmitTimeMs.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastSubmitTimeMs.current = timeMs;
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

  const canSubmit = question.type === 'numeric' || choice !== null;
  return { input, error, choice, canSubmit, changeInput, selectChoice: setChoice, submitAnswer };
}
