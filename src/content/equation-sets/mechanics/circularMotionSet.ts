import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const circularMotionSet: EquationSet = {
  id: 'circular-motion',
  name: 'Circular motion',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'An object goes around a circle at a steady speed, so a net force must point to the center.',
  keywords: ['centripetal', 'centrifuge', 'curve', 'banked road', 'rpm', 'period'],
  assumptions: [
    'The speed is constant',
    'The friction coefficient is for a flat road, and the bank angle for a road without friction',
  ],
  diagramId: 'rotation-situations/circular-motion',
  variables: [
    defineVariable('r', 'Radius', 'length'),
    defineVariable('v', 'Speed', 'speed'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('omega', 'Angular speed', 'angularSpeed'),
    defineVariable('a_c', 'Centripetal acceleration', 'accelerationMagnitude'),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('F_c', 'Centripetal force', 'forceMagnitude'),
    defineVariable('d', 'Diameter', 'length'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('mu', 'Least friction coefficient on a flat curve', 'frictionCoefficient'),
    defineVariable('theta', 'Ideal bank angle', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('N', 'Number of full revolutions', 'count'),
    defineVariable('t', 'Time for those revolutions', 'time'),
  ],
  equations: [
    bindFormula('circle-diameter'),
    bindFormula('period-frequency'),
    bindFormula('angular-frequency'),
    bindFormula(
      'average-angular-velocity',
      { theta: '2*pi', t: 'T' },
      { name: 'One turn in one period' },
    ),
    bindFormula('tangential-speed'),
    bindFormula('circular-speed'),
    bindFormula('centripetal-acceleration'),
    bindFormula('centripetal-acceleration-angular'),
    bindFormula('newtons-second-law', { F: 'F_c', a: 'a_c' }),
    bindFormula('centripetal-force'),
    defineQuantity('Friction supplies the acceleration', 'a_c = mu*g'),
    bindFormula('flat-curve-speed'),
    bindFormula('banked-curve'),
    bindFormula('frequency-from-count'),
    defineQuantity('Bank angle from the acceleration', 'tan(theta) = a_c/g'),
  ],
  example: {
    situation: 'A washing machine drum 48.0 cm across spins a 0.150 kg sock at 1200 rpm.',
    unknown: 'F_c',
    inputs: { d: '48.0 cm', f: '1200 rpm', m: '0.150 kg' },
    expectedSiValues: [568.489],
  },
};
