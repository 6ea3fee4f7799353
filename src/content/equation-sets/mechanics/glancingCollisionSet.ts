import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

const SIGNS = ['+', '-'];

/** The momentum, its components and the kinetic energy of object `index` after the collision. */
function bindOutgoingMotion(index: number) {
  const [m, v, F, theta] = ['m', 'v', 'p', 'theta'].map((base) => `${base}_${index}`);
  const components = { F_x: `p_${index}x`, F_y: 'p_y' };
  return [
    bindFormula('momentum', { p: F, m, v }),
    bindFormula('kinetic-energy', { E_k: `K_${index}`, m, v }),
    bindFormula(
      'vector-x-component',
      { F_x: components.F_x, F, theta },
      { name: 'Forward momentum' },
    ),
    bindFormula(
      'vector-y-component',
      { F_y: components.F_y, F, theta },
      { name: 'Sideways momentum' },
    ),
    bindFormula('vector-magnitude', { ...components, F }, { name: 'Size of the momentum' }),
    bindFormula(
      'vector-direction',
      { ...components, theta },
      { name: 'Direction of the momentum' },
    ),
  ];
}

export const glancingCollisionSet: EquationSet = {
  id: 'glancing-collision',
  name: 'Glancing collision',
  branch: 'mechanics',
  stage: 'intro-university',
  summary:
    'A moving object strikes one at rest off center, and they leave on opposite sides of its path.',
  keywords: ['two-dimensional collision', '2D', 'momentum', 'elastic', 'billiards', 'scattering'],
  assumptions: [
    'The second object starts at rest, and neither spins',
    'Both angles are measured from the original path',
    'An elastic collision loses 0 J',
    'If the masses are only said to be equal, enter 1.000 kg for each',
  ],
  diagramId: 'momentum-situations/glancing-collision',
  variables: [
    defineVariable('m_1', 'First mass', 'mass'),
    defineVariable('m_2', 'Second mass', 'mass'),
    defineVariable('u', 'Speed before', 'speed'),
    defineVariable('v_1', 'First speed after', 'speed'),
    defineVariable('theta_1', 'First angle', 'angle', { min: 0, max: Math.PI }),
    defineVariable('v_2', 'Second speed after', 'speed'),
    defineVariable('theta_2', 'Second angle', 'angle', { min: 0, max: Math.PI / 2 }),
    defineVariable('E_lost', 'Kinetic energy lost', 'energyMagnitude', {
      limitReason: 'A collision cannot create kinetic energy.',
    }),
    defineVariable('p', 'Total momentum', 'momentumMagnitude'),
    defineVariable('p_1', 'First momentum after', 'momentumMagnitude', { isMinExclusive: true }),
    defineVariable('p_2', 'Second momentum after', 'momentumMagnitude'),
    defineVariable('p_1x', 'First forward momentum', 'momentum'),
    defineVariable('p_2x', 'Second forward momentum', 'momentumMagnitude'),
    defineVariable('p_y', 'Sideways momentum of each', 'momentumMagnitude'),
    defineVariable('K', 'Kinetic energy before', 'energyMagnitude'),
    defineVariable('K_1', 'First kinetic energy after', 'energyMagnitude'),
    defineVariable('K_2', 'Second kinetic energy after', 'energyMagnitude'),
  ],
  equations: [
    bindFormula('momentum', { m: 'm_1', v: 'u' }),
    bindFormula('kinetic-energy', { E_k: 'K', m: 'm_1', v: 'u' }),
    ...bindOutgoingMotion(1),
    ...bindOutgoingMotion(2),
    defineQuantity('Forward momentum is conserved', 'p = p_1x + p_2x'),
    defineQuantity('Kinetic energy lost', 'E_lost = K - K_1 - K_2'),
    defineRelation('Momentum from both angles', 'p_1 = p*sin(theta_2)/sin(theta_1 + theta_2)', {
      p: 'p_1*sin(theta_1 + theta_2)/sin(theta_2)',
      theta_1: ['asin(p*sin(theta_2)/p_1) - theta_2', 'pi - asin(p*sin(theta_2)/p_1) - theta_2'],
      theta_2: 'atan2(p_1*sin(theta_1), p - p_1*cos(theta_1))',
    }),
    defineRelation(
      'Energy and momentum together',
      'E_lost = (p^2 - p_1^2)/(2*m_1) - (p^2 + p_1^2 - 2*p*p_1*cos(theta_1))/(2*m_2)',
      {
        p_1: SIGNS.map(
          (sign) =>
            `(m_1*p*cos(theta_1) ${sign} sqrt(p^2*(m_2^2 - m_1^2) + (m_1*p*cos(theta_1))^2 - 2*m_1*m_2*(m_1 + m_2)*E_lost))/(m_1 + m_2)`,
        ),
        p: SIGNS.map(
          (sign) =>
            `((m_1 + m_2)*p_1^2 + 2*m_1*m_2*E_lost)/(m_1*p_1*cos(theta_1) ${sign} sqrt(p_1^2*(m_2^2 - m_1^2) + (m_1*p_1*cos(theta_1))^2 + 2*m_1*m_2*(m_2 - m_1)*E_lost))`,
        ),
        m_1: 'm_2*(p^2 - p_1^2)/(p^2 + p_1^2 - 2*p*p_1*cos(theta_1) + 2*m_2*E_lost)',
        m_2: 'm_1*(p^2 + p_1^2 - 2*p*p_1*cos(theta_1))/(p^2 - p_1^2 - 2*m_1*E_lost)',
        theta_1: 'acos(((m_1 - m_2)*p^2 + (m_1 + m_2)*p_1^2 + 2*m_1*m_2*E_lost)/(2*m_1*p*p_1))',
      },
    ),
  ],
  example: {
    situation:
      'A 0.170 kg puck at 6.00 m/s clips a 0.250 kg puck at rest and leaves at 3.80 m/s, 35.0° off its path.',
    unknown: 'v_2',
    inputs: {
      m_1: '0.170 kg',
      m_2: '0.250 kg',
      u: '6.00 m/s',
      v_1: '3.80 m/s',
      theta_1: '35.0 deg',
    },
    expectedSiValues: [2.45993],
  },
};
