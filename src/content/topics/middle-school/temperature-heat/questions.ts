import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'temperature-heat',
  misconceptions: {
    'dropped-minus-sign': {
      title: 'Losing the sign of a cold temperature',
      hint: 'Picture the thermometer. It has to climb up to zero first, and then on from there.',
    },
    'final-for-change': {
      title: 'Using a temperature instead of its change',
      hint: 'It did not start at zero degrees. By how many degrees does the temperature move?',
    },
    'change-for-final': {
      title: 'Stopping at the temperature change',
      hint: 'That is how many degrees it warms up. What temperature did it start from?',
    },
    'unconverted-grams': {
      title: 'Leaving a mass in grams',
      hint: 'The value for this material is given per kilogram, so the mass must be in kilograms too.',
    },
    'ignored-mass': {
      title: 'Leaving out the mass',
      hint: 'The value for a material describes exactly one kilogram of it. How much is there here?',
    },
    'ignored-change': {
      title: 'Leaving out the temperature change',
      hint: 'Specific heat capacity describes a change of just one degree. How many degrees are there here?',
    },
    'energy-for-time': {
      title: 'Stopping at the energy',
      hint: 'That is the number of joules needed. How many of them does the heater supply each second?',
    },
    'averaged-temperatures': {
      title: 'Averaging temperatures of unequal amounts',
      hint: 'Halfway is right only for equal masses. Which of the two should the result be closer to?',
    },
    'added-temperatures': {
      title: 'Adding temperatures together',
      hint: 'Heat flows from the hotter water to the colder. Could the mixture end up hotter than both?',
    },
    'swapped-masses': {
      title: 'Pairing a mass with the wrong temperature',
      hint: 'The larger amount of water has more say in the result. Check which mass goes with which temperature.',
    },
    'cold-flows': {
      title: 'Thinking that cold flows',
      hint: 'Cold is not a substance, so nothing can store it or pass it on. What does an object lose when it cools?',
    },
    'temperature-flows': {
      title: 'Mixing up heat and temperature',
      hint: 'Temperature is a reading that describes an object. What is it that really moves from one object to another?',
    },
    'touch-as-thermometer': {
      title: 'Trusting touch as a thermometer',
      hint: 'Both objects have had all night to match the room. What would a thermometer read on each of them?',
    },
    'insulators-make-heat': {
      title: 'Thinking some materials make warmth',
      hint: 'An object with no fuel or battery has no way to make heat. What else could make it feel less cold?',
    },
    'heat-always-warms': {
      title: 'Thinking heat always raises temperature',
      hint: 'Energy is still going in, but it has another job to do now. What is happening to the water?',
    },
    'boiling-cools': {
      title: 'Thinking boiling cools a heated pot',
      hint: 'The steam does carry energy away. What is the burner doing at the same time?',
    },
    'capacity-reversed': {
      title: 'Reading specific heat backward',
      hint: 'A high specific heat capacity means that each degree costs many joules. What will a fixed number of joules buy?',
    },
    'same-heat-same-rise': {
      title: 'Thinking equal heat means equal warming',
      hint: 'The heat and the mass are equal here. Which other quantity appears in $Q = mc\\Delta T$?',
    },
  },
  templates: [
    {
      id: 'frosty-morning',
      prompt:
        'A garden thermometer reads {T_1} at sunrise and {T_2} after lunch. By how much did the temperature rise?',
      parameters: { T_1: '-8.0 to -2.0 step 1.0 degC', T_2: '10 to 15 step 1 degC' },
      steps: [
        {
          text: 'Subtract the first reading from the second.',
          formulaId: 'temperature-change',
          unknown: 'Delta_T',
        },
      ],
      answerUnit: 'degC',
      hintRules: {
        'dropped-minus-sign': 'T_2 + T_1 - 2*273.15',
        'final-for-change': 'T_2 - 273.15',
      },
    },
    {
      id: 'warming-soup',
      prompt:
        'You warm {m} of soup from {T_1} to {T_2}. Its specific heat capacity is {c}. How much heat does it take in?',
      parameters: {
        m: '350 to 750 step 50 g',
        T_1: '16 to 22 step 2 degC',
        T_2: '65 to 80 step 5 degC',
        c: '3900 J/(kg*degC)',
      },
      steps: [
        {
          text: 'Find the change in temperature.',
          formulaId: 'temperature-change',
          unknown: 'Delta_T',
        },
        {
          text: 'Multiply the mass, the specific heat capacity and the change.',
          formulaId: 'specific-heat',
          unknown: 'Q',
        },
      ],
      answerUnit: 'kJ',
      hintRules: {
        'final-for-change': 'm*c*(T_2 - 273.15)',
        'unconverted-grams': '1000*Q',
        'ignored-mass': 'c*Delta_T',
      },
    },
    {
      id: 'mystery-metal',
      prompt:
        'A heater puts {Q} into a {m} block of metal, which warms by {Delta_T}. What is the specific heat capacity of the metal?',
      parameters: {},
      variants: [
        { Q: '5400 J', m: '0.50 kg', Delta_T: '12, 24, 28 degC' },
        { Q: '7200 J', m: '0.40 kg', Delta_T: '20, 40, 47 degC' },
        { Q: '9500 J', m: '0.75 kg', Delta_T: '14, 28, 33 degC' },
      ],
      steps: [
        {
          text: 'Share the heat over the kilograms and over the degrees.',
          formulaId: 'specific-heat',
          unknown: 'c',
        },
      ],
      answerUnit: 'J/(kg*degC)',
      hintRules: { 'ignored-mass': 'Q/Delta_T', 'ignored-change': 'Q/m' },
    },
    {
      id: 'sunny-stone',
      prompt:
        'A {m} stone starts at {T_1} and gains {Q} of heat in the sunshine. Its specific heat capacity is {c}. What temperature does it reach?',
      parameters: {
        m: '1.5, 2.0, 2.5 kg',
        T_1: '14 to 20 step 2 degC',
        Q: '24 to 36 step 4 kJ',
        c: '800 J/(kg*degC)',
      },
      steps: [
        {
          text: 'Find how many degrees the stone warms up.',
          formulaId: 'specific-heat',
          unknown: 'Delta_T',
        },
        {
          text: 'Add that to the starting temperature.',
          formulaId: 'temperature-change',
          unknown: 'T_2',
        },
      ],
      answerUnit: 'degC',
      hintRules: { 'change-for-final': 'Delta_T + 273.15', 'ignored-mass': 'T_1 + Q/c' },
    },
    {
      id: 'kettle-time',
      prompt:
        'A {P} kettle warms {m} of water by {Delta_T}. Water has a specific heat capacity of {c}. If no heat escapes, how long does it take?',
      parameters: {
        P: '1200, 1500, 1800 W',
        m: '0.40 to 0.80 step 0.10 kg',
        Delta_T: '60 to 80 step 5 degC',
        c: '4200 J/(kg*degC)',
      },
      steps: [
        {
          text: 'Divide the heat needed by the joules supplied each second.',
          formulaId: 'heating-time',
          unknown: 't',
        },
      ],
      hintRules: {
        'energy-for-time': 'm*c*Delta_T',
        'ignored-mass': 'c*Delta_T/P',
        'ignored-change': 'm*c/P',
      },
    },
    {
      id: 'dog-bath',
      prompt:
        'To wash a dog, you mix {m_1} of water at {T_1} with {m_2} of water at {T_2}. If no heat escapes, what is the temperature of the mixture?',
      parameters: {
        m_1: '5.0, 6.0, 7.0 kg',
        T_1: '56 to 62 step 2 degC',
        m_2: '11, 12, 13 kg',
        T_2: '16 to 22 step 2 degC',
      },
      steps: [
        {
          text: 'The cold water gains the heat that the hot water loses.',
          formulaId: 'mixing-temperature',
          unknown: 'T',
        },
      ],
      answerUnit: 'degC',
      hintRules: {
        'averaged-temperatures': '(T_1 + T_2)/2',
        'added-temperatures': 'T_1 + T_2 - 273.15',
        'swapped-masses': '(m_2*T_1 + m_1*T_2)/(m_1 + m_2)',
      },
    },
    {
      id: 'thickening-sauce',
      prompt:
        'A sauce is already boiling, and the burner keeps adding heat at {P}. Turning water into steam takes {L}. How long does it take to boil off {m} of water?',
      parameters: { P: '600 to 900 step 100 W', L: '2260 kJ/kg', m: '150 to 350 step 50 g' },
      steps: [
        {
          text: 'Divide the energy needed to make the steam by the power.',
          formulaId: 'phase-change-time',
          unknown: 't',
        },
      ],
      answerUnit: 'min',
      tolerancePct: 5,
      hintRules: { 'ignored-mass': 'L/P', 'unconverted-grams': '1000*t' },
    },
    {
      id: 'holding-ice',
      prompt: 'You hold an ice cube, and your hand gets cold. What is happening?',
      answer: 'Energy moves from your hand to the ice',
      wrongChoices: {
        'cold-flows': 'Cold moves from the ice to your hand',
        'temperature-flows': 'Temperature moves from the ice to your hand',
      },
      explanation:
        'Heat flows from the warmer object to the colder one. Your hand cools because it loses energy, and that energy melts the ice.',
    },
    {
      id: 'two-spoons',
      prompt:
        'A metal spoon and a wooden spoon lie in the same drawer all night. Why does the metal one feel colder?',
      answer: 'It takes heat from your hand faster',
      wrongChoices: {
        'touch-as-thermometer': 'It is at a much lower temperature',
        'insulators-make-heat': 'It makes less warmth than wood does',
        'cold-flows': 'It has soaked up more cold overnight',
      },
      explanation:
        'Both spoons are at room temperature. Metal carries heat away from your warm skin much faster than wood, so your skin cools more.',
    },
    {
      id: 'rolling-boil',
      prompt:
        'An open pot of water is boiling gently. You turn the burner up. What happens to the temperature of the water?',
      answer: 'It stays about the same',
      wrongChoices: {
        'heat-always-warms': 'It climbs steadily higher',
        'boiling-cools': 'It drops as steam leaves',
      },
      explanation:
        'The extra energy turns water into steam more quickly. The water that is left stays at its boiling point.',
    },
    {
      id: 'oil-and-water',
      prompt:
        'Water has about twice the specific heat capacity of cooking oil. Equal masses of each take in the same heat, and the water warms by 10 °C. How much does the oil warm?',
      answer: 'By about 20 °C',
      wrongChoices: {
        'capacity-reversed': 'By about 5 °C',
        'same-heat-same-rise': 'By about 10 °C',
      },
      explanation:
        'Each degree takes half as much energy for the oil, so the same heat warms it by twice as many degrees.',
    },
  ],
};
