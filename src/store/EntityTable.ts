import { ENTITIES, type EntityName, type EntityRecords } from '@/domain/records/entities';
import { isMoreAdvanced } from '@/domain/records/isMoreAdvanced';
import type { KeyValueStorage } from '@/services/keyValueStorage';

import { Shard } from './Shard';
import { findShardIndexes } from './storageKeys';

/** Combines a stored record with the in-memory record of the same identity. */
type MergeRecord<EntityRecord> = (stored: EntityRecord, current: EntityRecord) => EntityRecord;

/** One entity's records in memory, and the shards that store them. */
export class EntityTable<Name extends EntityName> {
  /** In insertion order. Replaced, never mutated, so that it can serve as React state. */
  records: EntityRecords[Name][] = [];

  private readonly recordsByIdentity = new Map<string, EntityRecords[Name]>();
  /** A record has several shards only if it was saved again after a storage failure. */
  private readonly shardsByIdentity = new Map<string, Shard<Name>[]>();
  private readonly changedIdentities = new Set<string>();
  /** Kept after the removal is written, because an unread shard may hold another copy. */
  private readonly removedIdentities = new Set<string>();
  private readonly unreadShards = new Set<Shard<Name>>();
  private readonly dirtyShards = new Set<Shard<Name>>();
  private lastShard: Shard<Name>;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly entity: Name,
    private readonly mergeRecord: MergeRecord<EntityRecords[Name]> = (stored, current) =>
      isMoreAdvanced(entity, stored, current) ? stored : current,
  ) {
    this.lastShard = new Shard(storage, entity, 0);
  }

  /** Whether a change has yet to be applied to a shard. */
  get hasChanges(): boolean {
    return this.changedIdentities.size > 0;
  }

  get hasUnreadShards(): boolean {
    return this.unreadShards.size > 0;
  }

  upsertRecords(records: readonly EntityRecords[Name][]): void {
    if (records.length === 0) return;
    for (const record of records) {
      const identity = ENTITIES[this.entity].getIdentity(record);
      this.recordsByIdentity.set(identity, record);
      this.changedIdentities.add(identity);
    }
    const isAppendOnly = this.recordsByIdentity.size === this.records.length + records.length;
    if (isAppendOnly) this.records = this.records.concat(records);
    else this.rebuildRecords();
  }

  removeRecords(identities: readonly string[]): void {
    for (const identity of identities) {
      if (!this.recordsByIdentity.delete(identity)) continue;
      this.changedIdentities.add(identity);
      this.removedIdentities.add(identity);
    }
    if (this.recordsByIdentity.size !== this.records.length) this.rebuildRecords();
  }

  /** Marks the entity's shards among `keys` as unread. Must precede the first write. */
  registerShards(keys: readonly string[]): void {
    for (const index of findShardIndexes(this.entity, keys)) {
      this.lastShard = new Shard(this.storage, this.entity, index);
      this.unreadShards.add(this.lastShard);
    }
  }

  /** Merges unread shards into memory. A shard whose read fails stays unread. */
  async readShards(): Promise<void> {
    const shards = [...this.unreadShards];
    const results = await Promise.allSettled(shards.map((shard) => shard.read()));
    const loadedShards = shards.filter((_, index) => results[index].status === 'fulfilled');
    loadedShards.forEach((shard) => this.mergeShard(shard));
    if (loadedShards.length > 0) this.rebuildRecords();
  }

  /** Resolves to false if a change could not be written; the next call retries it. */
  async writeShards(): Promise<boolean> {
    this.applyChangesToShards();
    let isSaved = !this.hasChanges;
    for (const shard of this.dirtyShards) {
      if (this.isClosed) break;
      try {
        await shard.write();
        this.dirtyShards.delete(shard);
      } catch {
        isSaved = false;
      }
    }
    return isSaved;
  }

  /** Cancels every write that has not started. */
  close(): void {
    this.isClosed = true;
  }

  private rebuildRecords(): void {
    this.records = Array.from(this.recordsByIdentity.values());
  }

  private mergeShard(shard: Shard<Name>): void {
    this.unreadShards.delete(shard);
    shard.records.forEach((stored, identity) => {
      const otherShards = this.shardsByIdentity.get(identity);
      this.shardsByIdentity.set(identity, otherShards ? [...otherShards, shard] : [shard]);

      const current = this.recordsByIdentity.get(identity);
      if (current) this.recordsByIdentity.set(identity, this.mergeRecord(stored, current));
      else if (this.removedIdentities.has(identity)) this.changedIdentities.add(identity);
      else this.recordsByIdentity.set(identity, stored);
    });
  }

  private applyChangesToShards(): void {
    for (const identity of this.changedIdentities) {
      const record = this.recordsByIdentity.get(identity);
      if (record && !this.shardsByIdentity.has(identity)) {
        // Writing an unread shard would destroy its stored records.
        if (this.unreadShards.has(this.lastShard)) continue;
        this.assignShard(identity);
      }
      for (const shard of this.shardsByIdentity.get(identity) ?? []) {
        if (record) shard.setRecord(identity, record);
        else shard.records.delete(identity);
        this.dirtyShards.add(shard);
      }
      if (!record) this.shardsByIdentity.delete(identity);
      this.changedIdentities.delete(identity);
    }
  }

  /** Only the last shard takes new records, so a restart preserves insertion order. */
  private assignShard(identity: string): void {
    if (this.lastShard.isFull) {
      this.lastShard = new Shard(this.storage, this.entity, this.lastShard.index + 1);
    }
    this.shardsByIdentity.set(identity, [this.lastShard]);
  }
}
