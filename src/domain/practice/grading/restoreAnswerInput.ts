import { moveUnitToPicker } from '@/domain/units/editQuantityInput';
import type { QuantityInput } from '@/domain/units/parseQuantity';
import { DIMENSIONLESS_UNIT_ID } from '@/domain/units/unit';

import type { NumericQuestion } from '../question';

/** Fills the answer field from `answerGiven`, in which a number without a unit is no percentage. */
export function restoreAnswerInput(question: NumericQuestion, answerGiven = ''): QuantityInput {
  if (!answerGiven) return { text: '', unitId: question.unitId };
  return moveUnitToPicker({ text: answerGiven, unitId: DIMENSIONLESS_UNIT_ID }, question.variable);
}
