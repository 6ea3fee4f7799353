import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';
import {
  hasOperator,
  type EquationSides,
  type ExpressionNode,
} from '@/domain/expression/expressionNode';

/** The magnitude that `node` would have if none of its terms canceled. */
function calculateScale(node: ExpressionNode, scope: Scope): number {
  if (node.type === 'negation') return calculateScale(node.operand, scope);
  if (hasOperator(node, '+', '-', '*')) {
    const [left, right] = [calculateScale(node.left, scope), calculateScale(node.right, scope)];
    return node.operator === '*' ? left * right : left + right;
  }
  if (hasOperator(node, '/')) {
    return calculateScale(node.left, scope) / Math.abs(evaluateExpression(node.right, scope));
  }
  return Math.abs(evaluateExpression(node, scope));
}

/** Compares the two sides directly, without the solver's own root check. */
export function areSidesEqual(
  { left, right }: EquationSides,
  scope: Scope,
  tolerance = 1e-6,
): boolean {
  const difference = evaluateExpression(left, scope) - evaluateExpression(right, scope);
  const scale = calculateScale(left, scope) + calculateScale(right, scope);
  return Number.isFinite(difference) && Math.abs(difference) <= tolerance * scale;
}
