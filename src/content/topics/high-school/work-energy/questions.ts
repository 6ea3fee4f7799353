import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'work-energy',
  misconceptions: {
    'ignored-angle': {
      title: 'Counting a whole slanted force as working',
      hint: 'Only the part of a force that points along the motion does work. How much of this force is that?',
    },
    'sine-for-cosine': {
      title: 'Using the component across the motion',
      hint: 'A force straight along the motion, at 0°, does the most work. Which function of the angle is largest there?',
    },
    'squared-difference': {
      title: 'Squaring the change in speed',
      hint: 'Work equals the change in kinetic energy. Find the energy at each speed before you subtract.',
    },
    'missing-half': {
      title: 'Dropping the half in an energy',
      hint: 'Both kinetic energy and spring energy have a number in front. Write out each energy in full.',
    },
    'unconverted-speed': {
      title: 'Leaving a speed in km/h',
      hint: 'A joule is built from kilograms, meters and seconds. Convert the speed before you square it.',
    },
    'added-speeds': {
      title: 'Adding speeds instead of energies',
      hint: 'The drop adds a fixed amount of energy, not a fixed amount of speed. Add the energies, and take the root last.',
    },
    'ignored-kinetic-energy': {
      title: 'Leaving out a kinetic energy',
      hint: 'The object is moving at both of the moments that you compare. Does each side of your equation have a kinetic term?',
    },
    'force-as-energy': {
      title: 'Using a spring’s force as its energy',
      hint: '$kx$ is a force, in newtons. The stored energy also depends on the distance over which that force built up.',
    },
    'remaining-as-lost': {
      title: 'Confusing energy kept with energy lost',
      hint: 'That energy is still there as motion. Compare it with the energy that the drop supplied.',
    },
    'all-energy-lost': {
      title: 'Counting the whole drop as lost',
      hint: 'Not all of the potential energy went into heating. What does the object still have at the bottom?',
    },
    'weight-always-works': {
      title: 'Multiplying weight by any distance',
      hint: 'Compare the direction of the force with the direction of the motion. What is the cosine of the angle between them?',
    },
    'mass-for-force': {
      title: 'Using mass as a force',
      hint: 'Work needs a force in newtons, and only the part of it that points along the motion.',
    },
    'steeper-is-faster': {
      title: 'Thinking a steeper path ends faster',
      hint: 'A steep path gives a larger acceleration, but for a shorter distance. What decides the work that gravity does?',
    },
    'longer-is-faster': {
      title: 'Thinking a longer path ends faster',
      hint: 'A long path gives more time to speed up, but a weaker pull along it. What decides the work that gravity does?',
    },
    'energy-linear': {
      title: 'Forgetting the square in an energy',
      hint: 'Compressing a spring farther changes more than the distance. What happens to the average force?',
    },
    'misplaced-root': {
      title: 'Taking a square root for a height',
      hint: 'Speed goes with the square root of the energy. Does height, in $mgh$?',
    },
    'heavier-gains-more': {
      title: 'Thinking more mass gains more energy',
      hint: 'The heavier one also ends up slower. Compare the work done on each instead.',
    },
    'faster-gains-more': {
      title: 'Judging kinetic energy by speed alone',
      hint: 'The lighter one is faster, but it has less mass. Compare the work done on each instead.',
    },
  },
  templates: [
    {
      id: 'kayak-on-beach',
      prompt:
        'You drag a kayak {d} across a level beach, pulling with {F} on a rope {theta} above the horizontal. How much work do you do on it?',
      parameters: {
        d: '12 to 36 step 4 m',
        F: '70 to 120 step 10 N',
        theta: '26 to 38 step 2 deg',
      },
      steps: [
        {
          text: 'Only the horizontal part of your pull acts along the motion.',
          formulaId: 'work-at-angle',
          unknown: 'W',
        },
      ],
      hintRules: { 'ignored-angle': 'F*d', 'sine-for-cosine': 'F*d*sin(theta)' },
    },
    {
      id: 'passing-a-truck',
      prompt:
        'To pass a truck, a {m} car speeds up from {u} to {v}. How much net work does that take?',
      parameters: {
        m: '1100 to 1800 step 100 kg',
        u: '16 to 21 step 1 m/s',
        v: '25 to 30 step 1 m/s',
      },
      steps: [
        {
          text: 'The net work is the final kinetic energy minus the initial one.',
          formulaId: 'work-energy-theorem',
          unknown: 'W',
        },
      ],
      answerUnit: 'kJ',
      hintRules: {
        'squared-difference': 'm*(v - u)^2/2',
        'missing-half': '2*W',
        'ignored-kinetic-energy': 'm*v^2/2',
      },
    },
    {
      id: 'skate-bowl',
      prompt:
        'A skateboarder rolls over the rim of a bowl at {u} and coasts to the bottom, {h_1} lower. Ignoring friction, how fast is she moving there?',
      parameters: { u: '3.0 to 5.0 step 0.5 m/s', h_1: '1.4 to 2.8 step 0.2 m' },
      steps: [
        {
          text: 'Measure heights from the bottom. The drop adds to the kinetic energy that she already has.',
          formulaId: 'mechanical-energy-conservation',
          unknown: 'v',
          inputs: { h_2: '0' },
        },
      ],
      hintRules: { 'added-speeds': 'u + sqrt(2*g*h_1)', 'ignored-kinetic-energy': 'sqrt(2*g*h_1)' },
    },
    {
      id: 'launched-coaster',
      prompt:
        'A roller coaster is launched along the ground at {u} and then coasts up a hill. It should cross the top at {v}. Ignoring friction, how high should the hill be?',
      parameters: { u: '24 to 34 step 1 m/s', v: '9.0 to 13.0 step 1.0 m/s' },
      steps: [
        {
          text: 'The kinetic energy that the train gives up becomes potential energy.',
          formulaId: 'mechanical-energy-conservation',
          unknown: 'h_2',
          inputs: { h_1: '0' },
        },
      ],
      hintRules: {
        'squared-difference': '(u - v)^2/(2*g)',
        'ignored-kinetic-energy': 'u^2/(2*g)',
        'missing-half': '2*h_2',
      },
    },
    {
      id: 'pinball-plunger',
      prompt:
        'A pinball plunger has a {k} spring. You compress it by {x} and let it fire a {m} ball. If all of the stored energy goes into the ball’s forward motion, how fast does it leave?',
      parameters: { k: '220 to 380 step 20 N/m', x: '3.0 to 5.5 step 0.5 cm', m: '80 g' },
      steps: [
        {
          text: 'Find the energy stored in the spring.',
          formulaId: 'elastic-potential-energy',
          unknown: 'E_s',
        },
        {
          text: 'All of it becomes kinetic energy.',
          formulaId: 'kinetic-energy',
          unknown: 'v',
          inputs: { E_k: 'E_s' },
        },
      ],
      hintRules: { 'missing-half': 'sqrt(2)*v', 'force-as-energy': 'sqrt(2*k*x/m)' },
    },
    {
      id: 'jumping-toy',
      prompt:
        'You are designing a {m} toy frog whose spring is pressed down {x}. It should jump to {h} above its pressed position. Ignoring losses, what spring constant do you need?',
      parameters: {
        m: '12 to 24 step 2 g',
        x: '1.5 to 3.0 step 0.5 cm',
        h: '0.50 to 0.90 step 0.10 m',
      },
      steps: [
        {
          text: 'The energy in the spring all becomes potential energy at the top of the jump.',
          formulaId: 'spring-launch-height',
          unknown: 'k',
        },
      ],
      hintRules: { 'missing-half': 'k/2', 'force-as-energy': 'm*g*h/x' },
    },
    {
      id: 'crash-test-belt',
      prompt:
        'In a crash test at {v}, a {m} dummy moves forward {d} relative to the road while its seat belt stops it. What average force does the belt exert?',
      parameters: {
        v: '40 to 64 step 4 km/h',
        m: '50 to 80 step 5 kg',
        d: '0.60 to 0.90 step 0.05 m',
      },
      steps: [
        {
          text: 'The work done by the belt removes all of the dummy’s kinetic energy.',
          formulaId: 'stopping-force',
          unknown: 'F',
        },
      ],
      answerUnit: 'kN',
      hintRules: { 'missing-half': '2*F', 'unconverted-speed': '3.6^2*F' },
    },
    {
      id: 'snow-tube',
      prompt:
        'A snow tube and its rider, {m} in all, start from rest on a hill {h} high and reach the bottom at {v}. How much energy did friction and drag turn into thermal energy?',
      parameters: {
        m: '45 to 85 step 5 kg',
        h: '12 to 18 step 1 m',
        v: '8.0 to 10.0 step 0.5 m/s',
      },
      steps: [
        {
          text: 'At the top, all of the energy is potential.',
          formulaId: 'gravitational-potential-energy',
          unknown: 'E_p',
        },
        {
          text: 'Find how much arrives at the bottom as kinetic energy.',
          formulaId: 'kinetic-energy',
          unknown: 'E_k',
        },
        {
          text: 'The rest has become thermal energy.',
          result: 'E_th',
          expression: 'E_p - E_k',
          kind: 'energyMagnitude',
        },
      ],
      answerUnit: 'kJ',
      hintRules: { 'remaining-as-lost': 'E_k', 'all-energy-lost': 'E_p' },
    },
    {
      id: 'suitcase-on-belt',
      prompt:
        'A level conveyor belt carries a 20 kg suitcase, which weighs 196 N, a distance of 10 m. How much work does gravity do on the suitcase?',
      answer: '0 J',
      wrongChoices: { 'weight-always-works': '1960 J', 'mass-for-force': '200 J' },
      explanation:
        'Gravity points down while the suitcase moves sideways. The angle between them is 90°, so gravity transfers no energy.',
    },
    {
      id: 'two-water-slides',
      prompt:
        'Two water slides run from the same platform to the same pool. One is short and steep, the other long and gentle. Starting from rest with no friction, which gives the greater speed at the bottom?',
      answer: 'Both give the same',
      wrongChoices: {
        'steeper-is-faster': 'The short, steep one',
        'longer-is-faster': 'The long, gentle one',
      },
      explanation:
        'Both drop through the same height, so gravity does the same work on each. The steep slide gets you to the pool sooner, but at the same final speed.',
    },
    {
      id: 'double-compression',
      prompt:
        'A spring launcher fires a ball straight up, to 1.0 m above its loaded position. You compress the spring twice as far. Ignoring the air, how high does the ball go now?',
      answer: '4.0 m',
      wrongChoices: { 'energy-linear': '2.0 m', 'misplaced-root': '1.4 m' },
      explanation:
        'The stored energy $\\tfrac12 kx^2$ is four times as large. It all becomes $mgh$, so the height is four times as large too.',
    },
    {
      id: 'same-push-two-carts',
      prompt:
        'An empty cart and a loaded cart start from rest. Each is pushed with the same force over the same distance, without friction. Which ends up with more kinetic energy?',
      answer: 'Neither: they have the same',
      wrongChoices: {
        'heavier-gains-more': 'The loaded one: it is heavier',
        'faster-gains-more': 'The empty one: it is faster',
      },
      explanation:
        'The same force over the same distance is the same work, so both gain the same kinetic energy. The empty cart needs a higher speed to hold that much.',
    },
  ],
};
