import { listNamedNodes } from '../expression/expressionNode';
import { parseEquation } from '../expression/parseExpression';
import type { PhysicalConstant } from '../units/constants';
import type { Formula } from './formula';

export function listFormulaConstants(formula: Formula): PhysicalConstant[] {
  const { left, right } = parseEquation(formula.expression);
  const nodes = [left, right].flatMap(listNamedNodes);
  return [...new Set(nodes.flatMap((node) => (node.type === 'constant' ? node.constant : [])))];
}
