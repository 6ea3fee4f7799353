import type { Scope } from '@/domain/expression/evaluateExpression';
import type { RandomSource } from '@/domain/practice/random/createMulberry32';
import { getDependencyGraph } from '@/domain/solver/chain/dependencyGraph';
import type { Equation } from '@/domain/solver/compileEquation';
import type { EquationSet } from '@/domain/solver/equationSet';
import type { Solution } from '@/domain/solver/solution';
import { solveEquationSet } from '@/domain/solver/solveEquationSet';

import { areSidesEqual } from './areSidesEqual';
import { createConsistentState } from './createConsistentState';
import { createRequest } from './createRequest';
import { describeResult } from './describeResult';
import { hasRoot } from './hasRoot';
import { pickGivens } from './pickGivens';

const RECOVERY_TOLERANCE = 1e-5;

/** True when one choice among the listed values of the other quantities satisfies every equation. */
function satisfiesAllEquations(equations: Equation[], scope: Scope, solution: Solution): boolean {
  const isConsistent = equations.every(
    ({ variables, stableSides }) =>
      variables.some(({ symbol }) => !(symbol in scope)) || areSidesEqual(stableSides, scope),
  );
  const next = solution.otherQuantities.find(({ variable }) => !(variable.symbol in scope));
  if (!isConsistent || !next) return isConsistent;
  return next.siValues.some((value) =>
    satisfiesAllEquations(equations, { ...scope, [next.variable.symbol]: value }, solution),
  );
}

/** Solves one random consistent state for each of its variables, from a random subset of the rest. */
export function listChainProblems(equationSet: EquationSet, random: RandomSource): string[] {
  const { equations } = getDependencyGraph(equationSet);
  const state = createConsistentState(equationSet, random);
  return equationSet.variables.flatMap((unknown) => {
    const givens = unknown.symbol in state && pickGivens(equationSet, state, unknown, random);
    if (!givens) return [];
    const scope = Object.fromEntries(givens.map(({ symbol }) => [symbol, state[symbol]]));
    const result = solveEquationSet(equationSet, createRequest(unknown, givens, state));
    const outcome = `Solving ${JSON.stringify(scope)} for ${unknown.symbol} gives ${describeResult(result)}`;
    if (!result.ok || !hasRoot(result, state[unknown.symbol], RECOVERY_TOLERANCE)) {
      return [`${outcome} instead of ${state[unknown.symbol]}`];
    }
    const isSound = result.roots.every(({ siValue }) =>
      satisfiesAllEquations(equations, { ...scope, [unknown.symbol]: siValue }, result),
    );
    return isSound ? [] : [`${outcome}, and one root violates an equation`];
  });
}
