import { formatLabQuantity } from '../formatLabQuantity';
import type { LabDefinition } from '../labDefinition';
import { speakLabQuantity } from '../speakLabQuantity';
import { inclineChallenges } from './inclineChallenges';
import {
  calculateSlide,
  inclineModel,
  RAMP_GRAVITY,
  RAMP_LENGTH,
  type InclineParams,
  type InclineState,
} from './inclineModel';

export const inclineLab: LabDefinition<InclineParams, InclineState> = {
  type: 'incline',
  title: 'Inclined plane',
  summary: 'Tilt a ramp until the block slips, with every force drawn to scale.',
  model: inclineModel,
  defaultParams: { angleDegrees: 30, mass: 2, frictionCoefficient: 0.4 },
  sliders: [
    {
      key: 'angleDegrees',
      label: 'Angle',
      symbol: 'theta',
      kind: 'angle',
      unit: '°',
      min: 0,
      max: 80,
      step: 1,
    },
    {
      key: 'mass',
      label: 'Mass',
      symbol: 'm',
      kind: 'mass',
      unit: 'kg',
      min: 0.1,
      max: 100,
      step: 'logarithmic',
    },
    {
      key: 'frictionCoefficient',
      label: 'Friction coefficient',
      symbol: 'mu',
      kind: 'frictionCoefficient',
      unit: '',
      min: 0,
      max: 1,
      step: 0.01,
    },
  ],
  choices: [],
  axisNames: { x: 'Down the ramp', y: 'Off the ramp' },
  fixedValues: `The ramp is ${RAMP_LENGTH} m long and gravity is ${RAMP_GRAVITY} m/s².`,
  challenges: inclineChallenges,

  getResults(params) {
    const { acceleration, slideTime, finalSpeed } = calculateSlide(params);
    return [
      { label: 'Acceleration', values: [acceleration], unit: 'm/s²' },
      { label: 'Slide time', values: slideTime === null ? [] : [slideTime], unit: 's' },
      { label: 'Final speed', values: [finalSpeed], unit: 'm/s' },
    ];
  },

  getPositionReadout: ({ values }) => ({
    label: 'Position',
    values: [values.distance],
    unit: 'm',
    peak: RAMP_LENGTH,
  }),

  getGraphs(params) {
    const { isStatic, acceleration, finalSpeed } = calculateSlide(params);
    const createSeries = (key: string) => [{ key, label: 'Down the ramp', color: 'link' as const }];
    return [
      {
        label: 'Position',
        unit: 'm',
        min: 0,
        max: isStatic ? 0 : RAMP_LENGTH,
        trend: isStatic ? 'A flat line.' : 'A curve that gets steeper.',
        series: createSeries('distance'),
      },
      {
        label: 'Velocity',
        unit: 'm/s',
        min: 0,
        max: finalSpeed,
        trend: isStatic ? 'A flat line.' : 'A straight, rising line.',
        series: createSeries('velocity'),
      },
      {
        label: 'Acceleration',
        unit: 'm/s²',
        min: 0,
        max: acceleration,
        trend: 'A flat line.',
        series: createSeries('acceleration'),
      },
    ];
  },

  getNotice(params) {
    const { isStatic, slipAngleDegrees } = calculateSlide(params);
    if (!isStatic) return null;
    const cause =
      params.angleDegrees === 0 ? 'the ramp is level' : 'friction cancels the pull down the ramp';
    return {
      tone: 'info',
      text: `The block stays still: ${cause}. It slides above ${formatLabQuantity(slipAngleDegrees, '°')}.`,
    };
  },

  getIgnoredEffects: () => [
    'Any difference between static and sliding friction',
    'Air resistance',
    'Tipping and rolling of the block',
    'What happens past the end of the ramp',
  ],

  getEquations: (params) => [
    calculateSlide(params).isStatic
      ? 'f = m g \\sin\\theta'
      : 'a = g(\\sin\\theta - \\mu\\cos\\theta)',
    'N = m g \\cos\\theta',
  ],

  getSolverSetup(params) {
    const knownValues = {
      theta: { value: params.angleDegrees, unit: '°' },
      g: { value: RAMP_GRAVITY, unit: 'm/s²' },
    } as const;
    if (calculateSlide(params).isStatic) {
      return {
        formulaId: 'incline-parallel-force',
        unknown: 'F_parallel',
        knownValues: { ...knownValues, m: { value: params.mass, unit: 'kg' } },
      };
    }
    return {
      formulaId: 'rough-incline-acceleration',
      unknown: 'a',
      knownValues: { ...knownValues, mu: { value: params.frictionCoefficient, unit: '' } },
    };
  },

  describeScene(params) {
    const { slideTime, weight, normalForce, frictionForce } = calculateSlide(params);
    const motion =
      slideTime === null ? 'stays still' : `slides down in ${speakLabQuantity(slideTime, 's')}`;
    return (
      `A block of ${speakLabQuantity(params.mass, 'kg')} on a ramp at ${speakLabQuantity(params.angleDegrees, '°')} ${motion}. ` +
      `Its weight is ${speakLabQuantity(weight, 'N')}, the normal force is ${speakLabQuantity(normalForce, 'N')} ` +
      `and friction is ${speakLabQuantity(frictionForce, 'N')}.`
    );
  },
};
