import { useMemo } from 'react';

import { findTopic } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';

/** Returns the plan's tasks whose topic is in the catalog. */
export function usePlanTasks(planId: string) {
  const planTasks = useAppStore((state) => state.planTasks);
  return useMemo(
    () => planTasks.filter((task) => task.planId === planId && findTopic(task.topicId)),
    [planTasks, planId],
  );
}
