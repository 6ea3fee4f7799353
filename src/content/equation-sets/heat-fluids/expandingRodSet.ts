import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const expandingRodSet: EquationSet = {
  id: 'expanding-rod',
  name: 'Heated rod',
  branch: 'heat-fluids',
  stage: 'high-school',
  summary: 'A rod grows longer when it is heated, or pushes on its supports if it cannot.',
  keywords: ['thermal expansion', 'thermal stress', 'rail', 'bridge', 'expansion gap'],
  assumptions: [
    'The expansion coefficient is constant',
    'The stress and the force apply when both ends are held rigidly',
    'A positive stress or force is a compression, and a negative one a tension',
  ],
  diagramId: 'heat-situations/expanding-rod',
  variables: [
    defineVariable('L_0', 'Original length', 'length'),
    defineVariable('alpha', 'Coefficient of linear expansion', 'expansionCoefficient', {
      commonValues: 'linearExpansion',
    }),
    defineVariable('T_1', 'Starting temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('T_2', 'Final temperature', 'temperature', { defaultUnit: 'degC' }),
    defineVariable('Delta_L', 'Change in length', 'displacement', { defaultUnit: 'mm' }),
    defineVariable('L', 'Final length', 'length'),
    defineVariable('Delta_T', 'Temperature change', 'temperatureDifference'),
    defineVariable('epsilon', 'Thermal strain', 'strain'),
    defineVariable('E', "Young's modulus", 'elasticModulus', { commonValues: 'youngModulus' }),
    defineVariable('sigma', 'Stress if the ends are held', 'stress'),
    defineVariable('A', 'Cross-sectional area', 'area'),
    defineVariable('F', 'Force on the supports', 'force'),
  ],
  equations: [
    bindFormula('temperature-change'),
    bindFormula('linear-expansion'),
    defineQuantity('Final length', 'L = L_0 + Delta_L'),
    bindFormula('tensile-strain'),
    defineQuantity('Thermal strain', 'epsilon = alpha*Delta_T'),
    bindFormula('youngs-modulus'),
    bindFormula('thermal-stress'),
    bindFormula('tensile-stress'),
    defineQuantity('Final length from the strain', 'L = L_0*(1 + epsilon)'),
  ],
  example: {
    situation: 'An 18.0 m steel rail is laid at 8.00 °C and reaches 46.0 °C in summer.',
    unknown: 'Delta_L',
    inputs: { L_0: '18.0 m', alpha: '1.20e-5 1/K', T_1: '8.00 degC', T_2: '46.0 degC' },
    expectedSiValues: [0.008208],
  },
};
