import { buildChoiceTemplate, buildNumericQuestion } from '@test/builders/questions';

import { findFormula } from '@/content/formulaCatalog';

import { generateQuestion } from './generateQuestion';
import type { FormulaStep } from './questionSet';
import type { NumericTemplate } from './questionTemplate';

const SEEDS = Array.from({ length: 40 }, (_, index) => `seed-${index}`);
const CURRENT_STEP: FormulaStep = { text: 'Find I.', formulaId: 'ohms-law', unknown: 'I' };
const TIME_STEP: FormulaStep = {
  text: 'Find t.',
  formulaId: 'displacement-constant-acceleration',
  unknown: 't',
};
const THROW_PARAMETERS = { s: '15.0 m', u: '20.0 m/s', a: '-9.80 m/s^2' };

function listPrompts(overrides: Partial<NumericTemplate>): string[] {
  const prompts = SEEDS.map((seed) => buildNumericQuestion(overrides, seed).prompt);
  return [...new Set(prompts)].map((prompt) => prompt.replaceAll('\u00A0', ' ')).sort();
}

describe('a numeric template', () => {
  it('gives the same numbers for the same seed, and others for other seeds', () => {
    const template = { prompt: '{v}', parameters: { m: '2.0 kg', v: '10 to 13 step 1 m/s' } };
    expect(buildNumericQuestion(template, 'a')).toEqual(buildNumericQuestion(template, 'a'));
    expect(listPrompts(template)).toEqual(['10 m/s', '11 m/s', '12 m/s', '13 m/s']);
  });

  it('gives the answer and the wrong values in the answer unit', () => {
    expect(
      buildNumericQuestion({ answerUnit: 'kJ', hintRules: { 'no-half': 'm*v^2' } }),
    ).toMatchObject({
      answer: 135,
      unitId: 'kJ',
      sigFigs: 3,
      hintRules: [{ wrongValue: 270, misconceptionId: 'energy/no-half' }],
    });
  });

  it('passes a renamed result and an expression to a later step', () => {
    const { answer } = buildNumericQuestion({
      parameters: { V: '12 V', R_1: '1.0 kohm', R_2: '500 ohm' },
      steps: [
        { ...CURRENT_STEP, inputs: { R: 'R_1 + R_2' }, result: 'I_1' },
        { ...CURRENT_STEP, unknown: 'V', inputs: { I: 'I_1', R: 'R_2' }, result: 'V_2' },
      ],
    });
    expect(answer).toBeCloseTo(4, 10);
  });

  it('reads °C as a difference where the formula takes a temperature change', () => {
    const { answer } = buildNumericQuestion({
      parameters: { m: '2.00 kg', c: '4186 J/(kg*K)', Delta_T: '10.0 degC' },
      steps: [{ text: 'Find Q.', formulaId: 'specific-heat', unknown: 'Q' }],
    });
    expect(answer).toBeCloseTo(83720, 6);
  });

  it.each([
    ['smallest', 0.990242],
    ['largest', 3.09139],
  ] as const)('takes the %s root', (root, expectedTime) => {
    const steps = [{ ...TIME_STEP, root }];
    expect(buildNumericQuestion({ parameters: THROW_PARAMETERS, steps }).answer).toBeCloseTo(
      expectedTime,
      4,
    );
  });

  it('keeps the words and values of a variant together', () => {
    const variants = [
      { body: 'cat', m: '4.0 kg' },
      { body: 'horse', m: '450 kg' },
    ];
    expect(listPrompts({ prompt: '{m} {body}', parameters: { v: '5.0 m/s' }, variants })).toEqual([
      '4.0 kg cat',
      '450 kg horse',
    ]);
  });

  it('typesets a solar mass as one span, so that no line breaks inside its symbol', () => {
    const parameters = { m: '1.4 Msun', v: '5.0 m/s' };
    expect(listPrompts({ prompt: '{m}', parameters })).toEqual(['$1.4\\,\\mathrm{M_{\\odot}}$']);
  });

  it('samples again when a constraint fails', () => {
    const parameters = { m: '2.0 kg', v: '10, 20, 30 m/s' };
    expect(listPrompts({ prompt: '{v}', parameters, constraints: ['E > 100', 'v < 30'] })).toEqual([
      '20 m/s',
    ]);
  });

  it('samples again when a wrong value would pass', () => {
    const parameters = { m: '5.0 kg', v: '2.0, 3.0 m/s' };
    expect(listPrompts({ prompt: '{v}', parameters, hintRules: { momentum: 'm*v' } })).toEqual([
      '3.0 m/s',
    ]);
  });

  it('samples again when a wrong value near a rounding boundary could pass', () => {
    // At 2.0 m/s the answer is 10 J, and the wrong value of 10.52 J may be rounded to 10 J.
    const parameters = { m: '5.0 kg', v: '2.0, 4.0 m/s' };
    const hintRules = { 'extra-term': '0.526*m*v^2' };
    expect(listPrompts({ prompt: '{v}', parameters, hintRules })).toEqual(['4.0 m/s']);
  });

  it('samples again when an input leaves the range of its variable', () => {
    const parameters = { V: '6.0 V', R: '-10, 10 ohm' };
    expect(listPrompts({ prompt: '{R}', parameters, steps: [CURRENT_STEP] })).toEqual(['10 Ω']);
  });

  it.each<[string, Partial<NumericTemplate>]>([
    ['Unknown formulaId', { steps: [{ ...CURRENT_STEP, formulaId: 'missing' }] }],
    ['"R" has no parameter', { parameters: { V: '6.0 V' }, steps: [CURRENT_STEP] }],
    [
      'lacks the dimension of R',
      { parameters: { V: '6.0 V' }, steps: [{ ...CURRENT_STEP, inputs: { R: '2*V' } }] },
    ],
    [
      '"V" already has a value',
      { parameters: { V: '6.0 V' }, steps: [{ ...CURRENT_STEP, result: 'V' }] },
    ],
    ['has several roots', { parameters: THROW_PARAMETERS, steps: [TIME_STEP] }],
    [
      '"u" has two values',
      { parameters: THROW_PARAMETERS, steps: [{ ...TIME_STEP, inputs: { u: '0', s: 'u^2/a' } }] },
    ],
    [
      "Units don't match",
      { steps: [{ text: 'Add.', result: 'E', expression: 'm + v', kind: 'energy' }] },
    ],
    ['needs an `absoluteTolerance`', { parameters: { m: '2.0 kg', v: '0 m/s' } }],
    ['exactly one "<" or ">"', { constraints: ['v >= 1'] }],
  ])('is rejected with the message %s', (expectedMessage, overrides) => {
    expect(() => buildNumericQuestion(overrides)).toThrow(expectedMessage);
  });
});

describe('a choice template', () => {
  const template = buildChoiceTemplate();
  const listChoices = (seed: string) => {
    const question = generateQuestion(template, seed, findFormula);
    return question.type === 'choice' ? question.choices : [];
  };

  it('keeps the order of its choices for one seed', () => {
    expect(SEEDS.map(listChoices)).toEqual(SEEDS.map(listChoices));
  });

  it('puts the answer in every position over many seeds', () => {
    const positions = new Set(SEEDS.map((seed) => listChoices(seed).indexOf(template.answer)));
    expect(positions).toEqual(new Set([0, 1, 2, 3]));
  });
});
