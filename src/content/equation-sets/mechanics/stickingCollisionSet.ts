import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const stickingCollisionSet: EquationSet = {
  id: 'sticking-collision',
  name: 'Collision where the objects stick',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'Two objects collide and move on together. Momentum is conserved, but kinetic energy is not.',
  keywords: ['perfectly inelastic', 'momentum', 'energy lost', 'crash', 'coupling'],
  assumptions: [
    'The motion is along one line, with one direction taken as positive',
    'No outside force acts during the collision',
  ],
  diagramId: 'momentum-situations/sticking-collision',
  variables: [
    defineVariable('m_1', 'First mass', 'mass'),
    defineVariable('u_1', 'First velocity before', 'velocity'),
    defineVariable('m_2', 'Second mass', 'mass'),
    defineVariable('u_2', 'Second velocity before', 'velocity'),
    defineVariable('v', 'Shared velocity after', 'velocity'),
    defineVariable('p', 'Total momentum', 'momentum'),
    defineVariable('K_1', 'First kinetic energy before', 'energyMagnitude'),
    defineVariable('K_2', 'Second kinetic energy before', 'energyMagnitude'),
    defineVariable('K_i', 'Total kinetic energy before', 'energyMagnitude'),
    defineVariable('K_f', 'Total kinetic energy after', 'energyMagnitude'),
    defineVariable('Delta_K', 'Change in kinetic energy', 'energy'),
    defineVariable('t', 'Duration of the impact', 'time'),
    defineVariable('F', 'Average force on the second object', 'force'),
    defineVariable('mu', 'Coefficient of friction, if they then skid', 'frictionCoefficient'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('d', 'Distance skidded on level ground', 'length'),
  ],
  equations: [
    bindFormula('perfectly-inelastic-collision'),
    defineQuantity('Momentum before', 'p = m_1*u_1 + m_2*u_2'),
    bindFormula('momentum', { m: 'm_1 + m_2' }, { name: 'Momentum after' }),
    bindFormula('kinetic-energy', { E_k: 'K_1', m: 'm_1', v: 'u_1' }),
    bindFormula('kinetic-energy', { E_k: 'K_2', m: 'm_2', v: 'u_2' }),
    defineQuantity('Kinetic energy before', 'K_i = K_1 + K_2'),
    bindFormula('kinetic-energy', { E_k: 'K_f', m: 'm_1 + m_2' }, { name: 'Kinetic energy after' }),
    defineQuantity('Change in kinetic energy', 'Delta_K = K_f - K_i'),
    bindFormula('impulse-momentum', { m: 'm_2', u: 'u_2' }),
    bindFormula('skid-distance'),
  ],
  example: {
    situation: 'A 24.0 t freight car rolling at 1.80 m/s couples to a 36.0 t car at rest.',
    unknown: 'Delta_K',
    inputs: { m_1: '24.0 t', u_1: '1.80 m/s', m_2: '36.0 t', u_2: '0 m/s' },
    expectedSiValues: [-23328],
  },
};
