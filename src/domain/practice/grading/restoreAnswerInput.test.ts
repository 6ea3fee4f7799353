import { buildNumericQuestion } from '@test/builders/questions';

import { restoreAnswerInput } from './restoreAnswerInput';

it.each([
  ['', { text: '', unitId: '%' }],
  ['54%', { text: '54', unitId: '%' }],
  ['0.54', { text: '0.54', unitId: '1' }],
])('restores the efficiency "%s" as %j', (answerGiven, expectedInput) => {
  const question = buildNumericQuestion({
    parameters: { W: '30 J', E: '60 J' },
    steps: [{ text: 'Divide.', result: 'eta', expression: 'W/E', kind: 'efficiency' }],
  });
  expect(restoreAnswerInput(question, answerGiven)).toEqual(expectedInput);
});
