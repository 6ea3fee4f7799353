import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const currentInWireSet: EquationSet = {
  id: 'current-in-wire',
  name: 'Current in a wire',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary: 'The size and material of a wire set its resistance, and how fast its electrons drift.',
  keywords: ['resistivity', 'drift velocity', 'current density', 'cable', 'voltage drop'],
  assumptions: [
    'The wire is uniform, round and at one temperature',
    'Each carrier has one elementary charge',
  ],
  diagramId: 'circuit-situations/current-in-wire',
  variables: [
    defineVariable('L', 'Length', 'length'),
    defineVariable('d', 'Diameter', 'length', { defaultUnit: 'mm' }),
    defineVariable('rho', 'Resistivity', 'resistivity'),
    defineVariable('R', 'Resistance', 'resistance'),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('V', 'Voltage across the wire', 'voltageMagnitude'),
    defineVariable('P', 'Power lost as heat', 'power'),
    defineVariable('r', 'Radius', 'length', { defaultUnit: 'mm' }),
    defineVariable('A', 'Cross-sectional area', 'area'),
    defineVariable('J', 'Current density', 'currentDensity', { min: 0 }),
    defineVariable('E', 'Electric field in the wire', 'electricFieldMagnitude'),
    defineVariable('n', 'Free electrons per unit volume', 'numberDensity'),
    defineVariable('v_d', 'Drift speed', 'speed'),
  ],
  equations: [
    bindFormula('circle-diameter'),
    bindFormula('circle-area'),
    bindFormula('wire-resistance'),
    bindFormula('ohms-law'),
    bindFormula('joule-heating-power'),
    bindFormula('electric-power'),
    bindFormula('current-density'),
    bindFormula('uniform-field-voltage', { d: 'L' }, { name: 'Uniform field along the wire' }),
    bindFormula('microscopic-ohms-law'),
    bindFormula('drift-velocity-current', { q: 'elementaryCharge' }),
  ],
  example: {
    situation: 'A copper wire 30.0 m long and 1.60 mm in diameter carries 12.0 A.',
    unknown: 'V',
    inputs: { L: '30.0 m', d: '1.60 mm', rho: '1.68e-8 ohm*m', I: '12.0 A' },
    expectedSiValues: [3.00803],
  },
};
