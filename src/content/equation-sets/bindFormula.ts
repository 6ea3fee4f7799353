import type { BoundFormula } from '@/domain/solver/equationSet';

import { findFormula } from '../formulaCatalog';

/** Applies a catalog formula to a set. A symbol that `bindings` omits keeps its name. */
export function bindFormula(
  formulaId: string,
  bindings: BoundFormula['bindings'] = {},
  options: Pick<BoundFormula, 'name' | 'optionalSymbol'> = {},
): BoundFormula {
  const getFormula = () => {
    const formula = findFormula(formulaId);
    if (!formula) throw new Error(`Unknown formulaId "${formulaId}" in an equation set`);
    return formula;
  };
  return { getFormula, bindings, ...options };
}
