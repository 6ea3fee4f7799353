import { buildPlanTask } from '@test/builders/records';
import fc from 'fast-check';

import { schedulePlan, type TaskDraft } from './schedulePlan';

type Request = Parameters<typeof schedulePlan>[0];

function createSchedule(plan: Partial<Request['plan']> = {}, request: Partial<Request> = {}) {
  return schedulePlan({
    plan: { testDate: '2027-03-11', topicIds: ['a', 'b', 'c'], dailyMinutes: 15, ...plan },
    today: '2027-03-01',
    existingTasks: [],
    finishedLessonIds: new Set(),
    ...request,
  });
}

const formatTasks = (tasks: TaskDraft[]) =>
  tasks.map(({ date, kind, topicId }) => `${date.slice(8)} ${kind} ${topicId}`);
const createTopicIds = (length: number) => Array.from({ length }, (_, index) => `topic-${index}`);

describe('a new plan', () => {
  it('rotates topics from today to the day before the test, ending with two review days', () => {
    expect(formatTasks(createSchedule({ testDate: '2027-03-08' }).addedTasks)).toEqual([
      '01 lesson a',
      '02 lesson b',
      '03 lesson c',
      '04 practice a',
      '05 practice b',
      '06 review c',
      '07 review a',
    ]);
  });

  it.each([
    ['2027-03-02', ['01 review a', '01 review b', '01 review c']],
    ['2027-03-03', ['01 review a', '01 review b', '02 review c']],
  ])('only reviews, and covers every topic, for a test on %s', (testDate, expectedTasks) => {
    expect(formatTasks(createSchedule({ testDate }).addedTasks)).toEqual(expectedTasks);
  });

  it.each([
    [5, 1],
    [15, 1],
    [29, 1],
    [30, 2],
    [240, 16],
  ])('turns %i daily minutes into %i tasks a day', (dailyMinutes, expectedCount) => {
    const { addedTasks } = createSchedule({ dailyMinutes });
    expect(addedTasks.filter((task) => task.date === '2027-03-04')).toHaveLength(expectedCount);
  });

  it('reports the tasks a day that more topics than fit take', () => {
    expect(createSchedule({ topicIds: createTopicIds(24) })).toMatchObject({
      tasksPerDay: 3,
      isOverBudget: true,
    });
  });

  it('exceeds the daily minutes only as far as covering every topic needs', () => {
    expect(createSchedule({ topicIds: createTopicIds(11) }).addedTasks).toHaveLength(11);
  });

  it.each([
    [8, 0],
    [10, 2],
  ])('with %i topics over 8 study days skips %i lessons', (topicCount, expectedCount) => {
    const { skippedLessonCount } = createSchedule({ topicIds: createTopicIds(topicCount) });
    expect(skippedLessonCount).toBe(expectedCount);
  });

  it('starts a topic with practice when its lesson is finished', () => {
    const { addedTasks } = createSchedule({}, { finishedLessonIds: new Set(['a']) });
    expect(formatTasks(addedTasks.slice(0, 2))).toEqual(['01 practice a', '02 lesson b']);
  });

  it('schedules every topic for any topic count, test date and daily minutes', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 75 }),
      fc.integer({ min: 2, max: 31 }),
      fc.integer({ min: 5, max: 240 }),
      (topicCount, testDay, dailyMinutes) => {
        const topicIds = createTopicIds(topicCount);
        const testDate = `2027-03-${String(testDay).padStart(2, '0')}`;
        const { addedTasks } = createSchedule({ topicIds, testDate, dailyMinutes });
        expect(new Set(addedTasks.map((task) => task.topicId))).toEqual(new Set(topicIds));
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('an edited plan', () => {
  const existingTasks = [
    buildPlanTask({ date: '2027-03-01', topicId: 'a', kind: 'lesson', done: true }),
    buildPlanTask({ date: '2027-03-02', topicId: 'b', kind: 'lesson' }),
    buildPlanTask({ date: '2027-03-03', topicId: 'c', kind: 'lesson' }),
    buildPlanTask({ date: '2027-03-04', topicId: 'b', kind: 'practice', id: 'future-undone' }),
    buildPlanTask({ date: '2027-03-05', topicId: 'a', kind: 'practice', done: true }),
  ];
  const editPlan = (plan: Partial<Request['plan']>) =>
    createSchedule(plan, { today: '2027-03-03', existingTasks });

  it.each(['2027-03-03', '2027-03-02'])('changes no task once its date %s has come', (testDate) => {
    expect(editPlan({ testDate })).toMatchObject({ addedTasks: [], removedTaskIds: [] });
  });

  it('removes only the undone tasks after today', () => {
    expect(editPlan({ topicIds: ['d'] }).removedTaskIds).toEqual(['future-undone']);
  });

  it('adds tasks from tomorrow', () => {
    expect(editPlan({ dailyMinutes: 60 }).addedTasks[0].date).toBe('2027-03-04');
  });

  it('schedules a lesson only for a new topic or a missed lesson', () => {
    const { addedTasks } = editPlan({ topicIds: ['a', 'b', 'c', 'd'] });
    expect(addedTasks.filter((task) => task.kind === 'lesson').map((task) => task.topicId)).toEqual(
      ['b', 'd'],
    );
  });

  it('counts a task that was done early toward its day', () => {
    expect(editPlan({}).addedTasks.map((task) => task.date)).not.toContain('2027-03-05');
  });

  it('adds the uncovered topics to today when the test moves to tomorrow', () => {
    const { addedTasks } = editPlan({ testDate: '2027-03-04', topicIds: ['a', 'b', 'c', 'd'] });
    expect(formatTasks(addedTasks)).toEqual(['03 review b', '03 review d']);
  });
});
