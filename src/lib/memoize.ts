/** Bounds the memory that a column of values which never repeat can take. */
const MAX_CACHE_SIZE = 20_000;

/** Caches `compute` by its argument. A column repeats the same few dates, names and rates thousands of times. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cached = cache.get(key);
    if (cached !== undefined) return cached;
    const value = compute(key);
    if (cache.size < MAX_CACHE_SIZE) cache.set(key, value);
    return value;
  };
}
