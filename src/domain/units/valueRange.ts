/** Bounds are in SI units; null means unbounded. */
export type ValueRange = {
  min: number | null;
  max: number | null;
  isMinExclusive: boolean;
  isMaxExclusive: boolean;
};

// Unit conversion and evaluation can move a value that is on a bound by a few ulps.
const RELATIVE_BOUND_TOLERANCE = 1e-15;

/** Returns the bound that `siValue` violates, or null when it is in range. */
export function findViolatedBound(siValue: number, range: ValueRange): 'min' | 'max' | null {
  const { min, max } = range;
  if (min !== null) {
    const tolerance = Math.abs(min) * RELATIVE_BOUND_TOLERANCE;
    if (range.isMinExclusive ? siValue <= min : siValue < min - tolerance) return 'min';
  }
  if (max !== null) {
    const tolerance = Math.abs(max) * RELATIVE_BOUND_TOLERANCE;
    if (range.isMaxExclusive ? siValue >= max : siValue > max + tolerance) return 'max';
  }
  return null;
}

export function isSigned({ min }: ValueRange): boolean {
  return min === null || min < 0;
}
