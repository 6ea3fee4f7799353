import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';

/** Returns a function that removes the stored records and the cached files that copy them. */
export function useDataReset() {
  const { filePicker, fileSharer } = useServices();
  const resetData = useAppStore((state) => state.resetData);
  const { showToast } = useToast();

  return () => {
    resetData();
    Promise.all([fileSharer.removeCachedFiles(), filePicker.removeCachedFiles()]).catch(() =>
      showToast({ message: 'Couldn’t delete temporary files', tone: 'error' }),
    );
  };
}
