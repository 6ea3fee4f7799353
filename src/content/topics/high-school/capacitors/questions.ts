import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'capacitors',
  misconceptions: {
    'inverted-definition': {
      title: 'Turning charge per volt upside down',
      hint: 'Capacitance is the charge stored for each volt. Should more capacitance mean more charge or less?',
    },
    'both-plates-counted': {
      title: 'Adding up both plates',
      hint: 'The formulas for a capacitor use the charge and the area of one plate only.',
    },
    'missing-half': {
      title: 'Dropping the half in stored energy',
      hint: 'The voltage starts at zero and builds up. Did every coulomb have to cross the full voltage?',
    },
    'voltage-not-squared': {
      title: 'Taking energy as proportional to voltage',
      hint: 'More voltage stores more charge and also gives each coulomb more energy. Check the power of $V$.',
    },
    'ignored-dielectric': {
      title: 'Leaving out the dielectric',
      hint: 'The material in the gap weakens the field of the plates. What does that do to the capacitance?',
    },
    'dielectric-reversed': {
      title: 'Applying the dielectric constant backward',
      hint: 'A dielectric lets the plates hold the same charge at a lower voltage. Does $C$ go up or down?',
    },
    'resistor-rules': {
      title: 'Combining capacitors like resistors',
      hint: 'One arrangement widens the plates and the other thickens the gap. Which one is this?',
    },
    'one-capacitor-only': {
      title: 'Counting only one of the capacitors',
      hint: 'Replace the whole group with one equivalent capacitance first.',
    },
    'capacitance-follows-voltage': {
      title: 'Thinking capacitance depends on voltage',
      hint: 'When $V$ changes, $Q$ changes with it. What about the capacitor itself decides their ratio?',
    },
    'capacitance-as-charge': {
      title: 'Confusing capacitance with charge',
      hint: 'Capacitance is not how much charge is stored now, but how much is stored for each volt.',
    },
    'voltage-always-fixed': {
      title: 'Holding the voltage fixed with no battery',
      hint: 'Only a connected source holds the voltage steady. On isolated plates, what has nowhere to go?',
    },
    'wider-gap-more-capacitance': {
      title: 'Thinking a wider gap holds more charge',
      hint: 'Charge sits on the plates, not in the space between them. Where is $d$ in the plate formula?',
    },
    'net-charge-stored': {
      title: 'Thinking a capacitor gains net charge',
      hint: 'The battery does not make electrons. Where did the extra ones on the negative plate come from?',
    },
    'ignored-plate-signs': {
      title: 'Adding plate charges without their signs',
      hint: 'The two charges have the same size. Do they have the same sign?',
    },
    'voltage-follows-capacitance': {
      title: 'Giving the larger capacitor more voltage',
      hint: 'That is how resistors share a voltage. Which capacitor needs more volts to hold the same charge?',
    },
    'equal-series-voltage': {
      title: 'Giving series capacitors equal voltages',
      hint: 'In series the same charge moves onto each capacitor. What does $V = Q/C$ then say?',
    },
  },
  templates: [
    {
      id: 'smoothing-charge',
      prompt:
        'A {C} capacitor steadies the {V} supply inside a router. How much charge is on its positive plate?',
      parameters: { C: '220, 330, 470, 680 uF', V: '3.3, 5.0, 12 V' },
      steps: [
        {
          text: 'Capacitance is the charge on one plate for each volt.',
          formulaId: 'capacitance',
          unknown: 'Q',
        },
      ],
      answerUnit: 'mC',
      hintRules: { 'inverted-definition': 'V/C', 'both-plates-counted': '2*Q' },
    },
    {
      id: 'foil-sandwich',
      prompt:
        'You press a sheet of {material}, {d} thick, between two pieces of foil that each have an area of {A}. The {material} has a dielectric constant of {kappa}. What is the capacitance?',
      diagramId: 'capacitors/geometry',
      parameters: { A: '250 to 550 step 50 cm^2' },
      variants: [
        { material: 'paper', d: '0.10, 0.12, 0.15 mm', kappa: '3.5' },
        { material: 'glass', d: '2.0, 2.5, 3.0 mm', kappa: '6.5' },
      ],
      steps: [
        {
          text: 'The foils are parallel plates, and the sheet fills the gap.',
          formulaId: 'parallel-plate-capacitance',
          unknown: 'C',
        },
      ],
      answerUnit: 'nF',
      hintRules: {
        'ignored-dielectric': 'C/kappa',
        'both-plates-counted': '2*C',
        'dielectric-reversed': 'C/kappa^2',
      },
    },
    {
      id: 'studio-flash',
      prompt:
        'A photographer’s flash charges a {C} capacitor to {V}. How much energy is ready for the next picture? Give three significant figures.',
      parameters: { C: '470, 680, 820, 1200 uF', V: '280 to 350 step 10 V' },
      steps: [
        {
          text: 'The stored energy grows with the square of the voltage.',
          formulaId: 'capacitor-energy',
          unknown: 'U',
        },
      ],
      hintRules: { 'missing-half': '2*U', 'voltage-not-squared': 'C*V/2' },
    },
    {
      id: 'fence-pulse',
      prompt:
        'The charger of an electric fence must store {U} in a {C} capacitor before each pulse. To what voltage must it charge the capacitor?',
      parameters: { U: '1.5 to 4.5 step 0.5 J', C: '12, 15, 20, 25 uF' },
      steps: [
        {
          text: 'Solve the energy formula for the voltage.',
          formulaId: 'capacitor-energy',
          unknown: 'V',
        },
      ],
      hintRules: { 'missing-half': 'sqrt(U/C)', 'voltage-not-squared': '2*U/C' },
    },
    {
      id: 'series-pair-charge',
      prompt:
        'A technician connects uncharged capacitors of {C_1} and {C_2} in series across a {V} supply. How much charge ends up on each capacitor’s positive plate?',
      parameters: { C_1: '2.2, 3.3, 4.7 uF', C_2: '5.6, 6.8, 10 uF', V: '12, 24, 48 V' },
      steps: [
        { text: 'In series the reciprocals add.', formulaId: 'series-capacitance', unknown: 'C' },
        {
          text: 'Each capacitor carries the same charge as the equivalent one.',
          formulaId: 'capacitance',
          unknown: 'Q',
        },
      ],
      answerUnit: 'uC',
      hintRules: { 'resistor-rules': '(C_1 + C_2)*V', 'one-capacitor-only': 'C_1*V' },
    },
    {
      id: 'amplifier-bank',
      prompt:
        'An amplifier has capacitors of {C_1} and {C_2} in parallel across {V}. How much energy do they hold together?',
      parameters: {
        C_1: '1000, 1500, 2200 uF',
        C_2: '3300, 4700, 6800 uF',
        V: '25 to 55 step 5 V',
      },
      steps: [
        { text: 'Parallel capacitances add.', formulaId: 'parallel-capacitance', unknown: 'C' },
        {
          text: 'The pair stores energy like one capacitor at that voltage.',
          formulaId: 'capacitor-energy',
          unknown: 'U',
        },
      ],
      hintRules: {
        'resistor-rules': 'C_1*C_2/(C_1 + C_2)*V^2/2',
        'missing-half': '2*U',
        'one-capacitor-only': 'C_2*V^2/2',
      },
    },
    {
      id: 'oil-filled-gap',
      prompt:
        'An air-filled {C_0} capacitor is charged to {V_0} and disconnected. Insulating oil with a dielectric constant of {kappa} then fills the gap. What is the voltage now?',
      parameters: {
        C_0: '120 to 360 step 40 pF',
        V_0: '24, 36, 48, 60 V',
        kappa: '2.2, 2.5, 2.8, 3.1',
      },
      steps: [
        {
          text: 'Find the charge, which is trapped once the source is removed.',
          formulaId: 'capacitance',
          unknown: 'Q',
          inputs: { C: 'C_0', V: 'V_0' },
        },
        {
          text: 'The oil multiplies the capacitance.',
          formulaId: 'dielectric-capacitance',
          unknown: 'C',
        },
        { text: 'The same charge now needs less voltage.', formulaId: 'capacitance', unknown: 'V' },
      ],
      hintRules: { 'voltage-always-fixed': 'V_0', 'dielectric-reversed': 'kappa*V_0' },
    },
    {
      id: 'doubled-voltage',
      prompt:
        'You double the voltage across a capacitor, staying within its rating. What happens to its capacitance?',
      answer: 'It stays the same',
      wrongChoices: {
        'capacitance-follows-voltage': 'It falls to a half',
        'capacitance-as-charge': 'It becomes twice as large',
      },
      explanation:
        'The charge doubles too, so $Q/V$ is unchanged. Only the plates, the gap and the dielectric set the capacitance.',
    },
    {
      id: 'plates-pulled-apart',
      prompt:
        'A charged parallel-plate capacitor is disconnected from its battery. Using insulated handles, you double the narrow gap. What happens to the voltage?',
      answer: 'It doubles',
      wrongChoices: {
        'voltage-always-fixed': 'It stays the same',
        'wider-gap-more-capacitance': 'It halves',
      },
      explanation:
        'The charge cannot leave, and doubling $d$ halves $C$, so $V = Q/C$ doubles. The extra energy is the work you did against the attraction of the plates.',
    },
    {
      id: 'net-charge',
      prompt:
        'A battery charges a 10 µF capacitor to 5 V. What is the net charge of the whole capacitor?',
      answer: '0 µC',
      wrongChoices: { 'net-charge-stored': '50 µC', 'ignored-plate-signs': '100 µC' },
      explanation:
        'One plate has +50 µC and the other −50 µC. A capacitor stores energy by keeping charges apart, and it stays neutral overall.',
    },
    {
      id: 'series-voltage-share',
      prompt:
        'Uncharged capacitors of 1 µF and 2 µF are connected in series to a 9 V battery. What is the voltage across the 1 µF capacitor?',
      answer: '6 V',
      wrongChoices: {
        'voltage-follows-capacitance': '3 V',
        'equal-series-voltage': '4.5 V',
        'one-capacitor-only': '9 V',
      },
      explanation:
        'Both get the same charge, so half the capacitance needs twice the voltage. The 9 V divides into 6 V and 3 V.',
    },
  ],
};
