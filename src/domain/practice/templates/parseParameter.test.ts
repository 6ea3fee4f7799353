import { formatQuantity } from '@/domain/units/formatQuantity';

import { parseParameter } from './parseParameter';

function printValues(source: string): string[] {
  const { valueCount, getValue } = parseParameter(source);
  return Array.from({ length: valueCount }, (_, index) => {
    const { value, unitId, sigFigs } = getValue(index);
    return formatQuantity(value, unitId, sigFigs ?? undefined);
  });
}

it.each([
  ['9 to 10.5 step 0.5 kg', ['9.0 kg', '9.5 kg', '10.0 kg', '10.5 kg']],
  ['0.10 to 0.30 step 0.10', ['0.10', '0.20', '0.30']],
  ['-5 to 5 step 5 degC', ['−5.0 °C', '0 °C', '5.0 °C']],
  ['10 to 25 step 10 m', ['10 m', '20 m']],
  ['1.6e-19 to 3.2e-19 step 1.6e-19 C', ['1.6 × 10⁻¹⁹ C', '3.2 × 10⁻¹⁹ C']],
  ['5.97e24 kg', ['5.97 × 10²⁴ kg']],
  ['1.50, 3, 1200 V', ['1.50 V', '3.0 V', '1200 V']],
  ['1 to 3 step 1', ['1', '2', '3']],
])('prints "%s" with the figures that it was written with', (source, expectedTexts) => {
  expect(printValues(source)).toEqual(expectedTexts);
});

it('steps without floating-point error', () => {
  expect(parseParameter('0.1 to 0.9 step 0.1 s').getValue(2).value).toBe(0.3);
});

it('treats a whole number without a unit as exact', () => {
  expect(parseParameter('2, 3').getValue(0).sigFigs).toBeNull();
});

it.each([
  ['2 to 9 kg', 'is neither'],
  ['9 to 2 step 1 kg', 'holds no step'],
  ['2 to 9 step 0 kg', 'holds no step'],
  ['2 blorps', 'Unknown unitId'],
  ['250000 Pa', 'with an exponent'],
])('rejects "%s"', (source, expectedMessage) => {
  expect(() => parseParameter(source)).toThrow(expectedMessage);
});
