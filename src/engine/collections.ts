/** A `Map` or a `WeakMap`. */
type MapLike<Key, Value> = {
  has(key: Key): boolean;
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
};

/** Returns the value at `key`, after inserting the result of `createValue` if there is none. */
export function getOrInsert<Key, Value>(
  map: MapLike<Key, Value>,
  key: Key,
  createValue: () => NoInfer<Value>,
): Value {
  if (!map.has(key)) {
    map.set(key, createValue());
  }
  return map.get(key) as Value;
}

export function listDistinct<Item>(items: Item[]): Item[] {
  return Array.from(new Set(items));
}

/** Searches breadth first, and lists each item once. It stops expanding at `maxCount` items. */
export function listReachable<Item>(
  starts: Item[],
  listNext: (item: Item) => Item[],
  maxCount = Infinity,
): Item[] {
  const items = new Set(starts);
  // Iterating a Set also visits the entries that are added meanwhile.
  items.forEach(item => {
    if (items.size < maxCount) {
      listNext(item).forEach(next => items.add(next));
    }
  });
  return Array.from(items);
}

/** Counts the leading items, or code units, that are the same in both. */
export function countCommonPrefix<Item>(left: ArrayLike<Item>, right: ArrayLike<Item>): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length++;
  }
  return length;
}

export function compareIndexes(left: number, right: number): number {
  return left - right;
}

/** Returns each of `indexes` once, in ascending order. */
export function listSortedIndexes(indexes: Iterable<number>): number[] {
  return Array.from(new Set(indexes)).sort(compareIndexes);
}
