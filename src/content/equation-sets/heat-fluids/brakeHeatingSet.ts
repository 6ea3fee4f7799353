import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const brakeHeatingSet: EquationSet = {
  id: 'brake-heating',
  name: 'Brakes heating up',
  branch: 'heat-fluids',
  stage: 'high-school',
  summary: 'A vehicle loses speed or height, and its brakes turn that energy into heat.',
  keywords: ['friction', 'thermal energy', 'specific heat', 'downhill', 'energy conversion'],
  assumptions: [
    'The brakes absorb all the energy and lose none to the air',
    'A vehicle at a steady speed loses no kinetic energy',
  ],
  diagramId: 'heat-situations/brake-heating',
  variables: [
    defineVariable('M', 'Mass of the vehicle', 'mass'),
    defineVariable('h', 'Height lost', 'length'),
    defineVariable('u', 'Initial speed', 'speed'),
    defineVariable('v', 'Final speed', 'speed'),
    defineVariable('m', 'Mass of the brakes', 'mass'),
    defineVariable('c', 'Specific heat of the brakes', 'specificHeatCapacity'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('Delta_T', 'Temperature rise', 'temperatureDifference', { defaultUnit: 'degC' }),
    defineVariable('E_p', 'Potential energy lost', 'energyMagnitude'),
    defineVariable('E_k', 'Kinetic energy lost', 'energy'),
    defineVariable('Q', 'Heat produced', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('gravitational-potential-energy', { m: 'M' }),
    bindFormula(
      'work-energy-theorem',
      { W: 'E_k', m: 'M', v: 'u', u: 'v' },
      { name: 'Kinetic energy lost' },
    ),
    defineQuantity('Conservation of energy', 'Q = E_p + E_k'),
    bindFormula('specific-heat'),
  ],
  example: {
    situation:
      'A 1400 kg car stops from 108 km/h on a level road, using 24.0 kg of iron brake disks.',
    unknown: 'Delta_T',
    inputs: {
      M: '1400 kg',
      h: '0 m',
      u: '108 km/h',
      v: '0 m/s',
      m: '24.0 kg',
      c: '450 J/(kg*K)',
      g: '9.81 m/s^2',
    },
    expectedSiValues: [58.3333],
  },
};
