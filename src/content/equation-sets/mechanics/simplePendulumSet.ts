import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const simplePendulumSet: EquationSet = {
  id: 'simple-pendulum',
  name: 'Swinging pendulum',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'A small bob swings on a string. Its length sets the timing, and its release height sets the speed.',
  keywords: ['period', 'frequency', 'measuring g', 'bob', 'swing', 'tension'],
  assumptions: [
    'The string is light and does not stretch',
    'The period holds for swings of up to about 15°',
    'Air resistance is negligible',
  ],
  diagramId: 'oscillation-situations/simple-pendulum',
  variables: [
    defineVariable('L', 'Length', 'length'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('N', 'Number of full swings', 'count'),
    defineVariable('t', 'Time for those swings', 'time'),
    defineVariable('theta_0', 'Release angle', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('h', 'Release height above the lowest point', 'length'),
    defineVariable('v', 'Speed at the lowest point', 'speed'),
    defineVariable('m', 'Mass of the bob', 'mass'),
    defineVariable('E', 'Energy of the swing', 'energyMagnitude'),
    defineVariable('F_T', 'Tension at the lowest point', 'forceMagnitude'),
    defineVariable('a_c', 'Acceleration at the lowest point', 'accelerationMagnitude'),
  ],
  equations: [
    bindFormula('pendulum-period'),
    bindFormula('period-frequency'),
    bindFormula('frequency-from-count'),
    bindFormula('pendulum-max-speed'),
    defineQuantity('Height of the release point', 'h = L*(1 - cos(theta_0))'),
    bindFormula('speed-after-drop'),
    bindFormula('gravitational-potential-energy', { E_p: 'E' }),
    bindFormula('kinetic-energy', { E_k: 'E' }),
    bindFormula('centripetal-acceleration', { r: 'L' }),
    bindFormula('apparent-weight', { N: 'F_T', a: 'a_c' }, { name: 'Forces at the lowest point' }),
    defineQuantity(
      'Acceleration at the lowest point, with the length canceled',
      'a_c = 2*g*(1 - cos(theta_0))',
    ),
  ],
  example: {
    situation: 'A playground swing makes 10 full swings in 31.5 s.',
    unknown: 'L',
    inputs: { N: '10', t: '31.5 s', g: '9.81 m/s^2' },
    expectedSiValues: [2.46564],
  },
};
