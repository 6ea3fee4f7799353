import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'acceleration-motion-graphs',
  misconceptions: {
    'ignored-initial-velocity': {
      title: 'Forgetting the starting velocity',
      hint: 'It was already moving when the timing began. Acceleration tells you only about the change in velocity.',
    },
    'ignored-time': {
      title: 'Leaving out the time',
      hint: 'Acceleration is the change in velocity during one second. How many seconds go by here?',
    },
    'inverted-division': {
      title: 'Dividing the wrong way around',
      hint: 'Write the units next to your numbers and divide those too. Do you get the unit that the question asks for?',
    },
    'point-for-slope': {
      title: 'Reading a slope from one point',
      hint: 'This line does not pass through zero. A slope compares the change in position with the change in time.',
    },
    'top-speed-throughout': {
      title: 'Using the top speed for the whole time',
      hint: 'It has its highest speed for only a moment. Sketch the velocity graph: the area under it is not a rectangle.',
    },
    'triangle-only': {
      title: 'Counting only the triangle',
      hint: 'The velocity graph does not start at zero, so there is a rectangle under the triangle too.',
    },
    'distance-for-speed': {
      title: 'Mixing up fall speed and fall distance',
      hint: 'One free-fall formula says how fast, and the other says how far. Which does the question ask for?',
    },
    'missing-square-root': {
      title: 'Stopping at the time squared',
      hint: 'The formula contains $t^2$. What is the last step that gets you to $t$ itself?',
    },
    'acceleration-for-multiple': {
      title: 'Not comparing with gravity',
      hint: 'That is the acceleration in m/s². How many times does $g$ fit into it?',
    },
    'swapped-graphs': {
      title: 'Mixing up position and velocity graphs',
      hint: 'Check what the vertical axis measures. The line shows whether that quantity grows, shrinks or stays the same.',
    },
    'graph-as-picture': {
      title: 'Reading a graph as a picture of the road',
      hint: 'A motion graph is not a side view of the ground. It shows how one quantity changes as time passes.',
    },
    'velocity-for-acceleration': {
      title: 'Mixing up velocity and acceleration',
      hint: 'Acceleration is not how fast something moves. Ask how quickly its velocity is changing.',
    },
    'throw-keeps-acting': {
      title: 'Thinking a throw keeps pushing',
      hint: 'The hand stopped pushing when the ball left it. What has been changing the velocity since then?',
    },
  },
  templates: [
    {
      id: 'highway-ramp',
      prompt:
        'Joining a highway, a car speeds up steadily from {u} to {v} in {t}. What is its acceleration?',
      parameters: {
        u: '10 to 16 step 2 m/s',
        v: '23 to 31 step 2 m/s',
        t: '6.0 to 9.0 step 1.0 s',
      },
      steps: [
        {
          text: 'Share the change in velocity over the time.',
          formulaId: 'average-acceleration',
          unknown: 'a',
        },
      ],
      hintRules: { 'ignored-initial-velocity': 'v/t', 'ignored-time': 'v - u' },
    },
    {
      id: 'running-sled-start',
      prompt:
        'You jump onto a sled and start downhill at {u}. The sled accelerates at {a}. How fast is it going {t} later?',
      parameters: {
        u: '1.5 to 3.0 step 0.5 m/s',
        a: '0.80, 1.2, 1.4, 1.6 m/s^2',
        t: '3.0 to 5.0 step 1.0 s',
      },
      steps: [
        {
          text: 'Add the velocity gained to the velocity at the start.',
          formulaId: 'average-acceleration',
          unknown: 'v',
        },
      ],
      hintRules: { 'ignored-initial-velocity': 'a*t', 'ignored-time': 'u + a' },
    },
    {
      id: 'train-leaves-town',
      prompt:
        'A train leaves a town at {u}, then accelerates at a steady {a}. How long does it take to reach {v}?',
      parameters: {
        u: '10 to 16 step 2 m/s',
        a: '0.20 to 0.50 step 0.10 m/s^2',
        v: '34 to 40 step 2 m/s',
      },
      steps: [
        {
          text: 'Divide the velocity it must gain by the gain in each second.',
          formulaId: 'average-acceleration',
          unknown: 't',
        },
      ],
      hintRules: { 'ignored-initial-velocity': 'v/a', 'inverted-division': '1/t' },
    },
    {
      id: 'robot-graph',
      prompt:
        'The position graph of a delivery robot is a straight line. It passes through {x_1} at {t_1} and through {x_2} at {t_2}. What is the velocity of the robot?',
      parameters: {
        x_1: '30 to 45 step 5 m',
        t_1: '10, 12, 15 s',
        x_2: '65 to 85 step 5 m',
        t_2: '40 to 50 step 5 s',
      },
      steps: [
        {
          text: 'The slope of a position graph is the velocity.',
          formulaId: 'position-graph-slope',
          unknown: 'v',
        },
      ],
      hintRules: { 'point-for-slope': 'x_2/t_2', 'inverted-division': '1/v' },
    },
    {
      id: 'cyclist-sprint',
      prompt:
        'During a sprint, the velocity graph of a cyclist rises in a straight line from {u} to {v} over {t}. How far does she ride in that time?',
      parameters: {
        u: '4.0 to 7.0 step 1.0 m/s',
        v: '10 to 14 step 1 m/s',
        t: '5.0 to 9.0 step 1.0 s',
      },
      steps: [
        {
          text: 'The area under the line is the middle velocity times the time.',
          formulaId: 'displacement-from-average-velocity',
          unknown: 's',
        },
      ],
      hintRules: { 'top-speed-throughout': 'v*t', 'triangle-only': '(v - u)*t/2' },
    },
    {
      id: 'pebble-in-well',
      prompt:
        'You let go of a pebble over a well and see it splash {t} later. Ignoring the air, how far did it fall?',
      parameters: { t: '1.1 to 1.8 step 0.1 s' },
      steps: [
        {
          text: 'The pebble starts from rest and speeds up at $g$.',
          formulaId: 'free-fall-distance',
          unknown: 'h',
        },
      ],
      hintRules: { 'top-speed-throughout': '2*h', 'distance-for-speed': 'g*t' },
    },
    {
      id: 'diving-platform',
      prompt:
        'A diver steps off a platform {h} above a pool. Ignoring the air, how long does he fall before his feet touch the water?',
      parameters: { h: '3.0, 7.5, 10 m' },
      steps: [
        {
          text: 'He falls from rest, so solve the fall distance formula for the time.',
          formulaId: 'free-fall-distance',
          unknown: 't',
        },
      ],
      hintRules: { 'missing-square-root': 't^2', 'top-speed-throughout': 'sqrt(h/g)' },
    },
    {
      id: 'coaster-launch',
      prompt:
        'A roller coaster launches from rest to {v} in {t}. What is its average acceleration, as a multiple of $g$? Give just the number.',
      parameters: { v: '34 to 44 step 2 m/s', t: '2.0 to 3.0 step 0.2 s' },
      steps: [
        {
          text: 'Find the acceleration, starting from rest.',
          formulaId: 'average-acceleration',
          unknown: 'a',
          inputs: { u: '0' },
        },
        {
          text: 'Compare it with the acceleration of free fall.',
          formulaId: 'g-force',
          unknown: 'n',
        },
      ],
      hintRules: { 'acceleration-for-multiple': 'a', 'ignored-time': 'v/g' },
    },
    {
      id: 'flat-velocity-line',
      prompt: 'The velocity graph of a tram is a flat line at 8 m/s. What is the tram doing?',
      answer: 'Moving at a steady speed',
      wrongChoices: {
        'swapped-graphs': 'Standing still at a stop',
        'velocity-for-acceleration': 'Speeding up at a steady rate',
      },
      explanation:
        'The velocity is 8 m/s at every moment. The tram keeps moving, and its acceleration is zero.',
    },
    {
      id: 'falling-position-line',
      prompt:
        'A graph shows your distance from home against time as you walk along a straight street. It is a straight line that slopes down. What are you doing?',
      answer: 'Heading home at a steady speed',
      wrongChoices: {
        'graph-as-picture': 'Heading away from home, downhill',
        'swapped-graphs': 'Heading away and slowing down',
      },
      explanation:
        'The distance from home shrinks, so you are going back. The slope never changes, so neither does your speed.',
    },
    {
      id: 'largest-acceleration',
      prompt: 'All three of these move in a straight line. Which has the largest acceleration?',
      answer: 'A cat going from 0 to 6 m/s in 1 s',
      wrongChoices: {
        'velocity-for-acceleration': 'A jet holding 250 m/s for a full 10 s',
        'ignored-time': 'A train going from 0 to 30 m/s in 60 s',
      },
      explanation:
        'The cat gains 6 m/s in a second, and the train only 0.5 m/s. The jet is fastest, but its velocity does not change at all.',
    },
    {
      id: 'top-of-a-throw',
      prompt:
        'You toss a ball straight up. At the very top, its velocity is zero for an instant. What is its acceleration then?',
      answer: '9.8 m/s², downward',
      wrongChoices: {
        'velocity-for-acceleration': 'Zero, like its velocity',
        'throw-keeps-acting': '9.8 m/s², upward',
      },
      explanation:
        'The velocity is still changing, from upward to downward. If the acceleration were zero too, the ball would hang in the air.',
    },
  ],
};
