import type { Attempt } from '@/domain/records/attempt';

import { createSeededRandom, shuffleItems } from '../random/seededRandom';
import type { TemplateIdentity } from '../templates/questionTemplate';
import { listMistakes } from './listMistakes';
import {
  getSessionProgress,
  isQuestionFinished,
  QUESTIONS_PER_SESSION,
  type PracticeSession,
} from './practiceSession';

/**
 * Seeds are `seedPrefix` plus a sequence number. Returns the latest session while it is unfinished,
 * otherwise the next. Attempted questions keep their order, and `listCandidateIds` fills the rest.
 */
function resolveSession(
  seedPrefix: string,
  attempts: readonly Attempt[],
  templates: readonly TemplateIdentity[],
  listCandidateIds: (seed: string) => string[],
): PracticeSession {
  const knownIds = new Set(templates.map((template) => template.id));
  const seriesAttempts = attempts.filter(
    (attempt) => attempt.seed.startsWith(seedPrefix) && knownIds.has(attempt.questionId),
  );
  const createSession = (sequenceNumber: number): PracticeSession => {
    const seed = `${seedPrefix}${sequenceNumber}`;
    const attemptedIds = seriesAttempts
      .filter((attempt) => attempt.seed === seed)
      .map((attempt) => attempt.questionId);
    const questionIds = [...new Set([...attemptedIds, ...listCandidateIds(seed)])];
    return { seed, questionIds: questionIds.slice(0, QUESTIONS_PER_SESSION) };
  };

  const latestNumber = seriesAttempts.reduce(
    (maximum, attempt) => Math.max(maximum, Number(attempt.seed.slice(seedPrefix.length)) || 0),
    1,
  );
  const latestSession = createSession(latestNumber);
  const isFinished = getSessionProgress(latestSession, seriesAttempts).every(isQuestionFinished);
  return isFinished ? createSession(latestNumber + 1) : latestSession;
}

/** Asks the topic's least-asked templates, in an order set by the seed. */
export function resolveTopicSession(
  topicId: string,
  attempts: readonly Attempt[],
  templates: readonly TemplateIdentity[],
): PracticeSession {
  const topicTemplates = templates.filter((template) => template.topicId === topicId);
  const firstAttempts = attempts.filter(
    (attempt) => attempt.topicId === topicId && !attempt.hintShown,
  );
  const candidates = topicTemplates.map(({ id }) => ({
    id,
    askedCount: firstAttempts.filter((attempt) => attempt.questionId === id).length,
  }));
  return resolveSession(`topic:${topicId}:`, attempts, topicTemplates, (seed) =>
    shuffleItems(candidates, createSeededRandom(seed))
      .sort((first, second) => first.askedCount - second.askedCount)
      .map((candidate) => candidate.id),
  );
}

/** Asks the oldest mistakes again. The new seed gives them new numbers. */
export function resolveReviewSession(
  attempts: readonly Attempt[],
  templates: readonly TemplateIdentity[],
): PracticeSession {
  const mistakeIds = listMistakes(attempts, templates);
  return resolveSession('review:', attempts, templates, () => mistakeIds);
}
