import { ENTITY_NAMES, type UserData } from '@/domain/records/entities';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createAppStore, type AppStore } from '@/store/createAppStore';
import type { PartialUserData } from '@/store/upsertUserData';

import { seedStorage } from '../../dev/seedStorage';
import { createMemoryStorage } from '../fakes/createMemoryStorage';

/** Loads a new store from `storage`, as a restart of the app does. */
export async function openStore(storage: KeyValueStorage): Promise<AppStore> {
  const store = createAppStore(storage);
  await store.getState().synchronizeStorage();
  return store;
}

/** Loads a new store from a storage that holds `data` and fails every call of `operation`. */
export async function openFailingStore(
  operation: 'read' | 'write' | 'listKeys',
  data: PartialUserData = {},
) {
  const storage = createMemoryStorage();
  await seedStorage(storage, data);
  storage.failures[operation] = true;
  return { storage, store: await openStore(storage) };
}

/** Returns the eight entities that a restart would load. */
export async function loadUserData(storage: KeyValueStorage): Promise<UserData> {
  const state = (await openStore(storage)).getState();
  return Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, state[entity]])) as UserData;
}
