import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const resolvingPowerSet: EquationSet = {
  id: 'resolving-power',
  name: 'Resolving two distant points',
  branch: 'waves-light',
  stage: 'intro-university',
  summary:
    'Diffraction at a round opening limits how close two points can be and still look separate.',
  keywords: [
    'Rayleigh criterion',
    'telescope',
    'resolution',
    'aperture',
    'eye',
    'beam spread',
    'f-number',
    'microscope',
    'numerical aperture',
  ],
  assumptions: [
    'Only diffraction blurs the image',
    'The opening is circular and the angle is small',
    "A microscope's sample is close, so its numerical aperture sets the limit instead",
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
    defineVariable('N', 'F-number', 'coefficient'),
    defineVariable('n', 'Refractive index in front of a microscope objective', 'refractiveIndex'),
    defineVariable('alpha', 'Half-angle of the light that it collects', 'angle', {
      min: 0,
      max: Math.PI / 2,
    }),
    defineVariable('NA', 'Numerical aperture', 'coefficient'),
    defineVariable('d_min', 'Smallest detail that the microscope resolves', 'length', {
      defaultUnit: 'nm',
    }),
  ],
  equations: [
    bindFormula('rayleigh-criterion'),
    bindFormula('arc-length', { r: 'L' }, { name: 'Separation at a distance' }),
    bindFormula('arc-length', { s: 'x', r: 'f' }, { name: 'Separation in the focal plane' }),
    bindFormula('circle-diameter', { d: 'D' }),
    bindFormula('light-wave-speed', { f: 'nu' }),
    defineQuantity('F-number', 'N = f/D'),
    defineQuantity('Separation from the f-number', 'x = 1.22*lambda*N'),
    defineQuantity('Numerical aperture', 'NA = n*sin(alpha)'),
    defineQuantity('Resolution of a microscope', 'd_min = 0.61*lambda/NA'),
  ],
  example: {
    situation: 'A camera with a 35.0 cm mirror looks down from 620 km in 500 nm light.',
    unknown: 's',
    inputs: { lambda: '500 nm', D: '35.0 cm', L: '620 km' },
    expectedSiValues: [1.08057],
  },
};
