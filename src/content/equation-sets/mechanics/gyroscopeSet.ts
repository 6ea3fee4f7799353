import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const gyroscopeSet: EquationSet = {
  id: 'gyroscope',
  name: 'Precessing gyroscope',
  branch: 'mechanics',
  stage: 'intro-university',
  summary: 'The weight of a fast-spinning wheel makes its axle sweep slowly around the pivot.',
  keywords: ['precession', 'spinning top', 'angular momentum', 'torque', 'flywheel'],
  assumptions: [
    'The spin is much faster than the precession',
    'The axle is light, horizontal and pivoted without friction',
    'The radius gives the moment of inertia only for a uniform disk',
  ],
  diagramId: 'rotation-situations/gyroscope',
  variables: [
    defineVariable('M', 'Mass of the wheel', 'mass'),
    defineVariable('R', 'Radius, if a uniform disk', 'length', { defaultUnit: 'cm' }),
    defineVariable('r', 'Distance from the pivot to the wheel', 'length', { defaultUnit: 'cm' }),
    defineVariable('omega', 'Spin rate', 'angularSpeed'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('Omega', 'Precession rate', 'angularSpeed'),
    defineVariable('T_p', 'Precession period', 'time'),
    defineVariable('f', 'Spin frequency', 'frequency'),
    defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
    defineVariable('L', 'Spin angular momentum', 'angularMomentum'),
    defineVariable('tau', 'Torque of the weight', 'torque'),
  ],
  equations: [
    bindFormula('disk-moment-of-inertia'),
    bindFormula('gyroscope-precession'),
    bindFormula('angular-frequency'),
    bindFormula(
      'average-angular-velocity',
      { omega: 'Omega', theta: '2*pi', t: 'T_p' },
      { name: 'One turn in one period' },
    ),
    bindFormula('angular-momentum'),
    bindFormula(
      'moment-of-force',
      { M: 'tau', F: 'M*g', d: 'r' },
      { name: 'Torque of the weight' },
    ),
    defineQuantity('Torque turns the angular momentum', 'Omega = tau/L'),
    defineQuantity('Precession of a disk, with the mass canceled', 'Omega = 2*g*r/(R^2*omega)'),
  ],
  example: {
    situation:
      'A 0.850 kg disk of radius 7.00 cm spins at 3150 rpm on an axle, 9.00 cm from the pivot.',
    unknown: 'T_p',
    inputs: { M: '0.850 kg', R: '7.00 cm', r: '9.00 cm', omega: '3150 rpm', g: '9.81 m/s^2' },
    expectedSiValues: [5.7514],
  },
};
