import type { PlanTask } from '@/domain/records/planTask';

/** `tasks` are all the tasks of one plan. Dates are local date keys. */
export type ScheduleProps = { tasks: PlanTask[]; testDate: string; today: string };
