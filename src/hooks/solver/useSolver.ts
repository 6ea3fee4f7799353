import { useFocusEffect } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';

import { findFormula } from '@/content/formulaCatalog';
import { listFormulasByStage } from '@/content/solver/listFormulaSections';
import { listHistoryEntries, type HistoryEntry } from '@/content/solver/listHistoryEntries';
import { useAppStore } from '@/contexts/StoreContext';
import type { Stage } from '@/domain/catalog/stages';
import { isFormula, type Problem } from '@/domain/problems/problem';
import type { EquationSet } from '@/domain/solver/equationSet';
import type { Formula } from '@/domain/solver/formula';
import type { SolverParams } from '@/navigation/routes';

import { useSolverForm } from './useSolverForm';

const RECENT_FORMULA_COUNT = 5;
const KINEMATICS_FORMULA_ID = 'average-acceleration';

type SolverMode = 'formula' | 'multiStep' | 'convert';

export type OpenFormula = (formula: Formula, values?: Partial<Problem>) => void;

/** The first topics of the two middle stages are mathematical tools, so they start on kinematics. */
function getStarterFormula(stage: Stage): Formula {
  const startsOnKinematics = stage === 'high-school' || stage === 'intro-university';
  return (
    (startsOnKinematics && findFormula(KINEMATICS_FORMULA_ID)) || listFormulasByStage(stage)[0]
  );
}

/** Holds both forms, so that switching modes keeps what was typed. */
export function useSolver(params: SolverParams | undefined, onFormulaOpen: () => void) {
  const stage = useAppStore((state) => state.settings.stage);
  const solveRecords = useAppStore((state) => state.solveRecords);
  const historyEntries = useMemo(() => listHistoryEntries(solveRecords), [solveRecords]);
  const [mode, setMode] = useState<SolverMode>('formula');
  const [openedFormulas, setOpenedFormulas] = useState<Formula[]>([]);
  const appliedParamsRef = useRef<SolverParams>(null);

  const recentFormulas = useMemo(() => {
    const savedFormulas = historyEntries.map((entry) => entry.model).filter(isFormula);
    return [...new Set([...openedFormulas, ...savedFormulas])].slice(0, RECENT_FORMULA_COUNT);
  }, [openedFormulas, historyEntries]);

  const formulaForm = useSolverForm<Formula>(() => recentFormulas[0] ?? getStarterFormula(stage));
  const multiStepForm = useSolverForm<EquationSet>(() => null);

  function openFormula(formula: Formula, values?: Partial<Problem>) {
    setMode('formula');
    setOpenedFormulas((formulas) => [...new Set([formula, ...formulas])]);
    if (formula !== formulaForm.model || values) formulaForm.loadProblem(formula, values);
    onFormulaOpen();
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

  return {
    mode,
    setMode,
    formulaForm,
    multiStepForm,
    recentFormulas,
    historyEntries,
    openFormula,
    reopenEntry,
  };
}
