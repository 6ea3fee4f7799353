import { createEnergy } from '../createEnergy';
import { RADIANS_PER_DEGREE } from '../degrees';
import type { LabModel, LabState } from '../labModel';
import { TIME_STEP } from '../timeStep';
import { calculatePeriod } from './pendulumPeriod';

/** In kilograms. */
export const BOB_MASS = 1;
const GRAPH_PERIOD_COUNT = 3;

export type PendulumParams = {
  length: number;
  amplitudeDegrees: number;
  gravity: number;
  /** 1 replaces sin θ by θ; 0 keeps the full equation. */
  isSmallAngle: number;
};

interface Oscillator {
  /** Radians from the downward vertical, positive to the right. */
  angle: number;
  /** In rad/s, half a step before `angle`. */
  halfStepVelocity: number;
}

export interface PendulumState extends LabState {
  bob: Oscillator;
  /** Follows the equation that is not selected. */
  comparisonBob: Oscillator;
}

function getAngularAcceleration(angle: number, params: PendulumParams, isLinear: boolean): number {
  'worklet';
  return -(params.gravity / params.length) * (isLinear ? angle : Math.sin(angle));
}

/** Height above the lowest point; small-angle mode uses ½Lθ², whose energy its equation conserves. */
function getBobHeight(angle: number, { length, isSmallAngle }: PendulumParams): number {
  'worklet';
  return length * (isSmallAngle ? angle ** 2 / 2 : 2 * Math.sin(angle / 2) ** 2);
}

function createOscillator(params: PendulumParams, isLinear: boolean): Oscillator {
  'worklet';
  const angle = params.amplitudeDegrees * RADIANS_PER_DEGREE;
  const acceleration = getAngularAcceleration(angle, params, isLinear);
  return { angle, halfStepVelocity: (-acceleration * TIME_STEP) / 2 };
}

/** Semi-implicit Euler: the updated velocity advances the angle. */
function advanceOscillator(bob: Oscillator, params: PendulumParams, isLinear: boolean): Oscillator {
  'worklet';
  const halfStepVelocity =
    bob.halfStepVelocity + getAngularAcceleration(bob.angle, params, isLinear) * TIME_STEP;
  return { angle: bob.angle + halfStepVelocity * TIME_STEP, halfStepVelocity };
}

export const pendulumModel: LabModel<PendulumParams, PendulumState> = {
  createInitialState(params) {
    'worklet';
    const isLinear = params.isSmallAngle === 1;
    return {
      stepCount: 0,
      time: 0,
      isFinished: false,
      bob: createOscillator(params, isLinear),
      comparisonBob: createOscillator(params, !isLinear),
    };
  },
  advanceState(state, params) {
    'worklet';
    const isLinear = params.isSmallAngle === 1;
    return {
      stepCount: state.stepCount + 1,
      time: (state.stepCount + 1) * TIME_STEP,
      isFinished: false,
      bob: advanceOscillator(state.bob, params, isLinear),
      comparisonBob: advanceOscillator(state.comparisonBob, params, !isLinear),
    };
  },
  measureState({ time, bob, comparisonBob }, params) {
    'worklet';
    const { length, gravity } = params;
    const angularAcceleration = getAngularAcceleration(
      bob.angle,
      params,
      params.isSmallAngle === 1,
    );
    const velocity = length * (bob.halfStepVelocity + (angularAcceleration * TIME_STEP) / 2);
    const tangentialAcceleration = length * angularAcceleration;
    const centripetalAcceleration = velocity ** 2 / length;
    const weight = BOB_MASS * gravity;
    const radialWeight = weight * Math.cos(bob.angle);
    return {
      time,
      values: {
        angleDegrees: bob.angle / RADIANS_PER_DEGREE,
        comparisonAngleDegrees: comparisonBob.angle / RADIANS_PER_DEGREE,
        velocity,
        tangentialAcceleration,
        centripetalAcceleration,
      },
      vectors: [
        { id: 'velocity', x: velocity, y: 0 },
        { id: 'acceleration', x: tangentialAcceleration, y: centripetalAcceleration },
        { id: 'weight', x: -weight * Math.sin(bob.angle), y: -radialWeight },
        { id: 'tension', x: 0, y: radialWeight + BOB_MASS * centripetalAcceleration },
      ],
      energy: createEnergy(
        0.5 * BOB_MASS * velocity ** 2,
        weight * getBobHeight(bob.angle, params),
        0,
      ),
    };
  },
  getRunDuration: calculatePeriod,
  getGraphDuration(params) {
    'worklet';
    return GRAPH_PERIOD_COUNT * calculatePeriod(params);
  },
  getPeakMagnitudes(params) {
    'worklet';
    const { length, gravity } = params;
    const amplitude = params.amplitudeDegrees * RADIANS_PER_DEGREE;
    const velocity = Math.sqrt(2 * gravity * getBobHeight(amplitude, params));
    const centripetalAcceleration = velocity ** 2 / length;
    const releaseAcceleration =
      -length * getAngularAcceleration(amplitude, params, params.isSmallAngle === 1);
    return {
      velocity,
      acceleration: Math.max(centripetalAcceleration, releaseAcceleration),
      force: BOB_MASS * (gravity + centripetalAcceleration),
    };
  },
};
