import {
  areDimensionsEqual,
  DIMENSIONLESS,
  divideDimensions,
  isDimensionless,
  multiplyDimensions,
  raiseDimension,
  type Dimension,
} from '@/domain/units/dimension';
import type { Variable } from '@/domain/units/variable';

import { evaluateExpression, type Scope } from './evaluateExpression';
import {
  listChildren,
  type BinaryNode,
  type CallNode,
  type ExpressionNode,
} from './expressionNode';

type DimensionedSymbol = Pick<Variable, 'symbol' | 'dimension'>;

/** `node` is the innermost subexpression whose operands have incompatible dimensions. */
type DimensionResult = { ok: true; dimension: Dimension } | { ok: false; node: ExpressionNode };

const FUNCTION_POWERS: Partial<Record<CallNode['name'], number>> = {
  sqrt: 1 / 2,
  cbrt: 1 / 3,
  abs: 1,
};

/**
 * The dimension of V^γ depends on γ. Each symbol takes a distinct transcendental value there, so
 * that two exponents are equal only if they are equal for every value of γ.
 */
function createGenericScope(variables: readonly DimensionedSymbol[]): Scope {
  return Object.fromEntries(
    variables.map(({ symbol }, index) => [symbol, 2 + Math.sin(index + 1)]),
  );
}

function inferCall(node: CallNode, [first, second]: Dimension[]): Dimension | null {
  const power = FUNCTION_POWERS[node.name];
  if (power !== undefined) return raiseDimension(first, power);
  return areDimensionsEqual(first, second ?? DIMENSIONLESS) ? DIMENSIONLESS : null;
}

function inferBinary(
  node: BinaryNode,
  [left, right]: Dimension[],
  variables: readonly DimensionedSymbol[],
): Dimension | null {
  switch (node.operator) {
    case '*':
      return multiplyDimensions(left, right);
    case '/':
      return divideDimensions(left, right);
    case '^':
      if (!isDimensionless(right)) return null;
      if (isDimensionless(left)) return DIMENSIONLESS;
      return raiseDimension(left, evaluateExpression(node.right, createGenericScope(variables)));
    default:
      return areDimensionsEqual(left, right) ? left : null;
  }
}

function combineDimensions(
  node: ExpressionNode,
  operands: Dimension[],
  variables: readonly DimensionedSymbol[],
): Dimension | null {
  switch (node.type) {
    case 'number':
      return DIMENSIONLESS;
    case 'constant':
      return node.constant.dimension;
    case 'variable': {
      const variable = variables.find(({ symbol }) => symbol === node.name);
      if (!variable) throw new Error(`Symbol "${node.name}" is neither a variable nor a constant`);
      return variable.dimension;
    }
    case 'negation':
      return operands[0];
    case 'call':
      return inferCall(node, operands);
    case 'binary':
      return inferBinary(node, operands, variables);
  }
}

export function inferDimension(
  node: ExpressionNode,
  variables: readonly DimensionedSymbol[],
): DimensionResult {
  const operands: Dimension[] = [];
  for (const child of listChildren(node)) {
    const result = inferDimension(child, variables);
    if (!result.ok) return result;
    operands.push(result.dimension);
  }
  const dimension = combineDimensions(node, operands, variables);
  return dimension ? { ok: true, dimension } : { ok: false, node };
}
