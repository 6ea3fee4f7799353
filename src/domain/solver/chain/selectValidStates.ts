import type { Scope } from '@/domain/expression/evaluateExpression';
import type { Variable } from '@/domain/units/variable';

import type { Equation } from '../compileEquation';
import { findViolatedCondition } from '../condition';
import { holdsWithinPrecision } from '../holdsWithinPrecision';
import { calculateResidual, satisfiesEquation } from '../satisfiesEquation';
import type { Known } from '../solution';
import { diagnoseEquation } from '../solveEquation';
import type { SolveError, StepError } from '../solveError';
import { findReachableMask, type DependencyGraph, type VariableMask } from './dependencyGraph';
import { traceDependencies, type State } from './deriveStates';

/** `equation` does not hold in `scope`. With `stepError`, its last unknown has no valid root. */
type Violation = { equation: Equation; scope: Scope; stepError?: StepError };

type Selection = { ok: true; states: State[] } | { ok: false; error: SolveError };

/** An equation that reads ∞ = ∞, or has 0/0 as in a = (v − u)/t at t = 0, constrains nothing. */
function isIndeterminate(equation: Equation, scope: Scope): boolean {
  const failure = diagnoseEquation(equation, scope);
  if (failure.code === 'overflow') return Number.isNaN(calculateResidual(equation, scope));
  return failure.code === 'zeroDenominator' && !failure.hasNonzeroNumerator;
}

/** Lists the equations that no step used, whose variables are all known, and that do not hold. */
function listUnsatisfiedEquations(graph: DependencyGraph, state: State): Violation[] {
  const { scope, knownMask } = state;
  const usedEquations = new Set(state.derivations.map(({ edge }) => edge.equation));
  const isViolated = (equation: Equation) =>
    !usedEquations.has(equation) &&
    (graph.getMask(equation.variables) & ~knownMask) === 0 &&
    !satisfiesEquation(equation, scope) &&
    !isIndeterminate(equation, scope);
  return graph.equations.filter(isViolated).map((equation) => ({ equation, scope }));
}

/**
 * Lists the steps that show the state to be impossible. A zero denominator or an overflow does
 * not: it leaves one variable undetermined or infinite, such as the image of an object at the focus.
 */
function listImpossibleSteps(state: State): Violation[] {
  return state.failures.flatMap(({ edge, error }) => {
    if (edge.isOptional || edge.outputMask & state.knownMask) return [];
    if (error.code === 'zeroDenominator' || error.code === 'overflow') return [];
    const nearestValue = error.code === 'outOfRange' ? edge.variable[error.bound] : null;
    const scope = { ...state.scope, [edge.variable.symbol]: nearestValue ?? NaN };
    return [{ equation: edge.equation, scope, stepError: error }];
  });
}

/** A condition limits the whole situation, whichever equation derived its values. */
function listConditionErrors(graph: DependencyGraph, { scope }: State): SolveError[] {
  const condition = findViolatedCondition(graph.conditions, scope);
  return condition ? [{ code: 'conditionViolated', reason: condition.reason }] : [];
}

/** True when one of `variables` can be derived from the others. */
function hasRedundancy(graph: DependencyGraph, variables: Variable[]): boolean {
  return variables.some((variable) => {
    const mask = graph.getMask([variable]);
    return findReachableMask(graph.edges, graph.getMask(variables) & ~mask) & mask;
  });
}

/** Returns the error of each violation that the rounding of the inputs does not explain. */
function listErrors(
  graph: DependencyGraph,
  knowns: Known[],
  state: State,
  violations: Violation[],
) {
  return violations.flatMap(({ equation, scope, stepError }): SolveError[] => {
    const { steps, dependencyMask } = traceDependencies(state, graph.getMask(equation.variables));
    const inputs = knowns.filter(({ variable }) => graph.getMask([variable]) & dependencyMask);
    if (holdsWithinPrecision(equation, scope, inputs, steps)) return [];
    const conflictingVariables = inputs.map(({ variable }) => variable);
    // Independent inputs cannot contradict each other: an earlier step has rejected the true root.
    const isRedundant = hasRedundancy(graph, conflictingVariables);
    const cause = stepError ?? (isRedundant ? undefined : state.failures[0]?.error);
    return [cause ?? { code: 'contradiction', equation, conflictingVariables }];
  });
}

const countConflicts = (error: SolveError) =>
  error.code === 'contradiction' ? error.conflictingVariables.length : Number.MAX_SAFE_INTEGER;

const countContradictions = (errors: SolveError[]) =>
  errors.filter((error) => error.code === 'contradiction').length;

/**
 * Keeps the states that reach the target and satisfy every equation. Agreement within the inputs'
 * significant figures is accepted only if no state agrees exactly, since with few figures it would
 * also admit a wrong choice of root.
 */
export function selectValidStates(
  graph: DependencyGraph,
  knowns: Known[],
  states: State[],
  targetMask: VariableMask,
): Selection {
  const hasTarget = (state: State) => (state.knownMask & targetMask) !== 0;
  const violations = states.map((state) => [
    ...listUnsatisfiedEquations(graph, state),
    ...listImpossibleSteps(state),
  ]);
  const conditionErrors = states.map((state) => listConditionErrors(graph, state));
  const exactStates = states.filter(
    (state, index) =>
      hasTarget(state) && violations[index].length + conditionErrors[index].length === 0,
  );
  if (exactStates.length > 0) return { ok: true, states: exactStates };

  const errors = states.map((state, index) => [
    ...conditionErrors[index],
    ...listErrors(graph, knowns, state, violations[index]),
    ...(hasTarget(state) ? [] : state.failures.map(({ error }) => error)),
  ]);
  const approximateStates = states.filter((_, index) => errors[index].length === 0);
  if (approximateStates.length > 0) return { ok: true, states: approximateStates };

  // The most nearly consistent state names the smallest group of conflicting inputs.
  errors.sort((first, second) => countContradictions(first) - countContradictions(second));
  errors[0].sort((first, second) => countConflicts(first) - countConflicts(second));
  return { ok: false, error: errors[0][0] };
}
