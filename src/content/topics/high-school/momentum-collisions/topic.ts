import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'momentum-collisions',
  title: 'Momentum and collisions',
  stage: 'high-school',
  branch: 'mechanics',
  icon: 'bowling-ball-outline',
  summary:
    'When objects collide or push apart, their total momentum stays the same. Impulse connects each change in momentum to a force and how long it acts.',
  keywords: [
    'momentum',
    'impulse',
    'conservation of momentum',
    'collision',
    'elastic',
    'inelastic',
    'stick together',
    'recoil',
    'explosion',
    'restitution',
    'bounce',
    'airbag',
    'crumple zone',
    'impact force',
  ],
  formulaIds: [
    'momentum',
    'impulse',
    'impulse-momentum',
    'momentum-conservation',
    'perfectly-inelastic-collision',
    'elastic-collision-first-velocity',
    'elastic-collision-target-velocity',
    'recoil-velocity',
    'coefficient-of-restitution',
    'inelastic-energy-loss',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Draw "before" and "after" pictures with one positive direction, and give every velocity a sign.',
    },
    {
      kind: 'mistake',
      text: 'A bounce reverses the velocity. Arriving at 5 m/s and leaving at 5 m/s is a change of 10 m/s, not zero.',
    },
    {
      kind: 'mistake',
      text: 'Kinetic energy is conserved only in elastic collisions. Objects that stick together always lose some.',
    },
    {
      kind: 'check',
      text: 'Unless something explodes or springs apart, the total kinetic energy afterward cannot exceed what it was before.',
    },
  ],
});
