import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const adiabaticCompressionSet: EquationSet = {
  id: 'adiabatic-compression',
  name: 'Gas compressed without heat flow',
  branch: 'heat-fluids',
  stage: 'intro-university',
  summary:
    'A gas that is squeezed too quickly to lose heat gets hotter, and one that expands gets cooler.',
  keywords: ['adiabatic', 'compression ratio', 'diesel', 'expansion', 'work', 'ideal gas'],
  assumptions: [
    'No heat enters or leaves',
    'The gas is ideal and stays near equilibrium',
    'The heat capacity ratio is constant',
    'Pressures are absolute, not gauge',
    'The work done by the gas is negative in a compression',
  ],
  diagramId: 'thermodynamics-situations/adiabatic-compression',
  variables: [
    defineVariable('P_1', 'Initial pressure', 'pressure'),
    defineVariable('V_1', 'Initial volume', 'volume'),
    defineVariable('T_1', 'Initial temperature', 'temperature'),
    defineVariable('P_2', 'Final pressure', 'pressure'),
    defineVariable('V_2', 'Final volume', 'volume'),
    defineVariable('T_2', 'Final temperature', 'temperature'),
    defineVariable('gamma', 'Heat capacity ratio', 'heatCapacityRatio'),
    defineVariable('r', 'Compression ratio', 'ratio'),
    defineVariable('n', 'Amount of gas', 'amount'),
    defineVariable('W', 'Work done by the gas', 'energy'),
    defineVariable('Delta_U', 'Change in internal energy', 'energy'),
  ],
  equations: [
    bindFormula('adiabatic-pressure-volume'),
    bindFormula('adiabatic-temperature-volume'),
    bindFormula('combined-gas-law'),
    defineQuantity('Compression ratio', 'r = V_1/V_2'),
    bindFormula('ideal-gas-law', { P: 'P_1', V: 'V_1', T: 'T_1' }),
    bindFormula('ideal-gas-law', { P: 'P_2', V: 'V_2', T: 'T_2' }),
    bindFormula('adiabatic-work'),
    bindFormula(
      'adiabatic-temperature-volume',
      { V_1: 'r', V_2: '1' },
      { name: 'Temperature and compression ratio' },
    ),
    bindFormula(
      'adiabatic-pressure-volume',
      { V_1: 'r', V_2: '1' },
      { name: 'Pressure and compression ratio' },
    ),
    defineQuantity('Work from the temperature change', 'W = n*gasConstant*(T_1 - T_2)/(gamma - 1)'),
    defineQuantity('First law with no heat', 'Delta_U = -W'),
  ],
  example: {
    situation: 'A blocked bicycle pump squeezes 180 mL of air at 101 kPa down to 60.0 mL.',
    unknown: 'W',
    inputs: { P_1: '101 kPa', V_1: '180 mL', V_2: '60.0 mL', gamma: '1.40' },
    expectedSiValues: [-25.0814],
  },
};
