import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const pointChargesSet: EquationSet = {
  id: 'point-charges',
  name: 'Two point charges',
  branch: 'electromagnetism',
  stage: 'high-school',
  summary:
    'One charge makes a field and a potential, and a second charge placed there feels a force.',
  keywords: ["Coulomb's law", 'electric field', 'potential', 'potential energy', 'test charge'],
  assumptions: [
    'The charges are points in a vacuum, and the source is held still',
    'A positive field, force or acceleration points away from the source',
  ],
  diagramId: 'electrostatics-situations/point-charges',
  variables: [
    defineVariable('Q', 'Source charge', 'charge'),
    defineVariable('q', 'Second charge', 'charge'),
    defineVariable('r', 'Separation', 'length'),
    defineVariable('F', 'Force (negative if attractive)', 'force'),
    defineVariable('E', 'Field of the source', 'electricField'),
    defineVariable('V', 'Potential of the source', 'voltage'),
    defineVariable('U', 'Potential energy', 'energy'),
    defineVariable('m', 'Mass of the second charge', 'particleMass'),
    defineVariable('a', 'Acceleration of the second charge', 'acceleration'),
  ],
  equations: [
    bindFormula('point-charge-field'),
    bindFormula('electric-field-force'),
    bindFormula('point-charge-potential'),
    bindFormula('electric-potential-energy', { q_1: 'Q', q_2: 'q' }),
    bindFormula(
      'charge-potential-energy-change',
      { Delta_U: 'U', Delta_V: 'V' },
      { name: 'Energy of a charge at a potential' },
    ),
    defineQuantity('Potential and field of a point charge', 'V = E*r'),
    bindFormula('newtons-second-law'),
    defineQuantity('Energy and force', 'U = F*r'),
  ],
  example: {
    situation:
      'A 2.00 g bead with a charge of 30.0 nC is released 5.00 cm from a fixed charge of 80.0 nC.',
    unknown: 'a',
    inputs: { Q: '80.0 nC', q: '30.0 nC', r: '5.00 cm', m: '2.00 g' },
    expectedSiValues: [4.31402],
  },
};
