import type { Variable } from '@/domain/units/variable';

import {
  findReachableMask,
  getDependencyGraph,
  type DependencyGraph,
} from './chain/dependencyGraph';
import { deriveStates, traceDependencies, type State } from './chain/deriveStates';
import { selectValidStates } from './chain/selectValidStates';
import type { EquationSet } from './equationSet';
import { parseKnowns, resolvePrecision } from './parseKnowns';
import type { DerivedQuantity, Known, Root, SolveRequest, SolveResult } from './solution';
import { compareRoots, dropRepeatedRoots } from './sortDistinctRoots';

/** Collects the distinct values of `variable` over `states`, and the inputs that they depend on. */
function collectRoots(
  graph: DependencyGraph,
  inputs: Known[],
  states: State[],
  variable: Variable,
) {
  const mask = graph.getMask([variable]);
  const traces = dropRepeatedRoots(
    states.map((state) => ({
      siValue: state.scope[variable.symbol],
      ...traceDependencies(state, mask),
    })),
  );
  const usedMask = traces.reduce((union, { dependencyMask }) => union | dependencyMask, 0);
  return {
    roots: traces.map(({ siValue, steps }): Root => ({ siValue, steps })),
    knowns: inputs.filter((known) => graph.getMask([known.variable]) & usedMask),
  };
}

/** A root means what the first step that no other root shares means. */
function addMeanings(roots: Root[]): Root[] {
  if (roots.length === 1) return roots;
  return roots.map((root) => {
    const otherSteps = roots.flatMap((other) => (other === root ? [] : other.steps));
    const fork = root.steps.find((step) => step.rootForm?.meaning && !otherSteps.includes(step));
    return { ...root, meaning: fork?.rootForm?.meaning };
  });
}

/** Finds the unknown by the shortest chain of the set's equations. Blank inputs are not given. */
export function solveEquationSet(equationSet: EquationSet, request: SolveRequest): SolveResult {
  const unknown = equationSet.variables.find((variable) => variable.symbol === request.unknown);
  if (!unknown) return { ok: false, error: { code: 'noUnknown' } };

  const otherVariables = equationSet.variables.filter((variable) => variable !== unknown);
  const isGiven = (variable: Variable) => Boolean(request.inputs[variable.symbol]?.text.trim());
  const givenVariables = otherVariables.filter(isGiven);
  const blankVariables = otherVariables.filter((variable) => !isGiven(variable));
  const parsed = parseKnowns(givenVariables, request.inputs);
  if (!parsed.ok) return parsed;

  const graph = getDependencyGraph(equationSet);
  const knownMask = graph.getMask(givenVariables);
  const targetMask = graph.getMask([unknown]);
  const reachableMask = findReachableMask(graph.edges, knownMask);
  if ((reachableMask & targetMask) === 0) {
    const sufficientVariables = blankVariables.filter(
      (variable) =>
        findReachableMask(graph.edges, reachableMask | graph.getMask([variable])) & targetMask,
    );
    return {
      ok: false,
      error: { code: 'insufficientInputs', variable: unknown, sufficientVariables },
    };
  }

  const allStates = deriveStates(graph.edges, { scope: parsed.scope, knownMask }, targetMask);
  const selection = selectValidStates(graph, parsed.knowns, allStates, targetMask);
  if (!selection.ok) return selection;

  // Sorting the states lists the values of every other quantity in the order of the roots.
  const states = selection.states.sort((first, second) =>
    compareRoots(first.scope[unknown.symbol], second.scope[unknown.symbol]),
  );
  const otherQuantities = blankVariables
    .filter(({ symbol }) => states.every((state) => symbol in state.scope))
    .map((variable): DerivedQuantity => {
      const { roots, knowns } = collectRoots(graph, parsed.knowns, states, variable);
      const siValues = roots.map((root) => root.siValue);
      return { variable, siValues, sigFigs: resolvePrecision(knowns).sigFigs };
    });
  const { roots, knowns } = collectRoots(graph, parsed.knowns, states, unknown);
  return {
    ok: true,
    unknown,
    roots: addMeanings(roots),
    steps: [...new Set(roots.flatMap((root) => root.steps))],
    knowns,
    ...resolvePrecision(knowns),
    otherQuantities,
  };
}
