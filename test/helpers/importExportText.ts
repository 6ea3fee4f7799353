import { parseJsonExport } from '@/domain/export/parseJsonExport';
import { planImport, type ImportPlan } from '@/domain/export/planImport';
import type { AppStore } from '@/store/createAppStore';
import { upsertUserData } from '@/store/upsertUserData';

/** Parses, merges and stores an export without the preview sheet. */
export async function importExportText(store: AppStore, text: string): Promise<ImportPlan> {
  const result = parseJsonExport(text);
  if (!result.ok) throw new Error(`parseJsonExport failed: ${JSON.stringify(result.error)}`);
  const plan = planImport(store.getState(), result.data);
  await upsertUserData(store, plan.changes);
  return plan;
}
