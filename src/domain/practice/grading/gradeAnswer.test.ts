import { buildChoiceTemplate, buildNumericQuestion } from '@test/builders/questions';
import fc from 'fast-check';

import { findFormula } from '@/content/formulaCatalog';
import type { QuantityKindId } from '@/domain/units/quantityKinds';

import type { NumericQuestion } from '../question';
import { generateQuestion } from '../templates/generateQuestion';
import type { NumericTemplate } from '../templates/questionTemplate';
import { gradeChoiceAnswer, gradeNumericAnswer } from './gradeAnswer';

function gradeText(question: NumericQuestion, text: string) {
  const result = gradeNumericAnswer(question, { text, unitId: question.unitId });
  if (!result.ok) throw new Error(`"${text}" is not gradable: ${result.error.code}`);
  return result.grade;
}

/** Builds a question whose answer is `expression` of the one parameter x. */
function buildQuestionFor(
  x: string,
  expression: string,
  kind: QuantityKindId,
  overrides: Partial<NumericTemplate> = {},
) {
  const steps = [{ text: 'Evaluate.', result: 'y', expression, kind }];
  return buildNumericQuestion({ parameters: { x }, steps, ...overrides });
}

const energyQuestion = buildNumericQuestion({ answerUnit: 'kJ', hintRules: { 'no-half': '2*E' } });

describe('tolerance', () => {
  it.each([
    ['5.15', true],
    ['4.85', true],
    ['515 cm', true],
    ['5.16', false],
    ['4.84', false],
  ])('is inclusive: %s for 5.00 m ± 3 %% is %s', (text, expectedCorrect) => {
    const question = buildQuestionFor('5.00 m', 'x', 'length', { tolerancePct: 3 });
    expect(gradeText(question, text).correct).toBe(expectedCorrect);
  });

  it.each([
    ['293.5 K', true],
    ['295.0 K', false],
  ])('is compared in the question’s unit: %s for 20.0 °C is %s', (text, expectedCorrect) => {
    const question = buildQuestionFor('20.0 degC', 'x', 'temperature', { answerUnit: 'degC' });
    expect(gradeText(question, text).correct).toBe(expectedCorrect);
  });

  it.each([
    ['1.0', true],
    ['1.01', true],
    ['1.1', false],
  ])('reaches the answer rounded to the givens: %s for 1.04 is %s', (text, expectedCorrect) => {
    expect(gradeText(buildQuestionFor('2.6 m', '0.4*x', 'length'), text).correct).toBe(
      expectedCorrect,
    );
  });

  it.each([
    ['14', true],
    ['15', true],
    ['1400 cm', true],
    ['0.014 km', true],
    ['14.1', false],
  ])('allows rounding either way at a boundary: %s for 14.52 is %s', (text, expectedCorrect) => {
    const question = buildQuestionFor('3.3 m', '4.4*x', 'length');
    expect(gradeText(question, text).correct).toBe(expectedCorrect);
  });

  it('passes any answer that is rounded to the figures of the givens, in any unit', () => {
    const factors = { 'm/s': 1, 'km/h': 3.6, mph: 3600 / 1609.344 };
    const property = fc.property(
      fc.integer({ min: 10, max: 99 }),
      fc.constantFrom(...Object.entries(factors)),
      (speed, [unit, factor]) => {
        const question = buildQuestionFor(`${speed} m/s`, 'x/pi', 'speed');
        return gradeText(question, `${((speed / Math.PI) * factor).toPrecision(2)} ${unit}`)
          .correct;
      },
    );
    expect(() => fc.assert(property, { seed: 1 })).not.toThrow();
  });

  it.each([
    ['0', true],
    ['-0.05', true],
    ['0.06', false],
  ])('is absolute for an answer of zero: %s is %s', (text, expectedCorrect) => {
    const question = buildQuestionFor('3.0 N', 'x - x', 'force', { absoluteTolerance: 0.05 });
    expect(gradeText(question, text)).toMatchObject({
      correct: expectedCorrect,
      misconceptionId: null,
    });
  });
});

describe('a numeric answer', () => {
  it.each(['135', ' 135 kJ ', '135 000 J', '1.35e5 J', '1,35 × 10⁵ J', '0.135 MJ', '135 kj'])(
    'is correct when typed as "%s"',
    (text) => {
      expect(gradeText(energyQuestion, text)).toMatchObject({
        correct: true,
        misconceptionId: null,
      });
    },
  );

  it.each([
    ['2,50', '2.50 kJ'],
    ['-135 000 J', '−135000 J'],
    ['1.35e5 J', '1.35 × 10⁵ J'],
  ])('typed as "%s" is stored as "%s"', (text, expectedText) => {
    expect(gradeText(energyQuestion, text).answerGiven).toBe(expectedText);
  });

  it.each([
    ['', 'empty'],
    ['abc', 'notANumber'],
    ['135 m', 'unitMismatch'],
    ['135,000', 'ambiguousNumber'],
  ])('is not graded when typed as "%s"', (text, expectedCode) => {
    expect(gradeNumericAnswer(energyQuestion, { text, unitId: 'kJ' })).toMatchObject({
      ok: false,
      error: { code: expectedCode },
    });
  });

  it.each([
    ['270', 'energy/no-half'],
    ['2.7e5 J', 'energy/no-half'],
    ['-135', 'general/wrong-sign'],
    ['13.5', 'general/power-of-ten'],
    ['1.35e8 J', 'general/power-of-ten'],
    ['135 J', 'general/wrong-unit'],
    ['135 kcal', 'general/wrong-unit'],
    ['135000', 'general/wrong-unit'],
    ['42', null],
    ['0', null],
  ])('of "%s" matches the misconception %s', (text, misconceptionId) => {
    expect(gradeText(energyQuestion, text)).toMatchObject({ correct: false, misconceptionId });
  });

  it('matches a rule of the question before a general rule', () => {
    const question = buildNumericQuestion({ hintRules: { grams: '1000*E' } });
    expect(gradeText(question, '1.35e8').misconceptionId).toBe('energy/grams');
  });

  it('is graded even when it lies outside the range of the quantity', () => {
    const question = buildQuestionFor('5.0 kg', 'x', 'mass');
    expect(gradeText(question, '-5').misconceptionId).toBe('general/wrong-sign');
  });
});

it.each([
  ['It quadruples', true, null],
  ['It doubles', false, 'energy/linear'],
  ['It halves', false, 'energy/inverse'],
])('grades the choice "%s"', (choice, correct, misconceptionId) => {
  const question = generateQuestion(buildChoiceTemplate(), 'seed', findFormula);
  const grade = question.type === 'choice' && gradeChoiceAnswer(question, choice);
  expect(grade).toEqual({ correct, misconceptionId, answerGiven: choice });
});
