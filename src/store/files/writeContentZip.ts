import { readContentChunks } from '../../database/contentRepository';
import type { ThunkContext } from '../core/createThunkContext';
import type { Job } from '../jobs/runJob';
import { createZipWriter } from './createZipWriter';
import type { AppendBytes } from './exportFile';

/** Writes a zip that has the stored content of each of `files` under its `name`. */
export async function writeContentZip(
  context: ThunkContext,
  job: Job,
  appendBytes: AppendBytes,
  files: { name: string; sha256: string; sizeBytes: number }[],
): Promise<void> {
  const zipWriter = createZipWriter(context, appendBytes);
  let completedCount = 0;
  for await (const chunk of readContentChunks(context.database, files)) {
    await zipWriter.addFiles(chunk.map(({ name, bytes }) => ({ name, bytes })));
    completedCount += chunk.length;
    job.reportProgress(completedCount, files.length);
  }
  await zipWriter.finishArchive();
}
