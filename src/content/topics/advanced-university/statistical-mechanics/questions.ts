import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'statistical-mechanics',
  misconceptions: {
    'added-microstates': {
      title: 'Adding microstates instead of multiplying',
      hint: 'Every arrangement of one part can go with every arrangement of another. How do the counts combine?',
    },
    'common-logarithm': {
      title: 'Using the base-10 logarithm',
      hint: 'Entropy and the Boltzmann factor are both built on $e$. Which logarithm goes with it?',
    },
    'ignored-degeneracy': {
      title: 'Leaving out the degeneracy',
      hint: 'The Boltzmann factor compares single states. How many states does each level contain?',
    },
    unnormalized: {
      title: 'Using a Boltzmann factor as a probability',
      hint: 'A Boltzmann factor only compares the upper state with the lower one. What must you divide by so that the chances add to one?',
    },
    'equal-occupation': {
      title: 'Treating states as equally likely in a bath',
      hint: 'Equal chances apply to an isolated whole. In contact with a reservoir, each state is weighted by its energy.',
    },
    'classical-occupancy': {
      title: 'Using Boltzmann statistics for a crowded state',
      hint: 'The plain exponential holds only where a state is almost always empty. Which distribution do these particles follow?',
    },
    'swapped-statistics': {
      title: 'Swapping fermion and boson statistics',
      hint: 'Can two of these particles share a state? That decides the sign in the denominator.',
    },
    'celsius-for-kelvin': {
      title: 'Using degrees Celsius for thermal energy',
      hint: 'The thermal energy $k_\\mathrm{B}T$ is measured from absolute zero. Convert the temperature first.',
    },
    'reduced-constant': {
      title: 'Mixing up the two Planck constants',
      hint: 'Check whether the formula is written with $h$ or with $\\hbar$. They differ by $2\\pi$.',
    },
    'overlap-estimate': {
      title: 'Dropping the factor in the condensation rule',
      hint: 'Setting $n\\lambda^3 = 1$ gives only the scale. Summing over the excited states gives a different number.',
    },
    'heat-inverts': {
      title: 'Thinking heat empties the ground state',
      hint: 'See what $e^{-\\varepsilon/k_\\mathrm{B}T}$ tends to as $T$ grows. Can it ever exceed 1?',
    },
    'ground-always-wins': {
      title: 'Thinking systems always seek lowest energy',
      hint: 'Low energy is favored only through the Boltzmann factor. How much does a gap matter when $k_\\mathrm{B}T$ dwarfs it?',
    },
    'linear-boltzmann': {
      title: 'Scaling population in step with temperature',
      hint: 'Temperature sits inside an exponent. What does halving an exponent do to a number?',
    },
    'inverted-exponent': {
      title: 'Putting temperature on top of the exponent',
      hint: 'Heating should make an excited state easier to reach. Is $T$ in the numerator or the denominator?',
    },
    'largest-part-only': {
      title: 'Counting only the larger system',
      hint: 'A microstate of the pair specifies both parts. Changing either one gives a new microstate.',
    },
    'sharp-fermi-edge': {
      title: 'Using the zero-temperature Fermi step',
      hint: 'Above absolute zero the step is rounded. Put $E = \\mu$ into the distribution.',
    },
  },
  templates: [
    {
      id: 'polymer-entropy',
      prompt:
        'Each of the {N} links in a short polymer can bend independently in {q} ways, all with the same energy. What is the entropy of the chain’s shape?',
      parameters: { N: '10 to 20 step 2', q: '3 to 5 step 1' },
      steps: [
        {
          text: 'One link has $q$ equally likely microstates.',
          formulaId: 'boltzmann-entropy',
          unknown: 'S',
          inputs: { Omega: 'q' },
          result: 'S_1',
        },
        {
          text: 'The counts of independent links multiply, so their entropies add.',
          result: 'S',
          expression: 'N*S_1',
          kind: 'entropy',
        },
      ],
      hintRules: {
        'added-microstates': 'boltzmannConstant*ln(q*N)',
        'common-logarithm': 'S/ln(10)',
      },
    },
    {
      id: 'flame-thermometer',
      prompt:
        'The first excited level of {element} lies {Delta_E} above the ground level and has three times as many states. In a flame, the ratio of excited to ground-level atoms is {r}. How hot is the flame?',
      parameters: {},
      variants: [
        { element: 'potassium', Delta_E: '1.61 eV', r: '4.00e-4 to 9.00e-4 step 0.50e-4' },
        { element: 'lithium', Delta_E: '1.85 eV', r: '2.00e-4 to 9.00e-4 step 0.50e-4' },
      ],
      steps: [
        {
          text: 'The ratio is the Boltzmann factor times the ratio of the degeneracies.',
          formulaId: 'boltzmann-population-ratio',
          unknown: 'T',
          inputs: { g_r: '3' },
        },
      ],
      hintRules: {
        'ignored-degeneracy': 'Delta_E/(boltzmannConstant*ln(1/r))',
        'common-logarithm': 'T*ln(10)',
      },
    },
    {
      id: 'warm-qubit',
      prompt:
        'The two states of a qubit are {epsilon} apart. It comes to equilibrium at {T}. What is the probability of finding it in the upper state?',
      parameters: { epsilon: '0.016 to 0.024 step 0.002 meV', T: '0.12 to 0.24 step 0.02 K' },
      steps: [
        {
          text: 'Add the Boltzmann factors of the two states.',
          formulaId: 'two-level-partition-function',
          unknown: 'Z',
        },
        {
          text: 'The ground state has probability $1/Z$, and the upper state has the rest.',
          result: 'P',
          expression: '1 - 1/Z',
          kind: 'probability',
        },
      ],
      answerUnit: '%',
      tolerancePct: 4,
      hintRules: { unnormalized: 'Z - 1', 'equal-occupation': '1/2' },
    },
    {
      id: 'glass-defect-energy',
      prompt:
        'An atom in a glass can sit in either of two sites, one {epsilon} above the other. What is its mean energy at {T}, measured from the lower site?',
      parameters: { epsilon: '2.0 to 4.0 step 0.5 meV', T: '20 to 45 step 5 K' },
      steps: [
        {
          text: 'The mean energy is the gap times the probability of the upper site.',
          formulaId: 'two-level-mean-energy',
          unknown: 'U',
        },
      ],
      answerUnit: 'meV',
      hintRules: {
        unnormalized: 'epsilon*exp(-epsilon/(boltzmannConstant*T))',
        'equal-occupation': 'epsilon/2',
      },
    },
    {
      id: 'side-chain-free-energy',
      prompt:
        'A simulation at {T} finds a partition function of {Z} for a flexible molecule, with energies measured from its ground state. What is its Helmholtz free energy, including the sign?',
      parameters: { T: '22 to 42 step 5 degC', Z: '4.5 to 9.5 step 0.5' },
      steps: [
        {
          text: 'The more states are within reach, the lower the free energy.',
          formulaId: 'helmholtz-free-energy-partition',
          unknown: 'F',
        },
      ],
      answerUnit: 'meV',
      hintRules: { 'celsius-for-kelvin': 'F*(T - 273.15)/T', 'common-logarithm': 'F/ln(10)' },
    },
    {
      id: 'state-above-fermi-level',
      prompt:
        'In a silver wire at {T}, an electron state lies {E} above the Fermi level. What is the probability that it is occupied?',
      parameters: { T: '280 to 400 step 20 K', E: '25 to 50 step 5 meV' },
      steps: [
        {
          text: 'Electrons are fermions, and energies are measured here from the Fermi level.',
          formulaId: 'fermi-dirac-occupancy',
          unknown: 'f',
          inputs: { mu: '0' },
        },
      ],
      answerUnit: '%',
      hintRules: {
        'classical-occupancy': 'exp(-E/(boltzmannConstant*T))',
        'swapped-statistics': '1/(exp(E/(boltzmannConstant*T)) - 1)',
      },
    },
    {
      id: 'cavity-photons',
      prompt:
        'One mode of a microwave cavity resonates at {f}. The walls are at {T}. On average, how many thermal photons does the mode hold?',
      parameters: { f: '20 to 50 step 5 GHz', T: '1.5 to 4.0 step 0.5 K' },
      steps: [
        { text: 'Find the energy of one photon.', formulaId: 'photon-energy', unknown: 'E' },
        {
          text: 'Photons are bosons with zero chemical potential.',
          formulaId: 'bose-einstein-occupancy',
          unknown: 'n',
          inputs: { mu: '0' },
        },
      ],
      hintRules: {
        'classical-occupancy': 'exp(-E/(boltzmannConstant*T))',
        'swapped-statistics': '1/(exp(E/(boltzmannConstant*T)) + 1)',
      },
    },
    {
      id: 'condensate-onset',
      prompt:
        'A box trap holds a uniform gas of {element} atoms, bosons of mass {m}, at a number density of {n}. They share one spin state and barely interact. Below what temperature does a condensate form?',
      parameters: { n: '2.0e19 to 9.0e19 step 1.0e19 1/m^3' },
      variants: [
        { element: 'sodium', m: '23.0 u' },
        { element: 'potassium', m: '39.0 u' },
        { element: 'cesium', m: '133 u' },
      ],
      steps: [
        {
          text: 'Condensation begins when the wave packets overlap enough that $n\\lambda^3 = 2.612$.',
          formulaId: 'bose-condensation-temperature',
          unknown: 'T_c',
        },
      ],
      hintRules: { 'overlap-estimate': 'T_c*2.6124^(2/3)', 'reduced-constant': '4*pi^2*T_c' },
    },
    {
      id: 'very-hot-spins',
      prompt:
        'A collection of two-state systems is heated until $k_\\mathrm{B}T$ is far larger than the gap. What fraction is in the upper state?',
      answer: 'Just under half',
      wrongChoices: {
        'heat-inverts': 'Nearly all of them',
        'ground-always-wins': 'Almost none of them',
      },
      explanation:
        'The Boltzmann factor rises toward 1 but never passes it. At best, the two states become equally likely.',
    },
    {
      id: 'combined-systems',
      prompt:
        'One isolated system has 20 microstates and another has 30. How many microstates do they have, considered as a pair?',
      answer: '600 microstates',
      wrongChoices: {
        'added-microstates': '50 microstates',
        'largest-part-only': '30 microstates',
      },
      explanation:
        'Each of the 20 can occur with each of the 30. Counts multiply, which is why their logarithm, the entropy, adds.',
    },
    {
      id: 'doubled-temperature',
      prompt:
        'At 300 K, an excited state is one millionth as likely as the ground state. What is that ratio at 600 K?',
      answer: 'One in a thousand',
      wrongChoices: {
        'linear-boltzmann': 'One in half a million',
        'inverted-exponent': 'One in a trillion',
      },
      explanation:
        'Doubling $T$ halves the exponent, which takes the square root of the Boltzmann factor. The state becomes a thousand times more likely.',
    },
    {
      id: 'at-the-fermi-level',
      prompt:
        'In a metal at room temperature, an electron state lies exactly at the chemical potential. What is its mean occupation?',
      answer: 'One half',
      wrongChoices: {
        'sharp-fermi-edge': 'Exactly one',
        'swapped-statistics': 'Far more than one',
      },
      explanation:
        'With $E = \\mu$ the exponential equals 1, so $f = 1/2$ at any temperature above zero. The state is as likely to be full as empty.',
    },
  ],
};
