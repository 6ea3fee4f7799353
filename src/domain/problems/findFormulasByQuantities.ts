import type { Formula } from '@/domain/solver/formula';
import type { QuantityKindId } from '@/domain/units/quantityKinds';
import type { Variable } from '@/domain/units/variable';

import { getGroupId } from './quantityGroups';

/** Ids are quantity group ids. A repeated known id stands for several values, such as two speeds. */
type QuantityQuery = {
  knownIds: readonly QuantityKindId[];
  targetId: QuantityKindId | null;
};

export type FormulaMatch = {
  formula: Formula;
  unknown: Variable;
  /** The variables that are neither known nor prefilled. */
  missingVariables: Variable[];
  unusedKnownCount: number;
};

function matchFormula(
  formula: Formula,
  { knownIds, targetId }: QuantityQuery,
): FormulaMatch | null {
  const target = formula.variables.find(({ kind }) => getGroupId(kind) === targetId);
  if (targetId && !target) return null;

  const unusedIds = [...knownIds];
  const missingVariables: Variable[] = [];
  // Later variables are matched first, which leaves the formula's subject as the unknown.
  const candidates = formula.variables.filter((variable) => variable !== target).reverse();
  for (const isPrefilled of [false, true]) {
    for (const variable of candidates.filter(
      ({ defaultText }) => Boolean(defaultText) === isPrefilled,
    )) {
      const index = unusedIds.indexOf(getGroupId(variable.kind));
      if (index >= 0) unusedIds.splice(index, 1);
      else if (!isPrefilled) missingVariables.unshift(variable);
    }
  }
  const unknown = target ?? missingVariables.shift();
  const usesNoKnown = knownIds.length > 0 && unusedIds.length === knownIds.length;
  if (!unknown || usesNoKnown) return null;
  return { formula, unknown, missingVariables, unusedKnownCount: unusedIds.length };
}

/** Lists first the formulas that need nothing more and leave no known quantity unused. */
export function findFormulasByQuantities(
  formulas: readonly Formula[],
  query: QuantityQuery,
): FormulaMatch[] {
  if (!query.targetId && query.knownIds.length === 0) return [];
  const countDifferences = (match: FormulaMatch) =>
    match.missingVariables.length + match.unusedKnownCount;
  return formulas
    .flatMap((formula) => matchFormula(formula, query) ?? [])
    .sort(
      (first, second) =>
        countDifferences(first) - countDifferences(second) ||
        first.missingVariables.length - second.missingVariables.length,
    );
}
