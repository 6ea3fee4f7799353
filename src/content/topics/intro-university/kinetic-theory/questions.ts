import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'kinetic-theory',
  misconceptions: {
    'used-celsius': {
      title: 'Using Celsius for molecular energy',
      hint: 'Molecules do not stop moving at 0 °C. Which temperature scale is proportional to their energy?',
    },
    'molar-mass-in-grams': {
      title: 'Leaving a molar mass in grams',
      hint: 'The gas constant is in joules, and a joule is built from kilograms. What unit is your molar mass in?',
    },
    'one-direction-only': {
      title: 'Losing the factor for three directions',
      hint: 'A molecule moves along three axes at once, and each holds an equal share of $\\langle v^2\\rangle$. Have you counted them all?',
    },
    'wrong-average-speed': {
      title: 'Mixing up the three typical speeds',
      hint: 'The peak, the mean and the rms of the Maxwell distribution are three different speeds. Which does this question involve?',
    },
    'diameter-as-radius': {
      title: 'Using a molecular diameter as the radius',
      hint: 'Two molecules touch when their centers are one diameter apart. Does your formula already double the length you gave it?',
    },
    'diffusion-missing-two': {
      title: 'Dropping the 2 in a diffusion distance',
      hint: 'The ratio $x^2/D$ gives only the rough time scale. What is the mean square displacement along one axis?',
    },
    'ignored-rotation': {
      title: 'Treating a diatomic gas as monatomic',
      hint: 'A molecule with two atoms can store energy by tumbling as well as by traveling. How many degrees of freedom is that, and does the gas also do work?',
    },
    'ignored-expansion': {
      title: 'Ignoring expansion in a heat capacity',
      hint: 'At constant pressure the gas expands as it warms. Have you counted that work, as well as every degree of freedom?',
    },
    'speed-follows-temperature': {
      title: 'Scaling speed in step with temperature',
      hint: 'Temperature is proportional to kinetic energy. How does that energy depend on speed?',
    },
    'square-for-root': {
      title: 'Squaring where a square root belongs',
      hint: 'Write $v^2 \\propto T$, and check which of the two has to change by the larger factor.',
    },
    'equal-speeds': {
      title: 'Thinking one temperature means one speed',
      hint: 'Temperature fixes the average of $\\tfrac12mv^2$. Can molecules of different mass then be equally fast?',
    },
    'faster-means-hotter': {
      title: 'Thinking faster molecules have more energy',
      hint: 'Kinetic energy depends on mass as well as speed. Which average do two gases at one temperature share?',
    },
    'diffusion-at-steady-speed': {
      title: 'Treating diffusion as steady travel',
      hint: 'A random walk keeps doubling back on itself. How does its typical distance grow with time?',
    },
    'diffusion-root-reversed': {
      title: 'Reversing the square root in diffusion',
      hint: 'A random walk keeps doubling back. Could it cover a longer distance at a higher average speed?',
    },
    'speed-shortens-path': {
      title: 'Confusing free path with time between hits',
      hint: 'Faster molecules do collide more often, but they also cover more ground each second. Are their targets any closer together?',
    },
    'pressure-held-fixed': {
      title: 'Changing temperature but not pressure',
      hint: 'The mean free path depends on $T/P$. What does the pressure do when a rigid tank is heated?',
    },
  },
  templates: [
    {
      id: 'planetary-air',
      prompt:
        'Near the surface of {world}, {gas} of molar mass {M} is at {T}. What is the rms speed of its molecules?',
      parameters: {},
      variants: [
        { world: 'Earth', gas: 'oxygen', M: '32.0 g/mol', T: '12 to 36 step 4 degC' },
        { world: 'Venus', gas: 'carbon dioxide', M: '44.0 g/mol', T: '440 to 470 step 10 degC' },
        { world: 'a tropical sea', gas: 'water vapor', M: '18.0 g/mol', T: '25 to 31 step 2 degC' },
      ],
      steps: [
        {
          text: 'The absolute temperature fixes the mean square speed.',
          formulaId: 'rms-speed-molar',
          unknown: 'v_rms',
        },
      ],
      hintRules: {
        'used-celsius': 'v_rms*sqrt((T - 273.15)/T)',
        'molar-mass-in-grams': 'v_rms/sqrt(1000)',
        'one-direction-only': 'v_rms/sqrt(3)',
      },
    },
    {
      id: 'kiln-molecule',
      prompt:
        'The air in a pottery kiln is at {T}. What is the mean translational kinetic energy of one of its molecules?',
      parameters: { T: '900 to 1250 step 50 degC' },
      steps: [
        {
          text: 'Each of the three directions of travel holds $\\tfrac12k_\\mathrm{B}T$.',
          formulaId: 'mean-molecular-kinetic-energy',
          unknown: 'E_k',
        },
      ],
      answerUnit: 'J',
      hintRules: { 'used-celsius': 'E_k*(T - 273.15)/T', 'one-direction-only': 'E_k/3' },
    },
    {
      id: 'unlabeled-flask',
      prompt:
        'A {V} flask holds {m} of an unknown gas at an absolute pressure of {P}. What is the rms speed of its molecules?',
      parameters: { V: '2.0, 2.5 L', m: '2.6 to 4.2 step 0.2 g', P: '95 to 125 step 10 kPa' },
      steps: [
        { text: 'The mass and the volume give the density.', formulaId: 'density', unknown: 'rho' },
        {
          text: 'Pressure and density fix the speed, whatever the gas is.',
          formulaId: 'kinetic-pressure',
          unknown: 'v_rms',
        },
      ],
      hintRules: { 'one-direction-only': 'sqrt(P/rho)' },
    },
    {
      id: 'vapor-cell',
      prompt:
        'A laser measurement shows that the most probable speed of the atoms in a cell of {metal} vapor is {v_p}. The molar mass is {M}. What is the temperature of the vapor?',
      parameters: {},
      variants: [
        { metal: 'rubidium', M: '85.5 g/mol', v_p: '245 to 280 step 5 m/s' },
        { metal: 'cesium', M: '133 g/mol', v_p: '195 to 220 step 5 m/s' },
        { metal: 'sodium', M: '23.0 g/mol', v_p: '550 to 620 step 10 m/s' },
      ],
      steps: [
        {
          text: 'The most probable speed is the peak of the Maxwell distribution.',
          formulaId: 'most-probable-speed',
          unknown: 'T',
        },
      ],
      hintRules: { 'wrong-average-speed': '2*T/3', 'molar-mass-in-grams': '1000*T' },
    },
    {
      id: 'coating-chamber',
      prompt:
        'A coating chamber holds argon at {T}. The atoms are {d} in diameter. To what pressure must the chamber be pumped for their mean free path to reach {lambda}?',
      parameters: { T: '295 to 325 step 10 K', d: '0.36 nm', lambda: '15 to 45 step 5 cm' },
      steps: [
        {
          text: 'Lowering the pressure thins out the targets in an atom’s way.',
          formulaId: 'mean-free-path',
          unknown: 'P',
          inputs: { r: 'd/2' },
        },
      ],
      answerUnit: 'Pa',
      hintRules: { 'diameter-as-radius': 'P/4' },
    },
    {
      id: 'collision-interval',
      prompt:
        'High in the stratosphere, nitrogen of molar mass {M} is at {T} and has a mean free path of {lambda}. How long does a molecule moving at the mean speed take to cover that path? Give three significant figures.',
      diagramId: 'kinetic-theory/random-walk',
      parameters: {
        M: '28.0 g/mol',
        T: '222 to 234 step 4 K',
        lambda: '2.50 to 8.50 step 0.50 um',
      },
      steps: [
        {
          text: 'The distance that a molecule covers each second is its mean speed.',
          formulaId: 'mean-molecular-speed',
          unknown: 'v_bar',
        },
        {
          text: 'It travels one mean free path for each collision.',
          result: 't',
          expression: 'lambda/v_bar',
          kind: 'time',
        },
      ],
      answerUnit: 'ns',
      hintRules: {
        'wrong-average-speed': 'lambda/sqrt(3*gasConstant*T/M)',
        'molar-mass-in-grams': 't*sqrt(1000)',
      },
    },
    {
      id: 'oxygen-in-tissue',
      prompt:
        'Oxygen spreads through tissue with a diffusion constant of {D}. How long does it take for its rms displacement along one axis to reach {x_rms}?',
      parameters: { D: '1.5e-9, 1.8e-9, 2.1e-9 m^2/s', x_rms: '30 to 95 step 5 um' },
      steps: [
        {
          text: 'In a random walk, the mean square displacement grows in proportion to time.',
          formulaId: 'diffusion-distance',
          unknown: 't',
        },
      ],
      answerUnit: 's',
      hintRules: { 'diffusion-missing-two': '2*t' },
    },
    {
      id: 'tent-air',
      prompt:
        'The {n} of air in a tent warms by {Delta_T} at constant pressure. Its diatomic molecules travel and rotate, but do not vibrate. How much heat does that air absorb?',
      parameters: { n: '110 to 230 step 20 mol', Delta_T: '6.0 to 14.0 step 2.0 K' },
      steps: [
        {
          text: 'Three directions of travel and two axes of rotation make five degrees of freedom.',
          formulaId: 'molar-heat-capacity',
          unknown: 'C_V',
          inputs: { f: '5' },
        },
        {
          text: 'At constant pressure the air also does work as it expands.',
          formulaId: 'mayers-relation',
          unknown: 'C_P',
        },
        {
          text: 'Scale up to the whole amount and the whole rise.',
          formulaId: 'molar-heat',
          unknown: 'Q',
          inputs: { C: 'C_P' },
        },
      ],
      answerUnit: 'kJ',
      hintRules: {
        'ignored-expansion': 'n*C_V*Delta_T',
        'ignored-rotation': '1.5*n*gasConstant*Delta_T',
      },
    },
    {
      id: 'double-the-speed',
      prompt:
        'A gas is at 300 K. At what temperature is the rms speed of its molecules twice as high?',
      answer: '1200 K',
      wrongChoices: { 'speed-follows-temperature': '600 K', 'square-for-root': '424 K' },
      explanation:
        'Twice the speed means four times the kinetic energy, and the absolute temperature is proportional to that energy.',
    },
    {
      id: 'diving-mixture',
      prompt:
        'A diver’s tank holds helium and oxygen at one temperature. On average, how do the light helium atoms compare with the oxygen molecules in speed and translational energy?',
      answer: 'Faster, with the same energy',
      wrongChoices: {
        'equal-speeds': 'Equally fast, with less energy',
        'faster-means-hotter': 'Faster, with more energy',
      },
      explanation:
        'Both average $\\tfrac32k_\\mathrm{B}T$ of translational energy. With an eighth of the mass, helium needs $\\sqrt8$ times the speed to carry it.',
    },
    {
      id: 'dye-in-gel',
      prompt:
        'A spot of dye in a gel diffuses about 1 mm in 15 minutes. About how long does it take to spread 4 mm?',
      answer: '4 hours',
      wrongChoices: {
        'diffusion-at-steady-speed': '1 hour',
        'diffusion-root-reversed': '30 minutes',
      },
      explanation:
        'The time grows as the square of the distance. Four times as far takes 16 times as long.',
    },
    {
      id: 'heated-tank-path',
      prompt:
        'A sealed, rigid tank of gas is heated to twice its absolute temperature. Treating the molecules as hard spheres, what happens to their mean free path?',
      answer: 'It is unchanged',
      wrongChoices: {
        'speed-shortens-path': 'It becomes shorter',
        'pressure-held-fixed': 'It becomes twice as long',
      },
      explanation:
        'The mean free path depends only on the size of the molecules and their number per volume, and neither changes. They cover the same paths in less time.',
    },
  ],
};
