import type { MathText } from '@/domain/expression/mathText';
import { parseEquation } from '@/domain/expression/parseExpression';
import { createSymbolLabels, printEquation } from '@/domain/expression/printExpression';

import type { Formula } from './formula';

export function printFormula(formula: Pick<Formula, 'expression' | 'variables'>): MathText {
  return printEquation(parseEquation(formula.expression), createSymbolLabels(formula.variables));
}
