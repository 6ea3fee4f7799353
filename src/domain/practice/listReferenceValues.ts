import { listNamedNodes } from '@/domain/expression/expressionNode';
import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printExpression } from '@/domain/expression/printExpression';
import { printVariable } from '@/domain/expression/printSymbol';
import { printConstantValue, printKnownInSi } from '@/domain/solver/worked/createValueLabels';

import type { NumericQuestion } from './question';

/** Lists the values that the solution needs and the prompt omits: constants, and defaults like g. */
export function listReferenceValues({
  steps,
  defaultKnowns,
  sigFigs,
}: NumericQuestion): MathText[] {
  const defaults = defaultKnowns.map((known) =>
    joinWithEquals(printVariable(known.variable), printKnownInSi(known, sigFigs)),
  );
  const constants = steps
    .flatMap(({ equation }) => [equation.sides.left, equation.sides.right])
    .flatMap(listNamedNodes)
    .filter((node) => node.type === 'constant')
    .map((node) =>
      joinWithEquals(printExpression(node), printConstantValue(node.constant, sigFigs)),
    );
  return [...new Map([...defaults, ...constants].map((text) => [text.tex, text])).values()];
}
