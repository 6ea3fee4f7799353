import type { Scope } from '@/domain/expression/evaluateExpression';
import { parseEquation } from '@/domain/expression/parseExpression';
import { createSeededRandom } from '@/domain/practice/random/seededRandom';
import { getEquation } from '@/domain/solver/compileEquation';
import { createExampleRequest } from '@/domain/solver/createExampleRequest';
import type { Formula } from '@/domain/solver/formula';
import { solveEquation } from '@/domain/solver/solveEquation';
import { solveFormula } from '@/domain/solver/solveFormula';

import { areSidesEqual } from './areSidesEqual';
import { varyValue, type Spread } from './varyValue';

export const solveExample = (formula: Formula) =>
  solveFormula(formula, createExampleRequest(formula.variables, formula.example));

/** Returns the value of every variable, once for each root of the example. */
export function listExampleStates(formula: Formula): Scope[] {
  const result = solveExample(formula);
  const steps = result.ok ? result.steps : [];
  return steps.map(({ scope, variable, siValue }) => ({ ...scope, [variable.symbol]: siValue }));
}

/** Varies the example's inputs `attemptCount` times, seeded by the id, and keeps solvable states. */
export function listRandomStates(formula: Formula, spread: Spread, attemptCount: number): Scope[] {
  const result = solveExample(formula);
  if (!result.ok) return [];
  const { unknown, knowns } = result;
  const random = createSeededRandom(formula.id);
  return Array.from({ length: attemptCount }).flatMap(() => {
    const scope = Object.fromEntries(
      knowns.map(({ variable, quantity }) => [
        variable.symbol,
        varyValue(quantity.siValue, variable, spread, random),
      ]),
    );
    const varied = solveEquation(getEquation(formula), unknown, scope);
    return varied.ok
      ? varied.roots.map((step) => ({ ...scope, [unknown.symbol]: step.siValue }))
      : [];
  });
}

export const satisfiesFormula = (formula: Formula, scope: Scope) =>
  areSidesEqual(parseEquation(formula.stableExpression ?? formula.expression), scope);
