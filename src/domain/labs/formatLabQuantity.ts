export type LabUnit = '' | '°' | '%' | 'm' | 's' | 'kg' | 'm/s' | 'm/s²' | 'N' | 'J';

const READOUT_FIGURE_COUNT = 3;
const MAX_DECIMAL_COUNT = 8;
/** Rounds a decimal tie away from zero despite floating-point noise, so 312.5 J cannot flicker. */
const TIE_BIAS = 1 + 1e-12;

/**
 * Formats `value` in plain notation with three significant figures, or all of its integer digits.
 * Below a tenth of `peak` the decimal count stops growing, so a value that crosses zero keeps its
 * width. A worklet, because the canvas formats its labels on the UI thread.
 */
export function formatLabNumber(value: number, peak = 0): string {
  'worklet';
  const magnitude = Number(Math.max(Math.abs(value), peak / 10).toPrecision(READOUT_FIGURE_COUNT));
  if (magnitude < 10 ** -MAX_DECIMAL_COUNT) return '0';
  const decimalCount = READOUT_FIGURE_COUNT - 1 - Math.floor(Math.log10(magnitude));
  const biasedValue = Math.abs(value) * TIE_BIAS;
  const digits = biasedValue.toFixed(Math.min(Math.max(decimalCount, 0), MAX_DECIMAL_COUNT));
  if (Number(digits) === 0) return '0';
  return value < 0 ? `−${digits}` : digits;
}

/** Formats a parameter or an axis tick without trailing zeros or floating-point residue. */
export function formatExactNumber(value: number): string {
  'worklet';
  return String(Number(value.toFixed(6))).replace('-', '−');
}

export function appendUnit(text: string, unit: LabUnit): string {
  'worklet';
  return unit === '' || unit === '°' || unit === '%' ? text + unit : `${text} ${unit}`;
}

export function formatLabQuantity(value: number, unit: LabUnit, peak = 0): string {
  'worklet';
  return appendUnit(formatLabNumber(value, peak), unit);
}
