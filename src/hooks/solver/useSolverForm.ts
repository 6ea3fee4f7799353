import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useToast, useToastState } from '@/contexts/ToastContext';
import {
  createExampleProblem,
  createProblem,
  solveProblem,
  type Problem,
  type SolverModel,
} from '@/domain/problems/problem';
import { restoreProblem } from '@/domain/problems/problemRecords';
import type { SolveRecord } from '@/domain/records/solveRecord';
import type { SolveResult } from '@/domain/solver/solution';
import { createId } from '@/services/createId';
import { playHaptic } from '@/services/playHaptic';

export type SolveOutcome = {
  /** Differs for every press of Solve. */
  id: string;
  /** The id under which the result is, or would be, in the history. */
  recordId: string;
  problem: Problem;
  result: SolveResult;
};

export type SolverForm<Model extends SolverModel = SolverModel> = ReturnType<
  typeof useSolverForm<Model>
>;

/** The model, values and latest outcome of one solver mode. Any edit discards the outcome. */
export function useSolverForm<Model extends SolverModel>(getInitialModel: () => Model | null) {
  const { showToast } = useToast();
  const hideToast = useToastState((state) => state.hideToast);
  const [model, setModel] = useState(getInitialModel);
  const [outcome, setOutcome] = useState<SolveOutcome | null>(null);
  const [isExample, setIsExample] = useState(false);
  const hasUnsolvedEditsRef = useRef(false);
  const form = useForm<Problem>({ defaultValues: model ? createProblem(model) : undefined });

  function replaceProblem(nextModel: Model, problem: Problem) {
    hasUnsolvedEditsRef.current = false;
    form.reset(problem, { keepFieldsRef: nextModel === model });
    setModel(nextModel);
    setOutcome(null);
    setIsExample(false);
  }

  function loadProblem(nextModel: Model, values?: Partial<Problem>) {
    if (model && hasUnsolvedEditsRef.current) {
      const previousProblem = createProblem(model, form.getValues());
      showToast({
        message: 'Your values were replaced',
        action: { label: 'Undo', onPress: () => replaceProblem(model, previousProblem) },
      });
    }
    replaceProblem(nextModel, createProblem(nextModel, values));
  }

  function clearValues() {
    if (model) loadProblem(model, { unknown: form.getValues('unknown') });
  }

  function loadExample() {
    if (!model) return;
    loadProblem(model, createExampleProblem(model));
    setIsExample(true);
  }

  function reopenRecord(recordModel: Model, record: SolveRecord) {
    const problem = restoreProblem(recordModel, record);
    loadProblem(recordModel, problem);
    setOutcome({
      id: createId(),
      recordId: record.id,
      problem,
      result: solveProblem(recordModel, problem),
    });
  }

  function handleInputEdit(symbol: string) {
    hasUnsolvedEditsRef.current = true;
    form.clearErrors(`inputs.${symbol}`);
    setOutcome(null);
    setIsExample(false);
  }

  function markUnknown(symbol: string) {
    if (symbol === form.getValues('unknown')) return;
    form.setValue('unknown', symbol);
    form.setValue('resultUnitId', form.getValues('inputs')[symbol].unitId);
    form.clearErrors(`inputs.${symbol}`);
    setOutcome(null);
    setIsExample(false);
  }

  /** Skips the unknown, and wraps from the last field to the first. */
  function focusNextInput(symbol: string) {
    const unknown = form.getValues('unknown');
    const inputVariables = model?.variables.filter((variable) => variable.symbol !== unknown) ?? [];
    const index = inputVariables.findIndex((variable) => variable.symbol === symbol);
    const nextVariable = inputVariables[index + 1] ?? inputVariables[0];
    if (nextVariable) form.setFocus(`inputs.${nextVariable.symbol}`);
  }

  function submitProblem() {
    if (!model) return;
    const problem = createProblem(model, form.getValues());
    const result = solveProblem(model, problem);
    if (!result.ok && result.error.code === 'invalidInputs') {
      result.error.inputErrors.forEach(({ symbol, code, message }, index) =>
        form.setError(`inputs.${symbol}`, { type: code, message }, { shouldFocus: index === 0 }),
      );
      return;
    }
    if (result.ok) hasUnsolvedEditsRef.current = false;
    const id = createId();
    setOutcome({ id, recordId: id, problem, result });
    // A toast would cover the top of the result.
    hideToast();
    playHaptic();
  }

  return {
    model,
    control: form.control,
    outcome,
    isExample,
    loadProblem,
    clearValues,
    loadExample,
    reopenRecord,
    handleInputEdit,
    markUnknown,
    focusNextInput,
    submitProblem,
  };
}
