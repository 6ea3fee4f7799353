import { toDegrees, toRadians } from '@/components/diagrams/kit';

/** The exact angle in degrees, `cycleCount` small-angle periods after a release from `amplitude`. */
export function integrateSwing(amplitude: number, cycleCount: number) {
  const stepCount = 200;
  const timeStep = (2 * Math.PI * cycleCount) / stepCount;
  let angle = toRadians(amplitude);
  // Leapfrog integration: the velocity starts half a step before the release.
  let angularVelocity = (Math.sin(angle) * timeStep) / 2;
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex++) {
    angularVelocity -= Math.sin(angle) * timeStep;
    angle += angularVelocity * timeStep;
  }
  return toDegrees(angle);
}
