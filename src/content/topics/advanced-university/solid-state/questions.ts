import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'solid-state',
  misconceptions: {
    'detector-angle': {
      title: 'Using the full deflection as the Bragg angle',
      hint: 'The beam meets the planes at $\\theta$ and leaves at $\\theta$. By how much is it turned altogether?',
    },
    'one-way-path': {
      title: 'Counting the extra path only once',
      hint: 'The deeper ray travels farther on the way in and again on the way out.',
    },
    'one-electron-per-atom': {
      title: 'Assuming one free electron per atom',
      hint: 'Density and molar mass count the atoms. How many electrons does each one contribute?',
    },
    'ignored-spin': {
      title: 'Putting one electron in each wave state',
      hint: 'Each allowed wave vector has room for both spin directions. How does that change the sphere?',
    },
    'every-ion-scatters': {
      title: 'Thinking electrons hit every ion',
      hint: 'A perfectly regular lattice does not scatter an electron wave. What does?',
    },
    'half-drift': {
      title: 'Halving the drift speed',
      hint: 'Collisions come at random, so the mean time since the last one is the whole of $\\tau$, not half of it.',
    },
    'width-for-thickness': {
      title: 'Using the wrong dimension of a Hall strip',
      hint: 'A wider strip has a slower drift but more distance to build up voltage, so one dimension cancels. Which remains?',
    },
    'one-pair-only': {
      title: 'Counting only the nearest ion',
      hint: 'Each ion feels the whole lattice of alternating charges. Which constant adds them up?',
    },
    'ignored-repulsion': {
      title: 'Leaving out the repulsion of the ion cores',
      hint: 'Attraction alone would collapse the crystal. What does the Born exponent account for?',
    },
    'common-logarithm': {
      title: 'Using the base-10 logarithm',
      hint: 'The current grows as a power of $e$. Which logarithm undoes that?',
    },
    'celsius-for-kelvin': {
      title: 'Using degrees Celsius for thermal energy',
      hint: 'The thermal energy $k_\\mathrm{B}T$ is measured from absolute zero. Convert the temperature first.',
    },
    'linear-critical-field': {
      title: 'Letting the critical field fall linearly',
      hint: 'The critical field is almost level near absolute zero and falls fastest near $T_c$. Which curve does that?',
    },
    'zero-temperature-field': {
      title: 'Using the critical field at absolute zero',
      hint: 'Warming weakens superconductivity, so a smaller field is enough to destroy it.',
    },
    'half-gap': {
      title: 'Freeing only one electron of a pair',
      hint: 'Breaking a pair leaves two unpaired electrons, and each costs energy.',
    },
    'thermal-gap': {
      title: 'Equating the gap with the thermal energy',
      hint: '$k_\\mathrm{B}T_c$ gives only the scale. BCS theory supplies a numerical factor.',
    },
    'classical-electrons': {
      title: 'Treating electrons as a classical gas',
      hint: 'No two electrons can share a state. Can they all settle into the lowest one?',
    },
    'all-at-fermi-energy': {
      title: 'Giving every electron the Fermi energy',
      hint: 'Only a few states have any one energy. Is there room in them for every electron?',
    },
    'semiconductor-as-metal': {
      title: 'Treating a semiconductor as a poor metal',
      hint: 'Heat does increase scattering. In which material does it also change the number of carriers?',
    },
    'heat-frees-metal-electrons': {
      title: 'Thinking heat frees electrons in a metal',
      hint: 'A metal has all its carriers even at absolute zero. What else does heating change?',
    },
    'size-sets-fermi-energy': {
      title: 'Thinking more metal means more Fermi energy',
      hint: 'A larger block has more electrons, but also more closely spaced states. Which ratio matters?',
    },
    'box-size-only': {
      title: 'Enlarging the box but not the electron count',
      hint: 'The levels do move closer together. How many more electrons have to fit into them?',
    },
    'frozen-electrons': {
      title: 'Thinking cold stops a metal’s electrons',
      hint: 'A partly filled band has empty states right next to the filled ones. Is heat needed to reach them?',
    },
  },
  templates: [
    {
      id: 'powder-peak',
      prompt:
        'A diffractometer uses X-rays of wavelength {lambda}. A mineral powder gives a first-order peak where the beam is deflected by a total of {phi}. How far apart are the reflecting planes?',
      parameters: { lambda: '0.154, 0.179 nm', phi: '36.0 to 64.0 step 2.0 deg' },
      steps: [
        {
          text: 'The Bragg angle is half the total deflection.',
          formulaId: 'braggs-law',
          unknown: 'd',
          inputs: { theta: 'phi/2', m: '1' },
        },
      ],
      answerUnit: 'nm',
      hintRules: { 'detector-angle': 'lambda/(2*sin(phi))', 'one-way-path': '2*d' },
    },
    {
      id: 'metal-fermi-energy',
      prompt:
        'Each atom of {metal} gives up {z} free electrons. Its density is {rho} and its molar mass is {M}. What is its Fermi energy in the free-electron model? Give three significant figures.',
      parameters: {},
      variants: [
        { metal: 'magnesium', z: '2', rho: '1740 kg/m^3', M: '24.3 g/mol' },
        { metal: 'zinc', z: '2', rho: '7140 kg/m^3', M: '65.4 g/mol' },
        { metal: 'aluminum', z: '3', rho: '2700 kg/m^3', M: '27.0 g/mol' },
        { metal: 'calcium', z: '2', rho: '1550 kg/m^3', M: '40.1 g/mol' },
      ],
      steps: [
        {
          text: 'Count the free electrons in a cubic meter.',
          formulaId: 'free-electron-density',
          unknown: 'n',
        },
        {
          text: 'They fill the states up to the Fermi energy.',
          formulaId: 'fermi-energy',
          unknown: 'E_F',
        },
      ],
      answerUnit: 'eV',
      hintRules: { 'one-electron-per-atom': 'E_F/z^(2/3)', 'ignored-spin': 'E_F*2^(2/3)' },
    },
    {
      id: 'film-collision-time',
      prompt:
        'A thin film of {metal} on a chip has a resistivity of {rho} and a free-electron density of {n}. What is the mean time between an electron’s collisions?',
      parameters: {},
      variants: [
        { metal: 'gold', n: '5.9e28 1/m^3', rho: '2.4e-8 to 3.6e-8 step 0.2e-8 ohm*m' },
        { metal: 'copper', n: '8.5e28 1/m^3', rho: '1.9e-8 to 3.1e-8 step 0.2e-8 ohm*m' },
      ],
      steps: [
        {
          text: 'In the Drude model, the resistivity is set by the collision time.',
          formulaId: 'drude-resistivity',
          unknown: 'tau',
        },
      ],
      answerUnit: 'fs',
      hintRules: { 'half-drift': '2*tau' },
    },
    {
      id: 'wafer-doping',
      prompt:
        'A strip of doped silicon, {w} wide and {t} thick, carries {I} along its length. A {B} field through its thickness produces {V_H} across its width. What is the carrier density?',
      parameters: {
        w: '6.0 to 9.0 step 1.0 mm',
        t: '0.25 to 0.50 step 0.05 mm',
        I: '2.0 to 8.0 step 1.0 mA',
        B: '0.30 to 0.60 step 0.05 T',
        V_H: '1.5 to 6.0 step 0.5 mV',
      },
      steps: [
        {
          text: 'Charge builds up on the edges until its field balances the magnetic force.',
          formulaId: 'hall-voltage',
          unknown: 'n',
        },
      ],
      hintRules: { 'width-for-thickness': 'n*t/w' },
    },
    {
      id: 'salt-cohesion',
      prompt:
        'In a crystal of {salt}, neighboring ions are {r_0} apart. The Madelung constant is {alpha} and the Born exponent is {n}. What is the potential energy per ion pair, taking zero for separated ions?',
      parameters: { alpha: '1.748' },
      variants: [
        { salt: 'potassium bromide', r_0: '0.330 nm', n: '9.50' },
        { salt: 'potassium chloride', r_0: '0.315 nm', n: '9.00' },
        { salt: 'sodium fluoride', r_0: '0.231 nm', n: '7.00' },
        { salt: 'lithium chloride', r_0: '0.257 nm', n: '7.00' },
      ],
      steps: [
        {
          text: 'Sum the Coulomb energy over the lattice and correct for the repulsion of the cores.',
          formulaId: 'ionic-lattice-energy',
          unknown: 'U',
        },
      ],
      answerUnit: 'eV',
      hintRules: { 'one-pair-only': 'U/alpha', 'ignored-repulsion': 'U/(1 - 1/n)' },
    },
    {
      id: 'diode-sensor',
      prompt:
        'A temperature sensor passes {I} forward through an ideal diode. At {T} its saturation current is {I_0}. What voltage appears across it?',
      parameters: {
        I: '0.20 to 0.90 step 0.10 mA',
        T: '20 to 45 step 5 degC',
        I_0: '2.0e-14 to 8.0e-14 step 1.0e-14 A',
      },
      steps: [
        {
          text: 'The forward current grows exponentially with the voltage.',
          formulaId: 'diode-current',
          unknown: 'V',
        },
      ],
      hintRules: { 'common-logarithm': 'V/ln(10)', 'celsius-for-kelvin': 'V*(T - 273.15)/T' },
    },
    {
      id: 'superconducting-wire',
      prompt:
        'A long wire of {metal} superconducts below {T_c}, and its critical field at absolute zero is {B_0}. At {T}, how strong a field along the wire makes it resistive again?',
      parameters: { T: '1.60 to 2.80 step 0.20 K' },
      variants: [
        { metal: 'tin', T_c: '3.72 K', B_0: '30.5 mT' },
        { metal: 'indium', T_c: '3.41 K', B_0: '28.2 mT' },
        { metal: 'tantalum', T_c: '4.48 K', B_0: '83.0 mT' },
      ],
      steps: [
        {
          text: 'The critical field falls along a parabola, reaching zero at $T_c$.',
          formulaId: 'superconductor-critical-field',
          unknown: 'B_c',
        },
      ],
      answerUnit: 'mT',
      hintRules: { 'linear-critical-field': 'B_0*(1 - T/T_c)', 'zero-temperature-field': 'B_0' },
    },
    {
      id: 'pair-breaking-detector',
      prompt:
        'A telescope’s detector is a film of {metal}, held far below its critical temperature of {T_c}. By BCS theory, what is the lowest photon frequency that can break a Cooper pair?',
      parameters: {},
      variants: [
        { metal: 'aluminum', T_c: '1.20 to 1.40 step 0.05 K' },
        { metal: 'tantalum', T_c: '4.20 to 4.40 step 0.10 K' },
        { metal: 'titanium', T_c: '0.400 to 0.500 step 0.050 K' },
      ],
      steps: [
        {
          text: 'The energy that breaks a pair is proportional to the critical temperature.',
          formulaId: 'bcs-energy-gap',
          unknown: 'E_g',
        },
        {
          text: 'One photon has to supply all of it.',
          formulaId: 'photon-energy',
          unknown: 'f',
          inputs: { E: 'E_g' },
        },
      ],
      answerUnit: 'GHz',
      hintRules: { 'half-gap': 'f/2', 'thermal-gap': 'f/3.528' },
    },
    {
      id: 'electrons-at-zero',
      prompt:
        'A piece of silver is cooled almost to absolute zero. What kinetic energies do its free electrons have?',
      answer: 'Everything from zero to $E_F$',
      wrongChoices: {
        'classical-electrons': 'Almost zero for every electron',
        'all-at-fermi-energy': 'Exactly $E_F$ for every electron',
      },
      explanation:
        'The exclusion principle allows two electrons per wave state, so even the ground state of the metal fills every level up to the Fermi energy.',
    },
    {
      id: 'warming-two-samples',
      prompt:
        'A copper wire and a crystal of pure silicon are both warmed from 20 °C to 80 °C. What happens to their resistances?',
      answer: 'Copper’s rises and silicon’s falls',
      wrongChoices: {
        'semiconductor-as-metal': 'Both rise, as the ions vibrate more',
        'heat-frees-metal-electrons': 'Both fall, as more electrons are freed',
      },
      explanation:
        'Both scatter electrons more when warm. In silicon, though, the number of carriers that cross the gap grows exponentially, and that effect wins.',
    },
    {
      id: 'joined-blocks',
      prompt:
        'Two identical blocks of gold are welded into one. How does its Fermi energy compare with that of a single block?',
      answer: 'It is the same',
      wrongChoices: {
        'size-sets-fermi-energy': 'It is about 1.6 times as large',
        'box-size-only': 'It is about 0.63 times as large',
      },
      explanation:
        'The Fermi energy depends only on the number of electrons per volume. Doubling both leaves that density unchanged.',
    },
    {
      id: 'perfect-crystal',
      prompt:
        'Imagine a large copper crystal with no impurities or defects. What does its resistivity do as it is cooled toward absolute zero?',
      answer: 'It falls smoothly toward zero',
      wrongChoices: {
        'every-ion-scatters': 'It levels off, as the ions are still in the way',
        'frozen-electrons': 'It soars, as the electrons stop moving',
      },
      explanation:
        'Electron waves pass freely through a perfectly periodic lattice. With no defects, only thermal vibrations scatter them, and those fade on cooling.',
    },
  ],
};
