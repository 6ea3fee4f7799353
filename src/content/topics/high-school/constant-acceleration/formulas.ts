import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const OUT_OF_REACH_REASON =
  'The throw is too slow to reach that height. A point below the start has a negative height.';

export const formulas = [
  defineFormula({
    id: 'displacement-constant-acceleration',
    name: 'Displacement with constant acceleration',
    expression: 's = u*t + 1/2*a*t^2',
    variables: [
      defineVariable('s', 'Displacement', 'displacement'),
      defineVariable('u', 'Initial velocity', 'velocity'),
      defineVariable('a', 'Acceleration', 'acceleration'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: {
      u: 's/t - 1/2*a*t',
      a: '2*(s - u*t)/t^2',
      t: [
        {
          expression: '(-u + sqrt(u^2 + 2*a*s))/a',
          meaning: 'It passes this point moving in the positive direction.',
        },
        {
          expression: '(-u - sqrt(u^2 + 2*a*s))/a',
          meaning: 'It passes this point moving in the negative direction.',
        },
        { expression: 's/u', whenZero: 'a' },
      ],
    },
    noRealSolutionReason: { t: 'The object turns around before it gets that far.' },
    ignores: ['Any change in the acceleration', 'Motion off the straight line'],
    keywords: ['suvat', 'kinematics', 'equations of motion', 'free fall'],
    example: {
      situation:
        'A ball thrown up at 20.0 m/s accelerates at −9.80 m/s² and passes a balcony 15.0 m above the hand.',
      unknown: 't',
      inputs: { s: '15.0 m', u: '20.0 m/s', a: '-9.80 m/s^2' },
      expectedSiValues: [0.990242, 3.09139],
    },
  }),
  defineFormula({
    id: 'velocity-displacement',
    name: 'Velocity after a displacement',
    expression: 'v^2 = u^2 + 2*a*s',
    variables: [
      defineVariable('v', 'Final velocity', 'velocity'),
      defineVariable('u', 'Initial velocity', 'velocity'),
      defineVariable('a', 'Acceleration', 'acceleration'),
      defineVariable('s', 'Displacement', 'displacement'),
    ],
    solvable: {
      v: [
        {
          expression: 'sqrt(u^2 + 2*a*s)',
          meaning: 'It ends up moving in the positive direction.',
        },
        {
          expression: '-sqrt(u^2 + 2*a*s)',
          meaning: 'It ends up moving in the negative direction.',
        },
      ],
      u: [
        {
          expression: 'sqrt(v^2 - 2*a*s)',
          meaning: 'It started out moving in the positive direction.',
        },
        {
          expression: '-sqrt(v^2 - 2*a*s)',
          meaning: 'It started out moving in the negative direction.',
        },
      ],
      a: '(v^2 - u^2)/(2*s)',
      s: '(v^2 - u^2)/(2*a)',
    },
    noRealSolutionReason: {
      v: 'The object turns around before it gets that far.',
      u: 'Even from rest, it would be moving faster than that by this point.',
    },
    ignores: [
      'Any change in the acceleration',
      'Whether the object reaches this point before or after the start',
    ],
    keywords: ['suvat', 'kinematics', 'without time', 'braking distance', 'runway'],
    example: {
      situation: 'A plane rolling at 5.00 m/s accelerates at 2.40 m/s² until it reaches 68.0 m/s.',
      unknown: 's',
      inputs: { v: '68.0 m/s', u: '5.00 m/s', a: '2.40 m/s^2' },
      expectedSiValues: [958.125],
    },
  }),
  defineFormula({
    id: 'displacement-from-final-velocity',
    name: 'Displacement from the final velocity',
    expression: 's = v*t - 1/2*a*t^2',
    variables: [
      defineVariable('s', 'Displacement', 'displacement'),
      defineVariable('v', 'Final velocity', 'velocity'),
      defineVariable('a', 'Acceleration', 'acceleration'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: {
      v: 's/t + 1/2*a*t',
      a: '2*(v*t - s)/t^2',
      t: [
        {
          expression: '(v + sqrt(v^2 - 2*a*s))/a',
          meaning: 'It started out moving in the negative direction.',
        },
        {
          expression: '(v - sqrt(v^2 - 2*a*s))/a',
          meaning: 'It started out moving in the positive direction.',
        },
        { expression: 's/v', whenZero: 'a' },
      ],
    },
    noRealSolutionReason: {
      t: 'Even from rest, it would be moving faster than that by this point.',
    },
    ignores: ['Any change in the acceleration', 'Motion off the straight line'],
    keywords: ['suvat', 'kinematics', 'without initial velocity'],
    example: {
      situation: 'A sled accelerates at 1.50 m/s² for 4.00 s and ends up at 9.00 m/s.',
      unknown: 's',
      inputs: { v: '9.00 m/s', a: '1.50 m/s^2', t: '4.00 s' },
      expectedSiValues: [24],
    },
  }),
  defineFormula({
    id: 'position-constant-acceleration',
    name: 'Position with constant acceleration',
    expression: 'x = x_0 + u*t + 1/2*a*t^2',
    variables: [
      defineVariable('x', 'Final position', 'displacement'),
      defineVariable('x_0', 'Initial position', 'displacement'),
      defineVariable('u', 'Initial velocity', 'velocity'),
      defineVariable('a', 'Acceleration', 'acceleration'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: {
      x_0: 'x - u*t - 1/2*a*t^2',
      u: '(x - x_0)/t - 1/2*a*t',
      a: '2*(x - x_0 - u*t)/t^2',
      t: [
        {
          expression: '(-u + sqrt(u^2 + 2*a*(x - x_0)))/a',
          meaning: 'It passes this position moving in the positive direction.',
        },
        {
          expression: '(-u - sqrt(u^2 + 2*a*(x - x_0)))/a',
          meaning: 'It passes this position moving in the negative direction.',
        },
        { expression: '(x - x_0)/u', whenZero: 'a' },
      ],
    },
    noRealSolutionReason: { t: 'The object turns around before it reaches that position.' },
    ignores: ['Any change in the acceleration', 'Motion off the straight line'],
    keywords: ['kinematics', 'initial position', 'equation of motion'],
    example: {
      situation:
        'A train 120 m past a signal moves at 8.00 m/s and accelerates at 0.500 m/s² for 20.0 s.',
      unknown: 'x',
      inputs: { x_0: '120 m', u: '8.00 m/s', a: '0.500 m/s^2', t: '20.0 s' },
      expectedSiValues: [380],
    },
  }),
  defineFormula({
    id: 'stopping-distance',
    name: 'Stopping distance',
    expression: 'd = v*t_r + v^2/(2*a)',
    variables: [
      defineVariable('d', 'Stopping distance', 'length'),
      defineVariable('v', 'Initial speed', 'speed'),
      defineVariable('t_r', 'Reaction time', 'time'),
      defineVariable('a', 'Braking deceleration', 'accelerationMagnitude', {
        limitReason:
          'Deceleration is a positive size here, and the stop must be longer than the reaction distance.',
      }),
    ],
    solvable: {
      v: 'sqrt(a^2*t_r^2 + 2*a*d) - a*t_r',
      t_r: '(d - v^2/(2*a))/v',
      a: 'v^2/(2*(d - v*t_r))',
    },
    ignores: ['The time the brakes take to reach full force', 'Changes in grip along the road'],
    keywords: ['thinking distance', 'braking distance', 'reaction time', 'car'],
    example: {
      situation: 'A driver at 72.0 km/h reacts in 0.800 s, then brakes at 6.50 m/s².',
      unknown: 'd',
      inputs: { v: '72.0 km/h', t_r: '0.800 s', a: '6.50 m/s^2' },
      expectedSiValues: [46.7692],
    },
  }),
  defineFormula({
    id: 'vertical-throw-height',
    name: 'Height of a vertical throw',
    expression: 'y = u*t - 1/2*g*t^2',
    variables: [
      defineVariable('y', 'Height above the start', 'displacement'),
      defineVariable('u', 'Initial upward velocity', 'velocity'),
      defineVariable('t', 'Time', 'time'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      u: 'y/t + 1/2*g*t',
      t: [
        {
          expression: '(u - sqrt(u^2 - 2*g*y))/g',
          meaning: 'It passes this height on the way up.',
        },
        {
          expression: '(u + sqrt(u^2 - 2*g*y))/g',
          meaning: 'It passes this height on the way down.',
        },
        { expression: 'y/u', whenZero: 'g' },
      ],
      g: '2*(u*t - y)/t^2',
    },
    noRealSolutionReason: { t: OUT_OF_REACH_REASON },
    ignores: ['Air resistance', 'The weakening of gravity with height'],
    keywords: ['free fall', 'thrown upward', 'thrown downward', 'projectile height', 'ball'],
    example: {
      situation: 'A set of keys is tossed straight up at 9.00 m/s and caught 1.20 s later.',
      unknown: 'y',
      inputs: { u: '9.00 m/s', t: '1.20 s', g: '9.81 m/s^2' },
      expectedSiValues: [3.7368],
    },
  }),
  defineFormula({
    id: 'vertical-throw-velocity',
    name: 'Velocity of a vertical throw',
    expression: 'v = u - g*t',
    variables: [
      defineVariable('v', 'Upward velocity', 'velocity'),
      defineVariable('u', 'Initial upward velocity', 'velocity'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: { u: 'v + g*t', g: '(u - v)/t', t: '(u - v)/g' },
    ignores: ['Air resistance', 'The weakening of gravity with height'],
    keywords: ['free fall', 'time to the top', 'vertical velocity'],
    example: {
      situation: 'A juggling ball leaves the hand at 6.00 m/s and has been in the air for 0.900 s.',
      unknown: 'v',
      inputs: { u: '6.00 m/s', g: '9.81 m/s^2', t: '0.900 s' },
      expectedSiValues: [-2.829],
    },
  }),
  defineFormula({
    id: 'vertical-throw-speed-at-height',
    name: 'Vertical velocity at a height',
    expression: 'v^2 = u^2 - 2*g*y',
    variables: [
      defineVariable('v', 'Upward velocity', 'velocity'),
      defineVariable('u', 'Initial upward velocity', 'velocity'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('y', 'Height above the start', 'displacement'),
    ],
    solvable: {
      v: [
        {
          expression: 'sqrt(u^2 - 2*g*y)',
          meaning: 'On the way up, which needs an upward throw and a point at or above the start.',
        },
        { expression: '-sqrt(u^2 - 2*g*y)', meaning: 'On the way down.' },
      ],
      u: [
        { expression: 'sqrt(v^2 + 2*g*y)', meaning: 'It was thrown upward.' },
        {
          expression: '-sqrt(v^2 + 2*g*y)',
          meaning: 'It was thrown downward, which applies only below the starting height.',
        },
      ],
      g: '(u^2 - v^2)/(2*y)',
      y: '(u^2 - v^2)/(2*g)',
    },
    noRealSolutionReason: {
      v: OUT_OF_REACH_REASON,
      u: 'Even a dropped object would be moving faster than that after such a fall.',
    },
    ignores: [
      'Air resistance',
      'The weakening of gravity with height',
      'The direction of the throw: a downward one never gets above the start',
    ],
    keywords: ['free fall', 'maximum height', 'impact velocity'],
    example: {
      situation: 'A ball hit straight up at 14.0 m/s passes a ledge 6.00 m higher.',
      unknown: 'v',
      inputs: { u: '14.0 m/s', g: '9.81 m/s^2', y: '6.00 m' },
      expectedSiValues: [8.8476, -8.8476],
    },
  }),
];
