import {
  ENTITY_NAMES,
  type CollectionName,
  type EntityName,
  type UserData,
} from '@/domain/records/entities';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { EntityTable } from './EntityTable';
import { APP_KEY_PREFIX, getShardKey } from './storageKeys';

type Tables = { [Name in EntityName]: EntityTable<Name> };

/** Whether the keys already in storage are loaded or removed. */
type OpenMode = 'load' | 'truncate';

/** The eight tables. Changes apply to memory at once and reach storage in `synchronizeStorage`. */
export class Database {
  private readonly tables: Tables;
  /** Applied over the stored settings if those become readable only after a change. */
  private settingsPatch: Partial<Settings> = {};
  /** Separate from settingsPatch, because Onboarding also shows while stored settings are unreadable. */
  private onboardingPatch: Partial<Settings> = {};
  private isOpen = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly openMode: OpenMode,
  ) {
    this.tables = {
      settings: new EntityTable(storage, 'settings', (stored) => ({
        ...stored,
        ...(stored.onboarded ? {} : this.onboardingPatch),
        ...this.settingsPatch,
      })),
      lessonProgress: new EntityTable(storage, 'lessonProgress'),
      solveRecords: new EntityTable(storage, 'solveRecords'),
      labPresets: new EntityTable(storage, 'labPresets'),
      attempts: new EntityTable(storage, 'attempts'),
      dailySets: new EntityTable(storage, 'dailySets'),
      examPlans: new EntityTable(storage, 'examPlans'),
      planTasks: new EntityTable(storage, 'planTasks'),
    };
  }

  get unreadEntities(): readonly EntityName[] {
    if (!this.isOpen && this.openMode === 'load') return ENTITY_NAMES;
    return ENTITY_NAMES.filter((name) => this.tables[name].hasUnreadShards);
  }

  getTable<Name extends CollectionName>(entity: Name): EntityTable<Name> {
    return this.tables[entity];
  }

  getUserData(): UserData {
    return {
      settings: this.tables.settings.records[0] ?? DEFAULT_SETTINGS,
      lessonProgress: this.tables.lessonProgress.records,
      solveRecords: this.tables.solveRecords.records,
      labPresets: this.tables.labPresets.records,
      attempts: this.tables.attempts.records,
      dailySets: this.tables.dailySets.records,
      examPlans: this.tables.examPlans.records,
      planTasks: this.tables.planTasks.records,
    };
  }

  updateSettings(patch: Partial<Settings>): void {
    this.settingsPatch = { ...this.settingsPatch, ...patch };
    this.upsertSettings(patch);
  }

  completeOnboarding(stage: Settings['stage']): void {
    this.onboardingPatch = { stage, onboarded: true };
    this.upsertSettings(this.onboardingPatch);
  }

  /**
   * Reads the unread keys, then writes the changed ones. Calls must not overlap.
   * Resolves to false if a change could not be written.
   */
  async synchronizeStorage(): Promise<boolean> {
    const tables = Object.values(this.tables);
    this.isOpen ||= await this.openTables();
    if (!this.isOpen) return this.openMode === 'load' && !tables.some((table) => table.hasChanges);

    const results = await Promise.all(
      tables.map(async (table) => {
        await table.readShards();
        return table.writeShards();
      }),
    );
    return results.every(Boolean);
  }

  /** Cancels every write that has not started. */
  close(): void {
    ENTITY_NAMES.forEach((name) => this.tables[name].close());
  }

  private upsertSettings(patch: Partial<Settings>): void {
    this.tables.settings.upsertRecords([{ ...this.getUserData().settings, ...patch }]);
  }

  /** Resolves to false on a storage failure, after which no key may be written. */
  private async openTables(): Promise<boolean> {
    try {
      const keys = await this.storage.getAllKeys();
      if (this.openMode === 'truncate') await this.removeAppKeys(keys);
      else ENTITY_NAMES.forEach((name) => this.tables[name].registerShards(keys));
      return true;
    } catch {
      return false;
    }
  }

  private async removeAppKeys(keys: readonly string[]): Promise<void> {
    // Settings go last, so that an interrupted reset does not look like a fresh install.
    const settingsKey = getShardKey('settings', 0);
    for (const key of keys) {
      if (key.startsWith(APP_KEY_PREFIX) && key !== settingsKey) await this.storage.removeItem(key);
    }
    await this.storage.removeItem(settingsKey);
  }
}
