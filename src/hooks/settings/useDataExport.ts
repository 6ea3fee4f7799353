import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useAppStore, useStoreApi } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import { createExportFile, type ExportFormat } from '@/domain/export/createExportFile';
import { hasExportableData } from '@/domain/export/hasExportableData';

export function useDataExport() {
  const { clock, fileSharer } = useServices();
  const store = useStoreApi();
  const { showToast } = useToast();
  const hasData = useAppStore(hasExportableData);
  const hasAttempts = useAppStore((state) => state.attempts.length > 0);
  // Android rejects a second share request while the first is open.
  const [isSharing, setIsSharing] = useState(false);

  async function exportData(format: ExportFormat) {
    setIsSharing(true);
    try {
      await store.getState().synchronizeStorage();
      const state = store.getState();
      await fileSharer.shareFile(createExportFile(format, state, clock.now()));
      if (state.unreadEntities.length > 0) {
        showToast({
          message: 'This export is incomplete. Restart Fulcrum and export again.',
          tone: 'error',
        });
      }
    } catch {
      showToast({
        message: 'Couldn’t export. Check your free storage and try again.',
        tone: 'error',
      });
    }
    setIsSharing(false);
  }

  return { hasData, hasAttempts, isSharing, exportData };
}
