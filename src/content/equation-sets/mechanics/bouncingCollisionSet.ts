import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { combineEquations } from '../combineEquations';
import { defineQuantity } from '../defineQuantity';

const ANY_VELOCITY_REASON =
  'With these masses, the object leaves at the same velocity however fast it arrives.';

export const bouncingCollisionSet: EquationSet = {
  id: 'bouncing-collision',
  name: 'Collision where the objects bounce',
  branch: 'mechanics',
  stage: 'high-school',
  summary:
    'Two objects collide head-on and separate. The coefficient of restitution is 1 for an elastic collision.',
  keywords: [
    'elastic collision',
    'restitution',
    'momentum',
    'rebound',
    'carts',
    'explosion',
    'push apart',
  ],
  assumptions: [
    'The motion is along one line, with one direction taken as positive',
    'No outside force acts during the collision',
  ],
  diagramId: 'momentum-situations/bouncing-collision',
  variables: [
    defineVariable('m_1', 'First mass', 'mass'),
    defineVariable('u_1', 'First velocity before', 'velocity'),
    defineVariable('m_2', 'Second mass', 'mass'),
    defineVariable('u_2', 'Second velocity before', 'velocity'),
    defineVariable('v_1', 'First velocity after', 'velocity'),
    defineVariable('v_2', 'Second velocity after', 'velocity'),
    defineVariable('e', 'Coefficient of restitution (1 if elastic)', 'coefficient', {
      limitReason:
        'One object would pass through the other. Check the signs, or use Conservation of momentum in Formula mode.',
    }),
    defineVariable('p', 'Total momentum', 'momentum'),
    defineVariable('v_cm', 'Velocity of the center of mass', 'velocity'),
    defineVariable('u_rel', 'Closing velocity', 'velocity'),
    defineVariable('mu', 'Reduced mass', 'mass'),
    defineVariable('J', 'Impulse on the second object', 'impulse'),
    defineVariable('Delta_K_1', 'Change in the first kinetic energy', 'energy'),
    defineVariable('Delta_K_2', 'Change in the second kinetic energy', 'energy'),
    defineVariable('Delta_K', 'Change in total kinetic energy', 'energy'),
    defineVariable('t', 'Duration of the impact', 'time'),
    defineVariable('F', 'Average force on the second object', 'force'),
    defineVariable('K_i', 'Total kinetic energy before', 'energyMagnitude'),
    defineVariable('K_f', 'Total kinetic energy after', 'energyMagnitude'),
    defineVariable('K_1', 'First kinetic energy before', 'energyMagnitude'),
    defineVariable('K_2', 'Second kinetic energy before', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('momentum-conservation'),
    bindFormula('coefficient-of-restitution'),
    defineQuantity('Momentum before', 'p = m_1*u_1 + m_2*u_2'),
    defineQuantity('Momentum after', 'p = m_1*v_1 + m_2*v_2'),
    bindFormula(
      'perfectly-inelastic-collision',
      { v: 'v_cm' },
      { name: 'Velocity of the center of mass' },
    ),
    bindFormula(
      'momentum',
      { m: 'm_1 + m_2', v: 'v_cm' },
      { name: 'Momentum of the center of mass' },
    ),
    bindFormula('reduced-mass'),
    defineQuantity('Closing velocity', 'u_rel = u_1 - u_2'),
    defineQuantity('Energy change in a collision', 'Delta_K = (e^2 - 1)*mu*u_rel^2/2'),
    defineQuantity('Impulse of the collision', 'J = (1 + e)*mu*u_rel'),
    defineQuantity('Momentum lost by the first object', 'J = m_1*(u_1 - v_1)'),
    defineQuantity('Momentum gained by the second object', 'J = m_2*(v_2 - u_2)'),
    bindFormula(
      'work-energy-theorem',
      { W: 'Delta_K_1', m: 'm_1', u: 'u_1', v: 'v_1' },
      { name: 'Change in kinetic energy' },
    ),
    bindFormula(
      'work-energy-theorem',
      { W: 'Delta_K_2', m: 'm_2', u: 'u_2', v: 'v_2' },
      { name: 'Change in kinetic energy' },
    ),
    defineQuantity('Change in total kinetic energy', 'Delta_K = Delta_K_1 + Delta_K_2'),
    bindFormula('impulse'),
    bindFormula('kinetic-energy', { E_k: 'K_1', m: 'm_1', v: 'u_1' }),
    bindFormula('kinetic-energy', { E_k: 'K_2', m: 'm_2', v: 'u_2' }),
    defineQuantity('Total kinetic energy before', 'K_i = K_1 + K_2'),
    defineQuantity('Total kinetic energy after', 'K_f = K_i + Delta_K'),
  ],
  fallbackEquations: [
    combineEquations(
      'Momentum and restitution together',
      '(m_1 + m_2)*v_1 = (m_1 - e*m_2)*u_1 + (1 + e)*m_2*u_2',
      { u_1: '((m_1 + m_2)*v_1 - (1 + e)*m_2*u_2)/(m_1 - e*m_2)' },
      { poleReasons: { u_1: ANY_VELOCITY_REASON } },
    ),
    combineEquations(
      'Momentum and restitution together',
      '(m_1 + m_2)*v_2 = (1 + e)*m_1*u_1 + (m_2 - e*m_1)*u_2',
      { u_2: '((m_1 + m_2)*v_2 - (1 + e)*m_1*u_1)/(m_2 - e*m_1)' },
      { poleReasons: { u_2: ANY_VELOCITY_REASON } },
    ),
  ],
  example: {
    situation:
      'A 0.500 kg cart at 1.20 m/s hits a 0.750 kg cart at rest, with a coefficient of restitution of 0.900.',
    unknown: 'v_2',
    inputs: { m_1: '0.500 kg', u_1: '1.20 m/s', m_2: '0.750 kg', u_2: '0 m/s', e: '0.900' },
    expectedSiValues: [0.912],
  },
};
