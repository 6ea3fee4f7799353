import { isolateSymbol } from './isolateSymbol';
import { parseExpression } from './parseExpression';
import { printPlainText } from './printPlainText';
import { substituteSymbols } from './substituteSymbols';

describe('isolateSymbol', () => {
  const isolateX = (source: string) => {
    const node = isolateSymbol(parseExpression(source), parseExpression('y'), 'x');
    return node && printPlainText(node);
  };

  it.each([
    ['x + a', 'y − a'],
    ['a - x', 'a − y'],
    ['a/x', 'a/y'],
    ['-x', '−y'],
    ['a*x^2/2', '√(2y/a)'],
    ['1/2*a*x^2', '√(2y/a)'],
    ['a*tan(x)', 'tan⁻¹(y/a)'],
    ['1 - exp(-x/a)', '−a ln(1 − y)'],
  ])('solves %s = y', (source, expected) => {
    expect(isolateX(source)).toBe(expected);
  });

  it.each(['x*(x + a)', 'a + b', 'abs(x)'])('cannot solve %s = y', (source) => {
    expect(isolateX(source)).toBeNull();
  });
});

describe('substituteSymbols', () => {
  it.each([
    [{ u: '0', a: 'g' }, '½gt²'],
    [{ u: 'u', a: '-g' }, 'ut − ½gt²'],
    [{ u: 'a', a: 'u' }, 'at + ½ut²'],
  ])('simplifies after replacing %j', ({ u, a }, expected) => {
    const replacements = { u: parseExpression(u), a: parseExpression(a) };
    const node = substituteSymbols(parseExpression('u*t + 1/2*a*t^2'), replacements);
    expect(printPlainText(node)).toBe(expected);
  });
});
