import { buildNumericQuestion } from '@test/builders/questions';

import { describeAnswer } from './describeAnswer';

it.each([
  ['2.0 m/s', 'The answer is 4.0 J.'],
  ['3.5 m/s', 'The answer is 12.3 J, or 12 J to 2 significant figures.'],
  ['4.3 m/s', 'The answer is 18.49 J, or 18 J to 2 significant figures.'],
  ['20 m/s', 'The answer is 400 J, or 4.0 × 10² J to 2 significant figures.'],
])('describes the kinetic energy of 2.0 kg at %s', (v, expectedText) => {
  const question = buildNumericQuestion({ parameters: { m: '2.0 kg', v } });
  expect(describeAnswer(question).plain).toBe(expectedText);
});

it('does not mention significant figures in middle school', () => {
  const question = buildNumericQuestion({
    stage: 'middle-school',
    parameters: { m: '2.0 kg', v: '24 m/s' },
  });
  expect(describeAnswer(question).plain).toBe('The answer is 576 J, or about 580 J.');
});

it('states only the rounded answer from four figures up', () => {
  const question = buildNumericQuestion({ parameters: { m: '2.000 kg', v: '1.111 m/s' } });
  expect(describeAnswer(question).plain).toBe('The answer is 1.234 J.');
});

it('states at most five figures', () => {
  const question = buildNumericQuestion({ parameters: { m: '2.000000 kg', v: '1.111111 m/s' } });
  expect(describeAnswer(question).plain).toBe('The answer is 1.2346 J.');
});
