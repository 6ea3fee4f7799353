import { breakInsideFraction } from './breakInsideFraction';

// A digit is half an em wide.
const SUM = '12345678+87654321';
const STACKED_SUM = '\\begin{aligned}&{12345678}\\\\&{{}+87654321}\\end{aligned}';

it.each([
  ['a numerator', `x=\\frac{${SUM}}{1+2}`],
  ['a denominator', `x=\\frac{1+2}{${SUM}}`],
  ['both parts of a fraction', `x=\\frac{${SUM}}{${SUM}}`],
  ['the wider of two fractions', `\\frac{1}{f}=\\frac{${SUM}}{2}`],
])('stacks the lines of %s', (_description, tex) => {
  const line = breakInsideFraction(tex, 9).replaceAll('\\displaystyle ', '');
  expect(line).toBe(tex.replaceAll(SUM, STACKED_SUM));
});

it.each([
  ['an exponent', `e^{\\frac{${SUM}}{2}}`],
  ['a radical', `\\frac{\\sqrt{${SUM}}}{2}`],
  ['brackets', `\\frac{\\left(${SUM}\\right)^{2}}{2}`],
])('does not break inside %s', (_description, tex) => {
  expect(breakInsideFraction(tex, 4)).toBe(tex);
});

it('does not stack lines that leave a fraction as wide as before', () => {
  const tex = `\\frac{${SUM}}{123456789012345678901234}`;
  expect(breakInsideFraction(tex, 6)).toBe(tex);
});
