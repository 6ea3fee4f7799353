import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const soundLevelSet: EquationSet = {
  id: 'sound-level',
  name: 'Sound level near a source',
  branch: 'waves-light',
  stage: 'high-school',
  summary:
    'Sound spreads out from a small source, so its intensity and its level fall with distance.',
  keywords: ['decibel', 'intensity', 'loudness', 'inverse square', 'pressure amplitude', 'speaker'],
  assumptions: [
    'The source radiates equally in all directions',
    'Nothing reflects or absorbs the sound',
  ],
  diagramId: 'wave-situations/sound-level',
  variables: [
    defineVariable('P', 'Sound power of the source', 'power'),
    defineVariable('r', 'Distance', 'length'),
    defineVariable('I', 'Intensity', 'intensity'),
    defineVariable('beta', 'Sound level', 'decibelLevel'),
    defineVariable('r_2', 'Second distance', 'length'),
    defineVariable('I_2', 'Intensity at the second distance', 'intensity'),
    defineVariable('beta_2', 'Sound level at the second distance', 'decibelLevel'),
    defineVariable('Delta_beta', 'Change in sound level', 'decibelLevel'),
    defineVariable('Delta_p', 'Pressure amplitude', 'pressureDifference', { min: 0 }),
    defineVariable('rho', 'Density of the medium', 'density'),
    defineVariable('v', 'Speed of sound', 'soundSpeed'),
    defineVariable('A', 'Area of a receiver', 'area'),
    defineVariable('P_r', 'Power received', 'power'),
    defineVariable('t', 'Listening time', 'time'),
    defineVariable('E', 'Energy received', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('point-source-intensity'),
    bindFormula('sound-intensity-level'),
    bindFormula('point-source-intensity', { I: 'I_2', r: 'r_2' }),
    bindFormula('sound-intensity-level', { beta: 'beta_2', I: 'I_2' }),
    bindFormula('inverse-square-intensity', { I_1: 'I', r_1: 'r' }),
    defineQuantity('Change in sound level', 'Delta_beta = beta_2 - beta'),
    bindFormula('sound-intensity-pressure'),
    bindFormula('intensity-power-area', { P: 'P_r' }),
    bindFormula('power', { P: 'P_r', W: 'E' }, { name: 'Energy received' }),
    bindFormula(
      'sound-level-difference',
      { I_2: 'r^2', I_1: 'r_2^2' },
      { name: 'Change in level with distance' },
    ),
  ],
  example: {
    situation:
      'A lawn mower gives a sound level of 92.0 dB at 1.50 m, and a neighbor sits 20.0 m away.',
    unknown: 'beta_2',
    inputs: { beta: '92.0 dB', r: '1.50 m', r_2: '20.0 m' },
    expectedSiValues: [69.5012],
  },
};
