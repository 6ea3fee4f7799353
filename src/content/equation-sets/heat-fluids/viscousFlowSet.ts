import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';
import { defineRelation } from '../defineRelation';

export const viscousFlowSet: EquationSet = {
  id: 'viscous-flow',
  name: 'Viscous flow in a tube',
  branch: 'heat-fluids',
  stage: 'intro-university',
  summary: 'A pressure difference drives a viscous fluid along a narrow tube.',
  keywords: [
    'Poiseuille',
    'Reynolds number',
    'needle',
    'blood flow',
    'viscosity',
    'laminar',
    'flow resistance',
  ],
  assumptions: [
    'The flow is laminar, which needs a Reynolds number below about 2000',
    'The tube is straight, level and round',
  ],
  diagramId: 'fluid-situations/viscous-flow',
  variables: [
    defineVariable('r', 'Radius', 'length', { defaultUnit: 'mm' }),
    defineVariable('L', 'Length', 'length'),
    defineVariable('eta', 'Viscosity', 'viscosity'),
    defineVariable('Delta_P', 'Pressure drop', 'pressureDifference', { min: 0 }),
    defineVariable('Q', 'Flow rate', 'volumeFlowRate'),
    defineVariable('v', 'Average speed', 'speed'),
    defineVariable('rho', 'Density', 'density'),
    defineVariable('Re', 'Reynolds number', 'ratio'),
    defineVariable('d', 'Diameter', 'length', { defaultUnit: 'mm' }),
    defineVariable('P_1', 'Inlet pressure', 'pressureDifference'),
    defineVariable('P_2', 'Outlet pressure', 'pressureDifference'),
    defineVariable('V', 'Volume delivered', 'volume'),
    defineVariable('t', 'Time', 'time'),
    defineVariable('R', 'Flow resistance', 'flowResistance'),
    defineVariable('P', 'Power to drive the flow', 'power'),
  ],
  equations: [
    bindFormula('poiseuille-law', { P_1: 'Delta_P', P_2: '0' }),
    defineQuantity('Pressure drop', 'Delta_P = P_1 - P_2'),
    bindFormula('circle-diameter'),
    bindFormula('pipe-flow-rate'),
    bindFormula('reynolds-number', { L: 'd' }),
    bindFormula('volume-flow-rate'),
    defineQuantity('Average speed of viscous flow', 'v = Delta_P*r^2/(8*eta*L)'),
    defineQuantity('Flow resistance', 'R = Delta_P/Q'),
    defineRelation('Resistance of a round tube', 'R = 8*eta*L/(pi*r^4)', {
      eta: 'pi*r^4*R/(8*L)',
      L: 'pi*r^4*R/(8*eta)',
      r: '(8*eta*L/(pi*R))^(1/4)',
    }),
    bindFormula('fluid-power', { Delta_p: 'Delta_P' }),
  ],
  example: {
    situation:
      'A pressure of 15.0 kPa pushes 250 mL of oil through a tube 1.20 m long and 4.00 mm across.',
    unknown: 't',
    inputs: { Delta_P: '15.0 kPa', V: '250 mL', L: '1.20 m', d: '4.00 mm', eta: '0.0800 Pa*s' },
    expectedSiValues: [254.648],
  },
};
