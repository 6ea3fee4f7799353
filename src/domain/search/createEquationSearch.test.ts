import { createEquationSearch } from './createEquationSearch';

const searchEquations = createEquationSearch(
  ['V = I R', 'R = V / I', 'E₀ = m c²', 'Eₖ = ½ m v²', 'v = u + a t'],
  (equation) => equation,
);

it.each([
  ['other notation', 'e=m*c^2', 'E₀ = m c²'],
  ['another term order', 'v = at + u', 'v = u + a t'],
  ['a rearrangement', 'a = (v - u)/t', 'v = u + a t'],
  ['its start', 'v = u +', 'v = u + a t'],
  ['its right side', '1/2mv^2', 'Eₖ = ½ m v²'],
  ['another name for its left side', 'KE = 0.5mv^2', 'Eₖ = ½ m v²'],
])('finds an equation by %s', (_, query, expectedEquation) => {
  expect(searchEquations(query)).toEqual([expectedEquation]);
});

it('ranks the typed arrangement first', () => {
  expect(searchEquations('R=V/I')).toEqual(['R = V / I', 'V = I R']);
});

it.each(['', '=', '1 = 2', 'x = yz'])('finds nothing for "%s"', (query) => {
  expect(searchEquations(query)).toEqual([]);
});
