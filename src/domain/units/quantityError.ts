import { printVariable } from '@/domain/expression/printSymbol';

import { describeAmbiguity, type QuantityChoice } from './describeAmbiguity';
import { describeLimit } from './describeLimit';
import type { Ambiguity } from './findAmbiguity';
import { findDefaultKind } from './findDefaultKind';
import { formatUnit } from './formatUnit';
import type { MeasurementFailure } from './parsing/parseMeasurement';
import { quantityKinds, type QuantityKindId } from './quantityKinds';
import type { Unit } from './unit';
import type { Variable } from './variable';

export const MAX_QUANTITY_LENGTH = 100;
const SUGGESTED_UNIT_COUNT = 3;
const VECTOR_MAGNITUDE_KINDS: readonly QuantityKindId[] = [
  'speed',
  'relativisticSpeed',
  'angularSpeed',
  'accelerationMagnitude',
  'gravitationalField',
  'forceMagnitude',
  'momentumMagnitude',
  'electricFieldMagnitude',
  'magneticFieldMagnitude',
];

export type QuantityFailure =
  | MeasurementFailure
  | Ambiguity
  | { code: 'empty' | 'tooLong' | 'notInteger' | 'infinite' }
  | { code: 'belowMin' | 'aboveMax'; unitId: string };

type ErrorText = {
  message: string;
  /** A second sentence that says what to do. */
  detail?: string;
  choices?: QuantityChoice[];
};

export type QuantityError = ErrorText & { code: QuantityFailure['code']; symbol: string };

function suggestUnits(variable: Variable): string {
  if (formatUnit(variable.siUnit) === '') return 'Enter a number with no unit.';
  const symbols = variable.allowedUnits.slice(0, SUGGESTED_UNIT_COUNT).map(formatUnit);
  const lastOption =
    variable.allowedUnits.length > symbols.length ? 'another unit from the list' : symbols.pop();
  return `Use ${[symbols.join(', '), lastOption].filter(Boolean).join(' or ')}.`;
}

function describeMismatch(unit: Unit, variable: Variable): string {
  const kind = unit.terms.length > 0 ? findDefaultKind(unit) : undefined;
  if (!kind) return suggestUnits(variable);
  const label = quantityKinds[kind].label.toLowerCase();
  return `${formatUnit(unit.id)} measures ${label}. ${suggestUnits(variable)}`;
}

function describeBelowMin(variable: Variable, unitId: string): ErrorText {
  const message = describeLimit(variable, 'min', unitId);
  return variable.min === 0 && VECTOR_MAGNITUDE_KINDS.includes(variable.kind)
    ? { message, detail: 'This is a size with no direction, so leave out the minus sign.' }
    : { message };
}

function describeFailure(failure: QuantityFailure, text: string, variable: Variable): ErrorText {
  const symbol = printVariable(variable).plain;
  switch (failure.code) {
    case 'empty':
      return { message: `Enter a value for ${symbol}` };
    case 'tooLong':
      return { message: `That is too long: use at most ${MAX_QUANTITY_LENGTH} characters` };
    case 'notANumber':
      return { message: "That isn't a number", detail: 'Write it like 4.7, 3/4 or 4.7e3.' };
    case 'arithmetic':
      return { message: 'Enter one number, not a calculation', detail: 'Work it out first.' };
    case 'uncertainty':
      return { message: 'Enter one number, without the ± part' };
    case 'infinite':
      return { message: "This value can't be infinite" };
    case 'zeroDenominator':
      return { message: "A fraction can't have zero on the bottom" };
    case 'numberOutOfRange':
      return { message: 'That number is too large or too small to calculate with' };
    case 'notInteger':
      return { message: `${symbol} must be a whole number` };
    case 'belowMin':
      return describeBelowMin(variable, failure.unitId);
    case 'aboveMax':
      return { message: describeLimit(variable, 'max', failure.unitId) };
    case 'unknownUnit':
      return {
        message: `“${failure.unitText}” isn't a known unit`,
        detail: suggestUnits(variable),
      };
    case 'unitMismatch':
      return {
        message: `Units don't match for ${symbol}`,
        detail: describeMismatch(failure.unit, variable),
      };
    default:
      return describeAmbiguity(failure, text, variable);
  }
}

/** `text` is the normalized text that failed. */
export function createQuantityError(
  failure: QuantityFailure,
  text: string,
  variable: Variable,
): QuantityError {
  return {
    code: failure.code,
    symbol: variable.symbol,
    ...describeFailure(failure, text, variable),
  };
}
