import { convertToSi, findConversionById } from './convertUnit';
import { findAmbiguity } from './findAmbiguity';
import { findUnit } from './getUnit';
import { normalizeQuantityText } from './parsing/normalizeQuantityText';
import { parseMeasurement } from './parsing/parseMeasurement';
import {
  createQuantityError,
  MAX_QUANTITY_LENGTH,
  type QuantityError,
  type QuantityFailure,
} from './quantityError';
import { findViolatedBound, isSigned } from './valueRange';
import type { Variable } from './variable';

export type QuantityInput = {
  text: string;
  /** The picker's unit. A unit typed in `text` overrides it. */
  unitId: string;
  /** The figure count of a carried result, whose `text` is unrounded. */
  sigFigs?: number;
};

export type ParsedQuantity = {
  ok: true;
  /** Infinite only for a variable with `canBeInfinite`. */
  siValue: number;
  /** In `unitId`. */
  value: number;
  /** The typed unit, or else the picker's. */
  unitId: string;
  /** Null when the input does not limit a result: zero, a fraction or an integer count. */
  sigFigs: number | null;
};

type QuantityResult = ParsedQuantity | { ok: false; error: QuantityError };

const MAX_CHARGE_NUMBER = 118;

/** The 2 of `2e` counts elementary charges, so it is not a measurement. */
function isChargeNumber(value: number, unitId: string): boolean {
  return unitId === 'e' && Number.isInteger(value) && Math.abs(value) <= MAX_CHARGE_NUMBER;
}

function createFailure(failure: QuantityFailure, text: string, variable: Variable): QuantityResult {
  return { ok: false, error: createQuantityError(failure, text, variable) };
}

function findUnitFailure(unitId: string, variable: Variable): QuantityFailure | null {
  if (findConversionById(unitId, variable.kind)) return null;
  const unit = findUnit(unitId);
  return unit
    ? { ok: false, code: 'unitMismatch', unit }
    : { ok: false, code: 'unknownUnit', unitText: unitId };
}

function findValueFailure(
  value: number,
  siValue: number,
  unitId: string,
  variable: Variable,
): QuantityFailure | null {
  if (!Number.isFinite(value)) {
    if (!variable.canBeInfinite) return { code: 'infinite' };
  } else if (!Number.isFinite(siValue)) {
    return { ok: false, code: 'numberOutOfRange' };
  } else if (variable.isInteger && !Number.isInteger(siValue)) {
    return { code: 'notInteger' };
  }
  const bound = findViolatedBound(siValue, variable);
  return bound && { code: bound === 'min' ? 'belowMin' : 'aboveMax', unitId };
}

/** Parses typed text for `variable`, converts it to SI and checks it against the variable's range. */
export function parseQuantity(input: QuantityInput, variable: Variable): QuantityResult {
  if (input.text.length > MAX_QUANTITY_LENGTH)
    return createFailure({ code: 'tooLong' }, '', variable);
  const text = normalizeQuantityText(input.text);
  if (text === '') return createFailure({ code: 'empty' }, text, variable);
  const measurement = parseMeasurement(text, variable.kind);
  if (!measurement.ok) return createFailure(measurement, text, variable);

  const unitId = measurement.unit?.id ?? input.unitId;
  const textFailure =
    findUnitFailure(unitId, variable) ?? findAmbiguity(measurement, input, variable);
  if (textFailure) return createFailure(textFailure, text, variable);

  const dropsSign = variable.isSignIgnored && !isSigned(variable);
  const value = dropsSign ? Math.abs(measurement.value) : measurement.value;
  const siValue = convertToSi(value, unitId, variable.kind);
  const valueFailure = findValueFailure(value, siValue, unitId, variable);
  if (valueFailure) return createFailure(valueFailure, text, variable);

  const isExact =
    variable.isInteger || isChargeNumber(value, unitId) || measurement.sigFigs === null;
  const sigFigs = isExact ? null : (input.sigFigs ?? measurement.sigFigs);
  return { ok: true, siValue, value, unitId, sigFigs };
}
