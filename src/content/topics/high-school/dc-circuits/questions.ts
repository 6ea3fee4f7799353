import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'dc-circuits',
  misconceptions: {
    'diameter-as-radius': {
      title: 'Using the diameter as the radius',
      hint: 'The area of a circle is $\\pi r^2$. Were you given the radius?',
    },
    'ideal-battery': {
      title: 'Ignoring internal resistance',
      hint: 'The current passes through the battery too, and some voltage is dropped in there.',
    },
    'lost-volts-only': {
      title: 'Mixing up lost and terminal voltage',
      hint: '$Ir$ is the voltage dropped inside the battery. How is it related to the emf and to what the terminals show?',
    },
    'added-internal-drop': {
      title: 'Adding the internal drop to the emf',
      hint: 'This battery is supplying current. Does its own resistance give energy to the charge or take some away?',
    },
    'wrong-divider-arm': {
      title: 'Taking the wrong share of a divider',
      hint: 'Each part of a series chain takes voltage in proportion to its own resistance. Which part is being measured?',
    },
    'parallel-as-series': {
      title: 'Adding parallel resistances directly',
      hint: 'Each extra branch is another path for the current, so the group resists less than any one branch.',
    },
    'missing-reciprocal': {
      title: 'Forgetting the last reciprocal',
      hint: 'Adding the reciprocals gives $1/R$. Turn it over before you go on.',
    },
    'total-for-change': {
      title: 'Using the total instead of the change',
      hint: 'The sensor already had some resistance before it warmed. Only the extra part comes from the temperature rise.',
    },
    'unconverted-area': {
      title: 'Converting an area like a length',
      hint: 'A square millimeter is a thousandth of a meter on each side. How many square meters is that?',
    },
    'length-only': {
      title: 'Overlooking the cross section',
      hint: 'The amount of metal is fixed. What happens to the cross-sectional area as the wire gets longer?',
    },
    'resistance-as-resistivity': {
      title: 'Confusing resistance with resistivity',
      hint: 'The material sets $\\rho$. The resistance also depends on the shape.',
    },
    'local-reasoning': {
      title: 'Thinking a change acts only locally',
      hint: 'Changing one branch changes the resistance of the whole circuit. What does that do to the battery’s current?',
    },
    'even-split': {
      title: 'Splitting current evenly at a junction',
      hint: 'Parallel branches have the same voltage. Do they then have the same current?',
    },
    'more-resistance-more-current': {
      title: 'Giving more current to more resistance',
      hint: 'Apply $I = V/R$ to each branch with the same $V$. Which one is easier to get through?',
    },
  },
  templates: [
    {
      id: 'foam-cutter',
      prompt:
        'A foam cutter uses {L} of nichrome wire with a diameter of {d}. Nichrome has a resistivity of {rho}. What is the resistance of the wire?',
      parameters: { L: '25 to 75 step 5 cm', d: '0.25 to 0.50 step 0.05 mm', rho: '1.1e-6 ohm*m' },
      steps: [
        {
          text: 'The cross section is a circle whose radius is half the diameter.',
          result: 'A',
          expression: 'pi*(d/2)^2',
          kind: 'area',
        },
        {
          text: 'Resistance grows with length and falls with area.',
          formulaId: 'wire-resistance',
          unknown: 'R',
        },
      ],
      hintRules: { 'diameter-as-radius': 'R/4' },
    },
    {
      id: 'drone-climb',
      prompt:
        'A drone battery has an emf of {emf} and an internal resistance of {r}. In a fast climb the motors draw {I}. What is the voltage across the terminals?',
      parameters: {
        emf: '11.1, 14.8, 16.8 V',
        r: '0.040 to 0.080 step 0.010 ohm',
        I: '22 to 38 step 4 A',
      },
      constraints: ['V > 0.82*emf'],
      steps: [
        {
          text: 'Subtract the voltage dropped inside the battery from the emf.',
          formulaId: 'terminal-voltage',
          unknown: 'V',
        },
      ],
      hintRules: {
        'ideal-battery': 'emf',
        'lost-volts-only': 'I*r',
        'added-internal-drop': 'emf + I*r',
      },
    },
    {
      id: 'battery-tester',
      prompt:
        'A smoke alarm battery reads {emf} with nothing else connected. When a tester draws {I} from it, the reading falls to {V}. What is its internal resistance? Give three significant figures.',
      parameters: {
        emf: '9.10 to 9.50 step 0.10 V',
        I: '150 to 300 step 50 mA',
        V: '8.20 to 8.70 step 0.10 V',
      },
      steps: [
        {
          text: 'The first reading is the emf, and the fall is the drop inside the battery.',
          formulaId: 'terminal-voltage',
          unknown: 'r',
        },
      ],
      hintRules: { 'lost-volts-only': 'V/I' },
    },
    {
      id: 'night-light-sensor',
      prompt:
        'In a night light, a {R_1} resistor and a light sensor are in series across a {V_in} supply. At dusk the sensor’s resistance is {R_2}. What is the voltage across the sensor?',
      parameters: {
        R_1: '4.7, 6.8, 10 kohm',
        R_2: '15 to 40 step 5 kohm',
        V_in: '3.3, 5.0, 9.0 V',
      },
      steps: [
        {
          text: 'The sensor takes the same share of the voltage as it has of the resistance.',
          formulaId: 'voltage-divider',
          unknown: 'V_out',
        },
      ],
      hintRules: { 'wrong-divider-arm': 'V_in - V_out' },
    },
    {
      id: 'camper-loads',
      prompt:
        'In a camper, a {R_1} kettle, a {R_2} blanket and a {R_3} lamp are in parallel on a worn battery with an emf of {emf} and an internal resistance of {r}. What current does the battery supply?',
      parameters: {
        R_1: '1.2, 1.5, 1.8 ohm',
        R_2: '3.0, 3.6, 4.0 ohm',
        R_3: '8.0, 12, 15 ohm',
        emf: '12.6 V',
        r: '0.12, 0.15, 0.18 ohm',
      },
      steps: [
        {
          text: 'Replace the three branches with one resistance.',
          formulaId: 'parallel-resistance-three',
          unknown: 'R',
        },
        {
          text: 'That load is in series with the internal resistance.',
          formulaId: 'battery-load-current',
          unknown: 'I',
        },
      ],
      hintRules: { 'ideal-battery': 'emf/R', 'parallel-as-series': 'emf/(R_1 + R_2 + R_3 + r)' },
    },
    {
      id: 'breadboard-network',
      prompt:
        'On a breadboard, a {R_3} resistor is in series with a parallel pair of {R_1} and {R_2}. A supply holds {V} across the whole network. What current does it deliver?',
      parameters: {
        R_1: '220, 330, 470 ohm',
        R_2: '560, 680, 820 ohm',
        R_3: '120, 150, 180 ohm',
        V: '5.0, 9.0, 12 V',
      },
      steps: [
        {
          text: 'Collapse the parallel pair first.',
          formulaId: 'parallel-resistance',
          unknown: 'R',
          result: 'R_p',
        },
        {
          text: 'Add the resistor in series with it.',
          result: 'R',
          expression: 'R_p + R_3',
          kind: 'resistance',
        },
        { text: 'The supply sees that one resistance.', formulaId: 'ohms-law', unknown: 'I' },
      ],
      answerUnit: 'mA',
      hintRules: {
        'parallel-as-series': 'V/(R_1 + R_2 + R_3)',
        'missing-reciprocal': 'V/(R_3 + 1/R_p)',
      },
    },
    {
      id: 'oven-probe',
      prompt:
        'A platinum probe has a resistance of {R_0} in ice water and {R} in an oven. Its temperature coefficient is {alpha}. By how much has its temperature risen? Give three significant figures.',
      parameters: { R_0: '100 ohm', R: '146 to 188 step 6 ohm', alpha: '3.85e-3 1/K' },
      steps: [
        {
          text: 'The fractional rise in resistance is proportional to the temperature rise.',
          formulaId: 'resistance-temperature',
          unknown: 'Delta_T',
        },
      ],
      hintRules: { 'total-for-change': 'R/(alpha*R_0)' },
    },
    {
      id: 'headlight-drift',
      prompt:
        'A headlight draws {I} through a copper wire with a cross section of {A}. The number density of free electrons in copper is {n}. How fast do they drift along the wire?',
      parameters: { I: '4.0 to 6.0 step 0.5 A', A: '0.75, 1.5, 2.5 mm^2', n: '8.5e28 1/m^3' },
      steps: [
        {
          text: 'The current is the free charge per meter of wire times the drift speed.',
          formulaId: 'drift-velocity-current',
          unknown: 'v_d',
          inputs: { q: 'elementaryCharge' },
        },
      ],
      answerUnit: 'mm/s',
      hintRules: { 'unconverted-area': 'v_d/1000' },
    },
    {
      id: 'stretched-wire',
      prompt:
        'A machine draws a copper wire out to twice its length without losing any metal. What happens to its resistance?',
      answer: 'It becomes four times as large',
      wrongChoices: {
        'length-only': 'It becomes twice as large',
        'resistance-as-resistivity': 'It stays the same, as it is still copper',
      },
      explanation:
        'The volume is fixed, so doubling $L$ halves $A$. Each change doubles $R = \\rho L/A$.',
    },
    {
      id: 'unscrewed-bulb',
      prompt:
        'Bulb A is in series with a parallel pair, B and C, on an ideal battery. You unscrew C. What happens to A?',
      answer: 'It gets dimmer',
      wrongChoices: {
        'local-reasoning': 'It does not change',
        'parallel-as-series': 'It gets brighter',
      },
      explanation:
        'Removing a parallel path raises the total resistance. The battery’s current falls, and all of that current passes through A.',
    },
    {
      id: 'uneven-branches',
      prompt:
        'A current of 8 A reaches a junction and splits between a 2 Ω and a 6 Ω resistor in parallel. What is the current in the 2 Ω resistor?',
      answer: '6 A',
      wrongChoices: { 'even-split': '4 A', 'more-resistance-more-current': '2 A' },
      explanation:
        'The branches have the same voltage, so a third of the resistance carries three times the current: 6 A and 2 A, which add to 8 A.',
    },
    {
      id: 'more-lamps',
      prompt:
        'You connect more and more lamps in parallel to a real battery. What happens to the voltage across its terminals?',
      answer: 'It falls, because the current grows',
      wrongChoices: {
        'ideal-battery': 'It stays equal to the battery’s emf',
        'added-internal-drop': 'It rises, because the current grows',
      },
      explanation:
        'Each lamp adds to the current $I$, so the internal drop $Ir$ grows and $V = \\mathcal{E} - Ir$ falls.',
    },
  ],
};
