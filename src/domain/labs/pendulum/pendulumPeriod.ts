import { cosDegrees } from '../degrees';
import type { PendulumParams } from './pendulumModel';

// The iteration converges quadratically: 4 reach double precision at a 90° amplitude.
const MEAN_ITERATION_COUNT = 5;

export function calculateSmallAnglePeriod({ length, gravity }: PendulumParams): number {
  'worklet';
  return 2 * Math.PI * Math.sqrt(length / gravity);
}

/** The small-angle period divided by the arithmetic-geometric mean of 1 and cos(θ₀/2). */
export function calculateExactPeriod(params: PendulumParams): number {
  'worklet';
  let arithmeticMean = 1;
  let geometricMean = cosDegrees(params.amplitudeDegrees / 2);
  for (let iteration = 0; iteration < MEAN_ITERATION_COUNT; iteration += 1) {
    const product = arithmeticMean * geometricMean;
    arithmeticMean = (arithmeticMean + geometricMean) / 2;
    geometricMean = Math.sqrt(product);
  }
  return calculateSmallAnglePeriod(params) / arithmeticMean;
}

/** The period of the equation that `params.isSmallAngle` selects. */
export function calculatePeriod(params: PendulumParams): number {
  'worklet';
  return params.isSmallAngle ? calculateSmallAnglePeriod(params) : calculateExactPeriod(params);
}

/** The percentage by which the exact period exceeds the small-angle period. */
export function calculatePeriodExcessPercent(params: PendulumParams): number {
  return (calculateExactPeriod(params) / calculateSmallAnglePeriod(params) - 1) * 100;
}
