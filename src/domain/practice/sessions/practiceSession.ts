import type { Attempt } from '@/domain/records/attempt';

export const QUESTIONS_PER_SESSION = 5;
export const MAX_ATTEMPTS_PER_QUESTION = 2;

/** `seed` fixes each question's numbers and choice order, and tags the session's Attempts. */
export type PracticeSession = { seed: string; questionIds: string[] };

export type QuestionStatus = 'unanswered' | 'hinted' | 'correct' | 'correctAfterHint' | 'revealed';

export type QuestionProgress = { questionId: string; status: QuestionStatus; attempts: Attempt[] };

function getQuestionStatus(attempts: Attempt[]): QuestionStatus {
  const correctAttempt = attempts.find((attempt) => attempt.correct);
  if (correctAttempt) return correctAttempt.hintShown ? 'correctAfterHint' : 'correct';
  if (attempts.length === 0) return 'unanswered';
  return attempts.length < MAX_ATTEMPTS_PER_QUESTION ? 'hinted' : 'revealed';
}

export function isQuestionCorrect({ status }: QuestionProgress): boolean {
  return status === 'correct' || status === 'correctAfterHint';
}

export function isQuestionFinished({ status }: QuestionProgress): boolean {
  return status !== 'unanswered' && status !== 'hinted';
}

/** Derives each question's state from the stored attempts, so a session has no state to lose. */
export function getSessionProgress(
  session: PracticeSession,
  attempts: readonly Attempt[],
): QuestionProgress[] {
  const sessionAttempts = attempts.filter((attempt) => attempt.seed === session.seed);
  return session.questionIds.map((questionId) => {
    const questionAttempts = sessionAttempts
      .filter((attempt) => attempt.questionId === questionId)
      .sort((first, second) => Number(first.hintShown) - Number(second.hintShown));
    return { questionId, status: getQuestionStatus(questionAttempts), attempts: questionAttempts };
  });
}

/** Returns the index of the first unfinished question, or `progress.length` when there is none. */
export function findOpenQuestionIndex(progress: readonly QuestionProgress[]): number {
  const index = progress.findIndex((question) => !isQuestionFinished(question));
  return index < 0 ? progress.length : index;
}
