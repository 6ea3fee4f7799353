import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const calorimetrySet: EquationSet = {
  id: 'calorimetry',
  name: 'Hot object in a cool liquid',
  branch: 'heat-fluids',
  stage: 'high-school',
  summary: 'A hot object and a cool one exchange heat until they reach the same temperature.',
  keywords: ['calorimetry', 'mixing', 'thermal equilibrium', 'specific heat', 'final temperature'],
  assumptions: ['No heat goes to the container or the room', 'Nothing melts or boils'],
  diagramId: 'heat-situations/calorimetry',
  variables: [
    defineVariable('m_1', 'Hot mass', 'mass'),
    defineVariable('c_1', 'Specific heat of the hot object', 'specificHeatCapacity'),
    defineVariable('T_1', 'Hot starting temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('m_2', 'Cool mass', 'mass'),
    defineVariable('c_2', 'Specific heat of the cool liquid', 'specificHeatCapacity'),
    defineVariable('T_2', 'Cool starting temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('T', 'Final temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('Q', 'Heat transferred', 'energyMagnitude'),
    defineVariable('Delta_T_1', 'Temperature drop of the hot object', 'temperatureDifference', {
      min: 0,
      limitReason: 'Heat flows only from hot to cool.',
    }),
    defineVariable('Delta_T_2', 'Temperature rise of the liquid', 'temperatureDifference', {
      min: 0,
      limitReason: 'Heat flows only from hot to cool.',
    }),
  ],
  equations: [
    bindFormula('calorimetry-temperature'),
    bindFormula(
      'temperature-change',
      { Delta_T: 'Delta_T_1', T_2: 'T_1', T_1: 'T' },
      { name: 'Temperature drop' },
    ),
    bindFormula(
      'temperature-change',
      { Delta_T: 'Delta_T_2', T_2: 'T', T_1: 'T_2' },
      { name: 'Temperature rise' },
    ),
    bindFormula(
      'specific-heat',
      { m: 'm_1', c: 'c_1', Delta_T: 'Delta_T_1' },
      { name: 'Heat given up' },
    ),
    bindFormula(
      'specific-heat',
      { m: 'm_2', c: 'c_2', Delta_T: 'Delta_T_2' },
      { name: 'Heat taken in' },
    ),
  ],
  example: {
    situation: 'A 0.400 kg iron horseshoe at 600 °C is dropped into 8.00 kg of water at 15.0 °C.',
    unknown: 'Q',
    inputs: {
      m_1: '0.400 kg',
      c_1: '450 J/(kg*K)',
      T_1: '600 degC',
      m_2: '8.00 kg',
      c_2: '4186 J/(kg*K)',
      T_2: '15.0 degC',
    },
    expectedSiValues: [104737],
  },
};
