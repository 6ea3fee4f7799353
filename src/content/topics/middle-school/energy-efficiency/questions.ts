import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'energy-efficiency',
  misconceptions: {
    'missing-half': {
      title: 'Dropping the half in kinetic energy',
      hint: 'Look again at the kinetic energy formula. What number stands at the front?',
    },
    'unsquared-speed': {
      title: 'Forgetting to square the speed',
      hint: 'Kinetic energy grows faster than speed does. How does $v$ appear in the formula?',
    },
    'unconverted-grams': {
      title: 'Leaving a mass in grams',
      hint: 'Joules go with kilograms. Convert the mass before you use it.',
    },
    'mass-for-weight': {
      title: 'Leaving out gravity',
      hint: 'The energy of height is the weight times the height. Did you use the weight, or only the mass?',
    },
    'missing-square-root': {
      title: 'Stopping at the speed squared',
      hint: 'The energy gives you $v^2$. What is the last step that gets you to $v$ itself?',
    },
    'inverted-efficiency': {
      title: 'Swapping useful and total energy',
      hint: 'The useful output is only a part of the input, so it must be the smaller one. Is that true in your answer?',
    },
    'wasted-for-useful': {
      title: 'Mixing up useful and wasted energy',
      hint: 'The input splits in two, and efficiency describes the useful part. Did you work with the useful part or the wasted part, and which one do you need?',
    },
    'added-stores': {
      title: 'Adding a part to the total',
      hint: 'The energy at the top is all there is. Later on, that same amount is shared between two stores.',
    },
    'all-energy-converted': {
      title: 'Assuming all the energy is converted',
      hint: 'Only part of the starting energy ends up in this form. Where is the rest?',
    },
    'energy-used-up': {
      title: 'Thinking energy gets used up',
      hint: 'Energy can move and spread out, but it cannot vanish. What happens when you rub your hands together?',
    },
    'friction-stores-energy': {
      title: 'Thinking friction stores energy for later',
      hint: 'If the energy were waiting in the brakes like a wound-up spring, what would happen when you let go of them?',
    },
    'steeper-is-faster': {
      title: 'Thinking a steeper path ends faster',
      hint: 'A steep slide gets you down sooner. Does it change how much potential energy you start with?',
    },
    'longer-is-faster': {
      title: 'Thinking a longer path ends faster',
      hint: 'You speed up for longer, but more gently. What decides how much energy there is to turn into speed?',
    },
    'output-for-efficiency': {
      title: 'Thinking more output is more efficient',
      hint: 'Efficiency is a share, not an amount. Compare each output with its own input.',
    },
    'input-for-efficiency': {
      title: 'Thinking less input is more efficient',
      hint: 'A device can take in little and still waste most of it. Compare each output with its own input.',
    },
    'doubled-for-squared': {
      title: 'Doubling instead of squaring',
      hint: 'Squaring a number means multiplying it by itself, not by two.',
    },
  },
  templates: [
    {
      id: 'flying-ball',
      prompt: 'A {m} {ball} flies through the air at {v}. How much kinetic energy does it have?',
      parameters: {},
      variants: [
        { ball: 'tennis ball', m: '58 g', v: '22 to 40 step 2 m/s' },
        { ball: 'baseball', m: '145 g', v: '20 to 36 step 2 m/s' },
        { ball: 'volleyball', m: '270 g', v: '12 to 20 step 2 m/s' },
      ],
      steps: [
        {
          text: 'Square the speed, then multiply by half the mass in kilograms.',
          formulaId: 'kinetic-energy',
          unknown: 'E_k',
        },
      ],
      hintRules: {
        'missing-half': '2*E_k',
        'unsquared-speed': 'm*v/2',
        'unconverted-grams': '1000*E_k',
        'doubled-for-squared': 'm*v',
      },
    },
    {
      id: 'cat-in-tree',
      prompt:
        'A {m} cat gains {E_p} of potential energy by climbing a tree. How high does it climb?',
      parameters: { m: '3.5 to 5.5 step 0.5 kg', E_p: '120 to 280 step 20 J' },
      steps: [
        {
          text: 'Divide the energy by the weight of the cat.',
          formulaId: 'gravitational-potential-energy',
          unknown: 'h',
        },
      ],
      hintRules: { 'mass-for-weight': 'E_p/m' },
    },
    {
      id: 'coaster-drop',
      prompt:
        'A roller coaster is almost at rest on top of a hill, then drops by {h}. Ignoring friction, how fast is it going at the bottom?',
      parameters: { h: '16 to 48 step 4 m' },
      steps: [
        {
          text: 'All the potential energy that it loses becomes kinetic energy.',
          formulaId: 'speed-after-drop',
          unknown: 'v',
        },
      ],
      hintRules: { 'missing-square-root': 'v^2', 'missing-half': 'sqrt(g*h)' },
    },
    {
      id: 'partway-down',
      prompt:
        'A {m} skater starts from rest with {E} of potential energy. Partway down the ramp, she has {E_p} of it left. Ignoring friction, how fast is she going there?',
      parameters: {
        m: '42 to 56 step 2 kg',
        E: '900 to 1300 step 100 J',
        E_p: '300 to 550 step 50 J',
      },
      steps: [
        {
          text: 'The rest of her energy is now kinetic.',
          formulaId: 'mechanical-energy',
          unknown: 'E_k',
        },
        {
          text: 'Find the speed that has this kinetic energy.',
          formulaId: 'kinetic-energy',
          unknown: 'v',
        },
      ],
      hintRules: {
        'all-energy-converted': 'sqrt(2*E/m)',
        'added-stores': 'sqrt(2*(E + E_p)/m)',
        'missing-square-root': 'v^2',
      },
    },
    {
      id: 'phone-charger',
      prompt:
        'Charging a phone takes {E_in} from the outlet, and {E_out} of that ends up stored in the battery. What is the efficiency?',
      parameters: { E_in: '60 to 68 step 2 kJ', E_out: '44 to 52 step 2 kJ' },
      steps: [
        {
          text: 'Divide the useful energy by the total energy.',
          formulaId: 'energy-efficiency',
          unknown: 'eta',
        },
      ],
      hintRules: { 'inverted-efficiency': 'E_in/E_out', 'wasted-for-useful': '1 - eta' },
    },
    {
      id: 'engine-waste',
      prompt:
        'On a short trip, a car burns fuel that holds {E_in}. Its engine is {eta} efficient. How much energy does the engine waste?',
      parameters: { E_in: '24 to 64 step 8 MJ', eta: '22 to 32 step 2 %' },
      steps: [
        {
          text: 'The efficiency gives the useful part.',
          formulaId: 'energy-efficiency',
          unknown: 'E_out',
        },
        { text: 'Everything else is wasted.', formulaId: 'wasted-energy', unknown: 'E_wasted' },
      ],
      answerUnit: 'MJ',
      hintRules: { 'wasted-for-useful': 'E_out' },
    },
    {
      id: 'camping-panel',
      prompt:
        'A camping fridge needs {P_out} from a solar panel that is {eta} efficient. How much power must the sunlight bring to the panel?',
      parameters: { P_out: '35 to 65 step 5 W', eta: '16 to 22 step 2 %' },
      steps: [
        {
          text: 'The useful power is a fraction of the input, so divide by that fraction.',
          formulaId: 'power-efficiency',
          unknown: 'P_in',
        },
      ],
      hintRules: { 'inverted-efficiency': 'eta*P_out', 'wasted-for-useful': 'P_out/(1 - eta)' },
    },
    {
      id: 'village-turbine',
      prompt:
        'A mountain stream sends {Q} of water down a {h} drop to a generator that is {eta} efficient. Water has a density of {rho}. How much electric power does the generator make?',
      parameters: {
        Q: '0.20 to 0.60 step 0.10 m^3/s',
        h: '15 to 40 step 5 m',
        eta: '60 to 80 step 5 %',
        rho: '1000 kg/m^3',
      },
      steps: [
        {
          text: 'Find the potential energy that the water loses each second, and take the useful share.',
          formulaId: 'hydroelectric-power',
          unknown: 'P',
        },
      ],
      answerUnit: 'kW',
      hintRules: {
        'all-energy-converted': 'P/eta',
        'mass-for-weight': 'P/g',
        'inverted-efficiency': 'P/eta^2',
      },
    },
    {
      id: 'three-times-the-speed',
      prompt: 'A scooter speeds up from 2 m/s to 6 m/s. What happens to its kinetic energy?',
      answer: 'It is 9 times as large',
      wrongChoices: {
        'unsquared-speed': 'It is 3 times as large',
        'doubled-for-squared': 'It is 6 times as large',
      },
      explanation:
        'The speed is 3 times as large, and kinetic energy depends on the speed squared: 3 × 3 = 9.',
    },
    {
      id: 'braking-bike',
      prompt:
        'You brake to a stop on a level bike path. What happens to most of your kinetic energy?',
      answer: 'It warms the brakes and the air',
      wrongChoices: {
        'energy-used-up': 'It is used up and no longer exists',
        'friction-stores-energy': 'It is kept as potential energy',
      },
      explanation:
        'Friction moves the energy into thermal stores. The brakes get hot first, and then they warm the air around them.',
    },
    {
      id: 'two-water-slides',
      prompt:
        'Two water slides start on the same platform and end in the same pool. One is short and steep, and the other long and gentle. Ignoring friction, which gives more speed at the bottom?',
      answer: 'Both give the same',
      wrongChoices: {
        'steeper-is-faster': 'The short, steep one',
        'longer-is-faster': 'The long, gentle one',
      },
      explanation:
        'You drop through the same height on both, so the same potential energy becomes kinetic energy. Only the time of the ride differs.',
    },
    {
      id: 'most-efficient-lamp',
      prompt: 'Three lamps each shine for one second. Which is the most efficient?',
      answer: '10 J in, 4 J of light out',
      wrongChoices: {
        'output-for-efficiency': '100 J in, 5 J of light out',
        'input-for-efficiency': '5 J in, 1 J of light out',
      },
      explanation:
        'Divide the light by the input: 4 out of 10 is 40%, 1 out of 5 is 20%, and 5 out of 100 is only 5%.',
    },
  ],
};
