import type { Formula } from '@/domain/solver/formula';

import { findFormula } from '../formulaCatalog';
import { searchCatalog } from './searchCatalog';

/** Lists the matching formulas, best first, and then the other formulas of each matching topic. */
export function searchFormulas(query: string): Formula[] {
  const matches = searchCatalog(query);
  const formulaIds = new Set([
    ...matches.flatMap((item) => ('variables' in item ? item.id : [])),
    ...matches.flatMap((item) => ('formulaIds' in item ? item.formulaIds : [])),
  ]);
  return [...formulaIds].flatMap((formulaId) => findFormula(formulaId) ?? []);
}
