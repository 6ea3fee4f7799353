import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const chargeInElectricFieldSet: EquationSet = {
  id: 'charge-in-electric-field',
  name: 'Charge accelerated by an electric field',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary: 'A charged particle starts from rest and speeds up across a uniform field.',
  keywords: [
    'electron gun',
    'accelerating voltage',
    'electronvolt',
    'uniform field',
    'charge in a field',
  ],
  assumptions: [
    'The particle starts from rest in a vacuum',
    'Gravity is negligible',
    'The speed stays far below the speed of light',
  ],
  diagramId: 'electrostatics-situations/charge-in-electric-field',
  variables: [
    defineVariable('q', 'Size of the charge', 'chargeMagnitude', { isSignIgnored: true }),
    defineVariable('m', 'Mass', 'particleMass'),
    defineVariable('V', 'Voltage crossed', 'voltageMagnitude'),
    defineVariable('d', 'Distance', 'length', { defaultUnit: 'cm' }),
    defineVariable('E', 'Electric field', 'electricFieldMagnitude'),
    defineVariable('v', 'Final speed', 'speed'),
    defineVariable('F', 'Force', 'forceMagnitude'),
    defineVariable('a', 'Acceleration', 'accelerationMagnitude'),
    defineVariable('K', 'Kinetic energy gained', 'energyMagnitude'),
    defineVariable('t', 'Time', 'time'),
  ],
  equations: [
    bindFormula('uniform-field-voltage'),
    bindFormula('electric-field-force'),
    bindFormula('newtons-second-law'),
    bindFormula(
      'voltage-energy-per-charge',
      { E: 'K', Q: 'q' },
      { name: 'Energy gained across a voltage' },
    ),
    bindFormula('kinetic-energy', { E_k: 'K' }),
    bindFormula('work', { W: 'K' }),
    bindFormula('average-acceleration', { u: '0' }),
    bindFormula('displacement-from-average-velocity', { u: '0', s: 'd' }),
    bindFormula('velocity-displacement', { u: '0', s: 'd' }),
  ],
  example: {
    situation: 'A proton starts from rest and crosses a 4.00 cm gap with 1.50 kV across it.',
    unknown: 't',
    inputs: { q: '1.602e-19 C', m: '1.673e-27 kg', V: '1.50 kV', d: '4.00 cm' },
    expectedSiValues: [1.49261e-7],
  },
};
