import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const thinLensSet: EquationSet = {
  id: 'thin-lens',
  name: 'Image formed by a lens',
  branch: 'waves-light',
  stage: 'high-school',
  summary: 'A thin lens forms an image whose position and size depend on where the object is.',
  keywords: ['focal length', 'magnification', 'diopter', 'real image', 'virtual image', 'camera'],
  assumptions: [
    'The lens is thin and in air, and the rays stay near its axis',
    'A diverging lens has a negative focal length',
    'A virtual image has a negative distance, and an inverted image a negative height',
  ],
  diagramId: 'optics-situations/thin-lens',
  variables: [
    defineVariable('f', 'Focal length', 'displacement', { defaultUnit: 'cm' }),
    defineVariable('d_o', 'Object distance', 'length', { defaultUnit: 'cm' }),
    defineVariable('d_i', 'Image distance', 'displacement', { defaultUnit: 'cm' }),
    defineVariable('h_o', 'Object height', 'length', { defaultUnit: 'cm' }),
    defineVariable('h_i', 'Image height', 'displacement', { defaultUnit: 'cm' }),
    defineVariable('m', 'Magnification', 'signedRatio'),
    defineVariable('P', 'Power of the lens', 'opticalPower'),
    defineVariable('n', 'Refractive index of the lens', 'refractiveIndex'),
    defineVariable('R_1', 'Front radius (positive if convex)', 'displacement', {
      defaultUnit: 'cm',
    }),
    defineVariable('R_2', 'Back radius (negative if convex)', 'displacement', {
      defaultUnit: 'cm',
    }),
  ],
  equations: [
    bindFormula('thin-lens-equation'),
    bindFormula('magnification-distances'),
    bindFormula('magnification-heights'),
    bindFormula('lens-power'),
    bindFormula('lens-power-distances'),
    defineQuantity('Object distance for a magnification', 'd_o = f*(1 - 1/m)'),
    bindFormula('lensmakers-equation', { n_0: '1' }),
  ],
  example: {
    situation:
      'A candle flame 3.00 cm tall stands 25.0 cm from a lens with a focal length of 15.0 cm.',
    unknown: 'h_i',
    inputs: { f: '15.0 cm', d_o: '25.0 cm', h_o: '3.00 cm' },
    expectedSiValues: [-0.045],
  },
};
