import CRC32 from 'crc-32';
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

/** Lists the files in archive order, without directories and operating system metadata. */
export function parseCentralDirectory(
  bytes: Uint8Array,
  location: CentralDirectoryLocation,
): ZipEntry[] {
  const view = createDataView(bytes);
  const entries: ZipEntry[] = [];
  let offset = 0;
  for (let index = 0; index < location.entryCount; index += 1) {
    const header = readCentralHeader(bytes, view, offset);
    entries.push(header.entry);
    offset = header.nextOffset;
  }
  if (offset !== location.length) {
    throw new FormatError(DAMAGED_DIRECTORY_REASON);
  }
  entries.sort((first, second) => first.startOffset - second.startOffset);
  assignEndOffsets(entries, location.offset);
  const fileEntries = entries.filter(isUserFile);
  assertUniqueNames(fileEntries);
  return fileEntries;
}

/** APPNOTE 4.3.12. */
function readCentralHeader(
  bytes: Uint8Array,
  view: DataView,
  offset: number,
): { entry: ZipEntry; nextOffset: number } {
  const nameOffset = offset + CENTRAL_HEADER_BYTES;
  if (nameOffset > bytes.length || view.getUint32(offset, true) !== CENTRAL_HEADER_SIGNATURE) {
    throw new FormatError(DAMAGED_DIRECTORY_REASON);
  }
  const extraOffset = nameOffset + view.getUint16(offset + 28, true);
  const commentOffset = extraOffset + view.getUint16(offset + 30, true);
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
  return { entry, nextOffset: commentOffset + view.getUint16(offset + 32, true) };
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
