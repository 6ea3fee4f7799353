import { findEquationSet } from '@/content/equationSetCatalog';
import { findFormula } from '@/content/formulaCatalog';
import { isFormula, type SolverModel } from '@/domain/problems/problem';
import { createExampleRequest } from '@/domain/solver/createExampleRequest';
import { describeSolveError } from '@/domain/solver/describeSolveError';
import type { EquationSet } from '@/domain/solver/equationSet';
import type { Formula } from '@/domain/solver/formula';
import { solveEquationSet } from '@/domain/solver/solveEquationSet';
import { solveFormula } from '@/domain/solver/solveFormula';
import { buildWorkedSolution } from '@/domain/solver/worked/buildWorkedSolution';

type Inputs = Record<string, string>;

export function getFormula(id: string): Formula {
  const formula = findFormula(id);
  if (!formula) throw new Error(`Unknown formula id "${id}"`);
  return formula;
}

export function getEquationSet(id: string): EquationSet {
  const equationSet = findEquationSet(id);
  if (!equationSet) throw new Error(`Unknown equation set id "${id}"`);
  return equationSet;
}

export function solveProblem(model: SolverModel, unknown: string, inputs: Inputs) {
  const request = createExampleRequest(model.variables, { unknown, inputs });
  return isFormula(model) ? solveFormula(model, request) : solveEquationSet(model, request);
}

export function getWorkedSolution(
  model: SolverModel,
  unknown: string,
  inputs: Inputs,
  unitId?: string,
) {
  const result = solveProblem(model, unknown, inputs);
  if (!result.ok) throw new Error(`Solving "${model.id}" failed with "${result.error.code}"`);
  return buildWorkedSolution(model, result, unitId);
}

/** Returns each root as the result card prints it. */
export function getAnswers(model: SolverModel, unknown: string, inputs: Inputs, unitId?: string) {
  const { results } = getWorkedSolution(model, unknown, inputs, unitId);
  return results.map((result) => result.quantity.plain);
}

export function getErrorText(model: SolverModel, unknown: string, inputs: Inputs) {
  const result = solveProblem(model, unknown, inputs);
  if (result.ok) throw new Error(`Solving "${model.id}" for "${unknown}" did not fail`);
  const { message, detail } = describeSolveError(result.error);
  return { message: message.plain, detail: detail?.plain };
}
