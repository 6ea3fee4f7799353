import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const parallelPlatesSet: EquationSet = {
  id: 'parallel-plates',
  name: 'Parallel plates',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary: 'Two charged plates store energy and make a uniform field in the gap between them.',
  keywords: ['capacitor', 'capacitance', 'uniform field', 'stored energy', 'surface charge'],
  assumptions: [
    'The gap holds air or a vacuum',
    'The gap is small beside the plates, so edge effects are negligible',
  ],
  diagramId: 'electrostatics-situations/parallel-plates',
  variables: [
    defineVariable('A', 'Area of one plate', 'area'),
    defineVariable('d', 'Gap', 'length', { defaultUnit: 'mm' }),
    defineVariable('V', 'Voltage', 'voltageMagnitude'),
    defineVariable('C', 'Capacitance', 'capacitance'),
    defineVariable('Q', 'Charge on one plate', 'chargeMagnitude'),
    defineVariable('E', 'Electric field', 'electricFieldMagnitude'),
    defineVariable('U', 'Stored energy', 'energyMagnitude'),
    defineVariable('sigma', 'Surface charge density', 'surfaceChargeDensity', { min: 0 }),
    defineVariable('u', 'Energy density', 'energyDensity'),
    defineVariable('r', 'Radius, if the plates are round', 'length', { defaultUnit: 'cm' }),
    defineVariable('q', 'Charge placed in the gap', 'chargeMagnitude'),
    defineVariable('F', 'Force on that charge', 'forceMagnitude'),
  ],
  equations: [
    bindFormula('parallel-plate-capacitance', { kappa: '1' }),
    bindFormula('capacitance'),
    bindFormula('uniform-field-voltage'),
    bindFormula('capacitor-energy'),
    bindFormula('capacitor-energy-charge'),
    bindFormula('capacitor-energy-charge-voltage'),
    bindFormula('surface-charge-density'),
    bindFormula('conductor-surface-field'),
    bindFormula('electric-energy-density', { u_E: 'u' }),
    bindFormula('circle-area'),
    bindFormula('electric-field-force'),
  ],
  example: {
    situation: 'Two round plates of radius 12.0 cm are 2.00 mm apart and connected to 500 V.',
    unknown: 'Q',
    inputs: { r: '12.0 cm', d: '2.00 mm', V: '500 V' },
    expectedSiValues: [1.00139e-7],
  },
};
