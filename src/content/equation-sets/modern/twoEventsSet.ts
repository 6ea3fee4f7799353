import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

const LAB_FRAME = { x: 'Delta_x', t: 'Delta_t' };
const MOVING_FRAME = { x: 'Delta_x_prime', t: 'Delta_t_prime', v: '-v' };

export const twoEventsSet: EquationSet = {
  id: 'two-events',
  name: 'Two events seen from two frames',
  branch: 'modern',
  stage: 'intro-university',
  summary:
    'Observers in relative motion disagree on the time and distance between two events, but agree on the interval.',
  keywords: [
    'spacetime interval',
    'Lorentz transformation',
    'simultaneity',
    'proper time',
    'relativity',
  ],
  assumptions: [
    'The moving frame travels along the x axis at a constant velocity',
    'Each difference is the second event minus the first, and both lie on that axis',
    'The interval is c²Δt² − Δx²; some courses use the opposite sign',
  ],
  diagramId: 'high-energy-situations/two-events',
  variables: [
    defineVariable('Delta_t', 'Time apart in the lab', 'signedTime'),
    defineVariable('Delta_x', 'Distance apart in the lab', 'displacement'),
    defineVariable('v', 'Velocity of the moving frame', 'relativisticVelocity'),
    defineVariable('Delta_t_prime', 'Time apart in the moving frame', 'signedTime'),
    defineVariable('Delta_x_prime', 'Distance apart in the moving frame', 'displacement'),
    defineVariable('S', 'Spacetime interval (positive if timelike)', 'areaChange'),
    defineVariable('tau', 'Proper time, if timelike', 'time'),
    defineVariable('L_0', 'Proper distance, if spacelike', 'length'),
    defineVariable('gamma', 'Lorentz factor', 'lorentzFactor'),
  ],
  equations: [
    // The catalog formula takes a speed, so it has no negative root for v.
    defineRelation('Lorentz factor', 'gamma = 1/sqrt(1 - v^2/speedOfLight^2)', {
      v: ['speedOfLight*sqrt(1 - 1/gamma^2)', '-speedOfLight*sqrt(1 - 1/gamma^2)'],
    }),
    bindFormula('lorentz-transformation-position', { ...LAB_FRAME, x_prime: 'Delta_x_prime' }),
    bindFormula('lorentz-transformation-time', { ...LAB_FRAME, t_prime: 'Delta_t_prime' }),
    bindFormula('lorentz-transformation-position', { ...MOVING_FRAME, x_prime: 'Delta_x' }),
    bindFormula('lorentz-transformation-time', { ...MOVING_FRAME, t_prime: 'Delta_t' }),
    defineQuantity('Interval in the lab', 'S = speedOfLight^2*Delta_t^2 - Delta_x^2'),
    defineQuantity(
      'Interval in the moving frame',
      'S = speedOfLight^2*Delta_t_prime^2 - Delta_x_prime^2',
    ),
    defineQuantity('Proper time', 'S = (speedOfLight*tau)^2', { optionalSymbol: 'tau' }),
    defineQuantity('Proper distance', 'S = -L_0^2', { optionalSymbol: 'L_0' }),
  ],
  example: {
    situation:
      'Two beacons 840 m apart flash 5.00 µs apart. A probe passes each one just as it flashes. Find the time on its clock.',
    unknown: 'tau',
    inputs: { Delta_t: '5.00 us', Delta_x: '840 m' },
    expectedSiValues: [4.14115e-6],
  },
};
