import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const ellipticalOrbitSet: EquationSet = {
  id: 'elliptical-orbit',
  name: 'Elliptical orbit',
  branch: 'mechanics',
  stage: 'advanced-university',
  summary: 'A body on a bound Kepler orbit speeds up toward periapsis and slows toward apoapsis.',
  keywords: [
    'Kepler',
    'eccentricity',
    'perihelion',
    'aphelion',
    'vis-viva',
    'transfer orbit',
    'comet',
  ],
  assumptions: [
    'The central body is far heavier than the orbiting one',
    'The force is exactly inverse-square',
    'Distances are measured from the center of the central body',
  ],
  diagramId: 'rotation-situations/elliptical-orbit',
  variables: [
    defineVariable('M', 'Mass of the central body', 'astronomicalMass'),
    defineVariable('r_p', 'Periapsis distance', 'astronomicalDistance'),
    defineVariable('r_a', 'Apoapsis distance', 'astronomicalDistance'),
    defineVariable('a', 'Semi-major axis', 'astronomicalDistance'),
    defineVariable('e', 'Eccentricity', 'fraction'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('v_p', 'Speed at periapsis', 'speed'),
    defineVariable('v_a', 'Speed at apoapsis', 'speed'),
    defineVariable('m', 'Orbiting mass', 'mass'),
    defineVariable('E', 'Total energy', 'energy'),
    defineVariable('L', 'Angular momentum', 'angularMomentum'),
  ],
  equations: [
    bindFormula('semi-major-axis'),
    bindFormula('periapsis-distance'),
    bindFormula('apoapsis-distance'),
    bindFormula('keplers-third-law'),
    bindFormula('vis-viva', { v: 'v_p', r: 'r_p' }),
    bindFormula('vis-viva', { v: 'v_a', r: 'r_a' }),
    bindFormula('apsis-speeds'),
    bindFormula('orbital-energy'),
    defineQuantity('Angular momentum at periapsis', 'L = m*v_p*r_p'),
    defineQuantity('Speed at periapsis', 'v_p^2 = gravitationalConstant*M*(1 + e)/r_p'),
    defineQuantity('Speed at apoapsis', 'v_a^2 = gravitationalConstant*M*(1 - e)/r_a'),
  ],
  example: {
    situation: 'A comet travels around the Sun on an ellipse that reaches from 1.35 au to 5.20 au.',
    unknown: 'v_p',
    inputs: { M: '1.989e30 kg', r_p: '1.35 au', r_a: '5.20 au' },
    expectedSiValues: [32306.3],
  },
};
