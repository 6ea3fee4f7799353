import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const workEnergyPowerSet: EquationSet = {
  id: 'work-energy-power',
  name: 'Work, energy and power',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'A motor or a person lifts a mass from rest and gives it speed. The work becomes potential and kinetic energy.',
  keywords: [
    'lifting',
    'climbing stairs',
    'efficiency',
    'kinetic energy',
    'potential energy',
    'crane',
  ],
  assumptions: [
    'The mass starts from rest',
    'All the useful work becomes potential or kinetic energy',
    'A lift at a steady speed gains no kinetic energy, so enter zero as its final speed',
  ],
  diagramId: 'energy-situations/work-energy-power',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('h', 'Height gained', 'length'),
    defineVariable('v', 'Final speed', 'speed'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('P', 'Useful power', 'power'),
    defineVariable('W', 'Useful work', 'energyMagnitude'),
    defineVariable('E_k', 'Kinetic energy gained', 'energyMagnitude'),
    defineVariable('E_p', 'Potential energy gained', 'energyMagnitude'),
    defineVariable('F', 'Average force along the path', 'forceMagnitude'),
    defineVariable('d', 'Length of the path', 'length'),
    defineVariable('eta', 'Efficiency', 'efficiency'),
    defineVariable('E_in', 'Energy supplied', 'energyMagnitude'),
    defineVariable('P_in', 'Power supplied', 'power'),
  ],
  equations: [
    bindFormula('kinetic-energy'),
    bindFormula('gravitational-potential-energy'),
    defineQuantity('Work becomes energy', 'W = E_k + E_p'),
    bindFormula('power'),
    bindFormula('work'),
    bindFormula('energy-efficiency', { E_out: 'W' }),
    bindFormula('power-efficiency', { P_out: 'P' }),
    bindFormula('power', { P: 'P_in', W: 'E_in' }, { name: 'Power supplied' }),
    defineQuantity('Work to lift and to speed up', 'W = m*(g*h + v^2/2)'),
  ],
  example: {
    situation:
      'A drone of mass 1.40 kg takes off and is 25.0 m up and moving at 8.00 m/s after 6.00 s.',
    unknown: 'P',
    inputs: { m: '1.40 kg', h: '25.0 m', v: '8.00 m/s', t: '6.00 s', g: '9.81 m/s^2' },
    expectedSiValues: [64.6917],
  },
};
