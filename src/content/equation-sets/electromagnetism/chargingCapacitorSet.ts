import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const chargingCapacitorSet: EquationSet = {
  id: 'charging-capacitor',
  name: 'Charging a capacitor (RC)',
  branch: 'electromagnetism',
  stage: 'intro-university',
  summary:
    'A battery charges a capacitor through a resistor, quickly at first and then ever more slowly.',
  keywords: ['RC circuit', 'time constant', 'exponential', 'flash', 'timer'],
  assumptions: ['The capacitor starts empty', 'The battery has no internal resistance'],
  diagramId: 'reactive-circuit-situations/charging-capacitor',
  variables: [
    defineVariable('emf', 'Battery emf', 'voltageMagnitude'),
    defineVariable('R', 'Resistance', 'resistance'),
    defineVariable('C', 'Capacitance', 'capacitance'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('V', 'Capacitor voltage', 'voltageMagnitude'),
    defineVariable('tau', 'Time constant', 'time'),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('Q', 'Charge', 'chargeMagnitude'),
    defineVariable('U', 'Stored energy', 'energyMagnitude'),
    defineVariable('f', 'Fraction of the full charge', 'fraction', {
      limitReason: "The capacitor never passes the battery's voltage.",
    }),
    defineVariable('V_R', 'Resistor voltage', 'voltageMagnitude'),
    defineVariable('I_0', 'Initial current', 'currentMagnitude'),
    defineVariable('Q_max', 'Full charge', 'chargeMagnitude'),
  ],
  equations: [
    bindFormula('rc-time-constant'),
    bindFormula('capacitor-charging-voltage'),
    defineQuantity('Exponential approach to full charge', 'f = 1 - exp(-t/tau)'),
    defineQuantity('Fraction of the full charge', 'f = V/emf'),
    bindFormula('capacitance'),
    bindFormula('capacitance', { Q: 'Q_max', V: 'emf' }, { name: 'Full charge' }),
    bindFormula('series-voltage', { V: 'emf', V_1: 'V', V_2: 'V_R' }, { name: 'Loop rule' }),
    bindFormula('ohms-law', { V: 'V_R' }),
    bindFormula('ohms-law', { V: 'emf', I: 'I_0' }, { name: 'Initial current' }),
    defineQuantity('The current falls as the charge builds', 'I = I_0*(1 - f)'),
    bindFormula('capacitor-energy'),
    defineQuantity('Fraction of the full charge', 'f = Q/Q_max'),
    defineQuantity('Energy from charge and voltage', 'U = Q*V/2'),
    defineQuantity('Energy from charge and capacitance', 'U = Q^2/(2*C)'),
    defineQuantity('Decay of the current', 'I = I_0*exp(-t/tau)'),
  ],
  example: {
    situation: 'A 6.00 V battery charges a 470 µF capacitor through 2.20 kΩ for 1.50 s.',
    unknown: 'U',
    inputs: { emf: '6.00 V', R: '2.20 kohm', C: '470 uF', t: '1.50 s' },
    expectedSiValues: [0.00495862],
  },
};
