import { FailureError } from '../../models/failure';
import type { ShareOutcome } from '../../services/ShareService';
import type { ThunkContext } from '../core/createThunkContext';
import type { ThunkApi } from '../core/types';
import { type Job, runJob } from '../jobs/runJob';
import type { JobKind } from '../state/jobsSlice';
import { convertFileError, deleteLocalFiles } from './localFiles';

/** Rejects once the job has been cancelled. */
export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

export type FileExport = {
  jobKind: JobKind;
  projectId: string;
  /** Build it with `createSafeFileName`. */
  fileName: string;
  destination: { kind: 'save' } | { kind: 'share'; mimeType: string };
  writeContent(appendBytes: AppendBytes, job: Job): Promise<void>;
};

export type ExportOutcome = 'saved' | Exclude<ShareOutcome, 'cancelled'>;

/**
 * Writes a temporary file as a job, then opens the file browser or the share sheet for it.
 * Dismissing either is `cancelled`. A file that may have been shared remains until the next launch,
 * because its receiver can read it later.
 */
export async function exportFile(api: ThunkApi, fileExport: FileExport): Promise<ExportOutcome> {
  const { fileService, shareService } = api.extra;
  const { jobKind, projectId, destination } = fileExport;
  const path = await runJob(api, { kind: jobKind, projectId }, job =>
    writeTemporaryFile(api.extra, job, fileExport),
  );
  let outcome: 'saved' | ShareOutcome | null = null;
  try {
    outcome = await (destination.kind === 'save'
      ? fileService.saveFile(path)
      : shareService.shareFile(path, destination.mimeType));
  } finally {
    if (outcome !== 'shared' && outcome !== 'unknown') {
      await deleteLocalFiles(api.extra, [{ path }]);
    }
  }
  if (outcome === 'cancelled') {
    throw new FailureError({ code: 'cancelled' });
  }
  return outcome;
}

/** Resolves to its path. A failure or Cancel leaves no file. */
export async function writeTemporaryFile(
  context: ThunkContext,
  job: Job,
  { fileName, writeContent }: Pick<FileExport, 'fileName' | 'writeContent'>,
): Promise<string> {
  function throwWriteFailure(error: unknown): never {
    throw convertFileError(error, { code: 'fileUnwritable', fileName });
  }

  const path = await context.fileService.createTemporaryFile(fileName).catch(throwWriteFailure);
  try {
    await writeContent(async bytes => {
      job.throwIfCancelled();
      await context.fileService.appendFile(path, bytes).catch(throwWriteFailure);
    }, job);
    job.throwIfCancelled();
    return path;
  } catch (error) {
    await deleteLocalFiles(context, [{ path }]);
    throw error;
  }
}
