import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const transformerSet: EquationSet = {
  id: 'transformer',
  name: 'Transformer and load',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary: 'Two coils on one core change an alternating voltage in the ratio of their turns.',
  keywords: ['step-up', 'step-down', 'turns ratio', 'primary', 'secondary'],
  assumptions: [
    'The transformer loses no power',
    'Voltages and currents are rms values, and the load is a plain resistor',
  ],
  diagramId: 'magnetism-situations/transformer',
  variables: [
    defineVariable('V_p', 'Primary voltage', 'voltageMagnitude'),
    defineVariable('N_p', 'Primary turns', 'count', { min: 1 }),
    defineVariable('N_s', 'Secondary turns', 'count', { min: 1 }),
    defineVariable('V_s', 'Secondary voltage', 'voltageMagnitude'),
    defineVariable('I_p', 'Primary current', 'currentMagnitude'),
    defineVariable('I_s', 'Secondary current', 'currentMagnitude'),
    defineVariable('R', 'Load resistance', 'resistance'),
    defineVariable('P', 'Power', 'power'),
  ],
  equations: [
    bindFormula('transformer-voltage'),
    bindFormula('transformer-current'),
    bindFormula('transformer-power'),
    bindFormula('ohms-law', { V: 'V_s', I: 'I_s' }),
    bindFormula('electric-power', { V: 'V_p', I: 'I_p' }),
    bindFormula('electric-power', { V: 'V_s', I: 'I_s' }),
    bindFormula('power-voltage-resistance', { V: 'V_s' }),
  ],
  example: {
    situation: 'A doorbell transformer with 900 and 120 turns connects 120 V to a 20.0 Ω chime.',
    unknown: 'I_p',
    inputs: { V_p: '120 V', N_p: '900', N_s: '120', R: '20.0 ohm' },
    expectedSiValues: [0.106667],
  },
};
