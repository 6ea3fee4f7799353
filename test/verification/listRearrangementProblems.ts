import { evaluateExpression, type Scope } from '@/domain/expression/evaluateExpression';
import { listSymbols } from '@/domain/expression/expressionNode';
import { parseEquation, parseExpression } from '@/domain/expression/parseExpression';
import { getEquation } from '@/domain/solver/compileEquation';
import { findNumericRoots } from '@/domain/solver/findNumericRoots';
import { NUMERIC, type Formula, type Rearrangement } from '@/domain/solver/formula';
import { solveEquation } from '@/domain/solver/solveEquation';
import type { Variable } from '@/domain/units/variable';

import { areSidesEqual } from './areSidesEqual';
import { describeResult } from './describeResult';
import { listExampleStates, listRandomStates, satisfiesFormula } from './formulaStates';
import { hasRoot } from './hasRoot';

const NARROW_SPREAD = { maxFactor: 1.5, canChangeSign: false };
const WIDE_SPREAD = { maxFactor: 100, canChangeSign: true };
const NARROW_ATTEMPT_COUNT = 12;
const WIDE_ATTEMPT_COUNT = 30;
const RECOVERY_TOLERANCE = 1e-6;
// The displayed form of a stable expression loses digits, which is why it has a stable form.
const STABLE_FORM_TOLERANCE = 1e-4;

// A derived count can be fractional, which a typed input cannot, so states bypass the parser.
const solveState = (formula: Formula, unknown: Variable, state: Scope) =>
  solveEquation(getEquation(formula), unknown, { ...state, [unknown.symbol]: NaN });

/** Returns copies of `state` in which one variable is changed to make `whenZero` zero. */
function listDegenerateStates(formula: Formula, whenZero: string, state: Scope): Scope[] {
  const node = parseExpression(whenZero);
  return formula.variables
    .filter(({ symbol }) => listSymbols(node).includes(symbol))
    .flatMap((variable) => {
      const createState = (value: number) => ({ ...state, [variable.symbol]: value });
      const calculateTerm = (value: number) => evaluateExpression(node, createState(value));
      const exactZeros = [0, 1, Math.PI / 2].filter((value) => calculateTerm(value) === 0);
      return [...exactZeros, ...findNumericRoots(calculateTerm, variable)].map(createState);
    });
}

/** The solver drops a form that fails the equation, so a mistyped second root needs this check. */
function listFormProblems(formula: Formula, symbol: string, form: Rearrangement, states: Scope[]) {
  const { expression, stableExpression = expression, whenZero } = form;
  const formStates = whenZero ? listDegenerateStates(formula, whenZero, states[0]) : states;
  const isRoot = (state: Scope) => {
    const root = evaluateExpression(parseExpression(stableExpression), state);
    return satisfiesFormula(formula, { ...state, [symbol]: root });
  };
  const matchesStableForm = (state: Scope) =>
    areSidesEqual(
      parseEquation(`${expression} = ${stableExpression}`),
      state,
      STABLE_FORM_TOLERANCE,
    );
  if (!formStates.some(isRoot)) return [`"${symbol} = ${stableExpression}" is never a root`];
  return formStates.some(matchesStableForm) ? [] : [`"${expression}" differs from its stable form`];
}

export function listRearrangementProblems(formula: Formula): string[] {
  const states = listRandomStates(formula, NARROW_SPREAD, NARROW_ATTEMPT_COUNT);
  if (states.length === 0) return ['No inputs near those of the example have a solution'];

  const problems = formula.variables.flatMap((unknown) => {
    const failedState = states.find((state) => {
      const result = solveState(formula, unknown, state);
      const isRoot = (value: number) =>
        satisfiesFormula(formula, { ...state, [unknown.symbol]: value });
      return !result.ok || !result.roots.every(({ siValue }) => isRoot(siValue));
    });
    if (!failedState) return [];
    const outcome = describeResult(solveState(formula, unknown, failedState));
    return [`Solving ${JSON.stringify(failedState)} for ${unknown.symbol} gives ${outcome}`];
  });

  const allStates = [...states, ...listRandomStates(formula, WIDE_SPREAD, WIDE_ATTEMPT_COUNT)];
  if (
    !allStates.some((state) =>
      areSidesEqual(parseEquation(formula.expression), state, STABLE_FORM_TOLERANCE),
    )
  ) {
    problems.push('expression differs from stableExpression');
  }
  for (const [symbol, forms] of Object.entries(formula.solvable)) {
    if (forms === NUMERIC) continue;
    problems.push(...forms.flatMap((form) => listFormProblems(formula, symbol, form, allStates)));
  }
  return problems;
}

/** With the example's answer as an input, solving for any other variable returns its value. */
export function listRecoveryProblems(formula: Formula): string[] {
  return listExampleStates(formula).flatMap((state) =>
    formula.variables.flatMap((unknown) => {
      const result = solveState(formula, unknown, state);
      const expected = state[unknown.symbol];
      return hasRoot(result, expected, RECOVERY_TOLERANCE)
        ? []
        : [`${unknown.symbol} is ${expected}, but solving for it gives ${describeResult(result)}`];
    }),
  );
}
