import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const rollerCoasterSet: EquationSet = {
  id: 'roller-coaster',
  name: 'Coasting along a track',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'A car coasts from one height to another, trading potential energy for kinetic energy.',
  keywords: [
    'roller coaster',
    'conservation of energy',
    'slide',
    'hill',
    'mechanical energy',
    'loop',
    'loop the loop',
  ],
  assumptions: [
    'Friction and air resistance are negligible',
    'Nothing drives or brakes the car',
    'Both heights are measured upward from the same level',
    'At the top of a loop, a negative normal force means that the car must be held on',
  ],
  diagramId: 'energy-situations/roller-coaster',
  variables: [
    defineVariable('h_1', 'Initial height', 'displacement'),
    defineVariable('u', 'Initial speed', 'speed'),
    defineVariable('h_2', 'Final height', 'displacement'),
    defineVariable('v', 'Final speed', 'speed'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('K_1', 'Initial kinetic energy', 'energyMagnitude'),
    defineVariable('U_1', 'Initial potential energy', 'energy'),
    defineVariable('K_2', 'Final kinetic energy', 'energyMagnitude'),
    defineVariable('U_2', 'Final potential energy', 'energy'),
    defineVariable('E', 'Mechanical energy', 'energy'),
    defineVariable('r', 'Radius of the track at the final point', 'length'),
    defineVariable('a_c', 'Centripetal acceleration there', 'accelerationMagnitude'),
    defineVariable('N_top', 'Normal force, if that is the top of a loop', 'force'),
    defineVariable('N_dip', 'Normal force, if that is the bottom of a dip', 'forceMagnitude'),
  ],
  equations: [
    bindFormula('mechanical-energy-conservation'),
    bindFormula('kinetic-energy', { E_k: 'K_1', v: 'u' }),
    bindFormula('kinetic-energy', { E_k: 'K_2' }),
    bindFormula('gravitational-potential-energy', { E_p: 'U_1', h: 'h_1' }),
    bindFormula('gravitational-potential-energy', { E_p: 'U_2', h: 'h_2' }),
    defineQuantity('Mechanical energy at the start', 'E = K_1 + U_1'),
    defineQuantity('Mechanical energy at the end', 'E = K_2 + U_2'),
    bindFormula('centripetal-acceleration'),
    defineQuantity('Forces at the top of a loop', 'N_top = m*(a_c - g)'),
    bindFormula('apparent-weight', { N: 'N_dip', a: 'a_c' }),
  ],
  example: {
    situation:
      'A 480 kg coaster car crosses a 32.0 m hill at 3.00 m/s and dives to a dip 6.00 m above the ground.',
    unknown: 'K_2',
    inputs: { m: '480 kg', h_1: '32.0 m', u: '3.00 m/s', h_2: '6.00 m', g: '9.81 m/s^2' },
    expectedSiValues: [124589],
  },
};
