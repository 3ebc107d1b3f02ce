import { FailureError } from '../../models/failure';
import type { ByteRange, LocalFile, PickOptions } from '../../services/FileService';
import type { ThunkContext } from '../createThunkContext';

/** Resolves to at least one file. Cancelling the picker cancels the action. */
export async function pickLocalFiles(
  { fileService }: ThunkContext,
  options: PickOptions,
): Promise<LocalFile[]> {
  const files = await fileService.pickFiles(options);
  if (files.length === 0) {
    throw new FailureError({ code: 'cancelled' });
  }
  return files;
}

export async function readLocalFile(
  { fileService }: ThunkContext,
  file: LocalFile,
  range?: ByteRange,
): Promise<Uint8Array> {
  try {
    return await fileService.readFile(file.path, range);
  } catch {
    throw new FailureError({ code: 'fileUnreadable', fileName: file.name });
  }
}

/** Never rejects: the action's outcome is already decided, and the next launch deletes the rest. */
export async function deleteLocalFiles(
  { fileService }: ThunkContext,
  files: { path: string }[],
): Promise<void> {
  await Promise.allSettled(files.map(file => fileService.deleteTemporaryFile(file.path)));
}
