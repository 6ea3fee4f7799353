import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'magnetic-forces',
  misconceptions: {
    'ignored-angle': {
      title: 'Leaving out the angle',
      hint: 'That is the largest possible value, for a right angle. What factor allows for the angle given here?',
    },
    'cosine-for-sine': {
      title: 'Using cosine instead of sine',
      hint: 'Picture the given angle shrinking to zero. The effect should vanish then. Which function does that?',
    },
    'unconverted-length': {
      title: 'Leaving centimeters unconverted',
      hint: 'The tesla is built on meters. Convert every length and area before you multiply.',
    },
    'one-turn-only': {
      title: 'Counting one turn of a coil',
      hint: 'Every turn carries the current through the field, and each one feels its own force.',
    },
    'mass-for-weight': {
      title: 'Balancing a force against a mass',
      hint: 'The magnetic force must balance another force. What turns a mass into a weight?',
    },
    'diameter-as-radius': {
      title: 'Mixing up radius and diameter',
      hint: 'Sketch the half circle. How does the distance between its two ends compare with $r$?',
    },
    'inverted-ratio': {
      title: 'Turning a ratio upside down',
      hint: 'Write down the two forces that must be equal, cancel what they share, and check the units of what is left.',
    },
    'missing-two-pi': {
      title: 'Using the radius as the length of a lap',
      hint: 'One lap is the whole circumference. How many radii long is it?',
    },
    'force-along-field': {
      title: 'Pointing the force along the field',
      hint: 'That is how an electric field acts. How is a magnetic force oriented relative to $B$?',
    },
    'ignored-charge-sign': {
      title: 'Forgetting the sign of the charge',
      hint: 'The right-hand rule gives the force on a positive charge. Is this one positive?',
    },
    'magnetic-work': {
      title: 'Thinking a magnetic force changes speed',
      hint: 'Work needs a force with a part along the motion. What is the angle between this force and the velocity?',
    },
    'turning-costs-energy': {
      title: 'Thinking that turning uses up energy',
      hint: 'Kinetic energy depends on speed, not direction. Does any force act against the motion?',
    },
    'any-motion-deflects': {
      title: 'Thinking any moving charge is deflected',
      hint: 'Only motion across the field lines counts. What is $\\sin\\theta$ here?',
    },
    'fixed-orbit-size': {
      title: 'Keeping the radius fixed as speed changes',
      hint: 'A faster particle is harder to turn. What happens to the length of one lap?',
    },
    'wider-orbit-slower': {
      title: 'Thinking a wider orbit must take longer',
      hint: 'The lap is longer, but the particle is faster too. Compare the two factors.',
    },
  },
  templates: [
    {
      id: 'cosmic-proton',
      prompt:
        'High above Earth, a proton moves at {v} at an angle of {theta} to a magnetic field of {B}. How large is the magnetic force on it?',
      parameters: {
        v: '2.0e6 to 8.0e6 step 0.5e6 m/s',
        theta: '20, 25, 30, 35, 55, 60 deg',
        B: '22 to 46 step 4 uT',
      },
      steps: [
        {
          text: 'Only the part of the velocity across the field gives a force.',
          formulaId: 'magnetic-force-charge',
          unknown: 'F',
          inputs: { q: 'elementaryCharge' },
        },
      ],
      hintRules: { 'ignored-angle': 'F/sin(theta)', 'cosine-for-sine': 'F/tan(theta)' },
    },
    {
      id: 'speaker-coil',
      prompt:
        'A loudspeaker coil has {N} turns, each {s} long. All of the wire lies at right angles to a {B} field. What force drives the coil when it carries {I}?',
      parameters: {
        N: '40 to 90 step 10',
        s: '6.0 to 9.5 step 0.5 cm',
        B: '0.65 to 0.95 step 0.10 T',
        I: '0.40, 0.80, 1.2, 1.5 A',
      },
      steps: [
        {
          text: 'Add up the length of wire in the field.',
          result: 'L',
          expression: 'N*s',
          kind: 'length',
        },
        {
          text: 'The field pushes every part of the wire the same way.',
          formulaId: 'magnetic-force-wire',
          unknown: 'F',
          inputs: { theta: '90 deg' },
        },
      ],
      hintRules: { 'one-turn-only': 'F/N', 'unconverted-length': '100*F' },
    },
    {
      id: 'floating-rod',
      prompt:
        'An aluminum rod of mass {m} and length {L} lies level, at right angles to a horizontal {B} field. What current through it would just lift it off its supports?',
      parameters: {
        m: '4.0 to 9.0 step 1.0 g',
        L: '12 to 20 step 2 cm',
        B: '0.12 to 0.32 step 0.04 T',
      },
      steps: [
        {
          text: 'The magnetic force has to match the weight.',
          formulaId: 'weight',
          unknown: 'W',
          result: 'F',
        },
        {
          text: 'Find the current that gives this force.',
          formulaId: 'magnetic-force-wire',
          unknown: 'I',
          inputs: { theta: '90 deg' },
        },
      ],
      hintRules: { 'mass-for-weight': 'm/(L*B)', 'unconverted-length': 'I/100' },
    },
    {
      id: 'glowing-ring',
      prompt:
        'In a classroom tube, electrons moving at {v} trace a glowing circle of radius {r}. How strong is the uniform magnetic field that bends them?',
      parameters: { v: '6.0e6 to 9.5e6 step 0.5e6 m/s', r: '3.0 to 5.5 step 0.5 cm' },
      steps: [
        {
          text: 'The magnetic force supplies the centripetal force.',
          formulaId: 'charge-orbit-radius',
          unknown: 'B',
          inputs: { m: 'electronMass', q: 'elementaryCharge' },
        },
      ],
      answerUnit: 'mT',
      hintRules: { 'unconverted-length': 'B/100', 'inverted-ratio': '1/B' },
    },
    {
      id: 'spectrometer-landing',
      prompt:
        'Singly charged {element} ions of mass {m} pass through a slit at {v}, at right angles to a {B} field. They travel half a circle to a detector. How far from the slit do they land?',
      parameters: { v: '1.2e5 to 2.0e5 step 0.2e5 m/s', B: '0.35 to 0.65 step 0.05 T' },
      variants: [
        { element: 'carbon', m: '1.99e-26 kg' },
        { element: 'neon', m: '3.32e-26 kg' },
        { element: 'argon', m: '6.64e-26 kg' },
      ],
      steps: [
        {
          text: 'Find the radius of the path.',
          formulaId: 'charge-orbit-radius',
          unknown: 'r',
          inputs: { q: 'elementaryCharge' },
        },
        {
          text: 'Half a circle ends one diameter from its start.',
          result: 'd',
          expression: '2*r',
          kind: 'length',
        },
      ],
      answerUnit: 'cm',
      hintRules: { 'diameter-as-radius': 'r' },
    },
    {
      id: 'crossed-fields',
      prompt:
        'An ion beam passes through an electric field of {E} and a magnetic field of {B}. The beam and the two fields are all at right angles, and the forces oppose. At what speed does an ion go straight?',
      parameters: { E: '12 to 48 step 6 kV/m', B: '55 to 95 step 10 mT' },
      steps: [
        {
          text: 'The path is straight when $qE = qvB$, whatever the charge.',
          formulaId: 'velocity-selector',
          unknown: 'v',
        },
      ],
      hintRules: { 'inverted-ratio': 'B/E' },
    },
    {
      id: 'hospital-cyclotron',
      prompt:
        'A hospital cyclotron keeps protons circling in a {B} field. How long does one lap take? Ignore relativity.',
      parameters: { B: '1.1 to 1.9 step 0.1 T' },
      steps: [
        {
          text: 'The circumference grows in proportion to the speed, so the speed cancels.',
          formulaId: 'cyclotron-period',
          unknown: 'T',
          inputs: { m: 'protonMass', q: 'elementaryCharge' },
        },
      ],
      answerUnit: 'ns',
      hintRules: { 'missing-two-pi': 'T/(2*pi)' },
    },
    {
      id: 'model-motor',
      prompt:
        'The coil of a model motor has {N} turns and an area of {A}. It carries {I} in a {B} field. What is the torque when the normal to the coil is at {theta} to the field?',
      parameters: {
        N: '30 to 90 step 15',
        A: '4.0 to 9.0 step 1.0 cm^2',
        I: '0.60, 0.90, 1.2 A',
        B: '0.15 to 0.35 step 0.05 T',
        theta: '25, 30, 35, 55, 60 deg',
      },
      steps: [
        {
          text: 'The opposite forces on the sides of each turn twist the coil.',
          formulaId: 'current-loop-torque',
          unknown: 'tau',
        },
      ],
      hintRules: {
        'one-turn-only': 'tau/N',
        'cosine-for-sine': 'tau/tan(theta)',
        'ignored-angle': 'N*I*A*B',
      },
    },
    {
      id: 'electron-direction',
      prompt:
        'An electron moves to the right across your screen, through a magnetic field that points into the screen. Which way is it pushed?',
      answer: 'Toward the bottom',
      wrongChoices: {
        'ignored-charge-sign': 'Toward the top',
        'force-along-field': 'Straight into the screen',
        'magnetic-work': 'Toward the right',
      },
      explanation:
        'With your fingers to the right and curling into the screen, your right thumb points up. The electron is negative, so it is pushed the opposite way.',
    },
    {
      id: 'quarter-turn-energy',
      prompt:
        'A steady magnetic field bends a slow proton through a quarter circle in a vacuum. What happens to its kinetic energy?',
      answer: 'It stays the same throughout the turn',
      wrongChoices: {
        'magnetic-work': 'It rises, because a force acts on the proton',
        'turning-costs-energy': 'It falls, because turning takes energy',
      },
      explanation:
        'The force is always at right angles to the velocity, so it does no work. The direction changes and the speed does not.',
    },
    {
      id: 'along-the-field',
      prompt:
        'A proton is fired exactly along the lines of a uniform magnetic field. How does it move?',
      answer: 'Straight on, at a steady speed',
      wrongChoices: {
        'force-along-field': 'Straight on, faster and faster',
        'any-motion-deflects': 'Around a circle, at a steady speed',
      },
      explanation:
        'The angle between $v$ and $B$ is zero, so $\\sin\\theta = 0$ and there is no magnetic force.',
    },
    {
      id: 'two-orbiting-protons',
      prompt:
        'Two protons circle in the same uniform field, far below the speed of light. One is twice as fast as the other. How long does its lap take in comparison?',
      answer: 'Just as long',
      wrongChoices: { 'fixed-orbit-size': 'Half as long', 'wider-orbit-slower': 'Twice as long' },
      explanation:
        'Twice the speed gives twice the radius, so twice the distance is covered in the same time: $T = 2\\pi m/(qB)$.',
    },
  ],
};
