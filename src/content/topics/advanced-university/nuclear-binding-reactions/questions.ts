import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'nuclear-binding-reactions',
  misconceptions: {
    'unbalanced-electrons': {
      title: 'Losing track of electrons in atomic masses',
      hint: 'An atomic mass includes $Z$ electrons. Count the electrons, and any positron, on both sides before you subtract.',
    },
    'positron-as-beta-minus': {
      title: 'Treating positron decay like electron decay',
      hint: 'The plain difference of atomic masses works for beta-minus decay. Here the daughter atom needs one electron fewer. What else is left over?',
    },
    'total-for-per-nucleon': {
      title: 'Confusing total and per-nucleon binding',
      hint: 'A big nucleus has a large total just because it has many nucleons. What is each one’s share?',
    },
    'reversed-q': {
      title: 'Subtracting the masses in the wrong order',
      hint: 'Energy is released when mass disappears. Which side of this reaction is heavier?',
    },
    'ignored-recoil': {
      title: 'Forgetting the recoil of the daughter',
      hint: 'The parent was at rest, so the momenta afterward must cancel. Can the daughter stay still?',
    },
    'heavier-gets-more': {
      title: 'Giving the heavier product more energy',
      hint: 'The two products have equal momenta. In $K = p^2/2m$, which mass gives more energy?',
    },
    'radius-scaling': {
      title: 'Scaling the radius with the nucleon count',
      hint: 'Each nucleon adds the same volume. How does the radius of a sphere grow with its volume?',
    },
    'fixed-nuclear-size': {
      title: 'Thinking all nuclei are the same size',
      hint: 'Nucleons pack like molecules in a drop of water. What happens to a drop when you add more?',
    },
    'ignored-efficiency': {
      title: 'Equating electric power with fission power',
      hint: 'Only part of the core’s heat becomes electricity. Must the core supply more or less than the plant delivers?',
    },
    'inverted-efficiency': {
      title: 'Applying an efficiency backward',
      hint: 'The electric power is what remains after the losses. Should the heat come out larger or smaller than it?',
    },
    'base-ten-logarithm': {
      title: 'Undoing an exponential with the wrong log',
      hint: 'The beam falls as a power of $e$. Which logarithm undoes that?',
    },
    'linear-attenuation': {
      title: 'Treating attenuation as linear',
      hint: 'Each layer removes the same fraction of what reaches it, not the same amount. What kind of function does that?',
    },
    'binding-is-stored': {
      title: 'Thinking binding energy is stored energy',
      hint: 'Binding energy is what you must supply to take a nucleus apart. If energy comes out, has the system gone up or down?',
    },
    'nucleons-destroyed': {
      title: 'Thinking nucleons turn into energy',
      hint: 'Add up the mass numbers on both sides of a nuclear reaction. Is any nucleon missing?',
    },
    'fusion-always-pays': {
      title: 'Thinking fusion always releases energy',
      hint: 'Fusion pays only while it climbs the curve of binding energy per nucleon. Where on that curve is iron?',
    },
    'fission-always-pays': {
      title: 'Thinking fission always releases energy',
      hint: 'Find the fragments on the curve of binding energy per nucleon. Are they above or below iron?',
    },
    'barrier-as-q': {
      title: 'Confusing the barrier with the energy balance',
      hint: 'This reaction has a positive $Q$, so the energy balance already allows it. What keeps two nuclei from touching?',
    },
    'must-unbind-first': {
      title: 'Thinking nuclei must come apart to react',
      hint: 'Taking deuterium apart needs 2.2 MeV, far above $k_\\mathrm{B} T$ in a reactor. What smaller obstacle is there?',
    },
  },
  templates: [
    {
      id: 'dismantle-a-nucleus',
      prompt:
        'A neutral atom of {nuclide}, with {Z} protons and {N} neutrons, has a mass of {M}. How much energy does it take to pull its nucleus apart into separate nucleons at rest?',
      parameters: {},
      variants: [
        { nuclide: 'lithium-7', Z: '3', N: '4', M: '7.016003 u' },
        { nuclide: 'beryllium-9', Z: '4', N: '5', M: '9.012183 u' },
        { nuclide: 'nitrogen-14', Z: '7', N: '7', M: '14.003074 u' },
        { nuclide: 'oxygen-16', Z: '8', N: '8', M: '15.994915 u' },
      ],
      steps: [
        {
          text: 'Compare the atom with hydrogen atoms and neutrons, so that the electrons cancel.',
          formulaId: 'mass-defect',
          unknown: 'Delta_m',
        },
        {
          text: 'The missing mass has to be supplied as energy.',
          formulaId: 'rest-energy',
          unknown: 'E_0',
          inputs: { m: 'Delta_m' },
          result: 'E_B',
        },
      ],
      answerUnit: 'MeV',
      tolerancePct: 1,
      hintRules: { 'unbalanced-electrons': 'E_B - Z*electronMass*speedOfLight^2' },
    },
    {
      id: 'point-on-the-curve',
      prompt:
        'An ion trap gives the atomic mass of {nuclide} as {M}. Its nucleus has {Z} protons and {N} neutrons. What is its binding energy per nucleon?',
      parameters: {},
      variants: [
        { nuclide: 'calcium-40', Z: '20', N: '20', M: '39.962591 u' },
        { nuclide: 'zirconium-90', Z: '40', N: '50', M: '89.904699 u' },
        { nuclide: 'tin-120', Z: '50', N: '70', M: '119.902203 u' },
        { nuclide: 'lead-208', Z: '82', N: '126', M: '207.976652 u' },
      ],
      steps: [
        {
          text: 'The mass defect gives the total binding energy.',
          formulaId: 'nuclear-binding-energy',
          unknown: 'E_B',
        },
        {
          text: 'Share it among all the nucleons.',
          formulaId: 'binding-energy-per-nucleon',
          unknown: 'B',
          inputs: { A: 'Z + N' },
        },
      ],
      answerUnit: 'MeV',
      tolerancePct: 1,
      hintRules: {
        'total-for-per-nucleon': 'E_B',
        'unbalanced-electrons': 'B - Z*electronMass*speedOfLight^2/(Z + N)',
      },
    },
    {
      id: 'reaction-energy',
      prompt:
        'In {setting}, {first} ({m_1}) and {second} ({m_2}) become {third} ({m_3}) and {fourth} ({m_4}). What is $Q$, counted as positive if energy is released?',
      parameters: {},
      variants: [
        {
          setting: 'a fusion reactor’s blanket',
          first: 'lithium-6',
          m_1: '6.015123 u',
          second: 'a neutron',
          m_2: '1.008665 u',
          third: 'helium-4',
          m_3: '4.002603 u',
          fourth: 'tritium',
          m_4: '3.016049 u',
        },
        {
          setting: 'a control rod',
          first: 'boron-10',
          m_1: '10.012937 u',
          second: 'a neutron',
          m_2: '1.008665 u',
          third: 'lithium-7',
          m_3: '7.016003 u',
          fourth: 'helium-4',
          m_4: '4.002603 u',
        },
        {
          setting: 'a hospital cyclotron',
          first: 'oxygen-18',
          m_1: '17.999160 u',
          second: 'hydrogen',
          m_2: '1.007825 u',
          third: 'fluorine-18',
          m_3: '18.000937 u',
          fourth: 'a neutron',
          m_4: '1.008665 u',
        },
        {
          setting: 'a hot plasma',
          first: 'helium-3',
          m_1: '3.016029 u',
          second: 'deuterium',
          m_2: '2.014102 u',
          third: 'helium-4',
          m_3: '4.002603 u',
          fourth: 'hydrogen',
          m_4: '1.007825 u',
        },
      ],
      steps: [
        {
          text: 'The energy released is the mass before minus the mass after, times $c^2$.',
          formulaId: 'reaction-q-value',
          unknown: 'Q',
        },
      ],
      answerUnit: 'MeV',
      hintRules: { 'reversed-q': '-Q' },
    },
    {
      id: 'positron-endpoint',
      prompt:
        'The PET tracer {parent} (atomic mass {m_P}) decays to {daughter} (atomic mass {m_D}) by emitting a positron and a neutrino. How much kinetic energy do the products share?',
      parameters: {},
      variants: [
        { parent: 'carbon-11', m_P: '11.011433 u', daughter: 'boron-11', m_D: '11.009305 u' },
        { parent: 'nitrogen-13', m_P: '13.005739 u', daughter: 'carbon-13', m_D: '13.003355 u' },
        { parent: 'oxygen-15', m_P: '15.003066 u', daughter: 'nitrogen-15', m_D: '15.000109 u' },
        { parent: 'fluorine-18', m_P: '18.000937 u', daughter: 'oxygen-18', m_D: '17.999160 u' },
      ],
      steps: [
        {
          text: 'Besides the neutral daughter, the decay leaves a positron and one spare atomic electron.',
          formulaId: 'decay-q-value',
          unknown: 'Q',
          inputs: { m_x: '2*electronMass' },
        },
      ],
      answerUnit: 'MeV',
      hintRules: {
        'unbalanced-electrons': 'Q + electronMass*speedOfLight^2',
        'positron-as-beta-minus': '(m_P - m_D)*speedOfLight^2',
      },
    },
    {
      id: 'alpha-line',
      prompt:
        'A resting {element} nucleus of mass number {A} releases {Q} as it alpha decays to its daughter’s ground state. What kinetic energy does a precise detector record for the alpha particle?',
      parameters: {},
      variants: [
        { element: 'radium', A: '224', Q: '5.789 MeV' },
        { element: 'actinium', A: '225', Q: '5.935 MeV' },
        { element: 'curium', A: '244', Q: '5.902 MeV' },
        { element: 'polonium', A: '212', Q: '8.954 MeV' },
      ],
      steps: [
        {
          text: 'With equal momenta, the two products share the energy in inverse proportion to their masses.',
          formulaId: 'alpha-kinetic-energy',
          unknown: 'K',
        },
      ],
      answerUnit: 'MeV',
      tolerancePct: 0.5,
      hintRules: { 'ignored-recoil': 'Q', 'heavier-gets-more': 'Q - K' },
    },
    {
      id: 'daily-fuel',
      prompt:
        'A nuclear plant delivers {P} of electricity at an efficiency of {eta}. Each fission of uranium-235 (molar mass {M}) gives {Q} of heat. What mass of it must fission in {t}?',
      parameters: {
        P: '600 to 1400 step 100 MW',
        eta: '31 to 36 step 1 %',
        M: '235 g/mol',
        Q: '195 MeV',
        t: '24 h',
      },
      steps: [
        {
          text: 'Find the heat that the core must supply.',
          result: 'E',
          expression: 'P*t/eta',
          kind: 'energyMagnitude',
        },
        {
          text: 'Count the fissions, and turn that number of nuclei into a mass.',
          formulaId: 'fuel-energy-release',
          unknown: 'm',
        },
      ],
      answerUnit: 'kg',
      hintRules: { 'ignored-efficiency': 'm*eta', 'inverted-efficiency': 'm*eta^2' },
    },
    {
      id: 'scattering-target',
      prompt:
        'You are planning to scatter electrons from {element} nuclei of mass number {A}. What nuclear radius should you expect?',
      parameters: {},
      variants: [
        { element: 'calcium', A: '48' },
        { element: 'zirconium', A: '90' },
        { element: 'tin', A: '124' },
        { element: 'gold', A: '197' },
      ],
      steps: [
        {
          text: 'Nuclear matter has a fixed density, so the volume is proportional to $A$.',
          formulaId: 'nuclear-radius',
          unknown: 'r',
        },
      ],
      answerUnit: 'fm',
      hintRules: { 'radius-scaling': 'nuclearRadiusConstant*A' },
    },
    {
      id: 'shield-thickness',
      prompt:
        'A narrow beam of gamma rays from cobalt-60 has an intensity of {I_0}. How thick must a shield of {material}, with an attenuation coefficient of {mu}, be to cut it to {I}?',
      parameters: { I_0: '40 to 90 step 10 mW/m^2', I: '1.0 to 3.5 step 0.5 mW/m^2' },
      variants: [
        { material: 'lead', mu: '0.67 1/cm' },
        { material: 'steel', mu: '0.42 1/cm' },
        { material: 'concrete', mu: '0.13 1/cm' },
      ],
      steps: [
        {
          text: 'Each layer removes the same fraction, so the intensity falls exponentially.',
          formulaId: 'radiation-attenuation',
          unknown: 'x',
        },
      ],
      answerUnit: 'cm',
      hintRules: {
        'base-ten-logarithm': 'log10(I_0/I)/mu',
        'linear-attenuation': '(1 - I/I_0)/mu',
      },
    },
    {
      id: 'source-of-fission-energy',
      prompt:
        'A uranium nucleus splits and releases energy. How do the products, taken together, compare with the original nucleus?',
      answer: 'They have more binding energy and less mass',
      wrongChoices: {
        'binding-is-stored': 'They have less binding energy and less mass',
        'nucleons-destroyed': 'They have fewer nucleons and therefore less mass',
      },
      explanation:
        'Every nucleon is still there, but more tightly bound. The extra binding energy is what left, and the rest mass fell by that energy divided by $c^2$.',
    },
    {
      id: 'iron-core',
      prompt:
        'The core of a massive star has turned to iron. Which reaction can now release nuclear energy there?',
      answer: 'Neither fusing nor splitting it',
      wrongChoices: {
        'fusion-always-pays': 'Fusing pairs of iron nuclei',
        'fission-always-pays': 'Splitting each iron nucleus in two',
      },
      explanation:
        'Iron lies at the peak of binding energy per nucleon. Nuclei twice as large and half as large are both bound less tightly, so either reaction absorbs energy.',
    },
    {
      id: 'nuclear-density',
      prompt:
        'One nucleus has 27 nucleons and another has 216. How does the density of the larger compare with that of the smaller?',
      answer: 'About the same',
      wrongChoices: {
        'fixed-nuclear-size': 'About 8 times as high',
        'radius-scaling': 'About 64 times lower',
      },
      explanation:
        'The radius goes as $A^{1/3}$, so it doubles. Eight times the mass fills eight times the volume.',
    },
    {
      id: 'why-fusion-needs-heat',
      prompt:
        'Fusing deuterium with tritium releases 17.6 MeV. Why must the fuel first be heated to about 100 million kelvins?',
      answer: 'To bring the nuclei close despite their repulsion',
      wrongChoices: {
        'barrier-as-q': 'To supply the extra rest mass of the two products',
        'must-unbind-first': 'To break the nuclei into free protons and neutrons',
      },
      explanation:
        'The strong force acts only within a few femtometers. Only fast nuclei get far enough up the electric barrier to have a useful chance of tunneling through the rest.',
    },
  ],
};
