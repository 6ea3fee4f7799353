import { scaleVector, subtractVectors } from '@/components/diagrams/kit';

import {
  createEllipticOrbit,
  getOrbitVelocity,
  getPositionAtTime,
  getTrueAnomaly,
} from './keplerOrbit';

// The anomalies are from SciPy's roots of Kepler's equation.
it.each([
  [0.5, 0.25, 140.1776],
  [0.5, -0.25, -140.1776],
  [0.8, 0.02, 78.3337],
  [0.8, 1.7, 554.4254],
])(
  'finds the true anomaly at eccentricity %d and time %d',
  (eccentricity, time, expectedAnomaly) => {
    expect(getTrueAnomaly(createEllipticOrbit(1, eccentricity), time)).toBeCloseTo(
      expectedAnomaly,
      3,
    );
  },
);

it('reaches the apoapsis after half a period', () => {
  expect(getPositionAtTime(createEllipticOrbit(100, 0.6), 0.5)).toEqual([
    expect.closeTo(-160),
    expect.closeTo(0),
  ]);
});

it('has a velocity that is the derivative of the position', () => {
  const orbit = createEllipticOrbit(1, 0.6);
  const [time, timeStep] = [0.1, 1e-6];
  // GM is 4π² for a semi-major axis and a period of 1.
  const speedUnit = (2 * Math.PI) / Math.sqrt(orbit.semiLatusRectum);
  const displacement = subtractVectors(
    getPositionAtTime(orbit, time + timeStep),
    getPositionAtTime(orbit, time),
  );
  const expectedVelocity = scaleVector(displacement, 1 / (timeStep * speedUnit));

  expect(getOrbitVelocity(orbit, getTrueAnomaly(orbit, time))).toEqual(
    expectedVelocity.map((component) => expect.closeTo(component, 4)),
  );
});
