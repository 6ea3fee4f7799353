import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'mean-molecular-kinetic-energy',
    name: 'Mean kinetic energy of a molecule',
    expression: 'E_k = 3/2*boltzmannConstant*T',
    variables: [
      defineVariable('E_k', 'Mean translational kinetic energy', 'energyMagnitude'),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { T: '2*E_k/(3*boltzmannConstant)' },
    ignores: [
      'Rotation and vibration of the molecules',
      'Quantum effects at very low temperatures',
    ],
    keywords: ['thermal energy', '3/2 kT', 'temperature'],
    example: {
      situation: 'The air in an oven is at 480 K.',
      unknown: 'E_k',
      inputs: { T: '480 K' },
      expectedSiValues: [9.94067e-21],
    },
  }),
  defineFormula({
    id: 'rms-speed',
    name: 'RMS speed from molecular mass',
    expression: 'v_rms = sqrt(3*boltzmannConstant*T/m)',
    variables: [
      defineVariable('v_rms', 'Root-mean-square speed', 'speed'),
      defineVariable('T', 'Temperature', 'temperature'),
      defineVariable('m', 'Mass of one molecule', 'mass', { defaultUnit: 'u' }),
    ],
    solvable: { T: 'm*v_rms^2/(3*boltzmannConstant)', m: '3*boltzmannConstant*T/v_rms^2' },
    ignores: ['Any flow of the gas as a whole', 'Quantum and relativistic effects'],
    keywords: ['root mean square speed', 'thermal speed'],
    example: {
      situation: 'Argon atoms of mass 39.9 u fill a lamp at 450 K.',
      unknown: 'v_rms',
      inputs: { T: '450 K', m: '39.9 u' },
      expectedSiValues: [530.393],
    },
  }),
  defineFormula({
    id: 'rms-speed-molar',
    name: 'RMS speed from molar mass',
    expression: 'v_rms = sqrt(3*gasConstant*T/M)',
    variables: [
      defineVariable('v_rms', 'Root-mean-square speed', 'speed'),
      defineVariable('T', 'Temperature', 'temperature'),
      defineVariable('M', 'Molar mass', 'molarMass'),
    ],
    solvable: { T: 'M*v_rms^2/(3*gasConstant)', M: '3*gasConstant*T/v_rms^2' },
    ignores: ['Any flow of the gas as a whole', 'Quantum and relativistic effects'],
    keywords: ['root mean square speed', 'thermal speed', 'gas constant'],
    example: {
      situation: 'Helium, with a molar mass of 4.00 g/mol, fills a balloon at 295 K.',
      unknown: 'v_rms',
      inputs: { T: '295 K', M: '4.00 g/mol' },
      expectedSiValues: [1356.31],
    },
  }),
  defineFormula({
    id: 'mean-molecular-speed',
    name: 'Mean molecular speed',
    expression: 'v_bar = sqrt(8*gasConstant*T/(pi*M))',
    variables: [
      defineVariable('v_bar', 'Mean speed', 'speed'),
      defineVariable('T', 'Temperature', 'temperature'),
      defineVariable('M', 'Molar mass', 'molarMass'),
    ],
    solvable: { T: 'pi*M*v_bar^2/(8*gasConstant)', M: '8*gasConstant*T/(pi*v_bar^2)' },
    ignores: ['A gas that has not reached thermal equilibrium'],
    keywords: ['average speed', 'Maxwell-Boltzmann distribution'],
    example: {
      situation: 'Oxygen, with a molar mass of 32.0 g/mol, is in the lungs at 310 K.',
      unknown: 'v_bar',
      inputs: { T: '310 K', M: '32.0 g/mol' },
      expectedSiValues: [452.89],
    },
  }),
  defineFormula({
    id: 'most-probable-speed',
    name: 'Most probable molecular speed',
    expression: 'v_p = sqrt(2*gasConstant*T/M)',
    variables: [
      defineVariable('v_p', 'Most probable speed', 'speed'),
      defineVariable('T', 'Temperature', 'temperature'),
      defineVariable('M', 'Molar mass', 'molarMass'),
    ],
    solvable: { T: 'M*v_p^2/(2*gasConstant)', M: '2*gasConstant*T/v_p^2' },
    ignores: ['A gas that has not reached thermal equilibrium'],
    keywords: ['peak of the Maxwell-Boltzmann distribution'],
    example: {
      situation: 'Carbon dioxide, with a molar mass of 44.0 g/mol, is at 210 K on Mars.',
      unknown: 'v_p',
      inputs: { T: '210 K', M: '44.0 g/mol' },
      expectedSiValues: [281.719],
    },
  }),
  defineFormula({
    id: 'kinetic-pressure',
    name: 'Pressure from molecular motion',
    expression: 'P = 1/3*rho*v_rms^2',
    variables: [
      defineVariable('P', 'Absolute pressure', 'pressure', { commonValues: 'pressure' }),
      defineVariable('rho', 'Density of the gas', 'density'),
      defineVariable('v_rms', 'Root-mean-square speed', 'speed'),
    ],
    solvable: { rho: '3*P/v_rms^2', v_rms: 'sqrt(3*P/rho)' },
    ignores: ['The size of the molecules and the forces between them'],
    keywords: ['kinetic theory', 'rms speed', 'density'],
    example: {
      situation: 'Room air has a density of 1.20 kg/m³ at a pressure of 101 kPa.',
      unknown: 'v_rms',
      inputs: { P: '101 kPa', rho: '1.20 kg/m^3' },
      expectedSiValues: [502.494],
    },
  }),
  defineFormula({
    id: 'mean-free-path',
    name: 'Mean free path',
    expression: 'lambda = boltzmannConstant*T/(4*sqrt(2)*pi*r^2*P)',
    variables: [
      defineVariable('lambda', 'Mean free path', 'length', { defaultUnit: 'nm' }),
      defineVariable('T', 'Temperature', 'temperature'),
      defineVariable('r', 'Radius of a molecule', 'length', { defaultUnit: 'nm' }),
      defineVariable('P', 'Absolute pressure', 'pressure', { commonValues: 'pressure' }),
    ],
    solvable: {
      T: '4*sqrt(2)*pi*r^2*P*lambda/boltzmannConstant',
      r: 'sqrt(boltzmannConstant*T/(4*sqrt(2)*pi*P*lambda))',
      P: 'boltzmannConstant*T/(4*sqrt(2)*pi*r^2*lambda)',
    },
    ignores: ['Forces between molecules that do not touch', 'Collisions with the walls'],
    keywords: ['distance between collisions', 'molecular radius', 'vacuum'],
    example: {
      situation:
        'Nitrogen molecules of radius 0.185 nm are in a vacuum chamber at 295 K and 2.00 Pa.',
      unknown: 'lambda',
      inputs: { T: '295 K', r: '0.185 nm', P: '2.00 Pa' },
      expectedSiValues: [0.00334817],
    },
  }),
  defineFormula({
    id: 'diffusion-distance',
    name: 'Distance covered by diffusion',
    expression: 'x_rms = sqrt(2*D*t)',
    variables: [
      defineVariable('x_rms', 'Typical distance along one axis', 'length'),
      defineVariable('D', 'Diffusion constant', 'diffusivity'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { D: 'x_rms^2/(2*t)', t: 'x_rms^2/(2*D)' },
    ignores: ['Currents and stirring, which are usually much faster', 'Walls'],
    keywords: ['random walk', 'Brownian motion', 'diffusion constant'],
    example: {
      situation:
        'A dye with a diffusion constant of 4.00 × 10⁻¹⁰ m²/s spreads through a gel for 2.00 h.',
      unknown: 'x_rms',
      inputs: { D: '4.00e-10 m^2/s', t: '2.00 h' },
      expectedSiValues: [0.0024],
    },
  }),
  defineFormula({
    id: 'molar-heat-capacity',
    name: 'Molar heat capacity from equipartition',
    expression: 'C_V = f/2*gasConstant',
    variables: [
      defineVariable('C_V', 'Molar heat capacity at constant volume', 'molarHeatCapacity'),
      defineVariable('f', 'Degrees of freedom', 'coefficient', {
        commonValues: 'degreesOfFreedom',
      }),
    ],
    solvable: { f: '2*C_V/gasConstant' },
    ignores: ['Rotations and vibrations that are only partly active at this temperature'],
    keywords: ['degrees of freedom', 'Cv', 'monatomic', 'diatomic'],
    example: {
      situation: 'A nitrogen molecule at room temperature has 5.00 active degrees of freedom.',
      unknown: 'C_V',
      inputs: { f: '5.00' },
      expectedSiValues: [20.7862],
    },
  }),
  defineFormula({
    id: 'mayers-relation',
    name: "Mayer's relation",
    expression: 'C_P = C_V + gasConstant',
    variables: [
      defineVariable('C_P', 'Molar heat capacity at constant pressure', 'molarHeatCapacity'),
      defineVariable('C_V', 'Molar heat capacity at constant volume', 'molarHeatCapacity'),
    ],
    solvable: { C_V: 'C_P - gasConstant' },
    ignores: [
      'Forces between the molecules',
      'Liquids and solids, where the difference is far smaller',
    ],
    keywords: ['Cp and Cv', 'molar heat capacity at constant pressure'],
    example: {
      situation: 'Argon has a molar heat capacity of 12.5 J/(mol·K) at constant volume.',
      unknown: 'C_P',
      inputs: { C_V: '12.5 J/(mol*K)' },
      expectedSiValues: [20.8145],
    },
  }),
];
