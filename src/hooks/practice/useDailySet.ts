import { useMemo } from 'react';

import { questionTemplates } from '@/content/questionCatalog';
import { useAppStore } from '@/contexts/StoreContext';
import { resolveDailySet } from '@/domain/practice/sessions/dailySet';

/** `date` is 'yyyy-MM-dd'. Until its first answer, the set follows the stage and is not stored. */
export function useDailySet(date: string) {
  const stage = useAppStore((state) => state.settings.stage);
  const dailySets = useAppStore((state) => state.dailySets);
  return useMemo(
    () => resolveDailySet(date, stage, dailySets, questionTemplates),
    [date, stage, dailySets],
  );
}
