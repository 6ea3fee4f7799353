import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const glowingStarSet: EquationSet = {
  id: 'glowing-star',
  name: 'Star as a blackbody',
  branch: 'modern',
  stage: 'advanced-university',
  summary:
    "A star's color gives its temperature, and its brightness and distance then give its size.",
  keywords: ["Wien's law", 'Stefan-Boltzmann', 'luminosity', 'flux', 'parallax', 'blackbody'],
  assumptions: ['The star is a spherical blackbody', 'Nothing absorbs its light on the way'],
  diagramId: 'high-energy-situations/glowing-star',
  variables: [
    defineVariable('lambda_max', 'Peak wavelength', 'wavelength', { defaultUnit: 'nm' }),
    defineVariable('T', 'Surface temperature', 'temperature'),
    defineVariable('R', 'Radius', 'length', {
      defaultUnit: 'km',
      commonValues: 'astronomicalRadius',
    }),
    defineVariable('L', 'Luminosity', 'luminosity'),
    defineVariable('d', 'Distance', 'astronomicalDistance'),
    defineVariable('F', 'Flux received', 'intensity'),
    defineVariable('p', 'Parallax', 'angle', { min: 0, max: Math.PI / 2, defaultUnit: 'arcsec' }),
    defineVariable('I', 'Flux at the surface', 'intensity'),
    defineVariable('A', 'Surface area', 'area'),
  ],
  equations: [
    bindFormula('wien-displacement-law'),
    bindFormula('stellar-luminosity'),
    bindFormula('blackbody-flux'),
    bindFormula('sphere-surface-area', { r: 'R' }),
    bindFormula('intensity-power-area', { P: 'L' }),
    bindFormula('point-source-intensity', { I: 'F', P: 'L', r: 'd' }),
    bindFormula('parallax-distance'),
  ],
  example: {
    situation: 'A star 25.0 ly away peaks at 302 nm and delivers 2.20 × 10⁻⁸ W/m² to a telescope.',
    unknown: 'R',
    inputs: { lambda_max: '302 nm', d: '25.0 ly', F: '2.20e-8 W/m^2' },
    expectedSiValues: [1.60013e9],
  },
};
