import type { PlanTask } from '../records/planTask';
import { selectCompletedTasks, type FinishedActivity } from './selectCompletedTasks';

const TODAY = '2027-03-01';
const baseTask = {
  planId: 'first',
  date: TODAY,
  topicId: 'vectors',
  kind: 'practice',
  done: false,
} as const;
const tasks: PlanTask[] = [
  { ...baseTask, id: 'later-lesson', kind: 'lesson', date: '2027-03-03' },
  { ...baseTask, id: 'other-topic', topicId: 'density' },
  { ...baseTask, id: 'today-practice' },
  { ...baseTask, id: 'today-second-practice' },
  { ...baseTask, id: 'later-practice', date: '2027-03-04' },
  { ...baseTask, id: 'other-plan-review', planId: 'second', kind: 'review' },
];

const selectIds = (activity: Omit<FinishedActivity, 'topicId'>) =>
  selectCompletedTasks(tasks, { topicId: 'vectors', ...activity }, TODAY).map((task) => task.id);

it('completes a lesson task on any day', () => {
  expect(selectIds({ activity: 'lesson' })).toEqual(['later-lesson']);
});

it('completes only the task that opened the practice', () => {
  expect(selectIds({ activity: 'practice', planTaskId: 'later-practice' })).toEqual([
    'later-practice',
  ]);
});

it("completes one of today's tasks in each plan for practice opened elsewhere", () => {
  expect(selectIds({ activity: 'practice' })).toEqual(['today-practice', 'other-plan-review']);
});
