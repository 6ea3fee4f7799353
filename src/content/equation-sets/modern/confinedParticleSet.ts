import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';

export const confinedParticleSet: EquationSet = {
  id: 'confined-particle',
  name: 'Uncertainty of a confined particle',
  branch: 'modern',
  stage: 'intro-university',
  summary:
    'Pinning down where a particle is forces a spread in its momentum, and so a least kinetic energy.',
  keywords: ['Heisenberg', 'uncertainty principle', 'confinement', 'zero-point energy'],
  assumptions: [
    'The uncertainties are standard deviations with the smallest product allowed',
    'The motion is along one line and far slower than light',
  ],
  diagramId: 'quantum-situations/confined-particle',
  variables: [
    defineVariable('Delta_x', 'Uncertainty in position', 'length', { defaultUnit: 'nm' }),
    defineVariable('m', 'Mass', 'particleMass'),
    defineVariable('Delta_p', 'Uncertainty in momentum', 'momentumMagnitude'),
    defineVariable('Delta_v', 'Uncertainty in velocity', 'speed'),
    defineVariable('K', 'Kinetic energy of that spread', 'energyMagnitude', { defaultUnit: 'eV' }),
  ],
  equations: [
    bindFormula('position-momentum-uncertainty'),
    bindFormula('momentum', { p: 'Delta_p', v: 'Delta_v' }),
    bindFormula('position-velocity-uncertainty'),
    bindFormula('kinetic-energy', { E_k: 'K', v: 'Delta_v' }),
  ],
  example: {
    situation: 'An electron in a quantum dot is located to within 2.00 nm.',
    unknown: 'K',
    inputs: { Delta_x: '2.00 nm', m: '9.109e-31 kg' },
    expectedSiValues: [3.81533e-22],
  },
};
