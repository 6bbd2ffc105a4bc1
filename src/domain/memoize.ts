const MAX_CACHE_SIZE = 20_000;

/** Caches `compute` by argument. For pure functions called once per item. */
export function memoize<Key, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) {
        cache.clear();
      }
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}
