import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const chargedSphereSet: EquationSet = {
  id: 'charged-sphere',
  name: 'Charged metal sphere',
  branch: 'electromagnetism',
  stage: 'intro-university',
  summary:
    'The radius of a lone conductor sets its capacitance, and so its potential and field for any charge.',
  keywords: ['isolated sphere', 'capacitance', 'Van de Graaff', 'conductor', 'breakdown'],
  assumptions: [
    'The sphere is in air or a vacuum, far from everything else',
    'The potential is zero far away, and a positive field points outward',
  ],
  diagramId: 'electrostatics-situations/charged-sphere',
  variables: [
    defineVariable('R', 'Radius', 'length', { defaultUnit: 'cm' }),
    defineVariable('Q', 'Charge', 'charge'),
    defineVariable('V', 'Potential of the sphere', 'voltage'),
    defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'pF' }),
    defineVariable('E_s', 'Field at the surface', 'electricField'),
    defineVariable('sigma', 'Surface charge density', 'surfaceChargeDensity'),
    defineVariable('U', 'Stored energy', 'energyMagnitude'),
    defineVariable('r', 'Distance from the center', 'length', { defaultUnit: 'cm' }),
    defineVariable('E', 'Field at that distance', 'electricField'),
    defineVariable('V_r', 'Potential at that distance', 'voltage'),
  ],
  equations: [
    defineQuantity('Capacitance of an isolated sphere', 'C = 4*pi*vacuumPermittivity*R'),
    bindFormula('capacitance'),
    bindFormula('capacitor-energy'),
    bindFormula('capacitor-energy-charge'),
    bindFormula('point-charge-field', { E: 'E_s', r: 'R' }, { name: 'Field at the surface' }),
    defineQuantity('Potential and field at the surface', 'V = E_s*R'),
    bindFormula('conductor-surface-field', { E: 'E_s' }),
    bindFormula('point-charge-field'),
    bindFormula('point-charge-potential', { V: 'V_r' }),
    defineQuantity('Potential outside', 'V_r = V*R/r'),
  ],
  conditions: [
    {
      constraint: 'r >= R',
      reason: 'Inside, the field is zero and the potential is that of the sphere.',
    },
  ],
  example: {
    situation:
      'A dome with a radius of 14.0 cm is charged until the field at its surface is 2.40 MV/m.',
    unknown: 'U',
    inputs: { R: '14.0 cm', E_s: '2.40 MV/m' },
    expectedSiValues: [0.879296],
  },
};
