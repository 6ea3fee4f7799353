import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'lagrangian',
    name: 'Lagrangian',
    expression: 'L = T - V',
    variables: [
      defineVariable('L', 'Lagrangian', 'energy'),
      defineVariable('T', 'Kinetic energy', 'energyMagnitude'),
      defineVariable('V', 'Potential energy', 'energy'),
    ],
    solvable: { T: 'V + L', V: 'T - L' },
    ignores: [
      'Friction and other forces without a potential',
      'Magnetic forces, which need a velocity-dependent term',
    ],
    keywords: ['kinetic minus potential energy', 'L = T - V'],
    example: {
      situation: 'A thrown ball has 12.5 J of kinetic energy and 18.0 J of potential energy.',
      unknown: 'L',
      inputs: { T: '12.5 J', V: '18.0 J' },
      expectedSiValues: [-5.5],
    },
  }),
  defineFormula({
    id: 'oscillator-lagrangian',
    name: 'Lagrangian of a harmonic oscillator',
    expression: 'L = 1/2*m*x_dot^2 - 1/2*k*x^2',
    variables: [
      defineVariable('L', 'Lagrangian', 'energy'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('x_dot', 'Velocity', 'velocity'),
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('x', 'Displacement', 'displacement'),
    ],
    solvable: {
      m: '(2*L + k*x^2)/x_dot^2',
      x_dot: [
        { expression: 'sqrt((2*L + k*x^2)/m)', meaning: 'Moving in the positive direction.' },
        { expression: '-sqrt((2*L + k*x^2)/m)', meaning: 'Moving in the negative direction.' },
      ],
      k: '(m*x_dot^2 - 2*L)/x^2',
      x: [
        { expression: 'sqrt((m*x_dot^2 - 2*L)/k)', meaning: 'The spring is stretched.' },
        { expression: '-sqrt((m*x_dot^2 - 2*L)/k)', meaning: 'The spring is compressed.' },
      ],
    },
    noRealSolutionReason: {
      x_dot: 'That value would need a negative kinetic energy.',
      x: 'The Lagrangian of an oscillator cannot exceed its kinetic energy.',
    },
    ignores: ['Damping', 'The mass of the spring'],
    keywords: ['mass on a spring', 'generalized coordinate'],
    example: {
      situation: 'A 0.400 kg mass on a 30.0 N/m spring moves at 1.20 m/s through 0.100 m.',
      unknown: 'L',
      inputs: { m: '0.400 kg', x_dot: '1.20 m/s', k: '30.0 N/m', x: '0.100 m' },
      expectedSiValues: [0.138],
    },
  }),
  defineFormula({
    id: 'pendulum-lagrangian',
    name: 'Lagrangian of a pendulum',
    expression: 'L = 1/2*m*ell^2*theta_dot^2 - m*g*ell*(1 - cos(theta))',
    variables: [
      defineVariable('L', 'Lagrangian', 'energy'),
      defineVariable('m', 'Mass of the bob', 'mass'),
      defineVariable('ell', 'Length', 'length'),
      defineVariable('theta_dot', 'Angular velocity', 'angularVelocity'),
      defineVariable('theta', 'Angle from the vertical', 'angle', { min: -Math.PI, max: Math.PI }),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      m: '2*L/(ell^2*theta_dot^2 - 2*g*ell*(1 - cos(theta)))',
      ell: [
        {
          expression:
            '(g*(1 - cos(theta)) + sqrt(g^2*(1 - cos(theta))^2 + 2*L*theta_dot^2/m))/theta_dot^2',
          meaning: 'At this length, a longer pendulum would have a larger Lagrangian.',
        },
        {
          expression:
            '(g*(1 - cos(theta)) - sqrt(g^2*(1 - cos(theta))^2 + 2*L*theta_dot^2/m))/theta_dot^2',
          meaning: 'At this length, a longer pendulum would have a smaller Lagrangian.',
        },
        { expression: '-L/(m*g*(1 - cos(theta)))', whenZero: 'theta_dot' },
      ],
      theta_dot: [
        {
          expression: 'sqrt(2*(L + m*g*ell*(1 - cos(theta)))/(m*ell^2))',
          meaning: 'Swinging toward positive angles.',
        },
        {
          expression: '-sqrt(2*(L + m*g*ell*(1 - cos(theta)))/(m*ell^2))',
          meaning: 'Swinging toward negative angles.',
        },
      ],
      theta: [
        {
          expression: 'acos(1 - (m*ell^2*theta_dot^2 - 2*L)/(2*m*g*ell))',
          meaning: 'On the positive side of the vertical.',
        },
        {
          expression: '-acos(1 - (m*ell^2*theta_dot^2 - 2*L)/(2*m*g*ell))',
          meaning: 'On the negative side of the vertical.',
        },
      ],
      g: '(1/2*m*ell^2*theta_dot^2 - L)/(m*ell*(1 - cos(theta)))',
    },
    noRealSolutionReason: {
      theta_dot: 'That value would need a negative kinetic energy.',
      theta: 'No angle gives the potential energy that this value needs.',
      ell: 'No length makes the Lagrangian that negative.',
    },
    ignores: ['Friction at the pivot', 'The mass of the rod and the size of the bob'],
    keywords: ['generalized coordinate', 'angle', 'plane pendulum'],
    example: {
      situation: 'A 0.500 kg bob on a 1.20 m rod swings through 25.0° at 1.50 rad/s.',
      unknown: 'L',
      inputs: {
        m: '0.500 kg',
        ell: '1.20 m',
        theta_dot: '1.50 rad/s',
        theta: '25.0 deg',
        g: '9.81 m/s^2',
      },
      expectedSiValues: [0.258528],
    },
  }),
  defineFormula({
    id: 'pendulum-canonical-momentum',
    name: 'Momentum conjugate to an angle',
    expression: 'p_theta = m*r^2*theta_dot',
    variables: [
      defineVariable('p_theta', 'Canonical momentum', 'angularMomentum'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('r', 'Distance from the axis', 'length'),
      defineVariable('theta_dot', 'Angular velocity', 'angularVelocity'),
    ],
    solvable: {
      m: 'p_theta/(theta_dot*r^2)',
      r: 'sqrt(p_theta/(m*theta_dot))',
      theta_dot: 'p_theta/(m*r^2)',
    },
    ignores: ['Magnetic fields, which add a term', 'The size of the moving body'],
    keywords: ['canonical momentum', 'generalized momentum', 'cyclic coordinate'],
    example: {
      situation: 'A 0.160 kg puck on a string circles at a radius of 0.500 m and 6.00 rad/s.',
      unknown: 'p_theta',
      inputs: { m: '0.160 kg', r: '0.500 m', theta_dot: '6.00 rad/s' },
      expectedSiValues: [0.24],
    },
  }),
  defineFormula({
    id: 'pendulum-equation-of-motion',
    name: 'Equation of motion of a pendulum',
    expression: 'theta_ddot = -g/ell*sin(theta)',
    variables: [
      defineVariable('theta_ddot', 'Angular acceleration', 'angularAcceleration'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('ell', 'Length', 'length'),
      defineVariable('theta', 'Angle from the vertical', 'angle', { min: -Math.PI, max: Math.PI }),
    ],
    solvable: {
      g: '-theta_ddot*ell/sin(theta)',
      ell: '-g*sin(theta)/theta_ddot',
      theta: [
        {
          expression: '-asin(ell*theta_ddot/g)',
          meaning: 'The bob is below the level of the pivot.',
        },
        {
          expression: 'pi + asin(ell*theta_ddot/g)',
          meaning: 'The bob is above the level of the pivot, on the positive side.',
        },
        {
          expression: '-pi + asin(ell*theta_ddot/g)',
          meaning: 'The bob is above the level of the pivot, on the negative side.',
        },
      ],
    },
    noRealSolutionReason: {
      theta: 'Gravity cannot give that much angular acceleration, even with the rod level.',
    },
    ignores: ['Friction at the pivot', 'The mass of the rod and the size of the bob'],
    keywords: ['Euler-Lagrange equation', 'angular acceleration', 'large angle'],
    example: {
      situation: 'A pendulum 0.800 m long is released from 50.0°.',
      unknown: 'theta_ddot',
      inputs: { g: '9.81 m/s^2', ell: '0.800 m', theta: '50.0 deg' },
      expectedSiValues: [-9.39362],
    },
  }),
  defineFormula({
    id: 'oscillator-hamiltonian',
    name: 'Hamiltonian of a harmonic oscillator',
    expression: 'H = p^2/(2*m) + 1/2*k*x^2',
    variables: [
      defineVariable('H', 'Hamiltonian', 'energyMagnitude'),
      defineVariable('p', 'Momentum', 'momentum'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('k', 'Spring constant', 'springConstant'),
      defineVariable('x', 'Displacement', 'displacement'),
    ],
    solvable: {
      p: [
        { expression: 'sqrt(m*(2*H - k*x^2))', meaning: 'Moving in the positive direction.' },
        { expression: '-sqrt(m*(2*H - k*x^2))', meaning: 'Moving in the negative direction.' },
      ],
      m: 'p^2/(2*H - k*x^2)',
      k: '(2*H - p^2/m)/x^2',
      x: [
        { expression: 'sqrt((2*H - p^2/m)/k)', meaning: 'The spring is stretched.' },
        { expression: '-sqrt((2*H - p^2/m)/k)', meaning: 'The spring is compressed.' },
      ],
    },
    noRealSolutionReason: {
      p: 'That displacement lies beyond the turning point for this energy.',
      x: 'The kinetic energy alone would exceed the total energy.',
    },
    ignores: ['Damping and driving forces', 'The mass of the spring'],
    keywords: ['phase space', 'total energy', 'Legendre transform'],
    example: {
      situation: 'A 0.250 kg mass on a 40.0 N/m spring has a momentum of 0.300 kg·m/s at 5.00 cm.',
      unknown: 'H',
      inputs: { p: '0.300 kg*m/s', m: '0.250 kg', k: '40.0 N/m', x: '5.00 cm' },
      expectedSiValues: [0.23],
    },
  }),
  defineFormula({
    id: 'polar-kinetic-energy',
    name: 'Kinetic energy in polar coordinates',
    expression: 'T = 1/2*m*(r_dot^2 + r^2*theta_dot^2)',
    variables: [
      defineVariable('T', 'Kinetic energy', 'energyMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('r_dot', 'Radial velocity', 'velocity'),
      defineVariable('r', 'Radius', 'length'),
      defineVariable('theta_dot', 'Angular velocity', 'angularVelocity'),
    ],
    solvable: {
      m: '2*T/(r_dot^2 + r^2*theta_dot^2)',
      r_dot: [
        { expression: 'sqrt(2*T/m - r^2*theta_dot^2)', meaning: 'Moving outward.' },
        { expression: '-sqrt(2*T/m - r^2*theta_dot^2)', meaning: 'Moving inward.' },
      ],
      r: 'sqrt((2*T/m - r_dot^2)/theta_dot^2)',
      theta_dot: [
        { expression: 'sqrt(2*T/m - r_dot^2)/r', meaning: 'Circling counterclockwise.' },
        { expression: '-sqrt(2*T/m - r_dot^2)/r', meaning: 'Circling clockwise.' },
      ],
    },
    noRealSolutionReason: {
      r_dot: 'One part of the motion alone would exceed the total kinetic energy.',
      r: 'One part of the motion alone would exceed the total kinetic energy.',
      theta_dot: 'One part of the motion alone would exceed the total kinetic energy.',
    },
    ignores: ['Motion out of the plane', 'Any spin of the body'],
    keywords: ['radial and angular motion', 'generalized velocities'],
    example: {
      situation:
        'A 50.0 g bead slides outward at 0.900 m/s, 0.300 m along a rod that turns at 4.00 rad/s.',
      unknown: 'T',
      inputs: { m: '50.0 g', r_dot: '0.900 m/s', r: '0.300 m', theta_dot: '4.00 rad/s' },
      expectedSiValues: [0.05625],
    },
  }),
  defineFormula({
    id: 'free-particle-action',
    name: 'Action of a free particle',
    expression: 'S = m*d^2/(2*t)',
    variables: [
      defineVariable('S', 'Action', 'action', { min: 0 }),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('d', 'Distance between the end points', 'length'),
      defineVariable('t', 'Travel time', 'time'),
    ],
    solvable: { m: '2*S*t/d^2', d: 'sqrt(2*S*t/m)', t: 'm*d^2/(2*S)' },
    ignores: ['Any potential energy', 'Effects that appear near the speed of light'],
    keywords: ['least action', "Hamilton's principle", 'classical path'],
    example: {
      situation: 'A 0.170 kg puck glides 6.00 m in 1.50 s.',
      unknown: 'S',
      inputs: { m: '0.170 kg', d: '6.00 m', t: '1.50 s' },
      expectedSiValues: [2.04],
    },
  }),
  defineFormula({
    id: 'rotating-hoop-equilibrium',
    name: 'Bead on a rotating hoop',
    expression: 'cos(theta) = g/(omega^2*R)',
    variables: [
      defineVariable('theta', 'Angle from the bottom', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('omega', 'Spin rate of the hoop', 'angularSpeed'),
      defineVariable('R', 'Radius of the hoop', 'length'),
    ],
    solvable: {
      theta: 'acos(g/(omega^2*R))',
      g: 'R*omega^2*cos(theta)',
      omega: 'sqrt(g/(R*cos(theta)))',
      R: 'g/(omega^2*cos(theta))',
    },
    noRealSolutionReason: {
      theta: 'Below the critical spin rate, the only stable position is the bottom of the hoop.',
    },
    ignores: ['Friction on the wire', 'Any change in the spin rate'],
    keywords: ['equilibrium angle', 'bifurcation', 'conical pendulum', 'governor'],
    example: {
      situation: 'A hoop of radius 20.0 cm spins about its vertical diameter at 10.0 rad/s.',
      unknown: 'theta',
      inputs: { g: '9.81 m/s^2', omega: '10.0 rad/s', R: '20.0 cm' },
      expectedSiValues: [1.05813],
    },
  }),
  defineFormula({
    id: 'massive-pulley-acceleration',
    name: 'Atwood machine with a massive pulley',
    expression: 'a = (m_1 - m_2)*g/(m_1 + m_2 + I/R^2)',
    variables: [
      defineVariable('a', 'Downward acceleration of the first mass', 'acceleration'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('I', 'Moment of inertia of the pulley', 'momentOfInertia'),
      defineVariable('R', 'Radius of the pulley', 'length'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      m_1: '(m_2*(g + a) + a*I/R^2)/(g - a)',
      m_2: '(m_1*(g - a) - a*I/R^2)/(g + a)',
      I: 'R^2*(g*(m_1 - m_2)/a - m_1 - m_2)',
      R: 'sqrt(I/(g*(m_1 - m_2)/a - m_1 - m_2))',
      g: 'a*(m_1 + m_2 + I/R^2)/(m_1 - m_2)',
    },
    noRealSolutionReason: { R: 'No pulley gives that acceleration with these masses.' },
    ignores: ['Friction at the axle', 'Slipping and the mass of the string'],
    keywords: ['constraint', 'moment of inertia', 'one degree of freedom'],
    example: {
      situation:
        'Masses of 1.50 kg and 1.00 kg hang over a pulley of radius 10.0 cm with 0.00400 kg·m².',
      unknown: 'a',
      inputs: {
        m_1: '1.50 kg',
        m_2: '1.00 kg',
        I: '0.00400 kg*m^2',
        R: '10.0 cm',
        g: '9.81 m/s^2',
      },
      expectedSiValues: [1.69138],
    },
  }),
];
