import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'static-equilibrium',
  title: 'Static equilibrium',
  stage: 'intro-university',
  branch: 'mechanics',
  icon: 'scale-outline',
  summary:
    'A body stays at rest only when both its forces and its torques add to zero. Those two conditions reveal the hidden loads in beams, cables, ladders and joints.',
  keywords: [
    'statics',
    'equilibrium',
    'torque',
    'moment',
    'lever arm',
    'beam',
    'support reaction',
    'cable tension',
    'tightrope',
    'ladder',
    'boom',
    'hinge',
    'seesaw',
    'stability',
    'tipping',
    'center of gravity',
    'biceps',
  ],
  formulaIds: [
    'torque',
    'seesaw-balance',
    'pivot-support-force',
    'beam-support-force',
    'sagging-cable-tension',
    'two-cable-tension',
    'boom-cable-tension',
    'ladder-friction',
    'tipping-angle',
    'forearm-muscle-force',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Take torques about the point where an unknown force acts. That force has no lever arm and drops out of the equation.',
    },
    {
      kind: 'mistake',
      text: 'The lever arm is the perpendicular distance from the pivot to the line of the force, not always the distance to where it is applied.',
    },
    {
      kind: 'mistake',
      text: "Include the beam's own weight, acting at its center of mass.",
    },
    {
      kind: 'check',
      text: 'Take torques about a second point. In equilibrium they sum to zero about every point.',
    },
  ],
});
