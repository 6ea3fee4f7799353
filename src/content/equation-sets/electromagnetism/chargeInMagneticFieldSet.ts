import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const chargeInMagneticFieldSet: EquationSet = {
  id: 'charge-in-magnetic-field',
  name: 'Charge circling in a magnetic field',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary: 'A magnetic field bends a moving charge into a circle without changing its speed.',
  keywords: [
    'mass spectrometer',
    'cyclotron',
    'Lorentz force',
    'velocity selector',
    'charge in a field',
    'electron',
    'proton',
  ],
  assumptions: [
    'The field is uniform and at right angles to the velocity',
    'The speed stays far below the speed of light',
  ],
  diagramId: 'magnetism-situations/charge-in-magnetic-field',
  variables: [
    defineVariable('q', 'Size of the charge', 'chargeMagnitude', { isSignIgnored: true }),
    defineVariable('m', 'Mass', 'particleMass'),
    defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    defineVariable('v', 'Speed', 'speed'),
    defineVariable('r', 'Radius of the path', 'length'),
    defineVariable('V', 'Voltage that accelerated it from rest', 'voltageMagnitude'),
    defineVariable('F', 'Magnetic force', 'forceMagnitude'),
    defineVariable('a', 'Acceleration', 'accelerationMagnitude'),
    defineVariable('T', 'Period', 'time'),
    defineVariable('f', 'Frequency', 'frequency'),
    defineVariable('K', 'Kinetic energy', 'energyMagnitude'),
    defineVariable('p', 'Momentum', 'momentumMagnitude'),
    defineVariable('d', 'Diameter of the path', 'length'),
    defineVariable('E', 'Crossed electric field that cancels the force', 'electricFieldMagnitude'),
  ],
  equations: [
    bindFormula('charge-orbit-radius'),
    defineQuantity('Magnetic force at right angles', 'F = q*v*B'),
    bindFormula('centripetal-force', { F_c: 'F' }),
    bindFormula('newtons-second-law'),
    bindFormula('centripetal-acceleration', { a_c: 'a' }),
    bindFormula('cyclotron-period'),
    bindFormula('circular-speed'),
    bindFormula('period-frequency'),
    bindFormula('kinetic-energy', { E_k: 'K' }),
    bindFormula(
      'voltage-energy-per-charge',
      { E: 'K', Q: 'q' },
      { name: 'Energy gained across a voltage' },
    ),
    bindFormula('mass-spectrometer-radius'),
    bindFormula('momentum'),
    defineQuantity('Momentum from the radius', 'p = q*B*r'),
    bindFormula('circle-diameter'),
    bindFormula('velocity-selector'),
  ],
  example: {
    situation: 'An electron accelerated through 250 V enters a 1.20 mT field at right angles.',
    unknown: 'F',
    inputs: { q: '1.602e-19 C', m: '9.109e-31 kg', V: '250 V', B: '1.20 mT' },
    expectedSiValues: [1.80271e-15],
  },
};
