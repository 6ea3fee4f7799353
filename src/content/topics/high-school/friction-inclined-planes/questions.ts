import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'friction-inclined-planes',
  misconceptions: {
    'mass-for-weight': {
      title: 'Using mass as a force',
      hint: 'Kilograms measure mass, not force. What turns a mass into the weight that pulls on it?',
    },
    'swapped-components': {
      title: 'Swapping sine and cosine on a slope',
      hint: 'Picture the slope going flat. The pull along it must shrink to zero while the push into it grows to the full weight. Which function does each?',
    },
    'full-weight-on-slope': {
      title: 'Taking the normal force as the weight',
      hint: 'A tilted surface holds up only the part of the weight that presses into it, so $N$ is less than $mg$.',
    },
    'friction-direction': {
      title: 'Pointing friction the wrong way',
      hint: 'Friction opposes the sliding. Draw the direction of motion first, then decide whether friction works with gravity or against it.',
    },
    'ignored-friction': {
      title: 'Leaving out friction',
      hint: 'That would hold on a perfectly smooth slope. Which other force acts along this surface?',
    },
    'sine-for-tangent': {
      title: 'Using sine for the slipping angle',
      hint: 'At the slipping point the downhill pull equals $\\mu_s N$, and $N$ depends on the angle too. Divide one component by the other.',
    },
    'unconverted-speed': {
      title: 'Leaving a speed in km/h',
      hint: 'The value of $g$ is in meters and seconds, so the speed must be too. Convert it before you square it.',
    },
    'missing-two': {
      title: 'Dropping the 2 in a stopping distance',
      hint: 'The car slows steadily, so its average speed is less than its starting speed. Look again at $v^2 = u^2 + 2as$.',
    },
    'static-always-maximum': {
      title: 'Assuming static friction is at its limit',
      hint: '$\\mu_s N$ is the most that static friction can supply. What would happen if friction were larger than the push?',
    },
    'no-motion-no-friction': {
      title: 'Thinking friction needs motion',
      hint: 'The object stays at rest although something pushes it. What must the net force be, and which force makes it so?',
    },
    'kinetic-at-rest': {
      title: 'Using kinetic friction at rest',
      hint: 'Kinetic friction acts only while surfaces slide over each other. Is anything sliding here?',
    },
    'area-adds-friction': {
      title: 'Thinking more area means more friction',
      hint: 'A larger face has more contact, but each part of it is pressed less. Which quantities appear in $f = \\mu N$?',
    },
    'pressure-sets-friction': {
      title: 'Thinking pressure sets friction',
      hint: 'The pressure does drop, but it acts over a larger area. Has the total normal force changed?',
    },
    'heavier-is-faster': {
      title: 'Thinking heavier things slide faster',
      hint: 'More mass means more downhill pull, but also more mass to accelerate. Write $F = ma$ along the slope.',
    },
    'heavier-is-slower': {
      title: 'Thinking friction slows heavy things more',
      hint: 'Friction does grow with the mass. What happens to the downhill pull at the same time?',
    },
  },
  templates: [
    {
      id: 'steady-drag',
      prompt:
        'You drag a {m} {load} across {surface} at a steady speed. The coefficient of kinetic friction is {mu}. How hard must you pull horizontally?',
      parameters: { m: '14 to 48 step 2 kg' },
      variants: [
        { load: 'sled', surface: 'level snow', mu: '0.10 to 0.16 step 0.02' },
        { load: 'box of books', surface: 'a wooden floor', mu: '0.30 to 0.45 step 0.05' },
        { load: 'tire', surface: 'a level parking lot', mu: '0.65 to 0.80 step 0.05' },
      ],
      steps: [
        {
          text: 'On level ground the normal force balances the weight.',
          formulaId: 'weight',
          unknown: 'W',
          result: 'N',
        },
        {
          text: 'At a steady speed your pull equals the friction.',
          formulaId: 'friction-force',
          unknown: 'f',
        },
      ],
      hintRules: { 'mass-for-weight': 'mu*m' },
    },
    {
      id: 'parked-van',
      prompt:
        'A {m} van is parked on a street that slopes at {theta}. What is the total normal force from the road on its tires?',
      parameters: { m: '1800 to 3200 step 100 kg', theta: '15 to 19 step 1 deg' },
      steps: [
        {
          text: 'The road balances only the part of the weight that presses into it.',
          formulaId: 'incline-normal-force',
          unknown: 'N',
        },
      ],
      answerUnit: 'kN',
      tolerancePct: 1,
      hintRules: {
        'full-weight-on-slope': 'm*g',
        'swapped-components': 'm*g*sin(theta)',
        'mass-for-weight': 'm*cos(theta)',
      },
    },
    {
      id: 'cart-on-ramp',
      prompt:
        'A mover holds a {m} cart still on a {theta} loading ramp by pushing parallel to the ramp. Its wheels roll freely. How hard does she push?',
      parameters: { m: '35 to 85 step 5 kg', theta: '16 to 24 step 2 deg' },
      steps: [
        {
          text: 'Her push balances the part of the weight that acts along the ramp.',
          formulaId: 'incline-parallel-force',
          unknown: 'F_parallel',
        },
      ],
      hintRules: { 'swapped-components': 'm*g*cos(theta)', 'mass-for-weight': 'm*sin(theta)' },
    },
    {
      id: 'tilted-board',
      prompt:
        'A block rests on a board. You slowly raise one end, and the block starts to slip when the board reaches {theta}. What is the coefficient of static friction?',
      diagramId: 'friction-inclined-planes/tilt',
      parameters: { theta: '22 to 40 step 1 deg' },
      steps: [
        {
          text: 'At the slipping point $mg\\sin\\theta = \\mu_s mg\\cos\\theta$, and the weight cancels.',
          formulaId: 'angle-of-repose',
          unknown: 'mu_s',
        },
      ],
      hintRules: { 'sine-for-tangent': 'sin(theta)', 'swapped-components': '1/tan(theta)' },
    },
    {
      id: 'playground-slide',
      prompt:
        'A child starts from rest at the top of a straight {s} slide that slopes at {theta}. The coefficient of kinetic friction is {mu}. How long does the ride take?',
      parameters: {
        s: '2.5 to 4.5 step 0.5 m',
        theta: '30 to 40 step 2 deg',
        mu: '0.30 to 0.44 step 0.02',
      },
      steps: [
        {
          text: 'Gravity pulls the child down the slide, and friction acts up it.',
          formulaId: 'rough-incline-acceleration',
          unknown: 'a',
        },
        {
          text: 'The acceleration is constant, and the child starts from rest.',
          formulaId: 'displacement-constant-acceleration',
          unknown: 't',
          inputs: { u: '0' },
        },
      ],
      hintRules: {
        'ignored-friction': 'sqrt(2*s/(g*sin(theta)))',
        'friction-direction': 'sqrt(2*s/(g*(sin(theta) + mu*cos(theta))))',
      },
    },
    {
      id: 'winch-up-ramp',
      prompt:
        'A winch hauls a {m} crate up a {theta} ramp at a steady speed, with its cable parallel to the ramp. The coefficient of kinetic friction is {mu}. What is the tension in the cable?',
      parameters: {
        m: '120 to 360 step 20 kg',
        theta: '24 to 30 step 2 deg',
        mu: '0.25 to 0.40 step 0.05',
      },
      constraints: ['F_parallel > f'],
      steps: [
        {
          text: 'Find the part of the weight that pulls down the ramp.',
          formulaId: 'incline-parallel-force',
          unknown: 'F_parallel',
        },
        {
          text: 'The crate moves up the ramp, so friction points down it.',
          formulaId: 'incline-friction-force',
          unknown: 'f',
        },
        {
          text: 'At a steady speed the cable balances both forces.',
          result: 'T',
          expression: 'F_parallel + f',
          kind: 'forceMagnitude',
        },
      ],
      hintRules: {
        'friction-direction': 'F_parallel - f',
        'ignored-friction': 'F_parallel',
        'swapped-components': 'm*g*(cos(theta) + mu*sin(theta))',
      },
    },
    {
      id: 'skid-marks',
      prompt:
        'A driver traveling at {v} brakes so hard that the wheels lock. The coefficient of kinetic friction on the level road is {mu}. How long are the skid marks?',
      parameters: { v: '40 to 95 step 5 km/h', mu: '0.50 to 0.80 step 0.05' },
      steps: [
        {
          text: 'Friction slows the car at a rate $\\mu g$, whatever its mass.',
          formulaId: 'skid-distance',
          unknown: 'd',
        },
      ],
      hintRules: { 'unconverted-speed': '(3.6*v)^2/(2*mu*g)', 'missing-two': '2*d' },
    },
    {
      id: 'stuck-sofa',
      prompt:
        'A sofa takes 300 N to start sliding and 240 N to keep sliding. It is at rest, and you push it horizontally with 100 N. How large is the friction on it?',
      answer: '100 N',
      wrongChoices: {
        'static-always-maximum': '300 N',
        'kinetic-at-rest': '240 N',
        'no-motion-no-friction': '0 N',
      },
      explanation:
        'The sofa stays at rest, so the forces on it balance. Static friction matches your push, and it can keep doing so up to its limit of 300 N.',
    },
    {
      id: 'brick-on-its-side',
      prompt:
        'A brick slides across a table on its narrow face. You turn it onto a face with twice the area and slide it again. What happens to the friction?',
      answer: 'It stays the same, as the weight does',
      wrongChoices: {
        'area-adds-friction': 'It doubles, as the area of contact does',
        'pressure-sets-friction': 'It halves, as the pressure does',
      },
      explanation:
        'Friction is $\\mu N$, and neither the surfaces nor the normal force has changed. Twice the area is pressed half as hard, so the two effects cancel.',
    },
    {
      id: 'two-crates',
      prompt:
        'Two identical crates, one full and one empty, are released together and slide down the same rough ramp. Ignoring the air, which reaches the bottom first?',
      answer: 'Neither: they speed up at the same rate',
      wrongChoices: {
        'heavier-is-faster': 'The full one: gravity pulls on it harder',
        'heavier-is-slower': 'The empty one: it has less friction',
      },
      explanation:
        'The downhill pull and the friction are both proportional to the mass, so it cancels: $a = g(\\sin\\theta - \\mu\\cos\\theta)$ for both crates.',
    },
    {
      id: 'up-and-back',
      prompt:
        'A puck is flicked up a rough ramp, stops, and slides back down. When is the size of its acceleration greater?',
      answer: 'While it slides up the ramp',
      wrongChoices: {
        'friction-direction': 'While it slides down the ramp',
        'ignored-friction': 'It is the same both ways',
      },
      explanation:
        'On the way up, friction and gravity both point down the ramp and add. On the way down, friction points up the ramp and cancels part of the pull of gravity.',
    },
  ],
};
