import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const hydraulicLiftSet: EquationSet = {
  id: 'hydraulic-lift',
  name: 'Hydraulic lift',
  branch: 'heat-fluids',
  stage: 'middle-school',
  summary:
    'A small push on a narrow piston makes a large force on a wide one, because the pressure is the same on both.',
  keywords: ["Pascal's principle", 'piston', 'jack', 'brakes', 'pressure'],
  assumptions: [
    'The liquid cannot be squeezed',
    'Both pistons are round, light and at the same height',
    'There is no friction',
  ],
  diagramId: 'fluid-situations/hydraulic-lift',
  variables: [
    defineVariable('F_1', 'Force on the small piston', 'forceMagnitude'),
    defineVariable('F_2', 'Force from the large piston', 'forceMagnitude'),
    defineVariable('d_1', 'Diameter of the small piston', 'length', { defaultUnit: 'cm' }),
    defineVariable('d_2', 'Diameter of the large piston', 'length', { defaultUnit: 'cm' }),
    defineVariable('A_1', 'Area of the small piston', 'area'),
    defineVariable('A_2', 'Area of the large piston', 'area'),
    defineVariable('P', 'Pressure in the liquid', 'pressure'),
    defineVariable('m', 'Mass lifted', 'mass'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('s_1', 'Distance the small piston moves', 'length', { defaultUnit: 'cm' }),
    defineVariable('s_2', 'Distance the large piston moves', 'length', { defaultUnit: 'cm' }),
    defineVariable('W', 'Work done', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('circle-area', { A: 'A_1', r: 'd_1/2' }),
    bindFormula('circle-area', { A: 'A_2', r: 'd_2/2' }),
    bindFormula('pressure', { F: 'F_1', A: 'A_1' }),
    bindFormula('pressure', { F: 'F_2', A: 'A_2' }),
    bindFormula('hydraulic-press'),
    bindFormula('hydraulic-press-diameters'),
    bindFormula('weight', { W: 'F_2' }),
    defineQuantity('The liquid keeps its volume', 'A_1*s_1 = A_2*s_2'),
    bindFormula('work', { F: 'F_1', d: 's_1' }),
    bindFormula('work', { F: 'F_2', d: 's_2' }),
  ],
  example: {
    situation: 'A garage lift with pistons 3.00 cm and 24.0 cm across holds up a 1300 kg car.',
    unknown: 'F_1',
    inputs: { m: '1300 kg', g: '9.81 m/s^2', d_1: '3.00 cm', d_2: '24.0 cm' },
    expectedSiValues: [199.266],
  },
};
