import { roundToSigFigs } from '@/domain/units/significantFigures';

import type { NumericQuestion } from '../question';

// Keeps the bounds inclusive in floating point, where 5.15 - 5 exceeds 0.03 * 5.
const RELATIVE_ROUNDING_ERROR = 1e-12;
// The share of `tolerancePct` that g = 9.8 m/s² or a step rounded to three figures may use up.
const WORKING_ERROR_SHARE = 0.25;

type Tolerance = Pick<NumericQuestion, 'sigFigs' | 'tolerancePct' | 'absoluteTolerance'>;
type AcceptedRange = { min: number; max: number };

/** Returns the values that count as `target`: its tolerance, extended to reach `roundedTarget`. */
export function getAcceptedRange(
  target: number,
  { sigFigs, tolerancePct, absoluteTolerance }: Tolerance,
  roundedTarget = roundToSigFigs(target, sigFigs),
): AcceptedRange {
  const { abs, min, max } = Math;
  const tolerance = max((abs(target) * tolerancePct) / 100, absoluteTolerance);
  const margin = (abs(target) + tolerance) * RELATIVE_ROUNDING_ERROR;
  return {
    min: min(target - tolerance, roundedTarget) - margin,
    max: max(target + tolerance, roundedTarget) + margin,
  };
}

/**
 * Near a rounding boundary a correct calculation may round either way: 14.51 to 14 or 15.
 * Each range holds one rounded value, with a margin for the error of a unit conversion.
 */
function listRoundedRanges(target: number, { sigFigs, tolerancePct }: Tolerance): AcceptedRange[] {
  const workingError = (target * tolerancePct * WORKING_ERROR_SHARE) / 100;
  return [target - workingError, target + workingError].map((value) => {
    const roundedValue = roundToSigFigs(value, sigFigs);
    const margin = Math.abs(roundedValue) * RELATIVE_ROUNDING_ERROR;
    return { min: roundedValue - margin, max: roundedValue + margin };
  });
}

/** Lists every range in which a response in the question's unit counts as `target`. */
export function listAcceptedRanges(target: number, tolerance: Tolerance): AcceptedRange[] {
  return [getAcceptedRange(target, tolerance), ...listRoundedRanges(target, tolerance)];
}

export function isInRange(value: number, { min, max }: AcceptedRange): boolean {
  return value >= min && value <= max;
}

export function doRangesOverlap(ranges: AcceptedRange[], otherRanges: AcceptedRange[]): boolean {
  return ranges.some(({ min, max }) =>
    otherRanges.some((other) => min <= other.max && other.min <= max),
  );
}
