import {
  getAnswers,
  getEquationSet,
  getFormula,
  getWorkedSolution,
  solveProblem,
} from '@test/helpers/solveProblem';

type Inputs = Record<string, string>;

it.each<[string, string, Inputs, string]>([
  ['refractive-index', 'n', { v: '3.00e8' }, '1.00'],
  ['snells-law', 'n_2', { n_1: '1.50', theta_1: '30.0°', theta_2: '48.6°' }, '1.00'],
  ['snells-law', 'theta_2', { n_1: '1.33', theta_1: '48.8°', n_2: '1.00' }, '90.0°'],
  ['projectile-range', 'theta', { R: '40.8', v_0: '20.0', g: '9.81' }, '45.0°'],
  ['rough-incline-acceleration', 'mu', { a: '4.91', theta: '30.0°', g: '9.81' }, '0'],
  ['velocity-displacement', 'v', { u: '14.0', a: '-9.81', s: '10.0' }, '0 m/s'],
])('gives the limit of %s for %s from the rounded inputs %j', (id, unknown, inputs, expected) => {
  expect(getAnswers(getFormula(id), unknown, inputs)).toEqual([expected]);
});

it.each<[string, string, Inputs]>([
  ['refractive-index', 'n', { v: '3.0000e8' }],
  ['energy-efficiency', 'eta', { E_out: '101', E_in: '100' }],
  ['snells-law', 'theta_2', { n_1: '1.5', theta_1: '43°', n_2: '1' }],
  ['velocity-displacement', 'v', { u: '10', a: '-9.8', s: '5.2' }],
])('gives no answer for %s and %s when %j exceed the limit by more', (id, unknown, inputs) => {
  expect(solveProblem(getFormula(id), unknown, inputs)).toMatchObject({
    error: { code: expect.stringMatching(/outOfRange|noRealSolution/) },
  });
});

it.each<[string, string, Inputs, string]>([
  ['vertical-throw', 't', { u: '14.0', y: '10.0', g: '9.81' }, '1.43 s'],
  ['refraction', 'theta_2', { v_1: '3.00e8', v_2: '2.00e8', theta_1: '30.0°' }, '19.5°'],
])('continues a chain of %s to %s from a limit', (id, unknown, inputs, expected) => {
  expect(getAnswers(getEquationSet(id), unknown, inputs)).toEqual([expected]);
});

it('shows the value beyond the limit as the one before rounding', () => {
  const { results } = getWorkedSolution(getFormula('refractive-index'), 'n', { v: '3.00e8' });
  expect(results[0].unrounded.plain).toBe('0.9993082');
});

it('says what exact inputs would mean', () => {
  const inputs = { n_1: '1.33', theta_1: '48.8°', n_2: '1.00' };
  const [{ notes }] = getWorkedSolution(getFormula('snells-law'), 'theta_2', inputs).results;
  expect(notes[0].plain).toMatch(/at its limit.*no solution.*total internal reflection/);
});
