import { getUnit } from '../getUnit';
import { quantityKinds, type QuantityKindId } from '../quantityKinds';
import type { Unit } from '../unit';
import { parseLeadingNumber, type NumberFailure } from './parseLeadingNumber';
import { parseMixedUnits } from './parseMixedUnits';
import { parseTypedUnit, type UnitFailure } from './parseTypedUnit';

export type Measurement = {
  ok: true;
  value: number;
  sigFigs: number | null;
  /** Null when the text names no unit. */
  unit: Unit | null;
};

export type MeasurementFailure = NumberFailure | UnitFailure;

// A remainder that continues the number, as in `2+3`, `1.2 3` or an unfinished `4.7 x 10^`.
const NUMBER_CONTINUATION = /^(?:[\d.,+*^:-]|[xX] ?\d|[eE][+-]|\/ ?(?:\d|$))/;

/** Splits normalized `text` into a number and the unit typed after it. */
export function parseMeasurement(
  text: string,
  kind: QuantityKindId | null,
): Measurement | MeasurementFailure {
  const number = parseLeadingNumber(text);
  if (!number.ok) return number;
  const { value, sigFigs, remainder } = number;
  if (remainder === '') {
    // `π/4` means radians even while the picker shows degrees.
    const siUnit = number.isPiMultiple && kind ? getUnit(quantityKinds[kind].siUnit) : null;
    return { ok: true, value, sigFigs, unit: siUnit?.containsAngle ? siUnit : null };
  }
  const result = parseTypedUnit(remainder, kind);
  if (result.ok) return { ok: true, value, sigFigs, unit: result.unit };
  if (result.code === 'unknownUnit' && NUMBER_CONTINUATION.test(remainder)) {
    return { ok: false, code: 'notANumber' };
  }
  return parseMixedUnits(text, kind) ?? result;
}
