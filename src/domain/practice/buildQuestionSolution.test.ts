import { buildNumericQuestion } from '@test/builders/questions';

import { buildQuestionSolution } from './buildQuestionSolution';
import { listReferenceValues } from './listReferenceValues';

it('converts the givens, then works each step under its own sentence', () => {
  const question = buildNumericQuestion({
    parameters: { V: '6.0 V', I: '25 mA' },
    steps: [{ text: 'Use Ohm’s law.', formulaId: 'ohms-law', unknown: 'R' }],
    answerUnit: 'kohm',
  });
  const [conversion, step] = buildQuestionSolution(question);

  expect(conversion.lines.map((line) => line.plain)).toEqual(['I = 25 mA = 0.025 A']);
  expect(step.title.rich).toBe('Use Ohm’s law.');
  expect(step.lines.map((line) => line.plain)).toEqual([
    'V = IR',
    'R = V/I',
    expect.stringMatching(/6\.0 V.*0\.025 A.* = 0\.24 kΩ$/),
  ]);
});

it('drops the terms of a value that is zero', () => {
  const question = buildNumericQuestion({
    parameters: { s: '9.0 m', t: '3.0 s' },
    steps: [
      {
        text: 'It starts from rest.',
        formulaId: 'displacement-constant-acceleration',
        unknown: 'a',
        inputs: { u: '0' },
      },
    ],
  });
  expect(buildQuestionSolution(question)[0].lines[1].plain).toBe('a = 2s/t²');
});

it('lists g and the constants as reference values', () => {
  const question = buildNumericQuestion({
    parameters: { m: '2.0 kg' },
    steps: [
      { text: 'Find the weight.', formulaId: 'weight', unknown: 'W' },
      { text: 'Find the beam power.', result: 'P', expression: 'W*speedOfLight', kind: 'power' },
    ],
  });
  expect(listReferenceValues(question).map((value) => value.plain)).toEqual([
    'g = 9.81 m/s²',
    'c = 2.998 × 10⁸ m/s',
  ]);
});
