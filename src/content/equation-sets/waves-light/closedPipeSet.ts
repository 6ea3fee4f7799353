import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const closedPipeSet: EquationSet = {
  id: 'closed-pipe',
  name: 'Pipe closed at one end',
  branch: 'waves-light',
  stage: 'high-school',
  summary: 'A quarter of a wave fits in the pipe, so it sounds only the odd harmonics.',
  keywords: [
    'clarinet',
    'resonance tube',
    'ear canal',
    'harmonic',
    'speed of sound',
    'temperature',
  ],
  assumptions: [
    'The air is dry and at one temperature',
    'The pipe is narrow, so the end correction is negligible',
    'The harmonic number is odd, since this pipe has no even harmonics',
  ],
  diagramId: 'wave-situations/closed-pipe',
  variables: [
    defineVariable('L', 'Length of the pipe', 'length'),
    defineVariable('T', 'Air temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('f_1', 'Fundamental frequency', 'frequency'),
    defineVariable('v', 'Speed of sound', 'soundSpeed'),
    defineVariable('lambda_1', 'Fundamental wavelength', 'wavelength'),
    defineVariable('n', 'Harmonic number (1, 3, 5, …)', 'quantumNumber'),
    defineVariable('f_n', 'Frequency of that harmonic', 'frequency'),
    defineVariable('lambda_n', 'Wavelength of that harmonic', 'wavelength'),
    defineVariable('k', 'Overtone number (0 for the fundamental)', 'count'),
  ],
  equations: [
    bindFormula('speed-of-sound-air'),
    bindFormula('closed-pipe-frequency', { f_n: 'f_1', n: '1' }, { name: 'Fundamental frequency' }),
    bindFormula('closed-pipe-frequency'),
    defineQuantity('Harmonic series', 'f_n = n*f_1'),
    defineQuantity('A quarter of a wave fits in the pipe', 'lambda_1 = 4*L'),
    defineQuantity('Wavelength of a harmonic', 'lambda_n = lambda_1/n'),
    bindFormula('wave-speed', { f: 'f_1', lambda: 'lambda_1' }),
    bindFormula('wave-speed', { f: 'f_n', lambda: 'lambda_n' }),
    defineQuantity('Only odd harmonics sound', 'n = 2*k + 1'),
  ],
  example: {
    situation: 'One tube of a pan flute is cut to sound 440 Hz in air at 25.0 °C.',
    unknown: 'L',
    inputs: { f_1: '440 Hz', T: '25.0 degC' },
    expectedSiValues: [0.196486],
  },
};
