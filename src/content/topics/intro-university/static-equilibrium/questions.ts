import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'static-equilibrium',
  misconceptions: {
    'wrong-distance': {
      title: 'Measuring an arm from the wrong point',
      hint: 'Mark your pivot first. Every lever arm in the equation must be measured from that same point.',
    },
    'inverted-arms': {
      title: 'Pairing a force with the wrong arm',
      hint: 'For two torques to balance, the larger force needs the shorter arm. Does your answer agree?',
    },
    'ignored-own-weight': {
      title: 'Leaving out the weight of the beam',
      hint: 'The beam or limb has weight of its own. Where does that act, and what torque does it give?',
    },
    'equal-shares': {
      title: 'Sharing a load equally',
      hint: 'Two supports share a load equally only if the arrangement is symmetric. Is this one?',
    },
    'ignored-angle': {
      title: 'Treating a slanted cable as vertical',
      hint: 'A cable pulls along its own length. Only part of that pull holds the load up.',
    },
    'one-side-only': {
      title: 'Counting only one half of the line',
      hint: 'Draw the point where the load hangs. How many lengths of line pull on it?',
    },
    'swapped-components': {
      title: 'Swapping sine and cosine',
      hint: 'The angle is measured from the horizontal. As it shrinks to zero, so does the upward part of the pull. Which function does that?',
    },
    'weight-at-end': {
      title: 'Putting a beam’s weight at its end',
      hint: 'The weight is spread along the whole length. At which single point can you treat it as acting?',
    },
    'other-cable': {
      title: 'Giving the steeper cable less tension',
      hint: 'The horizontal parts of the two pulls must cancel. Which cable needs more tension to supply its part?',
    },
    'full-width': {
      title: 'Using the full width of the base',
      hint: 'It tips about its lower edge. How far sideways is the center of mass from that edge?',
    },
    'forces-only': {
      title: 'Balancing forces but not torques',
      hint: 'Forces that cancel can still turn a body. Where does each one act?',
    },
    'rotation-moves-center': {
      title: 'Thinking a torque moves the center of mass',
      hint: 'The center of mass responds to the net force alone, wherever the forces act. What is the net force?',
    },
    'special-pivot': {
      title: 'Thinking only one pivot is allowed',
      hint: 'Pick some other point. Is the body starting to turn about that one?',
    },
    'constant-friction': {
      title: 'Thinking equal weight means equal risk',
      hint: 'The most friction available does stay the same. What happens to the friction needed? Take torques about the foot.',
    },
    'load-near-foot': {
      title: 'Thinking a low load pushes a ladder out',
      hint: 'The foot’s friction has to match the push of the wall. Where does your weight have the longest lever arm about the foot?',
    },
    'enough-tension': {
      title: 'Expecting tension alone to remove a sag',
      hint: 'However large it is, a horizontal pull has no upward part. What would hold the load up?',
    },
  },
  templates: [
    {
      id: 'weighing-a-rod',
      prompt:
        'A uniform rod is {L} long. With a {m_1} mass hung from one end, it balances on a knife edge {d_1} from that end. What is the rod’s mass?',
      parameters: {
        L: '90 to 120 step 10 cm',
        m_1: '150 to 350 step 50 g',
        d_1: '14 to 21 step 1 cm',
      },
      steps: [
        {
          text: 'The rod’s weight acts at its middle. Find how far that is from the knife edge.',
          result: 'd_2',
          expression: 'L/2 - d_1',
          kind: 'length',
        },
        {
          text: 'The two torques about the knife edge cancel.',
          formulaId: 'seesaw-balance',
          unknown: 'm_2',
        },
      ],
      answerUnit: 'g',
      hintRules: {
        'wrong-distance': '2*m_1*d_1/L',
        'inverted-arms': 'm_1*d_2/d_1',
        'weight-at-end': 'm_1*d_1/(L - d_1)',
      },
    },
    {
      id: 'tractor-on-bridge',
      prompt:
        'A uniform {M} farm bridge, {L} long, rests on a pier at each end. A {m} tractor stops with its center of mass {x} from the west pier. What upward force does the east pier exert?',
      parameters: {
        M: '6.0 to 9.5 step 0.5 t',
        L: '12 to 16 step 1 m',
        m: '4.0 to 7.5 step 0.5 t',
        x: '2.5 to 4.5 step 0.5 m',
      },
      steps: [
        {
          text: 'Take torques about the west pier, so that its own force drops out.',
          formulaId: 'beam-support-force',
          unknown: 'F_B',
        },
      ],
      answerUnit: 'kN',
      hintRules: {
        'ignored-own-weight': 'm*g*x/L',
        'equal-shares': '(m + M)*g/2',
        'wrong-distance': '(m*(L - x)/L + M/2)*g',
      },
    },
    {
      id: 'slackline',
      prompt:
        'A {m} student stands still at the middle of a loose slackline. Each half slopes at {theta} to the horizontal. What is the tension in the line?',
      parameters: { m: '52 to 84 step 4 kg', theta: '15.0 to 20.0 step 0.5 deg' },
      steps: [
        {
          text: 'The upward parts of the two tensions together carry the weight.',
          formulaId: 'sagging-cable-tension',
          unknown: 'T',
        },
      ],
      answerUnit: 'kN',
      hintRules: { 'one-side-only': '2*T', 'ignored-angle': 'm*g/2' },
    },
    {
      id: 'food-bag',
      prompt:
        'Campers hang a {m} food bag from two ropes, tied to trees on opposite sides. One rises at {theta_1} above the horizontal and the other at {theta_2}. What is the tension in the steeper rope?',
      parameters: {
        m: '8.0 to 16.0 step 0.5 kg',
        theta_1: '32 to 48 step 4 deg',
        theta_2: '12 to 24 step 2 deg',
      },
      steps: [
        {
          text: 'The horizontal parts of the tensions cancel, and the vertical parts add up to the weight.',
          formulaId: 'two-cable-tension',
          unknown: 'T_1',
        },
      ],
      hintRules: {
        'equal-shares': 'm*g/(2*sin(theta_1))',
        'other-cable': 'T_1*cos(theta_1)/cos(theta_2)',
      },
    },
    {
      id: 'barn-hoist',
      prompt:
        'A level, uniform {M} boom is hinged to a barn wall. A cable from the wall meets its tip at {theta} to the boom, and may carry at most {T}. What is the largest mass that can hang from the tip?',
      parameters: {
        M: '30 to 50 step 5 kg',
        theta: '24 to 38 step 2 deg',
        T: '1.5 to 2.2 step 0.1 kN',
      },
      steps: [
        {
          text: 'Balance the torques about the hinge, with the cable at its limit.',
          formulaId: 'boom-cable-tension',
          unknown: 'm',
        },
      ],
      hintRules: {
        'ignored-own-weight': 'm + M/2',
        'weight-at-end': 'm - M/2',
        'ignored-angle': 'T/g - M/2',
        'swapped-components': 'T*cos(theta)/g - M/2',
      },
    },
    {
      id: 'leaning-board',
      prompt:
        'A uniform board leans against a smooth wall. The coefficient of static friction at the floor is {mu_s}. What is the smallest angle to the floor at which it can stand?',
      parameters: { mu_s: '0.22 to 0.42 step 0.02' },
      steps: [
        {
          text: 'Torques about the foot give the wall’s push, which friction must match.',
          formulaId: 'ladder-friction',
          unknown: 'theta',
        },
      ],
      hintRules: { 'weight-at-end': 'atan(1/mu_s)' },
    },
    {
      id: 'tilt-test',
      prompt:
        'A loaded truck is tilted sideways on a test platform, with a curb to stop it sliding. Its left and right wheels are {w} apart, and the upper ones lift at {theta}. Treating it as rigid and symmetric, how high is its center of mass when it is level?',
      parameters: { w: '1.8 to 2.1 step 0.1 m', theta: '24 to 36 step 1 deg' },
      steps: [
        {
          text: 'The wheels lift when the center of mass is directly above the lower wheels.',
          formulaId: 'tipping-angle',
          unknown: 'h',
        },
      ],
      hintRules: { 'full-width': '2*h' },
    },
    {
      id: 'holding-a-kettle',
      prompt:
        'You hold a {m_2} kettle {d_2} from your elbow, with your forearm level. Your {m_1} forearm and hand have their center of mass {d_1} from the elbow. How hard must a muscle pull straight up, {d} from the elbow?',
      parameters: {
        m_2: '1.4 to 2.6 step 0.2 kg',
        d_2: '31 to 37 step 1 cm',
        m_1: '1.3 to 1.8 step 0.1 kg',
        d_1: '15 to 18 step 1 cm',
        d: '3.5 to 5.0 step 0.5 cm',
      },
      steps: [
        {
          text: 'About the elbow, the muscle’s torque balances those of both weights.',
          formulaId: 'forearm-muscle-force',
          unknown: 'F',
        },
      ],
      hintRules: { 'ignored-own-weight': 'm_2*g*d_2/d', 'forces-only': '(m_1 + m_2)*g' },
    },
    {
      id: 'two-tugboats',
      prompt:
        'A barge floats at rest, pointing north. One tugboat pushes its bow due east, and another pushes its stern equally hard due west. What does the barge start to do?',
      answer: 'Turn, while its center of mass stays put',
      wrongChoices: {
        'forces-only': 'Nothing, since the two pushes cancel',
        'rotation-moves-center': 'Turn, while its center of mass moves east',
      },
      explanation:
        'The net force is zero, so the center of mass does not accelerate. Both torques act in the same sense, so the barge rotates.',
    },
    {
      id: 'choice-of-pivot',
      prompt:
        'A hinged shelf is held still by a chain. About which points do the torques on the shelf add up to zero?',
      answer: 'Every point, on or off the shelf',
      wrongChoices: {
        'special-pivot': 'Only the hinge, where it could turn',
        'forces-only': 'No point, since only the forces must cancel',
      },
      explanation:
        'When the net force is zero, the net torque is the same about every point. The hinge is merely convenient, because its unknown force drops out.',
    },
    {
      id: 'climbing-a-ladder',
      prompt:
        'You slowly climb a ladder that leans on a smooth wall and stands on a rough floor. When is its foot closest to slipping?',
      answer: 'When you are near the top',
      wrongChoices: {
        'load-near-foot': 'When you are near the bottom',
        'constant-friction': 'Equally close at every height',
      },
      explanation:
        'Higher up, your weight has a longer lever arm about the foot. The wall must push harder, and friction must match that push, while its limit stays the same.',
    },
    {
      id: 'level-clothesline',
      prompt:
        'A wet coat weighing 40 N hangs from the middle of a clothesline. What tension would pull the line perfectly level?',
      answer: 'No finite tension can',
      wrongChoices: {
        'ignored-angle': '20 N, half of the weight',
        'enough-tension': 'Anything above 40 N',
      },
      explanation:
        'Balance needs $2T\\sin\\theta$ to equal the weight. As the angle goes to zero, the tension grows without limit, so some sag always remains.',
    },
  ],
};
