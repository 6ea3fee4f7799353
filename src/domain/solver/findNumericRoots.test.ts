import { findNumericRoots } from './findNumericRoots';

const createRange = (min: number | null, max: number | null) => ({
  min,
  max,
  isMinExclusive: false,
  isMaxExclusive: false,
});

it.each<[string, (x: number) => number, number[]]>([
  ['a transcendental root', (x) => Math.cos(x) - x, [0.7390851332151607]],
  ['roots of both signs', (x) => x * x - 49, [-7, 7]],
  ['a root at an atomic scale', (x) => x - 3e-30, [3e-30]],
  ['two roots between adjacent samples', (x) => (x - 30) * (x - 31), [30, 31]],
  ['a root next to the edge of the domain', (x) => Math.sqrt(x - 30) - 0.5, [30.25]],
  [
    'two roots between the last sample and the edge',
    (x) => (x - 30) * (x - 35) + 0 * Math.sqrt(46 - x),
    [30, 35],
  ],
  ['no root at a pole', (x) => 1 / (x - Math.PI), []],
  ['no root of an identity', () => 0, []],
])('finds %s', (_, calculateResidual, expectedRoots) => {
  const roots = findNumericRoots(calculateResidual, createRange(null, null));
  const ratios = roots.map((root, index) => root / expectedRoots[index]);
  expect(ratios).toEqual(expectedRoots.map(() => expect.closeTo(1, 9)));
});

it('searches only within the range', () => {
  const roots = findNumericRoots((x) => Math.sin(x) - 0.5, createRange(0, Math.PI));
  expect(roots).toEqual([expect.closeTo(Math.PI / 6, 9), expect.closeTo((5 * Math.PI) / 6, 9)]);
});
