import type { BoundFormula } from '@/domain/solver/equationSet';
import { expandSolvable, type Relation, type SolvableDefinition } from '@/domain/solver/formula';

/** States simultaneous equations as one `expression`, solved only for the symbols in `roots`. */
export function combineEquations(
  name: string,
  expression: string,
  roots: SolvableDefinition,
  options: Pick<Relation, 'noRealSolutionReason' | 'poleReasons' | 'conditions'> = {},
): BoundFormula {
  const relation = {
    id: 'combination',
    name,
    expression,
    solvable: expandSolvable(roots),
    unknownSymbols: Object.keys(roots),
    ...options,
  };
  return { getFormula: () => relation, bindings: {} };
}
