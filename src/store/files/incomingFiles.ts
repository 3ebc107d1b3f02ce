import { isZipFileName } from '../../formats/capture/fileNames';
import { MAX_CHUNK_BYTES, splitIntoChunks } from '../../models/chunks';
import { FailureError } from '../../models/failure';
import { LIMITS } from '../../models/limits';
import type { IncomingFile, LocalFile, PickOptions } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';
import type { ThunkApi } from '../core/types';
import { type Job, runJob } from '../jobs/runJob';
import { convertFileError, deleteLocalFiles } from './localFiles';

/** Returns the size of the largest file with this name that the caller can use. */
type GetMaxBytes = (fileName: string) => number;

/** The copies of a chunk all start in one main-thread task, and Cancel cannot stop them. */
const MAX_CONCURRENT_COPIES = 100;

/** For payloads and schemas. An archive may also hold files that the import ignores. */
export function getMaxImportBytes(fileName: string): number {
  return isZipFileName(fileName) ? LIMITS.packageBytes : LIMITS.captureBytes;
}

/** Resolves to at least one file. Cancelling the picker cancels the action. */
export async function pickLocalFiles(
  api: ThunkApi,
  options: PickOptions,
  getMaxBytes: GetMaxBytes = getMaxImportBytes,
): Promise<LocalFile[]> {
  const files = await api.extra.fileService.pickFiles(options);
  if (files.length === 0) {
    throw new FailureError({ code: 'cancelled' });
  }
  return copyIncomingFiles(api, files, getMaxBytes);
}

/**
 * Copies the files as a job. One that is too large is returned without a copy, so that its import
 * can name it. A failure or Cancel leaves no copy.
 */
export function copyIncomingFiles(
  api: ThunkApi,
  files: IncomingFile[],
  getMaxBytes: GetMaxBytes,
): Promise<LocalFile[]> {
  const isOversized = (file: IncomingFile): boolean =>
    file.sizeBytes !== null && file.sizeBytes > getMaxBytes(file.name);

  const fileNames = files.map(file => file.name);
  return runJob(api, { kind: 'copyFiles', projectId: null, fileNames }, async job => {
    await discardFiles(files.filter(isOversized));
    const acceptedFiles = files.filter(file => !isOversized(file));
    const copies = await copyAllOrNone(api.extra, job, acceptedFiles);
    return files.map(
      file => copies.get(file) ?? { name: file.name, path: null, sizeBytes: getSize(file) },
    );
  });
}

/** A file of unknown size counts as one full chunk. */
function getSize(file: IncomingFile): number {
  return file.sizeBytes ?? MAX_CHUNK_BYTES;
}

function sumSizes(files: IncomingFile[]): number {
  return files.reduce((totalBytes, file) => totalBytes + getSize(file), 0);
}

async function copyAllOrNone(
  context: ThunkContext,
  job: Job,
  files: IncomingFile[],
): Promise<Map<IncomingFile, LocalFile>> {
  const copies = new Map<IncomingFile, LocalFile>();
  const totalBytes = sumSizes(files);
  let completedBytes = 0;

  async function copyFile(file: IncomingFile): Promise<void> {
    const startBytes = completedBytes;
    const reportProgress = (copiedBytes: number): void =>
      job.reportProgress(startBytes + Math.min(copiedBytes, getSize(file)), totalBytes);
    try {
      // Only a file that has a chunk of its own is large enough to report progress.
      const isLarge = getSize(file) > MAX_CHUNK_BYTES;
      copies.set(file, await file.createCopy(isLarge ? reportProgress : undefined));
    } catch (error) {
      throw convertFileError(error, { code: 'fileUnreadable', fileName: file.name });
    }
  }

  try {
    for (const chunk of splitIntoChunks(files, getSize, MAX_CONCURRENT_COPIES)) {
      job.reportProgress(completedBytes, totalBytes);
      const copyPromises = chunk.map(copyFile);
      // Every copy has to end before the first failure is thrown, or it would escape deletion.
      await Promise.allSettled(copyPromises);
      await Promise.all(copyPromises);
      completedBytes += sumSizes(chunk);
    }
    job.throwIfCancelled();
    return copies;
  } catch (error) {
    await deleteLocalFiles(context, Array.from(copies.values()));
    await discardFiles(files.filter(file => !copies.has(file)));
    throw error;
  }
}

/** Never rejects: the next launch deletes what remains. */
async function discardFiles(files: IncomingFile[]): Promise<void> {
  await Promise.allSettled(files.map(file => file.discard()));
}
