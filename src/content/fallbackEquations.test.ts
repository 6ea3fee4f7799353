import { getEquationSet, getErrorText, solveProblem } from '@test/helpers/solveProblem';
import { listExampleProblems } from '@test/verification/listExampleProblems';
import { listPrintingProblems } from '@test/verification/listPrintingProblems';

type ProblemCase = [
  equationSetId: string,
  unknown: string,
  inputs: Record<string, string>,
  expectedSiValues: number[],
];

const ICE = { T_i: '-10 degC', c_i: '2090', L_f: '334 kJ/kg', c_w: '4186' };
const STEAM = { T_b: '100 degC', L_v: '2256 kJ/kg', c_s: '2020', T_s: '120 degC' };
const LOOP_RESISTANCES = { R_1: '4.0', R_2: '2.0', R_3: '6.0' };
const RLC = { R: '40.0', L: '50.0 mH', C: '20.0 uF' };

// Expected values are calculated outside the engine, mostly by bisection on the forward problem.
const PROBLEM_CASES: ProblemCase[] = [
  ['conical-pendulum', 'theta', { L: '1.50', v: '3.00', g: '9.81' }, [0.737868]],
  ['ice-to-steam', 'm', { ...ICE, T_w: '30 degC', Q_w: '250 kJ' }, [0.520313]],
  ['ice-to-steam', 'm', { ...ICE, ...STEAM, Q_s: '900 kJ' }, [0.293169]],
  ['two-loop-circuit', 'emf_1', { ...LOOP_RESISTANCES, emf_2: '6.0', I_1: '1.5' }, [12.75]],
  ['two-loop-circuit', 'emf_2', { ...LOOP_RESISTANCES, emf_1: '12', I_2: '0.50' }, [9.4]],
  ['series-parallel-circuit', 'R_2', { V: '24', R_1: '10', R_3: '60', I_2: '0.40' }, [42.8571]],
  ['series-parallel-circuit', 'V', { P: '30', R_1: '10', R_2: '30', R_3: '60' }, [30]],
  ['series-rlc', 'f', { ...RLC, Z: '50.0' }, [118.416, 213.909]],
  ['series-rlc', 'f', { ...RLC, phi: '5.0 deg', PF: '1.00' }, [164.822]],
  ['series-rlc', 'f', { ...RLC, phi: '-2.0 deg', Z: '40.0' }, [156.947]],
  ['series-rlc', 'f', { ...RLC, L: '0', Z: '50.0' }, [265.258]],
  ['series-rlc', 'f', { ...RLC, L: '0', phi: '-45.0 deg' }, [198.944]],
  [
    'bouncing-collision',
    'u_1',
    { m_1: '2.0', m_2: '3.0', u_2: '-1.0', v_1: '-0.50', e: '0.50' },
    [4],
  ],
  ['two-part-trip', 'd_1', { v_1: '6.0', v_2: '2.0', d_2: '2.0 km', v: '4.0' }, [6000]],
  ['compton-scattering', 'E', { K: '478 keV', theta: '180 deg' }, [1.06125e-13]],
  ['compton-scattering', 'theta', { E: '662 keV', phi: '30.0 deg' }, [1.2928]],
  ['compton-scattering', 'theta', { E: '662 keV', phi: '0 deg' }, [Math.PI]],
  ['compton-scattering', 'theta', { E: '662 keV', phi: '90 deg' }, [0]],
];

describe.each(PROBLEM_CASES)('%s for %s from %j', (id, unknown, inputs, expectedSiValues) => {
  const equationSet = getEquationSet(id);
  const solveCase = () => solveProblem(equationSet, unknown, inputs);

  it('has the expected roots', () => {
    const example = { situation: '', unknown, inputs, expectedSiValues };
    expect(listExampleProblems(example, solveCase())).toEqual([]);
  });

  it('is copied without source syntax', () => {
    expect(listPrintingProblems(equationSet, solveCase())).toEqual([]);
  });
});

it('keeps a longer chain of the ordinary equations', () => {
  const inputs = { L: '1.50', v: '3.00', g: '9.81', r: '1.01' };
  expect(solveProblem(getEquationSet('conical-pendulum'), 'h', inputs)).toMatchObject({
    steps: [expect.anything(), expect.anything()],
  });
});

it('names a missing value that is enough only with a fallback equation', () => {
  const { detail } = getErrorText(getEquationSet('conical-pendulum'), 'theta', {
    v: '3.00',
    g: '9.81',
  });
  expect(detail).toContain('L (Length of the string)');
});

it('uses a fallback equation when the ordinary chain ends in 0/0', () => {
  const inputs = { m_1: '1.0', m_2: '3.0', u_2: '0', v_1: '-2.0', e: '1', Delta_K: '0' };
  expect(solveProblem(getEquationSet('bouncing-collision'), 'u_1', inputs)).toMatchObject({
    roots: [{ siValue: expect.closeTo(4) }],
  });
});

it('asks for another value when the fallback equation ends in 0/0', () => {
  const inputs = { m_1: '2.0', m_2: '2.0', u_2: '0', v_1: '0', e: '1' };
  const { detail } = getErrorText(getEquationSet('bouncing-collision'), 'u_1', inputs);
  expect(detail).toContain('(Second velocity after)');
});

it.each<[string, string, Record<string, string>, string]>([
  ['series-rlc', 'f', { ...RLC, Z: '30.0' }, 'cannot be less than the resistance'],
  [
    'two-part-trip',
    'd_1',
    { v_1: '6.0', v_2: '2.0', d_2: '2.0 km', v: '7.0' },
    'between the two speeds',
  ],
  [
    'bouncing-collision',
    'u_1',
    { m_1: '2.0', m_2: '2.0', u_2: '0', v_1: '1.0', e: '1' },
    'however fast it arrives',
  ],
])('%s explains why there is no %s', (id, unknown, inputs, expectedReason) => {
  expect(getErrorText(getEquationSet(id), unknown, inputs).detail).toContain(expectedReason);
});
