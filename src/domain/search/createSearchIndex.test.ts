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
  ['contracting', 'Length contraction'],
  ['restenergy', 'Rest energy'],
  ['pen dulum', 'Simple pendulum'],
  ['lnes', 'Thin lens'],
  ['bendulum', 'Simple pendulum'],
  ['kens', 'Thin lens'],
  ['enrgi', 'Rest energy'],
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

it('finds an item that matches a third of the words', () => {
  expect(searchNames('antique grandfather pendulum')).toEqual(['Simple pendulum']);
});

it('keeps the first letter of a short word among other words', () => {
  expect(searchNames('pendulum test')).toEqual(['Simple pendulum']);
});

it('leaves out a partial match that is much weaker than the best match', () => {
  expect(searchNames('pendulum period length')).toEqual(['Simple pendulum']);
});

it.each(['', '???', 'giraffe', 'giraffe zebra walrus pendulum', 'giraffe pendlum'])(
  'finds nothing for "%s"',
  (query) => {
    expect(searchNames(query)).toEqual([]);
  },
);
