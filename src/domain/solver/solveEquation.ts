import { diagnoseExpression } from '@/domain/expression/diagnoseExpression';
import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';
import { findViolatedBound } from '@/domain/units/valueRange';
import type { Variable } from '@/domain/units/variable';

import type { Equation, RootForm } from './compileEquation';
import { findViolatedCondition } from './condition';
import { findNumericRoots } from './findNumericRoots';
import { NUMERIC } from './formula';
import { calculateResidual, satisfiesEquation } from './satisfiesEquation';
import type { SolveStep } from './solution';
import type { RootFailure, StepError } from './solveError';
import { sortDistinctRoots } from './sortDistinctRoots';

export type EquationResult = { ok: true; roots: SolveStep[] } | { ok: false; error: StepError };

// Rounded measurements can give a first harmonic as 0.998, which is not below its limit of 1.
const COUNT_TOLERANCE = 0.1;

/** A degenerate form whose condition holds replaces the general forms. */
function selectRootForms(rootForms: RootForm[], scope: Scope): RootForm[] {
  if (rootForms.length === 1) return rootForms;
  const degenerateForms = rootForms.filter(
    ({ whenZeroNode }) => whenZeroNode && evaluateExpression(whenZeroNode, scope) === 0,
  );
  return degenerateForms.length > 0
    ? degenerateForms
    : rootForms.filter(({ whenZeroNode }) => !whenZeroNode);
}

/** Lists the value of every root form, valid or not. */
function listCandidates(equation: Equation, variable: Variable, scope: Scope): SolveStep[] {
  const rootForms = equation.rootForms[variable.symbol];
  if (rootForms === NUMERIC) {
    const trialScope = { ...scope };
    const roots = findNumericRoots((value) => {
      trialScope[variable.symbol] = value;
      return calculateResidual(equation, trialScope);
    }, variable);
    return roots.map((siValue) => ({ equation, variable, rootForm: null, scope, siValue }));
  }
  return selectRootForms(rootForms, scope).map((rootForm) => {
    // Adding 0 normalizes -0.
    const siValue = evaluateExpression(rootForm.stableNode, scope) + 0;
    return { equation, variable, rootForm, scope, siValue };
  });
}

/** Explains why `equation` does not hold in `scope`. */
export function diagnoseEquation({ sides }: Equation, scope: Scope): RootFailure {
  const undefinedSide = [sides.left, sides.right].find(
    (side) => !Number.isFinite(evaluateExpression(side, scope)),
  );
  return undefinedSide ? diagnoseExpression(undefinedSide, scope) : { code: 'noRealSolution' };
}

function findConditionFailure({ conditions }: Equation, scope: Scope): RootFailure | null {
  const condition = conditions.length > 0 && findViolatedCondition(conditions, scope);
  return condition ? { code: 'conditionViolated', reason: condition.reason } : null;
}

function findFailure(step: SolveStep): RootFailure | null {
  const { equation, variable, rootForm, scope, siValue } = step;
  if (rootForm && !rootForm.hasUnknownsDimension) return { code: 'dimensionMismatch' };
  if (rootForm && !Number.isFinite(siValue)) return diagnoseExpression(rootForm.node, scope);

  const rootScope = { ...scope, [variable.symbol]: siValue };
  if (!satisfiesEquation(equation, rootScope)) return diagnoseEquation(equation, rootScope);
  const nearestInteger = Math.round(siValue);
  const isNearCount = variable.isInteger && Math.abs(siValue - nearestInteger) < COUNT_TOLERANCE;
  const bound = findViolatedBound(isNearCount ? nearestInteger : siValue, variable);
  return bound ? { code: 'outOfRange', bound } : findConditionFailure(equation, rootScope);
}

/** Returns every root that is in range and satisfies the original equation and its conditions. */
export function solveEquation(
  equation: Equation,
  variable: Variable,
  scope: Scope,
): EquationResult {
  const roots: SolveStep[] = [];
  let reportedFailure: RootFailure | null = null;
  for (const candidate of listCandidates(equation, variable, scope)) {
    const failure = findFailure(candidate);
    if (!failure) roots.push(candidate);
    // A real root beyond a limit is more informative than any other failure.
    else if (!reportedFailure || failure.code === 'outOfRange') reportedFailure = failure;
  }
  if (roots.length > 0) return { ok: true, roots: sortDistinctRoots(roots) };
  // Inputs that violate a condition are the cause of any other failure.
  const failure = findConditionFailure(equation, scope) ??
    reportedFailure ?? { code: 'noRealSolution' };
  return { ok: false, error: { ...failure, equation, variable } };
}
