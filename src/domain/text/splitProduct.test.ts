import { splitProduct } from './splitProduct';

describe('splitProduct', () => {
  it.each([
    ['(a)', '(b)'],
    ['\\left(a\\right)^{2} ', '\\left(b\\right)'],
    ['\\left|q\\right| ', '\\left(v\\right)'],
    ['\\frac{a}{b} ', '\\sqrt{c}'],
    ['\\sqrt{a}\\,', '(b)'],
    ['(a) ', '\\sinh^{2}\\left(b\\right)'],
    ['2 ', '\\times 3'],
    ['\\vec{a} ', '\\cdot \\vec{b}'],
  ])('splits between %s and %s', (left, right) => {
    expect(splitProduct(left + right)).toEqual([left, right]);
  });

  it.each([
    ['scientific notation', '6.67 \\times 10^{-11}'],
    ['a value and its unit', '\\sqrt{2}\\,\\mathrm{N{\\cdot}m}'],
    ['a function and its argument', '\\sin^{-1}\\left(x\\right)'],
    ['an argument without parentheses', '\\sin\\frac{a}{b}(c)'],
    ['a divisor after a slash', 'a/(b)(c)'],
    ['a derivative and its operand', '\\frac{d}{dt}(mv)'],
    ['adjacent vectors', '(2\\vec{a})(3\\vec{b})'],
  ])('does not split %s', (_description, tex) => {
    expect(splitProduct(tex)).toEqual([tex]);
  });
});
