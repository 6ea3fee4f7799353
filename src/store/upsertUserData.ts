import { COLLECTION_NAMES, type Collections } from '@/domain/records/entities';
import type { Settings } from '@/domain/records/settings';

import type { AppStore } from './createAppStore';

export type PartialUserData = Partial<Collections> & { settings?: Partial<Settings> };

/** Upserts records of several entities. Resolves to whether they reached storage. */
export function upsertUserData(store: AppStore, data: PartialUserData): Promise<boolean> {
  const { upsertRecords, updateSettings, synchronizeStorage } = store.getState();
  COLLECTION_NAMES.forEach((entity) => upsertRecords(entity, data[entity] ?? []));
  if (data.settings) updateSettings(data.settings);
  return synchronizeStorage();
}
