import type { Scope } from '@/domain/expression/evaluateExpression';
import type { RandomSource } from '@/domain/practice/random/createMulberry32';
import type { SolveRequest, SolveResult } from '@/domain/solver/solution';
import type { EquationResult } from '@/domain/solver/solveEquation';
import { findViolatedBound } from '@/domain/units/valueRange';
import type { Variable } from '@/domain/units/variable';

/** A value is scaled by up to `maxFactor` either way. */
export type Spread = { maxFactor: number; canChangeSign: boolean };

const SIGN_CHANGE_PROBABILITY = 0.3;

/** Returns a random value near `value` in the range of `variable`, or else `value` itself. */
export function varyValue(value: number, variable: Variable, spread: Spread, random: RandomSource) {
  const sign = spread.canChangeSign && random() < SIGN_CHANGE_PROBABILITY ? -1 : 1;
  const scaledValue = sign * value * spread.maxFactor ** (2 * random() - 1);
  const candidate = variable.isInteger ? Math.round(scaledValue) : scaledValue;
  return findViolatedBound(candidate, variable) ? value : candidate;
}

/** Builds the request that a learner would type for `scope`, without rounding. */
export function createRequest(unknown: Variable, givens: Variable[], scope: Scope): SolveRequest {
  const entries = givens.map(({ symbol, siUnit }) => [
    symbol,
    { text: String(scope[symbol]), unitId: siUnit },
  ]);
  return { unknown: unknown.symbol, inputs: Object.fromEntries(entries) };
}

function isClose(actual: number, expected: number, tolerance: number): boolean {
  return Math.abs(actual - expected) <= tolerance * (Math.abs(expected) || tolerance);
}

export function hasRoot(
  result: SolveResult | EquationResult,
  expected: number,
  tolerance: number,
): boolean {
  return result.ok && result.roots.some(({ siValue }) => isClose(siValue, expected, tolerance));
}
