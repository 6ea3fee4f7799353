import { buildAttempt } from '@test/builders/records';

import { formatCsvExport } from './formatCsvExport';

const convertLocalTime = (localTime: string) => new Date(localTime).toISOString();

it('writes the header and one row per attempt, oldest first', () => {
  const attempts = [
    buildAttempt({
      topicId: 'heat',
      questionId: 'heat/kettle',
      correct: true,
      hintShown: true,
      createdAt: convertLocalTime('2027-03-02T00:05'),
    }),
    buildAttempt({
      topicId: 'sound',
      questionId: 'sound/echo-2',
      correct: false,
      createdAt: convertLocalTime('2027-03-01T23:55'),
    }),
  ];
  expect(formatCsvExport(attempts).split('\n')).toEqual([
    'date,topic,question,correct,hint',
    '2027-03-01,sound,sound/echo-2,false,false',
    '2027-03-02,heat,heat/kettle,true,true',
    '',
  ]);
});

it.each([
  ['=SUM(A1)', '_SUM_A1_'],
  ['-1+2', '_1_2'],
  ['@name', '_name'],
  ['a,"b"\nc', 'a__b__c'],
  ['ångström', '_ngstr_m'],
])('writes the imported id %j as plain ASCII in one cell', (topicId, expectedCell) => {
  const [, row] = formatCsvExport([buildAttempt({ topicId })]).split('\n');
  expect(row.split(',')[1]).toBe(expectedCell);
});
