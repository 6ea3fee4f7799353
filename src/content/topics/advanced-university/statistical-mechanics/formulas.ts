import { defineFormula, NUMERIC } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'boltzmann-entropy',
    name: 'Boltzmann entropy',
    expression: 'S = boltzmannConstant*ln(Omega)',
    variables: [
      defineVariable('S', 'Entropy', 'entropy', { min: 0 }),
      defineVariable('Omega', 'Number of microstates', 'coefficient', { min: 1 }),
    ],
    solvable: { Omega: 'exp(S/boltzmannConstant)' },
    ignores: ['Microstates that are not equally likely'],
    keywords: ['microstates', 'multiplicity', 'statistical entropy', 'k log W'],
    example: {
      situation: 'A row of 20 spins with half pointing up can be arranged in 184756 ways.',
      unknown: 'S',
      inputs: { Omega: '184756' },
      expectedSiValues: [1.67428e-22],
    },
  }),
  defineFormula({
    id: 'boltzmann-population-ratio',
    name: 'Boltzmann factor',
    expression: 'r = g_r*exp(-Delta_E/(boltzmannConstant*T))',
    variables: [
      defineVariable('r', 'Upper population divided by lower', 'ratio'),
      defineVariable('g_r', 'Upper degeneracy divided by lower', 'coefficient'),
      defineVariable('Delta_E', 'Energy gap', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: {
      g_r: 'r*exp(Delta_E/(boltzmannConstant*T))',
      Delta_E: 'boltzmannConstant*T*ln(g_r/r)',
      T: 'Delta_E/(boltzmannConstant*ln(g_r/r))',
    },
    ignores: [
      'Systems out of equilibrium, such as a pumped laser',
      'Quantum statistics at high density',
    ],
    keywords: [
      'population ratio',
      'excited state',
      'Boltzmann distribution',
      'thermal equilibrium',
    ],
    example: {
      situation:
        'In a 2500 K flame, sodium has a level 2.10 eV up with 3.00 times as many states as the ground level.',
      unknown: 'r',
      inputs: { g_r: '3.00', Delta_E: '2.10 eV', T: '2500 K' },
      expectedSiValues: [0.00017527],
    },
  }),
  defineFormula({
    id: 'thermal-energy-scale',
    name: 'Thermal energy scale',
    expression: 'E = boltzmannConstant*T',
    variables: [
      defineVariable('E', 'Thermal energy', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { T: 'E/boltzmannConstant' },
    ignores: ['Factors such as $3/2$ that count degrees of freedom'],
    keywords: ['kT', 'Boltzmann constant', 'temperature in electronvolts'],
    example: {
      situation: 'A protein folds at a body temperature of 310 K.',
      unknown: 'E',
      inputs: { T: '310 K' },
      expectedSiValues: [4.28001e-21],
    },
  }),
  defineFormula({
    id: 'two-level-partition-function',
    name: 'Partition function of a two-level system',
    expression: 'Z = 1 + exp(-epsilon/(boltzmannConstant*T))',
    variables: [
      defineVariable('Z', 'Partition function', 'coefficient', { min: 1, max: 2 }),
      defineVariable('epsilon', 'Energy of the upper state', 'energyMagnitude', {
        defaultUnit: 'eV',
      }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: {
      epsilon: '-boltzmannConstant*T*ln(Z - 1)',
      T: '-epsilon/(boltzmannConstant*ln(Z - 1))',
    },
    ignores: ['Degenerate or higher levels', 'A ground state whose energy is not taken as zero'],
    keywords: ['sum over states', 'canonical ensemble', 'qubit'],
    example: {
      situation: 'A crystal defect at 300 K has one excited state, 20.0 meV up.',
      unknown: 'Z',
      inputs: { epsilon: '20.0 meV', T: '300 K' },
      expectedSiValues: [1.46133],
    },
  }),
  defineFormula({
    id: 'two-level-mean-energy',
    name: 'Mean energy of a two-level system',
    expression: 'U = epsilon/(exp(epsilon/(boltzmannConstant*T)) + 1)',
    variables: [
      defineVariable('U', 'Mean energy', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('epsilon', 'Energy of the upper state', 'energyMagnitude', {
        defaultUnit: 'eV',
      }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: { epsilon: NUMERIC, T: 'epsilon/(boltzmannConstant*ln(epsilon/U - 1))' },
    noRealSolutionReason: {
      epsilon: 'No two-level system holds that much energy at this temperature.',
      T: 'However hot it gets, the mean energy stays below half the gap.',
    },
    ignores: ['Degenerate or higher levels', 'Interactions between the systems'],
    keywords: ['Schottky anomaly', 'average energy', 'paramagnet'],
    example: {
      situation: 'An ion at 40.0 K has one excited state, 8.00 meV up.',
      unknown: 'U',
      inputs: { epsilon: '8.00 meV', T: '40.0 K' },
      expectedSiValues: [1.14596e-22],
    },
  }),
  defineFormula({
    id: 'helmholtz-free-energy-partition',
    name: 'Free energy from the partition function',
    expression: 'F = -boltzmannConstant*T*ln(Z)',
    variables: [
      defineVariable('F', 'Helmholtz free energy', 'energy', { defaultUnit: 'eV' }),
      defineVariable('T', 'Temperature', 'temperature'),
      defineVariable('Z', 'Partition function', 'coefficient'),
    ],
    solvable: { T: '-F/(boltzmannConstant*ln(Z))', Z: 'exp(-F/(boltzmannConstant*T))' },
    ignores: ['Changes in volume or particle number'],
    keywords: ['Helmholtz free energy', 'canonical ensemble'],
    example: {
      situation: 'The rotation of a molecule at 300 K has a partition function of 108.',
      unknown: 'F',
      inputs: { T: '300 K', Z: '108' },
      expectedSiValues: [-1.93931e-20],
    },
  }),
  defineFormula({
    id: 'fermi-dirac-occupancy',
    name: 'Fermi–Dirac distribution',
    expression: 'f = 1/(exp((E - mu)/(boltzmannConstant*T)) + 1)',
    variables: [
      defineVariable('f', 'Probability that the state is filled', 'probability'),
      defineVariable('E', 'Energy of the state', 'energy', { defaultUnit: 'eV' }),
      defineVariable('mu', 'Chemical potential (Fermi level)', 'energy', { defaultUnit: 'eV' }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: {
      E: 'boltzmannConstant*T*ln(1/f - 1) + mu',
      mu: 'E - boltzmannConstant*T*ln(1/f - 1)',
      T: '(E - mu)/(boltzmannConstant*ln(1/f - 1))',
    },
    ignores: [
      'Interactions between the particles',
      'The chemical potential shifting with temperature',
    ],
    keywords: ['Fermi factor', 'fermions', 'occupation probability', 'Fermi level'],
    example: {
      situation:
        'A semiconductor at 300 K has a state at 0.250 eV and its Fermi level at 0.200 eV.',
      unknown: 'f',
      inputs: { E: '0.250 eV', mu: '0.200 eV', T: '300 K' },
      expectedSiValues: [0.126299],
    },
  }),
  defineFormula({
    id: 'bose-einstein-occupancy',
    name: 'Bose–Einstein distribution',
    expression: 'n = 1/(exp((E - mu)/(boltzmannConstant*T)) - 1)',
    stableExpression: 'n = 1/expm1((E - mu)/(boltzmannConstant*T))',
    variables: [
      defineVariable('n', 'Mean number in the state', 'coefficient', {
        limitReason: 'The chemical potential of bosons must lie below the energy of every state.',
      }),
      defineVariable('E', 'Energy of the state', 'energy', { defaultUnit: 'eV' }),
      defineVariable('mu', 'Chemical potential (0 for photons)', 'energy', { defaultUnit: 'eV' }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: {
      E: {
        expression: 'boltzmannConstant*T*ln(1/n + 1) + mu',
        stableExpression: 'boltzmannConstant*T*log1p(1/n) + mu',
      },
      mu: {
        expression: 'E - boltzmannConstant*T*ln(1/n + 1)',
        stableExpression: 'E - boltzmannConstant*T*log1p(1/n)',
      },
      T: {
        expression: '(E - mu)/(boltzmannConstant*ln(1/n + 1))',
        stableExpression: '(E - mu)/(boltzmannConstant*log1p(1/n))',
      },
    },
    conditions: [
      {
        constraint: 'mu < E',
        reason: 'For bosons, the chemical potential lies below the energy of every state.',
      },
    ],
    ignores: ['Interactions between the particles', 'The condensed part of the gas'],
    keywords: ['bosons', 'occupation number', 'phonons', 'photons'],
    example: {
      situation: 'A crystal at 300 K has a phonon mode of energy 15.0 meV.',
      unknown: 'n',
      inputs: { E: '15.0 meV', mu: '0 eV', T: '300 K' },
      expectedSiValues: [1.27155],
    },
  }),
  defineFormula({
    id: 'thermal-de-broglie-wavelength',
    name: 'Thermal de Broglie wavelength',
    expression: 'lambda = planckConstant/sqrt(2*pi*m*boltzmannConstant*T)',
    variables: [
      defineVariable('lambda', 'Thermal wavelength', 'wavelength', { defaultUnit: 'nm' }),
      defineVariable('m', 'Mass of a particle', 'particleMass', { defaultUnit: 'u' }),
      defineVariable('T', 'Temperature', 'temperature'),
    ],
    solvable: {
      m: 'planckConstant^2/(2*pi*boltzmannConstant*T*lambda^2)',
      T: 'planckConstant^2/(2*pi*boltzmannConstant*m*lambda^2)',
    },
    ignores: ['Relativistic or massless particles', 'Interactions'],
    keywords: ['quantum concentration', 'quantum gas', 'classical limit'],
    example: {
      situation: 'Helium atoms of mass 4.00 u are cooled to 4.20 K.',
      unknown: 'lambda',
      inputs: { m: '4.00 u', T: '4.20 K' },
      expectedSiValues: [4.25937e-10],
    },
  }),
  defineFormula({
    id: 'bose-condensation-temperature',
    name: 'Bose–Einstein condensation temperature',
    expression: 'T_c = 2*pi*reducedPlanckConstant^2/(m*boltzmannConstant)*(n/2.6124)^(2/3)',
    variables: [
      defineVariable('T_c', 'Condensation temperature', 'temperature'),
      defineVariable('m', 'Mass of a particle', 'particleMass', { defaultUnit: 'u' }),
      defineVariable('n', 'Particles per volume', 'numberDensity'),
    ],
    solvable: {
      m: '2*pi*reducedPlanckConstant^2*(n/2.6124)^(2/3)/(boltzmannConstant*T_c)',
      n: '2.6124*(boltzmannConstant*T_c*m/(2*pi*reducedPlanckConstant^2))^(3/2)',
    },
    ignores: [
      'The shape of the trap',
      'Interactions between the atoms',
      'More than one spin state',
    ],
    keywords: ['BEC', 'condensate', 'critical temperature', 'ultracold atoms'],
    example: {
      situation: 'A box trap holds rubidium atoms of mass 86.9 u at 5.00 × 10¹⁹ per m³.',
      unknown: 'T_c',
      inputs: { m: '86.9 u', n: '5.00e19 1/m^3' },
      expectedSiValues: [2.50959e-7],
    },
  }),
];
