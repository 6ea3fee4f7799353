import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'pendulum-period',
    name: 'Period of a simple pendulum',
    expression: 'T = 2*pi*sqrt(L/g)',
    variables: [
      defineVariable('T', 'Period', 'time'),
      defineVariable('L', 'Length', 'length'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { L: 'g*T^2/(4*pi^2)', g: '4*pi^2*L/T^2' },
    ignores: [
      'The longer period of wide swings, about 1% at 23°',
      'The mass of the string and the size of the bob',
      'Air resistance',
    ],
    keywords: ['swing', 'pendulum clock', 'measuring g', 'small angle'],
    example: {
      situation: 'A playground swing hangs on chains 2.40 m long.',
      unknown: 'T',
      inputs: { L: '2.40 m', g: '9.81 m/s^2' },
      expectedSiValues: [3.10779],
    },
  }),
  defineFormula({
    id: 'pendulum-frequency',
    name: 'Frequency of a simple pendulum',
    expression: 'f = 1/(2*pi)*sqrt(g/L)',
    variables: [
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('L', 'Length', 'length'),
    ],
    solvable: { g: '4*pi^2*L*f^2', L: 'g/(4*pi^2*f^2)' },
    ignores: [
      'The lower frequency of wide swings',
      'The mass of the string and the size of the bob',
      'Air resistance',
    ],
    keywords: ['swings per second', 'natural frequency'],
    example: {
      situation: 'A key swings on a lanyard 45.0 cm long.',
      unknown: 'f',
      inputs: { g: '9.81 m/s^2', L: '45.0 cm' },
      expectedSiValues: [0.743102],
    },
  }),
  defineFormula({
    id: 'spring-period',
    name: 'Period of a mass on a spring',
    expression: 'T = 2*pi*sqrt(m/k)',
    variables: [
      defineVariable('T', 'Period', 'time'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('k', 'Spring constant', 'springConstant'),
    ],
    solvable: { m: 'k*T^2/(4*pi^2)', k: '4*pi^2*m/T^2' },
    ignores: [
      'The mass of the spring',
      'Friction and air resistance',
      'Stretching past the elastic limit',
    ],
    keywords: ['oscillation', 'bounce', 'simple harmonic motion'],
    example: {
      situation: 'A 0.350 kg mass bounces on a 28.0 N/m spring.',
      unknown: 'T',
      inputs: { m: '0.350 kg', k: '28.0 N/m' },
      expectedSiValues: [0.702481],
    },
  }),
  defineFormula({
    id: 'spring-frequency',
    name: 'Frequency of a mass on a spring',
    expression: 'f = 1/(2*pi)*sqrt(k/m)',
    variables: [
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('m', 'Mass', 'mass'),
    ],
    solvable: { k: '4*pi^2*m*f^2', m: 'k/(4*pi^2*f^2)' },
    ignores: ['The mass of the spring', 'Damping'],
    keywords: ['natural frequency', 'vibration', 'suspension'],
    example: {
      situation: 'A 9.00 kg baby bobs in a bouncer with a stiffness of 640 N/m.',
      unknown: 'f',
      inputs: { k: '640 N/m', m: '9.00 kg' },
      expectedSiValues: [1.34211],
    },
  }),
  defineFormula({
    id: 'spring-restoring-force',
    name: 'Restoring force of a spring',
    expression: 'F = -k*x',
    variables: [
      defineVariable('F', 'Force from the spring', 'force'),
      defineVariable('k', 'Spring constant', 'springConstant', {
        limitReason: 'A spring pulls back, so the force and the displacement need opposite signs.',
      }),
      defineVariable('x', 'Displacement from equilibrium', 'displacement'),
    ],
    solvable: { k: '-F/x', x: '-F/k' },
    ignores: ['Stretching past the elastic limit', 'Coils that touch when compressed'],
    keywords: ["Hooke's law", 'F = -kx', 'force constant'],
    example: {
      situation: 'A cart on a 45.0 N/m spring is pulled 12.0 cm in the positive direction.',
      unknown: 'F',
      inputs: { k: '45.0 N/m', x: '12.0 cm' },
      expectedSiValues: [-5.4],
    },
  }),
  defineFormula({
    id: 'pendulum-restoring-force',
    name: 'Restoring force on a pendulum',
    expression: 'F = -m*g*sin(theta)',
    variables: [
      defineVariable('F', 'Force along the arc', 'force'),
      defineVariable('m', 'Mass of the bob', 'mass', {
        limitReason: 'Gravity pulls the bob back, so the force and the angle need opposite signs.',
      }),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Angle from the vertical', 'angle', {
        min: -Math.PI / 2,
        max: Math.PI / 2,
      }),
    ],
    solvable: { m: '-F/(g*sin(theta))', g: '-F/(m*sin(theta))', theta: 'asin(-F/(m*g))' },
    noRealSolutionReason: { theta: 'The restoring force cannot exceed the weight of the bob.' },
    ignores: ['Air resistance', 'The weight of the string'],
    keywords: ['tangential force', 'mg sin θ', 'bob'],
    example: {
      situation: 'A 0.250 kg bob is pulled 12.0° to one side.',
      unknown: 'F',
      inputs: { m: '0.250 kg', g: '9.81 m/s^2', theta: '12.0 deg' },
      expectedSiValues: [-0.509903],
    },
  }),
  defineFormula({
    id: 'pendulum-max-speed',
    name: 'Speed at the bottom of a swing',
    expression: 'v = sqrt(2*g*L*(1 - cos(theta_0)))',
    variables: [
      defineVariable('v', 'Speed at the bottom', 'speed'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('L', 'Length', 'length'),
      defineVariable('theta_0', 'Release angle', 'angle', { min: 0, max: Math.PI }),
    ],
    solvable: {
      g: 'v^2/(2*L*(1 - cos(theta_0)))',
      L: 'v^2/(2*g*(1 - cos(theta_0)))',
      theta_0: 'acos(1 - v^2/(2*g*L))',
    },
    noRealSolutionReason: {
      theta_0: 'Even a release from straight overhead would not give that speed.',
    },
    ignores: ['Air resistance', 'A string going slack after a release above 90°'],
    keywords: ['pendulum energy', 'amplitude', 'lowest point'],
    example: {
      situation: 'A child on a 3.00 m rope swing lets go of the bank at 35.0° from the vertical.',
      unknown: 'v',
      inputs: { g: '9.81 m/s^2', L: '3.00 m', theta_0: '35.0 deg' },
      expectedSiValues: [3.26262],
    },
  }),
  defineFormula({
    id: 'spring-speed-at-position',
    name: 'Speed of a mass on a spring',
    expression: 'v = sqrt(k*(A^2 - x^2)/m)',
    variables: [
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('A', 'Amplitude', 'length'),
      defineVariable('x', 'Displacement', 'displacement'),
    ],
    solvable: {
      k: 'm*v^2/(A^2 - x^2)',
      m: 'k*(A^2 - x^2)/v^2',
      A: 'sqrt(x^2 + m*v^2/k)',
      x: [
        { expression: 'sqrt(A^2 - m*v^2/k)', meaning: 'On the positive side of equilibrium.' },
        { expression: '-sqrt(A^2 - m*v^2/k)', meaning: 'On the negative side of equilibrium.' },
      ],
    },
    noRealSolutionReason: {
      v: 'The displacement can never exceed the amplitude.',
      x: 'That is faster than this oscillator moves even at equilibrium.',
    },
    ignores: ['The mass of the spring', 'Damping'],
    keywords: ['energy in harmonic motion', 'amplitude', 'kinetic and potential energy'],
    example: {
      situation:
        'A 0.800 kg block on a 50.0 N/m spring is released from 10.0 cm and passes 4.00 cm.',
      unknown: 'v',
      inputs: { k: '50.0 N/m', m: '0.800 kg', A: '10.0 cm', x: '4.00 cm' },
      expectedSiValues: [0.724569],
    },
  }),
  defineFormula({
    id: 'harmonic-velocity',
    name: 'Velocity of an oscillator at a given time',
    expression: 'v = -v_max*sin(2*pi*t/T)',
    variables: [
      defineVariable('v', 'Velocity', 'velocity'),
      defineVariable('v_max', 'Greatest speed', 'speed'),
      defineVariable('t', 'Time since release from the positive side', 'time'),
      defineVariable('T', 'Period', 'time'),
    ],
    solvable: {
      v_max: '-v/sin(2*pi*t/T)',
      t: [
        {
          expression: '-T*asin(v/v_max)/(2*pi)',
          meaning: 'Before it first reaches the middle. This repeats every period.',
        },
        {
          expression: 'T*(pi + asin(v/v_max))/(2*pi)',
          meaning: 'On the negative side of the middle. This repeats every period.',
        },
        {
          expression: 'T*(2*pi - asin(v/v_max))/(2*pi)',
          meaning: 'Back on the positive side. This repeats every period.',
        },
      ],
      T: [
        { expression: '-2*pi*t/asin(v/v_max)', meaning: 'It has not yet reached the middle.' },
        {
          expression: '2*pi*t/(pi + asin(v/v_max))',
          meaning: 'It is on the negative side for the first time.',
        },
        {
          expression: '2*pi*t/(2*pi - asin(v/v_max))',
          meaning:
            'It is back on the positive side. Adding whole cycles gives shorter periods that also fit.',
        },
      ],
    },
    noRealSolutionReason: 'The oscillator never moves faster than its greatest speed.',
    ignores: [
      'Friction, which lowers the greatest speed with every cycle',
      'Any push at release: it starts from rest',
    ],
    keywords: ['simple harmonic motion', 'SHM', 'velocity as a function of time'],
    example: {
      situation:
        'A toy on a spring bounces with a period of 1.40 s and a greatest speed of 0.540 m/s. It was released 0.250 s ago.',
      unknown: 'v',
      inputs: { v_max: '0.540 m/s', t: '0.250 s', T: '1.40 s' },
      expectedSiValues: [-0.486523],
    },
  }),
  defineFormula({
    id: 'spring-work',
    name: 'Work done by a spring between two positions',
    expression: 'W = 1/2*k*(x_1^2 - x_2^2)',
    variables: [
      defineVariable('W', 'Work done by the spring', 'energy'),
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('x_1', 'Initial stretch (negative if compressed)', 'displacement'),
      defineVariable('x_2', 'Final stretch (negative if compressed)', 'displacement'),
    ],
    solvable: {
      k: '2*W/(x_1^2 - x_2^2)',
      x_1: [
        { expression: 'sqrt(x_2^2 + 2*W/k)', meaning: 'The spring starts out stretched.' },
        { expression: '-sqrt(x_2^2 + 2*W/k)', meaning: 'The spring starts out compressed.' },
      ],
      x_2: [
        { expression: 'sqrt(x_1^2 - 2*W/k)', meaning: 'The spring ends up stretched.' },
        { expression: '-sqrt(x_1^2 - 2*W/k)', meaning: 'The spring ends up compressed.' },
      ],
    },
    noRealSolutionReason: {
      x_1: 'The spring cannot take in more energy than it holds at the end.',
      x_2: 'The spring cannot do more work than the energy that it starts with.',
    },
    ignores: ['Stretching past the elastic limit', 'The mass of the spring'],
    keywords: ['variable force', 'elastic energy change', 'work to stretch a spring'],
    example: {
      situation:
        'As a garden gate shuts, the stretch of its 260 N/m spring drops from 14.0 cm to 3.50 cm.',
      unknown: 'W',
      inputs: { k: '260 N/m', x_1: '14.0 cm', x_2: '3.50 cm' },
      expectedSiValues: [2.38875],
    },
  }),
];
