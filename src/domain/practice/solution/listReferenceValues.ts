import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printExpression } from '@/domain/expression/printExpression';
import { printVariable } from '@/domain/expression/printSymbol';
import { createLines } from '@/domain/solver/worked/buildStepLines';
import { printConstantValue, printKnownInSi } from '@/domain/solver/worked/createValueLabels';

import type { NumericQuestion } from '../question';
import { prepareSolution } from './prepareSolution';

/** Lists the values that the solution needs and the prompt omits: defaults like g, and constants. */
export function listReferenceValues(question: NumericQuestion): MathText[] {
  const defaults = question.defaultKnowns.map((known) =>
    joinWithEquals(printVariable(known.variable), printKnownInSi(known, question.sigFigs)),
  );
  const constants = prepareSolution(question)
    .preparedSteps.flatMap((step) => step.constants)
    .map((node) =>
      joinWithEquals(printExpression(node), printConstantValue(node.constant, question.sigFigs)),
    );
  return createLines('constant', [...defaults, ...constants]);
}
