import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const parallelCircuitSet: EquationSet = {
  id: 'parallel-circuit',
  name: 'Resistors in parallel',
  branch: 'electromagnetism',
  stage: 'middle-school',
  summary: "Each branch gets the battery's full voltage, and the branch currents add up.",
  keywords: ['parallel circuit', 'branch current', 'total resistance', "Ohm's law"],
  assumptions: [
    'The battery and the wires have no resistance',
    'The resistances do not change as they warm up',
  ],
  diagramId: 'circuit-situations/parallel-circuit',
  variables: [
    defineVariable('V', 'Battery voltage', 'voltageMagnitude'),
    defineVariable('R_1', 'First resistance', 'resistance'),
    defineVariable('R_2', 'Second resistance', 'resistance'),
    defineVariable('I', 'Total current', 'currentMagnitude'),
    defineVariable('R', 'Total resistance', 'resistance'),
    defineVariable('I_1', 'Current in the first', 'currentMagnitude'),
    defineVariable('I_2', 'Current in the second', 'currentMagnitude'),
    defineVariable('P', 'Total power', 'power'),
    defineVariable('P_1', 'Power in the first', 'power'),
    defineVariable('P_2', 'Power in the second', 'power'),
  ],
  equations: [
    bindFormula('parallel-resistance'),
    bindFormula('ohms-law'),
    bindFormula('ohms-law', { I: 'I_1', R: 'R_1' }),
    bindFormula('ohms-law', { I: 'I_2', R: 'R_2' }),
    bindFormula('parallel-current'),
    bindFormula('electric-power'),
    bindFormula('power-voltage-resistance'),
    bindFormula('electric-power', { P: 'P_1', I: 'I_1' }),
    bindFormula('electric-power', { P: 'P_2', I: 'I_2' }),
    bindFormula('power-voltage-resistance', { P: 'P_1', R: 'R_1' }),
    bindFormula('power-voltage-resistance', { P: 'P_2', R: 'R_2' }),
    defineQuantity('The powers add up', 'P = P_1 + P_2'),
  ],
  example: {
    situation: 'Two lamps of 24.0 Ω and 40.0 Ω are connected side by side across a 6.00 V battery.',
    unknown: 'I',
    inputs: { V: '6.00 V', R_1: '24.0 ohm', R_2: '40.0 ohm' },
    expectedSiValues: [0.4],
  },
};
