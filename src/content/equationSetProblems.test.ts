import { getEquationSet, solveProblem } from '@test/helpers/solveProblem';
import { listExampleProblems } from '@test/verification/listExampleProblems';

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
  ['electric-kettle', 't', { V: '230 V', R: '26.0 ohm', Q: '315 kJ', eta: '100.0 %' }, 154.82],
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
  [
    'sticking-collision',
    'd',
    { m_1: '1400 kg', u_1: '13.0 m/s', m_2: '950 kg', u_2: '0 m/s', mu: '0.650', g: '9.81 m/s^2' },
    4.70321,
  ],
  [
    'roller-coaster',
    'N_top',
    { h_1: '26.0 m', u: '0 m/s', h_2: '16.0 m', r: '8.00 m', m: '62.0 kg', g: '9.81 m/s^2' },
    912.33,
  ],
  [
    'spring-oscillator',
    'x',
    { m: '0.350 kg', k: '28.0 N/m', A: '5.00 cm', t_x: '0.900 s' },
    -0.00973066,
  ],
  ['gas-under-piston', 'Delta_S', { n: '1.80 mol', f: '5', T_1: '290 K', T_2: '410 K' }, 18.1383],
  ['thin-lens', 'f', { L: '2.70 m', m: '-14.0' }, 0.168],
  ['matter-wave', 'lambda', { m: '1.675e-27 kg', T: '320 K' }, 1.40628e-10],
  ['relativistic-particle', 'v', { p: '620 MeV/c', K: '310 MeV' }, 2.39834e8],
  ['viscous-flow', 'R', { d: '1.20 mm', L: '0.350 m', eta: '2.80 mPa*s' }, 1.92558e10],
  ['viscous-flow', 'r', { R: '4.50e9 Pa*s/m^3', L: '0.350 m', eta: '2.80 mPa*s' }, 0.000862956],
  ['ideal-gas', 'tau', { P: '85.0 kPa', T: '275 K', M: '28.0 g/mol', r: '0.180 nm' }, 1.56734e-10],
  ['current-in-wire', 'tau', { rho: '2.65e-8 ohm*m', n: '1.81e29 1/m^3' }, 7.3985e-15],
  [
    'current-in-wire',
    'rho',
    { rho_0: '1.68e-8 ohm*m', alpha: '0.00390 1/K', T_0: '20.0 degC', T: '85.0 degC' },
    2.10588e-8,
  ],
  [
    'current-in-wire',
    'T',
    { R_0: '14.0 ohm', alpha: '0.00450 1/K', T_0: '20.0 degC', V: '24.0 V', I: '0.400 A' },
    1023.31,
  ],
  [
    'battery-and-load',
    'I',
    { N_s: '1', N_p: '3', emf_1: '1.50 V', r_1: '0.900 ohm', R: '2.20 ohm' },
    0.6,
  ],
  [
    'battery-and-load',
    'I_1',
    { N_s: '4', N_p: '2', emf_1: '1.20 V', r_1: '0.150 ohm', R: '3.70 ohm' },
    0.6,
  ],
  ['solenoid', 'L', { N: '900', R: '11.0 cm', A: '1.40 cm^2' }, 0.000206182],
  ['lc-oscillator', 'Q', { L: '33.0 mH', C: '4.70 uF', V_0: '15.0 V', t: '6.00 ms' }, -6.27639e-5],
  ['lc-oscillator', 'I', { L: '33.0 mH', C: '4.70 uF', Q_0: '60.0 uC', t: '2.00 ms' }, -0.142261],
  ['thin-lens', 'd_i', { f_1: '12.0 cm', f_2: '-30.0 cm', d_o: '45.0 cm' }, 0.36],
  ['thin-lens', 'D', { f: '85.0 mm', N: '2.80' }, 0.0303571],
  ['resolving-power', 'x', { lambda: '540 nm', N: '11.0' }, 7.2468e-6],
  ['resolving-power', 'd_min', { lambda: '480 nm', n: '1.51', alpha: '62.0 deg' }, 2.19614e-7],
  ['refraction', 'theta_a', { n_1: '1.490', n_2: '1.460' }, 0.302062],
  ['lamp-over-table', 'h', { Phi: '1650 lm', E_0: '120 lx' }, 1.04604],
  ['lamp-over-table', 'E', { Phi_A: '540 lm', A: '1.80 m^2' }, 300],
  [
    'slit-interference',
    'I_rel',
    { lambda: '590 nm', d: '0.220 mm', L: '1.60 m', y_P: '5.00 mm' },
    0.753848,
  ],
  [
    'single-slit',
    'I',
    { lambda: '610 nm', a: '3.00 um', theta_P: '17.0 deg', I_0: '40.0 W/m^2' },
    1.88655,
  ],
  ['single-slit', 'theta_P', { lambda: '610 nm', a: '3.00 um', I_rel: '0.500' }, 0.090188],
  [
    'glancing-collision',
    'v_2',
    { m_1: '2.00 kg', m_2: '3.00 kg', u: '5.00 m/s', theta_1: '40.0 deg', theta_2: '30.0 deg' },
    2.28013,
  ],
  [
    'glancing-collision',
    'theta_2',
    { m_1: '0.160 kg', m_2: '0.160 kg', u: '2.40 m/s', theta_1: '25.0 deg', E_lost: '0 J' },
    1.13446,
  ],
  [
    'glancing-collision',
    'v_1',
    { m_1: '1.00 kg', m_2: '4.00 kg', u: '6.00 m/s', theta_1: '110 deg', E_lost: '0 J' },
    4.25524,
  ],
  [
    'glancing-collision',
    'v_2',
    { m_1: '0.160 kg', m_2: '0.160 kg', u: '2.40 m/s', theta_1: '25.0 deg', v_1: '2.18 m/s' },
    1.0143,
  ],
  ['two-events', 'S', { Delta_t: '2.00 us', Delta_x: '950 m' }, -542998],
  ['two-events', 'v', { Delta_t: '2.00 us', Delta_x: '950 m', Delta_t_prime: '0 s' }, 1.89212e8],
  [
    'two-events',
    'Delta_t',
    { Delta_t_prime: '0 s', Delta_x_prime: '240 m', v: '0.600 c' },
    6.00415e-7,
  ],
  ['charged-sphere', 'C', { R: '22.0 cm' }, 2.44783e-11],
  ['charged-sphere', 'E', { R: '22.0 cm', V: '-35.0 kV', r: '60.0 cm' }, -21388.9],
  [
    'angled-pull',
    'F',
    { m: '38.0 kg', theta: '32.0 deg', mu: '0.410', a: '0 m/s^2', g: '9.81 m/s^2' },
    143.469,
  ],
  [
    'angled-pull',
    'a',
    { m: '18.0 kg', theta: '-24.0 deg', mu: '0.300', F: '120 N', g: '9.81 m/s^2' },
    2.33383,
  ],
  [
    'block-up-incline',
    'F',
    { m: '14.0 kg', theta: '19.0 deg', mu: '0.240', a: '0.800 m/s^2', g: '9.81 m/s^2' },
    87.0793,
  ],
  [
    'electric-kettle',
    'eta',
    { m: '1.20 kg', c: '4186 J/(kg*K)', Delta_T: '78.0 K', P: '2.20 kW', t: '205 s' },
    0.868757,
  ],
  [
    'incline-pulley',
    'a',
    { m_1: '8.00', m_2: '2.00', theta: '30.0 deg', mu: '0', g: '9.81' },
    -1.962,
  ],
  ['incline-pulley', 'theta', { m_1: '8.00', m_2: '4.00', a: '0', mu: '0', g: '9.81' }, 0.523599],
  ['two-vehicles', 't', { d: '120 km', u_1: '60 km/h', u_2: '-90 km/h', a_1: '0', a_2: '0' }, 2880],
  ['two-vehicles', 'v_1', { d: '0', u_1: '0', u_2: '30.0', a_1: '2.50', a_2: '0' }, 60],
  ['river-crossing', 'v_b', { v: '4.00', v_c: '3.00', phi: '0' }, 5],
  ['conical-pendulum', 'F_T', { m: '0.500', theta: '60.0 deg', g: '9.81' }, 9.81],
  ['two-lenses', 'd_i', { f_1: '10 cm', f_2: '-20 cm', L: '20 cm', d_o: '15 cm' }, 0.2],
  [
    'two-loop-circuit',
    'I_1',
    { emf_1: '12', emf_2: '-6.0', R_1: '4.0', R_2: '2.0', R_3: '6.0' },
    3,
  ],
  [
    'ice-to-steam',
    'Q_w',
    { m: '0.250', T_i: '-10 degC', T_w: '30 degC', c_i: '2090', L_f: '334 kJ/kg', c_w: '4186' },
    120120,
  ],
  ['two-part-trip', 'd_1', { v_1: '2.00', v_2: '5.00', d: '700', t: '200' }, 200],
  ['lamp-over-table', 'x', { h: '1.00', E_0: '80.0', E: '10.0' }, 1.73205],
  ['slit-interference', 'Delta_x', { d: '4.00 um', theta: '30.0 deg' }, 2e-6],
  ['point-charges', 'U', { F: '-0.400', r: '0.250' }, -0.1],
  ['decaying-inductor-current', 'V', { V_0: '12.0', t: '2.00 ms', tau: '2.00 ms' }, 4.41455],
];

it.each(PROBLEM_CASES)('%s finds %s from %j', (equationSetId, unknown, inputs, expectedSiValue) => {
  const example = { situation: '', unknown, inputs, expectedSiValues: [expectedSiValue] };
  expect(
    listExampleProblems(example, solveProblem(getEquationSet(equationSetId), unknown, inputs)),
  ).toEqual([]);
});

it('finds a faint single-slit intensity in the central band and in the side band', () => {
  expect(solveProblem(getEquationSet('single-slit'), 'beta', { I_rel: '0.0200' })).toMatchObject({
    roots: [2.7432, 3.6907, 5.4116].map((beta) => ({ siValue: expect.closeTo(beta, 3) })),
  });
});

it('finds both lens positions between an object and a screen', () => {
  expect(
    solveProblem(getEquationSet('thin-lens'), 'd_o', { L: '100 cm', f: '21.0 cm' }),
  ).toMatchObject({
    roots: [{ siValue: expect.closeTo(0.3, 6) }, { siValue: expect.closeTo(0.7, 6) }],
  });
});

it('rejects a point inside a charged sphere', () => {
  const inputs = { Q: '5.00 nC', R: '10.0 cm', r: '4.00 cm' };
  expect(solveProblem(getEquationSet('charged-sphere'), 'E', inputs)).toMatchObject({
    error: { code: 'conditionViolated' },
  });
});

it.each<[string, string, Record<string, string>, string]>([
  [
    'two-lenses',
    'd_i',
    { f_1: '10 cm', f_2: '15 cm', L: '35 cm', d_o: '10 cm' },
    'parallel rays reach the second',
  ],
  [
    'ice-to-steam',
    'T_w',
    { m: '0.300', Q_1: '0', Q_w: '60.0 kJ', L_f: '334 kJ/kg', c_w: '4186' },
    'Not all of the ice melts',
  ],
  [
    'incline-pulley',
    'a',
    { m_1: '5.0', m_2: '3.0', theta: '37 deg', mu: '0.25', g: '9.81' },
    'stays still',
  ],
  [
    'two-vehicles',
    't',
    { d: '100', u_1: '10', a_1: '0', u_2: '10', a_2: '-5.0' },
    'front vehicle stops',
  ],
])('%s gives no %s where its model ends', (equationSetId, unknown, inputs, expectedReason) => {
  expect(solveProblem(getEquationSet(equationSetId), unknown, inputs)).toMatchObject({
    error: { reason: expect.stringContaining(expectedReason) },
  });
});

describe('a negative charge', () => {
  it('is rejected where its sign would change the answer', () => {
    const inputs = { Q_0: '-5.0 uC', L: '1.0 H', C: '1.0 uF', t: '1.0 ms' };
    expect(solveProblem(getEquationSet('lc-oscillator'), 'Q', inputs)).toMatchObject({
      error: { inputErrors: [{ code: 'belowMin' }] },
    });
  });

  it('counts by its size where the field asks for the size', () => {
    const inputs = { q: '-2.0 uC', m: '1.0 mg', v: '30', B: '0.50' };
    expect(solveProblem(getEquationSet('charge-in-magnetic-field'), 'r', inputs)).toMatchObject({
      roots: [{ siValue: expect.closeTo(30) }],
    });
  });
});

describe('an overdamped oscillator', () => {
  const inputs = { m: '1.00 kg', k: '1.00 N/m', b: '10.0 kg/s' };

  it('has a damping ratio', () => {
    expect(solveProblem(getEquationSet('damped-oscillator'), 'zeta', inputs)).toMatchObject({
      roots: [{ siValue: 5 }],
    });
  });

  it('has no later amplitude', () => {
    expect(
      solveProblem(getEquationSet('damped-oscillator'), 'A', {
        ...inputs,
        A_0: '1.00 m',
        t: '1.00 s',
      }).ok,
    ).toBe(false);
  });
});
