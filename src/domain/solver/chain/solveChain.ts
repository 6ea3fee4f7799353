import type { Variable } from '@/domain/units/variable';

import { findViolatedCondition } from '../condition';
import type { EquationSet } from '../equationSet';
import { resolvePrecision } from '../resolvePrecision';
import type { DerivedQuantity, Known, Root, SolveResult } from '../solution';
import { compareRoots, dropRepeatedRoots } from '../sortDistinctRoots';
import { getDependencyGraph, type DependencyGraph } from './dependencyGraph';
import { deriveStates, traceDependencies, type State } from './deriveStates';
import { selectValidStates } from './selectValidStates';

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

function listConditions({ conditions }: DependencyGraph, { symbol }: Variable) {
  return conditions.filter(({ exemptSymbols }) => !exemptSymbols?.includes(symbol));
}

function hasValidValue(graph: DependencyGraph, { scope }: State, variable: Variable): boolean {
  return variable.symbol in scope && !findViolatedCondition(listConditions(graph, variable), scope);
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

/** Solves for `unknown`, which one-unknown steps must be able to reach from `inputs`. */
export function solveChain(
  equationSet: EquationSet,
  unknown: Variable,
  inputs: Known[],
): SolveResult {
  const graph = getDependencyGraph(equationSet);
  const scope = Object.fromEntries(
    inputs.map(({ variable, quantity }) => [variable.symbol, quantity.siValue]),
  );
  const knownMask = graph.getMask(inputs.map(({ variable }) => variable));
  const targetMask = graph.getMask([unknown]);
  const allStates = deriveStates(graph.edges, { scope, knownMask }, targetMask);
  const conditions = listConditions(graph, unknown);
  const selection = selectValidStates({ ...graph, conditions }, inputs, allStates, targetMask);
  if (!selection.ok) return selection;

  // Sorting the states lists the values of every other quantity in the order of the roots.
  const states = selection.states.sort((first, second) =>
    compareRoots(first.scope[unknown.symbol], second.scope[unknown.symbol]),
  );
  const otherQuantities = equationSet.variables
    .filter((variable) => variable !== unknown && !(variable.symbol in scope))
    .filter((variable) => states.every((state) => hasValidValue(graph, state, variable)))
    .map((variable): DerivedQuantity => {
      const { roots, knowns } = collectRoots(graph, inputs, states, variable);
      const siValues = roots.map((root) => root.siValue);
      return { variable, siValues, sigFigs: resolvePrecision(knowns).sigFigs };
    });
  const { roots, knowns } = collectRoots(graph, inputs, states, unknown);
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
