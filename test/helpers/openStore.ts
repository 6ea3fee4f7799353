import { ENTITY_NAMES, type UserData } from '@/domain/records/entities';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { createAppStore, type AppStore } from '@/store/createAppStore';

/** Loads a new store from `storage`, as a restart of the app does. */
export async function openStore(storage: KeyValueStorage): Promise<AppStore> {
  const store = createAppStore(storage);
  await store.getState().synchronizeStorage();
  return store;
}

/** Returns the eight entities that a restart would load. */
export async function loadUserData(storage: KeyValueStorage): Promise<UserData> {
  const state = (await openStore(storage)).getState();
  return Object.fromEntries(ENTITY_NAMES.map((entity) => [entity, state[entity]])) as UserData;
}
