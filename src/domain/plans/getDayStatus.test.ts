import { buildPlanTask } from '@test/builders/records';

import { getDayStatus } from './getDayStatus';

const TODAY = '2027-03-05';
const TEST_DATE = '2027-03-11';
const doneTask = buildPlanTask({ done: true });
const undoneTask = buildPlanTask();

it.each([
  ['test', TEST_DATE, []],
  ['free', TODAY, []],
  ['done', '2027-03-04', [doneTask]],
  ['missed', '2027-03-04', [doneTask, undoneTask]],
  ['study', TODAY, [doneTask, undoneTask]],
  ['review', '2027-03-10', [buildPlanTask({ kind: 'review' })]],
])('gives the status %s to %s', (expectedStatus, date, tasks) => {
  expect(getDayStatus({ date, tasks }, TEST_DATE, TODAY)).toBe(expectedStatus);
});
