import reference from '@test/fixtures/lab-reference.json';
import { runSimulation } from '@test/helpers/runSimulation';

import { calculateSlide, inclineModel } from './incline/inclineModel';
import { pendulumModel, type PendulumParams } from './pendulum/pendulumModel';
import { calculateExactPeriod, calculateSmallAnglePeriod } from './pendulum/pendulumPeriod';
import { calculateFlight, projectileModel } from './projectile/projectileModel';

const CLOSED_FORM_TOLERANCE = 1e-9;
const SIMULATED_PERIOD_TOLERANCE = 5e-4;

/** An expected value of 0 or null must match exactly. */
function expectRelativeMatch(
  actual: number | null,
  expected: number | null,
  tolerance = CLOSED_FORM_TOLERANCE,
) {
  if (!expected || actual === null) expect(actual).toBe(expected);
  else expect(Math.abs(actual / expected - 1)).toBeLessThanOrEqual(tolerance);
}

/** Times ten swings between interpolated leftward crossings of the vertical. */
function measureSimulatedPeriod(params: PendulumParams): number {
  const crossingTimes: number[] = [];
  let state = pendulumModel.createInitialState(params);
  while (crossingTimes.length <= 10) {
    const nextState = pendulumModel.advanceState(state, params);
    if (state.bob.angle > 0 && nextState.bob.angle <= 0) {
      const fraction = state.bob.angle / (state.bob.angle - nextState.bob.angle);
      crossingTimes.push(state.time + fraction * (nextState.time - state.time));
    }
    state = nextState;
  }
  return (crossingTimes[10] - crossingTimes[0]) / 10;
}

describe.each(reference.projectile)(
  'projectile at $speed m/s and $angleDegrees° from $height m, g = $gravity',
  (row) => {
    it('matches the reference in closed form', () => {
      const flight = calculateFlight(row);
      expectRelativeMatch(flight.range, row.range);
      expectRelativeMatch(flight.maxHeight, row.maxHeight);
      expectRelativeMatch(flight.flightTime, row.flightTime);
    });

    it('ends its last step at the reference landing point', () => {
      const { state } = runSimulation(projectileModel, row, 2);
      expect(state).toMatchObject({ isFinished: true, y: 0 });
      expectRelativeMatch(state.x, row.range);
      expectRelativeMatch(state.time, row.flightTime);
    });
  },
);

describe.each(reference.pendulum)(
  'pendulum of $length m at $amplitudeDegrees°, g = $gravity',
  (row) => {
    const params = { ...row, isSmallAngle: 0 };

    it('matches both reference periods in closed form', () => {
      expectRelativeMatch(calculateSmallAnglePeriod(params), row.smallAnglePeriod);
      expectRelativeMatch(calculateExactPeriod(params), row.exactPeriod);
    });

    it.each([
      ['full', 0, row.exactPeriod],
      ['small-angle', 1, row.smallAnglePeriod],
    ])('swings within 0.05 percent of the %s period', (_equation, isSmallAngle, expectedPeriod) => {
      expectRelativeMatch(
        measureSimulatedPeriod({ ...params, isSmallAngle }),
        expectedPeriod,
        SIMULATED_PERIOD_TOLERANCE,
      );
    });
  },
);

describe.each(reference.incline)(
  'block of $mass kg at $angleDegrees°, μ = $frictionCoefficient',
  (row) => {
    it('matches the reference in closed form', () => {
      const slide = calculateSlide(row);
      for (const key of [
        'acceleration',
        'normalForce',
        'frictionForce',
        'slideTime',
        'finalSpeed',
      ] as const) {
        expectRelativeMatch(slide[key], row[key]);
      }
    });

    it('ends at the foot of the ramp, or at the top if static', () => {
      const { state } = runSimulation(inclineModel, row, 2);
      expect(state.distance).toBe(row.slideTime === null ? 0 : row.rampLength);
      expectRelativeMatch(state.velocity, row.finalSpeed);
    });
  },
);
