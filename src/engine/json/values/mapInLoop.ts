/**
 * `Array.prototype.map` for a recursive `transform`. Hermes allows fewer nested calls of native
 * methods than a document may have levels.
 */
export function mapInLoop<Item, Result>(
  items: Item[],
  transform: (item: Item) => Result,
): Result[] {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index++) {
    results.push(transform(items[index]));
  }
  return results;
}
