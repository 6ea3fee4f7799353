import { createSearchIndex } from './createSearchIndex';

const searchItems = createSearchIndex(
  [
    { name: 'Thin lens', detail: 'focal length' },
    { name: 'Lenz’s law', detail: 'induction' },
    { name: 'Simple pendulum', detail: 'period length' },
    { name: 'Length contraction', detail: 'relativity' },
    { name: 'Schrödinger equation', detail: 'quantum ψ' },
    { name: 'Rest energy', detail: 'mass' },
  ],
  { name: { getText: (item) => item.name, boost: 5 }, detail: { getText: (item) => item.detail } },
);
const searchNames = (query: string) => searchItems(query).map((item) => item.name);

it.each([
  ['pend', 'Simple pendulum'],
  ['  PENDULUM ', 'Simple pendulum'],
  ['pendlum', 'Simple pendulum'],
  ['pednulum', 'Simple pendulum'],
  ['formula for the period of a pendulum', 'Simple pendulum'],
  ["lenz's law", 'Lenz’s law'],
  ['schrodinger', 'Schrödinger equation'],
  ['ψ', 'Schrödinger equation'],
  ['energies', 'Rest energy'],
  ['how do I calculate the period?', 'Simple pendulum'],
])('finds "%s"', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it('leaves out near misses when a term matches as typed', () => {
  expect(searchNames('lens')).toEqual(['Thin lens']);
});

it('ranks a match in a boosted field first', () => {
  expect(searchNames('length')[0]).toBe('Length contraction');
});

it.each(['', '???', 'giraffe', 'pendulum quantum'])('finds nothing for "%s"', (query) => {
  expect(searchNames(query)).toEqual([]);
});
