import { formatPointerLabel } from '../../models/labels';
import { truncateMiddle } from './truncateMiddle';

/** A pointer wraps in full up to this length. One member name can be megabytes long. */
const MAX_POINTER_LENGTH = 240;
const MAX_UNBROKEN_POINTER_LENGTH = 20;

export function formatLongPointer(pointer: string): string {
  return truncateMiddle(formatPointerLabel(pointer), MAX_POINTER_LENGTH);
}

/** A zero-width space before each token lets a long pointer wrap between tokens. */
export function formatWrappablePointer(pointer: string): string {
  const text = formatLongPointer(pointer);
  return text.length > MAX_UNBROKEN_POINTER_LENGTH ? text.replace(/(?!^)\//g, '\u200b/') : text;
}
