import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'central-forces',
  title: 'Central forces',
  stage: 'advanced-university',
  branch: 'mechanics',
  icon: 'radio-button-on-outline',
  summary:
    'Conservation of angular momentum reduces the two-body problem to one radial coordinate in an effective potential. For an inverse-square force, every orbit is a conic section.',
  keywords: [
    'central force',
    'two-body problem',
    'Kepler problem',
    'reduced mass',
    'effective potential',
    'centrifugal barrier',
    'orbit equation',
    'conic section',
    'eccentricity',
    'areal velocity',
    'hyperbolic orbit',
    'flyby',
    'impact parameter',
    'Rutherford scattering',
    'perihelion precession',
  ],
  formulaIds: [
    'reduced-mass',
    'effective-potential',
    'orbit-equation',
    'semi-latus-rectum',
    'eccentricity-from-energy',
    'areal-velocity',
    'two-body-period',
    'hyperbolic-excess-speed',
    'gravitational-deflection',
    'perihelion-precession',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Find the energy and angular momentum from the initial conditions, then draw the energy as a level line on the effective potential. It crosses at the turning points.',
    },
    {
      kind: 'mistake',
      text: 'The reduced mass goes in the kinetic and centrifugal terms. The strength of gravity still uses the product of the two real masses.',
    },
    {
      kind: 'mistake',
      text: 'At a turning point only the radial velocity is zero. The body is still moving sideways.',
    },
    {
      kind: 'check',
      text: 'For an inverse-square attraction, negative energy must give an eccentricity below 1, and positive energy one above 1.',
    },
  ],
});
