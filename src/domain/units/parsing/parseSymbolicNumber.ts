import { countSignificantFigures } from '../significantFigures';
import { getRemainder, NOT_A_NUMBER, type NumberFailure, type NumberResult } from './leadingNumber';

const FRACTION = /^(?:(\d+) )?(\d*\.?\d+) ?\/ ?(\d*\.?\d+)/;
const PI_MULTIPLE = /^(?:(\d*\.?\d+) ?\*? ?)?(?:π|pi(?![a-z]))(?: ?\/ ?(\d*\.?\d+))?/i;
// `√ 3/4`, the normalized `√¾`, and `√1/2` do not match: their root may cover the whole fraction.
const ROOT_MULTIPLE =
  /^(?:(\d*\.?\d+) ?([*/]?) ?)?(?:√|sqrt|root)(?!(?: \d+|1)\/) ?(?:(\d*\.?\d+)|\((\d*\.?\d+)\))(?: ?\/ ?(\d*\.?\d+))?/i;
const INFINITY = /^(?:∞|inf(?:init[ey])?\b)/i;

const ZERO_DENOMINATOR: NumberFailure = { ok: false, code: 'zeroDenominator' };

/** Beside π or a root, an integer is exact and a decimal is a measurement. */
function countDecimalFigures(...parts: string[]): number | null {
  const counts = parts.flatMap(
    (part) => (part.includes('.') && countSignificantFigures(part)) || [],
  );
  return counts.length > 0 ? Math.min(...counts) : null;
}

function parseFraction(text: string): NumberResult | null {
  const match = FRACTION.exec(text);
  if (!match) return null;
  const [, whole, numerator, denominator] = match;
  if (Number(denominator) === 0) return ZERO_DENOMINATOR;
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
  if (Number(denominator) === 0) return ZERO_DENOMINATOR;
  return {
    ok: true,
    value: (Number(coefficient) * Math.PI) / Number(denominator),
    sigFigs: countDecimalFigures(coefficient),
    remainder: getRemainder(text, match),
    form: 'piMultiple',
  };
}

/** Parses `120√2`, `1/√2` and `√3/2`, in which the root covers only the 3. */
function parseRootMultiple(text: string): NumberResult | null {
  const match = ROOT_MULTIPLE.exec(text);
  if (!match) return null;
  const [, coefficient = '1', operator, bareRadicand, bracketedRadicand, denominator = '1'] = match;
  const radicand = bareRadicand ?? bracketedRadicand;
  const rootFactor = Number(radicand) ** (operator === '/' ? -0.5 : 0.5);
  const value = (Number(coefficient) * rootFactor) / Number(denominator);
  if (!Number.isFinite(value)) return ZERO_DENOMINATOR;
  const sigFigs = countDecimalFigures(coefficient, radicand);
  const form = match[0].includes('/') ? 'fraction' : undefined;
  return { ok: true, value, sigFigs, remainder: getRemainder(text, match), form };
}

function parseInfinity(text: string): NumberResult | null {
  const match = INFINITY.exec(text);
  return (
    match && { ok: true, value: Infinity, sigFigs: null, remainder: getRemainder(text, match) }
  );
}

/** Parses an unsigned fraction, multiple of π or of a root, or infinity. Null for other text. */
export function parseSymbolicNumber(text: string): NumberResult | null {
  return (
    parseFraction(text) ?? parsePiMultiple(text) ?? parseRootMultiple(text) ?? parseInfinity(text)
  );
}
