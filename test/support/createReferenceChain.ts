/** Each of `length` definitions refers to the next one through `link`. The last requires a string. */
export function createReferenceChain(length, link) {
  const definitions = Array.from({ length }, (_, index) => [
    index,
    link({ $ref: `#/$defs/${index + 1}` }),
  ]);
  return {
    $ref: '#/$defs/0',
    $defs: { ...Object.fromEntries(definitions), [length]: { type: 'string' } },
  };
}
