import type { Variable } from '@/domain/units/variable';

import { findReachableMask, getDependencyGraph } from './chain/dependencyGraph';
import { solveChain } from './chain/solveChain';
import { solveWithCancelingVariable } from './chain/solveWithCancelingVariable';
import type { EquationSet } from './equationSet';
import { parseKnowns } from './parseKnowns';
import type { SolveRequest, SolveResult } from './solution';

// A problem leaves out a mass or a length on purpose when it cancels.
const CANCELING_KINDS: readonly Variable['kind'][] = ['mass', 'length'];

/** Finds the unknown by the shortest chain of the set's equations. Blank inputs are not given. */
export function solveEquationSet(equationSet: EquationSet, request: SolveRequest): SolveResult {
  const unknown = equationSet.variables.find((variable) => variable.symbol === request.unknown);
  if (!unknown) return { ok: false, error: { code: 'noUnknown' } };

  const otherVariables = equationSet.variables.filter((variable) => variable !== unknown);
  const givenVariables = otherVariables.filter(({ symbol }) => request.inputs[symbol]?.text.trim());
  const parsed = parseKnowns(givenVariables, request.inputs);
  if (!parsed.ok) return parsed;

  const { edges, getMask } = getDependencyGraph(equationSet);
  const isReachableFrom = (variables: Variable[]) =>
    (findReachableMask(edges, getMask(variables)) & getMask([unknown])) !== 0;
  if (isReachableFrom(givenVariables)) return solveChain(equationSet, unknown, parsed.knowns);

  const sufficientVariables = otherVariables.filter((variable) =>
    isReachableFrom([...givenVariables, variable]),
  );
  for (const kind of CANCELING_KINDS) {
    const variable = sufficientVariables.find((candidate) => candidate.kind === kind);
    const solution =
      variable && solveWithCancelingVariable(equationSet, unknown, parsed.knowns, variable);
    if (solution) return solution;
  }
  return {
    ok: false,
    error: { code: 'insufficientInputs', variable: unknown, sufficientVariables },
  };
}
