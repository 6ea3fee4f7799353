import { ENTITIES, type EntityName, type EntityRecords } from '@/domain/records/entities';
import { parseJson } from '@/domain/records/parseJson';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { findUnusedBackupKey, getShardKey } from './storageKeys';

const MAX_SHARD_RECORD_COUNT = 500;
/** In UTF-16 code units. Keeps a shard of large records far below Android's 2 MB read limit. */
const MAX_SHARD_LENGTH = 240_000;

/** The records stored under one key. */
export class Shard<Name extends EntityName> {
  readonly records = new Map<string, EntityRecords[Name]>();
  private readonly key: string;
  private serializedLength = 0;
  /** The stored text, while it contains data that did not load and has no backup. */
  private textToBackUp: string | null = null;
  private hasFailedRead = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly entity: Name,
    readonly index: number,
  ) {
    this.key = getShardKey(entity, index);
  }

  get isFull(): boolean {
    return this.records.size >= MAX_SHARD_RECORD_COUNT || this.serializedLength >= MAX_SHARD_LENGTH;
  }

  setRecord(identity: string, record: EntityRecords[Name]): void {
    if (!this.records.has(identity)) this.serializedLength += JSON.stringify(record).length;
    this.records.set(identity, record);
  }

  /** Loads the valid records. Rejects only when the storage read fails. */
  async read(): Promise<void> {
    const text = await this.readText();
    if (text === null) return;

    const { schema, getIdentity } = ENTITIES[this.entity];
    const values = parseJson(text);
    const isArray = Array.isArray(values);
    for (const value of isArray ? values : []) {
      if (schema.safeParse(value).success) this.records.set(getIdentity(value), value);
    }
    this.serializedLength = isArray ? text.length : 0;
    this.textToBackUp = isArray && this.records.size === values.length ? null : text;
  }

  async write(): Promise<void> {
    if (this.textToBackUp !== null) {
      const backupKey = findUnusedBackupKey(this.key, await this.storage.getAllKeys());
      await this.storage.setItem(backupKey, this.textToBackUp);
      this.textToBackUp = null;
    }
    const text = JSON.stringify([...this.records.values()]);
    this.serializedLength = text.length;
    if (this.records.size === 0) await this.storage.removeItem(this.key);
    else await this.storage.setItem(this.key, text);
  }

  private async readText(): Promise<string | null> {
    const text = await this.storage.getItem(this.key).catch((error: unknown) => {
      this.hasFailedRead = true;
      throw error;
    });
    // After a failed read, AsyncStorage on iOS returns null for the key although its file remains.
    if (text === null && this.hasFailedRead) {
      throw new Error(`Key "${this.key}" is missing after a failed read`);
    }
    return text;
  }
}
