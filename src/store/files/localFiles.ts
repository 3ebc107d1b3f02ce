import { isPayloadFileName, removeGzipExtension } from '../../formats/capture/fileNames';
import { type Failure, FailureError, getErrorMessage } from '../../models/failure';
import { type LimitName, LIMITS } from '../../models/limits';
import type { ByteRange, LocalFile } from '../../services/FileService';
import type { ThunkContext } from '../core/createThunkContext';

/** The failure for an error of the file service: `storageFull`, or else `defaultFailure`. */
export function convertFileError(error: unknown, defaultFailure: Failure): FailureError {
  const isStorageFull = /ENOSPC|No space left/i.test(getErrorMessage(error));
  return new FailureError(isStorageFull ? { code: 'storageFull' } : defaultFailure);
}

function getExceededLimit({ name, sizeBytes }: LocalFile): LimitName {
  if (sizeBytes <= LIMITS.packageBytes) {
    return 'captureBytes';
  }
  return isPayloadFileName(removeGzipExtension(name)) ? 'scanBytes' : 'packageBytes';
}

/** Throws `limitExceeded` for a file that was too large to be copied. */
export function assertIsCopied(file: LocalFile): asserts file is LocalFile & { path: string } {
  if (file.path === null) {
    throw new FailureError({
      code: 'limitExceeded',
      limitName: getExceededLimit(file),
      actualValue: file.sizeBytes,
      fileName: file.name,
    });
  }
}

export async function readLocalFile(
  { fileService }: ThunkContext,
  file: LocalFile,
  range?: ByteRange,
): Promise<Uint8Array> {
  assertIsCopied(file);
  try {
    return await fileService.readFile(file.path, range);
  } catch {
    throw new FailureError({ code: 'fileUnreadable', fileName: file.name });
  }
}

/** Never rejects: the action's outcome is already decided, and the next launch deletes the rest. */
export async function deleteLocalFiles(
  { fileService }: ThunkContext,
  files: Pick<LocalFile, 'path'>[],
): Promise<void> {
  const paths = files.map(file => file.path).filter(path => path !== null);
  await Promise.allSettled(paths.map(path => fileService.deleteTemporaryFile(path)));
}
