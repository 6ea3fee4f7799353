import { listExampleProblems } from '@test/verification/listExampleProblems';

import { createExampleRequest } from '@/domain/solver/createExampleRequest';
import { solveEquationSet } from '@/domain/solver/solveEquationSet';

import { findEquationSet } from './equationSetCatalog';

type ProblemCase = [
  equationSetId: string,
  unknown: string,
  inputs: Record<string, string>,
  expectedSiValue: number,
];

// Common combinations of inputs that the sets' examples omit. Expected values are calculated outside the engine.
const PROBLEM_CASES: ProblemCase[] = [
  ['adiabatic-compression', 'T_2', { T_1: '295 K', r: '16.0', gamma: '1.40' }, 894.273],
  ['adiabatic-compression', 'P_2', { P_1: '101 kPa', r: '16.0', gamma: '1.40' }, 4.8988e6],
  [
    'adiabatic-compression',
    'W',
    { n: '2.00 mol', T_1: '295 K', T_2: '415 K', gamma: '1.40' },
    -4988.68,
  ],
  ['gas-under-piston', 'Q', { P: '125 kPa', V_1: '2.00 L', V_2: '5.00 L', f: '3' }, 937.5],
  ['gas-heated-in-tank', 'Q', { V: '12.0 L', P_1: '105 kPa', P_2: '185 kPa', f_r: '2' }, 2400],
  ['ideal-gas', 'K', { P: '101 kPa', V: '4.00 L' }, 606],
  ['heat-pump', 'P', { P_h: '6.30 kW', K_h: '3.50' }, 1800],
  [
    'narrowing-pipe',
    'Q',
    {
      d_1: '6.00 cm',
      d_2: '3.00 cm',
      Delta_P: '12.5 kPa',
      rho: '998 kg/m^3',
      h: '0 m',
      g: '9.81 m/s^2',
    },
    0.00365386,
  ],
  ['electric-kettle', 't', { V: '230 V', R: '26.0 ohm', Q: '315 kJ' }, 154.82],
  ['rotating-body', 'W', { I: '2.40 kg*m^2', omega_0: '5.00 rad/s', omega: '15.0 rad/s' }, 240],
  ['circular-motion', 'v', { N: '12', t: '8.00 s', r: '0.750 m' }, 7.06858],
  ['spring-oscillator', 'k', { N: '15', t: '12.0 s', m: '0.250 kg' }, 15.4213],
  ['spring-oscillator', 'a', { k: '45.0 N/m', m: '0.250 kg', x: '4.00 cm' }, -7.2],
  [
    'ballistic-pendulum',
    'u',
    { m: '12.0 g', M: '2.40 kg', L: '1.50 m', theta: '25.0 deg', g: '9.81 m/s^2' },
    333.767,
  ],
  ['rolling-downhill', 'mu_min', { k: '0.500', theta: '24.0 deg' }, 0.14841],
  ['circular-orbit', 'v_esc_s', { M: '6.42e23 kg', R: '3390 km' }, 5027.89],
  ['pushed-crate', 'W_f', { m: '24.0 kg', mu: '0.280', s: '3.50 m', g: '9.81 m/s^2' }, -230.731],
  ['series-circuit', 'R_1', { V: '9.00 V', V_1: '3.00 V', R_2: '440 ohm', R_3: '0 ohm' }, 220],
  ['charging-capacitor', 't', { Q: '36.0 uC', Q_max: '48.0 uC', tau: '2.50 s' }, 3.46574],
  ['coil-in-changing-field', 'emf', { N: '85', A: '0.0120 m^2', B_dot: '0.450 T/s' }, 0.459],
  ['series-rlc', 'V_rms', { V_R: '24.0 V', V_L: '45.0 V', V_C: '13.0 V' }, 40],
  ['sound-level', 'Delta_beta', { r: '3.00 m', r_2: '12.0 m' }, -12.0412],
  ['closed-pipe', 'f_n', { L: '0.450 m', v: '343 m/s', k: '2' }, 952.778],
  ['open-pipe', 'f_n', { L: '0.450 m', v: '343 m/s', k: '2' }, 1143.33],
  ['light-beam', 'E_rms', { I: '850 W/m^2' }, 565.881],
  ['compton-scattering', 'phi', { lambda: '20.0 pm', theta: '70.0 deg' }, 0.905174],
  ['radioactive-decay', 'N_d', { N_0: '6.40e12', n: '3.00' }, 5.6e12],
];

function solveProblem(equationSetId: string, unknown: string, inputs: Record<string, string>) {
  const equationSet = findEquationSet(equationSetId);
  if (!equationSet) throw new Error(`Unknown equationSetId "${equationSetId}"`);
  return solveEquationSet(
    equationSet,
    createExampleRequest(equationSet.variables, { unknown, inputs }),
  );
}

it.each(PROBLEM_CASES)('%s finds %s from %j', (equationSetId, unknown, inputs, expectedSiValue) => {
  const example = { situation: '', unknown, inputs, expectedSiValues: [expectedSiValue] };
  expect(listExampleProblems(example, solveProblem(equationSetId, unknown, inputs))).toEqual([]);
});

describe('an overdamped oscillator', () => {
  const inputs = { m: '1.00 kg', k: '1.00 N/m', b: '10.0 kg/s' };

  it('has a damping ratio', () => {
    expect(solveProblem('damped-oscillator', 'zeta', inputs)).toMatchObject({
      roots: [{ siValue: 5 }],
    });
  });

  it('has no later amplitude', () => {
    expect(
      solveProblem('damped-oscillator', 'A', { ...inputs, A_0: '1.00 m', t: '1.00 s' }).ok,
    ).toBe(false);
  });
});
