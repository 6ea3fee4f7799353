import type { Attempt } from '@/domain/records/attempt';

import type { TemplateIdentity } from '../templates/questionTemplate';
import {
  getSessionProgress,
  isQuestionFinished,
  QUESTIONS_PER_SESSION,
  type PracticeSession,
} from './practiceSession';

const MAX_SKIPPED_SEED_COUNT = 50;

/** Sessions whose seeds are `seedPrefix` followed by a sequence number. */
type SessionSeries = {
  seedPrefix: string;
  templates: readonly TemplateIdentity[];
  /** Lists the questions to ask, most important first. `sessionAttempts` are oldest first. */
  listCandidateIds: (seed: string, sessionAttempts: Attempt[]) => string[];
  /** A new session skips the seeds for which this returns true. */
  shouldSkip?: (session: PracticeSession) => boolean;
};

/** Returns the series' latest session while it is unfinished, and otherwise its next session. */
export function resolveSession(
  { seedPrefix, templates, listCandidateIds, shouldSkip }: SessionSeries,
  attempts: readonly Attempt[],
): PracticeSession {
  const knownIds = new Set(templates.map((template) => template.id));
  const seriesAttempts = attempts.filter(
    (attempt) => attempt.seed.startsWith(seedPrefix) && knownIds.has(attempt.questionId),
  );

  function createSession(sequenceNumber: number): PracticeSession {
    const seed = `${seedPrefix}${sequenceNumber}`;
    const sessionAttempts = seriesAttempts
      .filter((attempt) => attempt.seed === seed)
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    const questionIds = new Set([
      ...sessionAttempts.map((attempt) => attempt.questionId),
      ...listCandidateIds(seed, sessionAttempts),
    ]);
    return { seed, questionIds: [...questionIds].slice(0, QUESTIONS_PER_SESSION) };
  }

  const latestNumber = seriesAttempts.reduce(
    (maximum, attempt) => Math.max(maximum, Number(attempt.seed.slice(seedPrefix.length)) || 0),
    0,
  );
  if (latestNumber > 0) {
    const session = createSession(latestNumber);
    if (!getSessionProgress(session, seriesAttempts).every(isQuestionFinished)) return session;
  }

  for (let skippedCount = 0; ; skippedCount += 1) {
    const session = createSession(latestNumber + 1 + skippedCount);
    if (skippedCount === MAX_SKIPPED_SEED_COUNT || !shouldSkip?.(session)) return session;
  }
}
