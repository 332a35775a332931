/** Bounds the memory that a column of values which never repeat can take. */
const MAX_CACHE_SIZE = 20_000;

/** Caches `compute` by its argument. A column repeats the same few dates, names and rates thousands of times, often in a row. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  let lastKey: Key | undefined;
  let lastValue: Value | undefined;
  return (key) => {
    if (key === lastKey && lastValue !== undefined) return lastValue;
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      if (cache.size < MAX_CACHE_SIZE) cache.set(key, value);
    }
    lastKey = key;
    lastValue = value;
    return value;
  };
}
