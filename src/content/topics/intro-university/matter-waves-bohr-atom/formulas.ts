import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'de-broglie-wavelength',
    name: 'De Broglie wavelength',
    expression: 'lambda = planckConstant/(m*v)',
    variables: [
      defineVariable('lambda', 'Wavelength', 'wavelength', { defaultUnit: 'nm' }),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('v', 'Speed', 'speed'),
    ],
    solvable: { m: 'planckConstant/(v*lambda)', v: 'planckConstant/(m*lambda)' },
    conditions: [
      {
        constraint: 'v <= 0.1*speedOfLight',
        reason:
          'Above a tenth of the speed of light, mv understates the momentum. Use the relativistic momentum in λ = h/p.',
        isWarning: true,
      },
    ],
    ignores: ['Relativity, which matters above about a tenth of the speed of light'],
    keywords: ['matter wave', 'wave-particle duality', 'electron wavelength'],
    example: {
      situation: 'A neutron of mass 1.675 × 10⁻²⁷ kg leaves a research reactor at 2200 m/s.',
      unknown: 'lambda',
      inputs: { m: '1.675e-27 kg', v: '2200 m/s' },
      expectedSiValues: [1.79812e-10],
    },
  }),
  defineFormula({
    id: 'de-broglie-kinetic-energy',
    name: 'De Broglie wavelength from kinetic energy',
    expression: 'lambda = planckConstant/sqrt(2*m*K)',
    variables: [
      defineVariable('lambda', 'Wavelength', 'wavelength', { defaultUnit: 'nm' }),
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('K', 'Kinetic energy', 'energyMagnitude', { defaultUnit: 'eV' }),
    ],
    solvable: { m: 'planckConstant^2/(2*K*lambda^2)', K: 'planckConstant^2/(2*m*lambda^2)' },
    conditions: [
      {
        constraint: 'K <= 0.02*m*speedOfLight^2',
        reason:
          'This kinetic energy is not small beside the rest energy. Find the relativistic momentum, and use it in λ = h/p.',
        isWarning: true,
      },
    ],
    ignores: ['Kinetic energies that are not small beside the rest energy'],
    keywords: ['matter wave', 'electron diffraction', 'electron microscope'],
    example: {
      situation: "Electrons of mass 9.109 × 10⁻³¹ kg and energy 150 eV probe a crystal's surface.",
      unknown: 'lambda',
      inputs: { m: '9.109e-31 kg', K: '150 eV' },
      expectedSiValues: [1.00139e-10],
    },
  }),
  defineFormula({
    id: 'bohr-energy-level',
    name: 'Bohr energy levels',
    expression: 'E_n = -Z^2*rydbergEnergy/n^2',
    variables: [
      defineVariable('E_n', 'Energy of the level', 'energy', {
        max: 0,
        defaultUnit: 'eV',
        limitReason: 'A bound electron has negative energy.',
      }),
      defineVariable('Z', 'Atomic number', 'quantumNumber'),
      defineVariable('n', 'Principal quantum number', 'quantumNumber'),
    ],
    solvable: { Z: 'sqrt(-E_n*n^2/rydbergEnergy)', n: 'sqrt(-rydbergEnergy*Z^2/E_n)' },
    ignores: ['Atoms with more than one electron', 'Fine structure', 'The motion of the nucleus'],
    keywords: ['hydrogen', '13.6 eV', 'ionization energy', 'hydrogen-like ion'],
    example: {
      situation: "A hydrogen atom's electron is excited to level 3.",
      unknown: 'E_n',
      inputs: { Z: '1', n: '3' },
      expectedSiValues: [-2.42208e-19],
    },
  }),
  defineFormula({
    id: 'bohr-orbit-radius',
    name: 'Bohr orbit radius',
    expression: 'r_n = n^2*bohrRadius/Z',
    variables: [
      defineVariable('r_n', 'Radius of the orbit', 'length', { defaultUnit: 'nm' }),
      defineVariable('n', 'Principal quantum number', 'quantumNumber'),
      defineVariable('Z', 'Atomic number', 'quantumNumber'),
    ],
    solvable: { n: 'sqrt(r_n*Z/bohrRadius)', Z: 'bohrRadius*n^2/r_n' },
    ignores: ['The spread of a real orbital', 'Screening by other electrons'],
    keywords: ['Bohr radius', 'size of an atom', 'hydrogen-like ion'],
    example: {
      situation: 'A hydrogen atom in a nebula has its electron in level 10.',
      unknown: 'r_n',
      inputs: { n: '10', Z: '1' },
      expectedSiValues: [5.29177e-9],
    },
  }),
  defineFormula({
    id: 'rydberg-formula',
    name: 'Rydberg formula',
    expression: '1/lambda = rydbergConstant*Z^2*(1/n_1^2 - 1/n_2^2)',
    variables: [
      defineVariable('lambda', 'Wavelength of the line', 'wavelength', { defaultUnit: 'nm' }),
      defineVariable('Z', 'Atomic number', 'quantumNumber'),
      defineVariable('n_1', 'Lower level', 'quantumNumber'),
      defineVariable('n_2', 'Upper level', 'quantumNumber', { canBeInfinite: true }),
    ],
    solvable: {
      lambda: '1/(rydbergConstant*Z^2*(1/n_1^2 - 1/n_2^2))',
      Z: 'sqrt(1/(rydbergConstant*lambda*(1/n_1^2 - 1/n_2^2)))',
      n_1: '1/sqrt(1/n_2^2 + 1/(rydbergConstant*Z^2*lambda))',
      n_2: '1/sqrt(1/n_1^2 - 1/(rydbergConstant*Z^2*lambda))',
    },
    noRealSolutionReason: {
      n_2: 'That wavelength is beyond the series limit: such a photon would ionize the atom.',
    },
    conditions: [
      {
        constraint: 'n_1 < n_2',
        reason:
          'The upper level must have the larger number, whether the photon is emitted or absorbed.',
      },
    ],
    ignores: [
      "The motion of the nucleus, which lengthens hydrogen's lines by 0.05%",
      'Fine structure',
      'Atoms with more than one electron',
    ],
    keywords: ['hydrogen spectrum', 'Balmer', 'Lyman', 'Paschen', 'spectral line', 'series limit'],
    example: {
      situation:
        'An infrared telescope watches hydrogen near a young star drop from level 7 to level 4.',
      unknown: 'lambda',
      inputs: { Z: '1', n_1: '4', n_2: '7' },
      expectedSiValues: [2.16495e-6],
    },
  }),
  defineFormula({
    id: 'bohr-transition-energy',
    name: 'Energy of a jump between Bohr levels',
    expression: 'Delta_E = rydbergEnergy*Z^2*(1/n_1^2 - 1/n_2^2)',
    variables: [
      defineVariable('Delta_E', 'Photon energy', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('Z', 'Atomic number', 'quantumNumber'),
      defineVariable('n_1', 'Lower level', 'quantumNumber'),
      defineVariable('n_2', 'Upper level', 'quantumNumber', { canBeInfinite: true }),
    ],
    solvable: {
      Z: 'sqrt(Delta_E/(rydbergEnergy*(1/n_1^2 - 1/n_2^2)))',
      n_1: '1/sqrt(1/n_2^2 + Delta_E/(rydbergEnergy*Z^2))',
      n_2: '1/sqrt(1/n_1^2 - Delta_E/(rydbergEnergy*Z^2))',
    },
    noRealSolutionReason: {
      n_2: 'That is more than enough energy to ionize the atom from the lower level.',
    },
    conditions: [
      {
        constraint: 'n_1 < n_2',
        reason:
          'The upper level must have the larger number, whether the photon is emitted or absorbed.',
      },
    ],
    ignores: ['Fine structure', 'Recoil of the atom', 'Atoms with more than one electron'],
    keywords: ['transition', 'emission', 'absorption', 'excitation energy', 'ionization energy'],
    example: {
      situation: 'A helium ion with atomic number 2 drops from level 2 to level 1.',
      unknown: 'Delta_E',
      inputs: { Z: '2', n_1: '1', n_2: '2' },
      expectedSiValues: [6.53962e-18],
    },
  }),
  defineFormula({
    id: 'bohr-angular-momentum',
    name: "Bohr's quantization rule",
    expression: 'm*v*r = n*reducedPlanckConstant',
    variables: [
      defineVariable('m', 'Mass of the orbiting particle', 'particleMass'),
      defineVariable('v', 'Orbital speed', 'speed'),
      defineVariable('r', 'Radius of the orbit', 'length', { defaultUnit: 'nm' }),
      defineVariable('n', 'Principal quantum number', 'quantumNumber'),
    ],
    solvable: {
      m: 'reducedPlanckConstant*n/(v*r)',
      v: 'reducedPlanckConstant*n/(m*r)',
      r: 'reducedPlanckConstant*n/(m*v)',
      n: 'm*v*r/reducedPlanckConstant',
    },
    ignores: ['Full quantum mechanics, in which the ground state has no orbital angular momentum'],
    keywords: ['angular momentum', 'allowed orbit', 'electron speed', 'standing wave'],
    example: {
      situation: 'An electron of mass 9.109 × 10⁻³¹ kg is in orbit number 2, of radius 0.212 nm.',
      unknown: 'v',
      inputs: { m: '9.109e-31 kg', r: '0.212 nm', n: '2' },
      expectedSiValues: [1.09219e6],
    },
  }),
  defineFormula({
    id: 'position-momentum-uncertainty',
    name: 'Heisenberg uncertainty principle',
    expression: 'Delta_x*Delta_p = reducedPlanckConstant/2',
    variables: [
      defineVariable('Delta_x', 'Uncertainty in position', 'length', { defaultUnit: 'nm' }),
      defineVariable('Delta_p', 'Smallest uncertainty in momentum', 'momentumMagnitude'),
    ],
    solvable: {
      Delta_x: 'reducedPlanckConstant/(2*Delta_p)',
      Delta_p: 'reducedPlanckConstant/(2*Delta_x)',
    },
    ignores: ['States other than a Gaussian packet, for which the product is larger'],
    keywords: ['position and momentum', 'minimum uncertainty', 'wave packet'],
    example: {
      situation: 'A proton is confined to within 2.00 fm inside a nucleus.',
      unknown: 'Delta_p',
      inputs: { Delta_x: '2.00 fm' },
      expectedSiValues: [2.63643e-20],
    },
  }),
  defineFormula({
    id: 'position-velocity-uncertainty',
    name: 'Uncertainty in position and velocity',
    expression: 'm*Delta_x*Delta_v = reducedPlanckConstant/2',
    variables: [
      defineVariable('m', 'Mass', 'particleMass'),
      defineVariable('Delta_x', 'Uncertainty in position', 'length', { defaultUnit: 'nm' }),
      defineVariable('Delta_v', 'Smallest uncertainty in velocity', 'speed'),
    ],
    solvable: {
      m: 'reducedPlanckConstant/(2*Delta_x*Delta_v)',
      Delta_x: 'reducedPlanckConstant/(2*m*Delta_v)',
      Delta_v: 'reducedPlanckConstant/(2*m*Delta_x)',
    },
    conditions: [
      {
        constraint: 'Delta_v <= 0.1*speedOfLight',
        reason:
          'A spread this large reaches relativistic speeds. Work with the uncertainty in momentum instead.',
        isWarning: true,
      },
    ],
    ignores: ['States other than a Gaussian packet', 'Relativity'],
    keywords: ['Heisenberg', 'uncertainty principle', 'confinement'],
    example: {
      situation: 'A rubidium atom of mass 1.44 × 10⁻²⁵ kg is trapped to within 50.0 nm.',
      unknown: 'Delta_v',
      inputs: { m: '1.44e-25 kg', Delta_x: '50.0 nm' },
      expectedSiValues: [0.00732342],
    },
  }),
  defineFormula({
    id: 'energy-time-uncertainty',
    name: 'Energy–time uncertainty',
    expression: 'Delta_E*Delta_t = reducedPlanckConstant/2',
    variables: [
      defineVariable('Delta_E', 'Smallest uncertainty in energy', 'energyMagnitude', {
        defaultUnit: 'eV',
      }),
      defineVariable('Delta_t', 'Lifetime of the state', 'time'),
    ],
    solvable: {
      Delta_E: 'reducedPlanckConstant/(2*Delta_t)',
      Delta_t: 'reducedPlanckConstant/(2*Delta_E)',
    },
    ignores: [
      'Doppler and collision broadening',
      'The full width of the line, which is twice this value',
    ],
    keywords: ['Heisenberg', 'lifetime', 'line width', 'excited state'],
    example: {
      situation: 'An excited sodium atom lives for 16.2 ns.',
      unknown: 'Delta_E',
      inputs: { Delta_t: '16.2 ns' },
      expectedSiValues: [3.25485e-27],
    },
  }),
];
