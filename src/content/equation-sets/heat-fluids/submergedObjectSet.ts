import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const submergedObjectSet: EquationSet = {
  id: 'submerged-object',
  name: 'Object under water',
  branch: 'heat-fluids',
  stage: 'high-school',
  summary:
    'A fluid pushes up on a submerged object with the weight of the fluid that it displaces.',
  keywords: ['buoyancy', 'Archimedes', 'upthrust', 'apparent weight', 'density', 'balloon'],
  assumptions: [
    'The object is completely submerged and does not touch the bottom',
    'The fluid is at rest and has one density',
  ],
  diagramId: 'fluid-situations/submerged-object',
  variables: [
    defineVariable('m', 'Mass of the object', 'mass'),
    defineVariable('rho', 'Density of the object', 'density'),
    defineVariable('V', 'Volume', 'volume'),
    defineVariable('rho_f', 'Density of the fluid', 'density'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('F_b', 'Buoyant force', 'forceMagnitude'),
    defineVariable('W', 'Weight in air', 'forceMagnitude'),
    defineVariable('W_app', 'Apparent weight (negative if it rises)', 'force'),
    defineVariable('m_app', 'Apparent mass', 'massChange'),
    defineVariable('m_f', 'Mass of the displaced fluid', 'mass'),
    defineVariable('r', 'Radius, if a sphere', 'length'),
  ],
  equations: [
    bindFormula('density'),
    bindFormula('weight'),
    bindFormula('buoyant-force', { rho: 'rho_f' }),
    bindFormula('density', { rho: 'rho_f', m: 'm_f' }, { name: 'Displaced fluid' }),
    bindFormula('weight', { W: 'F_b', m: 'm_f' }, { name: "Archimedes' principle" }),
    bindFormula(
      'net-force-opposing',
      { F_net: 'W_app', F_1: 'W', F_2: 'F_b' },
      { name: 'Apparent weight' },
    ),
    bindFormula('weight', { W: 'W_app', m: 'm_app' }, { name: 'Apparent mass' }),
    defineQuantity('Mass reading under water', 'm_app = m - m_f'),
    bindFormula('sphere-volume'),
    defineQuantity('Weight minus buoyant force', 'W_app = (rho - rho_f)*V*g'),
  ],
  example: {
    situation: 'A 15.0 kg concrete anchor of density 2300 kg/m³ hangs in seawater.',
    unknown: 'W_app',
    inputs: { m: '15.0 kg', rho: '2300 kg/m^3', rho_f: '1025 kg/m^3', g: '9.81 m/s^2' },
    expectedSiValues: [81.5723],
  },
};
