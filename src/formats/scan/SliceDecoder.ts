import { removeBom } from '../../engine/json/repair/repairs';
import { decodeUtf8Leniently, tryDecodeUtf8 } from '../../models/utf8';
import { concatenateBytes } from '../concatenateBytes';

/** Stands for bytes that are not UTF-8. It is a lone surrogate, which no valid bytes decode to. */
export const INVALID_BYTES_MARKER = '\ud800';

const REPLACEMENT_CHARACTER = '\ufffd';
const MAX_CHARACTER_BYTES = 4;

/** Returns where the last character starts, since the next slice may hold the rest of it. */
function findLastCharacter(bytes: Uint8Array): number {
  const minOffset = Math.max(bytes.length - MAX_CHARACTER_BYTES, 0);
  for (let offset = bytes.length - 1; offset >= minOffset && bytes[offset] >= 0x80; offset--) {
    if (bytes[offset] >= 0xc0) {
      return offset;
    }
  }
  return bytes.length;
}

/** Splits at each U+FFFD that the file itself holds, which is EF BF BD in UTF-8. */
function splitAtReplacementCharacters(bytes: Uint8Array): Uint8Array[] {
  const parts: Uint8Array[] = [];
  let startOffset = 0;
  for (let offset = bytes.indexOf(0xef); offset !== -1; offset = bytes.indexOf(0xef, offset + 1)) {
    if (bytes[offset + 1] === 0xbf && bytes[offset + 2] === 0xbd) {
      parts.push(bytes.subarray(startOffset, offset));
      startOffset = offset + 3;
    }
  }
  return [...parts, bytes.subarray(startOffset)];
}

function markInvalidBytes(bytes: Uint8Array): string {
  return splitAtReplacementCharacters(bytes)
    .map(part => decodeUtf8Leniently(part).replaceAll(REPLACEMENT_CHARACTER, INVALID_BYTES_MARKER))
    .join(REPLACEMENT_CHARACTER);
}

/** Decodes the slices of a file, so that invalid bytes spoil only the record that holds them. */
export class SliceDecoder {
  hasInvalidBytes = false;
  private pendingBytes: Uint8Array = new Uint8Array(0);
  private isAtStart = true;

  /** Drops the byte order mark of the file. */
  decodeSlice(slice: Uint8Array, isLastSlice: boolean): string {
    const allBytes =
      this.pendingBytes.length === 0 ? slice : concatenateBytes([this.pendingBytes, slice]);
    const endOffset = isLastSlice ? allBytes.length : findLastCharacter(allBytes);
    const bytes = allBytes.subarray(0, endOffset);
    this.pendingBytes = allBytes.slice(endOffset);

    const validText = tryDecodeUtf8(bytes);
    this.hasInvalidBytes ||= validText === null;
    const text = validText ?? markInvalidBytes(bytes);
    const isFirstText = this.isAtStart;
    this.isAtStart &&= text === '';
    return isFirstText ? removeBom(text) : text;
  }
}
