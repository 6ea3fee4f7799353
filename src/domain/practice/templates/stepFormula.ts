import { listSymbols } from '@/domain/expression/expressionNode';
import { parseExpression } from '@/domain/expression/parseExpression';
import { defineFormula, NUMERIC, type Formula } from '@/domain/solver/formula';
import { quantityKinds } from '@/domain/units/quantityKinds';
import { defineVariable, type Variable } from '@/domain/units/variable';

import type { ExpressionStep, FormulaStep } from './questionSet';

export type FormulaLookup = (formulaId: string) => Formula | undefined;

export function getVariable(variables: readonly Variable[], symbol: string): Variable {
  const variable = variables.find((candidate) => candidate.symbol === symbol);
  if (variable) return variable;
  const symbols = variables.map((candidate) => candidate.symbol).join(', ');
  throw new Error(`Symbol "${symbol}" is not one of ${symbols}`);
}

export function renameVariable(variable: Variable, symbol: string): Variable {
  return symbol === variable.symbol ? variable : { ...variable, symbol, tex: undefined };
}

export function getStepFormula({ formulaId }: FormulaStep, findFormula: FormulaLookup): Formula {
  const formula = findFormula(formulaId);
  if (!formula) throw new Error(`Unknown formulaId "${formulaId}"`);
  return formula;
}

/** Wraps an expression step as a formula, so that the solver evaluates, checks and prints it. */
export function createExpressionFormula(step: ExpressionStep, variables: Variable[]): Formula {
  const { text, result, expression, kind } = step;
  if (!(kind in quantityKinds)) throw new Error(`Unknown quantity kind "${kind}"`);
  const symbols = listSymbols(parseExpression(expression));
  return defineFormula({
    id: `${result} = ${expression}`,
    name: text,
    expression: `${result} = ${expression}`,
    variables: [
      defineVariable(result, quantityKinds[kind].label, kind),
      ...symbols.map((symbol) => getVariable(variables, symbol)),
    ],
    solvable: Object.fromEntries(symbols.map((symbol) => [symbol, NUMERIC])),
    ignores: [],
    keywords: [],
    example: { situation: text, unknown: result, inputs: {}, expectedSiValues: [] },
  });
}
