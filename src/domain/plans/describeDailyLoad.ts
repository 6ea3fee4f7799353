import type { PlanTask } from '../records/planTask';
import { MINUTES_PER_TASK } from './planRules';

/** States `dailyMinutes`, or the minutes of the busiest day of `tasks` if that takes longer. */
export function describeDailyLoad(dailyMinutes: number, tasks: readonly PlanTask[]): string {
  const minutesByDate = new Map<string, number>();
  for (const { date } of tasks) {
    minutesByDate.set(date, (minutesByDate.get(date) ?? 0) + MINUTES_PER_TASK);
  }
  const peakMinutes = Math.max(...minutesByDate.values());
  return `${peakMinutes > dailyMinutes ? `up to ${peakMinutes}` : dailyMinutes} min a day`;
}
