import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import type { SolverModel } from '@/domain/problems/problem';
import { createSolveRecord } from '@/domain/problems/problemRecords';
import type { Solution } from '@/domain/solver/solution';
import { buildWorkedSolution } from '@/domain/solver/worked/buildWorkedSolution';
import { formatSolutionText } from '@/domain/solver/worked/formatSolutionText';

import { useCopyText } from './useCopyText';
import type { SolveOutcome } from './useSolverForm';

export function useWorkedSolution(
  model: SolverModel,
  outcome: SolveOutcome,
  solution: Solution,
  resultUnitId: string,
) {
  const { clock } = useServices();
  const copyText = useCopyText();
  const upsertRecords = useAppStore((state) => state.upsertRecords);
  const isSaved = useAppStore((state) =>
    state.solveRecords.some(
      ({ id, resultUnit }) => id === outcome.recordId && resultUnit === resultUnitId,
    ),
  );
  const workedSolution = useMemo(
    () => buildWorkedSolution(model, solution, resultUnitId),
    [model, solution, resultUnitId],
  );

  function saveSolution() {
    const identity = { id: outcome.recordId, createdAt: clock.now().toISOString() };
    const problem = { ...outcome.problem, resultUnitId };
    upsertRecords('solveRecords', [createSolveRecord(model, problem, solution, identity)]);
  }

  const copySolution = () => copyText(formatSolutionText(workedSolution), 'Solution copied');

  return { workedSolution, isSaved, saveSolution, copySolution };
}
