import { useStoreApi } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';

/**
 * The returned function runs its action only if every stored task is loaded. An edit would
 * duplicate an unread task, and a deletion would orphan it.
 */
export function useUnreadTasksGuard() {
  const store = useStoreApi();
  const { showToast } = useToast();
  const hasUnreadTasks = () => store.getState().unreadEntities.includes('planTasks');

  return async (action: () => void) => {
    if (hasUnreadTasks()) await store.getState().synchronizeStorage();
    if (!hasUnreadTasks()) return action();
    showToast({
      message: 'Couldn’t read this plan’s tasks. Restart Fulcrum and try again.',
      tone: 'error',
    });
  };
}
