import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const solenoidSet: EquationSet = {
  id: 'solenoid',
  name: 'Solenoid or thin toroid',
  branch: 'electromagnetism',
  stage: 'intro-university',
  summary:
    'A long coil makes a uniform field inside itself, stores energy in it and resists changes in its current.',
  keywords: [
    'inductance',
    'magnetic field',
    'stored energy',
    'self-induction',
    'electromagnet',
    'toroidal coil',
  ],
  assumptions: ['The coil is much longer than it is wide', 'Its core is air or a vacuum'],
  diagramId: 'magnetism-situations/solenoid',
  variables: [
    defineVariable('N', 'Number of turns', 'count', { min: 1 }),
    defineVariable('ell', 'Length', 'length'),
    defineVariable('r', 'Radius', 'length', { defaultUnit: 'cm' }),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('B', 'Field inside', 'magneticFieldMagnitude'),
    defineVariable('L', 'Inductance', 'inductance'),
    defineVariable('U', 'Stored energy', 'energyMagnitude'),
    defineVariable('n', 'Turns per unit length', 'turnDensity'),
    defineVariable('d', 'Diameter', 'length', { defaultUnit: 'cm' }),
    defineVariable('A', 'Cross-sectional area', 'area'),
    defineVariable('Phi', 'Flux through one turn', 'magneticFlux', { min: 0 }),
    defineVariable('u_B', 'Energy density', 'energyDensity'),
    defineVariable('Delta_t', 'Time to switch the current off', 'time'),
    defineVariable('emf', 'Average emf while switching off', 'voltageMagnitude'),
    defineVariable('R', 'Ring radius, if it is bent into a thin toroid', 'length', {
      defaultUnit: 'cm',
    }),
  ],
  equations: [
    bindFormula('solenoid-field', { L: 'ell' }),
    defineQuantity('Turns per unit length', 'n = N/ell'),
    bindFormula(
      'solenoid-field-turn-density',
      { mu_r: '1' },
      { name: 'Field from the turns per unit length' },
    ),
    bindFormula('circle-area'),
    bindFormula('circle-diameter'),
    bindFormula('solenoid-inductance'),
    defineQuantity('Flux through one turn', 'Phi = B*A'),
    bindFormula('inductance-flux-linkage'),
    bindFormula('inductor-energy'),
    bindFormula('magnetic-energy-density'),
    bindFormula('inductor-emf', { Delta_I: 'I' }),
    bindFormula('circle-circumference', { C: 'ell', r: 'R' }, { name: 'Length around the ring' }),
  ],
  example: {
    situation: 'A 600-turn coil, 25.0 cm long and 3.00 cm across, carries 2.50 A.',
    unknown: 'U',
    inputs: { N: '600', ell: '25.0 cm', d: '3.00 cm', I: '2.50 A' },
    expectedSiValues: [0.00399719],
  },
};
