import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const nucleusSet: EquationSet = {
  id: 'nucleus',
  name: 'Binding of a nucleus',
  branch: 'modern',
  stage: 'advanced-university',
  summary:
    'A nucleus weighs less than its parts, and the missing mass measures how tightly it is bound.',
  keywords: ['binding energy', 'mass defect', 'nuclear radius', 'nuclear density', 'nucleon'],
  assumptions: [
    'The mass is that of the neutral atom',
    'Electron binding energies are negligible',
    'The nucleus is a uniform sphere of about 1 u per nucleon',
  ],
  diagramId: 'high-energy-situations/nucleus',
  variables: [
    defineVariable('Z', 'Number of protons', 'count', { min: 1 }),
    defineVariable('N', 'Number of neutrons', 'count'),
    defineVariable('A', 'Mass number', 'count', { min: 1 }),
    defineVariable('M', 'Atomic mass', 'particleMass', { defaultUnit: 'u' }),
    defineVariable('Delta_m', 'Mass defect', 'massChange', { defaultUnit: 'u' }),
    defineVariable('E_B', 'Binding energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
    defineVariable('B', 'Binding energy per nucleon', 'energyMagnitude', { defaultUnit: 'MeV' }),
    defineVariable('r', 'Radius', 'length', { defaultUnit: 'fm' }),
    defineVariable('V', 'Volume', 'volume'),
    defineVariable('rho', 'Density', 'density'),
  ],
  equations: [
    defineQuantity('Mass number', 'A = Z + N'),
    bindFormula('mass-defect'),
    bindFormula(
      'rest-energy',
      { E_0: 'E_B', m: 'Delta_m' },
      { name: 'Energy of the missing mass' },
    ),
    bindFormula('binding-energy-per-nucleon'),
    bindFormula('nuclear-radius'),
    bindFormula('sphere-volume'),
    bindFormula('density', { m: 'A*atomicMassConstant' }),
  ],
  example: {
    situation: 'An atom of nickel-62, with 28 protons, has a mass of 61.928345 u.',
    unknown: 'B',
    inputs: { Z: '28', A: '62', M: '61.928345 u' },
    expectedSiValues: [1.40904e-12],
  },
};
