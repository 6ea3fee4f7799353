import { formatNumber, formatNumberSpeech, formatNumberTex } from './formatNumber';
import { formatUnit, formatUnitSpeech, formatUnitTex } from './formatUnit';
import { DIMENSIONLESS_UNIT_ID } from './unit';

const UNSPACED_UNIT_IDS = [DIMENSIONLESS_UNIT_ID, 'deg', 'deg/s', 'deg/s^2', '%'];

/** `value` is in `unitId`. Without `sigFigs`, prints up to 10 figures and drops trailing zeros. */
export function formatQuantity(value: number, unitId: string, sigFigs?: number): string {
  const separator = UNSPACED_UNIT_IDS.includes(unitId) ? '' : ' ';
  return formatNumber(value, sigFigs) + separator + formatUnit(unitId);
}

export function formatQuantityTex(value: number, unitId: string, sigFigs?: number): string {
  const separator = UNSPACED_UNIT_IDS.includes(unitId) ? '' : '\\,';
  return formatNumberTex(value, sigFigs) + separator + formatUnitTex(unitId);
}

export function formatQuantitySpeech(value: number, unitId: string, sigFigs?: number): string {
  const numberSpeech = formatNumberSpeech(value, sigFigs);
  return `${numberSpeech} ${formatUnitSpeech(unitId, numberSpeech !== '1')}`.trim();
}
