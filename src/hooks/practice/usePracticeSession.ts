import { useState } from 'react';

import { findFormula } from '@/content/formulaCatalog';
import { questionTemplates } from '@/content/questionCatalog';
import { useServices } from '@/contexts/ServicesContext';
import { useStoreApi } from '@/contexts/StoreContext';
import type { Grade } from '@/domain/practice/grading/gradeAnswer';
import type { Question } from '@/domain/practice/question';
import { getDailySetState } from '@/domain/practice/sessions/dailySet';
import {
  findOpenQuestionIndex,
  getSessionProgress,
  isQuestionFinished,
} from '@/domain/practice/sessions/practiceSession';
import { resolveReviewSession } from '@/domain/practice/sessions/resolveReviewSession';
import { resolveTopicSession } from '@/domain/practice/sessions/resolveTopicSession';
import type { Attempt } from '@/domain/records/attempt';
import { formatDateKey } from '@/domain/records/formatDateKey';
import { useCompletePlanTask } from '@/hooks/plans/useCompletePlanTask';
import type { PracticeSessionParams } from '@/navigation/routes';
import { createId } from '@/services/createId';
import { playHaptic } from '@/services/playHaptic';

import { useDailySet } from './useDailySet';
import { useSessionProgress } from './useSessionProgress';

function resolveNonDailySession(params: PracticeSessionParams, attempts: readonly Attempt[]) {
  if (params.mode === 'daily') return null;
  return params.mode === 'topic'
    ? resolveTopicSession(params.topicId, attempts, questionTemplates)
    : resolveReviewSession(attempts, questionTemplates, findFormula);
}

export function usePracticeSession(params: PracticeSessionParams) {
  const store = useStoreApi();
  const { clock } = useServices();
  const completePlanTask = useCompletePlanTask();

  // Both are fixed at mount, so that neither midnight nor the last answer replaces the session.
  const [openedDate] = useState(() => formatDateKey(clock.now()));
  const [nonDailySession] = useState(() =>
    resolveNonDailySession(params, store.getState().attempts),
  );
  const dailySet = useDailySet(openedDate);
  const session = nonDailySession ?? dailySet;
  const { seed } = session;
  const progress = useSessionProgress(session);
  const [questionIndex, setQuestionIndex] = useState(() => findOpenQuestionIndex(progress));
  const [isQuestionReopened, setIsQuestionReopened] = useState(false);

  function recordGrade(question: Question, grade: Grade) {
    const { upsertRecords } = store.getState();
    const attempt: Attempt = {
      ...grade,
      id: createId(),
      questionId: question.id,
      topicId: question.topicId,
      hintShown: progress[questionIndex].status === 'hinted',
      seed,
      createdAt: clock.now().toISOString(),
    };
    upsertRecords('attempts', [attempt]);
    playHaptic();

    const questionIds = progress.map(({ questionId }) => questionId);
    const nextProgress = getSessionProgress({ seed, questionIds }, store.getState().attempts);
    if (params.mode === 'daily') {
      const state = getDailySetState(nextProgress);
      const hasAdvanced = dailySet.state !== 'done' && state !== dailySet.state;
      if (hasAdvanced) upsertRecords('dailySets', [{ ...dailySet, state }]);
    } else if (params.mode === 'topic' && nextProgress.every(isQuestionFinished)) {
      const { topicId, planTaskId } = params;
      completePlanTask({ topicId, activity: 'practice', planTaskId });
    }
  }

  function reopenQuestion(index: number) {
    setQuestionIndex(index);
    setIsQuestionReopened(true);
  }

  /** Shows the summary when every question is finished. */
  function showNextQuestion() {
    setQuestionIndex(findOpenQuestionIndex(progress));
    setIsQuestionReopened(false);
  }

  return {
    seed,
    progress,
    /** Equals `progress.length` while the summary is shown. */
    questionIndex,
    /** True while a question is open from the summary. */
    isQuestionReopened,
    recordGrade,
    reopenQuestion,
    showNextQuestion,
  };
}
