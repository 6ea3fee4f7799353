import type { Variable } from '@/domain/units/variable';

import { findReachableMask, getDependencyGraph } from './chain/dependencyGraph';
import { listExtendedSets } from './chain/listExtendedSets';
import { rankExtendedSets } from './chain/rankExtendedSets';
import { solveChain } from './chain/solveChain';
import { solveWithCancelingVariable } from './chain/solveWithCancelingVariable';
import type { EquationSet } from './equationSet';
import { parseKnowns } from './parseKnowns';
import type { Known, Solution, SolveRequest, SolveResult } from './solution';

// A problem leaves out a mass or a length on purpose when it cancels.
const CANCELING_KINDS: readonly Variable['kind'][] = ['mass', 'length'];

function isReachable(equationSet: EquationSet, givens: Variable[], unknown: Variable): boolean {
  const { edges, getMask } = getDependencyGraph(equationSet);
  return (findReachableMask(edges, getMask(givens)) & getMask([unknown])) !== 0;
}

/** True when the chain ended in 0/0, which neither gives a value nor excludes one. */
function isUndetermined(result: SolveResult): boolean {
  return !result.ok && result.error.code === 'zeroDenominator' && !result.error.hasNonzeroNumerator;
}

/** Returns null unless a missing mass or length is enough and the answer does not depend on it. */
function solveByCancellation(
  equationSet: EquationSet,
  unknown: Variable,
  knowns: Known[],
): Solution | null {
  const givenVariables = knowns.map(({ variable }) => variable);
  for (const kind of CANCELING_KINDS) {
    const variable = equationSet.variables.find(
      (candidate) =>
        candidate !== unknown &&
        candidate.kind === kind &&
        isReachable(equationSet, [...givenVariables, candidate], unknown),
    );
    const solution = variable && solveWithCancelingVariable(equationSet, unknown, knowns, variable);
    if (solution) return solution;
  }
  return null;
}

/** Finds the unknown by the shortest chain of the set's equations. Blank inputs are not given. */
export function solveEquationSet(equationSet: EquationSet, request: SolveRequest): SolveResult {
  const unknown = equationSet.variables.find((variable) => variable.symbol === request.unknown);
  if (!unknown) return { ok: false, error: { code: 'noUnknown' } };

  const otherVariables = equationSet.variables.filter((variable) => variable !== unknown);
  const givenVariables = otherVariables.filter(({ symbol }) => request.inputs[symbol]?.text.trim());
  const parsed = parseKnowns(givenVariables, request.inputs);
  if (!parsed.ok) return parsed;

  const { knowns } = parsed;
  const result = isReachable(equationSet, givenVariables, unknown)
    ? solveChain(equationSet, unknown, knowns)
    : solveByCancellation(equationSet, unknown, knowns);
  if (result && !isUndetermined(result)) return result;

  for (const extendedSet of rankExtendedSets(equationSet, givenVariables, unknown)) {
    const extendedResult = solveChain(extendedSet, unknown, knowns);
    if (!isUndetermined(extendedResult)) return extendedResult;
  }
  if (result) return result;

  // A set that already reaches the unknown, by 0/0, would count every variable as sufficient.
  const incompleteSets = [equationSet, ...listExtendedSets(equationSet)].filter(
    (model) => !isReachable(model, givenVariables, unknown),
  );
  const sufficientVariables = otherVariables.filter((variable) =>
    incompleteSets.some((model) => isReachable(model, [...givenVariables, variable], unknown)),
  );
  return {
    ok: false,
    error: { code: 'insufficientInputs', variable: unknown, sufficientVariables },
  };
}
