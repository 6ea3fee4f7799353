import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

export const formulas = [
  defineFormula({
    id: 'orbital-angular-momentum',
    name: 'Orbital angular momentum',
    expression: 'L = sqrt(ell*(ell + 1))*reducedPlanckConstant',
    variables: [
      defineVariable('L', 'Size of the angular momentum', 'angularMomentum', {
        min: 0,
        defaultUnit: 'J*s',
      }),
      defineVariable('ell', 'Orbital quantum number', 'count'),
    ],
    solvable: { ell: '(sqrt(1 + 4*L^2/reducedPlanckConstant^2) - 1)/2' },
    ignores: ['Spin, and its coupling to the orbit'],
    keywords: ['orbital quantum number', 'azimuthal quantum number', 'subshell'],
    example: {
      situation: 'An electron occupies a d orbital, whose orbital quantum number is 2.',
      unknown: 'L',
      inputs: { ell: '2' },
      expectedSiValues: [2.58316e-34],
    },
  }),
  defineFormula({
    id: 'angular-momentum-z-component',
    name: 'Angular momentum along an axis',
    expression: 'L_z = m_l*reducedPlanckConstant',
    variables: [
      defineVariable('L_z', 'Component along the axis', 'angularMomentum', { defaultUnit: 'J*s' }),
      defineVariable('m_l', 'Magnetic quantum number', 'integer', { tex: 'm_{\\ell}' }),
    ],
    solvable: { m_l: 'L_z/reducedPlanckConstant' },
    ignores: ['Spin', 'The other two components, which have no definite value'],
    keywords: ['magnetic quantum number', 'space quantization', 'z component'],
    example: {
      situation: 'An electron in a magnetic field has a magnetic quantum number of −2.',
      unknown: 'L_z',
      inputs: { m_l: '-2' },
      expectedSiValues: [-2.10914e-34],
    },
  }),
  defineFormula({
    id: 'angular-momentum-cone-angle',
    name: 'Angle of the angular momentum',
    expression: 'cos(theta) = m_l/sqrt(ell*(ell + 1))',
    variables: [
      defineVariable('theta', 'Angle from the axis', 'angle', { min: 0, max: Math.PI }),
      defineVariable('m_l', 'Magnetic quantum number', 'integer', { tex: 'm_{\\ell}' }),
      defineVariable('ell', 'Orbital quantum number', 'quantumNumber'),
    ],
    solvable: {
      theta: 'acos(m_l/sqrt(ell*(ell + 1)))',
      m_l: 'cos(theta)*sqrt(ell*(ell + 1))',
      ell: '(sqrt(1 + 4*m_l^2/cos(theta)^2) - 1)/2',
    },
    noRealSolutionReason: {
      theta:
        'The magnetic quantum number cannot be larger in size than the orbital quantum number.',
    },
    conditions: [
      {
        constraint: 'abs(m_l) < ell + 1/2',
        reason: 'The size of the magnetic quantum number is at most the orbital quantum number.',
      },
    ],
    ignores: ['Spin', 'The direction around the axis, which is undetermined'],
    keywords: ['vector model', 'space quantization', 'allowed directions'],
    example: {
      situation:
        'An f electron has an orbital quantum number of 3 and a magnetic quantum number of 3.',
      unknown: 'theta',
      inputs: { m_l: '3', ell: '3' },
      expectedSiValues: [0.523599],
    },
  }),
  defineFormula({
    id: 'orbital-magnetic-moment',
    name: 'Orbital magnetic moment',
    expression: 'mu = sqrt(ell*(ell + 1))*bohrMagneton',
    variables: [
      defineVariable('mu', 'Size of the magnetic moment', 'magneticDipoleMoment', {
        min: 0,
        defaultUnit: 'J/T',
      }),
      defineVariable('ell', 'Orbital quantum number', 'count'),
    ],
    solvable: { ell: '(sqrt(1 + 4*mu^2/bohrMagneton^2) - 1)/2' },
    ignores: ["The moments of the electron's spin and of the nucleus"],
    keywords: ['Bohr magneton', 'magnetic dipole', 'orbiting electron'],
    example: {
      situation: 'An electron occupies an f orbital, whose orbital quantum number is 3.',
      unknown: 'mu',
      inputs: { ell: '3' },
      expectedSiValues: [3.21261e-23],
    },
  }),
  defineFormula({
    id: 'zeeman-shift',
    name: 'Zeeman shift',
    expression: 'Delta_E = g_J*m_J*bohrMagneton*B',
    variables: [
      defineVariable('Delta_E', 'Shift of the level', 'energy', { defaultUnit: 'eV' }),
      defineVariable('g_J', 'Landé g-factor (1 without spin)', 'number'),
      defineVariable('m_J', 'Magnetic quantum number', 'number'),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    ],
    solvable: {
      g_J: 'Delta_E/(bohrMagneton*m_J*B)',
      m_J: 'Delta_E/(bohrMagneton*g_J*B)',
      B: 'Delta_E/(bohrMagneton*g_J*m_J)',
    },
    ignores: ['Fields strong enough to uncouple spin from orbit', 'Hyperfine structure'],
    keywords: ['Zeeman effect', 'level splitting', 'Bohr magneton', 'magnetic field'],
    example: {
      situation:
        'In a 0.300 T sunspot, an iron level has a g-factor of 2.50 and a magnetic quantum number of 1.',
      unknown: 'Delta_E',
      inputs: { g_J: '2.50', m_J: '1.00', B: '0.300 T' },
      expectedSiValues: [6.95551e-24],
    },
  }),
  defineFormula({
    id: 'electron-spin-splitting',
    name: 'Splitting of electron spin states',
    expression: 'Delta_E = electronGFactor*bohrMagneton*B',
    variables: [
      defineVariable('Delta_E', 'Gap between the spin states', 'energyMagnitude', {
        defaultUnit: 'eV',
      }),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
    ],
    solvable: { B: 'Delta_E/(electronGFactor*bohrMagneton)' },
    ignores: ['Orbital angular momentum', 'The fields of nearby nuclei'],
    keywords: ['spin flip', 'electron spin resonance', 'Stern-Gerlach', 'spin up and down'],
    example: {
      situation: "An unpaired electron sits in a spectrometer's 0.340 T field.",
      unknown: 'Delta_E',
      inputs: { B: '0.340 T' },
      expectedSiValues: [6.31364e-24],
    },
  }),
  defineFormula({
    id: 'larmor-frequency',
    name: 'Larmor precession frequency',
    expression: 'f = g_s*q*B/(4*pi*m)',
    variables: [
      defineVariable('f', 'Precession frequency', 'frequency', { defaultUnit: 'MHz' }),
      defineVariable('g_s', 'Size of the g-factor', 'coefficient'),
      defineVariable('q', 'Size of the charge', 'chargeMagnitude', { isSignIgnored: true }),
      defineVariable('B', 'Magnetic field', 'magneticFieldMagnitude'),
      defineVariable('m', 'Mass', 'particleMass'),
    ],
    solvable: {
      g_s: '4*pi*f*m/(q*B)',
      q: '4*pi*f*m/(g_s*B)',
      B: '4*pi*f*m/(g_s*q)',
      m: 'g_s*q*B/(4*pi*f)',
    },
    ignores: [
      'Chemical shielding',
      "A nucleus's own charge and mass: tabulated nuclear g-factors go with the proton's",
    ],
    keywords: ['spin precession', 'magnetic resonance', 'NMR', 'MRI', 'gyromagnetic ratio'],
    example: {
      situation:
        'A proton of charge 1.602 × 10⁻¹⁹ C, mass 1.673 × 10⁻²⁷ kg and g-factor 5.586 lies in a 1.50 T scanner.',
      unknown: 'f',
      inputs: { g_s: '5.586', q: '1.602e-19 C', B: '1.50 T', m: '1.673e-27 kg' },
      expectedSiValues: [6.38662e7],
    },
  }),
  defineFormula({
    id: 'shell-capacity',
    name: 'Electrons in a full shell',
    expression: 'N = 2*n^2',
    variables: [
      defineVariable('N', 'Number of states', 'count'),
      defineVariable('n', 'Principal quantum number', 'quantumNumber'),
    ],
    solvable: { n: 'sqrt(N/2)' },
    ignores: ['The order in which subshells really fill'],
    keywords: ['Pauli exclusion principle', 'degeneracy', 'number of states', 'periodic table'],
    example: {
      situation: 'Uranium partly fills its O shell, which has a principal quantum number of 5.',
      unknown: 'N',
      inputs: { n: '5' },
      expectedSiValues: [50],
    },
  }),
  defineFormula({
    id: 'moseley-law',
    name: "Moseley's law for K-alpha X-rays",
    expression: 'E = 3/4*rydbergEnergy*(Z - 1)^2',
    variables: [
      defineVariable('E', 'Photon energy', 'energyMagnitude', { defaultUnit: 'keV' }),
      defineVariable('Z', 'Atomic number', 'quantumNumber', {
        min: 3,
        limitReason: 'Lighter atoms have no electron in the second shell to fall.',
      }),
    ],
    solvable: { Z: 'sqrt(4*E/(3*rydbergEnergy)) + 1' },
    ignores: ['Relativity in heavy atoms', 'Screening that differs from exactly one electron'],
    keywords: ['characteristic X-ray', 'K alpha', 'screening', 'X-ray fluorescence'],
    example: {
      situation: 'A handheld analyzer excites iron, of atomic number 26.',
      unknown: 'E',
      inputs: { Z: '26' },
      expectedSiValues: [1.02182e-15],
    },
  }),
  defineFormula({
    id: 'lande-g-factor',
    name: 'Landé g-factor',
    expression: 'g_J = 3/2 + (S*(S + 1) - L*(L + 1))/(2*J*(J + 1))',
    variables: [
      defineVariable('g_J', 'Landé g-factor', 'number'),
      defineVariable('S', 'Spin quantum number', 'coefficient'),
      defineVariable('L', 'Orbital quantum number', 'count'),
      defineVariable('J', 'Total angular momentum quantum number', 'coefficient'),
    ],
    // The margins admit a quantum number that is calculated from a rounded g-factor.
    conditions: [
      {
        constraint: '2*(J - S) + 1 is odd',
        reason: 'J and S are both whole numbers or both half-integers.',
      },
      { constraint: 'J < L + S + 1/4', reason: 'J is at most L + S.' },
      {
        constraint: 'J > abs(L - S) - 1/4',
        reason: 'J is at least the difference between L and S.',
      },
    ],
    solvable: {
      S: 'sqrt(1/4 + L*(L + 1) + (2*g_J - 3)*J*(J + 1)) - 1/2',
      L: 'sqrt(1/4 + S*(S + 1) - (2*g_J - 3)*J*(J + 1)) - 1/2',
      J: 'sqrt(1/4 + (S*(S + 1) - L*(L + 1))/(2*g_J - 3)) - 1/2',
    },
    ignores: [
      'Heavy atoms, where $L$ and $S$ are not good quantum numbers',
      "The electron's g-factor being slightly above 2",
    ],
    keywords: ['Lande', 'anomalous Zeeman effect', 'spin-orbit coupling', 'term symbol'],
    example: {
      situation:
        'An excited level of sodium has spin 1/2, orbital quantum number 1 and total quantum number 3/2.',
      unknown: 'g_J',
      inputs: { S: '1/2', L: '1', J: '3/2' },
      expectedSiValues: [1.33333],
    },
  }),
];
