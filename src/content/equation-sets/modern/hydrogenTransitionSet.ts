import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const hydrogenTransitionSet: EquationSet = {
  id: 'hydrogen-transition',
  name: 'Jump between levels in hydrogen',
  branch: 'modern',
  stage: 'intro-university',
  summary:
    'An electron drops from one Bohr orbit to a lower one, and a photon carries off the difference in energy.',
  keywords: [
    'Bohr model',
    'spectral line',
    'Balmer',
    'Lyman',
    'Rydberg',
    'energy level',
    'ionization',
  ],
  assumptions: [
    'The atom is hydrogen, with its nucleus held still',
    'Fine structure is negligible',
    'Absorbing the same photon lifts the electron from the lower level to the upper one',
  ],
  diagramId: 'quantum-situations/hydrogen-transition',
  variables: [
    defineVariable('n_2', 'Upper level', 'quantumNumber', { canBeInfinite: true }),
    defineVariable('n_1', 'Lower level', 'quantumNumber'),
    defineVariable('lambda', 'Wavelength of the photon', 'wavelength', { defaultUnit: 'nm' }),
    defineVariable('f', 'Frequency of the photon', 'frequency'),
    defineVariable('Delta_E', 'Energy of the photon', 'energyMagnitude', { defaultUnit: 'eV' }),
    defineVariable('E_2', 'Energy of the upper level', 'energy', { defaultUnit: 'eV' }),
    defineVariable('E_1', 'Energy of the lower level', 'energy', { defaultUnit: 'eV' }),
    defineVariable('r_2', 'Radius of the upper orbit', 'length', { defaultUnit: 'nm' }),
    defineVariable('r_1', 'Radius of the lower orbit', 'length', { defaultUnit: 'nm' }),
    defineVariable('p', 'Momentum of the photon', 'momentumMagnitude'),
  ],
  equations: [
    bindFormula('bohr-energy-level', { E_n: 'E_2', n: 'n_2', Z: '1' }),
    bindFormula('bohr-energy-level', { E_n: 'E_1', n: 'n_1', Z: '1' }),
    defineQuantity('Energy released', 'Delta_E = E_2 - E_1'),
    bindFormula('bohr-transition-energy', { Z: '1' }),
    bindFormula('photon-energy', { E: 'Delta_E' }),
    bindFormula('photon-energy-wavelength', { E: 'Delta_E' }),
    bindFormula('light-wave-speed'),
    bindFormula('bohr-orbit-radius', { r_n: 'r_2', n: 'n_2', Z: '1' }),
    bindFormula('bohr-orbit-radius', { r_n: 'r_1', n: 'n_1', Z: '1' }),
    bindFormula('photon-momentum'),
  ],
  example: {
    situation: 'The electron in a hydrogen atom drops from the fifth level to the third.',
    unknown: 'lambda',
    inputs: { n_2: '5', n_1: '3' },
    expectedSiValues: [1.28147e-6],
  },
};
