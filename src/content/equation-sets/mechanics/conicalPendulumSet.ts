import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { combineEquations } from '../combineEquations';
import { defineQuantity } from '../defineQuantity';

export const conicalPendulumSet: EquationSet = {
  id: 'conical-pendulum',
  name: 'Conical pendulum',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'A mass on a string swings in a level circle, and the tension both holds it up and turns it.',
  keywords: ['circular motion', 'tension', 'centripetal force', 'tetherball', 'swing ride'],
  assumptions: [
    'The string is light and does not stretch',
    'The speed is steady, and air resistance is negligible',
  ],
  diagramId: 'rotation-situations/conical-pendulum',
  variables: [
    defineVariable('L', 'Length of the string', 'length'),
    defineVariable('theta', 'Angle from the vertical', 'angle', {
      min: 0,
      max: Math.PI / 2,
      isMaxExclusive: true,
    }),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('v', 'Speed', 'speed'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('F_T', 'Tension', 'forceMagnitude'),
    defineVariable('r', 'Radius of the circle', 'length'),
    defineVariable('h', 'Depth of the circle below the support', 'length'),
    defineVariable('omega', 'Angular speed', 'angularSpeed'),
    defineVariable('a_c', 'Centripetal acceleration', 'accelerationMagnitude'),
    defineVariable('F_c', 'Centripetal force', 'forceMagnitude'),
  ],
  equations: [
    defineQuantity('Radius of the circle', 'r = L*sin(theta)'),
    defineQuantity('Depth of the circle', 'h = L*cos(theta)'),
    defineQuantity('Angle of the string', 'r = h*tan(theta)'),
    defineQuantity('Vertical forces balance', 'F_T*cos(theta) = m*g'),
    defineQuantity('Inward part of the tension', 'F_c = F_T*sin(theta)'),
    defineQuantity('Ratio of the force components', 'a_c = g*tan(theta)'),
    bindFormula('newtons-second-law', { F: 'F_c', a: 'a_c' }),
    bindFormula('centripetal-acceleration'),
    bindFormula('circular-speed'),
    defineQuantity('Angular speed', 'omega = 2*pi/T'),
    bindFormula('pendulum-period', { L: 'h' }, { name: 'Period of a conical pendulum' }),
  ],
  fallbackEquations: [
    combineEquations('Forces and geometry together', 'v^2*h = g*(L^2 - h^2)', {
      h: {
        expression: '(sqrt(v^4 + 4*g^2*L^2) - v^2)/(2*g)',
        stableExpression: '2*g*L^2/(sqrt(v^4 + 4*g^2*L^2) + v^2)',
      },
    }),
  ],
  conditions: [
    { constraint: 'h <= L', reason: 'At so slow a turn, the string hangs straight down.' },
  ],
  example: {
    situation: 'A toy plane circles on a 1.10 m thread that leans 38.0° from the vertical.',
    unknown: 'v',
    inputs: { L: '1.10 m', theta: '38.0 deg', g: '9.81 m/s^2' },
    expectedSiValues: [2.27828],
  },
};
