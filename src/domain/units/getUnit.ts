import { parseUnitExpression } from './parsing/parseUnitExpression';
import { findExactTerm } from './parsing/unitSpellings';
import { createUnit, DIMENSIONLESS_UNIT_ID, type Unit, type UnitTerm } from './unit';

const unitsById = new Map<string, Unit>();

function parseUnitId(unitId: string): Unit | undefined {
  const words = unitId === DIMENSIONLESS_UNIT_ID ? [] : parseUnitExpression(unitId, 'factor');
  if (!words) return undefined;
  const terms: UnitTerm[] = [];
  for (const { word, power } of words) {
    const term = findExactTerm(word);
    if (!term) return undefined;
    terms.push({ ...term, power });
  }
  return createUnit(terms);
}

/** For an id that may be invalid, such as one in an imported record. */
export function findUnit(unitId: string): Unit | undefined {
  let unit = unitsById.get(unitId);
  if (!unit) {
    unit = parseUnitId(unitId);
    if (unit) unitsById.set(unitId, unit);
  }
  return unit;
}

export function getUnit(unitId: string): Unit {
  const unit = findUnit(unitId);
  if (!unit) throw new Error(`Unknown unitId "${unitId}"`);
  return unit;
}
