import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const circularOrbitSet: EquationSet = {
  id: 'circular-orbit',
  name: 'Satellite in a circular orbit',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'Gravity holds a satellite in a circle around a planet or a star.',
  keywords: ['orbit', 'gravitation', 'altitude', 'geostationary', 'Kepler', 'escape speed'],
  assumptions: [
    'The orbit is a circle',
    'The central body is a sphere and far heavier than the satellite',
    'No other body pulls on the satellite',
    'Potential energy is zero infinitely far away',
  ],
  diagramId: 'rotation-situations/circular-orbit',
  variables: [
    defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
    defineVariable('R', 'Radius of the central body', 'length', {
      defaultUnit: 'km',
      commonValues: 'astronomicalRadius',
    }),
    defineVariable('h', 'Altitude', 'length', { defaultUnit: 'km' }),
    defineVariable('r', 'Orbit radius', 'length', {
      defaultUnit: 'km',
      commonValues: 'orbitalRadius',
    }),
    defineVariable('v', 'Orbital speed', 'speed'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('omega', 'Angular speed', 'angularSpeed'),
    defineVariable('a', 'Gravity at the orbit', 'accelerationMagnitude'),
    defineVariable('g_s', 'Gravity at the surface', 'accelerationMagnitude'),
    defineVariable('v_esc', 'Escape speed from the orbit', 'speed'),
    defineVariable('m', 'Mass of the satellite', 'mass'),
    defineVariable('F', 'Gravitational force', 'forceMagnitude'),
    defineVariable('K', 'Kinetic energy', 'energyMagnitude'),
    defineVariable('U', 'Potential energy', 'energy'),
    defineVariable('E', 'Total energy', 'energy'),
    defineVariable('Delta_U', 'Potential energy gained from the surface', 'energy'),
    defineVariable('v_esc_s', 'Escape speed from the surface', 'speed'),
  ],
  equations: [
    bindFormula('orbit-radius'),
    bindFormula('orbital-speed'),
    bindFormula('circular-speed'),
    bindFormula('keplers-third-law', { a: 'r' }),
    bindFormula(
      'average-angular-velocity',
      { theta: '2*pi', t: 'T' },
      { name: 'One turn in one period' },
    ),
    bindFormula('gravitational-field', { g: 'a' }),
    bindFormula('centripetal-acceleration', { a_c: 'a' }),
    bindFormula('gravitational-field', { g: 'g_s', r: 'R' }, { name: 'Gravity at the surface' }),
    bindFormula('escape-speed', { v: 'v_esc' }),
    bindFormula('universal-gravitation', { m_1: 'M', m_2: 'm' }),
    bindFormula('newtons-second-law'),
    bindFormula('kinetic-energy', { E_k: 'K' }),
    bindFormula('gravitational-energy'),
    bindFormula('orbital-energy', { a: 'r' }),
    bindFormula('work-to-change-radius', { r_1: 'R', r_2: 'r' }),
    bindFormula(
      'escape-speed',
      { v: 'v_esc_s', r: 'R' },
      { name: 'Escape speed from the surface' },
    ),
    defineQuantity('Escape speed from the orbital speed', 'v_esc = sqrt(2)*v'),
    defineQuantity('Energy of a circular orbit', 'E = -K'),
  ],
  example: {
    situation: 'A weather satellite circles 830 km above Earth, whose radius is 6371 km.',
    unknown: 'T',
    inputs: { M: '5.97e24 kg', R: '6371 km', h: '830 km' },
    expectedSiValues: [6082.46],
  },
};
