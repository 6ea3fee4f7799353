import type { Attempt } from '@/domain/records/attempt';

import type { TemplateIdentity } from '../templates/questionTemplate';

type Mistake<Template> = { template: Template; attempt: Attempt; timeMs: number };

/** Lists the templates whose latest attempt was wrong, oldest mistake first. */
export function listMistakes<Template extends TemplateIdentity>(
  attempts: readonly Attempt[],
  templates: readonly Template[],
): Mistake<Template>[] {
  // An import appends older records, so array order is only the tie-breaker.
  const latestByQuestionId = new Map<string, { attempt: Attempt; timeMs: number }>();
  for (const attempt of attempts) {
    const timeMs = Date.parse(attempt.createdAt);
    const latest = latestByQuestionId.get(attempt.questionId);
    if (!latest || timeMs >= latest.timeMs) {
      latestByQuestionId.set(attempt.questionId, { attempt, timeMs });
    }
  }
  return templates
    .flatMap((template) => {
      const latest = latestByQuestionId.get(template.id);
      return latest && !latest.attempt.correct ? [{ template, ...latest }] : [];
    })
    .sort((first, second) => first.timeMs - second.timeMs);
}
