import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindConstantAcceleration } from '../bindConstantAcceleration';
import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const pushedCrateSet: EquationSet = {
  id: 'pushed-crate',
  name: 'Crate pushed across a floor',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'A horizontal force moves a crate against friction.',
  keywords: ['friction', 'net force', 'work', "Newton's second law"],
  assumptions: [
    'The floor is level and the push is horizontal',
    'The crate slides forward, so with a negative acceleration a crate at rest stays at rest',
    'Friction does not depend on speed',
  ],
  diagramId: 'force-situations/pushed-crate',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('F', 'Push', 'forceMagnitude'),
    defineVariable('mu', 'Coefficient of kinetic friction', 'frictionCoefficient'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration', 'acceleration'),
    defineVariable('f', 'Friction force', 'forceMagnitude'),
    defineVariable('N', 'Normal force', 'forceMagnitude'),
    defineVariable('F_net', 'Net force', 'force'),
    defineVariable('u', 'Initial speed', 'speed'),
    defineVariable('v', 'Final speed', 'speed'),
    defineVariable('s', 'Distance', 'length'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('W', 'Work done by the push', 'energyMagnitude'),
    defineVariable('W_net', 'Net work', 'energy'),
    defineVariable('W_f', 'Work done by friction', 'energy'),
  ],
  equations: [
    bindFormula('weight', { W: 'N' }, { name: 'The floor supports the weight' }),
    bindFormula('friction-force'),
    bindFormula('net-force-opposing', { F_1: 'F', F_2: 'f' }),
    bindFormula('newtons-second-law', { F: 'F_net' }),
    bindFormula('acceleration-on-rough-floor'),
    ...bindConstantAcceleration(),
    bindFormula('work', { d: 's' }),
    bindFormula('work', { W: 'W_net', F: 'F_net', d: 's' }, { name: 'Net work' }),
    bindFormula('work-energy-theorem', { W: 'W_net' }),
    bindFormula('work', { W: 'W_f', F: '-f', d: 's' }, { name: 'Work done by friction' }),
    defineQuantity('Net work from its parts', 'W_net = W + W_f'),
  ],
  conditions: [
    {
      constraint: 'a >= 0',
      whenZero: 'u',
      exemptSymbols: ['N'],
      reason: 'The push is too weak to start the crate, so it stays at rest.',
    },
  ],
  example: {
    situation:
      'A 150 N push slides a 32.0 kg crate 4.00 m from rest across a floor with a friction coefficient of 0.350.',
    unknown: 'v',
    inputs: { m: '32.0 kg', F: '150 N', mu: '0.350', g: '9.81 m/s^2', u: '0 m/s', s: '4.00 m' },
    expectedSiValues: [3.16733],
  },
};
