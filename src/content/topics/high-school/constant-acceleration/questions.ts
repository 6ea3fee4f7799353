import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'constant-acceleration',
  misconceptions: {
    'missing-half': {
      title: 'Dropping the half in the displacement',
      hint: 'The extra speed builds up gradually, so it adds a triangle to the velocity graph, not a rectangle. What is the area of a triangle?',
    },
    'ignored-initial-velocity': {
      title: 'Assuming a start from rest',
      hint: 'It was already moving when the clock started. Where does $u$ enter your equation?',
    },
    'missing-two': {
      title: 'Dropping the 2 in the equation without time',
      hint: 'The average velocity is half of $u + v$, and that leaves a factor in the equation that links $v^2$ to $s$. Is it in yours?',
    },
    'squared-difference': {
      title: 'Squaring the change in velocity',
      hint: '$v^2 - u^2$ is not the same as $(v - u)^2$. Square each velocity before you subtract.',
    },
    'unconverted-speed': {
      title: 'Leaving a speed in km/h',
      hint: 'The other quantities are in meters and seconds, so the speed has to be too.',
    },
    'constant-velocity-assumed': {
      title: 'Treating a changing speed as steady',
      hint: 'The speed changes all the way, so equal times do not cover equal distances. Sketch the velocity graph and look at its area.',
    },
    'ignored-reaction': {
      title: 'Leaving out the reaction distance',
      hint: 'What does the car do between the moment the driver sees the danger and the moment the brakes act?',
    },
    'time-to-top-only': {
      title: 'Stopping the clock at the top',
      hint: 'That is the moment when the velocity is zero. The flight goes on from there.',
    },
    'wrong-root': {
      title: 'Choosing the wrong one of two times',
      hint: 'A thrown object passes the same height twice. Is it rising or falling at the time you found?',
    },
    'zero-velocity-zero-acceleration': {
      title: 'Thinking no velocity means no acceleration',
      hint: 'Acceleration is how fast the velocity is changing. Compare the velocity just before this moment with the velocity just after.',
    },
    'acceleration-follows-velocity': {
      title: 'Tying acceleration to velocity',
      hint: 'Gravity does not know how fast the object is moving. Does the slope of the velocity graph ever change?',
    },
    'negative-means-slowing': {
      title: 'Reading a minus sign as slowing down',
      hint: 'A sign only gives a direction. Do the velocity and the acceleration point the same way, or opposite ways?',
    },
    'sign-ignored': {
      title: 'Ignoring the sign of a velocity',
      hint: 'Look again at which direction is positive. What does the sign of the velocity say about the direction of travel?',
    },
    'distance-linear-in-speed': {
      title: 'Scaling braking distance with speed',
      hint: 'A faster vehicle takes longer to stop, and it also moves faster during that time. Count both effects.',
    },
    'square-as-double': {
      title: 'Doubling instead of squaring',
      hint: 'The quantity is squared in the equation. Squaring a factor means multiplying it by itself, not by 2.',
    },
  },
  templates: [
    {
      id: 'highway-merge',
      prompt:
        'A car enters an on-ramp at {u} and speeds up at a steady {a}. It reaches the highway {t} later. How long is the ramp?',
      parameters: {
        u: '10 to 15 step 1 m/s',
        a: '1.6 to 2.4 step 0.2 m/s^2',
        t: '6.0 to 8.0 step 0.5 s',
      },
      steps: [
        {
          text: 'Add the distance at the starting velocity to the extra distance from speeding up.',
          formulaId: 'displacement-constant-acceleration',
          unknown: 's',
        },
      ],
      hintRules: {
        'missing-half': 'u*t + a*t^2',
        'ignored-initial-velocity': 'a*t^2/2',
        'constant-velocity-assumed': 'u*t',
      },
    },
    {
      id: 'takeoff-run',
      prompt:
        'An airliner starts from rest and must reach {v} within {s} of runway. What is the smallest steady acceleration that will do? Give three significant figures.',
      parameters: { v: '240 to 290 step 10 km/h', s: '1300 to 2100 step 100 m' },
      steps: [
        {
          text: 'The time is neither given nor wanted, so use the equation without it.',
          formulaId: 'velocity-displacement',
          unknown: 'a',
          inputs: { u: '0' },
        },
      ],
      hintRules: { 'missing-two': '2*a', 'unconverted-speed': '3.6^2*a' },
    },
    {
      id: 'train-work-zone',
      prompt:
        'A train traveling at {u} must be down to {v} when it reaches a work zone. Its brakes slow it at {b}. How far before the zone must it start braking?',
      parameters: {
        u: '32 to 44 step 2 m/s',
        v: '10 to 18 step 2 m/s',
        b: '0.50 to 0.90 step 0.10 m/s^2',
      },
      steps: [
        {
          text: 'With forward as positive, the acceleration is negative.',
          formulaId: 'velocity-displacement',
          unknown: 's',
          inputs: { a: '-b' },
        },
      ],
      hintRules: { 'squared-difference': '(u - v)^2/(2*b)', 'missing-two': '2*s' },
    },
    {
      id: 'ski-timing-gates',
      prompt:
        'A skier passes one gate at {u} and speeds up steadily to pass the next at {v}. The gates are {s} apart on a straight run. How long does she take between them?',
      parameters: {
        u: '5.0 to 9.0 step 0.5 m/s',
        v: '14 to 20 step 1 m/s',
        s: '45 to 85 step 5 m',
      },
      steps: [
        {
          text: 'At a steady acceleration, the average velocity lies halfway between the first and the last.',
          formulaId: 'displacement-from-average-velocity',
          unknown: 't',
        },
      ],
      hintRules: { 'constant-velocity-assumed': 's/v', 'ignored-initial-velocity': '2*s/v' },
    },
    {
      id: 'fallen-tree',
      prompt:
        'A driver traveling at {v} sees a fallen tree. She takes {t_r} to hit the brakes, which then slow the car at {a}. How far does the car go from the moment she sees the tree until it stops?',
      parameters: {
        v: '50 to 95 step 5 km/h',
        t_r: '0.80, 1.0, 1.2, 1.5 s',
        a: '5.0 to 7.5 step 0.5 m/s^2',
      },
      steps: [
        {
          text: 'The car keeps its full speed while she reacts, and only then slows to a stop.',
          formulaId: 'stopping-distance',
          unknown: 'd',
        },
      ],
      hintRules: {
        'ignored-reaction': 'v^2/(2*a)',
        'missing-two': 'v*t_r + v^2/a',
        'unconverted-speed': '3.6*v*t_r + (3.6*v)^2/(2*a)',
      },
    },
    {
      id: 'fountain-jet',
      prompt:
        'A fountain shoots water straight up to a height of {y} above its nozzle. Ignoring the air, how fast does the water leave the nozzle?',
      parameters: { y: '2.5 to 9.5 step 0.5 m' },
      steps: [
        {
          text: 'At the highest point the velocity is zero.',
          formulaId: 'vertical-throw-speed-at-height',
          unknown: 'u',
          inputs: { v: '0' },
          root: 'largest',
        },
      ],
      hintRules: { 'missing-two': 'sqrt(g*y)' },
    },
    {
      id: 'keys-to-balcony',
      prompt:
        'You toss keys straight up at {u}. A friend on a balcony misses them as they rise but catches them as they fall, {y} above your hand. Ignoring the air, how long are they in flight?',
      parameters: { u: '9.0 to 11.0 step 0.5 m/s', y: '2.6 to 3.6 step 0.2 m' },
      steps: [
        {
          text: 'The keys are at that height twice, and the catch is the later time.',
          formulaId: 'vertical-throw-height',
          unknown: 't',
          root: 'largest',
        },
      ],
      hintRules: {
        'wrong-root': '2*u/g - t',
        'time-to-top-only': 'u/g',
        'constant-velocity-assumed': 'y/u',
      },
    },
    {
      id: 'bobsled-start',
      prompt:
        'A crew pushes a bobsled from rest, and it covers the first {s} in {t} at a steady acceleration. How fast is it moving at the end of that stretch?',
      parameters: { s: '12 to 16 step 1 m', t: '2.9 to 3.5 step 0.1 s' },
      steps: [
        {
          text: 'The distance and the time from rest give the acceleration.',
          formulaId: 'displacement-constant-acceleration',
          unknown: 'a',
          inputs: { u: '0' },
        },
        {
          text: 'The sled gains that much velocity every second.',
          formulaId: 'average-acceleration',
          unknown: 'v',
          inputs: { u: '0' },
        },
      ],
      hintRules: { 'constant-velocity-assumed': 's/t' },
    },
    {
      id: 'coin-at-top',
      prompt:
        'A referee flips a coin straight up. Ignoring the air, what is its acceleration at the highest point?',
      answer: 'Downward, the same size as on the way up',
      wrongChoices: {
        'zero-velocity-zero-acceleration': 'Zero, because it has stopped for an instant',
        'acceleration-follows-velocity': 'Downward, but smaller than on the way up',
      },
      explanation:
        'The velocity is passing through zero on its way from upward to downward. It changes by 9.81 m/s every second at the top, just as it does everywhere else in the flight.',
    },
    {
      id: 'two-negative-signs',
      prompt:
        'Take up as positive. An elevator has a velocity of −2 m/s and an acceleration of −1 m/s². What is it doing?',
      answer: 'Going down and speeding up',
      wrongChoices: {
        'negative-means-slowing': 'Going down and slowing down',
        'sign-ignored': 'Going up and slowing down',
      },
      explanation:
        'The negative velocity means that it is going down. The acceleration points the same way, so the speed grows: one second later the velocity is −3 m/s.',
    },
    {
      id: 'triple-speed-braking',
      prompt:
        'A tram needs 4 m to brake to a stop from 15 km/h. With the same deceleration, how far does it need from 45 km/h?',
      answer: '36 m',
      wrongChoices: { 'distance-linear-in-speed': '12 m', 'square-as-double': '24 m' },
      explanation:
        'Braking takes three times as long, at three times the average speed. The distance is nine times as large, as the square in $v^2 = u^2 + 2as$ says.',
    },
    {
      id: 'marble-on-ramp',
      prompt:
        'A marble starts from rest on a long, straight ramp and rolls 10 cm in the first second. How far from the start is it after three seconds?',
      answer: '90 cm',
      wrongChoices: { 'constant-velocity-assumed': '30 cm', 'square-as-double': '60 cm' },
      explanation:
        'From rest, $s = \\tfrac12 at^2$, so three times the time gives nine times the distance. The marble covers 10 cm, then 30 cm, then 50 cm.',
    },
  ],
};
