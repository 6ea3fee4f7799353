import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindConstantAcceleration } from '../bindConstantAcceleration';
import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const constantAccelerationSet: EquationSet = {
  id: 'constant-acceleration',
  name: 'Constant acceleration',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'An object speeds up or slows down steadily along a straight line, driven by a constant net force.',
  keywords: ['suvat', 'kinematics', 'braking', 'net force', 'impulse', 'momentum'],
  assumptions: [
    'The acceleration is constant',
    'The motion is along one line, with one direction taken as positive',
  ],
  diagramId: 'kinematics-situations/constant-acceleration',
  variables: [
    defineVariable('u', 'Initial velocity', 'velocity'),
    defineVariable('v', 'Final velocity', 'velocity'),
    defineVariable('a', 'Acceleration', 'acceleration'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('s', 'Displacement', 'displacement'),
    defineVariable('v_avg', 'Average velocity', 'velocity'),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('F', 'Net force', 'force'),
    defineVariable('Delta_p', 'Change in momentum', 'momentum'),
    defineVariable('W', 'Net work', 'energy'),
    defineVariable('P', 'Average power', 'signedPower'),
  ],
  equations: [
    ...bindConstantAcceleration(),
    bindFormula('displacement-from-final-velocity'),
    defineQuantity('Average of the two velocities', 'v_avg = (u + v)/2'),
    bindFormula('average-speed', { v: 'v_avg', d: 's' }, { name: 'Average velocity' }),
    bindFormula('newtons-second-law'),
    bindFormula('impulse', { J: 'Delta_p' }),
    defineQuantity('Change in momentum', 'Delta_p = m*(v - u)'),
    bindFormula('work', { d: 's' }),
    bindFormula('work-energy-theorem'),
    bindFormula('power'),
  ],
  example: {
    situation: 'A 1250 kg car brakes from 90.0 km/h to a stop in 48.0 m.',
    unknown: 'F',
    inputs: { u: '90.0 km/h', v: '0 m/s', s: '48.0 m', m: '1250 kg' },
    expectedSiValues: [-8138.02],
  },
};
