import type { Scope } from '@/domain/expression/evaluateExpression';

import type { SolveStep } from '../solution';
import { solveEquation } from '../solveEquation';
import type { StepError } from '../solveError';
import { isEdgeReady, type Edge, type VariableMask } from './dependencyGraph';
import { findShortestChain } from './findShortestChain';

/** The values that follow from the inputs for one choice of root at every step. */
export type State = {
  scope: Scope;
  knownMask: VariableMask;
  derivations: { edge: Edge; step: SolveStep }[];
  failures: { edge: Edge; error: StepError }[];
};

/** Plans the shortest chain while the target is unknown, and then any step that is ready. */
function planEdges(edges: Edge[], knownMask: VariableMask, targetMask: VariableMask): Edge[] {
  const chain = knownMask & targetMask ? null : findShortestChain(edges, knownMask, targetMask);
  if (chain) return chain;
  const readyEdge = edges.find((edge) => isEdgeReady(edge, knownMask));
  return readyEdge ? [readyEdge] : [];
}

/**
 * Derives the target and then every other variable that the inputs determine, forking at each
 * step that has several roots. A step without a root is recorded, and another chain is tried.
 */
export function deriveStates(
  allEdges: Edge[],
  inputs: Pick<State, 'scope' | 'knownMask'>,
  targetMask: VariableMask,
): State[] {
  function expandState(state: State, edges: Edge[], plan: Edge[]): State[] {
    const nextEdges = plan.length > 0 ? plan : planEdges(edges, state.knownMask, targetMask);
    if (nextEdges.length === 0) return [state];

    const edge = nextEdges[0];
    const result = solveEquation(edge.equation, edge.variable, state.scope);
    if (!result.ok) {
      const failures = [...state.failures, { edge, error: result.error }];
      const otherEdges = edges.filter((other) => other !== edge);
      return expandState({ ...state, failures }, otherEdges, []);
    }
    return result.roots.flatMap((step) => {
      const nextState = {
        scope: { ...state.scope, [edge.variable.symbol]: step.siValue },
        knownMask: state.knownMask | edge.outputMask,
        derivations: [...state.derivations, { edge, step }],
        failures: state.failures,
      };
      return expandState(nextState, edges, nextEdges.slice(1));
    });
  }
  return expandState({ ...inputs, derivations: [], failures: [] }, allEdges, []);
}

/** Returns the steps that the variables in `mask` depend on, and every variable involved. */
export function traceDependencies(state: State, mask: VariableMask) {
  const steps: SolveStep[] = [];
  let dependencyMask = mask;
  for (let index = state.derivations.length - 1; index >= 0; index -= 1) {
    const { edge, step } = state.derivations[index];
    if ((edge.outputMask & dependencyMask) === 0) continue;
    dependencyMask |= edge.inputMask;
    steps.unshift(step);
  }
  return { steps, dependencyMask };
}
