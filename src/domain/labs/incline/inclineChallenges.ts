import type { LabChallenge } from '../labDefinition';
import { calculateSlide, type InclineParams } from './inclineModel';

export const inclineChallenges: LabChallenge<InclineParams>[] = [
  {
    id: 'steep-and-static',
    prompt: 'Keep the block still on a ramp of 40° or more.',
    explanation:
      'The block holds while the friction coefficient is at least the tangent of the angle.',
    isCompletedBy: (run) => run.angleDegrees >= 40 && calculateSlide(run).isStatic,
  },
  {
    id: 'mass-independence',
    prompt: 'Slide two blocks down the same ramp, one at least twice as heavy. Compare the times.',
    explanation: 'The times match. More mass means more force, and just as much more to move.',
    isCompletedBy: (run, previousRuns) =>
      !calculateSlide(run).isStatic &&
      previousRuns.some(
        (previousRun) =>
          previousRun.angleDegrees === run.angleDegrees &&
          previousRun.frictionCoefficient === run.frictionCoefficient &&
          Math.max(previousRun.mass, run.mass) >= 2 * Math.min(previousRun.mass, run.mass),
      ),
  },
  {
    id: 'half-to-heat',
    prompt: 'Turn half of the energy (48% to 52%) into heat by the bottom.',
    explanation:
      'The share lost to heat is the friction coefficient divided by the tangent of the angle.',
    isCompletedBy: (run) => {
      const { isStatic, frictionForce, parallelWeight } = calculateSlide(run);
      return !isStatic && Math.abs(frictionForce / parallelWeight - 0.5) <= 0.02;
    },
  },
];
