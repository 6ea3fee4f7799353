import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'acceleration-motion-graphs',
  title: 'Acceleration and motion graphs',
  stage: 'middle-school',
  branch: 'mechanics',
  icon: 'trending-up-outline',
  summary:
    'Acceleration is how quickly velocity changes. On a motion graph, the slope and the area under the line tell the story of the whole trip.',
  keywords: [
    'acceleration',
    'deceleration',
    'speeding up',
    'slowing down',
    'velocity-time graph',
    'distance-time graph',
    'position-time graph',
    'slope',
    'gradient',
    'area under graph',
    'free fall',
    'dropped',
  ],
  formulaIds: [
    'average-acceleration',
    'position-graph-slope',
    'displacement-from-average-velocity',
    'free-fall-speed',
    'free-fall-distance',
    'g-force',
  ],
  labId: 'incline',
  tips: [
    {
      kind: 'setup',
      text: 'Read the label on the vertical axis first. A flat line means standing still on a position graph, but steady speed on a velocity graph.',
    },
    {
      kind: 'mistake',
      text: 'Acceleration uses the change in velocity. Going from 10 m/s to 16 m/s is a change of 6 m/s, not 16 m/s.',
    },
    {
      kind: 'check',
      text: 'Split the area under a velocity graph into rectangles and triangles. Together they must equal the displacement.',
    },
  ],
});
