import { SURFACE_GRAVITY } from '@/domain/labs/gravity';

/**
 * The speed, in m/s, and the distance, in m, after `time` seconds of a fall from rest with
 * quadratic drag.
 */
export function getFallWithDrag(time: number, terminalSpeed: number) {
  const timeScale = terminalSpeed / SURFACE_GRAVITY.earth;
  return {
    speed: terminalSpeed * Math.tanh(time / timeScale),
    distance: terminalSpeed * timeScale * Math.log(Math.cosh(time / timeScale)),
  };
}
