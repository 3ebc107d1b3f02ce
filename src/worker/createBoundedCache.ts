/** Holds what a job prepares once and then uses for each of its chunks. */
export type BoundedCache<Value> = {
  prepareValue(key: string, createValue: () => Value): Value;
  /** Throws when `key` has not been prepared, or has been evicted since. */
  getValue(key: string): Value;
};

/** Evicts the least recently used value once it holds more than `capacity`. */
export function createBoundedCache<Value>(capacity: number): BoundedCache<Value> {
  const values = new Map<string, Value>();

  function prepareValue(key: string, createValue: () => Value): Value {
    const value = values.get(key) ?? createValue();
    // A Map iterates in insertion order, so the first key is the least recently used one.
    values.delete(key);
    values.set(key, value);
    if (values.size > capacity) {
      const [oldestKey] = values.keys();
      values.delete(oldestKey);
    }
    return value;
  }

  return {
    prepareValue,
    getValue: key =>
      prepareValue(key, () => {
        throw new Error(`The worker has no prepared value for key ${key}`);
      }),
  };
}
