import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const ballisticPendulumSet: EquationSet = {
  id: 'ballistic-pendulum',
  name: 'Ballistic pendulum',
  branch: 'mechanics',
  stage: 'intro-university',
  summary:
    'A projectile lodges in a hanging block. Momentum is conserved in the impact, and energy in the swing.',
  keywords: ['bullet', 'block', 'inelastic collision', 'muzzle speed', 'swing height'],
  assumptions: [
    'The impact is over before the block has moved far',
    'The strings are light, and the block does not rotate',
    'The block starts at rest, and the projectile arrives horizontally',
  ],
  diagramId: 'momentum-situations/ballistic-pendulum',
  variables: [
    defineVariable('m', 'Mass of the projectile', 'mass', { defaultUnit: 'g' }),
    defineVariable('M', 'Mass of the block', 'mass'),
    defineVariable('u', 'Speed of the projectile', 'speed'),
    defineVariable('h', 'Height of the swing', 'length', { defaultUnit: 'cm' }),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('v', 'Speed just after the impact', 'speed'),
    defineVariable('p', 'Momentum', 'momentumMagnitude'),
    defineVariable('K_i', 'Kinetic energy before', 'energyMagnitude'),
    defineVariable('K_f', 'Kinetic energy after', 'energyMagnitude'),
    defineVariable('E_lost', 'Energy lost in the impact', 'energyMagnitude'),
    defineVariable('L', 'Length of the strings', 'length'),
    defineVariable('theta', 'Greatest angle from the vertical', 'angle', {
      min: 0,
      max: Math.PI / 2,
    }),
  ],
  equations: [
    bindFormula('perfectly-inelastic-collision', { m_1: 'm', u_1: 'u', m_2: 'M', u_2: '0' }),
    bindFormula('speed-after-drop', {}, { name: 'Energy in the swing' }),
    bindFormula('momentum', { v: 'u' }, { name: 'Momentum before' }),
    bindFormula('momentum', { m: 'm + M' }, { name: 'Momentum after' }),
    bindFormula('kinetic-energy', { E_k: 'K_i', v: 'u' }),
    bindFormula('kinetic-energy', { E_k: 'K_f', m: 'm + M' }),
    bindFormula(
      'wasted-energy',
      { E_wasted: 'E_lost', E_in: 'K_i', E_out: 'K_f' },
      { name: 'Energy lost' },
    ),
    defineQuantity('Height of the swing', 'h = L*(1 - cos(theta))'),
  ],
  example: {
    situation: 'A 22.0 g arrow sticks in a 1.50 kg hanging target, which swings up by 4.10 cm.',
    unknown: 'u',
    inputs: { m: '22.0 g', M: '1.50 kg', h: '4.10 cm', g: '9.81 m/s^2' },
    expectedSiValues: [62.0488],
  },
};
