const PLAIN = /^(?:\d+\.?\d*|\.\d+)$/;
const DECIMAL_COMMA = /^\d*,\d+$/;
const GROUPED = /^([1-9]\d{0,2}([ ,.'])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const LAKH_GROUPED = /^[1-9]\d?(?:,\d\d)+,\d{3}(?:\.\d*)?$/;
const SPACED_DECIMALS = /[.,](?:\d{3} )+\d{1,4}$/;

/**
 * Removes digit grouping and writes the decimal separator as a point. A single comma is a decimal
 * separator. Returns null when the separators follow no convention.
 */
export function normalizeDigits(text: string): string | null {
  if (PLAIN.test(text)) return text;
  const digits = text.replace(SPACED_DECIMALS, (decimals) => decimals.replace(/ /g, ''));
  if (PLAIN.test(digits)) return digits;
  if (DECIMAL_COMMA.test(digits)) return digits.replace(',', '.');
  if (LAKH_GROUPED.test(digits)) return digits.replace(/,/g, '');
  const match = GROUPED.exec(digits);
  return match && `${match[1].replace(/\D/g, '')}.${match[3] ?? ''}`;
}
