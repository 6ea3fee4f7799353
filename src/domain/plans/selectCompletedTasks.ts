import type { PlanTask } from '../records/planTask';

export type FinishedActivity = {
  topicId: string;
  activity: 'lesson' | 'practice';
  /** The task from which the activity was opened, if any. */
  planTaskId?: string;
};

/**
 * Selects the undone tasks that an activity fulfills. A lesson fulfills its task on any day.
 * Practice fulfills the task that opened it, or else one of today's tasks in each plan.
 */
export function selectCompletedTasks(
  tasks: readonly PlanTask[],
  { topicId, activity, planTaskId }: FinishedActivity,
  today: string,
): PlanTask[] {
  const openTasks = tasks.filter((task) => !task.done && task.topicId === topicId);
  if (activity === 'lesson') return openTasks.filter((task) => task.kind === 'lesson');
  if (planTaskId) return openTasks.filter((task) => task.id === planTaskId);

  const todayTasks = openTasks.filter((task) => task.kind !== 'lesson' && task.date === today);
  return todayTasks.filter(
    (task) => task === todayTasks.find(({ planId }) => planId === task.planId),
  );
}
