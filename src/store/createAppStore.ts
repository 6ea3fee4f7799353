import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  CollectionName,
  EntityName,
  EntityRecords,
  UserData,
} from '@/domain/records/entities';
import type { Settings } from '@/domain/records/settings';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { ReminderPermission } from '@/services/reminders';

import { Database } from './Database';

export type AppStoreState = UserData & {
  isLoaded: boolean;
  /** The entities that may lack records, because `synchronizeStorage` left a key of theirs unread. */
  unreadEntities: readonly EntityName[];
  /** Incremented by each save that leaves a change unwritten. */
  saveFailureCount: number;
  /** Mirrors the system's state and is not persisted. Null until it is known. */
  reminderPermission: ReminderPermission | null;
  setReminderPermission: (permission: ReminderPermission) => void;
  /**
   * Loads the keys that have not been read and writes unsaved changes. Each action below calls
   * it. Resolves to whether all changes are stored; never rejects.
   */
  synchronizeStorage: () => Promise<boolean>;
  updateSettings: (patch: Partial<Settings>) => void;
  /** Sets the first settings. Stored settings that become readable later take precedence. */
  completeOnboarding: (stage: Settings['stage']) => void;
  /** Appends each record, or replaces the record that has the same identity. */
  upsertRecords: <Name extends CollectionName>(
    entity: Name,
    records: readonly EntityRecords[Name][],
  ) => void;
  removeRecords: (entity: CollectionName, identities: readonly string[]) => void;
  resetData: () => void;
};

export type AppStore = StoreApi<AppStoreState>;

/** Creates an empty store. The first `synchronizeStorage` call loads it. */
export function createAppStore(storage: KeyValueStorage): AppStore {
  let database = new Database(storage, 'load');
  let lastRun = Promise.resolve(true);
  let isRunQueued = false;

  return createStore<AppStoreState>((set, get) => {
    async function runSynchronization(): Promise<boolean> {
      isRunQueued = false;
      // The first run makes two passes, so that one failed read does not lead to Onboarding.
      if (!get().isLoaded) await database.synchronizeStorage();
      const isSaved = await database.synchronizeStorage();
      set(({ saveFailureCount }) => ({
        ...database.getUserData(),
        isLoaded: true,
        unreadEntities: database.unreadEntities,
        saveFailureCount: saveFailureCount + (isSaved ? 0 : 1),
      }));
      return isSaved;
    }

    // Runs are serialized, and all calls made before a queued run starts share that run.
    function synchronizeStorage(): Promise<boolean> {
      if (!isRunQueued) lastRun = lastRun.then(runSynchronization);
      isRunQueued = true;
      return lastRun;
    }

    function commitChange(): void {
      set(database.getUserData());
      void synchronizeStorage();
    }

    return {
      ...database.getUserData(),
      isLoaded: false,
      unreadEntities: database.unreadEntities,
      saveFailureCount: 0,
      reminderPermission: null,
      setReminderPermission: (reminderPermission) => set({ reminderPermission }),
      synchronizeStorage,
      updateSettings(patch) {
        database.updateSettings(patch);
        commitChange();
      },
      completeOnboarding(stage) {
        database.completeOnboarding(stage);
        commitChange();
      },
      upsertRecords(entity, records) {
        database.getTable(entity).upsertRecords(records);
        commitChange();
      },
      removeRecords(entity, identities) {
        database.getTable(entity).removeRecords(identities);
        commitChange();
      },
      resetData() {
        database.close();
        database = new Database(storage, 'truncate');
        commitChange();
      },
    };
  });
}
