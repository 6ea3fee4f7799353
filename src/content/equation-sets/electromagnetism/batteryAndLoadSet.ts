import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const batteryAndLoadSet: EquationSet = {
  id: 'battery-and-load',
  name: 'Battery and load',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary:
    'A real battery loses some voltage across its own internal resistance when it drives a load.',
  keywords: [
    'emf',
    'internal resistance',
    'terminal voltage',
    'power',
    'efficiency',
    'cells in parallel',
    'cells in series',
  ],
  assumptions: [
    'The emf and the internal resistance are constant',
    'The wires have no resistance',
    'The cells are identical; if all are in parallel, each branch has 1 cell',
  ],
  diagramId: 'circuit-situations/battery-and-load',
  variables: [
    defineVariable('emf', 'Emf', 'voltageMagnitude'),
    defineVariable('r', 'Internal resistance', 'resistance'),
    defineVariable('R', 'Load resistance', 'resistance'),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('V', 'Terminal voltage', 'voltageMagnitude'),
    defineVariable('P', 'Power in the load', 'power'),
    defineVariable('P_r', 'Power lost in the battery', 'power'),
    defineVariable('P_total', 'Total power', 'power'),
    defineVariable('eta', 'Efficiency', 'efficiency'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('E', 'Energy delivered to the load', 'energyMagnitude'),
    defineVariable('V_r', 'Voltage lost inside the battery', 'voltageMagnitude'),
    defineVariable('N_s', 'Cells in series in each branch', 'count', { min: 1 }),
    defineVariable('N_p', 'Branches in parallel', 'count', { min: 1 }),
    defineVariable('emf_1', 'Emf of one cell', 'voltageMagnitude'),
    defineVariable('r_1', 'Internal resistance of one cell', 'resistance'),
    defineVariable('I_1', 'Current in one cell', 'currentMagnitude'),
  ],
  equations: [
    bindFormula('battery-load-current'),
    bindFormula('terminal-voltage'),
    bindFormula('ohms-law'),
    bindFormula('joule-heating-power'),
    bindFormula('electric-power'),
    bindFormula('power-voltage-resistance'),
    bindFormula('load-power'),
    bindFormula('joule-heating-power', { P: 'P_r', R: 'r' }, { name: 'Power lost in the battery' }),
    bindFormula('electric-power', { P: 'P_total', V: 'emf' }, { name: 'Total power' }),
    defineQuantity('Conservation of energy', 'P_total = P + P_r'),
    bindFormula('power-efficiency', { P_out: 'P', P_in: 'P_total' }),
    bindFormula('power', { W: 'E' }),
    bindFormula('ohms-law', { V: 'V_r', R: 'r' }),
    defineQuantity('The voltages add up to the emf', 'emf = V + V_r'),
    defineQuantity('Efficiency from the voltages', 'eta = V/emf'),
    bindFormula(
      'voltage-divider',
      { V_out: 'eta', V_in: '1', R_1: 'r', R_2: 'R' },
      { name: 'Efficiency from the resistances' },
    ),
    defineQuantity('Emf of cells in series', 'emf = N_s*emf_1'),
    defineQuantity('Resistance of the cells together', 'r = N_s*r_1/N_p'),
    defineQuantity('Parallel branches share the current', 'I = N_p*I_1'),
  ],
  example: {
    situation: 'A 4.50 V battery reads 4.10 V while it lights an 8.20 Ω bulb.',
    unknown: 'r',
    inputs: { emf: '4.50 V', V: '4.10 V', R: '8.20 ohm' },
    expectedSiValues: [0.8],
  },
};
