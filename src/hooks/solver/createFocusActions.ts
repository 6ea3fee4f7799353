import type { UseFormReturn } from 'react-hook-form';

import type { Problem } from '@/domain/problems/problem';
import type { Variable } from '@/domain/units/variable';

export function createFocusActions(form: UseFormReturn<Problem>, variables: Variable[]) {
  const focusInput = (symbol: string) => form.setFocus(`inputs.${symbol}`);

  /** Skips the unknown, and wraps from the last field to the first. */
  function focusNextInput(symbol: string) {
    const unknown = form.getValues('unknown');
    const inputVariables = variables.filter((variable) => variable.symbol !== unknown);
    const index = inputVariables.findIndex((variable) => variable.symbol === symbol);
    const nextVariable = inputVariables[index + 1] ?? inputVariables[0];
    if (nextVariable) focusInput(nextVariable.symbol);
  }

  return { focusInput, focusNextInput };
}
