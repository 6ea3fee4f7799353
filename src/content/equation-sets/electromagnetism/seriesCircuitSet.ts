import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const seriesCircuitSet: EquationSet = {
  id: 'series-circuit',
  name: 'Resistors in series',
  branch: 'electromagnetism',
  stage: 'middle-school',
  summary:
    "The same current passes through each resistor in turn, and they share the battery's voltage.",
  keywords: ['series circuit', 'voltage divider', 'total resistance', "Ohm's law"],
  assumptions: [
    'The battery and the wires have no resistance',
    'With only two resistors, the third resistance is zero',
  ],
  diagramId: 'circuit-situations/series-circuit',
  variables: [
    defineVariable('V', 'Battery voltage', 'voltageMagnitude'),
    defineVariable('R_1', 'First resistance', 'resistance'),
    defineVariable('R_2', 'Second resistance', 'resistance'),
    defineVariable('R_3', 'Third resistance', 'resistance', { defaultText: '0' }),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('R', 'Total resistance', 'resistance'),
    defineVariable('V_1', 'Voltage across the first', 'voltageMagnitude'),
    defineVariable('V_2', 'Voltage across the second', 'voltageMagnitude'),
    defineVariable('V_3', 'Voltage across the third', 'voltageMagnitude'),
    defineVariable('P', 'Total power', 'power'),
    defineVariable('P_1', 'Power in the first', 'power'),
    defineVariable('P_2', 'Power in the second', 'power'),
    defineVariable('P_3', 'Power in the third', 'power'),
  ],
  equations: [
    bindFormula('series-resistance-three', {}, { name: 'Resistors in series' }),
    bindFormula('ohms-law'),
    bindFormula('ohms-law', { V: 'V_1', R: 'R_1' }),
    bindFormula('ohms-law', { V: 'V_2', R: 'R_2' }),
    bindFormula('ohms-law', { V: 'V_3', R: 'R_3' }),
    defineQuantity('The voltages add up', 'V = V_1 + V_2 + V_3'),
    bindFormula('electric-power'),
    bindFormula('joule-heating-power'),
    bindFormula('joule-heating-power', { P: 'P_1', R: 'R_1' }),
    bindFormula('joule-heating-power', { P: 'P_2', R: 'R_2' }),
    bindFormula('joule-heating-power', { P: 'P_3', R: 'R_3' }),
    defineQuantity('Voltage across the other resistors', 'V - V_1 = I*(R_2 + R_3)'),
    defineQuantity('Voltage across the other resistors', 'V - V_2 = I*(R_1 + R_3)'),
    defineQuantity('Voltage across the other resistors', 'V - V_3 = I*(R_1 + R_2)'),
    bindFormula('power-voltage-resistance'),
  ],
  example: {
    situation: 'A 9.00 V battery is connected to a 220 Ω and a 470 Ω resistor in series.',
    unknown: 'V_2',
    inputs: { V: '9.00 V', R_1: '220 ohm', R_2: '470 ohm', R_3: '0 ohm' },
    expectedSiValues: [6.13043],
  },
};
