import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { combineEquations } from '../combineEquations';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

export const twoPartTripSet: EquationSet = {
  id: 'two-part-trip',
  name: 'Trip in two parts',
  branch: 'mechanics',
  stage: 'middle-school',
  summary: 'A trip with two legs at different speeds, and the average speed of the whole trip.',
  keywords: ['average speed', 'distance', 'time', 'journey'],
  assumptions: ['The speed is steady on each leg', 'There is no stop between the legs'],
  diagramId: 'kinematics-situations/two-part-trip',
  variables: [
    defineVariable('d_1', 'First distance', 'length'),
    defineVariable('v_1', 'First speed', 'speed'),
    defineVariable('t_1', 'First time', 'time'),
    defineVariable('d_2', 'Second distance', 'length'),
    defineVariable('v_2', 'Second speed', 'speed'),
    defineVariable('t_2', 'Second time', 'time'),
    defineVariable('d', 'Total distance', 'length'),
    defineVariable('t', 'Total time', 'time'),
    defineVariable('v', 'Average speed', 'speed'),
  ],
  equations: [
    bindFormula(
      'average-speed',
      { v: 'v_1', d: 'd_1', t: 't_1' },
      { name: 'Speed on the first leg' },
    ),
    bindFormula(
      'average-speed',
      { v: 'v_2', d: 'd_2', t: 't_2' },
      { name: 'Speed on the second leg' },
    ),
    defineQuantity('Total distance', 'd = d_1 + d_2'),
    defineQuantity('Total time', 't = t_1 + t_2'),
    bindFormula('average-speed'),
    bindFormula('two-leg-average-speed'),
    defineRelation('Share of the time in the first part', 't_1 = t*(v - v_2)/(v_1 - v_2)', {
      t: 't_1*(v_1 - v_2)/(v - v_2)',
      v: 'v_2 + (v_1 - v_2)*t_1/t',
      v_1: 'v_2 + (v - v_2)*t/t_1',
      v_2: '(v*t - v_1*t_1)/(t - t_1)',
    }),
  ],
  fallbackEquations: [
    combineEquations(
      'Both parts together',
      'v*(t_1 + t_2) = v_1*t_1 + v_2*t_2',
      { t_1: 't_2*(v - v_2)/(v_1 - v)' },
      {
        poleReasons: {
          t_1: 'The second part keeps the average from ever reaching the first speed.',
        },
        conditions: [
          {
            constraint: '(v - v_1)*(v_2 - v) >= 0',
            reason: 'The average speed must lie between the two speeds.',
          },
        ],
      },
    ),
  ],
  example: {
    situation:
      "You walk 600 m to a friend's house at 1.50 m/s, then cycle 2400 m to school at 5.00 m/s.",
    unknown: 'v',
    inputs: { d_1: '600 m', v_1: '1.50 m/s', d_2: '2400 m', v_2: '5.00 m/s' },
    expectedSiValues: [3.40909],
  },
};
