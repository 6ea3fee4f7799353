import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const rocketBurnSet: EquationSet = {
  id: 'rocket-burn',
  name: 'Rocket burn',
  branch: 'mechanics',
  stage: 'intro-university',
  summary: 'A rocket gains speed by throwing propellant backward at a steady rate.',
  keywords: ['thrust', 'delta-v', 'exhaust speed', 'liftoff', 'Tsiolkovsky'],
  assumptions: [
    'The exhaust speed and the burn rate are constant',
    'Air resistance is negligible',
    'Gravity is constant during a vertical burn',
    'The exhaust speed is measured relative to the rocket',
  ],
  diagramId: 'momentum-situations/rocket-burn',
  variables: [
    defineVariable('m_0', 'Initial mass', 'mass'),
    defineVariable('m_f', 'Final mass', 'mass'),
    defineVariable('v_e', 'Exhaust speed', 'speed'),
    defineVariable('t', 'Burn time', 'time'),
    defineVariable('R', 'Burn rate', 'massFlowRate'),
    defineVariable('m_p', 'Propellant burned', 'mass'),
    defineVariable('F', 'Thrust', 'forceMagnitude'),
    defineVariable('Delta_v', 'Speed gained in free space', 'speed'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('a', 'Acceleration at a vertical liftoff', 'acceleration'),
    defineVariable('Delta_v_up', 'Speed gained in a vertical burn', 'velocity'),
  ],
  equations: [
    defineQuantity('Propellant burned', 'm_p = m_0 - m_f'),
    defineQuantity('Burn rate', 'R = m_p/t'),
    bindFormula('propellant-burn-rate'),
    bindFormula('rocket-thrust'),
    bindFormula('rocket-equation'),
    bindFormula('apparent-weight', { N: 'F', m: 'm_0' }, { name: 'Forces at liftoff' }),
    defineQuantity('Speed lost to gravity', 'Delta_v_up = Delta_v - g*t'),
    defineQuantity('Propellant for a change in speed', 'm_p = m_f*(exp(Delta_v/v_e) - 1)'),
  ],
  example: {
    situation:
      'A 2200 kg probe fires a 4.50 kN engine with an exhaust speed of 3.10 km/s for 300 s.',
    unknown: 'Delta_v',
    inputs: { m_0: '2200 kg', F: '4.50 kN', v_e: '3.10 km/s', t: '300 s' },
    expectedSiValues: [683.801],
  },
};
