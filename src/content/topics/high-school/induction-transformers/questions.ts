import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'induction-transformers',
  misconceptions: {
    'angle-from-plane': {
      title: 'Measuring the flux angle from the surface',
      hint: 'The flux is greatest when the field runs along the normal, and zero when it skims the surface. Does your choice of sine or cosine do that?',
    },
    'ignored-tilt': {
      title: 'Ignoring the tilt of the loop',
      hint: 'Only the part of the field that passes straight through the surface counts.',
    },
    'one-turn-only': {
      title: 'Counting one turn of a coil',
      hint: 'Each turn gets its own emf, and the turns are in series.',
    },
    'flux-not-rate': {
      title: 'Using flux instead of its rate of change',
      hint: 'An emf comes from how quickly the flux changes, not from how much there is.',
    },
    'final-field-only': {
      title: 'Using the final field, not the change',
      hint: 'The field did not start from zero. By how much did it change?',
    },
    'unconverted-speed': {
      title: 'Leaving a speed in km/h',
      hint: 'Teslas and volts go with meters per second. Convert the speed first.',
    },
    'turns-as-radians': {
      title: 'Using turns instead of radians',
      hint: 'The angular speed must be in radians per second. How many radians are in one turn?',
    },
    'unconverted-rpm': {
      title: 'Leaving an angular speed in rpm',
      hint: 'The formula needs radians per second. Convert both the revolutions and the minutes.',
    },
    'inverted-turns-ratio': {
      title: 'Inverting the turns ratio',
      hint: 'Every turn has the same voltage. Which coil should have more volts, and so more turns?',
    },
    'current-follows-voltage': {
      title: 'Stepping current the same way as voltage',
      hint: 'A transformer cannot create power. If one side has more volts, what must be true of its amps?',
    },
    'same-current': {
      title: 'Assuming both coils carry one current',
      hint: 'The coils are separate circuits. It is the power that is the same on both sides.',
    },
    'line-voltage-as-drop': {
      title: 'Using the line voltage as the cable’s drop',
      hint: 'Only a small part of that voltage is dropped along the cable. Find the current, and work from that.',
    },
    'current-not-squared': {
      title: 'Not squaring the current in a loss',
      hint: '$IR$ is the voltage dropped along the cable. What turns that into a power?',
    },
    'ignored-back-emf': {
      title: 'Ignoring a motor’s back emf',
      hint: 'A spinning motor is also a generator. What does its own emf do to the voltage that drives the current?',
    },
    'induction-helps-change': {
      title: 'Thinking induction helps the change',
      hint: 'If the induced effect helped its own cause, energy would come from nowhere. What does Lenz’s law say?',
    },
    'only-iron-responds': {
      title: 'Thinking only iron responds to a magnet',
      hint: 'Copper does not stick to a magnet, but it conducts well. What does a changing flux drive in it?',
    },
    'steady-current-transforms': {
      title: 'Applying the turns ratio to steady current',
      hint: 'The turns ratio comes from Faraday’s law. Is the flux in the core changing?',
    },
    'coils-connected': {
      title: 'Thinking the two coils are wired together',
      hint: 'No charge passes from one coil to the other. What is the only link between them?',
    },
    'steady-spin-steady-emf': {
      title: 'Expecting a steady emf from a steady spin',
      hint: 'The angle changes steadily, but the flux follows its cosine. Is that curve equally steep everywhere?',
    },
  },
  templates: [
    {
      id: 'trampoline-flux',
      prompt:
        'The level steel frame of a trampoline encloses {A}. Earth’s field there is {B} and points at {theta} from the vertical. How much magnetic flux passes through the frame?',
      parameters: {
        A: '4.5 to 9.5 step 1.0 m^2',
        B: '46 to 56 step 2 uT',
        theta: '24 to 38 step 2 deg',
      },
      steps: [
        {
          text: 'The normal of a level frame is vertical, so the given angle is the one to use.',
          formulaId: 'magnetic-flux',
          unknown: 'Phi',
        },
      ],
      answerUnit: 'uWb',
      hintRules: { 'angle-from-plane': 'B*A*sin(theta)', 'ignored-tilt': 'B*A' },
    },
    {
      id: 'shake-flashlight',
      prompt:
        'As the magnet in a shake flashlight enters a coil of {N} turns and area {A}, the field along the coil’s axis rises from {B_1} to {B_2} in {Delta_t}. How large is the average emf?',
      parameters: {
        N: '800 to 1600 step 200',
        A: '1.5 to 3.0 step 0.5 cm^2',
        B_1: '0.10, 0.12, 0.15 T',
        B_2: '0.35 to 0.50 step 0.05 T',
        Delta_t: '20 to 40 step 5 ms',
      },
      steps: [
        {
          text: 'Only the change in the field matters.',
          result: 'Delta_B',
          expression: 'B_2 - B_1',
          kind: 'magneticField',
        },
        {
          text: 'Each turn adds the rate of change of its flux.',
          formulaId: 'induced-emf-changing-field',
          unknown: 'emf',
        },
      ],
      hintRules: {
        'one-turn-only': 'emf/N',
        'final-field-only': 'N*A*B_2/Delta_t',
        'flux-not-rate': 'N*A*Delta_B',
      },
    },
    {
      id: 'train-axle',
      prompt:
        'A train runs at {v} where the vertical part of Earth’s field is {B}. What emf is induced along an axle {L} long?',
      parameters: { v: '120 to 300 step 20 km/h', B: '38 to 52 step 2 uT', L: '1.5 m' },
      steps: [
        {
          text: 'The axle, its velocity and the vertical field are all at right angles.',
          formulaId: 'motional-emf',
          unknown: 'emf',
        },
      ],
      answerUnit: 'mV',
      hintRules: { 'unconverted-speed': '3.6*emf' },
    },
    {
      id: 'model-wind-turbine',
      prompt:
        'A model wind turbine spins a coil of {N} turns and area {A} at {omega}, about an axis at right angles to a {B} field. What is the peak emf?',
      parameters: {
        N: '150 to 350 step 50',
        A: '12 to 24 step 4 cm^2',
        omega: '360 to 840 step 120 rpm',
        B: '0.12 to 0.28 step 0.04 T',
      },
      steps: [
        {
          text: 'The emf peaks when the flux changes fastest, at a rate set by the angular speed.',
          formulaId: 'generator-peak-emf',
          unknown: 'emf_0',
        },
      ],
      hintRules: {
        'turns-as-radians': 'emf_0/(2*pi)',
        'unconverted-rpm': '60*emf_0/(2*pi)',
        'one-turn-only': 'emf_0/N',
        'flux-not-rate': 'N*A*B',
      },
    },
    {
      id: 'wind-a-secondary',
      prompt:
        'A model railroad needs {V_s} from a {V_p} outlet. The primary of its transformer has {N_p} turns. How many turns should the secondary have?',
      parameters: { V_s: '12, 15, 18 V', V_p: '120, 240 V', N_p: '640 to 1200 step 80' },
      steps: [
        {
          text: 'The turns are in the same ratio as the voltages.',
          formulaId: 'transformer-voltage',
          unknown: 'N_s',
        },
      ],
      hintRules: { 'inverted-turns-ratio': 'N_p*V_p/V_s' },
    },
    {
      id: 'pool-lights',
      prompt:
        'Pool lights draw {I_s} at {V_s} from an ideal transformer on a {V_p} supply. What current flows in the primary?',
      parameters: { I_s: '3.5 to 9.5 step 1.0 A', V_s: '12 V', V_p: '120, 230 V' },
      steps: [
        {
          text: 'An ideal transformer takes in exactly the power that it gives out.',
          formulaId: 'transformer-power',
          unknown: 'I_p',
        },
      ],
      hintRules: { 'current-follows-voltage': 'I_s*V_p/V_s', 'same-current': 'I_s' },
    },
    {
      id: 'village-line-loss',
      prompt:
        'A small dam sends {P_in} into a power line, after a transformer has raised the voltage to {V}. The line’s total resistance is {R}. How much power is lost as heat in the line?',
      parameters: {
        P_in: '250 to 650 step 100 kW',
        V: '11, 22, 33 kV',
        R: '4.0 to 9.0 step 1.0 ohm',
      },
      steps: [
        {
          text: 'The high voltage lets a small current carry the power.',
          formulaId: 'electric-power',
          unknown: 'I',
          inputs: { P: 'P_in' },
        },
        { text: 'That current heats the line.', formulaId: 'joule-heating-power', unknown: 'P' },
      ],
      answerUnit: 'kW',
      hintRules: { 'line-voltage-as-drop': 'V^2/R', 'current-not-squared': 'I*R' },
    },
    {
      id: 'scooter-motor',
      prompt:
        'A scooter motor with {R} windings runs on {V}. At cruising speed it generates a back emf of {emf}. What current does it draw?',
      parameters: { R: '0.35 to 0.65 step 0.10 ohm', V: '36.0 V', emf: '30.5 to 33.5 step 0.5 V' },
      steps: [
        {
          text: 'Only the difference between the two voltages drives current through the windings.',
          formulaId: 'motor-back-emf',
          unknown: 'I',
        },
      ],
      hintRules: { 'ignored-back-emf': 'V/R', 'induction-helps-change': '(V + emf)/R' },
    },
    {
      id: 'magnet-in-pipe',
      prompt:
        'You drop a strong magnet down a copper pipe, then down a plastic pipe of the same size. It touches neither. How do the falls compare?',
      answer: 'It falls more slowly in the copper',
      wrongChoices: {
        'induction-helps-change': 'It falls more quickly in the copper',
        'only-iron-responds': 'It falls at the same rate in both',
      },
      explanation:
        'The moving magnet changes the flux through each ring of the copper pipe. The induced currents oppose that change, so they brake the magnet.',
    },
    {
      id: 'battery-on-primary',
      prompt:
        'A transformer has 100 primary turns and 500 secondary turns. A 6 V battery has been connected to the primary for several seconds. What is the secondary voltage?',
      answer: '0 V',
      wrongChoices: { 'steady-current-transforms': '30 V', 'coils-connected': '6 V' },
      explanation:
        'By now the current and the flux are steady. With no change in flux, no emf is induced in the secondary.',
    },
    {
      id: 'generator-peak-moment',
      prompt:
        'A coil spins steadily in the uniform field of a generator. When is the size of its emf greatest?',
      answer: 'When the flux through it is zero',
      wrongChoices: {
        'flux-not-rate': 'When the flux through it is greatest',
        'steady-spin-steady-emf': 'It is the same at every moment',
      },
      explanation:
        'The flux changes fastest as it passes through zero. At its maximum it is momentarily not changing, so the emf is zero there.',
    },
    {
      id: 'step-up-current',
      prompt:
        'An ideal transformer steps the voltage up by a factor of 10. How does the secondary current compare with the primary current?',
      answer: 'It is a tenth as large',
      wrongChoices: {
        'current-follows-voltage': 'It is ten times as large',
        'same-current': 'It is exactly the same',
      },
      explanation:
        'The power $VI$ is the same on both sides, so ten times the voltage comes with a tenth of the current.',
    },
  ],
};
