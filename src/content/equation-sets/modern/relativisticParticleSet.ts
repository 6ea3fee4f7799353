import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const relativisticParticleSet: EquationSet = {
  id: 'relativistic-particle',
  name: 'Relativistic particle',
  branch: 'modern',
  stage: 'intro-university',
  summary:
    "Near the speed of light, one factor links a particle's energy, its momentum, its clock and the distance that it sees.",
  keywords: [
    'special relativity',
    'Lorentz factor',
    'time dilation',
    'length contraction',
    'muon',
    'rest energy',
  ],
  assumptions: ['The particle moves at a constant velocity', 'Gravity is negligible'],
  diagramId: 'high-energy-situations/relativistic-particle',
  variables: [
    defineVariable('v', 'Speed', 'relativisticSpeed'),
    defineVariable('m', 'Mass', 'particleMass'),
    defineVariable('gamma', 'Lorentz factor', 'lorentzFactor'),
    defineVariable('K', 'Kinetic energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
    defineVariable('E', 'Total energy', 'energyMagnitude', { defaultUnit: 'MeV' }),
    defineVariable('E_0', 'Rest energy', 'energyMagnitude', {
      defaultUnit: 'MeV',
      commonValues: 'restEnergy',
    }),
    defineVariable('p', 'Momentum', 'momentumMagnitude'),
    defineVariable('Delta_t_0', "Time on the particle's clock", 'time'),
    defineVariable('Delta_t', 'Time in the lab', 'time'),
    defineVariable('L_0', 'Distance in the lab', 'length'),
    defineVariable('L', 'Distance as the particle sees it', 'length'),
    defineVariable('q', 'Size of the charge', 'chargeMagnitude', { isSignIgnored: true }),
    defineVariable('V', 'Voltage that accelerated it from rest', 'voltageMagnitude'),
  ],
  equations: [
    bindFormula('lorentz-factor'),
    bindFormula('rest-energy'),
    bindFormula('relativistic-kinetic-energy', { E_k: 'K' }),
    bindFormula('kinetic-energy-lorentz-factor'),
    defineQuantity('Total energy', 'E = gamma*E_0'),
    defineQuantity('Kinetic plus rest energy', 'E = K + E_0'),
    bindFormula('relativistic-momentum'),
    bindFormula('energy-momentum-relation'),
    bindFormula('speed-from-momentum-energy'),
    defineQuantity('Time dilation', 'Delta_t = gamma*Delta_t_0'),
    defineQuantity('Length contraction', 'L = L_0/gamma'),
    bindFormula('average-speed', { d: 'L_0', t: 'Delta_t' }, { name: 'Distance in the lab' }),
    bindFormula(
      'average-speed',
      { d: 'L', t: 'Delta_t_0' },
      { name: "Distance in the particle's frame" },
    ),
    bindFormula(
      'voltage-energy-per-charge',
      { E: 'K', Q: 'q' },
      { name: 'Energy gained across a voltage' },
    ),
    defineQuantity('Spacetime interval', 'Delta_t^2 = Delta_t_0^2 + (L_0/speedOfLight)^2'),
    bindFormula('momentum-from-kinetic-energy'),
  ],
  example: {
    situation:
      'A pion with a rest energy of 139.6 MeV and 400 MeV of kinetic energy lives for 26.0 ns by its own clock.',
    unknown: 'L_0',
    inputs: { E_0: '139.6 MeV', K: '400 MeV', Delta_t_0: '26.0 ns' },
    expectedSiValues: [29.103],
  },
};
