import { addDays } from 'date-fns/addDays';

import { schedulePlan } from '@/domain/plans/schedulePlan';
import type { Collections } from '@/domain/records/entities';
import { formatDateKey } from '@/domain/records/formatDateKey';

// startDay and testDay count days from today.
const SAMPLE_PLANS = [
  {
    id: 'sample-mechanics',
    name: 'Mechanics test',
    topicIds: ['newtons-laws', 'friction-inclined-planes', 'projectile-motion'],
    startDay: -4,
    testDay: 10,
  },
  {
    id: 'sample-electricity',
    name: 'End-of-term quiz on circuits, capacitors and magnetic forces',
    topicIds: ['dc-circuits', 'capacitors', 'magnetic-forces'],
    startDay: -30,
    testDay: -20,
  },
];
const MISSED_TASK_INDEX = 5;

export function createSamplePlans(now: Date): Pick<Collections, 'examPlans' | 'planTasks'> {
  const examPlans = SAMPLE_PLANS.map(({ startDay, testDay, ...plan }) => ({
    ...plan,
    dailyMinutes: 30,
    testDate: formatDateKey(addDays(now, testDay)),
    createdAt: addDays(now, startDay).toISOString(),
  }));
  const planTasks = examPlans.flatMap((plan) => {
    const today = formatDateKey(new Date(plan.createdAt));
    const { addedTasks } = schedulePlan({
      plan,
      today,
      existingTasks: [],
      finishedLessonIds: new Set(),
    });
    return addedTasks.map((task, index) => ({
      ...task,
      id: `${plan.id}-${index}`,
      planId: plan.id,
      done: task.date < formatDateKey(now) && index !== MISSED_TASK_INDEX,
    }));
  });
  return { examPlans, planTasks };
}
