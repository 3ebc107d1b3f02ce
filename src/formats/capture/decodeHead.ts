import { tryDecodeUtf8 } from '../../models/utf8';

const MAX_ASCII_BYTE = 0x7f;

/** The first bytes of a file, without a byte order mark and leading whitespace. Empty unless UTF-8. */
export function decodeHead(head: Uint8Array): string {
  // The head can end inside a character, but never inside an ASCII one.
  let endOffset = head.length;
  while (endOffset > 0 && head[endOffset - 1] > MAX_ASCII_BYTE) {
    endOffset -= 1;
  }
  return tryDecodeUtf8(head.subarray(0, endOffset))?.trimStart() ?? '';
}
