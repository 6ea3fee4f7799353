import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const particleInBoxSet: EquationSet = {
  id: 'particle-in-box',
  name: 'Particle in a box',
  branch: 'modern',
  stage: 'advanced-university',
  summary:
    'A particle trapped between two walls has discrete levels, and emits a photon when it drops between them.',
  keywords: ['infinite square well', 'quantum well', 'energy level', 'transition', 'ground state'],
  assumptions: [
    'The walls are infinitely high and the box is one-dimensional',
    'The particle moves far slower than light',
  ],
  diagramId: 'quantum-situations/particle-in-box',
  variables: [
    defineVariable('m', 'Mass', 'particleMass'),
    defineVariable('L', 'Width of the box', 'length', { defaultUnit: 'nm' }),
    defineVariable('n_u', 'Upper level', 'quantumNumber'),
    defineVariable('n_l', 'Lower level', 'quantumNumber'),
    defineVariable('lambda', 'Wavelength of the photon', 'wavelength', { defaultUnit: 'nm' }),
    defineVariable('f', 'Frequency of the photon', 'frequency'),
    defineVariable('Delta_E', 'Energy of the photon', 'energyMagnitude', { defaultUnit: 'eV' }),
    defineVariable('E_u', 'Energy of the upper level', 'energyMagnitude', { defaultUnit: 'eV' }),
    defineVariable('E_l', 'Energy of the lower level', 'energyMagnitude', { defaultUnit: 'eV' }),
    defineVariable('E_1', 'Ground-state energy', 'energyMagnitude', { defaultUnit: 'eV' }),
  ],
  equations: [
    bindFormula('infinite-well-energy', { E_n: 'E_u', n: 'n_u' }),
    bindFormula('infinite-well-energy', { E_n: 'E_l', n: 'n_l' }),
    bindFormula('infinite-well-energy', { E_n: 'E_1', n: '1' }, { name: 'Ground-state energy' }),
    bindFormula('infinite-well-transition', { n_2: 'n_u', n_1: 'n_l' }),
    defineQuantity('Energy released', 'Delta_E = E_u - E_l'),
    bindFormula('photon-energy', { E: 'Delta_E' }),
    bindFormula('photon-energy-wavelength', { E: 'Delta_E' }),
    bindFormula('light-wave-speed'),
    defineQuantity('Upper level from the ground state', 'E_u = n_u^2*E_1'),
    defineQuantity('Lower level from the ground state', 'E_l = n_l^2*E_1'),
  ],
  example: {
    situation:
      'An electron in a dye molecule 1.20 nm long drops from the fifth level to the fourth.',
    unknown: 'lambda',
    inputs: { m: '9.109e-31 kg', L: '1.20 nm', n_u: '5', n_l: '4' },
    expectedSiValues: [5.27528e-7],
  },
};
