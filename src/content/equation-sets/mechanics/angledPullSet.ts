import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindConstantAcceleration } from '../bindConstantAcceleration';
import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

export const angledPullSet: EquationSet = {
  id: 'angled-pull',
  name: 'Crate pulled or pushed at an angle',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'A slanted force moves a crate forward and also changes how hard it presses on the floor.',
  keywords: ['friction', 'rope', 'sled', 'normal force', 'components', 'work', 'lawn mower'],
  assumptions: [
    'The crate slides forward and stays on the level floor',
    'A push that slants downward has a negative angle',
    'At a steady speed the acceleration is 0',
  ],
  diagramId: 'force-situations/angled-pull',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('F', 'Applied force', 'forceMagnitude'),
    defineVariable('theta', 'Angle above the horizontal', 'angle', {
      min: -Math.PI / 2,
      max: Math.PI / 2,
    }),
    defineVariable('mu', 'Coefficient of kinetic friction', 'frictionCoefficient'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration', 'acceleration'),
    defineVariable('N', 'Normal force', 'forceMagnitude', {
      limitReason: 'The force would lift the crate.',
    }),
    defineVariable('f', 'Friction force', 'forceMagnitude'),
    defineVariable('F_x', 'Forward part of the force', 'forceMagnitude'),
    defineVariable('F_net', 'Net force', 'force'),
    defineVariable('u', 'Initial speed', 'speed'),
    defineVariable('v', 'Final speed', 'speed'),
    defineVariable('s', 'Distance', 'length'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('W', 'Work done by the force', 'energyMagnitude'),
    defineVariable('W_f', 'Work done by friction', 'energy'),
    defineVariable('W_net', 'Net work', 'energy'),
  ],
  equations: [
    bindFormula('vector-x-component'),
    bindFormula('normal-force-angled-pull'),
    bindFormula('friction-force'),
    bindFormula('net-force-opposing', { F_1: 'F_x', F_2: 'f' }),
    bindFormula('newtons-second-law', { F: 'F_net' }),
    defineRelation(
      'Acceleration with a slanted force',
      'a = F*(cos(theta) + mu*sin(theta))/m - mu*g',
      {
        F: 'm*(a + mu*g)/(cos(theta) + mu*sin(theta))',
        m: 'F*(cos(theta) + mu*sin(theta))/(a + mu*g)',
        mu: '(F*cos(theta) - m*a)/(m*g - F*sin(theta))',
        g: '(F*(cos(theta) + mu*sin(theta)) - m*a)/(mu*m)',
        theta: [
          {
            expression: 'atan(mu) - acos(m*(a + mu*g)/(F*sqrt(1 + mu^2)))',
            meaning: 'The lower angle, with more friction.',
          },
          {
            expression: 'atan(mu) + acos(m*(a + mu*g)/(F*sqrt(1 + mu^2)))',
            meaning: 'The higher angle, with less friction.',
          },
        ],
      },
      { theta: 'The force is too weak for that acceleration at any angle.' },
    ),
    ...bindConstantAcceleration(),
    bindFormula('work', { F: 'F_x', d: 's' }),
    bindFormula('work', { W: 'W_f', F: '-f', d: 's' }, { name: 'Work done by friction' }),
    defineQuantity('Net work from its parts', 'W_net = W + W_f'),
    bindFormula('work-energy-theorem', { W: 'W_net' }),
  ],
  conditions: [
    {
      constraint: 'a >= 0',
      whenZero: 'u',
      exemptSymbols: ['N', 'F_x'],
      reason: 'The force is too weak to start the crate, so it stays at rest.',
    },
  ],
  example: {
    situation:
      'A rope at 28.0° pulls a 22.0 kg crate 5.00 m from rest with 95.0 N. The friction coefficient is 0.270.',
    unknown: 'v',
    inputs: {
      m: '22.0 kg',
      F: '95.0 N',
      theta: '28.0 deg',
      mu: '0.270',
      g: '9.81 m/s^2',
      u: '0 m/s',
      s: '5.00 m',
    },
    expectedSiValues: [4.13689],
  },
};
