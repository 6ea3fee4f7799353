import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'normal-modes',
  misconceptions: {
    'single-coupling': {
      title: 'Counting the coupling only once',
      hint: 'Both ends of the coupling move. How much does its length change when they move opposite ways, each by $x$?',
    },
    'ignored-coupling': {
      title: 'Leaving out the coupling',
      hint: 'Check whether the spring between the bodies changes length in this mode. If so, it adds to the restoring force.',
    },
    'full-beat': {
      title: 'Timing the round trip of the energy',
      hint: 'After the modes slip by a whole cycle, the motion is back where it began. How much slip moves it across once?',
    },
    'fixed-partner': {
      title: 'Treating a free body as a fixed wall',
      hint: 'Nothing holds the other body still. It recoils so that the center of mass stays put.',
    },
    'total-mass': {
      title: 'Using the total mass for a vibration',
      hint: 'The total mass governs the motion of the whole. Which mass governs the relative motion?',
    },
    'miscounted-springs': {
      title: 'Counting masses instead of gaps',
      hint: 'The half waves span the distance from wall to wall. How many springs is that?',
    },
    'linear-dispersion': {
      title: 'Treating a chain as a continuous string',
      hint: 'Frequency is proportional to wave number only for waves much longer than the spacing. Keep the sine.',
    },
    'added-directions': {
      title: 'Adding perpendicular wave numbers directly',
      hint: 'The two wave numbers are components of one vector. How do you find its length?',
    },
    'whole-waves': {
      title: 'Fitting whole waves instead of half waves',
      hint: 'Each mode number counts half wavelengths between the fixed edges.',
    },
    'amplitude-for-intensity': {
      title: 'Giving the amplitude ratio for intensity',
      hint: 'The mismatch of impedances gives the reflected amplitude. How does intensity depend on amplitude?',
    },
    'diatomic-for-triatomic': {
      title: 'Letting one bond push the central atom',
      hint: 'In this mode both bonds push the central atom the same way. How does that change its recoil?',
    },
    'coupling-always-acts': {
      title: 'Thinking coupling stiffens every mode',
      hint: 'A spring pushes back only if its length changes. Picture the middle spring in each mode.',
    },
    'endless-harmonics': {
      title: 'Expecting endless modes from a few masses',
      hint: 'A string has endless harmonics because it has endless moving parts. How many coordinates does this system have?',
    },
    'mode-per-spring': {
      title: 'Counting one mode for each spring',
      hint: 'Springs set the frequencies. The size of the matrix is set by the number of independent displacements.',
    },
    'modes-trade-energy': {
      title: 'Thinking normal modes exchange energy',
      hint: 'The bodies exchange energy, but each mode obeys an equation that does not contain the other.',
    },
    'body-as-mode': {
      title: 'Identifying a mode with one body',
      hint: 'A mode is a pattern of the whole system. Write the starting displacements as a sum of such patterns.',
    },
    'any-start-is-mode': {
      title: 'Thinking any in-phase start is a mode',
      hint: 'A mode fixes the ratio of the displacements as well as their signs. Which ratios does the symmetry allow?',
    },
  },
  templates: [
    {
      id: 'opposed-gliders',
      prompt:
        'Two {m} carts are each tied to a wall by a {k} spring, and to each other by a {k_c} spring. They are pulled apart by equal distances and released. What is their angular frequency?',
      parameters: {
        m: '200 to 450 step 50 g',
        k: '12 to 24 step 2 N/m',
        k_c: '5.0 to 9.0 step 1.0 N/m',
      },
      steps: [
        {
          text: 'Equal and opposite displacements start only the opposed mode.',
          formulaId: 'coupled-masses-antisymmetric-mode',
          unknown: 'omega_2',
        },
      ],
      hintRules: { 'single-coupling': 'sqrt((k + k_c)/m)', 'ignored-coupling': 'sqrt(k/m)' },
    },
    {
      id: 'pendulum-coupling',
      prompt:
        'Two pendulums, each {L} long with a {m} bob, have their bobs joined by a light spring. Swinging in opposite directions, they oscillate at {omega_2}. What is the spring constant?',
      parameters: {
        L: '0.60 to 0.90 step 0.05 m',
        m: '0.30 to 0.80 step 0.10 kg',
        omega_2: '5.0 to 6.4 step 0.2 rad/s',
      },
      steps: [
        {
          text: 'In the opposed mode, gravity and the spring both restore each bob.',
          formulaId: 'coupled-pendulums-antisymmetric-mode',
          unknown: 'k',
        },
      ],
      hintRules: { 'single-coupling': '2*k' },
    },
    {
      id: 'handover-time',
      prompt:
        'Two {m} carts are each tied to a wall by a {k} spring, and joined by a {k_c} spring. Cart 1 is displaced while cart 2 is held at equilibrium, and both are released. How long does the motion take to pass fully to cart 2?',
      diagramId: 'normal-modes/exchange',
      parameters: {
        m: '0.70 to 1.20 step 0.10 kg',
        k: '40 to 50 step 2 N/m',
        k_c: '2.5 to 4.0 step 0.5 N/m',
      },
      steps: [
        {
          text: 'Moving together, the carts leave the middle spring unstretched.',
          formulaId: 'spring-angular-frequency',
          unknown: 'omega',
          result: 'omega_1',
        },
        {
          text: 'Moving oppositely, they stretch it from both ends.',
          formulaId: 'coupled-masses-antisymmetric-mode',
          unknown: 'omega_2',
        },
        {
          text: 'The transfer is complete when the modes have slipped by half a cycle.',
          formulaId: 'mode-energy-transfer-time',
          unknown: 't',
        },
      ],
      tolerancePct: 5,
      hintRules: { 'full-beat': '2*t' },
    },
    {
      id: 'docked-spacecraft',
      prompt:
        'A {m_1} capsule docks with a {m_2} module in orbit. The docking ring acts as a spring of {k}. At what angular frequency do the two vibrate along their common axis?',
      parameters: {
        m_1: '6000 to 9000 step 500 kg',
        m_2: '11000 to 19000 step 2000 kg',
        k: '40 to 90 step 10 kN/m',
      },
      steps: [
        {
          text: 'Both bodies move about their fixed center of mass.',
          formulaId: 'two-mass-spring-frequency',
          unknown: 'omega',
        },
      ],
      hintRules: { 'fixed-partner': 'sqrt(k/m_1)', 'total-mass': 'sqrt(k/(m_1 + m_2))' },
    },
    {
      id: 'glider-chain',
      prompt:
        'On an air track, {N} gliders of {m} each are joined to one another and to both fixed ends by identical {k} springs. What is the angular frequency of mode {n}, counting the slowest as mode 1?',
      parameters: {
        N: '4 to 6 step 1',
        m: '150 to 300 step 50 g',
        k: '10.0 to 16.0 step 2.0 N/m',
        n: '2 to 3 step 1',
      },
      steps: [
        {
          text: 'The mode is a sine with $n$ half waves between the fixed ends.',
          formulaId: 'mass-chain-mode-frequency',
          unknown: 'omega_n',
        },
      ],
      tolerancePct: 1,
      hintRules: {
        'miscounted-springs': '2*sqrt(k/m)*sin(n*pi/(2*N))',
        'linear-dispersion': 'sqrt(k/m)*n*pi/(N + 1)',
      },
    },
    {
      id: 'asymmetric-stretch',
      prompt:
        'The linear molecule {molecule} has an atom of {m} on each side of a central atom of {M}. Its asymmetric stretch absorbs infrared light at {omega}. Modeling the bonds as two equal springs, how stiff is each?',
      parameters: {},
      variants: [
        { molecule: 'carbon dioxide', m: '16.0 u', M: '12.0 u', omega: '4.42e14 rad/s' },
        { molecule: 'carbon disulfide', m: '32.0 u', M: '12.0 u', omega: '2.89e14 rad/s' },
        { molecule: 'xenon difluoride', m: '19.0 u', M: '131 u', omega: '1.05e14 rad/s' },
        { molecule: 'beryllium fluoride', m: '19.0 u', M: '9.01 u', omega: '2.93e14 rad/s' },
      ],
      steps: [
        {
          text: 'The end atoms move one way while the central atom recoils the other way.',
          formulaId: 'triatomic-asymmetric-stretch',
          unknown: 'k',
        },
      ],
      hintRules: { 'fixed-partner': 'm*omega^2', 'diatomic-for-triatomic': 'omega^2/(1/m + 1/M)' },
    },
    {
      id: 'speaker-film',
      prompt:
        'The film of a panel loudspeaker is clamped in a frame {L_x} long and {L_y} wide. Waves cross it at {v}. What is the frequency of the mode with {n_x} half waves along its length and one across its width?',
      parameters: {
        L_x: '60 to 90 step 10 cm',
        L_y: '20 to 35 step 5 cm',
        v: '40 to 70 step 5 m/s',
        n_x: '2 to 4 step 1',
      },
      steps: [
        {
          text: 'The wave numbers along the two edges add as perpendicular components.',
          formulaId: 'membrane-mode-frequency',
          unknown: 'f',
          inputs: { n_y: '1' },
        },
      ],
      hintRules: { 'added-directions': 'v/2*(n_x/L_x + 1/L_y)', 'whole-waves': '2*f' },
    },
    {
      id: 'immersion-echo',
      prompt:
        'In an inspection tank, ultrasound travels through water of impedance {Z_1} and meets a block of {material}, of impedance {Z_2}, head on. What percentage of the intensity is reflected?',
      parameters: { Z_1: '1.48e6 Pa*s/m' },
      variants: [
        { material: 'acrylic', Z_2: '3.22e6 Pa*s/m' },
        { material: 'glass', Z_2: '1.31e7 Pa*s/m' },
        { material: 'aluminum', Z_2: '1.71e7 Pa*s/m' },
        { material: 'titanium', Z_2: '2.73e7 Pa*s/m' },
      ],
      steps: [
        {
          text: 'The mismatch sets the reflected amplitude, and intensity is its square.',
          formulaId: 'impedance-reflection-coefficient',
          unknown: 'R',
        },
      ],
      answerUnit: '%',
      hintRules: { 'amplitude-for-intensity': 'sqrt(R)' },
    },
    {
      id: 'stiffer-coupling',
      prompt:
        'Two identical pendulums are joined by a light spring. It is relaxed when both hang straight. You replace it with a stiffer one of the same length. What happens to the two mode frequencies?',
      answer: 'Only the higher one rises',
      wrongChoices: {
        'coupling-always-acts': 'Both of them rise together',
        'ignored-coupling': 'Neither of them changes',
      },
      explanation:
        'When the pendulums swing together the spring keeps its length, so that mode stays at $\\sqrt{g/L}$. Only the opposed mode stretches it.',
    },
    {
      id: 'mode-count',
      prompt:
        'Three carts on a straight track are joined to each other and to two walls by four light springs. How many normal modes are there?',
      answer: 'Three',
      wrongChoices: { 'mode-per-spring': 'Four', 'endless-harmonics': 'Infinitely many' },
      explanation:
        'Three displacements describe the system, so its stiffness matrix has three rows and three eigenvectors.',
    },
    {
      id: 'energy-in-modes',
      prompt:
        'One of two identical, weakly coupled pendulums is set swinging gently, and the motion passes back and forth between them. With no friction, what does the energy of each normal mode do?',
      answer: 'Each mode keeps a constant share',
      wrongChoices: {
        'modes-trade-energy': 'It drains steadily into the slower mode',
        'body-as-mode': 'It passes back and forth with the motion',
      },
      explanation:
        'The modes are independent oscillators, so each keeps its energy. Only their relative phase changes, and it decides on which pendulum they add.',
    },
    {
      id: 'pure-mode-start',
      prompt:
        'Two identical carts are tied to walls by equal springs and joined by a third. From which starting displacements, released at rest, do they move at a single frequency?',
      answer: '+2 cm and −2 cm',
      wrongChoices: { 'body-as-mode': '+2 cm and 0 cm', 'any-start-is-mode': '+2 cm and +0.5 cm' },
      explanation:
        'The modes have equal displacements, or equal and opposite ones. Every other start is a mixture of both, and so has two frequencies.',
    },
  ],
};
