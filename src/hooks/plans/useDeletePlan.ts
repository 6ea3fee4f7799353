import { useStoreApi } from '@/contexts/StoreContext';

export function useDeletePlan() {
  const store = useStoreApi();
  return (planId: string) => {
    const { planTasks, removeRecords } = store.getState();
    removeRecords('examPlans', [planId]);
    removeRecords(
      'planTasks',
      planTasks.filter((task) => task.planId === planId).map((task) => task.id),
    );
  };
}
