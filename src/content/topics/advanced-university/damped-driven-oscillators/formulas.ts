import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'damped-angular-frequency',
    name: 'Frequency of a damped oscillator',
    expression: 'omega_d = sqrt(k/m - (b/(2*m))^2)',
    variables: [
      defineVariable('omega_d', 'Damped angular frequency', 'angularFrequency'),
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('b', 'Damping coefficient', 'dampingCoefficient'),
    ],
    solvable: {
      k: 'm*omega_d^2 + b^2/(4*m)',
      m: [
        {
          expression: '(k + sqrt(k^2 - b^2*omega_d^2))/(2*omega_d^2)',
          meaning: 'The heavier mass, which is farther from critical damping.',
        },
        {
          expression: '(k - sqrt(k^2 - b^2*omega_d^2))/(2*omega_d^2)',
          stableExpression: 'b^2/(2*(k + sqrt(k^2 - b^2*omega_d^2)))',
          meaning: 'The lighter mass, which is closer to critical damping.',
        },
      ],
      b: '2*m*sqrt(k/m - omega_d^2)',
    },
    noRealSolutionReason: {
      omega_d: 'The system is overdamped: it creeps back without oscillating.',
      b: 'Damping can only lower the frequency below its undamped value.',
      m: 'No mass oscillates that fast with this spring and damper.',
    },
    ignores: ['Dry friction and drag that is not proportional to speed', 'The mass of the spring'],
    keywords: ['underdamped', 'damped frequency', 'ringing'],
    example: {
      situation:
        'A 320 kg corner of a car rests on a 2.40 × 10⁴ N/m spring with a 1600 kg/s shock absorber.',
      unknown: 'omega_d',
      inputs: { k: '2.40e4 N/m', m: '320 kg', b: '1600 kg/s' },
      expectedSiValues: [8.29156],
    },
  }),
  defineFormula({
    id: 'damped-amplitude',
    name: 'Decay of a damped oscillation',
    expression: 'A = A_0*exp(-b*t/(2*m))',
    variables: [
      defineVariable('A', 'Amplitude', 'length'),
      defineVariable('A_0', 'Starting amplitude', 'length'),
      defineVariable('b', 'Damping coefficient', 'dampingCoefficient'),
      defineVariable('t', 'Time', 'time'),
      defineVariable('m', 'Mass', 'mass'),
    ],
    solvable: {
      A_0: 'A*exp(b*t/(2*m))',
      b: '2*m*ln(A_0/A)/t',
      t: '2*m*ln(A_0/A)/b',
      m: 'b*t/(2*ln(A_0/A))',
    },
    ignores: [
      'Critical and overdamped motion',
      'Dry friction, which shrinks the amplitude linearly',
    ],
    keywords: ['envelope', 'exponential decay', 'ring-down', 'underdamped'],
    example: {
      situation:
        'A 0.400 kg glider with damping of 0.0500 kg/s starts at an amplitude of 12.0 cm and oscillates for 20.0 s.',
      unknown: 'A',
      inputs: { A_0: '12.0 cm', b: '0.0500 kg/s', t: '20.0 s', m: '0.400 kg' },
      expectedSiValues: [0.0343806],
    },
  }),
  defineFormula({
    id: 'critical-damping',
    name: 'Critical damping',
    expression: 'b_c = 2*sqrt(m*k)',
    variables: [
      defineVariable('b_c', 'Critical damping coefficient', 'dampingCoefficient'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('k', 'Spring constant', 'springConstant'),
    ],
    solvable: { m: 'b_c^2/(4*k)', k: 'b_c^2/(4*m)' },
    ignores: ['Dampers whose force is not proportional to speed'],
    keywords: ['critically damped', 'shock absorber', 'no overshoot'],
    example: {
      situation:
        'The 0.800 kg pan of a scale sits on a 500 N/m spring and must settle without overshoot.',
      unknown: 'b_c',
      inputs: { m: '0.800 kg', k: '500 N/m' },
      expectedSiValues: [40],
    },
  }),
  defineFormula({
    id: 'damping-ratio',
    name: 'Damping ratio',
    expression: 'zeta = b/(2*sqrt(m*k))',
    variables: [
      defineVariable('zeta', 'Damping ratio', 'coefficient'),
      defineVariable('b', 'Damping coefficient', 'dampingCoefficient'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('k', 'Spring constant', 'springConstant'),
    ],
    solvable: { b: '2*zeta*sqrt(m*k)', m: 'b^2/(4*k*zeta^2)', k: 'b^2/(4*m*zeta^2)' },
    ignores: ['Damping that differs between compression and rebound'],
    keywords: ['underdamped', 'overdamped', 'fraction of critical damping'],
    example: {
      situation: 'A 40.0 kg washing machine drum hangs on 9000 N/m springs with 300 kg/s dampers.',
      unknown: 'zeta',
      inputs: { b: '300 kg/s', m: '40.0 kg', k: '9000 N/m' },
      expectedSiValues: [0.25],
    },
  }),
  defineFormula({
    id: 'oscillator-quality-factor',
    name: 'Quality factor of an oscillator',
    expression: 'Q = m*omega_0/b',
    variables: [
      defineVariable('Q', 'Quality factor', 'coefficient'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('omega_0', 'Natural angular frequency', 'angularFrequency'),
      defineVariable('b', 'Damping coefficient', 'dampingCoefficient'),
    ],
    solvable: { m: 'Q*b/omega_0', omega_0: 'Q*b/m', b: 'm*omega_0/Q' },
    ignores: ['Losses that depend on amplitude or frequency'],
    keywords: ['Q factor', 'sharpness of resonance', 'energy loss per cycle'],
    example: {
      situation:
        'A tuning fork prong acts as a 12.0 g mass at 2760 rad/s with damping of 0.0150 kg/s.',
      unknown: 'Q',
      inputs: { m: '12.0 g', omega_0: '2760 rad/s', b: '0.0150 kg/s' },
      expectedSiValues: [2208],
    },
  }),
  defineFormula({
    id: 'logarithmic-decrement',
    name: 'Logarithmic decrement',
    expression: 'delta = ln(A_0/A_n)/n',
    variables: [
      defineVariable('delta', 'Logarithmic decrement', 'coefficient'),
      defineVariable('A_0', 'First peak', 'length'),
      defineVariable('A_n', 'Later peak', 'length'),
      defineVariable('n', 'Cycles between the peaks', 'quantumNumber'),
    ],
    solvable: { A_0: 'A_n*exp(delta*n)', A_n: 'A_0/exp(delta*n)', n: 'ln(A_0/A_n)/delta' },
    ignores: ['Dry friction', 'More than one mode ringing at once'],
    keywords: ['ring-down test', 'successive peaks', 'measuring damping'],
    example: {
      situation: "A footbridge's sway falls from 18.0 mm to 6.00 mm over 12 cycles.",
      unknown: 'delta',
      inputs: { A_0: '18.0 mm', A_n: '6.00 mm', n: '12' },
      expectedSiValues: [0.091551],
    },
  }),
  defineFormula({
    id: 'driven-amplitude',
    name: 'Amplitude of a driven oscillator',
    expression: 'A = F_0/sqrt(m^2*(omega_0^2 - omega^2)^2 + b^2*omega^2)',
    variables: [
      defineVariable('A', 'Steady amplitude', 'length'),
      defineVariable('F_0', 'Amplitude of the driving force', 'forceMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('omega_0', 'Natural angular frequency', 'angularFrequency'),
      defineVariable('omega', 'Driving angular frequency', 'angularFrequency'),
      defineVariable('b', 'Damping coefficient', 'dampingCoefficient'),
    ],
    solvable: {
      F_0: 'A*sqrt(m^2*(omega_0^2 - omega^2)^2 + b^2*omega^2)',
      m: 'sqrt(F_0^2/A^2 - b^2*omega^2)/abs(omega_0^2 - omega^2)',
      omega_0: [
        {
          expression: 'sqrt(omega^2 + sqrt(F_0^2/A^2 - b^2*omega^2)/m)',
          meaning: 'The drive is below the natural frequency.',
        },
        {
          expression: 'sqrt(omega^2 - sqrt(F_0^2/A^2 - b^2*omega^2)/m)',
          meaning: 'The drive is above the natural frequency.',
        },
      ],
      omega: [
        {
          expression:
            'sqrt(omega_0^2 - b^2/(2*m^2) - sqrt(F_0^2/A^2 - b^2*omega_0^2 + b^4/(4*m^2))/m)',
          meaning: 'Driving below the resonance peak.',
        },
        {
          expression:
            'sqrt(omega_0^2 - b^2/(2*m^2) + sqrt(F_0^2/A^2 - b^2*omega_0^2 + b^4/(4*m^2))/m)',
          meaning: 'Driving above the resonance peak.',
        },
      ],
      b: 'sqrt(F_0^2/A^2 - m^2*(omega_0^2 - omega^2)^2)/omega',
    },
    noRealSolutionReason: 'This force cannot drive the oscillator to so large an amplitude.',
    ignores: ['The transient after the drive starts', 'Springs that stiffen at large amplitude'],
    keywords: ['forced oscillation', 'resonance curve', 'steady state', 'frequency response'],
    example: {
      situation:
        'A 50.0 N force at 18.0 rad/s shakes a 25.0 kg pump whose mounts resonate at 20.0 rad/s with 80.0 kg/s of damping.',
      unknown: 'A',
      inputs: {
        F_0: '50.0 N',
        m: '25.0 kg',
        omega_0: '20.0 rad/s',
        omega: '18.0 rad/s',
        b: '80.0 kg/s',
      },
      expectedSiValues: [0.0209729],
    },
  }),
  defineFormula({
    id: 'rlc-ringing-frequency',
    name: 'Free oscillation of an RLC circuit',
    expression: 'omega = sqrt(1/(L*C) - (R/(2*L))^2)',
    variables: [
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
      defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'uF' }),
      defineVariable('R', 'Resistance (0 for an ideal LC circuit)', 'resistance'),
    ],
    solvable: {
      L: [
        {
          expression: '(1 + sqrt(1 - (omega*R*C)^2))/(2*C*omega^2)',
          meaning: 'The larger inductance, which is farther from critical damping.',
        },
        {
          expression: '(1 - sqrt(1 - (omega*R*C)^2))/(2*C*omega^2)',
          stableExpression: 'R^2*C/(2*(1 + sqrt(1 - (omega*R*C)^2)))',
          meaning: 'The smaller inductance, which is closer to critical damping.',
        },
      ],
      C: '4*L/(4*L^2*omega^2 + R^2)',
      R: '2*L*sqrt(1/(L*C) - omega^2)',
    },
    noRealSolutionReason: {
      omega: 'The circuit is overdamped: the charge drains away without oscillating.',
      R: 'Resistance can only lower the frequency below its undamped value.',
      L: 'No inductor rings that fast with this resistor and capacitor.',
    },
    ignores: ['Parallel circuits', 'Losses in the core and the dielectric', 'Radiation'],
    keywords: ['LC oscillation', 'damped circuit', 'ringing', 'angular frequency'],
    example: {
      situation:
        'A charged 2.00 µF capacitor is switched across a 20.0 mH coil with 56.0 Ω of resistance.',
      unknown: 'omega',
      inputs: { L: '20.0 mH', C: '2.00 uF', R: '56.0 ohm' },
      expectedSiValues: [4800],
    },
  }),
  defineFormula({
    id: 'resonance-bandwidth',
    name: 'Bandwidth of a resonance',
    expression: 'Delta_f = f_0/Q',
    variables: [
      defineVariable('Delta_f', 'Full width at half power', 'frequency'),
      defineVariable('f_0', 'Resonant frequency', 'frequency'),
      defineVariable('Q', 'Quality factor', 'coefficient'),
    ],
    solvable: { f_0: 'Q*Delta_f', Q: 'f_0/Delta_f' },
    ignores: [
      'Heavy damping, where the amplitude has no sharp peak',
      'Other resonances nearby',
      'Extra damping from whatever measures it',
    ],
    keywords: ['half-power width', 'FWHM', 'selectivity', 'Q factor'],
    example: {
      situation: 'A wine glass rings at 660 Hz with a quality factor of 800.',
      unknown: 'Delta_f',
      inputs: { f_0: '660 Hz', Q: '800' },
      expectedSiValues: [0.825],
    },
  }),
  defineFormula({
    id: 'rlc-quality-factor',
    name: 'Quality factor of a series RLC circuit',
    expression: 'Q = 1/R*sqrt(L/C)',
    variables: [
      defineVariable('Q', 'Quality factor', 'coefficient'),
      defineVariable('R', 'Resistance', 'resistance'),
      defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
      defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'uF' }),
    ],
    solvable: { R: 'sqrt(L/C)/Q', L: 'C*Q^2*R^2', C: 'L/(Q^2*R^2)' },
    ignores: [
      'Parallel circuits, for which the ratio is inverted',
      'Losses in the core and the dielectric',
    ],
    keywords: ['Q factor', 'tuned circuit', 'selectivity', 'electrical resonance'],
    example: {
      situation: "A card reader's antenna has 1.50 µH in series with 92.0 pF and 4.00 Ω.",
      unknown: 'Q',
      inputs: { R: '4.00 ohm', L: '1.50 uH', C: '92.0 pF' },
      expectedSiValues: [31.9221],
    },
  }),
];
