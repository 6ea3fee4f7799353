import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { ExamPlan } from '../records/examPlan';
import { formatDateKey } from '../records/formatDateKey';
import type { PlanTask, PlanTaskKind } from '../records/planTask';
import { countDaysLeft } from './countDaysLeft';
import { MINUTES_PER_TASK, REVIEW_DAY_COUNT } from './planRules';

export type TaskDraft = Pick<PlanTask, 'date' | 'topicId' | 'kind'>;

type ScheduleRequest = {
  /** `testDate` must be after `today`, and `topicIds` must not be empty. */
  plan: Pick<ExamPlan, 'testDate' | 'topicIds' | 'dailyMinutes'>;
  today: string;
  /** The plan's current tasks; empty for a new plan. */
  existingTasks: readonly PlanTask[];
  finishedLessonIds: ReadonlySet<string>;
};

export type Schedule = {
  addedTasks: TaskDraft[];
  removedTaskIds: string[];
  tasksPerDay: number;
  /** True when covering every topic takes more tasks a day than `dailyMinutes` allows. */
  isOverBudget: boolean;
};

type OpenDay = { date: string; isReview: boolean; keptTaskCount: number };

/** Lists the days to fill. An edit leaves today alone, unless it is the only day before the test. */
function listOpenDays({ plan, today }: ScheduleRequest, keptTasks: PlanTask[]): OpenDay[] {
  const daysLeft = countDaysLeft(plan.testDate, today);
  const firstDay = parseISO(today);
  const upcomingTasks = keptTasks.filter((task) => task.date >= today);
  const days = Array.from({ length: daysLeft }, (_, dayIndex) => {
    const date = formatDateKey(addDays(firstDay, dayIndex));
    return {
      date,
      isReview: dayIndex >= daysLeft - REVIEW_DAY_COUNT,
      keptTaskCount: upcomingTasks.filter((task) => task.date === date).length,
    };
  });
  return days[0].keptTaskCount > 0 && daysLeft > 1 ? days.slice(1) : days;
}

function countFreeSlots(days: OpenDay[], tasksPerDay: number): number {
  return days.reduce((sum, day) => sum + Math.max(0, tasksPerDay - day.keptTaskCount), 0);
}

function assignRoundRobin(
  days: OpenDay[],
  tasksPerDay: number,
  topicIds: string[],
  lessonTopicIds: string[],
): TaskDraft[] {
  const pendingLessons = new Set(lessonTopicIds);
  const tasks: TaskDraft[] = [];
  for (const { date, isReview, keptTaskCount } of days) {
    for (let slotIndex = keptTaskCount; slotIndex < tasksPerDay; slotIndex += 1) {
      const topicId = topicIds[tasks.length % topicIds.length];
      const studyKind: PlanTaskKind = pendingLessons.has(topicId) ? 'lesson' : 'practice';
      pendingLessons.delete(topicId);
      tasks.push({ date, topicId, kind: isReview ? 'review' : studyKind });
    }
  }
  return tasks;
}

/** Schedules a new plan, or replaces the undone tasks after today of an edited one. */
export function schedulePlan(request: ScheduleRequest): Schedule {
  const { plan, today, existingTasks, finishedLessonIds } = request;
  const isKept = (task: PlanTask) => task.done || task.date <= today;
  const days = listOpenDays(request, existingTasks.filter(isKept));

  // A missed task is kept, but it does not count toward covering its topic.
  const coveringTasks = existingTasks.filter((task) => task.done || task.date === today);
  const topics = plan.topicIds
    .map((id) => ({ id, tasks: coveringTasks.filter((task) => task.topicId === id) }))
    .sort((first, second) => first.tasks.length - second.tasks.length);
  const uncoveredTopicCount = topics.filter(({ tasks }) => tasks.length === 0).length;
  const lessonTopicIds = topics
    .filter(
      ({ id, tasks }) => !finishedLessonIds.has(id) && !tasks.some(({ kind }) => kind === 'lesson'),
    )
    .map(({ id }) => id);

  const budgetTasksPerDay = Math.max(1, Math.floor(plan.dailyMinutes / MINUTES_PER_TASK));
  let tasksPerDay = budgetTasksPerDay;
  while (countFreeSlots(days, tasksPerDay) < uncoveredTopicCount) tasksPerDay += 1;

  return {
    addedTasks: assignRoundRobin(
      days,
      tasksPerDay,
      topics.map(({ id }) => id),
      lessonTopicIds,
    ),
    removedTaskIds: existingTasks.filter((task) => !isKept(task)).map((task) => task.id),
    tasksPerDay,
    isOverBudget: tasksPerDay > budgetTasksPerDay,
  };
}
