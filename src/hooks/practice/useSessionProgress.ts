import { useMemo } from 'react';

import { findQuestionTemplate } from '@/content/questionCatalog';
import { useAppStore } from '@/contexts/StoreContext';
import {
  getSessionProgress,
  type PracticeSession,
} from '@/domain/practice/sessions/practiceSession';

/** Omits a question that the catalog lacks, as in a set imported from a newer version. */
export function useSessionProgress({ seed, questionIds }: PracticeSession) {
  const attempts = useAppStore((state) => state.attempts);
  return useMemo(
    () =>
      getSessionProgress({ seed, questionIds: questionIds.filter(findQuestionTemplate) }, attempts),
    [seed, questionIds, attempts],
  );
}
