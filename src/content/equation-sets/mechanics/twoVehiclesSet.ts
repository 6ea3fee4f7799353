import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindConstantAcceleration } from '../bindConstantAcceleration';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

const PASSING_SPEED = 'sqrt((u_1 - u_2)^2 + 2*(a_1 - a_2)*d)';
const NEVER_LEVEL_REASON = 'With these values, the vehicles never draw level.';

export const twoVehiclesSet: EquationSet = {
  id: 'two-vehicles',
  name: 'One vehicle meets or overtakes another',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'Two vehicles on one road draw level when the rear one has made up the gap between them.',
  keywords: ['catch up', 'chase', 'overtake', 'head start', 'two cars', 'two trains', 'meet'],
  assumptions: [
    'Both accelerations are constant, and neither vehicle reverses',
    'Positive points from the rear vehicle to the front one, so an oncoming velocity is negative',
  ],
  diagramId: 'kinematics-situations/two-vehicles',
  variables: [
    defineVariable('d', 'Gap at the start', 'length'),
    defineVariable('u_1', 'Initial velocity of the rear vehicle', 'velocity'),
    defineVariable('a_1', 'Acceleration of the rear vehicle', 'acceleration'),
    defineVariable('u_2', 'Initial velocity of the front vehicle', 'velocity'),
    defineVariable('a_2', 'Acceleration of the front vehicle', 'acceleration'),
    defineVariable('t', 'Time until they are level', 'time', {
      isMinExclusive: true,
      limitReason: NEVER_LEVEL_REASON,
    }),
    defineVariable('s_1', 'Displacement of the rear vehicle', 'displacement'),
    defineVariable('s_2', 'Displacement of the front vehicle', 'displacement'),
    defineVariable('v_1', 'Final velocity of the rear vehicle', 'velocity'),
    defineVariable('v_2', 'Final velocity of the front vehicle', 'velocity'),
  ],
  equations: [
    defineRelation(
      'Closing the gap',
      'd = (u_1 - u_2)*t + 1/2*(a_1 - a_2)*t^2',
      {
        u_1: 'u_2 + d/t - 1/2*(a_1 - a_2)*t',
        u_2: 'u_1 - d/t + 1/2*(a_1 - a_2)*t',
        a_1: 'a_2 + 2*(d - (u_1 - u_2)*t)/t^2',
        a_2: 'a_1 - 2*(d - (u_1 - u_2)*t)/t^2',
        t: [
          {
            expression: `(u_2 - u_1 + ${PASSING_SPEED})/(a_1 - a_2)`,
            meaning: 'The rear vehicle overtakes.',
          },
          {
            expression: `(u_2 - u_1 - ${PASSING_SPEED})/(a_1 - a_2)`,
            meaning: 'The front vehicle takes back the lead.',
          },
          { expression: 'd/(u_1 - u_2)', whenZero: 'a_1 - a_2' },
        ],
      },
      { t: NEVER_LEVEL_REASON },
    ),
    defineQuantity('They reach the same point', 's_1 = d + s_2'),
    ...bindConstantAcceleration({ u: 'u_1', v: 'v_1', a: 'a_1', s: 's_1' }),
    ...bindConstantAcceleration({ u: 'u_2', v: 'v_2', a: 'a_2', s: 's_2' }),
  ],
  conditions: [
    { constraint: 'u_1*v_1 >= 0', reason: 'The rear vehicle stops before they are level.' },
    { constraint: 'u_2*v_2 >= 0', reason: 'The front vehicle stops before they are level.' },
  ],
  example: {
    situation:
      'A motorcycle pulls away from rest at 2.60 m/s² when a bus doing a steady 14.0 m/s is 35.0 m ahead. Find how far it goes to draw level.',
    unknown: 's_1',
    inputs: { d: '35.0 m', u_1: '0 m/s', a_1: '2.60 m/s^2', u_2: '14.0 m/s', a_2: '0 m/s^2' },
    expectedSiValues: [215.074],
  },
};
