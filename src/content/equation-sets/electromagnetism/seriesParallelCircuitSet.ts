import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { combineEquations } from '../combineEquations';

export const seriesParallelCircuitSet: EquationSet = {
  id: 'series-parallel-circuit',
  name: 'Resistor in series with a parallel pair',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary: 'One resistor carries the whole current, which then divides between two branches.',
  keywords: ['combination circuit', 'equivalent resistance', 'branch current', 'network'],
  assumptions: ['The battery and the wires have no resistance', "The resistors obey Ohm's law"],
  diagramId: 'circuit-situations/series-parallel-circuit',
  variables: [
    defineVariable('V', 'Battery voltage', 'voltageMagnitude'),
    defineVariable('R_1', 'Series resistance', 'resistance'),
    defineVariable('R_2', 'First branch resistance', 'resistance'),
    defineVariable('R_3', 'Second branch resistance', 'resistance'),
    defineVariable('I', 'Total current', 'currentMagnitude'),
    defineVariable('I_2', 'Current in the first branch', 'currentMagnitude'),
    defineVariable('I_3', 'Current in the second branch', 'currentMagnitude'),
    defineVariable('R_p', 'Resistance of the pair', 'resistance'),
    defineVariable('R', 'Total resistance', 'resistance'),
    defineVariable('V_1', 'Voltage across the series resistor', 'voltageMagnitude'),
    defineVariable('V_p', 'Voltage across the pair', 'voltageMagnitude'),
    defineVariable('P', 'Total power', 'power'),
    defineVariable('P_2', 'Power in the first branch', 'power'),
    defineVariable('P_3', 'Power in the second branch', 'power'),
    defineVariable('P_1', 'Power in the series resistor', 'power'),
  ],
  equations: [
    bindFormula('parallel-resistance', { R: 'R_p', R_1: 'R_2', R_2: 'R_3' }),
    bindFormula('series-resistance', { R_2: 'R_p' }),
    bindFormula('ohms-law'),
    bindFormula('ohms-law', { V: 'V_1', R: 'R_1' }),
    bindFormula('ohms-law', { V: 'V_p', R: 'R_p' }),
    bindFormula('ohms-law', { V: 'V_p', I: 'I_2', R: 'R_2' }),
    bindFormula('ohms-law', { V: 'V_p', I: 'I_3', R: 'R_3' }),
    bindFormula('series-voltage', { V_2: 'V_p' }),
    bindFormula('parallel-current', { I_1: 'I_2', I_2: 'I_3' }),
    bindFormula('electric-power'),
    bindFormula('electric-power', { P: 'P_2', V: 'V_p', I: 'I_2' }),
    bindFormula('electric-power', { P: 'P_3', V: 'V_p', I: 'I_3' }),
    bindFormula('electric-power', { P: 'P_1', V: 'V_1' }),
  ],
  fallbackEquations: [
    bindFormula('joule-heating-power'),
    bindFormula('joule-heating-power', { P: 'P_1', R: 'R_1' }),
    bindFormula('joule-heating-power', { P: 'P_2', I: 'I_2', R: 'R_2' }),
    bindFormula('joule-heating-power', { P: 'P_3', I: 'I_3', R: 'R_3' }),
    combineEquations('The loop through the first branch', 'V = (I_2 + I_3)*R_1 + I_2*R_2', {
      I_2: '(V - I_3*R_1)/(R_1 + R_2)',
    }),
    combineEquations('The loop through the second branch', 'V = (I_2 + I_3)*R_1 + I_3*R_3', {
      I_3: '(V - I_2*R_1)/(R_1 + R_3)',
    }),
  ],
  example: {
    situation:
      'A 24.0 V supply feeds a 10.0 Ω resistor, followed by 30.0 Ω and 60.0 Ω in parallel.',
    unknown: 'I_2',
    inputs: { V: '24.0 V', R_1: '10.0 ohm', R_2: '30.0 ohm', R_3: '60.0 ohm' },
    expectedSiValues: [0.533333],
  },
};
