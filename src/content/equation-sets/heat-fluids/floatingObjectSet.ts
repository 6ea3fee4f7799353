import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const floatingObjectSet: EquationSet = {
  id: 'floating-object',
  name: 'Floating object',
  branch: 'heat-fluids',
  stage: 'high-school',
  summary: 'A floating object sinks until it has displaced its own weight of fluid.',
  keywords: ['buoyancy', 'raft', 'iceberg', 'draft', 'fraction submerged', 'Archimedes'],
  assumptions: ['The object floats at rest', 'The draft applies to an object with vertical sides'],
  diagramId: 'fluid-situations/floating-object',
  variables: [
    defineVariable('m', 'Mass', 'mass'),
    defineVariable('rho', 'Average density of the object', 'density'),
    defineVariable('rho_f', 'Density of the fluid', 'density'),
    defineVariable('V', 'Total volume', 'volume'),
    defineVariable('V_s', 'Submerged volume', 'volume'),
    defineVariable('f', 'Fraction submerged', 'fraction', {
      limitReason: 'An object denser than the fluid sinks.',
    }),
    defineVariable('A', 'Area of the base', 'area'),
    defineVariable('d', 'Depth of the base below the surface', 'length'),
    defineVariable('h', 'Height of the object', 'length'),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('F_b', 'Buoyant force', 'forceMagnitude'),
  ],
  equations: [
    bindFormula('density'),
    bindFormula('density', { rho: 'rho_f', V: 'V_s' }, { name: 'It displaces its own mass' }),
    bindFormula('fraction-submerged', { rho_obj: 'rho', rho_fluid: 'rho_f' }),
    defineQuantity('Submerged share of the volume', 'f = V_s/V'),
    defineQuantity('Submerged share of the height', 'f = d/h'),
    bindFormula('prism-volume'),
    bindFormula('prism-volume', { V: 'V_s', h: 'd' }, { name: 'Submerged volume' }),
    bindFormula('weight', { W: 'F_b' }, { name: 'Buoyancy balances the weight' }),
    bindFormula('buoyant-force', { rho: 'rho_f', V: 'V_s' }),
  ],
  example: {
    situation: 'A swimming raft with a mass of 540 kg and a 6.00 m² base floats on a lake.',
    unknown: 'd',
    inputs: { m: '540 kg', rho_f: '1000 kg/m^3', A: '6.00 m^2' },
    expectedSiValues: [0.09],
  },
};
