import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'rc-rl-circuits',
  misconceptions: {
    'rise-or-decay': {
      title: 'Swapping the rising and decaying forms',
      hint: 'Test your expression at $t = 0$. Should this quantity start from zero or from its largest value?',
    },
    'constant-rate': {
      title: 'Assuming a constant rate of change',
      hint: 'The starting rate does not last. The change slows as the final value gets closer.',
    },
    'common-logarithm': {
      title: 'Using the base-10 logarithm',
      hint: 'Which logarithm undoes a power of $e$?',
    },
    'time-constant-as-total': {
      title: 'Treating one time constant as the whole',
      hint: 'One time constant covers 63% of the change. How much of the change does this question need?',
    },
    'time-constant-as-half-life': {
      title: 'Treating the time constant as a half-life',
      hint: 'Each time constant multiplies what is left by $1/e$, which is less than a half.',
    },
    'wrong-time-constant': {
      title: 'Combining the time constant wrongly',
      hint: 'Check the units: an ohm times a farad is a second, and so is a henry divided by an ohm.',
    },
    'instant-steady-state': {
      title: 'Jumping straight to the steady state',
      hint: 'That is the value after a long time. Stored energy cannot change in an instant.',
    },
    'missing-half': {
      title: 'Dropping the half in stored energy',
      hint: 'The current builds up from zero, so the energy is the integral of $LI\\,dI$. What factor does that bring?',
    },
    'missing-square': {
      title: 'Forgetting a square',
      hint: 'One quantity enters twice here: it makes the field, and the field then acts on it. Check the powers in the formula.',
    },
    'change-not-rate': {
      title: 'Using current instead of its rate of change',
      hint: 'An inductor’s emf depends on how quickly the current changes. Where does the time come in?',
    },
    'inductor-blocks-steady-current': {
      title: 'Thinking a coil opposes steady current',
      hint: 'A coil opposes changes in current. What is its emf once the current has stopped changing?',
    },
    'equal-voltage-shares': {
      title: 'Sharing the emf equally between the parts',
      hint: 'A capacitor or coil is not a second resistor. Find its voltage at that moment, then use the loop rule.',
    },
    'resistance-sets-level-only': {
      title: 'Thinking resistance does not affect timing',
      hint: 'Resistance sets the final current, but it also appears in the exponent.',
    },
  },
  templates: [
    {
      id: 'wiper-timer',
      prompt:
        'A windshield wiper timer charges a {C} capacitor through a resistor. What resistance gives a time constant of {tau}?',
      parameters: { tau: '2.0 to 8.0 step 1.5 s', C: '22, 33, 47, 68 uF' },
      steps: [
        {
          text: 'The time constant is the product of resistance and capacitance.',
          formulaId: 'rc-time-constant',
          unknown: 'R',
        },
      ],
      answerUnit: 'kohm',
      hintRules: { 'wrong-time-constant': 'C/tau', 'time-constant-as-half-life': 'R/ln(2)' },
    },
    {
      id: 'reset-pin',
      prompt:
        'At power-on, a {emf} supply charges an empty {C} capacitor on a chip’s reset pin through {R}. What is the capacitor’s voltage after {t}?',
      diagramId: 'rc-rl-circuits/charging',
      parameters: {
        emf: '3.3, 5.0 V',
        C: '2.2, 3.3, 4.7 uF',
        R: '10, 12, 15 kohm',
        t: '40 to 80 step 10 ms',
      },
      steps: [
        {
          text: 'The voltage rises from zero toward the supply.',
          formulaId: 'capacitor-charging-voltage',
          unknown: 'V',
        },
      ],
      hintRules: { 'rise-or-decay': 'emf - V', 'constant-rate': 'emf*t/(R*C)' },
    },
    {
      id: 'bleeder-resistor',
      prompt:
        'When a power supply is unplugged, its {C} capacitor is at {V_0} and drains through a {R} safety resistor. How long does it take to fall to {V}?',
      parameters: {
        C: '150, 220, 330 uF',
        V_0: '320 to 400 step 20 V',
        R: '68, 100, 150 kohm',
        V: '24, 36, 48 V',
      },
      steps: [
        {
          text: 'Take the natural logarithm of the voltage ratio to count the time constants.',
          formulaId: 'capacitor-discharging-voltage',
          unknown: 't',
        },
      ],
      hintRules: {
        'common-logarithm': 't/ln(10)',
        'time-constant-as-total': 'R*C',
        'rise-or-decay': 'R*C*ln(V_0/(V_0 - V))',
      },
    },
    {
      id: 'unmarked-capacitor',
      prompt:
        'You charge an unmarked capacitor to {V_0} and let it drain through {R}. After {t} it is at {V}. What is its capacitance?',
      parameters: {
        V_0: '9.0, 12 V',
        R: '47, 68, 82 kohm',
        t: '12 to 36 step 6 s',
        V: '1.5 to 2.7 step 0.3 V',
      },
      steps: [
        {
          text: 'The voltage ratio gives the time constant, and the resistance is known.',
          formulaId: 'capacitor-discharging-voltage',
          unknown: 'C',
        },
      ],
      answerUnit: 'uF',
      hintRules: { 'common-logarithm': 'C*ln(10)', 'time-constant-as-total': 't/R' },
    },
    {
      id: 'relay-current',
      prompt:
        'A relay coil has an inductance of {L} and a resistance of {R}. What is its current {t} after it is connected to a {emf} battery?',
      parameters: {
        L: '0.30 to 0.50 step 0.05 H',
        R: '120 to 180 step 20 ohm',
        t: '2.5 to 4.5 step 0.5 ms',
        emf: '12 V',
      },
      steps: [
        {
          text: 'The current rises from zero toward the value that the resistance allows.',
          formulaId: 'rl-current-growth',
          unknown: 'I',
        },
      ],
      answerUnit: 'mA',
      hintRules: {
        'instant-steady-state': 'emf/R',
        'rise-or-decay': 'emf/R - I',
        'constant-rate': 'emf*t/L',
      },
    },
    {
      id: 'valve-spike',
      prompt:
        'A transistor cuts the current in a {L} sprinkler valve coil from {Delta_I} to zero in {Delta_t}. How large is the average emf induced in the coil?',
      parameters: {
        L: '60 to 140 step 20 mH',
        Delta_I: '0.25 to 0.45 step 0.05 A',
        Delta_t: '0.20 to 0.60 step 0.10 ms',
      },
      steps: [
        {
          text: 'The emf is the inductance times the rate of change of the current.',
          formulaId: 'inductor-emf',
          unknown: 'emf',
        },
      ],
      hintRules: { 'change-not-rate': 'L*Delta_I' },
    },
    {
      id: 'scrapyard-magnet',
      prompt:
        'A scrapyard electromagnet with an inductance of {L} and a resistance of {R} has been on a steady {V} supply for a long time. How much energy is in its field?',
      parameters: { L: '2.5 to 6.5 step 1.0 H', R: '4.0 to 8.0 step 0.5 ohm', V: '220 V' },
      steps: [
        {
          text: 'With a steady current the inductance has no voltage, so only the resistance limits it.',
          formulaId: 'ohms-law',
          unknown: 'I',
        },
        {
          text: 'That current sets the stored energy.',
          formulaId: 'inductor-energy',
          unknown: 'U',
        },
      ],
      answerUnit: 'kJ',
      hintRules: { 'missing-half': '2*U', 'missing-square': 'L*I/2' },
    },
    {
      id: 'solenoid-time-constant',
      prompt:
        'An air-core solenoid has {N} turns, a length of {ell} and a cross section of {A}. Its winding has a resistance of {R}. What is its time constant?',
      parameters: {
        N: '600 to 1000 step 100',
        ell: '25 to 40 step 5 cm',
        A: '5.0 to 9.0 step 1.0 cm^2',
        R: '4.5 to 8.5 step 1.0 ohm',
      },
      steps: [
        {
          text: 'Find the inductance from the shape of the coil.',
          formulaId: 'solenoid-inductance',
          unknown: 'L',
        },
        { text: 'Divide it by the resistance.', formulaId: 'rl-time-constant', unknown: 'tau' },
      ],
      answerUnit: 'ms',
      hintRules: { 'missing-square': 'tau/N', 'wrong-time-constant': 'L*R' },
    },
    {
      id: 'first-instant',
      prompt:
        'A 12 V battery is switched onto a 4 kΩ resistor in series with an uncharged capacitor. What is the current just after the switch closes?',
      answer: '3 mA',
      wrongChoices: { 'instant-steady-state': '0 mA', 'equal-voltage-shares': '1.5 mA' },
      explanation:
        'The capacitor’s voltage cannot jump, so it is still zero. The resistor has all 12 V, and the current is 12 V ÷ 4 kΩ.',
    },
    {
      id: 'long-after',
      prompt:
        'An ideal coil and a 6 Ω resistor have been in series with a 12 V battery for many time constants. What is the current?',
      answer: '2 A',
      wrongChoices: { 'inductor-blocks-steady-current': '0 A', 'equal-voltage-shares': '1 A' },
      explanation:
        'The current has stopped changing, so $L\\,dI/dt = 0$. The coil acts as a plain wire and the resistor has all 12 V.',
    },
    {
      id: 'two-time-constants',
      prompt:
        'A capacitor drains through a resistor. About how much of its starting voltage is left after two time constants?',
      answer: '14%',
      wrongChoices: { 'time-constant-as-half-life': '25%', 'constant-rate': '0%' },
      explanation:
        'Each time constant leaves $1/e$ of the voltage, so two leave $e^{-2} \\approx 0.14$.',
    },
    {
      id: 'doubled-resistance',
      prompt:
        'You double the resistance in a series RL circuit. How does the time to reach 90% of the new final current compare with before?',
      answer: 'It is half as long',
      wrongChoices: {
        'wrong-time-constant': 'It is twice as long',
        'resistance-sets-level-only': 'It is just as long',
      },
      explanation:
        'The time constant is $L/R$. The current starts rising at the same rate, $\\mathcal{E}/L$, but has only half as far to go.',
    },
  ],
};
