import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const sineWaveOnStringSet: EquationSet = {
  id: 'sine-wave-on-string',
  name: 'Sine wave traveling along a string',
  branch: 'waves-light',
  stage: 'intro-university',
  summary: 'A vibrator sends a sinusoidal wave, and with it energy, down a taut string.',
  keywords: ['wave number', 'angular frequency', 'amplitude', 'wave power', 'tension'],
  assumptions: [
    'The string is uniform and long enough that nothing reflects',
    'The amplitude is small beside the wavelength',
  ],
  diagramId: 'wave-situations/sine-wave-on-string',
  variables: [
    defineVariable('F_T', 'Tension', 'forceMagnitude'),
    defineVariable('mu', 'Mass per unit length', 'linearDensity'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('A', 'Amplitude', 'length', { defaultUnit: 'cm' }),
    defineVariable('P', 'Average power', 'power'),
    defineVariable('v', 'Wave speed', 'waveSpeed'),
    defineVariable('lambda', 'Wavelength', 'wavelength'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('omega', 'Angular frequency', 'angularFrequency'),
    defineVariable('k', 'Wave number', 'wavenumber'),
    defineVariable('u_max', 'Greatest speed of a point on the string', 'speed'),
    defineVariable('m', 'Mass of the string', 'mass', { defaultUnit: 'g' }),
    defineVariable('L', 'Length of the string', 'length'),
  ],
  equations: [
    bindFormula('string-wave-speed'),
    bindFormula('wave-speed'),
    bindFormula('period-frequency'),
    bindFormula('angular-frequency'),
    bindFormula('wave-number'),
    bindFormula('wave-phase-speed'),
    bindFormula('string-wave-power'),
    bindFormula('harmonic-max-speed', { v_max: 'u_max' }),
    bindFormula('linear-mass-density'),
  ],
  example: {
    situation:
      'A rope of 45.0 g/m under a tension of 72.0 N is shaken at 8.00 Hz with an amplitude of 5.00 cm.',
    unknown: 'P',
    inputs: { F_T: '72.0 N', mu: '45.0 g/m', f: '8.00 Hz', A: '5.00 cm' },
    expectedSiValues: [5.68489],
  },
};
