import { SURFACE_GRAVITY } from '../gravity';
import type { LabChallenge } from '../labDefinition';
import { calculateFlight, type ProjectileParams } from './projectileModel';

function isOnTarget(run: ProjectileParams): boolean {
  return Math.abs(calculateFlight(run).range - 50) <= 1;
}

export const projectileChallenges: LabChallenge<ProjectileParams>[] = [
  {
    id: 'two-angles',
    prompt: 'Land within 1\u00a0m of 50\u00a0m twice, changing only the angle, by 10° or more.',
    explanation:
      'A low, brief flight and a high, long one can reach the same spot. From the ground, the two angles add up to 90°.',
    isCompletedBy: (run, previousRuns) =>
      isOnTarget(run) &&
      previousRuns.some(
        (previousRun) =>
          isOnTarget(previousRun) &&
          previousRun.speed === run.speed &&
          previousRun.height === run.height &&
          previousRun.gravity === run.gravity &&
          Math.abs(previousRun.angleDegrees - run.angleDegrees) >= 10,
      ),
  },
  {
    id: 'best-angle',
    prompt: 'From the ground on Earth, pass 40\u00a0m with a speed of 20\u00a0m/s or less.',
    explanation: 'On level ground, 45° gives the longest range for any speed.',
    isCompletedBy: (run) =>
      run.height === 0 &&
      Math.abs(run.gravity - SURFACE_GRAVITY.earth) < 0.05 &&
      run.speed <= 20 &&
      calculateFlight(run).range > 40,
  },
  {
    id: 'equal-fall-time',
    prompt: 'Launch level (0°) from one height at two speeds. Compare the flight times.',
    explanation: 'The times match. Sideways speed has no effect on how fast the ball falls.',
    isCompletedBy: (run, previousRuns) =>
      run.angleDegrees === 0 &&
      run.height > 0 &&
      previousRuns.some(
        (previousRun) =>
          previousRun.angleDegrees === 0 &&
          previousRun.height === run.height &&
          previousRun.gravity === run.gravity &&
          previousRun.speed !== run.speed,
      ),
  },
];
