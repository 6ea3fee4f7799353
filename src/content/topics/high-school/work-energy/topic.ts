import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'work-energy',
  title: 'Work and energy',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'bicycle-outline',
  summary:
    'The net work on an object equals its change in kinetic energy. Tracking energy links speed to position without following the motion in between.',
  keywords: [
    'work',
    'work-energy theorem',
    'kinetic energy',
    'potential energy',
    'elastic energy',
    'spring energy',
    'conservation of energy',
    'mechanical energy',
    'nonconservative force',
    'friction loss',
    'roller coaster',
    'stopping force',
  ],
  formulaIds: [
    'work-at-angle',
    'kinetic-energy',
    'gravitational-potential-energy',
    'elastic-potential-energy',
    'work-energy-theorem',
    'mechanical-energy-conservation',
    'energy-with-friction',
    'spring-launch-speed',
    'spring-launch-height',
    'stopping-force',
  ],
  labId: 'pendulum',
  tips: [
    {
      kind: 'setup',
      text: 'Pick two moments and one level for zero height. Write every energy at each moment before you put in numbers.',
    },
    {
      kind: 'mistake',
      text: 'The change in kinetic energy uses $v^2 - u^2$, which is not the same as $(v - u)^2$.',
    },
    {
      kind: 'mistake',
      text: 'A force at right angles to the motion does no work, and one that opposes the motion does negative work.',
    },
    {
      kind: 'check',
      text: 'With friction, the final speed has to be lower than the frictionless answer.',
    },
  ],
});
