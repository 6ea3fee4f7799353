import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const verticalThrowSet: EquationSet = {
  id: 'vertical-throw',
  name: 'Thrown straight up or dropped',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'An object moves straight up or down with only gravity acting on it.',
  keywords: ['free fall', 'drop', 'maximum height', 'time to fall', 'dropped ball'],
  assumptions: [
    'Up is positive, and heights are measured from the release point',
    'Air resistance is negligible',
    'An object that falls below the release point has a negative height',
  ],
  diagramId: 'kinematics-situations/vertical-throw',
  variables: [
    defineVariable('u', 'Initial velocity (up is positive)', 'velocity'),
    defineVariable('y', 'Height above the release point', 'displacement'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('v', 'Velocity at that time', 'velocity'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('t_top', 'Time to the highest point', 'time'),
    defineVariable('H', 'Greatest height above the release point', 'length'),
  ],
  equations: [
    bindFormula('vertical-throw-velocity'),
    bindFormula('vertical-throw-height'),
    bindFormula('vertical-throw-speed-at-height'),
    bindFormula('displacement-from-average-velocity', { s: 'y' }),
    bindFormula(
      'free-fall-speed',
      { v: 'u', t: 't_top' },
      { name: 'Time to the highest point', optionalSymbol: 't_top' },
    ),
    bindFormula('free-fall-distance', { h: 'H', t: 't_top' }, { name: 'Greatest height' }),
  ],
  example: {
    situation:
      'A set of keys is tossed up to a greatest height of 4.50 m and caught on a balcony 3.20 m above the hand.',
    unknown: 't',
    inputs: { H: '4.50 m', y: '3.20 m', g: '9.81 m/s^2' },
    expectedSiValues: [0.44301, 1.47264],
  },
};
