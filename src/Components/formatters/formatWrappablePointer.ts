import { formatLongPointer } from './formatLongPointer';

const MAX_UNBROKEN_POINTER_LENGTH = 20;

/** A zero-width space before each token lets a long pointer wrap between tokens. */
export function formatWrappablePointer(pointer: string): string {
  const text = formatLongPointer(pointer);
  return text.length > MAX_UNBROKEN_POINTER_LENGTH ? text.replace(/(?!^)\//g, '\u200b/') : text;
}
