import { buildSolveRecord } from '@test/builders/records';
import { getFormula } from '@test/helpers/solveProblem';

import { carryResult, listCarryTargets } from '@/domain/problems/carriedResult';
import { findFormulasByQuantities } from '@/domain/problems/findFormulasByQuantities';
import {
  createExampleProblem,
  createProblem,
  solveProblem,
  type Problem,
  type SolverModel,
} from '@/domain/problems/problem';
import { createSolveRecord, restoreProblem } from '@/domain/problems/problemRecords';
import { solveRecordSchema } from '@/domain/records/solveRecord';
import { typesetTex } from '@/domain/text/typesetTex';
import { commonValues } from '@/domain/units/commonValues';
import { formatUnitTex } from '@/domain/units/formatUnit';
import { parseQuantity } from '@/domain/units/parseQuantity';
import { quantityKinds } from '@/domain/units/quantityKinds';
import { unitDefinitions } from '@/domain/units/unitDefinitions';
import { defineVariable } from '@/domain/units/variable';

import { listHistoryEntries } from './listHistoryEntries';
import { searchConstants } from './searchConstants';
import { searchQuantityGroups } from './searchQuantityGroups';
import { equationSets } from '../equationSetCatalog';
import { formulas } from '../formulaCatalog';

const models = [...formulas, ...equationSets];

function getSolution(model: SolverModel, problem: Problem) {
  const result = solveProblem(model, problem);
  if (!result.ok) throw new Error(`Solving "${model.id}" failed with "${result.error.code}"`);
  return result;
}

function saveAndReopen(model: SolverModel, problem: Problem): Problem {
  const identity = { id: 'solve-1', createdAt: '2027-03-01T10:00:00.000Z' };
  const record = createSolveRecord(model, problem, getSolution(model, problem), identity);
  return restoreProblem(model, solveRecordSchema.parse(JSON.parse(JSON.stringify(record))));
}

describe('the example of every formula and situation', () => {
  const solvedExamples = models.map((model) => {
    const problem = createExampleProblem(model);
    return { model, problem, solution: getSolution(model, problem) };
  });

  it('gives the same answer after saving and reopening', () => {
    for (const { model, problem, solution } of solvedExamples) {
      expect(solveProblem(model, saveAndReopen(model, problem))).toMatchObject({
        sigFigs: solution.sigFigs,
        roots: solution.roots.map(({ siValue }) => ({ siValue })),
      });
    }
  });

  it('carries its result without rounding', () => {
    const lossyExamples = solvedExamples.filter(({ problem, solution }) => {
      const [{ siValue }] = solution.roots;
      const { input } = carryResult(solution, siValue, problem.resultUnitId);
      const quantity = parseQuantity(input, { ...solution.unknown, isInteger: false });
      return !quantity.ok || Math.abs(quantity.siValue - siValue) > 1e-13 * Math.abs(siValue);
    });
    expect(lossyExamples.map(({ model }) => model.id)).toEqual([]);
  });
});

it('saves and reopens an infinite input', () => {
  const model = getFormula('thin-lens-equation');
  const inputs = { f: { text: '5.0', unitId: 'cm' }, d_o: { text: '∞', unitId: 'cm' } };
  expect(solveProblem(model, saveAndReopen(model, createProblem(model, { inputs })))).toMatchObject(
    {
      roots: [{ siValue: 0.05 }],
    },
  );
});

it('offers a usable common value wherever a variable has a list', () => {
  const unusableLists = models.flatMap(({ id, variables }) =>
    variables
      .filter(
        (variable) =>
          variable.commonValues &&
          !commonValues[variable.commonValues].some((value) => parseQuantity(value, variable).ok),
      )
      .map(({ symbol }) => `${id}: ${symbol}`),
  );
  expect(unusableLists).toEqual([]);
});

it('typesets every unit', () => {
  const unitIds = new Set([
    ...unitDefinitions.map(({ id }) => id),
    ...Object.values(quantityKinds).flatMap((kind) => kind.allowedUnits),
  ]);
  expect([...unitIds].filter((unitId) => typesetTex(`2${formatUnitTex(unitId)}`).error)).toEqual(
    [],
  );
});

it('carries a temperature only into temperatures', () => {
  const source = defineVariable('T', 'Temperature', 'temperature');
  const targets = listCarryTargets(formulas, { source, input: { text: '20', unitId: 'degC' } });
  expect(new Set(targets.map(({ variable }) => variable.kind))).toEqual(new Set(['temperature']));
});

it('offers the source of a carried result last', () => {
  const [source] = getFormula('average-speed').variables;
  const targets = listCarryTargets(formulas, {
    source,
    input: { text: '20', unitId: source.siUnit },
  });
  expect(targets[targets.length - 1].variable).toBe(source);
});

describe('findFormulasByQuantities', () => {
  it('matches a repeated quantity to several variables', () => {
    const [match] = findFormulasByQuantities(formulas, {
      knownIds: ['speed', 'speed', 'time'],
      targetId: 'acceleration',
    });
    expect(match).toMatchObject({
      formula: { id: 'average-acceleration' },
      unknown: { symbol: 'a' },
      missingVariables: [],
    });
  });

  it('does not ask for a prefilled variable', () => {
    const matches = findFormulasByQuantities(formulas, { knownIds: ['length'], targetId: 'time' });
    expect(
      matches.find(({ formula }) => formula.id === 'pendulum-period')?.missingVariables,
    ).toEqual([]);
  });
});

describe('listHistoryEntries', () => {
  it('sorts the newest first', () => {
    const records = ['02', '03', '01'].map((day) =>
      buildSolveRecord({ id: day, createdAt: `2027-03-${day}T10:00:00.000Z` }),
    );
    expect(listHistoryEntries(records).map(({ record }) => record.id)).toEqual(['03', '02', '01']);
  });

  it.each([{ formulaId: 'removed' }, { unknown: 'z' }, { resultUnit: 'kg' }])(
    'omits a record with %j',
    (overrides) => {
      expect(listHistoryEntries([buildSolveRecord(overrides)])).toEqual([]);
    },
  );

  it('reopens an input in an unknown unit as an error', () => {
    const inputs = [
      { symbol: 'd', value: 1, unitId: 'furlong', text: '1' },
      { symbol: 't', value: 1, unitId: 's', text: '1' },
    ];
    const [{ model, record }] = listHistoryEntries([buildSolveRecord({ inputs })]);
    expect(solveProblem(model, restoreProblem(model, record))).toMatchObject({
      error: { inputErrors: [{ code: 'unknownUnit', symbol: 'd' }] },
    });
  });
});

it.each([
  ['height', 'Length'],
  ['velocity', 'Speed'],
  ['joules', 'Energy'],
  ['weight', 'Force'],
])('finds the quantity for %s', (query, expected) => {
  expect(searchQuantityGroups(query)[0].label).toBe(expected);
});

it.each([
  ['epsilon', 'Vacuum permittivity'],
  ['hbar', 'Reduced Planck constant'],
  ['avagadro', 'Avogadro constant'],
  ["Avogadro's number", 'Avogadro constant'],
  ['electron charge', 'Elementary charge'],
  ['permittivity of free space', 'Vacuum permittivity'],
])('finds the constant for %s', (query, expected) => {
  expect(searchConstants(query)[0].name).toBe(expected);
});
