import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { bindMotionFromRest } from '../bindMotionFromRest';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

const SLOPE_FACTOR = '(sin(theta) + mu*cos(theta))';
const SLOPE_ARCSINE = 'asin((m_2*g - (m_1 + m_2)*a)/(m_1*g*sqrt(1 + mu^2)))';

export const inclinePulleySet: EquationSet = {
  id: 'incline-pulley',
  name: 'Block on an incline with a hanging mass',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'A hanging mass pulls a block up a slope by a string that runs over a pulley.',
  keywords: ['pulley', 'inclined plane', 'ramp', 'tension', 'connected bodies', 'friction'],
  assumptions: [
    'The string is light, does not stretch and is parallel to the slope',
    'The pulley is light and turns freely',
    'The block starts from rest, and up the slope is positive',
    'With friction, the block slides up the slope',
  ],
  diagramId: 'force-situations/incline-pulley',
  variables: [
    defineVariable('m_1', 'Mass on the slope', 'mass'),
    defineVariable('m_2', 'Hanging mass', 'mass'),
    defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('mu', 'Coefficient of kinetic friction', 'frictionCoefficient'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration up the slope', 'acceleration'),
    defineVariable('T', 'Tension', 'forceMagnitude'),
    defineVariable('N', 'Normal force on the block', 'forceMagnitude'),
    defineVariable('f', 'Friction force', 'forceMagnitude'),
    defineVariable('F_parallel', 'Weight component along the slope', 'forceMagnitude'),
    defineVariable('s', 'Displacement up the slope', 'displacement'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('v', 'Velocity reached', 'velocity'),
  ],
  equations: [
    defineRelation('Acceleration of both masses', `a = (m_2 - m_1*${SLOPE_FACTOR})*g/(m_1 + m_2)`, {
      m_1: `m_2*(g - a)/(a + g*${SLOPE_FACTOR})`,
      m_2: `m_1*(a + g*${SLOPE_FACTOR})/(g - a)`,
      g: `(m_1 + m_2)*a/(m_2 - m_1*${SLOPE_FACTOR})`,
      mu: '(m_2*g - (m_1 + m_2)*a)/(m_1*g*cos(theta)) - tan(theta)',
      theta: [
        { expression: `${SLOPE_ARCSINE} - atan(mu)`, meaning: 'The gentler slope.' },
        { expression: `pi - ${SLOPE_ARCSINE} - atan(mu)`, meaning: 'The steeper slope.' },
      ],
    }),
    bindFormula(
      'apparent-weight',
      { N: 'T', m: 'm_2', a: '-a' },
      { name: 'Forces on the hanging mass' },
    ),
    bindFormula('incline-normal-force', { m: 'm_1' }),
    bindFormula('incline-parallel-force', { m: 'm_1' }),
    bindFormula('friction-force'),
    defineQuantity('Forces on the block', 'T - F_parallel - f = m_1*a'),
    ...bindMotionFromRest(),
  ],
  conditions: [
    {
      constraint: 'mu*a >= 0',
      exemptSymbols: ['N', 'F_parallel'],
      reason:
        'The hanging mass is too light to pull the block up, so the block stays still or slides down.',
    },
  ],
  example: {
    situation:
      'A 3.20 kg bucket hauls a 3.60 kg toolbox up a 24.0° plank with a friction coefficient of 0.210.',
    unknown: 'T',
    inputs: { m_1: '3.60 kg', m_2: '3.20 kg', theta: '24.0 deg', mu: '0.210', g: '9.81 m/s^2' },
    expectedSiValues: [26.5673],
  },
};
