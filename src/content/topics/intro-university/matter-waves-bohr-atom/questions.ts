import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'matter-waves-bohr-atom',
  misconceptions: {
    'photon-formula': {
      title: 'Treating a massive particle as a photon',
      hint: '$\\lambda = hc/E$ assumes $E = pc$. How does a slow particle’s momentum depend on its mass and kinetic energy?',
    },
    'swapped-planck-constants': {
      title: 'Mixing up the two Planck constants',
      hint: 'You are off by a factor of $2\\pi$. Does this relation use $h$ or $\\hbar$?',
    },
    'missing-two': {
      title: 'Dropping the 2 in the kinetic energy',
      hint: 'Write $\\frac{1}{2}mv^2$ in terms of $p = mv$. Where does the half end up?',
    },
    'unsquared-level': {
      title: 'Not squaring the quantum number',
      hint: 'Bohr’s orbits are not evenly spaced. With what power of $n$ do the radius and the energy change?',
    },
    'single-level': {
      title: 'Using one level instead of a difference',
      hint: 'The photon carries the change in the atom’s energy. Where does the electron start, and where does it end?',
    },
    'nuclear-charge': {
      title: 'Mishandling the nuclear charge',
      hint: 'A larger nuclear charge pulls the orbit in, and also attracts harder at any radius. How often does $Z$ enter here?',
    },
    'assumed-ground-state': {
      title: 'Assuming the ground state',
      hint: 'This electron is not in the lowest level. How does the result depend on $n$?',
    },
    'heavier-is-longer': {
      title: 'Giving more momentum a longer wave',
      hint: 'At equal kinetic energy, which particle has more momentum? Is $p$ above or below the line in de Broglie’s relation?',
    },
    'even-levels': {
      title: 'Picturing evenly spaced levels',
      hint: 'The energies go as $-1/n^2$. Work out the first few, and compare the gaps instead of counting rungs.',
    },
    'higher-gaps-larger': {
      title: 'Thinking higher levels are farther apart',
      hint: 'The orbits spread out as $n$ grows, but what do the energies $-1/n^2$ do?',
    },
    'partial-absorption': {
      title: 'Thinking an atom absorbs any photon',
      hint: 'A photon is absorbed whole, and a bound electron must end on a level. Is there one at that energy?',
    },
    'electrons-collide': {
      title: 'Thinking electrons need each other to interfere',
      hint: 'The wavelength $h/p$ belongs to a single electron. Does its wave need a partner to pass through both slits?',
    },
    'electron-smears': {
      title: 'Thinking one electron lands as a smear',
      hint: 'The wave gives the probability of each landing place. Does a detector ever find part of an electron?',
    },
  },
  templates: [
    {
      id: 'surface-diffraction',
      prompt:
        'To map the atoms on a crystal’s surface, a lab fires electrons at it with a kinetic energy of {K}. What is their wavelength? Give three significant figures.',
      parameters: { K: '40 to 220 step 10 eV' },
      steps: [
        {
          text: 'The momentum is $\\sqrt{2mK}$, and the wavelength is $h$ divided by it.',
          formulaId: 'de-broglie-kinetic-energy',
          unknown: 'lambda',
          inputs: { m: 'electronMass' },
        },
      ],
      answerUnit: 'nm',
      hintRules: {
        'photon-formula': 'planckConstant*speedOfLight/K',
        'missing-two': 'sqrt(2)*lambda',
        'swapped-planck-constants': 'lambda/(2*pi)',
      },
    },
    {
      id: 'neutron-selector',
      prompt:
        'A study of a protein crystal needs neutrons with a wavelength of {lambda}. What speed should the beam’s velocity selector let through?',
      parameters: { lambda: '0.20 to 0.48 step 0.02 nm' },
      steps: [
        {
          text: 'The wavelength fixes the momentum $mv$.',
          formulaId: 'de-broglie-wavelength',
          unknown: 'v',
          inputs: { m: 'neutronMass' },
        },
      ],
      hintRules: {
        'swapped-planck-constants': 'v/(2*pi)',
        'photon-formula': 'sqrt(2*planckConstant*speedOfLight/(lambda*neutronMass))',
      },
    },
    {
      id: 'nebula-line',
      prompt:
        'In a glowing nebula, the electron of a hydrogen atom drops from level {n_2} to level {n_1}. What is the wavelength of the photon?',
      parameters: {},
      variants: [
        { n_1: '1', n_2: '2 to 4 step 1' },
        { n_1: '2', n_2: '4 to 6 step 1' },
        { n_1: '3', n_2: '4 to 7 step 1' },
      ],
      steps: [
        {
          text: 'The photon carries the difference between the two levels.',
          formulaId: 'rydberg-formula',
          unknown: 'lambda',
          inputs: { Z: '1' },
        },
      ],
      answerUnit: 'nm',
      tolerancePct: 1,
      hintRules: {
        'unsquared-level': '1/(rydbergConstant*(1/n_1 - 1/n_2))',
        'single-level': 'n_2^2/rydbergConstant',
      },
    },
    {
      id: 'strip-an-ion',
      prompt:
        'In a fusion plasma, a {element} ion (atomic number {Z}) has one electron left, in level {n}. What is the least energy that removes it?',
      parameters: { n: '2 to 5 step 1' },
      variants: [
        { element: 'helium', Z: '2' },
        { element: 'lithium', Z: '3' },
        { element: 'beryllium', Z: '4' },
        { element: 'carbon', Z: '6' },
      ],
      steps: [
        {
          text: 'Find the energy of the bound electron.',
          formulaId: 'bohr-energy-level',
          unknown: 'E_n',
        },
        {
          text: 'It is free once its energy has been raised to zero.',
          result: 'E',
          expression: '-E_n',
          kind: 'energyMagnitude',
        },
      ],
      answerUnit: 'eV',
      hintRules: {
        'nuclear-charge': 'E/Z',
        'unsquared-level': 'E*n',
        'assumed-ground-state': 'E*n^2',
      },
    },
    {
      id: 'giant-atom',
      prompt:
        'Radio telescopes detect hydrogen atoms in interstellar gas that are excited to level {n}. What radius does the Bohr model give such an atom?',
      parameters: { n: '60 to 170 step 10' },
      steps: [
        {
          text: 'The radius grows as the square of the level number.',
          formulaId: 'bohr-orbit-radius',
          unknown: 'r_n',
          inputs: { Z: '1' },
        },
      ],
      answerUnit: 'nm',
      hintRules: { 'unsquared-level': 'n*bohrRadius' },
    },
    {
      id: 'orbital-speed',
      prompt:
        'The Bohr model ignores relativity. To check whether that is safe, find the speed of the only electron of a {element} ion (atomic number {Z}) in orbit number {n}.',
      parameters: { n: '2 to 4 step 1' },
      variants: [
        { element: 'boron', Z: '5' },
        { element: 'nitrogen', Z: '7' },
        { element: 'neon', Z: '10' },
      ],
      steps: [
        { text: 'Find the radius of that orbit.', formulaId: 'bohr-orbit-radius', unknown: 'r_n' },
        {
          text: 'The angular momentum there is $n\\hbar$.',
          formulaId: 'bohr-angular-momentum',
          unknown: 'v',
          inputs: { m: 'electronMass', r: 'r_n' },
        },
      ],
      hintRules: {
        'nuclear-charge': 'v/Z',
        'unsquared-level': 'v*n',
        'swapped-planck-constants': '2*pi*v',
      },
    },
    {
      id: 'trapped-electron',
      prompt:
        'A tiny trap holds an electron so that its position has a standard deviation of {Delta_x}. What is the smallest possible standard deviation of its velocity?',
      parameters: { Delta_x: '1.5 to 9.5 step 0.5 nm' },
      steps: [
        {
          text: 'At best, the product of the spreads in position and momentum is $\\hbar/2$.',
          formulaId: 'position-velocity-uncertainty',
          unknown: 'Delta_v',
          inputs: { m: 'electronMass' },
        },
      ],
      answerUnit: 'km/s',
      hintRules: { 'swapped-planck-constants': '2*pi*Delta_v' },
    },
    {
      id: 'stellar-absorption',
      prompt:
        'In a hot star’s atmosphere, a helium ion (atomic number {Z}) with one electron absorbs a photon and jumps from level {n_1} to level {n_2}. What was the photon’s energy?',
      parameters: { Z: '2', n_1: '2 to 4 step 1', n_2: '5 to 8 step 1' },
      steps: [
        {
          text: 'The photon must match the gap between the levels.',
          formulaId: 'bohr-transition-energy',
          unknown: 'Delta_E',
        },
      ],
      answerUnit: 'eV',
      hintRules: {
        'nuclear-charge': 'Delta_E/Z',
        'single-level': 'rydbergEnergy*Z^2/n_2^2',
        'unsquared-level': 'rydbergEnergy*Z^2*(1/n_1 - 1/n_2)',
      },
    },
    {
      id: 'equal-energy-particles',
      prompt:
        'An electron and a proton each have 100 eV of kinetic energy. Which has the longer wavelength?',
      answer: 'The electron',
      wrongChoices: { 'heavier-is-longer': 'The proton', 'photon-formula': 'They are equal' },
      explanation:
        'At equal kinetic energy, $p = \\sqrt{2mK}$ is smaller for the lighter particle. The electron’s wavelength $h/p$ is about 43 times the proton’s.',
    },
    {
      id: 'shortest-line',
      prompt: 'Which of these jumps in hydrogen emits the photon with the shortest wavelength?',
      answer: 'Level 2 to level 1',
      wrongChoices: {
        'even-levels': 'Level 6 to level 2',
        'higher-gaps-larger': 'Level 9 to level 8',
      },
      explanation:
        'The gap from 2 to 1 is 10.2 eV. Level 2 lies only 3.4 eV below zero, so no jump that ends on it or above it can match that.',
    },
    {
      id: 'mismatched-photon',
      prompt:
        'Hydrogen’s lowest levels are at −13.6 eV, −3.4 eV and −1.5 eV. What happens when 11.0 eV photons shine through a thin gas of atoms in the ground state?',
      answer: 'They pass through without being absorbed',
      wrongChoices: {
        'partial-absorption': 'They lift atoms to level 2, with 0.8 eV to spare',
        'single-level': 'They ionize atoms, as 11.0 eV exceeds 3.4 eV',
      },
      explanation:
        'From the ground state the first gaps are 10.2 eV and 12.1 eV, and ionizing takes 13.6 eV. An 11.0 eV photon matches no gap and is too small to ionize.',
    },
    {
      id: 'one-at-a-time',
      prompt:
        'Electrons go through a double slit so rarely that only one is in flight at a time. What does the screen record?',
      answer: 'Single dots that add up to many fringes',
      wrongChoices: {
        'electrons-collide': 'Single dots that add up to two plain bands',
        'electron-smears': 'A faint set of fringes from each electron',
      },
      explanation:
        'Each electron is detected at one point, with a probability set by its own wave passing through both slits. The fringes appear as the dots accumulate.',
    },
  ],
};
