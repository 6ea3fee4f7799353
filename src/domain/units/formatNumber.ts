import { roundDecimal } from './significantFigures';
import { formatSuperscript } from './superscripts';

const UNROUNDED_SIG_FIGS = 10;
// Plain notation covers 0.001 to 99999.
const MIN_PLAIN_EXPONENT = -3;
export const MAX_PLAIN_EXPONENT = 4;
const NON_FINITE_TEXT = 'out of range';

/** `mantissa` is unsigned; `exponent` is null in plain notation. */
type Notation = { mantissa: string; exponent: number | null };

function insertDecimalPoint(digits: string, exponent: number): string {
  if (exponent < 0) return `0.${'0'.repeat(-exponent - 1)}${digits}`;
  const integerLength = exponent + 1;
  if (digits.length <= integerLength) return digits.padEnd(integerLength, '0');
  return `${digits.slice(0, integerLength)}.${digits.slice(integerLength)}`;
}

function selectNotation(value: number, sigFigs: number | undefined): Notation {
  if (value === 0) return { mantissa: '0', exponent: null };
  const { digits: roundedDigits, exponent } = roundDecimal(value, sigFigs ?? UNROUNDED_SIG_FIGS);
  const digits = sigFigs === undefined ? roundedDigits.replace(/0+$/, '') : roundedDigits;
  const isPlain =
    exponent >= MIN_PLAIN_EXPONENT &&
    exponent <= MAX_PLAIN_EXPONENT &&
    exponent < roundedDigits.length;
  return isPlain
    ? { mantissa: insertDecimalPoint(digits, exponent), exponent: null }
    : { mantissa: insertDecimalPoint(digits, 0), exponent };
}

/** A typed ∞ is exact. With a figure count, an infinite value is a result that has overflowed. */
function isExactInfinity(value: number, sigFigs: number | undefined): boolean {
  return sigFigs === undefined && Math.abs(value) === Infinity;
}

/** Without `sigFigs`, prints up to 10 figures and drops trailing zeros. */
export function formatNumber(value: number, sigFigs?: number): string {
  if (isExactInfinity(value, sigFigs)) return value < 0 ? '−∞' : '∞';
  if (!Number.isFinite(value)) return NON_FINITE_TEXT;
  const { mantissa, exponent } = selectNotation(value, sigFigs);
  const power = exponent === null ? '' : ` × 10${formatSuperscript(exponent)}`;
  return `${value < 0 ? '−' : ''}${mantissa}${power}`;
}

export function formatNumberTex(value: number, sigFigs?: number): string {
  if (isExactInfinity(value, sigFigs)) return value < 0 ? '-\\infty' : '\\infty';
  if (!Number.isFinite(value)) return `\\text{${NON_FINITE_TEXT}}`;
  const { mantissa, exponent } = selectNotation(value, sigFigs);
  const power = exponent === null ? '' : ` \\times 10^{${exponent}}`;
  return `${value < 0 ? '-' : ''}${mantissa}${power}`;
}

export function formatNumberSpeech(value: number, sigFigs?: number): string {
  if (isExactInfinity(value, sigFigs)) return value < 0 ? 'minus infinity' : 'infinity';
  if (!Number.isFinite(value)) return NON_FINITE_TEXT;
  const { mantissa, exponent } = selectNotation(value, sigFigs);
  const power =
    exponent === null
      ? ''
      : ` times 10 to the power of ${exponent < 0 ? 'minus ' : ''}${Math.abs(exponent)}`;
  return `${value < 0 ? 'minus ' : ''}${mantissa}${power}`;
}
