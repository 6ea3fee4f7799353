import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'relativistic-dynamics',
  misconceptions: {
    'linear-invariant': {
      title: 'Combining energy and momentum linearly',
      hint: '$E$, $pc$ and $mc^2$ are related as the sides of a right triangle. Which quantities do you subtract?',
    },
    'energy-as-mass': {
      title: 'Counting all the energy as mass',
      hint: 'The system is moving, so part of its energy belongs to that motion. Which combination is the same in every frame?',
    },
    'kinetic-total-mixup': {
      title: 'Mixing up kinetic and total energy',
      hint: 'Kinetic and total energy differ by the rest energy. Which one does the formula use, and which does the question mean?',
    },
    'newtonian-formula': {
      title: 'Using a low-speed formula near light speed',
      hint: 'That formula holds only when $v$ is far below $c$, with $K$ far below $mc^2$. Is that so here?',
    },
    'ignored-mass': {
      title: 'Treating a massive particle as massless',
      hint: '$E = pc$ needs the rest energy to be negligible. Compare it with the other energies here.',
    },
    'shift-for-wavelength': {
      title: 'Taking the Compton shift as the wavelength',
      hint: 'Compton’s formula gives a change in wavelength. What must it be added to?',
    },
    'cosine-for-shift': {
      title: 'Misreading the angle in the Compton shift',
      hint: 'Test your angular factor at 0°. A photon that goes straight on must not shift at all.',
    },
    'photon-for-electron': {
      title: 'Giving the photon’s share to the electron',
      hint: 'That is the energy that the scattered photon keeps. How much did it hand over?',
    },
    'ignored-recoil': {
      title: 'Conserving energy but not momentum',
      hint: 'Energy is only one of four conserved components. What is the total momentum before, and what carries it afterward?',
    },
    'doppler-direction': {
      title: 'Reversing the Doppler shift',
      hint: 'The ion runs into the oncoming wave crests. Does it meet them more or less often than the lab does?',
    },
    'masses-add': {
      title: 'Adding masses to get a system’s mass',
      hint: 'Energies and momenta add, but masses do not. Find the total $E$ and $\\mathbf{p}$ first.',
    },
    'lost-energy-lowers-mass': {
      title: 'Thinking a collision uses up mass',
      hint: 'The original particles are gone, but their total energy and momentum are not. What mass do those totals give?',
    },
    'proportional-shift': {
      title: 'Thinking the shift depends on wavelength',
      hint: 'Look at the right side of Compton’s formula. Does the incoming wavelength appear there?',
    },
    'energy-loss-for-shift': {
      title: 'Confusing energy loss with wavelength shift',
      hint: 'The harder photon does lose more energy. But which quantities set the change in its wavelength?',
    },
    'charge-forbids-pair': {
      title: 'Thinking a pair violates charge conservation',
      hint: 'Add up the charges of an electron and a positron. How does that compare with a photon’s charge?',
    },
  },
  templates: [
    {
      id: 'identify-a-track',
      prompt:
        'A detector measures a particle’s total energy as {E}, and the curve of its track gives a momentum of {p}. What is its mass?',
      parameters: {},
      variants: [
        { E: '244 MeV', p: '200 MeV/c' },
        { E: '184 MeV', p: '151 MeV/c' },
        { E: '777 MeV', p: '600 MeV/c' },
        { E: '668 MeV', p: '450 MeV/c' },
        { E: '1233 MeV', p: '800 MeV/c' },
      ],
      steps: [
        {
          text: 'The mass is the invariant length of the four-momentum.',
          formulaId: 'energy-momentum-relation',
          unknown: 'm',
        },
      ],
      answerUnit: 'MeV/c^2',
      hintRules: {
        'linear-invariant': '(E - p*speedOfLight)/speedOfLight^2',
        'energy-as-mass': 'E/speedOfLight^2',
      },
    },
    {
      id: 'microscope-electron',
      prompt:
        'An electron microscope gives electrons of mass {m} a kinetic energy of {K}. How fast do they move?',
      parameters: { m: '511 keV/c^2', K: '100 to 300 step 20 keV' },
      steps: [
        {
          text: 'Add the rest energy to get the total.',
          formulaId: 'total-energy-kinetic-rest',
          unknown: 'E',
        },
        {
          text: 'The total energy is $\\gamma mc^2$, which fixes the speed.',
          formulaId: 'relativistic-total-energy',
          unknown: 'v',
        },
      ],
      answerUnit: 'c',
      hintRules: { 'newtonian-formula': 'sqrt(2*K/m)' },
    },
    {
      id: 'beam-momentum',
      prompt:
        'To set a steering magnet, an operator needs the momentum of a proton beam. Each proton has a mass of {m} and a kinetic energy of {K}. What is its momentum? Give three significant figures.',
      parameters: { m: '938 MeV/c^2', K: '400 to 1400 step 50 MeV' },
      steps: [
        {
          text: 'Put $E = K + mc^2$ into the energy–momentum relation.',
          formulaId: 'momentum-from-kinetic-energy',
          unknown: 'p',
        },
      ],
      answerUnit: 'MeV/c',
      hintRules: {
        'newtonian-formula': 'sqrt(2*m*K)',
        'ignored-mass': 'K/speedOfLight + m*speedOfLight',
      },
    },
    {
      id: 'time-of-flight',
      prompt:
        'A {particle} of mass {m} and momentum {p} flies between two counters {d} apart. How long does it take in the lab? Give three significant figures.',
      parameters: { p: '450 to 900 step 50 MeV/c', d: '6.00 to 12.00 step 1.50 m' },
      variants: [
        { particle: 'kaon', m: '494 MeV/c^2' },
        { particle: 'proton', m: '938 MeV/c^2' },
      ],
      steps: [
        { text: 'Find the total energy.', formulaId: 'energy-momentum-relation', unknown: 'E' },
        {
          text: 'The ratio of momentum to energy gives the speed.',
          formulaId: 'speed-from-momentum-energy',
          unknown: 'v',
        },
        {
          text: 'The distance and the speed are both measured in the lab.',
          formulaId: 'average-speed',
          unknown: 't',
        },
      ],
      answerUnit: 'ns',
      hintRules: { 'newtonian-formula': 'd*m/p', 'ignored-mass': 'd/speedOfLight' },
    },
    {
      id: 'scattered-x-ray',
      prompt:
        'In a cargo scanner, an X-ray photon of wavelength {lambda} scatters through {theta} from an electron that is nearly free and at rest. What is its new wavelength?',
      diagramId: 'relativistic-dynamics/compton',
      parameters: { lambda: '6.00 to 9.50 step 0.50 pm', theta: '105 to 165 step 10 deg' },
      steps: [
        {
          text: 'The recoil lengthens the wave by an amount that depends only on the angle.',
          formulaId: 'compton-scattered-wavelength',
          unknown: 'lambda_prime',
        },
      ],
      answerUnit: 'pm',
      hintRules: {
        'shift-for-wavelength': 'lambda_prime - lambda',
        'cosine-for-shift': 'lambda + comptonWavelength*cos(theta)',
      },
    },
    {
      id: 'compton-edge',
      prompt:
        'A {E} gamma ray from {isotope} scatters straight back from an electron at rest in a detector. How much kinetic energy does the electron receive?',
      parameters: {},
      variants: [
        { isotope: 'iodine-131', E: '364 keV' },
        { isotope: 'cesium-137', E: '662 keV' },
        { isotope: 'manganese-54', E: '835 keV' },
        { isotope: 'potassium-40', E: '1461 keV' },
      ],
      steps: [
        {
          text: 'Find the incoming wavelength.',
          formulaId: 'photon-energy-wavelength',
          unknown: 'lambda',
        },
        {
          text: 'Scattering straight back gives the largest shift.',
          formulaId: 'compton-scattered-wavelength',
          unknown: 'lambda_prime',
          inputs: { theta: '180 deg' },
        },
        {
          text: 'The electron gets the energy that the photon loses.',
          result: 'K',
          expression: 'E - planckConstant*speedOfLight/lambda_prime',
          kind: 'energyMagnitude',
        },
      ],
      answerUnit: 'keV',
      hintRules: { 'photon-for-electron': 'E - K', 'ignored-recoil': 'E' },
    },
    {
      id: 'production-threshold',
      prompt:
        'A {beam} beam (rest energy {E_1}) strikes protons at rest ({E_2}). The reaction leaves {products}, whose rest energies total {E_cm}. What is the least kinetic energy that a beam particle needs?',
      parameters: { E_2: '938.3 MeV' },
      variants: [
        {
          beam: 'proton',
          E_1: '938.3 MeV',
          products: 'two protons and a phi meson',
          E_cm: '2896.1 MeV',
        },
        {
          beam: 'proton',
          E_1: '938.3 MeV',
          products: 'two protons and an eta meson',
          E_cm: '2424.5 MeV',
        },
        {
          beam: 'proton',
          E_1: '938.3 MeV',
          products: 'a proton, a lambda and a kaon',
          E_cm: '2547.7 MeV',
        },
        {
          beam: 'negative pion',
          E_1: '139.6 MeV',
          products: 'a neutron and an eta meson',
          E_cm: '1487.4 MeV',
        },
      ],
      steps: [
        {
          text: 'At threshold, the center-of-momentum energy just equals the products’ rest energies.',
          formulaId: 'fixed-target-energy',
          unknown: 'E',
        },
        {
          text: 'Take away the beam particle’s rest energy.',
          result: 'K',
          expression: 'E - E_1',
          kind: 'energyMagnitude',
        },
      ],
      answerUnit: 'MeV',
      hintRules: { 'ignored-recoil': 'E_cm - E_1 - E_2', 'kinetic-total-mixup': 'E' },
    },
    {
      id: 'storage-ring-laser',
      prompt:
        'Ions in a storage ring fly at {u} straight toward a laser whose frequency in the lab is {f_s}. What is the light’s frequency in the ions’ frame?',
      parameters: { u: '0.340 to 0.700 step 0.030 c', f_s: '282, 385, 564 THz' },
      steps: [
        {
          text: 'The source approaches the ions, so its velocity of recession is negative.',
          formulaId: 'relativistic-doppler-frequency',
          unknown: 'f_o',
          inputs: { v: '-u' },
        },
      ],
      answerUnit: 'THz',
      hintRules: {
        'doppler-direction': 'f_s^2/f_o',
        'newtonian-formula': 'f_s*(1 + u/speedOfLight)',
      },
    },
    {
      id: 'two-photon-mass',
      prompt:
        'Two photons, each of energy $E$, fly apart at right angles. What is the invariant mass of the pair?',
      answer: '$\\sqrt{2}\\,E/c^2$',
      wrongChoices: {
        'masses-add': 'Zero',
        'energy-as-mass': '$2E/c^2$',
        'linear-invariant': '$(2 - \\sqrt{2})E/c^2$',
      },
      explanation:
        'The total energy is $2E$ and the total momentum is $\\sqrt{2}\\,E/c$, so $(Mc^2)^2 = 4E^2 - 2E^2$.',
    },
    {
      id: 'sticky-collision',
      prompt:
        'In a collider, a 7.0 GeV electron meets a 4.0 GeV positron head-on, and they merge into one new particle. Each had a mass of 0.511 MeV/c². What is the new particle’s mass?',
      answer: '10.6 GeV/c²',
      wrongChoices: {
        'masses-add': '1.022 MeV/c²',
        'lost-energy-lowers-mass': 'Zero',
        'energy-as-mass': '11.0 GeV/c²',
      },
      explanation:
        'The energies add to 11.0 GeV. Each beam has $pc \\approx E$, so the opposed momenta leave 3.0 GeV/c. Then $Mc^2 = \\sqrt{11.0^2 - 3.0^2}$ GeV.',
    },
    {
      id: 'pair-in-vacuum',
      prompt:
        'Can a lone 5 MeV photon in empty space turn into an electron and a positron, each of rest energy 0.511 MeV?',
      answer: 'No: energy and momentum cannot both balance',
      wrongChoices: {
        'ignored-recoil': 'Yes: it has more than the 1.022 MeV required',
        'charge-forbids-pair': 'No: the total electric charge would change',
      },
      explanation:
        'A photon’s invariant mass is zero, while the pair’s is at least $2m_\\mathrm{e}$. The invariant is conserved, so a nucleus or another photon has to take part.',
    },
    {
      id: 'compare-compton-shifts',
      prompt:
        'A 70 pm X-ray and a 2 pm gamma ray each scatter through 90° from a free electron at rest. Whose wavelength grows by more picometers?',
      answer: 'Neither: the shifts are equal',
      wrongChoices: {
        'proportional-shift': 'The X-ray’s: its wave is longer',
        'energy-loss-for-shift': 'The gamma ray’s: it hits harder',
      },
      explanation:
        'At 90° both shift by $h/m_\\mathrm{e} c$ = 2.43 pm. That costs the X-ray about 3% of its energy and the gamma ray more than half.',
    },
  ],
};
