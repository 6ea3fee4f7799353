import type { Formula } from '@/domain/solver/formula';
import type { Variable } from '@/domain/units/variable';

import { listRandomStates, satisfiesFormula } from './formulaStates';

const SPREAD = { maxFactor: 1.5, canChangeSign: false };
const ATTEMPT_COUNT = 4;

/** Lists every ordering of `candidates` whose kinds match those of `variables` one by one. */
function listPairings(variables: Variable[], candidates: Variable[]): Variable[][] {
  if (variables.length === 0) return [[]];
  return candidates
    .filter((candidate) => candidate.kind === variables[0].kind)
    .flatMap((candidate) => {
      const otherCandidates = candidates.filter((other) => other !== candidate);
      return listPairings(variables.slice(1), otherCandidates).map((rest) => [candidate, ...rest]);
    });
}

/** Equal algebra is not enough: R = R₁ + R₂ can describe different physics in two topics. */
function isSameRelation(formula: Formula, other: Formula): boolean {
  const { variables } = formula;
  if (other.variables.length !== variables.length) return false;
  return listPairings(variables, other.variables).some((pairing) => {
    const sharedNames = pairing.filter(({ name }, index) => name === variables[index].name);
    if (sharedNames.length * 2 <= variables.length) return false;
    const states = listRandomStates(formula, SPREAD, ATTEMPT_COUNT).map((state) =>
      Object.fromEntries(
        pairing.map(({ symbol }, index) => [symbol, state[variables[index].symbol]]),
      ),
    );
    return states.length > 0 && states.every((state) => satisfiesFormula(other, state));
  });
}

/** Finds a formula that relates the same quantities in the same way, however it is arranged. */
export function findDuplicateFormula(formula: Formula, candidates: Formula[]): Formula | undefined {
  return candidates.find((other) => other !== formula && isSameRelation(formula, other));
}
