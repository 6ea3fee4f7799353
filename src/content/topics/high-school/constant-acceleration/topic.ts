import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'constant-acceleration',
  title: 'Constant acceleration',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'car-sport-outline',
  summary:
    'Five quantities describe steady acceleration in a straight line: displacement, initial and final velocity, acceleration and time. Any three give you the other two.',
  keywords: [
    'kinematics',
    'SUVAT',
    'equations of motion',
    'uniform acceleration',
    'displacement',
    'initial velocity',
    'final velocity',
    'free fall',
    'thrown upward',
    'braking',
    'stopping distance',
    'reaction time',
  ],
  formulaIds: [
    'average-acceleration',
    'displacement-constant-acceleration',
    'velocity-displacement',
    'displacement-from-average-velocity',
    'displacement-from-final-velocity',
    'position-constant-acceleration',
    'stopping-distance',
    'vertical-throw-height',
    'vertical-throw-velocity',
    'vertical-throw-speed-at-height',
  ],
  labId: 'incline',
  tips: [
    {
      kind: 'setup',
      text: 'List $s$, $u$, $v$, $a$ and $t$. Pick the equation that leaves out the one you neither know nor want.',
    },
    {
      kind: 'mistake',
      text: 'Choose a positive direction and keep it. With up as positive, a thrown ball has $a = -g$ on the way up, at the top and on the way down.',
    },
    {
      kind: 'setup',
      text: 'Words hide numbers: "from rest" means $u = 0$, while "stops" and "at its highest point" mean $v = 0$.',
    },
    {
      kind: 'check',
      text: 'Two positive times can both be right. A ball passes the same height once going up and once coming down.',
    },
  ],
});
