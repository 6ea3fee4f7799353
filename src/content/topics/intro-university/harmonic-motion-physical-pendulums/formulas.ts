import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'spring-angular-frequency',
    name: 'Angular frequency of a mass on a spring',
    expression: 'omega = sqrt(k/m)',
    variables: [
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('m', 'Mass', 'mass'),
    ],
    solvable: { k: 'm*omega^2', m: 'k/omega^2' },
    ignores: ['The mass of the spring', 'Damping'],
    keywords: ['natural frequency', 'simple harmonic motion', 'omega'],
    example: {
      situation: 'A 0.500 kg glider is attached to a 72.0 N/m spring.',
      unknown: 'omega',
      inputs: { k: '72.0 N/m', m: '0.500 kg' },
      expectedSiValues: [12],
    },
  }),
  defineFormula({
    id: 'harmonic-position',
    name: 'Position in harmonic motion',
    expression: 'x = A*cos(omega*t + phi)',
    variables: [
      defineVariable('x', 'Displacement', 'displacement'),
      defineVariable('A', 'Amplitude', 'length'),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('t', 'Time', 'time'),
      defineVariable('phi', 'Phase constant', 'angle', { max: 2 * Math.PI, defaultUnit: 'rad' }),
    ],
    solvable: {
      A: 'x/cos(omega*t + phi)',
      omega: [
        {
          expression: '(-acos(x/A) - phi)/t',
          meaning:
            'It arrives before its first peak. Adding whole cycles gives higher frequencies that also fit.',
        },
        {
          expression: '(acos(x/A) - phi)/t',
          meaning:
            'It arrives moving in the negative direction. Adding whole cycles gives higher frequencies that also fit.',
        },
        {
          expression: '(2*pi - acos(x/A) - phi)/t',
          meaning:
            'It arrives moving in the positive direction. Adding whole cycles gives higher frequencies that also fit.',
        },
        {
          expression: '(2*pi + acos(x/A) - phi)/t',
          meaning: 'It arrives moving in the negative direction, in the next cycle.',
        },
      ],
      t: [
        {
          expression: '(-acos(x/A) - phi)/omega',
          meaning:
            'Moving in the positive direction, before the first peak. This repeats every period.',
        },
        {
          expression: '(acos(x/A) - phi)/omega',
          meaning: 'Moving in the negative direction. This repeats every period.',
        },
        {
          expression: '(2*pi - acos(x/A) - phi)/omega',
          meaning: 'Moving in the positive direction. This repeats every period.',
        },
        {
          expression: '(2*pi + acos(x/A) - phi)/omega',
          meaning: 'Moving in the negative direction, in the next cycle.',
        },
      ],
      phi: [
        {
          expression: 'acos(x/A) - omega*t',
          meaning:
            'Moving in the negative direction at that time. Adding whole turns gives the same motion.',
        },
        {
          expression: '-acos(x/A) - omega*t',
          meaning:
            'Moving in the positive direction at that time. Adding whole turns gives the same motion.',
        },
      ],
    },
    noRealSolutionReason: {
      t: 'The displacement can never exceed the amplitude.',
      omega: 'The displacement can never exceed the amplitude.',
      phi: 'The displacement can never exceed the amplitude.',
    },
    ignores: ['Damping', 'A restoring force that is not proportional to the displacement'],
    keywords: ['x(t)', 'cosine', 'phase constant', 'SHM'],
    example: {
      situation:
        'A mass oscillates with an amplitude of 8.00 cm at 5.00 rad/s and a phase constant of 0.400 rad. The clock reads 0.350 s.',
      unknown: 'x',
      inputs: { A: '8.00 cm', omega: '5.00 rad/s', t: '0.350 s', phi: '0.400 rad' },
      expectedSiValues: [-0.0437886],
    },
  }),
  defineFormula({
    id: 'harmonic-speed-at-position',
    name: 'Speed at a position in harmonic motion',
    expression: 'v = omega*sqrt(A^2 - x^2)',
    variables: [
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('A', 'Amplitude', 'length'),
      defineVariable('x', 'Displacement', 'displacement'),
    ],
    solvable: {
      omega: 'v/sqrt(A^2 - x^2)',
      A: 'sqrt(x^2 + v^2/omega^2)',
      x: [
        { expression: 'sqrt(A^2 - v^2/omega^2)', meaning: 'On the positive side of equilibrium.' },
        { expression: '-sqrt(A^2 - v^2/omega^2)', meaning: 'On the negative side of equilibrium.' },
      ],
    },
    noRealSolutionReason: {
      v: 'The displacement can never exceed the amplitude.',
      omega: 'The displacement can never exceed the amplitude.',
      x: 'That is faster than this oscillator moves even at equilibrium.',
    },
    ignores: ['Damping', 'A restoring force that is not proportional to the displacement'],
    keywords: ['SHM velocity', 'amplitude', 'displacement'],
    example: {
      situation:
        'A buoy bobbing at 1.60 rad/s with an amplitude of 0.500 m is 0.300 m above its rest level.',
      unknown: 'v',
      inputs: { omega: '1.60 rad/s', A: '0.500 m', x: '0.300 m' },
      expectedSiValues: [0.64],
    },
  }),
  defineFormula({
    id: 'harmonic-max-speed',
    name: 'Maximum speed in harmonic motion',
    expression: 'v_max = omega*A',
    variables: [
      defineVariable('v_max', 'Maximum speed', 'speed'),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('A', 'Amplitude', 'length'),
    ],
    solvable: { omega: 'v_max/A', A: 'v_max/omega' },
    ignores: ['Damping, which shrinks the amplitude'],
    keywords: ['SHM', 'velocity amplitude', 'equilibrium'],
    example: {
      situation: 'The tip of a tuning fork vibrates at 2760 rad/s with an amplitude of 0.400 mm.',
      unknown: 'v_max',
      inputs: { omega: '2760 rad/s', A: '0.400 mm' },
      expectedSiValues: [1.104],
    },
  }),
  defineFormula({
    id: 'harmonic-acceleration',
    name: 'Acceleration in harmonic motion',
    expression: 'a = -omega^2*x',
    variables: [
      defineVariable('a', 'Acceleration', 'acceleration'),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
      defineVariable('x', 'Displacement', 'displacement'),
    ],
    solvable: { omega: 'sqrt(-a/x)', x: '-a/omega^2' },
    noRealSolutionReason: {
      omega: 'In harmonic motion, acceleration and displacement always have opposite signs.',
    },
    ignores: ['Damping and driving forces'],
    keywords: ['SHM', 'maximum acceleration', 'defining equation'],
    example: {
      situation: 'A shaking table running at 18.0 rad/s is 1.50 cm from its center.',
      unknown: 'a',
      inputs: { omega: '18.0 rad/s', x: '1.50 cm' },
      expectedSiValues: [-4.86],
    },
  }),
  defineFormula({
    id: 'physical-pendulum-period',
    name: 'Period of a physical pendulum',
    expression: 'T = 2*pi*sqrt(I/(m*g*d))',
    variables: [
      defineVariable('T', 'Period', 'time'),
      defineVariable('I', 'Moment of inertia about the pivot', 'momentOfInertia'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('d', 'Distance from pivot to center of mass', 'length'),
    ],
    solvable: {
      I: 'm*g*d*T^2/(4*pi^2)',
      m: '4*pi^2*I/(g*d*T^2)',
      g: '4*pi^2*I/(m*d*T^2)',
      d: '4*pi^2*I/(m*g*T^2)',
    },
    conditions: [
      {
        constraint: 'I > 0.95*m*d^2',
        reason:
          'The moment of inertia about the pivot is at least md². Shift a value about the center of mass with the parallel-axis theorem.',
      },
    ],
    ignores: ['The longer period of wide swings', 'Friction at the pivot'],
    keywords: ['compound pendulum', 'swinging rod', 'rigid body', 'meter stick'],
    example: {
      situation:
        'A 0.900 kg bat swings from a pivot 0.550 m from its center of mass, with a moment of inertia of 0.320 kg·m² about that pivot.',
      unknown: 'T',
      inputs: { I: '0.320 kg*m^2', m: '0.900 kg', g: '9.81 m/s^2', d: '0.550 m' },
      expectedSiValues: [1.61294],
    },
  }),
  defineFormula({
    id: 'torsion-pendulum-period',
    name: 'Period of a torsion pendulum',
    expression: 'T = 2*pi*sqrt(I/kappa)',
    variables: [
      defineVariable('T', 'Period', 'time'),
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
      defineVariable('kappa', 'Torsion constant', 'torsionConstant'),
    ],
    solvable: { I: 'kappa*T^2/(4*pi^2)', kappa: '4*pi^2*I/T^2' },
    ignores: ['The inertia of the wire', 'Twisting past the elastic limit', 'Damping'],
    keywords: ['torsional oscillator', 'torsion constant', 'balance wheel'],
    example: {
      situation:
        'A disk with a moment of inertia of 0.00450 kg·m² hangs from a wire with a torsion constant of 0.0200 N·m/rad.',
      unknown: 'T',
      inputs: { I: '0.00450 kg*m^2', kappa: '0.0200 N*m/rad' },
      expectedSiValues: [2.98038],
    },
  }),
  defineFormula({
    id: 'parallel-axis-theorem',
    name: 'Parallel-axis theorem',
    expression: 'I = I_cm + m*d^2',
    variables: [
      defineVariable('I', 'Moment of inertia about the new axis', 'momentOfInertia'),
      defineVariable('I_cm', 'Moment of inertia about the center of mass', 'momentOfInertia'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('d', 'Distance between the axes', 'length'),
    ],
    solvable: { I_cm: 'I - m*d^2', m: '(I - I_cm)/d^2', d: 'sqrt((I - I_cm)/m)' },
    noRealSolutionReason: {
      d: 'No parallel axis has a smaller moment of inertia than the one through the center of mass.',
    },
    ignores: ['Axes that are not parallel', 'Flexing of the body'],
    keywords: ["Steiner's theorem", 'moment of inertia', 'shifted axis'],
    example: {
      situation:
        'A 0.400 kg hoop, with a moment of inertia of 0.0810 kg·m² about its center, hangs on a nail 0.450 m from that center.',
      unknown: 'I',
      inputs: { I_cm: '0.0810 kg*m^2', m: '0.400 kg', d: '0.450 m' },
      expectedSiValues: [0.162],
    },
  }),
  defineFormula({
    id: 'rod-moment-of-inertia',
    name: 'Moment of inertia of a rod about its end',
    expression: 'I = 1/3*m*L^2',
    variables: [
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('L', 'Length', 'length'),
    ],
    solvable: { m: '3*I/L^2', L: 'sqrt(3*I/m)' },
    ignores: ['The thickness of the rod', 'Mass that is spread unevenly'],
    keywords: ['rotational inertia', 'door', 'blade', 'stick'],
    example: {
      situation: 'A 0.600 kg pole 1.50 m long swings from one end.',
      unknown: 'I',
      inputs: { m: '0.600 kg', L: '1.50 m' },
      expectedSiValues: [0.45],
    },
  }),
  defineFormula({
    id: 'rod-center-moment-of-inertia',
    name: 'Moment of inertia of a rod about its center',
    expression: 'I = 1/12*m*L^2',
    variables: [
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('L', 'Length', 'length'),
    ],
    solvable: { m: '12*I/L^2', L: 'sqrt(12*I/m)' },
    ignores: ['The thickness of the rod', 'Weights on its ends'],
    keywords: ['rotational inertia', 'baton', 'propeller', 'torsion balance'],
    example: {
      situation: 'A 0.240 kg baton 0.700 m long twirls about its middle.',
      unknown: 'I',
      inputs: { m: '0.240 kg', L: '0.700 m' },
      expectedSiValues: [0.0098],
    },
  }),
];
