/** Caches `compute` by key, and evicts the least recently used entry beyond `capacity`. */
export function memoizeRecent<Value>(capacity: number, compute: (key: string) => Value) {
  const cache = new Map<string, Value>();
  return (key: string): Value => {
    const value = cache.get(key) ?? compute(key);
    // A Map iterates in insertion order, so reinsertion marks the key as the most recent.
    cache.delete(key);
    cache.set(key, value);
    if (cache.size > capacity) {
      const [oldestKey] = cache.keys();
      cache.delete(oldestKey);
    }
    return value;
  };
}
