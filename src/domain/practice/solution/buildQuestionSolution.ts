import type { Label, Labels } from '@/domain/expression/layoutRules';
import { joinWithEquals, type MathText } from '@/domain/expression/mathText';
import { printVariable } from '@/domain/expression/printSymbol';
import { createProse } from '@/domain/solver/prose';
import type { SolveStep } from '@/domain/solver/solution';
import {
  buildFormulaLines,
  createLines,
  printSubstitution,
} from '@/domain/solver/worked/buildStepLines';
import { printConstantValue } from '@/domain/solver/worked/createValueLabels';
import type { WorkedStep } from '@/domain/solver/worked/workedSolution';
import { convertFromSi } from '@/domain/units/convertUnit';
import type { Variable } from '@/domain/units/variable';

import type { NumericQuestion } from '../question';
import { getUnitChoice, listOperands, type UnitPlan } from './planUnits';
import { prepareSolution, type PreparedStep } from './prepareSolution';
import { printFinalResult, printSolutionValue, usesPlainNotation } from './printSolutionValue';

/** A given keeps the figures that the prompt shows, and an exact one is not padded. */
function printInUnit(
  variable: Variable,
  siValue: number,
  unitId: string,
  question: NumericQuestion,
): Label {
  const known = question.knowns.find((candidate) => candidate.variable === variable);
  const minSigFigs = known && (known.quantity.sigFigs ?? 1);
  const value = convertFromSi(siValue, unitId, variable.kind);
  return printSolutionValue(value, unitId, question, minSigFigs);
}

function printConversions(question: NumericQuestion, plan: UnitPlan): MathText[] {
  return question.knowns.flatMap(({ variable, quantity: { siValue, unitId } }) => {
    const { targetUnitId } = getUnitChoice(plan, variable);
    if (targetUnitId === unitId) return [];
    const values = [unitId, targetUnitId].map((id) => printInUnit(variable, siValue, id, question));
    return [joinWithEquals(printVariable(variable), ...values)];
  });
}

function createOperandLabels(
  { step, units, constants }: PreparedStep,
  question: NumericQuestion,
): Labels {
  const labels: Record<string, Label> = {};
  for (const variable of listOperands(step)) {
    const { symbol } = variable;
    labels[symbol] = printInUnit(variable, step.scope[symbol], units[symbol], question);
  }
  for (const { name, constant } of constants) {
    labels[name] = printConstantValue(constant, question.sigFigs);
  }
  return labels;
}

/** Prints the result as calculated, then in the unit that is needed next if that differs. */
function printResults({ variable, siValue }: SolveStep, plan: UnitPlan, question: NumericQuestion) {
  const { sourceUnitId, targetUnitId } = getUnitChoice(plan, variable);
  const isAnswer = variable === question.steps[question.steps.length - 1].variable;
  const result = isAnswer
    ? printFinalResult(question)
    : printInUnit(variable, siValue, targetUnitId, question);
  if (sourceUnitId === targetUnitId) return [result];
  return [printInUnit(variable, siValue, sourceUnitId, question), result];
}

/** A split prints its subexpressions in SI units and in scientific notation. */
function canSplitSubstitution({ step, units }: PreparedStep, question: NumericQuestion): boolean {
  return (
    !usesPlainNotation(question) &&
    step.equation.variables.every(({ symbol, siUnit }) => [siUnit, 'deg'].includes(units[symbol]))
  );
}

/** Prints the solver's steps under the template's sentences, converting only what they need. */
export function buildQuestionSolution(question: NumericQuestion): WorkedStep[] {
  const { plan, preparedSteps } = prepareSolution(question);
  const conversionStep = {
    title: createProse('Convert the units.'),
    lines: createLines('conversion', printConversions(question, plan)),
  };
  const workedSteps = preparedSteps.map((preparedStep) => {
    const { step, adaptedStep } = preparedStep;
    const labels = createOperandLabels(preparedStep, question);
    const substitution = printSubstitution(
      adaptedStep,
      labels,
      printResults(step, plan, question),
      canSplitSubstitution(preparedStep, question) ? question.sigFigs : undefined,
    );
    return {
      title: createProse(step.text),
      lines: [...buildFormulaLines([step]), ...createLines('substitution', substitution)],
    };
  });
  return [conversionStep, ...workedSteps].filter((step) => step.lines.length > 0);
}
