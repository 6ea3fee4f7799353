import {
  createRange,
  type Interval,
  interpolateNumber,
  movePoint,
  type Point,
  samplePoints,
  sinDegrees,
  toDegrees,
} from '@/components/diagrams/kit';

/** The resolution of the search for the ends of a field line, in canvas units. */
const RADIUS_STEP = 0.1;

/** The flux function through the equator, at `radius` from the dipole. */
function getFlux(radius: number, wavelength: number): number {
  const wavePhase = (2 * Math.PI * radius) / wavelength;
  return Math.sin(wavePhase) + Math.cos(wavePhase) / wavePhase;
}

/** The intervals of radius over which `isInside` holds, except one that extends past `maxRadius`. */
function findIntervals(isInside: (radius: number) => boolean, maxRadius: number): Interval[] {
  const intervals: Interval[] = [];
  // The flux diverges at the dipole, so the first interval starts there.
  let start = RADIUS_STEP;
  for (const radius of createRange(RADIUS_STEP, maxRadius, Math.round(maxRadius / RADIUS_STEP))) {
    const nextRadius = radius + RADIUS_STEP;
    if (!isInside(radius) && isInside(nextRadius)) start = radius;
    if (isInside(radius) && !isInside(nextRadius)) intervals.push([start, nextRadius]);
  }
  return intervals;
}

/**
 * The upper right quadrant of the electric field lines of a vertical oscillating dipole at the origin,
 * at its peak moment: the contours |sin(kr) + cos(kr) / kr| sin²θ = `level`. A line with `isReversed`
 * circulates against those that are attached to the dipole.
 */
export function traceDipoleField(
  level: number,
  wavelength: number,
  maxRadius: number,
): { points: Point[]; isReversed: boolean }[] {
  const getMagnitude = (radius: number) => Math.abs(getFlux(radius, wavelength));
  function getContourPoint(radius: number): Point {
    const elevation = Math.acos(Math.sqrt(Math.min(1, level / getMagnitude(radius))));
    return movePoint([0, 0], radius, toDegrees(elevation));
  }
  return findIntervals((radius) => getMagnitude(radius) > level, maxRadius).map(([start, end]) => ({
    // Squaring a sine concentrates the samples at the ends, where the line crosses the equator.
    points: samplePoints(
      (angle) => getContourPoint(interpolateNumber(start, end, sinDegrees(angle) ** 2)),
      [0, 90],
      41,
    ),
    isReversed: getFlux(end, wavelength) < 0,
  }));
}
