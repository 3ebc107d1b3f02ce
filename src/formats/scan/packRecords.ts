import { encodeUtf8 } from '../../models/utf8';
import type { CutRecord } from './cutting/TextWindow';
import type { ChunkIndexEntry, ScanChunk } from './types';

/** Bounds the time of a chunk of very short records. */
const MAX_CHUNK_RECORDS = 4000;

type PackedRecords = Pick<ScanChunk, 'bytes' | 'indexJson'>;

export function isEmptyChunk({ indexJson }: PackedRecords): boolean {
  return indexJson === '[]';
}

/** Returns at least one group, of about `chunkLength` code units each. */
export function packRecords(
  records: CutRecord[],
  chunkLength: number,
  mayHoldInvalidBytes: boolean,
): PackedRecords[] {
  const groups: PackedRecords[] = [];
  let texts: string[] = [];
  let index: ChunkIndexEntry[] = [];
  let length = 0;

  function closeGroup(): void {
    groups.push({ bytes: encodeUtf8(texts.join('')), indexJson: JSON.stringify(index) });
    texts = [];
    index = [];
    length = 0;
  }

  for (const { number, text } of records) {
    if (length >= chunkLength || index.length === MAX_CHUNK_RECORDS) {
      closeGroup();
    }
    if (text === null) {
      index.push([number, 'payloadTooLarge']);
    } else if (mayHoldInvalidBytes && !text.isWellFormed()) {
      index.push([number, 'notUtf8']);
    } else {
      index.push([number, text.length]);
      texts.push(text);
      length += text.length;
    }
  }
  closeGroup();
  return groups;
}
