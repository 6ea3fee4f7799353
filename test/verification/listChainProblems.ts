import type { Scope } from '@/domain/expression/evaluateExpression';
import type { RandomSource } from '@/domain/practice/random/createMulberry32';
import { shuffleItems } from '@/domain/practice/random/seededRandom';
import { getDependencyGraph } from '@/domain/solver/chain/dependencyGraph';
import type { Equation } from '@/domain/solver/compileEquation';
import type { EquationSet } from '@/domain/solver/equationSet';
import type { Solution } from '@/domain/solver/solution';
import { solveEquationSet } from '@/domain/solver/solveEquationSet';
import type { Variable } from '@/domain/units/variable';

import { areSidesEqual } from './areSidesEqual';
import { createConsistentState } from './createConsistentState';
import { describeResult } from './listExampleProblems';
import { createRequest, hasRoot } from './sampleStates';

const RECOVERY_TOLERANCE = 1e-5;

/** Forward chaining on lists, independent of the solver's dependency graph. */
function listReachable(equations: Equation[], knowns: Variable[]): Variable[] {
  const unknowns = equations
    .map((equation) => equation.variables.filter((variable) => !knowns.includes(variable)))
    .find((variables) => variables.length === 1);
  return unknowns ? listReachable(equations, [...knowns, ...unknowns]) : knowns;
}

/** Adds variables in random order until one-unknown steps reach `unknown`. Some are redundant. */
export function pickGivens(
  equationSet: EquationSet,
  state: Scope,
  unknown: Variable,
  random: RandomSource,
) {
  const { equations } = getDependencyGraph(equationSet);
  const isTypable = ({ symbol, isInteger }: Variable) =>
    symbol in state && (!isInteger || Number.isInteger(state[symbol]));
  const candidates = equationSet.variables.filter(
    (variable) => variable !== unknown && isTypable(variable),
  );
  const givens: Variable[] = [];
  for (const variable of shuffleItems(candidates, random)) {
    givens.push(variable);
    if (listReachable(equations, givens).includes(unknown)) return givens;
  }
  return null;
}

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
