import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const matterWaveSet: EquationSet = {
  id: 'matter-wave',
  name: 'Matter wave',
  branch: 'modern',
  stage: 'intro-university',
  summary: 'A moving particle has a wavelength that shrinks as its momentum grows.',
  keywords: ['de Broglie', 'electron diffraction', 'electron microscope', 'momentum', 'neutron'],
  assumptions: ['The particle moves far slower than light', 'The voltage accelerates it from rest'],
  diagramId: 'quantum-situations/matter-wave',
  variables: [
    defineVariable('m', 'Mass', 'particleMass'),
    defineVariable('v', 'Speed', 'speed'),
    defineVariable('lambda', 'De Broglie wavelength', 'wavelength', { defaultUnit: 'nm' }),
    defineVariable('K', 'Kinetic energy', 'energyMagnitude', { defaultUnit: 'eV' }),
    defineVariable('p', 'Momentum', 'momentumMagnitude'),
    defineVariable('q', 'Size of the charge', 'chargeMagnitude', { isSignIgnored: true }),
    defineVariable('V', 'Accelerating voltage', 'voltageMagnitude'),
    defineVariable('k', 'Wave number', 'wavenumber'),
    defineVariable('T', 'Temperature with this mean kinetic energy', 'temperature'),
  ],
  equations: [
    bindFormula('de-broglie-wavelength'),
    bindFormula('photon-momentum', {}, { name: 'De Broglie relation' }),
    bindFormula('momentum'),
    bindFormula('kinetic-energy', { E_k: 'K' }),
    bindFormula('de-broglie-kinetic-energy'),
    bindFormula(
      'voltage-energy-per-charge',
      { E: 'K', Q: 'q' },
      { name: 'Energy gained across a voltage' },
    ),
    bindFormula('wave-number'),
    bindFormula('mean-molecular-kinetic-energy', { E_k: 'K' }),
  ],
  example: {
    situation: 'Electrons in a diffraction tube are accelerated through 3.50 kV.',
    unknown: 'lambda',
    inputs: { m: '9.109e-31 kg', q: '1.602e-19 C', V: '3.50 kV' },
    expectedSiValues: [2.0732e-11],
  },
};
