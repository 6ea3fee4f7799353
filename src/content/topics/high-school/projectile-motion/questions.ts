import type { QuestionSet } from '@/domain/practice/templates/questionSet';

export const questions: QuestionSet = {
  topicId: 'projectile-motion',
  misconceptions: {
    'swapped-components': {
      title: 'Swapping the launch components',
      hint: 'Picture a launch that is almost flat: nearly all of its velocity is horizontal. Which of sine and cosine belongs to the vertical part?',
    },
    'unsplit-velocity': {
      title: 'Using the whole launch speed in one direction',
      hint: 'Only part of the launch velocity points up, and only part points forward. Split it before you use either motion.',
    },
    'missing-half': {
      title: 'Dropping the half in a fall',
      hint: 'The vertical speed changes steadily, so its average is half of its greatest value. Look for a missing factor of 2.',
    },
    'time-to-top-only': {
      title: 'Counting only the way up',
      hint: 'At that moment the vertical velocity is zero, but the flight is not over.',
    },
    'single-angle-range': {
      title: 'Not doubling the angle in the range',
      hint: 'The range depends on both components of the launch. Which function of the angle does $2\\sin\\theta\\cos\\theta$ become?',
    },
    'missing-square-root': {
      title: 'Forgetting the square root',
      hint: 'The equation gives a square. Check the units of your result.',
    },
    'ignored-gravity': {
      title: 'Following the launch direction',
      hint: 'That point lies on the straight line of the launch. How far has gravity pulled the projectile below that line by then?',
    },
    'level-ground-assumed': {
      title: 'Using the range formula from a height',
      hint: 'The formula with $\\sin 2\\theta$ ends the flight at the launch height. Is that where this flight ends?',
    },
    'forgot-horizontal-velocity': {
      title: 'Forgetting the horizontal velocity',
      hint: 'That leaves out the horizontal motion. What happens to the forward velocity after the release?',
    },
    'added-components': {
      title: 'Adding perpendicular speeds directly',
      hint: 'The horizontal and vertical velocities are at right angles. Draw the triangle that they form.',
    },
    'speed-delays-fall': {
      title: 'Thinking forward speed delays a fall',
      hint: 'Compare the vertical motions alone: the starting vertical velocity, the acceleration and the height. Do any of them differ?',
    },
    'speed-hastens-fall': {
      title: 'Thinking forward speed shortens a flight',
      hint: 'Forward speed decides how far a projectile goes. Which motion decides when it lands?',
    },
    'forward-force': {
      title: 'Imagining a forward force in flight',
      hint: 'After the release, only gravity acts. Can a vertical force change the horizontal velocity?',
    },
    'range-sets-time': {
      title: 'Judging flight time by the range',
      hint: 'A ball can land far away just by moving forward quickly. Which motion, horizontal or vertical, decides when it ends?',
    },
    'same-gravity-same-time': {
      title: 'Thinking all flights last equally long',
      hint: 'The acceleration is the same for both, but do they start with the same upward velocity?',
    },
    'unconverted-speed': {
      title: 'Leaving a speed in km/h',
      hint: 'The time of the fall is in seconds, so the speed has to be in meters per second.',
    },
  },
  templates: [
    {
      id: 'marble-off-table',
      prompt:
        'A marble rolls off a level table that is {h} high. It lands {R} from the spot directly below the edge. How fast was it rolling?',
      parameters: { h: '70 to 95 step 5 cm', R: '35 to 90 step 5 cm' },
      steps: [
        {
          text: 'The marble starts with no vertical velocity, so it falls as if it had been dropped.',
          formulaId: 'free-fall-distance',
          unknown: 't',
        },
        {
          text: 'It moves forward at a steady speed for that time.',
          formulaId: 'average-speed',
          unknown: 'v',
          inputs: { d: 'R' },
        },
      ],
      hintRules: { 'missing-half': 'R/sqrt(h/g)', 'missing-square-root': 'R*g/(2*h)' },
    },
    {
      id: 'punt-hang-time',
      prompt:
        'A football is punted at {v_0}, {theta} above the horizontal, and caught at the height it was kicked from. Ignoring the air, how long is it in flight?',
      parameters: { v_0: '20 to 27 step 1 m/s', theta: '50 to 58 step 2 deg' },
      steps: [
        {
          text: 'The upward component sets the time to the top, and the way down takes as long again.',
          formulaId: 'projectile-flight-time',
          unknown: 't',
        },
      ],
      hintRules: {
        'time-to-top-only': 't/2',
        'swapped-components': '2*v_0*cos(theta)/g',
        'unsplit-velocity': '2*v_0/g',
      },
    },
    {
      id: 'dolphin-leap',
      prompt:
        'A dolphin leaves the water at {v_0}, {theta} above the horizontal. How high does its center rise above the point where it left the water?',
      diagramId: 'projectile-motion/launch',
      parameters: { v_0: '6.5 to 9.5 step 0.5 m/s', theta: '50 to 68 step 2 deg' },
      steps: [
        {
          text: 'It rises until gravity has used up the vertical component of its velocity.',
          formulaId: 'projectile-max-height',
          unknown: 'H',
        },
      ],
      hintRules: {
        'unsplit-velocity': 'v_0^2/(2*g)',
        'swapped-components': 'v_0^2*cos(theta)^2/(2*g)',
        'missing-half': '2*H',
      },
    },
    {
      id: 'bike-gap-jump',
      prompt:
        'A BMX rider takes off from a {theta} ramp and must clear a {R} gap to a landing at the same height. Ignoring the air, what is the lowest takeoff speed that works?',
      parameters: { theta: '24 to 34 step 2 deg', R: '3.5 to 8.0 step 0.5 m' },
      steps: [
        {
          text: 'The takeoff and the landing are level, so the range formula applies.',
          formulaId: 'projectile-range',
          unknown: 'v_0',
        },
      ],
      hintRules: { 'single-angle-range': 'sqrt(R*g/sin(theta))', 'missing-square-root': 'v_0^2' },
    },
    {
      id: 'fire-hose',
      prompt:
        'Water leaves a fire hose at {v_0}, {theta} above the horizontal, toward a wall {x} away. Ignoring the air, how far above the nozzle does it hit the wall?',
      parameters: {
        v_0: '18 to 24 step 1 m/s',
        theta: '32, 35, 38, 52, 55 deg',
        x: '10 to 16 step 1 m',
      },
      steps: [
        {
          text: 'The steady horizontal motion gives the time to reach the wall.',
          formulaId: 'projectile-horizontal-distance',
          unknown: 't',
        },
        {
          text: 'The vertical motion gives the height at that time.',
          formulaId: 'projectile-height-at-time',
          unknown: 'y',
        },
      ],
      hintRules: {
        'ignored-gravity': 'x*tan(theta)',
        'unsplit-velocity': 'x*sin(theta) - g*x^2/(2*v_0^2)',
      },
    },
    {
      id: 'shot-put',
      prompt:
        'An athlete releases a shot {h} above level ground, at {v_0} and {theta} above the horizontal. Ignoring the air, how far does it travel horizontally before it lands?',
      parameters: {
        h: '1.8 to 2.2 step 0.1 m',
        v_0: '10.0 to 13.0 step 0.5 m/s',
        theta: '34 to 42 step 2 deg',
      },
      steps: [
        {
          text: 'The flight ends when the shot is a height $h$ below its release point.',
          formulaId: 'projectile-height-at-time',
          unknown: 't',
          inputs: { y: '-h' },
          root: 'largest',
        },
        {
          text: 'It moves forward at a steady speed for all of that time.',
          formulaId: 'projectile-horizontal-distance',
          unknown: 'x',
        },
      ],
      hintRules: { 'level-ground-assumed': 'v_0^2*sin(2*theta)/g', 'unsplit-velocity': 'v_0*t' },
    },
    {
      id: 'stone-off-pier',
      prompt:
        'You throw a stone horizontally at {v_x} from a pier, {h} above the water. Ignoring the air, how fast is it moving when it hits the water?',
      parameters: { v_x: '7.0 to 13.0 step 0.5 m/s', h: '4.0 to 9.0 step 0.5 m' },
      steps: [
        {
          text: 'The stone gains the same downward speed as one that is dropped.',
          formulaId: 'speed-after-drop',
          unknown: 'v',
          result: 'v_y',
        },
        {
          text: 'Combine that with the unchanged horizontal velocity.',
          formulaId: 'speed-from-components',
          unknown: 'v',
        },
      ],
      hintRules: { 'forgot-horizontal-velocity': 'v_y', 'added-components': 'v_x + v_y' },
    },
    {
      id: 'rescue-drone-drop',
      prompt:
        'A rescue drone flies level at {v_0}, {h} above the sea. Ignoring the air, at what horizontal distance before a swimmer should it release a packed float?',
      parameters: { v_0: '30 to 55 step 5 km/h', h: '12 to 28 step 2 m' },
      steps: [
        {
          text: 'The float keeps the drone’s forward speed for the whole of its fall.',
          formulaId: 'horizontal-launch-range',
          unknown: 'R',
        },
      ],
      hintRules: {
        'missing-half': 'v_0*sqrt(h/g)',
        'missing-square-root': 'v_0*2*h/g',
        'unconverted-speed': '3.6*R',
      },
    },
    {
      id: 'two-divers',
      prompt:
        'One diver runs horizontally off a platform just as another drops straight down from it. Ignoring the air, who reaches the water first?',
      answer: 'They arrive together',
      wrongChoices: {
        'speed-delays-fall': 'The diver who dropped',
        'speed-hastens-fall': 'The diver who ran',
      },
      explanation:
        'Both start with no vertical velocity and fall the same height with the same acceleration. The runner just enters the water farther out.',
    },
    {
      id: 'speed-at-apex',
      prompt:
        'A ball is thrown with a velocity of 6 m/s forward and 8 m/s upward, for a speed of 10 m/s. Ignoring the air, what is its speed at the top of its arc?',
      answer: '6 m/s',
      wrongChoices: { 'forgot-horizontal-velocity': '0 m/s', 'unsplit-velocity': '10 m/s' },
      explanation:
        'At the top the vertical component has fallen to zero. Nothing has changed the horizontal component, so that is the whole speed there.',
    },
    {
      id: 'ball-from-skateboard',
      prompt:
        'Coasting at a steady velocity on a skateboard, you toss a ball straight up, as you see it. Ignoring the air, where does it come down?',
      answer: 'Back in your hand',
      wrongChoices: {
        'forgot-horizontal-velocity': 'Some way behind you',
        'forward-force': 'Some way ahead of you',
      },
      explanation:
        'The ball leaves with your forward velocity and keeps it, so it stays directly above your hand. Someone on the sidewalk sees it trace a parabola.',
    },
    {
      id: 'lob-and-drive',
      prompt:
        'Two balls are kicked from a level field. One rises 12 m and lands 20 m away. The other rises 4 m and lands 40 m away. Ignoring the air, which is in flight longer?',
      answer: 'The one that rises higher',
      wrongChoices: {
        'range-sets-time': 'The one that lands farther away',
        'same-gravity-same-time': 'Neither: the times are equal',
      },
      explanation:
        'The vertical motion alone sets the flight time, and a higher peak takes longer to reach and to fall from. The low ball goes farther because it moves forward much faster.',
    },
  ],
};
