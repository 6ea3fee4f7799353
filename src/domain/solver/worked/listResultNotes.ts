import { isConditionViolated } from '../condition';
import { createProse, type Prose } from '../prose';
import type { Root, SolveStep } from '../solution';

function listWarnings({ equation, scope, variable, siValue }: SolveStep): string[] {
  const rootScope = { ...scope, [variable.symbol]: siValue };
  return equation.conditions
    .filter((condition) => isConditionViolated(condition, rootScope))
    .map((condition) => condition.reason);
}

/** Lists what a root means, and each approximation that fails. */
export function listResultNotes({ meaning, steps }: Root): Prose[] {
  return [
    ...(meaning ? [createProse(meaning)] : []),
    ...[...new Set(steps.flatMap(listWarnings))].map((reason) => createProse(reason)),
  ];
}
