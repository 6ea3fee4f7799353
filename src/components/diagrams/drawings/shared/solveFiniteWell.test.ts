import { solveFiniteWell } from './solveFiniteWell';

// The energies are SciPy's roots of k tan k = κ for odd levels, and of -k cot k = κ for even levels.
it.each([
  [1, 16, 1.568389],
  [2, 16, 6.12353],
  [3, 16, 12.926217],
  [1, 2, 0.792204],
  [3, 13, 11.854288],
])('puts level %d of a well of depth %d at energy %d', (level, depth, expectedEnergy) => {
  expect(solveFiniteWell(level, depth).energy).toBeCloseTo(expectedEnergy, 5);
});

it.each([
  [1, 1],
  [2, -1],
])('joins level %d to its tail with a continuous slope at x = %d', (level, wallX) => {
  const { getAmplitude } = solveFiniteWell(level, 16);
  const getSlope = (step: number) => (getAmplitude(wallX + step) - getAmplitude(wallX)) / step;
  expect(getSlope(1e-6) / getSlope(-1e-6)).toBeCloseTo(1, 4);
});
