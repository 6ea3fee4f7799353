import { createBinary, createNegation } from './createNode';
import { hasOperator, listSymbols, type ExpressionNode } from './expressionNode';

const INVERSE_OPERATORS = { '+': '-', '-': '+', '*': '/', '/': '*' } as const;

/**
 * Solves `node = value` for `symbol`. Returns null unless the symbol occurs exactly once in
 * `node`, under the four arithmetic operations only.
 */
export function isolateSymbol(
  node: ExpressionNode,
  value: ExpressionNode,
  symbol: string,
): ExpressionNode | null {
  if (node.type === 'variable') return node.name === symbol ? value : null;
  if (node.type === 'negation') return isolateSymbol(node.operand, createNegation(value), symbol);
  if (!hasOperator(node, '+', '-', '*', '/')) return null;

  const { operator, left, right } = node;
  const isOnLeft = listSymbols(left).includes(symbol);
  if (isOnLeft === listSymbols(right).includes(symbol)) return null;

  const inverseOperator = INVERSE_OPERATORS[operator];
  if (isOnLeft) return isolateSymbol(left, createBinary(inverseOperator, value, right), symbol);
  const isCommutative = operator === '+' || operator === '*';
  const rightValue = isCommutative
    ? createBinary(inverseOperator, value, left)
    : createBinary(operator, left, value);
  return isolateSymbol(right, rightValue, symbol);
}
