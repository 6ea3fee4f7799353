import type { EquationSet } from '@/domain/solver/equationSet';
import { defineVariable } from '@/domain/units/variable';

import { bindFormula } from '../bindFormula';
import { defineQuantity } from '../defineQuantity';

export const idealGasSet: EquationSet = {
  id: 'ideal-gas',
  name: 'Gas in a container',
  branch: 'heat-fluids',
  stage: 'high-school',
  summary:
    'Pressure, volume and temperature fix how much gas there is and how fast its molecules move.',
  keywords: [
    'ideal gas law',
    'moles',
    'molecules',
    'rms speed',
    'kinetic theory',
    'density',
    'mean free path',
    'mean free time',
  ],
  assumptions: [
    'The gas is ideal and in equilibrium',
    'The pressure is absolute, not gauge',
    'The mean free time uses the rms speed; the mean speed would make it 8.5% longer',
  ],
  diagramId: 'thermodynamics-situations/ideal-gas',
  variables: [
    defineVariable('P', 'Pressure', 'pressure'),
    defineVariable('V', 'Volume', 'volume'),
    defineVariable('T', 'Temperature', 'temperature'),
    defineVariable('n', 'Amount of gas', 'amount'),
    defineVariable('M', 'Molar mass', 'molarMass'),
    defineVariable('m', 'Mass of the gas', 'mass'),
    defineVariable('N', 'Number of molecules', 'ratio'),
    defineVariable('rho', 'Density', 'density'),
    defineVariable('m_0', 'Mass of one molecule', 'particleMass'),
    defineVariable('v_rms', 'Root-mean-square speed', 'speed'),
    defineVariable('E_k', 'Mean kinetic energy of a molecule', 'energyMagnitude'),
    defineVariable('K', 'Total translational kinetic energy', 'energyMagnitude'),
    defineVariable('r', 'Radius of a molecule', 'length', { defaultUnit: 'nm' }),
    defineVariable('lambda', 'Mean free path', 'length'),
    defineVariable('tau', 'Mean free time', 'time'),
  ],
  equations: [
    bindFormula('ideal-gas-law'),
    bindFormula('ideal-gas-law-molecules'),
    bindFormula('moles-from-mass'),
    bindFormula('particles-from-moles'),
    bindFormula('density'),
    bindFormula('gas-density'),
    defineQuantity('Mass of one mole', 'M = m_0*avogadroConstant'),
    bindFormula('rms-speed-molar'),
    bindFormula('rms-speed', { m: 'm_0' }),
    bindFormula('kinetic-pressure'),
    bindFormula('mean-molecular-kinetic-energy'),
    defineQuantity('Energy of all the molecules', 'K = N*E_k'),
    defineQuantity('Kinetic energy from pressure and volume', 'K = 3*P*V/2'),
    bindFormula('mean-free-path'),
    defineQuantity('Mean free time', 'tau = lambda/v_rms'),
  ],
  example: {
    situation: 'A 12.0 L diving cylinder holds air at 20.0 MPa and 17.0 °C.',
    unknown: 'm',
    inputs: { P: '20.0 MPa', V: '12.0 L', T: '17.0 degC', M: '29.0 g/mol' },
    expectedSiValues: [2.88504],
  },
};
