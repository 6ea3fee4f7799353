import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const refractionSet: EquationSet = {
  id: 'refraction',
  name: 'Light crossing a boundary',
  branch: 'waves-light',
  stage: 'high-school',
  summary:
    'Light changes speed, wavelength and direction as it passes from one material into another.',
  keywords: [
    "Snell's law",
    'refractive index',
    'critical angle',
    'Brewster angle',
    'speed of light',
    'optical fiber',
    'numerical aperture',
  ],
  assumptions: [
    'Both materials are transparent and uniform',
    'Angles are measured from the normal',
    'In an optical fiber, the first material is the core and the second is the cladding',
  ],
  diagramId: 'optics-situations/refraction',
  variables: [
    defineVariable('n_1', 'First refractive index', 'refractiveIndex'),
    defineVariable('n_2', 'Second refractive index', 'refractiveIndex'),
    defineVariable('theta_1', 'Angle of incidence', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('theta_2', 'Angle of refraction', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('v_1', 'Speed in the first material', 'speed'),
    defineVariable('v_2', 'Speed in the second material', 'speed'),
    defineVariable('theta_c', 'Critical angle', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('theta_B', 'Brewster angle', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('lambda_0', 'Wavelength in a vacuum', 'wavelength', { defaultUnit: 'nm' }),
    defineVariable('lambda_1', 'Wavelength in the first material', 'wavelength', {
      defaultUnit: 'nm',
    }),
    defineVariable('lambda_2', 'Wavelength in the second material', 'wavelength', {
      defaultUnit: 'nm',
    }),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('NA', 'Numerical aperture of a fiber', 'coefficient'),
    defineVariable('theta_a', 'Acceptance half-angle in air', 'angle', {
      min: 0,
      max: Math.PI / 2,
    }),
  ],
  equations: [
    bindFormula('snells-law', {}, { optionalSymbol: 'theta_2' }),
    bindFormula('refractive-index', { n: 'n_1', v: 'v_1' }),
    bindFormula('refractive-index', { n: 'n_2', v: 'v_2' }),
    bindFormula('critical-angle', {}, { optionalSymbol: 'theta_c' }),
    bindFormula('brewster-angle'),
    bindFormula('wavelength-in-medium', { lambda_n: 'lambda_1', lambda: 'lambda_0', n: 'n_1' }),
    bindFormula('wavelength-in-medium', { lambda_n: 'lambda_2', lambda: 'lambda_0', n: 'n_2' }),
    bindFormula('light-wave-speed', { lambda: 'lambda_0' }),
    defineQuantity('Numerical aperture', 'NA^2 = n_1^2 - n_2^2', { optionalSymbol: 'NA' }),
    defineQuantity('Acceptance angle', 'NA = sin(theta_a)', { optionalSymbol: 'theta_a' }),
  ],
  example: {
    situation: 'A ray in air meets a plastic block at 52.0° and continues inside at 32.0°.',
    unknown: 'v_2',
    inputs: { n_1: '1.00', theta_1: '52.0 deg', theta_2: '32.0 deg' },
    expectedSiValues: [2.01604e8],
  },
};
