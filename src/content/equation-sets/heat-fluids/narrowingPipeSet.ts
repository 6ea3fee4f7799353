import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const narrowingPipeSet: EquationSet = {
  id: 'narrowing-pipe',
  name: 'Flow through a narrowing pipe',
  branch: 'heat-fluids',
  stage: 'intro-university',
  summary:
    'A fluid speeds up where its pipe narrows, and its pressure changes with speed and height.',
  keywords: ['Bernoulli', 'continuity', 'nozzle', 'hose', 'Venturi', 'flow rate'],
  assumptions: [
    'The flow is steady and incompressible',
    'Viscosity is negligible',
    'The pipe is round and full',
    'The two pressures are both gauge or both absolute',
  ],
  diagramId: 'fluid-situations/narrowing-pipe',
  variables: [
    defineVariable('Q', 'Flow rate', 'volumeFlowRate'),
    defineVariable('d_1', 'Inlet diameter', 'length', { defaultUnit: 'cm' }),
    defineVariable('d_2', 'Outlet diameter', 'length', { defaultUnit: 'cm' }),
    defineVariable('v_1', 'Inlet speed', 'speed'),
    defineVariable('v_2', 'Outlet speed', 'speed'),
    defineVariable('rho', 'Density', 'density'),
    defineVariable('P_1', 'Inlet pressure', 'pressureDifference'),
    defineVariable('P_2', 'Outlet pressure', 'pressureDifference'),
    defineVariable('h', 'Height of the outlet above the inlet', 'displacement', {
      defaultText: '0',
    }),
    defineVariable('g', 'Gravity', 'gravity'),
    defineVariable('Delta_P', 'Pressure drop', 'pressureDifference'),
    defineVariable('r_1', 'Inlet radius', 'length', { defaultUnit: 'cm' }),
    defineVariable('r_2', 'Outlet radius', 'length', { defaultUnit: 'cm' }),
    defineVariable('A_1', 'Inlet area', 'area'),
    defineVariable('A_2', 'Outlet area', 'area'),
    defineVariable('V', 'Volume delivered', 'volume'),
    defineVariable('t', 'Time', 'time'),
  ],
  equations: [
    bindFormula('circle-diameter', { d: 'd_1', r: 'r_1' }),
    bindFormula('circle-diameter', { d: 'd_2', r: 'r_2' }),
    bindFormula('circle-area', { A: 'A_1', r: 'r_1' }),
    bindFormula('circle-area', { A: 'A_2', r: 'r_2' }),
    bindFormula('flow-rate-speed', { A: 'A_1', v: 'v_1' }),
    bindFormula('flow-rate-speed', { A: 'A_2', v: 'v_2' }),
    bindFormula('pipe-flow-rate', { r: 'r_1', v: 'v_1' }),
    bindFormula('pipe-flow-rate', { r: 'r_2', v: 'v_2' }),
    bindFormula('continuity-equation'),
    bindFormula('continuity-round-pipe'),
    bindFormula('volume-flow-rate'),
    bindFormula('bernoulli-equation', { P_1: 'Delta_P', P_2: '0', h_1: '0', h_2: 'h' }),
    defineQuantity('Pressure drop', 'Delta_P = P_1 - P_2'),
    defineQuantity(
      "Bernoulli's equation with continuity",
      'Delta_P = rho*(Q^2/2*(1/A_2^2 - 1/A_1^2) + g*h)',
    ),
  ],
  example: {
    situation:
      'Water at 250 kPa moves at 1.20 m/s in a pipe of radius 2.00 cm, which narrows to 1.00 cm and rises 6.00 m.',
    unknown: 'P_2',
    inputs: {
      P_1: '250 kPa',
      v_1: '1.20 m/s',
      r_1: '2.00 cm',
      r_2: '1.00 cm',
      h: '6.00 m',
      rho: '1000 kg/m^3',
      g: '9.81 m/s^2',
    },
    expectedSiValues: [180340],
  },
};
