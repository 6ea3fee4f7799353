import { formatExactNumber, formatLabNumber } from './formatLabQuantity';

it.each([
  [2.00607, 0, '2.01'],
  [9.996, 0, '10.0'],
  [312.49999999999994, 0, '313'],
  [49.05, 0, '49.1'],
  [10099.02, 0, '10099'],
  [0.0000060917, 0, '0.00000609'],
  [-14.72, 0, '−14.7'],
  [0.04321, 25, '0.04'],
  [-0.0004, 25, '0'],
  [1e-17, 0, '0'],
])('formats %d with the peak %d as %s', (value, peak, expectedText) => {
  expect(formatLabNumber(value, peak)).toBe(expectedText);
});

it.each([
  [0.1 + 0.2, '0.3'],
  [-0, '0'],
  [-20, '−20'],
])('formats the exact value %d as %s', (value, expectedText) => {
  expect(formatExactNumber(value)).toBe(expectedText);
});
