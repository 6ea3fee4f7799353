/** The height of a track at `x`, in canvas units. */
export type HeightProfile = (x: number) => number;
type RideSample = { x: number; kineticEnergy: number };

type Ride = {
  getHeight: HeightProfile;
  startX: number;
  duration: number;
  /** The deceleration per unit of speed. */
  damping?: number;
};

const STEP_COUNT = 600;

/** In radians, from a central difference. */
export const getInclination = (getHeight: HeightProfile, x: number) =>
  Math.atan(getHeight(x + 0.5) - getHeight(x - 0.5));

/**
 * Integrates a slide from rest at `startX`, in canvas units with g = 1, so that energies are heights.
 * Returns a lookup by animation phase.
 */
export function simulateRide({ getHeight, startX, duration, damping = 0 }: Ride) {
  const timeStep = duration / STEP_COUNT;
  const getAcceleration = (inclination: number, velocity: number) =>
    -Math.sin(inclination) - damping * velocity;
  const samples: RideSample[] = [];
  let x = startX;
  let velocity = 0;
  while (samples.length <= STEP_COUNT) {
    samples.push({ x, kineticEnergy: velocity ** 2 / 2 });
    // The midpoint method.
    const midpointX = x + (velocity * Math.cos(getInclination(getHeight, x)) * timeStep) / 2;
    const inclination = getInclination(getHeight, midpointX);
    const midpointVelocity = velocity + (getAcceleration(inclination, velocity) * timeStep) / 2;
    x += midpointVelocity * Math.cos(inclination) * timeStep;
    velocity += getAcceleration(inclination, midpointVelocity) * timeStep;
  }
  return (phase: number) => samples[Math.round(phase * STEP_COUNT)];
}
