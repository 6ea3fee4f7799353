import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'forces-weight',
  misconceptions: {
    'mass-for-weight': {
      title: 'Treating mass and weight as the same',
      hint: 'Mass is in kilograms, and weight is a force in newtons. The strength of gravity links the two.',
    },
    'inverted-gravity': {
      title: 'Using gravity the wrong way around',
      hint: 'The value of $g$ is the pull on each kilogram. Should your answer be larger or smaller than the number you started with?',
    },
    'added-opposing-forces': {
      title: 'Adding forces that oppose each other',
      hint: 'Draw an arrow for each force. Do they help each other, or does one cancel part of the other?',
    },
    'one-force-only': {
      title: 'Using one force as the net force',
      hint: 'List everything that pushes or pulls on the object. It is the force left over that changes its motion.',
    },
    'length-for-extension': {
      title: 'Using length instead of stretch',
      hint: 'The spring has some length even with no load. Only the extra length depends on the force.',
    },
    'unconverted-centimeters': {
      title: 'Leaving a stretch in centimeters',
      hint: 'Stiffness is in newtons per meter, so the stretch needs to be in meters too.',
    },
    'unconverted-grams': {
      title: 'Leaving a mass in grams',
      hint: 'Newtons go with kilograms. Convert the mass before you use it.',
    },
    'motion-needs-force': {
      title: 'Thinking motion needs a net force',
      hint: 'A net force changes a velocity. Is this velocity changing?',
    },
    'resistance-wins': {
      title: 'Thinking slow means drag is winning',
      hint: 'If the force against the motion were the larger one, what would keep happening to the speed?',
    },
    'mass-follows-gravity': {
      title: 'Thinking mass changes with gravity',
      hint: 'Mass tells you how much matter something is made of. Does a trip take any of that matter away?',
    },
    'rest-means-no-force': {
      title: 'Thinking no forces act at rest',
      hint: 'Gravity does not switch off when something is still. What would happen if the support vanished?',
    },
    'extension-for-length': {
      title: 'Giving the stretch as the whole length',
      hint: 'That is how much longer the spring gets. How long was it to begin with?',
    },
  },
  templates: [
    {
      id: 'animal-weight',
      prompt: 'A vet finds that a {animal} has a mass of {m}. What is its weight?',
      parameters: {},
      variants: [
        { animal: 'cat', m: '3.2 to 5.6 step 0.4 kg' },
        { animal: 'sheepdog', m: '16 to 24 step 1 kg' },
        { animal: 'goat', m: '45 to 75 step 5 kg' },
      ],
      steps: [
        {
          text: 'Earth pulls on each kilogram with about 9.8 N.',
          formulaId: 'weight',
          unknown: 'W',
        },
      ],
      hintRules: { 'mass-for-weight': 'm', 'inverted-gravity': 'm/g' },
    },
    {
      id: 'suitcase-mass',
      prompt: 'A suitcase hangs at rest from a force meter that reads {W}. What is its mass?',
      parameters: { W: '125 to 245 step 10 N' },
      steps: [
        {
          text: 'The meter shows the weight. Divide by the pull on one kilogram.',
          formulaId: 'weight',
          unknown: 'm',
        },
      ],
      hintRules: { 'mass-for-weight': 'W', 'inverted-gravity': 'W*g' },
    },
    {
      id: 'dog-sled',
      prompt:
        'Dogs pull a {m} sled forward with {F_1} over level snow. Friction drags it back with {F_2}. What is its acceleration?',
      parameters: {
        m: '60 to 95 step 5 kg',
        F_1: '160 to 240 step 20 N',
        F_2: '50 to 90 step 10 N',
      },
      steps: [
        {
          text: 'Friction cancels part of the pull.',
          formulaId: 'net-force-opposing',
          unknown: 'F_net',
        },
        {
          text: 'The net force accelerates the sled.',
          formulaId: 'newtons-second-law',
          unknown: 'a',
          inputs: { F: 'F_net' },
        },
      ],
      hintRules: { 'one-force-only': 'F_1/m', 'added-opposing-forces': '(F_1 + F_2)/m' },
    },
    {
      id: 'hockey-pass',
      prompt:
        'During a pass, a hockey stick accelerates a {m} puck at {a}. What is the net force on the puck?',
      parameters: { m: '160, 165, 170 g', a: '40 to 95 step 5 m/s^2' },
      steps: [
        {
          text: 'Multiply the mass in kilograms by the acceleration.',
          formulaId: 'newtons-second-law',
          unknown: 'F',
        },
      ],
      hintRules: { 'unconverted-grams': '1000*F' },
    },
    {
      id: 'trampoline-spring',
      prompt:
        'A trampoline spring is {L_0} long when relaxed. A pull of {F} makes it {L} long. What is its spring constant?',
      parameters: { L_0: '14, 15 cm', L: '18 to 20 step 1 cm', F: '120 to 200 step 20 N' },
      steps: [
        {
          text: 'Find how much longer the spring has become.',
          formulaId: 'spring-extension',
          unknown: 'x',
        },
        {
          text: 'Divide the force by the stretch in meters.',
          formulaId: 'hookes-law',
          unknown: 'k',
        },
      ],
      hintRules: { 'length-for-extension': 'F/L', 'unconverted-centimeters': 'k/100' },
    },
    {
      id: 'market-scale',
      prompt:
        'You hang a {m} bag of oranges from a market scale. Its spring has a stiffness of {k}. How far does the spring stretch?',
      parameters: { m: '1.5 to 4.0 step 0.5 kg', k: '450 to 850 step 50 N/m' },
      steps: [
        {
          text: 'The spring stretches until its pull matches the weight.',
          formulaId: 'hanging-spring-extension',
          unknown: 'x',
        },
      ],
      answerUnit: 'cm',
      hintRules: { 'mass-for-weight': 'm/k' },
    },
    {
      id: 'toolbox-in-space',
      prompt:
        'A toolbox weighs {W_1} on Earth, where $g$ is {g_1}. What would it weigh on {world}, where $g$ is {g_2}?',
      parameters: { W_1: '45 to 95 step 5 N', g_1: '9.8 m/s^2' },
      variants: [
        { world: 'Mars', g_2: '3.7 m/s^2' },
        { world: 'the Moon', g_2: '1.6 m/s^2' },
        { world: 'Pluto', g_2: '0.62 m/s^2' },
      ],
      steps: [
        {
          text: 'The mass stays the same, so the weight changes in step with $g$.',
          formulaId: 'weight-on-another-world',
          unknown: 'W_2',
        },
      ],
      hintRules: { 'mass-for-weight': 'W_1*g_2', 'inverted-gravity': 'W_1*g_1/g_2' },
    },
    {
      id: 'sliding-bookcase',
      prompt:
        'You slide a {m} bookcase across a level floor at a steady speed. The coefficient of friction is {mu}. How hard do you push horizontally?',
      parameters: { m: '22 to 40 step 2 kg', mu: '0.25 to 0.45 step 0.05' },
      steps: [
        {
          text: 'At a steady speed your push equals the friction, which is a fraction of the weight.',
          formulaId: 'level-friction',
          unknown: 'f',
        },
      ],
      hintRules: { 'mass-for-weight': 'mu*m' },
    },
    {
      id: 'steady-parachute',
      prompt:
        'A skydiver under an open parachute drifts straight down at a steady speed. How does the upward push of the air compare with the total weight?',
      answer: 'It is equal to the weight',
      wrongChoices: {
        'motion-needs-force': 'It is less than the weight',
        'resistance-wins': 'It is more than the weight',
      },
      explanation:
        'A steady velocity means no net force, so the two forces balance. The skydiver keeps moving because nothing is left over to change the motion.',
    },
    {
      id: 'camera-on-moon',
      prompt:
        'An astronaut takes a camera from Earth to the Moon. What happens to its mass and its weight?',
      answer: 'Same mass, less weight',
      wrongChoices: {
        'mass-for-weight': 'Same mass, same weight',
        'mass-follows-gravity': 'Lower mass, less weight',
      },
      explanation:
        'The camera holds the same matter, so its mass is unchanged. The Moon pulls on each kilogram about a sixth as hard as Earth does.',
    },
    {
      id: 'plant-on-shelf',
      prompt: 'A potted plant sits still on a shelf. Which forces act on it?',
      answer: 'Gravity and an equal push from the shelf',
      wrongChoices: {
        'rest-means-no-force': 'None at all, because it is not moving',
        'one-force-only': 'Only gravity, because a shelf cannot push',
      },
      explanation:
        'Gravity alone would make the plant fall. The shelf bends a tiny bit, like a stiff spring, and pushes up just hard enough to balance the weight.',
    },
    {
      id: 'second-load',
      prompt:
        'A spring is 10 cm long with no load and 13 cm long with one weight on it. If it is not overstretched, how long is it with two of those weights?',
      answer: '16 cm',
      wrongChoices: { 'length-for-extension': '26 cm', 'extension-for-length': '6 cm' },
      explanation:
        'One weight stretches the spring by 3 cm, so two stretch it by 6 cm. Add that to the original 10 cm.',
    },
  ],
};
