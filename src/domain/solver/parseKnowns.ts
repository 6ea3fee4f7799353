import type { Scope } from '@/domain/expression/evaluateExpression';
import { parseQuantity } from '@/domain/units/parseQuantity';
import type { QuantityError } from '@/domain/units/quantityError';
import type { Variable } from '@/domain/units/variable';

import type { Known, SolveRequest } from './solution';
import type { SolveError } from './solveError';

type ParseResult = { ok: true; knowns: Known[]; scope: Scope } | { ok: false; error: SolveError };

/** Parses the input of each of `variables`. A missing input counts as an empty field. */
export function parseKnowns(variables: Variable[], inputs: SolveRequest['inputs']): ParseResult {
  const knowns: Known[] = [];
  const scope: Record<string, number> = {};
  const inputErrors: QuantityError[] = [];
  for (const variable of variables) {
    const input = inputs[variable.symbol] ?? { text: '', unitId: variable.siUnit };
    const quantity = parseQuantity(input, variable);
    if (quantity.ok) {
      knowns.push({ variable, quantity });
      scope[variable.symbol] = quantity.siValue;
    } else {
      inputErrors.push(quantity.error);
    }
  }
  return inputErrors.length > 0
    ? { ok: false, error: { code: 'invalidInputs', inputErrors } }
    : { ok: true, knowns, scope };
}
