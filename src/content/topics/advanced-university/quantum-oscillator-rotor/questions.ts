import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'quantum-oscillator-rotor',
  misconceptions: {
    'no-zero-point': {
      title: 'Leaving out the zero-point energy',
      hint: 'A wave confined by a well cannot rest at its bottom. Where does the vibrational ladder start?',
    },
    'counted-from-one': {
      title: 'Starting the oscillator’s levels at one',
      hint: 'Unlike a box, the oscillator labels its ground state $n = 0$.',
    },
    'total-mass': {
      title: 'Using the total mass of the molecule',
      hint: 'The atoms move relative to their center of mass. Which mass describes that relative motion?',
    },
    'hertz-for-angular': {
      title: 'Mixing up frequency and angular frequency',
      hint: '$\\hbar$ goes with $\\omega$, and $h$ goes with $f$. Check for a missing $2\\pi$.',
    },
    'squared-quantum-number': {
      title: 'Squaring the rotational quantum number',
      hint: 'The square of the angular momentum is not simply $J^2\\hbar^2$. Recall its allowed values.',
    },
    'level-for-line': {
      title: 'Using a level’s energy for the photon',
      hint: 'The photon carries the difference between two neighboring levels, not the whole energy of one.',
    },
    'line-for-level': {
      title: 'Using a gap for the energy of a level',
      hint: 'That is the step from the level just below. The question asks for the energy above $J = 0$.',
    },
    'even-rotor-levels': {
      title: 'Spacing the rotor’s levels evenly',
      hint: 'Even spacing belongs to the oscillator. Write out $J(J + 1)$ for the first few levels and compare the gaps.',
    },
    'spacing-as-constant': {
      title: 'Taking the line spacing as the constant B',
      hint: 'The levels are $BJ(J + 1)$. Work out the first two lines and see how far apart they lie.',
    },
    'missing-root': {
      title: 'Scaling frequency inversely with mass',
      hint: 'Look at how the mass enters $\\omega$ for a spring. Is it a plain inverse?',
    },
    'mass-independent': {
      title: 'Thinking the bond alone sets the frequency',
      hint: 'The electrons set the stiffness, which does stay the same. What else does $\\omega$ depend on?',
    },
    'separated-ions': {
      title: 'Ending with ions instead of neutral atoms',
      hint: 'Once the ions are apart, the electron returns to the metal atom. Does that step cost energy or release it?',
    },
    'transfer-sign': {
      title: 'Adding the cost of moving the electron',
      hint: 'Making the ions from neutral atoms costs energy. Does that leave the molecule more tightly bound, or less?',
    },
    'rotor-zero-point': {
      title: 'Giving the rotor a zero-point energy',
      hint: 'Zero-point energy comes from confinement. Does anything restrict the direction of a free molecule?',
    },
    'any-rotor-radiates': {
      title: 'Thinking every rotating molecule absorbs',
      hint: 'The wave’s electric field needs something to twist. Which molecule has a positive end and a negative end?',
    },
    'lightest-absorbs': {
      title: 'Thinking mass decides whether a line appears',
      hint: 'Mass sets where the levels lie. What lets an electric field drive a jump between them?',
    },
  },
  templates: [
    {
      id: 'excited-vibration',
      prompt:
        'An electric discharge leaves a molecule of {gas} in the vibrational level $n$ = {n}. Its bond vibrates at {omega}. In the harmonic model, how far is that level above the bottom of the well?',
      parameters: { n: '1 to 3 step 1' },
      variants: [
        { gas: 'nitrogen', omega: '4.44e14 rad/s' },
        { gas: 'oxygen', omega: '2.98e14 rad/s' },
        { gas: 'nitric oxide', omega: '3.59e14 rad/s' },
      ],
      steps: [
        {
          text: 'The level holds $n$ quanta on top of the zero-point energy.',
          formulaId: 'quantum-oscillator-energy',
          unknown: 'E_n',
        },
      ],
      answerUnit: 'eV',
      hintRules: {
        'no-zero-point': 'n*reducedPlanckConstant*omega',
        'counted-from-one': '(n - 1/2)*reducedPlanckConstant*omega',
        'hertz-for-angular': '2*pi*E_n',
      },
    },
    {
      id: 'bond-stiffness',
      prompt:
        'The infrared absorption band of {gas} is centered on photons of {Delta_E}. Its atoms have masses of {m_1} and {m_2}. How stiff is the bond?',
      parameters: {},
      variants: [
        { gas: 'hydrogen fluoride', Delta_E: '0.491 eV', m_1: '1.008 u', m_2: '19.0 u' },
        { gas: 'hydrogen chloride', Delta_E: '0.358 eV', m_1: '1.008 u', m_2: '35.0 u' },
        { gas: 'hydrogen bromide', Delta_E: '0.317 eV', m_1: '1.008 u', m_2: '78.9 u' },
        { gas: 'nitric oxide', Delta_E: '0.233 eV', m_1: '14.0 u', m_2: '16.0 u' },
      ],
      steps: [
        {
          text: 'Both atoms move, so find the reduced mass.',
          formulaId: 'reduced-mass',
          unknown: 'mu',
        },
        {
          text: 'The photon lifts the molecule by one vibrational level.',
          formulaId: 'vibrational-level-spacing',
          unknown: 'k',
        },
      ],
      hintRules: { 'total-mass': 'k*(m_1 + m_2)/mu', 'hertz-for-angular': 'k/(4*pi^2)' },
    },
    {
      id: 'trapped-ion-width',
      prompt:
        'A quantum computer holds an ion of {element}, of mass {m}, in the ground state of a harmonic trap with a frequency of {f}. How far from the center is the classical turning point?',
      parameters: { f: '1.2 to 3.6 step 0.4 MHz' },
      variants: [
        { element: 'beryllium', m: '9.01 u' },
        { element: 'strontium', m: '87.9 u' },
        { element: 'ytterbium', m: '171 u' },
      ],
      steps: [
        {
          text: 'Convert the trap frequency to radians per second.',
          formulaId: 'angular-frequency',
          unknown: 'omega',
        },
        {
          text: 'At the turning point, the potential energy equals $\\tfrac12\\hbar\\omega$.',
          formulaId: 'oscillator-length',
          unknown: 'x_0',
        },
      ],
      answerUnit: 'nm',
      hintRules: { 'hertz-for-angular': 'x_0*sqrt(2*pi)' },
    },
    {
      id: 'tumbling-energy',
      prompt:
        'A molecule of {gas} has a moment of inertia of {I}. After a collision it is in the level $J$ = {J}. What is its rotational energy?',
      parameters: { J: '3 to 7 step 1' },
      variants: [
        { gas: 'nitrogen', I: '1.40e-46 kg*m^2' },
        { gas: 'hydrogen chloride', I: '2.68e-47 kg*m^2' },
        { gas: 'hydrogen fluoride', I: '1.36e-47 kg*m^2' },
      ],
      steps: [
        {
          text: 'The energy is $L^2/2I$, with the quantized value of $L^2$.',
          formulaId: 'rigid-rotor-energy',
          unknown: 'E_J',
        },
      ],
      answerUnit: 'meV',
      hintRules: { 'squared-quantum-number': 'E_J*J/(J + 1)', 'line-for-level': '2*E_J/(J + 1)' },
    },
    {
      id: 'telescope-tuning',
      prompt:
        'An astronomer looks for {gas}, a linear molecule with a moment of inertia of {I}. At what frequency does it emit when it drops from $J$ = {J} to the level just below?',
      parameters: { J: '2 to 5 step 1' },
      variants: [
        { gas: 'carbon monosulfide', I: '3.43e-46 kg*m^2' },
        { gas: 'silicon monoxide', I: '3.87e-46 kg*m^2' },
        { gas: 'hydrogen cyanide', I: '1.89e-46 kg*m^2' },
      ],
      steps: [
        {
          text: 'The gap below a level is proportional to its $J$.',
          formulaId: 'rotational-transition-energy',
          unknown: 'Delta_E',
        },
        {
          text: 'One photon carries that energy.',
          formulaId: 'photon-energy',
          unknown: 'f',
          inputs: { E: 'Delta_E' },
        },
      ],
      answerUnit: 'GHz',
      hintRules: {
        'level-for-line': 'f*(J + 1)/2',
        'even-rotor-levels': 'f/J',
        'hertz-for-angular': '2*pi*f',
      },
    },
    {
      id: 'comb-bond-length',
      prompt:
        'Neighboring lines in the rotational spectrum of {gas} are {Delta_E} apart. The reduced mass is {mu}. How long is the bond?',
      parameters: {},
      variants: [
        { gas: 'hydrogen chloride', Delta_E: '2.59 meV', mu: '0.980 u' },
        { gas: 'hydrogen bromide', Delta_E: '2.07 meV', mu: '0.995 u' },
        { gas: 'hydrogen iodide', Delta_E: '1.59 meV', mu: '1.00 u' },
        { gas: 'hydrogen fluoride', Delta_E: '5.10 meV', mu: '0.957 u' },
      ],
      steps: [
        {
          text: 'Neighboring lines are $2B$ apart.',
          result: 'B',
          expression: 'Delta_E/2',
          kind: 'energyMagnitude',
        },
        {
          text: 'The rotational constant depends on $I = \\mu r^2$.',
          formulaId: 'rotational-constant-energy',
          unknown: 'r',
        },
      ],
      answerUnit: 'nm',
      hintRules: { 'spacing-as-constant': 'r/sqrt(2)' },
    },
    {
      id: 'salt-vapor',
      prompt:
        'In a molecule of {salt} vapor, the ions are {r} apart and their cores repel with an energy of {U_rep}. Making the two ions from distant neutral atoms costs {E_t}. How much energy splits the molecule into neutral atoms?',
      parameters: {},
      variants: [
        { salt: 'lithium chloride', r: '0.202 nm', U_rep: '0.51 eV', E_t: '1.78 eV' },
        { salt: 'potassium fluoride', r: '0.217 nm', U_rep: '0.60 eV', E_t: '0.94 eV' },
        { salt: 'sodium bromide', r: '0.250 nm', U_rep: '0.24 eV', E_t: '1.78 eV' },
      ],
      steps: [
        {
          text: 'The Coulomb attraction binds the ions, less the repulsion and the cost of making them.',
          formulaId: 'ionic-dissociation-energy',
          unknown: 'D',
        },
      ],
      answerUnit: 'eV',
      hintRules: { 'separated-ions': 'D + E_t', 'transfer-sign': 'D + 2*E_t' },
    },
    {
      id: 'heavy-hydrogen',
      prompt:
        'The hydrogen in hydrogen iodide is replaced by deuterium, which has twice the mass. By about what factor is the spacing of the vibrational levels multiplied?',
      answer: '0.71',
      wrongChoices: { 'missing-root': '0.50', 'mass-independent': '1.00' },
      explanation:
        'Iodine barely moves, so the reduced mass nearly doubles while the stiffness stays the same. The spacing $\\hbar\\sqrt{k/\\mu}$ falls by a factor of $\\sqrt2$.',
    },
    {
      id: 'coldest-molecule',
      prompt:
        'A free carbon monoxide molecule is in its state of lowest energy. Which of its internal motions still has energy?',
      answer: 'Vibration, but not rotation',
      wrongChoices: {
        'no-zero-point': 'Neither vibration nor rotation',
        'rotor-zero-point': 'Both vibration and rotation',
      },
      explanation:
        'The bond length is confined by a well, so it keeps $\\tfrac12\\hbar\\omega$. The direction is not confined, and the $J = 0$ state has no rotational energy.',
    },
    {
      id: 'next-rotational-line',
      prompt:
        'The lowest line in a rigid molecule’s rotational spectrum is at 50 GHz. At what frequency is the jump from $J = 2$ to $J = 1$?',
      answer: '100 GHz',
      wrongChoices: { 'level-for-line': '150 GHz', 'even-rotor-levels': '50 GHz' },
      explanation:
        'The levels lie at $0$, $2B$ and $6B$. The first gap is $2B$ and the second is $4B$, twice as large.',
    },
    {
      id: 'microwave-absorber',
      prompt: 'Which of these gases absorbs strongly by changing only its rotational level?',
      answer: 'Hydrogen chloride',
      wrongChoices: {
        'any-rotor-radiates': 'Molecular nitrogen',
        'lightest-absorbs': 'Molecular hydrogen',
      },
      explanation:
        'An electric field can spin up a molecule only through a permanent dipole moment. Two identical atoms share their electrons equally, so they have none.',
    },
  ],
};
