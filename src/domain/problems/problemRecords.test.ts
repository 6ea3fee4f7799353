import { buildSolveRecord } from '@test/builders/records';
import { getFormula } from '@test/helpers/solveProblem';

import { solveRecordSchema } from '@/domain/records/solveRecord';
import { defineVariable } from '@/domain/units/variable';

import { createProblem, solveProblem } from './problem';
import { createSolveRecord, printRecordResults, restoreProblem } from './problemRecords';

it('reopens a bare 0.35 that was stored in percent as 0.35%', () => {
  const formula = getFormula('power-efficiency');
  const inputs = [
    { symbol: 'eta', text: '0.35', value: 0.35, unitId: '%' },
    { symbol: 'P_in', text: '2000', value: 2000, unitId: 'W' },
  ];
  const record = buildSolveRecord({ inputs, unknown: 'P_out', resultUnit: 'W' });
  expect(solveProblem(formula, restoreProblem(formula, record))).toMatchObject({
    roots: [{ siValue: expect.closeTo(7) }],
    sigFigs: 2,
  });
});

it('keeps an infinite input through JSON', () => {
  const formula = getFormula('thin-lens-equation');
  const inputs = { f: { text: '50', unitId: 'cm' }, d_o: { text: '∞', unitId: 'cm' } };
  const problem = createProblem(formula, { inputs });
  const solution = solveProblem(formula, problem);
  if (!solution.ok) throw new Error(`Solving failed with "${solution.error.code}"`);
  const { id, createdAt } = buildSolveRecord();
  const json = JSON.stringify(createSolveRecord(formula, problem, solution, { id, createdAt }));
  expect(restoreProblem(formula, solveRecordSchema.parse(JSON.parse(json)))).toEqual(problem);
});

it('prints close roots with enough figures to tell them apart', () => {
  const record = buildSolveRecord({ roots: [436, 444], resultUnit: 'Hz', sigFigs: 2 });
  const lines = printRecordResults(record, defineVariable('f', 'Frequency', 'frequency'));
  expect(lines.map(({ plain }) => plain)).toEqual([
    'f = 436 Hz ≈ 4.4 × 10² Hz',
    'f = 444 Hz ≈ 4.4 × 10² Hz',
  ]);
});
