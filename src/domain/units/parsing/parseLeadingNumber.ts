import { countSignificantFigures } from '../significantFigures';
import { getRemainder, NOT_A_NUMBER, type NumberResult } from './leadingNumber';
import { normalizeDigits } from './normalizeDigits';
import { parseSymbolicNumber } from './parseSymbolicNumber';

// Most input: a decimal that cannot overflow, alone or before a word that cannot continue it.
const SIMPLE_NUMBER =
  /^(-?(\d+(?:\.\d+)?)(?:e[+-]?\d\d?)?)(?: (?!x|pi|sqrt|root|e[^a-z])([a-z].*))?$/i;
// A short group after a space is part of the number unless it starts a unit such as `1/s`.
const DIGITS = /^[\d.,]+(?:[ ']\d{3}[\d.,]*| \d\d?(?![\d^]| ?\/))*/;
const E_EXPONENT = /^[eE] ?([+-]?) ?(\d+)/;
// Pasting often drops the superscript from 10⁻⁸; the sign still marks the exponent. The e of
// `3 x 10e8` stands for a caret.
const TEN_EXPONENT =
  /^(?:[xX*] ?10(?: ?\^ ?|[eE]|(?=[+-])| (?=-\d))|10 ?\^ ?)(?:\( ?([+-]?) ?(\d+) ?\)|([+-]?) ?(\d+))/;
const POWER_OF_TEN = /^10 ?\^/;
const THOUSANDS_OR_DECIMAL = /^[1-9]\d{0,2},\d{3}$/;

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
  const symbolicResult = parseSymbolicNumber(text);
  if (symbolicResult) return symbolicResult;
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
