/** The returned function creates the value on its first call. */
export function memoize<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
