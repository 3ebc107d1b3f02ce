import { findNextBracket, isOpeningBracket } from './scanner';

/** Returns the nesting depth of a valid text: 0 for a scalar, 1 for `[]`. */
export function measureDepth(text: string): number {
  let depth = 0;
  let maxDepth = 0;
  let offset = findNextBracket(text, 0);
  while (offset < text.length) {
    depth += isOpeningBracket(text[offset]) ? 1 : -1;
    maxDepth = Math.max(maxDepth, depth);
    offset = findNextBracket(text, offset + 1);
  }
  return maxDepth;
}
