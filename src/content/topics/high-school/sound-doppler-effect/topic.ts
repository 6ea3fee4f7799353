import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'sound-doppler-effect',
  title: 'Sound and the Doppler effect',
  stage: 'high-school',
  branch: 'waves-light',
  icon: 'volume-high-outline',
  summary:
    'How loud a sound is in decibels, how it fades with distance, and why motion changes its pitch.',
  keywords: [
    'sound',
    'Doppler shift',
    'siren',
    'decibel',
    'dB',
    'intensity',
    'loudness',
    'inverse square',
    'threshold of hearing',
    'ultrasound',
    'sonic boom',
    'Mach number',
    'shock wave',
    'speed of sound',
  ],
  formulaIds: [
    'speed-of-sound-air',
    'point-source-intensity',
    'sound-intensity-level',
    'sound-level-difference',
    'path-phase-difference',
    'doppler-moving-source',
    'doppler-moving-observer',
    'doppler-effect',
    'doppler-echo-shift',
    'mach-cone-angle',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Decide before calculating whether the pitch should rise or fall. A closing gap always raises it.',
    },
    {
      kind: 'mistake',
      text: 'Decibels do not add. Two equal sources double the intensity, which is only 3 dB more.',
    },
    {
      kind: 'check',
      text: 'Each 10 dB is a factor of 10 in intensity, and doubling your distance from a small source takes off 6 dB.',
    },
  ],
});
