import type { PlanTask } from '../records/planTask';

export function countDoneTasks(tasks: readonly PlanTask[]): number {
  return tasks.filter((task) => task.done).length;
}
