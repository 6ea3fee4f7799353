import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'simple-circuits',
  misconceptions: {
    'resistance-boosts-current': {
      title: 'Thinking resistance adds current',
      hint: 'Resistance holds the current back. Should a bigger resistance make your answer bigger or smaller?',
    },
    'inverted-ratio': {
      title: 'Dividing the wrong way in Ohm’s law',
      hint: 'Your fraction is upside down. Start from $V = IR$ and divide both sides by the value that you know.',
    },
    'unconverted-milliamperes': {
      title: 'Leaving a current in milliamperes',
      hint: 'Volts and ohms go with amperes. How many milliamperes make one ampere?',
    },
    'unconverted-minutes': {
      title: 'Leaving a time in minutes',
      hint: 'One ampere is one coulomb every second. What unit is your time in?',
    },
    'current-divided-by-time': {
      title: 'Dividing current by time',
      hint: 'The longer a current flows, the more charge goes past. Does your calculation grow with the time?',
    },
    'one-resistor-only': {
      title: 'Counting only one resistance',
      hint: 'In a single loop the current has to get through every part. What is the resistance of the whole loop?',
    },
    'parallel-as-series': {
      title: 'Treating parallel parts as a series',
      hint: 'Each parallel branch is a path of its own, with the full battery voltage across it. Does an extra path make it harder or easier for charge to flow?',
    },
    'one-branch-only': {
      title: 'Counting only one branch',
      hint: 'That is the current in one branch. The battery has to supply all of the branches at once.',
    },
    'series-voltages-equal': {
      title: 'Giving each series part the full voltage',
      hint: 'Parts in one loop share the battery’s voltage. What must their shares add up to?',
    },
    'voltage-shared-evenly': {
      title: 'Always splitting voltage evenly',
      hint: 'Only parts with equal resistance take equal shares of the voltage. Use the reading that you were given.',
    },
    'voltage-is-energy': {
      title: 'Mixing up voltage and energy',
      hint: 'Voltage is the energy that each coulomb carries. How many coulombs go through here?',
    },
    'current-used-up': {
      title: 'Thinking current gets used up',
      hint: 'A bulb takes energy from the charge, but the charge has nowhere to go except on around the loop.',
    },
    'bulb-absorbs-charge': {
      title: 'Thinking charge stops at the bulb',
      hint: 'If charge stopped at the bulb, the wire back to the battery would not be needed. What happens when you cut that wire?',
    },
    'bulb-adds-current': {
      title: 'Thinking a bulb adds current',
      hint: 'A bulb gives out light and heat, but it cannot make charge. Where would the extra come from?',
    },
    'fixed-battery-current': {
      title: 'Thinking a battery has a fixed current',
      hint: 'A battery keeps its voltage steady, not its current. The current depends on the paths that the charge can take.',
    },
    'series-as-independent': {
      title: 'Treating series parts as separate',
      hint: 'Trace the loop from one end of the battery to the other. Can you get around without crossing the gap?',
    },
  },
  templates: [
    {
      id: 'flashlight-current',
      prompt:
        'You build a flashlight from a {V} battery pack, a switch and a bulb whose resistance is {R} when lit. How much current will it draw?',
      diagramId: 'simple-circuits/loop',
      parameters: { V: '3.6, 4.5, 6.0 V', R: '10 to 24 step 2 ohm' },
      steps: [
        {
          text: 'Ohm’s law links the current to the voltage and the resistance.',
          formulaId: 'ohms-law',
          unknown: 'I',
        },
      ],
      hintRules: { 'resistance-boosts-current': 'V*R', 'inverted-ratio': 'R/V' },
    },
    {
      id: 'unlabeled-resistor',
      prompt:
        'The markings have worn off a resistor. You connect it to a {V} battery, and a meter shows a current of {I}. What is its resistance?',
      parameters: { V: '1.5, 3.0, 4.5, 6.0, 9.0 V', I: '10, 15, 20, 25, 30, 50 mA' },
      steps: [
        {
          text: 'Resistance is the voltage needed for each ampere of current.',
          formulaId: 'ohms-law',
          unknown: 'R',
        },
      ],
      hintRules: { 'unconverted-milliamperes': 'V/(1000*I)', 'inverted-ratio': 'I/V' },
    },
    {
      id: 'phone-charger',
      prompt:
        'A charger sends a steady {I} through a phone’s battery for {t}. How much charge flows in that time?',
      parameters: { I: '1.2 to 2.4 step 0.2 A', t: '10 to 45 step 5 min' },
      steps: [
        {
          text: 'Current is the charge that passes each second.',
          formulaId: 'electric-current',
          unknown: 'Q',
        },
      ],
      hintRules: { 'unconverted-minutes': 'I*t/60', 'current-divided-by-time': 'I/t' },
    },
    {
      id: 'toy-car-energy',
      prompt:
        'During one lap of a track, {Q} of charge flows through the {V} battery of a toy car. How much energy does the battery give to the car?',
      parameters: { Q: '12 to 30 step 2 C', V: '3.0, 4.5, 6.0, 7.2 V' },
      steps: [
        {
          text: 'Each volt gives one joule to every coulomb.',
          formulaId: 'voltage-energy-per-charge',
          unknown: 'E',
        },
      ],
      hintRules: { 'voltage-is-energy': 'V' },
    },
    {
      id: 'dimmed-lamp',
      prompt:
        'To dim a {R_1} lamp in a model house, you put a {R_2} resistor in series with it. The battery gives {V}. If the lamp’s resistance stays the same, what current flows through it?',
      parameters: { R_1: '20 to 40 step 5 ohm', R_2: '10, 15, 22, 33 ohm', V: '4.5, 6.0, 9.0 V' },
      steps: [
        { text: 'Resistances in series add up.', formulaId: 'series-resistance', unknown: 'R' },
        {
          text: 'The battery drives one current through the whole loop.',
          formulaId: 'ohms-law',
          unknown: 'I',
        },
      ],
      hintRules: { 'one-resistor-only': 'V/R_1', 'resistance-boosts-current': 'V*R' },
    },
    {
      id: 'bike-lights',
      prompt:
        'A bike’s two lights are wired in parallel to a {V} battery. The front light has a resistance of {R_1}, and the rear light draws {I_2}. What current does the battery supply?',
      parameters: { V: '6.0 V', R_1: '10, 12, 15, 20 ohm', I_2: '0.10 to 0.25 step 0.05 A' },
      steps: [
        {
          text: 'The front light has the full battery voltage across it.',
          formulaId: 'ohms-law',
          unknown: 'I',
          inputs: { R: 'R_1' },
          result: 'I_1',
        },
        {
          text: 'The battery supplies both branches.',
          formulaId: 'parallel-current',
          unknown: 'I',
        },
      ],
      hintRules: { 'one-branch-only': 'I_1', 'parallel-as-series': 'V/(R_1 + V/I_2)' },
    },
    {
      id: 'buzzer-voltage',
      prompt:
        'A door alarm has a bulb and a buzzer in series with a {V} battery. A voltmeter across the bulb reads {V_1}. What is the voltage across the buzzer?',
      parameters: { V: '6.0, 9.0 V', V_1: '1.4 to 2.6 step 0.2 V' },
      steps: [
        {
          text: 'The two voltages add up to the battery’s voltage.',
          formulaId: 'series-voltage',
          unknown: 'V_2',
        },
      ],
      hintRules: { 'series-voltages-equal': 'V', 'voltage-shared-evenly': 'V/2' },
    },
    {
      id: 'current-after-bulb',
      prompt:
        'A current of 0.4 A flows into a glowing bulb. What is the current in the wire that leads from the bulb back to the battery?',
      answer: 'Exactly 0.4 A',
      wrongChoices: {
        'current-used-up': 'Less than 0.4 A, but not zero',
        'bulb-absorbs-charge': 'Zero',
        'bulb-adds-current': 'More than 0.4 A',
      },
      explanation:
        'Charge is never used up, so the current is the same all around a single loop. What the bulb takes from the charge is energy.',
    },
    {
      id: 'broken-series-bulb',
      prompt:
        'Two bulbs glow in series with a battery. You unscrew one of them. What happens to the other bulb?',
      answer: 'It stops glowing',
      wrongChoices: {
        'series-as-independent': 'It glows just as before',
        'fixed-battery-current': 'It gets brighter',
      },
      explanation:
        'A series circuit has only one path. A gap anywhere in it stops the current everywhere.',
    },
    {
      id: 'second-parallel-bulb',
      prompt:
        'A battery lights one bulb. You add an identical bulb in parallel with the first. What happens to the current from the battery?',
      answer: 'It doubles',
      wrongChoices: {
        'parallel-as-series': 'It halves',
        'fixed-battery-current': 'It stays the same',
      },
      explanation:
        'Each bulb has the full battery voltage across it, so each draws the current that one bulb drew alone. The battery supplies both.',
    },
  ],
};
