import { simulateParachuteJump } from './simulateParachuteJump';

// The speeds are from SciPy's solve_ivp. Euler's method lags most while the canopy opens.
it.each([
  [5, 38.9],
  [18, 53.84],
  [20, 24.69],
  [30, 5.1],
])('is within 3%% of the exact speed after %d s', (duration, expectedSpeed) => {
  const samples = simulateParachuteJump({
    freeFallSpeed: 54,
    canopySpeed: 5.1,
    openingInterval: [18, 24],
    duration,
  });
  const [, speed] = samples[samples.length - 1];
  expect(Math.abs(speed / expectedSpeed - 1)).toBeLessThan(0.03);
});
