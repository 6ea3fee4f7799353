import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const openPipeSet: EquationSet = {
  id: 'open-pipe',
  name: 'Pipe open at both ends',
  branch: 'waves-light',
  stage: 'high-school',
  summary:
    'The air temperature sets the speed of sound, and the length of the pipe picks the notes.',
  keywords: ['flute', 'organ pipe', 'resonance', 'harmonic', 'speed of sound', 'temperature'],
  assumptions: [
    'The air is dry and at one temperature',
    'The pipe is narrow, so the end correction is negligible',
  ],
  diagramId: 'wave-situations/open-pipe',
  variables: [
    defineVariable('L', 'Length of the pipe', 'length'),
    defineVariable('T', 'Air temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('f_1', 'Fundamental frequency', 'frequency'),
    defineVariable('v', 'Speed of sound', 'soundSpeed'),
    defineVariable('lambda_1', 'Fundamental wavelength', 'wavelength'),
    defineVariable('n', 'Harmonic number', 'quantumNumber'),
    defineVariable('f_n', 'Frequency of that harmonic', 'frequency'),
    defineVariable('lambda_n', 'Wavelength of that harmonic', 'wavelength'),
    defineVariable('k', 'Overtone number (0 for the fundamental)', 'count'),
  ],
  equations: [
    bindFormula('speed-of-sound-air'),
    bindFormula('open-pipe-frequency', { f_n: 'f_1', n: '1' }, { name: 'Fundamental frequency' }),
    bindFormula('open-pipe-frequency'),
    defineQuantity('Harmonic series', 'f_n = n*f_1'),
    defineQuantity('Half a wave fits in the pipe', 'lambda_1 = 2*L'),
    defineQuantity('Wavelength of a harmonic', 'lambda_n = lambda_1/n'),
    bindFormula('wave-speed', { f: 'f_1', lambda: 'lambda_1' }),
    bindFormula('wave-speed', { f: 'f_n', lambda: 'lambda_n' }),
    defineQuantity('Every harmonic sounds', 'n = k + 1'),
  ],
  example: {
    situation: 'An open organ pipe 1.30 m long sounds in a church at 12.0 °C.',
    unknown: 'f_1',
    inputs: { L: '1.30 m', T: '12.0 degC' },
    expectedSiValues: [130.074],
  },
};
