import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

export const thinLensSet: EquationSet = {
  id: 'thin-lens',
  name: 'Image formed by a lens',
  branch: 'waves-light',
  stage: 'high-school',
  summary: 'A thin lens forms an image whose position and size depend on where the object is.',
  keywords: [
    'focal length',
    'magnification',
    'diopter',
    'real image',
    'virtual image',
    'camera',
    'lenses in contact',
    'f-number',
    'f-stop',
    'magnifying glass',
    'projector',
    'glasses',
    'plano-convex',
  ],
  assumptions: [
    'The lens is thin and in air, and the rays stay near its axis',
    'A diverging lens has a negative focal length',
    'A virtual image has a negative distance, and an inverted image a negative height',
    'Two thin lenses in contact act as one lens',
  ],
  diagramId: 'optics-situations/thin-lens',
  variables: [
    defineVariable('f', 'Focal length', 'displacement', { defaultUnit: 'cm' }),
    defineVariable('d_o', 'Object distance', 'length', { canBeInfinite: true, defaultUnit: 'cm' }),
    defineVariable('d_i', 'Image distance', 'displacement', {
      canBeInfinite: true,
      defaultUnit: 'cm',
    }),
    defineVariable('h_o', 'Object height', 'length', { defaultUnit: 'cm' }),
    defineVariable('h_i', 'Image height', 'displacement', { defaultUnit: 'cm' }),
    defineVariable('m', 'Magnification', 'signedRatio'),
    defineVariable('P', 'Power of the lens', 'opticalPower'),
    defineVariable('n', 'Refractive index of the lens', 'refractiveIndex'),
    defineVariable('R_1', 'Front radius (positive if convex, infinite if flat)', 'displacement', {
      canBeInfinite: true,
      defaultUnit: 'cm',
    }),
    defineVariable('R_2', 'Back radius (negative if convex, infinite if flat)', 'displacement', {
      canBeInfinite: true,
      defaultUnit: 'cm',
    }),
    defineVariable('f_1', 'First focal length, for two lenses in contact', 'displacement', {
      defaultUnit: 'cm',
    }),
    defineVariable('f_2', 'Second focal length', 'displacement', { defaultUnit: 'cm' }),
    defineVariable('P_1', 'Power of the first lens', 'opticalPower'),
    defineVariable('P_2', 'Power of the second lens', 'opticalPower'),
    defineVariable('D', 'Diameter of the aperture', 'length', { defaultUnit: 'mm' }),
    defineVariable('N', 'F-number of a converging lens', 'coefficient'),
    defineVariable('L', 'Distance from the object to the image', 'displacement', {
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
    bindFormula('lens-power', { P: 'P_1', f: 'f_1' }),
    bindFormula('lens-power', { P: 'P_2', f: 'f_2' }),
    defineQuantity('Lenses in contact', 'P = P_1 + P_2'),
    defineQuantity('F-number', 'N = f/D', { optionalSymbol: 'N' }),
    defineQuantity('Object to image', 'L = d_o + d_i'),
    defineQuantity('Object to image, from the magnification', 'L = d_o*(1 - m)'),
    defineRelation(
      'Lens between an object and a screen',
      'f = d_o*(L - d_o)/L',
      {
        d_o: [
          {
            expression: '(L - sqrt(L^2 - 4*f*L))/2',
            meaning: 'The lens is nearer to the object, and the image is enlarged.',
          },
          {
            expression: '(L + sqrt(L^2 - 4*f*L))/2',
            meaning: 'The lens is nearer to the screen, and the image is reduced.',
          },
        ],
        L: 'd_o^2/(d_o - f)',
      },
      { d_o: 'A sharp image needs at least four focal lengths between the object and the screen.' },
    ),
  ],
  example: {
    situation:
      'A candle flame 3.00 cm tall stands 25.0 cm from a lens with a focal length of 15.0 cm.',
    unknown: 'h_i',
    inputs: { f: '15.0 cm', d_o: '25.0 cm', h_o: '3.00 cm' },
    expectedSiValues: [-0.045],
  },
};
