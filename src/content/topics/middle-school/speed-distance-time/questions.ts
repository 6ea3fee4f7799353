import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'speed-distance-time',
  misconceptions: {
    'inverted-division': {
      title: 'Dividing the wrong way around',
      hint: 'Speed is the distance covered in each unit of time. Start from $v = d/t$ and check which quantity belongs on top.',
    },
    'multiplied-instead': {
      title: 'Multiplying when you should divide',
      hint: 'Over the same distance, a higher speed goes with a shorter time. Does your calculation behave that way?',
    },
    'unconverted-minutes': {
      title: 'Leaving a time in minutes',
      hint: 'Look at the unit of time inside the speed. Change the minutes into that unit first.',
    },
    'averaged-speeds': {
      title: 'Averaging two speeds',
      hint: 'The two parts do not last equally long. Work with the total distance and the total time.',
    },
    'added-speeds': {
      title: 'Adding speeds that do not add',
      hint: 'An average has to lie between the slowest and the fastest part of the trip. Does yours?',
    },
    'ignored-stop': {
      title: 'Leaving out a rest stop',
      hint: 'The clock keeps running during a break. How long does the whole trip take?',
    },
    'leader-at-rest': {
      title: 'Forgetting that the leader moves too',
      hint: 'The one in front does not wait. By how much does the gap shrink each second?',
    },
    'head-on-chase': {
      title: 'Adding speeds in a chase',
      hint: 'Speeds add when two things move toward each other. Here they both go the same way.',
    },
    'ignored-start': {
      title: 'Using position as the distance moved',
      hint: 'The motion did not begin at the zero mark. Where did it start?',
    },
    'radius-for-lap': {
      title: 'Using the radius as the length of a lap',
      hint: 'The radius goes from the center to the edge. How far is it all the way around?',
    },
    'distance-for-displacement': {
      title: 'Mixing up distance and displacement',
      hint: 'Displacement ignores the route. It compares only where you finish with where you began.',
    },
    'last-leg-only': {
      title: 'Counting only the last part of a trip',
      hint: 'Sketch the whole walk on a line, then measure from the very first point to the very last.',
    },
    'farthest-is-fastest': {
      title: 'Thinking farthest means fastest',
      hint: 'Even a slow mover gets far with enough time. Compare how far each one goes in one second.',
    },
    'briefest-is-fastest': {
      title: 'Thinking the shortest time is fastest',
      hint: 'A short time wins only when the distances are equal. Compare how far each one goes in one second.',
    },
    'average-as-constant': {
      title: 'Treating an average as a steady speed',
      hint: 'An average uses only the totals. Could it tell you about a red light or a fast stretch along the way?',
    },
  },
  templates: [
    {
      id: 'pool-swim',
      prompt: 'A swimmer finishes a {d} race in {t}. What is her average speed?',
      parameters: { d: '100 m', t: '62 to 88 step 2 s' },
      steps: [
        {
          text: 'Share the distance over the seconds it took.',
          formulaId: 'average-speed',
          unknown: 'v',
        },
      ],
      hintRules: { 'inverted-division': 't/d', 'multiplied-instead': 'd*t' },
    },
    {
      id: 'train-nap',
      prompt:
        'You nap for {t} on a train that moves at a steady {v}. How far do you travel while you sleep?',
      parameters: { t: '15 to 45 step 5 min', v: '90 to 180 step 30 km/h' },
      steps: [
        {
          text: 'With the units matched, distance is speed times time.',
          formulaId: 'average-speed',
          unknown: 'd',
        },
      ],
      answerUnit: 'km',
      hintRules: { 'unconverted-minutes': '60*d' },
    },
    {
      id: 'penalty-kick',
      prompt:
        'A penalty kick travels {d} to the goal at an average speed of {v}. How much time does the goalkeeper have?',
      parameters: { d: '11 m', v: '18 to 30 step 1 m/s' },
      steps: [
        {
          text: 'Divide the distance by the meters covered in each second.',
          formulaId: 'average-speed',
          unknown: 't',
        },
      ],
      hintRules: { 'inverted-division': 'v/d', 'multiplied-instead': 'v*d' },
    },
    {
      id: 'walk-and-bus',
      prompt:
        'To get to school, you walk {d_1} in {t_1}, step straight onto a bus and ride {d_2} in {t_2}. What is your average speed for the whole trip?',
      parameters: {
        d_1: '0.70 to 0.90 step 0.10 km',
        t_1: '10, 11, 12 min',
        d_2: '12 to 16 step 1 km',
        t_2: '24 to 30 step 2 min',
      },
      steps: [
        {
          text: 'Divide the total distance by the total time.',
          formulaId: 'two-leg-average-speed',
          unknown: 'v',
        },
      ],
      answerUnit: 'km/h',
      hintRules: {
        'averaged-speeds': '(d_1/t_1 + d_2/t_2)/2',
        'added-speeds': 'd_1/t_1 + d_2/t_2',
        'unconverted-minutes': 'v/60',
      },
    },
    {
      id: 'hike-with-lunch',
      prompt:
        'On a {d} hike, a family walks for {t_1} and also stops for a picnic that lasts {t_2}. What is their average speed from start to finish?',
      parameters: { d: '9.0 to 12.0 step 0.5 km', t_1: '2.5, 3.0 h', t_2: '30, 45, 60 min' },
      steps: [
        {
          text: 'The picnic is part of the trip, so add its time.',
          result: 't',
          expression: 't_1 + t_2',
          kind: 'time',
        },
        {
          text: 'Divide the distance by the total time.',
          formulaId: 'average-speed',
          unknown: 'v',
        },
      ],
      answerUnit: 'km/h',
      hintRules: { 'ignored-stop': 'd/t_1', 'unconverted-minutes': 'd/(t_1 + 60*t_2)' },
    },
    {
      id: 'forgotten-lunch',
      prompt:
        'Your brother forgot his lunch. He is {d} ahead and walking away at {v_2}. You run after him at {v_1}. How long does it take to reach him?',
      diagramId: 'speed-distance-time/catch-up',
      parameters: {
        d: '40 to 90 step 10 m',
        v_2: '1.0 to 1.6 step 0.2 m/s',
        v_1: '3.0 to 5.0 step 0.5 m/s',
      },
      steps: [
        {
          text: 'The gap shrinks at the difference of the two speeds.',
          formulaId: 'catch-up-time',
          unknown: 't',
        },
      ],
      hintRules: { 'leader-at-rest': 'd/v_1', 'head-on-chase': 'd/(v_1 + v_2)' },
    },
    {
      id: 'rising-elevator',
      prompt:
        'A glass elevator rises from {x_0} above the street to {x} above it in {t}. With upward as positive, what is its average velocity?',
      parameters: { x_0: '12 to 24 step 4 m', x: '48 to 72 step 4 m', t: '16 to 24 step 2 s' },
      steps: [
        {
          text: 'Divide the change in position by the time.',
          formulaId: 'average-velocity',
          unknown: 'v',
        },
      ],
      hintRules: { 'ignored-start': 'x/t', 'inverted-division': '1/v' },
    },
    {
      id: 'carousel-horse',
      prompt:
        'Your horse on a carousel is {r} from the center and goes around once every {t}. How fast are you moving?',
      parameters: { r: '3.0 to 5.5 step 0.5 m', t: '12 to 20 step 2 s' },
      steps: [
        {
          text: 'One lap is the distance around a circle.',
          formulaId: 'circle-circumference',
          unknown: 'C',
        },
        {
          text: 'Divide that distance by the time for a lap.',
          formulaId: 'average-speed',
          unknown: 'v',
          inputs: { d: 'C' },
        },
      ],
      hintRules: { 'radius-for-lap': 'r/t', 'multiplied-instead': 'C*t' },
    },
    {
      id: 'fastest-animal',
      prompt:
        'A dog runs 60 m in 10 s, a cat runs 40 m in 5 s and a squirrel runs 10 m in 2 s. Which is fastest?',
      answer: 'The cat',
      wrongChoices: { 'farthest-is-fastest': 'The dog', 'briefest-is-fastest': 'The squirrel' },
      explanation:
        'In each second the cat covers 8 m, the dog 6 m and the squirrel 5 m. Neither distance nor time alone tells you a speed.',
    },
    {
      id: 'back-for-a-glove',
      prompt:
        'You walk 50 m east, then turn and walk 20 m west to pick up a dropped glove. What is your displacement from the start?',
      answer: '30 m east',
      wrongChoices: { 'distance-for-displacement': '70 m east', 'last-leg-only': '20 m west' },
      explanation:
        'You walked a distance of 70 m, but the walk back undid 20 m of the first 50 m. You end up 30 m east of where you began.',
    },
    {
      id: 'windy-round-trip',
      prompt:
        'You cycle to the beach at 10 km/h against the wind, and return along the same road at 30 km/h. What is your average speed?',
      answer: '15 km/h',
      wrongChoices: { 'averaged-speeds': '20 km/h', 'added-speeds': '40 km/h' },
      explanation:
        'Try a 30 km road. Going takes 3 hours and returning takes 1, so you ride 60 km in 4 hours. Any other length gives the same 15 km/h.',
    },
    {
      id: 'what-average-tells',
      prompt: 'A bus averages 40 km/h on a trip that lasts 30 minutes. What must be true?',
      answer: 'It covered 20 km on the trip',
      wrongChoices: {
        'average-as-constant': 'It never went above 40 km/h',
        'unconverted-minutes': 'It covered 1200 km on the trip',
        'inverted-division': 'It covered 80 km on the trip',
      },
      explanation:
        'Half an hour at an average of 40 km/h makes 20 km. Along the way, the bus could have stopped at some moments and gone much faster at others.',
    },
  ],
};
