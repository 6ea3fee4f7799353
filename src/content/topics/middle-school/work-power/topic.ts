import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'work-power',
  title: 'Work and power',
  stage: 'middle-school',
  branch: 'mechanics',
  icon: 'hammer-outline',
  summary:
    'Work is the energy a force transfers when it moves something. Power is how quickly that work gets done.',
  keywords: [
    'work',
    'work done',
    'power',
    'joule',
    'watt',
    'horsepower',
    'energy transfer',
    'lifting',
    'climbing stairs',
    'motor',
    'crane',
    'rate of energy',
  ],
  formulaIds: [
    'work',
    'power',
    'lifting-power',
    'acceleration-power',
    'power-force-speed',
    'gravitational-potential-energy',
  ],
  labId: 'incline',
  tips: [
    {
      kind: 'setup',
      text: 'To lift something at a steady speed, the force is its weight and the distance is the height it gains.',
    },
    {
      kind: 'mistake',
      text: 'Holding a heavy bag still does no work on the bag, however tired you get. Work needs movement along the force.',
    },
    {
      kind: 'mistake',
      text: 'A watt is a joule per second, so change minutes into seconds before you find the power.',
    },
    {
      kind: 'check',
      text: 'A person can keep up about 100 W, and manage several hundred for a short burst. A car engine can give about 100 000 W.',
    },
  ],
});
