import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const RECOIL_SIGN_REASON = 'Masses are positive, so the two velocities need opposite signs.';

export const formulas = [
  defineFormula({
    id: 'momentum',
    name: 'Momentum',
    expression: 'p = m*v',
    variables: [
      defineVariable('p', 'Momentum', 'momentum'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('v', 'Velocity', 'velocity'),
    ],
    solvable: { m: 'p/v', v: 'p/m' },
    conditions: [
      {
        constraint: 'abs(v) <= 0.1*speedOfLight',
        reason: 'Above a tenth of the speed of light, relativity changes this result noticeably.',
        isWarning: true,
      },
    ],
    ignores: ['Effects that appear near the speed of light'],
    keywords: ['linear momentum', 'mass times velocity'],
    example: {
      situation: 'A 6.80 kg bowling ball rolls at 7.50 m/s.',
      unknown: 'p',
      inputs: { m: '6.80 kg', v: '7.50 m/s' },
      expectedSiValues: [51],
    },
  }),
  defineFormula({
    id: 'impulse',
    name: 'Impulse',
    expression: 'J = F*t',
    variables: [
      defineVariable('J', 'Impulse', 'impulse'),
      defineVariable('F', 'Average force', 'force'),
      defineVariable('t', 'Contact time', 'time'),
    ],
    solvable: { F: 'J/t', t: 'J/F' },
    ignores: ['Peaks in the force during the contact'],
    keywords: ['change in momentum', 'force times time', 'area under a force-time graph'],
    example: {
      situation: 'A hockey stick pushes a puck with an average of 210 N for 25.0 ms.',
      unknown: 'J',
      inputs: { F: '210 N', t: '25.0 ms' },
      expectedSiValues: [5.25],
    },
  }),
  defineFormula({
    id: 'impulse-momentum',
    name: 'Impulse-momentum theorem',
    expression: 'F*t = m*(v - u)',
    variables: [
      defineVariable('F', 'Average net force', 'force'),
      defineVariable('t', 'Contact time', 'time', {
        limitReason:
          'Time is positive, so the force needs the same sign as the change in velocity.',
      }),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('u', 'Initial velocity', 'velocity'),
      defineVariable('v', 'Final velocity', 'velocity'),
    ],
    solvable: {
      F: 'm*(v - u)/t',
      t: 'm*(v - u)/F',
      m: 'F*t/(v - u)',
      u: 'v - F*t/m',
      v: 'u + F*t/m',
    },
    ignores: ['Peaks in the force during the contact', 'Motion off the straight line'],
    keywords: ['average force', 'impact', 'airbag', 'bounce', 'rate of change of momentum'],
    example: {
      situation:
        'A 0.270 kg volleyball arrives at −8.00 m/s and leaves at 12.0 m/s after 15.0 ms of contact.',
      unknown: 'F',
      inputs: { t: '15.0 ms', m: '0.270 kg', u: '-8.00 m/s', v: '12.0 m/s' },
      expectedSiValues: [360],
    },
  }),
  defineFormula({
    id: 'momentum-conservation',
    name: 'Conservation of momentum',
    expression: 'm_1*u_1 + m_2*u_2 = m_1*v_1 + m_2*v_2',
    variables: [
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('u_1', 'First velocity before', 'velocity'),
      defineVariable('v_1', 'First velocity after', 'velocity'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('u_2', 'Second velocity before', 'velocity'),
      defineVariable('v_2', 'Second velocity after', 'velocity'),
    ],
    solvable: {
      m_1: 'm_2*(v_2 - u_2)/(u_1 - v_1)',
      u_1: '(m_1*v_1 + m_2*v_2 - m_2*u_2)/m_1',
      v_1: '(m_1*u_1 + m_2*u_2 - m_2*v_2)/m_1',
      m_2: 'm_1*(u_1 - v_1)/(v_2 - u_2)',
      u_2: '(m_1*v_1 + m_2*v_2 - m_1*u_1)/m_2',
      v_2: '(m_1*u_1 + m_2*u_2 - m_1*v_1)/m_2',
    },
    ignores: ['Outside forces during the collision', 'Glancing blows'],
    keywords: [
      'collision',
      'two bodies',
      'before and after',
      'collide',
      'car crash',
      'bullet through a block',
    ],
    example: {
      situation:
        'A 220 kg bumper car at 2.50 m/s hits a 260 kg one moving at −1.00 m/s and rebounds at −0.400 m/s.',
      unknown: 'v_2',
      inputs: {
        m_1: '220 kg',
        u_1: '2.50 m/s',
        v_1: '-0.400 m/s',
        m_2: '260 kg',
        u_2: '-1.00 m/s',
      },
      expectedSiValues: [1.45385],
    },
  }),
  defineFormula({
    id: 'perfectly-inelastic-collision',
    name: 'Collision in which objects stick together',
    expression: 'v = (m_1*u_1 + m_2*u_2)/(m_1 + m_2)',
    variables: [
      defineVariable('v', 'Shared velocity after', 'velocity'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('u_1', 'First velocity before', 'velocity'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('u_2', 'Second velocity before', 'velocity'),
    ],
    solvable: {
      m_1: 'm_2*(v - u_2)/(u_1 - v)',
      u_1: '(v*(m_1 + m_2) - m_2*u_2)/m_1',
      m_2: 'm_1*(u_1 - v)/(v - u_2)',
      u_2: '(v*(m_1 + m_2) - m_1*u_1)/m_2',
    },
    ignores: ['Outside forces during the collision', 'Motion off the straight line'],
    keywords: ['perfectly inelastic', 'coupling', 'common velocity', 'center-of-mass velocity'],
    example: {
      situation: 'A 30.0 t rail car at 1.80 m/s couples to a 45.0 t car rolling at 0.300 m/s.',
      unknown: 'v',
      inputs: { m_1: '30.0 t', u_1: '1.80 m/s', m_2: '45.0 t', u_2: '0.300 m/s' },
      expectedSiValues: [0.9],
    },
  }),
  defineFormula({
    id: 'elastic-collision-first-velocity',
    name: 'Elastic collision: first object',
    expression: 'v_1 = ((m_1 - m_2)*u_1 + 2*m_2*u_2)/(m_1 + m_2)',
    variables: [
      defineVariable('v_1', 'First velocity after', 'velocity'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('u_1', 'First velocity before', 'velocity'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('u_2', 'Second velocity before', 'velocity'),
    ],
    solvable: {
      m_1: 'm_2*(2*u_2 - u_1 - v_1)/(v_1 - u_1)',
      u_1: '(v_1*(m_1 + m_2) - 2*m_2*u_2)/(m_1 - m_2)',
      m_2: 'm_1*(v_1 - u_1)/(2*u_2 - u_1 - v_1)',
      u_2: '(v_1*(m_1 + m_2) - (m_1 - m_2)*u_1)/(2*m_2)',
    },
    ignores: ['Energy lost to heat and sound', 'Spin and glancing blows'],
    keywords: ['head-on', 'bounce', 'kinetic energy conserved', 'rebound velocity'],
    example: {
      situation:
        'A 0.200 kg glider at 0.900 m/s bounces off a 0.500 kg glider moving at −0.200 m/s.',
      unknown: 'v_1',
      inputs: { m_1: '0.200 kg', u_1: '0.900 m/s', m_2: '0.500 kg', u_2: '-0.200 m/s' },
      expectedSiValues: [-0.671429],
    },
  }),
  defineFormula({
    id: 'elastic-collision-target-velocity',
    name: 'Elastic collision: target at rest',
    expression: 'v_2 = 2*m_1*u_1/(m_1 + m_2)',
    variables: [
      defineVariable('v_2', 'Velocity of the target after', 'velocity'),
      defineVariable('m_1', 'Incoming mass', 'mass'),
      defineVariable('u_1', 'Incoming velocity', 'velocity'),
      defineVariable('m_2', 'Mass of the target', 'mass'),
    ],
    solvable: {
      m_1: 'm_2*v_2/(2*u_1 - v_2)',
      u_1: 'v_2*(m_1 + m_2)/(2*m_1)',
      m_2: 'm_1*(2*u_1 - v_2)/v_2',
    },
    ignores: ['Energy lost to heat and sound', 'Spin and glancing blows'],
    keywords: ['head-on', 'struck object', 'stationary target', 'kinetic energy conserved'],
    example: {
      situation: 'A 20.0 g marble at 1.50 m/s hits a resting 5.00 g marble head-on.',
      unknown: 'v_2',
      inputs: { m_1: '20.0 g', u_1: '1.50 m/s', m_2: '5.00 g' },
      expectedSiValues: [2.4],
    },
  }),
  defineFormula({
    id: 'recoil-velocity',
    name: 'Recoil velocity',
    expression: 'v_1 = -m_2*v_2/m_1',
    variables: [
      defineVariable('v_1', 'Recoil velocity', 'velocity'),
      defineVariable('m_1', 'Recoiling mass', 'mass', { limitReason: RECOIL_SIGN_REASON }),
      defineVariable('m_2', 'Launched mass', 'mass', { limitReason: RECOIL_SIGN_REASON }),
      defineVariable('v_2', 'Velocity of the launched mass', 'velocity'),
    ],
    solvable: { m_1: '-m_2*v_2/v_1', m_2: '-m_1*v_1/v_2', v_2: '-m_1*v_1/m_2' },
    ignores: ['Any motion before the push', 'Friction with the ground'],
    keywords: ['explosion', 'push apart', 'kickback'],
    example: {
      situation: 'A 56.0 kg skater at rest throws a 4.00 kg ball at 7.00 m/s.',
      unknown: 'v_1',
      inputs: { m_1: '56.0 kg', m_2: '4.00 kg', v_2: '7.00 m/s' },
      expectedSiValues: [-0.5],
    },
  }),
  defineFormula({
    id: 'coefficient-of-restitution',
    name: 'Coefficient of restitution',
    expression: 'e = (v_2 - v_1)/(u_1 - u_2)',
    variables: [
      defineVariable('e', 'Coefficient of restitution', 'coefficient', {
        max: 1,
        limitReason: 'It runs from 0 for objects that stick to 1 for a perfectly elastic bounce.',
      }),
      defineVariable('u_1', 'First velocity before', 'velocity'),
      defineVariable('u_2', 'Second velocity before', 'velocity'),
      defineVariable('v_1', 'First velocity after', 'velocity'),
      defineVariable('v_2', 'Second velocity after', 'velocity'),
    ],
    solvable: {
      u_1: 'u_2 + (v_2 - v_1)/e',
      u_2: 'u_1 - (v_2 - v_1)/e',
      v_1: 'v_2 - e*(u_1 - u_2)',
      v_2: 'v_1 + e*(u_1 - u_2)',
    },
    ignores: ['Changes of bounciness with impact speed', 'Spin and glancing blows'],
    keywords: ['bounciness', 'separation speed', 'approach speed'],
    example: {
      situation:
        'Two carts meet at 1.20 m/s and −0.800 m/s, then part at −0.500 m/s and 0.900 m/s.',
      unknown: 'e',
      inputs: { u_1: '1.20 m/s', u_2: '-0.800 m/s', v_1: '-0.500 m/s', v_2: '0.900 m/s' },
      expectedSiValues: [0.7],
    },
  }),
  defineFormula({
    id: 'inelastic-energy-loss',
    name: 'Energy lost when objects stick together',
    expression: 'E_lost = m_1*m_2*(u_1 - u_2)^2/(2*(m_1 + m_2))',
    variables: [
      defineVariable('E_lost', 'Kinetic energy lost', 'energyMagnitude'),
      defineVariable('m_1', 'First mass', 'mass'),
      defineVariable('u_1', 'First velocity before', 'velocity'),
      defineVariable('m_2', 'Second mass', 'mass'),
      defineVariable('u_2', 'Second velocity before', 'velocity'),
    ],
    solvable: {
      m_1: '2*E_lost*m_2/(m_2*(u_1 - u_2)^2 - 2*E_lost)',
      u_1: [
        {
          expression: 'u_2 + sqrt(2*E_lost*(m_1 + m_2)/(m_1*m_2))',
          meaning: 'The first object closes in from the negative side.',
        },
        {
          expression: 'u_2 - sqrt(2*E_lost*(m_1 + m_2)/(m_1*m_2))',
          meaning: 'The first object closes in from the positive side.',
        },
      ],
      m_2: '2*E_lost*m_1/(m_1*(u_1 - u_2)^2 - 2*E_lost)',
      u_2: [
        {
          expression: 'u_1 + sqrt(2*E_lost*(m_1 + m_2)/(m_1*m_2))',
          meaning: 'The second object closes in from the negative side.',
        },
        {
          expression: 'u_1 - sqrt(2*E_lost*(m_1 + m_2)/(m_1*m_2))',
          meaning: 'The second object closes in from the positive side.',
        },
      ],
    },
    ignores: ['Outside forces during the collision', 'Energy left in any spin'],
    keywords: ['kinetic energy loss', 'perfectly inelastic', 'crash'],
    example: {
      situation: 'A 1400 kg car at 12.0 m/s locks bumpers with a 1000 kg car moving at 6.00 m/s.',
      unknown: 'E_lost',
      inputs: { m_1: '1400 kg', u_1: '12.0 m/s', m_2: '1000 kg', u_2: '6.00 m/s' },
      expectedSiValues: [10500],
    },
  }),
];
