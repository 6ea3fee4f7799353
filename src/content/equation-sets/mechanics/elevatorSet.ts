import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindConstantAcceleration } from '../bindConstantAcceleration';
import { bindFormula } from '../bindFormula';

export const elevatorSet: EquationSet = {
  id: 'elevator',
  name: 'Riding in an elevator',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'A floor, scale or cable accelerates a mass vertically, so its force differs from the weight.',
  keywords: ['apparent weight', 'scale reading', 'lift', 'tension', 'normal force'],
  assumptions: [
    'Up is positive',
    'The acceleration is constant',
    'Only the support and gravity act on the mass',
  ],
  diagramId: 'force-situations/elevator',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('a', 'Acceleration (up is positive)', 'acceleration'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('N', 'Scale reading or cable tension', 'forceMagnitude'),
    defineVariable('W', 'Weight', 'forceMagnitude'),
    defineVariable('F_net', 'Net force', 'force'),
    defineVariable('u', 'Initial velocity', 'velocity'),
    defineVariable('v', 'Final velocity', 'velocity'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('s', 'Displacement', 'displacement'),
  ],
  equations: [
    bindFormula('apparent-weight'),
    bindFormula('weight'),
    bindFormula('net-force-opposing', { F_1: 'N', F_2: 'W' }),
    bindFormula('newtons-second-law', { F: 'F_net' }),
    ...bindConstantAcceleration(),
  ],
  example: {
    situation:
      'A 62.0 kg passenger stands on a scale while the elevator goes from rest to 3.00 m/s upward in 2.50 s.',
    unknown: 'N',
    inputs: { m: '62.0 kg', u: '0 m/s', v: '3.00 m/s', t: '2.50 s', g: '9.81 m/s^2' },
    expectedSiValues: [682.62],
  },
};
