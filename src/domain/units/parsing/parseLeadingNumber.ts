import { countSignificantFigures } from '../significantFigures';
import { normalizeDigits } from './normalizeDigits';

export type LeadingNumber = {
  ok: true;
  value: number;
  /** Null for zero and for an exact value. */
  sigFigs: number | null;
  /** The trimmed text after the number. */
  remainder: string;
  /** A mixed number such as `33 1/3` is not a `fraction`. */
  form?: 'fraction' | 'piMultiple';
};

export type NumberFailure =
  | { ok: false; code: 'notANumber' | 'numberOutOfRange' | 'zeroDenominator' }
  | { ok: false; code: 'ambiguousNumber'; digits: string };

type NumberResult = LeadingNumber | NumberFailure;

// Most input: a decimal that cannot overflow, alone or before a word that cannot continue it.
const SIMPLE_NUMBER = /^(-?(\d+(?:\.\d+)?)(?:e[+-]?\d\d?)?)(?: (?!x|pi|e[^a-z])([a-z].*))?$/i;
// A short group after a space is part of the number unless it starts a unit such as `1/s`.
const DIGITS = /^[\d.,]+(?:[ ']\d{3}[\d.,]*| \d\d?(?![\d^]| ?\/))*/;
const E_EXPONENT = /^[eE] ?([+-]?) ?(\d+)/;
// Pasting often drops the superscript from 10⁻⁸; the sign still marks the exponent.
const TEN_EXPONENT =
  /^(?:[xX*] ?10(?: ?\^ ?|(?=[+-]))|10 ?\^ ?)(?:\( ?([+-]?) ?(\d+) ?\)|([+-]?) ?(\d+))/;
const POWER_OF_TEN = /^10 ?\^/;
const FRACTION = /^(?:(\d+) )?(\d*\.?\d+) ?\/ ?(\d*\.?\d+)/;
const PI_MULTIPLE = /^(?:(\d*\.?\d+) ?\*? ?)?(?:π|pi(?![a-z]))(?: ?\/ ?(\d*\.?\d+))?/i;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;

const NOT_A_NUMBER: NumberFailure = { ok: false, code: 'notANumber' };

function getRemainder(text: string, match: RegExpExecArray | null): string {
  return match ? text.slice(match[0].length).trim() : text;
}

function parseFraction(text: string): NumberResult | null {
  const match = FRACTION.exec(text);
  if (!match) return null;
  const [, whole, numerator, denominator] = match;
  if (Number(denominator) === 0) return { ok: false, code: 'zeroDenominator' };
  const fraction = Number(numerator) / Number(denominator);
  // `1 000/3` has a digit group, not a whole part.
  if (whole && (fraction >= 1 || !/^[1-9]\d*$/.test(numerator))) return NOT_A_NUMBER;
  const value = Number(whole ?? 0) + fraction;
  const form = whole ? undefined : 'fraction';
  return { ok: true, value, sigFigs: null, remainder: getRemainder(text, match), form };
}

function parsePiMultiple(text: string): NumberResult | null {
  const match = PI_MULTIPLE.exec(text);
  if (!match) return null;
  const [, coefficient = '1', denominator = '1'] = match;
  if (Number(denominator) === 0) return { ok: false, code: 'zeroDenominator' };
  return {
    ok: true,
    value: (Number(coefficient) * Math.PI) / Number(denominator),
    sigFigs: coefficient.includes('.') ? countSignificantFigures(coefficient) : null,
    remainder: getRemainder(text, match),
    form: 'piMultiple',
  };
}

function parseDecimal(typedDigits: string, suffix: string): NumberResult {
  const exponentMatch =
    suffix === '' ? null : (E_EXPONENT.exec(suffix) ?? TEN_EXPONENT.exec(suffix));
  // The mantissa of `1,602e-19` has one leading digit, so its comma is a decimal separator.
  const isMantissa = exponentMatch !== null && typedDigits[1] === ',';
  if (!isMantissa && THOUSANDS_OR_DECIMAL.test(typedDigits)) {
    return { ok: false, code: 'ambiguousNumber', digits: typedDigits };
  }
  const digits = normalizeDigits(typedDigits);
  if (digits === null) return NOT_A_NUMBER;
  const value = Number(exponentMatch ? `${digits}e${exponentMatch.slice(1).join('')}` : digits);
  const sigFigs = countSignificantFigures(digits);
  const hasUnderflowed = value === 0 && sigFigs !== null;
  if (value === Infinity || hasUnderflowed) return { ok: false, code: 'numberOutOfRange' };
  return { ok: true, value, sigFigs, remainder: getRemainder(suffix, exponentMatch) };
}

function parseMagnitude(text: string): NumberResult {
  const exactResult = parseFraction(text) ?? parsePiMultiple(text);
  if (exactResult) return exactResult;
  const match = DIGITS.exec(text);
  if (!match) return NOT_A_NUMBER;
  if (match[0] === '10' && POWER_OF_TEN.test(text)) return parseDecimal('1', text);
  return parseDecimal(match[0], getRemainder(text, match));
}

/** Parses the number at the start of normalized `text`. */
export function parseLeadingNumber(text: string): NumberResult {
  const match = SIMPLE_NUMBER.exec(text);
  if (match) {
    // Adding 0 normalizes -0.
    const value = Number(match[1]) + 0;
    return {
      ok: true,
      value,
      sigFigs: countSignificantFigures(match[2]),
      remainder: match[3] ?? '',
    };
  }
  const sign = text[0];
  if (sign !== '-' && sign !== '+') return parseMagnitude(text);
  const result = parseMagnitude(text.slice(1).trim());
  if (result.ok && sign === '-' && result.value !== 0) result.value = -result.value;
  return result;
}
