import type { Attempt } from '@/domain/records/attempt';

export const QUESTIONS_PER_SESSION = 5;

/** `seed` fixes each question's numbers and choice order, and tags the session's Attempts. */
export type PracticeSession = { seed: string; questionIds: string[] };

type QuestionStatus = 'unanswered' | 'hinted' | 'correct' | 'correctAfterHint' | 'revealed';

export type QuestionProgress = {
  questionId: string;
  status: QuestionStatus;
  /** The first attempt and, if that was wrong, the second. */
  attempts: Attempt[];
};

function findBestAttempt(attempts: Attempt[], hintShown: boolean): Attempt | undefined {
  const candidates = attempts.filter((attempt) => attempt.hintShown === hintShown);
  return candidates.find((attempt) => attempt.correct) ?? candidates[0];
}

/** An import can add another device's attempts at the same question. The best result counts. */
function selectCountedAttempts(attempts: Attempt[]): Attempt[] {
  const firstAttempt = findBestAttempt(attempts, false);
  const secondAttempt = firstAttempt?.correct ? undefined : findBestAttempt(attempts, true);
  return [firstAttempt, secondAttempt].filter((attempt) => attempt !== undefined);
}

function getQuestionStatus(lastAttempt: Attempt | undefined): QuestionStatus {
  if (!lastAttempt) return 'unanswered';
  if (lastAttempt.hintShown) return lastAttempt.correct ? 'correctAfterHint' : 'revealed';
  return lastAttempt.correct ? 'correct' : 'hinted';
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
    const countedAttempts = selectCountedAttempts(
      sessionAttempts.filter((attempt) => attempt.questionId === questionId),
    );
    const status = getQuestionStatus(countedAttempts.at(-1));
    return { questionId, status, attempts: countedAttempts };
  });
}

/** Returns the index of the first unfinished question, or `progress.length` when there is none. */
export function findOpenQuestionIndex(progress: readonly QuestionProgress[]): number {
  const index = progress.findIndex((question) => !isQuestionFinished(question));
  return index < 0 ? progress.length : index;
}
