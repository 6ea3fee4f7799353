import { useMemo } from 'react';

import { findTopic } from '@/content/topicCatalog';
import { useAppStore } from '@/contexts/StoreContext';

/** Returns the plan's tasks whose topic is in the catalog, and the share of them that is done. */
export function usePlanTasks(planId: string | undefined) {
  const planTasks = useAppStore((state) => state.planTasks);
  return useMemo(() => {
    const tasks = planTasks.filter((task) => task.planId === planId && findTopic(task.topicId));
    const doneCount = tasks.filter((task) => task.done).length;
    return { tasks, doneCount, progress: doneCount / Math.max(1, tasks.length) };
  }, [planTasks, planId]);
}
