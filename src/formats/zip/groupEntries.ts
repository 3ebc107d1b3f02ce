import { MAX_CHUNK_BYTES, MAX_CHUNK_ITEMS } from '../../models/chunks';
import { LIMITS } from '../../models/limits';
import type { ZipEntry } from './types';

/** An entry is held in memory whole, and a capture is the largest file that the app reads. */
export const MAX_ENTRY_BYTES = LIMITS.captureBytes;

/** An entry of more than this many bytes, in the archive or decoded, is read in slices. */
export const SLICE_BYTES = 2 * 1024 * 1024;

export function isLargeEntry(entry: ZipEntry): boolean {
  return Math.max(entry.sizeBytes, entry.endOffset - entry.startOffset) > SLICE_BYTES;
}

/** Groups entries, in archive order, so that one read covers a group. A large entry is alone. */
export function groupEntries(entries: ZipEntry[]): ZipEntry[][] {
  const sortedEntries = [...entries].sort(
    (first, second) => first.startOffset - second.startOffset,
  );
  const groups: ZipEntry[][] = [];
  let group: ZipEntry[] = [];
  let decodedByteCount = 0;
  for (const entry of sortedEntries) {
    const fitsGroup =
      group.length > 0 &&
      group.length < MAX_CHUNK_ITEMS &&
      decodedByteCount + entry.sizeBytes <= MAX_CHUNK_BYTES &&
      entry.endOffset - group[0].startOffset <= MAX_CHUNK_BYTES;
    if (!fitsGroup) {
      group = [];
      groups.push(group);
      decodedByteCount = 0;
    }
    group.push(entry);
    decodedByteCount += entry.sizeBytes;
  }
  return groups;
}
