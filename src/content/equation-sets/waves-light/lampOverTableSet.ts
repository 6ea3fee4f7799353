import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

export const lampOverTableSet: EquationSet = {
  id: 'lamp-over-table',
  name: 'Lamp above a table',
  branch: 'waves-light',
  stage: 'high-school',
  summary:
    'The light of a lamp spreads out, so a surface gets less of it farther away and at a slant.',
  keywords: ['illuminance', 'lumens', 'lux', 'candela', 'luminous flux', 'photometry'],
  assumptions: [
    'The lamp is small and shines equally in all directions',
    'No light is reflected onto the table',
    'The patch is small enough to be evenly lit',
  ],
  diagramId: 'optics-situations/lamp-over-table',
  variables: [
    defineVariable('Phi', 'Luminous flux of the lamp', 'luminousFlux'),
    defineVariable('h', 'Height of the lamp', 'length'),
    defineVariable('E_0', 'Illuminance directly below', 'illuminance'),
    defineVariable('I', 'Luminous intensity', 'luminousIntensity'),
    defineVariable('x', 'Distance along the table to a patch', 'length'),
    defineVariable('d', 'Distance from the lamp to the patch', 'length'),
    defineVariable('theta', 'Angle from the vertical', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('E', 'Illuminance of the patch', 'illuminance'),
    defineVariable('A', 'Area of the patch', 'area'),
    defineVariable('Phi_A', 'Luminous flux on the patch', 'luminousFlux'),
  ],
  equations: [
    defineQuantity('Flux in all directions', 'Phi = 4*pi*I'),
    bindFormula('illuminance-point-source', { E: 'E_0', d: 'h' }),
    bindFormula(
      'illuminance-point-source',
      { I: 'I*cos(theta)' },
      { name: 'Illuminance at a slant' },
    ),
    bindFormula('displacement-magnitude', { y: 'h' }, { name: 'Distance to the patch' }),
    defineQuantity('Angle of the light', 'x = h*tan(theta)'),
    defineQuantity('Height of the lamp', 'h = d*cos(theta)'),
    defineQuantity('Illuminance from flux', 'E = Phi_A/A'),
    defineRelation(
      'Illuminance away from the center',
      'E = E_0*cos(theta)^3',
      {
        E_0: 'E/cos(theta)^3',
        theta: 'acos(cbrt(E/E_0))',
      },
      { theta: 'No patch is brighter than the point directly below the lamp.' },
    ),
  ],
  example: {
    situation:
      'A 1250 lm bulb hangs 1.40 m above a table. A book lies 0.900 m from the point below it.',
    unknown: 'E',
    inputs: { Phi: '1250 lm', h: '1.40 m', x: '0.900 m' },
    expectedSiValues: [30.2071],
  },
};
