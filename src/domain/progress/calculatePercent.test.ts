import { calculatePercent } from './calculatePercent';

it.each([
  [0, 0, 0],
  [2, 3, 67],
  [999, 1000, 99],
  [1000, 1000, 100],
])('gives %i of %i as %i percent', (count, totalCount, expectedPercent) => {
  expect(calculatePercent(count, totalCount)).toBe(expectedPercent);
});
