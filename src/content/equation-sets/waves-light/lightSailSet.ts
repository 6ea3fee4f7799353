import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const lightSailSet: EquationSet = {
  id: 'light-sail',
  name: 'Radiation pressure on a mirror',
  branch: 'waves-light',
  stage: 'intro-university',
  summary:
    'Light that bounces off a mirror or a solar sail pushes it with twice the momentum that it carries.',
  keywords: ['solar sail', 'radiation pressure', 'reflection', 'laser', 'force of light'],
  assumptions: [
    'The surface reflects all the light and faces it squarely',
    'No other force acts',
    'The source radiates equally in all directions',
  ],
  diagramId: 'optics-situations/light-sail',
  variables: [
    defineVariable('I', 'Intensity', 'intensity'),
    defineVariable('A', 'Area of the mirror', 'area'),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('a', 'Acceleration', 'accelerationMagnitude'),
    defineVariable('p', 'Radiation pressure', 'pressure'),
    defineVariable('F', 'Force', 'forceMagnitude'),
    defineVariable('P', 'Power reaching the mirror', 'power'),
    defineVariable('P_s', 'Power of the source', 'luminosity'),
    defineVariable('r', 'Distance from the source', 'astronomicalDistance'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('Delta_v', 'Speed gained', 'speed'),
  ],
  equations: [
    bindFormula('radiation-pressure-reflected'),
    bindFormula('pressure', { P: 'p' }),
    bindFormula('newtons-second-law'),
    bindFormula('intensity-power-area'),
    defineQuantity('Force of a reflected beam', 'F = 2*P/speedOfLight'),
    bindFormula('point-source-intensity', { P: 'P_s' }),
    bindFormula('average-acceleration', { v: 'Delta_v', u: '0' }),
  ],
  example: {
    situation: 'A 14.0 kg probe spreads an 86.0 m² sail in sunlight of 1361 W/m² for 30.0 days.',
    unknown: 'Delta_v',
    inputs: { I: '1361 W/m^2', A: '86.0 m^2', m: '14.0 kg', t: '30.0 d' },
    expectedSiValues: [144.568],
  },
};
