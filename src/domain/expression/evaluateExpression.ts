import type { BinaryNode, ExpressionNode } from './expressionNode';
import { mathFunctions, ROUNDING_TOLERANCE } from './mathFunctions';

/** SI values, keyed by symbol. */
export type Scope = Readonly<Record<string, number>>;

function addTerms(left: number, right: number): number {
  const sum = left + right;
  // Terms cancel only when their magnitudes are nearly equal, so either one gives the scale.
  return Math.abs(sum) < ROUNDING_TOLERANCE * Math.abs(left) ? 0 : sum;
}

function evaluateBinary(node: BinaryNode, scope: Scope): number {
  const left = evaluateExpression(node.left, scope);
  const right = evaluateExpression(node.right, scope);
  switch (node.operator) {
    case '*':
      return left * right;
    case '/':
      return right === 0 ? NaN : left / right;
    case '+':
      return addTerms(left, right);
    case '-':
      return addTerms(left, -right);
    case '^':
      return Number.isNaN(left) || (left === 0 && right < 0) ? NaN : left ** right;
  }
}

/**
 * Returns NaN where the expression is undefined, division by zero included, and ±Infinity only
 * on overflow. `diagnoseExpression` finds the cause of a NaN.
 */
export function evaluateExpression(node: ExpressionNode, scope: Scope): number {
  switch (node.type) {
    case 'binary':
      return evaluateBinary(node, scope);
    case 'variable': {
      const value = scope[node.name];
      if (value === undefined) throw new Error(`Symbol "${node.name}" has no value in the scope`);
      return value;
    }
    case 'number':
      return node.value;
    case 'constant':
      return node.constant.value;
    case 'negation':
      return -evaluateExpression(node.operand, scope);
    case 'call':
      return mathFunctions[node.name](
        evaluateExpression(node.args[0], scope),
        node.args.length > 1 ? evaluateExpression(node.args[1], scope) : NaN,
      );
  }
}
