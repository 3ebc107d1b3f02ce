import { catchFormatError, type FormatResult } from '../formats/FormatError';
import {
  createEntryDecoder,
  type DecodedSlice,
  type EntryDecoder,
} from '../formats/zip/createEntryDecoder';
import { type EncodedEntries, encodeEntries, type EntryBatch } from '../formats/zip/encodeEntries';
import { type DirectorySlice, parseDirectorySlice } from '../formats/zip/parseCentralDirectory';
import type { ZipEntry } from '../formats/zip/types';

export function encodeZipEntries(batch: EntryBatch): EncodedEntries {
  return encodeEntries(batch);
}

export function parseZipDirectorySlice(bytes: Uint8Array): FormatResult<DirectorySlice> {
  return catchFormatError(() => parseDirectorySlice(bytes));
}

/** Decodes one group of small entries. `bytes` starts at the first entry's local header. */
export function decodeZipEntries(input: {
  bytes: Uint8Array;
  entries: ZipEntry[];
}): FormatResult<Uint8Array[]> {
  const { bytes, entries } = input;
  const groupOffset = entries[0].startOffset;
  return catchFormatError(() =>
    entries.map(entry => {
      const entryBytes = bytes.subarray(
        entry.startOffset - groupOffset,
        entry.endOffset - groupOffset,
      );
      // Copying a view between threads would copy its whole buffer.
      return createEntryDecoder(entry)(entryBytes).bytes.slice();
    }),
  );
}

// Inflation cannot resume from plain data, so the decoder of the current large entry stays here.
// Only a foreground job reads an archive, and one of those runs at a time.
let activeStream: { streamId: string; decodeSlice: EntryDecoder } | null = null;

/** Decodes the next slice of a large entry. The first slice of a `streamId` starts the entry. */
export function decodeZipEntrySlice(input: {
  streamId: string;
  entry: ZipEntry;
  offset: number;
  bytes: Uint8Array;
}): FormatResult<DecodedSlice> {
  const { streamId, entry, offset, bytes } = input;
  if (offset === entry.startOffset) {
    activeStream = { streamId, decodeSlice: createEntryDecoder(entry) };
  }
  if (activeStream?.streamId !== streamId) {
    throw new Error(`Stream ${streamId} was replaced before its slice at offset ${offset}.`);
  }
  const { decodeSlice } = activeStream;
  const result = catchFormatError(() => decodeSlice(bytes));
  if (!result.ok || result.value.nextOffset === null) {
    activeStream = null;
  }
  return result;
}
