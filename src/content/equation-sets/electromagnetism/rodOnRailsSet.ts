import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const rodOnRailsSet: EquationSet = {
  id: 'rod-on-rails',
  name: 'Rod sliding on rails',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary:
    'A rod moving through a magnetic field acts as a battery, and the current that it drives drags on it.',
  keywords: ['motional emf', 'induction', 'magnetic braking', "Lenz's law"],
  assumptions: [
    'The rod, its velocity and the field are at right angles to each other',
    'The rod moves at a steady speed without friction',
  ],
  diagramId: 'magnetism-situations/rod-on-rails',
  variables: [
    defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    defineVariable('L', 'Length of the rod', 'length'),
    defineVariable('v', 'Speed', 'speed'),
    defineVariable('R', 'Resistance of the circuit', 'resistance'),
    defineVariable('emf', 'Induced emf', 'voltageMagnitude'),
    defineVariable('I', 'Current', 'currentMagnitude'),
    defineVariable('F', 'Force needed to keep it moving', 'forceMagnitude'),
    defineVariable('P', 'Power', 'power'),
  ],
  equations: [
    bindFormula('motional-emf'),
    bindFormula('ohms-law', { V: 'emf' }),
    defineQuantity('Magnetic force on the rod', 'F = I*L*B'),
    bindFormula('power-force-speed'),
    bindFormula('electric-power', { V: 'emf' }),
    bindFormula('joule-heating-power'),
  ],
  example: {
    situation: 'A 30.0 cm rod slides at 4.00 m/s through a 0.600 T field, in a circuit of 1.50 Ω.',
    unknown: 'F',
    inputs: { B: '0.600 T', L: '30.0 cm', v: '4.00 m/s', R: '1.50 ohm' },
    expectedSiValues: [0.0864],
  },
};
