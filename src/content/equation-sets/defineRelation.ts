import type { BoundFormula } from '@/domain/solver/equationSet';
import { expandSolvable, type SolvableDefinition } from '@/domain/solver/formula';

/**
 * Defines an equation of one situation that `isolateSymbol` cannot rearrange. Its left side is
 * one symbol, and `roots` lists every root of each other symbol, as a formula's `solvable` does.
 */
export function defineRelation(
  name: string,
  expression: string,
  roots: SolvableDefinition,
  noRealSolutionReason?: Record<string, string>,
): BoundFormula {
  const [left, right] = expression.split(' = ');
  const solvable = expandSolvable({ [left]: right, ...roots });
  return {
    getFormula: () => ({ id: 'relation', name, expression, solvable, noRealSolutionReason }),
    bindings: {},
  };
}
