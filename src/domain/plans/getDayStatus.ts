import type { PlanTask } from '../records/planTask';

export type DayStatus = 'test' | 'done' | 'missed' | 'review' | 'study' | 'free';

type PlanDay = { date: string; tasks: readonly PlanTask[] };

export function getDayStatus({ date, tasks }: PlanDay, testDate: string, today: string): DayStatus {
  if (date === testDate) return 'test';
  if (tasks.length === 0) return 'free';
  if (tasks.every((task) => task.done)) return 'done';
  if (date < today) return 'missed';
  return tasks.some((task) => task.kind === 'review') ? 'review' : 'study';
}
