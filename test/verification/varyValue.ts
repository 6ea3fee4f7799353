import type { RandomSource } from '@/domain/practice/random/createMulberry32';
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
