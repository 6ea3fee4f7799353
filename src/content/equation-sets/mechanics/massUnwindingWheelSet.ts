import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { bindMotionFromRest } from '../bindMotionFromRest';

export const massUnwindingWheelSet: EquationSet = {
  id: 'mass-unwinding-wheel',
  name: 'Falling mass turning a wheel',
  branch: 'mechanics',
  stage: 'intro-university',
  summary: 'A mass falls on a cord that unwinds from a wheel, so its weight speeds up both.',
  keywords: [
    'massive pulley',
    'flywheel',
    'bucket in a well',
    'moment of inertia',
    'tension',
    'spool',
  ],
  assumptions: [
    'The cord is light and does not slip',
    'The axle is fixed and has no friction',
    'Everything starts from rest',
  ],
  diagramId: 'rotation-situations/mass-unwinding-wheel',
  variables: [
    defineVariable('m', 'Hanging mass', 'mass'),
    defineVariable('R', 'Radius of the wheel', 'length'),
    defineVariable('M', 'Mass of the wheel', 'mass'),
    defineVariable('k', 'Shape factor (1/2 for a disk)', 'coefficient', {
      commonValues: 'inertiaShapeFactor',
    }),
    defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration of the mass', 'accelerationMagnitude'),
    defineVariable('T', 'Tension', 'forceMagnitude', {
      limitReason: 'The mass cannot fall faster than in free fall.',
    }),
    defineVariable('alpha', 'Angular acceleration', 'angularAcceleration', { min: 0 }),
    defineVariable('tau', 'Torque on the wheel', 'torque', { min: 0 }),
    defineVariable('s', 'Distance fallen', 'length'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('v', 'Speed reached', 'speed'),
    defineVariable('omega', 'Angular speed reached', 'angularSpeed'),
  ],
  equations: [
    bindFormula('moment-of-inertia'),
    bindFormula(
      'massive-pulley-acceleration',
      { m_1: 'm', m_2: '0' },
      { name: 'Acceleration of the mass' },
    ),
    bindFormula('apparent-weight', { N: 'T', a: '-a' }, { name: 'Forces on the hanging mass' }),
    bindFormula('moment-of-force', { M: 'tau', F: 'T', d: 'R' }, { name: 'Torque of the cord' }),
    bindFormula('rotational-second-law'),
    bindFormula('tangential-acceleration', { a_t: 'a', r: 'R' }),
    bindFormula('tangential-speed', { r: 'R' }),
    ...bindMotionFromRest(),
  ],
  example: {
    situation:
      'A 1.40 kg weight falls 2.20 m on a cord wound around a solid 6.50 kg drum with a radius of 12.0 cm.',
    unknown: 'v',
    inputs: { m: '1.40 kg', R: '12.0 cm', M: '6.50 kg', k: '1/2', g: '9.81 m/s^2', s: '2.20 m' },
    expectedSiValues: [3.60494],
  },
};
