import {
  getAnswers,
  getErrorText,
  getFormula,
  getWorkedSolution,
  solveProblem,
} from '@test/helpers/solveProblem';

import { defineVariable } from '@/domain/units/variable';

import { defineFormula } from './formula';
import { solveFormula } from './solveFormula';

const velocity = getFormula('average-acceleration');
const displacement = getFormula('displacement-constant-acceleration');

// Squaring y = x − √x introduces a second root that does not satisfy it.
const radicalEquation = defineFormula({
  ...velocity,
  expression: 'y = x - sqrt(x)',
  variables: [defineVariable('y', 'Output', 'number'), defineVariable('x', 'Input', 'number')],
  solvable: { x: ['(2*y + 1 + sqrt(4*y + 1))/2', '(2*y + 1 - sqrt(4*y + 1))/2'] },
});

type AnswerCase = [
  formulaId: string,
  unknown: string,
  inputs: Record<string, string>,
  unitId: string,
  expected: string[],
];

describe('answers', () => {
  it.each<AnswerCase>([
    ['average-acceleration', 'v', { u: '0', a: '9.8', t: '2.0' }, 'm/s', ['20 m/s']],
    ['specific-heat', 'Q', { m: '2.00', c: '4186', Delta_T: '10.0 °C' }, 'J', ['8.37 × 10⁴ J']],
    [
      'specific-heat',
      'Q',
      { m: '2.00', c: '4186 J/(kg·°C)', Delta_T: '18.0 °F' },
      'J',
      ['8.37 × 10⁴ J'],
    ],
    ['tangential-speed', 'v', { omega: '90.0 rpm', r: '0.500' }, 'm/s', ['4.71 m/s']],
    ['period-frequency', 'T', { f: '120.0 rpm' }, 's', ['0.5000 s']],
    [
      'mass-chain-mode-frequency',
      'omega_n',
      { k: '20.0', m: '0.200', n: '2', N: '2' },
      'rad/s',
      ['17.3 rad/s'],
    ],
    [displacement.id, 't', { s: '15.0', u: '20.0', a: '-9.80' }, 's', ['0.990 s', '3.09 s']],
    [displacement.id, 't', { s: '15.0', u: '20.0', a: '0' }, 's', ['0.750 s']],
    [displacement.id, 't', { s: '-30', u: '10', a: '-9.8' }, 's', ['3.7 s']],
    ['velocity-displacement', 'v', { u: '1.4', a: '-9.8', s: '0.1' }, 'm/s', ['0 m/s']],
    ['projectile-range', 'theta', { R: '20.0', v_0: '20.0', g: '10.0' }, 'deg', ['15.0°', '75.0°']],
    ['work-at-angle', 'W', { F: '10', d: '2.0', theta: '90°' }, 'J', ['0 J']],
    ['relativistic-kinetic-energy', 'E_k', { m: '1.00', v: '30.0' }, 'J', ['450 J']],
  ])('solves %s for %s from %j', (formulaId, unknown, inputs, unitId, expected) => {
    expect(getAnswers(getFormula(formulaId), unknown, inputs, unitId)).toEqual(expected);
  });

  it('says what each of two roots means', () => {
    const { results } = getWorkedSolution(displacement, 't', { s: '15.0', u: '20.0', a: '-9.80' });
    expect(results.map(({ notes }) => notes[0].plain)).toEqual([
      expect.stringContaining('positive direction'),
      expect.stringContaining('negative direction'),
    ]);
  });

  it('drops a root that does not satisfy the original equation', () => {
    expect(getAnswers(radicalEquation, 'x', { y: '2.0' })).toEqual(['4.0']);
  });
});

describe('significant figures', () => {
  it.each([
    ['the smallest count', { u: '1.000', a: '9.81', t: '2.0000' }, '20.6 m/s'],
    ['no count for a zero', { u: '0', a: '9.810', t: '2.000' }, '19.62 m/s'],
    ['no count for a fraction', { u: '1.00', a: '9.80', t: '1/2' }, '5.90 m/s'],
    ['at least two figures', { u: '1', a: '2', t: '3' }, '7.0 m/s'],
    ['four figures when every input is exact', { u: '0', a: '1/3', t: '1/2' }, '0.1667 m/s'],
  ])('uses %s', (_, inputs, expected) => {
    expect(getAnswers(velocity, 'v', inputs)).toEqual([expected]);
  });

  it('ignores an integer count', () => {
    const inputs = { n: '2', v: '343.0', L: '1.000' };
    expect(getAnswers(getFormula('open-pipe-frequency'), 'f_n', inputs)).toEqual(['343.0 Hz']);
  });

  it('ignores constants', () => {
    const result = solveProblem(getFormula('rest-energy'), 'E_0', { m: '1.00000000000' });
    expect(result).toMatchObject({ sigFigs: 12 });
  });

  it('rounds once, in the display unit', () => {
    // 19.6 m/s is 70.56 km/h; rounding to 20 m/s first would give 72 km/h.
    expect(getAnswers(velocity, 'v', { u: '0', a: '9.8', t: '2.0' }, 'km/h')).toEqual(['71 km/h']);
  });

  it('calculates with a carried value unrounded and takes its stated figure count', () => {
    const inputs = { f: { text: '0.3333333333333333', unitId: 'Hz', sigFigs: 3 } };
    const result = solveFormula(getFormula('period-frequency'), { unknown: 'T', inputs });
    expect(result).toMatchObject({ sigFigs: 3, roots: [{ siValue: 3 }] });
  });
});

type ErrorCase = [
  formulaId: string,
  unknown: string,
  inputs: Record<string, string>,
  expected: string,
];

describe('errors', () => {
  it.each<ErrorCase>([
    ['average-speed', '', { d: '1', t: '1', v: '1' }, 'Mark exactly one quantity as the unknown'],
    ['average-speed', 'v', { d: '1', t: '5 km' }, "Units don't match for t"],
    ['period-frequency', 'T', { f: '3 rad/s' }, "Units don't match for f"],
    ['tangential-speed', 'v', { omega: '3 Hz', r: '1' }, "Units don't match for ω"],
    ['average-speed', 'v', { d: '10', t: '0' }, 'No solution: t cannot be zero'],
    ['average-speed', 't', { d: '0', v: '5' }, 'No solution: t cannot be zero'],
    [
      'impulse-momentum',
      'm',
      { F: '1', t: '1', u: '3', v: '3' },
      'No solution: v − u cannot be zero',
    ],
    [
      'banked-curve',
      'v',
      { theta: '90°', r: '50', g: '9.81' },
      'No solution: cos θ cannot be zero',
    ],
    ['velocity-displacement', 'v', { u: '1', a: '-9.8', s: '5' }, 'No real solution'],
    ['capacitor-charging-voltage', 't', { V: '12', emf: '9', R: '1', C: '1' }, 'No real solution'],
  ])('rejects %s for %s from %j', (formulaId, unknown, inputs, expected) => {
    expect(getErrorText(getFormula(formulaId), unknown, inputs).message).toBe(expected);
  });

  it.each<ErrorCase>([
    ['newtons-second-law', 'm', { F: '-10', a: '2' }, 'm must be at least 0 kg'],
    ['energy-efficiency', 'eta', { E_out: '120', E_in: '100' }, 'η must be at most 100%'],
    ['kinetic-energy', 'v', { E_k: '1 MeV', m: '9.11e-31' }, 'v must be at most 3 × 10⁸ m/s'],
    [
      'snells-law',
      'theta_2',
      { n_1: '1.5', n_2: '1.0', theta_1: '60°' },
      'total internal reflection',
    ],
    ['thin-lens-equation', 'd_i', { f: '10 cm', d_o: '10 cm' }, 'image is at infinity'],
    ['vertical-throw-height', 't', { u: '0', y: '20', g: '9.8' }, 'has a negative height'],
    ['kinetic-energy', 'E_k', { m: '1e300', v: '1e8' }, 'powers of ten'],
    ['mass-chain-mode-frequency', 'omega_n', { k: '20', m: '0.2', n: '4', N: '3' }, 'only N modes'],
    ['lande-g-factor', 'g_J', { S: '1/2', L: '1', J: '5/2' }, 'at most L + S'],
    ['lande-g-factor', 'g_J', { S: '1/2', L: '2', J: '1/2' }, 'at least the difference'],
    ['lande-g-factor', 'J', { S: '1/2', L: '1', g_J: '1.43' }, 'at most L + S'],
  ])('explains why %s has no %s for %j', (formulaId, unknown, inputs, expected) => {
    expect(getErrorText(getFormula(formulaId), unknown, inputs).detail).toContain(expected);
  });

  it('gives the limit of an absolute temperature in the typed unit', () => {
    const formula = getFormula('mean-molecular-kinetic-energy');
    expect(getErrorText(formula, 'E_k', { T: '-300 °C' }).message).toContain('−273.15 °C');
  });

  it('reports every invalid field at once', () => {
    expect(solveProblem(velocity, 'v', { a: 'abc', t: '-1' })).toMatchObject({
      error: {
        inputErrors: expect.arrayContaining([
          expect.objectContaining({ symbol: 'u', code: 'empty' }),
          expect.objectContaining({ symbol: 'a', code: 'notANumber' }),
          expect.objectContaining({ symbol: 't', code: 'belowMin' }),
        ]),
      },
    });
  });

  it("blocks a rearrangement that does not have the unknown's dimension", () => {
    const formula = { ...velocity, solvable: { ...velocity.solvable, t: [{ expression: 'v*a' }] } };
    const { message } = getErrorText(formula, 't', { u: '0', v: '1', a: '1' });
    expect(message).toBe("Units don't match for t");
  });
});

it.each<[string, string, Record<string, string>, string]>([
  ['snells-law', 'theta_2', { n_1: '1.33', theta_1: '49.0°', n_2: '1.00' }, 'noRealSolution'],
  ['snells-law', 'theta_2', { n_1: '1.5', theta_1: '42°', n_2: '1' }, 'noRealSolution'],
  ['energy-efficiency', 'eta', { E_out: '100.2', E_in: '100' }, 'outOfRange'],
])('gives no answer for %s and %s when %j are just past the limit', (id, unknown, inputs, code) => {
  expect(solveProblem(getFormula(id), unknown, inputs)).toMatchObject({ error: { code } });
});
