import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { bindMotionFromRest } from '../bindMotionFromRest';

export const pulleySet: EquationSet = {
  id: 'pulley',
  name: 'Two masses over a pulley',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'Two masses hang from one string. The heavier one falls and lifts the lighter one.',
  keywords: ['Atwood machine', 'tension', 'connected bodies', 'counterweight'],
  assumptions: [
    'The string is light and does not stretch',
    'The pulley is light and turns freely',
    'The masses start from rest',
  ],
  diagramId: 'force-situations/pulley',
  variables: [
    defineVariable('m_1', 'Heavier mass', 'mass'),
    defineVariable('m_2', 'Lighter mass', 'mass'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration', 'accelerationMagnitude', {
      limitReason: 'Enter the larger mass as the heavier one.',
    }),
    defineVariable('T', 'Tension', 'forceMagnitude'),
    defineVariable('s', 'Distance moved', 'length'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('v', 'Speed reached', 'speed'),
  ],
  equations: [
    bindFormula('atwood-acceleration'),
    bindFormula('atwood-tension'),
    bindFormula('apparent-weight', { N: 'T', m: 'm_2' }, { name: 'Forces on the rising mass' }),
    bindFormula(
      'apparent-weight',
      { N: 'T', m: 'm_1', a: '-a' },
      { name: 'Forces on the falling mass' },
    ),
    ...bindMotionFromRest(),
  ],
  example: {
    situation:
      'Masses of 550 g and 450 g hang over a pulley. The heavier one is released 1.20 m above the floor.',
    unknown: 't',
    inputs: { m_1: '550 g', m_2: '450 g', g: '9.81 m/s^2', s: '1.20 m' },
    expectedSiValues: [1.56412],
  },
};
