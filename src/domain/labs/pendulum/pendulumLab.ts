import { formatLabQuantity } from '../formatLabQuantity';
import { GRAVITY_SLIDER } from '../gravity';
import type { LabDefinition } from '../labDefinition';
import { speakLabQuantity } from '../speakLabQuantity';
import { pendulumChallenges } from './pendulumChallenges';
import { BOB_MASS, pendulumModel, type PendulumParams, type PendulumState } from './pendulumModel';
import { calculatePeriod, calculatePeriodExcessPercent } from './pendulumPeriod';

export const MAX_SMALL_AMPLITUDE_DEGREES = 15;

/** Indexed by `isSmallAngle`. */
export const EQUATION_LABELS = ['Full equation', 'Small-angle'];

export function exceedsSmallAngleLimit({
  isSmallAngle,
  amplitudeDegrees,
}: PendulumParams): boolean {
  'worklet';
  return isSmallAngle === 1 && amplitudeDegrees > MAX_SMALL_AMPLITUDE_DEGREES;
}

export const pendulumLab: LabDefinition<PendulumParams, PendulumState> = {
  type: 'pendulum',
  title: 'Pendulum',
  summary: 'Time a swing and see how length, gravity and amplitude change it.',
  model: pendulumModel,
  defaultParams: { length: 1, amplitudeDegrees: 40, gravity: 9.81, isSmallAngle: 0 },
  sliders: [
    {
      key: 'length',
      label: 'Length',
      symbol: 'L',
      kind: 'length',
      unit: 'm',
      min: 0.1,
      max: 10,
      step: 'logarithmic',
    },
    {
      key: 'amplitudeDegrees',
      label: 'Amplitude',
      symbol: 'theta_0',
      kind: 'angle',
      unit: '°',
      min: 1,
      max: 90,
      step: 1,
    },
    GRAVITY_SLIDER,
  ],
  choices: [
    {
      key: 'isSmallAngle',
      label: 'Equation',
      options: EQUATION_LABELS.map((label, value) => ({ label, value })),
    },
  ],
  axisNames: { x: 'Along the arc', y: 'Toward the pivot' },
  fixedValues: `The bob has a mass of ${BOB_MASS} kg.`,
  challenges: pendulumChallenges,

  getResults(params) {
    const comparisonParams = { ...params, isSmallAngle: 1 - params.isSmallAngle };
    return [
      { label: 'Period', values: [calculatePeriod(params)], unit: 's' },
      {
        label: EQUATION_LABELS[comparisonParams.isSmallAngle],
        values: [calculatePeriod(comparisonParams)],
        unit: 's',
      },
      { label: 'Difference', values: [calculatePeriodExcessPercent(params)], unit: '%', peak: 1 },
    ];
  },

  getPositionReadout: ({ values }, params) => ({
    label: 'Position',
    values: [values.angleDegrees],
    unit: '°',
    peak: params.amplitudeDegrees,
  }),

  getGraphs(params) {
    const { amplitudeDegrees, isSmallAngle } = params;
    const { velocity, acceleration } = pendulumModel.getPeakMagnitudes(params);
    const release = pendulumModel.measureState(pendulumModel.createInitialState(params), params);
    return [
      {
        label: 'Angle',
        unit: '°',
        min: -amplitudeDegrees,
        max: amplitudeDegrees,
        trend: 'Two waves start together, and the small-angle one pulls ahead.',
        series: [
          {
            key: 'comparisonAngleDegrees',
            label: EQUATION_LABELS[1 - isSmallAngle],
            color: 'muted',
            isDashed: true,
          },
          { key: 'angleDegrees', label: EQUATION_LABELS[isSmallAngle], color: 'link' },
        ],
      },
      {
        label: 'Velocity',
        unit: 'm/s',
        min: -velocity,
        max: velocity,
        trend: 'A wave that peaks at the bottom of each swing.',
        series: [{ key: 'velocity', label: 'Along the arc', color: 'link' }],
      },
      {
        label: 'Acceleration',
        unit: 'm/s²',
        min: release.values.tangentialAcceleration,
        max: acceleration,
        trend: 'It peaks along the arc at the ends, and toward the pivot at the bottom.',
        series: [
          {
            key: 'centripetalAcceleration',
            label: 'Inward',
            color: 'muted',
            isDashed: true,
          },
          { key: 'tangentialAcceleration', label: 'Along the arc', color: 'link' },
        ],
      },
    ];
  },

  getNotice(params) {
    if (!exceedsSmallAngleLimit(params)) return null;
    const excess = formatLabQuantity(calculatePeriodExcessPercent(params), '%');
    return {
      tone: 'warning',
      text: `The small-angle equation loses accuracy above ${MAX_SMALL_AMPLITUDE_DEGREES}°. The real period is ${excess} longer.`,
    };
  },

  getIgnoredEffects: ({ isSmallAngle }) => [
    ...(isSmallAngle ? [`Swings wider than about ${MAX_SMALL_AMPLITUDE_DEGREES}°`] : []),
    'Air resistance',
    'Friction at the pivot',
    'The mass and stretch of the string',
    'The size of the bob',
  ],

  getEquations: ({ isSmallAngle }) =>
    isSmallAngle
      ? ['\\ddot{\\theta} = -\\frac{g}{L}\\theta', 'T = 2\\pi\\sqrt{\\frac{L}{g}}']
      : ['\\ddot{\\theta} = -\\frac{g}{L}\\sin\\theta'],

  // The exact period has no elementary formula, so the full equation offers its maximum speed.
  getSolverSetup({ length, amplitudeDegrees, gravity, isSmallAngle }) {
    const knownValues = {
      L: { value: length, unit: 'm' },
      g: { value: gravity, unit: 'm/s²' },
    } as const;
    if (isSmallAngle) return { formulaId: 'pendulum-period', unknown: 'T', knownValues };
    return {
      formulaId: 'pendulum-max-speed',
      unknown: 'v',
      knownValues: { ...knownValues, theta_0: { value: amplitudeDegrees, unit: '°' } },
    };
  },

  describeScene: (params) =>
    `A pendulum ${speakLabQuantity(params.length, 'm')} long swings ` +
    `${speakLabQuantity(params.amplitudeDegrees, '°')} to each side, ` +
    `once every ${speakLabQuantity(calculatePeriod(params), 's')}. A faint second bob follows the ` +
    (params.isSmallAngle
      ? 'full equation and falls behind.'
      : 'small-angle equation and runs ahead.'),
};
