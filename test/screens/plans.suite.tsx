import { screen } from '@testing-library/react-native';

import { pressGuardedButton } from '@test/actions/pressGuardedButton';
import { enterText, openTab, pressButton, pressControl } from '@test/actions/userActions';
import { buildExamPlan, buildPlanTask } from '@test/builders/records';
import { createTestServices } from '@test/fakes/createTestServices';
import { renderApp, restartApp } from '@test/rendering/renderApp';

// The test clock starts on Monday, March 1, 2027.
const topicId = 'friction-inclined-planes';
const LESSON_TASK_NAME = /^Lesson: Friction and inclined planes/;
const plan = buildExamPlan({
  name: 'Midterm',
  testDate: '2027-03-11',
  topicIds: [topicId],
  dailyMinutes: 15,
});
const planTasks = [
  buildPlanTask({ id: 'missed', topicId, date: '2027-02-27', kind: 'practice' }),
  buildPlanTask({ id: 'today', topicId, date: '2027-03-01', kind: 'lesson' }),
  buildPlanTask({ id: 'later', topicId, date: '2027-03-09', kind: 'review' }),
];

async function openPlanList() {
  await openTab('Me');
  await pressButton(/^Exam plans/);
}

async function renderPlanDetail({
  testDate = plan.testDate,
  tasks = planTasks,
  services = createTestServices(),
} = {}) {
  const app = await renderApp({
    services,
    data: { examPlans: [{ ...plan, testDate }], planTasks: tasks },
  });
  await openPlanList();
  await pressButton(/^Midterm/);
  return app;
}

async function renderPlanForm() {
  await renderApp();
  await openPlanList();
  await pressButton('New plan');
}

async function pickTestDate(dayName: RegExp) {
  await pressButton(/^Test date/);
  await pressButton(dayName);
}

async function pickAllTopics() {
  await pressButton(/^Topics/);
  await pressButton('Select all');
  await pressButton(/^Done/);
}

describe('plan form', () => {
  it('acceptance check 9: a test 10 days ahead shows 10 days left and review on the last 2 days', async () => {
    await renderPlanForm();
    await enterText('Plan name', 'Midterm');
    await pickTestDate(/March 11/);
    await pickAllTopics();
    await pressButton('Save plan');

    expect(screen.getByText('10 days left')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/, Review$/)).toHaveLength(2);
    expect(screen.getByLabelText('Tuesday, March 9, Review')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wednesday, March 10, Review')).toBeOnTheScreen();
  });

  it('shows an error beside each missing field', async () => {
    await renderPlanForm();
    await pressButton('Save plan');
    expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
      'Give your plan a name',
      'Pick the day of your test',
      'Choose at least one topic',
    ]);
  });

  it('says how many minutes a day it takes to cover more topics than fit', async () => {
    await renderPlanForm();
    await pickTestDate(/March 5$/);
    await pickAllTopics();
    // 24 topics over 4 days is 6 tasks of 15 minutes a day.
    expect(screen.getByText(/Covering every topic takes up to 90 minutes a day/)).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await renderPlanForm();
    await enterText('Plan name', 'Midterm');
    await pressButton('Go back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Plan name')).toHaveDisplayValue('Midterm');
  });

  it('moves the review days when the test date is edited', async () => {
    await renderPlanDetail();
    await pressButton('Edit plan');
    await pickTestDate(/March 20/);
    await pressButton('Save plan');
    expect(screen.getByLabelText('Tuesday, March 9, Study')).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday, March 19, Review')).toBeOnTheScreen();
  });
});

describe('plan detail', () => {
  it('keeps a ticked task after a restart', async () => {
    const { services } = await renderPlanDetail();
    await pressControl('checkbox', LESSON_TASK_NAME);
    await restartApp(services);
    await openTab('Me');
    await pressButton('Next exam: Midterm, 10 days left, Done for today');
    expect(screen.getByRole('checkbox', { name: LESSON_TASK_NAME })).toBeChecked();
  });

  it('ticks a task when its lesson is finished', async () => {
    await renderPlanDetail();
    await pressButton(/^Start Lesson/);
    while (screen.queryByRole('button', { name: 'Next' })) await pressButton('Next');
    await pressButton('Finish');
    expect(screen.getByRole('checkbox', { name: LESSON_TASK_NAME })).toBeChecked();
  });

  it('keeps the row of a missed task after it is ticked', async () => {
    const name = /^Practice: .*, Feb 27$/;
    await renderPlanDetail();
    await pressControl('checkbox', name);
    expect(screen.getByRole('checkbox', { name })).toBeChecked();
  });

  it('collapses a long list of tasks', async () => {
    const tasks = Array.from({ length: 6 }, (_, index) => buildPlanTask({ id: `task-${index}` }));
    await renderPlanDetail({ tasks });
    expect(screen.getAllByLabelText(/^Start Lesson/)).toHaveLength(4);
    await pressButton(/^Show 2 more/);
    expect(screen.getAllByLabelText(/^Start Lesson/)).toHaveLength(6);
  });

  it('starts a task from a day of the calendar, and closes the sheet of that day', async () => {
    await renderPlanDetail();
    await pressButton(/March 9,/);
    await pressButton(/^Start Review: Friction/);
    await pressButton('Close practice');
    expect(screen.queryByText('Tuesday, March 9')).toBeNull();
  });

  it.each([
    ['2027-03-01', 'Test day'],
    ['2027-02-28', 'Finished'],
  ])('shows a test on %s as "%s"', async (testDate, expectedText) => {
    await renderPlanDetail({ testDate });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('refuses an edit and a deletion until the stored tasks are readable', async () => {
    const services = createTestServices();
    services.storage.failures.read = (key) => key === 'fulcrum:v1:planTasks';
    await renderPlanDetail({ services });
    await pressButton('Edit plan');
    await pressButton('Delete plan');
    expect(screen.getByText(/^Couldn’t read this plan’s tasks/)).toBeOnTheScreen();
    expect(screen.queryByText('Delete this plan?')).toBeNull();

    services.storage.failures.read = false;
    await pressButton('Delete plan');
    expect(screen.getByText('Delete this plan?')).toBeOnTheScreen();
  });

  it('deletes the plan and its tasks after confirmation', async () => {
    const { services } = await renderPlanDetail();
    await pressButton('Delete plan');
    await pressGuardedButton('Delete');
    expect(screen.getByText('No plans yet')).toBeOnTheScreen();
    expect([...services.storage.items.values()].join()).not.toContain(plan.id);
  });
});
