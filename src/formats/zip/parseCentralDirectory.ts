import CRC32 from 'crc-32';
import { formatCount } from '../../models/formatCount';
import { LIMITS } from '../../models/limits';
import { FormatError } from '../FormatError';
import { decodeEntryName } from './decodeEntryName';
import { findExtraField } from './findExtraField';
import {
  CENTRAL_HEADER_BYTES,
  CENTRAL_HEADER_SIGNATURE,
  createDataView,
  FLAG_ENCRYPTED,
  LOCAL_HEADER_BYTES,
  MAX_LOCAL_HEADER_BYTES,
  METHOD_DEFLATED,
  METHOD_STORED,
  readUint64,
} from './records';
import type { CentralDirectoryLocation, ZipEntry } from './types';

const DAMAGED_DIRECTORY_REASON = 'The zip archive’s list of files is damaged.';

const ZIP64_FIELD_ID = 0x0001;
const ZIP64_PLACEHOLDER = 0xffffffff;

/** In the order of the zip64 extra field (APPNOTE 4.5.3). */
const ZIP64_PROPERTIES = ['sizeBytes', 'compressedSizeBytes', 'startOffset'] as const;

const SYSTEM_FILE_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

/** More than the longest header, which has three fields of 64 KB. */
export const DIRECTORY_SLICE_BYTES = 256 * 1024;

export type DirectorySlice = {
  /** Without directories and operating system metadata. `endOffset` is not assigned yet. */
  entries: ZipEntry[];
  headerCount: number;
  /** The length of the complete headers. The next slice starts after them. */
  byteCount: number;
};

/** `bytes` starts at a header, and has DIRECTORY_SLICE_BYTES or the rest of the directory. */
export function parseDirectorySlice(bytes: Uint8Array): DirectorySlice {
  const view = createDataView(bytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  let header = readCentralHeader(bytes, view, offset);
  if (header === null) {
    throw new FormatError(DAMAGED_DIRECTORY_REASON);
  }
  while (header !== null) {
    entries.push(header.entry);
    offset = header.nextOffset;
    header = readCentralHeader(bytes, view, offset);
  }
  return { entries: entries.filter(isUserFile), headerCount: entries.length, byteCount: offset };
}

/** Lists the files of a whole directory in archive order. */
export function joinDirectorySlices(
  slices: DirectorySlice[],
  location: CentralDirectoryLocation,
): ZipEntry[] {
  if (slices.reduce((sum, slice) => sum + slice.headerCount, 0) !== location.entryCount) {
    throw new FormatError(DAMAGED_DIRECTORY_REASON);
  }
  const entries = slices.flatMap(slice => slice.entries);
  if (entries.length > LIMITS.packageEntryCount) {
    throw new FormatError(
      `The zip archive has ${formatCount(entries.length)} files. The limit is ${formatCount(LIMITS.packageEntryCount)}.`,
    );
  }
  entries.sort((first, second) => first.startOffset - second.startOffset);
  assignEndOffsets(entries, location.offset);
  assertUniqueNames(entries);
  return entries;
}

/** APPNOTE 4.3.12. Returns null when the header continues beyond `bytes`. */
function readCentralHeader(
  bytes: Uint8Array,
  view: DataView,
  offset: number,
): { entry: ZipEntry; nextOffset: number } | null {
  const nameOffset = offset + CENTRAL_HEADER_BYTES;
  if (nameOffset > bytes.length) {
    return null;
  }
  if (view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) {
    throw new FormatError(DAMAGED_DIRECTORY_REASON);
  }
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
  const nextOffset = commentOffset + view.getUint16(offset + 32, true);
  if (nextOffset > bytes.length) {
    return null;
  }
  const nameBytes = bytes.subarray(nameOffset, extraOffset);
  const extraFields = bytes.subarray(extraOffset, commentOffset);
  const name = decodeEntryName(nameBytes, extraFields);
  const method = view.getUint16(offset + 10, true);
  assertSupported(name, view.getUint16(offset + 8, true), method);
  const entry = {
    name,
    nameCrc32: CRC32.buf(nameBytes),
    isDeflated: method === METHOD_DEFLATED,
    crc32: view.getInt32(offset + 16, true),
    compressedSizeBytes: view.getUint32(offset + 20, true),
    sizeBytes: view.getUint32(offset + 24, true),
    startOffset: view.getUint32(offset + 42, true),
    endOffset: 0,
  };
  const zip64Field = findExtraField(extraFields, ZIP64_FIELD_ID);
  if (zip64Field !== null) {
    applyZip64Field(entry, createDataView(zip64Field));
  }
  return { entry, nextOffset };
}

function assertSupported(name: string, flags: number, method: number): void {
  if ((flags & FLAG_ENCRYPTED) !== 0) {
    throw new FormatError(`“${name}” is encrypted. Create the zip again without a password.`);
  }
  if (method !== METHOD_STORED && method !== METHOD_DEFLATED) {
    throw new FormatError(
      `“${name}” uses compression method ${method}, which is not supported. Create the zip again with standard (Deflate) compression.`,
    );
  }
}

function applyZip64Field(entry: ZipEntry, field: DataView): void {
  const properties = ZIP64_PROPERTIES.filter(property => entry[property] === ZIP64_PLACEHOLDER);
  if (field.byteLength < properties.length * 8) {
    throw new FormatError(DAMAGED_DIRECTORY_REASON);
  }
  properties.forEach((property, index) => {
    entry[property] = readUint64(field, index * 8);
  });
}

/** Refuses entries that overlap, with which a small archive could expand without bound. */
function assignEndOffsets(sortedEntries: ZipEntry[], directoryOffset: number): void {
  sortedEntries.forEach((entry, index) => {
    const nextOffset = sortedEntries[index + 1]?.startOffset ?? directoryOffset;
    const headerlessEndOffset = entry.startOffset + entry.compressedSizeBytes;
    if (headerlessEndOffset + LOCAL_HEADER_BYTES > nextOffset) {
      throw new FormatError(DAMAGED_DIRECTORY_REASON);
    }
    entry.endOffset = Math.min(nextOffset, headerlessEndOffset + MAX_LOCAL_HEADER_BYTES);
  });
}

function isUserFile(entry: ZipEntry): boolean {
  const isDirectory = entry.sizeBytes === 0 && entry.name.endsWith('/');
  return !isDirectory && !SYSTEM_FILE_PATTERN.test(entry.name);
}

function assertUniqueNames(entries: ZipEntry[]): void {
  const names = new Set<string>();
  for (const { name } of entries) {
    if (names.has(name)) {
      throw new FormatError(`The zip archive contains “${name}” more than once.`);
    }
    names.add(name);
  }
}
