import { evaluateExpression, type Scope } from './evaluateExpression';
import type { ExpressionNode } from './expressionNode';
import { parseExpression } from './parseExpression';

/** Holds when `greater` exceeds `lesser`. */
export type Constraint = { source: string; greater: ExpressionNode; lesser: ExpressionNode };

export function parseConstraint(source: string): Constraint {
  const sides = source.split(/[<>]/);
  if (sides.length !== 2 || source.includes('=')) {
    throw new Error(`Constraint "${source}" must have exactly one "<" or ">", and no "="`);
  }
  const [greater, lesser] = (source.includes('>') ? sides : sides.reverse()).map(parseExpression);
  return { source, greater, lesser };
}

export const satisfiesConstraint = ({ greater, lesser }: Constraint, scope: Scope) =>
  evaluateExpression(greater, scope) > evaluateExpression(lesser, scope);
