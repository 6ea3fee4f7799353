import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const resolvingPowerSet: EquationSet = {
  id: 'resolving-power',
  name: 'Resolving two distant points',
  branch: 'waves-light',
  stage: 'intro-university',
  summary:
    'Diffraction at a round opening limits how close two points can be and still look separate.',
  keywords: ['Rayleigh criterion', 'telescope', 'resolution', 'aperture', 'eye', 'beam spread'],
  assumptions: [
    'Only diffraction blurs the image',
    'The opening is circular and the angle is small',
  ],
  diagramId: 'optics-situations/resolving-power',
  variables: [
    defineVariable('lambda', 'Wavelength', 'wavelength', {
      defaultUnit: 'nm',
      commonValues: 'lightWavelength',
    }),
    defineVariable('D', 'Diameter of the opening', 'length'),
    defineVariable('L', 'Distance to the points', 'astronomicalDistance', { defaultUnit: 'm' }),
    defineVariable('s', 'Smallest separation resolved', 'astronomicalDistance', {
      defaultUnit: 'm',
    }),
    defineVariable('theta', 'Smallest angle resolved', 'angle', {
      min: 0,
      max: Math.PI / 2,
      defaultUnit: 'rad',
    }),
    defineVariable('r', 'Radius of the opening', 'length'),
    defineVariable('f', 'Focal length', 'length'),
    defineVariable('x', 'Separation of the two images', 'length', { defaultUnit: 'um' }),
    defineVariable('nu', 'Frequency', 'frequency'),
  ],
  equations: [
    bindFormula('rayleigh-criterion'),
    bindFormula('arc-length', { r: 'L' }, { name: 'Separation at a distance' }),
    bindFormula('arc-length', { s: 'x', r: 'f' }, { name: 'Separation in the focal plane' }),
    bindFormula('circle-diameter', { d: 'D' }),
    bindFormula('light-wave-speed', { f: 'nu' }),
  ],
  example: {
    situation: 'A camera with a 35.0 cm mirror looks down from 620 km in 500 nm light.',
    unknown: 's',
    inputs: { lambda: '500 nm', D: '35.0 cm', L: '620 km' },
    expectedSiValues: [1.08057],
  },
};
