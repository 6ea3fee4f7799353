import { getUnit } from '../getUnit';
import { quantityKinds, type QuantityKindId } from '../quantityKinds';
import { DIMENSIONLESS_UNIT_ID, type Unit } from '../unit';
import { parseLeadingNumber, type LeadingNumber, type NumberFailure } from './parseLeadingNumber';
import { parseMixedUnits } from './parseMixedUnits';
import { parseTypedUnit, type UnitFailure } from './parseTypedUnit';

export type Measurement = {
  ok: true;
  value: number;
  sigFigs: number | null;
  /** Null when the text names no unit. */
  unit: Unit | null;
};

export type MeasurementFailure =
  NumberFailure | UnitFailure | { ok: false; code: 'ambiguousDuration' };

// A remainder that continues the number, as in `2+3`, `1.2 3` or an unfinished `4.7 x 10^`.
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
  if (kind === 'time' && TWO_PART_DURATION.test(text))
    return { ok: false, code: 'ambiguousDuration' };
  if (result.code === 'unknownUnit' && NUMBER_CONTINUATION.test(remainder)) {
    return { ok: false, code: 'notANumber' };
  }
  return result;
}
