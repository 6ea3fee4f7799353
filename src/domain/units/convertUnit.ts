import { areDimensionsEqual } from './dimension';
import { findUnit } from './getUnit';
import { quantityKinds, type QuantityKindId } from './quantityKinds';
import { findBareDefinition, type Unit } from './unit';

/** SI value = value × factor + offset. */
type Conversion = { factor: number; offset: number };

// In kelvins: the rounding error that adding or removing a scale's offset can leave.
const OFFSET_ROUNDING_ERROR = 1e-12;
/** SI units of the kinds in which a revolution counts as one. */
const CYCLE_COUNTING_UNIT_IDS = ['Hz', '1', '1/s', '1/m'];

const conversionCache: Partial<Record<QuantityKindId, Map<string, Conversion>>> = {};

function containsKind(unit: Unit, kind: QuantityKindId): boolean {
  return unit.terms.some(({ definition }) => definition.kind === kind);
}

/** Returns null when a quantity of `kind` cannot be expressed in `unit`. */
export function findConversion(unit: Unit, kind: QuantityKindId): Conversion | null {
  const { dimension, siUnit } = quantityKinds[kind];
  if (!areDimensionsEqual(unit.dimension, dimension)) return null;
  // The decibel is logarithmic, so no factor converts it to or from a ratio.
  if (siUnit === 'dB' ? unit.id !== 'dB' : containsKind(unit, 'decibelLevel')) return null;
  if (siUnit === 'rad/s' && containsKind(unit, 'frequency')) return null;
  // A count or a power of a degree is dimensionless too, but is no angle.
  if (kind === 'angle' && !findBareDefinition(unit.terms)) return null;
  if (kind === 'temperature') {
    return containsKind(unit, 'temperatureDifference') ? null : unit;
  }
  const revolution = unit.terms.find(({ definition }) => definition.isRevolution);
  if (revolution && CYCLE_COUNTING_UNIT_IDS.includes(siUnit)) {
    return { factor: unit.factor / (2 * Math.PI) ** revolution.power, offset: 0 };
  }
  return siUnit === 'Hz' && unit.containsAngle ? null : { factor: unit.factor, offset: 0 };
}

/** A cached `findConversion`. Also returns null for an unknown `unitId`. */
export function findConversionById(unitId: string, kind: QuantityKindId): Conversion | null {
  const cache = (conversionCache[kind] ??= new Map<string, Conversion>());
  const cachedConversion = cache.get(unitId);
  if (cachedConversion) return cachedConversion;
  const unit = findUnit(unitId);
  const conversion = unit ? findConversion(unit, kind) : null;
  if (conversion) cache.set(unitId, conversion);
  return conversion;
}

function getConversion(unitId: string, kind: QuantityKindId): Conversion {
  const conversion = findConversionById(unitId, kind);
  if (!conversion) throw new Error(`unitId "${unitId}" is not a unit of kind "${kind}"`);
  return conversion;
}

function addOffset(value: number, offset: number): number {
  const sum = value + offset;
  return offset !== 0 && Math.abs(sum) < OFFSET_ROUNDING_ERROR ? 0 : sum;
}

export function convertToSi(value: number, unitId: string, kind: QuantityKindId): number {
  const { factor, offset } = getConversion(unitId, kind);
  return addOffset(value * factor, offset);
}

export function convertFromSi(siValue: number, unitId: string, kind: QuantityKindId): number {
  const { factor, offset } = getConversion(unitId, kind);
  return addOffset(siValue, -offset) / factor;
}
