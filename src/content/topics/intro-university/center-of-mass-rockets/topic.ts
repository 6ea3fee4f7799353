import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'center-of-mass-rockets',
  title: 'Center of mass and rockets',
  stage: 'intro-university',
  branch: 'mechanics',
  icon: 'rocket-outline',
  summary:
    "Only external forces can accelerate a system's center of mass. A rocket speeds up by throwing part of itself backward, and gains speed with the logarithm of its mass ratio.",
  keywords: [
    'center of mass',
    'center of gravity',
    'barycenter',
    'system of particles',
    'reduced mass',
    'rocket equation',
    'Tsiolkovsky',
    'delta-v',
    'thrust',
    'exhaust velocity',
    'specific impulse',
    'mass ratio',
    'variable mass',
    'ballistic pendulum',
    'two-dimensional collision',
  ],
  formulaIds: [
    'center-of-mass-two-bodies',
    'center-of-mass-three-bodies',
    'reduced-mass',
    'rocket-equation',
    'rocket-thrust',
    'rocket-liftoff-acceleration',
    'rocket-vertical-burn',
    'propellant-burn-rate',
    'ballistic-pendulum',
    'right-angle-collision',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Put the origin on one of the masses. Its term drops out of the weighted sum, though its mass still counts in the total.',
    },
    {
      kind: 'setup',
      text: 'If an engine is rated by its specific impulse in seconds, multiply that by 9.81 m/s² to get $v_e$, wherever the rocket flies.',
    },
    {
      kind: 'mistake',
      text: 'The rocket equation uses the mass left at burnout, not the mass of propellant burned, and the logarithm is the natural one.',
    },
    {
      kind: 'check',
      text: 'The center of mass of two bodies lies between them, nearer the heavier one.',
    },
    {
      kind: 'check',
      text: 'A rocket gains its own exhaust speed when its mass has dropped by a factor of $e$, about 2.72.',
    },
  ],
});
