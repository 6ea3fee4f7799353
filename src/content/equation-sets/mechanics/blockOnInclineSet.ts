import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindConstantAcceleration } from '../bindConstantAcceleration';
import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const blockOnInclineSet: EquationSet = {
  id: 'block-on-incline',
  name: 'Block on an incline',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'A block slides down a slope, pulled by part of its weight and held back by friction.',
  keywords: ['inclined plane', 'ramp', 'slope', 'friction', 'normal force', 'skier'],
  assumptions: [
    'The block slides down the slope, which is the positive direction',
    'With a negative acceleration, a block at rest stays at rest',
    'Friction does not depend on speed',
    'Air resistance is negligible',
  ],
  diagramId: 'force-situations/block-on-incline',
  variables: [
    defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('mu', 'Coefficient of kinetic friction', 'frictionCoefficient'),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration down the slope', 'acceleration'),
    defineVariable('N', 'Normal force', 'forceMagnitude'),
    defineVariable('f', 'Friction force', 'forceMagnitude'),
    defineVariable('W', 'Weight', 'forceMagnitude'),
    defineVariable('F_parallel', 'Weight component along the slope', 'forceMagnitude'),
    defineVariable('F_net', 'Net force', 'force'),
    defineVariable('s', 'Distance along the slope', 'length'),
    defineVariable('h', 'Height lost', 'length'),
    defineVariable('u', 'Initial speed', 'speed'),
    defineVariable('v', 'Final speed', 'speed'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('W_f', 'Work done by friction', 'energy'),
    defineVariable('Delta_K', 'Change in kinetic energy', 'energy'),
  ],
  equations: [
    bindFormula('weight'),
    bindFormula('incline-normal-force'),
    bindFormula('incline-parallel-force'),
    bindFormula('friction-force'),
    bindFormula('net-force-opposing', { F_1: 'F_parallel', F_2: 'f' }),
    bindFormula('newtons-second-law', { F: 'F_net' }),
    bindFormula('rough-incline-acceleration'),
    defineQuantity('Height of the slope', 'h = s*sin(theta)'),
    ...bindConstantAcceleration(),
    bindFormula('work', { W: 'W_f', F: '-f', d: 's' }, { name: 'Work done by friction' }),
    bindFormula('work', { W: 'Delta_K', F: 'F_net', d: 's' }, { name: 'Net work' }),
    bindFormula('work-energy-theorem', { W: 'Delta_K' }),
    defineQuantity('Energy with friction', 'Delta_K = m*g*h + W_f'),
  ],
  conditions: [
    {
      constraint: 'a >= 0',
      whenZero: 'u',
      exemptSymbols: ['N', 'W', 'F_parallel'],
      reason: 'Friction holds the block at rest on this slope, so its acceleration is 0.',
    },
  ],
  example: {
    situation:
      'A sled starts from rest and slides 30.0 m down an 18.0° hill with a friction coefficient of 0.120.',
    unknown: 'v',
    inputs: { theta: '18.0 deg', mu: '0.120', g: '9.81 m/s^2', s: '30.0 m', u: '0 m/s' },
    expectedSiValues: [10.7104],
  },
};
