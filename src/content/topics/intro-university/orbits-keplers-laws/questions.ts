import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'orbits-keplers-laws',
  misconceptions: {
    'altitude-as-radius': {
      title: 'Confusing altitude with orbital radius',
      hint: 'Orbit formulas measure distance from the center of the planet. From where is an altitude measured?',
    },
    'period-proportional': {
      title: 'Taking period as proportional to size',
      hint: 'A larger orbit is longer, and it is also traveled more slowly. Which powers does the third law link?',
    },
    'swapped-exponents': {
      title: 'Swapping the powers in the third law',
      hint: 'The period grows faster than the size of the orbit. Which of the two must then carry the larger exponent?',
    },
    'unconverted-period': {
      title: 'Leaving a period in days',
      hint: 'The gravitational constant is in SI units. In what unit must the period be?',
    },
    'circular-speed': {
      title: 'Using the circular speed on an ellipse',
      hint: '$\\sqrt{GM/r}$ holds on a circle. On an ellipse, use a quantity that is conserved along the orbit.',
    },
    'faster-when-farther': {
      title: 'Expecting more speed farther out',
      hint: 'Climbing away from the central body costs kinetic energy. Where should the speed be lower?',
    },
    'apsis-as-axis': {
      title: 'Using one extreme as the semi-major axis',
      hint: 'The long axis runs from the closest point to the farthest, with the central body off center. What is half of it?',
    },
    'wrong-apsis': {
      title: 'Mixing up the two ends of an orbit',
      hint: 'At one end the body is near and fast, and at the other it is far and slow. Which end is this?',
    },
    'whole-period': {
      title: 'Using a whole period for a one-way trip',
      hint: 'The probe travels from one end of the ellipse to the other. How much of an orbit is that?',
    },
    'potential-only': {
      title: 'Counting only the potential energy',
      hint: 'The satellite’s speed differs between the two orbits as well. What is the total energy of each?',
    },
    'periods-subtract': {
      title: 'Subtracting periods instead of rates',
      hint: 'The inner body must gain one whole lap. How much of a lap does each body cover per day?',
    },
    'rates-add': {
      title: 'Adding the rates of bodies in a chase',
      hint: 'Both go around in the same direction. How fast does one gain on the other?',
    },
    'path-length-sets-period': {
      title: 'Thinking a shorter path means less time',
      hint: 'The speed varies along an ellipse, so the length of the path does not settle it. Which quantities appear in the third law?',
    },
    'satellite-mass-matters': {
      title: 'Thinking a satellite’s mass sets its orbit',
      hint: 'More mass means more pull, but also more inertia. Whose mass is left in the third law?',
    },
    'inertia-only': {
      title: 'Thinking heavy satellites lag behind',
      hint: 'A heavier body is harder to turn, but what happens to the pull of gravity on it?',
    },
    'instant-new-circle': {
      title: 'Expecting one burn to give a new circle',
      hint: 'After the burn the craft coasts on a closed path. Which point must that path pass through again?',
    },
    'constant-speed': {
      title: 'Assuming a steady speed on an ellipse',
      hint: 'On an ellipse, gravity has a part along the velocity almost everywhere. Does it do work?',
    },
    'momentum-conserved': {
      title: 'Conserving the momentum of one body',
      hint: 'A net force acts on the comet all the time. What does that force fail to exert about the Sun?',
    },
  },
  templates: [
    {
      id: 'imaging-satellite',
      prompt:
        'An imaging satellite circles Earth at an altitude of {h}. How long does one orbit take? Give three significant figures.',
      parameters: { h: '480 to 880 step 20 km' },
      steps: [
        {
          text: 'Measure the orbit from Earth’s center.',
          result: 'a',
          expression: 'earthRadius + h',
          kind: 'astronomicalDistance',
        },
        {
          text: 'Use the third law with Earth as the central body.',
          formulaId: 'keplers-third-law',
          unknown: 'T',
          inputs: { M: 'earthMass' },
        },
      ],
      answerUnit: 'min',
      hintRules: { 'altitude-as-radius': 'T*(h/a)^(3/2)' },
    },
    {
      id: 'weighing-a-planet',
      prompt:
        'The moon {moon} orbits {planet} once every {T}, with a semi-major axis of {a}. What is the planet’s mass?',
      parameters: {},
      variants: [
        { moon: 'Callisto', planet: 'Jupiter', T: '16.7 d', a: '1.88e6 km' },
        { moon: 'Rhea', planet: 'Saturn', T: '4.52 d', a: '5.27e5 km' },
        { moon: 'Oberon', planet: 'Uranus', T: '13.5 d', a: '5.84e5 km' },
        { moon: 'Triton', planet: 'Neptune', T: '5.88 d', a: '3.55e5 km' },
      ],
      steps: [
        {
          text: 'The mass in the third law is that of the central body.',
          formulaId: 'keplers-third-law',
          unknown: 'M',
        },
      ],
      answerUnit: 'kg',
      hintRules: { 'unconverted-period': 'M*86400^2' },
    },
    {
      id: 'comet-reach',
      prompt:
        'A comet returns to the Sun every {T_1} on an orbit of eccentricity {e}. Earth takes {T_2} at {a_2}. What is the comet’s greatest distance from the Sun?',
      diagramId: 'orbits-keplers-laws/comet',
      parameters: {
        T_1: '5.5 to 14.5 step 0.5 yr',
        e: '0.52 to 0.78 step 0.02',
        T_2: '1.00 yr',
        a_2: '1.00 au',
      },
      steps: [
        {
          text: 'Both orbit the Sun, so compare their periods to find the semi-major axis.',
          formulaId: 'keplers-third-law-ratio',
          unknown: 'a_1',
        },
        {
          text: 'The far end is $a$ from the center, and the Sun is $ae$ beyond the center.',
          formulaId: 'apoapsis-distance',
          unknown: 'r_a',
          inputs: { a: 'a_1' },
        },
      ],
      answerUnit: 'au',
      hintRules: {
        'apsis-as-axis': 'a_1',
        'wrong-apsis': 'a_1*(1 - e)',
        'period-proportional': 'a_2*T_1/T_2*(1 + e)',
        'swapped-exponents': 'a_2*(T_1/T_2)^(3/2)*(1 + e)',
      },
    },
    {
      id: 'aphelion-speed',
      prompt:
        '{body} moves at {v_p} when it is closest to the Sun, {r_p} away. How fast does it move at its farthest point, {r_a} away?',
      parameters: {},
      variants: [
        { body: 'Mercury', v_p: '59.0 km/s', r_p: '0.307 au', r_a: '0.467 au' },
        { body: 'Pluto', v_p: '6.11 km/s', r_p: '29.7 au', r_a: '49.3 au' },
        { body: 'Comet Encke', v_p: '69.5 km/s', r_p: '0.339 au', r_a: '4.10 au' },
        { body: 'The asteroid Eros', v_p: '31.0 km/s', r_p: '1.13 au', r_a: '1.78 au' },
      ],
      steps: [
        {
          text: 'Angular momentum is conserved, and at both ends the velocity is at right angles to the radius.',
          formulaId: 'apsis-speeds',
          unknown: 'v_a',
        },
      ],
      answerUnit: 'km/s',
      hintRules: { 'circular-speed': 'v_p*sqrt(r_p/r_a)', 'faster-when-farther': 'v_p*r_a/r_p' },
    },
    {
      id: 'perigee-speed',
      prompt:
        'A relay satellite’s distance from Earth’s center varies between {r_p} and {r_a}. How fast does it move at its closest point?',
      parameters: { r_p: '6800 to 7600 step 100 km', r_a: '16000 to 26000 step 1000 km' },
      steps: [
        {
          text: 'The two extremes span the major axis.',
          formulaId: 'semi-major-axis',
          unknown: 'a',
        },
        {
          text: 'Energy conservation gives the speed at any distance.',
          formulaId: 'vis-viva',
          unknown: 'v',
          inputs: { M: 'earthMass', r: 'r_p' },
        },
      ],
      answerUnit: 'km/s',
      hintRules: {
        'circular-speed': 'sqrt(gravitationalConstant*earthMass/r_p)',
        'wrong-apsis': 'v*r_p/r_a',
      },
    },
    {
      id: 'transfer-time',
      prompt:
        'A probe coasts from Earth’s orbit, {r_p} from the Sun, out to {target} at {r_a}. These are the closest and farthest points of its ellipse. How long does the trip take?',
      parameters: { r_p: '1.00 au' },
      variants: [
        { target: 'Vesta', r_a: '2.36 au' },
        { target: 'Ceres', r_a: '2.77 au' },
        { target: 'Jupiter', r_a: '5.20 au' },
        { target: 'Saturn', r_a: '9.54 au' },
      ],
      steps: [
        {
          text: 'Find the semi-major axis of the transfer ellipse.',
          formulaId: 'semi-major-axis',
          unknown: 'a',
        },
        {
          text: 'The third law gives the time for the whole ellipse.',
          formulaId: 'keplers-third-law',
          unknown: 'T',
          inputs: { M: 'solarMass' },
        },
        { text: 'The trip is half of an orbit.', result: 't', expression: 'T/2', kind: 'time' },
      ],
      answerUnit: 'yr',
      hintRules: { 'whole-period': 'T', 'apsis-as-axis': 't*(r_a/a)^(3/2)' },
    },
    {
      id: 'raising-an-orbit',
      prompt:
        'A {m} navigation satellite is raised from a circular orbit of radius {a_1} around Earth to one of radius {a_2}. By how much does its total energy increase? Give three significant figures.',
      parameters: {
        m: '700 to 1500 step 100 kg',
        a_1: '6800 to 7400 step 100 km',
        a_2: '25500, 26600, 29600 km',
      },
      steps: [
        {
          text: 'Find the total energy in the low orbit.',
          formulaId: 'orbital-energy',
          unknown: 'E',
          inputs: { M: 'earthMass', a: 'a_1' },
          result: 'E_1',
        },
        {
          text: 'In the high orbit it is less negative.',
          formulaId: 'orbital-energy',
          unknown: 'E',
          inputs: { M: 'earthMass', a: 'a_2' },
          result: 'E_2',
        },
        {
          text: 'Take the difference.',
          result: 'Delta_E',
          expression: 'E_2 - E_1',
          kind: 'energy',
        },
      ],
      answerUnit: 'GJ',
      hintRules: { 'potential-only': '2*Delta_E' },
    },
    {
      id: 'launch-windows',
      prompt:
        '{inner} orbits the Sun in {T_1}, and {outer} in {T_2}. On average, how much time passes between one overtaking and the next?',
      parameters: {},
      variants: [
        { inner: 'Venus', T_1: '224.7 d', outer: 'Earth', T_2: '365.3 d' },
        { inner: 'Mercury', T_1: '87.97 d', outer: 'Earth', T_2: '365.3 d' },
        { inner: 'Earth', T_1: '365.3 d', outer: 'Jupiter', T_2: '4333 d' },
        { inner: 'Venus', T_1: '224.7 d', outer: 'Mars', T_2: '687.0 d' },
      ],
      steps: [
        {
          text: 'The inner planet gains laps at the difference of the two orbital rates.',
          formulaId: 'synodic-period',
          unknown: 'S',
        },
      ],
      answerUnit: 'd',
      hintRules: { 'periods-subtract': 'T_2 - T_1', 'rates-add': 'T_1*T_2/(T_1 + T_2)' },
    },
    {
      id: 'same-long-axis',
      prompt:
        'One asteroid circles the Sun at a steady 3 au. Another swings between 1 au and 5 au. Which has the longer period?',
      answer: 'Neither: the periods are equal',
      wrongChoices: {
        'apsis-as-axis': 'The second: it goes much farther out',
        'path-length-sets-period': 'The first: its path is longer',
      },
      explanation:
        'The second orbit’s semi-major axis is the average of 1 au and 5 au, which is also 3 au. The period does not depend on the eccentricity.',
    },
    {
      id: 'dropped-toolbag',
      prompt:
        'An astronaut gently lets go of a tool bag, in the same circular orbit as a 400 t space station. Ignoring drag, how does the bag’s period compare with the station’s?',
      answer: 'It is the same, as its mass cancels out',
      wrongChoices: {
        'satellite-mass-matters': 'It is longer, as Earth pulls on it less',
        'inertia-only': 'It is shorter, as it has less inertia',
      },
      explanation:
        'Gravity and inertia are both proportional to the satellite’s mass, so it cancels. Only Earth’s mass and the size of the orbit set the period.',
    },
    {
      id: 'forward-burn',
      prompt:
        'A craft in a circular orbit fires its engine briefly and gains a little speed in its direction of travel. What is its new orbit?',
      answer: 'An ellipse, lowest at the point of the burn',
      wrongChoices: {
        'wrong-apsis': 'An ellipse, highest at the point of the burn',
        'instant-new-circle': 'A circle, a little higher all the way around',
      },
      explanation:
        'It is now too fast for a circle at that height, so it climbs for half an orbit. The path is closed, so it returns to the point of the burn, its lowest point.',
    },
    {
      id: 'conserved-on-ellipse',
      prompt: 'Which of these stays constant as a comet goes around its ellipse?',
      diagramId: 'orbits-keplers-laws/ellipse',
      answer: 'Its angular momentum about the Sun',
      wrongChoices: {
        'constant-speed': 'Its kinetic energy relative to the Sun',
        'momentum-conserved': 'Its linear momentum relative to the Sun',
      },
      explanation:
        'Gravity changes the comet’s speed and direction, but it points straight at the Sun and so exerts no torque about it.',
    },
  ],
};
