import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'circular-motion',
  title: 'Circular motion',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'sync-outline',
  summary:
    'Moving in a circle means accelerating toward its center, even at a steady speed. A real force such as tension, friction or gravity has to supply that pull.',
  keywords: [
    'circular motion',
    'centripetal force',
    'centripetal acceleration',
    'centrifuge',
    'angular velocity',
    'angular frequency',
    'period',
    'frequency',
    'rpm',
    'radian',
    'banked curve',
    'cornering',
    'loop-the-loop',
    'tangential speed',
    'total acceleration',
  ],
  formulaIds: [
    'angular-frequency',
    'tangential-speed',
    'centripetal-acceleration',
    'centripetal-acceleration-angular',
    'total-acceleration',
    'centripetal-force',
    'centripetal-force-angular',
    'banked-curve',
    'flat-curve-speed',
    'loop-top-force',
  ],
  labId: 'pendulum',
  tips: [
    {
      kind: 'setup',
      text: 'Point one axis at the center of the circle. The real forces along that axis add up to $mv^2/r$.',
    },
    {
      kind: 'mistake',
      text: 'Centripetal force is not an extra arrow on a free-body diagram. It is the name for the net inward force.',
    },
    {
      kind: 'mistake',
      text: 'In $v = \\omega r$ the angular velocity is in radians per second. Multiply rpm by $2\\pi/60$ first.',
    },
    {
      kind: 'check',
      text: 'Twice the speed on the same curve needs four times the force.',
    },
  ],
});
