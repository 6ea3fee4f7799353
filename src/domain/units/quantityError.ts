import { printVariable } from '@/domain/expression/printSymbol';

import { describeLimit } from './describeLimit';
import { findDefaultKind } from './findDefaultKind';
import { formatUnit, formatUnitSpeech } from './formatUnit';
import type { MeasurementFailure } from './parsing/parseMeasurement';
import { quantityKinds } from './quantityKinds';
import type { Unit } from './unit';
import type { Variable } from './variable';

export const MAX_QUANTITY_LENGTH = 100;
const SUGGESTED_UNIT_COUNT = 3;
const MAX_CHOICE_COUNT = 4;

export type QuantityFailure =
  | MeasurementFailure
  | { code: 'empty' | 'tooLong' | 'notInteger' }
  | { code: 'belowMin' | 'aboveMax'; unitId: string };

/** `text` replaces the field's whole text. */
type QuantityChoice = { label: string; text: string };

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

function createChoiceText(choices: QuantityChoice[]): ErrorText {
  return { message: `${choices.map(({ label }) => label).join(' or ')}?`, choices };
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
    case 'zeroDenominator':
      return { message: "A fraction can't have zero on the bottom" };
    case 'numberOutOfRange':
      return { message: 'That number is too large or too small to calculate with' };
    case 'notInteger':
      return { message: `${symbol} must be a whole number` };
    case 'belowMin':
      return { message: describeLimit(variable, 'min', failure.unitId) };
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
    case 'ambiguousNumber':
      return createChoiceText(
        ['', '.'].map((separator) => ({
          label: (text.startsWith('-') ? '−' : '') + failure.digits.replace(',', separator),
          text: text.replace(',', separator),
        })),
      );
    case 'ambiguousDuration': {
      const [first, second] = text.split(/\D/);
      const durations = [`${first} min ${second} s`, `${first} h ${second} min`];
      return createChoiceText(durations.map((duration) => ({ label: duration, text: duration })));
    }
    case 'ambiguousUnit':
      return createChoiceText(
        failure.units.slice(0, MAX_CHOICE_COUNT).map(({ id }) => ({
          label: `${formatUnit(id)} (${formatUnitSpeech(id)})`,
          text: `${text.slice(0, -failure.unitText.length).trim()} ${formatUnit(id)}`,
        })),
      );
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
