import type { ImportError } from '@/domain/export/importError';
import { planImport, type ImportPlan } from '@/domain/export/planImport';
import { readExportFile } from '@/domain/export/readExportFile';
import type { PickedFile } from '@/services/filePicker';

import type { AppStore } from './createAppStore';

type PrepareImportResult = { ok: true; plan: ImportPlan } | { ok: false; error: ImportError };

/** Reads `file` and compares it with the stored records, without changing them. */
export async function prepareImport(
  store: AppStore,
  file: PickedFile,
): Promise<PrepareImportResult> {
  const result = await readExportFile(file);
  if (!result.ok) return result;

  await store.getState().synchronizeStorage();
  const state = store.getState();
  // An unread record would count as new, and the file's older copy would overwrite it.
  if (state.unreadEntities.length > 0) return { ok: false, error: { code: 'storageUnreadable' } };
  return { ok: true, plan: planImport(state, result.data) };
}
