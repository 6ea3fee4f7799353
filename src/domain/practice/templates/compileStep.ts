import { listSymbols, type ExpressionNode } from '@/domain/expression/expressionNode';
import { inferDimension } from '@/domain/expression/inferDimension';
import { parseExpression } from '@/domain/expression/parseExpression';
import { compileEquation, type Equation } from '@/domain/solver/compileEquation';
import type { Formula } from '@/domain/solver/formula';
import type { Known } from '@/domain/solver/solution';
import { areDimensionsEqual } from '@/domain/units/dimension';
import { parseQuantity } from '@/domain/units/parseQuantity';
import type { Variable } from '@/domain/units/variable';

import { createKnown } from './createKnown';
import { parseFixedQuantity } from './parseParameter';
import type { FormulaStep } from './questionSet';
import { getVariable, renameVariable } from './stepFormula';

/** A variable of the formula, and the expression in the template's symbols that it stands for. */
type Binding = { variable: Variable; source: string; node: ExpressionNode };

type StepInputs = { bindings: Binding[]; fixedKnowns: Known[]; defaultKnowns: Known[] };

export type CompiledStep = StepInputs &
  Pick<FormulaStep, 'text' | 'root'> & {
    /** The formula, rewritten in the template's symbols. */
    equation: Equation;
    result: Variable;
  };

function createBinding(variable: Variable, source: string, variables: Variable[]): Binding {
  const node = parseExpression(source);
  const operands = listSymbols(node).map((symbol) => getVariable(variables, symbol));
  const inferred = inferDimension(node, operands);
  if (!inferred.ok || !areDimensionsEqual(inferred.dimension, variable.dimension)) {
    throw new Error(`"${source}" lacks the dimension of ${variable.symbol} (${variable.siUnit})`);
  }
  return { variable, source, node };
}

function resolveInputs(
  inputVariables: Variable[],
  sources: Record<string, string | undefined>,
  variables: Variable[],
): StepInputs {
  const inputs: StepInputs = { bindings: [], fixedKnowns: [], defaultKnowns: [] };
  for (const variable of inputVariables) {
    const { symbol, defaultText = '', defaultUnit, siUnit } = variable;
    const source = sources[symbol] ?? variables.find((other) => other.symbol === symbol)?.symbol;
    const fixedQuantity = source ? parseFixedQuantity(source) : null;

    if (fixedQuantity) {
      const { value, unitId = siUnit } = fixedQuantity;
      inputs.fixedKnowns.push(createKnown({ ...variable }, { value, unitId, sigFigs: null }));
    } else if (source) {
      inputs.bindings.push(createBinding(variable, source, variables));
    } else {
      const quantity = parseQuantity({ text: defaultText, unitId: defaultUnit }, variable);
      if (!quantity.ok) throw new Error(`"${symbol}" has no parameter, earlier result or input`);
      inputs.defaultKnowns.push({ variable: { ...variable }, quantity });
    }
  }
  return inputs;
}

/** `variables` are the template's parameters and the results of its earlier steps. */
export function compileStep(
  step: Omit<FormulaStep, 'formulaId'>,
  formula: Formula,
  variables: Variable[],
): CompiledStep {
  const unknown = getVariable(formula.variables, step.unknown);
  const result = renameVariable(unknown, step.result ?? step.unknown);
  if (variables.some(({ symbol }) => symbol === result.symbol)) {
    throw new Error(`"${result.symbol}" already has a value; give the step another \`result\``);
  }

  const inputVariables = formula.variables.filter((variable) => variable !== unknown);
  const sources = step.inputs ?? {};
  for (const symbol of Object.keys(sources)) getVariable(inputVariables, symbol);
  const inputs = resolveInputs(inputVariables, sources, variables);

  // A fixed or default value keeps the formula's symbol, which must not shadow one in the bindings.
  const localVariables = [...inputs.fixedKnowns, ...inputs.defaultKnowns].map(
    (known) => known.variable,
  );
  const boundSymbols = [result.symbol, ...listSymbols(...inputs.bindings.map(({ node }) => node))];
  const shadowed = localVariables.find(({ symbol }) => boundSymbols.includes(symbol));
  if (shadowed) {
    throw new Error(`"${shadowed.symbol}" has two values; rename the parameter or result`);
  }

  const equation = compileEquation(formula, [result, ...localVariables, ...variables], {
    ...Object.fromEntries(inputs.bindings.map(({ variable, source }) => [variable.symbol, source])),
    [unknown.symbol]: result.symbol,
  });
  return { ...inputs, text: step.text, root: step.root, equation, result };
}
