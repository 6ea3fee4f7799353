import { createEnergy } from '../createEnergy';
import { cosDegrees, RADIANS_PER_DEGREE, sinDegrees } from '../degrees';
import { SURFACE_GRAVITY } from '../gravity';
import type { LabModel, LabState } from '../labModel';
import { getClockAtStep } from '../timeStep';

/** In meters. */
export const RAMP_LENGTH = 5;
/** In m/s². */
export const RAMP_GRAVITY = SURFACE_GRAVITY.earth;
/** In m/s²; absorbs rounding at tan θ = μ. */
const MAX_STATIC_ACCELERATION = 1e-9;
/** Seconds for which the clock runs while the block is static. */
const STATIC_RUN_DURATION = 2;

export type InclineParams = { angleDegrees: number; mass: number; frictionCoefficient: number };

/** `distance` and `velocity` are measured down the ramp from the release point. */
export interface InclineState extends LabState {
  distance: number;
  velocity: number;
}

export interface Slide {
  isStatic: boolean;
  acceleration: number;
  weight: number;
  parallelWeight: number;
  normalForce: number;
  frictionForce: number;
  slideTime: number | null;
  finalSpeed: number;
  /** The block slides at any steeper angle. */
  slipAngleDegrees: number;
}

export function calculateSlide({ angleDegrees, mass, frictionCoefficient }: InclineParams): Slide {
  'worklet';
  const sine = sinDegrees(angleDegrees);
  const cosine = cosDegrees(angleDegrees);
  const slidingAcceleration = RAMP_GRAVITY * (sine - frictionCoefficient * cosine);
  const isStatic = slidingAcceleration <= MAX_STATIC_ACCELERATION;
  const acceleration = isStatic ? 0 : slidingAcceleration;
  const weight = mass * RAMP_GRAVITY;
  return {
    isStatic,
    acceleration,
    weight,
    parallelWeight: weight * sine,
    normalForce: weight * cosine,
    frictionForce: weight * (isStatic ? sine : frictionCoefficient * cosine),
    slideTime: isStatic ? null : Math.sqrt((2 * RAMP_LENGTH) / acceleration),
    finalSpeed: Math.sqrt(2 * acceleration * RAMP_LENGTH),
    slipAngleDegrees: Math.atan(frictionCoefficient) / RADIANS_PER_DEGREE,
  };
}

function getSlideDuration(params: InclineParams): number {
  'worklet';
  return calculateSlide(params).slideTime ?? STATIC_RUN_DURATION;
}

function getStateAtStep(stepCount: number, params: InclineParams): InclineState {
  'worklet';
  const { acceleration, isStatic } = calculateSlide(params);
  const { time, isFinished } = getClockAtStep(stepCount, getSlideDuration(params));
  return {
    stepCount,
    time,
    isFinished,
    distance: isFinished && !isStatic ? RAMP_LENGTH : 0.5 * acceleration * time ** 2,
    velocity: acceleration * time,
  };
}

export const inclineModel: LabModel<InclineParams, InclineState> = {
  createInitialState(params) {
    'worklet';
    return getStateAtStep(0, params);
  },
  advanceState(state, params) {
    'worklet';
    return getStateAtStep(state.stepCount + 1, params);
  },
  measureState({ time, distance, velocity }, params) {
    'worklet';
    const { acceleration, parallelWeight, normalForce, frictionForce } = calculateSlide(params);
    return {
      time,
      values: { distance, velocity, acceleration },
      vectors: [
        { id: 'velocity', x: velocity, y: 0 },
        { id: 'acceleration', x: acceleration, y: 0 },
        { id: 'weight', x: parallelWeight, y: -normalForce },
        { id: 'normal', x: 0, y: normalForce },
        { id: 'friction', x: -frictionForce, y: 0 },
      ],
      energy: createEnergy(
        0.5 * params.mass * velocity ** 2,
        parallelWeight * (RAMP_LENGTH - distance),
        frictionForce * distance,
      ),
    };
  },
  getRunDuration: getSlideDuration,
  getGraphDuration: getSlideDuration,
  getPeakMagnitudes(params) {
    'worklet';
    const { finalSpeed, acceleration, weight } = calculateSlide(params);
    return { velocity: finalSpeed, acceleration, force: weight };
  },
};
