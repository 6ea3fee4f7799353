import {
  listNamedNodes,
  type ConstantNode,
  type ExpressionNode,
} from '@/domain/expression/expressionNode';
import { substituteSymbols } from '@/domain/expression/substituteSymbols';
import { listSubstitutedNodes } from '@/domain/solver/worked/buildStepLines';

import type { NumericQuestion, QuestionStep } from '../question';
import { adaptConstants, type StepUnits } from './adaptToUnits';
import { getStepUnits, planUnits, type UnitPlan } from './planUnits';

export type PreparedStep = {
  step: QuestionStep;
  units: StepUnits;
  /** `step` with its constants in `units`. */
  adaptedStep: QuestionStep;
  /** Those of `adaptedStep` that are printed as a number. */
  constants: ConstantNode[];
};

function rewriteRoot(step: QuestionStep, rewrite: (node: ExpressionNode) => ExpressionNode) {
  const { rootForm } = step;
  return { ...step, rootForm: rootForm && { ...rootForm, node: rewrite(rootForm.node) } };
}

/** Simplifies the rearranged formula where a value is zero, as for a start from rest. */
function dropZeroTerms(step: QuestionStep): QuestionStep {
  const zeros = Object.keys(step.scope)
    .filter((symbol) => step.scope[symbol] === 0)
    .map((symbol) => [symbol, { type: 'number', value: 0 }] as const);
  return rewriteRoot(step, (node) => substituteSymbols(node, Object.fromEntries(zeros)));
}

function prepareStep(step: QuestionStep, plan: UnitPlan): PreparedStep {
  const units = getStepUnits(plan, step);
  const adaptedStep = rewriteRoot(step, (node) => adaptConstants(node, units));
  const constants = listSubstitutedNodes(adaptedStep)
    .flatMap(listNamedNodes)
    .filter((node) => node.type === 'constant')
    // 1 c is printed as the symbol, which cancels against units such as MeV/c.
    .filter((node) => node.constant.unitId !== 'c');
  return { step, units, adaptedStep, constants };
}

/** Determines the form and the units of every step, before anything is printed. */
export function prepareSolution(question: NumericQuestion) {
  const steps = question.steps.map(dropZeroTerms);
  const plan = planUnits({ ...question, steps });
  return { plan, preparedSteps: steps.map((step) => prepareStep(step, plan)) };
}
