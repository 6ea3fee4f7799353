import { breakInsideContainer } from './breakInsideContainer';
import { measureTex, typesetTex } from './typesetTex';

// A digit is half an em wide.
const SUM = '12345678+87654321';
const STACKED_SUM = '\\begin{aligned}&{12345678}\\\\&{{}+87654321}\\end{aligned}';

describe('breakInsideContainer', () => {
  it.each([
    ['a numerator', `x=\\frac{${SUM}}{1+2}`],
    ['a denominator', `x=\\frac{1+2}{${SUM}}`],
    ['both parts of a fraction', `x=\\frac{${SUM}}{${SUM}}`],
    ['a square root', `x=\\sqrt{${SUM}}`],
    ['a cube root', `x=\\sqrt[3]{${SUM}}`],
    ['a fraction under a radical', `\\sqrt{\\frac{${SUM}}{2}}`],
    ['the wider of two fractions', `\\frac{1}{f}=\\frac{${SUM}}{2}`],
  ])('stacks the lines of %s', (_description, tex) => {
    const line = breakInsideContainer(tex, 9).replaceAll('\\displaystyle ', '');
    expect(line).toBe(tex.replaceAll(SUM, STACKED_SUM));
  });

  it('keeps a nested fraction at full size', () => {
    const line = breakInsideContainer(`\\frac{1}{\\frac{${SUM}}{2}}`, 6);
    expect(measureTex(line)).toBeGreaterThan(measureTex(STACKED_SUM));
  });

  it.each([
    ['the base of a power', `\\left(${SUM}\\right)^{2}`],
    ['a function argument', `\\ln\\left(${SUM}\\right)`],
    ['an absolute value', `\\left|${SUM}\\right|`],
  ])('centers the lines of %s between its delimiters', (_description, tex) => {
    expect(breakInsideContainer(tex, 9)).toBe(tex.replace(SUM, `\\vcenter{${STACKED_SUM}}`));
  });

  it('does not break inside an exponent', () => {
    const tex = `e^{\\left(${SUM}\\right)}`;
    expect(breakInsideContainer(tex, 4)).toBe(tex);
  });

  it('does not stack lines that leave a fraction as wide as before', () => {
    const tex = `\\frac{${SUM}}{123456789012345678901234}`;
    expect(breakInsideContainer(tex, 6)).toBe(tex);
  });

  it.each([14, 18, 22, 26])('fits a substituted quadratic formula in %d em', (maxWidth) => {
    const line = breakInsideContainer(
      't = \\frac{-20.0\\,\\mathrm{m/s} + \\sqrt{\\left(20.0\\,\\mathrm{m/s}\\right)^{2} + 2 ' +
        '\\left(-9.80\\,\\mathrm{m/s^{2}}\\right) \\left(15.0\\,\\mathrm{m}\\right)}}' +
        '{-9.80\\,\\mathrm{m/s^{2}}}',
      maxWidth,
    );
    expect(typesetTex(line).error).toBeNull();
    expect(measureTex(line)).toBeLessThanOrEqual(maxWidth);
  });
});
