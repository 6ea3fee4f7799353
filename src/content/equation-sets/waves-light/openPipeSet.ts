import type { EquationSet } from '@/domain/solver/equationSet';

import { defineQuantity } from '../defineQuantity';
import { definePipeModel, PIPE_ASSUMPTIONS } from './definePipeModel';

export const openPipeSet: EquationSet = {
  id: 'open-pipe',
  name: 'Pipe open at both ends',
  branch: 'waves-light',
  stage: 'high-school',
  summary:
    'The air temperature sets the speed of sound, and the length of the pipe picks the notes.',
  keywords: ['flute', 'organ pipe', 'resonance', 'harmonic', 'speed of sound', 'temperature'],
  assumptions: PIPE_ASSUMPTIONS,
  diagramId: 'wave-situations/open-pipe',
  ...definePipeModel({
    frequencyFormulaId: 'open-pipe-frequency',
    harmonicName: 'Harmonic number',
    fundamentalWavelength: defineQuantity('Half a wave fits in the pipe', 'lambda_1 = 2*L'),
    overtoneNumber: defineQuantity('Every harmonic sounds', 'n = k + 1'),
  }),
  example: {
    situation: 'An open organ pipe 1.30 m long sounds in a church at 12.0 °C.',
    unknown: 'f_1',
    inputs: { L: '1.30 m', T: '12.0 degC' },
    expectedSiValues: [130.074],
  },
};
