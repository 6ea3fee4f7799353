import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { listInitialSymbols } from '@/content/solver/listInitialSymbols';
import type { Problem, SolverModel } from '@/domain/problems/problem';

/** Holds which variables of `model` have a row, and moves the focus between their fields. */
export function useVariableRows(form: UseFormReturn<Problem>, model: SolverModel | null) {
  const [symbols, setSymbols] = useState(() =>
    model ? listInitialSymbols(model, form.getValues()) : [],
  );
  const rowVariables = model?.variables.filter(({ symbol }) => symbols.includes(symbol)) ?? [];

  const resetRows = (nextModel: SolverModel, problem: Problem) =>
    setSymbols(listInitialSymbols(nextModel, problem));

  const addRow = (symbol: string) =>
    setSymbols((current) => (current.includes(symbol) ? current : [...current, symbol]));

  function focusInput(symbol: string) {
    addRow(symbol);
    // The field may mount in the render that the current event causes.
    setTimeout(() => form.setFocus(`inputs.${symbol}`));
  }

  /** Skips the unknown, and wraps from the last field to the first. */
  function focusNextInput(symbol: string) {
    const unknown = form.getValues('unknown');
    const inputVariables = rowVariables.filter((variable) => variable.symbol !== unknown);
    const index = inputVariables.findIndex((variable) => variable.symbol === symbol);
    const nextVariable = inputVariables[index + 1] ?? inputVariables[0];
    if (nextVariable) form.setFocus(`inputs.${nextVariable.symbol}`);
  }

  return { rowVariables, resetRows, addRow, focusInput, focusNextInput };
}
