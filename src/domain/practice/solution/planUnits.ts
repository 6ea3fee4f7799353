import type { SolveStep } from '@/domain/solver/solution';
import type { Variable } from '@/domain/units/variable';

import type { NumericQuestion } from '../question';
import type { StepUnits } from './adaptToUnits';
import { holdsInUnits } from './holdsInUnits';
import { listUnitOptions } from './listUnitOptions';

/**
 * A value is given or calculated in `sourceUnitId`, and substituted or reported in `targetUnitId`,
 * which is undefined until a step uses the value.
 */
type UnitChoice = { sourceUnitId: string; targetUnitId?: string };

export type UnitPlan = ReadonlyMap<Variable, UnitChoice>;

export function getUnitChoice(plan: UnitPlan, variable: Variable): Required<UnitChoice> {
  const { sourceUnitId = variable.siUnit, targetUnitId = sourceUnitId } = plan.get(variable) ?? {};
  return { sourceUnitId, targetUnitId };
}

export function listOperands({ equation, variable }: SolveStep): Variable[] {
  return equation.variables.filter((candidate) => candidate !== variable);
}

/** Returns the units in which `step` substitutes its operands and calculates its result. */
export function getStepUnits(plan: UnitPlan, step: SolveStep): StepUnits {
  const units = { [step.variable.symbol]: getUnitChoice(plan, step.variable).sourceUnitId };
  for (const operand of listOperands(step)) {
    units[operand.symbol] = getUnitChoice(plan, operand).targetUnitId;
  }
  return units;
}

function listQuestionUnitIds({ unitId, knowns }: NumericQuestion): string[] {
  return [unitId, ...knowns.map(({ quantity }) => quantity.unitId)];
}

/** Returns a plan for each unit in which `operand` could be substituted. */
function expandOperand(plan: UnitPlan, operand: Variable, otherUnitIds: string[]): UnitPlan[] {
  if (plan.get(operand)?.targetUnitId) return [plan];
  const { sourceUnitId } = getUnitChoice(plan, operand);
  return [...new Set([sourceUnitId, operand.siUnit, ...otherUnitIds])].map((targetUnitId) =>
    new Map(plan).set(operand, { sourceUnitId, targetUnitId }),
  );
}

/** A step must not convert one length in millimeters and leave another as it is. */
function hasConsistentOperands(plan: UnitPlan, step: SolveStep): boolean {
  const choices = listOperands(step).map((operand) => ({
    ...getUnitChoice(plan, operand),
    siUnit: operand.siUnit,
  }));
  return choices.every(({ sourceUnitId, targetUnitId, siUnit }) =>
    choices
      .filter((other) => other.sourceUnitId === sourceUnitId && other.siUnit === siUnit)
      .every((other) => other.targetUnitId === targetUnitId),
  );
}

/** Adds the unit in which `step` gives its result. Returns undefined if there is none. */
function addResultUnit(plan: UnitPlan, step: SolveStep, question: NumericQuestion) {
  const { variable, siValue } = step;
  const targetUnitId = step === question.steps.at(-1) ? question.unitId : undefined;
  const operandUnitIds = listOperands(step).map(
    (operand) => getUnitChoice(plan, operand).targetUnitId,
  );
  // The order decides between units of one size, such as K and °C.
  const unitIds = new Set([
    ...(targetUnitId ? [targetUnitId] : []),
    ...listUnitOptions(variable, siValue, operandUnitIds),
    variable.siUnit,
    ...listUnitOptions(variable, siValue, listQuestionUnitIds(question)),
  ]);
  return [...unitIds]
    .map((sourceUnitId) => new Map(plan).set(variable, { sourceUnitId, targetUnitId }))
    .find((candidate) => holdsInUnits(step, getStepUnits(candidate, step)));
}

function countConversions(plan: UnitPlan): number {
  return [...plan.values()].filter(
    ({ sourceUnitId, targetUnitId = sourceUnitId }) => sourceUnitId !== targetUnitId,
  ).length;
}

function countSiValues(plan: UnitPlan): number {
  return [...plan].filter(([variable, choice]) => choice.targetUnitId === variable.siUnit).length;
}

/** Chooses the units with the fewest conversions, and SI on a tie. SI units always hold. */
export function planUnits(question: NumericQuestion): UnitPlan {
  const givenUnits = question.knowns.map(
    ({ variable, quantity }) => [variable, { sourceUnitId: quantity.unitId }] as const,
  );
  let plans: UnitPlan[] = [new Map(givenUnits)];
  for (const step of question.steps) {
    for (const operand of listOperands(step)) {
      const siValue = step.scope[operand.symbol];
      const unitIds = listUnitOptions(operand, siValue, listQuestionUnitIds(question));
      plans = plans.flatMap((plan) => expandOperand(plan, operand, unitIds));
    }
    plans = plans
      .filter((plan) => hasConsistentOperands(plan, step))
      .flatMap((plan) => addResultUnit(plan, step, question) ?? []);
  }
  return plans.sort(
    (first, second) =>
      countConversions(first) - countConversions(second) ||
      countSiValues(second) - countSiValues(first),
  )[0];
}
