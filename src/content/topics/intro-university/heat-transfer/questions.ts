import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'heat-transfer',
  misconceptions: {
    'offset-on-difference': {
      title: 'Adding 273 to a temperature difference',
      hint: 'A gap between two temperatures is the same in kelvins as in degrees Celsius. Does it need converting?',
    },
    'thickness-in-centimeters': {
      title: 'Leaving a thickness in centimeters',
      hint: 'A conductivity in SI units is per meter. Is your thickness in the same unit?',
    },
    'hours-as-seconds': {
      title: 'Multiplying watts by hours',
      hint: 'A watt is a joule every second. How many seconds does the heat flow for?',
    },
    'layers-in-parallel': {
      title: 'Adding the heat flows of stacked layers',
      hint: 'The heat must cross one layer and then the other. Can adding a layer ever increase the flow?',
    },
    'ignored-layer': {
      title: 'Counting only one layer',
      hint: 'Each layer takes a share of the temperature drop. What is the resistance $d/k$ of the other one?',
    },
    'gap-for-temperature': {
      title: 'Giving a temperature gap as a temperature',
      hint: 'You have found how much warmer it is than the air. What is the air’s own temperature?',
    },
    'used-celsius': {
      title: 'Using Celsius in a radiation law',
      hint: 'A surface at 0 °C still radiates. Which temperature scale belongs in $T^4$?',
    },
    'ignored-emissivity': {
      title: 'Treating a surface as a perfect emitter',
      hint: 'A real surface gives off only a fraction of what a blackbody would. Where does that fraction come in?',
    },
    'power-of-difference': {
      title: 'Subtracting before the fourth power',
      hint: 'The object and its surroundings each radiate according to their own temperature. Find the two powers first.',
    },
    'ignored-surroundings': {
      title: 'Forgetting radiation from the surroundings',
      hint: 'That is what the surface emits. What does it absorb from the walls in the same time?',
    },
    'decay-toward-zero': {
      title: 'Letting the temperature decay toward zero',
      hint: 'The object is heading for the temperature of the room, not for 0 °C. Which quantity decays exponentially?',
    },
    'linear-cooling': {
      title: 'Assuming a steady rate of cooling',
      hint: 'Heat flow depends on the gap to the surroundings. What happens to that gap as the object cools?',
    },
    'cooling-speeds-up': {
      title: 'Thinking cooler things cool faster',
      hint: 'Each degree of cooling takes the same energy out. When is energy leaving at the greatest rate?',
    },
    'outlet-for-rise': {
      title: 'Using a temperature as a temperature rise',
      hint: 'The water does not start at zero. How many degrees does the heater add?',
    },
    'touch-as-thermometer': {
      title: 'Treating touch as a thermometer',
      hint: 'Both objects have had all night to match the air. What does your skin really sense?',
    },
    'cold-flows': {
      title: 'Treating cold as something that flows',
      hint: 'Only energy moves, and it goes from warm to cool. Which way does it go between you and the object?',
    },
    'linear-radiation': {
      title: 'Scaling radiation in step with temperature',
      hint: 'A hotter surface emits more at every frequency, and over a wider range. What power of $T$ results?',
    },
    'conductor-takes-drop': {
      title: 'Putting the large drop on the good conductor',
      hint: 'Both parts carry the same power. Which needs the steeper temperature slope to do so?',
    },
    'equal-drops': {
      title: 'Sharing a temperature drop equally',
      hint: 'With equal slopes, one metal would deliver far more heat to the joint than the other removed. Could that be steady?',
    },
  },
  templates: [
    {
      id: 'cold-room-wall',
      prompt:
        'The {A} of wall around a cold room may let in at most {P} when its faces differ by {Delta_T}. It is made of foam with a conductivity of {k}. How thick must it be?',
      parameters: {
        A: '36 to 60 step 4 m^2',
        P: '300 to 450 step 50 W',
        Delta_T: '28 to 42 step 2 degC',
        k: '0.022, 0.025, 0.033 W/(m*K)',
      },
      steps: [
        {
          text: 'In steady conduction, a thicker wall has a gentler temperature slope.',
          formulaId: 'heat-conduction',
          unknown: 'd',
        },
      ],
      answerUnit: 'cm',
      hintRules: { 'offset-on-difference': 'k*A*(Delta_T + 273.15)/P' },
    },
    {
      id: 'fish-crate',
      prompt:
        'To test a fish crate lined with wool, a shipper fills it with ice at 0 °C and finds that {m} melts in {t}. The lining covers {A} and is {d} thick, with its outer face at {T_h}. Ice takes {L} to melt. What is the conductivity of the wool?',
      parameters: {
        m: '1.4 to 1.9 step 0.1 kg',
        t: '5.0, 6.0 h',
        A: '1.3 to 1.6 step 0.1 m^2',
        d: '3.5 to 4.5 step 0.5 cm',
        T_h: '16 to 20 step 2 degC',
        L: '334 kJ/kg',
      },
      constraints: ['k > 0.033', 'k < 0.055'],
      steps: [
        {
          text: 'The melted ice shows how much heat got in.',
          formulaId: 'latent-heat',
          unknown: 'Q',
        },
        {
          text: 'All of that heat was conducted through the lining.',
          formulaId: 'heat-conduction-between-temperatures',
          unknown: 'k',
          inputs: { T_c: '0 degC' },
        },
      ],
      hintRules: { 'hours-as-seconds': '3600*k', 'thickness-in-centimeters': '100*k' },
    },
    {
      id: 'cabin-wall',
      prompt:
        'A {A} cabin wall is {d_1} of pine, with a conductivity of {k_1}, lined with {d_2} of cork, with a conductivity of {k_2}. Its inner and outer faces differ by {Delta_T}. At what rate does heat cross it?',
      parameters: {
        A: '12 to 20 step 2 m^2',
        d_1: '10 to 16 step 2 cm',
        k_1: '0.12 W/(m*K)',
        d_2: '2.5 to 6.0 step 0.5 cm',
        k_2: '0.040 W/(m*K)',
        Delta_T: '18 to 34 step 2 degC',
      },
      steps: [
        {
          text: 'The layers are in series, so their resistances add.',
          formulaId: 'two-layer-conduction',
          unknown: 'P',
        },
      ],
      hintRules: {
        'layers-in-parallel': 'A*Delta_T*(k_1/d_1 + k_2/d_2)',
        'ignored-layer': 'A*Delta_T*k_2/d_2',
      },
    },
    {
      id: 'processor-heat-sink',
      prompt:
        'A processor feeds {P} into a heat sink with {A} of fins. A fan blows {T_env} air over them, giving a heat transfer coefficient of {h}. At what temperature do the fins settle?',
      parameters: {
        P: '65 to 125 step 10 W',
        A: '0.070 to 0.110 step 0.010 m^2',
        T_env: '22 to 30 step 2 degC',
        h: '35 to 50 step 5 W/(m^2*K)',
      },
      steps: [
        {
          text: 'The fins warm until convection removes heat as fast as it arrives.',
          formulaId: 'convection-rate',
          unknown: 'T',
        },
      ],
      answerUnit: 'degC',
      hintRules: { 'gap-for-temperature': 'P/(h*A) + 273.15' },
    },
    {
      id: 'lamp-filament',
      prompt:
        'A lamp filament radiates {P} from a surface of {A} with an emissivity of {epsilon}. What is its temperature?',
      parameters: { epsilon: '0.30 to 0.36 step 0.02' },
      variants: [
        { P: '35 W', A: '28 to 40 step 4 mm^2' },
        { P: '55 W', A: '42 to 58 step 4 mm^2' },
        { P: '90 W', A: '65 to 90 step 5 mm^2' },
      ],
      steps: [
        {
          text: 'The radiated power grows as the fourth power of the absolute temperature.',
          formulaId: 'stefan-boltzmann-law',
          unknown: 'T',
        },
      ],
      hintRules: { 'ignored-emissivity': 'T*epsilon^(1/4)' },
    },
    {
      id: 'bare-water-tank',
      prompt:
        'A bare hot-water tank has {A} of surface at {T}, with an emissivity of {epsilon}. The cellar walls around it are at {T_env}. What net power does it lose by radiation?',
      parameters: {
        A: '1.6 to 2.6 step 0.2 m^2',
        T: '50 to 70 step 5 degC',
        epsilon: '0.80 to 0.92 step 0.04',
        T_env: '10 to 18 step 2 degC',
      },
      steps: [
        {
          text: 'The net gain is what the tank absorbs less what it emits.',
          formulaId: 'net-radiation',
          unknown: 'P',
        },
        { text: 'A negative gain is a loss.', result: 'P_lost', expression: '-P', kind: 'power' },
      ],
      hintRules: {
        'ignored-surroundings': 'epsilon*stefanBoltzmannConstant*A*T^4',
        'power-of-difference': 'epsilon*stefanBoltzmannConstant*A*(T - T_env)^4',
        'used-celsius': 'epsilon*stefanBoltzmannConstant*A*((T - 273.15)^4 - (T_env - 273.15)^4)',
      },
    },
    {
      id: 'cocoa-wait',
      prompt:
        'Cocoa is poured at {T_0} in a room at {T_env}, and cools with a time constant of {tau}. How long does it take to reach {T}?',
      diagramId: 'heat-transfer/mug',
      parameters: {
        T_0: '80 to 92 step 4 degC',
        T_env: '18 to 24 step 2 degC',
        tau: '18 to 32 step 2 min',
        T: '48 to 58 step 2 degC',
      },
      steps: [
        {
          text: 'The gap to room temperature decays exponentially.',
          formulaId: 'newtons-law-of-cooling',
          unknown: 't',
        },
      ],
      answerUnit: 'min',
      hintRules: {
        'decay-toward-zero': 'tau*ln((T_0 - 273.15)/(T - 273.15))',
        'linear-cooling': 'tau*(T_0 - T)/(T_0 - T_env)',
      },
    },
    {
      id: 'tankless-heater',
      prompt:
        'A tankless heater delivers {P} to water that enters at {T_1} and must leave at {T_2}. Water’s specific heat is {c}. What mass flow rate can it supply?',
      parameters: {
        P: '12 to 24 step 3 kW',
        T_1: '10 to 16 step 2 degC',
        T_2: '41 to 49 step 2 degC',
        c: '4186 J/(kg*K)',
      },
      steps: [
        {
          text: 'Find how much each kilogram must warm.',
          formulaId: 'temperature-change',
          unknown: 'Delta_T',
        },
        {
          text: 'The flow carries heat away as fast as it is supplied.',
          formulaId: 'heat-carried-by-flow',
          unknown: 'm_dot',
        },
      ],
      answerUnit: 'kg/min',
      hintRules: {
        'outlet-for-rise': 'P/(c*(T_2 - 273.15))',
        'offset-on-difference': 'P/(c*(Delta_T + 273.15))',
      },
    },
    {
      id: 'cold-shovel',
      prompt:
        'A shovel has been in a cold shed all night. Why does its steel blade feel colder than its wooden handle?',
      answer: 'Steel draws heat from your hand faster',
      wrongChoices: {
        'touch-as-thermometer': 'Steel has settled at a lower temperature',
        'cold-flows': 'Steel releases its stored cold more easily',
      },
      explanation:
        'Both are at the temperature of the shed. Steel conducts heat away from the contact far faster, so your skin itself ends up colder.',
    },
    {
      id: 'joined-rods',
      prompt:
        'Equal rods of copper and steel are joined end to end, with insulated sides. Copper conducts far better. Its free end is held at 100 °C, and the steel’s at 0 °C. Where does the joint settle?',
      answer: 'Well above 50 °C',
      wrongChoices: {
        'conductor-takes-drop': 'Well below 50 °C',
        'equal-drops': 'Very close to 50 °C',
      },
      explanation:
        'The same power crosses both rods. Copper carries it with only a small drop in temperature, which leaves most of the drop to the steel.',
    },
    {
      id: 'hotter-plate',
      prompt:
        'A black plate is heated from 27 °C to 327 °C. By what factor does the power that it emits grow?',
      answer: 'About 16',
      wrongChoices: { 'linear-radiation': 'About 2', 'used-celsius': 'About 22 000' },
      explanation: 'The absolute temperature doubles, from 300 K to 600 K, and $2^4 = 16$.',
    },
    {
      id: 'second-interval',
      prompt:
        'In a 20 °C room, soup cools from 80 °C to 60 °C in 10 minutes. How long does it take to go on from 60 °C to 40 °C?',
      answer: 'More than 10 minutes',
      wrongChoices: {
        'linear-cooling': 'Another 10 minutes exactly',
        'cooling-speeds-up': 'Less than 10 minutes',
      },
      explanation:
        'The gap to the room is smaller, so heat leaves more slowly. With exponential cooling, the second stage takes about 17 minutes.',
    },
  ],
};
