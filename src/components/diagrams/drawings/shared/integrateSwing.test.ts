import { integrateSwing } from './integrateSwing';

// periodRatio is the exact period over the small-angle one, (2/π) K(sin(amplitude / 2)).
describe.each([
  [5, 1.000476],
  [90, 1.180341],
])('a release from %d degrees', (amplitude, periodRatio) => {
  it.each([
    [0.25, 0],
    [0.5, -1],
    [1.75, 0],
  ])('after %d exact periods is at %d times the amplitude', (periodCount, expectedFraction) => {
    const angle = integrateSwing(amplitude, periodCount * periodRatio);
    expect(angle / amplitude).toBeCloseTo(expectedFraction);
  });
});
