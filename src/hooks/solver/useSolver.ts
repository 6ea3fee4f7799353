import { useFocusEffect } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';

import { findFormula } from '@/content/formulaCatalog';
import { listHistoryEntries, type HistoryEntry } from '@/content/solver/listHistoryEntries';
import { getStarterFormula } from '@/content/solver/starterModels';
import { useAppStore } from '@/contexts/StoreContext';
import { isFormula, type Problem } from '@/domain/problems/problem';
import type { EquationSet } from '@/domain/solver/equationSet';
import type { Formula } from '@/domain/solver/formula';
import type { SolverParams } from '@/navigation/routes';

import { useRecentModels } from './useRecentModels';
import { useSolverForm, type SolverForm } from './useSolverForm';

export type SolverMode = 'formula' | 'multiStep' | 'convert';

export type OpenFormula = (formula: Formula, values?: Partial<Problem>) => void;

/** Holds both forms, so that switching modes keeps what was typed. */
export function useSolver(params: SolverParams | undefined, onModelOpen: () => void) {
  const stage = useAppStore((state) => state.settings.stage);
  const solveRecords = useAppStore((state) => state.solveRecords);
  const historyEntries = useMemo(() => listHistoryEntries(solveRecords), [solveRecords]);
  const { recentFormulas, recentEquationSets, addRecentModel } = useRecentModels(historyEntries);
  const [mode, setMode] = useState<SolverMode>('formula');
  const formulaForm = useSolverForm(() => recentFormulas[0] ?? getStarterFormula(stage));
  const multiStepForm = useSolverForm(() => null);
  const appliedParamsRef = useRef<SolverParams>(null);

  function openFormula(formula: Formula, values?: Partial<Problem>) {
    setMode('formula');
    addRecentModel(formula);
    if (formula !== formulaForm.model || values) formulaForm.loadProblem(formula, values);
    onModelOpen();
  }

  function openEquationSet(equationSet: EquationSet) {
    addRecentModel(equationSet);
    // The default unknown would be the first variable, which in a situation is usually known.
    const { unknown } = equationSet.example;
    if (equationSet !== multiStepForm.model) multiStepForm.loadProblem(equationSet, { unknown });
    onModelOpen();
  }

  function reopenEntry({ model, record }: HistoryEntry) {
    setMode(isFormula(model) ? 'formula' : 'multiStep');
    if (isFormula(model)) formulaForm.reopenRecord(model, record);
    else multiStepForm.reopenRecord(model, record);
  }

  // Each navigation to this screen brings a new params object, which is applied once.
  useFocusEffect(() => {
    if (!params || appliedParamsRef.current === params) return;
    appliedParamsRef.current = params;
    const { formulaId, inputs, unknown } = params;
    const formula = findFormula(formulaId);
    if (formula) openFormula(formula, inputs || unknown ? { inputs, unknown } : undefined);
  });

  const forms: Record<SolverMode, SolverForm | null> = {
    formula: formulaForm,
    multiStep: multiStepForm,
    convert: null,
  };
  return {
    mode,
    setMode,
    form: forms[mode],
    recentFormulas,
    recentEquationSets,
    historyEntries,
    openFormula,
    openEquationSet,
    reopenEntry,
  };
}
