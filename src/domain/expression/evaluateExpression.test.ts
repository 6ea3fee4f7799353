import { diagnoseExpression } from './diagnoseExpression';
import { evaluateExpression } from './evaluateExpression';
import { parseEquation, parseExpression } from './parseExpression';
import { printPlainText } from './printPlainText';

const scope = { x: 3, y: 3, zero: 0 };
const evaluateSource = (source: string) => evaluateExpression(parseExpression(source), scope);

describe('parseExpression', () => {
  it.each([
    ['1 + 2*x', 7],
    ['12/x/2', 2],
    ['10 - x - 2', 5],
    ['-x^2', -9],
    ['(-x)^2', 9],
    ['2^x^2', 512],
    ['2^-x', 0.125],
    ['2 - -x*y', 11],
    ['speedOfLight', 299792458],
  ])('reads %s as %d', (source, expected) => {
    expect(evaluateSource(source)).toBe(expected);
  });

  it.each([
    ['2 x', 'explicit "*"'],
    ['cot(x)', 'Unknown function "cot"'],
    ['atan2(x)', 'takes 2'],
    ['x % 2', 'Unknown operator "%"'],
    ['(x', 'Unclosed'],
  ])('rejects %s and names the cause', (source, expectedMessage) => {
    expect(() => parseExpression(source)).toThrow(expectedMessage);
  });

  it('rejects an equation with two equals signs', () => {
    expect(() => parseEquation('x = y = 3')).toThrow('exactly one "="');
  });
});

describe('evaluateExpression', () => {
  it.each(['cos(pi/2)', 'sin(pi)', 'tan(pi)', '0.1 + 0.2 - 0.3', 'acos((0.1 + 0.2)/0.3)'])(
    'gives exactly zero for %s',
    (source) => {
      expect(Math.abs(evaluateSource(source))).toBe(0);
    },
  );

  it('keeps a small difference that is not rounding noise', () => {
    expect(evaluateSource('1.000000000001 - 1') * 1e12).toBeCloseTo(1, 3);
  });

  it('keeps the sine of a tiny angle', () => {
    expect(evaluateSource('sin(1e-20)')).toBe(1e-20);
  });

  it.each(['x/zero', '1/(1/zero)', 'zero^-1', 'tan(pi/2)', 'ln(zero)', 'sqrt(-x)^zero'])(
    'gives NaN for the undefined %s',
    (source) => {
      expect(evaluateSource(source)).toBeNaN();
    },
  );

  it('throws for a symbol without a value', () => {
    expect(() => evaluateSource('z')).toThrow('Symbol "z"');
  });
});

describe('diagnoseExpression', () => {
  it.each([
    ['x/(2*zero^2)', 'zero'],
    ['1 + 2/(x - y)', 'x − y'],
    ['x/sqrt(1 - x/y)', '1 − x/y'],
    ['tan(pi/2)', 'cos(π/2)'],
    ['ln(zero/x)', 'zero'],
  ])('finds the zero in %s', (source, expected) => {
    const failure = diagnoseExpression(parseExpression(source), scope);
    expect(failure.code === 'zeroDenominator' && printPlainText(failure.denominator)).toBe(
      expected,
    );
  });

  it.each([
    ['sqrt(-x)', 'noRealSolution'],
    ['ln(-x)', 'noRealSolution'],
    ['asin(x)', 'noRealSolution'],
    ['exp(1000)', 'overflow'],
    ['exp(1000)/exp(900)', 'overflow'],
    ['x/exp(-1000)', 'overflow'],
  ])('classifies %s as %s', (source, code) => {
    expect(diagnoseExpression(parseExpression(source), scope)).toEqual({ code });
  });
});
