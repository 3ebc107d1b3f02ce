import { assertSize } from '../../formats/assertSize';
import { catchFormatError, type FormatResult } from '../../formats/FormatError';
import type { DecodedSlice } from '../../formats/zip/createEntryDecoder';
import {
  groupEntries,
  isLargeEntry,
  MAX_ENTRY_BYTES,
  SLICE_BYTES,
} from '../../formats/zip/groupEntries';
import {
  ARCHIVE_HEAD_BYTES,
  ARCHIVE_TAIL_BYTES,
  locateCentralDirectory,
} from '../../formats/zip/locateCentralDirectory';
import {
  DIRECTORY_SLICE_BYTES,
  type DirectorySlice,
  joinDirectorySlices,
} from '../../formats/zip/parseCentralDirectory';
import type { CentralDirectoryLocation, NamedBytes, ZipEntry } from '../../formats/zip/types';
import { FailureError } from '../../models/failure';
import { formatCount } from '../../models/formatCount';
import { LIMITS } from '../../models/limits';
import type { LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import type { Job } from '../jobs/runJob';
import { readLocalFile } from './localFiles';

/**
 * Lists the files of an archive in archive order, without directories and operating system
 * metadata. Rejects with `invalidFile` when the archive is damaged or unsupported.
 */
export async function listZipEntries(context: ThunkContext, file: LocalFile): Promise<ZipEntry[]> {
  if (file.sizeBytes > LIMITS.packageBytes) {
    const reason = `The zip archive is ${formatCount(file.sizeBytes)} bytes. The limit is 2 GB.`;
    throw new FailureError({ code: 'invalidFile', fileName: file.name, reason });
  }
  const tailOffset = Math.max(file.sizeBytes - ARCHIVE_TAIL_BYTES, 0);
  const head = await readRange(context, file, 0, Math.min(ARCHIVE_HEAD_BYTES, file.sizeBytes));
  const tail = await readRange(context, file, tailOffset, file.sizeBytes);
  const location = unwrapResult(
    file,
    catchFormatError(() => locateCentralDirectory({ head, tail, tailOffset })),
  );
  const slices = await readDirectorySlices(context, file, location);
  return unwrapResult(
    file,
    catchFormatError(() => joinDirectorySlices(slices, location)),
  );
}

async function readDirectorySlices(
  context: ThunkContext,
  file: LocalFile,
  location: CentralDirectoryLocation,
): Promise<DirectorySlice[]> {
  const directoryEndOffset = location.offset + location.length;
  const slices: DirectorySlice[] = [];
  let offset = location.offset;
  while (offset < directoryEndOffset) {
    const endOffset = Math.min(offset + DIRECTORY_SLICE_BYTES, directoryEndOffset);
    const bytes = await readRange(context, file, offset, endOffset);
    const slice = unwrapResult(
      file,
      await context.engineWorker.runTask('parseZipDirectorySlice', bytes),
    );
    slices.push(slice);
    offset += slice.byteCount;
  }
  return slices;
}

/**
 * Yields the verified content of `entries` in archive order and in bounded chunks. A large entry
 * is a chunk of its own. Rejects with `invalidFile` when an entry is damaged or is larger than
 * MAX_ENTRY_BYTES. A limit on the total is the caller's to check, from `sizeBytes`.
 */
export async function* readZipEntries(
  context: ThunkContext,
  job: Pick<Job, 'throwIfCancelled'>,
  file: LocalFile,
  entries: ZipEntry[],
): AsyncGenerator<NamedBytes[]> {
  for (const group of groupEntries(entries)) {
    job.throwIfCancelled();
    const contents = isLargeEntry(group[0])
      ? [await readLargeEntry(context, job, file, group[0])]
      : await readSmallEntries(context, file, group);
    yield group.map(({ name }, index) => ({ name, bytes: contents[index] }));
  }
}

async function readSmallEntries(
  context: ThunkContext,
  file: LocalFile,
  entries: ZipEntry[],
): Promise<Uint8Array[]> {
  const endOffset = entries[entries.length - 1].endOffset;
  const bytes = await readRange(context, file, entries[0].startOffset, endOffset);
  return unwrapResult(
    file,
    await context.engineWorker.runTask('decodeZipEntries', { bytes, entries }),
  );
}

async function readLargeEntry(
  context: ThunkContext,
  job: Pick<Job, 'throwIfCancelled'>,
  file: LocalFile,
  entry: ZipEntry,
): Promise<Uint8Array> {
  unwrapResult(
    file,
    catchFormatError(() => assertSize(entry.name, entry.sizeBytes, MAX_ENTRY_BYTES)),
  );
  const content = new Uint8Array(entry.sizeBytes);
  const streamId = context.idGenerator.generateId();
  let contentLength = 0;
  let offset: number | null = entry.startOffset;
  while (offset !== null) {
    const endOffset = Math.min(offset + SLICE_BYTES, entry.endOffset);
    const bytes = await readRange(context, file, offset, endOffset);
    job.throwIfCancelled();
    const slice: DecodedSlice = unwrapResult(
      file,
      await context.engineWorker.runTask('decodeZipEntrySlice', { streamId, entry, offset, bytes }),
    );
    content.set(slice.bytes, contentLength);
    contentLength += slice.bytes.length;
    offset = slice.nextOffset;
  }
  return content;
}

async function readRange(
  context: ThunkContext,
  file: LocalFile,
  offset: number,
  endOffset: number,
): Promise<Uint8Array> {
  const length = endOffset - offset;
  const bytes =
    length === 0 ? new Uint8Array(0) : await readLocalFile(context, file, { offset, length });
  if (bytes.length !== length) {
    throw new FailureError({ code: 'fileUnreadable', fileName: file.name });
  }
  return bytes;
}

function unwrapResult<Value>(file: LocalFile, result: FormatResult<Value>): Value {
  if (!result.ok) {
    throw new FailureError({ code: 'invalidFile', fileName: file.name, reason: result.reason });
  }
  return result.value;
}
