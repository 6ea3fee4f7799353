import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'friction-inclined-planes',
  title: 'Friction and inclined planes',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'triangle-outline',
  summary:
    "On a slope, part of an object's weight pulls it downhill and the rest presses it into the surface. Friction depends on that pressing force and decides whether it slides.",
  keywords: [
    'friction',
    'static friction',
    'kinetic friction',
    'coefficient of friction',
    'mu',
    'incline',
    'inclined plane',
    'ramp',
    'slope',
    'normal force',
    'sliding',
    'angle of repose',
    'skid',
    'skier',
  ],
  formulaIds: [
    'friction-force',
    'incline-normal-force',
    'incline-parallel-force',
    'smooth-incline-acceleration',
    'rough-incline-acceleration',
    'incline-friction-force',
    'incline-acceleration-with-friction-force',
    'angle-of-repose',
    'force-up-incline',
    'skid-distance',
  ],
  labId: 'incline',
  tips: [
    {
      kind: 'setup',
      text: 'Tilt your axes so that one runs along the slope. The weight then splits into $mg\\sin\\theta$ along it and $mg\\cos\\theta$ into it.',
    },
    {
      kind: 'mistake',
      text: 'Static friction is only as large as it needs to be. The product $\\mu N$ is its limit, reached just as the object starts to slip.',
    },
    {
      kind: 'mistake',
      text: 'The normal force on a slope is less than the weight. Using $mg$ for it overstates the friction.',
    },
    {
      kind: 'check',
      text: 'Set the angle to zero. The downhill pull should vanish and the normal force should equal the weight; otherwise sine and cosine are swapped.',
    },
  ],
});
