import type { ExamPlan } from '../records/examPlan';

/** Orders upcoming plans soonest first, followed by finished plans latest first. */
export function sortPlans(plans: readonly ExamPlan[], today: string): ExamPlan[] {
  const plansByDate = [...plans].sort((first, second) =>
    first.testDate.localeCompare(second.testDate),
  );
  return [
    ...plansByDate.filter((plan) => plan.testDate >= today),
    ...plansByDate.filter((plan) => plan.testDate < today).reverse(),
  ];
}
