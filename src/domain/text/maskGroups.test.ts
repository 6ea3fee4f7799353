import { maskGroups } from './maskGroups';

it.each([
  ['\\frac{a+{b}}{c}', '\\frac{#####}{#}'],
  ['2(a+b)-c', '2(###)-c'],
  ['\\left(a+b\\right]-c', '\\left(###\\right]-c'],
  ['a\\leftarrow b', 'a\\leftarrow b'],
  ['a)+(b+c', 'a)+(###'],
])('masks %s as %s', (tex, expectedMask) => {
  expect(maskGroups(tex)).toBe(expectedMask);
});
