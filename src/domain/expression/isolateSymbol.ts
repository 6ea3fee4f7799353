import { createBinary, createNegation } from './createNode';
import {
  hasOperator,
  listSymbols,
  type BinaryOperator,
  type ExpressionNode,
} from './expressionNode';
import type { FunctionName } from './mathFunctions';

const INVERSE_OPERATORS = { '+': '-', '-': '+', '*': '/', '/': '*' } as const;

const INVERSE_FUNCTIONS: Partial<Record<FunctionName, FunctionName>> = {
  sin: 'asin',
  cos: 'acos',
  tan: 'atan',
  exp: 'ln',
};

/** Applies an inverse operation in textbook form: numbers first, functions last, one fraction. */
function applyInverse(
  operator: BinaryOperator,
  value: ExpressionNode,
  operand: ExpressionNode,
): ExpressionNode {
  if (operator === '*' && hasOperator(value, '/')) {
    return createBinary('/', applyInverse('*', value.left, operand), value.right);
  }
  if (operator === '*' && (operand.type === 'number' || value.type === 'call')) {
    return createBinary('*', operand, value);
  }
  if (operator === '*' && value.type === 'negation') {
    return createNegation(applyInverse('*', value.operand, operand));
  }
  if (operator !== '/') return createBinary(operator, value, operand);
  if (hasOperator(operand, '*', '/')) {
    const remainder = applyInverse(INVERSE_OPERATORS[operand.operator], value, operand.right);
    return applyInverse('/', remainder, operand.left);
  }
  return hasOperator(value, '/')
    ? createBinary('/', value.left, createBinary('*', operand, value.right))
    : createBinary('/', value, operand);
}

/**
 * Solves `node = value` for `symbol`, taking the principal value of a square root or an inverse
 * function. Returns null unless the symbol occurs exactly once, under invertible operations.
 */
export function isolateSymbol(
  node: ExpressionNode,
  value: ExpressionNode,
  symbol: string,
): ExpressionNode | null {
  if (node.type === 'variable') return node.name === symbol ? value : null;
  if (node.type === 'negation') return isolateSymbol(node.operand, createNegation(value), symbol);
  if (node.type === 'call') {
    const name = INVERSE_FUNCTIONS[node.name];
    return name ? isolateSymbol(node.args[0], { type: 'call', name, args: [value] }, symbol) : null;
  }
  if (hasOperator(node, '^') && node.right.type === 'number' && node.right.value === 2) {
    return isolateSymbol(node.left, { type: 'call', name: 'sqrt', args: [value] }, symbol);
  }
  if (!hasOperator(node, '+', '-', '*', '/')) return null;

  const { operator, left, right } = node;
  const isOnLeft = listSymbols(left).includes(symbol);
  if (isOnLeft === listSymbols(right).includes(symbol)) return null;

  const inverseOperator = INVERSE_OPERATORS[operator];
  if (isOnLeft) return isolateSymbol(left, applyInverse(inverseOperator, value, right), symbol);
  const isCommutative = operator === '+' || operator === '*';
  const rightValue = isCommutative
    ? applyInverse(inverseOperator, value, left)
    : createBinary(operator, left, value);
  return isolateSymbol(right, rightValue, symbol);
}
