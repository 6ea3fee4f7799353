import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const dielectricCapacitorSet: EquationSet = {
  id: 'dielectric-capacitor',
  name: 'Capacitor filled with a dielectric',
  branch: 'electromagnetism',
  stage: 'advanced-university',
  summary:
    "A dielectric polarizes, and its bound charge weakens the field that the plates' free charge makes.",
  keywords: [
    'dielectric constant',
    'polarization',
    'bound charge',
    'displacement field',
    'susceptibility',
  ],
  assumptions: [
    'The dielectric is linear, uniform and fills the gap',
    'Edge effects are negligible',
  ],
  diagramId: 'electrostatics-situations/dielectric-capacitor',
  variables: [
    defineVariable('A', 'Area of one plate', 'area'),
    defineVariable('d', 'Gap', 'length', { defaultUnit: 'mm' }),
    defineVariable('kappa', 'Dielectric constant', 'relativePermittivity'),
    defineVariable('V', 'Voltage', 'voltageMagnitude'),
    defineVariable('C', 'Capacitance', 'capacitance'),
    defineVariable('C_0', 'Capacitance when empty', 'capacitance'),
    defineVariable('Q', 'Free charge', 'chargeMagnitude'),
    defineVariable('Q_i', 'Bound surface charge', 'chargeMagnitude'),
    defineVariable('V_0', 'Voltage when empty, at the same charge', 'voltageMagnitude'),
    defineVariable('E', 'Electric field', 'electricFieldMagnitude'),
    defineVariable('D', 'Displacement field', 'polarization', { min: 0 }),
    defineVariable('P', 'Polarization', 'polarization', { min: 0 }),
    defineVariable('U', 'Stored energy', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('parallel-plate-capacitance'),
    bindFormula(
      'parallel-plate-capacitance',
      { C: 'C_0', kappa: '1' },
      { name: 'Capacitance when empty' },
    ),
    bindFormula('dielectric-capacitance'),
    bindFormula('capacitance'),
    bindFormula('capacitance', { C: 'C_0', V: 'V_0' }, { name: 'Charge when empty' }),
    defineQuantity('The dielectric lowers the voltage', 'V = V_0/kappa'),
    bindFormula('induced-surface-charge'),
    bindFormula('uniform-field-voltage'),
    bindFormula('electric-displacement'),
    bindFormula('dielectric-polarization', { chi_e: 'kappa - 1' }),
    bindFormula(
      'surface-charge-density',
      { sigma: 'D' },
      { name: 'Displacement equals the free charge density' },
    ),
    bindFormula(
      'surface-charge-density',
      { sigma: 'P', Q: 'Q_i' },
      { name: 'Polarization equals the bound charge density' },
    ),
    bindFormula('capacitor-energy'),
  ],
  example: {
    situation:
      'A 0.100 mm film with a dielectric constant of 3.20 separates plates of 0.0500 m² at 200 V.',
    unknown: 'Q_i',
    inputs: { A: '0.0500 m^2', d: '0.100 mm', kappa: '3.20', V: '200 V' },
    expectedSiValues: [1.94792e-6],
  },
};
