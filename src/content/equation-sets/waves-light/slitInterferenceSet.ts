import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const slitInterferenceSet: EquationSet = {
  id: 'slit-interference',
  name: 'Double slit or grating',
  branch: 'waves-light',
  stage: 'high-school',
  summary:
    'Light from evenly spaced slits makes bright fringes where the paths differ by whole wavelengths.',
  keywords: [
    "Young's experiment",
    'interference',
    'diffraction grating',
    'fringe',
    'lines per millimeter',
    'intensity',
  ],
  assumptions: [
    'The light has one wavelength and meets the slits head-on',
    'The screen is far away compared with the slit spacing',
    'Intensities apply to two very narrow slits, not to a grating',
    'An intensity gives the nearest such point to the center',
  ],
  diagramId: 'optics-situations/slit-interference',
  variables: [
    defineVariable('lambda', 'Wavelength', 'wavelength', {
      defaultUnit: 'nm',
      commonValues: 'lightWavelength',
    }),
    defineVariable('d', 'Slit spacing', 'length', { defaultUnit: 'mm' }),
    defineVariable('m', 'Order of the bright fringe', 'quantumNumber'),
    defineVariable('L', 'Distance to the screen', 'length'),
    defineVariable('y', 'Distance of that fringe from the center', 'length', { defaultUnit: 'cm' }),
    defineVariable('theta', 'Angle of that fringe', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('N', 'Lines per unit length', 'inverseLength'),
    defineVariable('theta_1', 'Angle of the first bright fringe', 'angle', {
      min: 0,
      max: Math.PI / 2,
    }),
    defineVariable('y_1', 'Fringe spacing, from the center to the first fringe', 'length', {
      defaultUnit: 'cm',
    }),
    defineVariable('Delta_x', 'Path difference', 'length', { defaultUnit: 'nm' }),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('I_rel', 'Intensity at any point, relative to the center', 'fraction'),
    defineVariable('phi', 'Phase difference at that point', 'angle', {
      min: 0,
      defaultUnit: 'rad',
    }),
    defineVariable('theta_P', 'Angle of that point', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('y_P', 'Distance of that point from the center', 'length', {
      defaultUnit: 'cm',
    }),
    defineVariable('I_0', 'Intensity at the center', 'intensity'),
    defineVariable('I', 'Intensity at that point', 'intensity'),
  ],
  equations: [
    bindFormula('double-slit-maxima'),
    defineQuantity('Position on the screen', 'y = L*tan(theta)'),
    bindFormula(
      'double-slit-maxima',
      { m: '1', theta: 'theta_1' },
      { name: 'First bright fringe' },
    ),
    defineQuantity('Position on the screen', 'y_1 = L*tan(theta_1)'),
    defineQuantity('Spacing of the lines', 'd = 1/N'),
    defineQuantity('Path difference at a bright fringe', 'Delta_x = m*lambda'),
    bindFormula('light-wave-speed'),
    defineQuantity('Angle of a higher order', 'sin(theta) = m*sin(theta_1)'),
    bindFormula('path-phase-difference', { Delta_phi: 'phi', Delta_x: 'd*sin(theta_P)' }),
    defineQuantity('Double-slit intensity', 'I_rel = cos(phi/2)^2'),
    defineQuantity('Position on the screen', 'y_P = L*tan(theta_P)'),
    defineQuantity('Relative intensity', 'I_rel = I/I_0'),
    defineQuantity('Path difference at that angle', 'Delta_x = d*sin(theta)'),
  ],
  example: {
    situation:
      'A 532 nm laser shines through slits 0.150 mm apart onto a wall 2.40 m away. Find the third bright fringe.',
    unknown: 'y',
    inputs: { lambda: '532 nm', d: '0.150 mm', m: '3', L: '2.40 m' },
    expectedSiValues: [0.0255374],
  },
};
