import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const stringWithHangingMassSet: EquationSet = {
  id: 'string-with-hanging-mass',
  name: 'Wave on a string under a hanging mass',
  branch: 'waves-light',
  stage: 'high-school',
  summary:
    'A hanging mass tightens a string, which sets the wave speed and the notes that it can play.',
  keywords: ['standing wave', 'harmonic', 'fundamental', 'tension', 'sonometer', 'guitar'],
  assumptions: [
    'The string is uniform, flexible and fixed at both ends',
    'The pulley turns freely',
    'The amplitude is small',
  ],
  diagramId: 'wave-situations/string-with-hanging-mass',
  variables: [
    defineVariable('L', 'Vibrating length', 'length'),
    defineVariable('m', 'Hanging mass', 'mass'),
    defineVariable('mu', 'Mass per unit length', 'linearDensity'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('f_1', 'Fundamental frequency', 'frequency'),
    defineVariable('F_T', 'Tension', 'forceMagnitude'),
    defineVariable('v', 'Wave speed', 'waveSpeed'),
    defineVariable('n', 'Harmonic number', 'quantumNumber'),
    defineVariable('f_n', 'Frequency of that harmonic', 'frequency'),
    defineVariable('lambda_n', 'Wavelength of that harmonic', 'wavelength'),
    defineVariable('m_s', 'Mass of the vibrating length', 'mass', { defaultUnit: 'g' }),
    defineVariable('t', 'Time for a pulse to travel the length', 'time'),
  ],
  equations: [
    bindFormula('weight', { W: 'F_T' }, { name: 'The weight sets the tension' }),
    bindFormula('linear-mass-density', { m: 'm_s' }),
    bindFormula('string-wave-speed'),
    bindFormula(
      'string-harmonic-frequency',
      { f_n: 'f_1', n: '1' },
      { name: 'Fundamental frequency' },
    ),
    bindFormula('string-harmonic-frequency'),
    defineQuantity('Harmonic series', 'f_n = n*f_1'),
    bindFormula('string-harmonic-wavelength'),
    bindFormula('wave-speed', { f: 'f_n', lambda: 'lambda_n' }),
    bindFormula('average-speed', { d: 'L' }, { name: 'Travel time of a pulse' }),
  ],
  example: {
    situation: 'A 5.00 kg mass tightens a wire of 1.50 g/m whose vibrating length is 60.0 cm.',
    unknown: 'f_1',
    inputs: { m: '5.00 kg', g: '9.81 m/s^2', mu: '1.50 g/m', L: '60.0 cm' },
    expectedSiValues: [150.693],
  },
};
