import {
  buildAttempt,
  buildDailySet,
  buildExamPlan,
  buildPlanTask,
  buildUserData,
} from '@test/builders/records';

import { planImport } from './planImport';

it('adds only the records whose identity is new', () => {
  const [local, shared, imported] = ['local', 'shared', 'imported'].map((id) =>
    buildAttempt({ id }),
  );
  const plan = planImport(
    buildUserData({ attempts: [local, shared] }),
    buildUserData({ attempts: [shared, imported] }),
  );
  expect(plan.changes.attempts).toEqual([imported]);
  expect(plan.counts).toEqual([{ entity: 'attempts', addedCount: 1, updatedCount: 0 }]);
});

it.each([
  ['notStarted', 'inProgress', ['inProgress']],
  ['inProgress', 'done', ['done']],
  ['done', 'inProgress', []],
  ['done', 'done', []],
] as const)(
  'resolves a local %s set against an imported %s set',
  (localState, importedState, expectedStates) => {
    const { changes } = planImport(
      buildUserData({ dailySets: [buildDailySet({ state: localState })] }),
      buildUserData({ dailySets: [buildDailySet({ state: importedState })] }),
    );
    expect(changes.dailySets.map(({ state }) => state)).toEqual(expectedStates);
  },
);

it('adds the most advanced copy of a record that the file repeats, once', () => {
  const states = ['inProgress', 'done', 'notStarted'] as const;
  const plan = planImport(
    buildUserData(),
    buildUserData({ dailySets: states.map((state) => buildDailySet({ state })) }),
  );
  expect(plan.changes.dailySets).toEqual([buildDailySet({ state: 'done' })]);
  expect(plan.counts).toEqual([{ entity: 'dailySets', addedCount: 1, updatedCount: 0 }]);
});

describe('an existing plan', () => {
  const current = buildUserData({
    examPlans: [buildExamPlan()],
    planTasks: [buildPlanTask({ id: 'open' }), buildPlanTask({ id: 'done', done: true })],
  });

  it('keeps its date and schedule', () => {
    const imported = buildUserData({
      examPlans: [buildExamPlan({ testDate: '2027-04-01' })],
      planTasks: [buildPlanTask({ id: 'regenerated', date: '2027-03-20' })],
    });
    expect(planImport(current, imported).counts).toEqual([]);
  });

  it('regains no task that an edit regenerated', () => {
    const imported = buildUserData({
      examPlans: current.examPlans,
      planTasks: [buildPlanTask({ id: 'replaced' })],
    });
    expect(planImport(current, imported).counts).toEqual([]);
  });

  it('regains no task that an earlier test date removed', () => {
    const imported = buildUserData({
      examPlans: [buildExamPlan({ testDate: '2027-04-01' })],
      planTasks: [...current.planTasks, buildPlanTask({ id: 'removed', date: '2027-03-20' })],
    });
    expect(planImport(current, imported).counts).toEqual([]);
  });

  it('gains done tasks and loses none', () => {
    const imported = buildUserData({
      examPlans: [buildExamPlan()],
      planTasks: [buildPlanTask({ id: 'open', done: true }), buildPlanTask({ id: 'done' })],
    });
    expect(planImport(current, imported).changes.planTasks).toEqual([
      buildPlanTask({ id: 'open', done: true }),
    ]);
  });
});

it('applies the imported settings', () => {
  const imported = buildUserData({ settings: { theme: 'dark', reminderTime: '07:30' } });
  expect(planImport(buildUserData(), imported)).toMatchObject({
    changes: { settings: imported.settings },
    changesSettings: true,
  });
});

it('never returns the learner to onboarding', () => {
  const imported = buildUserData({ settings: { onboarded: false } });
  expect(planImport(buildUserData(), imported).changes.settings.onboarded).toBe(true);
});
