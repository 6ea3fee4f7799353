import { printVariable } from '@/domain/expression/printSymbol';

import { isConditionViolated } from '../condition';
import { describeSolveError } from '../describeSolveError';
import { createProse, type Prose } from '../prose';
import type { Root, SolveStep } from '../solution';

function describeReachedLimit({ variable, toleratedError }: SolveStep): Prose[] {
  if (!toleratedError) return [];
  return [
    createProse(
      printVariable(variable),
      ' is at its limit, allowing for the rounding of your values. ',
      toleratedError.code === 'noRealSolution' ? 'If they are exact, there is no solution. ' : '',
      describeSolveError(toleratedError).detail ?? '',
    ),
  ];
}

function listWarnings({ equation, scope, variable, siValue }: SolveStep): string[] {
  const rootScope = { ...scope, [variable.symbol]: siValue };
  return equation.conditions
    .filter((condition) => isConditionViolated(condition, rootScope))
    .map((condition) => condition.reason);
}

/** Lists what a root means, each limit that its steps reach, and each approximation that fails. */
export function listResultNotes({ meaning, steps }: Root): Prose[] {
  return [
    ...(meaning ? [createProse(meaning)] : []),
    ...steps.flatMap(describeReachedLimit),
    ...[...new Set(steps.flatMap(listWarnings))].map((reason) => createProse(reason)),
  ];
}
