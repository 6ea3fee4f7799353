import { listChainProblems } from '@test/verification/listChainProblems';
import { findDimensionProblem } from '@test/verification/listDimensionProblems';
import { listExampleProblems } from '@test/verification/listExampleProblems';
import { listPrintingProblems } from '@test/verification/listPrintingProblems';
import fc from 'fast-check';

import { BRANCHES } from '@/domain/catalog/branches';
import { STAGES } from '@/domain/catalog/stages';
import { createMulberry32 } from '@/domain/practice/random/createMulberry32';
import { getDependencyGraph } from '@/domain/solver/chain/dependencyGraph';
import { listExtendedSets } from '@/domain/solver/chain/listExtendedSets';
import { createExampleRequest } from '@/domain/solver/createExampleRequest';
import { solveEquationSet } from '@/domain/solver/solveEquationSet';

import { equationSets } from './equationSetCatalog';

it('has unique equation set ids', () => {
  expect(new Set(equationSets.map(({ id }) => id)).size).toBe(equationSets.length);
});

it('covers every branch and stage', () => {
  expect(new Set(equationSets.map(({ branch }) => branch))).toEqual(new Set(BRANCHES));
  expect(new Set(equationSets.map(({ stage }) => stage))).toEqual(new Set(STAGES));
});

describe.each(equationSets.map((set) => [set.id, set] as const))('%s', (_, equationSet) => {
  const { variables, example } = equationSet;
  const models = [equationSet, ...listExtendedSets(equationSet)];
  const getEquations = () => models.flatMap((model) => getDependencyGraph(model).equations);
  const solveExample = () =>
    solveEquationSet(equationSet, createExampleRequest(variables, example));

  it('declares each symbol of its equations once, and no other', () => {
    const usedVariables = new Set(getEquations().flatMap((equation) => equation.variables));
    expect(variables.filter((variable) => !usedVariables.has(variable))).toEqual([]);
  });

  it('binds only symbols that its formulas have', () => {
    const boundFormulas = models.flatMap((model) => model.equations);
    const unknownSymbols = boundFormulas.flatMap(({ getFormula, bindings }) =>
      Object.keys(bindings)
        .filter((symbol) => !(symbol in getFormula().solvable))
        .map((symbol) => `${symbol} in ${getFormula().id}`),
    );
    expect(unknownSymbols).toEqual([]);
  });

  it('has the same dimension on both sides of every equation', () => {
    const problems = getEquations().flatMap(({ name, sides }) => {
      const problem = findDimensionProblem(sides, variables);
      return problem ? [`In "${name}", ${problem}`] : [];
    });
    expect(problems).toEqual([]);
  });

  it('reproduces its example', () => {
    expect(listExampleProblems(example, solveExample())).toEqual([]);
  });

  it('has an example that takes several steps', () => {
    const result = solveExample();
    expect(result.ok ? result.roots[0].steps.length : 0).toBeGreaterThan(1);
  });

  it('copies its worked example without source syntax', () => {
    expect(listPrintingProblems(equationSet, solveExample())).toEqual([]);
  });

  it('recovers every variable of a consistent state, with roots that satisfy all equations', () => {
    const property = fc.property(fc.integer(), (seed) => {
      const problems = models.flatMap((model) => listChainProblems(model, createMulberry32(seed)));
      expect(problems).toEqual([]);
    });
    fc.assert(property, { seed: 1, numRuns: 5, endOnFailure: true, includeErrorInReport: true });
  });
});
