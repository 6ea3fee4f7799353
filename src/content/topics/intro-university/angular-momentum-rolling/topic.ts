import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'angular-momentum-rolling',
  title: 'Angular momentum and rolling',
  stage: 'intro-university',
  branch: 'mechanics',
  icon: 'disc-outline',
  summary:
    'Without an external torque, angular momentum is conserved, so pulling mass inward speeds up a spin. A rolling body shares its energy between moving and turning.',
  keywords: [
    'angular momentum',
    'conservation of angular momentum',
    'angular impulse',
    'figure skater',
    'rolling without slipping',
    'moment of inertia',
    'disk',
    'hoop',
    'sphere',
    'cylinder',
    'gyroscope',
    'precession',
    'spinning top',
    'merry-go-round',
  ],
  formulaIds: [
    'angular-momentum',
    'particle-angular-momentum',
    'angular-momentum-conservation',
    'angular-impulse',
    'moment-of-inertia',
    'disk-moment-of-inertia',
    'rolling-kinetic-energy',
    'rolling-speed',
    'rolling-acceleration',
    'gyroscope-precession',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Write the moment of inertia as $kMR^2$. In rolling problems the mass and radius then cancel, leaving only the shape factor $k$.',
    },
    {
      kind: 'mistake',
      text: 'Conserving angular momentum does not conserve kinetic energy. A skater does work to pull their arms in.',
    },
    {
      kind: 'mistake',
      text: 'Rolling down a slope without slipping needs static friction, but that friction takes no energy, because the contact point is at rest.',
    },
    {
      kind: 'check',
      text: 'Anything that rolls downhill must arrive slower than $\\sqrt{2gh}$, the speed of a frictionless slide.',
    },
  ],
});
