import { getUnit } from '../getUnit';
import { quantityKinds, type QuantityKindId } from '../quantityKinds';
import { DIMENSIONLESS_UNIT_ID, type Unit } from '../unit';
import { findDirection, removeDirection } from './directionWords';
import { NOT_A_NUMBER, type LeadingNumber, type NumberFailure } from './leadingNumber';
import { parseLeadingNumber } from './parseLeadingNumber';
import { parseMixedUnits } from './parseMixedUnits';
import { parseTypedUnit, type UnitFailure } from './parseTypedUnit';

export type Measurement = {
  ok: true;
  value: number;
  sigFigs: number | null;
  /** Null when the text names no unit. */
  unit: Unit | null;
  /** A word after the unit, such as `west`. It has not changed the sign of `value`. */
  direction?: string;
};

export type MeasurementFailure =
  | NumberFailure
  | UnitFailure
  | { ok: false; code: 'ambiguousDuration' }
  | { ok: false; code: 'arithmetic' | 'uncertainty' };

const UNCERTAINTY = /^(?:±|\+ ?\/? ?-)/;
// An operator and an operand, unless they are an unfinished or flattened power of ten.
const ARITHMETIC = /^(?:[√π]|(?:[+/^-]|[*xX](?! ?10)) ?\(?\.?[\d√π])/;
// A remainder that continues the number, as in `1.2 3` or an unfinished `4.7 x 10^`.
const NUMBER_CONTINUATION = /^(?:[\d.,+*^:-]|[xX] ?\d|[eE][+-]|\/ ?(?:\d|$))/;
const TWO_PART_DURATION = /^\d+:[0-5]\d(?: ?[a-z]+)?$/i;

/** Whatever the picker shows, `π/4` is not in degrees and `1/8` is not in percent. */
function findImpliedUnit({ form }: LeadingNumber, kind: QuantityKindId | null): Unit | null {
  if (!form || !kind) return null;
  const siUnit = getUnit(quantityKinds[kind].siUnit);
  const isImplied =
    form === 'piMultiple' ? siUnit.containsAngle : siUnit.id === DIMENSIONLESS_UNIT_ID;
  return isImplied ? siUnit : null;
}

/** Names a more specific cause than `unitFailure` when `remainder` belongs to the number. */
function diagnoseRemainder(
  text: string,
  remainder: string,
  kind: QuantityKindId | null,
  unitFailure: UnitFailure,
): MeasurementFailure {
  if (kind === 'time' && TWO_PART_DURATION.test(text))
    return { ok: false, code: 'ambiguousDuration' };
  if (unitFailure.code !== 'unknownUnit') return unitFailure;
  if (UNCERTAINTY.test(remainder)) return { ok: false, code: 'uncertainty' };
  if (ARITHMETIC.test(remainder)) return { ok: false, code: 'arithmetic' };
  return NUMBER_CONTINUATION.test(remainder) ? NOT_A_NUMBER : unitFailure;
}

/** Splits normalized `text` into a number and the unit typed after it. */
export function parseMeasurement(
  text: string,
  kind: QuantityKindId | null,
): Measurement | MeasurementFailure {
  const number = parseLeadingNumber(text);
  if (!number.ok) return number;
  const { value, sigFigs, remainder } = number;
  if (remainder === '') return { ok: true, value, sigFigs, unit: findImpliedUnit(number, kind) };
  // This comes first, since the 5 of `30deg5arcmin` also reads as a power.
  const mixedMeasurement = parseMixedUnits(text, kind);
  if (mixedMeasurement) return mixedMeasurement;
  const result = parseTypedUnit(remainder, kind);
  if (result.ok) return { ok: true, value, sigFigs, unit: result.unit };

  const direction = kind === 'angle' ? undefined : findDirection(text);
  if (!direction) return diagnoseRemainder(text, remainder, kind, result);
  const measurement = parseMeasurement(removeDirection(text), kind);
  if (!measurement.ok) return measurement;
  // Two directions, as in `north east`, lie along no one axis.
  return measurement.direction ? result : { ...measurement, direction };
}
