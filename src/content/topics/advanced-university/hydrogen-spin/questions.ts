import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'hydrogen-spin',
  misconceptions: {
    'component-for-magnitude': {
      title: 'Taking the largest component as the length',
      hint: '$\\ell\\hbar$ is the most that can lie along one axis. The other two components add to the length.',
    },
    'orbital-equals-principal': {
      title: 'Letting the orbital number reach n',
      hint: 'Check the allowed range. What is the largest $\\ell$ in the ground state, where $n = 1$?',
    },
    'angle-from-plane': {
      title: 'Measuring the cone angle from the plane',
      hint: 'The component along the axis is adjacent to the angle that you want. Which function does that call for?',
    },
    'ignored-g-factor': {
      title: 'Leaving out the g-factor',
      hint: 'Only purely orbital motion has $g = 1$. How much magnetic moment does this angular momentum carry?',
    },
    'free-spin-factor': {
      title: 'Using the spin g-factor for a whole level',
      hint: 'A g-factor of 2 belongs to pure spin. How much of the angular momentum here is orbital?',
    },
    'angular-for-hertz': {
      title: 'Mixing up frequency and angular frequency',
      hint: 'Hertz count whole cycles, while $\\omega$ counts radians. Check for a stray $2\\pi$.',
    },
    'shift-for-spread': {
      title: 'Mixing up one shift and the whole splitting',
      hint: 'One outer component moves up and the other moves down. How far is each from the unshifted line?',
    },
    'ignored-spin': {
      title: 'Leaving out the electron’s spin',
      hint: 'An orbital does not fully specify a state. What other quantum number does an electron have?',
    },
    'one-subshell': {
      title: 'Counting only one subshell',
      hint: 'A shell includes every $\\ell$ from 0 up to its largest value.',
    },
    'ignored-screening': {
      title: 'Using the full nuclear charge',
      hint: 'One electron is still in the innermost shell. What charge does the falling electron see?',
    },
    'ionization-for-line': {
      title: 'Using the binding energy for the X-ray',
      hint: 'The electron falls from $n = 2$, not from outside the atom. Take the difference of the two levels.',
    },
    'classical-moment': {
      title: 'Letting a moment point in any direction',
      hint: 'Angular momentum cannot tilt by just any angle. Which values can its component along the axis have here?',
    },
    'spin-as-one': {
      title: 'Giving spin a zero component',
      hint: 'Components run from $-s$ to $s$ in steps of one. List them for $s = 1/2$.',
    },
    'projection-too-large': {
      title: 'Letting a component exceed the whole',
      hint: '$m_\\ell$ describes one component of the angular momentum. What limits its size?',
    },
    'components-coexist': {
      title: 'Giving a spin two definite components',
      hint: 'A state with a definite $S_x$ has no definite $S_z$. What does the middle magnet leave behind?',
    },
    'measurement-flips': {
      title: 'Thinking a measurement reverses the spin',
      hint: 'A measurement does not simply reverse a spin. Write the state that leaves the second magnet in the $z$ basis.',
    },
  },
  templates: [
    {
      id: 'largest-angular-momentum',
      prompt:
        'An electron is captured by a proton into the shell $n$ = {n}. What is the largest magnitude that its orbital angular momentum can have?',
      parameters: { n: '2 to 6 step 1' },
      steps: [
        {
          text: 'The largest orbital quantum number in a shell is $n - 1$.',
          formulaId: 'orbital-angular-momentum',
          unknown: 'L',
          inputs: { ell: 'n - 1' },
        },
      ],
      answerUnit: 'J*s',
      hintRules: {
        'component-for-magnitude': '(n - 1)*reducedPlanckConstant',
        'orbital-equals-principal': 'sqrt(n*(n + 1))*reducedPlanckConstant',
      },
    },
    {
      id: 'pumped-atom-angle',
      prompt:
        'Polarized lasers prepare a hydrogen atom with $\\ell$ = {ell} and $m_\\ell$ = {m_l}. In the vector model, what angle does its orbital angular momentum make with the positive $z$ axis?',
      parameters: { ell: '2 to 4 step 1', m_l: '1 to 4 step 1' },
      constraints: ['m_l < ell + 1'],
      steps: [
        {
          text: 'The cosine is the component along the axis divided by the length.',
          formulaId: 'angular-momentum-cone-angle',
          unknown: 'theta',
        },
      ],
      hintRules: { 'component-for-magnitude': 'acos(m_l/ell)', 'angle-from-plane': 'pi/2 - theta' },
    },
    {
      id: 'starspot-field',
      prompt:
        'In light from a magnetic star, a line between levels with no net spin splits into three. The two outer components are {W} apart in photon energy. How strong is the field?',
      parameters: { W: '2.0e-5 to 9.0e-5 step 0.5e-5 eV' },
      steps: [
        {
          text: 'Each outer component lies half that far from the center.',
          result: 'Delta_E',
          expression: 'W/2',
          kind: 'energyMagnitude',
        },
        {
          text: 'Without spin, the g-factor is 1 and the shift is $\\mu_\\mathrm{B} B$.',
          formulaId: 'zeeman-shift',
          unknown: 'B',
          inputs: { g_J: '1', m_J: '1' },
        },
      ],
      hintRules: { 'shift-for-spread': '2*B', 'free-spin-factor': 'B/2' },
    },
    {
      id: 'spin-resonance-field',
      prompt:
        'A spectrometer bathes a sample in {f} microwaves. At what magnetic field do they flip its unpaired electrons, which act as free spins?',
      parameters: { f: '3.2, 9.4, 24, 34, 94 GHz' },
      steps: [
        {
          text: 'Find the energy of one microwave photon.',
          formulaId: 'photon-energy',
          unknown: 'E',
          result: 'Delta_E',
        },
        {
          text: 'At resonance it equals the gap between the two spin states.',
          formulaId: 'electron-spin-splitting',
          unknown: 'B',
        },
      ],
      hintRules: { 'ignored-g-factor': 'Delta_E/bohrMagneton', 'angular-for-hertz': 'B/(2*pi)' },
    },
    {
      id: 'proton-magnetometer',
      prompt:
        'An archaeologist’s magnetometer times the precession of protons, whose g-factor is {g_s}. What frequency does it read where Earth’s field is {B}?',
      parameters: { g_s: '5.586', B: '32.0 to 60.0 step 2.0 uT' },
      steps: [
        {
          text: 'The field’s torque makes each spin precess at the Larmor frequency.',
          formulaId: 'larmor-frequency',
          unknown: 'f',
          inputs: { q: 'elementaryCharge', m: 'protonMass' },
        },
      ],
      answerUnit: 'kHz',
      hintRules: { 'ignored-g-factor': 'f/g_s', 'angular-for-hertz': '2*pi*f' },
    },
    {
      id: 'shell-degeneracy',
      prompt:
        'A model of a stellar atmosphere needs the number of electron states in hydrogen’s shell $n$ = {n}. How many are there?',
      parameters: { n: '3 to 7 step 1' },
      steps: [
        {
          text: 'The shell has $n^2$ orbitals, each with two spin states.',
          formulaId: 'shell-capacity',
          unknown: 'N',
        },
      ],
      tolerancePct: 0.5,
      hintRules: { 'ignored-spin': 'n^2', 'one-subshell': '2*(2*n - 1)' },
    },
    {
      id: 'pigment-x-ray',
      prompt:
        'A conservator scans a painting for {element}, of atomic number {Z}. By Moseley’s law, at what photon energy should she look for its K-alpha line?',
      parameters: {},
      variants: [
        { element: 'calcium', Z: '20' },
        { element: 'titanium', Z: '22' },
        { element: 'chromium', Z: '24' },
        { element: 'cobalt', Z: '27' },
        { element: 'copper', Z: '29' },
      ],
      steps: [
        {
          text: 'An electron falls from $n = 2$ to $n = 1$, toward a nucleus screened by one electron.',
          formulaId: 'moseley-law',
          unknown: 'E',
        },
      ],
      answerUnit: 'keV',
      hintRules: { 'ignored-screening': '3/4*rydbergEnergy*Z^2', 'ionization-for-line': '4*E/3' },
    },
    {
      id: 'triplet-splitting',
      prompt:
        'An atom in a discharge lamp is in a level with $S$ = 1, $L$ = {L} and $J$ = {J}. A weak field of {B} is applied. How far apart in energy are neighboring $m_J$ states?',
      parameters: { B: '0.12 to 0.36 step 0.04 T' },
      variants: [
        { L: '1', J: '2' },
        { L: '2', J: '3' },
        { L: '2', J: '1' },
        { L: '3', J: '2' },
      ],
      steps: [
        {
          text: 'The Landé factor weighs the orbital and spin moments.',
          formulaId: 'lande-g-factor',
          unknown: 'g_J',
          inputs: { S: '1' },
        },
        {
          text: 'Neighboring states differ by one unit of $m_J$.',
          formulaId: 'zeeman-shift',
          unknown: 'Delta_E',
          inputs: { m_J: '1' },
        },
      ],
      answerUnit: 'eV',
      hintRules: { 'ignored-g-factor': 'bohrMagneton*B', 'free-spin-factor': '2*bohrMagneton*B' },
    },
    {
      id: 'sodium-beam',
      prompt:
        'Sodium has one s electron outside closed shells. A beam of sodium atoms crosses a strong, uneven magnetic field. What appears on the screen beyond it?',
      answer: 'Two separate spots',
      wrongChoices: {
        'ignored-spin': 'One undeflected spot',
        'classical-moment': 'One continuous streak',
        'spin-as-one': 'Three separate spots',
      },
      explanation:
        'The s electron has no orbital moment, but its spin has two possible components. Each feels a force in a different direction.',
    },
    {
      id: 'allowed-state',
      prompt:
        'Which set of quantum numbers $(n, \\ell, m_\\ell)$ describes an orbital of hydrogen?',
      answer: '(3, 2, −2)',
      wrongChoices: {
        'orbital-equals-principal': '(3, 3, −1)',
        'projection-too-large': '(3, 1, −2)',
      },
      explanation:
        'The rules are $\\ell < n$ and $|m_\\ell| \\le \\ell$. Only (3, 2, −2) satisfies both.',
    },
    {
      id: 'transverse-momentum',
      prompt:
        'An electron has $\\ell = 1$ and $m_\\ell = 1$. What is the value of $L_x^2 + L_y^2$?',
      answer: 'Exactly $\\hbar^2$',
      wrongChoices: {
        'component-for-magnitude': 'Exactly zero',
        'classical-moment': 'Anything up to $2\\hbar^2$',
      },
      explanation:
        'The sum is $L^2 - L_z^2 = 2\\hbar^2 - \\hbar^2$. It has a definite value, although neither $L_x$ nor $L_y$ does.',
    },
    {
      id: 'three-magnets',
      prompt:
        'A beam of spin-$\\tfrac12$ atoms passes three magnets. The first selects atoms with spin up along $z$. From those, the second selects spin up along $x$. The third measures along $z$ again. What does it find?',
      answer: 'Half up and half down',
      wrongChoices: {
        'components-coexist': 'Every atom is still up',
        'measurement-flips': 'Every atom is now down',
      },
      explanation:
        'Spin up along $x$ is an equal superposition of up and down along $z$. It carries no record of the first selection.',
    },
  ],
};
