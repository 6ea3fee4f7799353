import { useMemo, useState } from 'react';

import type { HistoryEntry } from '@/content/solver/listHistoryEntries';
import { isFormula, type SolverModel } from '@/domain/problems/problem';
import type { EquationSet } from '@/domain/solver/equationSet';

const RECENT_MODEL_COUNT = 5;

const isEquationSet = (model: SolverModel): model is EquationSet => !isFormula(model);

/** Lists the models opened since the app started, and then those in the history. */
export function useRecentModels(historyEntries: HistoryEntry[]) {
  const [openedModels, setOpenedModels] = useState<SolverModel[]>([]);

  const recentModels = useMemo(() => {
    const models = [...new Set([...openedModels, ...historyEntries.map((entry) => entry.model)])];
    return {
      recentFormulas: models.filter(isFormula).slice(0, RECENT_MODEL_COUNT),
      recentEquationSets: models.filter(isEquationSet).slice(0, RECENT_MODEL_COUNT),
    };
  }, [openedModels, historyEntries]);

  const addRecentModel = (model: SolverModel) =>
    setOpenedModels((models) => [...new Set([model, ...models])]);

  return { ...recentModels, addRecentModel };
}
