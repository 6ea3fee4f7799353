import {
  getAnswers,
  getEquationSet,
  getErrorText,
  getFormula,
  getWorkedSolution,
} from '@test/helpers/solveProblem';
import { listExampleStates } from '@test/verification/formulaStates';

import { formulas } from '@/content/formulaCatalog';

import { getEquation } from './compileEquation';
import { solveEquation } from './solveEquation';
import { formatSolutionText } from './worked/formatSolutionText';

type Case = [modelId: string, unknown: string, inputs: Record<string, string>, expected: string];

it.each<Case>([
  ['thin-lens-equation', 'd_i', { f: '50.0 cm', d_o: '∞' }, '50.0 cm'],
  ['lensmakers-equation', 'f', { n: '1.50', n_0: '1.00', R_1: '12 cm', R_2: '∞' }, '24 cm'],
  ['bohr-transition-energy', 'Delta_E', { Z: '1', n_1: '1', n_2: '∞' }, '13.61 eV'],
  ['spherical-capacitance', 'C', { a: '10.0 cm', b: '∞' }, '11.1 pF'],
])('solves %s for %s from %j', (id, unknown, inputs, expected) => {
  expect(getAnswers(getFormula(id), unknown, inputs)).toEqual([expected]);
});

it.each<Case>([
  ['thin-lens', 'P', { d_o: '∞', d_i: '-40 cm' }, '−2.5 D'],
  ['thin-lens', 'd_o', { P: '20 D', d_i: '-∞' }, '5.0 cm'],
  ['curved-mirror', 'd_i', { R: '90 cm', d_o: '∞' }, '45 cm'],
  ['two-lenses', 'd_i', { f_1: '20 cm', f_2: '-10 cm', L: '15 cm', d_o: '∞' }, '10 cm'],
  ['two-lenses', 'L', { f_1: '1.0 cm', f_2: '5.0 cm', d_o: '1.1 cm', d_i: '∞' }, '16 cm'],
  ['hydrogen-transition', 'lambda', { n_1: '1', n_2: '∞' }, '91.13 nm'],
])('solves the situation %s for %s from %j', (id, unknown, inputs, expected) => {
  expect(getAnswers(getEquationSet(id), unknown, inputs)).toEqual([expected]);
});

it('reports a finite distance from an object at infinity as a contradiction', () => {
  const inputs = { f: '10 cm', d_o: '∞', L: '50 cm' };
  expect(getErrorText(getEquationSet('thin-lens'), 'd_i', inputs).message).toContain('contradict');
});

it('prints ∞ in the substitution', () => {
  const inputs = { d_o: '∞', d_i: '-0.40' };
  const workedSolution = getWorkedSolution(getFormula('lens-power-distances'), 'P', inputs);
  expect(formatSolutionText(workedSolution)).toContain('1/(∞ m)');
});

const infiniteVariables = formulas.flatMap((formula) =>
  formula.variables
    .filter(({ canBeInfinite }) => canBeInfinite)
    .map(({ symbol }) => ({ formula, symbol })),
);

it.each(infiniteVariables)(
  'solves $formula.id at $symbol = ∞ as the limit of large values',
  ({ formula, symbol }) => {
    const [state] = listExampleStates(formula);
    const listRoots = (siValue: number) =>
      formula.variables
        .filter((unknown) => unknown.symbol !== symbol)
        .flatMap((unknown) => {
          const result = solveEquation(getEquation(formula), unknown, {
            ...state,
            [symbol]: siValue,
          });
          return result.ok
            ? result.roots.map((root) => `${unknown.symbol} = ${root.siValue.toPrecision(6)}`)
            : [];
        });
    const expectedRoots = listRoots(1e30);
    expect(expectedRoots).not.toHaveLength(0);
    expect(listRoots(Infinity)).toEqual(expectedRoots);
  },
);
