import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'sources-of-magnetic-fields',
  misconceptions: {
    'wire-inverse-square': {
      title: 'Using an inverse square for a long wire',
      hint: 'Each element follows an inverse square, but a long wire is the sum of many. How does the total fall with distance?',
    },
    'wire-or-loop': {
      title: 'Mixing up the wire and loop formulas',
      hint: 'A factor $2\\pi r$ appears when a circular path surrounds the current. Does that describe this situation?',
    },
    'diameter-as-radius': {
      title: 'Using the diameter as the radius',
      hint: 'The formula needs the distance from the center to the wire. Which length were you given?',
    },
    'one-turn-only': {
      title: 'Counting one turn of a coil',
      hint: 'The same current passes through every turn, and each turn adds its field.',
    },
    'turns-as-density': {
      title: 'Using total turns as turns per length',
      hint: 'The field of a solenoid depends on how tightly it is wound: the number of turns in each meter.',
    },
    'solenoid-as-flat-coil': {
      title: 'Treating a solenoid as a flat coil',
      hint: 'The turns are spread along a tube. Which of its dimensions appears when you apply Ampère’s law?',
    },
    'field-directions': {
      title: 'Combining fields in the wrong sense',
      hint: 'Use the right-hand rule on each wire separately. At this point, do the two fields agree or oppose?',
    },
    'separation-as-distance': {
      title: 'Using the separation as the distance',
      hint: 'Each field depends on the distance from that wire to the point, not to the other wire.',
    },
    'whole-current-enclosed': {
      title: 'Counting current outside the path',
      hint: 'Draw the path through the point. How much of the current passes inside it?',
    },
    'current-scales-with-radius': {
      title: 'Scaling enclosed current with the radius',
      hint: 'The current is spread over an area. What fraction of that area lies inside the path?',
    },
    'arc-as-full-loop': {
      title: 'Treating an arc as a full loop',
      hint: 'Every bit of the arc contributes equally. What fraction of a circle is there?',
    },
    'degrees-as-radians': {
      title: 'Leaving an arc angle in degrees',
      hint: 'The length of an arc is $R\\theta$ only when the angle is in radians.',
    },
    'one-current-only': {
      title: 'Using only one of the two currents',
      hint: 'One current makes the field, and the force acts on the other. Both appear in the result.',
    },
    'currents-like-charges': {
      title: 'Treating currents like electric charges',
      hint: 'Rules for static charges do not carry over. A magnetic field circles its current, and its force comes from a cross product.',
    },
    'neutral-means-no-force': {
      title: 'Thinking neutral wires exert no force',
      hint: 'Neutral wires have no electric force between them. What else does moving charge produce?',
    },
    'left-hand-curl': {
      title: 'Curling the field the wrong way',
      hint: 'Use your right hand, with the thumb along the current. Where do your fingers point as they pass the spot?',
    },
    'field-along-current': {
      title: 'Pointing the field along the current',
      hint: 'The cross product in the Biot–Savart law is perpendicular to the current element.',
    },
    'ignored-added-turns': {
      title: 'Changing the length but not the turns',
      hint: 'The length has changed, but so has the number of turns. What has their ratio done?',
    },
    'surface-field-inside': {
      title: 'Assuming the field fills a hollow evenly',
      hint: 'That happens when current circles a tube. Here it runs along the tube, so try a circular path in the hollow.',
    },
  },
  templates: [
    {
      id: 'under-tram-wire',
      prompt:
        'A long overhead wire carries a direct current of {I} to a streetcar. How strong is that wire’s magnetic field at a phone {r} below it?',
      parameters: { I: '250 to 650 step 50 A', r: '3.5 to 5.0 step 0.5 m' },
      steps: [
        {
          text: 'The field of a long wire falls in inverse proportion to the distance.',
          formulaId: 'straight-wire-field',
          unknown: 'B',
        },
      ],
      answerUnit: 'uT',
      hintRules: { 'wire-inverse-square': 'B/r', 'wire-or-loop': 'pi*B' },
    },
    {
      id: 'cancel-earth-field',
      prompt:
        'To calibrate a sensor, you want to cancel Earth’s {B} field at the center of a flat coil with {N} turns and a diameter of {d}. Its axis lies along that field. What current do you need?',
      parameters: { B: '44 to 58 step 2 uT', N: '20 to 80 step 10', d: '20 to 40 step 4 cm' },
      steps: [
        {
          text: 'The coil must make an equally strong field at its center.',
          formulaId: 'loop-center-field',
          unknown: 'I',
          inputs: { R: 'd/2' },
        },
      ],
      answerUnit: 'mA',
      hintRules: { 'diameter-as-radius': '2*I', 'one-turn-only': 'N*I', 'wire-or-loop': 'pi*I' },
    },
    {
      id: 'cardboard-solenoid',
      prompt:
        'You wind {N} turns evenly along a cardboard tube {L} long with a radius of {R}. What is the field in the middle when the current is {I}?',
      parameters: {
        N: '300 to 700 step 50',
        L: '24 to 40 step 4 cm',
        R: '1.2, 1.5, 1.8 cm',
        I: '1.2 to 2.8 step 0.4 A',
      },
      steps: [
        {
          text: 'The tube is long and thin, so its radius does not matter.',
          formulaId: 'solenoid-field',
          unknown: 'B',
        },
      ],
      answerUnit: 'mT',
      hintRules: { 'turns-as-density': 'B*L', 'solenoid-as-flat-coil': 'B*L/(2*R)' },
    },
    {
      id: 'between-feeders',
      prompt:
        'Two long, parallel cables in a solar farm are {d} apart. They carry {I_1} and {I_2} in the same direction. How strong is their combined field midway between them?',
      parameters: { d: '16 to 40 step 4 cm', I_1: '65 to 95 step 10 A', I_2: '20 to 40 step 5 A' },
      steps: [
        {
          text: 'The first cable is half the separation away.',
          formulaId: 'straight-wire-field',
          unknown: 'B',
          inputs: { I: 'I_1', r: 'd/2' },
          result: 'B_1',
        },
        {
          text: 'So is the second.',
          formulaId: 'straight-wire-field',
          unknown: 'B',
          inputs: { I: 'I_2', r: 'd/2' },
          result: 'B_2',
        },
        {
          text: 'Between currents in the same direction, the fields oppose.',
          result: 'B',
          expression: 'B_1 - B_2',
          kind: 'magneticFieldMagnitude',
        },
      ],
      answerUnit: 'uT',
      hintRules: { 'field-directions': 'B_1 + B_2', 'separation-as-distance': 'B/2' },
    },
    {
      id: 'inside-copper-rod',
      prompt:
        'A long copper rod of radius {R} feeds a plating tank with {I}, spread evenly over its cross section. How strong is the magnetic field {r} from its axis?',
      parameters: {
        R: '10 to 16 step 2 mm',
        I: '450 to 850 step 100 A',
        r: '3.0 to 7.0 step 1.0 mm',
      },
      steps: [
        {
          text: 'A circle of radius $r$ encloses the fraction $r^2/R^2$ of the current.',
          formulaId: 'wire-interior-field',
          unknown: 'B',
        },
      ],
      answerUnit: 'mT',
      hintRules: { 'whole-current-enclosed': 'B*R^2/r^2', 'current-scales-with-radius': 'B*R/r' },
    },
    {
      id: 'plasma-toroid',
      prompt:
        'The ring-shaped chamber of a fusion experiment is wound as a toroid with {N} turns. It needs a field of {B} in the chamber, {r} from the center of the ring. What current must the turns carry?',
      parameters: {
        N: '120 to 240 step 24',
        B: '0.25 to 0.65 step 0.10 T',
        r: '0.40 to 0.70 step 0.10 m',
      },
      steps: [
        {
          text: 'A circle through the inside of the toroid is threaded once by every turn.',
          formulaId: 'toroid-field',
          unknown: 'I',
        },
      ],
      answerUnit: 'kA',
      hintRules: { 'one-turn-only': 'N*I', 'wire-or-loop': 'I/pi' },
    },
    {
      id: 'bent-wire',
      prompt:
        'A wire carrying {I} is bent into a {theta} arc of radius {R}. Its long, straight leads lie along radii of the arc. How strong is the field at the arc’s center?',
      parameters: {
        I: '12 to 28 step 4 A',
        theta: '90, 120, 180, 270 deg',
        R: '2.5 to 6.5 step 1.0 cm',
      },
      steps: [
        {
          text: 'The leads point at the center and add nothing, so only the arc counts.',
          formulaId: 'arc-center-field',
          unknown: 'B',
        },
      ],
      answerUnit: 'uT',
      hintRules: {
        'arc-as-full-loop': 'vacuumPermeability*I/(2*R)',
        'degrees-as-radians': 'B*180/pi',
      },
    },
    {
      id: 'fault-current-force',
      prompt:
        'During a short circuit, two long, parallel conductors {r} apart each carry {I} in the same direction. With what force per length do they attract?',
      parameters: { r: '6.0, 8.0, 12, 15 cm', I: '4.0 to 9.0 step 1.0 kA' },
      steps: [
        {
          text: 'Each conductor sits in the field of the other.',
          formulaId: 'parallel-wires-force-per-length',
          unknown: 'f',
          inputs: { I_1: 'I', I_2: 'I' },
        },
      ],
      hintRules: { 'one-current-only': 'f/I', 'wire-inverse-square': 'f/r' },
    },
    {
      id: 'field-below-wire',
      prompt:
        'A level wire carries a current due north. Which way does its magnetic field point directly below it?',
      answer: 'West',
      wrongChoices: {
        'left-hand-curl': 'East',
        'field-along-current': 'North',
        'currents-like-charges': 'Down',
      },
      explanation:
        'With your right thumb pointing north, your fingers pass over the wire toward the east and come back underneath it toward the west.',
    },
    {
      id: 'joined-solenoids',
      prompt:
        'Two identical long solenoids are joined end to end, wound the same way and carrying the same current as before. What happens to the field deep inside?',
      answer: 'It stays about the same',
      wrongChoices: {
        'turns-as-density': 'It becomes about twice as strong',
        'ignored-added-turns': 'It becomes about half as strong',
      },
      explanation:
        'Both $N$ and $L$ double, so the turns per length and $B = \\mu_0 nI$ are unchanged.',
    },
    {
      id: 'hollow-pipe',
      prompt:
        'A steady current runs along a long, round copper pipe, spread evenly around its wall. What is the magnetic field like in the hollow?',
      answer: 'Zero everywhere',
      wrongChoices: {
        'whole-current-enclosed': 'Strongest near the axis',
        'surface-field-inside': 'Uniform, but not zero',
      },
      explanation:
        'A coaxial circle in the hollow encloses no current. Symmetry makes $B$ the same all around that circle, so it must be zero.',
    },
    {
      id: 'same-direction-wires',
      prompt:
        'Two uncharged parallel wires carry currents in the same direction. What do they do to each other?',
      answer: 'They pull together',
      wrongChoices: {
        'currents-like-charges': 'They push apart',
        'neutral-means-no-force': 'They exert no force',
      },
      explanation:
        'Each wire lies in the circling field of the other, and $I\\vec L \\times \\vec B$ points toward that other wire. Currents in the same direction attract.',
    },
  ],
};
