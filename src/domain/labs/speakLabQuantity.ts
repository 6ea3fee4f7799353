import { formatQuantitySpeech } from '@/domain/units/formatQuantity';

import { formatLabNumber, type LabUnit } from './formatLabQuantity';
import { getUnitId } from './getUnitId';

/** The spoken form of `formatLabQuantity(value, unit, peak)`, rounded in the same way. */
export function speakLabQuantity(value: number, unit: LabUnit, peak = 0): string {
  const displayedValue = Math.sign(value) * Number(formatLabNumber(Math.abs(value), peak));
  return formatQuantitySpeech(displayedValue, getUnitId(unit));
}
