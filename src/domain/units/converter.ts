import { convertFromSi } from './convertUnit';
import { findDefaultKind } from './findDefaultKind';
import type { ParsedQuantity } from './parseQuantity';
import { normalizeQuantityText } from './parsing/normalizeQuantityText';
import { parseMeasurement } from './parsing/parseMeasurement';
import { MAX_QUANTITY_LENGTH } from './quantityError';
import { quantityKinds, type QuantityKindId } from './quantityKinds';
import { roundToSigFigs } from './significantFigures';
import { unitDefinitions } from './unitDefinitions';
import { defineVariable, type Variable } from './variable';

// A conversion is exact, so `1 mi` is not rounded to `2 km`.
const MIN_CONVERTED_SIG_FIGS = 7;
// Their usual spellings also read as a prefixed unit: `ms^-1`, `ms^-2`, `kgms^-1`, `W/mK`.
const JOINED_UNIT_KINDS: readonly QuantityKindId[] = [
  'speed',
  'acceleration',
  'momentum',
  'thermalConductivity',
];

export type ConvertedQuantity = { value: number; unitId: string };

function findTypedUnit(normalizedText: string, kind: QuantityKindId | null) {
  const measurement = parseMeasurement(normalizedText, kind);
  if (measurement.ok) return measurement.unit;
  return measurement.code === 'ambiguousUnit' ? measurement.units[0] : null;
}

/** Returns `selectedKind` unless `text` names a unit of another kind. */
export function inferKind(text: string, selectedKind: QuantityKindId): QuantityKindId {
  if (text.length > MAX_QUANTITY_LENGTH) return selectedKind;
  const normalizedText = normalizeQuantityText(text);
  const unit = findTypedUnit(normalizedText, null);
  if (!unit || findTypedUnit(normalizedText, selectedKind)) return selectedKind;
  const joinedKind = JOINED_UNIT_KINDS.find(
    (kind) => (findTypedUnit(normalizedText, kind)?.terms.length ?? 0) > 1,
  );
  return joinedKind ?? findDefaultKind(unit) ?? selectedKind;
}

function listCompatibleUnits(kind: QuantityKindId): string[] {
  const { siUnit, allowedUnits } = quantityKinds[kind];
  const pickerUnitIds = Object.values(quantityKinds).flatMap((other) =>
    other.siUnit === siUnit ? other.allowedUnits : [],
  );
  // °C and °F already stand for differences where the kind is one.
  const namedUnitIds = unitDefinitions
    .filter(
      (unit) => quantityKinds[unit.kind].siUnit === siUnit && unit.kind !== 'temperatureDifference',
    )
    .map((unit) => unit.id);
  return [...new Set([...allowedUnits, ...pickerUnitIds, ...namedUnitIds])];
}

/** A variable with every unit of `kind`, and no limit except absolute zero. */
export function createConverterVariable(kind: QuantityKindId): Variable {
  const { label } = quantityKinds[kind];
  const range = kind === 'temperature' ? {} : { min: null, max: null, isInteger: false };
  return {
    ...defineVariable(label, label, kind, range),
    allowedUnits: listCompatibleUnits(kind),
  };
}

export function listConversions(quantity: ParsedQuantity, variable: Variable): ConvertedQuantity[] {
  const sigFigs = Math.max(MIN_CONVERTED_SIG_FIGS, quantity.sigFigs ?? 0);
  return variable.allowedUnits
    .map((unitId) => ({
      unitId,
      value: roundToSigFigs(convertFromSi(quantity.siValue, unitId, variable.kind), sigFigs),
    }))
    .filter(({ value }) => Number.isFinite(value));
}
