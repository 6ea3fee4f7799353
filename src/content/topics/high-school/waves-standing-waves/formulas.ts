import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'string-wave-speed',
    name: 'Wave speed on a string',
    expression: 'v = sqrt(F_T/mu)',
    variables: [
      defineVariable('v', 'Wave speed', 'speed'),
      defineVariable('F_T', 'Tension', 'forceMagnitude'),
      defineVariable('mu', 'Mass per length', 'linearDensity'),
    ],
    solvable: { F_T: 'mu*v^2', mu: 'F_T/v^2' },
    ignores: ['The stiffness of the string', 'Large amplitudes, which change the tension'],
    keywords: ['tension', 'linear density', 'rope', 'pulse', 'transverse wave'],
    example: {
      situation: 'A clothesline of 45.0 g/m is pulled to a tension of 180 N.',
      unknown: 'v',
      inputs: { F_T: '180 N', mu: '45.0 g/m' },
      expectedSiValues: [63.2456],
    },
  }),
  defineFormula({
    id: 'linear-mass-density',
    name: 'Mass per length',
    expression: 'mu = m/L',
    variables: [
      defineVariable('mu', 'Mass per length', 'linearDensity'),
      defineVariable('m', 'Mass of the string', 'mass'),
      defineVariable('L', 'Length of the string', 'length'),
    ],
    solvable: { m: 'mu*L', L: 'm/mu' },
    ignores: ['Uneven thickness', 'Stretching under tension'],
    keywords: ['linear density', 'string', 'wire', 'rope'],
    example: {
      situation: 'A 1.20 m length of piano wire has a mass of 7.40 g.',
      unknown: 'mu',
      inputs: { m: '7.40 g', L: '1.20 m' },
      expectedSiValues: [0.00616667],
    },
  }),
  defineFormula({
    id: 'string-harmonic-frequency',
    name: 'Harmonics of a string',
    expression: 'f_n = n*v/(2*L)',
    variables: [
      defineVariable('f_n', 'Frequency of the harmonic', 'frequency'),
      defineVariable('n', 'Harmonic number', 'quantumNumber'),
      defineVariable('v', 'Wave speed on the string', 'speed'),
      defineVariable('L', 'Length of the string', 'length'),
    ],
    solvable: { n: '2*f_n*L/v', v: '2*f_n*L/n', L: 'n*v/(2*f_n)' },
    ignores: ['Stiffness, which sharpens the higher harmonics', 'Movement of the end supports'],
    keywords: ['standing wave', 'fixed ends', 'fundamental', 'overtone', 'resonance'],
    example: {
      situation:
        'Waves run at 290 m/s along a violin string 32.8 cm long, sounding its fundamental.',
      unknown: 'f_n',
      inputs: { n: '1', v: '290 m/s', L: '32.8 cm' },
      expectedSiValues: [442.073],
    },
  }),
  defineFormula({
    id: 'string-harmonic-wavelength',
    name: 'Wavelength of a standing wave',
    expression: 'lambda_n = 2*L/n',
    variables: [
      defineVariable('lambda_n', 'Wavelength', 'wavelength'),
      defineVariable('L', 'Length between the fixed ends', 'length'),
      defineVariable('n', 'Number of loops', 'quantumNumber'),
    ],
    solvable: { L: 'lambda_n*n/2', n: '2*L/lambda_n' },
    ignores: ['A free end, which is an antinode instead of a node'],
    keywords: ['nodes', 'antinodes', 'loops', 'fixed ends', 'harmonic'],
    example: {
      situation: 'A jump rope 4.50 m long is shaken into 3 loops.',
      unknown: 'lambda_n',
      inputs: { L: '4.50 m', n: '3' },
      expectedSiValues: [3],
    },
  }),
  defineFormula({
    id: 'string-frequency-tension',
    name: 'Pitch of a stretched string',
    expression: 'f_n = n/(2*L)*sqrt(F_T/mu)',
    variables: [
      defineVariable('f_n', 'Frequency of the harmonic', 'frequency'),
      defineVariable('n', 'Harmonic number', 'quantumNumber'),
      defineVariable('L', 'Length of the string', 'length'),
      defineVariable('F_T', 'Tension', 'forceMagnitude'),
      defineVariable('mu', 'Mass per length', 'linearDensity'),
    ],
    solvable: {
      n: '2*L*f_n*sqrt(mu/F_T)',
      L: 'n/(2*f_n)*sqrt(F_T/mu)',
      F_T: '4*mu*f_n^2*L^2/n^2',
      mu: 'F_T*n^2/(4*f_n^2*L^2)',
    },
    ignores: ['The stiffness of the string', 'Extra tension from a hard pluck'],
    keywords: ["Mersenne's law", 'tuning', 'guitar', 'piano', 'tension'],
    example: {
      situation: 'A guitar string 64.8 cm long, of 3.90 g/m, is tuned to a fundamental of 110 Hz.',
      unknown: 'F_T',
      inputs: { f_n: '110 Hz', n: '1', L: '64.8 cm', mu: '3.90 g/m' },
      expectedSiValues: [79.2611],
    },
  }),
  defineFormula({
    id: 'open-pipe-frequency',
    name: 'Harmonics of an open pipe',
    expression: 'f_n = n*v/(2*L)',
    variables: [
      defineVariable('f_n', 'Resonant frequency', 'frequency'),
      defineVariable('n', 'Harmonic number', 'quantumNumber'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('L', 'Length of the pipe', 'length'),
    ],
    solvable: { n: '2*f_n*L/v', v: '2*f_n*L/n', L: 'n*v/(2*f_n)' },
    ignores: [
      'End corrections, which make the pipe act slightly longer',
      'Warm breath changing the speed of sound',
    ],
    keywords: ['tube open at both ends', 'flute', 'organ pipe', 'air column', 'resonance'],
    example: {
      situation:
        'An organ pipe open at both ends must have a fundamental of 196 Hz, with sound at 343 m/s.',
      unknown: 'L',
      inputs: { f_n: '196 Hz', n: '1', v: '343 m/s' },
      expectedSiValues: [0.875],
    },
  }),
  defineFormula({
    id: 'closed-pipe-frequency',
    name: 'Harmonics of a pipe closed at one end',
    expression: 'f_n = n*v/(4*L)',
    variables: [
      defineVariable('f_n', 'Resonant frequency', 'frequency'),
      defineVariable('n', 'Harmonic number (odd only)', 'quantumNumber'),
      defineVariable('v', 'Speed of sound', 'soundSpeed'),
      defineVariable('L', 'Length of the pipe', 'length'),
    ],
    solvable: { n: '4*f_n*L/v', v: '4*f_n*L/n', L: 'n*v/(4*f_n)' },
    conditions: [
      {
        constraint: 'n is odd',
        reason:
          'A pipe closed at one end has only odd harmonics: 1, 3, 5 and so on. Its first overtone is harmonic 3.',
      },
    ],
    ignores: ['The end correction at the opening'],
    keywords: ['closed tube', 'stopped pipe', 'odd harmonics', 'air column', 'resonance'],
    example: {
      situation:
        'You blow across a test tube 15.0 cm long to sound its lowest note, with sound at 343 m/s.',
      unknown: 'f_n',
      inputs: { n: '1', v: '343 m/s', L: '15.0 cm' },
      expectedSiValues: [571.667],
    },
  }),
  defineFormula({
    id: 'beat-frequency',
    name: 'Beat frequency',
    expression: 'f_beat = abs(f_1 - f_2)',
    variables: [
      defineVariable('f_beat', 'Beat frequency', 'frequency'),
      defineVariable('f_1', 'First frequency', 'frequency'),
      defineVariable('f_2', 'Second frequency', 'frequency'),
    ],
    solvable: {
      f_1: [
        { expression: 'f_2 + f_beat', meaning: 'The first tone is the higher one.' },
        { expression: 'f_2 - f_beat', meaning: 'The first tone is the lower one.' },
      ],
      f_2: [
        { expression: 'f_1 + f_beat', meaning: 'The second tone is the higher one.' },
        { expression: 'f_1 - f_beat', meaning: 'The second tone is the lower one.' },
      ],
    },
    ignores: ['Differences above about 15 Hz, which are heard as roughness or two tones'],
    keywords: ['beats', 'tuning fork', 'out of tune', 'superposition'],
    example: {
      situation: 'A string beats at 3.00 Hz against a 440 Hz tuning fork.',
      unknown: 'f_2',
      inputs: { f_beat: '3.00 Hz', f_1: '440 Hz' },
      expectedSiValues: [443, 437],
    },
  }),
  defineFormula({
    id: 'superposition-amplitude',
    name: 'Amplitude of two overlapping waves',
    expression: 'A_R = 2*A*abs(cos(phi/2))',
    variables: [
      defineVariable('A_R', 'Resultant amplitude', 'length'),
      defineVariable('A', 'Amplitude of each wave', 'length'),
      defineVariable('phi', 'Phase difference', 'angle', {
        min: 0,
        max: 2 * Math.PI,
        limitReason: 'Add or remove whole cycles to bring the phase difference between 0 and 360°.',
      }),
    ],
    solvable: {
      A: 'A_R/(2*abs(cos(phi/2)))',
      phi: [
        { expression: '2*acos(A_R/(2*A))', meaning: 'One wave leads by up to half a cycle.' },
        {
          expression: '2*pi - 2*acos(A_R/(2*A))',
          meaning: 'One wave leads by more than half a cycle.',
        },
      ],
    },
    noRealSolutionReason:
      'Even exactly in step, two equal waves reach only twice the amplitude of one.',
    ignores: ['Any difference in the amplitude, frequency or direction of the two waves'],
    keywords: [
      'superposition',
      'constructive interference',
      'destructive interference',
      'phase shift',
    ],
    example: {
      situation: 'Two paddles send waves of amplitude 3.50 cm down a channel, 110° out of phase.',
      unknown: 'A_R',
      inputs: { A: '3.50 cm', phi: '110 deg' },
      expectedSiValues: [0.0401504],
    },
  }),
];
