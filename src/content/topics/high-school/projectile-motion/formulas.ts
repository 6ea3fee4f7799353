import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const OUT_OF_REACH_REASON =
  'The projectile never climbs that high. A point below the launch has a negative height.';

export const formulas = [
  defineFormula({
    id: 'launch-horizontal-velocity',
    name: 'Horizontal launch velocity',
    expression: 'v_x = v_0*cos(theta)',
    variables: [
      defineVariable('v_x', 'Horizontal velocity', 'speed'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('theta', 'Launch angle', 'angle', { min: -Math.PI / 2, max: Math.PI / 2 }),
    ],
    solvable: {
      v_0: 'v_x/cos(theta)',
      theta: [
        { expression: 'acos(v_x/v_0)', meaning: 'Launched above the horizontal.' },
        { expression: '-acos(v_x/v_0)', meaning: 'Launched below the horizontal.' },
      ],
    },
    noRealSolutionReason: { theta: 'A component cannot be larger than the launch speed.' },
    ignores: ['Air resistance, which slows the sideways motion', 'Motion of the launcher itself'],
    keywords: ['x component', 'resolve velocity', 'cosine'],
    example: {
      situation: 'A javelin leaves the hand at 24.0 m/s, 36.0° above the horizontal.',
      unknown: 'v_x',
      inputs: { v_0: '24.0 m/s', theta: '36.0 deg' },
      expectedSiValues: [19.4164],
    },
  }),
  defineFormula({
    id: 'launch-vertical-velocity',
    name: 'Vertical launch velocity',
    expression: 'v_0y = v_0*sin(theta)',
    variables: [
      defineVariable('v_0y', 'Initial upward velocity', 'velocity'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('theta', 'Launch angle', 'angle', { min: -Math.PI / 2, max: Math.PI / 2 }),
    ],
    solvable: { v_0: 'v_0y/sin(theta)', theta: 'asin(v_0y/v_0)' },
    noRealSolutionReason: { theta: 'A component cannot be larger than the launch speed.' },
    ignores: ['Motion of the launcher itself'],
    keywords: ['y component', 'resolve velocity', 'sine'],
    example: {
      situation: 'A long jumper takes off at 9.20 m/s, 21.0° above the horizontal.',
      unknown: 'v_0y',
      inputs: { v_0: '9.20 m/s', theta: '21.0 deg' },
      expectedSiValues: [3.29699],
    },
  }),
  defineFormula({
    id: 'projectile-range',
    name: 'Range on level ground',
    expression: 'R = v_0^2*sin(2*theta)/g',
    variables: [
      defineVariable('R', 'Range', 'length'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('theta', 'Launch angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      v_0: 'sqrt(g*R/sin(2*theta))',
      theta: [
        { expression: '1/2*asin(g*R/v_0^2)', meaning: 'The low, quick path.' },
        { expression: 'pi/2 - 1/2*asin(g*R/v_0^2)', meaning: 'The high, slow path.' },
      ],
      g: 'v_0^2*sin(2*theta)/R',
    },
    noRealSolutionReason: {
      theta: 'The target is beyond the greatest range at this speed, which comes at 45°.',
    },
    ignores: ['Air resistance and spin', 'Any difference between launch and landing heights'],
    keywords: ['horizontal range', 'launch angle', 'how far', 'sin 2θ'],
    example: {
      situation: 'A ball kicked at 18.0 m/s has to land 26.0 m away on a level field.',
      unknown: 'theta',
      inputs: { R: '26.0 m', v_0: '18.0 m/s', g: '9.81 m/s^2' },
      expectedSiValues: [0.453146, 1.11765],
    },
  }),
  defineFormula({
    id: 'projectile-max-height',
    name: 'Maximum height of a projectile',
    expression: 'H = v_0^2*sin(theta)^2/(2*g)',
    variables: [
      defineVariable('H', 'Maximum height above the launch', 'length'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('theta', 'Launch angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      v_0: 'sqrt(2*g*H)/sin(theta)',
      theta: 'asin(sqrt(2*g*H)/v_0)',
      g: 'v_0^2*sin(theta)^2/(2*H)',
    },
    noRealSolutionReason: { theta: 'Even a launch straight up would not reach that height.' },
    ignores: ['Air resistance and spin', 'The height of the launch point above the ground'],
    keywords: ['peak', 'apex', 'highest point', 'ball'],
    example: {
      situation: 'A fountain sends water out at 8.50 m/s, 65.0° above the horizontal.',
      unknown: 'H',
      inputs: { v_0: '8.50 m/s', theta: '65.0 deg', g: '9.81 m/s^2' },
      expectedSiValues: [3.02476],
    },
  }),
  defineFormula({
    id: 'projectile-flight-time',
    name: 'Time of flight on level ground',
    expression: 't = 2*v_0*sin(theta)/g',
    variables: [
      defineVariable('t', 'Time of flight', 'time'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('theta', 'Launch angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { v_0: 'g*t/(2*sin(theta))', theta: 'asin(g*t/(2*v_0))', g: '2*v_0*sin(theta)/t' },
    noRealSolutionReason: { theta: 'Even a launch straight up would land sooner than that.' },
    ignores: ['Air resistance and spin', 'Any difference between launch and landing heights'],
    keywords: ['hang time', 'time in the air'],
    example: {
      situation: 'A golf ball is chipped at 14.0 m/s, 50.0° above a level green.',
      unknown: 't',
      inputs: { v_0: '14.0 m/s', theta: '50.0 deg', g: '9.81 m/s^2' },
      expectedSiValues: [2.18647],
    },
  }),
  defineFormula({
    id: 'projectile-range-from-height',
    name: 'Range from a launch height',
    expression: 'R = v_0*cos(theta)/g*(v_0*sin(theta) + sqrt(v_0^2*sin(theta)^2 + 2*g*h))',
    variables: [
      defineVariable('R', 'Range', 'length'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('theta', 'Launch angle', 'angle', { min: -Math.PI / 2, max: Math.PI / 2 }),
      defineVariable('h', 'Launch height above the landing', 'displacement'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      v_0: 'R/cos(theta)*sqrt(g/(2*(h + R*tan(theta))))',
      theta: [
        {
          expression: 'atan((v_0^2 - sqrt(v_0^4 - g*(g*R^2 - 2*h*v_0^2)))/(g*R))',
          meaning: 'The low, quick path.',
        },
        {
          expression: 'atan((v_0^2 + sqrt(v_0^4 - g*(g*R^2 - 2*h*v_0^2)))/(g*R))',
          meaning: 'The high, slow path.',
        },
      ],
      h: 'g*R^2/(2*v_0^2*cos(theta)^2) - R*tan(theta)',
      g: '2*v_0^2*cos(theta)^2*(h + R*tan(theta))/R^2',
    },
    noRealSolutionReason: {
      R: 'The projectile never climbs as high as the landing point.',
      theta: 'The target is out of reach at this speed, whatever the angle.',
      v_0: 'The launch is too flat to come down on the target, whatever the speed.',
      h: 'The projectile is still rising at that distance, so it cannot land there.',
      g: 'The launch is too flat to come down on the target.',
    },
    ignores: ['Air resistance and spin', 'Bouncing or rolling after the landing'],
    keywords: ['cliff', 'shot put', 'elevated launch', 'uneven ground'],
    example: {
      situation: 'A shot is put at 12.0 m/s and 40.0° from a height of 2.00 m.',
      unknown: 'R',
      inputs: { v_0: '12.0 m/s', theta: '40.0 deg', h: '2.00 m', g: '9.81 m/s^2' },
      expectedSiValues: [16.5392],
    },
  }),
  defineFormula({
    id: 'projectile-height-at-time',
    name: 'Height of a projectile at a time',
    expression: 'y = v_0*t*sin(theta) - 1/2*g*t^2',
    variables: [
      defineVariable('y', 'Height above the launch', 'displacement'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('theta', 'Launch angle', 'angle', { min: -Math.PI / 2, max: Math.PI / 2 }),
      defineVariable('t', 'Time', 'time'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      v_0: '(2*y + g*t^2)/(2*t*sin(theta))',
      theta: 'asin((2*y + g*t^2)/(2*v_0*t))',
      t: [
        {
          expression: '(v_0*sin(theta) - sqrt(v_0^2*sin(theta)^2 - 2*g*y))/g',
          meaning: 'It passes this height on the way up.',
        },
        {
          expression: '(v_0*sin(theta) + sqrt(v_0^2*sin(theta)^2 - 2*g*y))/g',
          meaning: 'It passes this height on the way down.',
        },
        { expression: 'y/(v_0*sin(theta))', whenZero: 'g' },
      ],
      g: '2*(v_0*t*sin(theta) - y)/t^2',
    },
    noRealSolutionReason: {
      t: OUT_OF_REACH_REASON,
      theta: 'No launch angle puts it at that height at that time.',
    },
    ignores: ['Air resistance and spin', 'Hitting the ground before that time'],
    keywords: ['vertical position', 'landing time', 'y(t)'],
    example: {
      situation:
        'A stone thrown at 15.0 m/s and 30.0° from a cliff hits the sea at a height of −22.0 m.',
      unknown: 't',
      inputs: { y: '-22.0 m', v_0: '15.0 m/s', theta: '30.0 deg', g: '9.81 m/s^2' },
      expectedSiValues: [3.01613],
    },
  }),
  defineFormula({
    id: 'projectile-horizontal-distance',
    name: 'Horizontal distance of a projectile',
    expression: 'x = v_0*t*cos(theta)',
    variables: [
      defineVariable('x', 'Horizontal distance', 'length'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('theta', 'Launch angle', 'angle', { min: -Math.PI / 2, max: Math.PI / 2 }),
      defineVariable('t', 'Time', 'time'),
    ],
    solvable: {
      v_0: 'x/(t*cos(theta))',
      theta: [
        { expression: 'acos(x/(v_0*t))', meaning: 'Launched above the horizontal.' },
        { expression: '-acos(x/(v_0*t))', meaning: 'Launched below the horizontal.' },
      ],
      t: 'x/(v_0*cos(theta))',
    },
    noRealSolutionReason: {
      theta: 'Even a horizontal launch would not get that far in that time.',
    },
    ignores: ['Air resistance and wind', 'Hitting the ground before that time'],
    keywords: ['horizontal position', 'x(t)', 'downrange'],
    example: {
      situation: 'An arrow shot at 48.0 m/s and 12.0° has been flying for 1.50 s.',
      unknown: 'x',
      inputs: { v_0: '48.0 m/s', theta: '12.0 deg', t: '1.50 s' },
      expectedSiValues: [70.4266],
    },
  }),
  defineFormula({
    id: 'projectile-trajectory',
    name: 'Path of a projectile',
    expression: 'y = x*tan(theta) - g*x^2/(2*v_0^2*cos(theta)^2)',
    variables: [
      defineVariable('y', 'Height above the launch', 'displacement'),
      defineVariable('x', 'Horizontal distance', 'length'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('theta', 'Launch angle', 'angle', { min: -Math.PI / 2, max: Math.PI / 2 }),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: {
      x: [
        {
          expression: 'v_0*cos(theta)/g*(v_0*sin(theta) - sqrt(v_0^2*sin(theta)^2 - 2*g*y))',
          meaning: 'It passes this height on the way up.',
        },
        {
          expression: 'v_0*cos(theta)/g*(v_0*sin(theta) + sqrt(v_0^2*sin(theta)^2 - 2*g*y))',
          meaning: 'It passes this height on the way down.',
        },
      ],
      v_0: 'x/cos(theta)*sqrt(g/(2*(x*tan(theta) - y)))',
      theta: [
        {
          expression: 'atan((v_0^2 - sqrt(v_0^4 - g*(g*x^2 + 2*y*v_0^2)))/(g*x))',
          meaning: 'The low, quick path.',
        },
        {
          expression: 'atan((v_0^2 + sqrt(v_0^4 - g*(g*x^2 + 2*y*v_0^2)))/(g*x))',
          meaning: 'The high, slow path.',
        },
      ],
      g: '2*v_0^2*(x*tan(theta) - y)*cos(theta)^2/x^2',
    },
    noRealSolutionReason: {
      x: OUT_OF_REACH_REASON,
      theta: 'That point is out of reach at this speed, whatever the angle.',
      v_0: 'The launch is aimed below that point, so no speed is enough.',
    },
    ignores: ['Air resistance and spin', 'Anything in the way'],
    keywords: ['trajectory equation', 'parabola', 'clear a wall', 'hit a target'],
    example: {
      situation:
        'A free kick leaves the grass at 21.0 m/s and 20.0° toward a wall of players 9.15 m away.',
      unknown: 'y',
      inputs: { x: '9.15 m', v_0: '21.0 m/s', theta: '20.0 deg', g: '9.81 m/s^2' },
      expectedSiValues: [2.27577],
    },
  }),
  defineFormula({
    id: 'horizontal-launch-range',
    name: 'Range of a horizontal launch',
    expression: 'R = v_0*sqrt(2*h/g)',
    variables: [
      defineVariable('R', 'Range', 'length'),
      defineVariable('v_0', 'Launch speed', 'speed'),
      defineVariable('h', 'Launch height', 'length'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { v_0: 'R*sqrt(g/(2*h))', h: 'g*R^2/(2*v_0^2)', g: '2*h*v_0^2/R^2' },
    ignores: ['Air resistance', 'Any upward or downward tilt of the launch'],
    keywords: ['off a table', 'off a cliff', 'dropped from a plane', 'thrown ball'],
    example: {
      situation: 'A marble rolls off a table 0.760 m high at 1.40 m/s.',
      unknown: 'R',
      inputs: { v_0: '1.40 m/s', h: '0.760 m', g: '9.81 m/s^2' },
      expectedSiValues: [0.551081],
    },
  }),
];
