import type { QuantityInput } from './parseQuantity';
import type { Measurement } from './parsing/parseMeasurement';
import type { Variable } from './variable';

export type Ambiguity =
  | { code: 'ambiguousDirection'; direction: string }
  | { code: 'ambiguousPercentage'; value: number; sigFigs: number };

/** Finds a second meaning that a valid `measurement` has in the field of `variable`. */
export function findAmbiguity(
  { value, sigFigs, unit, direction }: Measurement,
  input: QuantityInput,
  variable: Variable,
): Ambiguity | null {
  // What a direction means depends on the formula's axes and on the other fields.
  if (direction) return { code: 'ambiguousDirection', direction };
  // An efficiency typed as 0.35 rarely means 0.35%. A carried result has `input.sigFigs`.
  const isDefaultPercent =
    input.unitId === '%' && variable.defaultUnit === '%' && !unit && input.sigFigs === undefined;
  if (isDefaultPercent && variable.max === 1 && sigFigs !== null && value > 0 && value <= 1) {
    return { code: 'ambiguousPercentage', value, sigFigs };
  }
  return null;
}
