import { formatNumber } from './formatNumber';
import { formatQuantity, formatQuantitySpeech, formatQuantityTex } from './formatQuantity';

describe('formatNumber', () => {
  it.each([
    [1.005, 3, '1.01'],
    [-0.05, 3, '−0.0500'],
    [99.6, 2, '1.0 × 10²'],
    [19.6, 2, '20'],
    [83720, 3, '8.37 × 10⁴'],
    [450, 3, '450'],
    [0.001, 2, '0.0010'],
    [0.00099, 2, '9.9 × 10⁻⁴'],
    [0.0009996, 3, '0.00100'],
    [99999, 5, '99999'],
    [100000, 6, '1.00000 × 10⁵'],
    [1.2e21, 2, '1.2 × 10²¹'],
    [-0, 3, '0'],
    [NaN, 3, 'out of range'],
    [Infinity, 3, 'out of range'],
  ])('prints %d at %d figures as %s', (value, sigFigs, expected) => {
    expect(formatNumber(value, sigFigs)).toBe(expected);
  });

  it.each([
    [0.1 + 0.2, '0.3'],
    [1500, '1500'],
    [1 / 3, '0.3333333333'],
    [3e8, '3 × 10⁸'],
    [-Infinity, '−∞'],
  ])('prints unrounded %d as %s', (value, expected) => {
    expect(formatNumber(value)).toBe(expected);
  });
});

describe('formatQuantity', () => {
  it.each([
    ['m/s^2', '2.5 m/s²'],
    ['J/(kg*degC)', '2.5 J/(kg·°C)'],
    ['1/m^3', '2.5 m⁻³'],
    ['uF', '2.5 µF'],
    ['kohm', '2.5 kΩ'],
    ['deg', '2.5°'],
    ['%', '2.5%'],
    ['1', '2.5'],
  ])('prints %s as %s', (unitId, expected) => {
    expect(formatQuantity(2.5, unitId, 2)).toBe(expected);
  });

  it('prints TeX with an upright unit', () => {
    expect(formatQuantityTex(-83720, 'm/s^2', 3)).toBe('-8.37 \\times 10^{4}\\,\\mathrm{m/s^{2}}');
  });

  it.each([
    [-9.8, 'm/s^2', 'minus 9.8 meters per second squared'],
    [1, 'ft', '1 foot'],
    [2, 'N*m', '2 newton meters'],
    [2e-6, 'kg/m^3', '2 times 10 to the power of minus 6 kilograms per cubic meter'],
  ])('speaks %d %s', (value, unitId, expected) => {
    expect(formatQuantitySpeech(value, unitId)).toBe(expected);
  });
});
