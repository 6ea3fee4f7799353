import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const rollingDownhillSet: EquationSet = {
  id: 'rolling-downhill',
  name: 'Rolling down a slope',
  branch: 'mechanics',
  stage: 'intro-university',
  summary: 'A round body rolls from rest, sharing its energy between moving and spinning.',
  keywords: ['rolling without slipping', 'cylinder', 'sphere', 'hoop', 'incline'],
  assumptions: [
    'The body starts from rest and rolls without slipping',
    'The shape factor is 0.4 for a solid sphere, 0.5 for a solid cylinder and 1 for a hoop',
    'Rolling resistance is negligible',
  ],
  diagramId: 'rotation-situations/rolling-downhill',
  variables: [
    defineVariable('k', 'Shape factor', 'coefficient'),
    defineVariable('h', 'Height lost', 'length'),
    defineVariable('v', 'Final speed', 'speed'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('s', 'Distance along the slope', 'length'),
    defineVariable('a', 'Acceleration', 'accelerationMagnitude'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('M', 'Mass', 'mass'),
    defineVariable('R', 'Radius', 'length'),
    defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
    defineVariable('omega', 'Final angular speed', 'angularSpeed'),
    defineVariable('K_t', 'Translational kinetic energy', 'energyMagnitude'),
    defineVariable('K_r', 'Rotational kinetic energy', 'energyMagnitude'),
    defineVariable('K', 'Total kinetic energy', 'energyMagnitude'),
    defineVariable('alpha', 'Angular acceleration', 'angularAcceleration', { min: 0 }),
    defineVariable('f', 'Static friction force', 'forceMagnitude'),
    defineVariable('mu_min', 'Least friction coefficient for rolling', 'coefficient'),
  ],
  equations: [
    bindFormula('rolling-speed'),
    bindFormula('rolling-acceleration'),
    defineQuantity('Height of the slope', 'h = s*sin(theta)'),
    bindFormula('average-acceleration', { u: '0' }),
    bindFormula('displacement-from-average-velocity', { u: '0' }),
    bindFormula('velocity-displacement', { u: '0' }),
    bindFormula('moment-of-inertia'),
    bindFormula('tangential-speed', { r: 'R' }, { name: 'Rolling without slipping' }),
    bindFormula('kinetic-energy', { E_k: 'K_t', m: 'M' }),
    bindFormula('rotational-kinetic-energy', { E_rot: 'K_r' }),
    defineQuantity('Total kinetic energy', 'K = K_t + K_r'),
    bindFormula(
      'gravitational-potential-energy',
      { E_p: 'K', m: 'M' },
      { name: 'Conservation of energy' },
    ),
    bindFormula('rolling-kinetic-energy', { E_k: 'K' }),
    bindFormula('tangential-acceleration', { a_t: 'a', r: 'R' }),
    defineQuantity('Friction supplies the torque', 'f = k*M*a'),
    defineQuantity('Friction needed to avoid slipping', 'mu_min = tan(theta)/(1 + 1/k)', {
      optionalSymbol: 'mu_min',
    }),
    defineQuantity('Share of the rotational energy', 'K_r = k*K_t'),
  ],
  example: {
    situation: 'A solid ball rolls from rest along 2.50 m of a board tilted at 12.0°.',
    unknown: 'v',
    inputs: { k: '0.400', s: '2.50 m', theta: '12.0 deg', g: '9.81 m/s^2' },
    expectedSiValues: [2.69895],
  },
};
