import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'rms-voltage',
    name: 'RMS voltage',
    expression: 'V_rms = V_0/sqrt(2)',
    variables: [
      defineVariable('V_rms', 'RMS voltage', 'voltageMagnitude'),
      defineVariable('V_0', 'Peak voltage', 'voltageMagnitude'),
    ],
    solvable: { V_0: 'sqrt(2)*V_rms' },
    ignores: ['Waveforms other than a sine', 'Any steady offset'],
    keywords: ['peak voltage', 'root mean square', 'effective voltage', 'amplitude'],
    example: {
      situation: 'A European outlet supplies 230 V rms.',
      unknown: 'V_0',
      inputs: { V_rms: '230 V' },
      expectedSiValues: [325.269],
    },
  }),
  defineFormula({
    id: 'rms-current',
    name: 'RMS current',
    expression: 'I_rms = I_0/sqrt(2)',
    variables: [
      defineVariable('I_rms', 'RMS current', 'currentMagnitude'),
      defineVariable('I_0', 'Peak current', 'currentMagnitude'),
    ],
    solvable: { I_0: 'sqrt(2)*I_rms' },
    ignores: ["Waveforms other than a sine, such as a charger's pulses"],
    keywords: ['peak current', 'root mean square', 'effective current', 'amplitude'],
    example: {
      situation: 'The current in a space heater peaks at 14.0 A.',
      unknown: 'I_rms',
      inputs: { I_0: '14.0 A' },
      expectedSiValues: [9.89949],
    },
  }),
  defineFormula({
    id: 'inductive-reactance',
    name: 'Inductive reactance',
    expression: 'X_L = 2*pi*f*L',
    variables: [
      defineVariable('X_L', 'Inductive reactance', 'resistance'),
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
    ],
    solvable: { f: 'X_L/(2*pi*L)', L: 'X_L/(2*pi*f)' },
    ignores: ['The resistance of the winding', 'Capacitance between the turns'],
    keywords: ['inductor in AC', 'choke', 'coil'],
    example: {
      situation: 'A 1.50 mH coil in a speaker crossover carries a 2.00 kHz tone.',
      unknown: 'X_L',
      inputs: { f: '2.00 kHz', L: '1.50 mH' },
      expectedSiValues: [18.8496],
    },
  }),
  defineFormula({
    id: 'capacitive-reactance',
    name: 'Capacitive reactance',
    expression: 'X_C = 1/(2*pi*f*C)',
    variables: [
      defineVariable('X_C', 'Capacitive reactance', 'resistance'),
      defineVariable('f', 'Frequency', 'frequency'),
      defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'uF' }),
    ],
    solvable: { f: '1/(2*pi*C*X_C)', C: '1/(2*pi*f*X_C)' },
    ignores: ['Leakage', 'The resistance and inductance of the leads'],
    keywords: ['capacitor in AC', 'filter', 'coupling capacitor'],
    example: {
      situation: 'A 6.80 µF capacitor shields a tweeter from a 200 Hz bass note.',
      unknown: 'X_C',
      inputs: { f: '200 Hz', C: '6.80 uF' },
      expectedSiValues: [117.026],
    },
  }),
  defineFormula({
    id: 'rlc-impedance',
    name: 'Impedance of a series RLC circuit',
    expression: 'Z = sqrt(R^2 + (X_L - X_C)^2)',
    variables: [
      defineVariable('Z', 'Impedance', 'resistance'),
      defineVariable('R', 'Resistance', 'resistance'),
      defineVariable('X_L', 'Inductive reactance', 'resistance'),
      defineVariable('X_C', 'Capacitive reactance', 'resistance'),
    ],
    solvable: {
      R: 'sqrt(Z^2 - (X_L - X_C)^2)',
      X_L: [
        {
          expression: 'X_C + sqrt(Z^2 - R^2)',
          meaning: 'Above resonance: the current lags the voltage.',
        },
        {
          expression: 'X_C - sqrt(Z^2 - R^2)',
          meaning: 'Below resonance: the current leads the voltage.',
        },
      ],
      X_C: [
        {
          expression: 'X_L - sqrt(Z^2 - R^2)',
          meaning: 'Above resonance: the current lags the voltage.',
        },
        {
          expression: 'X_L + sqrt(Z^2 - R^2)',
          meaning: 'Below resonance: the current leads the voltage.',
        },
      ],
    },
    noRealSolutionReason:
      'The impedance cannot be smaller than either the resistance or the net reactance.',
    ignores: ['Parallel branches', 'The transient just after switching on'],
    keywords: ['reactance', 'phasor', 'series circuit'],
    example: {
      situation:
        'A series circuit has 60.0 Ω of resistance, an inductive reactance of 125 Ω and a capacitive one of 45.0 Ω.',
      unknown: 'Z',
      inputs: { R: '60.0 ohm', X_L: '125 ohm', X_C: '45.0 ohm' },
      expectedSiValues: [100],
    },
  }),
  defineFormula({
    id: 'ac-ohms-law',
    name: "Ohm's law for AC",
    expression: 'I_rms = V_rms/Z',
    variables: [
      defineVariable('I_rms', 'RMS current', 'currentMagnitude'),
      defineVariable('V_rms', 'RMS voltage', 'voltageMagnitude'),
      defineVariable('Z', 'Impedance', 'resistance'),
    ],
    solvable: { V_rms: 'I_rms*Z', Z: 'V_rms/I_rms' },
    ignores: ['The phase between current and voltage', 'More than one frequency at once'],
    keywords: ['impedance', 'reactance', 'alternating current'],
    example: {
      situation: 'A contactor coil with an impedance of 75.0 Ω runs on 24.0 V rms.',
      unknown: 'I_rms',
      inputs: { V_rms: '24.0 V', Z: '75.0 ohm' },
      expectedSiValues: [0.32],
    },
  }),
  defineFormula({
    id: 'rlc-phase-angle',
    name: 'Phase angle of a series RLC circuit',
    expression: 'tan(phi) = (X_L - X_C)/R',
    variables: [
      defineVariable('phi', 'Angle by which the voltage leads', 'angle', {
        min: -Math.PI / 2,
        max: Math.PI / 2,
      }),
      defineVariable('X_L', 'Inductive reactance', 'resistance'),
      defineVariable('X_C', 'Capacitive reactance', 'resistance'),
      defineVariable('R', 'Resistance', 'resistance'),
    ],
    solvable: {
      phi: 'atan((X_L - X_C)/R)',
      X_L: 'R*tan(phi) + X_C',
      X_C: 'X_L - R*tan(phi)',
      R: '(X_L - X_C)/tan(phi)',
    },
    ignores: ['Parallel branches', 'The transient just after switching on'],
    keywords: ['lead', 'lag', 'phasor', 'phase difference'],
    example: {
      situation:
        'A series circuit has 50.0 Ω of resistance, an inductive reactance of 20.0 Ω and a capacitive one of 55.0 Ω.',
      unknown: 'phi',
      inputs: { X_L: '20.0 ohm', X_C: '55.0 ohm', R: '50.0 ohm' },
      expectedSiValues: [-0.610726],
    },
  }),
  defineFormula({
    id: 'lc-resonant-frequency',
    name: 'Resonant frequency of an LC circuit',
    expression: 'f_0 = 1/(2*pi*sqrt(L*C))',
    variables: [
      defineVariable('f_0', 'Resonant frequency', 'frequency'),
      defineVariable('L', 'Inductance', 'inductance', { defaultUnit: 'mH' }),
      defineVariable('C', 'Capacitance', 'capacitance', { defaultUnit: 'uF' }),
    ],
    solvable: { L: '1/(4*pi^2*C*f_0^2)', C: '1/(4*pi^2*L*f_0^2)' },
    ignores: [
      'Stray capacitance and inductance',
      'Resistance, which slows a free oscillation slightly',
    ],
    keywords: ['resonance', 'tuning', 'tank circuit', 'RLC', 'oscillation', 'radio tuning'],
    example: {
      situation: 'A radio with a 240 µH coil is tuned to a station at 880 kHz.',
      unknown: 'C',
      inputs: { f_0: '880 kHz', L: '240 uH' },
      expectedSiValues: [1.3629e-10],
    },
  }),
  defineFormula({
    id: 'ac-average-power',
    name: 'Average AC power',
    expression: 'P = V_rms*I_rms*cos(phi)',
    variables: [
      defineVariable('P', 'Average power', 'power'),
      defineVariable('V_rms', 'RMS voltage', 'voltageMagnitude'),
      defineVariable('I_rms', 'RMS current', 'currentMagnitude'),
      defineVariable('phi', 'Angle by which the voltage leads', 'angle', {
        min: -Math.PI / 2,
        max: Math.PI / 2,
      }),
    ],
    solvable: {
      V_rms: 'P/(I_rms*cos(phi))',
      I_rms: 'P/(V_rms*cos(phi))',
      phi: [
        { expression: 'acos(P/(V_rms*I_rms))', meaning: 'An inductive load: the current lags.' },
        { expression: '-acos(P/(V_rms*I_rms))', meaning: 'A capacitive load: the current leads.' },
      ],
    },
    noRealSolutionReason: { phi: 'The average power cannot exceed rms voltage times rms current.' },
    ignores: ['Currents that are not sinusoidal', 'Three-phase supplies'],
    keywords: ['real power', 'power factor', 'watts and volt-amperes'],
    example: {
      situation: 'A pump draws 6.50 A at 120 V, with the current lagging by 35.0°.',
      unknown: 'P',
      inputs: { V_rms: '120 V', I_rms: '6.50 A', phi: '35.0 deg' },
      expectedSiValues: [638.939],
    },
  }),
  defineFormula({
    id: 'power-factor',
    name: 'Power factor',
    expression: 'PF = R/Z',
    variables: [
      defineVariable('PF', 'Power factor', 'fraction', {
        limitReason: 'The resistance of a series circuit cannot exceed its impedance.',
      }),
      defineVariable('R', 'Resistance', 'resistance'),
      defineVariable('Z', 'Impedance', 'resistance'),
    ],
    solvable: { R: 'PF*Z', Z: 'R/PF' },
    ignores: ['Parallel branches', 'Whether the current leads or lags', 'Distorted waveforms'],
    keywords: ['cos phi', 'real power', 'apparent power'],
    example: {
      situation: 'A motor winding has 18.0 Ω of resistance and 24.0 Ω of impedance.',
      unknown: 'PF',
      inputs: { R: '18.0 ohm', Z: '24.0 ohm' },
      expectedSiValues: [0.75],
    },
  }),
];
