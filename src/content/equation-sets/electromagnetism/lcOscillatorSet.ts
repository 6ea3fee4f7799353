import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

const PHASES = ['acos(Q/Q_0)', '(2*pi - acos(Q/Q_0))'];

export const lcOscillatorSet: EquationSet = {
  id: 'lc-oscillator',
  name: 'LC circuit',
  branch: 'electromagnetism',
  stage: 'intro-university',
  summary: 'Energy swings back and forth between a charged capacitor and a coil.',
  keywords: ['oscillation', 'tank circuit', 'inductor', 'capacitor', 'resonance'],
  assumptions: [
    'The circuit has no resistance',
    'At time 0 the capacitor is fully charged, and the current that follows is positive',
    'The times found are the earliest, and they repeat every period',
  ],
  diagramId: 'reactive-circuit-situations/lc-oscillator',
  variables: [
    defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
    defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'uF' }),
    defineVariable('V_0', 'Starting voltage', 'voltageMagnitude'),
    defineVariable('t', 'Time', 'time', { defaultUnit: 'ms' }),
    defineVariable('Q', 'Charge at that time', 'charge', { defaultUnit: 'uC' }),
    defineVariable('I', 'Current at that time', 'current'),
    defineVariable('V', 'Voltage at that time', 'voltage'),
    defineVariable('Q_0', 'Starting charge', 'chargeMagnitude', { defaultUnit: 'uC' }),
    defineVariable('I_0', 'Peak current', 'currentMagnitude'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('omega', 'Angular frequency', 'angularFrequency'),
    defineVariable('T', 'Period', 'time', { defaultUnit: 'ms' }),
    defineVariable('U', 'Total energy', 'energyMagnitude'),
    defineVariable('U_C', 'Energy in the capacitor', 'energyMagnitude'),
    defineVariable('U_L', 'Energy in the coil', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('lc-resonant-frequency', { f_0: 'f' }),
    bindFormula('angular-frequency'),
    bindFormula('period-frequency'),
    bindFormula('capacitance', { Q: 'Q_0', V: 'V_0' }),
    defineQuantity('Charge and voltage', 'Q = C*V'),
    defineQuantity('Peak current', 'I_0 = omega*Q_0'),
    defineRelation('Charge against time', 'Q = Q_0*cos(omega*t)', {
      Q_0: 'Q/cos(omega*t)',
      t: PHASES.map((phase) => `${phase}/omega`),
      omega: PHASES.map((phase) => `${phase}/t`),
    }),
    bindFormula('alternating-voltage', { V: 'I', V_0: 'I_0' }, { name: 'Current against time' }),
    bindFormula('capacitor-energy', { V: 'V_0' }),
    bindFormula('capacitor-energy-charge', { Q: 'Q_0' }),
    bindFormula('inductor-energy', { I: 'I_0' }),
    bindFormula('capacitor-energy-charge', { U: 'U_C' }),
    bindFormula('inductor-energy', { U: 'U_L' }),
    defineQuantity('Conservation of energy', 'U = U_C + U_L'),
  ],
  example: {
    situation:
      'A 22.0 µF capacitor at 9.00 V is connected to a 47.0 mH coil. Find the current 0.700 ms later.',
    unknown: 'I',
    inputs: { L: '47.0 mH', C: '22.0 uF', V_0: '9.00 V', t: '0.700 ms' },
    expectedSiValues: [0.123704],
  },
};
