import type { BinaryOperator, ExpressionNode } from './expressionNode';

const isNumber = (node: ExpressionNode, value: number) =>
  node.type === 'number' && node.value === value;

export function createNegation(operand: ExpressionNode): ExpressionNode {
  if (isNumber(operand, 0)) return operand;
  return operand.type === 'negation' ? operand.operand : { type: 'negation', operand };
}

/** Drops the identity elements 0 and 1, and moves a factor's sign in front of its product. */
export function createBinary(
  operator: BinaryOperator,
  left: ExpressionNode,
  right: ExpressionNode,
): ExpressionNode {
  if (operator === '+' || operator === '-') {
    if (isNumber(right, 0)) return left;
    if (isNumber(left, 0)) return operator === '+' ? right : createNegation(right);
    if (right.type === 'negation') {
      return createBinary(operator === '+' ? '-' : '+', left, right.operand);
    }
  } else if (isNumber(right, 1)) {
    return left;
  } else if (operator === '^') {
    if (isNumber(left, 1) || (isNumber(left, 0) && right.type === 'number')) return left;
  } else {
    if (operator === '*' && (isNumber(left, 1) || isNumber(right, 0))) return right;
    if (operator === '*' && isNumber(left, 0)) return left;
    if (left.type === 'negation') {
      return createNegation(createBinary(operator, left.operand, right));
    }
    if (right.type === 'negation') {
      return createNegation(createBinary(operator, left, right.operand));
    }
  }
  return { type: 'binary', operator, left, right };
}
