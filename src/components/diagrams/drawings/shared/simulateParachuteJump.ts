import {
  createRange,
  getProgress,
  interpolateNumber,
  type Interval,
  type Point,
} from '@/components/diagrams/kit';
import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

/** Speeds are in m/s and times in seconds. */
type ParachuteJump = {
  /** The terminal speeds without and with the canopy. */
  freeFallSpeed: number;
  canopySpeed: number;
  /** The canopy's diameter grows linearly over this interval. */
  openingInterval: Interval;
  duration: number;
};

const TIME_STEP = 0.1;

/**
 * Returns a (time, speed) sample for each step of Euler's method, from rest and with quadratic
 * drag.
 */
export function simulateParachuteJump(jump: ParachuteJump): Point[] {
  const samples: Point[] = [];
  let speed = 0;
  for (const time of createRange(0, jump.duration, Math.round(jump.duration / TIME_STEP) + 1)) {
    samples.push([time, speed]);
    const areaFraction = getProgress(time, ...jump.openingInterval) ** 2;
    const dragFactor = interpolateNumber(
      jump.freeFallSpeed ** -2,
      jump.canopySpeed ** -2,
      areaFraction,
    );
    speed += TIME_STEP * SURFACE_GRAVITY.earth * (1 - dragFactor * speed ** 2);
  }
  return samples;
}
