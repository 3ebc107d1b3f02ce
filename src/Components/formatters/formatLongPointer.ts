import { formatPointer } from './formatPointer';
import { truncateMiddle } from './truncateMiddle';

/** A pointer wraps in full up to this length. One member name can be megabytes long. */
const MAX_POINTER_LENGTH = 240;

export function formatLongPointer(pointer: string): string {
  return truncateMiddle(formatPointer(pointer), MAX_POINTER_LENGTH);
}
