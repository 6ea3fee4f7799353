import type { Scope } from '@/domain/expression/evaluateExpression';
import type { SolveRequest } from '@/domain/solver/solution';
import type { Variable } from '@/domain/units/variable';

/** Builds the request that a learner would type for `scope`, without rounding. */
export function createRequest(unknown: Variable, givens: Variable[], scope: Scope): SolveRequest {
  const entries = givens.map(({ symbol, siUnit }) => [
    symbol,
    { text: String(scope[symbol]), unitId: siUnit },
  ]);
  return { unknown: unknown.symbol, inputs: Object.fromEntries(entries) };
}
