import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const skidToStopSet: EquationSet = {
  id: 'skid-to-stop',
  name: 'Skidding to a stop',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'A driver reacts, and then friction alone brings the car to rest.',
  keywords: ['stopping distance', 'braking', 'reaction time', 'friction', 'skid marks', 'sliding'],
  assumptions: [
    'The ground is level',
    'Friction is constant and is the only horizontal force',
    'The speed does not change during the reaction time',
  ],
  diagramId: 'kinematics-situations/skid-to-stop',
  variables: [
    defineVariable('v', 'Initial speed', 'speed'),
    defineVariable('mu', 'Coefficient of friction', 'frictionCoefficient'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('d', 'Braking distance', 'length'),
    defineVariable('a', 'Deceleration', 'accelerationMagnitude'),
    defineVariable('t', 'Braking time', 'time'),
    defineVariable('t_r', 'Reaction time', 'time'),
    defineVariable('d_r', 'Distance while reacting', 'length'),
    defineVariable('d_total', 'Total stopping distance', 'length'),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('f', 'Friction force', 'forceMagnitude'),
    defineVariable('E_k', 'Kinetic energy lost', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('skid-distance'),
    defineQuantity('Friction sets the deceleration', 'a = mu*g'),
    bindFormula('average-acceleration', { u: '0' }, { name: 'Speed lost while braking' }),
    bindFormula(
      'velocity-displacement',
      { u: '0', s: 'd' },
      { name: 'Speed and braking distance' },
    ),
    bindFormula('displacement-from-average-velocity', { s: 'd', u: '0' }),
    bindFormula('average-speed', { d: 'd_r', t: 't_r' }, { name: 'Distance while reacting' }),
    defineQuantity('Total stopping distance', 'd_total = d_r + d'),
    bindFormula('stopping-distance', { d: 'd_total' }),
    bindFormula('newtons-second-law', { F: 'f' }),
    bindFormula('kinetic-energy'),
    bindFormula('work', { W: 'E_k', F: 'f' }, { name: 'Work done against friction' }),
  ],
  example: {
    situation:
      'A driver at 80.0 km/h reacts in 0.900 s and skids on a wet road with a friction coefficient of 0.450.',
    unknown: 'd_total',
    inputs: { v: '80.0 km/h', t_r: '0.900 s', mu: '0.450', g: '9.81 m/s^2' },
    expectedSiValues: [75.9324],
  },
};
