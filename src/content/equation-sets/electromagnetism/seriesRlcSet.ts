import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { combineEquations } from '../combineEquations';
import { defineQuantity } from '../defineQuantity';

export const seriesRlcSet: EquationSet = {
  id: 'series-rlc',
  name: 'Series RLC circuit',
  branch: 'electromagnetism',
  stage: 'intro-university',
  summary: 'An alternating voltage drives a resistor, an inductor and a capacitor in series.',
  keywords: [
    'AC circuit',
    'impedance',
    'reactance',
    'resonance',
    'phase angle',
    'power factor',
    'RL',
    'RC',
  ],
  assumptions: [
    'The source is sinusoidal and the circuit has settled',
    'The inductor and the capacitor are ideal',
    'A positive phase angle means that the voltage leads the current',
  ],
  diagramId: 'reactive-circuit-situations/series-rlc',
  variables: [
    defineVariable('R', 'Resistance', 'resistance'),
    defineVariable('L', 'Inductance', 'inductance'),
    defineVariable('C', 'Capacitance', 'capacitance'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('V_rms', 'Rms source voltage', 'voltageMagnitude'),
    defineVariable('I_rms', 'Rms current', 'currentMagnitude'),
    defineVariable('Z', 'Impedance', 'resistance'),
    defineVariable('X_L', 'Inductive reactance', 'resistance'),
    defineVariable('X_C', 'Capacitive reactance', 'resistance'),
    defineVariable('phi', 'Phase angle', 'angle', { min: -Math.PI / 2, max: Math.PI / 2 }),
    defineVariable('PF', 'Power factor', 'fraction'),
    defineVariable('P', 'Average power', 'power'),
    defineVariable('f_0', 'Resonant frequency', 'frequency'),
    defineVariable('Q', 'Quality factor', 'ratio'),
    defineVariable('Delta_f', 'Bandwidth', 'frequency'),
    defineVariable('omega', 'Angular frequency', 'angularFrequency'),
    defineVariable('V_0', 'Peak source voltage', 'voltageMagnitude'),
    defineVariable('I_0', 'Peak current', 'currentMagnitude'),
    defineVariable('V_R', 'Rms voltage across the resistor', 'voltageMagnitude'),
    defineVariable('V_L', 'Rms voltage across the inductor', 'voltageMagnitude'),
    defineVariable('V_C', 'Rms voltage across the capacitor', 'voltageMagnitude'),
  ],
  equations: [
    bindFormula('inductive-reactance'),
    bindFormula('capacitive-reactance'),
    bindFormula('rlc-impedance'),
    bindFormula('ac-ohms-law'),
    bindFormula('rlc-phase-angle'),
    bindFormula('power-factor'),
    bindFormula('joule-heating-power', { I: 'I_rms' }),
    bindFormula('ac-average-power'),
    bindFormula('lc-resonant-frequency'),
    bindFormula('rlc-quality-factor'),
    bindFormula('resonance-bandwidth'),
    bindFormula('angular-frequency'),
    bindFormula('rms-voltage'),
    bindFormula('rms-current'),
    bindFormula('ohms-law', { V: 'V_R', I: 'I_rms' }),
    bindFormula('ac-ohms-law', { V_rms: 'V_L', Z: 'X_L' }, { name: 'Voltage across the inductor' }),
    bindFormula(
      'ac-ohms-law',
      { V_rms: 'V_C', Z: 'X_C' },
      { name: 'Voltage across the capacitor' },
    ),
    bindFormula(
      'rlc-impedance',
      { Z: 'V_rms', R: 'V_R', X_L: 'V_L', X_C: 'V_C' },
      { name: 'The voltages add as phasors' },
    ),
    defineQuantity('Power factor from the phase angle', 'PF = cos(phi)'),
  ],
  fallbackEquations: [
    // Listed first to win a tie: near resonance the impedance barely depends on the frequency.
    combineEquations(
      'Phase angle and both reactances together',
      'R*tan(phi) = omega*L - 1/(omega*C)',
      {
        omega: [
          '(R*tan(phi) + sqrt((R*tan(phi))^2 + 4*L/C))/(2*L)',
          { expression: '-1/(C*R*tan(phi))', whenZero: 'L' },
        ],
      },
    ),
    combineEquations(
      'Impedance and both reactances together',
      'Z = sqrt(R^2 + (omega*L - 1/(omega*C))^2)',
      {
        omega: [
          {
            expression: '(sqrt(Z^2 - R^2 + 4*L/C) - sqrt(Z^2 - R^2))/(2*L)',
            meaning: 'Below resonance, where the current leads the voltage.',
          },
          {
            expression: '(sqrt(Z^2 - R^2 + 4*L/C) + sqrt(Z^2 - R^2))/(2*L)',
            meaning: 'Above resonance, where the current lags the voltage.',
          },
          { expression: '1/(C*sqrt(Z^2 - R^2))', whenZero: 'L' },
        ],
      },
      { noRealSolutionReason: 'The impedance cannot be less than the resistance.' },
    ),
  ],
  example: {
    situation: 'A 12.0 V, 400 Hz source drives 33.0 Ω, 25.0 mH and 10.0 µF in series.',
    unknown: 'I_rms',
    inputs: { R: '33.0 ohm', L: '25.0 mH', C: '10.0 uF', f: '400 Hz', V_rms: '12.0 V' },
    expectedSiValues: [0.298144],
  },
};
