import { isPayloadFileName, isZipFileName } from '../../formats/capture/fileNames';
import { createOversizedItem, type SkippedItem } from '../../models/skippedItems';
import type { CaptureSlice } from '../../formats/capture/types';
import type { NamedBytes } from '../../formats/zip/types';
import { MAX_CHUNK_BYTES, splitIntoChunks } from '../../models/chunks';
import { LIMITS } from '../../models/limits';
import type { ByteRange, LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import { readLocalFile } from '../files/localFiles';
import { listZipEntries, readZipEntries } from '../files/readZipFile';
import type { ProgressMonitor } from './types';

/** One worker message. `readFraction` is the part of the picked file that has been read. */
type SliceBatch = { slices: CaptureSlice[]; readFraction: number };

type SliceSource = {
  context: ThunkContext;
  monitor: ProgressMonitor;
  file: LocalFile;
  skipItem(item: SkippedItem): void;
};

/** An empty file has one empty range. */
function listRanges(sizeBytes: number): ByteRange[] {
  const rangeCount = Math.max(Math.ceil(sizeBytes / MAX_CHUNK_BYTES), 1);
  return Array.from({ length: rangeCount }, (_value, index) => {
    const offset = index * MAX_CHUNK_BYTES;
    return { offset, length: Math.min(MAX_CHUNK_BYTES, sizeBytes - offset) };
  });
}

function sliceArchivedFile({ name, bytes }: NamedBytes): CaptureSlice[] {
  return listRanges(bytes.length).map(({ offset, length }) => ({
    fileName: name,
    // Copying a view between threads would copy its whole buffer.
    bytes: bytes.slice(offset, offset + length),
    isLastSlice: offset + length === bytes.length,
    isArchived: true,
  }));
}

async function* readArchive(source: SliceSource): AsyncGenerator<SliceBatch> {
  const { context, monitor, file, skipItem } = source;
  const allEntries = await listZipEntries(context, file);
  const entries = allEntries.filter(entry => isPayloadFileName(entry.name));
  const sizeBytes = entries.reduce((total, entry) => total + entry.sizeBytes, 0);
  if (sizeBytes > LIMITS.captureBytes) {
    skipItem(createOversizedItem(file.name, 'captureTooLarge', sizeBytes));
    return;
  }
  for (const { name } of allEntries.filter(entry => !isPayloadFileName(entry.name))) {
    skipItem({ name, reason: 'notJsonFile' });
  }
  let readCount = 0;
  for await (const files of readZipEntries(context, monitor, file, entries)) {
    readCount += files.length;
    const allSlices = files.flatMap(sliceArchivedFile);
    for (const slices of splitIntoChunks(allSlices, slice => slice.bytes.length)) {
      yield { slices, readFraction: readCount / entries.length };
    }
  }
}

/** Reads a picked file, or the payload files of a picked archive, in bounded batches. */
export async function* readCaptureSlices(source: SliceSource): AsyncGenerator<SliceBatch> {
  const { context, file, skipItem } = source;
  if (isZipFileName(file.name)) {
    yield* readArchive(source);
    return;
  }
  if (file.sizeBytes > LIMITS.captureBytes) {
    skipItem(createOversizedItem(file.name, 'captureTooLarge', file.sizeBytes));
    return;
  }
  for (const range of listRanges(file.sizeBytes)) {
    const bytes =
      range.length === 0 ? new Uint8Array(0) : await readLocalFile(context, file, range);
    const isLastSlice = range.offset + range.length === file.sizeBytes;
    // The worker finds no entry before it has the whole file.
    const readFraction = isLastSlice ? 1 : 0;
    yield {
      slices: [{ fileName: file.name, bytes, isLastSlice, isArchived: false }],
      readFraction,
    };
  }
}
