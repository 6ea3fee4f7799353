import {
  cosDegrees,
  getAngle,
  getLength,
  getMidpoint,
  type Point,
  sinDegrees,
  toDegrees,
} from '@/components/diagrams/kit';

import { traceDipoleField } from './traceDipoleField';

const WAVELENGTH = 80;

const traceLines = () => traceDipoleField(0.5, WAVELENGTH, 1.75 * WAVELENGTH);

/** In degrees, from the radial and polar components of a Hertzian dipole's electric field. */
function getFieldAngle(point: Point): number {
  const elevation = getAngle([0, 0], point);
  const phase = (2 * Math.PI * getLength(point)) / WAVELENGTH;
  const nearField = Math.cos(phase) / phase ** 3 + Math.sin(phase) / phase ** 2;
  const radialField = 2 * sinDegrees(elevation) * nearField;
  const polarField = cosDegrees(elevation) * (nearField - Math.cos(phase) / phase);
  return elevation - toDegrees(Math.atan2(polarField, radialField));
}

it('traces lines that are tangent to the electric field', () => {
  const deviations = traceLines().flatMap(({ points }) =>
    [10, 20, 30].map((index) => {
      const [from, to] = points.slice(index);
      return Math.abs(sinDegrees(getAngle(from, to) - getFieldAngle(getMidpoint(from, to))));
    }),
  );
  expect(deviations).toEqual(Array(9).fill(expect.closeTo(0)));
});

it('alternates the direction of the three complete lines within maxRadius', () => {
  expect(traceLines().map((line) => line.isReversed)).toEqual([false, true, false]);
});

it('starts and ends a detached loop on the equator', () => {
  const [, { points }] = traceLines();
  const endYs = [points[0][1], points[points.length - 1][1]];
  expect(endYs).toEqual([expect.closeTo(0), expect.closeTo(0)]);
});
