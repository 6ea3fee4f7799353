import { parseConstraint, type Constraint } from '@/domain/expression/constraint';
import type { ExpressionNode } from '@/domain/expression/expressionNode';
import { parseExpression } from '@/domain/expression/parseExpression';
import { findDefaultKind } from '@/domain/units/findDefaultKind';
import { getUnit } from '@/domain/units/getUnit';
import { defineVariable, type Variable, type VariableOptions } from '@/domain/units/variable';

import { compileStep, type CompiledStep } from './compileStep';
import { isParameterSource, parseParameter, type Parameter } from './parseParameter';
import type { TemplateStep } from './questionSet';
import { qualifyId, type NumericTemplate } from './questionTemplate';
import {
  createExpressionFormula,
  getStepFormula,
  renameVariable,
  type FormulaLookup,
} from './stepFormula';

type Variant = {
  words: Record<string, string>;
  parameters: (Parameter & { variable: Variable })[];
};

export type CompiledTemplate = {
  template: NumericTemplate;
  variants: Variant[];
  steps: CompiledStep[];
  constraints: Constraint[];
  hintRules: { misconceptionId: string; node: ExpressionNode }[];
  answerVariable: Variable;
};

// Parse errors name the field by its symbol, and a prompt never shows the symbol of its result.
const ANSWER_SYMBOL = 'your answer';

const UNRESTRICTED: VariableOptions = {
  min: null,
  max: null,
  isInteger: false,
  canBeInfinite: false,
  defaultText: undefined,
  commonValues: undefined,
};

/**
 * A parameter takes the quantity kind of the first formula variable that is bound to it alone. The
 * kind decides whether °C has an offset and whether rpm counts cycles or radians.
 */
function createParameterVariable(
  [symbol, source]: [string, string],
  steps: TemplateStep[],
  findFormula: FormulaLookup,
): Variable {
  for (const step of steps.filter((candidate) => 'formulaId' in candidate)) {
    const variable = getStepFormula(step, findFormula)
      .variables.filter((candidate) => candidate.symbol !== step.unknown)
      .find((candidate) => (step.inputs?.[candidate.symbol] ?? candidate.symbol) === symbol);
    if (variable) return renameVariable(variable, symbol);
  }
  const kind = findDefaultKind(getUnit(parseParameter(source).getValue(0).unitId));
  if (!kind) throw new Error(`No quantity kind has the unit of parameter "${symbol}"`);
  return defineVariable(symbol, symbol, kind, UNRESTRICTED);
}

function compileVariant(sources: Record<string, string>, variables: Variable[]): Variant {
  return {
    words: Object.fromEntries(
      Object.entries(sources).filter(([, source]) => !isParameterSource(source)),
    ),
    parameters: variables.map((variable) => {
      const source = sources[variable.symbol];
      if (!source) throw new Error(`A row of \`variants\` lacks "${variable.symbol}"`);
      return { ...parseParameter(source), variable };
    }),
  };
}

function compileSteps(steps: TemplateStep[], parameters: Variable[], findFormula: FormulaLookup) {
  const compiledSteps: CompiledStep[] = [];
  for (const step of steps) {
    const variables = [
      ...parameters,
      ...compiledSteps.flatMap(({ defaultKnowns }) => defaultKnowns.map((known) => known.variable)),
      ...compiledSteps.map(({ result }) => result),
    ];
    if ('formulaId' in step) {
      compiledSteps.push(compileStep(step, getStepFormula(step, findFormula), variables));
    } else {
      const formula = createExpressionFormula(step, variables);
      compiledSteps.push(compileStep({ ...step, unknown: step.result }, formula, variables));
    }
  }
  return compiledSteps;
}

/** Parses and checks everything that does not depend on the seed. Throws on an invalid template. */
export function compileTemplate(
  template: NumericTemplate,
  findFormula: FormulaLookup,
): CompiledTemplate {
  const { parameters, variants = [{}], constraints = [] } = template;
  const variables = [
    ...Object.entries(parameters),
    ...Object.entries(variants[0]).filter(([, source]) => isParameterSource(source)),
  ].map((entry) => createParameterVariable(entry, template.steps, findFormula));
  const steps = compileSteps(template.steps, variables, findFormula);
  const { name, kind, defaultUnit } = steps[steps.length - 1].result;

  return {
    template,
    variants: variants.map((variant) => compileVariant({ ...parameters, ...variant }, variables)),
    steps,
    constraints: constraints.map(parseConstraint),
    hintRules: Object.entries(template.hintRules).map(([localId, source]) => ({
      misconceptionId: qualifyId(template.topicId, localId),
      node: parseExpression(source),
    })),
    answerVariable: defineVariable(ANSWER_SYMBOL, name, kind, {
      ...UNRESTRICTED,
      defaultUnit: getUnit(template.answerUnit ?? defaultUnit).id,
    }),
  };
}
