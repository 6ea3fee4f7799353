import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const torsionPendulumSet: EquationSet = {
  id: 'torsion-pendulum',
  name: 'Torsion pendulum',
  branch: 'mechanics',
  stage: 'intro-university',
  summary: 'A body hangs by its center from a wire and twists back and forth.',
  keywords: ['torsion constant', 'twisting', 'moment of inertia', 'rod', 'disk', 'balance wheel'],
  assumptions: [
    "The wire's torque is proportional to the twist",
    'There is no damping',
    'The length applies to a thin uniform rod, and the radius to a uniform disk',
  ],
  diagramId: 'oscillation-situations/torsion-pendulum',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('L', 'Length, if a rod', 'length'),
    defineVariable('R', 'Radius, if a disk', 'length'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('kappa', 'Torsion constant', 'torsionConstant'),
    defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('omega', 'Angular frequency', 'angularFrequency'),
    defineVariable('theta_0', 'Greatest twist', 'angle', { min: 0 }),
    defineVariable('tau', 'Torque at the greatest twist', 'torque', { min: 0 }),
    defineVariable('Omega', 'Greatest angular speed', 'angularSpeed'),
    defineVariable('E', 'Energy of the oscillation', 'energyMagnitude'),
  ],
  equations: [
    bindFormula(
      'moment-of-inertia',
      { k: '1/12', M: 'm', R: 'L' },
      { name: 'Moment of inertia of a rod about its center' },
    ),
    bindFormula('disk-moment-of-inertia', { M: 'm' }),
    bindFormula('torsion-pendulum-period'),
    bindFormula('period-frequency'),
    bindFormula('angular-frequency'),
    defineQuantity('Torque of a twisted wire', 'tau = kappa*theta_0'),
    defineQuantity('Greatest angular speed', 'Omega = omega*theta_0'),
    bindFormula('rotational-kinetic-energy', { E_rot: 'E', omega: 'Omega' }),
    defineQuantity('Energy stored in the wire', 'E = tau*theta_0/2'),
  ],
  example: {
    situation:
      'A 1.20 kg disk of radius 10.0 cm hangs from a wire and twists back and forth every 2.40 s.',
    unknown: 'kappa',
    inputs: { m: '1.20 kg', R: '10.0 cm', T: '2.40 s' },
    expectedSiValues: [0.0411234],
  },
};
