import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printExpression } from '@/domain/expression/printExpression';
import { printVariable } from '@/domain/expression/printSymbol';
import { createLines } from '@/domain/solver/worked/buildStepLines';
import { printConstantValue, printKnownInSi } from '@/domain/solver/worked/createValueLabels';

import type { NumericQuestion } from '../question';
import { listUnitFactors } from './listUnitFactors';
import { prepareSolution } from './prepareSolution';

/** Lists what the solution needs and the prompt omits: defaults like g, constants and unit sizes. */
export function listReferenceValues(question: NumericQuestion): MathText[] {
  const defaults = question.defaultKnowns.map((known) =>
    joinWithEquals(printVariable(known.variable), printKnownInSi(known, question.sigFigs)),
  );
  const { plan, preparedSteps } = prepareSolution(question);
  const constants = preparedSteps.flatMap((step) => step.constants);
  const constantValues = constants.map((node) =>
    joinWithEquals(printExpression(node), printConstantValue(node.constant, question.sigFigs)),
  );
  const unitFactors = listUnitFactors(plan, constants, question.sigFigs);
  return createLines('constant', [...defaults, ...constantValues, ...unitFactors]);
}
