import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindConstantAcceleration } from '../bindConstantAcceleration';
import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const blockUpInclineSet: EquationSet = {
  id: 'block-up-incline',
  name: 'Block moving up an incline',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'A block is pushed, or coasts, up a slope against friction and part of its weight.',
  keywords: ['inclined plane', 'ramp', 'slope', 'uphill', 'friction'],
  assumptions: [
    'The block moves up the slope, which is the positive direction',
    'The push is parallel to the slope',
    'For a block that coasts, the push is 0',
  ],
  diagramId: 'force-situations/block-up-incline',
  variables: [
    defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('mu', 'Coefficient of kinetic friction', 'frictionCoefficient'),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('F', 'Push up the slope', 'forceMagnitude'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration up the slope', 'acceleration'),
    defineVariable('N', 'Normal force', 'forceMagnitude'),
    defineVariable('f', 'Friction force', 'forceMagnitude'),
    defineVariable('F_parallel', 'Weight component along the slope', 'forceMagnitude'),
    defineVariable('F_net', 'Net force', 'force'),
    defineVariable('s', 'Distance along the slope', 'length'),
    defineVariable('h', 'Height gained', 'length'),
    defineVariable('u', 'Initial speed', 'speed'),
    defineVariable('v', 'Final speed', 'speed'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('W', 'Work done by the push', 'energyMagnitude'),
    defineVariable('W_f', 'Work done by friction', 'energy'),
    defineVariable('Delta_U', 'Potential energy gained', 'energyMagnitude'),
    defineVariable('Delta_K', 'Change in kinetic energy', 'energy'),
  ],
  equations: [
    bindFormula('incline-normal-force'),
    bindFormula('incline-parallel-force'),
    bindFormula('friction-force'),
    defineQuantity('Net force along the slope', 'F_net = F - F_parallel - f'),
    bindFormula('newtons-second-law', { F: 'F_net' }),
    bindFormula('force-up-incline', { F: 'F/m - a', m: '1' }, { name: 'Forces per unit mass' }),
    defineQuantity('Height of the slope', 'h = s*sin(theta)'),
    ...bindConstantAcceleration(),
    bindFormula('work', { d: 's' }),
    bindFormula('work', { W: 'W_f', F: '-f', d: 's' }, { name: 'Work done by friction' }),
    bindFormula('gravitational-potential-energy', { E_p: 'Delta_U' }),
    bindFormula('work-energy-theorem', { W: 'Delta_K' }),
    defineQuantity('Energy with friction', 'Delta_K = W + W_f - Delta_U'),
  ],
  conditions: [
    {
      constraint: 'a >= 0',
      whenZero: 'u',
      exemptSymbols: ['N', 'F_parallel'],
      reason: 'The push is too weak to start the block up the slope.',
    },
  ],
  example: {
    situation:
      'A 0.400 kg puck starts up a 22.0° ramp at 5.50 m/s and coasts to a stop. The friction coefficient is 0.180.',
    unknown: 's',
    inputs: {
      theta: '22.0 deg',
      mu: '0.180',
      m: '0.400 kg',
      F: '0 N',
      g: '9.81 m/s^2',
      u: '5.50 m/s',
      v: '0 m/s',
    },
    expectedSiValues: [2.84727],
  },
};
