export const RADIANS_PER_DEGREE = Math.PI / 180;

export function sinDegrees(angleDegrees: number): number {
  'worklet';
  return Math.sin(angleDegrees * RADIANS_PER_DEGREE);
}

/** Exactly 0 at 90°, where Math.cos(Math.PI / 2) is 6e-17. */
export function cosDegrees(angleDegrees: number): number {
  'worklet';
  return sinDegrees(90 - angleDegrees);
}
