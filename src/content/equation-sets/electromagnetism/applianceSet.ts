import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const applianceSet: EquationSet = {
  id: 'appliance',
  name: 'Running an appliance',
  branch: 'electromagnetism',
  stage: 'middle-school',
  summary: 'A device on a supply draws a current, uses power and adds up energy over time.',
  keywords: ["Ohm's law", 'power', 'energy', 'charge', 'electrons', 'kilowatt-hour'],
  assumptions: ['The voltage and the current are steady', 'The device acts as a plain resistor'],
  diagramId: 'circuit-situations/appliance',
  variables: [
    defineVariable('V', 'Voltage', 'voltageMagnitude'),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('R', 'Resistance', 'resistance'),
    defineVariable('P', 'Power', 'power'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('E', 'Energy used', 'energyMagnitude'),
    defineVariable('Q', 'Charge that flows', 'chargeMagnitude'),
    defineVariable('N', 'Number of electrons', 'ratio'),
  ],
  equations: [
    bindFormula('ohms-law'),
    bindFormula('electric-power'),
    bindFormula('joule-heating-power'),
    bindFormula('power-voltage-resistance'),
    bindFormula('power', { W: 'E' }),
    bindFormula('electric-current'),
    bindFormula('voltage-energy-per-charge'),
    bindFormula('charge-quantization'),
  ],
  example: {
    situation: 'A toaster with a resistance of 16.0 Ω runs on 120 V for 2.50 min.',
    unknown: 'E',
    inputs: { V: '120 V', R: '16.0 ohm', t: '2.50 min' },
    expectedSiValues: [135000],
  },
};
