import type { BoundFormula } from '@/domain/solver/equationSet';
import type { Relation } from '@/domain/solver/formula';

const IDENTITY: Relation = {
  id: 'definition',
  name: 'Definition',
  expression: 'left = right',
  solvable: { left: [{ expression: 'right' }], right: [{ expression: 'left' }] },
};

/**
 * Defines a total, a change, a ratio or a piece of geometry that belongs to one situation.
 * Each symbol occurs once in `equation`, so `isolateSymbol` can rearrange it.
 */
export function defineQuantity(
  name: string,
  equation: string,
  options: Pick<BoundFormula, 'optionalSymbol'> = {},
): BoundFormula {
  const [left, right] = equation.split('=');
  return { getFormula: () => IDENTITY, bindings: { left, right }, name, ...options };
}
