import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const blockOnFloorSet: EquationSet = {
  id: 'block-on-floor',
  name: 'Block resting on the floor',
  branch: 'mechanics',
  stage: 'middle-school',
  summary: 'The size and material of a block set its weight and the pressure under it.',
  keywords: ['density', 'volume', 'weight', 'pressure', 'area'],
  assumptions: [
    'The block is solid and made of one material',
    'Its whole base touches a level floor',
  ],
  diagramId: 'force-situations/block-on-floor',
  variables: [
    defineVariable('l', 'Length', 'length'),
    defineVariable('w', 'Width', 'length'),
    defineVariable('h', 'Height', 'length'),
    defineVariable('rho', 'Density', 'density'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('A', 'Area of the base', 'area'),
    defineVariable('V', 'Volume', 'volume'),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('W', 'Weight', 'forceMagnitude'),
    defineVariable('P', 'Pressure on the floor', 'pressure'),
  ],
  equations: [
    bindFormula('rectangle-area'),
    bindFormula('box-volume'),
    bindFormula('prism-volume'),
    bindFormula('density'),
    bindFormula('weight'),
    bindFormula('pressure', { F: 'W' }),
    bindFormula('hydrostatic-pressure', {}, { name: 'Pressure under a uniform column' }),
  ],
  example: {
    situation:
      'A granite step is 90.0 cm long, 30.0 cm wide and 15.0 cm high. Granite has a density of 2700 kg/m³.',
    unknown: 'W',
    inputs: { l: '90.0 cm', w: '30.0 cm', h: '15.0 cm', rho: '2700 kg/m^3', g: '9.81 m/s^2' },
    expectedSiValues: [1072.72],
  },
};
