import { useCallback } from 'react';

import { useStoreApi } from '@/contexts/StoreContext';
import { selectCompletedTasks, type FinishedActivity } from '@/domain/plans/selectCompletedTasks';

import { useToday } from '../useToday';

export function useCompletePlanTask() {
  const store = useStoreApi();
  const today = useToday();

  return useCallback(
    (activity: FinishedActivity) => {
      const { planTasks, upsertRecords } = store.getState();
      const tasks = selectCompletedTasks(planTasks, activity, today);
      upsertRecords(
        'planTasks',
        tasks.map((task) => ({ ...task, done: true })),
      );
    },
    [store, today],
  );
}
