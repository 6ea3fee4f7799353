import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'engines-entropy',
  misconceptions: {
    'waste-as-input': {
      title: 'Confusing waste heat with heat input',
      hint: 'Draw the three energy flows. The heat that goes in has to cover both the work and the exhaust.',
    },
    'efficiency-of-output': {
      title: 'Applying an efficiency to the output',
      hint: 'Efficiency is a fraction of the heat taken in, not of the work delivered. Find that heat first.',
    },
    'used-celsius': {
      title: 'Using Celsius for entropy or a Carnot limit',
      hint: 'Entropy is heat divided by absolute temperature. Are all of your temperatures measured from absolute zero?',
    },
    'waste-for-efficiency': {
      title: 'Taking the temperature ratio as efficiency',
      hint: 'The ratio $T_c/T_h$ is the share of the heat that must be discarded. Which share is the efficiency?',
    },
    'inverted-performance': {
      title: 'Inverting a coefficient of performance',
      hint: 'The coefficient is the heat moved for each joule of work. Across a small temperature gap, which of the two should be larger?',
    },
    'heating-cooling-swapped': {
      title: 'Swapping heating and cooling performance',
      hint: 'The hot side gets more heat than the cold side gives up. Which side’s heat does this question name?',
    },
    'starting-temperature-only': {
      title: 'Using one temperature for a whole warm-up',
      hint: 'The temperature rises as the heat goes in, so later joules bring less entropy than earlier ones. Integrate $dQ/T$.',
    },
    'common-logarithm': {
      title: 'Using a base-10 logarithm',
      hint: 'This logarithm comes from an integral of the form $dx/x$. Which base does that give?',
    },
    'one-side-only': {
      title: 'Counting the entropy of only one body',
      hint: 'The second law is about the total. What happens to the entropy on the other side of the heat flow?',
    },
    'divided-by-gap': {
      title: 'Dividing heat by a temperature difference',
      hint: 'Each body has its own entropy change, at its own temperature. Find the two separately.',
    },
    'friction-is-only-limit': {
      title: 'Blaming all waste heat on friction',
      hint: 'Heat brings entropy into even a flawless engine. How can the engine get rid of it?',
    },
    'entropy-never-falls-locally': {
      title: 'Thinking no object can lose entropy',
      hint: 'Heat is leaving the water. What sign does that give $Q/T$, and what does the second law really restrict?',
    },
    'entropy-conserved': {
      title: 'Treating entropy as conserved',
      hint: 'The same heat leaves one body and enters another, but at different temperatures. Are the two values of $Q/T$ equal?',
    },
    'refrigerator-destroys-heat': {
      title: 'Thinking a refrigerator destroys heat',
      hint: 'A refrigerator only moves heat. Where do its warm coils put it?',
    },
    'ignored-work-input': {
      title: 'Forgetting that the work becomes heat',
      hint: 'Draw a boundary around the whole room. Does any energy cross it through the power cord?',
    },
    'only-gap-matters': {
      title: 'Thinking only the temperature gap matters',
      hint: 'Write the limit as $(T_h - T_c)/T_h$. Both changes widen the gap equally, but what about the denominator?',
    },
    'hot-side-matters-most': {
      title: 'Assuming the hot side matters most',
      hint: 'The limit depends on the ratio $T_c/T_h$. For which temperature is the same step a larger fraction?',
    },
  },
  templates: [
    {
      id: 'mower-engine',
      prompt:
        'In each cycle, a lawn mower’s engine does {W} of work and gives off {Q_c} of waste heat. What is its efficiency? Give three significant figures.',
      diagramId: 'engines-entropy/engine',
      parameters: { W: '100 to 140 step 10 J', Q_c: '380 to 520 step 20 J' },
      steps: [
        {
          text: 'The heat taken in covers both the work and the waste.',
          formulaId: 'engine-work',
          unknown: 'Q_h',
        },
        {
          text: 'The efficiency is the share of that heat that is not wasted.',
          formulaId: 'engine-efficiency',
          unknown: 'eta',
        },
      ],
      hintRules: { 'waste-as-input': 'W/Q_c' },
    },
    {
      id: 'cooling-tower',
      prompt:
        'Each second, a power station with an efficiency of {eta} delivers {W} of electrical energy. How much waste heat must it get rid of in that second?',
      parameters: { eta: '32 to 42 step 2 %', W: '450 to 950 step 50 MJ' },
      steps: [
        {
          text: 'The work is the useful fraction of the heat taken in.',
          result: 'Q_h',
          expression: 'W/eta',
          kind: 'energyMagnitude',
        },
        { text: 'The rest of that heat is discarded.', formulaId: 'engine-work', unknown: 'Q_c' },
      ],
      answerUnit: 'MJ',
      hintRules: { 'efficiency-of-output': 'W*(1 - eta)', 'waste-as-input': 'Q_h' },
    },
    {
      id: 'plant-limit',
      prompt:
        '{plant} takes in heat at {T_h} and discards heat at {T_c}. What is the greatest efficiency that it could have?',
      parameters: {},
      variants: [
        {
          plant: 'A geothermal plant',
          T_h: '140 to 220 step 20 degC',
          T_c: '20 to 35 step 5 degC',
        },
        { plant: 'A solar tower', T_h: '520 to 580 step 20 degC', T_c: '35 to 45 step 5 degC' },
        {
          plant: 'A turbine on a factory’s exhaust',
          T_h: '110 to 170 step 20 degC',
          T_c: '20 to 30 step 5 degC',
        },
      ],
      steps: [
        {
          text: 'No engine beats a reversible one between the same absolute temperatures.',
          formulaId: 'carnot-efficiency',
          unknown: 'eta',
        },
      ],
      hintRules: {
        'used-celsius': '1 - (T_c - 273.15)/(T_h - 273.15)',
        'waste-for-efficiency': 'T_c/T_h',
      },
    },
    {
      id: 'freezer-work',
      prompt:
        'A freezer must remove {Q_c} of heat from its interior at {T_c}, in a kitchen at {T_h}. What is the least work that could do this?',
      parameters: {
        Q_c: '250 to 650 step 50 kJ',
        T_c: '-24 to -16 step 2 degC',
        T_h: '20 to 30 step 2 degC',
      },
      steps: [
        {
          text: 'A reversible refrigerator removes the most heat for each joule.',
          formulaId: 'carnot-refrigerator-performance',
          unknown: 'COP',
        },
        {
          text: 'That coefficient links the heat removed to the work.',
          formulaId: 'refrigerator-performance',
          unknown: 'W',
        },
      ],
      answerUnit: 'kJ',
      hintRules: { 'inverted-performance': 'Q_c*COP', 'heating-cooling-swapped': 'Q_c/(COP + 1)' },
    },
    {
      id: 'heat-pump-limit',
      prompt:
        'A heat pump draws heat from outdoor air at {T_c} and feeds radiators at {T_h}. What is the most heat that it could deliver with {W} of electricity?',
      parameters: {
        T_c: '-8.0 to -2.0 step 2.0 degC',
        T_h: '45 to 60 step 5 degC',
        W: '2.5 to 6.5 step 0.5 kWh',
      },
      steps: [
        {
          text: 'The two absolute temperatures set the best coefficient for heating.',
          formulaId: 'carnot-heat-pump-performance',
          unknown: 'COP',
        },
        {
          text: 'Each unit of work delivers that many units of heat.',
          formulaId: 'heat-pump-performance',
          unknown: 'Q_h',
        },
      ],
      answerUnit: 'kWh',
      hintRules: {
        'heating-cooling-swapped': 'Q_h - W',
        'inverted-performance': 'W/COP',
        'used-celsius': 'W*(T_h - 273.15)/(T_h - T_c)',
      },
    },
    {
      id: 'melting-metal',
      prompt:
        'A {m} piece of {metal} melts at {T}. Its latent heat of fusion is {L}. How much entropy does it gain?',
      parameters: { m: '35 to 95 step 10 g' },
      variants: [
        { metal: 'gallium', T: '30 degC', L: '80 kJ/kg' },
        { metal: 'tin', T: '232 degC', L: '59 kJ/kg' },
        { metal: 'zinc', T: '420 degC', L: '112 kJ/kg' },
      ],
      steps: [
        { text: 'Find the heat that melting takes.', formulaId: 'latent-heat', unknown: 'Q' },
        {
          text: 'All of it enters at one absolute temperature.',
          formulaId: 'entropy-change',
          unknown: 'Delta_S',
        },
      ],
      hintRules: { 'used-celsius': 'Q/(T - 273.15)' },
    },
    {
      id: 'pizza-stone',
      prompt:
        'An oven warms a {m} pizza stone, of specific heat {c}, from {T_1} to {T_2}. How much entropy does the stone gain? Give three significant figures.',
      parameters: {
        m: '2.20 to 3.80 step 0.20 kg',
        c: '850 J/(kg*K)',
        T_1: '18.0 to 24.0 step 2.0 degC',
        T_2: '220 to 280 step 10 degC',
      },
      steps: [
        {
          text: 'Adding up $mc\\,dT/T$ over the warm-up gives a logarithm.',
          formulaId: 'entropy-of-heating',
          unknown: 'Delta_S',
        },
      ],
      hintRules: {
        'starting-temperature-only': 'm*c*(T_2 - T_1)/T_1',
        'used-celsius': 'm*c*ln((T_2 - 273.15)/(T_1 - 273.15))',
        'common-logarithm': 'Delta_S/ln(10)',
      },
    },
    {
      id: 'sauna-wall',
      prompt:
        'A sauna held at {T_h} leaks {Q} of heat to a garden at {T_c}. How much entropy does this leak create in total?',
      parameters: {
        T_h: '75 to 95 step 5 degC',
        Q: '2.5 to 6.5 step 0.5 MJ',
        T_c: '10 to 18 step 2 degC',
      },
      steps: [
        {
          text: 'The garden gains more entropy than the sauna loses.',
          formulaId: 'entropy-of-heat-flow',
          unknown: 'Delta_S',
        },
      ],
      answerUnit: 'kJ/K',
      tolerancePct: 4,
      hintRules: {
        'one-side-only': 'Q/T_c',
        'divided-by-gap': 'Q/(T_h - T_c)',
        'used-celsius': 'Q/(T_c - 273.15) - Q/(T_h - 273.15)',
      },
    },
    {
      id: 'frictionless-engine',
      prompt:
        'An inventor removes every trace of friction and heat leakage from an engine that runs between 400 K and 300 K. What is the best efficiency that it can now reach?',
      answer: '25%',
      wrongChoices: { 'friction-is-only-limit': '100%', 'waste-for-efficiency': '75%' },
      explanation:
        'Even a reversible engine must pass on the entropy it takes in. That means discarding 300/400 of the heat, which leaves a quarter for work.',
    },
    {
      id: 'freezing-puddle',
      prompt:
        'A puddle at 0 °C freezes on a night when the air is at −10 °C. What happens to the entropy of the water, and to the total entropy?',
      answer: 'The water’s falls, and the total rises',
      wrongChoices: {
        'entropy-never-falls-locally': 'The water’s rises, and the total rises',
        'entropy-conserved': 'The water’s falls, and the total is unchanged',
        'one-side-only': 'The water’s falls, and the total falls',
      },
      explanation:
        'The water loses $Q$ at 273 K, and the air gains it at 263 K. The same heat brings more entropy to the colder air than it took from the water.',
    },
    {
      id: 'open-refrigerator',
      prompt:
        'A refrigerator runs for hours with its door open in a sealed, insulated room. What happens to the room?',
      answer: 'It warms up',
      wrongChoices: {
        'refrigerator-destroys-heat': 'It cools down',
        'ignored-work-input': 'It stays the same',
      },
      explanation:
        'The coils return all of the heat taken from the air, plus the electrical work. The room gains exactly that work.',
    },
    {
      id: 'twenty-kelvins',
      prompt:
        'A Carnot engine runs between 600 K and 300 K. Which raises its efficiency more: making the hot side 20 K hotter, or the cold side 20 K colder?',
      answer: 'Making the cold side colder',
      wrongChoices: {
        'hot-side-matters-most': 'Making the hot side hotter',
        'only-gap-matters': 'Both help by the same amount',
      },
      explanation:
        'A colder sink gives $1 - 280/600$, or 53.3%. A hotter source gives $1 - 300/620$, or 51.6%.',
    },
  ],
};
