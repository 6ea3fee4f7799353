import type { KeyValueStorage } from '@/services/keyValueStorage';

/** Android cannot read back a larger value. */
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

/** `true` fails every key; a predicate fails the keys that it matches. */
type FailureMode = boolean | ((key: string) => boolean);

type MemoryStorage = KeyValueStorage & {
  /** The stored text. Set an entry directly to simulate corruption. */
  items: Map<string, string>;
  failures: { read: FailureMode; write: FailureMode; remove: FailureMode; listKeys: boolean };
  /** Every successful `setItem` call, in order. */
  writes: { key: string; byteCount: number }[];
};

export function createMemoryStorage(initialItems: Record<string, string> = {}): MemoryStorage {
  const items = new Map(Object.entries(initialItems));
  const writes: MemoryStorage['writes'] = [];
  const failures: MemoryStorage['failures'] = {
    read: false,
    write: false,
    remove: false,
    listKeys: false,
  };

  function checkOperation(operation: 'read' | 'write' | 'remove', key: string, value = '') {
    const mode = failures[operation];
    if (typeof mode === 'function' ? mode(key) : mode) {
      throw new Error(`Simulated ${operation} failure for key "${key}"`);
    }
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
      throw new Error(`Value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`);
    }
  }

  return {
    items,
    failures,
    writes,
    async getItem(key) {
      checkOperation('read', key, items.get(key));
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      checkOperation('write', key, value);
      items.set(key, value);
      writes.push({ key, byteCount: Buffer.byteLength(value) });
    },
    async removeItem(key) {
      checkOperation('remove', key);
      items.delete(key);
    },
    async getAllKeys() {
      if (failures.listKeys) throw new Error('Simulated getAllKeys failure');
      return [...items.keys()].sort();
    },
  };
}
