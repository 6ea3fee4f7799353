import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { bindMotionFromRest } from '../bindMotionFromRest';

export const tablePulleySet: EquationSet = {
  id: 'table-pulley',
  name: 'Block pulled by a hanging mass',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'A hanging mass drags a block across a table by a string that runs over a pulley.',
  keywords: ['pulley', 'tension', 'connected bodies', 'friction', 'cart'],
  assumptions: [
    'The string is light and does not stretch',
    'The pulley is light and turns freely',
    'The block starts from rest and slides',
  ],
  diagramId: 'force-situations/table-pulley',
  variables: [
    defineVariable('m_1', 'Mass on the table', 'mass'),
    defineVariable('m_2', 'Hanging mass', 'mass'),
    defineVariable('mu', 'Coefficient of kinetic friction', 'frictionCoefficient'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration', 'accelerationMagnitude', {
      limitReason: 'With these values, friction holds the block still.',
    }),
    defineVariable('T', 'Tension', 'forceMagnitude'),
    defineVariable('N', 'Normal force on the block', 'forceMagnitude'),
    defineVariable('f', 'Friction force', 'forceMagnitude'),
    defineVariable('s', 'Distance moved', 'length'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('v', 'Speed reached', 'speed'),
  ],
  equations: [
    bindFormula('table-pulley-acceleration'),
    bindFormula(
      'apparent-weight',
      { N: 'T', m: 'm_2', a: '-a' },
      { name: 'Forces on the hanging mass' },
    ),
    bindFormula(
      'acceleration-against-resistance',
      { F: 'T', m: 'm_1' },
      { name: 'Forces on the block' },
    ),
    bindFormula('weight', { W: 'N', m: 'm_1' }, { name: 'The table supports the block' }),
    bindFormula('friction-force'),
    ...bindMotionFromRest(),
  ],
  example: {
    situation:
      "A 0.800 kg mass hangs over a table's edge and pulls a 2.00 kg block with a friction coefficient of 0.250.",
    unknown: 'T',
    inputs: { m_1: '2.00 kg', m_2: '0.800 kg', mu: '0.250', g: '9.81 m/s^2' },
    expectedSiValues: [7.00714],
  },
};
