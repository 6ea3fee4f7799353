import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const decayingInductorCurrentSet: EquationSet = {
  id: 'decaying-inductor-current',
  name: 'Current dying away in a coil (RL)',
  branch: 'electromagnetism',
  stage: 'intro-university',
  summary:
    'When its supply is removed, a coil keeps its current flowing through a resistor for a short time.',
  keywords: ['RL circuit', 'inductor', 'time constant', 'exponential decay', 'stored energy'],
  assumptions: ['The inductance and the resistance are constant', 'The circuit has no capacitance'],
  diagramId: 'reactive-circuit-situations/decaying-inductor-current',
  variables: [
    defineVariable('L', 'Inductance', 'inductance'),
    defineVariable('R', 'Resistance', 'resistance'),
    defineVariable('I_0', 'Initial current', 'currentMagnitude'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('tau', 'Time constant', 'time'),
    defineVariable('t_half', 'Time to halve', 'time'),
    defineVariable('f', 'Fraction of the current left', 'fraction'),
    defineVariable('V_0', 'Initial voltage across the resistor', 'voltageMagnitude'),
    defineVariable('V', 'Voltage across the resistor', 'voltageMagnitude'),
    defineVariable('U_0', 'Initial energy', 'energyMagnitude'),
    defineVariable('U', 'Stored energy', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('rl-time-constant'),
    bindFormula('rl-current-decay'),
    defineQuantity('Time to halve', 't_half = tau*ln(2)'),
    defineQuantity('Exponential decay', 'f = exp(-t/tau)'),
    defineQuantity('Fraction of the current left', 'f = I/I_0'),
    bindFormula('ohms-law'),
    bindFormula('ohms-law', { V: 'V_0', I: 'I_0' }),
    bindFormula('inductor-energy'),
    bindFormula('inductor-energy', { U: 'U_0', I: 'I_0' }),
    defineQuantity('Fraction of the voltage left', 'f = V/V_0'),
  ],
  example: {
    situation:
      'A 250 mH relay coil of 80.0 Ω carries 150 mA when its supply is cut, and 2.00 ms pass.',
    unknown: 'U',
    inputs: { L: '250 mH', R: '80.0 ohm', I_0: '150 mA', t: '2.00 ms' },
    expectedSiValues: [0.00078198],
  },
};
