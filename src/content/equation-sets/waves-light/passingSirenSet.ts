import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const passingSirenSet: EquationSet = {
  id: 'passing-siren',
  name: 'Siren passing a listener',
  branch: 'waves-light',
  stage: 'high-school',
  summary: 'A moving source sounds higher as it approaches and lower as it goes away.',
  keywords: ['Doppler effect', 'pitch', 'ambulance', 'train horn', 'frequency shift'],
  assumptions: [
    'The listener and the air are at rest',
    'The source moves straight toward or away from the listener, slower than sound',
  ],
  diagramId: 'wave-situations/passing-siren',
  variables: [
    defineVariable('f_s', 'Frequency of the source', 'frequency'),
    defineVariable('v_s', 'Speed of the source', 'speed'),
    defineVariable('v', 'Speed of sound', 'soundSpeed'),
    defineVariable('T', 'Air temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('f_a', 'Frequency heard as it approaches', 'frequency'),
    defineVariable('f_r', 'Frequency heard as it recedes', 'frequency'),
    defineVariable('Delta_f', 'Drop in frequency as it passes', 'frequency'),
    defineVariable('lambda_a', 'Wavelength ahead of the source', 'wavelength'),
    defineVariable('lambda_r', 'Wavelength behind the source', 'wavelength'),
  ],
  equations: [
    bindFormula('speed-of-sound-air'),
    bindFormula('doppler-moving-source', { f_o: 'f_a' }, { name: 'Approaching source' }),
    bindFormula('doppler-moving-source', { f_o: 'f_r', v_s: '-v_s' }, { name: 'Receding source' }),
    defineQuantity('The true period is the mean of the two heard', '2/f_s = 1/f_a + 1/f_r'),
    defineQuantity('Drop in frequency', 'Delta_f = f_a - f_r'),
    bindFormula('wave-speed', { f: 'f_a', lambda: 'lambda_a' }),
    bindFormula('wave-speed', { f: 'f_r', lambda: 'lambda_r' }),
  ],
  example: {
    situation: "A siren's pitch falls from 1020 Hz to 905 Hz as it passes on a 15.0 °C day.",
    unknown: 'v_s',
    inputs: { f_a: '1020 Hz', f_r: '905 Hz', T: '15.0 degC' },
    expectedSiValues: [20.3097],
  },
};
