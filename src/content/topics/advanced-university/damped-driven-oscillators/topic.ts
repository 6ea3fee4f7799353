import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'damped-driven-oscillators',
  title: 'Damped and driven oscillators',
  stage: 'advanced-university',
  branch: 'mechanics',
  icon: 'trending-down-outline',
  summary:
    'How friction drains an oscillation, and how a periodic force builds one up near resonance.',
  keywords: [
    'damping',
    'damped oscillator',
    'underdamped',
    'overdamped',
    'critical damping',
    'damping ratio',
    'quality factor',
    'Q factor',
    'logarithmic decrement',
    'forced oscillation',
    'resonance',
    'bandwidth',
    'shock absorber',
    'RLC',
  ],
  formulaIds: [
    'damped-angular-frequency',
    'damped-amplitude',
    'critical-damping',
    'damping-ratio',
    'oscillator-quality-factor',
    'logarithmic-decrement',
    'driven-amplitude',
    'rlc-ringing-frequency',
    'resonance-bandwidth',
    'rlc-quality-factor',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Compare $b$ with $2\\sqrt{mk}$ first. Only below that value does the free motion oscillate at all.',
    },
    {
      kind: 'mistake',
      text: 'Amplitude decays as $e^{-bt/2m}$, but energy decays twice as fast, as $e^{-bt/m}$.',
    },
    {
      kind: 'check',
      text: 'The driven amplitude should tend to $F_0/k$ at low frequency, and be about $Q$ times that at resonance.',
    },
  ],
});
