import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'heat-expansion-phase-change',
  misconceptions: {
    'temperature-for-change': {
      title: 'Mixing up a temperature and its change',
      hint: 'The formula works with how far the temperature moves. Where does it start, and where does it end?',
    },
    'dropped-minus': {
      title: 'Losing the sign of a cold temperature',
      hint: 'Mark both temperatures on a number line. How many degrees lie between them, counting those below zero?',
    },
    'offset-on-difference': {
      title: 'Adding 273 to a temperature change',
      hint: 'A kelvin and a Celsius degree are the same size, so a change needs no converting.',
    },
    'tripled-volume-coefficient': {
      title: 'Tripling a volume coefficient',
      hint: 'The factor of 3 turns a linear coefficient into a volume coefficient. Which kind were you given?',
    },
    'skipped-phase-change': {
      title: 'Leaving out the latent heat',
      hint: 'A thermometer does not show every transfer of energy. What else happens to the solid, and have you counted it?',
    },
    'skipped-warming': {
      title: 'Leaving out a warming stage',
      hint: 'Follow the material that melts from its first temperature to its last. Does it also warm up, before or after melting?',
    },
    'wrong-latent-heat': {
      title: 'Choosing the wrong latent heat',
      hint: 'Fusion is the change between solid and liquid, and vaporization the change between liquid and gas. Which happens here?',
    },
    'ignored-specific-heat': {
      title: 'Ignoring different specific heats',
      hint: 'A kilogram of metal gives up far less energy per degree than a kilogram of water takes in. Weight each side by $mc$.',
    },
    'plain-average': {
      title: 'Averaging the two temperatures',
      hint: 'The two bodies exchange equal energies, not equal numbers of degrees. Which one is harder to warm or cool?',
    },
    'hole-shrinks': {
      title: 'Thinking a heated hole shrinks',
      hint: 'Follow the atoms around the rim of the hole. If each moves away from its neighbors, what happens to their circle?',
    },
    'hole-fixed': {
      title: 'Thinking empty space cannot expand',
      hint: 'The size of the hole is set by the metal around its rim. Does that metal get longer?',
    },
    'heat-always-warms': {
      title: 'Assuming heat always raises temperature',
      hint: 'Energy can speed molecules up or pull them apart. Which does it do during a change of phase?',
    },
    'plateau-no-energy': {
      title: 'Thinking a steady temperature needs no heat',
      hint: 'More energy is going in every second, and it has to go somewhere. What does $Q = mL$ say?',
    },
    'steam-is-hotter': {
      title: 'Thinking steam is always hotter',
      hint: 'Both are at the same temperature, so their molecules have the same average kinetic energy. What must steam do before it can cool?',
    },
    'latent-heat-reversed': {
      title: 'Reversing the direction of latent heat',
      hint: 'Pulling molecules apart takes energy. What happens to that energy when they come back together?',
    },
    'cold-as-substance': {
      title: 'Treating cold as something that flows',
      hint: 'Only energy moves, and it goes from warm to cool. Which of the two can absorb more of it, and why?',
    },
  },
  templates: [
    {
      id: 'bridge-span',
      prompt:
        'A steel bridge span is {L_0} long at {T_1}. Steel’s linear expansion coefficient is {alpha}. How much longer is the span at {T_2}?',
      diagramId: 'heat-expansion-phase-change/bridge',
      parameters: {
        L_0: '45 to 125 step 10 m',
        T_1: '-22 to -10 step 2 degC',
        T_2: '29 to 41 step 2 degC',
        alpha: '1.2e-5 1/K',
      },
      steps: [
        {
          text: 'Count the degrees on both sides of zero.',
          formulaId: 'temperature-change',
          unknown: 'Delta_T',
        },
        {
          text: 'Every meter grows by the same amount for each degree.',
          formulaId: 'linear-expansion',
          unknown: 'Delta_L',
        },
      ],
      answerUnit: 'cm',
      hintRules: {
        'dropped-minus': 'alpha*L_0*(T_2 + T_1 - 546.3)',
        'temperature-for-change': 'alpha*L_0*(T_2 - 273.15)',
        'offset-on-difference': 'alpha*L_0*(Delta_T + 273.15)',
      },
    },
    {
      id: 'shrink-fit',
      prompt:
        'At {T_1}, the hole in an aluminum collar is {L_0} across. It must widen by {Delta_L} to slip over a shaft. The linear expansion coefficient is {alpha}. To what temperature must the collar be heated?',
      parameters: {
        T_1: '18 to 26 step 2 degC',
        L_0: '40.0 to 60.0 step 5.0 mm',
        Delta_L: '0.080 to 0.140 step 0.010 mm',
        alpha: '2.3e-5 1/K',
      },
      steps: [
        {
          text: 'The hole expands as if it were made of aluminum.',
          formulaId: 'linear-expansion',
          unknown: 'Delta_T',
        },
        {
          text: 'Add the rise to the starting temperature.',
          formulaId: 'temperature-change',
          unknown: 'T_2',
        },
      ],
      answerUnit: 'degC',
      hintRules: { 'temperature-for-change': 'Delta_T + 273.15' },
    },
    {
      id: 'fuel-tanker',
      prompt:
        'A tanker is loaded with {V_0} of gasoline, which warms by {Delta_T} on the road. Gasoline’s volume expansion coefficient is {beta}. How much extra room does the load need?',
      parameters: {
        V_0: '18000 to 32000 step 2000 L',
        Delta_T: '11 to 19 step 1 degC',
        beta: '9.5e-4 1/K',
      },
      steps: [
        {
          text: 'Every liter grows by the same fraction for each degree.',
          formulaId: 'volume-expansion',
          unknown: 'Delta_V',
        },
      ],
      answerUnit: 'L',
      hintRules: {
        'tripled-volume-coefficient': '3*Delta_V',
        'offset-on-difference': 'beta*V_0*(Delta_T + 273.15)',
      },
    },
    {
      id: 'welded-rail',
      prompt:
        'A welded rail is free of stress at {T_1} and cannot lengthen. Its steel has a Young’s modulus of {E} and a linear expansion coefficient of {alpha}. What compressive stress builds up when the sun heats it to {T_2}?',
      parameters: {
        T_1: '20 to 28 step 2 degC',
        T_2: '45 to 59 step 2 degC',
        E: '200 GPa',
        alpha: '1.2e-5 1/K',
      },
      steps: [
        {
          text: 'Only warming beyond the stress-free temperature counts.',
          formulaId: 'temperature-change',
          unknown: 'Delta_T',
        },
        {
          text: 'The rail is squeezed by as much as it would have grown.',
          formulaId: 'thermal-stress',
          unknown: 'sigma',
        },
      ],
      answerUnit: 'MPa',
      hintRules: { 'temperature-for-change': 'E*alpha*(T_2 - 273.15)' },
    },
    {
      id: 'pot-boils-dry',
      prompt:
        'A forgotten pot holds {m} of boiling water and absorbs {P} from the stove. Water’s latent heats are {L_f} for fusion and {L_v} for vaporization. How long until the pot is dry?',
      parameters: {
        m: '0.45 to 0.95 step 0.10 kg',
        P: '1.1 to 1.8 step 0.1 kW',
        L_f: '334 kJ/kg',
        L_v: '2260 kJ/kg',
      },
      steps: [
        {
          text: 'The water is already boiling, so all of the heat goes into vaporizing it.',
          formulaId: 'latent-heat',
          unknown: 'Q',
          inputs: { L: 'L_v' },
        },
        {
          text: 'The stove supplies that energy at a steady rate.',
          result: 't',
          expression: 'Q/P',
          kind: 'time',
        },
      ],
      answerUnit: 'min',
      hintRules: { 'wrong-latent-heat': 'm*L_f/P' },
    },
    {
      id: 'foundry-melt',
      prompt:
        'A foundry has {m} of {metal} that is {Delta_T} below its melting point. Its average specific heat is {c}, and its latent heat of fusion is {L}. How much heat melts it all?',
      parameters: { m: '2.5 to 8.5 step 0.5 kg' },
      variants: [
        { metal: 'aluminum', Delta_T: '640 degC', c: '1030 J/(kg*K)', L: '397 kJ/kg' },
        { metal: 'tin', Delta_T: '210 degC', c: '240 J/(kg*K)', L: '59 kJ/kg' },
        { metal: 'zinc', Delta_T: '400 degC', c: '420 J/(kg*K)', L: '112 kJ/kg' },
      ],
      steps: [
        {
          text: 'The metal must first reach its melting point, and then melt.',
          formulaId: 'heat-to-warm-and-change-phase',
          unknown: 'Q',
        },
      ],
      answerUnit: 'MJ',
      hintRules: { 'skipped-phase-change': 'm*c*Delta_T', 'skipped-warming': 'm*L' },
    },
    {
      id: 'hot-skillet',
      prompt:
        'A {m_1} iron skillet at {T_1} goes into {m_2} of water at {T_2}. The specific heats are {c_1} for iron and {c_2} for water. If no heat or steam escapes, what temperature do they reach?',
      parameters: {
        m_1: '1.8 to 2.8 step 0.2 kg',
        T_1: '150 to 210 step 10 degC',
        m_2: '3.0 to 5.0 step 0.5 kg',
        T_2: '14 to 22 step 2 degC',
        c_1: '450 J/(kg*K)',
        c_2: '4186 J/(kg*K)',
      },
      steps: [
        {
          text: 'The heat that the iron loses is the heat that the water gains.',
          formulaId: 'calorimetry-temperature',
          unknown: 'T',
        },
      ],
      answerUnit: 'degC',
      absoluteTolerance: 0.7,
      hintRules: {
        'plain-average': '(T_1 + T_2)/2',
        'ignored-specific-heat': '(m_1*T_1 + m_2*T_2)/(m_1 + m_2)',
      },
    },
    {
      id: 'iced-coffee',
      prompt:
        'You pour {m_w} of coffee at {T_w} over {m_ice} of ice at its melting point in an insulated cup. Coffee and water have a specific heat of {c}, and ice takes {L} to melt. What is the final temperature?',
      parameters: {
        m_w: '220 to 280 step 20 g',
        T_w: '70 to 85 step 5 degC',
        m_ice: '110 to 150 step 10 g',
        c: '4186 J/(kg*K)',
        L: '334 kJ/kg',
      },
      steps: [
        {
          text: 'Heat from the coffee melts the ice and then warms the meltwater.',
          formulaId: 'ice-in-drink',
          unknown: 'T',
          inputs: { T_m: '0 degC' },
        },
      ],
      answerUnit: 'degC',
      absoluteTolerance: 0.7,
      hintRules: {
        'skipped-phase-change': '(m_w*T_w + m_ice*273.15)/(m_w + m_ice)',
        'skipped-warming': 'T_w - m_ice*L/(m_w*c)',
      },
    },
    {
      id: 'heated-washer',
      prompt: 'A steel washer is heated evenly in an oven. What happens to the hole in its middle?',
      answer: 'It gets wider',
      wrongChoices: { 'hole-shrinks': 'It gets narrower', 'hole-fixed': 'It keeps its size' },
      explanation:
        'Every distance between atoms grows by the same fraction, including the distances around the rim. The hole expands just as a steel disk of its size would.',
    },
    {
      id: 'rolling-boil',
      prompt:
        'Water is boiling gently in an open pot. You turn the burner up to full. What does the water do?',
      answer: 'It boils away faster, but gets no hotter',
      wrongChoices: {
        'heat-always-warms': 'It gets much hotter, so food cooks faster',
        'plateau-no-energy': 'It gets no hotter, and boils away no faster',
      },
      explanation:
        'At the boiling point, added energy turns liquid into vapor. More power makes more steam each second at the same temperature.',
    },
    {
      id: 'steam-burn',
      prompt: 'Why does a gram of steam at 100 °C burn skin worse than a gram of water at 100 °C?',
      answer: 'It releases latent heat as it condenses',
      wrongChoices: {
        'steam-is-hotter': 'Its molecules are at a higher temperature',
        'latent-heat-reversed': 'It absorbs latent heat as it condenses',
      },
      explanation:
        'Condensing releases about 2260 J per gram, and only then does the water begin to cool. Cooling to skin temperature releases less than 300 J more.',
    },
    {
      id: 'cooler-packs',
      prompt:
        'Which keeps a picnic cooler cold for longer: a kilogram of ice at 0 °C or a kilogram of water at 0 °C?',
      answer: 'The ice, because melting absorbs heat',
      wrongChoices: {
        'skipped-phase-change': 'Neither, because they are equally cold',
        'cold-as-substance': 'The water, because it gives off cold faster',
      },
      explanation:
        'The ice absorbs 334 kJ before it even becomes water at 0 °C. After that, it can still absorb everything that the water could.',
    },
  ],
};
