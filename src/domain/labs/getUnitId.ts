import type { LabUnit } from './formatLabQuantity';

const UNIT_ID_OVERRIDES: Partial<Record<LabUnit, string>> = {
  '': '1',
  '°': 'deg',
  'm/s²': 'm/s^2',
};

export function getUnitId(unit: LabUnit): string {
  return UNIT_ID_OVERRIDES[unit] ?? unit;
}
