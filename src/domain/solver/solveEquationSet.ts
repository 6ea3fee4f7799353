import type { Variable } from '@/domain/units/variable';

import { findReachableMask, getDependencyGraph } from './chain/dependencyGraph';
import { listExtendedSets } from './chain/listExtendedSets';
import { solveChain } from './chain/solveChain';
import { solveWithCancelingVariable } from './chain/solveWithCancelingVariable';
import type { EquationSet } from './equationSet';
import { parseKnowns } from './parseKnowns';
import type { SolveRequest, SolveResult } from './solution';

// A problem leaves out a mass or a length on purpose when it cancels.
const CANCELING_KINDS: readonly Variable['kind'][] = ['mass', 'length'];

function isReachable(equationSet: EquationSet, givens: Variable[], unknown: Variable): boolean {
  const { edges, getMask } = getDependencyGraph(equationSet);
  return (findReachableMask(edges, getMask(givens)) & getMask([unknown])) !== 0;
}

/** Finds the unknown by the shortest chain of the set's equations. Blank inputs are not given. */
export function solveEquationSet(equationSet: EquationSet, request: SolveRequest): SolveResult {
  const unknown = equationSet.variables.find((variable) => variable.symbol === request.unknown);
  if (!unknown) return { ok: false, error: { code: 'noUnknown' } };

  const otherVariables = equationSet.variables.filter((variable) => variable !== unknown);
  const givenVariables = otherVariables.filter(({ symbol }) => request.inputs[symbol]?.text.trim());
  const parsed = parseKnowns(givenVariables, request.inputs);
  if (!parsed.ok) return parsed;

  if (isReachable(equationSet, givenVariables, unknown)) {
    return solveChain(equationSet, unknown, parsed.knowns);
  }

  const isSufficient = (model: EquationSet, variable: Variable) =>
    isReachable(model, [...givenVariables, variable], unknown);
  for (const kind of CANCELING_KINDS) {
    const variable = otherVariables.find(
      (candidate) => candidate.kind === kind && isSufficient(equationSet, candidate),
    );
    const solution =
      variable && solveWithCancelingVariable(equationSet, unknown, parsed.knowns, variable);
    if (solution) return solution;
  }

  const extendedSets = listExtendedSets(equationSet);
  const extendedSet = extendedSets.find((model) => isReachable(model, givenVariables, unknown));
  if (extendedSet) return solveChain(extendedSet, unknown, parsed.knowns);

  const sufficientVariables = otherVariables.filter((variable) =>
    [equationSet, ...extendedSets].some((model) => isSufficient(model, variable)),
  );
  return {
    ok: false,
    error: { code: 'insufficientInputs', variable: unknown, sufficientVariables },
  };
}
