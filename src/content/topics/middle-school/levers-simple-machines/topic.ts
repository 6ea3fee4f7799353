import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'levers-simple-machines',
  title: 'Levers and simple machines',
  stage: 'middle-school',
  branch: 'mechanics',
  icon: 'construct-outline',
  summary:
    'Levers, pulleys, ramps and gears let a small force do the job of a large one. The price is that the small force has to move farther.',
  keywords: [
    'lever',
    'moment',
    'turning effect',
    'pivot',
    'fulcrum',
    'seesaw',
    'effort',
    'load',
    'mechanical advantage',
    'velocity ratio',
    'pulley',
    'block and tackle',
    'ramp',
    'gear',
    'wheel and axle',
    'screw',
  ],
  formulaIds: [
    'moment-of-force',
    'lever-balance',
    'mechanical-advantage',
    'ideal-mechanical-advantage',
    'pulley-effort',
    'ramp-effort',
    'screw-mechanical-advantage',
    'gear-speed',
    'machine-efficiency',
  ],
  labId: 'incline',
  tips: [
    {
      kind: 'setup',
      text: 'Mark the pivot first, then measure every distance from the pivot to the force, not from one force to the other.',
    },
    {
      kind: 'mistake',
      text: 'A machine never saves you work. If it halves the force, you have to push or pull at least twice as far.',
    },
    {
      kind: 'setup',
      text: 'For a pulley, count only the rope sections that pull up on the load or on the moving block.',
    },
    {
      kind: 'check',
      text: 'On a balanced lever, the bigger force is always the one closer to the pivot.',
    },
  ],
});
