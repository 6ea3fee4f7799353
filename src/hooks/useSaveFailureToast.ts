import { useEffect } from 'react';

import { useAppStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';

export function useSaveFailureToast() {
  const saveFailureCount = useAppStore((state) => state.saveFailureCount);
  const { showToast } = useToast();

  useEffect(() => {
    if (saveFailureCount > 0) showToast({ message: "Couldn't save", tone: 'error' });
  }, [saveFailureCount, showToast]);
}
