import type { Attempt } from '@/domain/records/attempt';

import { generateQuestion } from '../templates/generateQuestion';
import { isNumericTemplate, type QuestionTemplate } from '../templates/questionTemplate';
import type { FormulaLookup } from '../templates/stepFormula';
import { listMistakes } from './listMistakes';
import type { PracticeSession } from './practiceSession';
import { resolveSession } from './resolveSession';

/** Asks the oldest mistakes again, under a seed that gives each of them new numbers. */
export function resolveReviewSession(
  attempts: readonly Attempt[],
  templates: readonly QuestionTemplate[],
  findFormula: FormulaLookup,
): PracticeSession {
  const mistakes = listMistakes(attempts, templates);

  // A mistake made after a session began belongs to the next session.
  function listCandidateIds(_seed: string, [firstAttempt]: Attempt[]) {
    const startTimeMs = firstAttempt ? Date.parse(firstAttempt.createdAt) : Infinity;
    return mistakes
      .filter((mistake) => mistake.timeMs <= startTimeMs)
      .map((mistake) => mistake.template.id);
  }

  const repeatsNumbers = ({ seed, questionIds }: PracticeSession) =>
    mistakes
      .filter(({ template }) => questionIds.includes(template.id) && isNumericTemplate(template))
      .some(
        ({ template, attempt }) =>
          generateQuestion(template, seed, findFormula).answer ===
          generateQuestion(template, attempt.seed, findFormula).answer,
      );

  return resolveSession(
    { seedPrefix: 'review:', templates, listCandidateIds, shouldSkip: repeatsNumbers },
    attempts,
  );
}
