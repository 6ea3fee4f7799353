import { evaluateExpression, type Scope } from './evaluateExpression';
import { hasOperator, listChildren, type ExpressionNode } from './expressionNode';

export type EvaluationFailure =
  | { code: 'zeroDenominator'; denominator: ExpressionNode; hasNonzeroNumerator?: boolean }
  | { code: 'noRealSolution' }
  | { code: 'overflow' };

const ZERO_PRESERVING_FUNCTIONS = ['sqrt', 'cbrt', 'abs'];
const LOGARITHMS = ['ln', 'log10', 'log2'];

/** Narrows a zero-valued node to the factor that makes it zero: `2*t^2` becomes `t`. */
function diagnoseZero(node: ExpressionNode, scope: Scope): EvaluationFailure {
  const hasZeroFactor =
    node.type === 'negation' ||
    hasOperator(node, '*', '/', '^') ||
    (node.type === 'call' && [...ZERO_PRESERVING_FUNCTIONS, 'exp'].includes(node.name));
  if (!hasZeroFactor) return { code: 'zeroDenominator', denominator: node };
  const factor = listChildren(node).find((child) => evaluateExpression(child, scope) === 0);
  // Without a zero factor, the value has underflowed.
  return factor ? diagnoseZero(factor, scope) : { code: 'overflow' };
}

/** Finds the innermost cause of a non-finite value of `node`. */
export function diagnoseExpression(node: ExpressionNode, scope: Scope): EvaluationFailure {
  const evaluateNode = (child: ExpressionNode) => evaluateExpression(child, scope);
  if (!Number.isNaN(evaluateNode(node))) return { code: 'overflow' };

  const children = listChildren(node);
  const failedChild = children.find((child) => !Number.isFinite(evaluateNode(child)));
  if (failedChild) return diagnoseExpression(failedChild, scope);

  if (hasOperator(node, '/')) {
    const failure = diagnoseZero(node.right, scope);
    const hasNonzeroNumerator = evaluateNode(node.left) !== 0;
    return failure.code === 'zeroDenominator' ? { ...failure, hasNonzeroNumerator } : failure;
  }
  if (node.type === 'call' && node.name === 'tan') {
    return { code: 'zeroDenominator', denominator: { ...node, name: 'cos' } };
  }
  const hasPoleAtZero =
    hasOperator(node, '^') ||
    (node.type === 'call' && [...LOGARITHMS, 'atan2'].includes(node.name));
  return hasPoleAtZero && evaluateNode(children[0]) === 0
    ? diagnoseZero(children[0], scope)
    : { code: 'noRealSolution' };
}
