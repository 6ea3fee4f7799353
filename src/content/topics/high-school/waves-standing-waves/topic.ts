import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'waves-standing-waves',
  title: 'Waves and standing waves',
  stage: 'high-school',
  branch: 'waves-light',
  icon: 'musical-notes-outline',
  summary:
    'Waves that reflect and overlap make the fixed patterns that give strings and pipes their notes.',
  keywords: [
    'standing wave',
    'stationary wave',
    'node',
    'antinode',
    'harmonic',
    'overtone',
    'fundamental',
    'resonance',
    'string',
    'guitar',
    'organ pipe',
    'air column',
    'beats',
    'superposition',
    'tension',
    'linear density',
    'phase',
  ],
  formulaIds: [
    'wave-speed',
    'string-wave-speed',
    'linear-mass-density',
    'string-harmonic-frequency',
    'string-harmonic-wavelength',
    'string-frequency-tension',
    'open-pipe-frequency',
    'closed-pipe-frequency',
    'beat-frequency',
    'superposition-amplitude',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Sketch the pattern first: a node at every fixed or closed end, an antinode at every open end. Neighboring nodes are $\\lambda/2$ apart.',
    },
    {
      kind: 'mistake',
      text: 'A pipe closed at one end has only odd harmonics, so its first overtone is $n = 3$, not $n = 2$.',
    },
    {
      kind: 'mistake',
      text: 'For a string, $v$ is the speed of the wave along the string, not the speed of sound in the air around it.',
    },
  ],
});
