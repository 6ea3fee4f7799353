import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const generatorSet: EquationSet = {
  id: 'generator',
  name: 'Coil turning in a magnetic field',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary: 'A coil spinning in a steady field generates an alternating voltage.',
  keywords: ['generator', 'alternator', 'peak emf', 'rms', 'induction', 'dynamo'],
  assumptions: [
    'The field is uniform and the coil turns at a steady rate',
    'The load is a plain resistor',
    'The axis of rotation is at right angles to the field',
  ],
  diagramId: 'magnetism-situations/generator',
  variables: [
    defineVariable('N', 'Number of turns', 'count', { min: 1 }),
    defineVariable('A', 'Area of the coil', 'area'),
    defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('emf_0', 'Peak emf', 'voltageMagnitude'),
    defineVariable('V_rms', 'Rms voltage', 'voltageMagnitude'),
    defineVariable('omega', 'Angular speed', 'angularSpeed'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('r', 'Radius, if the coil is round', 'length', { defaultUnit: 'cm' }),
    defineVariable('R', 'Resistance of the circuit', 'resistance'),
    defineVariable('I_rms', 'Rms current', 'currentMagnitude'),
    defineVariable('P', 'Average power', 'power'),
    defineVariable('I_0', 'Peak current', 'currentMagnitude'),
  ],
  equations: [
    bindFormula('generator-peak-emf'),
    bindFormula('angular-frequency'),
    bindFormula('period-frequency'),
    bindFormula('circle-area'),
    bindFormula('rms-voltage', { V_0: 'emf_0' }),
    bindFormula('ohms-law', { V: 'V_rms', I: 'I_rms' }),
    bindFormula('electric-power', { V: 'V_rms', I: 'I_rms' }),
    bindFormula('power-voltage-resistance', { V: 'V_rms' }),
    bindFormula('rms-current'),
  ],
  example: {
    situation: 'An 80-turn coil of area 25.0 cm² spins at 50.0 Hz in a 0.300 T field.',
    unknown: 'V_rms',
    inputs: { N: '80', A: '25.0 cm^2', B: '0.300 T', f: '50.0 Hz' },
    expectedSiValues: [13.3286],
  },
};
