import { getHydrogenHeatCapacity } from './getHydrogenHeatCapacity';

// The capacities are d/dT (T² d(ln Z)/dT), by mpmath's numerical derivative over 200 rotational levels.
it.each([
  [20, 1.5],
  [100, 1.709],
  [300, 2.459],
  [4000, 3.332],
])('at %d K is %d R', (temperature, expectedCapacity) => {
  expect(getHydrogenHeatCapacity(temperature)).toBeCloseTo(expectedCapacity);
});
