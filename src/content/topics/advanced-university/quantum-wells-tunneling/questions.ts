import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'quantum-wells-tunneling',
  misconceptions: {
    'linear-levels': {
      title: 'Spacing the levels of a box evenly',
      hint: 'The wave number grows in step with $n$. How does kinetic energy depend on wave number?',
    },
    'reduced-constant': {
      title: 'Mixing up the two Planck constants',
      hint: 'The form with 8 in the denominator has already absorbed the factors of $\\pi$. Does it take $h$ or $\\hbar$?',
    },
    'level-for-gap': {
      title: 'Using a level instead of a gap',
      hint: 'The photon carries only the energy that the electron loses, and the lower level is not at zero.',
    },
    'squared-difference': {
      title: 'Squaring the difference of the levels',
      hint: 'Find each energy first and then subtract. A difference of squares is not the square of a difference.',
    },
    'uniform-probability': {
      title: 'Spreading the probability evenly',
      hint: 'A puck sliding between two walls is equally likely to be anywhere, but a standing wave is not. Sketch $|\\psi|^2$.',
    },
    'unsquared-amplitude': {
      title: 'Using the amplitude as a probability',
      hint: 'You have worked with the wave function itself. What turns an amplitude into a probability?',
    },
    'one-dimension-only': {
      title: 'Counting confinement along one axis only',
      hint: 'The electron is confined along all three axes, and none of its quantum numbers can be zero.',
    },
    'height-for-deficit': {
      title: 'Using the full height of the barrier',
      hint: 'The decay depends on how much energy the particle lacks, not on the height alone.',
    },
    'energy-for-deficit': {
      title: 'Using the particle’s energy in the barrier',
      hint: 'The energy $E$ sets the wave number outside. Inside, what matters is how far $E$ lies below the top.',
    },
    'energy-for-wave-number': {
      title: 'Comparing energies instead of wave numbers',
      hint: 'Reflection comes from a mismatch of wave numbers. How does $k$ depend on the kinetic energy?',
    },
    'width-not-squared': {
      title: 'Scaling energy inversely with width',
      hint: 'A narrower box shortens the wavelength and raises the momentum in proportion. What does that do to $p^2/2m$?',
    },
    'smaller-is-lower': {
      title: 'Thinking a smaller box means less energy',
      hint: 'The same half wave has to fit into less room. Does a shorter wavelength mean more momentum or less?',
    },
    'tunneling-costs-energy': {
      title: 'Thinking tunneling uses up energy',
      hint: 'The decay describes the amplitude of a state with one definite energy. What does amplitude tell you?',
    },
    'lifted-over-barrier': {
      title: 'Thinking the particle goes over the top',
      hint: 'A fixed barrier has no energy to give. Where would the extra come from?',
    },
    'linear-attenuation': {
      title: 'Scaling tunneling inversely with width',
      hint: 'Each extra slice of barrier multiplies the probability by the same factor.',
    },
    'center-most-likely': {
      title: 'Expecting every state to peak in the middle',
      hint: 'That is true of the ground state. Sketch a wave with two half wavelengths between the walls.',
    },
  },
  templates: [
    {
      id: 'atomic-chain-level',
      prompt:
        'A chain of metal atoms on an insulating surface confines an electron to a length of {L}. Treating the chain as an infinite well, what is the energy of the level $n$ = {n}?',
      parameters: { L: '1.2 to 3.0 step 0.2 nm', n: '2 to 4 step 1' },
      steps: [
        {
          text: 'The level fits $n$ half waves into the chain.',
          formulaId: 'infinite-well-energy',
          unknown: 'E_n',
          inputs: { m: 'electronMass' },
        },
      ],
      answerUnit: 'eV',
      hintRules: { 'linear-levels': 'E_n/n', 'reduced-constant': 'E_n/(4*pi^2)' },
    },
    {
      id: 'dye-color',
      prompt:
        'An electron moves along a dye molecule as if in an infinite well {L} wide. What wavelength of light does it emit when it drops from level {n_2} to level {n_1}?',
      parameters: {},
      variants: [
        { L: '0.95 to 1.15 step 0.05 nm', n_2: '4', n_1: '3' },
        { L: '1.10 to 1.35 step 0.05 nm', n_2: '5', n_1: '4' },
        { L: '1.30 to 1.50 step 0.05 nm', n_2: '6', n_1: '5' },
      ],
      steps: [
        {
          text: 'Find the gap between the two levels.',
          formulaId: 'infinite-well-transition',
          unknown: 'Delta_E',
          inputs: { m: 'electronMass' },
        },
        {
          text: 'One photon carries that energy away.',
          formulaId: 'photon-energy-wavelength',
          unknown: 'lambda',
          inputs: { E: 'Delta_E' },
        },
      ],
      answerUnit: 'nm',
      hintRules: {
        'level-for-gap': 'lambda*(n_2^2 - n_1^2)/n_2^2',
        'squared-difference': 'lambda*(n_2^2 - n_1^2)',
      },
    },
    {
      id: 'near-the-wall',
      prompt:
        'An electron is in the ground state of an infinite well {L} wide. What is the probability of finding it within {d} of the left wall?',
      parameters: { L: '8.0 to 9.5 step 0.5 nm', d: '1.6 to 3.2 step 0.2 nm' },
      steps: [
        {
          text: 'Express the region as a fraction of the width.',
          result: 'f',
          expression: 'd/L',
          kind: 'fraction',
        },
        {
          text: 'Integrate $|\\psi|^2$ from the wall across that fraction.',
          formulaId: 'infinite-well-probability',
          unknown: 'P',
        },
      ],
      answerUnit: '%',
      hintRules: { 'uniform-probability': 'f', 'unsquared-amplitude': '(1 - cos(pi*f))/2' },
    },
    {
      id: 'nanocube-size',
      prompt:
        'In a cubic nanocrystal, an electron has an effective mass of {m}. What edge length gives it a ground-state energy of {E}? Treat the faces as infinite walls.',
      parameters: { m: '1.1e-31 to 1.5e-31 step 0.1e-31 kg', E: '0.15 to 0.45 step 0.05 eV' },
      steps: [
        {
          text: 'The ground state has one half wave along each of the three edges.',
          formulaId: 'cubic-box-energy',
          unknown: 'L',
          inputs: { n_x: '1', n_y: '1', n_z: '1' },
        },
      ],
      answerUnit: 'nm',
      hintRules: { 'one-dimension-only': 'L/sqrt(3)', 'reduced-constant': 'L/(2*pi)' },
    },
    {
      id: 'oxide-penetration',
      prompt:
        'An electron with an energy of {E} meets a thick oxide layer, a barrier {U_0} high. Over what distance into the oxide does its wave function fall by a factor of $e$?',
      parameters: { E: '0.80 to 1.20 step 0.10 eV', U_0: '2.8 to 3.4 step 0.1 eV' },
      steps: [
        {
          text: 'The missing energy sets the decay constant.',
          formulaId: 'barrier-decay-constant',
          unknown: 'kappa',
          inputs: { m: 'electronMass' },
        },
        {
          text: 'The amplitude has fallen by $e$ when $\\kappa d = 1$.',
          result: 'd',
          expression: '1/kappa',
          kind: 'length',
        },
      ],
      answerUnit: 'nm',
      hintRules: {
        'height-for-deficit': 'd*sqrt((U_0 - E)/U_0)',
        'energy-for-deficit': 'd*sqrt((U_0 - E)/E)',
      },
    },
    {
      id: 'junction-thickness',
      prompt:
        'Electrons of energy {E} strike the {U_0} barrier of a tunnel junction. Using the simple exponential estimate, with no prefactor, what width gives a transmission probability of {T}?',
      diagramId: 'quantum-wells-tunneling/tunneling',
      parameters: {
        E: '0.60 to 0.90 step 0.10 eV',
        U_0: '2.0 to 2.6 step 0.2 eV',
        T: '1.0e-6, 5.0e-6, 2.0e-5, 1.0e-4',
      },
      steps: [
        {
          text: 'Find how quickly the wave decays in the barrier.',
          formulaId: 'barrier-decay-constant',
          unknown: 'kappa',
          inputs: { m: 'electronMass' },
        },
        {
          text: 'The probability decays twice as fast as the amplitude.',
          formulaId: 'tunneling-probability-exponential',
          unknown: 'L',
        },
      ],
      answerUnit: 'nm',
      hintRules: { 'unsquared-amplitude': '2*L', 'height-for-deficit': 'L*sqrt((U_0 - E)/U_0)' },
    },
    {
      id: 'tip-retraction',
      prompt:
        'A scanning tunneling microscope reads {I_1}. In the gap, the wave function has a decay constant of {kappa}. What current flows after the tip is raised by {d}?',
      parameters: {
        I_1: '1.2 to 4.8 step 0.4 nA',
        kappa: '9.5 to 11.5 step 0.5 1/nm',
        d: '30 to 80 step 10 pm',
      },
      steps: [
        {
          text: 'The extra width multiplies the transmission by its own factor.',
          formulaId: 'tunneling-probability-exponential',
          unknown: 'T',
          inputs: { L: 'd' },
        },
        {
          text: 'The current is proportional to the transmission.',
          result: 'I_2',
          expression: 'I_1*T',
          kind: 'currentMagnitude',
        },
      ],
      answerUnit: 'nA',
      hintRules: { 'unsquared-amplitude': 'I_1*sqrt(T)' },
    },
    {
      id: 'step-echo',
      prompt:
        'A beam of {E} electrons reaches an abrupt interface, where the potential energy rises by {U_0}. What percentage of the electrons is reflected?',
      parameters: { E: '3.0 to 3.8 step 0.2 eV', U_0: '2.0 to 2.8 step 0.2 eV' },
      steps: [
        {
          text: 'The sudden change of wave number reflects part of the wave.',
          formulaId: 'step-reflection-probability',
          unknown: 'R',
        },
      ],
      answerUnit: '%',
      hintRules: {
        'unsquared-amplitude': 'sqrt(R)',
        'energy-for-wave-number': '(U_0/(2*E - U_0))^2',
      },
    },
    {
      id: 'halved-box',
      prompt:
        'An infinite well is slowly squeezed to half its width. What happens to the energy of an electron in its ground state?',
      answer: 'It quadruples',
      wrongChoices: {
        'width-not-squared': 'It doubles',
        'smaller-is-lower': 'It falls to a quarter',
      },
      explanation:
        'Half the width means half the wavelength and twice the momentum. Kinetic energy goes as momentum squared.',
    },
    {
      id: 'energy-after-tunneling',
      prompt:
        'A 2 eV electron tunnels through a barrier 5 eV high. The potential energy is zero on both sides. What is its kinetic energy afterward?',
      answer: 'Exactly 2 eV',
      wrongChoices: {
        'tunneling-costs-energy': 'Less than 2 eV',
        'lifted-over-barrier': 'At least 5 eV',
      },
      explanation:
        'Energy is conserved, so the wave has the same wavelength on both sides. Its smaller amplitude means only that few electrons get through.',
    },
    {
      id: 'doubled-barrier',
      prompt:
        'About one electron in a thousand tunnels through a certain barrier. Roughly what share gets through if its width is doubled?',
      answer: 'One in a million',
      wrongChoices: {
        'linear-attenuation': 'One in two thousand',
        'tunneling-costs-energy': 'None: they run out of energy',
      },
      explanation:
        'Doubling $L$ in $e^{-2\\kappa L}$ squares the probability, and a thousandth of a thousandth is a millionth.',
    },
    {
      id: 'second-state-position',
      prompt:
        'A particle is in the $n = 2$ state of an infinite well. Where is it most likely to be found?',
      answer: 'A quarter of the way in from either wall',
      wrongChoices: {
        'center-most-likely': 'At the center, midway between the two walls',
        'uniform-probability': 'Anywhere inside, with equal probability',
      },
      explanation:
        'The density $\\sin^2(2\\pi x/L)$ peaks at $L/4$ and $3L/4$. At the center it has a node.',
    },
  ],
};
