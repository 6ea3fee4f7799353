import { createExampleRequest } from '@/domain/solver/createExampleRequest';
import type { EquationSet } from '@/domain/solver/equationSet';
import type { Formula } from '@/domain/solver/formula';
import type { SolveRequest, SolveResult } from '@/domain/solver/solution';
import { solveEquationSet } from '@/domain/solver/solveEquationSet';
import { solveFormula } from '@/domain/solver/solveFormula';
import { findConversionById } from '@/domain/units/convertUnit';
import { moveUnitToPicker } from '@/domain/units/editQuantityInput';
import type { QuantityInput } from '@/domain/units/parseQuantity';
import type { Variable } from '@/domain/units/variable';

export type SolverModel = Formula | EquationSet;

/** The values of the solver form. `inputs` has an entry for every variable of the model. */
export type Problem = SolveRequest & { resultUnitId: string };

export function isFormula(model: SolverModel): model is Formula {
  return 'expression' in model;
}

export function solveProblem(model: SolverModel, problem: Problem): SolveResult {
  return isFormula(model) ? solveFormula(model, problem) : solveEquationSet(model, problem);
}

function mapInputs(model: SolverModel, getInput: (variable: Variable) => QuantityInput) {
  return Object.fromEntries(
    model.variables.map((variable) => [variable.symbol, getInput(variable)]),
  );
}

function createInput(variable: Variable, input: QuantityInput | undefined): QuantityInput {
  if (!input) return { text: variable.defaultText ?? '', unitId: variable.defaultUnit };
  if (findConversionById(input.unitId, variable.kind)) return input;
  // The picker cannot show a foreign unit from an imported record. In the text it gets an error.
  return { text: `${input.text} ${input.unitId}`, unitId: variable.defaultUnit };
}

/** Fills what `values` omits with defaults. The default unknown is the first variable not given. */
export function createProblem(model: SolverModel, values: Partial<Problem> = {}): Problem {
  const inputs = mapInputs(model, (variable) =>
    createInput(variable, values.inputs?.[variable.symbol]),
  );
  const unknown =
    model.variables.find(({ symbol }) => symbol === values.unknown) ??
    model.variables.find(({ symbol }) => inputs[symbol].text === '') ??
    model.variables[0];
  return {
    inputs,
    unknown: unknown.symbol,
    resultUnitId: values.resultUnitId ?? unknown.defaultUnit,
  };
}

export function createBlankInputs(model: SolverModel): Problem['inputs'] {
  return mapInputs(model, (variable) => ({ text: '', unitId: variable.defaultUnit }));
}

export function createExampleProblem(model: SolverModel): Problem {
  const { unknown, inputs } = createExampleRequest(model.variables, model.example);
  const allInputs = { ...createBlankInputs(model), ...inputs };
  return createProblem(model, {
    unknown,
    inputs: mapInputs(model, (variable) => moveUnitToPicker(allInputs[variable.symbol], variable)),
  });
}
