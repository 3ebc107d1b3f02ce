import { TEXT_MISS, type TextReference } from '../../worker/createTextCache';

/**
 * A text that may not be stored. Equal keys mean equal texts. `toJSON` returns the key, so that the
 * cache key of a query whose argument holds the text stays short.
 */
export type KeyedText = { key: string; text: string; toJSON(): string };

/** Runs a task that reads a `createTextCache`. If the worker does not hold the text, it is sent. */
export async function runTextTask<Output>(
  { key: textKey, text }: KeyedText,
  runTask: (reference: TextReference) => Promise<Output | typeof TEXT_MISS>,
): Promise<Output> {
  const output = await runTask({ textKey });
  return output === TEXT_MISS ? (runTask({ textKey, text }) as Promise<Output>) : output;
}
