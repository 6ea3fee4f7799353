import { buildNumericQuestion } from '@test/builders/questions';

import type { QuantityKindId } from '@/domain/units/quantityKinds';

import type { NumericTemplate } from '../templates/questionTemplate';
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

function createStep(expression: string, kind: QuantityKindId, result = 'y') {
  return { text: 'Evaluate.', result, expression, kind };
}

function printCalculation(overrides: Partial<NumericTemplate>): string[] {
  return buildQuestionSolution(buildNumericQuestion(overrides))
    .flatMap((step) => step.lines)
    .filter((line) => line.role !== 'formula')
    .map((line) => line.plain);
}

it.each<[string, Partial<NumericTemplate>, string[]]>([
  [
    'keeps degrees Celsius in a difference',
    {
      parameters: { a: '25 degC', b: '10 degC' },
      steps: [createStep('a - b', 'temperatureDifference')],
      answerUnit: 'degC',
    },
    ['y = 25 °C − 10 °C = 15 °C'],
  ],
  [
    'converts degrees Celsius in a ratio',
    { parameters: { a: '127 degC', b: '27 degC' }, steps: [createStep('a/b', 'coefficient')] },
    ['a = 127 °C = 400.15 K', 'b = 27 °C = 300.15 K', 'y = (400.15 K)/(300.15 K) = 1.3'],
  ],
  [
    'keeps degrees in a sum of angles',
    { parameters: { a: '25 deg', b: '40 deg' }, steps: [createStep('a + b', 'angle')] },
    ['y = 25° + 40° = 65°'],
  ],
  [
    'keeps degrees in a sine',
    { parameters: { r: '4.0 m', a: '30 deg' }, steps: [createStep('r*sin(a)', 'length')] },
    ['y = (4.0 m) sin(30°) = 2.0 m'],
  ],
  [
    'converts degrees in an arc length',
    { parameters: { r: '4.0 m', a: '30 deg' }, steps: [createStep('r*a', 'length')] },
    ['a = 30° = 0.5236 rad', 'y = (4.0 m)(0.5236 rad) = 2.1 m'],
  ],
  [
    'converts to the parts of the answer’s unit',
    {
      parameters: { P: '2.0 kW', t: '90 min' },
      steps: [createStep('P*t', 'energy')],
      answerUnit: 'kWh',
    },
    ['t = 90 min = 1.5 h', 'y = (2.0 kW)(1.5 h) = 3.0 kWh'],
  ],
  [
    'treats a milliliter as a cubic centimeter',
    {
      parameters: { m: '46 g', V: '50 mL' },
      steps: [createStep('m/V', 'density')],
      answerUnit: 'g/cm^3',
    },
    ['y = (46 g)/(50 mL) = 0.92 g/cm³'],
  ],
  [
    'converts prefixes that cancel only by coincidence',
    {
      parameters: { v: '340 m/s', x: '4.0 mm' },
      steps: [createStep('v/x', 'frequency')],
      answerUnit: 'kHz',
    },
    ['x = 4.0 mm = 0.0040 m', 'y = (340 m/s)/(0.0040 m) = 85000 Hz = 85 kHz'],
  ],
  [
    'converts one intermediate result rather than two givens',
    {
      parameters: { a: '20 cm', b: '14 cm', F: '50 N' },
      steps: [createStep('a - b', 'length', 'x'), createStep('F*x', 'energy')],
    },
    ['x = 20 cm − 14 cm = 6.0 cm = 0.060 m', 'y = (50 N)(0.060 m) = 3.0 J'],
  ],
  [
    'keeps c as a symbol beside MeV/c',
    {
      parameters: { p: '600 MeV/c' },
      steps: [createStep('p*speedOfLight', 'energy')],
      answerUnit: 'MeV',
    },
    ['y = (600 MeV/c)c = 600 MeV'],
  ],
  [
    'gives c² in MeV/u beside a mass in u',
    {
      parameters: { m: '0.0200 u' },
      steps: [createStep('m*speedOfLight^2', 'energy')],
      answerUnit: 'MeV',
    },
    ['y = (0.0200 u)(931.49 MeV/u) = 18.6 MeV'],
  ],
])('%s', (_behavior, overrides, expectedLines) => {
  expect(printCalculation(overrides)).toEqual(expectedLines);
});

it.each([
  ['middle-school', '50 m', '600 J'],
  ['middle-school', '49 m', '588 J ≈ 590 J'],
  ['middle-school', '49000 m', '588 000 J ≈ 590 000 J'],
  ['middle-school', '4.9e7 m', '5.88 × 10⁸ J ≈ 5.9 × 10⁸ J'],
  ['high-school', '49 m', '5.9 × 10² J'],
] as const)('in %s, prints 12 N over %s as %s', (stage, d, expectedAnswer) => {
  const [line] = printCalculation({
    stage,
    parameters: { F: '12 N', d },
    steps: [createStep('F*d', 'energy')],
  });
  expect(line.split(' = ').at(-1)).toBe(expectedAnswer);
});

it('evaluates the sum under a wide radical on its own line', () => {
  const lines = printCalculation({
    parameters: { u: '12.0 m/s', a: '9.81 m/s^2', s: '25.0 m' },
    steps: [createStep('sqrt(u^2 + 2*a*s)', 'speed')],
  });
  expect(lines.map((line) => line.split(' = ').at(-1))).toEqual(['634.5 m²/s²', '25.2 m/s']);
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

it.each([
  ['J', ['1 eV = 1.602 × 10⁻¹⁹ J']],
  ['eV', []],
])('lists the size of a unit only if it is converted: keV to %s', (answerUnit, expectedLines) => {
  const question = buildNumericQuestion({
    parameters: { K: '2.5 keV' },
    steps: [createStep('2*K', 'energy')],
    answerUnit,
  });
  expect(listReferenceValues(question).map((value) => value.plain)).toEqual(expectedLines);
});

it('lists a mass constant in u beside a mass in u', () => {
  const question = buildNumericQuestion({
    parameters: { M: '2.014 u' },
    steps: [createStep('M - neutronMass', 'mass')],
    answerUnit: 'u',
  });
  expect(listReferenceValues(question).map((value) => value.plain)).toEqual(['mₙ = 1.00866 u']);
});
