import { createEnergy } from '../createEnergy';
import { cosDegrees, sinDegrees } from '../degrees';
import type { LabModel, LabState } from '../labModel';
import { getClockAtStep } from '../timeStep';

/** In kilograms. */
export const PROJECTILE_MASS = 1;

export type ProjectileParams = {
  speed: number;
  angleDegrees: number;
  height: number;
  gravity: number;
};

/** The origin is on the ground below the launcher, with y upward. */
export interface ProjectileState extends LabState {
  x: number;
  y: number;
  velocityX: number;
  velocityY: number;
}

interface Flight {
  launchVelocityX: number;
  launchVelocityY: number;
  apexTime: number;
  maxHeight: number;
  flightTime: number;
  range: number;
  landingVelocityY: number;
}

export function calculateFlight(params: ProjectileParams): Flight {
  'worklet';
  const { speed, angleDegrees, height, gravity } = params;
  const launchVelocityX = speed * cosDegrees(angleDegrees);
  const launchVelocityY = speed * sinDegrees(angleDegrees);
  const landingVelocityY = -Math.sqrt(launchVelocityY ** 2 + 2 * gravity * height);
  const flightTime = (launchVelocityY - landingVelocityY) / gravity;
  return {
    launchVelocityX,
    launchVelocityY,
    apexTime: launchVelocityY / gravity,
    maxHeight: height + launchVelocityY ** 2 / (2 * gravity),
    flightTime,
    range: launchVelocityX * flightTime,
    landingVelocityY,
  };
}

export function calculatePosition(
  { speed, angleDegrees, height, gravity }: ProjectileParams,
  time: number,
) {
  'worklet';
  return {
    x: speed * cosDegrees(angleDegrees) * time,
    y: height + speed * sinDegrees(angleDegrees) * time - 0.5 * gravity * time ** 2,
  };
}

function getStateAtStep(stepCount: number, params: ProjectileParams): ProjectileState {
  'worklet';
  const { launchVelocityX, launchVelocityY, flightTime } = calculateFlight(params);
  const { time, isFinished } = getClockAtStep(stepCount, flightTime);
  const { x, y } = calculatePosition(params, time);
  return {
    stepCount,
    time,
    isFinished,
    x,
    y: isFinished ? 0 : y,
    velocityX: launchVelocityX,
    velocityY: launchVelocityY - params.gravity * time,
  };
}

function getFlightTime(params: ProjectileParams): number {
  'worklet';
  return calculateFlight(params).flightTime;
}

export const projectileModel: LabModel<ProjectileParams, ProjectileState> = {
  createInitialState(params) {
    'worklet';
    return getStateAtStep(0, params);
  },
  advanceState(state, params) {
    'worklet';
    return getStateAtStep(state.stepCount + 1, params);
  },
  measureState({ time, isFinished, x, y, velocityX, velocityY }, { gravity }) {
    'worklet';
    const isGrounded = isFinished && time === 0;
    const accelerationY = isGrounded ? 0 : -gravity;
    const weight = PROJECTILE_MASS * gravity;
    return {
      time,
      values: { x, y, velocityX, velocityY, accelerationX: 0, accelerationY },
      vectors: [
        { id: 'velocity', x: velocityX, y: velocityY },
        { id: 'acceleration', x: 0, y: accelerationY },
        { id: 'weight', x: 0, y: -weight },
        ...(isGrounded ? [{ id: 'normal', x: 0, y: weight } as const] : []),
      ],
      energy: createEnergy(
        0.5 * PROJECTILE_MASS * (velocityX ** 2 + velocityY ** 2),
        weight * y,
        0,
      ),
    };
  },
  getRunDuration: getFlightTime,
  getGraphDuration: getFlightTime,
  getPeakMagnitudes({ speed, height, gravity }) {
    'worklet';
    return {
      velocity: Math.sqrt(speed ** 2 + 2 * gravity * height),
      acceleration: gravity,
      force: PROJECTILE_MASS * gravity,
    };
  },
};
