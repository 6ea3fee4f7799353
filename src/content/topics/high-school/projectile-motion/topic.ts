import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'projectile-motion',
  title: 'Projectile motion',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'basketball-outline',
  summary:
    'A thrown object moves sideways at a steady speed while gravity changes only its vertical velocity. Together, the two motions trace a parabola.',
  keywords: [
    'projectile',
    'trajectory',
    'parabola',
    'range',
    'maximum height',
    'time of flight',
    'hang time',
    'launch angle',
    'horizontal launch',
    'cliff',
    'cannon',
    'throw',
    'kick',
    'two-dimensional motion',
  ],
  formulaIds: [
    'launch-horizontal-velocity',
    'launch-vertical-velocity',
    'projectile-range',
    'projectile-max-height',
    'projectile-flight-time',
    'projectile-range-from-height',
    'projectile-height-at-time',
    'projectile-horizontal-distance',
    'projectile-trajectory',
    'horizontal-launch-range',
  ],
  labId: 'projectile',
  tips: [
    {
      kind: 'setup',
      text: 'Make two columns, horizontal and vertical. Time is the only quantity they share, so find it in one and use it in the other.',
    },
    {
      kind: 'mistake',
      text: 'At the top of the arc only the vertical velocity is zero. The projectile still moves sideways and still accelerates downward.',
    },
    {
      kind: 'mistake',
      text: 'The range formula with $\\sin 2\\theta$ works only when the projectile lands at the height it was launched from.',
    },
    {
      kind: 'check',
      text: 'On level ground, angles that add up to 90° give the same range, and no angle beats 45°.',
    },
  ],
});
