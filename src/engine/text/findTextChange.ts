import type { TextChange } from './applyTextChanges';
import { alignToCodePoint } from './clipText';

const MAX_BLOCK_LENGTH = 65_536;

/**
 * Returns the greatest length up to `maxLength` whose blocks are all equal. Comparing blocks is
 * native, where a loop over the code units of 5 MB would stall the main thread on Hermes.
 */
function measureEqualBlocks(
  maxLength: number,
  isBlockEqual: (startLength: number, endLength: number) => boolean,
): number {
  let length = 0;
  for (let blockLength = MAX_BLOCK_LENGTH; blockLength >= 1; blockLength /= 2) {
    while (length + blockLength <= maxLength && isBlockEqual(length, length + blockLength)) {
      length += blockLength;
    }
  }
  return length;
}

/** Returns the shortest single change that turns `text` into `newText`, in whole code points. */
export function findTextChange(text: string, newText: string): TextChange {
  const maxLength = Math.min(text.length, newText.length);
  const prefixLength = measureEqualBlocks(
    maxLength,
    (start, end) => text.slice(start, end) === newText.slice(start, end),
  );
  const startOffset = alignToCodePoint(text, prefixLength);
  const suffixLength = measureEqualBlocks(
    maxLength - startOffset,
    (start, end) =>
      text.slice(text.length - end, text.length - start) ===
      newText.slice(newText.length - end, newText.length - start),
  );
  const suffixOffset = text.length - suffixLength;
  const isInsidePair = alignToCodePoint(text, suffixOffset) !== suffixOffset;
  const endOffset = isInsidePair ? suffixOffset + 1 : suffixOffset;
  const newEndOffset = endOffset + newText.length - text.length;
  return { startOffset, endOffset, text: newText.slice(startOffset, newEndOffset) };
}
