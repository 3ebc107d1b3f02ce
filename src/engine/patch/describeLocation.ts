import { clipText } from '../json/clipText';
import { formatPointer } from '../pointer/formatPointer';

const MAX_POINTER_LENGTH = 120;

/** Names a location in a message. */
export function describeLocation(tokens: string[]): string {
  return tokens.length === 0 ? 'the root' : clipText(formatPointer(tokens), MAX_POINTER_LENGTH);
}
