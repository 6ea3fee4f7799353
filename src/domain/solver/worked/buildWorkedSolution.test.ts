import { getEquationSet, getFormula, getWorkedSolution } from '@test/helpers/solveProblem';

import { typesetTex } from '@/domain/text/typesetTex';

import { formatSolutionText } from './formatSolutionText';
import type { WorkedSolution } from './workedSolution';

const pendulum = {
  ...getFormula('pendulum-period'),
  name: 'Pendulum',
  ignores: ['Swings with a large $\\theta_0$'],
};
const pendulumInputs = { L: '75.0 cm', g: '9.81' };
const velocity = getFormula('average-acceleration');

const listStepTexts = ({ steps }: WorkedSolution) =>
  steps.map(({ title, lines }) => [title.plain, ...lines.map((line) => line.plain)]);

it('copies every part of the result card as plain text', () => {
  expect(formatSolutionText(getWorkedSolution(pendulum, 'T', pendulumInputs)).split('\n')).toEqual([
    'Pendulum',
    'T = 1.74 s (before rounding: 1.737305 s)',
    '3 significant figures. L = 75.0 cm has the fewest figures.',
    '',
    '1. Start from the formula for T',
    '   T = 2π√(L/g)',
    '2. Convert to SI units',
    '   L = 75.0 cm = 0.750 m',
    '3. Substitute',
    '   T = 2π√((0.750 m)/(9.81 m/s²)) = 1.74 s',
    '4. Check the dimensions',
    '   √(m/(m/s²)) = [s] ✓',
    '',
    'Model ignores: Swings with a large θ₀',
    'A learning aid. Check results before relying on them for engineering or safety decisions.',
  ]);
});

it('shows the formula before its rearrangement', () => {
  const [firstStep] = listStepTexts(
    getWorkedSolution(getFormula('ohms-law'), 'R', { V: '9', I: '2' }),
  );
  expect(firstStep).toEqual(['Rearrange the formula for R', 'V = IR', 'R = V/I']);
});

it('brackets a negative value after an operator', () => {
  const solution = getWorkedSolution(velocity, 'a', { u: '-2.0', v: '4.0', t: '3.0' });
  expect(listStepTexts(solution).flat()).toContain('a = (4.0 m/s − (−2.0 m/s))/(3.0 s) = 2.0 m/s²');
});

it('tells apart two roots that round to the same text', () => {
  const solution = getWorkedSolution(getFormula('beat-frequency'), 'f_2', {
    f_beat: '4',
    f_1: '440',
  });
  expect(solution.results.map(({ equation }) => equation.plain)).toEqual([
    'f₂ = 436 Hz ≈ 4.4 × 10² Hz',
    'f₂ = 444 Hz ≈ 4.4 × 10² Hz',
  ]);
});

it('converts the unrounded SI result to the chosen unit', () => {
  const solution = getWorkedSolution(velocity, 'v', { u: '0', a: '9.8', t: '2.0' }, 'km/h');
  expect(listStepTexts(solution).flat()).toContain(
    'v = 0 m/s + (9.8 m/s²)(2.0 s) = 19.6 m/s = 71 km/h',
  );
});

it.each<[string, string, Record<string, string>, string]>([
  ['average-speed', 'v', { d: '3.0 km', t: '20 min' }, 'v = (3000 m)/(1200 s) = 2.5 m/s'],
  ['vector-x-component', 'F_x', { F: '50', theta: '60°' }, 'Fₓ = (50 N) cos(60°) = 25 N'],
  ['arc-length', 's', { r: '2.0', theta: '90°' }, 's = (2.0 m)(1.571 rad) = 3.1 m'],
  [
    'displacement-direction',
    'theta',
    { x: '-3.00', y: '4.00' },
    'θ = tan⁻¹((4.00 m)/(−3.00 m)) + 180° = 127°',
  ],
  [
    'displacement-direction',
    'theta',
    { x: '-3.00', y: '-4.00' },
    'θ = tan⁻¹((−4.00 m)/(−3.00 m)) − 180° = −127°',
  ],
  ['projectile-max-height', 'H', { v_0: '20', theta: '30°', g: '9.81' }, '(m/s)²/(m/s²) = [m]'],
])('prints a step of %s for %s from %j as a learner writes it', (id, unknown, inputs, expected) => {
  expect(listStepTexts(getWorkedSolution(getFormula(id), unknown, inputs)).flat()).toContain(
    expected,
  );
});

it.each([
  ['pendulum-max-speed', '√((m/s²)(m)) = [m/s]'],
  ['mixing-temperature', '(kg)(K)/kg = [K]'],
])('checks the dimensions of %s without sums of equal terms', (id, expected) => {
  const formula = getFormula(id);
  const { unknown, inputs } = formula.example;
  expect(listStepTexts(getWorkedSolution(formula, unknown, inputs)).at(-1)).toEqual([
    'Check the dimensions',
    expected,
  ]);
});

it.each([
  ['3.00', false],
  ['-3.00', true],
])('mentions the half turn for x = %s: %s', (x, expected) => {
  const formula = getFormula('displacement-direction');
  const { steps } = getWorkedSolution(formula, 'theta', { x, y: '4.00' });
  expect(steps[0].title.plain.includes('180°')).toBe(expected);
});

it('lists each constant with two guard figures', () => {
  const solution = getWorkedSolution(getFormula('photon-energy-wavelength'), 'E', {
    lambda: '500 nm',
  });
  expect(listStepTexts(solution)).toContainEqual([
    'Look up the constants',
    'h = 6.6261 × 10⁻³⁴ J·s',
    'c = 2.9979 × 10⁸ m/s',
  ]);
});

it('says when a root was found numerically', () => {
  const inputs = { v: '30.0', g: '9.81', t: '4.00' };
  const { steps } = getWorkedSolution(getFormula('quadratic-drag-fall-speed'), 'v_t', inputs);
  expect(steps[0].title.plain).toContain('solved numerically');
});

it('says when a degenerate form applies', () => {
  const formula = getFormula('displacement-constant-acceleration');
  const { steps } = getWorkedSolution(formula, 't', { s: '15.0', u: '20.0', a: '0' });
  expect(steps[0].title.plain).toBe('Rearrange the formula for t, given that a is zero');
});

it.each([
  [{ u: '0', a: '9.81', t: '2' }, 't = 2 s has the fewest figures (1), but at least 2 are shown.'],
  [{ u: '0', a: '1/2', t: '3/4' }, 'Every value is exact, so 4 figures are shown.'],
])('explains the figure count for %j', (inputs, expected) => {
  expect(getWorkedSolution(velocity, 'v', inputs).sigFigsReason.plain).toBe(expected);
});

it.each([
  ['510', '3', []],
  ['425', '2.50', ['n must be a whole number, but these values put it between 2 and 3.']],
  ['169.95', '1.00', ['n must be a whole number. The nearest is 1.']],
])('reports the harmonic number of %s Hz as %s', (frequency, expected, expectedNotes) => {
  const inputs = { f_n: frequency, v: '340', L: '1.00' };
  const [{ quantity, notes }] = getWorkedSolution(
    getFormula('open-pipe-frequency'),
    'n',
    inputs,
  ).results;
  expect([quantity.plain, notes.map((note) => note.plain)]).toEqual([expected, expectedNotes]);
});

describe('a chain', () => {
  const inputs = { u: '0', F: '1.0', m: '3.0', t: '9.0' };
  const buildChain = () => getWorkedSolution(getEquationSet('constant-acceleration'), 's', inputs);

  it('shows the formula, the substitution with guard figures and the dimensions of a step', () => {
    expect(listStepTexts(buildChain())[0]).toEqual([
      "Newton's second law: find a",
      'F = ma',
      'a = F/m',
      'a = (1.0 N)/(3.0 kg) = 0.3333 m/s²',
      'N/kg = [m/s²]',
    ]);
  });

  it('keeps an intermediate angle in degrees', () => {
    const equationSet = getEquationSet('glancing-collision');
    const { unknown, inputs } = equationSet.example;
    const text = formatSolutionText(getWorkedSolution(equationSet, unknown, inputs));
    expect(text).toMatch(/sin\(\d+\.\d{3}°\)/);
    expect(text).not.toContain(' rad');
  });

  it('typesets every line', () => {
    const lines = buildChain().steps.flatMap((step) => step.lines);
    expect(lines.filter(({ tex }) => typesetTex(tex).error)).toEqual([]);
  });
});
