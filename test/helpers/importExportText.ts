import type { ImportPlan } from '@/domain/export/planImport';
import type { AppStore } from '@/store/createAppStore';
import { prepareImport } from '@/store/prepareImport';
import { upsertUserData } from '@/store/upsertUserData';

import { buildPickedFile } from '../builders/buildPickedFile';

/** Parses, merges and stores an export without the preview sheet. */
export async function importExportText(store: AppStore, text: string): Promise<ImportPlan> {
  const result = await prepareImport(store, buildPickedFile(text));
  if (!result.ok) throw new Error(`prepareImport failed: ${JSON.stringify(result.error)}`);
  await upsertUserData(store, result.plan.changes);
  return result.plan;
}
