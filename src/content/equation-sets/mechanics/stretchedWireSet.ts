import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const stretchedWireSet: EquationSet = {
  id: 'stretched-wire',
  name: 'Stretched wire',
  branch: 'mechanics',
  stage: 'high-school',
  summary: 'A load stretches a wire or rod by an amount that depends on its size and its material.',
  keywords: ["Young's modulus", 'stress', 'strain', 'cable', 'elasticity', 'extension'],
  assumptions: [
    'The wire is uniform and round',
    'It stays within its elastic limit',
    'Its own weight is negligible',
  ],
  diagramId: 'force-situations/stretched-wire',
  variables: [
    defineVariable('L_0', 'Original length', 'length'),
    defineVariable('d', 'Diameter', 'length', { defaultUnit: 'mm' }),
    defineVariable('E', "Young's modulus", 'elasticModulus', { commonValues: 'youngModulus' }),
    defineVariable('F', 'Tension', 'forceMagnitude'),
    defineVariable('Delta_L', 'Extension', 'length', { defaultUnit: 'mm' }),
    defineVariable('m', 'Hanging mass', 'mass'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('r', 'Radius', 'length', { defaultUnit: 'mm' }),
    defineVariable('A', 'Cross-sectional area', 'area'),
    defineVariable('sigma', 'Stress', 'stress', { min: 0 }),
    defineVariable('epsilon', 'Strain', 'strain', { min: 0 }),
    defineVariable('k', 'Stiffness', 'springConstant'),
    defineVariable('U', 'Stored energy', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('circle-diameter'),
    bindFormula('circle-area'),
    bindFormula('weight', { W: 'F' }),
    bindFormula('tensile-stress'),
    bindFormula('tensile-strain'),
    bindFormula('youngs-modulus'),
    bindFormula('rod-extension'),
    bindFormula('rod-stiffness'),
    bindFormula('hookes-law', { x: 'Delta_L' }),
    bindFormula('elastic-potential-energy', { E_s: 'U', x: 'Delta_L' }),
    defineQuantity('Work to stretch the wire', 'U = F*Delta_L/2'),
  ],
  example: {
    situation: 'A 12.0 kg lamp hangs from a steel wire 2.50 m long and 1.20 mm in diameter.',
    unknown: 'Delta_L',
    inputs: { m: '12.0 kg', g: '9.81 m/s^2', L_0: '2.50 m', d: '1.20 mm', E: '200 GPa' },
    expectedSiValues: [0.00130109],
  },
};
