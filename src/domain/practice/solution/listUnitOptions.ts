import { convertFromSi } from '@/domain/units/convertUnit';
import { getUnit } from '@/domain/units/getUnit';
import { createUnit } from '@/domain/units/unit';
import type { Variable } from '@/domain/units/variable';

const MIN_READABLE_MAGNITUDE = 0.01;
const MAX_READABLE_MAGNITUDE = 99_999;

/** km/h has the parts km and h, and kWh the parts kW and h. */
function listUnitParts(unitId: string): string[] {
  return getUnit(unitId).terms.flatMap((term) =>
    term.definition.id === 'Wh'
      ? [`${term.prefix.id}W`, 'h']
      : [createUnit([{ ...term, power: Math.abs(term.power) }]).id],
  );
}

/** Lists those of `unitIds`, and then of their parts, that give `siValue` a readable magnitude. */
export function listUnitOptions(variable: Variable, siValue: number, unitIds: string[]): string[] {
  const candidates = new Set([...unitIds, ...unitIds.flatMap(listUnitParts)]);
  return [...candidates].filter((unitId) => {
    if (!variable.allowedUnits.includes(unitId)) return false;
    const magnitude = Math.abs(convertFromSi(siValue, unitId, variable.kind));
    return (
      magnitude === 0 ||
      (magnitude >= MIN_READABLE_MAGNITUDE && magnitude <= MAX_READABLE_MAGNITUDE)
    );
  });
}
