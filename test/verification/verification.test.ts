import { getFormula } from '@test/helpers/solveProblem';

import { defineFormula, type Formula } from '@/domain/solver/formula';

import { findDuplicateFormula } from './findDuplicateFormula';
import { solveExample } from './formulaStates';
import { listDimensionProblems } from './listDimensionProblems';
import { listExampleProblems } from './listExampleProblems';
import { listRearrangementProblems, listRecoveryProblems } from './listRearrangementProblems';

const ohmsLaw = getFormula('ohms-law');

const replaceRoots = (...expressions: string[]): Formula => ({
  ...ohmsLaw,
  solvable: { ...ohmsLaw.solvable, R: expressions.map((expression) => ({ expression })) },
  example: { situation: '', unknown: 'V', inputs: { I: '2 A', R: '3 ohm' }, expectedSiValues: [6] },
});

it('detects a rearrangement with the wrong dimension', () => {
  expect(listDimensionProblems(replaceRoots('V*I'))).toEqual([expect.stringContaining('R = V*I')]);
});

it('detects a rearrangement with a wrong factor', () => {
  expect(listRecoveryProblems(replaceRoots('2*V/I'))).toEqual([expect.stringContaining('R is 3')]);
});

it('detects a wrong root beside a correct one', () => {
  expect(listRearrangementProblems(replaceRoots('V/I', '2*V/I'))).toEqual([
    '"R = 2*V/I" is never a root',
  ]);
});

it('detects a wrong example', () => {
  const formula = replaceRoots('V/I');
  const example = { ...formula.example, expectedSiValues: [6.01] };
  expect(listExampleProblems(example, solveExample(formula))).toHaveLength(1);
});

it('detects a formula that merely rearranges another', () => {
  const rearranged = defineFormula({
    ...ohmsLaw,
    expression: 'I = V/R',
    solvable: { V: 'I*R', R: 'V/I' },
  });
  expect(findDuplicateFormula(rearranged, [ohmsLaw])).toBe(ohmsLaw);
});
