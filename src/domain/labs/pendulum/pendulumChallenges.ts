import { SURFACE_GRAVITY } from '../gravity';
import type { LabChallenge } from '../labDefinition';
import type { PendulumParams } from './pendulumModel';
import { calculatePeriod, calculatePeriodExcessPercent } from './pendulumPeriod';

export const pendulumChallenges: LabChallenge<PendulumParams>[] = [
  {
    id: 'one-second-period',
    prompt: 'Make one full swing take 1.00\u00a0s, within 0.02\u00a0s.',
    explanation:
      'The period follows the square root of the length: a quarter of the length gives half the period.',
    isCompletedBy: (run) => Math.abs(calculatePeriod(run) - 1) <= 0.02,
  },
  {
    id: 'moon-clock',
    prompt: 'Build a clock for the Moon, with a period within 0.1\u00a0s of 2\u00a0s.',
    explanation:
      'Only length divided by gravity matters. A sixth of the gravity needs a sixth of the length.',
    isCompletedBy: (run) =>
      Math.abs(run.gravity - SURFACE_GRAVITY.moon) < 0.05 &&
      Math.abs(calculatePeriod(run) - 2) <= 0.1,
  },
  {
    id: 'five-percent-gap',
    prompt: 'Find the amplitude where the two periods differ by 5%, within 0.2%.',
    explanation:
      'The gap grows roughly with the square of the amplitude: 0.4% at 15°, 5% at 50° and 18% at 90°.',
    isCompletedBy: (run) => Math.abs(calculatePeriodExcessPercent(run) - 5) <= 0.2,
  },
];
