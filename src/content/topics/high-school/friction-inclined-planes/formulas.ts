import { defineFormula } from '@/domain/solver/formula';
import { defineVariable } from '@/domain/units/variable';

const DOWNHILL_MEANING =
  'This holds while it slides downhill. If the value is negative, a sliding object slows and a resting one stays put.';
const FRICTION_MEANING =
  'This is the friction while it slides, or the most that static friction can supply.';

export const formulas = [
  defineFormula({
    id: 'friction-force',
    name: 'Friction force',
    expression: 'f = mu*N',
    variables: [
      defineVariable('f', 'Friction force', 'forceMagnitude'),
      defineVariable('mu', 'Coefficient of friction', 'frictionCoefficient'),
      defineVariable('N', 'Normal force', 'forceMagnitude'),
    ],
    solvable: { f: { expression: 'mu*N', meaning: FRICTION_MEANING }, mu: 'f/N', N: 'f/mu' },
    ignores: [
      'Static friction below its limit',
      'Changes of the coefficient with speed and temperature',
    ],
    keywords: [
      'kinetic friction',
      'maximum static friction',
      'coefficient of friction',
      'normal force',
    ],
    example: {
      situation:
        'A sliding crate presses on the floor with 340 N, and the coefficient of friction is 0.350.',
      unknown: 'f',
      inputs: { mu: '0.350', N: '340 N' },
      expectedSiValues: [119],
    },
  }),
  defineFormula({
    id: 'incline-normal-force',
    name: 'Normal force on an incline',
    expression: 'N = m*g*cos(theta)',
    variables: [
      defineVariable('N', 'Normal force', 'forceMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
    ],
    solvable: { m: 'N/(g*cos(theta))', g: 'N/(m*cos(theta))', theta: 'acos(N/(m*g))' },
    noRealSolutionReason: { theta: 'The normal force on a slope cannot exceed the weight.' },
    ignores: ['Other forces that press into or pull away from the slope', 'Any curve in the slope'],
    keywords: ['perpendicular component of weight', 'mg cos θ', 'ramp'],
    example: {
      situation: 'A 12.0 kg box rests on a ramp tilted at 25.0°.',
      unknown: 'N',
      inputs: { m: '12.0 kg', g: '9.81 m/s^2', theta: '25.0 deg' },
      expectedSiValues: [106.691],
    },
  }),
  defineFormula({
    id: 'incline-parallel-force',
    name: 'Weight along an incline',
    expression: 'F_parallel = m*g*sin(theta)',
    variables: [
      defineVariable('F_parallel', 'Downhill pull of gravity', 'forceMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
    ],
    solvable: {
      m: 'F_parallel/(g*sin(theta))',
      g: 'F_parallel/(m*sin(theta))',
      theta: 'asin(F_parallel/(m*g))',
    },
    noRealSolutionReason: { theta: 'The pull along a slope cannot exceed the weight.' },
    ignores: ['Friction and other forces along the slope'],
    keywords: ['parallel component of weight', 'mg sin θ', 'downhill force'],
    example: {
      situation: 'An 18.0 kg stroller is held on a path that slopes at 8.00°.',
      unknown: 'F_parallel',
      inputs: { m: '18.0 kg', g: '9.81 m/s^2', theta: '8.00 deg' },
      expectedSiValues: [24.5752],
    },
  }),
  defineFormula({
    id: 'smooth-incline-acceleration',
    name: 'Acceleration on a smooth incline',
    expression: 'a = g*sin(theta)',
    variables: [
      defineVariable('a', 'Acceleration down the slope', 'accelerationMagnitude'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
    ],
    solvable: { g: 'a/sin(theta)', theta: 'asin(a/g)' },
    noRealSolutionReason: {
      theta: 'Gravity alone cannot give more than the acceleration of free fall.',
    },
    ignores: ['Friction and air resistance', 'Rolling'],
    keywords: ['frictionless ramp', 'g sin θ', 'air track'],
    example: {
      situation: 'A glider is released on an air track tilted at 5.00°.',
      unknown: 'a',
      inputs: { g: '9.81 m/s^2', theta: '5.00 deg' },
      expectedSiValues: [0.854998],
    },
  }),
  defineFormula({
    id: 'rough-incline-acceleration',
    name: 'Acceleration on a rough incline',
    expression: 'a = g*(sin(theta) - mu*cos(theta))',
    variables: [
      defineVariable('a', 'Acceleration down the slope', 'acceleration'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('mu', 'Coefficient of friction', 'frictionCoefficient'),
    ],
    solvable: {
      a: { expression: 'g*(sin(theta) - mu*cos(theta))', meaning: DOWNHILL_MEANING },
      g: 'a/(sin(theta) - mu*cos(theta))',
      theta: 'atan(mu) + asin(a/(g*sqrt(1 + mu^2)))',
      mu: 'tan(theta) - a/(g*cos(theta))',
    },
    noRealSolutionReason: { theta: 'No slope gives that acceleration with this much friction.' },
    ignores: ['Static friction before the slide starts', 'Air resistance', 'Rolling or tipping'],
    keywords: ['sliding down a ramp', 'kinetic friction', 'skier', 'slope'],
    example: {
      situation: 'A loose tile skids down a 38.0° roof with a coefficient of friction of 0.460.',
      unknown: 'a',
      inputs: { g: '9.81 m/s^2', theta: '38.0 deg', mu: '0.460' },
      expectedSiValues: [2.48366],
    },
  }),
  defineFormula({
    id: 'incline-friction-force',
    name: 'Friction on an incline',
    expression: 'f = mu*m*g*cos(theta)',
    variables: [
      defineVariable('f', 'Friction force', 'forceMagnitude'),
      defineVariable('mu', 'Coefficient of friction', 'frictionCoefficient'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
    ],
    solvable: {
      f: { expression: 'mu*m*g*cos(theta)', meaning: FRICTION_MEANING },
      mu: 'f/(m*g*cos(theta))',
      m: 'f/(mu*g*cos(theta))',
      g: 'f/(mu*m*cos(theta))',
      theta: 'acos(f/(mu*m*g))',
    },
    noRealSolutionReason: {
      theta: 'That is more friction than this surface gives even when it is level.',
    },
    ignores: [
      'Static friction below its limit',
      'Other forces that press into or pull away from the slope',
    ],
    keywords: ['μmg cos θ', 'sliding friction on a slope', 'level ground'],
    example: {
      situation:
        'A 35.0 kg sled slides down a 15.0° hill with a coefficient of friction of 0.0800.',
      unknown: 'f',
      inputs: { mu: '0.0800', m: '35.0 kg', g: '9.81 m/s^2', theta: '15.0 deg' },
      expectedSiValues: [26.5321],
    },
  }),
  defineFormula({
    id: 'incline-acceleration-with-friction-force',
    name: 'Acceleration on an incline against a known force',
    expression: 'a = g*sin(theta) - f/m',
    variables: [
      defineVariable('a', 'Acceleration down the slope', 'acceleration'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('f', 'Resisting force', 'forceMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
    ],
    solvable: {
      a: { expression: 'g*sin(theta) - f/m', meaning: DOWNHILL_MEANING },
      g: '(m*a + f)/(m*sin(theta))',
      theta: 'asin((m*a + f)/(m*g))',
      f: 'm*(g*sin(theta) - a)',
      m: 'f/(g*sin(theta) - a)',
    },
    noRealSolutionReason: { theta: 'No slope gives that acceleration against this force.' },
    ignores: ['Changes of the resisting force with speed', 'Rolling'],
    keywords: ['resistance', 'slope', 'net force down a ramp'],
    example: {
      situation: 'A 70.0 kg snowboarder on an 18.0° slope feels 55.0 N of resistance.',
      unknown: 'a',
      inputs: { g: '9.81 m/s^2', theta: '18.0 deg', f: '55.0 N', m: '70.0 kg' },
      expectedSiValues: [2.24574],
    },
  }),
  defineFormula({
    id: 'angle-of-repose',
    name: 'Angle at which sliding starts',
    expression: 'mu_s = tan(theta)',
    variables: [
      defineVariable('mu_s', 'Coefficient of static friction', 'frictionCoefficient'),
      defineVariable('theta', 'Steepest angle without sliding', 'angle', {
        min: 0,
        max: Math.PI / 2,
      }),
    ],
    solvable: { theta: 'atan(mu_s)' },
    ignores: ['Tipping over before sliding', 'Vibration of the surface'],
    keywords: ['angle of repose', 'static friction', 'critical angle', 'tan θ'],
    example: {
      situation: 'A phone on a tilted book starts to slide at 22.0°.',
      unknown: 'mu_s',
      inputs: { theta: '22.0 deg' },
      expectedSiValues: [0.404026],
    },
  }),
  defineFormula({
    id: 'force-up-incline',
    name: 'Force to push a load up an incline',
    expression: 'F = m*g*(sin(theta) + mu*cos(theta))',
    variables: [
      defineVariable('F', 'Force along the slope', 'forceMagnitude'),
      defineVariable('m', 'Mass', 'mass'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
      defineVariable('theta', 'Slope angle', 'angle', { min: 0, max: Math.PI / 2 }),
      defineVariable('mu', 'Coefficient of friction', 'frictionCoefficient'),
    ],
    solvable: {
      m: 'F/(g*(sin(theta) + mu*cos(theta)))',
      g: 'F/(m*(sin(theta) + mu*cos(theta)))',
      theta: [
        {
          expression: 'asin(F/(m*g*sqrt(1 + mu^2))) - atan(mu)',
          meaning: 'The gentler slope, where tilting further makes the push harder.',
        },
        {
          expression: 'pi - asin(F/(m*g*sqrt(1 + mu^2))) - atan(mu)',
          meaning: 'The steeper slope, where tilting further makes the push easier.',
        },
      ],
      mu: 'F/(m*g*cos(theta)) - tan(theta)',
    },
    noRealSolutionReason: { theta: 'That force would speed the load up on any slope.' },
    ignores: ['Any acceleration of the load', 'A push that is not parallel to the slope'],
    keywords: ['pulling up a ramp', 'constant speed', 'friction'],
    example: {
      situation:
        'A 40.0 kg trunk is pushed steadily up a 20.0° ramp with a coefficient of friction of 0.300.',
      unknown: 'F',
      inputs: { m: '40.0 kg', g: '9.81 m/s^2', theta: '20.0 deg', mu: '0.300' },
      expectedSiValues: [244.829],
    },
  }),
  defineFormula({
    id: 'skid-distance',
    name: 'Skid distance',
    expression: 'd = v^2/(2*mu*g)',
    variables: [
      defineVariable('d', 'Skid distance', 'length'),
      defineVariable('v', 'Initial speed', 'speed'),
      defineVariable('mu', 'Coefficient of friction', 'frictionCoefficient'),
      defineVariable('g', 'Gravitational acceleration', 'gravity'),
    ],
    solvable: { v: 'sqrt(2*mu*g*d)', mu: 'v^2/(2*g*d)', g: 'v^2/(2*mu*d)' },
    ignores: ["The driver's reaction time", 'Any slope in the road', 'Air resistance'],
    keywords: ['sliding to a stop', 'skid marks', 'braking on a level road'],
    example: {
      situation:
        'A car leaves skid marks 28.0 m long on a road with a coefficient of friction of 0.700.',
      unknown: 'v',
      inputs: { d: '28.0 m', mu: '0.700', g: '9.81 m/s^2' },
      expectedSiValues: [19.61],
    },
  }),
];
