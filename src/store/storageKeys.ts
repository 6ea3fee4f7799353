import { FORMAT_VERSION, type EntityName } from '@/domain/records/entities';

export const APP_KEY_PREFIX = 'fulcrum:';

export function getShardKey(entity: EntityName, shardIndex: number): string {
  const baseKey = `${APP_KEY_PREFIX}v${FORMAT_VERSION}:${entity}`;
  return shardIndex === 0 ? baseKey : `${baseKey}:${shardIndex}`;
}

/** Returns the indexes of the entity's shards among `keys`, in ascending order. */
export function findShardIndexes(entity: EntityName, keys: readonly string[]): number[] {
  const pattern = new RegExp(`^${getShardKey(entity, 0)}(?::([1-9]\\d*))?$`);
  return keys
    .flatMap((key) => {
      const match = pattern.exec(key);
      return match ? [Number(match[1] ?? 0)] : [];
    })
    .sort((left, right) => left - right);
}

/** Returns a backup key for `shardKey` that is not among `keys`. */
export function findUnusedBackupKey(shardKey: string, keys: readonly string[]): string {
  let backupNumber = 1;
  while (keys.includes(`${shardKey}:backup:${backupNumber}`)) backupNumber += 1;
  return `${shardKey}:backup:${backupNumber}`;
}
