import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'angular-momentum',
    name: 'Angular momentum of a spinning body',
    expression: 'L = I*omega',
    variables: [
      defineVariable('L', 'Angular momentum', 'angularMomentum'),
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
      defineVariable('omega', 'Angular velocity', 'angularVelocity'),
    ],
    solvable: { I: 'L/omega', omega: 'L/I' },
    ignores: ['Components across the axis, which an unbalanced body has'],
    keywords: ['L = Iω', 'spin'],
    example: {
      situation: 'A bicycle wheel with a moment of inertia of 0.140 kg·m² spins at 25.0 rad/s.',
      unknown: 'L',
      inputs: { I: '0.140 kg*m^2', omega: '25.0 rad/s' },
      expectedSiValues: [3.5],
    },
  }),
  defineFormula({
    id: 'particle-angular-momentum',
    name: 'Angular momentum of a particle',
    expression: 'L = m*v*r*sin(theta)',
    variables: [
      defineVariable('L', 'Angular momentum', 'angularMomentum', { min: 0 }),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('v', 'Speed', 'speed'),
      defineVariable('r', 'Distance from the axis', 'length'),
      defineVariable('theta', 'Angle between radius and velocity', 'angle', {
        min: 0,
        max: Math.PI,
      }),
    ],
    solvable: {
      m: 'L/(v*r*sin(theta))',
      v: 'L/(m*r*sin(theta))',
      r: 'L/(m*v*sin(theta))',
      theta: [
        { expression: 'asin(L/(m*v*r))', meaning: 'The particle is moving away from the axis.' },
        { expression: 'pi - asin(L/(m*v*r))', meaning: 'The particle is moving toward the axis.' },
      ],
    },
    noRealSolutionReason: {
      theta: 'That is more angular momentum than the particle has even at right angles.',
    },
    ignores: ['Any spin of the object about its own center'],
    keywords: ['mvr', 'orbital angular momentum', 'moment of momentum'],
    example: {
      situation:
        'A 35.0 kg child runs at 3.00 m/s onto a merry-go-round, 1.60 m from its axis and at 120° to the radius.',
      unknown: 'L',
      inputs: { m: '35.0 kg', v: '3.00 m/s', r: '1.60 m', theta: '120 deg' },
      expectedSiValues: [145.492],
    },
  }),
  defineFormula({
    id: 'angular-momentum-conservation',
    name: 'Conservation of angular momentum',
    expression: 'I_1*omega_1 = I_2*omega_2',
    variables: [
      defineVariable('I_1', 'Initial moment of inertia', 'momentOfInertia'),
      defineVariable('omega_1', 'Initial angular velocity', 'angularVelocity'),
      defineVariable('I_2', 'Final moment of inertia', 'momentOfInertia'),
      defineVariable('omega_2', 'Final angular velocity', 'angularVelocity'),
    ],
    solvable: {
      I_1: 'I_2*omega_2/omega_1',
      omega_1: 'I_2*omega_2/I_1',
      I_2: 'I_1*omega_1/omega_2',
      omega_2: 'I_1*omega_1/I_2',
    },
    ignores: ['Outside torques such as friction and air resistance'],
    keywords: ['figure skater', 'diver', 'collapsing star'],
    example: {
      situation:
        'A diver turning at 4.20 rad/s tucks, cutting her moment of inertia from 13.0 kg·m² to 3.90 kg·m².',
      unknown: 'omega_2',
      inputs: { I_1: '13.0 kg*m^2', omega_1: '4.20 rad/s', I_2: '3.90 kg*m^2' },
      expectedSiValues: [14],
    },
  }),
  defineFormula({
    id: 'angular-impulse',
    name: 'Angular impulse',
    expression: 'Delta_L = tau*t',
    variables: [
      defineVariable('Delta_L', 'Change in angular momentum', 'angularMomentum'),
      defineVariable('tau', 'Average net torque', 'torque'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { tau: 'Delta_L/t', t: 'Delta_L/tau' },
    ignores: ['Changes in the direction of the torque'],
    keywords: ['change in angular momentum', 'torque times time'],
    example: {
      situation: 'Thrusters apply 4.50 N·m to a satellite for 8.00 s.',
      unknown: 'Delta_L',
      inputs: { tau: '4.50 N*m', t: '8.00 s' },
      expectedSiValues: [36],
    },
  }),
  defineFormula({
    id: 'moment-of-inertia',
    name: 'Moment of inertia of a round body',
    expression: 'I = k*M*R^2',
    variables: [
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
      defineVariable('k', 'Shape factor', 'coefficient', { commonValues: 'inertiaShapeFactor' }),
      defineVariable('M', 'Mass', 'mass'),
      defineVariable('R', 'Radius', 'length'),
    ],
    solvable: { k: 'I/(M*R^2)', M: 'I/(k*R^2)', R: 'sqrt(I/(M*k))' },
    ignores: [
      'Uneven density that the shape factor does not allow for',
      'An axis that misses the center',
    ],
    keywords: ['rotational inertia', 'hoop', 'sphere', 'shell', 'point mass', 'shape factor'],
    example: {
      situation:
        'A solid ball, with a shape factor of 2/5, has a mass of 6.00 kg and a radius of 10.8 cm.',
      unknown: 'I',
      inputs: { k: '2/5', M: '6.00 kg', R: '10.8 cm' },
      expectedSiValues: [0.0279936],
    },
  }),
  defineFormula({
    id: 'disk-moment-of-inertia',
    name: 'Moment of inertia of a disk',
    expression: 'I = 1/2*M*R^2',
    variables: [
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
      defineVariable('M', 'Mass', 'mass'),
      defineVariable('R', 'Radius', 'length'),
    ],
    solvable: { M: '2*I/R^2', R: 'sqrt(2*I/M)' },
    ignores: ['A hole at the center or a heavy rim'],
    keywords: ['solid cylinder', 'flywheel', 'pulley', 'rotational inertia'],
    example: {
      situation: 'A turntable platter has a mass of 2.40 kg and a radius of 15.0 cm.',
      unknown: 'I',
      inputs: { M: '2.40 kg', R: '15.0 cm' },
      expectedSiValues: [0.027],
    },
  }),
  defineFormula({
    id: 'rolling-kinetic-energy',
    name: 'Kinetic energy of a rolling body',
    expression: 'E_k = 1/2*(1 + k)*M*v^2',
    variables: [
      defineVariable('E_k', 'Total kinetic energy', 'energyMagnitude'),
      defineVariable('k', 'Shape factor', 'coefficient', { commonValues: 'inertiaShapeFactor' }),
      defineVariable('M', 'Mass', 'mass'),
      defineVariable('v', 'Speed of the center', 'speed'),
    ],
    solvable: { k: '2*E_k/(M*v^2) - 1', M: '2*E_k/(v^2*(1 + k))', v: 'sqrt(2*E_k/(M*(1 + k)))' },
    ignores: ['Slipping', 'Squashing of the body or the ground'],
    keywords: ['translation plus rotation', 'rolling without slipping'],
    example: {
      situation: 'A 0.620 kg basketball, with a shape factor of 2/3, rolls at 3.00 m/s.',
      unknown: 'E_k',
      inputs: { k: '2/3', M: '0.620 kg', v: '3.00 m/s' },
      expectedSiValues: [4.65],
    },
  }),
  defineFormula({
    id: 'rolling-speed',
    name: 'Speed after rolling downhill',
    expression: 'v = sqrt(2*g*h/(1 + k))',
    variables: [
      defineVariable('v', 'Speed at the bottom', 'speed'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('h', 'Drop in height', 'length'),
      defineVariable('k', 'Shape factor', 'coefficient', { commonValues: 'inertiaShapeFactor' }),
    ],
    solvable: { g: 'v^2*(1 + k)/(2*h)', h: 'v^2*(1 + k)/(2*g)', k: '2*g*h/v^2 - 1' },
    ignores: ['Slipping', 'Rolling resistance and drag', 'Any speed at the top'],
    keywords: ['rolling race', 'cylinder on a ramp', 'energy conservation'],
    example: {
      situation:
        'A solid cylinder, with a shape factor of 1/2, rolls from rest down a ramp 0.600 m high.',
      unknown: 'v',
      inputs: { g: '9.81 m/s^2', h: '0.600 m', k: '1/2' },
      expectedSiValues: [2.80143],
    },
  }),
  defineFormula({
    id: 'rolling-acceleration',
    name: 'Acceleration of a body rolling downhill',
    expression: 'a = g*sin(theta)/(1 + k)',
    variables: [
      defineVariable('a', 'Acceleration down the slope', 'accelerationMagnitude'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('k', 'Shape factor', 'coefficient', { commonValues: 'inertiaShapeFactor' }),
    ],
    solvable: { g: 'a*(1 + k)/sin(theta)', theta: 'asin(a*(1 + k)/g)', k: 'g*sin(theta)/a - 1' },
    noRealSolutionReason: { theta: 'No slope makes this shape roll with that much acceleration.' },
    ignores: ['Slipping, which sets in on steep or slick slopes', 'Rolling resistance'],
    keywords: ['rolling without slipping', 'incline'],
    example: {
      situation: 'A marble, with a shape factor of 2/5, rolls down a 12.0° ramp.',
      unknown: 'a',
      inputs: { g: '9.81 m/s^2', theta: '12.0 deg', k: '2/5' },
      expectedSiValues: [1.45687],
    },
  }),
  defineFormula({
    id: 'gyroscope-precession',
    name: 'Precession of a gyroscope',
    expression: 'Omega = M*g*r/(I*omega)',
    variables: [
      defineVariable('Omega', 'Precession rate', 'angularSpeed'),
      defineVariable('M', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('r', 'Distance from pivot to center of mass', 'length'),
      defineVariable('I', 'Moment of inertia about the spin axis', 'momentOfInertia'),
      defineVariable('omega', 'Spin rate', 'angularSpeed'),
    ],
    solvable: {
      M: 'I*Omega*omega/(g*r)',
      g: 'I*Omega*omega/(M*r)',
      r: 'I*Omega*omega/(M*g)',
      I: 'M*g*r/(Omega*omega)',
      omega: 'M*g*r/(I*Omega)',
    },
    conditions: [
      {
        constraint: 'Omega < omega',
        reason: 'This formula holds only when the spin is much faster than the precession.',
      },
    ],
    ignores: [
      'Nodding of the axis, which matters unless the spin is much faster than the precession',
      'Friction at the pivot',
    ],
    keywords: ['spinning top', 'precession rate', 'bicycle wheel'],
    example: {
      situation:
        'A 2.00 kg wheel with a moment of inertia of 0.150 kg·m² spins at 40.0 rad/s, held up 12.0 cm from its center.',
      unknown: 'Omega',
      inputs: {
        M: '2.00 kg',
        g: '9.81 m/s^2',
        r: '12.0 cm',
        I: '0.150 kg*m^2',
        omega: '40.0 rad/s',
      },
      expectedSiValues: [0.3924],
    },
  }),
];
