import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';
import { convertToSi } from '@/domain/units/convertUnit';

import type { Equation } from './compileEquation';
import { calculateResidual } from './satisfiesEquation';
import type { Known, SolveStep } from './solution';
import { solveEquation } from './solveEquation';

// In units of the last typed digit. It is below ½, so that the intervals of 100 and 101 do not meet.
const MAX_ROUNDING_ERROR = 0.4999;

/** Returns the SI ends of the interval that rounds to the typed value; none for an exact input. */
function listRoundingLimits({ variable, quantity }: Known): number[] {
  const { value, unitId, sigFigs } = quantity;
  if (sigFigs === null || value === 0) return [];
  const error = MAX_ROUNDING_ERROR * 10 ** (Math.floor(Math.log10(Math.abs(value))) - sigFigs + 1);
  return [value - error, value + error].map((end) => convertToSi(end, unitId, variable.kind));
}

/** Recalculates the same root of `step` from other values. */
function replayStep(step: SolveStep, scope: Scope): number {
  const { equation, variable, rootForm, siValue } = step;
  if (rootForm) return evaluateExpression(rootForm.stableNode, scope);
  const result = solveEquation(equation, variable, scope);
  if (!result.ok) return NaN;
  const roots = result.roots.map((step) => step.siValue);
  return roots.sort((first, second) => Math.abs(first - siValue) - Math.abs(second - siValue))[0];
}

/**
 * True when some values that round to the typed `knowns` satisfy `equation`. `steps` derive the
 * equation's other variables from them. Each input in turn moves to the end of its rounding
 * interval that reduces the residual, until the residual changes sign.
 */
export function holdsWithinPrecision(
  equation: Equation,
  scope: Scope,
  knowns: Known[],
  steps: SolveStep[],
): boolean {
  const residual = calculateResidual(equation, scope);
  let best = { scope, distance: Math.abs(residual) };
  for (const known of knowns) {
    for (const limit of listRoundingLimits(known)) {
      const trialScope = { ...best.scope, [known.variable.symbol]: limit };
      for (const step of steps) trialScope[step.variable.symbol] = replayStep(step, trialScope);
      const distance = Math.sign(residual) * calculateResidual(equation, trialScope);
      if (distance <= 0) return true;
      if (distance < best.distance) best = { scope: trialScope, distance };
    }
  }
  return false;
}
