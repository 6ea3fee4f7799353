import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const curvedMirrorSet: EquationSet = {
  id: 'curved-mirror',
  name: 'Image formed by a curved mirror',
  branch: 'waves-light',
  stage: 'high-school',
  summary: 'A spherical mirror focuses light at half its radius of curvature.',
  keywords: ['concave', 'convex', 'focal length', 'magnification', 'radius of curvature'],
  assumptions: [
    'The rays stay near the axis',
    'A convex mirror has a negative radius and focal length',
    'An image behind the mirror has a negative distance, and an inverted image a negative height',
  ],
  diagramId: 'optics-situations/curved-mirror',
  variables: [
    defineVariable('R', 'Radius of curvature', 'displacement', { defaultUnit: 'cm' }),
    defineVariable('f', 'Focal length', 'displacement', { defaultUnit: 'cm' }),
    defineVariable('d_o', 'Object distance', 'length', { canBeInfinite: true, defaultUnit: 'cm' }),
    defineVariable('d_i', 'Image distance', 'displacement', {
      canBeInfinite: true,
      defaultUnit: 'cm',
    }),
    defineVariable('h_o', 'Object height', 'length', { defaultUnit: 'cm' }),
    defineVariable('h_i', 'Image height', 'displacement', { defaultUnit: 'cm' }),
    defineVariable('m', 'Magnification', 'signedRatio'),
  ],
  equations: [
    bindFormula('mirror-focal-length'),
    bindFormula('thin-lens-equation', {}, { name: 'Mirror equation' }),
    bindFormula('magnification-distances'),
    bindFormula('magnification-heights'),
    defineQuantity('Object distance for a magnification', 'd_o = f*(1 - 1/m)'),
  ],
  example: {
    situation:
      'A lemon lies 26.0 cm from the bulging side of a shiny kettle, which curves with a radius of 11.0 cm.',
    unknown: 'd_i',
    inputs: { R: '-11.0 cm', d_o: '26.0 cm' },
    expectedSiValues: [-0.0453968],
  },
};
