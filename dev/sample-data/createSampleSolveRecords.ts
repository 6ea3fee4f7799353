import { subHours } from 'date-fns/subHours';

import { listFormulasByStage } from '@/content/solver/listFormulaSections';
import { createExampleProblem, solveProblem } from '@/domain/problems/problem';
import { createSolveRecord } from '@/domain/problems/problemRecords';
import type { SolveRecord } from '@/domain/records/solveRecord';

const RECORD_COUNT = 12;
const INTERVAL_HOURS = 14;

export function createSampleSolveRecords(now: Date): SolveRecord[] {
  const formulas = listFormulasByStage('high-school').slice(0, RECORD_COUNT).reverse();
  return formulas.flatMap((formula, index) => {
    const problem = createExampleProblem(formula);
    const result = solveProblem(formula, problem);
    const createdAt = subHours(now, index * INTERVAL_HOURS).toISOString();
    return result.ok
      ? createSolveRecord(formula, problem, result, { id: `sample-solve-${index}`, createdAt })
      : [];
  });
}
