import type { Label } from '@/domain/expression/layoutRules';
import { MAX_PLAIN_EXPONENT } from '@/domain/units/formatNumber';
import {
  formatQuantity,
  formatQuantitySpeech,
  formatQuantityTex,
} from '@/domain/units/formatQuantity';
import { roundDecimal, roundToSigFigs } from '@/domain/units/significantFigures';

export const GUARD_FIGURE_COUNT = 2;
// Enough for 293.15 K and 101325 Pa.
const MAX_EXACT_FIGURE_COUNT = 6;
const RELATIVE_EXACTNESS_TOLERANCE = 1e-12;

/** `value` is in `unitId`. Without `sigFigs`, trailing zeros are dropped. */
export function printQuantity(value: number, unitId: string, sigFigs?: number): Label {
  const plain = formatQuantity(value, unitId, sigFigs);
  const unsignedForm = /^[\d.]+$/.test(plain) ? 'number' : 'quantity';
  return {
    tex: formatQuantityTex(value, unitId, sigFigs),
    plain,
    speech: formatQuantitySpeech(value, unitId, sigFigs),
    form: value < 0 ? 'negative' : unsignedForm,
  };
}

/** Prints at least `minSigFigs`. The notation claims no figure count, so 1200 is not 1.2 × 10³. */
export function printUnrounded(value: number, unitId: string, minSigFigs: number): Label {
  const { exponent } = roundDecimal(value, minSigFigs);
  const integerDigitCount = exponent <= MAX_PLAIN_EXPONENT ? exponent + 1 : 0;
  return printQuantity(value, unitId, Math.max(minSigFigs, integerDigitCount));
}

/** Returns the smallest count from `minCount` to `maxCount` that prints `value` without loss. */
export function findExactFigureCount(value: number, minCount: number, maxCount: number) {
  for (let count = minCount; count <= Math.max(minCount, maxCount); count += 1) {
    const error = Math.abs(roundToSigFigs(value, count) - value);
    if (error <= RELATIVE_EXACTNESS_TOLERANCE * Math.abs(value)) return count;
  }
  return null;
}

/**
 * Prints a value that later lines calculate with: in full if it is short, and otherwise with guard
 * figures beyond `resultSigFigs`, so that the printed numbers reproduce the printed result.
 */
export function printIntermediate(
  value: number,
  unitId: string,
  resultSigFigs: number,
  minSigFigs = resultSigFigs,
): Label {
  const guardedCount = Math.max(minSigFigs, resultSigFigs + GUARD_FIGURE_COUNT);
  const maxCount = Math.max(guardedCount, MAX_EXACT_FIGURE_COUNT);
  const count = findExactFigureCount(value, minSigFigs, maxCount) ?? guardedCount;
  return printUnrounded(value, unitId, count);
}
