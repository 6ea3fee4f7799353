import { parseExpression } from './parseExpression';
import { createSymbolLabels, printExpression } from './printExpression';
import { printSymbol } from './printSymbol';

const printSource = (source: string) => printExpression(parseExpression(source));

it.each([
  ['1/2*m*v^2', '\\tfrac{1}{2} m v^{2}', '½mv²'],
  ['m*v^2/(2*r)', '\\frac{m v^{2}}{2 r}', 'mv²/(2r)'],
  ['((v - u))/(t)', '\\frac{v - u}{t}', '(v − u)/t'],
  ['a - (b - c)', 'a - \\left(b - c\\right)', 'a − (b − c)'],
  ['-k*q/r', '-\\frac{k q}{r}', '−kq/r'],
  ['2*pi*sqrt(L/g)', '2 \\pi \\sqrt{\\frac{L}{g}}', '2π√(L/g)'],
  ['v*sin(theta)^2', 'v \\sin^{2} \\theta', 'v sin² θ'],
  ['sin(2*theta)', '\\sin 2 \\theta', 'sin 2θ'],
  ['cos(theta)*t', '\\cos\\left(\\theta\\right) t', 'cos(θ)t'],
  ['atan2(y, x)', '\\tan^{-1}\\left(\\frac{y}{x}\\right)', 'tan⁻¹(y/x)'],
  ['asin(x)', '\\sin^{-1}\\left(x\\right)', 'sin⁻¹(x)'],
  ['exp(-t/(R*C))', 'e^{-t/\\left(R C\\right)}', 'exp(−t/(RC))'],
  ['(a/b)^(gamma - 1)', '\\left(\\frac{a}{b}\\right)^{\\gamma - 1}', '(a/b)ᵞ⁻¹'],
  ['r*A^(1/3)', 'r A^{1/3}', 'r[A to the power (1/3)]'],
  ['x*10^n', 'x \\times 10^{n}', 'x × 10ⁿ'],
  ['Delta_x^2', '\\left(\\Delta x\\right)^{2}', '(Δx)²'],
  ['x_prime^2', "{x'}^{2}", 'x′²'],
  ['abs(q)*speedOfLight', '\\left|q\\right| c', '|q|c'],
])('prints %s as a textbook does', (source, tex, plain) => {
  expect(printSource(source)).toMatchObject({ tex, plain });
});

it.each([
  ['1/2*m*v^2', 'one half times m times v squared'],
  ['(v - u)/t', 'the fraction v minus u over t, end fraction'],
  ['sqrt(L/g)', 'the square root of L over g, end square root'],
  ['m*(g + a)', 'm times open parenthesis g plus a close parenthesis'],
  ['-x^n', 'negative x to the power n'],
])('speaks %s', (source, expected) => {
  expect(printSource(source).speech).toBe(expected);
});

it.each([
  ['v_0', 'v_{0}', 'v₀', 'v sub 0'],
  ['lambda', '\\lambda', 'λ', 'lambda'],
  ['theta_c', '\\theta_{c}', 'θ(c)', 'theta sub c'],
  ['Delta_E_k', '\\Delta E_{k}', 'ΔEₖ', 'delta E sub k'],
  ['v_max', 'v_{\\mathrm{max}}', 'vₘₐₓ', 'v sub max'],
  ['t_half', 't_{1/2}', 't½', 't sub one half'],
  ['u_prime_x', "u'_{x}", 'u′ₓ', 'u prime sub x'],
  ['COP', '\\mathrm{COP}', 'COP', 'C O P'],
])('prints the symbol %s', (symbol, tex, plain, speech) => {
  expect(printSymbol(symbol)).toEqual({ tex, plain, speech });
});

it("applies a variable's TeX override", () => {
  const labels = createSymbolLabels([{ symbol: 'L', tex: '\\mathcal{L}' }]);
  expect(printExpression(parseExpression('2*L'), labels).tex).toBe('2 \\mathcal{L}');
});
