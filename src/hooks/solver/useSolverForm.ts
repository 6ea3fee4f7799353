import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useToast, useToastState } from '@/contexts/ToastContext';
import {
  createExampleProblem,
  createProblem,
  isFormula,
  solveProblem,
  type Problem,
  type SolverModel,
} from '@/domain/problems/problem';
import { restoreProblem } from '@/domain/problems/problemRecords';
import type { SolveRecord } from '@/domain/records/solveRecord';
import type { SolveResult } from '@/domain/solver/solution';
import { createId } from '@/services/createId';
import { playHaptic } from '@/services/playHaptic';

import { useVariableRows } from './useVariableRows';

export type SolveOutcome = {
  /** Differs for every press of Solve. */
  id: string;
  /** The id under which the result is, or would be, in the history. */
  recordId: string;
  problem: Problem;
  result: SolveResult;
};

export type SolverForm = ReturnType<typeof useSolverForm>;

/** The model, values and latest outcome of one solver mode. Any edit discards the outcome. */
export function useSolverForm(getInitialModel: () => SolverModel | null) {
  const { showToast } = useToast();
  const hideToast = useToastState((state) => state.hideToast);
  const [model, setModel] = useState(getInitialModel);
  const [outcome, setOutcome] = useState<SolveOutcome | null>(null);
  // Set while the example's text is shown, and different for every load.
  const [exampleId, setExampleId] = useState<string | null>(null);
  const hasTypedValuesRef = useRef(false);
  const form = useForm<Problem>({ defaultValues: model ? createProblem(model) : undefined });
  const { resetRows, ...rows } = useVariableRows(form, model);

  function replaceProblem(nextModel: SolverModel, problem: Problem, hasTypedValues = false) {
    hasTypedValuesRef.current = hasTypedValues;
    form.reset(problem, { keepFieldsRef: nextModel === model });
    setModel(nextModel);
    resetRows(nextModel, problem);
    setOutcome(null);
    setExampleId(null);
  }

  /** Offers Undo for typed values, unless the learner is leaving a solved problem's model. */
  function loadProblem(nextModel: SolverModel, values?: Partial<Problem>) {
    const isFinished = outcome?.result.ok && nextModel !== model;
    if (model && hasTypedValuesRef.current && !isFinished) {
      const previousProblem = createProblem(model, form.getValues());
      showToast({
        message: values?.inputs ? 'Values replaced' : 'Values cleared',
        action: { label: 'Undo', onPress: () => replaceProblem(model, previousProblem, true) },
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
    setExampleId(createId());
  }

  function reopenRecord(recordModel: SolverModel, record: SolveRecord) {
    const problem = restoreProblem(recordModel, record);
    const result = solveProblem(recordModel, problem);
    loadProblem(recordModel, problem);
    setOutcome({ id: createId(), recordId: record.id, problem, result });
  }

  function handleInputEdit(symbol: string) {
    hasTypedValuesRef.current = true;
    form.clearErrors(`inputs.${symbol}`);
    setOutcome(null);
  }

  function markUnknown(symbol: string) {
    if (symbol === form.getValues('unknown')) return;
    rows.addRow(symbol);
    form.setValue('unknown', symbol);
    form.setValue('resultUnitId', form.getValues('inputs')[symbol].unitId);
    form.clearErrors(`inputs.${symbol}`);
    setOutcome(null);
  }

  /** Opens the unknown's field for typing. In a formula, the last blank variable takes its role. */
  function editUnknown() {
    const { unknown, inputs } = form.getValues();
    const variables = model && isFormula(model) ? model.variables : [];
    const blankVariable = variables.findLast(
      ({ symbol }) => symbol !== unknown && inputs[symbol].text.trim() === '',
    );
    if (!blankVariable) {
      showToast({ message: 'To type here, first tap Find beside another quantity' });
      return;
    }
    markUnknown(blankVariable.symbol);
    rows.focusInput(unknown);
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
    const id = createId();
    // Solving an unchanged problem again must not let it be saved twice.
    const recordId = outcome?.problem.unknown === problem.unknown ? outcome.recordId : id;
    setOutcome({ id, recordId, problem, result });
    // Removing the example's text at the first edit would move the field being typed in.
    if (hasTypedValuesRef.current) setExampleId(null);
    // A toast would cover the top of the result.
    hideToast();
    playHaptic();
  }

  /** Solves from the same knowns, so text hidden under the previous unknown must not return. */
  function solveForSymbol(symbol: string) {
    const { unknown, inputs } = form.getValues();
    form.setValue(`inputs.${unknown}`, { text: '', unitId: inputs[unknown].unitId });
    markUnknown(symbol);
    submitProblem();
  }

  return {
    ...rows,
    model,
    control: form.control,
    outcome,
    exampleId,
    loadProblem,
    clearValues,
    loadExample,
    reopenRecord,
    handleInputEdit,
    markUnknown,
    editUnknown,
    submitProblem,
    solveForSymbol,
  };
}
