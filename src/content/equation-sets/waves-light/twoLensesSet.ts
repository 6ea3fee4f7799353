import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

const IN_CENTIMETERS = { defaultUnit: 'cm' };
const UP_TO_INFINITY = { ...IN_CENTIMETERS, canBeInfinite: true };

export const twoLensesSet: EquationSet = {
  id: 'two-lenses',
  name: 'Image formed by two lenses',
  branch: 'waves-light',
  stage: 'high-school',
  summary: 'The image that the first lens forms is the object of the second.',
  keywords: [
    'compound microscope',
    'lens combination',
    'lens system',
    'eyepiece',
    'objective',
    'final image',
  ],
  assumptions: [
    'Both lenses are thin and share one axis',
    'A diverging lens has a negative focal length, and a virtual image a negative distance',
    'A first image beyond the second lens is a virtual object, with a negative distance',
  ],
  diagramId: 'optics-situations/two-lenses',
  variables: [
    defineVariable('f_1', 'First focal length', 'displacement', IN_CENTIMETERS),
    defineVariable('f_2', 'Second focal length', 'displacement', IN_CENTIMETERS),
    defineVariable('L', 'Distance between the lenses', 'length', IN_CENTIMETERS),
    defineVariable('d_o', 'Object distance from the first lens', 'length', UP_TO_INFINITY),
    defineVariable(
      'd_i',
      'Final image distance from the second lens',
      'displacement',
      UP_TO_INFINITY,
    ),
    defineVariable(
      'd_i1',
      'First image distance from the first lens',
      'displacement',
      IN_CENTIMETERS,
    ),
    defineVariable('d_o2', 'Object distance for the second lens', 'displacement', IN_CENTIMETERS),
    defineVariable('m', 'Overall magnification', 'signedRatio'),
    defineVariable('m_1', 'Magnification of the first lens', 'signedRatio'),
    defineVariable('m_2', 'Magnification of the second lens', 'signedRatio'),
    defineVariable('h_o', 'Object height', 'length', IN_CENTIMETERS),
    defineVariable('h_i', 'Final image height', 'displacement', IN_CENTIMETERS),
  ],
  equations: [
    bindFormula('thin-lens-equation', { f: 'f_1', d_i: 'd_i1' }, { name: 'First lens' }),
    defineQuantity('The first image is the second object', 'd_o2 = L - d_i1'),
    bindFormula('thin-lens-equation', { f: 'f_2', d_o: 'd_o2' }, { name: 'Second lens' }),
    bindFormula('magnification-distances', { m: 'm_1', d_i: 'd_i1' }),
    bindFormula('magnification-distances', { m: 'm_2', d_o: 'd_o2' }),
    defineQuantity('Overall magnification', 'm = m_1*m_2'),
    bindFormula('magnification-heights'),
    bindFormula('magnification-focal-length', { m: 'm_1', f: 'f_1' }),
    bindFormula('magnification-focal-length', { m: 'm_2', f: 'f_2', d_o: 'd_o2' }),
  ],
  conditions: [
    {
      constraint: 'abs(d_o - f_1) > 0',
      reason:
        'The object is at the focal point of the first lens, so parallel rays reach the second, and the final image is at its focal point.',
    },
  ],
  example: {
    situation:
      'A stamp is 12.0 cm before a lens with a focal length of 8.00 cm. A second lens, of 6.00 cm, stands 33.0 cm behind the first.',
    unknown: 'm',
    inputs: { f_1: '8.00 cm', f_2: '6.00 cm', L: '33.0 cm', d_o: '12.0 cm' },
    expectedSiValues: [4],
  },
};
