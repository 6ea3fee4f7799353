import type { BoundFormula } from '@/domain/solver/equationSet';
import { NUMERIC, type Relation } from '@/domain/solver/formula';

/**
 * Defines an equation of one situation that `isolateSymbol` cannot rearrange. Its left side is
 * one symbol, and `roots` lists every root of each other symbol.
 */
export function defineRelation(
  name: string,
  equation: string,
  roots: Record<string, string[] | typeof NUMERIC>,
): BoundFormula {
  const [left, right] = equation.split(' = ');
  const solvable: Relation['solvable'] = { [left]: [{ expression: right }] };
  for (const [symbol, forms] of Object.entries(roots)) {
    solvable[symbol] = forms === NUMERIC ? NUMERIC : forms.map((expression) => ({ expression }));
  }
  return {
    getFormula: () => ({ id: 'relation', name, expression: equation, solvable }),
    bindings: {},
  };
}
