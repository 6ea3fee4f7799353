import { useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useStoreApi } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';
import type { ImportError } from '@/domain/export/importError';
import type { ImportPlan } from '@/domain/export/planImport';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';
import { prepareImport } from '@/store/prepareImport';
import { upsertUserData } from '@/store/upsertUserData';

export type ImportPreview =
  | { ok: true; fileName: string; plan: ImportPlan }
  | { ok: false; fileName?: string; error: ImportError };

export type DataImport = ReturnType<typeof useDataImport>;

export function useDataImport() {
  const { filePicker } = useServices();
  const store = useStoreApi();
  const { showToast } = useToast();
  const { requestPermission } = useReminderPermission();
  const [isReading, setIsReading] = useState(false);
  // `preview` outlives `isPreviewOpen`, so that the sheet keeps its content while it closes.
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  async function loadPreview(): Promise<ImportPreview | null> {
    const file = await filePicker.pickFile();
    if (!file) return null;
    const result = await prepareImport(store, file);
    // A copy that cannot be removed does not affect the import, and Reset tries again.
    await filePicker.removeCachedFiles().catch(() => undefined);
    return { ...result, fileName: file.name };
  }

  async function chooseFile() {
    setIsReading(true);
    const nextPreview = await loadPreview().catch((): ImportPreview => ({
      ok: false,
      error: { code: 'unreadable' },
    }));
    setIsReading(false);
    if (!nextPreview) return;
    setPreview(nextPreview);
    setIsPreviewOpen(true);
  }

  const closePreview = () => setIsPreviewOpen(false);

  async function applyImport({ changes }: ImportPlan) {
    closePreview();
    const isSaved = await upsertUserData(store, changes);
    if (isSaved) showToast({ message: 'Import complete', tone: 'success' });
    if (changes.settings.reminderTime) await requestPermission();
  }

  return { isReading, preview, isPreviewOpen, chooseFile, applyImport, closePreview };
}
