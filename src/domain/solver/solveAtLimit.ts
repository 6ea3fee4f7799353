import { clampNumber } from '@/domain/common/clampNumber';
import { clampToDomain } from '@/domain/expression/clampToDomain';
import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';
import { findViolatedBound } from '@/domain/units/valueRange';

import { findViolatedCondition } from './condition';
import { holdsWithinPrecision } from './holdsWithinPrecision';
import type { Known, SolveStep } from './solution';
import { listCandidates, type EquationResult } from './solveEquation';
import type { StepError } from './solveError';

// A typed 2 usually stands for 2.00. An interval of 1.5 to 2.5 would accept impossible inputs.
const MIN_ASSUMED_SIG_FIGS = 3;

function narrowPrecision({ variable, quantity }: Known): Known {
  const sigFigs = quantity.sigFigs && Math.max(quantity.sigFigs, MIN_ASSUMED_SIG_FIGS);
  return { variable, quantity: { ...quantity, sigFigs } };
}

/** Moves a failed root to the nearest value that is real and within the variable's bounds. */
function clampCandidate(step: SolveStep): { step: SolveStep; distance: number } {
  const { rootForm, variable, scope } = step;
  const value = rootForm
    ? evaluateExpression(clampToDomain(rootForm.stableNode, scope), scope)
    : step.siValue;
  // Adding 0 normalizes -0.
  const siValue = clampNumber(value, variable.min ?? -Infinity, variable.max ?? Infinity) + 0;
  return {
    // Two roots merge at a limit, so the meaning of neither applies.
    step: { ...step, siValue, rootForm: rootForm && { ...rootForm, meaning: undefined } },
    distance: Math.abs(siValue - value),
  };
}

/**
 * Recovers from `error` when the inputs exceed a limit by less than their rounding, as
 * 3.00 × 10⁸ m/s does for a refractive index of 1. The root is then the limit itself.
 * `earlierSteps` derive the values in `scope` that are not among `knowns`.
 */
export function solveAtLimit(
  error: StepError,
  scope: Scope,
  knowns: Known[],
  earlierSteps: SolveStep[] = [],
): EquationResult {
  if (error.code !== 'outOfRange' && error.code !== 'noRealSolution') return { ok: false, error };
  const { equation, variable } = error;
  const isValid = ({ siValue }: SolveStep) => {
    const limitScope = { ...scope, [variable.symbol]: siValue };
    return (
      !findViolatedBound(siValue, variable) &&
      !findViolatedCondition(equation.conditions, limitScope) &&
      holdsWithinPrecision(equation, limitScope, knowns.map(narrowPrecision), earlierSteps)
    );
  };
  const limit = listCandidates(equation, variable, scope)
    .map(clampCandidate)
    .filter(({ distance }) => Number.isFinite(distance))
    .sort((first, second) => first.distance - second.distance)
    .find(({ step }) => isValid(step));
  return limit
    ? { ok: true, roots: [{ ...limit.step, toleratedError: error }] }
    : { ok: false, error };
}
