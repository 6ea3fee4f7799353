import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

import type { ExamPlan } from '../records/examPlan';
import { formatDateKey } from '../records/formatDateKey';
import type { PlanTask } from '../records/planTask';
import { countDaysLeft } from './countDaysLeft';
import { MINUTES_PER_TASK, REVIEW_DAY_COUNT } from './planRules';

export type TaskDraft = Pick<PlanTask, 'date' | 'topicId' | 'kind'>;

type ScheduleRequest = {
  /** `topicIds` must not be empty. */
  plan: Pick<ExamPlan, 'testDate' | 'topicIds' | 'dailyMinutes'>;
  today: string;
  /** The plan's current tasks; empty for a new plan. */
  existingTasks: readonly PlanTask[];
  finishedLessonIds: ReadonlySet<string>;
};

export type Schedule = {
  addedTasks: TaskDraft[];
  removedTaskIds: string[];
  /** The task count of the busiest day. */
  tasksPerDay: number;
  /** True when covering every topic takes more tasks a day than `dailyMinutes` allows. */
  isOverBudget: boolean;
  /** The number of topics with an unfinished lesson that first come up on a review day. */
  skippedLessonCount: number;
};

const UNCHANGED_SCHEDULE: Schedule = {
  addedTasks: [],
  removedTaskIds: [],
  tasksPerDay: 0,
  isOverBudget: false,
  skippedLessonCount: 0,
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

/**
 * Returns one entry of `days` for each task to add. Every day is filled to `budgetTasksPerDay`, and
 * the earliest days take further tasks until there are `minSlotCount`.
 */
function allocateSlots(days: OpenDay[], budgetTasksPerDay: number, minSlotCount: number) {
  const slotCounts = days.map((day) => Math.max(0, budgetTasksPerDay - day.keptTaskCount));
  let missingCount = minSlotCount - slotCounts.reduce((sum, count) => sum + count, 0);
  let tasksPerDay = budgetTasksPerDay;
  while (missingCount > 0) {
    tasksPerDay += 1;
    for (const [dayIndex, day] of days.entries()) {
      if (missingCount > 0 && day.keptTaskCount < tasksPerDay) {
        slotCounts[dayIndex] += 1;
        missingCount -= 1;
      }
    }
  }
  const slots = days.flatMap((day, dayIndex) => Array<OpenDay>(slotCounts[dayIndex]).fill(day));
  return { slots, tasksPerDay };
}

function assignRoundRobin(slots: OpenDay[], topics: { id: string; needsLesson: boolean }[]) {
  return slots.map(({ date, isReview }, slotIndex): TaskDraft => {
    const { id: topicId, needsLesson } = topics[slotIndex % topics.length];
    if (isReview) return { date, topicId, kind: 'review' };
    const isFirstRound = slotIndex < topics.length;
    return { date, topicId, kind: isFirstRound && needsLesson ? 'lesson' : 'practice' };
  });
}

/** Schedules a new plan, or replaces the undone tasks after today of an edited one. */
export function schedulePlan(request: ScheduleRequest): Schedule {
  const { plan, today, existingTasks, finishedLessonIds } = request;
  if (plan.testDate <= today) return UNCHANGED_SCHEDULE;

  const isKept = (task: PlanTask) => task.done || task.date <= today;
  const days = listOpenDays(request, existingTasks.filter(isKept));

  // A missed task is kept, but it does not count toward covering its topic.
  const coveringTasks = existingTasks.filter((task) => task.done || task.date === today);
  const topics = plan.topicIds
    .map((id) => {
      const tasks = coveringTasks.filter((task) => task.topicId === id);
      const hasLesson = finishedLessonIds.has(id) || tasks.some(({ kind }) => kind === 'lesson');
      return { id, taskCount: tasks.length, needsLesson: !hasLesson };
    })
    .sort((first, second) => first.taskCount - second.taskCount);
  const uncoveredTopicCount = topics.filter(({ taskCount }) => taskCount === 0).length;

  const budgetTasksPerDay = Math.max(1, Math.floor(plan.dailyMinutes / MINUTES_PER_TASK));
  const { slots, tasksPerDay } = allocateSlots(days, budgetTasksPerDay, uncoveredTopicCount);

  const addedTasks = assignRoundRobin(slots, topics);
  const neededLessonCount = topics.filter((topic) => topic.needsLesson).length;

  return {
    addedTasks,
    removedTaskIds: existingTasks.filter((task) => !isKept(task)).map((task) => task.id),
    tasksPerDay,
    isOverBudget: tasksPerDay > budgetTasksPerDay,
    skippedLessonCount:
      neededLessonCount - addedTasks.filter(({ kind }) => kind === 'lesson').length,
  };
}
