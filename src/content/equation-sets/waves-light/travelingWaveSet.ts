import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const travelingWaveSet: EquationSet = {
  id: 'traveling-wave',
  name: 'Wave and its echo',
  branch: 'waves-light',
  stage: 'middle-school',
  summary: 'A wave travels at a steady speed, bounces off something and comes back.',
  keywords: ['wavelength', 'frequency', 'period', 'sonar', 'echo', 'wave speed'],
  assumptions: [
    'The wave keeps one speed the whole way',
    'The source and the reflector do not move',
  ],
  diagramId: 'wave-situations/traveling-wave',
  variables: [
    defineVariable('v', 'Wave speed', 'waveSpeed'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('lambda', 'Wavelength', 'wavelength'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('d', 'Distance to the reflector', 'length'),
    defineVariable('t', 'Time to get there', 'time'),
    defineVariable('t_echo', 'Time until the echo returns', 'time'),
  ],
  equations: [
    bindFormula('wave-speed'),
    bindFormula('period-frequency'),
    bindFormula('wave-speed-period'),
    bindFormula('average-speed'),
    bindFormula('echo-distance', { t: 't_echo' }),
    defineQuantity('There and back', 't_echo = 2*t'),
  ],
  example: {
    situation:
      "A boat's sonar sends out 50.0 kHz waves that are 3.00 cm long, and hears the seabed after 0.240 s.",
    unknown: 'd',
    inputs: { f: '50.0 kHz', lambda: '3.00 cm', t_echo: '0.240 s' },
    expectedSiValues: [180],
  },
};
