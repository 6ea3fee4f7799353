import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'electricity-at-home',
  misconceptions: {
    'inverted-ratio': {
      title: 'Dividing the wrong way around',
      hint: 'Write the formula first, then undo the multiplication to get the unknown alone. Which quantity ends up on top?',
    },

    'one-appliance-only': {
      title: 'Counting only one appliance',
      hint: 'Each appliance has its own branch, and all the branches are fed through the same wires.',
    },
    'minutes-as-seconds': {
      title: 'Leaving a time in minutes',
      hint: 'A watt is one joule every second. How many seconds is it running?',
    },
    'watts-as-kilowatts': {
      title: 'Mixing up watts and kilowatts',
      hint: 'Kilowatt-hours go with a power in kilowatts. Convert the watts first.',
    },
    'ignored-time': {
      title: 'Forgetting how long it runs',
      hint: 'Power says only how fast energy is used. What else decides the total?',
    },
    'cents-as-dollars': {
      title: 'Leaving a cost in cents',
      hint: 'The price is in cents. Which unit does the question ask for?',
    },
    'ignored-power': {
      title: 'Comparing running times only',
      hint: 'Time is half of the story. Multiply each power by its own time, in the same units.',
    },
    'missing-square': {
      title: 'Forgetting to square',
      hint: 'In a resistance, voltage and current rise together, and the power depends on both. Look for the square in the formula.',
    },
    'waste-as-useful': {
      title: 'Swapping useful and wasted power',
      hint: 'Efficiency is the share that comes out in the form you want. Which share does the question ask for?',
    },
    'all-power-useful': {
      title: 'Treating all the power as useful',
      hint: 'That is the power going in. Only part of it does the job you want.',
    },
    'kilowatt-hour-as-power': {
      title: 'Reading a kilowatt-hour as a power',
      hint: 'The unit is kilowatts multiplied by hours, not kilowatts per hour. What is a power times a time?',
    },
    'paying-for-charge': {
      title: 'Thinking a home uses up charge',
      hint: 'All the charge that enters your home leaves it again. What does it drop off on the way?',
    },
    'shared-voltage': {
      title: 'Thinking outlets share out the voltage',
      hint: 'Outlets are wired in parallel. What is the same for every branch of a parallel circuit?',
    },
    'fixed-heating': {
      title: 'Thinking only resistance sets the heat',
      hint: 'An unplugged cord has the same resistance, and it stays cold. What else matters?',
    },
    'biggest-fuse-safest': {
      title: 'Thinking a bigger fuse is safer',
      hint: 'A fuse protects by melting. Would this one melt soon enough if a fault raised the current?',
    },
    'fuse-below-current': {
      title: 'Choosing a fuse below the normal current',
      hint: 'Work out the normal current first. What would it do to this fuse?',
    },
  },
  templates: [
    {
      id: 'appliance-current',
      prompt: 'The label on a {appliance} says {P}. What current does it draw from a {V} outlet?',
      parameters: { V: '120 V' },
      variants: [
        { appliance: 'hair dryer', P: '1250 to 1750 step 100 W' },
        { appliance: 'waffle maker', P: '750 to 1050 step 100 W' },
        { appliance: 'slow cooker', P: '180 to 300 step 30 W' },
      ],
      steps: [
        {
          text: 'Power is voltage times current, so divide the power by the voltage.',
          formulaId: 'electric-power',
          unknown: 'I',
        },
      ],
      tolerancePct: 5,
      hintRules: { 'inverted-ratio': 'V/P' },
    },

    {
      id: 'shared-circuit',
      prompt:
        'A {P_1} coffee maker and a {P_2} griddle run together on one {V} circuit. What current passes through the breaker?',
      parameters: { P_1: '600 to 900 step 60 W', P_2: '1080 to 1440 step 120 W', V: '120 V' },
      steps: [
        {
          text: 'The circuit supplies both appliances, so add their powers.',
          result: 'P',
          expression: 'P_1 + P_2',
          kind: 'power',
        },
        {
          text: 'Divide the total power by the voltage.',
          formulaId: 'electric-power',
          unknown: 'I',
        },
      ],
      tolerancePct: 5,
      hintRules: {
        'one-appliance-only': 'P_2/V',
        'shared-voltage': '2*I',
        'inverted-ratio': 'V/P',
      },
    },
    {
      id: 'tablet-charger',
      prompt:
        'A charger sends a steady {I} into a tablet at {V} for {t}. How much energy does it deliver?',
      parameters: { I: '1.5, 2.0, 2.4, 3.0 A', V: '5.0, 9.0 V', t: '15 to 45 step 5 min' },
      steps: [
        {
          text: 'Voltage times current is the energy each second, so multiply by the number of seconds.',
          formulaId: 'electrical-energy',
          unknown: 'E',
        },
      ],
      answerUnit: 'kJ',
      hintRules: { 'minutes-as-seconds': 'E/60', 'ignored-time': 'V*I' },
    },
    {
      id: 'monthly-cost',
      prompt:
        'A {P} W {appliance} runs for {t} hours in one month, and each kilowatt-hour costs {r} cents. How many dollars does that month of use cost?',
      // P (W), t (h) and r (cents/kWh) are dimensionless parameters, so the solution stays in kWh.
      parameters: { r: '12 to 28 step 2' },
      variants: [
        { appliance: 'gaming computer', P: '150 to 300 step 50', t: '100 to 140 step 20' },
        { appliance: 'pool pump', P: '650 to 950 step 100', t: '120 to 240 step 40' },
      ],
      steps: [
        {
          text: 'Change the watts to kilowatts and multiply by the hours to get kilowatt-hours.',
          result: 'E',
          expression: 'P/1000*t',
          kind: 'coefficient',
        },
        {
          text: 'Multiply by the price, and change the cents to dollars.',
          result: 'C',
          expression: 'E*r/100',
          kind: 'coefficient',
        },
      ],
      hintRules: {
        'watts-as-kilowatts': '1000*C',
        'ignored-time': 'C/t',
        'cents-as-dollars': '100*C',
      },
    },
    {
      id: 'backup-battery',
      prompt:
        'During a blackout, a backup battery can supply {E}. For how long can it run a {P} fan?',
      parameters: { E: '0.30, 0.60, 0.90, 1.2 kWh', P: '25, 40, 50, 60, 75 W' },
      steps: [
        {
          text: 'Divide the stored energy by the rate at which the fan uses it.',
          result: 't',
          expression: 'E/P',
          kind: 'time',
        },
      ],
      answerUnit: 'h',
      hintRules: { 'watts-as-kilowatts': 't/1000', 'inverted-ratio': '3600^2/t' },
    },
    {
      id: 'warm-cord',
      prompt:
        'A lawn mower draws {I} through a long extension cord whose wires have a total resistance of {R}. How much power heats the cord?',
      parameters: { I: '8.0, 9.0, 11, 12 A', R: '0.25 to 0.55 step 0.05 ohm' },
      steps: [
        {
          text: 'The heating depends on the square of the current in the cord.',
          formulaId: 'joule-heating-power',
          unknown: 'P',
        },
      ],
      hintRules: { 'missing-square': 'I*R' },
    },
    {
      id: 'iron-element',
      prompt:
        'A clothes iron uses {P} when it is plugged into {V}. What is the resistance of its heating element?',
      parameters: { P: '1000 to 1600 step 100 W', V: '120, 230 V' },
      steps: [
        {
          text: 'The element has the full outlet voltage across it.',
          formulaId: 'power-voltage-resistance',
          unknown: 'R',
        },
      ],
      tolerancePct: 5,
      hintRules: { 'missing-square': 'V/P', 'inverted-ratio': 'P/V^2' },
    },
    {
      id: 'light-strip',
      prompt:
        'An LED strip under a shelf draws {I} at {V}. Its efficiency is {eta}. How much power does it give out as light?',
      parameters: { I: '0.50, 0.75, 1.5, 2.0 A', V: '12, 24 V', eta: '25 to 40 step 5 %' },
      steps: [
        {
          text: 'Find the electric power going in.',
          formulaId: 'electric-power',
          unknown: 'P',
          result: 'P_in',
        },
        {
          text: 'The efficiency is the share of it that becomes light.',
          formulaId: 'power-efficiency',
          unknown: 'P_out',
        },
      ],
      hintRules: { 'all-power-useful': 'P_in', 'waste-as-useful': 'P_in - P_out' },
    },
    {
      id: 'bill-unit',
      prompt:
        'An electric bill says that your home used 600 kWh last month. What does that number measure?',
      answer: 'The energy that was delivered',
      wrongChoices: {
        'kilowatt-hour-as-power': 'The power of all the appliances',
        'paying-for-charge': 'The charge that was used up',
      },
      explanation:
        'A kilowatt-hour is a power multiplied by a time, which is an energy: 1000 joules a second for 3600 seconds.',
    },
    {
      id: 'most-energy',
      prompt: 'Which of these uses the most energy?',
      answer: 'A 200 W computer for 3 hours',
      wrongChoices: {
        'ignored-time': 'A 1200 W microwave for 5 minutes',
        'ignored-power': 'A 10 W porch light for 12 hours',
      },
      explanation:
        'Multiply kilowatts by hours. The computer uses 0.60 kWh, the porch light 0.12 kWh and the microwave 0.10 kWh.',
    },
    {
      id: 'tripled-current',
      prompt:
        'You plug more things into a power strip, and the current in its cord triples. What happens to the heat made in the cord each second?',
      answer: 'It becomes nine times as much',
      wrongChoices: {
        'missing-square': 'It becomes three times as much',
        'fixed-heating': 'It stays the same as before',
      },
      explanation: 'The heating is $P = I^2R$. The resistance has not changed, and $3^2 = 9$.',
    },
    {
      id: 'choose-fuse',
      prompt:
        'A 920 W toaster runs on 230 V and has a fuse in its plug. Which fuse lets it work and protects it best?',
      answer: '5 A',
      wrongChoices: { 'fuse-below-current': '3 A', 'biggest-fuse-safest': '13 A' },
      explanation:
        'The toaster normally draws 920 W ÷ 230 V = 4 A. The best fuse is the smallest one above that, so that a fault melts it quickly.',
    },
  ],
};
