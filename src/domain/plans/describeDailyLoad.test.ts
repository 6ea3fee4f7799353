import { buildPlanTask } from '@test/builders/records';

import { describeDailyLoad } from './describeDailyLoad';

it.each([
  [[], '30 min a day'],
  [['2027-03-01', '2027-03-01', '2027-03-02'], '30 min a day'],
  [['2027-03-01', '2027-03-01', '2027-03-01'], 'up to 45 min a day'],
])('describes a 30-minute plan with tasks on %j as "%s"', (dates, expectedText) => {
  const tasks = dates.map((date) => buildPlanTask({ date }));
  expect(describeDailyLoad(30, tasks)).toBe(expectedText);
});
