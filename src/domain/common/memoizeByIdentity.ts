/** Caches `compute` for each key object, for as long as that object is reachable. */
export function memoizeByIdentity<Key extends object, Value extends object>(
  compute: (key: Key) => Value,
) {
  const cache = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const cachedValue = cache.get(key);
    if (cachedValue) return cachedValue;
    const value = compute(key);
    cache.set(key, value);
    return value;
  };
}
