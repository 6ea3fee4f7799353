import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'drag-terminal-speed',
  title: 'Drag and terminal speed',
  stage: 'intro-university',
  branch: 'mechanics',
  icon: 'airplane-outline',
  summary:
    'Drag grows with speed until it balances the driving force and the speed levels off. It is proportional to speed for small, slow objects and to speed squared for large, fast ones.',
  keywords: [
    'drag',
    'air resistance',
    'terminal velocity',
    'terminal speed',
    'drag coefficient',
    "Stokes' law",
    'viscosity',
    'Reynolds number',
    'skydiver',
    'parachute',
    'raindrop',
    'sedimentation',
    'linear drag',
    'quadratic drag',
    'aerodynamics',
  ],
  formulaIds: [
    'quadratic-drag',
    'terminal-speed',
    'stokes-drag',
    'stokes-terminal-speed',
    'linear-drag-terminal-speed',
    'linear-drag-fall-speed',
    'linear-drag-coasting-speed',
    'quadratic-drag-fall-speed',
    'drag-power',
    'reynolds-number',
  ],
  tips: [
    {
      kind: 'setup',
      text: "Estimate the Reynolds number first. Use Stokes' law below about 1 and quadratic drag above about 1000.",
    },
    {
      kind: 'mistake',
      text: 'The area in the drag equation is the outline that faces the flow, not the total surface area.',
    },
    {
      kind: 'mistake',
      text: 'At terminal speed the net force is zero, but the drag is not: it equals the weight, less any buoyancy.',
    },
    {
      kind: 'check',
      text: 'A skydiver lying flat levels off near 55 m/s and a large raindrop near 9 m/s.',
    },
  ],
});
