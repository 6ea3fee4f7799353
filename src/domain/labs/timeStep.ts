import type { LabState } from './labModel';

/** In seconds. */
export const TIME_STEP = 1 / 240;

/** Returns the clock after `stepCount` steps; the last step is shortened to end at `duration`. */
export function getClockAtStep(stepCount: number, duration: number): LabState {
  'worklet';
  const time = Math.min(stepCount * TIME_STEP, duration);
  return { stepCount, time, isFinished: time >= duration };
}
