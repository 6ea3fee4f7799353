import { defineFormula, NUMERIC } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const DECAY_LIMIT_REASON = 'In a decay, the later value must be smaller than the starting one.';

export const formulas = [
  defineFormula({
    id: 'rc-time-constant',
    name: 'RC time constant',
    expression: 'tau = R*C',
    variables: [
      defineVariable('tau', 'Time constant', 'time'),
      defineVariable('R', 'Resistance', 'resistance', { defaultUnit: 'kohm' }),
      defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'uF' }),
    ],
    solvable: { R: 'tau/C', C: 'tau/R' },
    ignores: ['The internal resistance of the source', 'Leakage in the capacitor'],
    keywords: ['charging time', 'discharging time', 'resistor and capacitor'],
    example: {
      situation: 'A timer charges a 22.0 µF capacitor through 150 kΩ.',
      unknown: 'tau',
      inputs: { R: '150 kohm', C: '22.0 uF' },
      expectedSiValues: [3.3],
    },
  }),
  defineFormula({
    id: 'capacitor-charging-voltage',
    name: 'Charging a capacitor',
    expression: 'V = emf*(1 - exp(-t/(R*C)))',
    stableExpression: 'V = -emf*expm1(-t/(R*C))',
    variables: [
      defineVariable('V', 'Capacitor voltage', 'voltage'),
      defineVariable('emf', 'Supply voltage', 'voltage'),
      defineVariable('t', 'Time', 'time'),
      defineVariable('R', 'Resistance', 'resistance', { defaultUnit: 'kohm' }),
      defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'uF' }),
    ],
    solvable: {
      emf: { expression: 'V/(1 - exp(-t/(R*C)))', stableExpression: '-V/expm1(-t/(R*C))' },
      t: { expression: '-R*C*ln(1 - V/emf)', stableExpression: '-R*C*log1p(-V/emf)' },
      R: { expression: '-t/(C*ln(1 - V/emf))', stableExpression: '-t/(C*log1p(-V/emf))' },
      C: { expression: '-t/(R*ln(1 - V/emf))', stableExpression: '-t/(R*log1p(-V/emf))' },
    },
    noRealSolutionReason:
      'The capacitor only approaches the supply voltage; it never reaches or passes it.',
    ignores: [
      'Charge on the capacitor at the start',
      'Leakage',
      'The internal resistance of the supply',
    ],
    keywords: ['RC circuit', 'exponential rise', 'transient'],
    example: {
      situation: 'A 9.00 V battery charges an empty 100 µF capacitor through 47.0 kΩ for 6.00 s.',
      unknown: 'V',
      inputs: { emf: '9.00 V', t: '6.00 s', R: '47.0 kohm', C: '100 uF' },
      expectedSiValues: [6.48913],
    },
  }),
  defineFormula({
    id: 'capacitor-discharging-voltage',
    name: 'Discharging a capacitor',
    expression: 'V = V_0*exp(-t/(R*C))',
    variables: [
      defineVariable('V', 'Capacitor voltage', 'voltage'),
      defineVariable('V_0', 'Starting voltage', 'voltage'),
      defineVariable('t', 'Time', 'time', { limitReason: DECAY_LIMIT_REASON }),
      defineVariable('R', 'Resistance', 'resistance', {
        defaultUnit: 'kohm',
        limitReason: DECAY_LIMIT_REASON,
      }),
      defineVariable('C', 'Capacitance', 'capacitance', {
        defaultUnit: 'uF',
        limitReason: DECAY_LIMIT_REASON,
      }),
    ],
    solvable: {
      V_0: 'V*exp(t/(R*C))',
      t: 'R*C*ln(V_0/V)',
      R: 't/(C*ln(V_0/V))',
      C: 't/(R*ln(V_0/V))',
    },
    noRealSolutionReason: 'The voltage only approaches zero; it never reaches it or changes sign.',
    ignores: ['Leakage in the capacitor', 'The inductance of the loop'],
    keywords: ['RC circuit', 'exponential decay', 'bleeder resistor'],
    example: {
      situation: 'A 220 µF capacitor at 170 V drains through 100 kΩ until it is down to 30.0 V.',
      unknown: 't',
      inputs: { V: '30.0 V', V_0: '170 V', R: '100 kohm', C: '220 uF' },
      expectedSiValues: [38.1612],
    },
  }),
  defineFormula({
    id: 'rl-time-constant',
    name: 'RL time constant',
    expression: 'tau = L/R',
    variables: [
      defineVariable('tau', 'Time constant', 'time', { defaultUnit: 'ms' }),
      defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
      defineVariable('R', 'Resistance', 'resistance'),
    ],
    solvable: { L: 'tau*R', R: 'L/tau' },
    ignores: ['Saturation of the core', 'Capacitance between the turns'],
    keywords: ['inductor and resistor', 'rise time', 'inductive time constant'],
    example: {
      situation: 'A relay coil has an inductance of 360 mH and a resistance of 90.0 Ω.',
      unknown: 'tau',
      inputs: { L: '360 mH', R: '90.0 ohm' },
      expectedSiValues: [0.004],
    },
  }),
  defineFormula({
    id: 'rl-current-growth',
    name: 'Current rising in an RL circuit',
    expression: 'I = emf/R*(1 - exp(-R*t/L))',
    stableExpression: 'I = -emf/R*expm1(-R*t/L)',
    variables: [
      defineVariable('I', 'Current', 'current'),
      defineVariable('emf', 'Supply voltage', 'voltage'),
      defineVariable('R', 'Resistance', 'resistance'),
      defineVariable('t', 'Time', 'time', { defaultUnit: 'ms' }),
      defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
    ],
    solvable: {
      emf: { expression: 'I*R/(1 - exp(-R*t/L))', stableExpression: '-I*R/expm1(-R*t/L)' },
      R: NUMERIC,
      t: { expression: '-L*ln(1 - I*R/emf)/R', stableExpression: '-L*log1p(-I*R/emf)/R' },
      L: { expression: '-R*t/ln(1 - I*R/emf)', stableExpression: '-R*t/log1p(-I*R/emf)' },
    },
    noRealSolutionReason: {
      t: 'The current only approaches the supply voltage divided by the resistance; it never gets past it.',
      L: 'The current only approaches the supply voltage divided by the resistance; it never gets past it.',
      R: 'Even with no resistance, the inductor would not let the current rise that fast.',
    },
    ignores: ['Current already flowing at the start', 'Saturation of the core'],
    keywords: ['inductor', 'switch on', 'exponential rise', 'transient'],
    example: {
      situation: 'A 24.0 V supply has been across a valve coil of 500 mH and 40.0 Ω for 10.0 ms.',
      unknown: 'I',
      inputs: { emf: '24.0 V', R: '40.0 ohm', t: '10.0 ms', L: '500 mH' },
      expectedSiValues: [0.330403],
    },
  }),
  defineFormula({
    id: 'rl-current-decay',
    name: 'Current decaying in an RL circuit',
    expression: 'I = I_0*exp(-R*t/L)',
    variables: [
      defineVariable('I', 'Current', 'current'),
      defineVariable('I_0', 'Starting current', 'current'),
      defineVariable('R', 'Resistance', 'resistance', { limitReason: DECAY_LIMIT_REASON }),
      defineVariable('t', 'Time', 'time', { defaultUnit: 'ms', limitReason: DECAY_LIMIT_REASON }),
      defineVariable('L', 'Inductance', 'inductance', {
        defaultUnit: 'mH',
        limitReason: DECAY_LIMIT_REASON,
      }),
    ],
    solvable: { I_0: 'I*exp(R*t/L)', R: 'L*ln(I_0/I)/t', t: 'L*ln(I_0/I)/R', L: 'R*t/ln(I_0/I)' },
    noRealSolutionReason: 'The current only approaches zero; it never reaches it or reverses.',
    ignores: ['Sparking at the switch', 'The voltage drop of a protective diode'],
    keywords: ['inductor', 'switch off', 'exponential decay', 'transient'],
    example: {
      situation:
        'A current of 3.00 A in an 800 mH electromagnet dies away through 16.0 Ω for 75.0 ms.',
      unknown: 'I',
      inputs: { I_0: '3.00 A', R: '16.0 ohm', t: '75.0 ms', L: '800 mH' },
      expectedSiValues: [0.66939],
    },
  }),
  defineFormula({
    id: 'inductor-emf',
    name: 'Emf across an inductor',
    expression: 'emf = L*abs(Delta_I)/Delta_t',
    variables: [
      defineVariable('emf', 'Size of the average emf', 'voltageMagnitude'),
      defineVariable('L', 'Self or mutual inductance', 'inductance', { defaultUnit: 'mH' }),
      defineVariable('Delta_I', 'Change in current', 'current'),
      defineVariable('Delta_t', 'Time taken', 'time', { defaultUnit: 'ms' }),
    ],
    solvable: {
      L: 'emf*Delta_t/abs(Delta_I)',
      Delta_I: [
        {
          expression: 'emf*Delta_t/L',
          meaning: 'The current rises, and the emf pushes against it.',
        },
        {
          expression: '-emf*Delta_t/L',
          meaning: 'The current falls, and the emf pushes to keep it going.',
        },
      ],
      Delta_t: 'L*abs(Delta_I)/emf',
    },
    ignores: [
      'The resistance of the winding',
      'The direction of the emf, which opposes the change',
    ],
    keywords: ['self-inductance', 'mutual inductance', 'back emf', 'henry'],
    example: {
      situation: 'The current in a 6.00 mH ignition coil changes by −5.00 A in 0.100 ms.',
      unknown: 'emf',
      inputs: { L: '6.00 mH', Delta_I: '-5.00 A', Delta_t: '0.100 ms' },
      expectedSiValues: [300],
    },
  }),
  defineFormula({
    id: 'inductor-energy',
    name: 'Energy in an inductor',
    expression: 'U = 1/2*L*I^2',
    variables: [
      defineVariable('U', 'Stored energy', 'energyMagnitude'),
      defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
      defineVariable('I', 'Current', 'currentMagnitude'),
    ],
    solvable: { L: '2*U/I^2', I: 'sqrt(2*U/L)' },
    ignores: ['Saturation of the core', 'Heat lost in the winding'],
    keywords: ['magnetic energy', 'stored energy', 'coil'],
    example: {
      situation: 'An MRI magnet of inductance 30.0 H carries 450 A.',
      unknown: 'U',
      inputs: { L: '30.0 H', I: '450 A' },
      expectedSiValues: [3.0375e6],
    },
  }),
  defineFormula({
    id: 'solenoid-inductance',
    name: 'Inductance of a solenoid',
    expression: 'L = vacuumPermeability*N^2*A/ell',
    variables: [
      defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('A', 'Cross-sectional area', 'area', { defaultUnit: 'cm^2' }),
      defineVariable('ell', 'Length of the solenoid', 'length', { defaultUnit: 'cm' }),
    ],
    solvable: {
      N: 'sqrt(L*ell/(vacuumPermeability*A))',
      A: 'L*ell/(vacuumPermeability*N^2)',
      ell: 'vacuumPermeability*A*N^2/L',
    },
    ignores: ['End effects in a short coil', 'A magnetic core'],
    keywords: ['self-inductance', 'air-core coil', 'henry'],
    example: {
      situation: 'A tube 15.0 cm long and 5.00 cm² in cross section is wound with 300 turns.',
      unknown: 'L',
      inputs: { N: '300', A: '5.00 cm^2', ell: '15.0 cm' },
      expectedSiValues: [0.000376991],
    },
  }),
  defineFormula({
    id: 'inductance-flux-linkage',
    name: 'Inductance from flux',
    expression: 'L = N*Phi/I',
    variables: [
      defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
      defineVariable('N', 'Number of turns', 'count'),
      defineVariable('Phi', 'Flux through one turn', 'magneticFlux'),
      defineVariable('I', 'Current', 'current'),
    ],
    solvable: { N: 'L*I/Phi', Phi: 'L*I/N', I: 'N*Phi/L' },
    ignores: ['Turns that catch different amounts of flux', 'Saturation of the core'],
    keywords: ['flux linkage', 'self-inductance', 'mutual inductance'],
    example: {
      situation: "A current of 0.800 A sends 24.0 µWb through each of a coil's 250 turns.",
      unknown: 'L',
      inputs: { N: '250', Phi: '24.0 uWb', I: '0.800 A' },
      expectedSiValues: [0.0075],
    },
  }),
];
