import CRC32 from 'crc-32';
import { encodeUtf8 } from '../../models/utf8';
import {
  CENTRAL_HEADER_BYTES,
  CENTRAL_HEADER_SIGNATURE,
  createDataView,
  END_RECORD_BYTES,
  END_RECORD_SIGNATURE,
  FLAG_UTF8_NAME,
  LOCAL_HEADER_BYTES,
  LOCAL_HEADER_SIGNATURE,
} from './records';
import type { CentralDirectoryLocation, NamedBytes } from './types';

const ZIP_VERSION = 20;

/** Info-ZIP's `unzip` ignores the UTF-8 flag of an entry made on MS-DOS, so entries claim Unix. */
const VERSION_MADE_BY = (3 << 8) | ZIP_VERSION;
const REGULAR_FILE_ATTRIBUTES = 0o100644 * 0x10000;

/** The bytes from "version needed" to "extra field length" are equal in both headers. */
const SHARED_FIELDS_BYTES = 26;

export type EntryBatch = {
  files: NamedBytes[];
  /** The archive offset at which the first entry is written. */
  startOffset: number;
  modifiedAt: string;
};

export type EncodedEntries = {
  /** Local headers and data, to append to the archive. */
  entryBytes: Uint8Array;
  /** Central headers, to append after the last entry of the archive. */
  directoryBytes: Uint8Array;
};

/** Entries are stored: deflating runs at about 0.5 MB per second on Hermes. */
export function encodeEntries({ files, startOffset, modifiedAt }: EntryBatch): EncodedEntries {
  const names = files.map(file => encodeUtf8(file.name));
  const nameByteCount = names.reduce((sum, name) => sum + name.length, 0);
  const dataByteCount = files.reduce((sum, file) => sum + file.bytes.length, 0);
  const entryBytes = new Uint8Array(
    files.length * LOCAL_HEADER_BYTES + nameByteCount + dataByteCount,
  );
  const directoryBytes = new Uint8Array(files.length * CENTRAL_HEADER_BYTES + nameByteCount);
  const entryView = createDataView(entryBytes);
  const directoryView = createDataView(directoryBytes);

  const sharedFields = new Uint8Array(SHARED_FIELDS_BYTES);
  const sharedView = createDataView(sharedFields);
  sharedView.setUint16(0, ZIP_VERSION, true);
  sharedView.setUint16(2, FLAG_UTF8_NAME, true);
  sharedView.setUint32(6, encodeDosTimestamp(new Date(modifiedAt)), true);

  let entryOffset = 0;
  let directoryOffset = 0;
  files.forEach(({ bytes }, index) => {
    const name = names[index];
    sharedView.setInt32(10, CRC32.buf(bytes), true);
    sharedView.setUint32(14, bytes.length, true);
    sharedView.setUint32(18, bytes.length, true);
    sharedView.setUint16(22, name.length, true);

    // APPNOTE 4.3.12.
    directoryView.setUint32(directoryOffset, CENTRAL_HEADER_SIGNATURE, true);
    directoryView.setUint16(directoryOffset + 4, VERSION_MADE_BY, true);
    directoryBytes.set(sharedFields, directoryOffset + 6);
    directoryView.setUint32(directoryOffset + 38, REGULAR_FILE_ATTRIBUTES, true);
    directoryView.setUint32(directoryOffset + 42, startOffset + entryOffset, true);
    directoryBytes.set(name, directoryOffset + CENTRAL_HEADER_BYTES);
    directoryOffset += CENTRAL_HEADER_BYTES + name.length;

    // APPNOTE 4.3.7.
    entryView.setUint32(entryOffset, LOCAL_HEADER_SIGNATURE, true);
    entryBytes.set(sharedFields, entryOffset + 4);
    entryBytes.set(name, entryOffset + LOCAL_HEADER_BYTES);
    entryBytes.set(bytes, entryOffset + LOCAL_HEADER_BYTES + name.length);
    entryOffset += LOCAL_HEADER_BYTES + name.length + bytes.length;
  });
  return { entryBytes, directoryBytes };
}

/** APPNOTE 4.3.16. */
export function encodeEndRecord(directory: CentralDirectoryLocation): Uint8Array {
  const bytes = new Uint8Array(END_RECORD_BYTES);
  const view = createDataView(bytes);
  view.setUint32(0, END_RECORD_SIGNATURE, true);
  view.setUint16(8, directory.entryCount, true);
  view.setUint16(10, directory.entryCount, true);
  view.setUint32(12, directory.length, true);
  view.setUint32(16, directory.offset, true);
  return bytes;
}

/** APPNOTE 4.4.6: local time, in units of two seconds, from 1980. */
function encodeDosTimestamp(date: Date): number {
  const yearCount = Math.max(date.getFullYear() - 1980, 0);
  const dosDate = (yearCount << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  const dosTime = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  return dosDate * 0x10000 + dosTime;
}
