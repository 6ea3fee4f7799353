import type { EquationSet } from '@/domain/solver/equationSet';
import { NUMERIC } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

export const singleSlitSet: EquationSet = {
  id: 'single-slit',
  name: 'Single slit',
  branch: 'waves-light',
  stage: 'intro-university',
  summary:
    'Light spreads after a narrow slit into a wide central band with dark fringes on each side.',
  keywords: ['diffraction', 'central maximum', 'dark fringe', 'slit width', 'intensity'],
  assumptions: [
    'The light has one wavelength and meets the slit head-on',
    'The screen is far away compared with the slit width',
    'A relative intensity under 4.7% also occurs in the side bands',
  ],
  diagramId: 'optics-situations/single-slit',
  variables: [
    defineVariable('lambda', 'Wavelength', 'wavelength', {
      defaultUnit: 'nm',
      commonValues: 'lightWavelength',
    }),
    defineVariable('a', 'Slit width', 'length', { defaultUnit: 'mm' }),
    defineVariable('L', 'Distance to the screen', 'length'),
    defineVariable('w', 'Width of the central band', 'length', { defaultUnit: 'cm' }),
    defineVariable('theta_1', 'Angle of the first dark fringe', 'angle', {
      min: 0,
      max: Math.PI / 2,
    }),
    defineVariable('y_1', 'Distance of the first dark fringe from the center', 'length', {
      defaultUnit: 'cm',
    }),
    defineVariable('m', 'Order of another dark fringe', 'quantumNumber'),
    defineVariable('theta', 'Angle of that fringe', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('y', 'Distance of that fringe from the center', 'length', { defaultUnit: 'cm' }),
    defineVariable('I_rel', 'Intensity at any point, relative to the center', 'fraction'),
    defineVariable('beta', 'Half the phase difference across the slit', 'angle', {
      min: 0,
      // The bound puts a sample of the numeric search on every dark fringe, so no band is skipped.
      max: 10 * Math.PI,
      limitReason: 'Intensities are given out to the tenth dark fringe.',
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
    bindFormula('single-slit-minima', { m: '1', theta: 'theta_1' }, { name: 'First dark fringe' }),
    defineQuantity('Position on the screen', 'y_1 = L*tan(theta_1)'),
    defineQuantity('Width of the central band', 'w = 2*y_1'),
    bindFormula('single-slit-minima'),
    defineQuantity('Position on the screen', 'y = L*tan(theta)'),
    defineQuantity('Angle of a higher order', 'sin(theta) = m*sin(theta_1)'),
    defineQuantity('Phase across the slit', 'beta = pi*a*sin(theta_P)/lambda'),
    defineRelation('Single-slit intensity', 'I_rel = (sin(beta)/beta)^2', { beta: NUMERIC }),
    defineQuantity('Position on the screen', 'y_P = L*tan(theta_P)'),
    defineQuantity('Relative intensity', 'I_rel = I/I_0'),
  ],
  example: {
    situation:
      'A 650 nm laser and a slit make a central band 3.20 cm wide on a screen 1.80 m away.',
    unknown: 'a',
    inputs: { lambda: '650 nm', w: '3.20 cm', L: '1.80 m' },
    expectedSiValues: [7.31279e-5],
  },
};
