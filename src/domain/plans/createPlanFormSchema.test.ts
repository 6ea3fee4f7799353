import { createPlanFormSchema, type PlanFormInput } from './createPlanFormSchema';

const parseForm = (values: Partial<PlanFormInput>, savedTestDate?: string) =>
  createPlanFormSchema('2027-03-01', savedTestDate).safeParse({
    name: 'Midterm',
    testDate: '2027-03-11',
    topicIds: ['vectors'],
    dailyMinutes: '30',
    ...values,
  });

it.each([
  [{ name: '  Midterm  ' }, { name: 'Midterm' }],
  [{ name: ` ${'x'.repeat(60)} ` }, { name: 'x'.repeat(60) }],
  [{ name: '🚀'.repeat(60) }, { name: '🚀'.repeat(60) }],
  [{ testDate: '2027-03-02' }, { testDate: '2027-03-02' }],
  [{ testDate: '2029-03-01' }, { testDate: '2029-03-01' }],
  [{ dailyMinutes: '5' }, { dailyMinutes: 5 }],
  [{ dailyMinutes: ' 240 ' }, { dailyMinutes: 240 }],
  [{ dailyMinutes: '1.5 h' }, { dailyMinutes: 90 }],
])('accepts %j', (values, expectedValues) => {
  expect(parseForm(values).data).toMatchObject(expectedValues);
});

it.each([
  [{ name: '   ' }, 'Give your plan a name'],
  [{ name: 'x'.repeat(61) }, 'Use at most 60 characters'],
  [{ testDate: '' }, 'Pick the day of your test'],
  [{ testDate: '2027-03-01' }, 'Pick tomorrow or a later day'],
  [{ testDate: '2029-03-02' }, 'Pick a day within 2 years'],
  [{ topicIds: [] }, 'Choose at least one topic'],
  [{ dailyMinutes: '4' }, 'Enter 5 to 240 minutes'],
  [{ dailyMinutes: '241' }, 'Enter 5 to 240 minutes'],
  [{ dailyMinutes: 'lots' }, 'Enter 5 to 240 minutes'],
])('rejects %j', (values, expectedMessage) => {
  expect(parseForm(values).error?.issues[0].message).toBe(expectedMessage);
});

it.each([
  ['2027-02-20', true],
  ['2027-02-21', false],
])('accepts a past date only if it is the saved one: %s is %s', (testDate, expectedSuccess) => {
  expect(parseForm({ testDate }, '2027-02-20').success).toBe(expectedSuccess);
});
