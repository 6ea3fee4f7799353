import type { LabChallenge } from './labDefinition';
import type { LabParams } from './labModel';
import { areParamsEqual } from './labParams';

export const MAX_RUN_COUNT = 50;

export interface RunLog {
  /** The distinct setups that ran to the end, oldest first. */
  runs: LabParams[];
  completedChallengeIds: string[];
}

export const EMPTY_RUN_LOG: RunLog = { runs: [], completedChallengeIds: [] };

export function recordRun(
  log: RunLog,
  run: LabParams,
  challenges: readonly LabChallenge[],
): RunLog {
  const previousRuns = log.runs.filter((previousRun) => !areParamsEqual(previousRun, run));
  const newChallengeIds = challenges
    .filter((challenge) => challenge.isCompletedBy(run, previousRuns))
    .map(({ id }) => id)
    .filter((id) => !log.completedChallengeIds.includes(id));
  return {
    runs: [...previousRuns, run].slice(-MAX_RUN_COUNT),
    completedChallengeIds: [...log.completedChallengeIds, ...newChallengeIds],
  };
}
