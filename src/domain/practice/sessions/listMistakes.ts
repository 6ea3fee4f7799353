import type { Attempt } from '@/domain/records/attempt';

import type { TemplateIdentity } from '../templates/questionTemplate';

/** Returns the ids of the templates whose latest attempt was wrong, oldest mistake first. */
export function listMistakes(
  attempts: readonly Attempt[],
  templates: readonly TemplateIdentity[],
): string[] {
  // An import appends older records, so array order is only the tie-breaker.
  const latestAttempts = new Map<string, Attempt>();
  for (const attempt of attempts) {
    const latestAttempt = latestAttempts.get(attempt.questionId);
    if (!latestAttempt || attempt.createdAt >= latestAttempt.createdAt) {
      latestAttempts.set(attempt.questionId, attempt);
    }
  }
  return templates
    .flatMap((template) => latestAttempts.get(template.id) ?? [])
    .filter((attempt) => !attempt.correct)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
    .map((attempt) => attempt.questionId);
}
