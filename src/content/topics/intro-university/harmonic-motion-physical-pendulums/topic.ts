import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'harmonic-motion-physical-pendulums',
  title: 'Harmonic motion and physical pendulums',
  stage: 'intro-university',
  branch: 'mechanics',
  icon: 'pulse-outline',
  summary:
    'Near a stable equilibrium, almost anything oscillates as a sine wave. The same equation describes a mass on a spring, a swinging rod and a twisting wire.',
  keywords: [
    'simple harmonic motion',
    'SHM',
    'oscillator',
    'angular frequency',
    'amplitude',
    'phase',
    'maximum speed',
    'physical pendulum',
    'compound pendulum',
    'torsion pendulum',
    'torsion constant',
    'parallel-axis theorem',
    'rod',
    'small-angle approximation',
  ],
  formulaIds: [
    'spring-angular-frequency',
    'harmonic-position',
    'harmonic-speed-at-position',
    'harmonic-max-speed',
    'harmonic-acceleration',
    'physical-pendulum-period',
    'torsion-pendulum-period',
    'parallel-axis-theorem',
    'rod-moment-of-inertia',
    'rod-center-moment-of-inertia',
  ],
  labId: 'pendulum',
  tips: [
    {
      kind: 'setup',
      text: 'Bring the equation of motion to the form $a = -\\omega^2 x$. The factor in front of the displacement gives the frequency at once.',
    },
    {
      kind: 'mistake',
      text: 'A physical pendulum needs the moment of inertia about its pivot. Shift a center-of-mass value with the parallel-axis theorem.',
    },
    {
      kind: 'mistake',
      text: 'The phase $\\omega t$ is in radians. A calculator left in degree mode gives a position that barely changes.',
    },
    {
      kind: 'check',
      text: 'Put all the mass at one point, $I = md^2$, and the period must reduce to that of a simple pendulum.',
    },
  ],
});
