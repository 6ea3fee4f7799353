import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const gasUnderPistonSet: EquationSet = {
  id: 'gas-under-piston',
  name: 'Gas heated under a piston',
  branch: 'heat-fluids',
  stage: 'intro-university',
  summary:
    'At constant pressure a heated gas expands, so the heat splits between internal energy and work.',
  keywords: ['isobaric', 'constant pressure', 'first law', 'heat capacity', 'work', 'ideal gas'],
  assumptions: [
    'The gas is ideal and its heat capacity is constant',
    'The piston moves slowly and without friction',
    'The pressure is absolute, not gauge',
    'Heat that enters the gas and work done by the gas are positive',
  ],
  diagramId: 'thermodynamics-situations/gas-under-piston',
  variables: [
    defineVariable('P', 'Pressure', 'pressure'),
    defineVariable('n', 'Amount of gas', 'amount'),
    defineVariable('T_1', 'Initial temperature', 'temperature'),
    defineVariable('T_2', 'Final temperature', 'temperature'),
    defineVariable('V_1', 'Initial volume', 'volume'),
    defineVariable('V_2', 'Final volume', 'volume'),
    defineVariable('f', 'Degrees of freedom (3 if monatomic)', 'count'),
    defineVariable('Q', 'Heat added', 'energy'),
    defineVariable('W', 'Work done by the gas', 'energy'),
    defineVariable('Delta_U', 'Change in internal energy', 'energy'),
    defineVariable('Delta_T', 'Temperature change', 'temperatureDifference'),
    defineVariable('Delta_V', 'Change in volume', 'volumeChange'),
    defineVariable('C_V', 'Molar heat capacity at constant volume', 'molarHeatCapacity'),
    defineVariable('C_P', 'Molar heat capacity at constant pressure', 'molarHeatCapacity'),
    defineVariable('m', 'Mass of the gas', 'mass'),
    defineVariable('M', 'Molar mass', 'molarMass'),
    defineVariable('Delta_S', 'Entropy change of the gas', 'entropy'),
  ],
  equations: [
    bindFormula('temperature-change'),
    defineQuantity('Change in volume', 'Delta_V = V_2 - V_1'),
    bindFormula('ideal-gas-law', { V: 'V_1', T: 'T_1' }),
    bindFormula('ideal-gas-law', { V: 'V_2', T: 'T_2' }),
    bindFormula('charles-law'),
    bindFormula('isobaric-work'),
    defineQuantity('Work from the temperature change', 'W = n*gasConstant*Delta_T'),
    bindFormula('molar-heat-capacity'),
    bindFormula('mayers-relation'),
    bindFormula('molar-heat', { C: 'C_P' }),
    bindFormula('molar-heat', { Q: 'Delta_U', C: 'C_V' }, { name: 'Change in internal energy' }),
    bindFormula('first-law-thermodynamics'),
    bindFormula('moles-from-mass'),
    defineQuantity('Internal energy and work at constant pressure', 'Delta_U = C_V*W/gasConstant'),
    defineQuantity('Heat and work at constant pressure', 'Q = C_P*W/gasConstant'),
    bindFormula('entropy-of-heating', { m: 'n', c: 'C_P' }),
  ],
  example: {
    situation:
      'A cylinder holds 0.400 mol of air, which is heated from 290 K to 410 K under a free piston.',
    unknown: 'Q',
    inputs: { n: '0.400 mol', T_1: '290 K', T_2: '410 K', f: '5' },
    expectedSiValues: [1396.83],
  },
};
