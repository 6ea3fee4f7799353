import type { EquationSet } from '@/domain/solver/equationSet';

import { defineQuantity } from '../defineQuantity';
import { definePipeModel, PIPE_ASSUMPTIONS } from './definePipeModel';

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
    ...PIPE_ASSUMPTIONS,
    'The harmonic number is odd, since this pipe has no even harmonics',
  ],
  diagramId: 'wave-situations/closed-pipe',
  ...definePipeModel({
    frequencyFormulaId: 'closed-pipe-frequency',
    harmonicName: 'Harmonic number (1, 3, 5, …)',
    fundamentalWavelength: defineQuantity('A quarter of a wave fits in the pipe', 'lambda_1 = 4*L'),
    overtoneNumber: defineQuantity('Only odd harmonics sound', 'n = 2*k + 1'),
  }),
  example: {
    situation: 'One tube of a pan flute is cut to sound 440 Hz in air at 25.0 °C.',
    unknown: 'L',
    inputs: { f_1: '440 Hz', T: '25.0 degC' },
    expectedSiValues: [0.196486],
  },
};
