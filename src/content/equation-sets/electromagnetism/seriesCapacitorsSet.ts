import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const seriesCapacitorsSet: EquationSet = {
  id: 'series-capacitors',
  name: 'Two capacitors in series',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary:
    'Capacitors in series hold the same charge, so the smaller one takes more of the voltage.',
  keywords: ['equivalent capacitance', 'voltage across each capacitor', 'charge', 'stored energy'],
  assumptions: [
    'Both capacitors start uncharged, and charging has finished',
    'Capacitors in parallel count as one, with the sum of their capacitances',
  ],
  diagramId: 'electrostatics-situations/series-capacitors',
  variables: [
    defineVariable('V', 'Supply voltage', 'voltageMagnitude'),
    defineVariable('C_1', 'First capacitance', 'capacitance', { defaultUnit: 'uF' }),
    defineVariable('C_2', 'Second capacitance', 'capacitance', { defaultUnit: 'uF' }),
    defineVariable('Q', 'Charge on each', 'chargeMagnitude', { defaultUnit: 'uC' }),
    defineVariable('C', 'Equivalent capacitance', 'capacitance', { defaultUnit: 'uF' }),
    defineVariable('V_1', 'Voltage across the first', 'voltageMagnitude'),
    defineVariable('V_2', 'Voltage across the second', 'voltageMagnitude'),
    defineVariable('U', 'Total stored energy', 'energyMagnitude'),
    defineVariable('U_1', 'Energy in the first', 'energyMagnitude'),
    defineVariable('U_2', 'Energy in the second', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('series-capacitance'),
    bindFormula('capacitance'),
    bindFormula('capacitance', { C: 'C_1', V: 'V_1' }),
    bindFormula('capacitance', { C: 'C_2', V: 'V_2' }),
    bindFormula('series-voltage'),
    bindFormula('capacitor-energy'),
    bindFormula('capacitor-energy', { U: 'U_1', C: 'C_1', V: 'V_1' }),
    bindFormula('capacitor-energy', { U: 'U_2', C: 'C_2', V: 'V_2' }),
    bindFormula('capacitor-energy-charge-voltage'),
  ],
  example: {
    situation:
      'A 4.70 µF capacitor and a 15.0 µF capacitor are in series across 18.0 V. Find the voltage across the smaller one.',
    unknown: 'V_1',
    inputs: { V: '18.0 V', C_1: '4.70 uF', C_2: '15.0 uF' },
    expectedSiValues: [13.7056],
  },
};
