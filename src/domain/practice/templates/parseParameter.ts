import { getUnit } from '@/domain/units/getUnit';
import { MIN_SIG_FIGS } from '@/domain/units/significantFigures';
import { DIMENSIONLESS_UNIT_ID } from '@/domain/units/unit';

/** `sigFigs` is null for an exact value: zero, or a whole number without a unit. */
export type ParameterValue = { value: number; unitId: string; sigFigs: number | null };

export type Parameter = { valueCount: number; getValue: (index: number) => ParameterValue };

/** Equals `digits × 10^exponent`. Integer digits keep stepping free of rounding error. */
type Decimal = { digits: number; exponent: number };

const NUMBER = '-?\\d+(?:\\.\\d+)?(?:e-?\\d+)?';
const RANGE_PATTERN = new RegExp(`^(${NUMBER}) to (${NUMBER}) step (${NUMBER})(?: (\\S+))?$`);
const LIST_PATTERN = new RegExp(`^(${NUMBER}(?:, ${NUMBER})*)(?: (\\S+))?$`);
const QUANTITY_PATTERN = new RegExp(`^(${NUMBER})(?: (\\S+))?$`);
const LEADING_NUMBER_PATTERN = new RegExp(`^${NUMBER}([ ,]|$)`);
const PADDED_INTEGER_PATTERN = /^-?\d{5,}0$/;

/** Distinguishes a parameter from a word in a template's variants. */
export function isParameterSource(source: string): boolean {
  return LEADING_NUMBER_PATTERN.test(source);
}

/** Parses one number with an optional unit id. Returns null for any other `source`. */
export function parseFixedQuantity(source: string): { value: number; unitId?: string } | null {
  const match = QUANTITY_PATTERN.exec(source);
  return match && { value: Number(match[1]), unitId: match[2] };
}

function parseDecimal(literal: string): Decimal {
  if (PADDED_INTEGER_PATTERN.test(literal)) {
    throw new Error(`Write "${literal}" with an exponent, as in 2.5e5, to set its figure count`);
  }
  const [mantissa, exponent = '0'] = literal.split('e');
  const [integerPart, fractionPart = ''] = mantissa.split('.');
  return {
    digits: Number(integerPart + fractionPart),
    exponent: Number(exponent) - fractionPart.length,
  };
}

function createValueFactory(literals: string[], unitText = DIMENSIONLESS_UNIT_ID) {
  const unitId = getUnit(unitText).id;
  const isCount = unitId === DIMENSIONLESS_UNIT_ID && !/[.e]/.test(literals.join());
  return ({ digits, exponent }: Decimal): ParameterValue => {
    const digitCount = `${digits}`.replace('-', '').length;
    return {
      value: Number(`${digits}e${exponent}`),
      unitId,
      sigFigs: isCount || digits === 0 ? null : Math.max(MIN_SIG_FIGS, digitCount),
    };
  };
}

function parseRange(literals: string[], unitText: string | undefined): Parameter {
  const decimals = literals.map(parseDecimal);
  const exponent = Math.min(...decimals.map((decimal) => decimal.exponent));
  const [min, max, step] = decimals.map(
    (decimal) => decimal.digits * 10 ** (decimal.exponent - exponent),
  );
  if (step <= 0 || max < min + step) {
    throw new Error(`Range ${literals[0]} to ${literals[1]} holds no step of ${literals[2]}`);
  }
  const createValue = createValueFactory(literals, unitText);
  return {
    valueCount: Math.floor((max - min) / step) + 1,
    getValue: (index) => createValue({ digits: min + index * step, exponent }),
  };
}

/** Parses '2.0 to 9.5 step 0.5 kg', '1.5, 3.0, 9.0 V' or '9.81 m/s^2'. Throws on other text. */
export function parseParameter(source: string): Parameter {
  const range = RANGE_PATTERN.exec(source);
  if (range) return parseRange(range.slice(1, 4), range[4]);

  const list = LIST_PATTERN.exec(source);
  if (!list) {
    throw new Error(`Parameter "${source}" is neither "MIN to MAX step STEP UNIT" nor "A, B UNIT"`);
  }
  const literals = list[1].split(', ');
  const values = literals.map(parseDecimal).map(createValueFactory(literals, list[2]));
  return { valueCount: values.length, getValue: (index) => values[index] };
}
