import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'levers-simple-machines',
  misconceptions: {
    'unconverted-centimeters': {
      title: 'Leaving a distance in centimeters',
      hint: 'A moment is measured in newton meters. Which unit does the distance need?',
    },
    'closer-turns-more': {
      title: 'Thinking a closer force turns more',
      hint: 'Think of a short wrench and a long one. Does more distance from the pivot weaken the turning effect, or strengthen it?',
    },
    'swapped-distances': {
      title: 'Pairing a force with the wrong distance',
      hint: 'In a simple machine, the smaller force always goes with the longer distance. Is that true of your answer?',
    },
    'measured-from-load': {
      title: 'Not measuring from the pivot',
      hint: 'Mark the point that the lever turns around. Both distances have to start there.',
    },
    'inverted-advantage': {
      title: 'Turning mechanical advantage upside down',
      hint: 'This machine is there to make the effort smaller than the load. Check which way you divided.',
    },
    'pulley-always-halves': {
      title: 'Thinking every pulley halves the force',
      hint: 'It depends on how the rope is arranged. How many sections of rope hold up the load?',
    },
    'both-sides-add': {
      title: 'Adding the pulls at both ends of a rope',
      hint: 'A rope passes a pull along from one end to the other. How hard must it pull on the bucket?',
    },
    'inverted-gears': {
      title: 'Turning a gear ratio upside down',
      hint: 'The same number of teeth passes on both gears each minute. Which gear has to turn more often to keep up?',
    },
    'inverted-efficiency': {
      title: 'Getting an efficiency above 100%',
      hint: 'A real machine does less well than an ideal one. Which of the two advantages belongs on top?',
    },
    'ignored-distance': {
      title: 'Thinking only the force matters',
      hint: 'A turning effect depends on two things. One is the size of the force. What is the other?',
    },
    'machine-saves-work': {
      title: 'Thinking a machine saves work',
      hint: 'A machine cannot supply energy of its own. If it lowers the force, what do you give in return?',
    },
    'ramp-changes-nothing': {
      title: 'Thinking a ramp cannot lower the force',
      hint: 'The ramp holds up part of the weight for you. How does its length compare with its height?',
    },
  },
  templates: [
    {
      id: 'bicycle-nut',
      prompt:
        'To loosen a wheel nut on a bike, you push on a wrench with {F}, at right angles to it and {d} from the nut. What is the moment?',
      parameters: { F: '110 to 190 step 10 N', d: '14 to 24 step 2 cm' },
      steps: [
        {
          text: 'Multiply the force by its distance from the pivot in meters.',
          formulaId: 'moment-of-force',
          unknown: 'M',
        },
      ],
      hintRules: { 'unconverted-centimeters': '100*M', 'closer-turns-more': 'F/d' },
    },
    {
      id: 'seesaw-seat',
      prompt:
        'Maya weighs {F_2} and sits {d_2} from the central pivot of a seesaw. How far from the pivot must her {F_1} brother sit to balance her?',
      parameters: {
        F_2: '420 to 500 step 20 N',
        d_2: '0.80, 0.90, 1.1, 1.2 m',
        F_1: '260 to 340 step 20 N',
      },
      constraints: ['d_1 < 1.9'],
      steps: [
        {
          text: 'The seesaw balances when the two moments are equal.',
          formulaId: 'lever-balance',
          unknown: 'd_1',
        },
      ],
      hintRules: { 'swapped-distances': 'F_1*d_2/F_2', 'ignored-distance': 'd_2' },
    },
    {
      id: 'garden-boulder',
      prompt:
        'A {F_2} rock rests on one end of a bar that is {L} long. The pivot is {d_2} from that end. Ignoring the weight of the bar, how hard must you push down on the other end to lift the rock?',
      diagramId: 'levers-simple-machines/boulder',
      parameters: {
        F_2: '650 to 950 step 50 N',
        L: '1.50 to 1.80 step 0.10 m',
        d_2: '0.30 to 0.45 step 0.05 m',
      },
      steps: [
        {
          text: 'Find the distance from the pivot to your hands.',
          result: 'd_1',
          expression: 'L - d_2',
          kind: 'length',
        },
        {
          text: 'Your moment must match the moment of the rock.',
          formulaId: 'lever-balance',
          unknown: 'F_1',
        },
      ],
      hintRules: { 'measured-from-load': 'F_2*d_2/L', 'swapped-distances': 'F_2*d_1/d_2' },
    },
    {
      id: 'nutcracker',
      prompt:
        'You squeeze a nutcracker with {F_effort}, and it presses on a walnut with {F_load}. What is its mechanical advantage?',
      parameters: { F_effort: '55 to 80 step 5 N', F_load: '280 to 380 step 20 N' },
      steps: [
        {
          text: 'Find how many times larger the load is than the effort.',
          formulaId: 'mechanical-advantage',
          unknown: 'MA',
        },
      ],
      hintRules: { 'inverted-advantage': 'F_effort/F_load' },
    },
    {
      id: 'canoe-hoist',
      prompt:
        'A {W} canoe hangs from a pulley block that is held up by {n} sections of one rope. Ignoring friction and the weight of the block, how hard must you pull the free end?',
      parameters: { W: '240 to 360 step 20 N', n: '3 to 6 step 1' },
      steps: [
        {
          text: 'The sections share the weight equally, and you hold just one share.',
          formulaId: 'pulley-effort',
          unknown: 'F',
        },
      ],
      tolerancePct: 5,
      hintRules: { 'inverted-advantage': 'W*n', 'pulley-always-halves': 'W/2' },
    },
    {
      id: 'piano-ramp',
      prompt:
        'A {W} piano on wheels is rolled up a {L} ramp onto a stage {h} high. Ignoring friction, what push along the ramp keeps it moving steadily?',
      parameters: {
        W: '1800 to 2600 step 200 N',
        L: '4.0 to 6.0 step 0.5 m',
        h: '0.50 to 0.80 step 0.10 m',
      },
      steps: [
        {
          text: 'The ramp cuts the force by as much as it lengthens the trip.',
          formulaId: 'ramp-effort',
          unknown: 'F',
        },
      ],
      hintRules: { 'swapped-distances': 'W*L/h', 'ramp-changes-nothing': 'W' },
    },
    {
      id: 'bicycle-gears',
      prompt:
        'You pedal a bike at {f_1}. The chain runs from a front gear with {N_1} teeth to a rear gear with {N_2} teeth. How fast does the rear gear turn?',
      parameters: { f_1: '60 to 90 step 5 rpm', N_1: '36 to 48 step 4', N_2: '14 to 24 step 2' },
      steps: [
        {
          text: 'The chain moves the same number of teeth on both gears.',
          formulaId: 'gear-speed',
          unknown: 'f_2',
        },
      ],
      answerUnit: 'rpm',
      hintRules: { 'inverted-gears': 'f_1*N_2/N_1' },
    },
    {
      id: 'rusty-hoist',
      prompt:
        'With an old hoist, you pull {d_effort} of rope with a force of {F_effort} to raise a {F_load} load by {d_load}. What is its efficiency?',
      parameters: {
        d_effort: '6.0 m',
        F_effort: '200 to 240 step 10 N',
        F_load: '520 to 640 step 20 N',
        d_load: '1.2, 1.5 m',
      },
      steps: [
        {
          text: 'The forces give the advantage that you really get.',
          formulaId: 'mechanical-advantage',
          unknown: 'MA',
        },
        {
          text: 'The distances give the advantage without friction.',
          formulaId: 'ideal-mechanical-advantage',
          unknown: 'IMA',
        },
        {
          text: 'Compare the real advantage with the ideal one.',
          formulaId: 'machine-efficiency',
          unknown: 'eta',
        },
      ],
      hintRules: { 'inverted-efficiency': 'IMA/MA' },
    },
    {
      id: 'heavy-door',
      prompt:
        'You push straight against a heavy door. Where does it take the least force to open it?',
      answer: 'Far from the hinges',
      wrongChoices: {
        'closer-turns-more': 'Close to the hinges',
        'ignored-distance': 'It is the same anywhere',
      },
      explanation:
        'The door needs a certain moment to turn. The farther from the hinges you push, the less force it takes to make that moment.',
    },
    {
      id: 'longer-ramp',
      prompt:
        'You roll a barrel onto a truck, using a ramp twice as long as yesterday’s. Ignoring friction, what changes?',
      answer: 'Half the force, the same work',
      wrongChoices: {
        'machine-saves-work': 'Half the force, half the work',
        'ramp-changes-nothing': 'The same force, twice the work',
      },
      explanation:
        'You push half as hard over twice the distance. Work is force times distance, so it does not change.',
    },
    {
      id: 'well-pulley',
      prompt:
        'A rope runs over one fixed pulley above a well. Ignoring friction, what pull holds up a 100 N bucket?',
      answer: '100 N',
      wrongChoices: { 'pulley-always-halves': '50 N', 'both-sides-add': '200 N' },
      explanation:
        'Only one section of rope holds the bucket, so it carries the full weight. A fixed pulley changes the direction of your pull, but not its size.',
    },
    {
      id: 'balanced-ruler',
      prompt:
        'A ruler rests on a pivot at its center. It balances with an eraser 4 cm to the left of the pivot and a coin 12 cm to the right. How heavy is the eraser?',
      answer: 'Three times as heavy as the coin',
      wrongChoices: {
        'swapped-distances': 'One third as heavy as the coin',
        'ignored-distance': 'Exactly as heavy as the coin',
      },
      explanation:
        'The two moments are equal. The eraser has a third of the distance, so it must have three times the weight.',
    },
  ],
};
