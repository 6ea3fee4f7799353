import { clampNumber } from '@/domain/common/clampNumber';

export const MIN_SIG_FIGS = 2;
/** Shown when no input is a measurement. */
export const DEFAULT_SIG_FIGS = 4;
/** The decimal digits that a double always preserves. */
export const MAX_SIG_FIGS = 15;

/** The magnitude is `digits[0].digits[1…] × 10^exponent`. */
type RoundedDecimal = { digits: string; exponent: number };

/** Counts from the first nonzero digit of a plain decimal, trailing zeros included. Null for zero. */
export function countSignificantFigures(decimalText: string): number | null {
  const firstIndex = decimalText.search(/[1-9]/);
  if (firstIndex < 0) return null;
  return decimalText.length - firstIndex - (decimalText.includes('.', firstIndex) ? 1 : 0);
}

/** Returns a result's figure count, and the index of the input count that set it. */
export function resolveSigFigs(counts: readonly (number | null)[]): {
  sigFigs: number;
  limitingIndex: number | null;
} {
  let smallestCount = Infinity;
  let limitingIndex: number | null = null;
  for (let index = 0; index < counts.length; index += 1) {
    const count = counts[index];
    if (count !== null && count < smallestCount) {
      smallestCount = count;
      limitingIndex = index;
    }
  }
  if (limitingIndex === null) return { sigFigs: DEFAULT_SIG_FIGS, limitingIndex };
  return { sigFigs: clampNumber(smallestCount, MIN_SIG_FIGS, MAX_SIG_FIGS), limitingIndex };
}

/**
 * Rounds the magnitude of a finite `value` half away from zero. It works on the 15-digit decimal,
 * because the double nearest to 1.005 lies below the tie.
 */
export function roundDecimal(value: number, sigFigs: number): RoundedDecimal {
  const digitCount = clampNumber(sigFigs, 1, MAX_SIG_FIGS);
  const text = Math.abs(value).toExponential(MAX_SIG_FIGS - 1);
  const allDigits = text[0] + text.slice(2, MAX_SIG_FIGS + 1);
  const exponent = Number(text.slice(MAX_SIG_FIGS + 2));
  const truncated = allDigits.slice(0, digitCount);
  if (allDigits.charAt(digitCount) < '5') return { digits: truncated, exponent };
  const incremented = String(Number(truncated) + 1);
  return {
    digits: incremented.slice(0, digitCount),
    exponent: exponent + incremented.length - digitCount,
  };
}

export function roundToSigFigs(value: number, sigFigs: number): number {
  if (!Number.isFinite(value)) return value;
  const { digits, exponent } = roundDecimal(value, sigFigs);
  return Number(`${value < 0 ? '-' : ''}0.${digits}e${exponent + 1}`);
}
