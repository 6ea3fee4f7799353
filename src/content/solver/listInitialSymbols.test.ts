import { getEquationSet } from '@test/helpers/solveProblem';

import { createProblem, type Problem } from '@/domain/problems/problem';

import { listInitialSymbols } from './listInitialSymbols';

function listSymbols(equationSetId: string, values?: Partial<Problem>) {
  const equationSet = getEquationSet(equationSetId);
  return listInitialSymbols(equationSet, createProblem(equationSet, values));
}

it('omits the blank trailing variables of a large situation', () => {
  expect(listSymbols('rotating-body')).not.toContain('K_0');
});

it.each<[string, Partial<Problem>]>([
  ['the unknown', { unknown: 'K_0' }],
  ['a variable with text', { inputs: { K_0: { text: '5', unitId: 'J' } } }],
])('includes %s', (_, values) => {
  expect(listSymbols('rotating-body', values)).toContain('K_0');
});

it('includes every variable of a small situation', () => {
  expect(listSymbols('transformer')).toHaveLength(getEquationSet('transformer').variables.length);
});
