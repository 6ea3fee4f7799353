import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'waves-sound',
  title: 'Waves and sound',
  stage: 'middle-school',
  branch: 'waves-light',
  icon: 'ear-outline',
  summary:
    'How vibrations travel, what sets the pitch of a sound, and how an echo measures a distance.',
  keywords: [
    'wave',
    'wavelength',
    'frequency',
    'period',
    'amplitude',
    'pitch',
    'loudness',
    'hertz',
    'echo',
    'sonar',
    'speed of sound',
    'thunder',
    'vibration',
    'transverse',
    'longitudinal',
    'crest',
    'trough',
    'Mach number',
  ],
  formulaIds: [
    'wave-speed',
    'period-frequency',
    'wave-speed-period',
    'frequency-from-count',
    'echo-distance',
    'intensity-power-area',
    'wave-energy-delivered',
    'speed-of-sound-air',
    'mach-number',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Measure a wavelength from one crest to the next crest. From a crest to a trough is only half of $\\lambda$.',
    },
    {
      kind: 'mistake',
      text: 'An echo goes there and back, so the wall is only half as far away as the sound traveled.',
    },
    {
      kind: 'check',
      text: 'Sound in air covers about a kilometer in three seconds. Use that to test any distance or delay.',
    },
  ],
});
