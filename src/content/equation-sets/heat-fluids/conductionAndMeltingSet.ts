import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const conductionAndMeltingSet: EquationSet = {
  id: 'conduction-and-melting',
  name: 'Heat conducted through a wall',
  branch: 'heat-fluids',
  stage: 'intro-university',
  summary: 'Heat leaks steadily through a wall and melts or boils what is on the cold side.',
  keywords: ['conduction', 'insulation', 'cooler', 'melting ice', 'pan', 'thermal conductivity'],
  assumptions: [
    'The temperatures of both faces are steady',
    'Heat flows straight through one uniform layer',
    'All the heat that arrives goes into the phase change',
  ],
  diagramId: 'heat-situations/conduction-and-melting',
  variables: [
    defineVariable('k', 'Thermal conductivity', 'thermalConductivity'),
    defineVariable('A', 'Area of the wall', 'area'),
    defineVariable('d', 'Thickness', 'length', { defaultUnit: 'cm' }),
    defineVariable('T_h', 'Hot-side temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('T_c', 'Cold-side temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('t', 'Time', 'time'),
    defineVariable('L', 'Latent heat', 'latentHeat'),
    defineVariable('m', 'Mass melted or boiled', 'mass'),
    defineVariable('Delta_T', 'Temperature difference', 'temperatureDifference', {
      min: 0,
      limitReason: 'The hot side must be the warmer one.',
    }),
    defineVariable('P', 'Rate of heat flow', 'power'),
    defineVariable('Q', 'Heat transferred', 'energyMagnitude'),
    defineVariable('m_dot', 'Rate of melting or boiling', 'massFlowRate'),
    defineVariable('R', 'R-value', 'thermalInsulance'),
    defineVariable('r', 'Radius, if the wall is a disk', 'length', { defaultUnit: 'cm' }),
    defineVariable('D', 'Diameter, if the wall is a disk', 'length', { defaultUnit: 'cm' }),
  ],
  equations: [
    bindFormula(
      'temperature-change',
      { T_2: 'T_h', T_1: 'T_c' },
      { name: 'Temperature difference' },
    ),
    bindFormula('heat-conduction'),
    bindFormula('power', { W: 'Q' }, { name: 'Rate of heat flow' }),
    bindFormula('latent-heat'),
    defineQuantity('Rate of the phase change', 'P = m_dot*L'),
    defineQuantity('Mass per unit time', 'm_dot = m/t'),
    bindFormula('thermal-resistance'),
    defineQuantity('Heat flow from the R-value', 'P = A*Delta_T/R'),
    bindFormula('circle-area'),
    bindFormula('circle-diameter', { d: 'D' }),
  ],
  example: {
    situation:
      'A foam box with 0.640 m² of wall, 3.00 cm thick, holds ice for 8.00 h on a 28.0 °C day.',
    unknown: 'm',
    inputs: {
      k: '0.0330 W/(m*K)',
      A: '0.640 m^2',
      d: '3.00 cm',
      T_h: '28.0 degC',
      T_c: '0 degC',
      t: '8.00 h',
      L: '334 kJ/kg',
    },
    expectedSiValues: [1.69972],
  },
};
