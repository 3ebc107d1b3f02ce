import { createBoundedCache } from './createBoundedCache';

/** An editor's text can be 5 MB, so a caller sends `text` only after a TEXT_MISS. */
export type TextReference = { textKey: string; text?: string };

export const TEXT_MISS = 'textMiss';

/** Calls `readValue` with the value of the referenced text, unless that text must be sent first. */
type TextCache<Value> = <Output>(
  reference: TextReference,
  readValue: (value: Value) => Output,
) => Output | typeof TEXT_MISS;

/** Holds what `createValue` derives from each of the `capacity` most recently used texts. */
export function createTextCache<Value>(
  capacity: number,
  createValue: (text: string) => Value,
): TextCache<Value> {
  const cache = createBoundedCache<Value>(capacity);
  return ({ textKey, text }, readValue) => {
    const value =
      text === undefined
        ? cache.findValue(textKey)
        : cache.prepareValue(textKey, () => createValue(text));
    return value === undefined ? TEXT_MISS : readValue(value);
  };
}
