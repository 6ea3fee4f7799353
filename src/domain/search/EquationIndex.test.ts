import { EquationIndex } from './EquationIndex';

const EQUATIONS = [
  'V = I R',
  'R = V / I',
  'E₀ = m c²',
  'Eₖ = ½ m v²',
  'v = u + a t',
  'p = m*v',
  'rho = m/V',
  'Q = m*c*Delta_T',
  'T = 2*pi*sqrt(L/g)',
  'F = G*m_1*m_2/r^2',
];
const index = new EquationIndex<string>();
for (const equation of EQUATIONS) index.addItem(equation, [equation]);

it.each([
  ['other notation', 'e=m*c^2', 'E₀ = m c²'],
  ['a spoken exponent', 'e = mc squared', 'E₀ = m c²'],
  ['x as a multiplication sign', 'p = m x v', 'p = m*v'],
  ['Greek letters and a radical', 'T = 2π√(L/g)', 'T = 2*pi*sqrt(L/g)'],
  ['a Latin letter for a Greek one', 'p=m/v', 'rho = m/V'],
  ['its letters without a delta', 'q=mct', 'Q = m*c*Delta_T'],
  ['subscripts typed as digits', 'f=gm1m2/r2', 'F = G*m_1*m_2/r^2'],
  ['another term order', 'v = at + u', 'v = u + a t'],
  ['a rearrangement', 'a = (v - u)/t', 'v = u + a t'],
  ['its start', 'v = u +', 'v = u + a t'],
  ['its right side', '1/2mv^2', 'Eₖ = ½ m v²'],
  ['another name for its left side', 'KE = 0.5mv^2', 'Eₖ = ½ m v²'],
])('finds an equation by %s', (_, query, expectedEquation) => {
  expect(index.findItems(query)[0]).toBe(expectedEquation);
});

it('ranks the typed arrangement first', () => {
  expect(index.findItems('R=V/I')).toEqual(['R = V / I', 'V = I R']);
});

it.each(['', '=', '1 = 2', 'x = yz'])('finds nothing for "%s"', (query) => {
  expect(index.findItems(query)).toEqual([]);
});
