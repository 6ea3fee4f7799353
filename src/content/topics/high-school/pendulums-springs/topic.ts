import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'pendulums-springs',
  title: 'Pendulums and springs',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'time-outline',
  summary:
    "A restoring force that grows with displacement makes things swing or bounce with a steady rhythm. Length and gravity set a pendulum's period; mass and stiffness set a spring's.",
  keywords: [
    'pendulum',
    'simple pendulum',
    'spring',
    'mass on a spring',
    'period',
    'frequency',
    'oscillation',
    'vibration',
    'simple harmonic motion',
    'SHM',
    "Hooke's law",
    'spring constant',
    'amplitude',
    'restoring force',
    'measuring g',
  ],
  formulaIds: [
    'pendulum-period',
    'pendulum-frequency',
    'spring-period',
    'spring-frequency',
    'spring-restoring-force',
    'pendulum-restoring-force',
    'pendulum-max-speed',
    'spring-speed-at-position',
    'harmonic-velocity',
    'spring-work',
  ],
  labId: 'pendulum',
  tips: [
    {
      kind: 'setup',
      text: 'One period is a full trip there and back. Time ten of them and divide by ten to shrink your reaction-time error.',
    },
    {
      kind: 'mistake',
      text: "The mass of the bob does not change a pendulum's period, but the mass on a spring does change the spring's.",
    },
    {
      kind: 'setup',
      text: 'Measure a pendulum from the pivot to the center of the bob, not just along the string.',
    },
    {
      kind: 'check',
      text: 'A 1 m pendulum on Earth has a period of about 2 s. Doubling the period takes four times the length.',
    },
  ],
});
