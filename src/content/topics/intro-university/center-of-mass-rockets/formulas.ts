import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'center-of-mass-two-bodies',
    name: 'Center of mass of two bodies',
    expression: 'x_cm = (m_1*x_1 + m_2*x_2)/(m_1 + m_2)',
    variables: [
      defineVariable('x_cm', 'Position of the center of mass', 'displacement'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('x_1', 'First position', 'displacement'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('x_2', 'Second position', 'displacement'),
    ],
    solvable: {
      m_1: 'm_2*(x_2 - x_cm)/(x_cm - x_1)',
      x_1: '(x_cm*(m_1 + m_2) - m_2*x_2)/m_1',
      m_2: 'm_1*(x_cm - x_1)/(x_2 - x_cm)',
      x_2: '(x_cm*(m_1 + m_2) - m_1*x_1)/m_2',
    },
    ignores: ['The mass of anything that joins the bodies'],
    keywords: ['balance point', 'barycenter', 'center of gravity'],
    example: {
      situation: 'A light bar carries 15.0 kg at 0.200 m and 10.0 kg at 1.70 m.',
      unknown: 'x_cm',
      inputs: { m_1: '15.0 kg', x_1: '0.200 m', m_2: '10.0 kg', x_2: '1.70 m' },
      expectedSiValues: [0.8],
    },
  }),
  defineFormula({
    id: 'center-of-mass-three-bodies',
    name: 'Center of mass of three bodies',
    expression: 'x_cm = (m_1*x_1 + m_2*x_2 + m_3*x_3)/(m_1 + m_2 + m_3)',
    variables: [
      defineVariable('x_cm', 'Position of the center of mass', 'displacement'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('x_1', 'First position', 'displacement'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('x_2', 'Second position', 'displacement'),
      defineVariable('m_3', 'Third mass', 'mass'),
      defineVariable('x_3', 'Third position', 'displacement'),
    ],
    solvable: {
      m_1: '(m_2*(x_2 - x_cm) + m_3*(x_3 - x_cm))/(x_cm - x_1)',
      x_1: '(x_cm*(m_1 + m_2 + m_3) - m_2*x_2 - m_3*x_3)/m_1',
      m_2: '(m_1*(x_1 - x_cm) + m_3*(x_3 - x_cm))/(x_cm - x_2)',
      x_2: '(x_cm*(m_1 + m_2 + m_3) - m_1*x_1 - m_3*x_3)/m_2',
      m_3: '(m_1*(x_1 - x_cm) + m_2*(x_2 - x_cm))/(x_cm - x_3)',
      x_3: '(x_cm*(m_1 + m_2 + m_3) - m_1*x_1 - m_2*x_2)/m_3',
    },
    ignores: ['The other two coordinates, which are found the same way'],
    keywords: ['system of particles', 'balance point', 'center of gravity'],
    example: {
      situation:
        'A 30.0 kg canoe centered at 2.50 m carries 60.0 kg at 1.00 m and 80.0 kg at 4.00 m.',
      unknown: 'x_cm',
      inputs: {
        m_1: '30.0 kg',
        x_1: '2.50 m',
        m_2: '60.0 kg',
        x_2: '1.00 m',
        m_3: '80.0 kg',
        x_3: '4.00 m',
      },
      expectedSiValues: [2.67647],
    },
  }),
  defineFormula({
    id: 'reduced-mass',
    name: 'Reduced mass',
    expression: 'mu = m_1*m_2/(m_1 + m_2)',
    variables: [
      defineVariable('mu', 'Reduced mass', 'mass'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('m_2', 'Second mass', 'mass'),
    ],
    solvable: { m_1: 'mu*m_2/(m_2 - mu)', m_2: 'mu*m_1/(m_1 - mu)' },
    ignores: ['Outside forces that accelerate the two bodies differently'],
    keywords: ['two-body problem', 'diatomic molecule', 'binary'],
    example: {
      situation: 'Gliders of 0.300 kg and 0.600 kg oscillate at the two ends of one spring.',
      unknown: 'mu',
      inputs: { m_1: '0.300 kg', m_2: '0.600 kg' },
      expectedSiValues: [0.2],
    },
  }),
  defineFormula({
    id: 'rocket-equation',
    name: 'Rocket equation',
    expression: 'Delta_v = v_e*ln(m_0/m_f)',
    variables: [
      defineVariable('Delta_v', 'Speed gained', 'speed'),
      defineVariable('v_e', 'Exhaust speed', 'speed'),
      defineVariable('m_0', 'Initial mass', 'mass'),
      defineVariable('m_f', 'Final mass', 'mass'),
    ],
    solvable: {
      v_e: 'Delta_v/ln(m_0/m_f)',
      m_0: 'm_f*exp(Delta_v/v_e)',
      m_f: 'm_0*exp(-Delta_v/v_e)',
    },
    conditions: [
      {
        constraint: 'm_f <= m_0',
        reason: 'Burning propellant leaves the rocket with less than its initial mass.',
      },
    ],
    ignores: ['Gravity and drag during the burn', 'Stages that are dropped'],
    keywords: ['Tsiolkovsky', 'delta-v', 'mass ratio', 'propellant'],
    example: {
      situation:
        'An upper stage with an exhaust speed of 3.40 km/s burns from 24.0 t down to 6.00 t.',
      unknown: 'Delta_v',
      inputs: { v_e: '3.40 km/s', m_0: '24.0 t', m_f: '6.00 t' },
      expectedSiValues: [4713.4],
    },
  }),
  defineFormula({
    id: 'rocket-thrust',
    name: 'Rocket thrust',
    expression: 'F = v_e*R',
    variables: [
      defineVariable('F', 'Thrust', 'forceMagnitude'),
      defineVariable('v_e', 'Exhaust speed', 'speed'),
      defineVariable('R', 'Mass ejected per second', 'massFlowRate'),
    ],
    solvable: { v_e: 'F/R', R: 'F/v_e' },
    ignores: ['Any pressure difference between the nozzle exit and the surroundings'],
    keywords: ['exhaust velocity', 'burn rate', 'jet', 'force of a stream'],
    example: {
      situation: 'An engine ejects 280 kg/s of exhaust at 2.90 km/s.',
      unknown: 'F',
      inputs: { v_e: '2.90 km/s', R: '280 kg/s' },
      expectedSiValues: [812000],
    },
  }),
  defineFormula({
    id: 'rocket-liftoff-acceleration',
    name: 'Acceleration of a rising rocket',
    expression: 'a = v_e*R/m - g',
    variables: [
      defineVariable('a', 'Upward acceleration', 'acceleration'),
      defineVariable('v_e', 'Exhaust speed', 'speed'),
      defineVariable('R', 'Mass ejected per second', 'massFlowRate'),
      defineVariable('m', 'Current mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { v_e: 'm*(g + a)/R', R: 'm*(g + a)/v_e', m: 'v_e*R/(g + a)', g: 'v_e*R/m - a' },
    ignores: ['Air resistance', 'Any tilt from the vertical'],
    keywords: ['liftoff', 'launch', 'thrust minus weight'],
    example: {
      situation: 'A 13.0 t rocket lifts off while ejecting 65.0 kg/s at 2.95 km/s.',
      unknown: 'a',
      inputs: { v_e: '2.95 km/s', R: '65.0 kg/s', m: '13.0 t', g: '9.81 m/s^2' },
      expectedSiValues: [4.94],
    },
  }),
  defineFormula({
    id: 'rocket-vertical-burn',
    name: 'Speed after a vertical burn',
    expression: 'Delta_v = v_e*ln(m_0/m_f) - g*t',
    variables: [
      defineVariable('Delta_v', 'Upward velocity gained', 'velocity'),
      defineVariable('v_e', 'Exhaust speed', 'speed'),
      defineVariable('m_0', 'Initial mass', 'mass'),
      defineVariable('m_f', 'Final mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('t', 'Burn time', 'time'),
    ],
    solvable: {
      v_e: '(Delta_v + g*t)/ln(m_0/m_f)',
      m_0: 'm_f*exp((Delta_v + g*t)/v_e)',
      m_f: 'm_0/exp((Delta_v + g*t)/v_e)',
      g: '(v_e*ln(m_0/m_f) - Delta_v)/t',
      t: '(v_e*ln(m_0/m_f) - Delta_v)/g',
    },
    conditions: [
      {
        constraint: 'm_f < m_0',
        reason: 'Burning propellant leaves the rocket with less than its initial mass.',
      },
    ],
    ignores: ['Air resistance', 'The weakening of gravity with height'],
    keywords: ['gravity loss', 'burnout speed', 'rocket equation with gravity'],
    example: {
      situation:
        'A sounding rocket with an exhaust speed of 2.30 km/s burns from 1500 kg to 500 kg in 30.0 s.',
      unknown: 'Delta_v',
      inputs: { v_e: '2.30 km/s', m_0: '1500 kg', m_f: '500 kg', g: '9.81 m/s^2', t: '30.0 s' },
      expectedSiValues: [2232.51],
    },
  }),
  defineFormula({
    id: 'propellant-burn-rate',
    name: 'Propellant burn rate',
    expression: 'R = (m_0 - m_f)/t',
    variables: [
      defineVariable('R', 'Mass ejected per second', 'massFlowRate'),
      defineVariable('m_0', 'Initial mass', 'mass'),
      defineVariable('m_f', 'Final mass', 'mass'),
      defineVariable('t', 'Burn time', 'time'),
    ],
    solvable: { m_0: 'm_f + R*t', m_f: 'm_0 - R*t', t: '(m_0 - m_f)/R' },
    conditions: [
      {
        constraint: 'm_f <= m_0',
        reason: 'Burning propellant leaves the rocket with less than its initial mass.',
      },
    ],
    ignores: ['Throttling during the burn', 'Parts that are dropped'],
    keywords: ['mass flow rate', 'burn time', 'fuel consumption'],
    example: {
      situation: 'A lander goes from 1900 kg to 820 kg during a descent of 12.0 min.',
      unknown: 'R',
      inputs: { m_0: '1900 kg', m_f: '820 kg', t: '12.0 min' },
      expectedSiValues: [1.5],
    },
  }),
  defineFormula({
    id: 'ballistic-pendulum',
    name: 'Ballistic pendulum',
    expression: 'v = (m + M)/m*sqrt(2*g*h)',
    variables: [
      defineVariable('v', 'Speed of the projectile', 'speed'),
      defineVariable('m', 'Mass of the projectile', 'mass'),
      defineVariable('M', 'Mass of the block', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('h', 'Height of the swing', 'length'),
    ],
    solvable: {
      m: 'M*sqrt(2*g*h)/(v - sqrt(2*g*h))',
      M: 'm*(v/sqrt(2*g*h) - 1)',
      g: 'm^2*v^2/(2*h*(m + M)^2)',
      h: 'm^2*v^2/(2*g*(m + M)^2)',
    },
    ignores: [
      'The mass of the strings',
      'Spin of the block',
      'Movement of the block during the impact',
    ],
    keywords: ['bullet and block', 'projectile speed', 'swing height'],
    example: {
      situation: 'A 25.0 g arrow lodges in a hanging 1.50 kg block, which swings up by 4.00 cm.',
      unknown: 'v',
      inputs: { m: '25.0 g', M: '1.50 kg', g: '9.81 m/s^2', h: '4.00 cm' },
      expectedSiValues: [54.0393],
    },
  }),
  defineFormula({
    id: 'right-angle-collision',
    name: 'Sticking collision at a right angle',
    expression: 'v = sqrt((m_1*u_1)^2 + (m_2*u_2)^2)/(m_1 + m_2)',
    variables: [
      defineVariable('v', 'Shared speed, that of the center of mass', 'speed'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('u_1', 'First speed before', 'speed'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('u_2', 'Second speed before', 'speed'),
    ],
    solvable: {
      m_1: [
        {
          expression: 'm_2*(v^2 + sqrt(v^2*(u_1^2 + u_2^2) - u_1^2*u_2^2))/(u_1^2 - v^2)',
          meaning: 'A slightly heavier first body would make the pair faster.',
        },
        {
          expression: 'm_2*(v^2 - sqrt(v^2*(u_1^2 + u_2^2) - u_1^2*u_2^2))/(u_1^2 - v^2)',
          meaning: 'A slightly heavier first body would make the pair slower.',
        },
        { expression: 'm_2*(u_2^2 - v^2)/(2*v^2)', whenZero: 'u_1 - v' },
      ],
      u_1: 'sqrt(((m_1 + m_2)*v)^2 - (m_2*u_2)^2)/m_1',
      m_2: [
        {
          expression: 'm_1*(v^2 + sqrt(v^2*(u_1^2 + u_2^2) - u_1^2*u_2^2))/(u_2^2 - v^2)',
          meaning: 'A slightly heavier second body would make the pair faster.',
        },
        {
          expression: 'm_1*(v^2 - sqrt(v^2*(u_1^2 + u_2^2) - u_1^2*u_2^2))/(u_2^2 - v^2)',
          meaning: 'A slightly heavier second body would make the pair slower.',
        },
        { expression: 'm_1*(u_1^2 - v^2)/(2*v^2)', whenZero: 'u_2 - v' },
      ],
      u_2: 'sqrt(((m_1 + m_2)*v)^2 - (m_1*u_1)^2)/m_2',
    },
    noRealSolutionReason:
      'Momenta at a right angle cannot cancel, so the pair cannot end up that slow.',
    ignores: ['Friction from the ground during the impact', 'Any spin that the pair picks up'],
    keywords: [
      'two-dimensional collision',
      'perfectly inelastic',
      'center of mass velocity',
      'perpendicular',
    ],
    example: {
      situation:
        'A 52.0 kg skater gliding north at 3.40 m/s links arms with a 71.0 kg skater gliding east at 2.10 m/s.',
      unknown: 'v',
      inputs: { m_1: '52.0 kg', u_1: '3.40 m/s', m_2: '71.0 kg', u_2: '2.10 m/s' },
      expectedSiValues: [1.8803],
    },
  }),
];
