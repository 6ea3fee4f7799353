import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const spinningSkaterSet: EquationSet = {
  id: 'spinning-skater',
  name: 'Spinning body that changes shape',
  branch: 'mechanics',
  stage: 'intro-university',
  summary: 'With no outside torque, a body spins faster when it pulls its mass toward the axis.',
  keywords: ['conservation of angular momentum', 'skater', 'collapsing star', 'rotational energy'],
  assumptions: [
    'No outside torque acts about the axis',
    'The body turns as one piece before and after',
  ],
  diagramId: 'rotation-situations/spinning-skater',
  variables: [
    defineVariable('I_1', 'Initial moment of inertia', 'momentOfInertia'),
    defineVariable('omega_1', 'Initial angular speed', 'angularSpeed'),
    defineVariable('I_2', 'Final moment of inertia', 'momentOfInertia'),
    defineVariable('omega_2', 'Final angular speed', 'angularSpeed'),
    defineVariable('T_1', 'Initial period', 'time'),
    defineVariable('T_2', 'Final period', 'time'),
    defineVariable('L', 'Angular momentum', 'angularMomentum'),
    defineVariable('K_1', 'Initial kinetic energy', 'energyMagnitude'),
    defineVariable('K_2', 'Final kinetic energy', 'energyMagnitude'),
    defineVariable('W', 'Work done in changing shape', 'energy'),
  ],
  equations: [
    bindFormula('angular-momentum-conservation'),
    bindFormula('angular-momentum', { I: 'I_1', omega: 'omega_1' }),
    bindFormula('angular-momentum', { I: 'I_2', omega: 'omega_2' }),
    bindFormula(
      'average-angular-velocity',
      { omega: 'omega_1', theta: '2*pi', t: 'T_1' },
      { name: 'One turn in one period' },
    ),
    bindFormula(
      'average-angular-velocity',
      { omega: 'omega_2', theta: '2*pi', t: 'T_2' },
      { name: 'One turn in one period' },
    ),
    bindFormula('rotational-kinetic-energy', { E_rot: 'K_1', I: 'I_1', omega: 'omega_1' }),
    bindFormula('rotational-kinetic-energy', { E_rot: 'K_2', I: 'I_2', omega: 'omega_2' }),
    defineQuantity('Work changes the kinetic energy', 'W = K_2 - K_1'),
  ],
  example: {
    situation:
      'A diver turning at 3.20 rad/s tucks, which cuts her moment of inertia from 14.0 to 4.00 kg·m².',
    unknown: 'W',
    inputs: { I_1: '14.0 kg*m^2', omega_1: '3.20 rad/s', I_2: '4.00 kg*m^2' },
    expectedSiValues: [179.2],
  },
};
