import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const photoelectricEffectSet: EquationSet = {
  id: 'photoelectric-effect',
  name: 'Photon and photoelectron',
  branch: 'modern',
  stage: 'high-school',
  summary:
    'Light arrives in photons, and each one can free an electron from a metal if it carries enough energy.',
  keywords: [
    'photoelectric effect',
    'work function',
    'stopping potential',
    'threshold',
    'photon energy',
  ],
  assumptions: [
    'One photon gives all its energy to one electron',
    'The electrons move far slower than light',
  ],
  diagramId: 'quantum-situations/photoelectric-effect',
  variables: [
    defineVariable('lambda', 'Wavelength', 'wavelength', {
      defaultUnit: 'nm',
      commonValues: 'lightWavelength',
    }),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('phi', 'Work function', 'energyMagnitude', {
      defaultUnit: 'eV',
      commonValues: 'workFunction',
    }),
    defineVariable('E', 'Photon energy', 'energyMagnitude', { defaultUnit: 'eV' }),
    defineVariable('K_max', 'Greatest kinetic energy', 'energyMagnitude', {
      defaultUnit: 'eV',
      limitReason:
        'These photons have less energy than the work function, so they free no electrons.',
    }),
    defineVariable('V_0', 'Stopping potential', 'voltageMagnitude'),
    defineVariable('v', 'Greatest electron speed', 'speed'),
    defineVariable('f_0', 'Threshold frequency', 'frequency'),
    defineVariable('lambda_0', 'Threshold wavelength', 'wavelength', { defaultUnit: 'nm' }),
    defineVariable('p', 'Photon momentum', 'momentumMagnitude'),
    defineVariable('P', 'Power of the light', 'power'),
    defineVariable('R', 'Photons per unit time', 'rate'),
  ],
  equations: [
    bindFormula('light-wave-speed'),
    bindFormula('photon-energy'),
    bindFormula('photon-energy-wavelength'),
    defineQuantity('Photoelectric equation', 'K_max = E - phi', { optionalSymbol: 'K_max' }),
    bindFormula('stopping-potential'),
    bindFormula('kinetic-energy', { E_k: 'K_max', m: 'electronMass' }, { optionalSymbol: 'v' }),
    bindFormula('threshold-frequency'),
    bindFormula(
      'photon-energy-wavelength',
      { E: 'phi', lambda: 'lambda_0' },
      { name: 'Threshold wavelength' },
    ),
    bindFormula('photon-momentum'),
    defineQuantity('Power of a stream of photons', 'P = R*E'),
  ],
  example: {
    situation: 'Ultraviolet light of 254 nm falls on zinc, whose work function is 4.30 eV.',
    unknown: 'v',
    inputs: { lambda: '254 nm', phi: '4.30 eV' },
    expectedSiValues: [452183],
  },
};
