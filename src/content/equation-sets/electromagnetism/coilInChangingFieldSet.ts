import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const coilInChangingFieldSet: EquationSet = {
  id: 'coil-in-changing-field',
  name: 'Coil in a changing magnetic field',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary: 'A changing flux through a coil induces an emf, which drives a current around it.',
  keywords: ["Faraday's law", 'induction', 'magnetic flux', 'induced current', 'loop'],
  assumptions: [
    "The field is uniform, along the coil's axis, and changes at a steady rate",
    'A positive emf or current opposes a rising field',
    "The coil's own field is negligible",
  ],
  diagramId: 'magnetism-situations/coil-in-changing-field',
  variables: [
    defineVariable('N', 'Number of turns', 'count', { min: 1 }),
    defineVariable('r', 'Radius, if the coil is round', 'length', { defaultUnit: 'cm' }),
    defineVariable('B_1', 'Initial field', 'magneticField'),
    defineVariable('B_2', 'Final field', 'magneticField'),
    defineVariable('Delta_t', 'Time taken', 'time'),
    defineVariable('emf', 'Induced emf', 'voltage'),
    defineVariable('R', 'Resistance of the coil', 'resistance'),
    defineVariable('I', 'Induced current', 'current'),
    defineVariable('A', 'Area of the coil', 'area'),
    defineVariable('d', 'Diameter, if the coil is round', 'length', { defaultUnit: 'cm' }),
    defineVariable('Delta_B', 'Change in the field', 'magneticField'),
    defineVariable('Delta_Phi', 'Change in flux through one turn', 'magneticFlux'),
    defineVariable('P', 'Power dissipated', 'power'),
    defineVariable('Q', 'Charge that flows', 'charge'),
    defineVariable('B_dot', 'Rate of change of the field', 'magneticFieldRate'),
  ],
  equations: [
    bindFormula('circle-area'),
    bindFormula('circle-diameter'),
    defineQuantity('Change in the field', 'Delta_B = B_2 - B_1'),
    defineQuantity('Change in flux', 'Delta_Phi = A*Delta_B'),
    defineQuantity("Faraday's law", 'emf = N*Delta_Phi/Delta_t'),
    bindFormula('ohms-law', { V: 'emf' }),
    bindFormula('electric-power', { V: 'emf' }),
    bindFormula('electric-current', { t: 'Delta_t' }),
    defineQuantity('Charge from the change in flux', 'Q = N*Delta_Phi/R'),
    defineQuantity('Rate of change of the field', 'B_dot = Delta_B/Delta_t'),
    defineQuantity("Faraday's law with the rate of change", 'emf = N*A*B_dot'),
    defineQuantity('Power in the resistance', 'P = I^2*R'),
  ],
  example: {
    situation:
      'The field through a 150-turn, 12.0 Ω coil of radius 2.50 cm rises from 0 to 0.400 T in 0.250 s.',
    unknown: 'I',
    inputs: {
      N: '150',
      r: '2.50 cm',
      B_1: '0 T',
      B_2: '0.400 T',
      Delta_t: '0.250 s',
      R: '12.0 ohm',
    },
    expectedSiValues: [0.0392699],
  },
};
