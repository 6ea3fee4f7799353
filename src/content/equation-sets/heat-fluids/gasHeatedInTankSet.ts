import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const gasHeatedInTankSet: EquationSet = {
  id: 'gas-heated-in-tank',
  name: 'Gas heated in a rigid tank',
  branch: 'heat-fluids',
  stage: 'intro-university',
  summary:
    'At constant volume a gas does no work, so all the heat raises its temperature and pressure.',
  keywords: ['heat capacity', 'isochoric', 'constant volume', 'monatomic', 'diatomic', 'ideal gas'],
  assumptions: [
    'The gas is ideal and the tank is sealed',
    'The tank neither expands nor absorbs heat',
    'An atom has no rotational degrees of freedom, a linear molecule has 2 and any other has 3',
    'The molecules do not vibrate',
    'Pressures are absolute, not gauge',
  ],
  diagramId: 'thermodynamics-situations/gas-heated-in-tank',
  variables: [
    defineVariable('Q', 'Heat added', 'energy'),
    defineVariable('n', 'Amount of gas', 'amount'),
    defineVariable('f_r', 'Rotational degrees of freedom (0 if monatomic)', 'count'),
    defineVariable('Delta_T', 'Temperature change', 'temperatureDifference'),
    defineVariable('m', 'Mass of the gas', 'mass'),
    defineVariable('M', 'Molar mass', 'molarMass'),
    defineVariable('C_V', 'Molar heat capacity at constant volume', 'molarHeatCapacity'),
    defineVariable('T_1', 'Initial temperature', 'temperature'),
    defineVariable('T_2', 'Final temperature', 'temperature'),
    defineVariable('P_1', 'Initial pressure', 'pressure'),
    defineVariable('P_2', 'Final pressure', 'pressure'),
    defineVariable('V', 'Volume', 'volume'),
  ],
  equations: [
    bindFormula('moles-from-mass'),
    bindFormula('molar-heat-capacity', { f: '3 + f_r' }, { optionalSymbol: 'f_r' }),
    bindFormula('molar-heat', { C: 'C_V' }),
    bindFormula('temperature-change'),
    bindFormula('ideal-gas-law', { P: 'P_1', T: 'T_1' }),
    bindFormula('ideal-gas-law', { P: 'P_2', T: 'T_2' }),
    bindFormula('pressure-temperature-law'),
    defineQuantity('Heat from the pressure change', 'Q = C_V*V*(P_2 - P_1)/gasConstant'),
  ],
  example: {
    situation: 'A sealed flask holds 14.0 g of nitrogen, and a heater adds 250 J to it.',
    unknown: 'Delta_T',
    inputs: { m: '14.0 g', M: '28.0 g/mol', f_r: '2', Q: '250 J' },
    expectedSiValues: [24.0545],
  },
};
