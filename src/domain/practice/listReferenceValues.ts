import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printVariable } from '@/domain/expression/printSymbol';
import { printKnownInSi } from '@/domain/solver/worked/createValueLabels';

import { buildQuestionSolution } from './buildQuestionSolution';
import type { NumericQuestion } from './question';

/** Lists the values that the solution needs and the prompt omits: defaults like g, and constants. */
export function listReferenceValues(question: NumericQuestion): MathText[] {
  const defaults = question.defaultKnowns.map((known) =>
    joinWithEquals(printVariable(known.variable), printKnownInSi(known, question.sigFigs)),
  );
  const constants = buildQuestionSolution(question)
    .flatMap((step) => step.lines)
    .filter((line) => line.role === 'constant');
  return [...defaults, ...constants];
}
