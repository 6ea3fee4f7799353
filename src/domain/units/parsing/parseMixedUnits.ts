import type { QuantityKindId } from '../quantityKinds';
import { countSignificantFigures, MAX_SIG_FIGS, roundToSigFigs } from '../significantFigures';
import { findBareDefinition, type Unit } from '../unit';
import { applyReplacements, type Replacement } from './applyReplacements';
import type { Measurement } from './parseMeasurement';
import { parseTypedUnit } from './parseTypedUnit';

const SECOND_PART = /[a-z°'"][., ]*\d/i;
const MIXED_UNITS = /^-?(?:\d+ ?[a-z°'"]+[.,]? ?(?:and )?)+\d+(?:[.,]\d\d?|\.\d+)? ?[a-z°'"]+$/i;
const PART = /(\d+(?:[.,]\d+)?) ?([a-z°'"]+)/gi;
const MIXABLE_KINDS: readonly QuantityKindId[] = ['length', 'time', 'mass', 'angle'];
/** Short forms that only the field's kind makes clear. The 2 of `5 ft2` remains a power. */
const SHORT_FORMS: Partial<Record<QuantityKindId, readonly Replacement[]>> = {
  length: [[/^\d+ ?(?:(?:ft|foot|feet)(?: \d| ?1[01])|' ?(?:\d|1[01]))$/, '$& in']],
  time: [
    [/^\d+ ?(?:h|hrs?) ?[0-5]\d$/, '$& min'],
    [/^\d+ ?min ?[0-5]\d$/, '$& s'],
    [/(\d ?)m(?![a-z])/, '$1min'],
  ],
};

/**
 * Parses parts in descending units, such as `5 ft 10 in` or `1 h 30 min`, as a total in the last
 * unit. Returns null for any other text.
 */
export function parseMixedUnits(
  typedText: string,
  kind: QuantityKindId | null,
): Measurement | null {
  if (!SECOND_PART.test(typedText)) return null;
  const text = applyReplacements(typedText, (kind && SHORT_FORMS[kind]) ?? []);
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
