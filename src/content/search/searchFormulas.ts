import type { Formula } from '@/domain/solver/formula';

import { searchCatalog } from './searchCatalog';
import { findFormula } from '../formulaCatalog';

/** Lists the matching formulas, best first, and then the other formulas of each matching topic. */
export function searchFormulas(query: string): Formula[] {
  const matches = searchCatalog(query);
  const formulaIds = new Set([
    ...matches.flatMap((item) => ('variables' in item ? item.id : [])),
    ...matches.flatMap((item) => ('formulaIds' in item ? item.formulaIds : [])),
  ]);
  return [...formulaIds].flatMap((formulaId) => findFormula(formulaId) ?? []);
}
