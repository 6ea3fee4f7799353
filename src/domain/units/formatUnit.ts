import { getUnit } from './getUnit';
import { formatSuperscript } from './superscripts';
import { joinUnitTerms, type UnitTerm } from './unit';

const plainTextCache = new Map<string, string>();

/** A unit with no numerator takes negative powers (`m⁻¹`), since `5 1/m` reads as a fraction. */
function formatTerms(unitId: string, formatTerm: (term: UnitTerm) => string, separator: string) {
  const { terms } = getUnit(unitId);
  return terms.every(({ power }) => power < 0)
    ? terms.map(formatTerm).join(separator)
    : joinUnitTerms(terms, formatTerm, separator);
}

function formatTermText({ prefix, definition, power }: UnitTerm): string {
  return `${prefix.symbol}${definition.symbol}${power === 1 ? '' : formatSuperscript(power)}`;
}

function formatTermTex({ prefix, definition, power }: UnitTerm): string {
  const symbol = definition.tex ?? definition.symbol.replace(/[% ]/g, '\\$&');
  return `${prefix.symbol}${symbol}${power === 1 ? '' : `^{${power}}`}`;
}

function formatTermSpeech({ prefix, definition, power }: UnitTerm, isPlural: boolean): string {
  const fullName = prefix.name + (isPlural ? definition.pluralName : definition.name);
  // MeV/c is spoken with the letter.
  const name = definition.id === 'c' && power < 0 ? 'c' : fullName;
  const exponent = Math.abs(power);
  if (exponent === 1) return name;
  if (exponent > 3) return `${name} to the power of ${exponent}`;
  if (definition.kind === 'length') return `${exponent === 2 ? 'square' : 'cubic'} ${name}`;
  return `${name} ${exponent === 2 ? 'squared' : 'cubed'}`;
}

/** Returns `m/s²` for `m/s^2`, and an empty string for a pure number. */
export function formatUnit(unitId: string): string {
  let text = plainTextCache.get(unitId);
  if (text === undefined) {
    text = formatTerms(unitId, formatTermText, '·');
    plainTextCache.set(unitId, text);
  }
  return text;
}

export function formatUnitTex(unitId: string): string {
  const tex = formatTerms(unitId, formatTermTex, '{\\cdot}');
  return tex && `\\mathrm{${tex}}`;
}

export function formatUnitSpeech(unitId: string, isPlural = true): string {
  const { terms } = getUnit(unitId);
  const numerator = terms.filter(({ power }) => power > 0);
  const denominator = terms.filter(({ power }) => power < 0);
  return [
    ...numerator.map((term, index) =>
      formatTermSpeech(term, isPlural && index === numerator.length - 1),
    ),
    ...denominator.map((term) => `per ${formatTermSpeech(term, false)}`),
  ].join(' ');
}
