import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';
import { describeSolveError } from '@/domain/solver/describeSolveError';
import type { Known } from '@/domain/solver/solution';
import { solveEquation } from '@/domain/solver/solveEquation';
import { findViolatedBound } from '@/domain/units/valueRange';

import type { QuestionStep } from '../question';
import type { CompiledStep } from './compileStep';

/** Why one sample of the parameters makes no usable question. `reason` is for the author. */
export type Rejection = { ok: false; reason: string };

function extendScope(scope: Scope, knowns: Known[]): Record<string, number> {
  const extendedScope = { ...scope };
  for (const { variable, quantity } of knowns) extendedScope[variable.symbol] = quantity.siValue;
  return extendedScope;
}

function solveStep(step: CompiledStep, scope: Scope): { ok: true; step: QuestionStep } | Rejection {
  const { bindings, fixedKnowns, equation, result, root, text } = step;
  for (const { variable, source, node } of bindings) {
    const bound = findViolatedBound(evaluateExpression(node, scope), variable);
    if (bound)
      return { ok: false, reason: `"${source}" violates the ${bound} of ${variable.name}` };
  }

  const solved = solveEquation(equation, result, extendScope(scope, fixedKnowns));
  if (!solved.ok) {
    const { message } = describeSolveError(solved.error);
    return { ok: false, reason: `Solving for "${result.symbol}": ${message.plain}` };
  }
  if (solved.roots.length > 1 && !root) {
    return { ok: false, reason: `"${result.symbol}" has several roots; set the step's \`root\`` };
  }
  const roots = solved.roots.sort((first, second) => first.siValue - second.siValue);
  return { ok: true, step: { ...roots[root === 'largest' ? roots.length - 1 : 0], text } };
}

/** Solves `steps` in order. The returned scope holds `givens` and every result, in SI units. */
export function solveSteps(
  steps: CompiledStep[],
  givens: Known[],
): { ok: true; steps: QuestionStep[]; scope: Scope } | Rejection {
  const scope = extendScope({}, givens);
  const solvedSteps: QuestionStep[] = [];
  for (const step of steps) {
    const solved = solveStep(step, scope);
    if (!solved.ok) return solved;
    scope[step.result.symbol] = solved.step.siValue;
    solvedSteps.push(solved.step);
  }
  return { ok: true, steps: solvedSteps, scope };
}
