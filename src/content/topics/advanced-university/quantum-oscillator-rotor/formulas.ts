import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'quantum-oscillator-energy',
    name: 'Levels of the quantum oscillator',
    expression: 'E_n = (n + 1/2)*reducedPlanckConstant*omega',
    variables: [
      defineVariable('E_n', 'Energy of the level', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('n', 'Quantum number', 'count'),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
    ],
    solvable: {
      n: 'E_n/(reducedPlanckConstant*omega) - 1/2',
      omega: 'E_n/((n + 1/2)*reducedPlanckConstant)',
    },
    ignores: ['Anharmonicity, which crowds the upper levels', 'Rotation'],
    keywords: ['harmonic oscillator', 'zero-point energy', 'vibrational level'],
    example: {
      situation: 'A nitrogen molecule vibrating at 4.44 × 10¹⁴ rad/s is in its ground state.',
      unknown: 'E_n',
      inputs: { n: '0', omega: '4.44e14 rad/s' },
      expectedSiValues: [2.34115e-20],
    },
  }),
  defineFormula({
    id: 'vibrational-level-spacing',
    name: 'Spacing of vibrational levels',
    expression: 'Delta_E = reducedPlanckConstant*sqrt(k/mu)',
    variables: [
      defineVariable('Delta_E', 'Level spacing', 'energyMagnitude', { defaultUnit: 'eV' }),
      defineVariable('k', 'Stiffness of the bond', 'springConstant'),
      defineVariable('mu', 'Reduced mass', 'particleMass', { defaultUnit: 'u' }),
    ],
    solvable: {
      k: 'mu*Delta_E^2/reducedPlanckConstant^2',
      mu: 'reducedPlanckConstant^2*k/Delta_E^2',
    },
    ignores: ['Anharmonicity', 'Rotational structure within the band'],
    keywords: ['force constant', 'bond stiffness', 'infrared absorption'],
    example: {
      situation: 'Carbon monoxide, of reduced mass 6.86 u, absorbs infrared photons of 0.266 eV.',
      unknown: 'k',
      inputs: { Delta_E: '0.266 eV', mu: '6.86 u' },
      expectedSiValues: [1860.39],
    },
  }),
  defineFormula({
    id: 'oscillator-length',
    name: "Width of the oscillator's ground state",
    expression: 'x_0 = sqrt(reducedPlanckConstant/(m*omega))',
    variables: [
      defineVariable('x_0', 'Classical turning point', 'length', { defaultUnit: 'nm' }),
      defineVariable('m', 'Mass', 'particleMass', { defaultUnit: 'u' }),
      defineVariable('omega', 'Angular frequency', 'angularFrequency'),
    ],
    solvable: {
      m: 'reducedPlanckConstant/(omega*x_0^2)',
      omega: 'reducedPlanckConstant/(m*x_0^2)',
    },
    ignores: ['Thermal excitation', 'The rms spread, which is smaller by a factor of $\\sqrt{2}$'],
    keywords: ['oscillator length', 'classical turning point', 'zero-point motion'],
    example: {
      situation:
        'A calcium ion of mass 40.0 u is cooled to the ground state of a 6.00 × 10⁶ rad/s trap.',
      unknown: 'x_0',
      inputs: { m: '40.0 u', omega: '6.00e6 rad/s' },
      expectedSiValues: [1.6267e-8],
    },
  }),
  defineFormula({
    id: 'rigid-rotor-energy',
    name: 'Levels of a rigid rotor',
    expression: 'E_J = J*(J + 1)*reducedPlanckConstant^2/(2*I)',
    variables: [
      defineVariable('E_J', 'Rotational energy', 'energyMagnitude', { defaultUnit: 'meV' }),
      defineVariable('J', 'Rotational quantum number', 'count'),
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
    ],
    solvable: {
      J: '(sqrt(1 + 8*I*E_J/reducedPlanckConstant^2) - 1)/2',
      I: 'reducedPlanckConstant^2*J*(J + 1)/(2*E_J)',
    },
    ignores: ['Stretching of the bond at high $J$', 'Molecules that are not linear'],
    keywords: ['rotational energy', 'diatomic molecule', 'rotational quantum number'],
    example: {
      situation:
        'A nitrogen molecule with a moment of inertia of 1.40 × 10⁻⁴⁶ kg·m² is in level 7.',
      unknown: 'E_J',
      inputs: { J: '7', I: '1.40e-46 kg*m^2' },
      expectedSiValues: [2.22424e-21],
    },
  }),
  defineFormula({
    id: 'rotational-transition-energy',
    name: 'Energy of a rotational line',
    expression: 'Delta_E = J*reducedPlanckConstant^2/I',
    variables: [
      defineVariable('Delta_E', 'Photon energy', 'energyMagnitude', { defaultUnit: 'meV' }),
      defineVariable('J', 'Quantum number of the upper level', 'quantumNumber'),
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
    ],
    solvable: { J: 'I*Delta_E/reducedPlanckConstant^2', I: 'reducedPlanckConstant^2*J/Delta_E' },
    ignores: [
      'Stretching of the bond',
      'Molecules without a dipole moment, which show no such lines',
    ],
    keywords: ['microwave spectrum', 'rotational transition', 'selection rule'],
    example: {
      situation: 'A radio telescope sees 0.477 meV photons from carbon monoxide leaving level 1.',
      unknown: 'I',
      inputs: { Delta_E: '0.477 meV', J: '1' },
      expectedSiValues: [1.4552e-46],
    },
  }),
  defineFormula({
    id: 'rotational-constant-energy',
    name: 'Rotational constant of a molecule',
    expression: 'B = reducedPlanckConstant^2/(2*mu*r^2)',
    variables: [
      defineVariable('B', 'Rotational constant, as an energy', 'energyMagnitude', {
        defaultUnit: 'meV',
      }),
      defineVariable('mu', 'Reduced mass', 'particleMass', { defaultUnit: 'u' }),
      defineVariable('r', 'Bond length', 'length', { defaultUnit: 'nm' }),
    ],
    solvable: {
      mu: 'reducedPlanckConstant^2/(2*B*r^2)',
      r: 'sqrt(reducedPlanckConstant^2/(2*mu*B))',
    },
    ignores: ['Vibration, which lengthens the bond slightly'],
    keywords: ['characteristic rotational energy', 'bond length', 'diatomic molecule'],
    example: {
      situation: 'Hydrogen fluoride has a reduced mass of 0.957 u and a bond 0.0917 nm long.',
      unknown: 'B',
      inputs: { mu: '0.957 u', r: '0.0917 nm' },
      expectedSiValues: [4.16124e-22],
    },
  }),
  defineFormula({
    id: 'diatomic-moment-of-inertia',
    name: 'Moment of inertia of a diatomic molecule',
    expression: 'I = m_1*m_2/(m_1 + m_2)*r^2',
    variables: [
      defineVariable('I', 'Moment of inertia', 'momentOfInertia'),
      defineVariable('m_1', 'Mass of the first atom', 'particleMass', { defaultUnit: 'u' }),
      defineVariable('m_2', 'Mass of the second atom', 'particleMass', { defaultUnit: 'u' }),
      defineVariable('r', 'Bond length', 'length', { defaultUnit: 'nm' }),
    ],
    solvable: {
      m_1: 'I*m_2/(m_2*r^2 - I)',
      m_2: 'I*m_1/(m_1*r^2 - I)',
      r: 'sqrt(I*(m_1 + m_2)/(m_1*m_2))',
    },
    ignores: ['Vibration of the bond', 'The spread of the electrons'],
    keywords: ['bond length', 'reduced mass', 'dumbbell'],
    example: {
      situation: 'Nitric oxide has atoms of 14.0 u and 16.0 u held 0.115 nm apart.',
      unknown: 'I',
      inputs: { m_1: '14.0 u', m_2: '16.0 u', r: '0.115 nm' },
      expectedSiValues: [1.63973e-46],
    },
  }),
  defineFormula({
    id: 'ionic-dissociation-energy',
    name: 'Dissociation energy of an ionic bond',
    expression: 'D = coulombConstant*elementaryCharge^2/r - E_t - U_rep',
    variables: [
      defineVariable('D', 'Energy to separate into neutral atoms', 'energy', { defaultUnit: 'eV' }),
      defineVariable('r', 'Bond length', 'length', { defaultUnit: 'nm' }),
      defineVariable('E_t', 'Ionization energy minus electron affinity', 'energy', {
        defaultUnit: 'eV',
      }),
      defineVariable('U_rep', 'Repulsion energy of the ion cores', 'energyMagnitude', {
        defaultUnit: 'eV',
      }),
    ],
    solvable: {
      r: 'coulombConstant*elementaryCharge^2/(D + E_t + U_rep)',
      E_t: 'coulombConstant*elementaryCharge^2/r - D - U_rep',
      U_rep: 'coulombConstant*elementaryCharge^2/r - D - E_t',
    },
    ignores: ['Covalent sharing', 'Polarization of the ions', 'Zero-point vibration'],
    keywords: ['ionic bond', 'electron affinity', 'ionization energy', 'Pauli repulsion'],
    example: {
      situation:
        'In potassium bromide the ions are 0.282 nm apart, moving the electron costs 0.98 eV and repulsion adds 0.20 eV.',
      unknown: 'D',
      inputs: { r: '0.282 nm', E_t: '0.98 eV', U_rep: '0.20 eV' },
      expectedSiValues: [6.29056e-19],
    },
  }),
];
