import type { Attempt } from '@/domain/records/attempt';

import { createSeededRandom, shuffleItems } from '../random/seededRandom';
import type { TemplateIdentity } from '../templates/questionTemplate';
import type { PracticeSession } from './practiceSession';
import { resolveSession } from './resolveSession';

/** Asks the topic's least-asked templates, in an order set by the seed. */
export function resolveTopicSession(
  topicId: string,
  attempts: readonly Attempt[],
  allTemplates: readonly TemplateIdentity[],
): PracticeSession {
  const templates = allTemplates.filter((template) => template.topicId === topicId);
  const topicAttempts = attempts.filter((attempt) => attempt.topicId === topicId);
  const firstAttempts = topicAttempts.filter((attempt) => !attempt.hintShown);
  const candidates = templates.map(({ id }) => ({
    id,
    askedCount: firstAttempts.filter((attempt) => attempt.questionId === id).length,
  }));

  const listCandidateIds = (seed: string) =>
    shuffleItems(candidates, createSeededRandom(seed))
      .sort((first, second) => first.askedCount - second.askedCount)
      .map((candidate) => candidate.id);
  return resolveSession(
    { seedPrefix: `topic:${topicId}:`, templates, listCandidateIds },
    topicAttempts,
  );
}
