import type { QuantityKindId } from '../quantityKinds';
import { countSignificantFigures, MAX_SIG_FIGS, roundToSigFigs } from '../significantFigures';
import { findBareDefinition, type Unit } from '../unit';
import type { Measurement } from './parseMeasurement';
import { parseTypedUnit } from './parseTypedUnit';

const MIXED_UNITS = /^-?(?:\d+ ?[a-z°'"]+[.,]? ?(?:and )?)+\d+(?:[.,]\d\d?|\.\d+)? ?[a-z°'"]+$/i;
const PART = /(\d+(?:[.,]\d+)?) ?([a-z°'"]+)/gi;
const MIXABLE_KINDS: readonly QuantityKindId[] = ['length', 'time', 'mass', 'angle'];

/**
 * Parses parts in descending units, such as `5 ft 10 in` or `1 h 30 min`, as a total in the last
 * unit. Returns null for any other text.
 */
export function parseMixedUnits(text: string, kind: QuantityKindId | null): Measurement | null {
  if (!MIXED_UNITS.test(text)) return null;
  let total = 0;
  let decimalCount = 0;
  let unit: Unit | undefined;
  let partKind = kind;
  for (const [, digits, unitText] of text.matchAll(PART)) {
    const result = parseTypedUnit(unitText, partKind);
    if (!result.ok || (unit && result.unit.factor >= unit.factor)) return null;
    const unitKind = findBareDefinition(result.unit.terms)?.kind;
    if (!unitKind || !MIXABLE_KINDS.includes(unitKind)) return null;
    total = (total * (unit?.factor ?? 0)) / result.unit.factor + Number(digits.replace(',', '.'));
    decimalCount = digits.split(/[.,]/)[1]?.length ?? 0;
    unit = result.unit;
    partKind = unitKind;
  }
  if (!unit) return null;
  const value = roundToSigFigs(text.startsWith('-') ? -total : total, MAX_SIG_FIGS);
  return { ok: true, value, sigFigs: countSignificantFigures(total.toFixed(decimalCount)), unit };
}
