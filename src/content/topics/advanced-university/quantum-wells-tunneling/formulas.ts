import { defineFormula, NUMERIC } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'infinite-well-energy',
    name: 'Energy levels of a particle in a box',
    expression: 'E_n = n^2*planckConstant^2/(8*m*L^2)',
    variables: [
      defineVariable('E_n', 'Energy of the level', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('n', 'Quantum number', 'quantumNumber'),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('L', 'Width of the box', 'length', { defaultUnit: 'nm' }),
    ],
    solvable: {
      n: 'sqrt(8*E_n*m*L^2/planckConstant^2)',
      m: 'planckConstant^2*n^2/(8*E_n*L^2)',
      L: 'sqrt(planckConstant^2*n^2/(8*m*E_n))',
    },
    ignores: ['Leakage into walls of finite height', 'Relativity', 'The other two dimensions'],
    keywords: ['infinite square well', 'ground state', 'confinement', 'zero-point energy'],
    example: {
      situation:
        'An electron of mass 9.109 × 10⁻³¹ kg is in the ground state of a well 0.800 nm wide.',
      unknown: 'E_n',
      inputs: { n: '1', m: '9.109e-31 kg', L: '0.800 nm' },
      expectedSiValues: [9.41394e-20],
    },
  }),
  defineFormula({
    id: 'infinite-well-transition',
    name: 'Jump between levels in a box',
    expression: 'Delta_E = (n_2^2 - n_1^2)*planckConstant^2/(8*m*L^2)',
    variables: [
      defineVariable('Delta_E', 'Energy difference', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('n_1', 'Lower level', 'quantumNumber'),
      defineVariable('n_2', 'Upper level', 'quantumNumber'),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('L', 'Width of the box', 'length', { defaultUnit: 'nm' }),
    ],
    solvable: {
      n_1: 'sqrt(n_2^2 - 8*m*L^2*Delta_E/planckConstant^2)',
      n_2: 'sqrt(8*m*L^2*Delta_E/planckConstant^2 + n_1^2)',
      m: 'planckConstant^2*(n_2^2 - n_1^2)/(8*L^2*Delta_E)',
      L: 'sqrt(planckConstant^2*(n_2^2 - n_1^2)/(8*m*Delta_E))',
    },
    noRealSolutionReason: { n_1: 'That is more energy than the upper level has to give.' },
    conditions: [
      {
        constraint: 'n_1 < n_2',
        reason: 'The lower level must have the smaller quantum number.',
      },
    ],
    ignores: ['Walls of finite height', 'Repulsion between electrons', 'Selection rules'],
    keywords: ['infinite square well', 'photon energy', 'dye molecule', 'transition'],
    example: {
      situation:
        'In a well 1.50 nm wide, an electron of mass 9.109 × 10⁻³¹ kg drops from level 4 to level 1.',
      unknown: 'Delta_E',
      inputs: { n_1: '1', n_2: '4', m: '9.109e-31 kg', L: '1.50 nm' },
      expectedSiValues: [4.01661e-19],
    },
  }),
  defineFormula({
    id: 'infinite-well-probability',
    name: 'Ground-state probability in part of a box',
    expression: 'P = f - sin(2*pi*f)/(2*pi)',
    variables: [
      defineVariable('P', 'Probability of being in that part', 'probability'),
      defineVariable('f', 'Fraction of the width, from one wall', 'fraction'),
    ],
    solvable: { f: NUMERIC },
    ignores: ['Excited states and superpositions', 'Leakage into the walls'],
    keywords: ['probability density', 'Born rule', 'wave function', 'infinite square well'],
    example: {
      situation: 'A particle in its ground state is sought in the first 38.0% of its box.',
      unknown: 'P',
      inputs: { f: '38.0 %' },
      expectedSiValues: [0.271051],
    },
  }),
  defineFormula({
    id: 'cubic-box-energy',
    name: 'Energy levels in a cubic box',
    expression: 'E = (n_x^2 + n_y^2 + n_z^2)*planckConstant^2/(8*m*L^2)',
    variables: [
      defineVariable('E', 'Energy of the state', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('n_x', 'Quantum number along x', 'quantumNumber'),
      defineVariable('n_y', 'Quantum number along y', 'quantumNumber'),
      defineVariable('n_z', 'Quantum number along z', 'quantumNumber'),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('L', 'Edge of the cube', 'length', { defaultUnit: 'nm' }),
    ],
    solvable: {
      n_x: 'sqrt(8*E*m*L^2/planckConstant^2 - n_y^2 - n_z^2)',
      n_y: 'sqrt(8*E*m*L^2/planckConstant^2 - n_x^2 - n_z^2)',
      n_z: 'sqrt(8*E*m*L^2/planckConstant^2 - n_x^2 - n_y^2)',
      m: 'planckConstant^2*(n_x^2 + n_y^2 + n_z^2)/(8*E*L^2)',
      L: 'sqrt(planckConstant^2*(n_x^2 + n_y^2 + n_z^2)/(8*m*E))',
    },
    noRealSolutionReason: 'Confinement along the other two axes already needs more energy.',
    ignores: ['Walls of finite height', 'The effective mass inside a crystal, unless you enter it'],
    keywords: ['three-dimensional box', 'quantum dot', 'degeneracy'],
    example: {
      situation:
        'An electron of mass 9.109 × 10⁻³¹ kg is in the state (2, 1, 1) of a cube 2.00 nm on a side.',
      unknown: 'E',
      inputs: { n_x: '2', n_y: '1', n_z: '1', m: '9.109e-31 kg', L: '2.00 nm' },
      expectedSiValues: [9.03738e-20],
    },
  }),
  defineFormula({
    id: 'free-particle-energy',
    name: 'Energy of a free particle from its wave number',
    expression: 'E = reducedPlanckConstant^2*k^2/(2*m)',
    variables: [
      defineVariable('E', 'Kinetic energy', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('k', 'Wave number', 'wavenumber', { defaultUnit: 'rad/nm' }),
      defineVariable('m', 'Mass', 'particleMass'),
    ],
    solvable: { k: 'sqrt(2*E*m/reducedPlanckConstant^2)', m: 'reducedPlanckConstant^2*k^2/(2*E)' },
    ignores: ['Relativity', 'A potential that varies with position'],
    keywords: ['plane wave', 'dispersion relation', 'Schrödinger equation'],
    example: {
      situation:
        'An electron of mass 9.109 × 10⁻³¹ kg approaches a barrier with 2.00 eV of kinetic energy.',
      unknown: 'k',
      inputs: { E: '2.00 eV', m: '9.109e-31 kg' },
      expectedSiValues: [7.2451e9],
    },
  }),
  defineFormula({
    id: 'barrier-decay-constant',
    name: 'Decay constant inside a barrier',
    expression: 'kappa = sqrt(2*m*(U_0 - E))/reducedPlanckConstant',
    variables: [
      defineVariable('kappa', 'Decay constant', 'inverseLength', { defaultUnit: '1/nm' }),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('U_0', 'Height of the barrier', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('E', 'Energy of the particle', 'energyMagnitude', { defaultUnit: 'eV' }),
    ],
    solvable: {
      m: 'kappa^2*reducedPlanckConstant^2/(2*(U_0 - E))',
      U_0: 'kappa^2*reducedPlanckConstant^2/(2*m) + E',
      E: 'U_0 - kappa^2*reducedPlanckConstant^2/(2*m)',
    },
    noRealSolutionReason: {
      kappa: 'The particle is above the barrier, so its wave oscillates instead of decaying.',
    },
    ignores: ['A barrier whose height varies', 'Relativity'],
    keywords: ['penetration depth', 'evanescent wave', 'classically forbidden', 'finite well'],
    example: {
      situation:
        'An electron of mass 9.109 × 10⁻³¹ kg and energy 1.00 eV meets an oxide barrier 3.10 eV high.',
      unknown: 'kappa',
      inputs: { m: '9.109e-31 kg', U_0: '3.10 eV', E: '1.00 eV' },
      expectedSiValues: [7.42402e9],
    },
  }),
  defineFormula({
    id: 'tunneling-probability-exponential',
    name: 'Tunneling estimate',
    expression: 'T = exp(-2*kappa*L)',
    variables: [
      defineVariable('T', 'Transmission probability', 'probability'),
      defineVariable('kappa', 'Decay constant', 'inverseLength', { defaultUnit: '1/nm' }),
      defineVariable('L', 'Width of the barrier', 'length', { defaultUnit: 'nm' }),
    ],
    solvable: { kappa: '-ln(T)/(2*L)', L: '-ln(T)/(2*kappa)' },
    ignores: [
      'The prefactor, which can be as large as 4',
      'Thin barriers, where $\\kappa L$ is not well above 1',
    ],
    keywords: ['transmission probability', 'WKB', 'scanning tunneling microscope'],
    example: {
      situation:
        'A microscope tip is 0.500 nm from a surface, across a gap with a decay constant of 11.0 per nm.',
      unknown: 'T',
      inputs: { kappa: '11.0 1/nm', L: '0.500 nm' },
      expectedSiValues: [1.67017e-5],
    },
  }),
  defineFormula({
    id: 'tunneling-probability',
    name: 'Tunneling through a rectangular barrier',
    expression:
      'T = 1/(1 + U_0^2*sinh(L*sqrt(2*m*(U_0 - E))/reducedPlanckConstant)^2/(4*E*(U_0 - E)))',
    variables: [
      defineVariable('T', 'Transmission probability', 'probability'),
      defineVariable('E', 'Energy of the particle', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('U_0', 'Height of the barrier', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('L', 'Width of the barrier', 'length', { defaultUnit: 'nm' }),
      defineVariable('m', 'Mass', 'particleMass'),
    ],
    solvable: {
      E: NUMERIC,
      U_0: NUMERIC,
      L: 'reducedPlanckConstant/sqrt(2*m*(U_0 - E))*asinh(2/U_0*sqrt(E*(U_0 - E)*(1 - T)/T))',
      m: 'reducedPlanckConstant^2/(2*L^2*(U_0 - E))*asinh(2/U_0*sqrt(E*(U_0 - E)*(1 - T)/T))^2',
    },
    noRealSolutionReason: {
      T: 'The particle is above the barrier, so it is not tunneling.',
      L: 'The particle is above the barrier, so it is not tunneling.',
      m: 'The particle is above the barrier, so it is not tunneling.',
      E: 'A particle below the top of this barrier never gets through that often.',
      U_0: 'A particle below the top of this barrier never gets through that often.',
    },
    ignores: [
      'Barriers that are not rectangular',
      'Energy lost inside the barrier',
      'A different potential on the far side',
    ],
    keywords: ['transmission coefficient', 'square barrier', 'quantum tunneling'],
    example: {
      situation:
        'An electron of mass 9.109 × 10⁻³¹ kg and energy 1.50 eV meets a barrier 4.00 eV high and 0.200 nm wide.',
      unknown: 'T',
      inputs: { E: '1.50 eV', U_0: '4.00 eV', L: '0.200 nm', m: '9.109e-31 kg' },
      expectedSiValues: [0.137234],
    },
  }),
  defineFormula({
    id: 'step-reflection-probability',
    name: 'Reflection at a potential step',
    expression: 'R = ((sqrt(E) - sqrt(E - U_0))/(sqrt(E) + sqrt(E - U_0)))^2',
    stableExpression: 'R = U_0^2/(sqrt(E) + sqrt(E - U_0))^4',
    variables: [
      defineVariable('R', 'Reflection probability', 'probability'),
      defineVariable('E', 'Energy of the particle', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('U_0', 'Height of the step (negative for a drop)', 'energy', {
        defaultUnit: 'eV',
      }),
    ],
    solvable: {
      E: 'U_0/2 + abs(U_0)*(1 + R)/(4*sqrt(R))',
      U_0: [
        {
          expression: '4*E*sqrt(R)/(1 + sqrt(R))^2',
          meaning: 'A step up, which slows the particle.',
        },
        {
          expression: '-4*E*sqrt(R)/(1 - sqrt(R))^2',
          meaning: 'A step down, which reflects just as often.',
        },
      ],
    },
    noRealSolutionReason: {
      R: 'The particle has less energy than the step, so it is always reflected.',
    },
    ignores: ['A step that rises gradually over a wavelength or more'],
    keywords: ['reflection coefficient', 'step potential', 'quantum reflection'],
    example: {
      situation: 'Electrons with 4.00 eV of energy pass over a step 3.00 eV high.',
      unknown: 'R',
      inputs: { E: '4.00 eV', U_0: '3.00 eV' },
      expectedSiValues: [0.111111],
    },
  }),
  defineFormula({
    id: 'box-density-of-states',
    name: 'Density of states of electrons in a box',
    expression: 'g = pi/2*(8*electronMass/planckConstant^2)^(3/2)*sqrt(E)',
    variables: [
      defineVariable(
        'g',
        'States per unit energy and volume, counting both spins',
        'densityOfStates',
        { defaultUnit: '1/(eV*m^3)' },
      ),
      defineVariable('E', 'Energy above the bottom of the well', 'energyMagnitude', {
        defaultUnit: 'eV',
      }),
    ],
    solvable: { E: '(2*g/pi)^2*(planckConstant^2/(8*electronMass))^3' },
    ignores: [
      'The gaps between levels, which matter in a box a few nanometers wide',
      'The crystal lattice, which changes the effective mass and opens band gaps',
    ],
    keywords: ['free electron model', 'Fermi gas', 'metal', 'density of states'],
    example: {
      situation: 'The free electrons in a lithium bead fill its states up to 4.70 eV.',
      unknown: 'g',
      inputs: { E: '4.70 eV' },
      expectedSiValues: [9.21774e46],
    },
  }),
];
