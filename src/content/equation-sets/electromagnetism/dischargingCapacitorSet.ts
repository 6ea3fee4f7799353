import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const dischargingCapacitorSet: EquationSet = {
  id: 'discharging-capacitor',
  name: 'Discharging a capacitor (RC)',
  branch: 'electromagnetism',
  stage: 'intro-university',
  summary:
    'A charged capacitor empties through a resistor, losing the same fraction in each equal time.',
  keywords: ['RC circuit', 'time constant', 'exponential decay', 'half-life', 'defibrillator'],
  assumptions: ['The resistance and the capacitance are constant', 'The circuit has no inductance'],
  diagramId: 'reactive-circuit-situations/discharging-capacitor',
  variables: [
    defineVariable('V_0', 'Initial voltage', 'voltageMagnitude'),
    defineVariable('R', 'Resistance', 'resistance'),
    defineVariable('C', 'Capacitance', 'capacitance'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('V', 'Voltage', 'voltageMagnitude'),
    defineVariable('tau', 'Time constant', 'time'),
    defineVariable('t_half', 'Time to halve', 'time'),
    defineVariable('f', 'Fraction of the charge left', 'fraction'),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('Q', 'Charge', 'chargeMagnitude'),
    defineVariable('U', 'Stored energy', 'energyMagnitude'),
    defineVariable('I_0', 'Initial current', 'currentMagnitude'),
    defineVariable('Q_0', 'Initial charge', 'chargeMagnitude'),
    defineVariable('U_0', 'Initial energy', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('rc-time-constant'),
    bindFormula('capacitor-discharging-voltage'),
    defineQuantity('Time to halve', 't_half = tau*ln(2)'),
    defineQuantity('Exponential decay', 'f = exp(-t/tau)'),
    defineQuantity('Fraction of the voltage left', 'f = V/V_0'),
    defineQuantity('Fraction of the charge left', 'f = Q/Q_0'),
    bindFormula('ohms-law'),
    bindFormula('ohms-law', { V: 'V_0', I: 'I_0' }),
    bindFormula('capacitance'),
    bindFormula('capacitance', { Q: 'Q_0', V: 'V_0' }),
    bindFormula('capacitor-energy'),
    bindFormula('capacitor-energy', { U: 'U_0', V: 'V_0' }),
    defineQuantity('Energy from charge and voltage', 'U = Q*V/2'),
    defineQuantity('Energy from charge and capacitance', 'U = Q^2/(2*C)'),
    defineQuantity('The current falls with the charge', 'I = f*I_0'),
  ],
  example: {
    situation: 'A 220 µF capacitor at 12.0 V discharges through 15.0 kΩ for 5.00 s.',
    unknown: 'I',
    inputs: { V_0: '12.0 V', R: '15.0 kohm', C: '220 uF', t: '5.00 s' },
    expectedSiValues: [0.00017582],
  },
};
