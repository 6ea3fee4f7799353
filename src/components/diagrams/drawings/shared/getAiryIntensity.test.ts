import { getAiryIntensity } from './getAiryIntensity';

// The intensities are from SciPy's Bessel function j1.
it.each([
  { feature: 'peak', x: 0, expectedIntensity: 1, digitCount: 2 },
  { feature: 'half maximum', x: 1.6163, expectedIntensity: 0.5, digitCount: 2 },
  { feature: 'first dark ring', x: 3.8317, expectedIntensity: 0, digitCount: 5 },
  { feature: 'first bright ring', x: 5.1356, expectedIntensity: 0.0175, digitCount: 3 },
])('has its $feature at x = $x', ({ x, expectedIntensity, digitCount }) => {
  expect(getAiryIntensity(x)).toBeCloseTo(expectedIntensity, digitCount);
});
