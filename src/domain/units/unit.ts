import { DIMENSIONLESS, multiplyDimensions, raiseDimension, type Dimension } from './dimension';
import { quantityKinds } from './quantityKinds';
import type { UnitDefinition } from './unitDefinition';
import type { UnitPrefix } from './unitPrefixes';

export const DIMENSIONLESS_UNIT_ID = '1';

export type UnitTerm = { prefix: UnitPrefix; definition: UnitDefinition; power: number };

export type Unit = {
  /** Canonical ASCII spelling, such as `J/(kg*degC)`. */
  id: string;
  terms: readonly UnitTerm[];
  dimension: Dimension;
  factor: number;
  /** Nonzero only for a bare °C or °F. */
  offset: number;
  /** Angles are dimensionless, so only this tells rad/s from Hz. */
  containsAngle: boolean;
};

/** Writes `a*b/(c*d)`. `formatTerm` receives denominator terms with a positive power. */
export function joinUnitTerms(
  terms: readonly UnitTerm[],
  formatTerm: (term: UnitTerm) => string,
  separator: string,
): string {
  const numerator = terms.filter(({ power }) => power > 0).map(formatTerm);
  const denominator = terms
    .filter(({ power }) => power < 0)
    .map((term) => formatTerm({ ...term, power: -term.power }));
  const numeratorText = numerator.join(separator) || DIMENSIONLESS_UNIT_ID;
  if (denominator.length === 0) return numeratorText;
  const denominatorText = denominator.join(separator);
  return `${numeratorText}/${denominator.length > 1 ? `(${denominatorText})` : denominatorText}`;
}

function formatTermId({ prefix, definition, power }: UnitTerm): string {
  return `${prefix.id}${definition.id}${power === 1 ? '' : `^${power}`}`;
}

export function createUnit(terms: readonly UnitTerm[]): Unit {
  let dimension = DIMENSIONLESS;
  let factor = 1;
  for (const { prefix, definition, power } of terms) {
    const termDimension = raiseDimension(quantityKinds[definition.kind].dimension, power);
    const termFactor = (prefix.factor * definition.factor) ** Math.abs(power);
    dimension = multiplyDimensions(dimension, termDimension);
    factor = power > 0 ? factor * termFactor : factor / termFactor;
  }
  return {
    id: joinUnitTerms(terms, formatTermId, '*'),
    terms,
    dimension,
    factor,
    offset: findBareDefinition(terms)?.offset ?? 0,
    containsAngle: terms.some(
      ({ definition }) => definition.kind === 'angle' || definition.kind === 'angularVelocity',
    ),
  };
}

/** Returns the definition when `terms` is one unit to the first power. */
export function findBareDefinition(terms: readonly UnitTerm[]): UnitDefinition | undefined {
  return terms.length === 1 && terms[0].power === 1 ? terms[0].definition : undefined;
}
