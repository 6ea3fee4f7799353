import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const springLaunchSet: EquationSet = {
  id: 'spring-launch',
  name: 'Spring launch',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'A compressed spring fires an object, which then climbs. Elastic energy becomes kinetic and potential energy.',
  keywords: ['elastic energy', 'toy gun', 'pinball', "Hooke's law", 'conservation of energy'],
  assumptions: [
    "The spring is light and obeys Hooke's law",
    'Friction and air resistance are negligible',
    'The height changes little while the spring pushes',
    'The object does not spin, and heights are measured from the launch point',
  ],
  diagramId: 'energy-situations/spring-launch',
  variables: [
    defineVariable('k', 'Spring constant', 'springConstant'),
    defineVariable('x', 'Compression', 'length', { defaultUnit: 'cm' }),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('v_0', 'Launch speed', 'speed'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('H', 'Greatest height', 'length'),
    defineVariable('h', 'Height at a later point', 'displacement'),
    defineVariable('v', 'Speed at that point', 'speed'),
    defineVariable('F', 'Force that holds the spring', 'forceMagnitude'),
    defineVariable('E_s', 'Energy stored in the spring', 'energyMagnitude'),
    defineVariable('E_k', 'Kinetic energy at that point', 'energyMagnitude'),
    defineVariable('E_p', 'Potential energy at that point', 'energy'),
  ],
  equations: [
    bindFormula('hookes-law'),
    bindFormula('elastic-potential-energy'),
    bindFormula(
      'kinetic-energy',
      { E_k: 'E_s', v: 'v_0' },
      { name: 'Stored energy becomes kinetic energy' },
    ),
    bindFormula(
      'gravitational-potential-energy',
      { E_p: 'E_s', h: 'H' },
      { name: 'Stored energy becomes potential energy' },
    ),
    bindFormula('spring-launch-speed', { v: 'v_0' }),
    bindFormula(
      'speed-after-drop',
      { v: 'v_0', h: 'H' },
      { name: 'Launch speed and greatest height' },
    ),
    bindFormula('kinetic-energy'),
    bindFormula('gravitational-potential-energy'),
    defineQuantity('Conservation of energy', 'E_s = E_k + E_p'),
    bindFormula('mechanical-energy-conservation', { u: 'v_0', h_1: '0', h_2: 'h' }),
    defineQuantity('Work to compress the spring', 'E_s = F*x/2'),
  ],
  example: {
    situation:
      'A 120 N/m plunger is pulled back 5.00 cm and fires an 80.0 g pinball to a point 12.0 cm higher.',
    unknown: 'v',
    inputs: { k: '120 N/m', x: '5.00 cm', m: '80.0 g', h: '12.0 cm', g: '9.81 m/s^2' },
    expectedSiValues: [1.18136],
  },
};
