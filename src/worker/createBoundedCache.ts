/** Holds what a job prepares once and then uses for each of its chunks. */
type BoundedCache<Value> = {
  prepareValue(key: string, createValue: () => Value): Value;
  /** Undefined when `key` has not been prepared, or has been evicted since. */
  findValue(key: string): Value | undefined;
  deleteValue(key: string): void;
  clearValues(): void;
};

/** The values of every cache. Each cache is created once, when its module loads. */
const allValues: Map<string, unknown>[] = [];

export function clearBoundedCaches(): void {
  allValues.forEach(values => values.clear());
}

/** Evicts the least recently used value once it holds more than `capacity`. */
export function createBoundedCache<Value>(capacity: number): BoundedCache<Value> {
  const values = new Map<string, Value>();
  allValues.push(values);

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
    deleteValue: key => values.delete(key),
    clearValues: () => values.clear(),
    findValue(key) {
      const value = values.get(key);
      return value === undefined ? undefined : prepareValue(key, () => value);
    },
  };
}
