import { useStoreApi } from '@/contexts/StoreContext';
import { selectCompletedTasks, type FinishedActivity } from '@/domain/plans/selectCompletedTasks';
import { useToday } from '@/hooks/useToday';

export function useCompletePlanTask() {
  const store = useStoreApi();
  const today = useToday();

  return (activity: FinishedActivity) => {
    const { planTasks, upsertRecords } = store.getState();
    upsertRecords(
      'planTasks',
      selectCompletedTasks(planTasks, activity, today).map((task) => ({ ...task, done: true })),
    );
  };
}
