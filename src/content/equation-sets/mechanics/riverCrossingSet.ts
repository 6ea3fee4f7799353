import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

const ACROSS_RANGE = { min: -Math.PI / 2, max: Math.PI / 2 };

export const riverCrossingSet: EquationSet = {
  id: 'river-crossing',
  name: 'Boat crossing a river',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'The velocity of a boat through the water adds to that of the current. A plane in a crosswind works the same way.',
  keywords: [
    'relative velocity',
    'current',
    'swimmer',
    'crosswind',
    'heading',
    'drift',
    'vector addition',
  ],
  assumptions: [
    'The current is the same everywhere and parallel to the banks',
    'Both angles are measured from straight across',
    'To land directly opposite, the drift is 0',
  ],
  diagramId: 'kinematics-situations/river-crossing',
  variables: [
    defineVariable('w', 'Width of the river', 'length'),
    defineVariable('v_b', 'Speed of the boat in still water', 'speed'),
    defineVariable('v_c', 'Speed of the current', 'speed'),
    defineVariable('theta', 'Heading, positive upstream', 'angle', ACROSS_RANGE),
    defineVariable('t', 'Time to cross', 'time'),
    defineVariable('x', 'Drift downstream', 'displacement'),
    defineVariable('v', 'Speed over the ground', 'speed'),
    defineVariable('phi', 'Angle of the path, positive downstream', 'angle', ACROSS_RANGE),
    defineVariable('v_x', 'Velocity downstream', 'velocity'),
    defineVariable('v_y', 'Speed across', 'speed'),
    defineVariable('s', 'Length of the path', 'length'),
  ],
  equations: [
    defineQuantity('Speed across', 'v_y = v_b*cos(theta)'),
    defineQuantity('Velocity downstream', 'v_x = v_c - v_b*sin(theta)'),
    bindFormula('average-speed', { v: 'v_y', d: 'w' }, { name: 'Motion across' }),
    bindFormula('average-speed', { v: 'v_x', d: 'x' }, { name: 'Motion downstream' }),
    bindFormula('average-speed', { d: 's' }),
    bindFormula('speed-from-components'),
    bindFormula('displacement-magnitude', { d: 's', y: 'w' }),
    defineQuantity('Direction of the path', 'x = w*tan(phi)'),
    defineQuantity('Direction of the velocity', 'v_x = v_y*tan(phi)'),
    defineRelation(
      'Sine rule for the velocities',
      'v_c = v_b*sin(theta + phi)/cos(phi)',
      {
        v_b: 'v_c*cos(phi)/sin(theta + phi)',
        phi: 'atan((v_c - v_b*sin(theta))/(v_b*cos(theta)))',
        theta: [
          { expression: 'asin(v_c*cos(phi)/v_b) - phi', meaning: 'The quicker crossing.' },
          { expression: 'pi - asin(v_c*cos(phi)/v_b) - phi', meaning: 'The slower crossing.' },
        ],
      },
      { theta: 'The current is too strong for the boat to hold that path.' },
    ),
    defineQuantity('Heading from the components', 'v_c - v_x = v_y*tan(theta)'),
    defineQuantity('Ground speed and speed across', 'v_y = v*cos(phi)'),
  ],
  example: {
    situation:
      'A canoe that makes 1.80 m/s in still water must land directly opposite on a river 65.0 m wide that flows at 0.700 m/s.',
    unknown: 't',
    inputs: { w: '65.0 m', v_b: '1.80 m/s', v_c: '0.700 m/s', x: '0 m' },
    expectedSiValues: [39.1965],
  },
};
