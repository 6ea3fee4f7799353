import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'ac-circuits',
  misconceptions: {
    'peak-or-rms': {
      title: 'Mixing up peak and rms values',
      hint: 'A sine wave spends most of its time below its peak. Which of the two values is given, and which do you need?',
    },
    'factor-two-for-rms': {
      title: 'Using 2 instead of its square root',
      hint: 'It is the square of a sine that averages one half. What does the root in rms do to that?',
    },
    'missing-two-pi': {
      title: 'Confusing frequency and angular frequency',
      hint: 'Reactance depends on $\\omega$, in radians per second. How is that related to a frequency in hertz?',
    },
    'swapped-reactances': {
      title: 'Swapping how coils and capacitors act',
      hint: 'A coil opposes quick changes in current. A capacitor needs time for current to build up its voltage. Which is at work here?',
    },
    'added-as-numbers': {
      title: 'Adding out-of-phase quantities directly',
      hint: 'The voltages across these parts peak at different moments. Draw their phasors and look at the angles between them.',
    },
    'reactances-added': {
      title: 'Adding the two reactances',
      hint: 'The voltages of the coil and the capacitor are half a cycle apart. Do they reinforce or oppose each other?',
    },
    'resistance-only': {
      title: 'Ignoring reactance',
      hint: 'That would hold for a pure resistance. What do coils and capacitors do when the current alternates?',
    },
    'inverted-tangent': {
      title: 'Measuring the phase from the wrong side',
      hint: 'With no net reactance the phase angle must be zero. Which side of the triangle is opposite $\\phi$?',
    },
    'ignored-power-factor': {
      title: 'Leaving out the power factor',
      hint: 'When current and voltage are out of step, some energy returns to the source in every cycle.',
    },
    'ignored-returned-energy': {
      title: 'Averaging as if no energy came back',
      hint: 'Averaging does more than halve the product here. Where does the energy go when the capacitor discharges?',
    },
    'sine-for-power': {
      title: 'Using sine in the power factor',
      hint: 'A pure resistor has $\\phi = 0$ and absorbs the most power. Which function is largest there?',
    },
    'resistor-opposes-coil': {
      title: 'Treating a quarter cycle as opposite phase',
      hint: 'Voltages subtract only when they are half a cycle apart. How far apart are these two?',
    },
    'resonance-cancels-all': {
      title: 'Thinking resonance cancels resistance too',
      hint: 'The two reactances cancel each other. Is there anything to cancel the third term?',
    },
  },
  templates: [
    {
      id: 'insulation-peak',
      prompt:
        'The supply for {load} is a sine wave of {V_rms} rms. What peak voltage must the insulation withstand?',
      parameters: {},
      variants: [
        { load: 'a clothes dryer', V_rms: '208, 230, 240 V' },
        { load: 'warehouse lighting', V_rms: '277, 347 V' },
      ],
      steps: [
        {
          text: 'The peak of a sine wave is $\\sqrt2$ times its rms value.',
          formulaId: 'rms-voltage',
          unknown: 'V_0',
        },
      ],
      hintRules: { 'peak-or-rms': 'V_rms/sqrt(2)', 'factor-two-for-rms': '2*V_rms' },
    },
    {
      id: 'tweeter-capacitor',
      prompt:
        'A speaker designer wants the capacitor in series with a tweeter to have a reactance of {X_C} at {f}. What capacitance is needed?',
      parameters: { X_C: '4.0, 6.0, 8.0 ohm', f: '2.0 to 4.5 step 0.5 kHz' },
      steps: [
        {
          text: 'Solve the capacitive reactance for the capacitance.',
          formulaId: 'capacitive-reactance',
          unknown: 'C',
        },
      ],
      answerUnit: 'uF',
      hintRules: { 'missing-two-pi': '2*pi*C', 'swapped-reactances': 'X_C/(2*pi*f)' },
    },
    {
      id: 'choke-current',
      prompt:
        'A {L} choke from a fluorescent lamp is tested directly on {V_rms} rms at {f}. Its resistance is negligible. What rms current flows?',
      parameters: { L: '1.2 to 2.0 step 0.2 H' },
      variants: [
        { V_rms: '120 V', f: '60 Hz' },
        { V_rms: '230 V', f: '50 Hz' },
      ],
      steps: [
        {
          text: 'Find the reactance at this frequency.',
          formulaId: 'inductive-reactance',
          unknown: 'X_L',
        },
        {
          text: 'With no resistance, the reactance is the whole impedance.',
          formulaId: 'ac-ohms-law',
          unknown: 'I_rms',
          inputs: { Z: 'X_L' },
        },
      ],
      hintRules: {
        'missing-two-pi': '2*pi*I_rms',
        'peak-or-rms': 'sqrt(2)*I_rms',
        'swapped-reactances': 'V_rms*X_L',
      },
    },
    {
      id: 'bench-circuit',
      prompt:
        'A signal generator holds {V_rms} rms across a {R} resistor, a coil and a capacitor in series. At its frequency the coil’s reactance is {X_L} and the capacitor’s is {X_C}. What is the rms current?',
      parameters: {
        V_rms: '4.0 to 8.0 step 1.0 V',
        R: '120, 150, 180, 220 ohm',
        X_L: '280 to 400 step 20 ohm',
        X_C: '110 to 170 step 20 ohm',
      },
      steps: [
        {
          text: 'The net reactance and the resistance add at right angles.',
          formulaId: 'rlc-impedance',
          unknown: 'Z',
        },
        {
          text: 'Divide the voltage by the impedance.',
          formulaId: 'ac-ohms-law',
          unknown: 'I_rms',
        },
      ],
      answerUnit: 'mA',
      hintRules: {
        'added-as-numbers': 'V_rms/(R + X_L + X_C)',
        'reactances-added': 'V_rms/sqrt(R^2 + (X_L + X_C)^2)',
        'resistance-only': 'V_rms/R',
      },
    },
    {
      id: 'oscilloscope-phase',
      prompt:
        'An oscilloscope shows the source voltage and the current of a series circuit with $R$ = {R}, $X_L$ = {X_L} and $X_C$ = {X_C}. By what angle does the voltage lead the current?',
      parameters: {
        R: '47, 68, 82 ohm',
        X_L: '75 to 135 step 15 ohm',
        X_C: '25 to 55 step 10 ohm',
      },
      steps: [
        {
          text: 'In the impedance triangle, the net reactance is opposite the phase angle.',
          formulaId: 'rlc-phase-angle',
          unknown: 'phi',
        },
      ],
      hintRules: { 'inverted-tangent': 'pi/2 - phi', 'reactances-added': 'atan((X_L + X_C)/R)' },
    },
    {
      id: 'charging-pad',
      prompt:
        'The coil of a wireless charging pad has an inductance of {L} and is in series with a {C} capacitor. At what frequency does the pair resonate?',
      parameters: { L: '6.3, 10, 12, 24 uH', C: '100, 150, 220, 330 nF' },
      steps: [
        {
          text: 'At resonance the two reactances are equal.',
          formulaId: 'lc-resonant-frequency',
          unknown: 'f_0',
        },
      ],
      answerUnit: 'kHz',
      hintRules: { 'missing-two-pi': '2*pi*f_0' },
    },
    {
      id: 'compressor-current',
      prompt:
        'An air compressor takes an average power of {P} from a {V_rms} rms supply. Its current lags the voltage by {phi}. What rms current does it draw?',
      parameters: { P: '1.2 to 2.4 step 0.2 kW', V_rms: '230, 240 V', phi: '26 to 38 step 3 deg' },
      steps: [
        {
          text: 'Only the part of the current in step with the voltage delivers power.',
          formulaId: 'ac-average-power',
          unknown: 'I_rms',
        },
      ],
      hintRules: { 'ignored-power-factor': 'P/V_rms', 'sine-for-power': 'P/(V_rms*sin(phi))' },
    },
    {
      id: 'fan-power-factor',
      prompt:
        'A running fan motor acts like a {R} resistance in series with a {L} inductance. What is its power factor at {f}?',
      parameters: { R: '110 to 170 step 20 ohm', L: '0.25 to 0.45 step 0.05 H', f: '50, 60 Hz' },
      steps: [
        {
          text: 'Find the reactance of the winding.',
          formulaId: 'inductive-reactance',
          unknown: 'X_L',
        },
        {
          text: 'Resistance and reactance add at right angles.',
          result: 'Z',
          expression: 'sqrt(R^2 + X_L^2)',
          kind: 'resistance',
        },
        {
          text: 'The power factor is the cosine of the angle in that triangle.',
          formulaId: 'power-factor',
          unknown: 'PF',
        },
      ],
      hintRules: { 'added-as-numbers': 'R/(R + X_L)', 'missing-two-pi': 'R/sqrt(R^2 + (f*L)^2)' },
    },
    {
      id: 'two-voltmeters',
      prompt:
        'A resistor and an ideal coil are in series with an AC source. A voltmeter reads 12 V rms across the resistor and 5 V rms across the coil. What does it read across the source?',
      answer: '13 V',
      wrongChoices: {
        'added-as-numbers': '17 V',
        'resistor-opposes-coil': '7 V',
        'resistance-only': '12 V',
      },
      explanation:
        'The two voltages are 90° apart, so they add like perpendicular arrows: $\\sqrt{12^2 + 5^2} = 13$.',
    },
    {
      id: 'lamp-and-capacitor',
      prompt:
        'A lamp and a capacitor are in series with an AC source. You raise the frequency and keep the rms voltage fixed. What does the lamp do?',
      answer: 'It gets brighter',
      wrongChoices: {
        'swapped-reactances': 'It gets dimmer',
        'resistance-only': 'It stays just as bright',
      },
      explanation:
        'The reactance $1/(\\omega C)$ falls as the frequency rises, so the impedance falls and the current grows.',
    },
    {
      id: 'impedance-at-resonance',
      prompt:
        'A series circuit at resonance has a resistance of 50 Ω. Its coil and its capacitor each have a reactance of 60 Ω. What is its impedance?',
      answer: '50 Ω',
      wrongChoices: {
        'resonance-cancels-all': '0 Ω',
        'added-as-numbers': '170 Ω',
        'reactances-added': '130 Ω',
      },
      explanation:
        'The two reactances are equal and opposite in phase, so $X_L - X_C = 0$ and only the resistance is left.',
    },
    {
      id: 'capacitor-power',
      prompt:
        'An ideal capacitor draws 2 A rms from a 120 V rms outlet. What average power does it take?',
      answer: '0 W',
      wrongChoices: { 'ignored-power-factor': '240 W', 'ignored-returned-energy': '120 W' },
      explanation:
        'The current is 90° out of step, so $\\cos\\phi = 0$. The capacitor stores energy for a quarter cycle and returns all of it in the next.',
    },
  ],
};
