import type { QuantityInput } from './parseQuantity';
import { findDirection } from './parsing/directionWords';
import { normalizeQuantityText } from './parsing/normalizeQuantityText';
import { parseLeadingNumber } from './parsing/parseLeadingNumber';
import { parseMeasurement } from './parsing/parseMeasurement';
import { MAX_QUANTITY_LENGTH } from './quantityError';
import type { Variable } from './variable';

const POWER_OF_TEN_TEXT = '×10^';
const EXPONENT_START = /(?:10\^|[\d.,][eE])(?=[+−-]?\d*$)/;
const LEADING_SIGN = /^\s*([+−-]?)/;

function toggleLeadingSign(text: string): string {
  return text.replace(LEADING_SIGN, (_, sign) => (sign === '' || sign === '+' ? '-' : ''));
}

/** As on a calculator, toggles the exponent's sign while the caret is in it, and else the number's. */
export function toggleSign(text: string, caretIndex: number): string {
  const match = EXPONENT_START.exec(text.slice(0, caretIndex));
  const signIndex = match ? match.index + match[0].length : 0;
  return text.slice(0, signIndex) + toggleLeadingSign(text.slice(signIndex));
}

export function insertPowerOfTen(text: string): string {
  if (/10\^|\d[eE][+-]?\d/.test(text)) return text;
  return text.replace(
    /^(\s*[+−-]?)([\d.,]+(?: \d{3}[\d.,]*)*)?/,
    (_, sign, digits = '1') => `${sign}${digits}${POWER_OF_TEN_TEXT}`,
  );
}

function removeTypedUnit(text: string, variable: Variable): string {
  if (text.length > MAX_QUANTITY_LENGTH) return text;
  const normalizedText = normalizeQuantityText(text);
  const number = parseLeadingNumber(normalizedText);
  if (!number.ok || number.remainder === '') return text;
  const measurement = parseMeasurement(normalizedText, variable.kind);
  // The remainder of `1/2π` or `4.7×10^` holds part of the number.
  if (!measurement.ok && measurement.code !== 'unitMismatch' && /[\dπ]/.test(number.remainder))
    return text;
  const numberText =
    measurement.ok && measurement.value !== number.value
      ? String(measurement.value)
      : normalizedText.slice(0, -number.remainder.length).trim();
  const direction = findDirection(normalizedText);
  return direction ? `${numberText} ${direction}` : numberText;
}

/** Selects `unitId` and removes any typed unit, which would override it. */
export function selectUnit(
  input: QuantityInput,
  unitId: string,
  variable: Variable,
): QuantityInput {
  return { ...input, text: removeTypedUnit(input.text, variable), unitId };
}

/** Returns the unit that `text` names, if it is a unit of `variable`. */
export function findTypedUnitId(text: string, variable: Variable): string | undefined {
  if (text.length > MAX_QUANTITY_LENGTH) return undefined;
  const measurement = parseMeasurement(normalizeQuantityText(text), variable.kind);
  return measurement.ok ? measurement.unit?.id : undefined;
}

/** Turns `36 km/h` into `36` with km/h selected. */
export function moveUnitToPicker(input: QuantityInput, variable: Variable): QuantityInput {
  const unitId = findTypedUnitId(input.text, variable);
  return unitId ? selectUnit(input, unitId, variable) : input;
}
