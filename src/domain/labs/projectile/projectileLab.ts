import { GRAVITY_SLIDER } from '../gravity';
import type { LabDefinition } from '../labDefinition';
import { speakLabQuantity } from '../speakLabQuantity';
import { projectileChallenges } from './projectileChallenges';
import {
  calculateFlight,
  PROJECTILE_MASS,
  projectileModel,
  type ProjectileParams,
  type ProjectileState,
} from './projectileModel';

/** Limits each coordinate to two decimals, so that the position does not outgrow its cell. */
const MIN_POSITION_PEAK = 10;

export const projectileLab: LabDefinition<ProjectileParams, ProjectileState> = {
  type: 'projectile',
  title: 'Projectile',
  summary: 'Launch a ball and see how speed, angle and gravity shape its path.',
  model: projectileModel,
  defaultParams: { speed: 25, angleDegrees: 60, height: 0, gravity: 9.81 },
  sliders: [
    {
      key: 'speed',
      label: 'Speed',
      symbol: 'v_0',
      kind: 'speed',
      unit: 'm/s',
      min: 0,
      max: 100,
      step: 1,
    },
    {
      key: 'angleDegrees',
      label: 'Angle',
      symbol: 'theta',
      kind: 'angle',
      unit: '°',
      min: 0,
      max: 90,
      step: 1,
    },
    {
      key: 'height',
      label: 'Launch height',
      symbol: 'h',
      kind: 'length',
      unit: 'm',
      min: 0,
      max: 100,
      step: 1,
    },
    GRAVITY_SLIDER,
  ],
  choices: [],
  axisNames: { x: 'Forward', y: 'Up' },
  fixedValues: `The ball has a mass of ${PROJECTILE_MASS} kg.`,
  challenges: projectileChallenges,

  getResults(params) {
    const { range, maxHeight, flightTime } = calculateFlight(params);
    return [
      { label: 'Range', values: [range], unit: 'm' },
      { label: 'Max height', values: [maxHeight], unit: 'm' },
      { label: 'Flight time', values: [flightTime], unit: 's' },
    ];
  },

  getPositionReadout({ values }, params) {
    const { range, maxHeight } = calculateFlight(params);
    return {
      label: 'Position (x, y)',
      values: [values.x, values.y],
      unit: 'm',
      peak: Math.max(range, maxHeight, MIN_POSITION_PEAK),
    };
  },

  getGraphs(params) {
    const flight = calculateFlight(params);
    const createSeries = (horizontalKey: string, verticalKey: string) => [
      { key: horizontalKey, label: 'Horizontal', color: 'muted' as const, isDashed: true },
      { key: verticalKey, label: 'Vertical', color: 'link' as const },
    ];
    return [
      {
        label: 'Position',
        unit: 'm',
        min: 0,
        max: Math.max(flight.range, flight.maxHeight),
        trend: 'Distance changes steadily, and height follows a parabola down to the ground.',
        series: createSeries('x', 'y'),
      },
      {
        label: 'Velocity',
        unit: 'm/s',
        min: flight.landingVelocityY,
        max: Math.max(flight.launchVelocityX, flight.launchVelocityY),
        trend: 'Horizontal velocity is constant, and vertical velocity falls in a straight line.',
        series: createSeries('velocityX', 'velocityY'),
      },
      {
        label: 'Acceleration',
        unit: 'm/s²',
        min: -params.gravity,
        max: 0,
        trend: 'Both lines are flat: zero horizontally, and gravity downward.',
        series: createSeries('accelerationX', 'accelerationY'),
      },
    ];
  },

  getNotice: (params) =>
    calculateFlight(params).flightTime === 0
      ? {
          tone: 'info',
          text: 'The ball never leaves the ground. Raise the launcher, or give it speed and an upward angle.',
        }
      : null,

  getIgnoredEffects: () => [
    'Air resistance and wind',
    'The size and spin of the ball',
    'The curve and rotation of the planet',
    'Gravity weakening with height',
    'Bouncing and rolling after the landing',
  ],

  getEquations: () => [
    'x = v_0 t \\cos\\theta',
    'y = h + v_0 t \\sin\\theta - \\tfrac{1}{2} g t^2',
  ],

  getSolverSetup: ({ speed, angleDegrees, height, gravity }) => ({
    formulaId: 'projectile-range-from-height',
    unknown: 'R',
    knownValues: {
      v_0: { value: speed, unit: 'm/s' },
      theta: { value: angleDegrees, unit: '°' },
      h: { value: height, unit: 'm' },
      g: { value: gravity, unit: 'm/s²' },
    },
  }),

  describeScene(params) {
    const { range, maxHeight, flightTime } = calculateFlight(params);
    return (
      `A ball is launched at ${speakLabQuantity(params.speed, 'm/s')}, ` +
      `${speakLabQuantity(params.angleDegrees, '°')} above the horizontal, ` +
      `from a height of ${speakLabQuantity(params.height, 'm')}. ` +
      `It reaches ${speakLabQuantity(maxHeight, 'm')} and lands ${speakLabQuantity(range, 'm')} away ` +
      `after ${speakLabQuantity(flightTime, 's')}.`
    );
  },
};
