/** Yields the same items, and produces the next one while the caller handles the current one. */
export async function* prefetchItems<Item>(items: AsyncGenerator<Item>): AsyncGenerator<Item> {
  let result = await items.next();
  while (!result.done) {
    const nextResult = items.next();
    // A caller that stops early never awaits it, and must not cause an unhandled rejection.
    nextResult.catch(() => undefined);
    yield result.value;
    result = await nextResult;
  }
}
