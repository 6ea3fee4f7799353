import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createAppStore } from '@/store/createAppStore';
import { upsertUserData, type PartialUserData } from '@/store/upsertUserData';

/** Writes `data` to `storage` through the real store, and so in the real format. */
export async function seedStorage(storage: KeyValueStorage, data: PartialUserData): Promise<void> {
  const isSaved = await upsertUserData(createAppStore(storage), data);
  if (!isSaved) throw new Error('seedStorage could not write to storage');
}
