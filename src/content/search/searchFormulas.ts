import type { Formula } from '@/domain/solver/formula';

import { findFormula } from '../formulaCatalog';
import { isFormula, searchCatalog } from './searchCatalog';

/** Lists the matching formulas, best first, and then the other formulas of each matching topic. */
export function searchFormulas(query: string): Formula[] {
  const matches = searchCatalog(query);
  const formulaIds = new Set([
    ...matches.flatMap((item) => (isFormula(item) ? item.id : [])),
    ...matches.flatMap((item) => (isFormula(item) ? [] : item.formulaIds)),
  ]);
  return [...formulaIds].flatMap((formulaId) => findFormula(formulaId) ?? []);
}
