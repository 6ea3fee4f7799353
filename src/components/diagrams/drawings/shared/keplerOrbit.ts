import {
  cosDegrees,
  movePoint,
  type Point,
  sinDegrees,
  toDegrees,
} from '@/components/diagrams/kit';

/** A conic with one focus at the origin and its periapsis on the positive x axis. */
export type KeplerOrbit = { semiLatusRectum: number; eccentricity: number };

const NEWTON_ITERATION_COUNT = 8;

export const createEllipticOrbit = (semiMajorAxis: number, eccentricity: number): KeplerOrbit => ({
  semiLatusRectum: semiMajorAxis * (1 - eccentricity ** 2),
  eccentricity,
});

/** `trueAnomaly` is in degrees, counterclockwise from the periapsis. */
export const getOrbitPoint = (
  { semiLatusRectum, eccentricity }: KeplerOrbit,
  trueAnomaly: number,
) => movePoint([0, 0], semiLatusRectum / (1 + eccentricity * cosDegrees(trueAnomaly)), trueAnomaly);

/** The velocity on the canvas, in units of sqrt(GM/semiLatusRectum). */
export const getOrbitVelocity = ({ eccentricity }: KeplerOrbit, trueAnomaly: number): Point => [
  -sinDegrees(trueAnomaly),
  -eccentricity - cosDegrees(trueAnomaly),
];

/**
 * Solves Kepler's equation by Newton's method, for eccentricities up to 0.8. `time` is in periods
 * since the periapsis, and the result is in degrees and continuous across revolutions.
 */
export function getTrueAnomaly({ eccentricity }: KeplerOrbit, time: number): number {
  const meanAnomaly = 2 * Math.PI * time;
  let anomaly = meanAnomaly;
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration += 1) {
    anomaly -=
      (anomaly - eccentricity * Math.sin(anomaly) - meanAnomaly) /
      (1 - eccentricity * Math.cos(anomaly));
  }
  const beta = eccentricity / (1 + Math.sqrt(1 - eccentricity ** 2));
  return toDegrees(
    anomaly + 2 * Math.atan2(beta * Math.sin(anomaly), 1 - beta * Math.cos(anomaly)),
  );
}

export const getPositionAtTime = (orbit: KeplerOrbit, time: number) =>
  getOrbitPoint(orbit, getTrueAnomaly(orbit, time));
