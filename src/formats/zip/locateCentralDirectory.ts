import { formatCount } from '../../models/formatCount';
import { FormatError } from '../FormatError';
import {
  createDataView,
  END_RECORD_BYTES,
  END_RECORD_SIGNATURE,
  LOCAL_HEADER_SIGNATURE,
  MAX_FIELD_BYTES,
  readUint64,
  ZIP64_END_RECORD_BYTES,
  ZIP64_END_RECORD_SIGNATURE,
  ZIP64_LOCATOR_BYTES,
  ZIP64_LOCATOR_SIGNATURE,
} from './records';
import type { CentralDirectoryLocation } from './types';

export const ARCHIVE_HEAD_BYTES = 4;

/** Enough for the end records and the longest archive comment. */
export const ARCHIVE_TAIL_BYTES =
  ZIP64_END_RECORD_BYTES + ZIP64_LOCATOR_BYTES + END_RECORD_BYTES + MAX_FIELD_BYTES;

/** Finder adds a metadata entry to each file, so a re-zipped package of 65,535 files needs 25 MB. */
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;

/** Includes directories and metadata, which the limit on files does not count. */
const MAX_HEADER_COUNT = 200_000;

type ArchiveEnds = {
  head: Uint8Array;
  tail: Uint8Array;
  /** The offset of `tail` in the archive. */
  tailOffset: number;
};

export function locateCentralDirectory(archiveEnds: ArchiveEnds): CentralDirectoryLocation {
  const location = findLocation(createDataView(archiveEnds.tail), archiveEnds.tailOffset);
  if (location === null) {
    throw new FormatError(
      startsWithLocalHeader(archiveEnds.head)
        ? 'The zip archive is incomplete or damaged: its list of files is missing.'
        : 'The file is not a zip archive.',
    );
  }
  if (location.entryCount > MAX_HEADER_COUNT) {
    throw new FormatError(
      `The zip archive has ${formatCount(location.entryCount)} entries. The limit is ${formatCount(MAX_HEADER_COUNT)}.`,
    );
  }
  if (location.length > MAX_DIRECTORY_BYTES) {
    throw new FormatError(
      `The zip archive’s list of files is ${formatCount(location.length)} bytes. The limit is 32 MB.`,
    );
  }
  return location;
}

function startsWithLocalHeader(head: Uint8Array): boolean {
  return (
    head.length >= ARCHIVE_HEAD_BYTES &&
    createDataView(head).getUint32(0, true) === LOCAL_HEADER_SIGNATURE
  );
}

// The signature can also occur in a comment or in a nested archive. Only the archive's own end
// record starts exactly where the directory that it describes ends.
function findLocation(tail: DataView, tailOffset: number): CentralDirectoryLocation | null {
  for (let index = tail.byteLength - END_RECORD_BYTES; index >= 0; index -= 1) {
    if (tail.getUint32(index, true) !== END_RECORD_SIGNATURE) {
      continue;
    }
    const zip64Index = findZip64EndRecord(tail, index);
    const location =
      zip64Index === null ? readEndRecord(tail, index) : readZip64EndRecord(tail, zip64Index);
    if (location.offset + location.length === tailOffset + (zip64Index ?? index)) {
      return location;
    }
  }
  return null;
}

function findZip64EndRecord(tail: DataView, endRecordIndex: number): number | null {
  const locatorIndex = endRecordIndex - ZIP64_LOCATOR_BYTES;
  const recordIndex = locatorIndex - ZIP64_END_RECORD_BYTES;
  const isPresent =
    recordIndex >= 0 &&
    tail.getUint32(locatorIndex, true) === ZIP64_LOCATOR_SIGNATURE &&
    tail.getUint32(recordIndex, true) === ZIP64_END_RECORD_SIGNATURE;
  return isPresent ? recordIndex : null;
}

/** APPNOTE 4.3.16. */
function readEndRecord(tail: DataView, index: number): CentralDirectoryLocation {
  return {
    entryCount: tail.getUint16(index + 10, true),
    length: tail.getUint32(index + 12, true),
    offset: tail.getUint32(index + 16, true),
  };
}

/** APPNOTE 4.3.14. */
function readZip64EndRecord(tail: DataView, index: number): CentralDirectoryLocation {
  return {
    entryCount: readUint64(tail, index + 32),
    length: readUint64(tail, index + 40),
    offset: readUint64(tail, index + 48),
  };
}
