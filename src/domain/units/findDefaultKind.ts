import { findConversion } from './convertUnit';
import { quantityKinds, type QuantityKindId } from './quantityKinds';
import { findBareDefinition, type Unit } from './unit';

// These share their units with a more specialized kind that comes earlier in the table.
const PREFERRED_KINDS: readonly QuantityKindId[] = ['specificEnergy', 'momentum'];

/** Returns the kind that `unit` measures when there is no field to say otherwise. */
export function findDefaultKind(unit: Unit): QuantityKindId | undefined {
  const kinds = [...PREFERRED_KINDS, ...(Object.keys(quantityKinds) as QuantityKindId[])];
  return (
    findBareDefinition(unit.terms)?.kind ??
    kinds.find((kind) => quantityKinds[kind].allowedUnits.includes(unit.id)) ??
    kinds.find((kind) => findConversion(unit, kind))
  );
}
